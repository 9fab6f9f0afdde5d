title: Tempura
impliedWords: [fried, crispy, battered]
dishCategory: fried-shrimp
servings: 2

fragments:
  straighten: >-
    leaving the tails on. Nick the inner curve of each three times, press it straight and pat it very dry, tail included.
  dashi: '{1/2 sheet kombu} and {1/4 cup bonito-flakes}'
  easySauce: Put {1/4 cup mentsuyu} in a small bowl, thinning it with hot water if the label calls it concentrated.

variants:
  shrimp:
    title: Shrimp Tempura
    keywords: [shrimp, ebi]
    fragments:
      frozen: '{10 frozen-tempura-shrimp}'
      prepare: Peel and devein {12 shrimp}, <straighten>
      fryTime: 2–3 minutes, until crisp, pale gold and opaque inside
  vegetable:
    title: Vegetable Tempura
    keywords: [vegetable, yasai]
    impliedWords: [assorted]
    dishCategory: fried-bites
    fragments:
      frozen: '{12 oz frozen-vegetable-tempura}'
      prepare: >-
        Cut {1/2 sweet-potato} and {1/2 zucchini} into ¼-inch slices, {1/2 onion} into rings and
        {4 oz broccoli} into small florets. Pat everything very dry.
      fryTime: 2 minutes, or 3–4 minutes for the sweet potato, until crisp outside and tender when pierced
      dashi: '{1/2 sheet kombu} and {2 dried-shiitake}'
      easySauce: Mix {2 tbsp soy-sauce}, {1 1/2 tbsp mirin} and {1/4 cup hot water} in a small bowl.
  mixed:
    title: Shrimp and Vegetable Tempura
    keywords: [mixed, assorted, combination, moriawase]
    fragments:
      frozen: '{6 frozen-tempura-shrimp} and {6 oz frozen-vegetable-tempura}'
      prepare: >-
        Cut {1/2 sweet-potato} and {1/2 zucchini} into ¼-inch slices and pat them dry. Peel and devein
        {8 shrimp}, <straighten>
      fryTime: >-
        2–3 minutes, or 4 minutes for the sweet potato, until crisp, with the vegetables tender and the shrimp opaque

easy:
  totalMinutes: 28
  activeMinutes: 8
  steps:
    - minutes: 10
      text: >-
        Heat the oven to 425°F. Space <frozen> on a wire rack over a sheet pan, so the undersides crisp too.
    - minutes: 15
      text: Bake at 425°F for 12–15 minutes, turning once, until crackly and hot in the center.
    - minutes: 3
      text: >-
        <easySauce> Stir in {1/2 tsp ginger-paste} and serve it with the tempura.

scratch:
  totalMinutes: 45
  activeMinutes: 40
  steps:
    - section: Make the dipping sauce
      minutes: 10
      text: >-
        Put {3/4 cup water}, {2 tbsp soy-sauce}, {2 tbsp mirin} and {1 tsp sugar} in a small pan with <dashi>.
        Simmer over low heat for 3 minutes, until fragrant. Steep 5 minutes, then strain. Peel and finely
        grate {2 oz daikon} and set it aside.
    - section: Batter and fry
      minutes: 10
      text: <prepare> Dust all the pieces with {2 tbsp cornstarch}.
    - minutes: 8
      text: >-
        Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the
        {1/3 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 360°F on a
        thermometer.
    - minutes: 2
      text: >-
        When the oil is nearly ready, beat {1 egg-yolk} with {3/4 cup ice water}. Add {3/4 cup flour} and
        {2 tbsp cornstarch} and stir for just 10 seconds. Lumps are good; a smooth batter turns chewy.
    - minutes: 13
      text: >-
        Dip 4 pieces at a time in the batter and lower them gently into the oil. Fry at 360°F for <fryTime>.
        Skim out loose bits and let the oil reheat between batches.
    - minutes: 2
      text: >-
        Drain on a rack and sprinkle with {1/8 tsp salt}. Stir the daikon into the warm sauce and serve at once.
