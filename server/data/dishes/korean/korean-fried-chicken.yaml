title: Korean Fried Chicken
aliases: [Korean Wings]
impliedWords: [crispy, fried, chicken, wings, double, glazed, sauce]
dishCategory: wings
servings: 2

variants:
  spicy:
    title: Korean Fried Chicken
    aliases: [Yangnyeom Chicken, Gochujang Wings, Gochujang Fried Chicken]
    impliedWords: [sweet, hot, gochujang]
    fragments:
      easyGlaze: '{1/4 cup gochujang-sauce}, {1 1/2 tbsp honey} and {1 tbsp ketchup}'
      garlic: '{3 clove garlic}'
      glaze: >-
        {2 tbsp gochujang}, {2 tbsp ketchup}, {3 tbsp honey}, {1 tbsp soy-sauce}, {2 tsp rice-vinegar} and {1 tbsp water}
  soy-garlic:
    title: Soy Garlic Korean Fried Chicken
    aliases: [Soy Garlic Wings, Soy Garlic Fried Chicken]
    fragments:
      easyGlaze: '{1/4 cup bulgogi-sauce}, {1 tbsp honey} and {1 tbsp jarred-garlic}'
      garlic: '{6 clove garlic}'
      glaze: '{3 tbsp soy-sauce}, {2 tbsp mirin}, {2 tbsp honey} and {1 tbsp brown-sugar}'

easy:
  totalMinutes: 40
  activeMinutes: 10
  steps:
    - minutes: 35
      text: >-
        Heat the oven to 425°F. Set {1 1/2 lb frozen-cooked-wings}, a plain or crispy kind, on a rack over a
        sheet pan. Bake 25–28 minutes, turning once, until the skin crackles and they are 165°F inside.
    - minutes: 3
      text: >-
        Just before they are done, simmer <easyGlaze> in a large skillet over medium heat for 2 minutes,
        stirring, until sticky.
    - minutes: 3
      text: >-
        Off the heat, roll the wings in the glaze. Sprinkle with {2 tsp sesame-seeds} and serve with
        {1/2 cup pickled-daikon-and-carrot}.

scratch:
  totalMinutes: 85
  activeMinutes: 55
  steps:
    - section: Season the chicken
      minutes: 25
      text: >-
        Split {1 1/2 lb chicken-wings} at the joints if they are whole, and pat them dry. Rub with
        {1 tsp ginger|grated ginger}, {1/2 tsp salt} and {1/4 tsp black-pepper} and refrigerate 20 minutes.
    - section: Make the pickle and glaze
      minutes: 7
      text: >-
        For the brine, dissolve {3 tbsp sugar} and {1/2 tsp salt} in {1/4 cup white-vinegar} and
        {1/4 cup hot water}. Peel {6 oz daikon}, cut it into ½-inch cubes and chill it in the brine until
        serving.
    - minutes: 7
      text: >-
        Grate <garlic> into a saucepan and add <glaze>. Simmer over medium-low heat for 3–4 minutes, until it
        coats a spoon. Stir in {1 tsp sesame-oil} and set aside.
    - section: Fry twice
      minutes: 10
      text: >-
        Mix {1/2 cup potato-starch} with {1/2 tsp baking-powder}, press the wings into it and shake off the
        excess. Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts
        only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 330°F on
        a thermometer.
    - minutes: 20
      text: >-
        Fry at 330°F in uncrowded batches for 8–9 minutes, until pale gold and 165°F at the bone. Rest them on
        a rack for at least 5 minutes.
    - minutes: 12
      text: >-
        Raise the oil to 375°F. Fry each batch again for 3–4 minutes, until deep gold and the crust sounds hard when tapped.
    - section: Glaze and serve
      minutes: 4
      text: >-
        Warm the glaze over low heat until runny, then toss it with the wings in a large bowl. Sprinkle with
        {2 tsp sesame-seeds} and serve with the drained daikon.
