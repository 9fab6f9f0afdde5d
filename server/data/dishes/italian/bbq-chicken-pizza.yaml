title: BBQ Chicken Pizza
impliedWords: [grilled, cheese, red onion, smoky, thin crust, pie, slice]
dishCategory: chicken-pizza
servings: 4

easy:
  totalMinutes: 25
  activeMinutes: 10
  steps:
    - minutes: 10
      text: >-
        Heat the oven to 450°F. Shred {8 oz rotisserie-chicken} and toss it with {3 tbsp bbq-sauce}. Thinly
        slice {1/2 red-onion}.
    - minutes: 3
      text: >-
        Put {14 oz pizza-crust} on a sheet pan, cutting a crust down or using more pans as needed. Spread with
        {1/3 cup bbq-sauce}. Cover with {8 oz mozzarella}, the chicken and the onion.
    - minutes: 12
      text: >-
        Bake at 450°F for 10–12 minutes, until the cheese bubbles and the edge is crisp. Scatter on
        {2 tbsp cilantro|chopped cilantro} and slice.

scratch:
  totalMinutes: 115
  activeMinutes: 45
  steps:
    - section: Make the dough
      minutes: 12
      text: >-
        In a large bowl, stir {2 1/4 cup bread-flour}, {2 tsp instant-yeast} and {1 tsp salt} with
        {3/4 cup warm water}, {1 tbsp olive-oil} and {2 tsp honey}, adding a spoonful more water if dry flour
        is left. Knead on the counter for 7–8 minutes, folding and pushing, until smooth and springy.
    - minutes: 75
      text: >-
        Cover it in the bowl and let it rise in a warm place for 60–75 minutes, until doubled. After 45
        minutes, put a rack in the lowest position and heat the oven to 475°F.
    - section: Make the barbecue sauce
      minutes: 12
      text: >-
        Meanwhile, whisk {1/2 cup ketchup}, {2 tbsp brown-sugar}, {2 tbsp apple-cider-vinegar},
        {2 tsp worcestershire-sauce}, {1 tsp smoked-paprika}, {1/2 tsp garlic-powder} and {3 tbsp water} in a
        small saucepan. Simmer over low heat for 8 minutes, until dark and glossy.
    - section: Cook the chicken
      minutes: 10
      text: >-
        Cut {10 oz chicken-breast} into ¾-inch cubes and sprinkle with {1/4 tsp salt}. Cook in
        {2 tsp olive-oil} in a skillet over medium-high heat for 5–6 minutes, until 165°F inside. Off the
        heat, toss with {3 tbsp ~of the sauce}.
    - section: Top and bake
      minutes: 8
      text: >-
        Coat a sheet pan with {1 tbsp olive-oil}. Press and stretch the dough on it until ¼ inch thick, using
        more pans if it does not fit. If it shrinks back, wait 5 minutes and press again.
    - minutes: 5
      text: >-
        Spread on the remaining sauce, leaving a ½-inch rim. Cover with {6 oz mozzarella}, {2 oz cheddar},
        grated, the chicken and {1/2 red-onion}, thinly sliced.
    - minutes: 15
      text: >-
        Bake at 475°F for 12–15 minutes, until the cheese bubbles and the underside is deep golden. Scatter on
        {2 tbsp cilantro|chopped cilantro} and slice.
