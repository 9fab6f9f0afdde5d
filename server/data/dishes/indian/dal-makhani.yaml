title: Dal Makhani
aliases: [Dal Makhni, Black Dal, Dal Bukhara, Kali Dal]
impliedWords: [Punjabi, black lentils, creamy, butter, curry, basmati, bowl]
dishCategory: dal
servings: 2

easy:
  totalMinutes: 28
  activeMinutes: 15
  steps:
    - minutes: 4
      text: >-
        Melt {2 tbsp butter} in a saucepan (a wide pot above 4 servings) over medium heat. Add
        {1 tbsp ginger-garlic-paste}, {1/2 tsp smoked-paprika} and {1/2 tsp garam-masala} and cook 1 minute,
        until fragrant.
    - minutes: 18
      text: >-
        Drain {15 oz canned-lentils} and {5 oz kidney-beans}. Add them with {1 cup butter-chicken-sauce},
        {3/4 cup water} and {1/4 tsp salt}. Simmer over medium-low heat for 15 minutes, stirring often, until
        the lentils start to break down.
    - minutes: 3
      text: >-
        Mash about a third of the dal against the side of the pan, then stir in {3 tbsp heavy-cream}. Add a
        splash of water if it is too thick to pour from a ladle.
    - minutes: 3
      text: >-
        Microwave {3 cup microwave-basmati-rice|ready-cooked basmati rice} for 90 seconds per pouch, until
        steaming, and ladle the dal over it.

scratch:
  totalMinutes: 220
  activeMinutes: 40
  steps:
    - section: Cook the lentils
      minutes: 68
      text: >-
        Rinse {2/3 cup black-lentils|whole black lentils (urad)} and {3 tbsp dried-kidney-beans} well. Cover
        them with 2 inches of water in a heavy pot and boil 2 minutes. Cover and leave off the heat for 1
        hour, until swollen. You can also soak them overnight in cold water.
    - minutes: 100
      text: >-
        Drain, add {5 cup water} and {1/2 tsp salt} and boil hard for 10 minutes, which kidney beans need to
        be safe. Partly cover and simmer over low heat for 75–90 minutes, until both lentils and beans mash
        easily between your fingers. Add water as needed to keep them just covered.
    - section: Make the tomato butter
      minutes: 5
      text: >-
        Near the end of that time, grate {4 clove garlic} and {1/2 oz ginger}. Cook them in {2 tbsp butter} in
        a skillet over medium heat for 1–2 minutes, until pale gold.
    - minutes: 9
      text: >-
        Add {1 1/2 tsp kashmiri-chili-powder}, {3/4 cup tomato-puree} and {1/4 tsp salt}. Cook over medium
        heat for 7–8 minutes, stirring, until dark red, with butter showing at the edges.
    - section: Simmer and serve
      minutes: 45
      text: >-
        Scrape the tomato mixture into the lentils and their liquid and mash about a third of them. Simmer,
        uncovered, over low heat for 40 minutes, until creamy. Scrape the bottom every 5 minutes and add hot
        water whenever the dal gets too thick to pour.
    - minutes: 25
      text: >-
        Halfway through, rinse {1 cup basmati-rice} and bring it to a boil in a saucepan with
        {1 1/2 cup water}. Cover and cook over low heat for 15 minutes, until the water is absorbed. Leave it
        covered, off the heat.
    - minutes: 4
      text: >-
        Stir {1/4 cup heavy-cream}, {2 tbsp butter}, {1/2 tsp garam-masala} and {1 tsp kasuri-methi} into the
        dal until the butter melts. Swirl {1 tbsp heavy-cream} on top and serve with the rice.
