title: Chicken with Garlic Sauce
impliedWords: [hot, spicy, Szechuan, stir-fried, sauteed]
dishCategory: stir-fry
servings: 2

fragments:
  cookMinutes: 8
  searingOil: '{1 1/2 tbsp vegetable-oil}'
  coat: Toss the <main> with {1/8 tsp salt} and {2 tsp cornstarch}.

variants:
  chicken:
    title: Chicken with Garlic Sauce
    dishCategory: chicken-stir-fry
    aliases: [Yu Xiang Chicken, Yu Hsiang Chicken]
    impliedWords: [shredded, sliced]
    fragments:
      main: chicken
      prepareMain: Cut {12 oz chicken-breast} into ¼-inch shreds. <coat>
      cookMain: stir-fry 4 minutes, until white throughout and 165°F
  beef:
    title: Beef with Garlic Sauce
    aliases: [Yu Xiang Beef, Yu Hsiang Beef]
    impliedWords: [shredded, sliced]
    fragments:
      main: beef
      prepareMain: Cut {12 oz flank-steak} across the grain into ¼-inch shreds. <coat>
      cookMain: stir-fry 2–3 minutes, until browned and at least 145°F
  pork:
    title: Pork with Garlic Sauce
    dishCategory: chicken-stir-fry
    aliases: [Yu Xiang Pork, Yu Hsiang Pork]
    impliedWords: [shredded, sliced]
    fragments:
      main: pork
      prepareMain: Cut {12 oz pork-loin} into ¼-inch shreds. <coat>
      cookMain: stir-fry 3 minutes, until the shreds separate and reach 145°F
  shrimp:
    title: Shrimp with Garlic Sauce
    dishCategory: shrimp-stir-fry
    aliases: [Yu Xiang Shrimp, Yu Hsiang Shrimp]
    fragments:
      main: shrimp
      prepareMain: Peel, devein and dry {12 oz shrimp}. <coat>
      cookMain: stir-fry 2–3 minutes, until pink and opaque
  eggplant:
    title: Eggplant with Garlic Sauce
    dishCategory: vegetable-stir-fry
    aliases: [Yu Xiang Eggplant, Yu Hsiang Eggplant, Szechuan Eggplant]
    easy: { totalMinutes: 30, activeMinutes: 30 }
    scratch: { totalMinutes: 52, activeMinutes: 42 }
    fragments:
      main: eggplant
      cookMinutes: 16
      searingOil: '{3 tbsp vegetable-oil}'
      prepareMain: Cut {1 lb chinese-eggplant} into finger-size wedges. <coat>
      cookMain: fry 7–8 minutes, turning often, until browned and soft right through
  broccoli:
    title: Broccoli with Garlic Sauce
    dishCategory: vegetable-stir-fry
    fragments:
      main: broccoli
      prepareMain: Cut {1 lb broccoli} into bite-size florets, and peel and slice the stems.
      cookMain: stir-fry 2 minutes. Add {1/4 cup water}, cover and steam 2 minutes, until just tender

easy:
  totalMinutes: 23
  activeMinutes: 23
  steps:
    - minutes: 7
      text: Cut {1 red-bell-pepper} into strips. <prepareMain>
    - minutes: <cookMinutes>
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat <searingOil> in a large
        nonstick skillet over medium-high heat. Add the <main>, one layer at a time, and <cookMain>. Move to a
        plate.
    - minutes: 5
      text: >-
        Add {1 tsp vegetable-oil}, the bell pepper and {1/2 cup water-chestnuts|sliced water chestnuts}.
        Stir-fry over medium-high heat for 2 minutes. Add {1/3 cup garlic-stir-fry-sauce},
        {2 tsp chili-garlic-sauce}, {2 tsp white-vinegar}, {2 tbsp water} and the <main>, and simmer 1–2
        minutes, until glossy.
    - minutes: 2
      text: Heat {2 cup microwave-rice} for about 90 seconds per pouch, until steaming, and serve alongside.

scratch:
  totalMinutes: 45
  activeMinutes: 35
  steps:
    - section: Soak the mushrooms and start the rice
      minutes: 20
      text: >-
        Cover {1/4 oz wood-ear-mushrooms} with plenty of hot water. Leave them 20 minutes, until soft and
        swollen, while you do the next steps.
    - minutes: 23
      text: >-
        Rinse {1 cup white-rice} and bring it to a boil in a saucepan with {1 1/2 cup water}. Cover and cook
        over low heat for 17 minutes, until the water is absorbed. Set it aside, covered. Start the next step
        as soon as the lid is on.
    - section: Mix the sauce and slice
      minutes: 3
      text: >-
        Stir together {2 tbsp black-vinegar}, {2 tbsp sugar}, {1 1/2 tbsp soy-sauce}, {1 tbsp shaoxing-wine},
        {1/3 cup water} and {2 tsp cornstarch}.
    - minutes: 13
      text: >-
        Mince {6 clove garlic} and {2 tsp ginger}, and slice {2 scallion}. Cut {1 red-bell-pepper} and
        {1/2 cup water-chestnuts} into strips. Rinse the mushrooms, trim any hard spots and shred them.
        <prepareMain>
    - section: Stir-fry
      minutes: <cookMinutes>
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat <searingOil> in a wok or
        large nonstick skillet over medium-high heat. Add the <main>, one layer at a time, and <cookMain>.
        Move to a plate.
    - minutes: 4
      text: >-
        Fry {1 tbsp doubanjiang}, the garlic and the ginger in {1 tbsp vegetable-oil} over medium heat for 1
        minute, until the oil is red. Add the bell pepper, water chestnuts and mushrooms and stir-fry over
        medium-high heat for 3 minutes, until barely tender.
    - minutes: 2
      text: >-
        Stir the sauce, pour it in and simmer 1 minute, until thick. Fold in the <main>, the scallions and
        {1 tsp sesame-oil}. Serve with the rice.
