title: Hunan Beef
impliedWords: [spicy, hot, stir-fried, sauce, vegetables]
dishCategory: stir-fry
servings: 2

variants:
  beef:
    title: Hunan Beef
    fragments:
      protein: beef
      prepareProtein: Slice {12 oz flank-steak} thinly across the grain into bite-size pieces.
      doneness: 3 minutes, turning once, until crusty and at least 145°F
  chicken:
    title: Hunan Chicken
    dishCategory: chicken-stir-fry
    fragments:
      protein: chicken
      prepareProtein: Cut {12 oz chicken-breast} into bite-size slices ¼ inch thick.
      doneness: 4–5 minutes, turning once, until golden and 165°F inside
  shrimp:
    title: Hunan Shrimp
    dishCategory: shrimp-stir-fry
    fragments:
      protein: shrimp
      prepareProtein: Peel, devein and dry {12 oz shrimp}.
      doneness: 2–3 minutes, turning once, until pink and opaque
  pork:
    title: Hunan Pork
    dishCategory: chicken-stir-fry
    fragments:
      protein: pork
      prepareProtein: Slice {12 oz pork-shoulder} into bite-size pieces, as thinly as you can.
      doneness: 4–5 minutes, turning once, until the edges crisp and it is at least 145°F

easy:
  totalMinutes: 22
  activeMinutes: 22
  steps:
    - minutes: 11
      text: >-
        <prepareProtein> Toss with {1 tbsp cornstarch}. Above 4 servings, divide all the ingredients into
        batches from here on. Heat {2 tbsp vegetable-oil} in a large skillet over medium-high heat and sear
        one layer at a time for <doneness>. Move to a plate.
    - minutes: 6
      text: >-
        Add {12 oz frozen-stir-fry-vegetables} and stir-fry over medium-high heat for 5–6 minutes, until hot
        and the pan is dry.
    - minutes: 3
      text: >-
        Stir in {1 1/2 tbsp black-bean-sauce}, {1 tbsp chili-garlic-sauce}, {2 tsp sugar},
        {1 tsp white-vinegar} and {1/3 cup water}. Return the <protein> and simmer 1–2 minutes, until the
        sauce thickens.
    - minutes: 2
      text: Heat {2 cup microwave-rice} for about 90 seconds per pouch, until steaming, and serve alongside.

scratch:
  totalMinutes: 40
  activeMinutes: 35
  steps:
    - section: Marinate and start the rice
      minutes: 6
      text: >-
        <prepareProtein> Mix with {2 tsp oyster-sauce} and {1 tbsp cornstarch} and refrigerate until needed.
    - minutes: 23
      text: >-
        Rinse {1 cup white-rice} and bring it to a boil in a saucepan with {1 1/2 cup water}. Cover and cook
        over low heat for 17 minutes, until the water is absorbed. Keep it covered, off the heat. Start the
        next step as soon as the lid is on.
    - section: Prepare the sauce and vegetables
      minutes: 3
      text: >-
        Mix {1/3 cup chicken-broth}, {1 tbsp soy-sauce}, {1 tbsp shaoxing-wine}, {2 tsp rice-vinegar},
        {1 tsp sugar} and {1 tsp cornstarch}.
    - minutes: 9
      text: >-
        Cut {6 oz broccoli} into small florets and {1 red-bell-pepper} into squares, and drain
        {1/2 cup baby-corn}. Slice {2 fresno-chile} and {4 clove garlic}, mince {2 tsp ginger}, and rinse and
        chop {1 tbsp fermented-black-beans}.
    - section: Stir-fry
      minutes: 6
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {2 tbsp vegetable-oil} in
        a wok or large skillet over high heat. Sear the <protein>, one layer at a time, for <doneness>. Move
        to a plate.
    - minutes: 4
      text: >-
        Add the broccoli, bell pepper, baby corn and {3 tbsp water}. Stir-fry over high heat for 3 minutes,
        until the water is gone and the broccoli is just tender.
    - minutes: 3
      text: >-
        Clear the center of the pan and add {2 tsp vegetable-oil}, the chiles, garlic, ginger and black beans.
        Fry over medium heat for 1 minute, until pungent. Stir the sauce, add it with the <protein> and toss 1
        minute, until thickened. Serve with the rice.
