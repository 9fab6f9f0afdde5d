title: Tuna Roll
impliedWords: [sushi, maki, roll, hosomaki]
dishCategory: sushi-roll
servings: 2

fragments:
  spread: >-
    Cut {2 sheet nori} in half. Lay one piece shiny side down on a sushi mat or a sheet of parchment, long
    edge toward you. With wet fingers, spread a scant ½ cup of rice per roll over it, leaving ¾ inch bare at
    the far edge.
  roll: >-
    Lay a finger-thick line of <filling> across the middle of the rice. Holding it in place, lift the mat
    until the near edge of the rice meets the far edge. Press gently, then roll onto the seam. Repeat with the
    rest.
  slice: >-
    Cut each roll into 6 pieces with a sharp, wet knife. Serve right away with {2 tbsp soy-sauce},
    {1 tsp wasabi} and {2 tbsp pickled-ginger}.

variants:
  tuna:
    title: Tuna Roll
    aliases: [Tuna Maki, Tekka Maki, Tekkamaki, Tekka Roll]
    keywords: []
    fragments:
      filling: tuna
      prepareFilling: Pat {4 oz sushi-tuna} dry and cut it into long strips, ½ inch thick.
  salmon:
    title: Salmon Roll
    aliases: [Salmon Maki, Sake Maki]
    keywords: []
    fragments:
      filling: salmon
      prepareFilling: Trim any skin from {4 oz sushi-salmon} and cut it into long strips, ½ inch thick.
  avocado:
    title: Avocado Roll
    dishCategory: vegetable-sushi-roll
    aliases: [Avocado Maki]
    keywords: []
    fragments:
      filling: avocado
      prepareFilling: Halve, pit and peel {1 avocado} and cut it lengthwise into ½-inch slices.
  cucumber:
    title: Cucumber Roll
    dishCategory: vegetable-sushi-roll
    aliases: [Cucumber Maki, Kappa Maki, Kappamaki, Kappa Roll]
    keywords: []
    fragments:
      filling: cucumber
      prepareFilling: >-
        Quarter {2 persian-cucumber} lengthwise, slice away the wet cores and toss the strips with {1 tsp sesame-seeds}.
  salmon-avocado:
    title: Salmon Avocado Roll
    aliases: [Salmon Avocado Maki]
    keywords: []
    fragments:
      filling: salmon and avocado
      prepareFilling: Thinly slice {1/2 avocado}. Cut {3 oz sushi-salmon} into long, pencil-thin strips.
  tuna-avocado:
    title: Tuna Avocado Roll
    aliases: [Tuna Avocado Maki]
    keywords: []
    fragments:
      filling: tuna and avocado
      prepareFilling: Thinly slice {1/2 avocado}. Cut {3 oz sushi-tuna} into long, pencil-thin strips.
  avocado-cucumber:
    title: Avocado Cucumber Roll
    dishCategory: vegetable-sushi-roll
    aliases: [Avocado Cucumber Maki]
    keywords: []
    fragments:
      filling: avocado and cucumber
      prepareFilling: Thinly slice {1/2 avocado} and cut {1 persian-cucumber} into long matchsticks.
  vegetable:
    # Vegetable Roll is not an alias: on a Chinese menu it is an egg roll.
    title: Vegetable Sushi Roll
    dishCategory: vegetable-sushi-roll
    aliases: [Vegetable Maki, Yasai Maki]
    keywords: []
    fragments:
      filling: avocado, cucumber and carrot
      prepareFilling: >-
        Thinly slice {1/2 avocado}. Cut {1/2 persian-cucumber} and {1/2 carrot} into long, fine matchsticks.

easy:
  totalMinutes: 28
  activeMinutes: 20
  steps:
    - minutes: 12
      text: >-
        Microwave {2 cup microwave-sticky-rice|ready-cooked short-grain rice} for 90 seconds per tray, until
        steaming. Fold in {2 tbsp seasoned-rice-vinegar}, spread it on a plate and cool 10 minutes while you
        prepare the filling.
    - minutes: 3
      text: <prepareFilling>
    - minutes: 3
      text: <spread>
    - minutes: 8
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
        wide bowl. Cover with a damp towel and cool 15 minutes; hot rice makes nori shrivel.
    - section: Fill and roll
      minutes: 3
      text: <prepareFilling>
    - minutes: 3
      text: <spread>
    - minutes: 8
      text: <roll>
    - minutes: 3
      text: <slice>
