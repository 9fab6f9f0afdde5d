title: Garlic Knots
aliases: [Garlic Rolls]
impliedWords: [butter, Parmesan, baked, bread]
dishCategory: garlic-bread
servings: 4

easy:
  totalMinutes: 30
  activeMinutes: 12
  steps:
    - minutes: 10
      text: >-
        Heat the oven to 375°F and line a sheet pan with parchment. Separate {11 oz breadstick-dough} into
        strips. Stretch each to 8 inches, tie it in a loose knot and set the knots 2 inches apart.
    - minutes: 15
      text: Bake at 375°F for 13–15 minutes, until puffed and golden.
    - minutes: 3
      text: >-
        Microwave {1/4 cup garlic-butter} in a large bowl for 20–30 seconds, until melted. Toss the hot knots
        in it with {3 tbsp parmesan|grated Parmesan} and {1 tsp dried-parsley}.

scratch:
  totalMinutes: 135
  activeMinutes: 35
  steps:
    - section: Make the dough
      minutes: 11
      text: >-
        In a large bowl, stir {2 cup bread-flour}, {1 1/2 tsp instant-yeast}, {2 tsp sugar} and {3/4 tsp salt}
        with {2/3 cup warm water} and {1 tbsp olive-oil}, adding a spoonful more water if dry flour is left.
        Knead on the counter for 7–8 minutes, folding and pushing, until smooth and springy.
    - minutes: 60
      text: Cover the dough in the bowl and let it rise in a warm place for 1 hour, until doubled.
    - section: Shape and bake
      minutes: 42
      text: >-
        On a counter dusted with {1 tbsp bread-flour}, cut the dough into {12 ~piece}. Roll each into a 9-inch
        rope and tie it in a loose knot. Set them 2 inches apart on a parchment-lined sheet pan, cover and
        leave 30 minutes, until puffy. Heat the oven to 400°F.
    - minutes: 18
      text: Bake at 400°F for 15–18 minutes, until golden on top and underneath.
    - section: Toss in garlic butter
      minutes: 7
      text: >-
        Meanwhile, mince {6 clove garlic}. Cook it in {3 tbsp butter} and {1 tbsp olive-oil} in a small
        saucepan over low heat for 3–4 minutes, until soft but not brown.
    - minutes: 2
      text: >-
        Toss the hot knots in a large bowl with the garlic butter, {3 tbsp parmesan|grated Parmesan},
        {2 tbsp parsley|chopped parsley} and {1/8 tsp salt}.
