title: Satay
impliedWords: [grilled, skewers, sticks, peanut sauce]
dishCategory: kebab
servings: 2

variants:
  chicken:
    title: Chicken Satay
    keywords: [chicken, gai]
    fragments:
      protein: chicken
      easyPrepare: Halve {12 oz chicken-tenderloins} lengthwise.
      prepareProtein: Cut {12 oz chicken-thighs} into long strips, 1 inch wide and about ¼ inch thick.
      doneness: 3–4 minutes per side, until charred in spots and 165°F inside
  beef:
    title: Beef Satay
    fragments:
      protein: beef
      easyPrepare: Slice {12 oz sirloin-steak} across the grain into long strips, ¼ inch thick.
      prepareProtein: Slice {12 oz flank-steak} across the grain, on a slant, into long strips ¼ inch thick.
      doneness: 2–3 minutes per side, until browned at the edges and 145°F inside
  pork:
    title: Pork Satay
    keywords: [pork, moo]
    fragments:
      protein: pork
      easyPrepare: <prepareProtein>
      prepareProtein: Cut {12 oz pork-tenderloin} into strips 4 inches long, 1 inch wide and ¼ inch thick.
      doneness: 3 minutes per side, until browned at the edges and 145°F inside

easy:
  totalMinutes: 30
  activeMinutes: 20
  steps:
    - minutes: 15
      text: >-
        <easyPrepare> Toss with {1 1/2 tbsp yellow-curry-paste}, {1 tbsp vegetable-oil}, {2 tsp brown-sugar}
        and {1 tbsp water}. Leave 10 minutes while the broiler heats on high, with a rack 4 inches below it.
    - minutes: 4
      text: >-
        Thread the <protein> lengthwise onto skewers and lay them on a foil-lined sheet pan. Cover the bare
        ends of wooden skewers with foil so they don't burn.
    - minutes: 8
      text: Broil <doneness>.
    - minutes: 3
      text: >-
        Microwave {1/3 cup peanut-sauce} for 20 seconds, until warm. Slice {1 persian-cucumber} and serve both
        with the skewers.

scratch:
  totalMinutes: 90
  activeMinutes: 40
  makes: [cucumber relish]
  steps:
    - section: Marinate the <protein>
      minutes: 8
      text: >-
        Finely grate {2 clove garlic} and the pale core of {1 stalk lemongrass} into a bowl. Stir in
        {1/4 cup coconut-milk}, {1 tbsp fish-sauce}, {1 tbsp brown-sugar}, {1 1/2 tsp ground-coriander},
        {3/4 tsp turmeric} and {1/2 tsp ground-cumin}.
    - minutes: 65
      text: >-
        <prepareProtein> Coat them in the marinade, cover and refrigerate 1 hour. Wash your hands, the knife
        and the board. Soak {8 ~bamboo skewer} in water, and make the sauce and relish while you wait.
    - section: Make the peanut sauce
      minutes: 7
      text: >-
        Grind {1/2 cup peanuts} in a blender until sandy. Mince {1/2 shallot} and {1 clove garlic} and cook
        them in {2 tsp vegetable-oil} in a small saucepan over medium heat for 2 minutes, until soft. Stir in
        {1 tsp paprika} and {1/4 tsp red-pepper-flakes}.
    - minutes: 7
      text: >-
        Add the peanuts, {3/4 cup coconut-milk}, {1 1/2 tbsp brown-sugar}, {2 tsp tamarind-paste} and
        {1 tsp fish-sauce}. Simmer over low heat for 5 minutes, stirring, until thick enough to cling. Loosen
        it with water if it stiffens as it cools.
    - section: Make the cucumber relish
      minutes: 5
      text: >-
        Dissolve {2 tbsp sugar} and {1/4 tsp salt} in {2 tbsp hot water} and add {3 tbsp rice-vinegar}. Thinly
        slice {2 persian-cucumber} and {1/2 shallot} and stir them in.
    - section: Grill the skewers
      minutes: 6
      text: >-
        Weave the <protein> onto the skewers so that it lies flat, and discard the marinade. Heat a grill pan
        or grill over medium-high heat and brush it with {2 tsp vegetable-oil}.
    - minutes: 9
      text: >-
        Working in batches if needed, grill the skewers over medium-high heat for <doneness>. Serve with the
        peanut sauce and the relish.
