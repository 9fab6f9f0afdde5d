title: Chana Masala
aliases: [Chole, Chole Masala, Chickpea Masala, Chana Curry, Chickpea Curry]
impliedWords: [Punjabi, chickpeas, curry, vegan, spicy, basmati, bowl]
dishCategory: dal
servings: 2

easy:
  totalMinutes: 25
  activeMinutes: 15
  steps:
    - minutes: 7
      text: >-
        Heat {2 tbsp vegetable-oil} in a saucepan (a wide pot above 4 servings) over medium-high heat. Add
        {1 cup frozen-chopped-onion} and cook 5–6 minutes, until golden at the edges. Stir in
        {1 tbsp ginger-garlic-paste} and {1 1/2 tbsp chana-masala-mix} for 30 seconds.
    - minutes: 14
      text: >-
        Drain {22 oz chickpeas} and add them with {1 cup tomato-sauce}, {3/4 cup water} and {1/4 tsp salt}.
        Simmer over medium heat for 12 minutes, mashing about a quarter of the chickpeas against the pan,
        until the sauce is thick.
    - minutes: 4
      text: >-
        Microwave {3 cup microwave-basmati-rice|ready-cooked basmati rice} for 90 seconds per pouch, until
        steaming. Squeeze {1/4 lemon} into the chickpeas, top with {2 tbsp cilantro|chopped cilantro} and
        serve with the rice.

scratch:
  totalMinutes: 165
  activeMinutes: 40
  steps:
    - section: Cook the chickpeas
      minutes: 68
      text: >-
        Cover {1 cup dried-chickpeas} with 2 inches of water in a pot and boil 2 minutes. Cover and leave off
        the heat for 1 hour, until plump. You can also soak them overnight in cold water.
    - minutes: 70
      text: >-
        Drain, then add {5 cup water}, {1/4 tsp baking-soda}, {1/2 tsp salt} and {1 bay-leaf}. Partly cover
        and simmer over medium-low heat for 50–70 minutes, until a chickpea crushes easily between your
        fingers. Add water if they poke out. Keep the liquid and discard the bay leaf.
    - section: Make the masala
      minutes: 8
      text: >-
        While they simmer, finely chop {1 onion}, {3 roma-tomato} and {1 serrano}. Grate {4 clove garlic} and
        {1/2 oz ginger}.
    - minutes: 15
      text: >-
        Heat {3 tbsp vegetable-oil} in a deep skillet (a wide pot above 4 servings) over medium heat and
        sizzle {1 tsp cumin-seeds} for 20 seconds. Add the onion and cook 12 minutes, stirring, until well
        browned. Stir in the garlic, ginger and serrano for 1 minute.
    - minutes: 10
      text: >-
        Add {2 tsp ground-coriander}, {1 tsp kashmiri-chili-powder}, {1/4 tsp turmeric}, {1/2 tsp salt} and
        the tomatoes. Cook over medium heat for 8–10 minutes, mashing, until oil shows at the edges of a thick
        paste. Set aside until the chickpeas are ready.
    - section: Simmer and serve
      minutes: 20
      text: >-
        Spoon the chickpeas into the masala with {1 1/2 cup ~of their cooking liquid}. Simmer over medium-low
        heat for 20 minutes, crushing some against the pan, until the gravy is thick.
    - minutes: 23
      text: >-
        Meanwhile, rinse {1 cup basmati-rice} and bring it to a boil in a saucepan with {1 1/2 cup water}.
        Cover and cook over low heat for 15 minutes, until the water is absorbed. Rest it 5 minutes off the
        heat.
    - minutes: 2
      text: >-
        Stir {1 tsp garam-masala} and {1 tsp amchur} into the chickpeas. Top with
        {2 tbsp cilantro|chopped cilantro} and serve with the rice.
