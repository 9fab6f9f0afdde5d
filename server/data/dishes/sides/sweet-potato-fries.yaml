title: Sweet Potato Fries
aliases: [Yam Fries]
impliedWords: [crispy, French]
dishCategory: fries
servings: 2

easy:
  totalMinutes: 35
  activeMinutes: 5
  steps:
    - minutes: 8
      text: >-
        Heat the oven to 425°F. Toss {14 oz frozen-sweet-potato-fries} with {2 tsp vegetable-oil} and {1/4 tsp smoked-paprika}. Spread them on a sheet pan without touching, using more pans if needed.
    - minutes: 24
      text: Bake at 425°F for 20–24 minutes, turning once, until the tips are brown and the sides feel dry.
    - minutes: 3
      text: >-
        Sprinkle with {1/4 tsp salt} and leave on the pan for 3 minutes to crisp. Serve with {1/4 cup chipotle-mayo}.

scratch:
  totalMinutes: 45
  activeMinutes: 40
  steps:
    - section: Make the smoky dip
      minutes: 3
      text: >-
        Stir together {1/4 cup mayonnaise}, {1 tsp honey}, {1 tsp apple-cider-vinegar} and {1/4 tsp chipotle-powder}.
    - section: Cut and coat the sweet potatoes
      minutes: 10
      text: >-
        Peel {1 lb sweet-potato|sweet potatoes}. Cut a thin slice off one side so that they lie flat, then cut them into sticks ¼ inch thick.
    - minutes: 3
      text: >-
        In a large bowl, whisk {1/2 cup cornstarch}, {2 tbsp flour} and {6 tbsp cold water} into a thin batter. Toss the sticks in it. Sweet potatoes need this coat to turn crisp.
    - section: Fry
      minutes: 9
      text: >-
        Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 350°F on a thermometer.
    - minutes: 19
      text: >-
        Stir the sticks, let the excess batter drip off and lower them in one by one, a large handful per batch. Fry at 350°F for 5–6 minutes, nudging them apart, until crisp and browned at the tips. Drain on a rack.
    - minutes: 1
      text: Sprinkle with {1/2 tsp salt} and {1/4 tsp smoked-paprika} while hot, and serve with the dip.
