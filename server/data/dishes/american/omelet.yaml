title: Omelet
impliedWords: [egg, cheese, cheddar, breakfast, hash browns, home fries, potatoes]
dishCategory: omelet
servings: 2

fragments:
  cheese: '{3/4 cup cheddar|shredded cheddar}'
  toppings: the cheese and filling
  beatEggs: Beat {6 egg} with {2 tbsp water} and {1/4 tsp salt} until no streaks are left. Set out <cheese> and {4 tsp butter}.
  cookEggs: >-
    For each omelet, melt 2 teaspoons of the butter in a 10-inch nonstick skillet over medium heat and pour in about ⅔ cup of egg. Cook 2 minutes, pulling the edges toward the middle and tilting the pan, until no liquid runs.
  fold: >-
    Scatter a share of <toppings> over one half. Cover and cook over low heat for 1 minute, until the top is set. Fold each omelet and slide it onto a plate before you start another. Serve with the potatoes.

variants:
  cheese:
    title: Cheese Omelet
    easy: { totalMinutes: 25, activeMinutes: 15 }
    scratch: { totalMinutes: 38, activeMinutes: 30 }
    fragments:
      cheese: '{1 cup cheddar|shredded cheddar}'
      toppings: the cheese
      easyFilling: ''
      filling: ''
  ham:
    title: Ham and Cheese Omelet
    fragments:
      easyFilling: <filling>
      filling: >-
        Dice {4 oz ham}. Cook it in {1 tsp butter} in a nonstick skillet over medium heat for 3–4 minutes, until browned at the edges. Move to a bowl and wipe out the skillet.
  western:
    title: Western Omelet
    keywords: [western, Denver]
    impliedWords: [ham, peppers, onions]
    fragments:
      easyFilling: >-
        Dice {4 oz ham}. Cook it with {1 cup frozen-peppers-and-onions} and {2 tsp butter} in a nonstick skillet over medium-high heat for 5–6 minutes, until the pan is dry. Move to a bowl and wipe out the skillet.
      filling: >-
        Dice {4 oz ham}, {1/2 green-bell-pepper} and {1/4 onion}. Cook in {2 tsp butter} in a nonstick skillet over medium heat for 5–6 minutes, until the vegetables are soft. Move to a bowl and wipe out the skillet.
  bacon:
    title: Bacon and Cheese Omelet
    fragments:
      easyFilling: >-
        Microwave {6 slice precooked-bacon} on a paper towel for 40–50 seconds, until sizzling. Cool, then crumble it for the filling.
      filling: >-
        Chop {4 slice bacon}. Cook it in a nonstick skillet over medium heat for 7–8 minutes, until crisp. Drain on paper towels and wipe out the skillet.
  vegetable:
    title: Veggie Omelet
    keywords: [vegetable, garden]
    impliedWords: [spinach, mushrooms, peppers, onions]
    fragments:
      easyFilling: >-
        Slice {3 oz mushrooms}. Cook them with {1 cup frozen-peppers-and-onions}, {2 tsp butter} and {1/8 tsp salt} in a nonstick skillet over medium-high heat for 6 minutes, until the pan is dry. Stir in {1 cup spinach} until wilted. Move to a bowl and wipe out the skillet.
      filling: >-
        Chop {3 oz mushrooms}, {1/2 red-bell-pepper} and {1/4 onion}. Cook with {2 tsp butter} and {1/8 tsp salt} in a nonstick skillet over medium-high heat for 5–6 minutes, until soft and dry. Stir in {1 cup spinach} until wilted. Move to a bowl and wipe out the skillet.

easy:
  totalMinutes: 26
  activeMinutes: 22
  makes: [potatoes]
  steps:
    - minutes: 24
      text: >-
        Heat the oven to 450°F. Bake {2 frozen-hash-brown-patty} on a sheet pan for 15–18 minutes, turning once, until crisp. Do the next steps while the potatoes bake.
    - minutes: 8
      text: <easyFilling>
    - minutes: 3
      text: <beatEggs>
    - minutes: 6
      text: <cookEggs>
    - minutes: 3
      text: <fold>

scratch:
  totalMinutes: 42
  activeMinutes: 38
  steps:
    - section: Make the home fries
      minutes: 14
      text: >-
        Cut {12 oz yukon-gold-potato|Yukon Gold potatoes} into ½-inch cubes and cover with cold water in a saucepan. Bring to a boil, then simmer 4–5 minutes, until barely tender. Drain well.
    - minutes: 13
      text: >-
        Heat {1 1/2 tbsp vegetable-oil} in a large, heavy skillet over medium-high heat. Cook the potatoes in one layer for 10–12 minutes, turning every few minutes, until crusty. Toss with {1/4 tsp salt}, {1/4 tsp paprika} and {1/4 tsp onion-powder}, and keep warm over low heat.
    - section: Make the filling
      minutes: 10
      text: <filling>
    - section: Cook the omelets
      minutes: 3
      text: <beatEggs>
    - minutes: 6
      text: <cookEggs>
    - minutes: 3
      text: <fold>
