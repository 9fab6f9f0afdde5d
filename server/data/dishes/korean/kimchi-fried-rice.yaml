title: Kimchi Fried Rice
aliases: [Kimchi Bokkeumbap, Kimchi Bokkeum Bap, Kimchee Fried Rice]
impliedWords: [spicy, egg, bacon, pork]
dishCategory: egg-fried-rice
servings: 2

easy:
  totalMinutes: 15
  activeMinutes: 15
  steps:
    - minutes: 6
      text: >-
        Snip {1 cup kimchi} and {4 slice precooked-bacon} into small pieces with scissors. Above 2 servings,
        divide all the ingredients into batches from here on. Melt {1 tbsp butter} in a large nonstick skillet
        over medium-high heat and fry them 3–4 minutes, until the kimchi browns at the edges.
    - minutes: 5
      text: >-
        Add {3 cup microwave-sticky-rice}, unheated, with {2 tbsp gochujang-sauce} and
        {2 tbsp ~of the kimchi juice}. Stir-fry over medium-high heat for 4 minutes, breaking up the clumps,
        until evenly red and hot. Stir in {2 tsp sesame-oil}, divide among bowls and wipe out the skillet.
    - minutes: 4
      text: >-
        Fry {2 egg}, without crowding, in {2 tsp vegetable-oil} over medium heat for 3 minutes, until the
        whites are set. Put one on each bowl and sprinkle with {2 tsp furikake}.

scratch:
  totalMinutes: 70
  activeMinutes: 28
  steps:
    - section: Cook and cool the rice
      minutes: 25
      text: >-
        Rinse {1 cup sushi-rice} well and bring it to a boil in a saucepan with {1 1/4 cup water}. Cover and
        cook over low heat for 15 minutes, until the water is absorbed. Rest it 5 minutes with the lid on.
    - minutes: 20
      text: Spread the rice on a sheet pan and refrigerate it uncovered for 20 minutes, until dry on the surface.
    - section: Fry the kimchi
      minutes: 7
      text: >-
        Meanwhile, squeeze {1 1/4 cup kimchi}, the sourer the better, over a bowl and chop it. Mix
        {3 tbsp ~of its juice} with {1 tbsp gochujang}, {1 tsp soy-sauce} and {1 tsp sugar}. Dice {1/2 onion},
        slice {2 scallion} and cut {4 slice bacon} into ½-inch pieces.
    - minutes: 9
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Cook the bacon in a large
        nonstick skillet over medium heat for 4–5 minutes, until nearly crisp. Add the onion and kimchi and
        fry in the fat for 4 minutes, until the kimchi darkens.
    - minutes: 6
      text: >-
        Add the rice and the gochujang mixture and stir-fry over medium-high heat for 3 minutes, until evenly
        red. Stir in {2 tsp sesame-oil}, press the rice flat and leave it 2 minutes, until it crackles and
        forms a crust.
    - section: Top and serve
      minutes: 5
      text: >-
        In another skillet, fry {2 egg}, without crowding, in {2 tsp vegetable-oil} over medium heat for 3
        minutes, until the whites are set. Serve on the rice with the scallions, {1 sheet nori}, crumbled, and
        {1 tsp sesame-seeds}.
