title: Pizza
impliedWords:
  [
    cheese,
    extra cheese,
    mozzarella,
    New York,
    NY,
    pie,
    pan,
    thin crust,
    slice,
    round,
    whole,
    build your own,
    create your own,
    make your own,
  ]
dishCategory: pepperoni-pizza
servings: 4

fragments:
  prepareToppings: ''
  easyPrepareToppings: <prepareToppings>
  easyToppings: <toppings>
  sliceVegetables: Thinly slice {1/2 green-bell-pepper}, {1/4 red-onion} and {3 oz mushrooms}.
  brownSausage: >-
    Remove any casings from {6 oz italian-sausage}. Cook it in a skillet over medium-high heat for 5–6 minutes,
    breaking it up, until browned and 160°F. Drain on paper towels.

variants:
  cheese:
    title: Cheese Pizza
    dishCategory: cheese-pizza
    # Every pizza has cheese, so the word selects no variant.
    keywords: []
    fragments:
      toppings: Sprinkle with {1 oz parmesan|grated Parmesan}.
  pepperoni:
    title: Pepperoni Pizza
    impliedWords: [lovers, double]
    fragments:
      toppings: Lay {3 oz pepperoni} on top.
  sausage:
    title: Sausage Pizza
    dishCategory: supreme-pizza
    fragments:
      prepareToppings: <brownSausage>
      toppings: Scatter the sausage on top.
      easyPrepareToppings: ''
      easyToppings: Scatter {5 oz sausage-crumbles} on top.
  hawaiian:
    title: Hawaiian Pizza
    dishCategory: hawaiian-pizza
    keywords: [Hawaiian, ham and pineapple]
    fragments:
      prepareToppings: >-
        Cut {4 oz deli-ham} into 1-inch squares. Drain {8 oz pineapple-chunks} and pat them dry, so the crust
        stays crisp.
      toppings: Scatter the ham and pineapple on top.
  vegetable:
    title: Veggie Pizza
    dishCategory: vegetable-pizza
    impliedWords: [garden, lovers, supreme, deluxe]
    fragments:
      prepareToppings: <sliceVegetables> Seed and dice {1 roma-tomato}.
      toppings: Scatter the vegetables and {1/4 cup black-olives|sliced black olives} on top.
  supreme:
    title: Supreme Pizza
    dishCategory: supreme-pizza
    keywords: [supreme, deluxe, combination, combo, special, works]
    fragments:
      prepareToppings: <sliceVegetables> <brownSausage>
      toppings: >-
        Top with {2 oz pepperoni}, the sausage, the vegetables and {1/4 cup black-olives|sliced black olives}.
      easyPrepareToppings: <sliceVegetables>
      easyToppings: >-
        Top with {2 oz pepperoni}, {4 oz sausage-crumbles}, the vegetables and
        {1/4 cup black-olives|sliced black olives}.
  meat-lovers:
    title: Meat Lovers Pizza
    keywords: [meat lovers, meat, all meat]
    fragments:
      prepareToppings: >-
        <brownSausage> Chop {3 slice bacon} and cook it in the same skillet over medium heat for 4–5 minutes,
        until almost crisp. Dice {2 oz deli-ham}.
      toppings: Top with {2 oz pepperoni} and the sausage, bacon and ham.
      easyPrepareToppings: Chop {2 oz deli-ham} and {3 slice precooked-bacon}.
      easyToppings: Top with {2 oz pepperoni}, {4 oz sausage-crumbles} and the ham and bacon.

easy:
  totalMinutes: 45
  activeMinutes: 15
  steps:
    - minutes: 20
      text: >-
        Put a rack in the lowest position and heat the oven to 475°F. Leave {1 lb pizza-dough} on the counter,
        covered, for 20 minutes; cold dough springs back when you stretch it.
    - minutes: 5
      text: <easyPrepareToppings>
    - minutes: 5
      text: >-
        Coat a sheet pan with {1 tbsp olive-oil}. Press and stretch the dough on it until ¼ inch thick, using
        more pans if it does not fit. If it shrinks back, wait a few minutes and press again.
    - minutes: 3
      text: >-
        Spread {3/4 cup pizza-sauce} over the dough, leaving a ½-inch border, and cover it with
        {8 oz mozzarella}. <easyToppings>
    - minutes: 17
      text: >-
        Bake at 475°F for 12–15 minutes, until the cheese bubbles and the underside is golden when you lift a
        corner. Sprinkle with {1/2 tsp dried-oregano}, cool 2 minutes and slice.

scratch:
  totalMinutes: 120
  activeMinutes: 40
  steps:
    - section: Make the dough
      minutes: 5
      text: >-
        In a large bowl, stir {2 1/4 cup bread-flour}, {2 tsp instant-yeast}, {1 tsp sugar} and
        {1 tsp salt}. Add {3/4 cup warm water} and {1 tbsp olive-oil} and stir until no dry flour is left,
        adding a spoonful more water if you need it.
    - minutes: 8
      text: >-
        Knead on the counter for 6–8 minutes: fold the dough in half, push it away with the heel of your hand,
        turn it and repeat, until it is smooth and springs back when poked.
    - minutes: 75
      text: >-
        Return the dough to the bowl, cover it and let it rise in a warm place for 60–75 minutes, until doubled.
        After 45 minutes, put a rack in the lowest position and heat the oven to 500°F.
    - section: Make the sauce
      minutes: 15
      text: >-
        While the dough rises, mince {2 clove garlic} and cook it in {1 tbsp olive-oil} in a saucepan over medium
        heat for 1 minute, until fragrant. Add {1 cup crushed-tomatoes}, {1 tsp dried-oregano} and
        {1/4 tsp salt}. Simmer over low heat for 10 minutes, until thick, then let it cool.
    - section: Top and bake
      minutes: 10
      text: <prepareToppings>
    - minutes: 10
      text: >-
        Coat a sheet pan with {1 tbsp olive-oil}. Press and stretch the dough on it until ¼ inch thick, with a
        thicker rim, using more pans if it does not fit. If it shrinks back, wait 5 minutes and press again.
    - minutes: 4
      text: >-
        Spread the sauce over the dough, leaving the rim bare, and cover it with {8 oz mozzarella}. <toppings>
    - minutes: 16
      text: >-
        Bake at 500°F for 11–14 minutes, until the cheese has brown spots and the underside is deep golden when
        you lift a corner. Cool 2 minutes, then slice.
