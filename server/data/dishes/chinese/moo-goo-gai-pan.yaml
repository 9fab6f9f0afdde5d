title: Moo Goo Gai Pan
aliases: [Moo Goo Gai Pen, Mu Gu Gai Pan, Moo Goo Chicken]
impliedWords: [chicken, mushrooms, white sauce]
dishCategory: chicken-stir-fry
servings: 2

easy:
  totalMinutes: 20
  activeMinutes: 20
  steps:
    - minutes: 5
      text: >-
        Slice {8 oz mushrooms}. For the sauce, stir {3/4 cup chicken-broth} with {1 tbsp oyster-sauce},
        {1 tbsp cornstarch}, {1 tsp sesame-oil} and {1/2 tsp sugar}.
    - minutes: 9
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat
        {1 1/2 tbsp vegetable-oil} in a large skillet over medium-high heat. Cook the mushrooms 4 minutes,
        until golden. Add {8 oz frozen-stir-fry-vegetables} and stir-fry 4 minutes, until thawed and dry, then
        stir in {1 tbsp ginger-garlic-paste}.
    - minutes: 4
      text: >-
        Add {9 oz grilled-chicken-strips} and {1/2 cup water-chestnuts|sliced water chestnuts}. Stir the
        sauce, pour it in and simmer 2–3 minutes, until it is clear and thick and the chicken is hot through.
    - minutes: 2
      text: Heat {2 cup microwave-jasmine-rice} for about 90 seconds per pouch, until steaming, and serve alongside.

scratch:
  totalMinutes: 45
  activeMinutes: 35
  steps:
    - section: Marinate and start the rice
      minutes: 7
      text: >-
        Slice {12 oz chicken-breast} across the grain into bite-size pieces ⅛ inch thick. Mix with
        {1 egg-white}, {1 tbsp cornstarch}, {1 tsp vegetable-oil} and {1/4 tsp salt} until slippery.
        Refrigerate while the rice cooks.
    - minutes: 22
      text: >-
        Rinse {1 cup jasmine-rice} and bring it to a boil in a saucepan with {1 1/3 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Set it aside, covered. Start the next step
        as soon as the lid is on.
    - section: Prepare the sauce and vegetables
      minutes: 10
      text: >-
        Stir together {2/3 cup chicken-broth}, {1 tbsp shaoxing-wine}, {2 tsp oyster-sauce},
        {1 tbsp cornstarch}, {1 tsp sesame-oil}, {1/2 tsp sugar}, {1/4 tsp salt} and {1/8 tsp white-pepper}.
        Slice {8 oz mushrooms}, cut {1 carrot} into thin coins and string {3 oz snow-peas}. Mince
        {2 clove garlic} and {1 tsp ginger}.
    - section: Poach the chicken
      minutes: 8
      text: >-
        Bring 2 inches of water to a boil in a wok or deep skillet. Drop in the chicken, separating the
        slices, and simmer 2–3 minutes, until white, silky and 165°F inside. Drain, then rinse and dry the
        pan.
    - section: Stir-fry
      minutes: 6
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat
        {1 1/2 tbsp vegetable-oil} in the pan over high heat. Stir-fry the mushrooms and carrot for 3–4
        minutes, until the mushrooms are golden. Add the snow peas, garlic, ginger,
        {1/2 cup water-chestnuts|sliced water chestnuts} and {1/2 cup bamboo-shoots}, drained, and toss 1
        minute.
    - minutes: 3
      text: >-
        Stir the sauce and add it with the chicken. Simmer 1–2 minutes, until it turns clear and lightly coats
        everything. Serve with the rice.
