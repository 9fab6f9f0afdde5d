title: Spicy Tuna Roll
impliedWords: [sushi, maki, roll, cucumber]
dishCategory: sushi-roll
servings: 2

fragments:
  fish: '{5 oz sushi-tuna}'
  spread: >-
    Cover a sushi mat or folded towel with plastic wrap. Trim a third off {2 sheet nori}. With wet hands, pat
    1 cup of rice over each large piece. Sprinkle the rice with {2 tsp sesame-seeds}, then lay one piece rice
    side down on the mat, long edge toward you.
  roll: >-
    Spoon one roll's share of the fish along the near edge and lay cucumber beside it. Roll it up with the
    mat, pressing lightly so the soft filling stays in. Cut each roll into 8 pieces with a wet knife and serve
    at once with {2 tbsp soy-sauce}.
  spreadHandRoll: >-
    Cut {2 sheet nori} in half and lay the pieces shiny side down, long edge toward you. With wet fingers, pat
    ½ cup of rice over the left half of each. Sprinkle with {2 tsp sesame-seeds}.
  shapeHandRoll: >-
    Lay the fish and cucumber diagonally across the rice, pointing at the top left corner. With dry hands,
    fold the bottom left corner up over the filling and keep rolling into a cone. Seal with a crushed grain of
    rice and eat while crisp, with {2 tbsp soy-sauce}.

variants:
  tuna:
    title: Spicy Tuna Roll
    aliases: [Spicy Tuna Maki, Spicy Ahi Roll]
    keywords: []
  salmon:
    title: Spicy Salmon Roll
    aliases: [Spicy Salmon Maki]
    keywords: []
    fragments:
      fish: '{5 oz sushi-salmon}'
  tuna-hand-roll:
    title: Spicy Tuna Hand Roll
    aliases: [Spicy Tuna Temaki]
    keywords: []
    fragments:
      spread: <spreadHandRoll>
      roll: <shapeHandRoll>
  salmon-hand-roll:
    title: Spicy Salmon Hand Roll
    aliases: [Spicy Salmon Temaki]
    keywords: []
    fragments:
      fish: '{5 oz sushi-salmon}'
      spread: <spreadHandRoll>
      roll: <shapeHandRoll>

easy:
  totalMinutes: 25
  activeMinutes: 20
  steps:
    - minutes: 12
      text: >-
        Microwave {2 cup microwave-sticky-rice|ready-cooked short-grain rice} for 90 seconds per tray, until
        steaming. Fold in {2 tbsp seasoned-rice-vinegar}, spread it on a plate and cool 10 minutes while you
        prepare the filling.
    - minutes: 6
      text: >-
        Cut {1 persian-cucumber} into thin sticks and finely slice {1 scallion}. Chop <fish> into ¼-inch
        pieces and mix it with the scallion and {2 tbsp spicy-mayo}.
    - minutes: 4
      text: <spread>
    - minutes: 7
      text: <roll>

scratch:
  totalMinutes: 90
  activeMinutes: 35
  steps:
    - section: Make the sushi rice
      minutes: 18
      text: >-
        Rinse {3/4 cup sushi-rice} until the water runs almost clear. Drain, then soak it in {1 cup water} in
        a small saucepan for 15 minutes.
    - minutes: 28
      text: >-
        Bring to a boil, cover and cook over low heat for 14 minutes, until the water is absorbed. Rest it 10
        minutes off the heat, still covered.
    - minutes: 20
      text: >-
        Dissolve {2 tsp sugar} and {1/2 tsp salt} in {2 tbsp rice-vinegar}. Fold it into the hot rice in a
        wide bowl. Cover with a damp towel and cool 15–20 minutes, until it no longer feels warm.
    - section: Make the spicy filling
      minutes: 5
      text: >-
        Stir together {1 tbsp japanese-mayonnaise}, {1 tbsp sriracha}, {1/2 tsp sesame-oil} and
        {1/2 tsp soy-sauce}. Finely slice {1 scallion} and add it. Cut {1 persian-cucumber} into thin sticks
        and set them aside.
    - minutes: 5
      text: >-
        Cut <fish> into ¼-inch dice, then chop a third of it almost to a paste so the filling holds together.
        Fold it all into the sauce and refrigerate.
    - section: Roll and serve
      minutes: 4
      text: <spread>
    - minutes: 7
      text: <roll>
