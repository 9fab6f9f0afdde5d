title: Mixed Vegetable Stir-Fry
impliedWords: [stir-fried, sauteed, brown sauce, assorted, seasonal]
dishCategory: stir-fry
servings: 2

fragments:
  easySauce: '{1/3 cup stir-fry-sauce}'
  easyVegetables: '{12 oz frozen-stir-fry-vegetables}'
  sauceBase: '{1/2 cup chicken-broth}, {1 1/2 tbsp oyster-sauce}, {1 tbsp soy-sauce}'
  coat: Toss the <main> with {1 tsp soy-sauce} and {2 tsp cornstarch}.

variants:
  vegetable:
    title: Mixed Vegetable Stir-Fry
    dishCategory: vegetable-stir-fry
    aliases: [Chinese Mixed Vegetables, Chinese Vegetable Delight, Mixed Vegetables in Brown Sauce]
    fragments:
      main: mushrooms
      easySauce: '{1/3 cup garlic-stir-fry-sauce}'
      easyVegetables: '{1 lb frozen-stir-fry-vegetables}'
      sauceBase: '{1/2 cup vegetable-broth}, {2 tbsp soy-sauce}'
      prepareMain: Quarter {8 oz cremini-mushrooms}.
      doneness: 5 minutes, until well browned and dry
  tofu:
    title: Tofu with Mixed Vegetables
    dishCategory: tofu-stir-fry
    aliases: [Tofu Stir-Fry, Buddha's Delight, Buddha's Feast, Buddhist Delight]
    fragments:
      main: tofu
      easySauce: '{1/3 cup garlic-stir-fry-sauce}'
      sauceBase: '{1/2 cup vegetable-broth}, {2 tbsp soy-sauce}'
      prepareMain: Press {12 oz extra-firm-tofu} dry and cut it into triangles ½ inch thick. <coat>
      doneness: 6 minutes, turning only once, until golden
  chicken:
    title: Chicken with Mixed Vegetables
    dishCategory: chicken-stir-fry
    aliases: [Chicken Stir-Fry]
    fragments:
      main: chicken
      prepareMain: Cut {10 oz chicken-breast} into thin, bite-size slices. <coat>
      doneness: 4–5 minutes, until lightly browned and 165°F inside
  beef:
    title: Beef with Mixed Vegetables
    aliases: [Beef Stir-Fry, Steak Stir-Fry]
    fragments:
      main: beef
      prepareMain: Cut {10 oz flank-steak} across the grain into thin, bite-size slices. <coat>
      doneness: 2–3 minutes, until browned and at least 145°F
  shrimp:
    title: Shrimp with Mixed Vegetables
    dishCategory: shrimp-stir-fry
    aliases: [Shrimp Stir-Fry]
    fragments:
      main: shrimp
      prepareMain: Peel, devein and dry {10 oz shrimp}. <coat>
      doneness: 2–3 minutes, until pink and opaque
  happy-family:
    title: Happy Family
    dishCategory: shrimp-stir-fry
    aliases: [Triple Delight, Combination Stir-Fry]
    impliedWords: [vegetables]
    fragments:
      main: meat and shrimp
      prepareMain: >-
        Peel and devein {4 oz shrimp}. Cut {4 oz flank-steak} and {4 oz chicken-breast} across the grain into
        thin, bite-size slices. <coat>
      doneness: 4 minutes, until the shrimp are opaque, the beef is browned and the chicken is 165°F

easy:
  totalMinutes: 22
  activeMinutes: 22
  steps:
    - minutes: 11
      text: >-
        <prepareMain> Above 4 servings, divide all the ingredients into batches from here on. Heat
        {1 1/2 tbsp vegetable-oil} in a large nonstick skillet over medium-high heat. Cook the <main>, one
        layer at a time, for <doneness>. Move to a plate.
    - minutes: 7
      text: >-
        Add {2 tsp vegetable-oil} and <easyVegetables>, straight from the freezer. Stir-fry over medium-high
        heat for 5–7 minutes, until hot and no water is left in the pan.
    - minutes: 4
      text: >-
        Return the <main> with {1 tsp ginger-paste}, <easySauce> and {2 tbsp water}. Simmer 1 minute, until
        glossy. Heat {2 cup microwave-rice} for about 90 seconds per pouch and serve alongside.

scratch:
  totalMinutes: 40
  activeMinutes: 35
  steps:
    - section: Make the rice and sauce
      minutes: 23
      text: >-
        Rinse {1 cup white-rice} and bring it to a boil in a saucepan with {1 1/2 cup water}. Cover and cook
        over low heat for 17 minutes, until the water is absorbed. Leave it covered, off the heat.
    - minutes: 3
      text: >-
        Meanwhile, whisk <sauceBase>, {1 tbsp shaoxing-wine}, {1 1/2 tsp sugar}, {1 tsp sesame-oil} and {1 tbsp cornstarch}.
    - section: Cut everything
      minutes: 14
      text: >-
        Cut {5 oz broccoli} into small florets and {1 carrot} into thin ovals. Keeping them separate, cut
        {4 oz napa-cabbage} into squares, string {2 oz snow-peas} and drain {1/2 cup baby-corn}. Mince
        {3 clove garlic} and {2 tsp ginger}. <prepareMain>
    - section: Stir-fry
      minutes: 7
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat
        {1 1/2 tbsp vegetable-oil} in a wok or large nonstick skillet over medium-high heat. Cook the <main>,
        one layer at a time, for <doneness>. Move to a plate.
    - minutes: 6
      text: >-
        Add {1 tbsp vegetable-oil}, the broccoli and the carrot and stir-fry over medium-high heat for 1
        minute. Add {2 tbsp water}, cover and steam 2 minutes. Uncover, add the cabbage, snow peas, baby corn,
        garlic and ginger and toss 2 minutes, until bright and just tender.
    - minutes: 2
      text: >-
        Whisk the sauce again and add it with the <main>. Simmer 1 minute, tossing, until thick and shiny.
        Serve with the rice.
