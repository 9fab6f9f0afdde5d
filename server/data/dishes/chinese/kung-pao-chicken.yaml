title: Kung Pao Chicken
aliases: [Kung Pao]
impliedWords: [spicy, hot, peanuts, Szechuan, stir-fried, bowl]
dishCategory: stir-fry
servings: 2

variants:
  chicken:
    title: Kung Pao Chicken
    dishCategory: chicken-stir-fry
    fragments:
      protein: chicken
      prepareProtein: Cut {12 oz chicken-thighs} into ¾-inch cubes.
      cookProtein: sear 2 minutes undisturbed, then stir-fry 3 minutes, until 165°F inside
  shrimp:
    title: Kung Pao Shrimp
    dishCategory: shrimp-stir-fry
    fragments:
      protein: shrimp
      prepareProtein: Peel and devein {12 oz shrimp} and pat them dry.
      cookProtein: sear 1–2 minutes per side, until pink and opaque
  beef:
    title: Kung Pao Beef
    keywords: [beef, steak]
    fragments:
      protein: beef
      prepareProtein: Cut {12 oz sirloin-steak} into ½-inch cubes.
      cookProtein: sear 2 minutes undisturbed, then stir-fry 1 minute, until 145°F inside
  tofu:
    title: Kung Pao Tofu
    dishCategory: tofu-stir-fry
    impliedWords: [vegetarian]
    fragments:
      protein: tofu
      prepareProtein: Press {14 oz extra-firm-tofu} dry and cut it into ¾-inch cubes.
      cookProtein: fry 6–7 minutes, turning gently, until golden on most sides
  combination:
    title: Kung Pao Triple Delight
    dishCategory: shrimp-stir-fry
    aliases: [Kung Pao Delight, Kung Pao Triple]
    fragments:
      protein: meat and shrimp
      prepareProtein: >-
        Peel and devein {4 oz shrimp}. Cut {4 oz sirloin-steak} and {4 oz chicken-thighs} into ½-inch cubes.
      cookProtein: stir-fry 4 minutes, until the shrimp are opaque, the beef is browned and the chicken is 165°F

easy:
  totalMinutes: 22
  activeMinutes: 22
  steps:
    - minutes: 8
      text: >-
        Cut {1 red-bell-pepper}, {1 zucchini} and {3 scallion} into ½-inch pieces. <prepareProtein> Dust the
        <protein> with {2 tsp cornstarch}.
    - minutes: 7
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {2 tbsp vegetable-oil} in
        a large nonstick skillet over medium-high heat. Add the <protein>, one layer at a time, and
        <cookProtein>. Move to a plate.
    - minutes: 5
      text: >-
        Stir-fry the bell pepper and zucchini over medium-high heat for 3 minutes, until spotted with brown.
        Add the scallions, {1/4 tsp red-pepper-flakes}, {1/3 cup kung-pao-sauce}, {1/3 cup peanuts} and the
        <protein>. Toss 1 minute, until glazed.
    - minutes: 2
      text: Heat {2 cup microwave-jasmine-rice} for about 90 seconds per pouch, until steaming, and serve alongside.

scratch:
  totalMinutes: 40
  activeMinutes: 35
  steps:
    - section: Marinate and start the rice
      minutes: 6
      text: >-
        <prepareProtein> Mix with {2 tsp soy-sauce}, {2 tsp shaoxing-wine} and {2 tsp cornstarch} and
        refrigerate until needed.
    - minutes: 22
      text: >-
        Rinse {1 cup jasmine-rice} and bring it to a boil in a saucepan with {1 1/3 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Leave it covered, off the heat. Start the
        next step as soon as the lid is on.
    - section: Prepare the sauce and aromatics
      minutes: 3
      text: >-
        Stir together {1 1/2 tbsp black-vinegar}, {1 1/2 tbsp soy-sauce}, {1 1/2 tbsp sugar}, {3 tbsp water},
        {1 tsp sesame-oil} and {1 1/2 tsp cornstarch}.
    - minutes: 9
      text: >-
        Cut {1 red-bell-pepper}, {1 stalk celery} and {4 scallion} into ½-inch pieces. Slice {3 clove garlic}
        and mince {2 tsp ginger}. Snip {8 dried-red-chile} in half and shake out the seeds. Crush
        {1/2 tsp sichuan-peppercorns} under a pan.
    - section: Stir-fry
      minutes: 8
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat
        {1 1/2 tbsp vegetable-oil} in a wok or large nonstick skillet over medium-high heat. Add the
        <protein>, one layer at a time, and <cookProtein>. Move to a plate.
    - minutes: 4
      text: >-
        Turn on the exhaust fan and lower the heat to medium. Sizzle the chiles and Sichuan peppercorns in
        {1 tbsp vegetable-oil} for 30 seconds, until dark red but not black. Add the bell pepper, celery,
        scallions, garlic and ginger and stir-fry over medium-high heat for 2 minutes, until barely tender.
    - minutes: 2
      text: >-
        Return the <protein>, stir the sauce and pour it in. Toss 1 minute, until it clings with none left in
        the pan. Add {1/3 cup peanuts} last so they stay crunchy, and serve with the rice. The dried chiles
        are for flavor, not for eating.
