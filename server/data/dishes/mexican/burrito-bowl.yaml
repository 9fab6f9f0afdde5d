title: Burrito Bowl
aliases: [Naked Burrito, Mexican Bowl, Fajita Bowl]
impliedWords: [cilantro-lime rice, black beans, cheese, corn, salsa, guacamole]
dishCategory: burrito-bowl
servings: 2

fragments:
  beans: '{1 cup black-beans}'
  peppers: '{6 oz frozen-peppers-and-onions}'
  seasonFilling: >-
    Stir in {1 tbsp taco-seasoning} and {3 tbsp water} and simmer 1 minute, until the sauce clings.
  marinade: >-
    Mince {1 tbsp chipotle-in-adobo} and {2 clove garlic} and mix them in a bowl with {1 tbsp vegetable-oil},
    {1 tsp ground-cumin}, {1/2 tsp dried-oregano} and {1/2 tsp salt}.

variants:
  chicken:
    title: Chicken Burrito Bowl
    aliases: [Chipotle Chicken Bowl, Pollo Asado Bowl]
    impliedWords: [grilled, chipotle, adobo, asado]
    fragments:
      filling: chicken
      easyFilling: >-
        Chop {8 oz grilled-chicken-strips}. Heat {2 tsp vegetable-oil} in the skillet over medium-high heat
        and cook the chicken 3–4 minutes, until hot and browned at the edges. <seasonFilling>
      prepareFilling: <marinade> Coat {12 oz chicken-thighs} in it and refrigerate while you start the rice.
      cookFilling: >-
        Heat {1 tsp vegetable-oil} in the same skillet over medium-high heat. Cook the chicken, in batches if
        needed, for 5–6 minutes per side, until charred in spots and 165°F inside. Rest it 3 minutes, then
        chop it.
  steak:
    title: Steak Burrito Bowl
    keywords: [steak, carne asada, asada, beef]
    aliases: [Carne Asada Bowl, Chipotle Steak Bowl]
    impliedWords: [grilled, chipotle, adobo]
    fragments:
      filling: steak
      easyFilling: >-
        Cut {10 oz sirloin-steak} into ¾-inch cubes and pat them dry. Heat {2 tsp vegetable-oil} in the
        skillet over high heat and sear the steak in one layer for 3–4 minutes, turning twice, until browned
        and 145°F inside. <seasonFilling>
      prepareFilling: <marinade> Coat {10 oz sirloin-steak} in it and refrigerate while you start the rice.
      cookFilling: >-
        Heat {1 tsp vegetable-oil} in the same skillet over medium-high heat. Sear the steak, in batches if
        needed, for 4–5 minutes per side, until it has a dark crust and is 145°F inside. Rest it 5 minutes,
        then cut it into ½-inch cubes.
  carnitas:
    title: Carnitas Burrito Bowl
    keywords: [carnitas, pork]
    aliases: [Carnitas Bowl]
    impliedWords: [shredded, pulled]
    scratch: { totalMinutes: 120, activeMinutes: 50 }
    fragments:
      filling: carnitas
      easyFilling: >-
        Heat {2 tsp vegetable-oil} in the skillet over medium-high heat. Add {8 oz precooked-carnitas}, pull
        it into shreds and cook 5–6 minutes, turning once, until hot and crisp at the edges.
      cookFilling: >-
        Lift out the pork and shred it. Heat {1 tbsp vegetable-oil} in the same skillet over medium-high heat.
        Add the pork and {1/4 cup ~of its cooking liquid} and cook 5–6 minutes, turning once, until crisp at
        the edges.
  vegetable:
    title: Veggie Burrito Bowl
    dishCategory: vegetable-burrito-bowl
    impliedWords: [grilled]
    fragments:
      filling: zucchini
      beans: '{1 1/2 cup black-beans}'
      peppers: '{10 oz frozen-peppers-and-onions}'
      easyFilling: >-
        Dice {1 zucchini}. Heat {2 tsp vegetable-oil} in the skillet over medium-high heat and cook the
        zucchini 4–5 minutes, until browned and just tender. <seasonFilling>
      prepareFilling: <marinade> Cut {14 oz zucchini} into ¾-inch cubes and toss them in it.
      cookFilling: >-
        Heat {1 tsp vegetable-oil} in the same skillet over medium-high heat. Add the zucchini, leaving its
        liquid behind, and cook 6–8 minutes, stirring now and then, until browned and just tender.

