title: Fried Calamari
aliases: [Calamari, Calamari Fritti]
impliedWords: [crispy, golden, breaded, rings, marinara, lemon]
dishCategory: calamari
servings: 2

easy:
  totalMinutes: 24
  activeMinutes: 6
  steps:
    - minutes: 22
      text: >-
        Put a sheet pan in the oven and heat it to 450°F. Toss {12 oz frozen-breaded-calamari} with {2 tsp olive-oil} and spread it on the hot pan. Bake 10–12 minutes, turning once, until crisp and hot through; any longer makes it rubbery.
    - minutes: 2
      text: >-
        Meanwhile, microwave {1/2 cup marinara-sauce} with {1/8 tsp red-pepper-flakes} in a covered bowl for 1 minute, until hot.
    - minutes: 2
      text: Serve the calamari right away with the sauce and {1/2 lemon}, cut into wedges.

scratch:
  totalMinutes: 55
  activeMinutes: 35
  steps:
    - section: Soak the squid
      minutes: 35
      text: >-
        Cut the bodies of {12 oz squid} into ½-inch rings and leave the tentacles whole. Stir with {1/2 cup buttermilk} and {1/4 tsp salt} and refrigerate 30 minutes.
    - section: Make the spicy marinara
      minutes: 15
      text: >-
        Meanwhile, slice {2 clove garlic}. Cook it with {1 tbsp olive-oil} and {1/4 tsp red-pepper-flakes} in a saucepan over medium heat for 1 minute, until fragrant. Add {1 cup crushed-tomatoes}, {1/4 tsp dried-oregano} and {1/8 tsp salt}. Simmer over low heat for 10 minutes, until thick.
    - section: Bread and fry
      minutes: 6
      text: >-
        Whisk {3/4 cup flour}, {1/4 cup cornstarch}, {1 tsp baking-powder}, {1/4 tsp salt} and {1/4 tsp black-pepper}. Drain the squid and toss it in the flour a handful at a time, opening the rings. Shake off the excess.
    - minutes: 9
      text: >-
        Pour oil 2 inches deep into a heavy pot, filling it no more than halfway (the list counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 375°F on a thermometer.
    - minutes: 8
      text: >-
        Squid spits, so stand back. Fry a handful at a time at 375°F for about 2 minutes, until pale gold, crisp and opaque inside. Drain on paper towels, and let the oil reheat between batches.
    - minutes: 1
      text: Sprinkle with {1/8 tsp salt}. Serve right away with the marinara and {1/2 lemon}, cut into wedges.
