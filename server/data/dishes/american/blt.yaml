title: BLT
aliases: [B.L.T., Bacon Lettuce and Tomato]
impliedWords: [sandwich, bacon, lettuce, tomato, mayo, toasted, sourdough]
dishCategory: sandwich
servings: 2

variants:
  classic:
    title: BLT
    keywords: []
    fragments: { addAvocado: '' }
  avocado:
    title: Avocado BLT
    aliases: [BLTA]
    fragments:
      addAvocado: Slice the flesh of {1 avocado} and lay it on top.

easy:
  totalMinutes: 10
  activeMinutes: 10
  steps:
    - minutes: 3
      text: >-
        Cut {1 tomato|ripe tomato} into thick slices and sprinkle with {1/8 tsp salt} and {1/8 tsp black-pepper}. Wash and dry {4 leaf leaf-lettuce|lettuce}.
    - minutes: 4
      text: >-
        Toast {4 slice sourdough-bread} in a toaster for 2–3 minutes, until golden. Meanwhile, microwave {10 slice precooked-bacon} in one layer on a paper towel, in batches if needed, for 50–60 seconds, until sizzling.
    - minutes: 3
      text: >-
        Spread {3 tbsp garlic-aioli} over one side of the toast. Layer the lettuce, tomato and bacon on half of the slices. <addAvocado> Close with the rest and cut on a slant.

scratch:
  totalMinutes: 35
  activeMinutes: 18
  steps:
    - section: Bake the bacon
      minutes: 26
      text: >-
        Lay {8 slice bacon} in one layer on a rimmed, foil-lined sheet pan, using more pans if needed, and put it in a cold oven. Set the oven to 400°F and bake 20–25 minutes, until flat, browned and crisp. Drain on paper towels and keep the fat in the pan.
    - section: Make the garlic spread
      minutes: 4
      text: >-
        Meanwhile, finely grate {1 clove garlic} into the juice of {1/4 lemon} and leave 2 minutes to mellow. Stir in {1/4 cup mayonnaise}.
    - section: Build the sandwiches
      minutes: 4
      text: >-
        Cut {1 tomato|ripe tomato} into thick slices, lay them on a paper towel and sprinkle with {1/8 tsp salt} and {1/8 tsp black-pepper}. Wash and dry {4 leaf leaf-lettuce|lettuce}.
    - minutes: 5
      text: >-
        Brush {4 slice sourdough-bread} thinly with the bacon fat. Toast in a large skillet over medium heat, in batches if needed, for 1–2 minutes per side, until golden.
    - minutes: 3
      text: >-
        Coat one side of the toast with the spread. Layer the lettuce, tomato and bacon on half of the slices. <addAvocado> Close with the rest and cut on a slant with a serrated knife.
