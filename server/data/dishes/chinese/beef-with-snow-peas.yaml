title: Beef with Snow Peas
impliedWords: [stir-fried, sauteed, pods]
dishCategory: stir-fry
servings: 2

fragments:
  seasoning: '{2 tsp oyster-sauce}, {1 tsp soy-sauce}'

variants:
  beef:
    title: Beef with Snow Peas
    aliases: [Beef with Pea Pods]
    fragments:
      protein: beef
      seasoning: '{1 1/2 tbsp oyster-sauce}, {2 tsp soy-sauce}'
      prepareProtein: Cut {12 oz sirloin-steak} across the grain into thin slices as long as the pods.
      doneness: 1–2 minutes per side, until browned and 145°F inside
  chicken:
    title: Chicken with Snow Peas
    dishCategory: chicken-stir-fry
    aliases: [Chicken with Pea Pods]
    fragments:
      protein: chicken
      prepareProtein: Cut {12 oz chicken-breast} into thin slices as long as the pods.
      doneness: 2 minutes per side, until barely golden and 165°F inside
  shrimp:
    title: Shrimp with Snow Peas
    dishCategory: shrimp-stir-fry
    aliases: [Shrimp with Pea Pods]
    fragments:
      protein: shrimp
      prepareProtein: Peel {12 oz shrimp}, slit their backs, remove the veins and pat them dry.
      doneness: 1–2 minutes per side, until they curl and turn opaque

easy:
  totalMinutes: 18
  activeMinutes: 18
  steps:
    - minutes: 4
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {2 tsp vegetable-oil} in
        a large skillet over medium-high heat. Stir-fry {8 oz snow-peas} and {1/2 cup matchstick-carrots} for
        2 minutes, until vivid and still snappy. Tip them into a bowl and turn off the heat.
    - minutes: 10
      text: >-
        <prepareProtein> Toss with {1 tsp cornstarch}. Heat {1 tbsp vegetable-oil} in the skillet over
        medium-high heat and sear one layer at a time for <doneness>.
    - minutes: 4
      text: >-
        Put everything back in the pan with {2 tsp ginger-paste}, {1/4 cup stir-fry-sauce} and {3 tbsp water}.
        Simmer 1 minute, until lightly coated. Heat {2 cup microwave-jasmine-rice} for about 90 seconds per
        pouch and serve alongside.

scratch:
  totalMinutes: 35
  activeMinutes: 30
  steps:
    - section: Marinate and start the rice
      minutes: 6
      text: >-
        <prepareProtein> Mix with {1/4 tsp salt}, {2 tsp cornstarch} and {1 tsp sesame-oil}, and refrigerate.
    - minutes: 22
      text: >-
        Rinse {1 cup jasmine-rice} and bring it to a boil in a saucepan with {1 1/3 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Set it aside, covered. Start the next step
        as soon as the lid is on.
    - section: Prepare the sauce and snow peas
      minutes: 10
      text: >-
        Snap the stem ends off {8 oz snow-peas} and pull away the strings. Thinly slice {1 carrot}, and mince
        {1 tbsp ginger} and {2 clove garlic}. For the sauce, mix {1/3 cup chicken-broth}, <seasoning>,
        {1 tbsp shaoxing-wine}, {1 tsp sugar} and {1 1/2 tsp cornstarch}.
    - section: Stir-fry
      minutes: 6
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat
        {1 1/2 tbsp vegetable-oil} in a wok or large skillet over high heat. Sear the <protein>, one layer at
        a time, for <doneness>. Move to a plate.
    - minutes: 3
      text: >-
        Add {2 tsp vegetable-oil} and the carrot and stir-fry over medium-high heat for 1 minute. Add the snow
        peas, ginger and garlic and toss 1–2 minutes, until the pods are vivid green and still snap.
    - minutes: 2
      text: >-
        Stir the sauce, pour it in and return the <protein>. Simmer 45 seconds, until lightly thickened, and
        serve straight away with the rice.
