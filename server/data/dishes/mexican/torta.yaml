title: Torta
impliedWords: [sandwich, avocado, beans]
dishCategory: sub
servings: 2

fragments:
  seasoning: '{2 clove garlic}, minced, the juice of {1 lime}, {1 tsp chili-powder}, {1/2 tsp ground-cumin} and {1/2 tsp salt}'

variants:
  steak:
    title: Carne Asada Torta
    keywords: [carne asada, asada, steak, bistec, beef]
    impliedWords: [grilled, fajita]
    fragments:
      meat: beef
      easyMinutes: '5'
      easyMeat: >-
        Toss {10 oz shaved-beef} with {2 tsp carne-asada-seasoning}. Cook in {1 tbsp vegetable-oil} in a large
        skillet over high heat for 3–4 minutes, pulling it apart, until browned and at least 145°F. Move it to
        a plate and wipe out the skillet.
      prepare: Rub {10 oz skirt-steak} with <seasoning>. Refrigerate while you make the beans.
      cook: >-
        Pat the steak dry. Heat {1 tbsp vegetable-oil} in the skillet over high heat and sear the steak, in
        batches if needed, for 3–4 minutes per side, until charred at the edges and 145°F inside. Rest it 5
        minutes, slice it across the grain and chop it.
  chicken:
    title: Chicken Torta
    impliedWords: [grilled, fajita, breast, pechuga]
    fragments:
      meat: chicken
      easyMinutes: '5'
      easyMeat: >-
        Toss {8 oz grilled-chicken-strips} with {2 tsp fajita-seasoning}. Cook in {2 tsp vegetable-oil} in a
        large skillet over medium-high heat for 3–4 minutes, until hot and browned. Move to a plate and wipe
        out the skillet.
      prepare: >-
        Rub {10 oz chicken-cutlet|chicken cutlets} with <seasoning>. Refrigerate while you make the beans.
      cook: >-
        Pat the chicken dry. Heat {1 tbsp vegetable-oil} in the skillet over medium-high heat and cook the
        chicken, in batches if needed, for 3–4 minutes per side, until browned and 165°F inside. Rest it 3
        minutes and slice it.
  milanesa:
    title: Chicken Milanesa Torta
    # Milanesa alone usually means beef.
    keywords: [chicken milanesa]
    impliedWords: [breaded, crispy]
    easy: { totalMinutes: 40, activeMinutes: 12 }
    fragments:
      meat: chicken
      easyMinutes: '30'
      easyMeat: >-
        Heat the oven to 400°F. Bake {2 frozen-chicken-fillet} on a sheet pan for 20–22 minutes, turning once,
        until crisp and 165°F inside.
      prepare: >-
        Pound {2 chicken-cutlet} to ¼ inch thick and sprinkle with {1/2 tsp salt} and {1/2 tsp garlic-powder}.
        Dip in {1 egg}, beaten, then press into {2/3 cup breadcrumbs}. Refrigerate while you make the beans.
        Wash the board and your hands.
      cook: >-
        Pour oil ¼ inch deep into the skillet (the list counts only the {3 tbsp vegetable-oil} that frying
        absorbs). Heat the oil over medium-high heat to 350°F, when a crumb sizzles at once. Fry the chicken,
        in batches if needed, for 2–3 minutes per side, until deep golden and 165°F inside. Drain on paper
        towels.

easy:
  totalMinutes: 15
  activeMinutes: 15
  steps:
    - minutes: <easyMinutes>
      text: <easyMeat>
    - minutes: 4
      text: >-
        Split {2 bolillo} and spread the cut sides with {2 tbsp mayonnaise}. Toast cut side down in a large
        skillet over medium heat for 2 minutes, until golden.
    - minutes: 5
      text: >-
        Microwave {1/2 cup refried-beans} for 1 minute, until hot, and spread them on the bottom halves. Pile
        on the <meat>, {2 oz queso-fresco}, crumbled, {1 roma-tomato}, sliced,
        {1/2 cup bagged-shredded-lettuce} and {2 tbsp pickled-jalapenos}. Spread {1/3 cup guacamole} on the
        top halves and close.

scratch:
  totalMinutes: 45
  activeMinutes: 45
  steps:
    - section: Pickle the jalapeños
      minutes: 6
      text: >-
        Thinly slice {1 jalapeno} and {1/4 white-onion}. Simmer them in a small saucepan with
        {1/4 cup white-vinegar}, {1/4 cup water}, {1 tsp sugar} and {1/4 tsp salt} for 2 minutes, until the
        green dulls. Tip into a bowl to cool.
    - section: Prepare the <meat> and beans
      minutes: 7
      text: <prepare>
    - minutes: 8
      text: >-
        Rinse and dry the saucepan. Cook {1 clove garlic}, minced, in {1 tbsp vegetable-oil} over medium heat
        for 30 seconds. Add {3/4 cup pinto-beans}, drained, and {3 tbsp water} and simmer 5 minutes, mashing,
        until spreadable.
    - section: Cook and assemble
      minutes: 4
      text: >-
        Split {2 bolillo}, pull out a little of the soft center and spread the cut sides with
        {2 tbsp mayonnaise}. Toast cut side down in a large skillet over medium heat for 2 minutes, until
        golden. Set aside and wipe out the skillet.
    - minutes: 14
      text: <cook>
    - minutes: 6
      text: >-
        Spread the beans on the bottom halves. Pile on the <meat>, {2 oz queso-fresco}, crumbled,
        {1 roma-tomato}, sliced, {2 oz iceberg-lettuce}, shredded, and the drained jalapeño and onion. Mash
        the flesh of {1 avocado} onto the top halves, close and press firmly.
