# Curry alone is not a name: Thai, Japanese and Caribbean menus use it for other dishes.
title: Chicken Curry
impliedWords: [Punjabi, dhaba, desi, masala, spicy, basmati, bowl]
dishCategory: curry
servings: 2

fragments:
  easyRub: Toss with {1 tsp garam-masala} and {1/4 tsp salt}.
  easyWater: '{1/4 cup water}'
  easySimmerMinutes: 9

variants:
  chicken:
    title: Chicken Curry
    keywords: []
    impliedWords: [boneless]
    fragments:
      easyPrepare: Cut {12 oz chicken-thighs} into 1-inch pieces. <easyRub>
      easyBrown: Cook the chicken, one layer at a time, for 2 minutes per side, until browned.
      easySimmer: Cover and simmer over medium-low heat for 7–8 minutes, until the chicken is 165°F inside.
      simmerMinutes: 28
      simmer: >-
        Cut {14 oz chicken-thighs} into 1½-inch pieces and stir them in the masala over medium heat for 3
        minutes. Add {1 cup water}, cover and simmer over low heat for 18–20 minutes, until tender and at
        least 165°F inside.
  beef:
    title: Beef Curry
    keywords: []
    scratch: { totalMinutes: 145, activeMinutes: 50 }
    fragments:
      easyPrepare: Cut {12 oz sirloin-steak} into ¾-inch cubes. <easyRub>
      easyBrown: Sear the beef, one layer at a time, for 1–2 minutes per side, until browned.
      easySimmerMinutes: 6
      easySimmer: Simmer over medium-low heat for 3–4 minutes, just until the beef is 145°F inside.
      simmerMinutes: 102
      simmer: >-
        Cut {14 oz chuck-roast} into 1-inch chunks and stir them in the masala over medium heat for 5 minutes.
        Add {1 1/2 cup water}, cover and simmer over low heat for 90 minutes, until a fork slides in easily
        (about 195°F). Stir every 15 minutes, adding water if it sticks.
  lamb:
    title: Lamb Curry
    keywords: []
    impliedWords: [boneless]
    scratch: { totalMinutes: 125, activeMinutes: 50 }
    fragments:
      easyPrepare: Trim {12 oz leg-of-lamb} and cut it into ¾-inch cubes. <easyRub>
      easyBrown: Sear the lamb, one layer at a time, for 1–2 minutes per side, until browned.
      easySimmerMinutes: 7
      easySimmer: Simmer over medium-low heat for 4–5 minutes, until the lamb is at least 145°F inside.
      simmerMinutes: 82
      simmer: >-
        Cut {14 oz lamb-shoulder} into 1-inch chunks and stir them in the masala over medium heat for 5
        minutes. Add {1 1/2 cup water}, cover and simmer over low heat for 70 minutes, until fork-tender
        (about 195°F). Stir every 15 minutes, adding water if it sticks.
  goat:
    title: Goat Curry
    aliases: [Mutton Curry]
    keywords: []
    impliedWords: [bone-in]
    easy: { totalMinutes: 120, activeMinutes: 22 }
    scratch: { totalMinutes: 155, activeMinutes: 50 }
    fragments:
      easyPrepare: Pat {1 1/4 lb goat-meat} dry, wiping off any bone chips. <easyRub>
      easyBrown: Sear the pieces, one layer at a time, for 2–3 minutes per side, until browned.
      easyWater: '{1 1/2 cup water}'
      easySimmerMinutes: 103
      easySimmer: >-
        Cover and simmer over low heat for 90–100 minutes, until the meat pulls easily from the bone (about
        195°F). Stir every 20 minutes, adding water if it sticks.
      simmerMinutes: 112
      simmer: >-
        Wipe any bone chips off {1 1/4 lb goat-meat} and stir it in the masala over medium heat for 5 minutes.
        Add {2 cup water}, cover and simmer over low heat for 90–100 minutes, until the meat pulls easily from
        the bone (about 195°F). Stir every 20 minutes, adding water if it sticks.
  shrimp:
    title: Shrimp Curry
    keywords: []
    scratch: { totalMinutes: 65, activeMinutes: 45 }
    fragments:
      easyPrepare: Pat {12 oz shrimp|peeled large shrimp} dry. <easyRub>
      easyBrown: >-
        Sear the shrimp, one layer at a time, for 1 minute per side, until pink outside. Move them to a plate.
      easySimmerMinutes: 8
      easySimmer: >-
        Simmer over medium-low heat for 4 minutes. Return the shrimp and simmer 2 minutes, until opaque in the center.
      simmerMinutes: 20
      simmer: >-
        Add {3/4 cup water}, cover and simmer over low heat for 15 minutes. Meanwhile, peel and devein
        {12 oz shrimp}. Stir them in and simmer 3 minutes, until pink and opaque, then take the pot off the
        heat.
  vegetable:
    title: Vegetable Curry
    dishCategory: vegetable-curry
    keywords: []
    fragments:
      easyPrepare: Drain {8 oz canned-potatoes}, quarter them and pat them dry. <easyRub>
      easyBrown: Cook the potatoes with {12 oz frozen-mixed-vegetables} for 5 minutes, until the pan is dry.
      easySimmerMinutes: 8
      easySimmer: Cover and simmer over medium-low heat for 6 minutes, until the vegetables are tender.
      simmerMinutes: 27
      simmer: >-
        Add {1 1/4 cup water}. Cut {1 yukon-gold-potato}, {1 carrot} and {3 oz green-beans} into ¾-inch pieces
        and {6 oz cauliflower} into florets. Stir them in, cover and simmer over medium-low heat for 18–20
        minutes, until tender. Add {1/2 cup frozen-peas} for the last 3 minutes.

