title: Jalapeño Poppers
aliases: [Cream Cheese Stuffed Jalapeños]
impliedWords: [cream cheese, cheddar, stuffed, fried, crispy, breaded, ranch, spicy]
dishCategory: fried-bites
servings: 2

easy:
  totalMinutes: 32
  activeMinutes: 12
  steps:
    - minutes: 6
      text: >-
        Heat the oven to 375°F. Wearing gloves, halve {6 jalapeno} lengthwise and scrape out the seeds and ribs with a spoon.
    - minutes: 6
      text: >-
        Mash {4 oz cream-cheese|soft cream cheese} with {1/2 cup cheddar|shredded cheddar} and {2 tsp ranch-seasoning}, and fill the halves level. Crush {2/3 cup croutons} in a bag and press the filled sides into the crumbs.
    - minutes: 20
      text: >-
        Bake crumb side up on a foil-lined sheet pan at 375°F for 16–18 minutes, until the jalapeños are tender and the cheese bubbles. Cool 2 minutes before biting in.

scratch:
  totalMinutes: 65
  activeMinutes: 45
  steps:
    - section: Stuff the jalapeños
      minutes: 6
      text: >-
        Wearing gloves, halve {6 jalapeno} lengthwise and scrape out the seeds and ribs, which hold most of the heat.
    - minutes: 6
      text: >-
        Mash {4 oz cream-cheese|soft cream cheese} with {1/2 cup cheddar|shredded cheddar}, {1/4 tsp garlic-powder} and {1/8 tsp salt}. Pack it into the halves, level with the edges.
    - section: Bread the poppers
      minutes: 10
      text: >-
        Whisk {1 egg}, {1/4 cup buttermilk}, {1/3 cup flour} and {1/4 tsp salt} into a thick batter. Dust the jalapeños with {2 tbsp flour}, dip them in the batter and roll them in {1 cup breadcrumbs}. Patch any bare spots with more batter and crumbs.
    - minutes: 20
      text: Freeze on a tray for 20 minutes, until the coating is firm.
    - section: Make the ranch dip
      minutes: 3
      text: >-
        Meanwhile, stir together {3 tbsp mayonnaise}, {2 tbsp buttermilk}, {1/4 tsp dried-dill} and {1/4 tsp onion-powder}.
    - section: Fry the poppers
      minutes: 9
      text: >-
        Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 350°F on a thermometer.
    - minutes: 14
      text: >-
        Fry 4 poppers at a time at 350°F for about 3 minutes, turning once, until deep golden. Drain on paper towels and cool 3 minutes, since the filling is very hot. Serve with the dip.
