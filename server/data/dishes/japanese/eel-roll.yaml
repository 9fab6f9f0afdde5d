title: Eel Roll
impliedWords: [sushi, maki, roll, eel, unagi, freshwater, grilled, barbecue, avocado, cucumber]
dishCategory: sushi-roll
servings: 2

fragments:
  broil: >-
    Heat the broiler on high with a rack 6 inches below it. Lay {4 oz unagi}, thawed, skin side down on a
    foil-lined sheet pan. Broil 4–6 minutes, watching closely, until bubbling and hot in the center. Cut it
    lengthwise into ½-inch strips.
  spread: >-
    Cover a sushi mat or folded towel with plastic wrap. Trim a third off {2 sheet nori}. With wet hands, pat
    1 cup of rice over each large piece. Lay one rice side down on the mat, long edge toward you.
  roll: >-
    Line one roll's share of the <filling> along the near edge. Roll away from you with the mat and squeeze
    gently. Repeat for any other rolls.

variants:
  eel:
    title: Eel Roll
    aliases: [Unagi Roll, Unagi Maki, Eel Maki, Unakyu Roll]
    keywords: []
    fragments:
      filling: eel, avocado and cucumber
      prepareFilling: Slice {1/2 avocado} and cut {1 persian-cucumber} into thin sticks.
      sliceMinutes: 3
      slice: Cut each roll into 8 pieces with a sharp, wet knife.
  dragon:
    title: Dragon Roll
    aliases: [Dragon Maki]
    keywords: []
    easy: { totalMinutes: 38, activeMinutes: 30 }
    scratch: { totalMinutes: 70, activeMinutes: 40 }
    fragments:
      filling: eel, crab and cucumber
      prepareFilling: >-
        Shred {2 oz imitation-crab} and mix it with {1 tbsp japanese-mayonnaise}. Cut {1 persian-cucumber} into thin sticks.
      sliceMinutes: 9
      slice: >-
        Halve, pit and peel {1 avocado}, slice it crosswise as thinly as you can and fan the slices along the
        top of each roll like scales. Cover with plastic wrap and press with the mat. Cut each roll into 8
        pieces right through the plastic, then peel all of it off.

easy:
  totalMinutes: 32
  activeMinutes: 24
  steps:
    - minutes: 12
      text: >-
        Microwave {2 cup microwave-sticky-rice|ready-cooked short-grain rice} for 90 seconds per tray, until
        steaming. Fold in {2 tbsp seasoned-rice-vinegar}, spread it on a plate and cool 10 minutes while you
        do the next step.
    - minutes: 11
      text: <broil>
    - minutes: 4
      text: <prepareFilling>
    - minutes: 9
      text: <spread> <roll>
    - minutes: <sliceMinutes>
      text: <slice> Drizzle with {2 tbsp eel-sauce} and sprinkle with {2 tsp sesame-seeds}.

scratch:
  totalMinutes: 65
  activeMinutes: 35
  steps:
    - section: Make the sushi rice
      minutes: 30
      text: >-
        Rinse {3/4 cup sushi-rice} well and bring it to a boil in a saucepan with {1 cup water}. Cover and
        cook over low heat for 15 minutes, until the water is absorbed. Rest it 10 minutes off the heat.
    - minutes: 3
      text: >-
        Dissolve {2 tsp sugar} and {1/2 tsp salt} in {2 tbsp rice-vinegar} and fold it into the hot rice in a
        wide bowl. Cover with a damp towel and let it cool while you go on.
    - section: Make the glaze and filling
      minutes: 5
      text: >-
        Simmer {2 tbsp soy-sauce}, {2 tbsp mirin}, {1 tbsp sake} and {1 tbsp sugar} in a small pan over
        medium-low heat for 2–5 minutes, watching closely, until lightly syrupy. It thickens as it cools.
    - minutes: 11
      text: <broil>
    - minutes: 4
      text: <prepareFilling>
    - section: Roll and serve
      minutes: 9
      text: <spread> <roll>
    - minutes: <sliceMinutes>
      text: <slice> Drizzle with the glaze and sprinkle with {2 tsp sesame-seeds}.
