title: Shrimp Po' Boy
aliases: [Shrimp Poboy, Shrimp Poor Boy]
impliedWords: [sandwich, fried, crispy, Cajun, Gulf, Louisiana, New Orleans, dressed, remoulade]
dishCategory: sub
servings: 2

easy:
  totalMinutes: 28
  activeMinutes: 10
  steps:
    - minutes: 22
      text: >-
        Heat the oven to 425°F. Gently toss {10 oz frozen-breaded-shrimp} with {2 tsp vegetable-oil} and {1/2 tsp cajun-seasoning}. Spread them apart on a sheet pan, using more pans if needed. Bake 11–14 minutes, turning once, until golden, opaque and 165°F inside.
    - minutes: 3
      text: Meanwhile, thinly slice {1 roma-tomato} and split {2 hoagie-roll}, leaving a hinge.
    - minutes: 3
      text: >-
        Bake the bread, opened flat, at 425°F for 2 minutes, until the crust crackles. Pull any tails off the shrimp.
    - minutes: 3
      text: >-
        Spread {1/4 cup remoulade} over the cut sides. Fill with {1 cup bagged-shredded-lettuce}, the tomato, {8 dill-pickles} and the shrimp, divided evenly.

scratch:
  totalMinutes: 45
  activeMinutes: 45
  steps:
    - section: Make the remoulade and toppings
      minutes: 5
      text: >-
        Mince {2 tsp capers} and {1 clove garlic}. Stir them into {1/4 cup mayonnaise} with {2 tsp dijon-mustard}, {1 tsp horseradish}, {1 tsp hot-sauce} and {1/2 tsp paprika}. Refrigerate.
    - minutes: 7
      text: >-
        Shred {3 oz iceberg-lettuce} and thinly slice {1 roma-tomato}. Cut {7 oz french-bread} into one length per sandwich and split it, leaving a hinge. Spread with {2 tsp butter} and toast cut side down in a skillet over medium heat for 1–2 minutes, until golden.
    - section: Bread and fry the shrimp
      minutes: 8
      text: >-
        Peel and devein {12 oz shrimp}, removing the tails. Stir them with {1/3 cup buttermilk}, {2 tsp hot-sauce} and {1/8 tsp salt}.
    - minutes: 5
      text: >-
        Mix {1/2 cup cornmeal|fine cornmeal}, {1/2 cup flour}, {1 tsp paprika}, {1/2 tsp garlic-powder}, {1/4 tsp cayenne} and {1/2 tsp salt} in a wide dish. Let the shrimp drip, toss them in it a handful at a time and shake off the excess.
    - minutes: 8
      text: >-
        Pour oil 1 inch deep into a heavy pot with tall sides (the list counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 365°F on a thermometer.
    - minutes: 9
      text: >-
        Fry about 8 shrimp at a time at 350–365°F for 2–3 minutes, turning once, until golden outside and opaque inside. Drain on a rack, and let the oil reheat between batches.
    - section: Build the sandwiches
      minutes: 3
      text: >-
        Spread the remoulade over the toasted sides. Fill with the lettuce, the tomato, {8 dill-pickles} and the hot shrimp, divided evenly. Press closed and serve at once.
