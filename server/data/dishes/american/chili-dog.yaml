title: Chili Dog
aliases: [Chili Cheese Dog, Coney Dog, Coney Island Hot Dog, Chili Cheese Coney, Cheese Coney]
impliedWords: [hot dog, beef, cheese, cheddar, onions, mustard]
dishCategory: hot-dog
servings: 2

easy:
  totalMinutes: 15
  activeMinutes: 15
  steps:
    - minutes: 7
      text: >-
        Stir {10 oz hot-dog-chili} with {1/2 tsp chili-powder} in a saucepan. Simmer over medium-low heat for 5–6 minutes, until thick enough to mound on a spoon.
    - minutes: 7
      text: >-
        Meanwhile, cook {4 hot-dog} in a dry skillet over medium heat, in batches if needed, for 5–7 minutes, rolling them often, until blistered and steaming hot.
    - minutes: 4
      text: >-
        Finely chop {1/4 white-onion} and grate {2 oz cheddar}. Wrap {4 hot-dog-bun} in a damp paper towel, up to 4 at a time, and microwave 20 seconds, until soft and warm.
    - minutes: 2
      text: >-
        Put a hot dog in each bun. Stripe with {4 tsp yellow-mustard} in all, then top with the chili, cheese and onion.

scratch:
  totalMinutes: 45
  activeMinutes: 25
  steps:
    - section: Make the chili
      minutes: 7
      text: >-
        Finely chop {1/2 white-onion} and set half aside for the top. Cook the rest in {1 tsp vegetable-oil} in a saucepan over medium heat for 4 minutes, until soft.
    - minutes: 2
      text: >-
        Add {2 tbsp tomato-paste}, {2 tsp chili-powder}, {1/2 tsp ground-cumin} and {1/4 tsp garlic-powder}. Stir over medium heat for 1 minute, until brick red.
    - minutes: 3
      text: >-
        Off the heat, add {1 cup cold water} and {6 oz ground-beef}. Mash with a fork until no lumps are left. Starting the meat in water gives the fine texture of a hot dog stand's chili.
    - minutes: 28
      text: >-
        Stir in {1 tbsp ketchup}, {1 tsp worcestershire-sauce} and {1/4 tsp salt}. Simmer uncovered over medium-low heat for 20–25 minutes, stirring now and then, until the beef is past 160°F and a spoon leaves a trail. Add a splash of water if it sticks.
    - section: Cook the hot dogs
      minutes: 9
      text: >-
        Near the end, melt {2 tsp butter} in a large skillet over medium heat. Cook {4 hot-dog}, in batches if needed, for 5–7 minutes, rolling them often, until blistered and steaming hot. Lift them out and toast {4 hot-dog-bun}, opened flat, for 1 minute.
    - minutes: 4
      text: >-
        Finely grate {2 oz cheddar}. Put a hot dog in each bun and stripe with {4 tsp yellow-mustard} in all. Top with the chili, the cheese and the raw onion.