easy:
  totalMinutes: 25
  activeMinutes: 20
  steps:
    - minutes: 7
      text: >-
        Heat {2 tsp vegetable-oil} in a large skillet over medium-high heat. Add <peppers> and {1/8 tsp salt}
        and cook 5–6 minutes, until the pan is dry and the edges brown. Move them to a plate.
    - minutes: 8
      text: <easyFilling>
    - minutes: 5
      text: >-
        Drain <beans> and put them in a covered bowl with {1/2 cup frozen-corn}. Microwave 2 minutes, until
        hot. Microwave {2 cup microwave-cilantro-lime-rice|ready-cooked cilantro-lime rice} for 90 seconds,
        until steaming.
    - minutes: 3
      text: >-
        Spoon the rice into wide bowls and arrange the <filling>, peppers, beans and corn on it. Top with
        {1/2 cup pico-de-gallo}, {2 oz mexican-cheese-blend}, {1/4 cup guacamole} and {2 tbsp sour-cream}.

scratch:
  totalMinutes: 55
  activeMinutes: 45
  makes: [salsa, guacamole]
  steps:
    - section: Start the <filling>
      except: [carnitas]
      minutes: 6
      text: <prepareFilling>
    - only: [carnitas]
      minutes: 100
      text: >-
        Cut {1 lb pork-shoulder} into 1½-inch chunks and put them in a snug pot with {2 clove garlic},
        {1 bay-leaf}, {1/2 tsp dried-oregano} and {3/4 tsp salt}. Squeeze in {1 orange} and add water to
        barely cover. Bring to a boil, cover and simmer over low heat for 90 minutes, until the pork falls
        apart under a fork (about 195°F). Start the rice after the first hour.
    - section: Make the cilantro-lime rice
      minutes: 25
      text: >-
        Rinse {3/4 cup white-rice} and bring it to a boil in a saucepan with {1 1/4 cup water}, {1 bay-leaf}
        and {1/4 tsp salt}. Cover and cook over low heat for 15 minutes, until the water is absorbed. Rest it
        5 minutes off the heat, discard the bay leaf and fold in {3 tbsp cilantro|chopped cilantro} and the
        juice of {1/2 lime}.
    - section: Make the toppings
      minutes: 10
      text: >-
        While the rice cooks, microwave {1/2 cup frozen-corn} for 1–2 minutes, until hot. Finely dice
        {2 roma-tomato}, {1/4 red-onion} and {1/2 jalapeno}, seeds removed. Toss them with the corn, the juice
        of {1/2 lime} and {1/8 tsp salt} to make the salsa.
    - minutes: 3
      text: >-
        For the guacamole, halve and pit {1 avocado}, scoop it into a bowl and mash it with the juice of
        {1/2 lime} and {1/8 tsp salt}.
    - minutes: 5
      text: >-
        Drain <beans> and put them in a small saucepan with {1/4 cup water} and {1/4 tsp ground-cumin}. Simmer
        over medium heat for 4 minutes, until hot and a little saucy. Cover and set aside.
    - section: Sear and assemble
      minutes: 7
      text: >-
        Slice {1 green-bell-pepper} and {1/2 red-onion}. Heat {2 tsp vegetable-oil} in a large skillet over
        medium-high heat and cook them with {1/8 tsp salt} for 4–5 minutes, until browned but still a little
        crisp. Move them to a plate.
    - minutes: 15
      text: <cookFilling>
    - minutes: 4
      text: >-
        Spoon the rice into wide bowls and arrange the beans, peppers and <filling> on it. Grate
        {2 oz monterey-jack} over them while they are hot, then add the salsa, the guacamole and
        {2 tbsp sour-cream}.
