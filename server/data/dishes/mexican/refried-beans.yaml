title: Refried Beans
aliases: [Frijoles Refritos]
impliedWords: [pinto, cheese]
dishCategory: beans
servings: 4

easy:
  totalMinutes: 10
  activeMinutes: 10
  steps:
    - minutes: 2
      text: >-
        Melt {2 tbsp butter} in a skillet over medium heat. Add {1/2 tsp ground-cumin} and
        {1/2 tsp garlic-powder} and stir 30 seconds, until fragrant.
    - minutes: 6
      text: >-
        Add {3 cup refried-beans} and {1/3 cup water}. Cook over medium heat for 4–5 minutes, stirring, until
        creamy and bubbling.
    - minutes: 2
      text: Take off the heat, sprinkle with {2 oz mexican-cheese-blend} and cover for 1 minute to melt it.

scratch:
  totalMinutes: 155
  activeMinutes: 25
  steps:
    - section: Cook the beans
      minutes: 18
      text: >-
        Rinse {8 oz dried-pinto-beans} and pick out any stones. Put them in a pot with {6 cup water},
        {1/2 white-onion}, in one piece, {2 clove garlic} and {3/4 tsp salt}. Boil over high heat for 10
        minutes, skimming when foam gathers.
    - minutes: 120
      text: >-
        Partly cover and simmer over low heat for 1½–2 hours, adding hot water to keep the beans covered,
        until one crushes to a cream between your fingers. Drain, keeping the liquid, and discard the onion.
    - section: Fry and mash
      minutes: 8
      text: >-
        Finely chop {1/2 white-onion}. Cook it in {3 tbsp lard} in a large skillet over medium heat for 6
        minutes, until golden.
    - minutes: 8
      text: >-
        Add the beans and {1 cup ~of their liquid}. Cook over medium heat for 6–8 minutes, mashing, until a
        spoon leaves a trail that slowly closes. They stiffen as they cool, so add more liquid if in doubt.
    - minutes: 1
      text: Taste for salt and crumble {1 oz cotija} on top.
