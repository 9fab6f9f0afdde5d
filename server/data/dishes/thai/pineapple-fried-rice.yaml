title: Pineapple Fried Rice
aliases: [Khao Pad Sapparot, Kao Pad Sapparod]
impliedWords: [cashews, raisins, curry, egg]
dishCategory: fried-rice
servings: 2

fragments:
  seasoning: '{1 tbsp fish-sauce}, {1 tbsp soy-sauce}'

variants:
  chicken:
    title: Chicken Pineapple Fried Rice
    fragments:
      protein: chicken
      prepareProtein: Cut {8 oz chicken-breast} into ½-inch pieces.
      cookProtein: Add the chicken and stir-fry 4–5 minutes, until golden and 165°F inside.
  shrimp:
    title: Shrimp Pineapple Fried Rice
    dishCategory: egg-fried-rice
    fragments:
      protein: shrimp
      prepareProtein: Peel and devein {8 oz shrimp} and pat them dry.
      cookProtein: Add the shrimp and sear 1–2 minutes per side, until pink and opaque.
  combination:
    title: Chicken and Shrimp Pineapple Fried Rice
    keywords: [combination]
    fragments:
      protein: chicken and shrimp
      prepareProtein: Peel and devein {5 oz shrimp}. Cut {5 oz chicken-breast} into ½-inch pieces.
      cookProtein: >-
        Stir-fry the chicken 2 minutes, then add the shrimp and cook 3 minutes more, until they are pink and
        the chicken is 165°F inside.
  tofu:
    title: Tofu Pineapple Fried Rice
    dishCategory: egg-fried-rice
    keywords: [tofu, tofu and vegetable]
    fragments:
      protein: tofu
      prepareProtein: Press {8 oz extra-firm-tofu} dry and cut it into ½-inch cubes.
      cookProtein: Add the tofu and cook 5–6 minutes, turning now and then, until golden.
      seasoning: '{2 tbsp soy-sauce}, {1/8 tsp salt}'
  vegetable:
    title: Vegetable Pineapple Fried Rice
    dishCategory: egg-fried-rice
    fragments:
      protein: vegetables
      prepareProtein: Cut {4 oz broccoli} into tiny florets and dice {1 red-bell-pepper}.
      cookProtein: Add the broccoli and bell pepper and stir-fry 4 minutes, until just tender.
      seasoning: '{2 tbsp soy-sauce}, {1/8 tsp salt}'

easy:
  totalMinutes: 20
  activeMinutes: 20
  steps:
    - minutes: 5
      text: Drain {8 oz pineapple-chunks} and pat them dry. Slice {2 scallion}. <prepareProtein>
    - minutes: 6
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in
        a large nonstick skillet over medium-high heat. <cookProtein> Move to a plate.
    - minutes: 5
      text: >-
        Add {1 tbsp vegetable-oil}, crack in {2 egg} and scramble 30 seconds. Crumble in
        {3 cup microwave-jasmine-rice|ready-cooked jasmine rice}, unheated, and add
        {1/2 cup frozen-peas-and-carrots} and {2 tsp curry-powder}. Stir-fry over medium-high heat for 4
        minutes, until the rice is hot and evenly yellow.
    - minutes: 3
      text: >-
        Add the pineapple, the <protein>, {2 tbsp soy-sauce} and {1/4 cup cashews}. Toss 2 minutes, until the
        pineapple is hot. Top with the scallions.

scratch:
  totalMinutes: 70
  activeMinutes: 35
  steps:
    - section: Cook and dry the rice
      minutes: 23
      text: >-
        Rinse {1 cup jasmine-rice} until the water runs clear. Bring it to a boil in a saucepan with
        {1 1/4 cup water}, cover and cook over low heat for 13 minutes, until the water is absorbed. Rest it 5
        minutes off the heat.
    - minutes: 30
      text: >-
        Spread the rice on a sheet pan and refrigerate it, uncovered, for 30 minutes, until the grains feel
        dry. Damp rice turns to mush in the pan.
    - section: Prepare the stir-fry
      minutes: 10
      text: >-
        Meanwhile, cut {1 1/4 cup pineapple|peeled fresh pineapple} into ½-inch pieces. Dice {1/2 onion},
        mince {3 clove garlic} and slice {2 scallion}. <prepareProtein>
    - minutes: 2
      text: Stir together <seasoning>, {1 tsp sugar} and {1/4 tsp white-pepper} for the sauce.
    - section: Fry the rice
      minutes: 5
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Toast {1/3 cup cashews} in
        {1 tsp vegetable-oil} in a wok or large skillet over medium heat for 2 minutes, until golden, and set
        them aside. Turn the heat to high and sear the pineapple 2 minutes, until browned in spots. Move it to
        a plate and wipe the pan.
    - minutes: 6
      text: Heat {1 tbsp vegetable-oil} over medium-high heat. <cookProtein> Add to the plate.
    - minutes: 3
      text: >-
        Add {1 1/2 tbsp vegetable-oil}, the onion and the garlic and stir-fry over medium-high heat for 1–2
        minutes, until glassy. Push aside, crack in {2 egg} and scramble 30 seconds, until barely set.
    - minutes: 5
      text: >-
        Add the rice, {2 tsp curry-powder} and the sauce. Stir-fry over high heat for 3 minutes, until the
        grains are separate and yellow. Return the <protein> with the pineapple, cashews, scallions and
        {2 tbsp raisins} and toss 1 minute, until hot.
