title: Philadelphia Roll
aliases: [Philly Roll, Philadelphia Maki, Philly Maki, Salmon Cream Cheese Roll]
impliedWords: [sushi, maki, roll, smoked salmon, cucumber, avocado]
dishCategory: sushi-roll
servings: 2

fragments:
  filling: >-
    Cut {2 oz cream-cheese}, cold from the fridge, into ½-inch logs and {3 oz smoked-salmon} into wide
    ribbons. Cut {1 persian-cucumber} into thin sticks and slice {1/2 avocado}.
  spread: >-
    Cover a sushi mat or folded towel with plastic wrap. Trim a third off {2 sheet nori}. With wet hands, pat
    1 cup of rice over each large piece. Sprinkle the rice with {2 tsp sesame-seeds}, then lay one piece rice
    side down on the mat, long edge toward you.
  roll: >-
    Lay one roll's share of the salmon flat along the near edge, then line up cream cheese, cucumber and
    avocado on it. Roll away from you with the mat and squeeze gently. Repeat for any other rolls.
  slice: >-
    Cut each roll into 8 pieces, wiping the knife with a wet towel after every cut so the cheese doesn't
    smear. Serve with {2 tbsp soy-sauce} and {2 tbsp pickled-ginger}.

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
  totalMinutes: 85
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
    - minutes: 20
      text: >-
        Dissolve {2 tsp sugar} and {1/4 tsp salt} in {2 tbsp rice-vinegar}. Fold it into the hot rice in a
        wide bowl. Cover with a damp towel and cool 15–20 minutes, so that it won't melt the filling.
    - section: Fill and roll
      minutes: 5
      text: <filling>
    - minutes: 4
      text: <spread>
    - minutes: 5
      text: <roll>
    - minutes: 3
      text: <slice>
