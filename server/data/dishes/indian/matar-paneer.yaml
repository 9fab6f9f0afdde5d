title: Matar Paneer
impliedWords: [masala, curry, green peas, Punjabi, basmati, bowl]
dishCategory: paneer-curry
servings: 2

variants:
  paneer:
    title: Matar Paneer
    aliases: [Mutter Paneer, Mattar Paneer, Muttar Paneer, Matter Paneer, Peas and Paneer]
    keywords: []
    fragments:
      main: paneer
      easyPrepare: <prepareMain>
      prepareMain: Cut {8 oz paneer} into ¾-inch cubes and pat them dry.
      browning: 4 minutes, turning, until golden on two sides
      simmer: >-
        Add {1 cup water} and {1 cup frozen-peas}. Cover and simmer over medium-low heat for 8 minutes. Add
        the paneer and simmer 3 minutes more, until it is soft and the sauce coats a spoon.
  potato:
    title: Aloo Matar
    dishCategory: vegetable-curry
    aliases: [Aloo Mutter, Aloo Mattar, Alu Matar]
    keywords: []
    fragments:
      main: potatoes
      easyPrepare: Drain and rinse {15 oz canned-potatoes}, quarter them and pat them dry.
      prepareMain: Peel {12 oz yukon-gold-potato}, cut into ¾-inch cubes and pat them dry.
      browning: 5 minutes, turning, until golden at the edges
      simmer: >-
        Add {1 1/4 cup water} and the potatoes. Cover and simmer over medium-low heat for 12–14 minutes, until
        tender. Add {1 cup frozen-peas} and simmer 3 minutes more.

easy:
  totalMinutes: 20
  activeMinutes: 15
  steps:
    - minutes: 9
      text: >-
        <easyPrepare> Heat {1 tbsp vegetable-oil} in a large nonstick skillet over medium heat. Cook the
        <main>, one layer at a time, for <browning>.
    - minutes: 8
      text: >-
        Above 4 servings, continue in a wide pot. Stir in {2 tsp ginger-garlic-paste} for 30 seconds, then
        {12 oz curry-simmer-sauce}, {1 cup frozen-peas} and {1/4 cup water}. Cover and simmer over medium-low
        heat for 6 minutes, until the peas are hot and tender.
    - minutes: 3
      text: >-
        Microwave {3 cup microwave-basmati-rice|ready-cooked basmati rice} for 90 seconds per pouch, until
        steaming. Stir {2 tbsp heavy-cream} and {1/2 tsp garam-masala} into the curry and serve it with the
        rice.

scratch:
  totalMinutes: 60
  activeMinutes: 42
  steps:
    - section: Brown the <main>
      minutes: 10
      text: >-
        <prepareMain> Heat {1 tbsp vegetable-oil} in a nonstick skillet over medium heat. Cook the <main>, one
        layer at a time, for <browning>. Move to a plate.
    - section: Make the sauce
      minutes: 6
      text: >-
        Finely chop {1 onion} and set it aside. Quarter {3 roma-tomato} and blend them with {3 clove garlic},
        {1/2 oz ginger|sliced ginger} and {2 tbsp cashews} until smooth.
    - minutes: 11
      text: >-
        Heat {2 tbsp ghee} in a heavy pot over medium heat and sizzle {3/4 tsp cumin-seeds} for 20 seconds.
        Add the onion and cook 8–10 minutes, stirring, until golden.
    - minutes: 9
      text: >-
        Add the blended tomatoes, {2 tsp ground-coriander}, {1 tsp kashmiri-chili-powder}, {1/4 tsp turmeric}
        and {3/4 tsp salt}. Partly cover, because it spatters, and cook over medium heat for 8 minutes,
        stirring often, until thick and shiny.
    - section: Simmer and serve
      minutes: 21
      text: >-
        Take the pot off the heat. Rinse {1 cup basmati-rice} and bring it to a boil in a saucepan with
        {1 1/2 cup water}. Cover and cook over low heat for 15 minutes, until the water is absorbed. Start the
        next step as soon as the lid is on.
    - minutes: 18
      text: Put the pot back on the heat. <simmer>
    - minutes: 2
      text: >-
        Stir in {2 tbsp heavy-cream}, {3/4 tsp garam-masala} and {1 tsp kasuri-methi}, crumbled. Top with
        {2 tbsp cilantro|chopped cilantro} and serve with the rice.
