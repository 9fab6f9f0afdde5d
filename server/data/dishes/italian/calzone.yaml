title: Calzone
impliedWords: [baked, cheese, ricotta, mozzarella, marinara, New York]
dishCategory: calzone
servings: 2

fragments:
  easyExtra: <extra>
  cookExtra: ''

variants:
  cheese:
    title: Cheese Calzone
    # Every calzone has cheese, so the word selects no variant.
    keywords: []
    fragments:
      extra: '{2 oz provolone}, chopped'
  pepperoni:
    title: Pepperoni Calzone
    fragments:
      extra: '{2 oz pepperoni}, cut into strips'
  sausage:
    title: Sausage Calzone
    fragments:
      easyExtra: '{4 oz sausage-crumbles}'
      extra: the sausage
      cookExtra: >-
        Remove any casings from {6 oz italian-sausage}. Cook it in a skillet over medium-high heat for 5–6
        minutes, breaking it up, until browned and 160°F. Cool it on paper towels.
  spinach:
    title: Spinach Calzone
    fragments:
      easyExtra: '{5 oz frozen-spinach}, thawed and squeezed dry'
      extra: the spinach
      cookExtra: >-
        Cook {6 oz spinach} in {1 tsp olive-oil} in a large skillet over medium heat for 2–3 minutes, until
        wilted. Cool it, squeeze it very dry and chop it.

easy:
  totalMinutes: 50
  activeMinutes: 15
  steps:
    - minutes: 20
      text: >-
        Heat the oven to 450°F. Shape {12 oz pizza-dough} into {2 ~ball}, cover and leave on the counter for
        20 minutes.
    - minutes: 4
      text: Meanwhile, mix {1/2 cup ricotta}, {4 oz mozzarella}, {1/2 tsp italian-seasoning} and <easyExtra>.
    - minutes: 7
      text: >-
        On a counter dusted with {1 tbsp flour}, roll each ball into a 9-inch round. Mound an equal share of
        the filling on one half of each round, leaving a 1-inch border. Fold over, then roll and pinch the
        edge shut.
    - minutes: 18
      text: >-
        Brush all over with {1 tbsp olive-oil}, set on a sheet pan and cut 3 slits in each top. Bake at 450°F
        for 15–18 minutes, until deep golden.
    - minutes: 5
      text: >-
        Cool 5 minutes. Microwave {3/4 cup marinara-sauce}, covered, for 1 minute, until hot, and serve it for
        dipping.

scratch:
  totalMinutes: 115
  activeMinutes: 40
  steps:
    - section: Make the dough
      minutes: 10
      text: >-
        In a large bowl, stir {1 1/2 cup bread-flour}, {1 tsp instant-yeast}, {1/2 tsp sugar} and
        {1/2 tsp salt} with {1/2 cup warm water} and {1 tbsp olive-oil}, adding a spoonful more water if dry
        flour is left. Knead on the counter for 6–8 minutes, folding and pushing, until smooth and springy.
    - minutes: 70
      text: >-
        Shape into {2 ~ball}, cover and let rise in a warm place for 60–70 minutes, until doubled. After 45
        minutes, heat the oven to 450°F.
    - section: Make the sauce and filling
      minutes: 15
      text: >-
        Meanwhile, cook {2 clove garlic}, minced, in {1 tbsp olive-oil} in a small saucepan over medium heat
        for 1 minute. Add {1 cup crushed-tomatoes}, {1/2 tsp dried-oregano} and {1/4 tsp salt}. Simmer over
        low heat for 10 minutes, until thick.
    - minutes: 8
      text: <cookExtra>
    - minutes: 4
      text: >-
        Mix {1/2 cup ricotta}, {4 oz mozzarella}, {1/4 cup parmesan|grated Parmesan}, {1/4 tsp black-pepper}
        and <extra>.
    - section: Fill and bake
      minutes: 9
      text: >-
        On a counter dusted with {1 tbsp bread-flour}, roll each ball into a 9-inch round. Mound an equal
        share of the filling on one half of each round, leaving a 1-inch border. Fold over, press out the air,
        then roll and pinch the edge shut.
    - minutes: 24
      text: >-
        Set on a sheet pan greased with {1 tsp olive-oil}. Brush with {2 tsp olive-oil} and cut 3 slits in
        each top. Bake at 450°F for 15–18 minutes, until deep golden. Cool 5 minutes and serve with the warm
        sauce for dipping.
