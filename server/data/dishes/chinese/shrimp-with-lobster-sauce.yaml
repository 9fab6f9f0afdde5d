title: Shrimp with Lobster Sauce
impliedWords: [Cantonese]
dishCategory: shrimp-stir-fry
servings: 2

easy:
  totalMinutes: 15
  activeMinutes: 15
  steps:
    - minutes: 7
      text: >-
        Whisk {2 tbsp cornstarch} into {1 1/2 cup chicken-broth} in a bowl. Above 4 servings, divide all the
        ingredients into batches from here on. Sizzle {1 tbsp ginger-garlic-paste} in {2 tsp vegetable-oil} in
        a deep skillet over medium heat for 30 seconds. Add the broth with {2 tsp soy-sauce},
        {1/4 tsp white-pepper} and {3/4 cup frozen-peas-and-carrots}. Simmer 4–5 minutes, stirring, until
        clear and thick.
    - minutes: 4
      text: >-
        Lightly beat {2 egg}, drizzle over the sauce and simmer 1 minute without stirring, until set. Fold in
        {10 oz cooked-shrimp}, thawed and with tails removed, and {1 tsp sesame-oil}. Simmer 1 minute, just
        until hot.
    - minutes: 3
      text: >-
        Heat {2 cup microwave-rice} for about 90 seconds per pouch, until steaming. Ladle the shrimp over it
        and top with {1 scallion}, sliced.

scratch:
  totalMinutes: 35
  activeMinutes: 28
  steps:
    - section: Start the rice and shrimp
      minutes: 23
      text: >-
        Rinse {1 cup white-rice} and bring it to a boil in a saucepan with {1 1/2 cup water}. Cover and cook
        over low heat for 17 minutes, until the water is absorbed. Leave it covered, off the heat. Start the
        next step as soon as the lid is on.
    - minutes: 15
      text: >-
        Peel and devein {12 oz shrimp} and refrigerate them. Wash your hands, the knife and the board. Put the
        shells in a covered saucepan with {1 3/4 cup chicken-broth} and simmer 8 minutes, until pink and
        fragrant. Strain and keep the broth.
    - minutes: 5
      text: >-
        Meanwhile, mince {2 clove garlic} and {1 tsp ginger} and slice {2 scallion}. Lightly beat {2 egg}. In
        a small bowl, mix {2 tbsp cornstarch} with {3 tbsp cold water}.
    - section: Make the sauce
      minutes: 5
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in
        a wok or deep skillet over medium-high heat. Cook {4 oz ground-pork} for 3–4 minutes, crumbling it
        finely, until no longer pink and 160°F. Stir in the garlic and ginger, then {1 tbsp shaoxing-wine}.
    - minutes: 4
      text: >-
        Add the broth, {2 tsp soy-sauce}, {1/2 tsp sugar} and {1/4 tsp white-pepper} and bring to a boil. Add
        the shrimp and {1/2 cup frozen-peas}. Stir in the cornstarch mixture and simmer 2 minutes, until the
        sauce is thick and the shrimp are opaque.
    - minutes: 2
      text: >-
        Drizzle the eggs over the surface and simmer 45 seconds, until set, then fold them through in ribbons.
        Add {1 tsp sesame-oil} and the scallions and ladle over the rice.
