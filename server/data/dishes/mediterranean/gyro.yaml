title: Gyro
impliedWords: [Greek, pita, sandwich, wrap, tzatziki]
dishCategory: wrap
servings: 2

variants:
  lamb-and-beef:
    title: Lamb and Beef Gyro
    keywords: [lamb, beef]
    impliedWords: [meat]
    fragments: &lambAndBeef
      meat: meat
      easyMeat: >-
        Cook {8 oz gyro-meat} in one layer in a large skillet over medium-high heat for 1–2 minutes per side,
        until sizzling and crisp at the edges.
      season: >-
        Heat the oven to 350°F. Grate {1/4 red-onion} and squeeze it dry. Knead it with {6 oz ground-lamb},
        {6 oz ground-beef}, {2 clove garlic}, minced, {1 1/2 tsp dried-oregano}, {1/2 tsp ground-cumin},
        {3/4 tsp salt} and {1/4 tsp black-pepper} for 3 minutes, until sticky enough to slice well once baked.
      startMinutes: '45'
      start: >-
        Pack the meat into a firm loaf 1½ inches thick on a foil-lined pan. Bake at 350°F for 25–30 minutes,
        until 160°F in the center. Cool it 15 minutes.
      finish: >-
        Cut the loaf into long, thin slices. Heat {2 tsp olive-oil} in a large skillet over medium-high heat
        and sear them in batches for 1–2 minutes per side, until crisp at the edges. Move them to a plate.
  chicken:
    title: Chicken Gyro
    aliases: [Chicken Souvlaki Pita, Chicken Souvlaki Wrap, Chicken Souvlaki Sandwich]
    impliedWords: [grilled]
    scratch: { totalMinutes: 65 }
    fragments: &chicken
      meat: chicken
      easyMeat: >-
        Toss {8 oz grilled-chicken-strips} with {2 tsp olive-oil} and {1 tsp greek-seasoning}. Cook in a large
        skillet over medium-high heat for 3–4 minutes, until hot and browned at the edges.
      season: >-
        Mix {2 tbsp greek-yogurt}, {1 tbsp olive-oil}, the juice of {1/2 lemon}, {2 clove garlic}, minced,
        {2 tsp dried-oregano}, {1/2 tsp paprika} and {1/2 tsp salt} in a bowl.
      startMinutes: '32'
      start: Coat {12 oz chicken-thighs} in the marinade and refrigerate 30 minutes.
      finish: >-
        Scrape most of the marinade off the chicken. Cook it in {1 tbsp olive-oil} in a large skillet over
        medium-high heat for 5–6 minutes per side, until well browned and 165°F inside. Move it to a board and
        slice it thinly.
  lamb-and-beef-plate:
    title: Lamb and Beef Gyro Plate
    keywords: []
    aliases:
      [
        Gyro Plate,
        Gyro Platter,
        Gyro Bowl,
        Gyro over Rice,
        Lamb Gyro Plate,
        Lamb Gyro Platter,
        Beef Gyro Plate,
        Beef Gyro Platter,
      ]
    impliedWords: [meat, rice]
    dishCategory: rice-bowl
    fragments: *lambAndBeef
  chicken-plate:
    title: Chicken Gyro Plate
    keywords: []
    aliases: [Chicken Gyro Platter, Chicken Gyro Bowl, Chicken Gyro over Rice]
    impliedWords: [grilled, rice]
    dishCategory: rice-bowl
    scratch: { totalMinutes: 65 }
    fragments: *chicken

easy:
  totalMinutes: 15
  activeMinutes: 15
  steps:
    - minutes: 3
      text: Thinly slice {1 roma-tomato} and {1/4 red-onion}.
    - minutes: 5
      text: <easyMeat> Move to a plate.
    - minutes: 3
      text: Warm {2 pita} in the same skillet over medium heat for 30 seconds per side, until soft.
    - only: [lamb-and-beef-plate, chicken-plate]
      minutes: 4
      text: >-
        Microwave {2 cup microwave-basmati-rice|ready-cooked basmati rice} for 90 seconds, until steaming. Top
        it with the <meat>, tomato, onion and {1 oz feta}, crumbled. Serve with {1/2 cup tzatziki} and the
        pita, cut into wedges.
    - only: [lamb-and-beef, chicken]
      minutes: 3
      text: >-
        Spread with {1/2 cup tzatziki} and pile on the <meat>, tomato, onion and {1 oz feta}, crumbled. Fold
        in half and wrap the bottom in foil.

scratch:
  totalMinutes: 75
  activeMinutes: 40
  steps:
    - section: Start the <meat>
      minutes: 8
      text: <season>
    - minutes: <startMinutes>
      text: <start>
    - section: Make the tzatziki
      minutes: 8
      text: >-
        Meanwhile, with clean hands and a clean grater, grate {1 persian-cucumber} and squeeze it dry in a
        towel. Stir it into {1/2 cup greek-yogurt} with {1 clove garlic}, grated, {1 tbsp dill|chopped dill},
        the juice of {1/4 lemon} and {1/4 tsp salt}. Refrigerate.
    - section: Make the rice
      only: [lamb-and-beef-plate, chicken-plate]
      minutes: 22
      text: >-
        Rinse {3/4 cup basmati-rice}. Bring it to a boil in a saucepan with {1 1/4 cup water},
        {2 tsp olive-oil} and {1/4 tsp salt}. Cover and cook over low heat for 15 minutes, until the water is
        absorbed. Squeeze in {1/4 lemon} and leave it covered off the heat.
    - section: Sear and serve
      minutes: 14
      text: <finish>
    - minutes: 3
      text: >-
        Wipe out the skillet. Brush {2 pita} with {2 tsp olive-oil} and warm over medium heat for 30 seconds
        per side, until soft.
    - only: [lamb-and-beef-plate, chicken-plate]
      minutes: 5
      text: >-
        Thinly slice {1 roma-tomato} and {1/4 red-onion}. Fluff the rice and top it with the <meat>, tomato,
        onion and {1 oz feta}, crumbled. Serve with the tzatziki and the pita, cut into wedges.
    - only: [lamb-and-beef, chicken]
      minutes: 5
      text: >-
        Thinly slice {1 roma-tomato} and {1/4 red-onion}. Spread each pita with tzatziki and pile on the
        <meat>, tomato and onion. Crumble {1 oz feta} on top, fold in half and wrap the bottom in foil.
