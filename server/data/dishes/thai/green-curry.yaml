title: Green Curry
aliases: [Gaeng Keow Wan, Gang Keow Wan, Kaeng Khiao Wan, Gaeng Kiew Wan]
impliedWords: [coconut milk, basil, bamboo shoots, spicy, bowl]
dishCategory: green-curry
servings: 2

fragments:
  broth: '{3/4 cup chicken-broth}'
  easySeasoning: '{2 tsp fish-sauce}'
  seasoning: '{1 1/2 tbsp fish-sauce}'
  pasteSeasoning: '{1/2 tsp shrimp-paste}'
  jarNote: ''
  vegetarianNote: Some pastes contain shellfish, so check the label if you are vegetarian.

variants:
  chicken:
    title: Chicken Green Curry
    keywords: [chicken, gai]
    fragments:
      prepareProtein: Cut {12 oz chicken-thighs} into thin, bite-size strips.
      cookProtein: Stir in the chicken and simmer 5–6 minutes, until it is 165°F inside.
  shrimp:
    title: Shrimp Green Curry
    keywords: [shrimp, goong]
    fragments:
      prepareProtein: Peel and devein {10 oz shrimp}.
      cookProtein: Stir in the shrimp and simmer 2–3 minutes, until pink, opaque and curled into a C.
  beef:
    title: Beef Green Curry
    fragments:
      prepareProtein: Slice {10 oz sirloin-steak} across the grain as thinly as you can.
      cookProtein: >-
        Stir in the beef, separating the slices, and simmer 2–3 minutes, just until it reaches 145°F.
  pork:
    title: Pork Green Curry
    fragments:
      prepareProtein: Cut {10 oz pork-tenderloin} into thin, bite-size slices.
      cookProtein: Stir in the pork and simmer 3–4 minutes, until it is 145°F inside.
  tofu:
    title: Tofu Green Curry
    dishCategory: tofu-green-curry
    keywords: [tofu, tofu and vegetable]
    fragments:
      prepareProtein: Press {12 oz firm-tofu} dry between paper towels and cut it into ¾-inch cubes.
      cookProtein: Slide in the tofu and simmer 4–5 minutes, stirring gently, until hot in the center.
      broth: '{3/4 cup vegetable-broth}'
      easySeasoning: '{1 tbsp soy-sauce}'
      seasoning: '{1 tbsp soy-sauce}, {1/4 tsp salt}'
      pasteSeasoning: '{1 tsp white-miso}'
      jarNote: <vegetarianNote>
  vegetable:
    title: Vegetable Green Curry
    dishCategory: tofu-green-curry
    fragments:
      prepareProtein: Cut {6 oz broccoli} into small florets and {1 zucchini} into half-moons.
      cookProtein: Stir in the broccoli and zucchini and simmer 4–5 minutes, until just tender.
      broth: '{3/4 cup vegetable-broth}'
      easySeasoning: '{1 tbsp soy-sauce}'
      seasoning: '{1 tbsp soy-sauce}, {1/4 tsp salt}'
      pasteSeasoning: '{1 tsp white-miso}'
      jarNote: <vegetarianNote>

easy:
  totalMinutes: 25
  activeMinutes: 20
  steps:
    - minutes: 7
      text: >-
        Cut {1 red-bell-pepper} into strips. Drain and rinse {4 oz bamboo-shoots}. <prepareProtein>
    - minutes: 4
      text: >-
        Put {1/3 cup coconut-milk}, from the thick top of the can, in a wide saucepan (a large pot above 4
        servings) with {3 tbsp green-curry-paste}. Cook over medium heat for 2–3 minutes, stirring, until
        thick, shiny and very fragrant. <jarNote>
    - minutes: 11
      text: >-
        Stir in {1 1/3 cup coconut-milk}, {1/2 cup water}, <easySeasoning> and {2 tsp brown-sugar}. Add the
        bell pepper and bamboo shoots and simmer over medium heat for 3 minutes. <cookProtein>
    - minutes: 3
      text: >-
        Microwave {3 cup microwave-jasmine-rice|ready-cooked jasmine rice} for 90 seconds per pouch, until
        steaming. Take the curry off the heat, stir in {1/2 cup thai-basil|Thai basil leaves} and serve it
        with the rice.

scratch:
  totalMinutes: 55
  activeMinutes: 45
  steps:
    - section: Make the green curry paste
      minutes: 5
      text: >-
        Toast {2 tsp coriander-seeds} and {1/2 tsp cumin-seeds} in a dry, wide saucepan (a large pot above 4
        servings) over medium heat for 2 minutes, until fragrant. Crush them to a powder in a mortar or under
        a heavy pan.
    - minutes: 9
      text: >-
        Peel the tough layers from {2 stalk lemongrass} and slice the pale bottom 4 inches paper-thin. Chop
        {4 serrano} (scrape out the seeds for a milder curry), {1 shallot}, {4 clove garlic} and
        {1/2 oz galangal}.
    - minutes: 5
      text: >-
        Put everything you chopped in a small blender with the crushed spices,
        {1/2 cup cilantro|chopped cilantro with its stems}, {1/4 cup thai-basil|Thai basil leaves}, the grated
        zest of {1 lime}, <pasteSeasoning> and {1/4 cup water}. Blend 2 minutes, scraping down often, until
        smooth. If the blades spin without catching, add a splash more water.
    - section: Cook the rice
      minutes: 25
      text: >-
        Rinse {1 cup jasmine-rice} and bring it to a boil in another saucepan with {1 1/3 cup water}. Cover
        and cook over low heat for 15 minutes, until the water is absorbed. Leave it covered, off the heat.
    - section: Cook the curry
      minutes: 7
      text: >-
        While the rice cooks, cut {1 chinese-eggplant} into ½-inch half-moons and {1/2 red-bell-pepper} into
        strips. Drain and rinse {4 oz bamboo-shoots}. <prepareProtein>
    - minutes: 7
      text: >-
        Put {1/3 cup coconut-milk}, from the thick top of the can, in the wide saucepan with
        {1 tbsp vegetable-oil} and all of the paste. Cook over medium heat for 5–6 minutes, stirring, until
        the paste is thick and oil beads at its edges.
    - minutes: 8
      text: >-
        Stir in {1 1/3 cup coconut-milk}, <broth>, <seasoning> and {1 tbsp palm-sugar|chopped palm sugar}.
        Tear in {4 makrut-lime-leaves}. Add the eggplant and bamboo shoots and simmer over medium heat for 5–6
        minutes, until the eggplant is almost soft.
    - minutes: 7
      text: Add the bell pepper. <cookProtein> Keep the bubbles gentle, or the sauce turns grainy.
    - minutes: 2
      text: >-
        Take the pan off the heat and stir in {1/2 cup thai-basil|Thai basil leaves}. Fluff the rice and serve
        it alongside. The lime leaves are for fragrance, not for eating.
