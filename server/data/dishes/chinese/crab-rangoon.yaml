title: Crab Rangoon
aliases: [Rangoon]
impliedWords: [fried, crispy, cream cheese]
dishCategory: fried-bites
servings: 2

variants:
  crab:
    title: Crab Rangoon
    aliases: [Crab Puffs, Crab Wontons, Crab Ragoon, Crabmeat Rangoon, Krab Rangoon]
    impliedWords: [meat]
    fragments:
      easyFilling: >-
        Finely chop {3 oz imitation-crab}. Beat {4 oz cream-cheese} with a fork until soft, then mix in the crab,
      filling: >-
        Finely chop {3 oz imitation-crab} and {1 scallion}. Beat {4 oz cream-cheese} with a fork until soft,
        then mix in the crab, scallion, {1/2 tsp worcestershire-sauce},
  cream-cheese:
    title: Cream Cheese Wontons
    aliases: [Cheese Wontons, Cheese Rangoon, Cream Cheese Puffs]
    fragments:
      easyFilling: Beat {5 oz cream-cheese} with a fork until soft, then mix in
      filling: >-
        Finely chop {2 scallion}. Beat {5 oz cream-cheese} with a fork until soft, then mix in the scallions,

easy:
  totalMinutes: 28
  activeMinutes: 15
  steps:
    - minutes: 5
      text: >-
        Heat the oven to 400°F. <easyFilling> {1/4 tsp garlic-powder}, {1/4 tsp onion-powder} and {1 tsp sugar}.
    - minutes: 9
      text: >-
        Lay {16 wonton-wrapper} on as many parchment-lined sheet pans as they need and put 2 scant teaspoons
        of filling on each. Wet the edges, fold into triangles and press firmly shut. Brush both sides with
        {1 1/2 tbsp vegetable-oil}.
    - minutes: 14
      text: >-
        Bake at 400°F for 9–11 minutes, turning once, until golden at the edges and crisp. Cool 3 minutes and
        serve with {1/4 cup sweet-and-sour-sauce}.

scratch:
  totalMinutes: 42
  activeMinutes: 40
  steps:
    - section: Make the dipping sauce
      minutes: 6
      text: >-
        Whisk {1/4 cup pineapple-juice}, {2 tbsp brown-sugar}, {1 1/2 tbsp rice-vinegar}, {1 tbsp ketchup} and
        {1 tsp cornstarch} in a small saucepan. Simmer over medium heat for 1–2 minutes, until clear and
        thick. Let it cool.
    - section: Fill and fold
      minutes: 6
      text: <filling> {1 tsp sugar} and {1/4 tsp garlic-powder}.
    - minutes: 14
      text: >-
        Lay out {16 wonton-wrapper}, a few at a time, and put 2 scant teaspoons of filling in the center of
        each. Wet the edges. Lift the corners to meet at the top, squeeze out the air and pinch all the seams
        shut; any gap will leak and spatter.
    - section: Fry
      minutes: 16
      text: >-
        Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the
        {3 tbsp vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 350°F on a
        thermometer. Fry in small batches for 2–3 minutes, turning, until golden and blistered. Drain on a
        rack for 3 minutes, as the filling is very hot, and serve with the sauce.
