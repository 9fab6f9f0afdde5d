title: Massaman Curry
aliases: [Massaman, Gaeng Massaman]
impliedWords: [coconut milk, potato, peanuts, bowl]
dishCategory: curry
servings: 2

fragments:
  easySeasoning: '{2 tsp fish-sauce}'
  seasoning: '{1 1/2 tbsp fish-sauce}'
  pasteSeasoning: '{1/2 tsp shrimp-paste}'
  braisingWater: '{3/4 cup water}'
  jarNote: ''

variants:
  chicken:
    title: Chicken Massaman Curry
    keywords: [chicken, gai]
    fragments:
      easyPrepare: Cut {12 oz chicken-thighs} into 1-inch pieces.
      easyCook: Add the chicken and simmer 7–8 minutes, until it is 165°F inside.
      braiseMinutes: 12
      braise: >-
        Cut {12 oz chicken-thighs} into 2-inch pieces and add them. Cover and simmer over low heat for 10
        minutes, until they reach 165°F.
  beef:
    title: Beef Massaman Curry
    keywords: [beef, neua]
    scratch: { totalMinutes: 165, activeMinutes: 45 }
    fragments:
      easyPrepare: Slice {10 oz sirloin-steak} thinly across the grain.
      easyCook: Add the beef and simmer 2–3 minutes, just until it reaches 145°F.
      braisingWater: '{1 1/2 cup water}'
      braiseMinutes: 95
      braise: >-
        Cut {14 oz chuck-roast} into 1-inch chunks and add them. Cover and simmer over low heat for 90
        minutes, until a fork slides in easily (about 195°F). Stir now and then, adding water to keep the beef
        just covered.
  tofu:
    title: Tofu Massaman Curry
    dishCategory: vegetable-curry
    keywords: [tofu, tofu and vegetable]
    fragments:
      easyPrepare: Pat {12 oz extra-firm-tofu} dry and cut it into 1-inch cubes.
      easyCook: Add the tofu and simmer 5 minutes, until hot in the center.
      braiseMinutes: 12
      braise: >-
        Pat {12 oz extra-firm-tofu} dry and cut it into 1-inch cubes. Cook it in {1 tbsp vegetable-oil} in a
        nonstick skillet over medium-high heat for 7–8 minutes, turning, until golden. Add it to the sauce.
      easySeasoning: '{1 tbsp soy-sauce}'
      seasoning: '{2 tbsp soy-sauce}'
      pasteSeasoning: '{1/4 tsp salt}'
      jarNote: Some pastes contain shellfish, so check the label if you are vegetarian.

easy:
  totalMinutes: 30
  activeMinutes: 20
  steps:
    - minutes: 6
      text: Cut {1/2 onion} into thin wedges. Drain, rinse and halve {15 oz canned-potatoes}. <easyPrepare>
    - minutes: 5
      text: >-
        Heat {1 tbsp vegetable-oil} in a saucepan (a wide pot above 4 servings) over medium heat. Cook the
        onion 3 minutes, until it starts to soften. Add {3 tbsp massaman-curry-paste} and stir 1 minute, until
        fragrant. <jarNote>
    - minutes: 15
      text: >-
        Stir in {1 2/3 cup coconut-milk}, {1/4 cup water}, {1 1/2 tbsp brown-sugar}, <easySeasoning>, the
        potatoes and {1/4 cup peanuts}. Simmer over medium heat for 6 minutes. <easyCook>
    - minutes: 3
      text: >-
        Microwave {3 cup microwave-jasmine-rice|ready-cooked jasmine rice} for 90 seconds per pouch, until
        steaming. Stir the juice of {1/2 lime} into the curry and serve it with the rice.

scratch:
  totalMinutes: 80
  activeMinutes: 45
  steps:
    - section: Make the massaman paste
      minutes: 20
      text: >-
        Stem, seed and tear up {3 guajillo-chile}. Cover with boiling water and soak 20 minutes, until soft.
        Meanwhile, thinly slice {2 shallot}, {4 clove garlic}, {1/2 oz galangal} and the pale core of
        {1 stalk lemongrass}.
    - minutes: 7
      text: >-
        Toast the sliced aromatics in a dry, heavy pot over medium heat for 5–6 minutes, stirring, until
        browned in spots. Off the heat, stir in {2 tsp ground-coriander}, {1 tsp ground-cumin},
        {1/8 tsp ground-cloves} and {1/8 tsp nutmeg}.
    - minutes: 4
      text: >-
        Scrape it all into a small blender. Add the drained chiles, <pasteSeasoning> and {1/3 cup water} and
        blend 2–3 minutes, until smooth. If the blades spin without catching, add a splash more water.
    - section: Simmer the curry
      minutes: 9
      text: >-
        Put {1 tbsp vegetable-oil}, {1/3 cup coconut-milk}, {1 cinnamon-stick}, {4 cardamom-pod} and the paste
        in the pot. Cook over medium heat for 5 minutes, stirring, until the oil separates. Stir in
        {1 1/3 cup coconut-milk}, <braisingWater> and <seasoning>, bring to a simmer and turn the heat to low.
    - minutes: <braiseMinutes>
      text: <braise>
    - minutes: 28
      text: >-
        Peel {10 oz yukon-gold-potato} and cut into 1-inch chunks. Cut {1/2 onion} into wedges. Add both with
        {1/4 cup peanuts}, partly cover and simmer over medium-low heat for 20–25 minutes, until a knife slips
        through the potatoes.
    - section: Cook the rice and serve
      minutes: 25
      text: >-
        While the potatoes cook, rinse {1 cup jasmine-rice} and bring it to a boil in a saucepan with
        {1 1/3 cup water}. Cover and cook over low heat for 15 minutes, until the water is absorbed. Rest it 5
        minutes off the heat.
    - minutes: 3
      text: >-
        Stir {2 tbsp palm-sugar|chopped palm sugar} and {1 tbsp tamarind-paste} into the curry until
        dissolved. It should taste sweet first, then salty and slightly sour. Remove the cinnamon and cardamom
        and serve with the rice.
