title: Cashew Chicken
impliedWords: [diced, stir-fried, sauteed, roasted]
dishCategory: chicken-stir-fry
servings: 2

variants:
  chicken:
    title: Cashew Chicken
    fragments:
      protein: chicken
      prepareProtein: Cut {12 oz chicken-breast} into ¾-inch cubes.
      doneness: 5–6 minutes, until golden and 165°F inside
  shrimp:
    title: Cashew Shrimp
    dishCategory: shrimp-stir-fry
    fragments:
      protein: shrimp
      prepareProtein: Peel and devein {12 oz shrimp} and pat them dry.
      doneness: 2–3 minutes, until pink and opaque
  pork:
    title: Cashew Pork
    fragments:
      protein: pork
      prepareProtein: Cut {12 oz pork-tenderloin} into ¾-inch cubes.
      doneness: 4–5 minutes, until golden and 145°F inside

easy:
  totalMinutes: 22
  activeMinutes: 22
  steps:
    - minutes: 8
      text: >-
        Dice {2 stalk celery} and {1 red-bell-pepper}. <prepareProtein> Toss the <protein> with {2 tsp cornstarch}.
    - minutes: 7
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {2 tbsp vegetable-oil} in
        a large nonstick skillet over medium-high heat. Stir-fry the <protein>, one layer at a time, for
        <doneness>. Move to a plate.
    - minutes: 5
      text: >-
        Stir-fry the celery, bell pepper and {1/2 cup cashews} over medium-high heat for 2–3 minutes, until
        the cashews pick up color. Return the <protein> with {1/4 cup stir-fry-sauce}, {2 tsp honey} and
        {3 tbsp water} and toss 1 minute, until glazed.
    - minutes: 2
      text: Heat {2 cup microwave-jasmine-rice} for about 90 seconds per pouch, until steaming, and serve alongside.

scratch:
  totalMinutes: 40
  activeMinutes: 35
  steps:
    - section: Marinate and start the rice
      minutes: 6
      text: >-
        <prepareProtein> Stir in {2 tsp shaoxing-wine}, {2 tsp cornstarch}, {1/4 tsp salt} and
        {1/8 tsp white-pepper}, and refrigerate.
    - minutes: 22
      text: >-
        Rinse {1 cup jasmine-rice} and bring it to a boil in a saucepan with {1 1/3 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Keep it covered, off the heat. Start the
        next step as soon as the lid is on.
    - section: Prepare the sauce and cashews
      minutes: 10
      text: >-
        Whisk {1/3 cup chicken-broth}, {2 tbsp hoisin-sauce}, {1 tbsp soy-sauce}, {2 tsp rice-vinegar},
        {1 tsp honey}, {1 tsp sesame-oil} and {1 tsp cornstarch}. Cut {2 stalk celery}, {1 red-bell-pepper}
        and {1/2 cup water-chestnuts} into ½-inch dice. Mince {3 clove garlic} and {1 tsp ginger}.
    - minutes: 4
      text: >-
        Toast {1/2 cup cashews} in {1 tsp vegetable-oil} in a wok or large nonstick skillet over medium heat
        for 3 minutes, stirring constantly, until golden. Tip them out at once; they crisp as they cool.
    - section: Stir-fry
      minutes: 7
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat
        {1 1/2 tbsp vegetable-oil} in the pan over medium-high heat. Stir-fry the <protein>, one layer at a
        time, for <doneness>. Move to a plate.
    - minutes: 3
      text: >-
        Add {1 tsp vegetable-oil}, the celery, bell pepper and water chestnuts and stir-fry over medium-high
        heat for 2 minutes. Add the garlic and ginger and stir 30 seconds, until fragrant.
    - minutes: 2
      text: >-
        Whisk the sauce again and add it with the <protein>. Simmer 1 minute, until it clings. Fold in the
        cashews off the heat and serve with the rice.
