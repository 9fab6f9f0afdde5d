title: Tater Tots
aliases: [Tots, Tator Tots]
impliedWords: [crispy, golden, fried, potato, ketchup]
dishCategory: fried-bites
servings: 2

fragments:
  dip: '{2 tbsp mayonnaise}, {2 tbsp ketchup} and {1/2 tsp white-vinegar}'

easy:
  totalMinutes: 34
  activeMinutes: 6
  steps:
    - minutes: 9
      text: >-
        Heat the oven to 450°F. Toss {14 oz frozen-tater-tots} with {2 tsp vegetable-oil} and spread them apart on a sheet pan.
    - minutes: 24
      text: Bake at 450°F for 20–24 minutes, shaking the pan twice, until deep golden and crunchy all over.
    - minutes: 2
      text: Stir together <dip>. Toss the tots with {1/4 tsp seasoned-salt} and serve with this dip.

scratch:
  totalMinutes: 70
  activeMinutes: 45
  steps:
    - section: Parboil the potatoes
      minutes: 30
      text: >-
        Peel {1 lb russet-potato|russet potatoes}, cut them into 2-inch chunks and cover with cold water in a saucepan. Bring to a boil, then simmer 6 minutes, until soft outside but firm in the center. Drain and cool 10 minutes.
    - section: Make the dip
      minutes: 2
      text: While they cool, stir together <dip>.
    - section: Shape the tots
      minutes: 7
      text: >-
        Coarsely grate the potatoes and blot them with a towel. Mix with {1 tbsp cornstarch}, {1/2 tsp salt}, {1/2 tsp onion-powder} and {1/4 tsp garlic-powder} until sticky.
    - minutes: 10
      text: With damp hands, squeeze 1 tablespoon at a time into a firm, short cylinder.
    - section: Fry the tots
      minutes: 8
      text: >-
        Pour oil 1 inch deep into a heavy pot with tall sides (the list counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 365°F on a thermometer.
    - minutes: 14
      text: >-
        Fry about 10 tots at a time at 350–365°F for 4 minutes, leaving them alone for the first minute, until deep golden. Drain on paper towels, sprinkle with {1/8 tsp salt} and serve with the dip.
