title: Naan
impliedWords: [bread, flatbread, butter, buttered, tandoori]
dishCategory: naan
servings: 4

variants:
  plain:
    title: Butter Naan
    keywords: []
    fragments:
      makeButter: Melt {3 tbsp butter} in a small pan over low heat with {1/8 tsp salt}.
  garlic:
    title: Garlic Naan
    impliedWords: [cilantro]
    fragments:
      makeButter: >-
        Mince {5 clove garlic}. Cook it in {3 tbsp butter} in a small pan over low heat for 2–3 minutes, until
        fragrant and barely gold. Off the heat, stir in {2 tbsp cilantro|chopped cilantro} and {1/8 tsp salt}.

easy:
  totalMinutes: 12
  activeMinutes: 10
  steps:
    - minutes: 6
      text: Heat the broiler on high with a rack 6 inches below it. <makeButter>
    - minutes: 4
      text: >-
        Dampen both sides of {4 naan} with wet hands, which makes them soft again. Broil on a sheet pan for
        1–2 minutes per side, watching closely, until hot and charred on the bubbles.
    - minutes: 2
      text: Spread the butter over the hot naan and wrap in a clean towel until you serve.

scratch:
  totalMinutes: 125
  activeMinutes: 35
  steps:
    - section: Make the dough
      minutes: 5
      text: >-
        Whisk {2 cup flour}, {2 tsp sugar}, {1 tsp instant-yeast} and {3/4 tsp salt} in a large bowl. Stir in
        {7 tbsp warm water}, {1/3 cup plain-yogurt} and {1 tbsp vegetable-oil} to make a soft, shaggy dough.
    - minutes: 7
      text: >-
        Knead on the counter for 6 minutes, until smooth and slightly tacky. If it sticks, oil your hands;
        extra flour makes naan tough.
    - minutes: 75
      text: Cover the dough in the bowl and leave it in a warm place for 60–75 minutes, until doubled.
    - section: Shape the naan
      minutes: 15
      text: >-
        Divide the dough into {4 ~ball}, cover and rest 10 minutes, so it rolls without springing back.
    - minutes: 5
      text: <makeButter>
    - minutes: 6
      text: >-
        Dust the counter with {2 tbsp flour}. Roll each ball into an oval about 9 inches long and a little
        under ¼ inch thick. Meanwhile, heat a dry cast-iron skillet over medium-high heat for 5 minutes.
    - section: Cook the naan
      minutes: 14
      text: >-
        Dampen one side of an oval and lay it wet side down in the skillet. Cover and cook over medium-high
        heat for 1–2 minutes, until large bubbles rise and the bottom is browned. Flip and cook 1 minute,
        uncovered, until the bubbles char. Repeat with any remaining dough.
    - minutes: 2
      text: Brush each naan with the butter as it comes out of the pan, and keep it wrapped in a clean towel.
