title: Saag
aliases: [Saagwala, Sagwala, Saag Wala]
impliedWords: [palak, spinach, curry, creamy, basmati, bowl]
dishCategory: saag
servings: 2

fragments:
  easyBrown: <brown>
  brownMinutes: 10

variants:
  paneer:
    title: Saag Paneer
    aliases: [Palak Paneer, Sag Paneer, Spinach Paneer]
    fragments:
      protein: paneer
      brown: >-
        Cut {8 oz paneer} into ¾-inch cubes. Heat {1 tbsp vegetable-oil} in a large nonstick skillet over
        medium heat and cook the paneer 4–5 minutes, turning, until golden on two sides. Move it to a plate.
  chicken:
    title: Chicken Saag
    aliases: [Palak Chicken, Chicken Sag]
    fragments:
      protein: chicken
      brown: >-
        Cut {12 oz chicken-thighs} into 1-inch pieces and toss with {1/4 tsp turmeric} and {1/4 tsp salt}.
        Cook in {1 tbsp vegetable-oil} in a large skillet over medium-high heat for 7–8 minutes, turning,
        until browned and 165°F inside. Move to a plate.
  lamb:
    title: Lamb Saag
    aliases: [Palak Lamb, Lamb Sag]
    scratch: { totalMinutes: 110, activeMinutes: 50 }
    fragments:
      protein: lamb
      brownMinutes: 75
      easyBrown: >-
        Cut {12 oz leg-of-lamb} into ¾-inch cubes and sprinkle with {1/4 tsp salt}. Sear in
        {1 tbsp vegetable-oil} in a large skillet over medium-high heat for 4–5 minutes, until browned and
        145°F inside. Move to a plate.
      brown: >-
        Cut {14 oz lamb-shoulder} into 1-inch chunks. Brown them in {1 tbsp vegetable-oil} in a snug pot over
        medium-high heat for 6 minutes. Add {1/4 tsp turmeric}, {1/4 tsp salt} and water to barely cover.
        Cover and simmer over low heat for 60 minutes, until fork-tender (about 195°F), then lift out the
        lamb. Start the next step halfway through.

easy:
  totalMinutes: 25
  activeMinutes: 20
  steps:
    - minutes: 10
      text: <easyBrown>
    - minutes: 5
      text: >-
        Above 4 servings, continue in a wide pot. Add {1 tbsp butter}, {2 tsp ginger-garlic-paste} and
        {6 oz frozen-spinach} to the pan. Cook over medium heat for 4–5 minutes, until the spinach has thawed
        and the pan is nearly dry.
    - minutes: 6
      text: >-
        Stir in {12 oz saag-sauce}, {3 tbsp heavy-cream}, {1/2 tsp garam-masala} and the <protein>. Cover,
        because it spatters, and simmer over low heat for 5 minutes, until thick and hot.
    - minutes: 3
      text: >-
        Microwave {3 cup microwave-basmati-rice|ready-cooked basmati rice} for 90 seconds per pouch, until
        steaming, and serve it with the saag.

scratch:
  totalMinutes: 55
  activeMinutes: 45
  steps:
    - section: Cook the <protein>
      minutes: <brownMinutes>
      text: <brown>
    - section: Cook the rice
      minutes: 25
      text: >-
        Rinse {1 cup basmati-rice} and bring it to a boil in a saucepan with {1 1/2 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Leave it covered, off the heat.
    - section: Make the spinach purée
      minutes: 9
      text: >-
        While the rice cooks, bring a large pot of water to a boil. Push in {1 lb spinach} and blanch 1
        minute, until wilted. Drain and rinse under cold water, which keeps it bright green.
    - minutes: 3
      text: >-
        Pulse the spinach in a blender with {1 serrano}, stemmed and seeded, and {1/3 cup water} until almost smooth.
    - section: Make the curry
      minutes: 12
      text: >-
        Finely chop {1 onion}, {5 clove garlic} and {1 roma-tomato}. Heat {2 tbsp ghee} in a large skillet (a
        wide pot above 4 servings) over medium heat and sizzle {1 tsp cumin-seeds} for 20 seconds. Add the
        onion and cook 8 minutes, until golden.
    - minutes: 6
      text: >-
        Stir in the garlic and {1 tbsp ginger|grated ginger} for 1 minute. Add the tomato,
        {1 tsp ground-coriander} and {3/4 tsp salt} and cook over medium heat for 4 minutes, until it breaks
        down.
    - minutes: 7
      text: >-
        Add the spinach, the <protein>, {1 tsp garam-masala} and {2 tsp kasuri-methi}. Partly cover and simmer
        over low heat for 5 minutes, until thick. Stir in {1/4 cup heavy-cream} and serve with the rice.
