title: Crunch Wrap
aliases: [Crunchwrap]
impliedWords: [supreme, seasoned, nacho cheese, grilled]
dishCategory: quesadilla
servings: 2

fragments:
  fold: >-
    Cover with {2 small-flour-tortilla}, one per wrap, trimmed to the size of the stack. Fold the edge of the
    large tortilla up and over it in overlapping pleats, all the way around, and turn the wrap over.
  toast: >-
    Brush a skillet with oil, using {2 tsp vegetable-oil} in all. Cook one wrap at a time over medium heat,
    pleats down, for 2–3 minutes, pressing gently, until golden and sealed. Flip and cook 2 minutes more.

variants:
  beef:
    title: Beef Crunch Wrap
    keywords: [beef, ground beef]
    fragments:
      filling: beef
      easyFilling: <cookFilling>
      cookFilling: >-
        Cook {8 oz ground-beef} in a skillet over medium-high heat for 5–6 minutes, breaking it up finely,
        until browned and 160°F. Spoon off the fat.
  chicken:
    title: Chicken Crunch Wrap
    fragments:
      filling: chicken
      easyFilling: >-
        Chop {6 oz grilled-chicken-strips}. Cook them in {1 tsp vegetable-oil} in a skillet over medium-high
        heat for 3 minutes, until hot.
      cookFilling: >-
        Cut {8 oz chicken-thighs} into ½-inch pieces. Wash the board, knife and your hands. Cook the chicken
        in {2 tsp vegetable-oil} in a skillet over medium-high heat for 6–7 minutes, until browned and 165°F
        inside.
  black-bean:
    title: Black Bean Crunch Wrap
    keywords: [black bean]
    fragments:
      filling: beans
      easyFilling: <cookFilling>
      cookFilling: >-
        Drain and rinse {1 1/4 cup black-beans}. Cook them in {2 tsp vegetable-oil} in a skillet over medium
        heat for 3 minutes, mashing about half, until hot.

easy:
  totalMinutes: 28
  activeMinutes: 28
  steps:
    - minutes: 7
      text: <easyFilling>
    - minutes: 3
      text: >-
        Stir in {1 1/2 tbsp taco-seasoning} and {1/4 cup water}. Simmer over medium heat for 2 minutes, until
        nearly dry; a wet filling softens the crunch.
    - minutes: 5
      text: >-
        Microwave {2 large-flour-tortilla} for 20 seconds, until soft. Dividing everything evenly, spread the
        <filling> and {1/4 cup cheese-sauce} in a 5-inch circle in the center of each tortilla. Top with
        {2 tostada-shell}, one per wrap, then {3 tbsp sour-cream}, {2/3 cup bagged-shredded-lettuce} and
        {1 roma-tomato}, seeded and diced.
    - minutes: 3
      text: <fold>
    - minutes: 10
      text: <toast>

scratch:
  totalMinutes: 48
  activeMinutes: 48
  steps:
    - section: Fry the crunchy layer
      minutes: 5
      text: >-
        Pour oil ½ inch deep into a small, deep skillet (the list counts only the {1 tbsp vegetable-oil} that
        frying absorbs). Heat the oil over medium heat to 350°F on a thermometer.
    - minutes: 5
      text: >-
        Fry {2 corn-tortilla} at 350°F, one at a time and held flat with tongs, for 1 minute per side, until
        golden and rigid. Drain on paper towels and turn off the burner.
    - section: Cook the <filling>
      minutes: 9
      text: <cookFilling>
    - minutes: 4
      text: >-
        Stir in {2 tsp chili-powder}, {1/2 tsp ground-cumin}, {1/2 tsp onion-powder}, {1/4 tsp garlic-powder},
        {1/4 tsp salt}, {2 tsp tomato-paste} and {1/4 cup water}. Simmer over medium heat for 2–3 minutes,
        until nearly dry. Cover and set aside.
    - section: Make the cheese sauce
      minutes: 5
      text: >-
        Tear {2 oz american-cheese} into a small saucepan with {2 tbsp milk} and {2 tsp pickled-jalapenos},
        minced. Stir over low heat for 2–3 minutes, until smooth and thick.
    - section: Fold and toast
      minutes: 7
      text: >-
        Shred {2 oz iceberg-lettuce}, and seed and dice {1 roma-tomato}. Microwave {2 large-flour-tortilla}
        for 20 seconds, until soft. Dividing everything evenly, spread the <filling> and cheese sauce in a
        5-inch circle in the center of each tortilla. Add one fried tortilla per wrap, then share out
        {3 tbsp sour-cream}, the lettuce and the tomato.
    - minutes: 3
      text: <fold>
    - minutes: 10
      text: <toast>
