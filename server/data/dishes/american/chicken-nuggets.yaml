title: Chicken Nuggets
aliases: [Nuggets, McNuggets, Chick-fil-A Nuggets, Popcorn Chicken, Fried Chicken Bites]
impliedWords: [crispy, fried, breaded, white meat, honey mustard]
dishCategory: fried-bites
servings: 2

easy:
  totalMinutes: 22
  activeMinutes: 6
  steps:
    - minutes: 8
      text: >-
        Put a sheet pan in the oven and heat it to 425°F. Toss {12 oz frozen-chicken-nuggets} with {2 tsp vegetable-oil}.
    - minutes: 14
      text: >-
        Spread the nuggets on the hot pan in one layer. Bake at 425°F for 11–14 minutes, turning once, until crisp on both sides and 165°F inside.
    - minutes: 2
      text: >-
        Meanwhile, stir {3 tbsp honey-mustard} with {1 tbsp bbq-sauce} and {1 tbsp mayonnaise} for a smoky drive-through dip. Serve it with the nuggets.

scratch:
  totalMinutes: 50
  activeMinutes: 35
  steps:
    - section: Marinate the chicken
      minutes: 25
      text: >-
        Cut {12 oz chicken-breast} into 1-inch pieces. Beat {1 egg} with {1/4 cup milk} and {1/2 tsp salt}, stir in the chicken and refrigerate 20 minutes.
    - section: Make the honey mustard
      minutes: 3
      text: >-
        Stir together {3 tbsp mayonnaise}, {1 1/2 tbsp honey}, {1 tbsp yellow-mustard} and {1/4 tsp smoked-paprika}.
    - section: Bread and fry
      minutes: 3
      text: >-
        Whisk {1 cup flour}, {1 tbsp powdered-sugar}, {1 tsp smoked-paprika}, {1/2 tsp garlic-powder}, {1/2 tsp baking-powder}, {1/2 tsp black-pepper} and {1/2 tsp salt} in a large bowl.
    - minutes: 6
      text: >-
        Lift the chicken from the marinade a handful at a time and toss it in the flour, separating the pieces and pressing the coating on. Shake in a sieve to remove the excess.
    - minutes: 8
      text: >-
        Pour oil 1 inch deep into a heavy pot with tall sides (the list counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 360°F on a thermometer.
    - minutes: 10
      text: >-
        Fry about 12 nuggets at a time at 350°F for 3–4 minutes, turning once, until golden brown and 165°F inside. Drain on paper towels, and let the oil reheat between batches. Serve with the honey mustard.
