title: Panang Curry
aliases: [Panang, Gaeng Panang]
impliedWords: [coconut milk, peanut, spicy, creamy, bowl]
dishCategory: curry
servings: 2

fragments:
  easySeasoning: '{2 tsp fish-sauce}'
  seasoning: '{4 tsp fish-sauce}'
  pasteSeasoning: '{1/2 tsp shrimp-paste}'
  jarNote: ''

variants:
  chicken:
    title: Chicken Panang Curry
    keywords: [chicken, gai]
    fragments:
      prepareProtein: Slice {12 oz chicken-thighs} into wide, thin pieces.
      cookProtein: the chicken and simmer over medium heat for 6–7 minutes, until it is 165°F inside
  beef:
    title: Beef Panang Curry
    keywords: [beef, neua]
    fragments:
      prepareProtein: Slice {12 oz sirloin-steak} across the grain, ⅛ inch thick.
      cookProtein: the beef, separating the slices, and simmer over medium heat for 3 minutes, just until 145°F
  shrimp:
    title: Shrimp Panang Curry
    keywords: [shrimp, goong]
    fragments:
      prepareProtein: Peel and devein {12 oz shrimp} and pat them dry.
      cookProtein: the shrimp and simmer over medium heat for 3 minutes, turning once, until pink and opaque
  pork:
    title: Pork Panang Curry
    fragments:
      prepareProtein: Slice {12 oz pork-tenderloin} into ¼-inch rounds.
      cookProtein: the pork and simmer over medium heat for 4–5 minutes, until it is 145°F inside
  tofu:
    title: Tofu Panang Curry
    dishCategory: vegetable-curry
    keywords: [tofu, tofu and vegetable]
    fragments:
      prepareProtein: Press {12 oz extra-firm-tofu} dry between paper towels and cut it into thin triangles.
      cookProtein: the tofu and simmer over medium heat for 5 minutes, turning it gently, until hot in the center
      easySeasoning: '{1 tbsp soy-sauce}'
      seasoning: '{2 tbsp soy-sauce}'
      pasteSeasoning: '{1 tsp white-miso}'
      jarNote: Some pastes contain shellfish, so check the label if you are vegetarian.

easy:
  totalMinutes: 25
  activeMinutes: 20
  steps:
    - minutes: 6
      text: <prepareProtein> Cut {1 red-bell-pepper} into thin strips.
    - minutes: 4
      text: >-
        Stir {1/3 cup coconut-milk}, {3 tbsp panang-curry-paste} and {1 tbsp peanut-butter} together in a
        large skillet (a wide pot above 4 servings). Cook over medium heat for 2–3 minutes, stirring, until
        thick and shiny. <jarNote>
    - minutes: 5
      text: >-
        Stir in {1 1/3 cup coconut-milk}, {1 tbsp brown-sugar} and <easySeasoning>. Simmer over medium heat
        for 4 minutes, until the sauce coats a spoon.
    - minutes: 7
      text: Add the bell pepper and <cookProtein>.
    - minutes: 3
      text: >-
        Microwave {3 cup microwave-jasmine-rice|ready-cooked jasmine rice} for 90 seconds per pouch, until
        steaming. Grate the zest of {1/2 lime} over the curry and serve it with the rice.

scratch:
  totalMinutes: 60
  activeMinutes: 45
  steps:
    - section: Make the panang paste
      minutes: 23
      text: >-
        Stem and seed {3 guajillo-chile} and {2 dried-red-chile}. Tear them up, cover with boiling water and
        soak 20 minutes, until soft.
    - minutes: 6
      text: >-
        Meanwhile, toast {2 tsp coriander-seeds} and {1 tsp cumin-seeds} in a large, dry skillet (a wide pot
        above 4 servings) over medium heat for 2 minutes, until a shade darker. Grind them with
        {3 tbsp peanuts} in a small blender until sandy.
    - minutes: 10
      text: >-
        Thinly slice the pale, tender core of {1 stalk lemongrass}. Chop {1 shallot}, {4 clove garlic} and
        {1/2 oz galangal}. Add them all to the blender with the drained chiles, <pasteSeasoning> and
        {1/3 cup water}. Blend 2–3 minutes, scraping down, until smooth. If the blades spin without catching,
        add a splash more water.
    - section: Cook the rice
      minutes: 25
      text: >-
        Rinse {1 cup jasmine-rice} and bring it to a boil in a saucepan with {1 1/3 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Leave it covered, off the heat. Start the
        next step as soon as the lid is on.
    - section: Cook the curry
      minutes: 7
      text: >-
        <prepareProtein> Cut {1 red-bell-pepper} into thin strips. Pull the center ribs from
        {5 makrut-lime-leaves}, roll the leaves up and slice them hair-thin.
    - minutes: 7
      text: >-
        Put {1/3 cup coconut-milk} and {2 tsp vegetable-oil} in the skillet with all of the paste. Cook over
        medium heat for 5–6 minutes, stirring constantly because the peanuts stick, until red oil seeps out.
    - minutes: 5
      text: >-
        Stir in {1 1/4 cup coconut-milk}, {1 1/2 tbsp palm-sugar|chopped palm sugar}, <seasoning> and half of
        the lime leaves. Simmer over medium heat for 3–4 minutes, until the sauce coats a spoon.
    - minutes: 8
      text: >-
        Add the bell pepper and <cookProtein>. Drizzle with {1 tbsp coconut-milk}, scatter the remaining lime
        leaves on top and serve with the rice.
