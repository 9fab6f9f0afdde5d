title: Black Pepper Beef
impliedWords: [stir-fried, sizzling, sauce, onions, bowl]
dishCategory: stir-fry
servings: 2

variants:
  beef:
    title: Black Pepper Beef
    aliases: [Black Pepper Steak]
    impliedWords: [Angus, sirloin]
    fragments:
      protein: beef
      vegetable: '{1 red-bell-pepper}'
      prepareProtein: Cut {12 oz sirloin-steak} into ¾-inch cubes.
      doneness: 3–4 minutes, turning twice, until crusty and 145°F inside
  chicken:
    title: Black Pepper Chicken
    dishCategory: chicken-stir-fry
    fragments:
      protein: chicken
      vegetable: '{3 stalk celery}'
      prepareProtein: Cut {12 oz chicken-thighs} into ¾-inch pieces.
      doneness: 5–6 minutes, turning twice, until browned and 165°F inside
  shrimp:
    title: Black Pepper Shrimp
    dishCategory: shrimp-stir-fry
    fragments:
      protein: shrimp
      vegetable: '{1 green-bell-pepper}'
      prepareProtein: Peel, devein and dry {12 oz shrimp}.
      doneness: 2–3 minutes, turning once, until pink and opaque

easy:
  totalMinutes: 20
  activeMinutes: 20
  steps:
    - minutes: 7
      text: Cut {1/2 onion} and <vegetable> into bite-size pieces. <prepareProtein>
    - minutes: 7
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {2 tbsp vegetable-oil} in
        a large skillet over medium-high heat. Sear the <protein>, one layer at a time, for <doneness>. Lift
        onto a plate.
    - minutes: 4
      text: >-
        Stir-fry the vegetables over medium-high heat for 3 minutes, until browned at the edges. Return the
        <protein> with {1/4 cup black-pepper-sauce}, {2 tbsp water} and {1/2 tsp black-pepper} and toss 1
        minute, until glazed.
    - minutes: 2
      text: Heat {2 cup microwave-jasmine-rice} for about 90 seconds per pouch, until steaming, and serve alongside.

scratch:
  totalMinutes: 38
  activeMinutes: 32
  steps:
    - section: Marinate and start the rice
      minutes: 6
      text: <prepareProtein> Mix with {2 tsp soy-sauce} and {2 tsp cornstarch}, and refrigerate.
    - minutes: 22
      text: >-
        Rinse {1 cup jasmine-rice} and bring it to a boil in a saucepan with {1 1/3 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Set it aside, covered. Start the next step
        as soon as the lid is on.
    - section: Prepare the pepper sauce
      minutes: 9
      text: >-
        Coarsely crack {2 tsp black-peppercorns} under a heavy pan. For the sauce, mix
        {1 1/2 tbsp oyster-sauce}, {2 tsp soy-sauce}, {1 tbsp shaoxing-wine}, {2 tsp sugar},
        {1 tsp cornstarch} and {1/4 cup water}. Chop {3 clove garlic}, and cut {1/2 onion} and <vegetable>
        into bite-size pieces.
    - section: Stir-fry
      minutes: 7
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat
        {1 1/2 tbsp vegetable-oil} in a wok or large skillet over high heat. Sear the <protein>, one layer at
        a time, for <doneness>. Lift onto a plate.
    - minutes: 3
      text: >-
        Add {2 tsp vegetable-oil} and stir-fry the vegetables over high heat for 2–3 minutes, until charred in
        spots but still crisp.
    - minutes: 3
      text: >-
        Add {1 tbsp butter}, the garlic and the cracked pepper and cook over medium heat for 45 seconds, until
        fragrant. Stir the sauce, add it with the <protein> and toss 1 minute, until dark and sticky. Serve
        with the rice.
