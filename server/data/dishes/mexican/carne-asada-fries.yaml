title: Carne Asada Fries
aliases: [Asada Fries]
impliedWords: [loaded, steak, cheese, guacamole, sour cream, super, California, San Diego]
dishCategory: fries
servings: 2

easy:
  totalMinutes: 38
  activeMinutes: 18
  steps:
    - minutes: 32
      text: >-
        Heat the oven to 450°F. Toss {14 oz frozen-fries} with {2 tsp vegetable-oil} and spread them in one
        layer on a sheet pan, using more pans if needed. Bake 20–24 minutes, turning once, until extra crisp.
    - minutes: 19
      text: >-
        Meanwhile, cut {10 oz sirloin-steak} into ½-inch cubes. Toss them with {1/4 cup carne-asada-marinade}
        and leave 15 minutes.
    - minutes: 7
      text: >-
        Drain the steak and pat it dry. Heat {1 tbsp vegetable-oil} in a large skillet over high heat. Sear
        the steak in one layer, in batches if needed, for 3–4 minutes, stirring twice, until well browned and
        145°F inside.
    - minutes: 4
      text: >-
        Push the fries together and scatter on {4 oz mexican-cheese-blend}. Bake at 450°F for 2–3 minutes,
        until melted.
    - minutes: 2
      text: >-
        Top with the steak, {1/2 cup guacamole}, {1/3 cup pico-de-gallo}, drained, and {1/4 cup sour-cream}.
        Serve at once.

scratch:
  totalMinutes: 78
  activeMinutes: 45
  makes: [pico de gallo, guacamole]
  steps:
    - section: Marinate the steak
      minutes: 8
      text: >-
        Mince {2 clove garlic} and mix it in a dish with the juice of {1/2 orange} and {1/2 lime},
        {1 tbsp vegetable-oil}, {2 tsp soy-sauce}, {1 tsp chili-powder}, {1/2 tsp ground-cumin} and
        {1/4 tsp salt}. Cut {10 oz skirt-steak} into lengths that fit your skillet, coat them and refrigerate.
        Wash the board, knife and your hands.
    - section: Make the oven fries
      minutes: 20
      text: >-
        Heat the oven to 450°F. Scrub {1 1/4 lb russet-potato|russet potatoes} and cut them into sticks ⅓ inch
        thick. Soak in hot water for 10 minutes, then drain and dry very well.
    - minutes: 40
      text: >-
        Toss with {2 tsp cornstarch}, then {3 tbsp vegetable-oil} and {1/2 tsp salt}. Spread on a sheet pan
        without touching, using more pans if needed. Bake at 450°F on the lowest rack for 20 minutes. Turn
        with a thin spatula and bake 10–15 minutes more, until browned and crisp.
    - section: Make the toppings
      minutes: 7
      text: >-
        While they bake, make the pico de gallo. Finely dice {1 roma-tomato}, {1/4 white-onion} and
        {1/2 jalapeno}, seeds removed. Toss with {2 tbsp cilantro|chopped cilantro} and {1/8 tsp salt}.
    - minutes: 5
      text: >-
        For the guacamole, mash the flesh of {1 avocado} with the juice of {1/2 lime} and {1/8 tsp salt}.
        Grate {2 oz cheddar} and {2 oz monterey-jack} onto a plate.
    - section: Sear and assemble
      minutes: 16
      text: >-
        Pat the steak very dry. Heat {1 tbsp vegetable-oil} in a large, heavy skillet over high heat. Sear the
        steak, in batches if needed, for 3–4 minutes per side, until charred at the edges and 145°F inside.
        Rest it 5 minutes, slice it across the grain and chop it small.
    - minutes: 4
      text: Push the fries together and scatter on the cheese. Bake at 450°F for 2–3 minutes, until melted.
    - minutes: 3
      text: >-
        Top with the steak, the guacamole, the drained pico de gallo and {1/4 cup sour-cream}. Serve at once.
