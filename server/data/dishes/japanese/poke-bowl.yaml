title: Poke Bowl
aliases: [Poke, Poki Bowl]
impliedWords: [Hawaiian, shoyu, spicy, rice, avocado, build your own, create your own]
dishCategory: poke-bowl
servings: 2

variants:
  tuna:
    title: Tuna Poke Bowl
    keywords: [tuna, ahi]
    fragments:
      fish: '{8 oz sushi-tuna}'
  salmon:
    title: Salmon Poke Bowl
    fragments:
      fish: '{8 oz sushi-salmon}'
  tuna-and-salmon:
    title: Tuna and Salmon Poke Bowl
    keywords: [tuna and salmon]
    impliedWords: [ahi]
    fragments:
      fish: '{4 oz sushi-tuna} and {4 oz sushi-salmon}'

easy:
  totalMinutes: 15
  activeMinutes: 15
  steps:
    - minutes: 5
      text: >-
        Microwave {2 1/2 cup microwave-sticky-rice|ready-cooked short-grain rice} for 90 seconds per tray, until
        steaming, and spread it in bowls to cool. Microwave {1/2 cup edamame} with a splash of water for 2
        minutes, until hot, then rinse under cold water.
    - minutes: 4
      text: Thinly slice {1 persian-cucumber}, {1 avocado} and {1 scallion}.
    - minutes: 4
      text: Pat <fish> dry, cut into ¾-inch cubes and toss with the scallion and {3 tbsp poke-sauce}.
    - minutes: 2
      text: >-
        Arrange the fish, cucumber, avocado and edamame on the rice. Drizzle with {2 tbsp spicy-mayo} and sprinkle
        with {2 tsp furikake}.

scratch:
  totalMinutes: 50
  activeMinutes: 25
  makes: [spicy mayo]
  steps:
    - section: Make the rice
      minutes: 30
      text: >-
        Rinse {1 cup sushi-rice} well and bring it to a boil in a saucepan with {1 1/4 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Rest it 10 minutes off the heat.
    - minutes: 12
      text: >-
        Dissolve {2 tsp sugar} and {1/4 tsp salt} in {2 tbsp rice-vinegar} and fold it into the rice. Spread it in
        bowls and cool 10 minutes, until just warm.
    - section: Marinate the fish
      minutes: 5
      text: >-
        While the rice rests, slice {1/4 sweet-onion} paper-thin and finely slice {2 scallion}. Mix them with
        {2 tbsp soy-sauce}, {2 tsp sesame-oil}, {1 tsp ginger|grated ginger} and {1 tsp honey}.
    - minutes: 14
      text: >-
        Pat <fish> dry and cut into ¾-inch cubes with your sharpest knife. Fold into the marinade and refrigerate
        10 minutes.
    - section: Build the bowls
      minutes: 8
      text: >-
        Boil {1/2 cup edamame} in a small pan of water for 4 minutes, until tender, and rinse under cold water.
        Thinly slice {1 persian-cucumber} and {1 avocado}.
    - minutes: 4
      text: >-
        Stir {2 tbsp japanese-mayonnaise} with {2 tsp sriracha}. Arrange the fish, cucumber, avocado and edamame
        on the rice. Top with the spicy mayo, {2 tsp sesame-seeds} and {1/2 sheet nori}, snipped into thin strips.
