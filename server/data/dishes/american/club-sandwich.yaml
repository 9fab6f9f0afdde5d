title: Club Sandwich
aliases: [Turkey Club, Clubhouse Sandwich, Triple Decker Club, Classic Club]
impliedWords: [turkey, ham, bacon, cheese, lettuce, tomato, toasted]
dishCategory: sandwich
servings: 2

easy:
  totalMinutes: 12
  activeMinutes: 12
  steps:
    - minutes: 6
      text: >-
        Toast {6 slice white-bread} in a toaster for about 2 minutes, until golden. Spread {1/4 cup mayonnaise} over one side of the slices.
    - minutes: 3
      text: >-
        Meanwhile, microwave {6 slice precooked-bacon} on a paper towel for 40–50 seconds, until sizzling. Thinly slice {1 tomato}, and wash and dry {4 leaf leaf-lettuce|lettuce}.
    - minutes: 3
      text: >-
        Lay out a third of the toast, spread side up. Fold {4 oz deli-turkey} and {3 oz deli-ham} over it and add {2 slice cheddar}. Give each sandwich a second slice of toast, then the lettuce, tomato and bacon. Close with the rest of the toast, spread side down.
    - minutes: 2
      text: >-
        Push a toothpick in near the middle of each edge, then cut corner to corner into quarters with a serrated knife.

scratch:
  totalMinutes: 35
  activeMinutes: 20
  steps:
    - section: Bake the bacon
      minutes: 25
      text: >-
        Lay {6 slice bacon} on a foil-lined sheet pan and put it in a cold oven. Set the oven to 400°F and bake 20–25 minutes, until flat, browned and crisp. Drain on paper towels.
    - section: Make the herb spread
      minutes: 4
      text: >-
        Meanwhile, stir together {1/4 cup mayonnaise}, {2 tsp dijon-mustard}, {1 tbsp chives|snipped chives} and the juice of {1/4 lemon}.
    - section: Build the sandwiches
      minutes: 4
      text: >-
        Thinly slice {1 tomato}, lay it on a paper towel and sprinkle with {1/8 tsp salt} and {1/8 tsp black-pepper}. Wash and dry {4 leaf leaf-lettuce|lettuce}.
    - minutes: 6
      text: >-
        Toast {6 slice white-bread} in a toaster for about 2 minutes, until golden. Cool it on a rack so it stays crisp, then coat one side of each slice with the spread.
    - minutes: 4
      text: >-
        Lay out a third of the toast, spread side up. Drape {4 oz deli-turkey} and {3 oz deli-ham} over it in loose folds and add {2 slice cheddar}. Give each sandwich a second slice of toast, then the lettuce, tomato and bacon. Close with the rest of the toast, spread side down.
    - minutes: 2
      text: >-
        Press gently. Push a toothpick in near the middle of each edge and saw corner to corner into quarters.