easy:
  totalMinutes: 25
  activeMinutes: 18
  steps:
    - minutes: 5
      text: <easyPrepare>
    - minutes: 7
      text: >-
        Heat {1 1/2 tbsp vegetable-oil} in a heavy pot over medium-high heat. <easyBrown>
    - minutes: <easySimmerMinutes>
      text: >-
        Lower the heat and stir in {2 tsp ginger-garlic-paste} for 30 seconds, then {15 oz curry-simmer-sauce}
        and <easyWater>. <easySimmer>
    - minutes: 4
      text: >-
        Microwave {3 cup microwave-basmati-rice|ready-cooked basmati rice} for 90 seconds per pouch, until
        steaming. Squeeze {1/4 lemon} into the curry, top with {2 tbsp cilantro|chopped cilantro} and serve
        with the rice.

scratch:
  totalMinutes: 70
  activeMinutes: 45
  steps:
    - section: Make the masala
      minutes: 8
      text: >-
        Finely chop {1 onion}, {2 roma-tomato} and {2 tbsp cilantro}, keeping them apart. Grate
        {4 clove garlic} and {1/2 oz ginger}, and slit {1 serrano} lengthwise.
    - minutes: 15
      text: >-
        Heat {3 tbsp vegetable-oil} in a heavy pot over medium heat. Sizzle {1 tsp cumin-seeds},
        {3 cardamom-pod} and {1 bay-leaf} for 30 seconds. Add the onion and cook 12 minutes or more, stirring
        often, until deep golden brown. Stir in the garlic, ginger and serrano for 1 minute.
    - minutes: 7
      text: >-
        Add the tomatoes, {1 tbsp ground-coriander}, {1 1/2 tsp kashmiri-chili-powder}, {1/2 tsp turmeric} and
        {1 tsp salt}. Cook over medium heat for 6–7 minutes, mashing, until oil shows at the edges of a thick
        paste.
    - minutes: 3
      text: >-
        Turn the heat to low. Stir in {1/4 cup plain-yogurt} a spoonful at a time, so that it does not curdle,
        and simmer 2 minutes, until the oil shows again.
    - section: Simmer the curry
      minutes: <simmerMinutes>
      text: <simmer>
    - section: Cook the rice and serve
      minutes: 23
      text: >-
        When the curry has about 20 minutes left, rinse {1 cup basmati-rice} and bring it to a boil in a
        saucepan with {1 1/2 cup water}. Cover and cook over low heat for 15 minutes, until the water is
        absorbed. Rest it 5 minutes off the heat.
    - minutes: 3
      text: >-
        Stir {1 tsp garam-masala} into the curry, with a splash of hot water if the sauce is too thick to
        ladle. Pick out the bay leaf, cardamom and serrano. Top with the cilantro and serve with the rice.
