title: Chicken Lettuce Wraps
aliases: [Chicken Lettuce Cups, Asian Lettuce Wraps, San Choy Bow]
impliedWords: [minced, Asian]
dishCategory: chicken-stir-fry
servings: 2

easy:
  totalMinutes: 17
  activeMinutes: 17
  steps:
    - minutes: 6
      text: >-
        Separate, rinse and dry the leaves of {1 head butter-lettuce}. Chop {1/2 cup water-chestnuts} and slice {2 scallion}.
    - minutes: 7
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in
        a large skillet over medium-high heat. Cook {12 oz ground-chicken} for 6 minutes, breaking it up
        finely, until browned and 165°F.
    - minutes: 4
      text: >-
        Add the water chestnuts, scallions, {3 tbsp garlic-stir-fry-sauce} and {1 tbsp hoisin-sauce}. Simmer 2
        minutes, until the pan is nearly dry. Spoon into the leaves at the table and top with
        {1/3 cup wonton-strips}.

scratch:
  totalMinutes: 32
  activeMinutes: 32
  steps:
    - section: Prepare the lettuce and sauce
      minutes: 5
      text: >-
        Core {1/2 head iceberg-lettuce} and ease the leaves apart under cold running water. Shake them dry and
        refrigerate so they stay crisp.
    - minutes: 3
      text: >-
        Stir together {2 1/2 tbsp hoisin-sauce}, {1 tbsp soy-sauce}, {1 tbsp rice-vinegar},
        {1 tsp sesame-oil}, {1 tsp chili-garlic-sauce} and {1/2 tsp cornstarch}.
    - section: Cook the filling
      minutes: 9
      text: >-
        Finely dice {1/2 onion}, {1/2 cup water-chestnuts} and the caps of {3 oz shiitake-mushrooms}. Mince
        {2 clove garlic} and {2 tsp ginger}, and slice {2 scallion}.
    - minutes: 7
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in
        a wok or large skillet over high heat. Press in {12 oz ground-chicken}, one layer at a time, and sear
        2 minutes. Break it up finely and cook 3–4 minutes more, until browned and 165°F. Move to a bowl.
    - minutes: 6
      text: >-
        Add {2 tsp vegetable-oil}, the onion and the mushrooms and stir-fry over medium-high heat for 3
        minutes, until golden. Stir in the garlic, ginger and water chestnuts for 30 seconds. Add the chicken
        and sauce and toss 1–2 minutes, until sticky.
    - section: Serve
      minutes: 2
      text: Stir in the scallions. Serve the filling beside the cold leaves, and fill them as you eat.
