title: Chicken Tortilla Soup
aliases: [Tortilla Soup, Sopa de Tortilla, Sopa Azteca]
impliedWords: [avocado, bowl, spicy]
dishCategory: red-soup
servings: 4

easy:
  totalMinutes: 25
  activeMinutes: 12
  steps:
    - minutes: 16
      text: >-
        Put {6 cup chicken-broth}, {2 cup salsa}, {1 cup frozen-corn}, {2 tsp chili-powder} and
        {1 tsp ground-cumin} in a large pot. Bring to a boil, then simmer over medium heat for 8 minutes,
        until the salsa no longer tastes sharp.
    - minutes: 5
      text: >-
        Shred {12 oz rotisserie-chicken} and add it to the pot. Simmer 3 minutes, until hot, then squeeze in
        {1 lime}.
    - minutes: 4
      text: >-
        Ladle into bowls. Top with {3 oz mexican-cheese-blend}, {1 avocado}, diced, and
        {1 1/2 cup tortilla-strips}.

scratch:
  totalMinutes: 60
  activeMinutes: 40
  steps:
    - section: Make the base
      minutes: 14
      text: >-
        Halve {5 roma-tomato} and quarter {1 white-onion}. Put them on a foil-lined pan with {4 clove garlic},
        unpeeled. Broil 4 inches from the heat for 10–12 minutes, turning once, until blackened in spots.
    - minutes: 12
      text: >-
        Meanwhile, stem and seed {2 ancho-chile}. Cover with boiling water and soak 10 minutes, until soft,
        then drain.
    - minutes: 3
      text: >-
        Peel the garlic. Blend it with the tomatoes, onion and chiles, {1 cup chicken-broth},
        {1 tsp ground-cumin} and {1 tsp dried-oregano} until smooth, with the lid vented and covered by a
        towel.
    - section: Simmer the soup
      minutes: 7
      text: >-
        Heat {1 tbsp vegetable-oil} in a large pot over medium heat. Pour in the blended base, which will
        spatter, and cook 6 minutes, stirring, until darker and thick.
    - minutes: 25
      text: >-
        Add {5 cup chicken-broth}, {1 lb chicken-thighs} and {1/2 tsp salt}. Bring to a boil, then simmer over
        low heat for 20 minutes, until the chicken is tender and at least 165°F inside.
    - section: Fry the strips and serve
      minutes: 12
      text: >-
        Meanwhile, cut {6 corn-tortilla} into ¼-inch strips. Pour oil ½ inch deep into a deep saucepan (the
        list counts only the {3 tbsp vegetable-oil} that frying absorbs). Heat the oil over medium heat to
        350°F on a thermometer. Fry a handful at a time for 1–2 minutes, until golden. Drain on paper towels.
    - minutes: 7
      text: >-
        Lift out the chicken, shred it and stir it back in with the juice of {1 lime}. Ladle into bowls and
        top with the tortilla strips, {1 avocado}, diced, {3 oz queso-fresco}, crumbled, and
        {1/4 cup cilantro|chopped cilantro}.
