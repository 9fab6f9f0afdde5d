title: Rainbow Roll
aliases: [Rainbow Maki]
impliedWords: [sushi, maki, roll]
dishCategory: sushi-roll
servings: 2

fragments:
  filling: >-
    Shred {3 oz imitation-crab} and mix it with {1 tbsp japanese-mayonnaise}. Cut {1 persian-cucumber} into
    thin sticks and slice {1/2 avocado} thinly enough to bend.
  roll: >-
    Cover a sushi mat or folded towel with plastic wrap and trim a third off {2 sheet nori}. With wet hands,
    pat 1 cup of rice over each large piece. Flip it rice side down on the mat, line crab and cucumber along
    the near long edge and roll it up snugly.
  topping: >-
    Slice {2 oz sushi-tuna} and {2 oz sushi-salmon} across the grain, ⅛ inch thick and about 3 inches long.
    Drape tuna, avocado and salmon in turn along the top of each roll, slightly overlapping.
  slice: >-
    Lay plastic wrap over the roll and press with the mat so the topping sticks. Cut each roll into 8 pieces
    right through the plastic, then peel all of it off. Serve with {2 tbsp soy-sauce} and {1 tsp wasabi}.

easy:
  totalMinutes: 32
  activeMinutes: 27
  steps:
    - minutes: 12
      text: >-
        Microwave {2 cup microwave-sticky-rice|ready-cooked short-grain rice} for 90 seconds per tray, until
        steaming. Fold in {2 tbsp seasoned-rice-vinegar}, spread it on a plate and cool 10 minutes while you
        prepare the filling.
    - minutes: 5
      text: <filling>
    - minutes: 8
      text: <roll>
    - minutes: 7
      text: <topping>
    - minutes: 4
      text: <slice>

scratch:
  totalMinutes: 90
  activeMinutes: 38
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
    - section: Fill and roll
      minutes: 5
      text: <filling>
    - minutes: 8
      text: <roll>
    - section: Add the topping
      minutes: 7
      text: <topping>
    - minutes: 4
      text: <slice>
