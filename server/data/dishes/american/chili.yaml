title: Chili
aliases: [Chili con Carne, Bowl of Chili, Chili with Beans, Beef and Bean Chili, Ground Beef Chili]
impliedWords: [hearty, bowl]
dishCategory: beans
servings: 4

easy:
  totalMinutes: 30
  activeMinutes: 15
  steps:
    - minutes: 10
      text: >-
        Cook {1 lb ground-beef} and {1 cup frozen-chopped-onion} in a pot over medium-high heat for 8–9 minutes, breaking up the meat, until browned and 160°F. Spoon off most of the fat.
    - minutes: 2
      text: >-
        Stir in {1/4 cup chili-seasoning} for 30 seconds, then add {15 oz chili-beans} with their sauce, {14 oz fire-roasted-tomatoes}, {8 oz tomato-sauce} and {1/2 cup water}.
    - minutes: 16
      text: >-
        Simmer, partly covered, over medium-low heat for 15 minutes, stirring now and then, until thick.
    - minutes: 2
      text: Ladle into bowls and top with {1/2 cup cheddar|shredded cheddar} and {1/4 cup sour-cream}.

scratch:
  totalMinutes: 95
  activeMinutes: 35
  steps:
    - section: Build the base
      minutes: 8
      text: >-
        Chop {1 onion} and {1 green-bell-pepper}. Mince {4 clove garlic} and {1 jalapeno}, seeds removed.
    - minutes: 10
      text: >-
        Heat {1 tbsp vegetable-oil} in a heavy pot over medium-high heat. Press in {1 1/4 lb ground-chuck}, in batches if needed, and sear 4 minutes without stirring. Break it up and cook 4 minutes more, until well browned and 160°F. Spoon off most of the fat.
    - minutes: 8
      text: >-
        Add the chopped vegetables and cook over medium heat for 5–6 minutes, until soft. Add {2 tbsp tomato-paste}, {3 tbsp chili-powder}, {2 tsp ground-cumin}, {1 tsp smoked-paprika}, {1 tsp dried-oregano} and {1 tsp salt}. Stir 1 minute, until fragrant.
    - section: Simmer the chili
      minutes: 45
      text: >-
        Add {14 oz crushed-tomatoes} and {2 cup beef-broth}, scraping the bottom clean, and bring to a boil. Simmer, partly covered, over low heat for 40 minutes, stirring every 10 minutes, until the meat is tender. Add water as needed to keep it barely covered.
    - minutes: 20
      text: >-
        Rinse {15 oz kidney-beans} and add them. Simmer uncovered over low heat for 15–20 minutes, until a spoon leaves a trail. Add a splash of water if it gets too thick.
    - section: Serve
      minutes: 4
      text: >-
        Stir in {2 tsp apple-cider-vinegar} and taste for salt. Top with {1/2 cup cheddar|shredded cheddar}, {1/4 cup sour-cream} and {2 scallion}, sliced.
