title: Fried Mushrooms
aliases: [Breaded Mushrooms]
impliedWords: [crispy, golden, breaded, button, ranch]
dishCategory: fried-bites
servings: 2

easy:
  totalMinutes: 27
  activeMinutes: 5
  steps:
    - minutes: 8
      text: >-
        Heat the oven to 425°F. Toss {12 oz frozen-breaded-mushrooms} with {1 tbsp vegetable-oil} and {1/4 tsp garlic-powder}. Space them on a rack set in a sheet pan, so that the bottoms stay dry.
    - minutes: 16
      text: Bake at 425°F for 13–16 minutes, turning once, until browned, crisp and hot in the center.
    - minutes: 3
      text: Cool 3 minutes, since the juice inside is very hot. Serve with {1/4 cup ranch-dressing}.

scratch:
  totalMinutes: 40
  activeMinutes: 38
  steps:
    - section: Make the horseradish ranch
      minutes: 4
      text: >-
        Stir together {3 tbsp mayonnaise}, {2 tbsp buttermilk}, {1 tsp horseradish}, {1/4 tsp dried-dill} and {1/4 tsp onion-powder}. Refrigerate.
    - section: Bread the mushrooms
      minutes: 5
      text: >-
        Wipe {8 oz mushrooms} clean, trim the stems and halve any wider than 1½ inches. Toss with {2 tbsp flour}.
    - minutes: 9
      text: >-
        Whisk {1/2 cup flour}, {2/3 cup buttermilk}, {1/2 tsp garlic-powder}, {1/2 tsp salt} and {1/4 tsp black-pepper} into a batter. Dip each mushroom with a fork, let it drip, then roll it in the crumbs, using {1 1/4 cup panko} in all.
    - section: Fry the mushrooms
      minutes: 9
      text: >-
        Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 350°F on a thermometer.
    - minutes: 13
      text: >-
        Fry about 8 pieces at a time at 350°F for 3–4 minutes, turning, until deep golden. Drain on a rack, sprinkle with {1/8 tsp salt} and cool 3 minutes, since the juice inside is very hot. Serve with the dip.
