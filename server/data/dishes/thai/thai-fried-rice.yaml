title: Thai Fried Rice
aliases: [Khao Pad, Kao Pad, Kow Pad, Khao Pat]
impliedWords: [egg, jasmine, fried rice]
dishCategory: fried-rice
servings: 2

fragments:
  seasoning: '{1 tbsp fish-sauce}, {1 tbsp oyster-sauce}, {2 tsp soy-sauce}'
  easySeasoning: '{1 tbsp fish-sauce}, {1 tbsp soy-sauce}'
  tableSauce: '{1 tbsp fish-sauce}'

variants:
  chicken:
    title: Thai Chicken Fried Rice
    keywords: [chicken, gai]
    fragments:
      protein: chicken
      prepareProtein: Cut {8 oz chicken-breast} into thin, bite-size slices.
      doneness: 4–5 minutes, until lightly browned and 165°F inside
  shrimp:
    title: Thai Shrimp Fried Rice
    dishCategory: egg-fried-rice
    keywords: [shrimp, goong]
    fragments:
      protein: shrimp
      prepareProtein: Peel, devein and dry {8 oz shrimp}.
      doneness: 2–3 minutes, until pink and opaque
  pork:
    title: Thai Pork Fried Rice
    keywords: [pork, moo]
    fragments:
      protein: pork
      prepareProtein: Cut {8 oz pork-tenderloin} into thin, bite-size slices.
      doneness: 3–4 minutes, until lightly browned and 145°F inside
  beef:
    title: Thai Beef Fried Rice
    fragments:
      protein: beef
      prepareProtein: Cut {8 oz flank-steak} across the grain into thin, bite-size slices.
      doneness: 2–3 minutes, until browned and at least 145°F
  tofu:
    title: Thai Tofu Fried Rice
    dishCategory: egg-fried-rice
    fragments:
      protein: tofu
      prepareProtein: Press {8 oz extra-firm-tofu} dry and cut it into ½-inch cubes.
      doneness: 5–6 minutes, until golden
      seasoning: '{2 tbsp soy-sauce}, {1/8 tsp salt}'
      easySeasoning: '{2 1/2 tbsp soy-sauce}'
      tableSauce: '{1 tbsp soy-sauce}'
  vegetable:
    title: Thai Vegetable Fried Rice
    dishCategory: egg-fried-rice
    fragments:
      protein: broccoli and carrot
      prepareProtein: Cut {6 oz broccoli} into tiny florets and {1 carrot} into thin half-moons.
      doneness: 4–5 minutes, until just tender
      seasoning: '{2 tbsp soy-sauce}, {1/8 tsp salt}'
      easySeasoning: '{2 1/2 tbsp soy-sauce}'
      tableSauce: '{1 tbsp soy-sauce}'

easy:
  totalMinutes: 23
  activeMinutes: 23
  steps:
    - minutes: 7
      text: >-
        Slice {3 scallion}, and cut {1 roma-tomato} and {1/2 lime} into wedges. <prepareProtein>
    - minutes: 7
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in
        a large nonstick skillet over medium-high heat. Stir-fry the <protein> for <doneness>. Move to a
        plate.
    - minutes: 6
      text: >-
        Add {1 1/2 tbsp vegetable-oil} and {1 tbsp jarred-garlic}, crack in {2 egg} and scramble 45 seconds.
        Crumble in {3 cup microwave-jasmine-rice|ready-cooked jasmine rice}, unheated, and stir-fry over
        medium-high heat for 4 minutes, until the grains are hot and separate.
    - minutes: 3
      text: >-
        Add <easySeasoning>, {1 1/2 tsp sugar}, {1/4 tsp white-pepper}, the tomato, the scallions and
        everything on the plate. Toss 2 minutes, until the tomato starts to soften. Serve with the lime.

scratch:
  totalMinutes: 70
  activeMinutes: 35
  steps:
    - section: Cook and dry the rice
      minutes: 23
      text: >-
        Rinse {1 cup jasmine-rice} until the water runs clear. Bring it to a boil in a saucepan with
        {1 1/4 cup water}, cover and cook over low heat for 13 minutes, until the water is absorbed. Rest it 5
        minutes off the heat.
    - minutes: 30
      text: Spread the rice on a sheet pan and refrigerate it, uncovered, for 30 minutes, until dry to the touch.
    - section: Make the sauces and slice
      minutes: 5
      text: >-
        Meanwhile, mix <seasoning>, {1 1/2 tsp sugar} and {1/4 tsp white-pepper} to season the rice. For the
        table, thinly slice {2 thai-chile} into a small dish and add <tableSauce> and the juice of {1/2 lime}.
    - minutes: 10
      text: >-
        Slice {1 persian-cucumber}, {2 scallion} and {1/2 onion}. Cut {1 roma-tomato} and {1/2 lime} into
        wedges and chop {4 clove garlic}. <prepareProtein>
    - section: Fry the rice
      minutes: 7
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in
        a wok or large nonstick skillet over medium-high heat. Stir-fry the <protein> for <doneness>. Move to
        a plate.
    - minutes: 3
      text: >-
        Add {2 tbsp vegetable-oil}, the onion and the garlic and stir-fry over medium-high heat for 1–2
        minutes, until the garlic is pale gold. Push aside, crack in {2 egg} and scramble until barely set.
    - minutes: 5
      text: >-
        Add the rice and its seasoning and stir-fry over medium-high heat for 3 minutes, pressing out lumps,
        until the grains crackle. Add the tomato, the scallions and everything on the plate and toss 1 minute.
    - minutes: 2
      text: Serve with the cucumber and lime wedges. Spoon on the chiles and their liquid sparingly; they are hot.
