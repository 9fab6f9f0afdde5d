title: California Roll
aliases: [California Maki, Cali Roll]
impliedWords: [sushi, maki, roll, crab, kani, avocado, cucumber]
dishCategory: sushi-roll
servings: 2

fragments:
  dressing: '{1 1/2 tbsp japanese-mayonnaise}'
  filling: >-
    Pull {4 oz imitation-crab} into shreds and mix it with <dressing>. Cut {1 persian-cucumber} into long,
    thin sticks and slice {1/2 avocado}.
  spread: >-
    Cover a sushi mat or folded towel with plastic wrap. Trim a third off {2 sheet nori}. With wet hands, pat
    1 cup of rice over each large piece. Sprinkle the rice with {2 tsp sesame-seeds}, then lay one piece rice
    side down on the mat, long edge toward you.
  roll: >-
    Line one roll's share of the crab, cucumber and avocado along the near edge. Lift the mat and roll away
    from you, tucking the filling in, then squeeze gently to firm it up. Repeat for any other rolls.
  slice: >-
    Cut each roll into 8 pieces with a sharp, wet knife, wiping it between cuts. Serve with
    {2 tbsp soy-sauce}, {2 tbsp pickled-ginger} and {1 tsp wasabi}.

variants:
  classic:
    title: California Roll
    keywords: []
  spicy:
    title: Spicy California Roll
    fragments:
      dressing: '{1 1/2 tbsp japanese-mayonnaise} and {2 tsp sriracha}'

easy:
  totalMinutes: 25
  activeMinutes: 20
  steps:
    - minutes: 12
      text: >-
        Microwave {2 cup microwave-sticky-rice|ready-cooked short-grain rice} for 90 seconds per tray, until
        steaming. Fold in {2 tbsp seasoned-rice-vinegar}, spread it on a plate and cool 10 minutes while you
        prepare the filling.
    - minutes: 5
      text: <filling>
    - minutes: 4
      text: <spread>
    - minutes: 5
      text: <roll>
    - minutes: 3
      text: <slice>

scratch:
  totalMinutes: 80
  activeMinutes: 30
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
    - minutes: 17
      text: >-
        Dissolve {2 tsp sugar} and {1/2 tsp salt} in {2 tbsp rice-vinegar}. Fold it into the hot rice in a
        wide bowl, without mashing. Cover with a damp towel and cool 15 minutes, until barely warm.
    - section: Fill and roll
      minutes: 5
      text: <filling>
    - minutes: 4
      text: <spread>
    - minutes: 5
      text: <roll>
    - minutes: 3
      text: <slice>
