title: Pancakes
aliases: [Hotcakes, Flapjacks, Short Stack]
impliedWords: [buttermilk, fluffy, stack, short, tall, butter, maple, syrup]
dishCategory: pancakes
servings: 2

fragments:
  addIn: ''
  griddle: >-
    Pour in ⅓ cup of batter for each pancake, leaving room to spread. <addIn> Cook over medium heat for 2–3 minutes, until bubbles pop and the edges look dry. Flip and cook 1–2 minutes more, until the middle springs back. Repeat with the rest, lowering the heat if they darken too fast.

variants:
  buttermilk:
    title: Buttermilk Pancakes
  blueberry:
    title: Blueberry Pancakes
    fragments:
      addIn: Dot the tops with fruit, using {3/4 cup blueberries} in all.
  chocolate-chip:
    title: Chocolate Chip Pancakes
    keywords: [chocolate chip]
    fragments:
      addIn: Scatter a few chips on top, using {1/3 cup chocolate-chips} in all.

easy:
  totalMinutes: 22
  activeMinutes: 20
  steps:
    - minutes: 3
      text: >-
        Stir {1 1/2 cup pancake-mix|just-add-water pancake mix} with {1 1/4 cup milk}, which makes it richer than water does, and {1 tsp vanilla-extract}. Stop while it is still lumpy.
    - minutes: 3
      text: >-
        Let the batter thicken for 3 minutes while a large nonstick skillet warms over medium heat. Wipe the pan with {2 tsp vegetable-oil} on a paper towel.
    - minutes: 15
      text: <griddle>
    - minutes: 1
      text: Stack and top with {1 tbsp butter} and {1/4 cup maple-syrup}.

scratch:
  totalMinutes: 35
  activeMinutes: 26
  steps:
    - section: Make the batter
      minutes: 4
      text: >-
        In a large bowl, whisk {1 1/2 cup flour}, {2 tbsp sugar}, {1 1/2 tsp baking-powder}, {1/2 tsp baking-soda} and {1/2 tsp salt}.
    - minutes: 4
      text: >-
        In another bowl, whisk {1 1/4 cup buttermilk}, {2 egg}, {1 tsp vanilla-extract} and {2 tbsp butter|melted butter}.
    - minutes: 11
      text: >-
        Fold the wet mixture into the dry just until no flour shows; lumps are good. Rest the batter 10 minutes and do not stir it again.
    - section: Cook the pancakes
      minutes: 3
      text: >-
        Meanwhile, set the oven to 200°F. Warm a large nonstick skillet over medium heat until a drop of water sizzles, then wipe it with {2 tsp vegetable-oil} on a paper towel.
    - minutes: 15
      text: <griddle> Keep finished pancakes in the oven.
    - minutes: 1
      text: Stack and top with {1 tbsp butter} and {1/4 cup maple-syrup}.
