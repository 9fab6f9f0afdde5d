title: Pepper Steak
aliases: [Green Pepper Beef, Bell Pepper Beef]
impliedWords: [onions, green, bell, beef, stir-fried]
dishCategory: stir-fry
servings: 2

easy:
  totalMinutes: 20
  activeMinutes: 20
  steps:
    - minutes: 10
      text: >-
        Cut {12 oz sirloin-steak} across the grain into ¼-inch strips and toss with {2 tsp cornstarch} and
        {1/2 tsp black-pepper}. Above 4 servings, divide all the ingredients into batches from here on. Heat
        {1 tbsp vegetable-oil} in a large skillet over high heat. Sear one layer at a time for 1–2 minutes per
        side, until browned and 145°F inside. Move to a plate.
    - minutes: 6
      text: >-
        Add {2 tsp vegetable-oil} and {12 oz frozen-peppers-and-onions}, still frozen; they will spatter.
        Stir-fry over medium-high heat for 5–6 minutes, until their water has boiled away.
    - minutes: 4
      text: >-
        Return the steak with {1/3 cup stir-fry-sauce} and {1/4 cup water} and simmer 1 minute, until it forms
        a glossy gravy. Heat {2 cup microwave-rice} for about 90 seconds per pouch and spoon the steak over
        it.

scratch:
  totalMinutes: 40
  activeMinutes: 30
  steps:
    - section: Marinate and start the rice
      minutes: 7
      text: >-
        Cut {12 oz flank-steak} across the grain into strips ¼ inch thick and 2 inches long. Knead in
        {2 tsp soy-sauce}, {1 tbsp shaoxing-wine}, {2 tsp cornstarch} and {1/4 tsp baking-soda}. Refrigerate
        while the rice cooks.
    - minutes: 23
      text: >-
        Bring {1 cup white-rice}, rinsed, and {1 1/2 cup water} to a boil in a saucepan. Cover and cook over
        low heat for 17 minutes, until tender. Leave it covered, off the heat. Start the next step as soon as
        the lid is on.
    - section: Prepare the gravy and vegetables
      minutes: 3
      text: >-
        Whisk {1/2 cup beef-broth}, {1 1/2 tbsp soy-sauce}, {1 tbsp oyster-sauce}, {1 tsp sugar},
        {2 tsp cornstarch} and {3/4 tsp black-pepper}, coarsely ground if you can.
    - minutes: 7
      text: >-
        Cut {1 green-bell-pepper}, {1/2 red-bell-pepper} and {1 onion} into ¾-inch strips. Mince
        {2 clove garlic} and {1 tsp ginger}.
    - section: Stir-fry
      minutes: 5
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in
        a wok or large skillet over high heat until it shimmers. Stir-fry the bell peppers and onion for 3
        minutes, until charred in spots but still crisp. Tip them into a bowl.
    - minutes: 5
      text: >-
        Add {1 tbsp vegetable-oil} and sear the steak over high heat, one layer at a time, for 1–2 minutes per
        side, until browned and at least 145°F. With all the steak in the pan, stir in the garlic and ginger
        for 20 seconds.
    - minutes: 2
      text: >-
        Whisk the gravy again, pour it in and simmer 1 minute, scraping the pan, until thick. Fold in the
        vegetables and serve over the rice.
