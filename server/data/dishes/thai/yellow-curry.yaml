title: Yellow Curry
aliases: [Gaeng Kari, Gaeng Karee, Kang Karee, Gang Garee]
impliedWords: [coconut milk, potato, carrot, bowl]
dishCategory: curry
servings: 2

fragments:
  broth: '{1 cup chicken-broth}'
  easySeasoning: '{2 tsp fish-sauce}'
  seasoning: '{1 tbsp fish-sauce}'
  jarNote: ''
  vegetarianNote: Some pastes contain shellfish, so check the label if you are vegetarian.

variants:
  chicken:
    title: Chicken Yellow Curry
    keywords: [chicken, gai]
    fragments:
      prepareProtein: Cut {12 oz chicken-thighs} into 1-inch pieces.
      cookProtein: Add the chicken and simmer, uncovered, for 8–10 minutes, until it is 165°F inside.
  shrimp:
    title: Shrimp Yellow Curry
    keywords: [shrimp, goong]
    fragments:
      prepareProtein: Peel and devein {10 oz shrimp}.
      cookProtein: >-
        Simmer, uncovered, for 5 minutes to thicken the sauce. Add the shrimp and cook 3 minutes, until pink and opaque.
  beef:
    title: Beef Yellow Curry
    fragments:
      prepareProtein: Slice {10 oz sirloin-steak} thinly across the grain.
      cookProtein: >-
        Simmer, uncovered, for 5 minutes to thicken the sauce. Add the beef and cook 2–3 minutes, just until
        it reaches 145°F.
  tofu:
    title: Tofu Yellow Curry
    dishCategory: vegetable-curry
    keywords: [tofu, tofu and vegetable]
    fragments:
      prepareProtein: Pat {12 oz firm-tofu} dry and cut it into 1-inch cubes.
      cookProtein: Add the tofu and simmer, uncovered, for 7–8 minutes, until it is hot and stained yellow.
      broth: '{1 cup vegetable-broth}'
      easySeasoning: '{1 tbsp soy-sauce}'
      seasoning: '{4 tsp soy-sauce}'
      jarNote: <vegetarianNote>
  vegetable:
    title: Vegetable Yellow Curry
    dishCategory: vegetable-curry
    fragments:
      prepareProtein: Cut {8 oz cauliflower} into small florets and {1 red-bell-pepper} into squares.
      cookProtein: Add the cauliflower and bell pepper and simmer, uncovered, for 8–10 minutes, until tender.
      broth: '{1 cup vegetable-broth}'
      easySeasoning: '{1 tbsp soy-sauce}'
      seasoning: '{4 tsp soy-sauce}'
      jarNote: <vegetarianNote>

easy:
  totalMinutes: 30
  activeMinutes: 18
  steps:
    - minutes: 6
      text: >-
        Slice {1/2 onion} and cut {1 carrot} into thin coins. Drain, rinse and quarter
        {15 oz canned-potatoes}. <prepareProtein>
    - minutes: 5
      text: >-
        Heat {1 tbsp vegetable-oil} in a saucepan (a wide pot above 4 servings) over medium heat. Cook the
        onion and carrot 3 minutes, until the onion is glassy. Add {3 tbsp yellow-curry-paste} and stir 1
        minute. <jarNote>
    - minutes: 15
      text: >-
        Stir in {1 2/3 cup coconut-milk}, {1/2 cup water}, {1 tbsp brown-sugar}, <easySeasoning> and the
        potatoes and bring to a simmer over medium heat. <cookProtein>
    - minutes: 3
      text: >-
        Microwave {3 cup microwave-jasmine-rice|ready-cooked jasmine rice} for 90 seconds per pouch, until
        steaming, and spoon the curry over it.

scratch:
  totalMinutes: 60
  activeMinutes: 40
  steps:
    - section: Make the yellow curry paste
      minutes: 15
      text: >-
        Stem and seed {3 dried-red-chile}, cover with boiling water and soak 15 minutes, until soft.
        Meanwhile, chop {2 shallot}, {4 clove garlic} and {1/2 oz ginger}, and thinly slice the pale core of
        {1 stalk lemongrass}.
    - minutes: 4
      text: >-
        Put the drained chiles and everything you chopped in a small blender with {1 tbsp curry-powder},
        {1 tsp ground-coriander}, {3/4 tsp turmeric}, {1/4 tsp salt} and {1/4 cup water}. Blend 2 minutes,
        scraping down, until smooth. If the blades spin without catching, add a splash more water.
    - section: Start the curry
      minutes: 7
      text: >-
        Peel {10 oz yukon-gold-potato} and cut into ¾-inch chunks. Cut {1 carrot} into thick coins and
        {1/2 onion} into wedges. <prepareProtein>
    - minutes: 6
      text: >-
        Heat {1 tbsp vegetable-oil} and {1/3 cup coconut-milk} in a heavy pot over medium heat. Add the paste
        and cook 5 minutes, stirring, until it is deep gold and no longer smells raw.
    - minutes: 15
      text: >-
        Stir in {1 1/3 cup coconut-milk}, <broth>, <seasoning>, {1 tbsp palm-sugar|chopped palm sugar} and the
        potatoes, carrot and onion. Cover and simmer over medium-low heat for 12 minutes, until the potatoes
        are almost tender.
    - section: Cook the rice
      minutes: 23
      text: >-
        As soon as the lid is on the curry, rinse {1 cup jasmine-rice} and bring it to a boil in a saucepan
        with {1 1/3 cup water}. Cover and cook over low heat for 15 minutes, until the water is absorbed.
        Leave it covered, off the heat.
    - section: Finish the curry
      minutes: 11
      text: <cookProtein> When a knife slides easily through the potatoes, serve the curry with the rice.
