title: Chicken and Waffles
aliases: [Tenders and Waffles]
impliedWords: [fried, crispy, Southern, buttermilk, Belgian, tenders, strips, maple, syrup]
dishCategory: waffle
servings: 2

easy:
  totalMinutes: 30
  activeMinutes: 10
  steps:
    - minutes: 27
      text: >-
        Heat the oven to 425°F. Bake {12 oz frozen-chicken-tenders} on a rack set in a sheet pan for 16–20 minutes, turning once, until crisp and 165°F inside.
    - minutes: 5
      text: >-
        Near the end, toast {4 frozen-waffles} in a toaster for 3–4 minutes, until crisp and hot in the middle.
    - minutes: 3
      text: >-
        Microwave {1/4 cup maple-syrup} with {2 tbsp butter} for 30 seconds at a time, until the butter melts. Whisk in {1 tsp hot-sauce}. Pile the chicken on the waffles and pour the syrup over both.

scratch:
  totalMinutes: 70
  activeMinutes: 55
  steps:
    - section: Marinate the chicken
      minutes: 33
      text: >-
        Stir {12 oz chicken-tenderloins} with {1/2 cup buttermilk}, {2 tsp hot-sauce} and {1/2 tsp salt}. Refrigerate 30 minutes, while you make the waffles.
    - section: Make the waffles
      minutes: 7
      text: >-
        Heat a waffle iron, and set the oven to 200°F. Whisk {1 cup flour}, {1/4 cup cornstarch}, {1 tbsp sugar}, {1 1/2 tsp baking-powder}, {1/4 tsp baking-soda} and {1/4 tsp salt}. Beat {2 egg} with {1 cup buttermilk} and {3 tbsp butter|melted butter}, and stir into the flour just until moistened.
    - minutes: 13
      text: >-
        Brush the waffle iron with {1 tsp vegetable-oil} and ladle in enough batter to barely cover the grid. Cook 4–5 minutes, until the steam slows and the waffle is deep golden. Keep it directly on the oven rack while you cook the rest.
    - section: Fry the chicken
      minutes: 7
      text: >-
        Mix {1 cup flour}, {1 tsp paprika}, {1/2 tsp garlic-powder}, {1/2 tsp black-pepper} and {1/2 tsp salt} in a wide dish. Lift each tender from the marinade and press it into the flour until no wet spots show.
    - minutes: 20
      text: >-
        Pour oil 1 inch deep into a heavy pot with tall sides (the list counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 350°F on a thermometer. Fry up to 4 tenders at a time for 5–6 minutes, turning once, until deep golden and 165°F inside. Drain on a rack.
    - section: Make the maple butter and serve
      minutes: 4
      text: >-
        Warm {1/4 cup maple-syrup}, {1 tbsp butter} and {1 tsp hot-sauce} in a small pan over low heat for 2 minutes, whisking, until smooth. Pile the chicken on the waffles and pour it over both.
