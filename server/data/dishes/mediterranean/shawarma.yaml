title: Shawarma
impliedWords: [wrap, sandwich, pita, Arabic, Lebanese, garlic, tahini, sauce]
dishCategory: wrap
servings: 2

variants:
  chicken:
    title: Chicken Shawarma
    fragments: &chicken
      meat: chicken
      easyPrepare: Cut {12 oz chicken-thighs} into thin strips.
      prepare: <easyPrepare>
      doneness: 7–8 minutes, turning only twice, until crisp at the edges and 165°F inside
      easySauce: '{1/4 cup toum}'
      sauce: >-
        Meanwhile, crush {2 clove garlic} and {1/4 tsp salt} to a paste under the side of a knife. Stir it
        into {1/4 cup greek-yogurt} and {3 tbsp mayonnaise} with the juice of {1/4 lemon}.
  beef:
    title: Beef Shawarma
    keywords: [beef, steak, meat]
    fragments: &beef
      meat: beef
      easyPrepare: Pull {12 oz shaved-beef} apart into loose pieces.
      prepare: Slice {12 oz sirloin-steak} across the grain as thinly as you can.
      doneness: 3–4 minutes, turning once, until browned at the edges and at least 145°F
      easySauce: '{1/3 cup tahini-sauce}'
      sauce: >-
        Meanwhile, whisk {3 tbsp tahini}, the juice of {1/2 lemon}, {1 clove garlic}, grated, and
        {1/4 tsp salt}. It will stiffen; whisk in {3 tbsp cold water} until smooth.
  chicken-plate:
    title: Chicken Shawarma Plate
    keywords: []
    aliases:
      [
        Chicken Shawarma Platter,
        Chicken Shawarma over Rice,
        Chicken Shawarma Bowl,
        Shawarma Plate,
        Shawarma Platter,
        Shawarma Bowl,
      ]
    impliedWords: [rice]
    dishCategory: rice-bowl
    fragments: *chicken
  beef-plate:
    title: Beef Shawarma Plate
    keywords: []
    aliases:
      [
        Beef Shawarma Platter,
        Beef Shawarma over Rice,
        Beef Shawarma Bowl,
        Meat Shawarma Plate,
        Meat Shawarma Platter,
      ]
    impliedWords: [rice]
    dishCategory: rice-bowl
    fragments: *beef

easy:
  totalMinutes: 22
  activeMinutes: 22
  steps:
    - minutes: 7
      text: >-
        Thinly slice {1 roma-tomato} and {1/4 red-onion} and set them aside. <easyPrepare> Toss the <meat>
        with {1 1/2 tbsp shawarma-seasoning}, the juice of {1/2 lemon} and {1/4 tsp salt}.
    - minutes: 9
      text: >-
        Heat {1 1/2 tbsp olive-oil} in a large skillet over medium-high heat. Cook the <meat> in one layer, in
        batches if needed, for <doneness>.
    - only: [chicken, beef]
      minutes: 5
      text: >-
        Microwave {4 pita} under a damp paper towel for 20 seconds, until soft. Spread with <easySauce> and
        top with the <meat>, tomato, onion and {1/4 cup dill-pickles}. Roll up tightly and wrap the bottom in
        foil.
    - only: [chicken-plate, beef-plate]
      minutes: 5
      text: >-
        Microwave {2 cup microwave-basmati-rice|ready-cooked basmati rice} for 90 seconds, until steaming. Top
        it with the <meat>, tomato, onion, {1/4 cup dill-pickles} and <easySauce>.

scratch:
  totalMinutes: 70
  activeMinutes: 38
  steps:
    - section: Marinate the <meat>
      minutes: 6
      text: >-
        Mix {2 tbsp olive-oil}, the juice of {1/2 lemon}, {3 clove garlic}, minced, {1 tsp ground-cumin},
        {1 tsp ground-coriander}, {1 tsp paprika}, {1/2 tsp turmeric}, {1/4 tsp allspice},
        {1/4 tsp ground-cinnamon} and {1/2 tsp salt} in a bowl.
    - minutes: 45
      text: >-
        <prepare> Coat the <meat> in the marinade and refrigerate 40 minutes, or up to 8 hours. Wash the
        board, knife and your hands.
    - section: Make the sauce and sides
      minutes: 5
      text: <sauce>
    - minutes: 5
      text: >-
        Thinly slice {1/4 red-onion} and toss it with {1 tsp sumac} and {2 tbsp parsley|chopped parsley}.
        Slice {1 roma-tomato}.
    - only: [chicken-plate, beef-plate]
      minutes: 22
      text: >-
        Rinse {3/4 cup basmati-rice}. Bring it to a boil in a saucepan with {1 1/4 cup water},
        {1 tbsp butter}, {1/4 tsp turmeric} and {1/4 tsp salt}. Cover and cook over low heat for 15 minutes,
        until the water is absorbed. Leave it covered off the heat.
    - section: Sear and serve
      minutes: 10
      text: >-
        Heat {1 tbsp olive-oil} in a large skillet over medium-high heat. Cook the <meat> in one layer, in
        batches if needed, for <doneness>.
    - only: [chicken, beef]
      minutes: 8
      text: >-
        Microwave {4 pita} for 20 seconds, until soft. Spread with the sauce and top with the <meat>, onion,
        tomato and {1/4 cup dill-pickles}. Roll up tightly. Wipe out the skillet and toast seam side down over
        medium heat for 1–2 minutes per side, pressing, until crisp.
    - only: [chicken-plate, beef-plate]
      minutes: 3
      text: >-
        Fluff the rice and top it with the <meat> and its pan juices. Add the onion, the tomato and
        {1/4 cup dill-pickles}, and spoon on the sauce.
