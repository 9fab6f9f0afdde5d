title: Chicken Caesar Wrap
impliedWords: [grilled, romaine]
dishCategory: wrap
servings: 2

variants:
  caesar:
    title: Chicken Caesar Wrap
    impliedWords: [Parmesan, salad]
    fragments:
      easyGlaze: ''
      easySalad: >-
        Toss {3 cup bagged-romaine} with {1/4 cup caesar-dressing}, {1/4 cup parmesan|grated Parmesan} and {1/2 cup croutons}, lightly crushed.
      dressing: Caesar dressing
      makeDressing: >-
        Grate {1 clove garlic} into a large bowl. Whisk in {3 tbsp mayonnaise}, the juice of {1/2 lemon}, {1 tsp anchovy-paste}, {1 tsp dijon-mustard} and {1/3 cup parmesan|grated Parmesan}.
      salad: Chop {6 oz romaine-lettuce}, dry it well and toss it with the dressing and the toasted crumbs.
  buffalo:
    title: Buffalo Chicken Wrap
    # A keyword would also select this variant for Buffalo Chicken Caesar Wrap.
    keywords: []
    impliedWords: [spicy, ranch]
    fragments:
      easyGlaze: Take the pan off the heat and stir in {1/4 cup buffalo-sauce}.
      easySalad: >-
        Dice {1 roma-tomato} and toss it with {2 cup bagged-romaine}, {3 tbsp ranch-dressing} and {1/2 cup cheddar|shredded cheddar}.
      dressing: ranch dressing
      makeDressing: >-
        In a large bowl, whisk {2 tbsp mayonnaise}, {2 tbsp sour-cream}, {1 tsp white-vinegar}, {1/4 tsp dried-dill}, {1/4 tsp onion-powder} and {1/8 tsp salt}.
      salad: >-
        Chop {4 oz romaine-lettuce}, {1 stalk celery} and {1 roma-tomato}. Toss them with the dressing and {1/2 cup cheddar|shredded cheddar}.

easy:
  totalMinutes: 12
  activeMinutes: 12
  steps:
    - minutes: 5
      text: >-
        Heat {1 tsp vegetable-oil} in a skillet over medium-high heat. Cook {8 oz grilled-chicken-strips} for 3–4 minutes, until hot and browned at the edges. <easyGlaze>
    - minutes: 3
      text: <easySalad>
    - minutes: 4
      text: >-
        Microwave {2 large-flour-tortilla} under a damp paper towel for 20 seconds, until soft. Pile the salad and chicken just below the center of each tortilla, fold in the sides and roll up tightly. Cut in half on a slant.

scratch:
  totalMinutes: 35
  activeMinutes: 30
  steps:
    - section: Cook the chicken
      minutes: 4
      text: >-
        Slice {10 oz chicken-breast} horizontally into cutlets ½ inch thick. Rub with {2 tsp olive-oil}, {1/2 tsp garlic-powder}, {1/4 tsp salt} and {1/4 tsp black-pepper}. Wash the board, knife and your hands.
    - minutes: 15
      text: >-
        Heat a large skillet over medium-high heat. Cook the chicken, in batches if needed, for 3–4 minutes per side, until well browned and 165°F inside. Rest it 5 minutes on a board, then cut it into strips.
    - only: [caesar]
      minutes: 3
      text: >-
        While it rests, add {2 tsp olive-oil} and {1/4 cup panko} to the skillet. Stir over medium heat for 2 minutes, until golden, then tip onto a plate.
    - only: [buffalo]
      minutes: 3
      text: >-
        Melt {1 1/2 tbsp butter} in the skillet over low heat and whisk in {3 tbsp hot-sauce}. Toss the strips in it and scrape everything onto a plate.
    - section: Make the <dressing>
      minutes: 4
      text: <makeDressing>
    - section: Roll the wraps
      minutes: 4
      text: <salad>
    - minutes: 5
      text: >-
        Wipe out the skillet and warm {2 large-flour-tortilla} over medium heat for 15 seconds per side, until soft. Pile the salad and chicken just below the center of each tortilla, fold in the sides and roll up tightly. Cut in half on a slant.
