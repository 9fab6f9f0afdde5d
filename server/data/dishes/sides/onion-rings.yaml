title: Onion Rings
impliedWords: [crispy, fried, golden, beer, hand, battered, breaded, thick, cut]
dishCategory: onion-rings
servings: 2

easy:
  totalMinutes: 26
  activeMinutes: 6
  steps:
    - minutes: 8
      text: >-
        Heat the oven to 425°F. Lay {10 oz frozen-onion-rings} on a rack set in a sheet pan, without overlapping, and brush with {2 tsp vegetable-oil}.
    - minutes: 18
      text: Bake at 425°F for 14–18 minutes, turning once, until deep golden and crisp.
    - minutes: 2
      text: >-
        Meanwhile, stir together {3 tbsp mayonnaise}, {1 tbsp ketchup}, {1/4 tsp smoked-paprika} and {1/8 tsp cayenne}. Serve this dip with the hot rings.

scratch:
  totalMinutes: 38
  activeMinutes: 38
  steps:
    - section: Make the zesty dip
      minutes: 3
      text: >-
        Stir together {3 tbsp mayonnaise}, {1 tbsp ketchup}, {2 tsp horseradish} and {1/8 tsp cayenne}.
    - section: Batter the onions
      minutes: 6
      text: >-
        Cut {1 sweet-onion} crosswise into slices ½ inch thick and separate the rings. Toss them with {3 tbsp flour}, which helps the batter cling.
    - minutes: 4
      text: >-
        Whisk {3/4 cup flour}, {1/4 cup cornstarch}, {1 tsp baking-powder}, {1/2 tsp paprika} and {1/2 tsp salt}. Stir in {3/4 cup beer|cold lager beer} just until mixed. It should drip slowly from a ring; thin it with a splash more if needed.
    - section: Fry the rings
      minutes: 9
      text: >-
        Set the oven to 200°F. Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the {1/3 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 375°F on a thermometer.
    - minutes: 15
      text: >-
        Dip the rings in the batter and lower them in with tongs, about 5 at a time. Fry at 360–375°F for 3–4 minutes, turning once, until puffed and deep golden. Keep them in the oven on a rack set over a pan while you fry the rest.
    - minutes: 1
      text: Sprinkle with {1/4 tsp salt} and serve with the dip.
