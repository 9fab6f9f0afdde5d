title: Falafel
impliedWords: [tahini sauce, fried, crispy, chickpea, vegetarian, vegan, balls]
dishCategory: falafel
servings: 2

variants:
  plate:
    title: Falafel
    keywords: []
    fragments:
      serve: Cut into wedges. Serve the falafel with the salad and pita, and
  sandwich:
    title: Falafel Sandwich
    keywords: [sandwich, wrap, pita]
    fragments:
      serve: >-
        Open each at one edge and fill the pocket with the falafel, lightly crushed, {1/4 cup dill-pickles},
        divided evenly, and as much salad as fits. Serve the rest alongside, and

easy:
  totalMinutes: 28
  activeMinutes: 12
  steps:
    - minutes: 24
      text: >-
        Heat the oven to 400°F. Roll {9 oz frozen-falafel} in {1 tbsp olive-oil} on a sheet pan. Bake 12–15
        minutes, turning once, until crisp and hot in the center.
    - minutes: 5
      text: >-
        Meanwhile, for the salad, dice {2 roma-tomato} and {2 persian-cucumber}. Toss with the juice of
        {1/2 lemon}, {2 tsp olive-oil} and {1/8 tsp salt}.
    - minutes: 4
      text: >-
        Microwave {2 pita} under a damp paper towel for 20 seconds, until soft. <serve> drizzle with
        {1/3 cup tahini-sauce}.

scratch:
  totalMinutes: 795
  activeMinutes: 45
  steps:
    - section: Soak the chickpeas
      minutes: 720
      text: >-
        The night before, cover {3/4 cup dried-chickpeas} with 3 inches of cold water. Soak in the
        refrigerator for at least 12 hours, until doubled in size. Canned ones will not work: they fall apart
        in the oil.
    - section: Make the falafel mixture
      minutes: 10
      text: >-
        Drain the chickpeas and dry them well. Put them in a food processor with {1/4 onion},
        {3 clove garlic}, {1/2 cup parsley}, {1/2 cup cilantro}, {1 tsp ground-cumin},
        {1 tsp ground-coriander} and {3/4 tsp salt}. Pulse, scraping the sides, until it looks like coarse wet
        sand and holds together when squeezed.
    - minutes: 30
      text: Stir in {1 tbsp flour} and {1/2 tsp baking-powder} and refrigerate 30 minutes.
    - section: Make the sauce and salad
      minutes: 4
      text: >-
        Meanwhile, whisk {1/4 cup tahini} with the juice of {1/2 lemon} and {1/8 tsp salt}. It will stiffen;
        whisk in {1/4 cup cold water} until pourable.
    - minutes: 5
      text: >-
        Dice {2 roma-tomato} and {2 persian-cucumber}. Toss with the juice of {1/2 lemon}, {2 tsp olive-oil}
        and {1/8 tsp salt}.
    - section: Fry and serve
      minutes: 15
      text: >-
        Gently press the mixture into {12 ~ball}. Pour oil 1½ inches deep into a heavy pot, filling it no more
        than halfway (the list counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over
        medium-high heat to 350°F on a thermometer.
    - minutes: 12
      text: >-
        Fry a few at a time at 350°F for 4–5 minutes, turning once, until deep brown. Drain on paper towels.
        If the first one crumbles, grind the rest finer and shape them again.
    - minutes: 4
      text: >-
        Microwave {2 pita} under a damp paper towel for 20 seconds, until soft. <serve> drizzle with the
        sauce.
