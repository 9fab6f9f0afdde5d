title: Tom Kha Soup
aliases: [Tom Kha, Thai Coconut Soup]
impliedWords: [coconut milk, galangal, lemongrass, mushrooms, creamy, bowl]
dishCategory: clear-soup
servings: 2

fragments:
  broth: '{2 cup chicken-broth}'
  easySeasoning: '{2 tsp fish-sauce}'
  seasoning: '{1 1/2 tbsp fish-sauce}'
  jarNote: ''

variants:
  chicken:
    title: Chicken Tom Kha Soup
    keywords: [chicken, gai, kai]
    fragments:
      easyProtein: >-
        Tear {8 oz rotisserie-chicken} into bite-size pieces, leaving out the skin. Add it and simmer 2–3
        minutes, until steaming hot.
      cookProtein: >-
        Cut {10 oz chicken-thighs} into thin, bite-size slices and add them. Poach over medium-low heat for
        6–7 minutes, until they are 165°F inside.
  shrimp:
    title: Shrimp Tom Kha Soup
    keywords: [shrimp, goong, kung]
    fragments:
      easyProtein: Add {8 oz shrimp|peeled large shrimp} and simmer 2–3 minutes, until pink and opaque.
      cookProtein: >-
        Peel and devein {10 oz shrimp} and add them. Poach over medium-low heat for 3 minutes, until pink,
        opaque and curled into a C.
  tofu:
    title: Tofu Tom Kha Soup
    dishCategory: tofu-soup
    keywords: [tofu, tofu and vegetable]
    fragments:
      easyProtein: Cube {8 oz firm-tofu}, add it and simmer 3 minutes, until hot in the center.
      cookProtein: >-
        Cut {10 oz firm-tofu} into ¾-inch cubes and slide them in. Poach over medium-low heat for 4 minutes,
        until hot in the center.
      broth: '{2 cup vegetable-broth}'
      easySeasoning: '{2 tsp soy-sauce}'
      seasoning: '{2 tsp soy-sauce}, {1/2 tsp salt}'
      jarNote: Some pastes contain fish, so check the label if you are vegetarian.
  vegetable:
    title: Vegetable Tom Kha Soup
    dishCategory: tofu-soup
    fragments:
      easyProtein: Add {8 oz frozen-stir-fry-vegetables} and simmer 4–5 minutes, until hot and just tender.
      cookProtein: >-
        Cut {5 oz broccoli} into small florets and {1 carrot} into thin coins. Add them and simmer over
        medium-low heat for 5–6 minutes, until just tender.
      broth: '{2 cup vegetable-broth}'
      easySeasoning: '{2 tsp soy-sauce}'
      seasoning: '{2 tsp soy-sauce}, {1/2 tsp salt}'
      jarNote: Some pastes contain fish, so check the label if you are vegetarian.

easy:
  totalMinutes: 18
  activeMinutes: 12
  steps:
    - minutes: 6
      text: >-
        Whisk {3 tbsp tom-kha-paste}, {1 2/3 cup coconut-milk} and <broth> in a pot and bring to a gentle
        simmer over medium heat. Meanwhile, slice {5 oz mushrooms}. <jarNote>
    - minutes: 9
      text: Add the mushrooms and simmer over medium-low heat for 4 minutes, until tender. <easyProtein>
    - minutes: 3
      text: >-
        Off the heat, stir in the juice of {1 lime}. Taste, and add <easySeasoning> if it needs more
        seasoning. Top with {2 tbsp cilantro|chopped cilantro}.

scratch:
  totalMinutes: 40
  activeMinutes: 25
  steps:
    - section: Infuse the broth
      minutes: 6
      text: >-
        Slice {1 1/2 oz galangal} into thin coins. Smash {2 stalk lemongrass} and {2 thai-chile} with the
        bottom of a pan and cut the lemongrass into short lengths. Tear {5 makrut-lime-leaves} and halve
        {1 shallot}.
    - minutes: 15
      text: >-
        Put them all in a pot with <broth> and {1/2 cup water} and bring to a boil. Cover and simmer over low
        heat for 10 minutes, until the broth tastes strongly of galangal. Scoop out the solids.
    - section: Make the soup
      minutes: 7
      text: >-
        Quarter {5 oz mushrooms}. Add them with {1 2/3 cup coconut-milk}, <seasoning> and
        {2 tsp palm-sugar|chopped palm sugar}. Simmer gently over medium heat for 3 minutes, until the
        mushrooms soften. A hard boil would split the coconut milk.
    - minutes: 9
      text: <cookProtein>
    - minutes: 3
      text: >-
        Off the heat, stir in the juice of {1 1/2 lime}. Ladle into bowls and top with
        {1/4 cup cilantro|chopped cilantro} and {1 tsp chili-oil}.
