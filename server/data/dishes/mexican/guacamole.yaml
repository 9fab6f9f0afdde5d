title: Chips and Guacamole
aliases: [Guacamole]
impliedWords: [tortilla chips, dip, tableside, Mexicana]
dishCategory: guacamole
servings: 2

easy:
  totalMinutes: 7
  activeMinutes: 7
  steps:
    - minutes: 4
      text: >-
        Halve and pit {2 avocado|ripe avocado} and scoop the flesh into a bowl. Add the juice of {1/2 lime}
        and {1/4 tsp salt} and mash with a fork, leaving some chunks.
    - minutes: 2
      text: Drain {1/3 cup pico-de-gallo} well and fold it in.
    - minutes: 1
      text: Taste it on a chip and add more salt if it needs it. Serve at once with {4 oz tortilla-chips}.

scratch:
  totalMinutes: 30
  activeMinutes: 30
  steps:
    - section: Fry the chips
      minutes: 8
      text: >-
        Cut {8 corn-tortilla} into sixths. Pour oil 1 inch deep into a heavy pot with tall sides (the list
        counts only the {3 tbsp vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to
        350°F on a thermometer.
    - minutes: 10
      text: >-
        Fry a handful at a time at 350°F for 2–3 minutes, turning, until golden and the bubbling has almost
        stopped. Lift them onto paper towels and sprinkle with {1/4 tsp salt} while hot. Turn off the burner.
    - section: Make the guacamole
      minutes: 6
      text: >-
        Finely chop {1/4 white-onion}, {1/2 jalapeno}, seeds removed, and {3 tbsp cilantro}. Sprinkle half of
        it with {1/2 tsp salt} and crush it under the side of the knife into a wet paste.
    - minutes: 3
      text: >-
        Halve and pit {2 avocado|ripe avocado} and scoop the flesh into a bowl. Add the paste and the juice of
        {1/2 lime} and mash with a fork, leaving some chunks.
    - minutes: 3
      text: >-
        Seed and dice {1 roma-tomato}. Fold it in with the remaining onion, jalapeño and cilantro, and serve
        at once with the chips.
