title: Egg Rolls
impliedWords: [fried, crispy]
dishCategory: egg-rolls
servings: 4

fragments:
  savorySauce: '{1 tbsp oyster-sauce}'
  easySauce: '{3 tbsp stir-fry-sauce}'

variants:
  pork:
    title: Pork Egg Rolls
    impliedWords: [vegetables]
    fragments:
      cookBase: Add {8 oz ground-pork} and cook 4–5 minutes, breaking it up, until browned and 160°F.
  chicken:
    title: Chicken Egg Rolls
    impliedWords: [vegetables]
    fragments:
      cookBase: Add {8 oz ground-chicken} and cook 5 minutes, breaking it up, until no longer pink and 165°F.
  shrimp:
    title: Shrimp Egg Rolls
    fragments:
      cookBase: Add {8 oz shrimp}, peeled, deveined and chopped, and cook 1–2 minutes, until just opaque.
  vegetable:
    title: Vegetable Egg Rolls
    fragments:
      savorySauce: '{1 tbsp hoisin-sauce}'
      easySauce: '{3 tbsp garlic-stir-fry-sauce}'
      cookBase: Add {10 oz cremini-mushrooms}, chopped, and cook 6 minutes, until browned and dry.

easy:
  totalMinutes: 45
  activeMinutes: 22
  steps:
    - minutes: 7
      text: >-
        Heat the oven to 425°F. Heat {2 tsp vegetable-oil} in a large skillet over medium-high heat. <cookBase>
    - minutes: 9
      text: >-
        Add {12 oz coleslaw-mix} and <easySauce>. Stir-fry over medium-high heat for 3–4 minutes, until wilted
        and dry. Spread on a plate and cool 5 minutes.
    - minutes: 10
      text: >-
        Lay out {8 egg-roll-wrapper} with a corner toward you and put ⅓ cup of filling below the center of
        each. Fold that corner over, fold in the sides, wet the far corner and roll up snugly.
    - minutes: 19
      text: >-
        Set the rolls seam side down on a parchment-lined sheet pan and brush all over with
        {2 tbsp vegetable-oil}. Bake at 425°F for 15–18 minutes, turning once, until golden and crackly. Serve
        with {1/2 cup duck-sauce}.

scratch:
  totalMinutes: 70
  activeMinutes: 55
  steps:
    - section: Make the filling
      minutes: 10
      text: >-
        Finely shred {12 oz green-cabbage} and grate {1 carrot}. Finely chop {1 stalk celery}, {2 scallion}
        and {2 clove garlic}.
    - minutes: 7
      text: Heat {1 tbsp vegetable-oil} in a wok or large skillet over medium-high heat. <cookBase>
    - minutes: 20
      text: >-
        Add the cut vegetables, {1 tbsp soy-sauce}, <savorySauce>, {1 tsp sesame-oil}, {1/4 tsp five-spice},
        {1/4 tsp salt} and {1/4 tsp white-pepper}. Stir-fry over high heat for 3 minutes, until just wilted.
        Cool 15 minutes in a colander, then press out the liquid; a wet or warm filling tears the wrappers.
    - section: Mix the dipping sauce
      minutes: 3
      text: >-
        While it cools, stir together {1/3 cup apricot-jam}, {1 tbsp rice-vinegar}, {1 tsp soy-sauce} and {1 tbsp water}.
    - section: Roll and fry
      minutes: 12
      text: >-
        Beat {1 egg}. Lay out {8 egg-roll-wrapper} with a corner toward you and shape ⅓ cup of filling into a
        log below the center of each. Fold that corner over, fold in the sides and roll tightly, sealing the
        far corner with the egg.
    - minutes: 20
      text: >-
        Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the
        {1/3 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 350°F on a
        thermometer. Fry up to 4 rolls at a time for 4–5 minutes, turning often, until blistered and deep
        gold. Drain on a rack for a few minutes and serve with the sauce.
