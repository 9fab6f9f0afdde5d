title: Grilled Chicken Sandwich
aliases: [Grilled Chicken Burger, Grill Chicken Sandwich]
impliedWords: [breast, fillet, marinated, honey mustard, lettuce, tomato, deluxe]
dishCategory: chicken-sandwich
servings: 2

easy:
  totalMinutes: 25
  activeMinutes: 18
  steps:
    - minutes: 11
      text: >-
        Turn {2 chicken-cutlet} in {1/4 cup lemon-herb-marinade} and leave for 10 minutes. Wash your hands.
    - minutes: 5
      text: >-
        Meanwhile, slice {1/2 tomato}, and wash and dry {2 leaf leaf-lettuce|lettuce}. Toast {2 brioche-bun} cut side down in a dry grill pan or skillet over medium heat for 1–2 minutes, until golden. Set aside.
    - minutes: 10
      text: >-
        Pat the chicken dry so that it browns, and discard the marinade. Brush the pan with {2 tsp vegetable-oil}. Cook the chicken over medium-high heat, in batches if needed, for 3–4 minutes per side, until well marked and 165°F inside.
    - minutes: 2
      text: >-
        Spread {3 tbsp honey-mustard} over the toasted sides and fill each bun with lettuce, tomato and a cutlet.

scratch:
  totalMinutes: 55
  activeMinutes: 25
  steps:
    - section: Marinate the chicken
      minutes: 5
      text: >-
        Cut {12 oz chicken-breast} into one wide cutlet per sandwich, slicing thick breasts horizontally. Cover with plastic wrap and pound to an even ½ inch, so that the thin end stays juicy.
    - minutes: 33
      text: >-
        Grate {2 clove garlic} into a bowl. Add the juice of {1/2 lemon}, {1 tbsp olive-oil}, {1 tsp brown-sugar}, {1/2 tsp smoked-paprika}, {1/4 tsp dried-thyme}, {1/2 tsp salt} and {1/4 tsp black-pepper}. Coat the chicken and refrigerate 30 minutes, or up to 2 hours. Wash the board, knife and your hands.
    - section: Make the honey mustard and toppings
      minutes: 5
      text: >-
        Stir together {2 tbsp mayonnaise}, {1 tbsp dijon-mustard} and {2 tsp honey}. Thinly slice {1/2 tomato} and {1/4 red-onion}, and wash and dry {2 leaf leaf-lettuce|lettuce}.
    - section: Grill and build
      minutes: 3
      text: >-
        Spread {2 tsp butter} on the cut sides of {2 brioche-bun}. Toast cut side down in a grill pan or heavy skillet over medium heat for 1–2 minutes, until golden. Set aside.
    - minutes: 12
      text: >-
        Brush the pan with {1 tsp vegetable-oil}. Grill the chicken over medium-high heat, in batches if needed, for 3–4 minutes per side, until it releases easily and is 165°F inside. Rest it 3 minutes on a clean plate.
    - minutes: 2
      text: >-
        Spread the honey mustard over the toasted sides and fill each bun with lettuce, tomato, a cutlet and onion.
