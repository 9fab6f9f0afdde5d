title: Baja Tacos
impliedWords: [Baja, Ensenada, crispy, fried, beer battered, street, coleslaw, chipotle]
dishCategory: fish-tacos
servings: 2

variants:
  fish:
    title: Fish Tacos
    aliases: [Cod Tacos]
    impliedWords: [cod]
    easy: { totalMinutes: 35 }
    fragments:
      seafood: fish
      bakeMinutes: '30'
      bake: >-
        Bake {6 frozen-battered-fish} on a sheet pan for 20–22 minutes, turning once, until crisp and 165°F
        inside.
      prepare: Cut {12 oz cod} into strips 1 inch wide and 4 inches long.
      fry: 4–5 minutes, turning once, until deep golden and 145°F inside
  shrimp:
    title: Shrimp Tacos
    fragments:
      seafood: shrimp
      bakeMinutes: '22'
      bake: >-
        Bake {10 oz frozen-breaded-shrimp} on a sheet pan for 12–14 minutes, turning once, until crisp and
        opaque in the center. Pull off any tails.
      prepare: Peel and devein {12 oz shrimp}, removing the tails.
      fry: 2–3 minutes, turning once, until golden outside and opaque in the center

easy:
  totalMinutes: 28
  activeMinutes: 15
  steps:
    - minutes: <bakeMinutes>
      text: Heat the oven to 425°F. <bake>
    - minutes: 4
      text: >-
        Meanwhile, toss {2 cup coleslaw-mix} with the juice of {1/2 lime} and {1/8 tsp salt}. Cut another
        {1/2 lime} into wedges.
    - minutes: 4
      text: >-
        Warm {6 corn-tortilla}, a few at a time, in a dry skillet over medium-high heat for 30 seconds per
        side, until soft and spotted. Stack them in a towel.
    - minutes: 3
      text: >-
        Fill the tortillas with the slaw and the <seafood>. Drizzle with {1/4 cup chipotle-mayo}, top with
        {1/3 cup pico-de-gallo} and serve with the lime wedges.

scratch:
  totalMinutes: 45
  activeMinutes: 45
  steps:
    - section: Make the slaw and sauce
      minutes: 7
      text: >-
        Slice {6 oz green-cabbage} and {1/4 red-onion} as thinly as you can. Toss with
        {1/4 cup cilantro|chopped cilantro}, the juice of {1/2 lime} and {1/4 tsp salt}.
    - minutes: 3
      text: >-
        Mince {1 tbsp chipotle-in-adobo} and stir it into {3 tbsp mayonnaise} and {3 tbsp sour-cream} with the
        juice of {1/2 lime}.
    - section: Batter and fry
      minutes: 5
      text: <prepare> Pat dry, sprinkle with {1/4 tsp salt} and toss with {2 tbsp flour}.
    - minutes: 3
      text: >-
        Whisk {1/2 cup flour}, {1/4 cup cornstarch}, {1/2 tsp baking-powder}, {1/2 tsp dried-oregano} and
        {1/4 tsp salt}. Stir in {2/3 cup beer|cold lager beer} and {1 tsp yellow-mustard}; a few lumps are
        fine.
    - minutes: 9
      text: >-
        Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the
        {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 365°F on a
        thermometer.
    - minutes: 12
      text: >-
        Dip the <seafood> in the batter, let the excess drip off and lower into the oil, a few pieces at a
        time. Fry at 365°F for <fry>. Drain on a rack, and let the oil reheat between batches.
    - section: Fill the tacos
      minutes: 6
      text: >-
        Warm {6 corn-tortilla} in a dry skillet over medium-high heat for 30 seconds per side, until soft.
        Fill them with the <seafood>, slaw and sauce, and serve at once with {1 lime} in wedges.
