# Every name has "Chinese" or another qualifier: word order is ignored, and Chicken Curry is also an Indian dish.
title: Chinese Curry Chicken
aliases: [Chinese Curry, Cantonese Curry, Hong Kong Curry]
impliedWords: [onions, sauce, spicy, stir-fried]
dishCategory: curry
servings: 2

variants:
  chicken:
    title: Chinese Curry Chicken
    aliases: [Curry Chicken with Onions]
    fragments:
      protein: chicken
      prepareProtein: Cut {12 oz chicken-breast} into bite-size slices ¼ inch thick.
      doneness: 4–5 minutes, until white throughout and 165°F
  beef:
    title: Chinese Curry Beef
    aliases: [Curry Beef with Onions]
    fragments:
      protein: beef
      prepareProtein: Cut {12 oz flank-steak} across the grain into thin, bite-size slices.
      doneness: 2–3 minutes, until browned and at least 145°F
  shrimp:
    title: Chinese Curry Shrimp
    aliases: [Curry Shrimp with Onions]
    fragments:
      protein: shrimp
      prepareProtein: Peel and devein {12 oz shrimp} and pat them dry.
      doneness: 2–3 minutes, until pink and opaque

easy:
  totalMinutes: 23
  activeMinutes: 23
  steps:
    - minutes: 10
      text: >-
        <prepareProtein> Rub with {1 tsp curry-powder}. Above 4 servings, divide all the ingredients into
        batches from here on. Heat {1 1/2 tbsp vegetable-oil} in a deep skillet over medium-high heat and
        stir-fry one layer at a time for <doneness>. Move to a plate.
    - minutes: 5
      text: >-
        Add {8 oz frozen-peppers-and-onions} and {1/2 cup frozen-peas-and-carrots}. Cook over medium-high heat
        for 4–5 minutes, until thawed and sizzling.
    - minutes: 6
      text: >-
        Add {1 1/4 cup water} and bring it to a boil. Chop {1 1/2 oz japanese-curry-roux}, stir it in and
        simmer over low heat for 3 minutes, until smooth and thick. Stir in the <protein> to warm through.
    - minutes: 2
      text: Heat {2 cup microwave-rice} for about 90 seconds per pouch, until steaming, and ladle the curry over it.

scratch:
  totalMinutes: 40
  activeMinutes: 30
  steps:
    - section: Marinate and start the rice
      minutes: 6
      text: >-
        <prepareProtein> Mix with {2 tsp soy-sauce}, {2 tsp cornstarch} and {1 tsp vegetable-oil}, and refrigerate.
    - minutes: 23
      text: >-
        Rinse {1 cup white-rice} and bring it to a boil in a saucepan with {1 1/2 cup water}. Cover and cook
        over low heat for 17 minutes, until the water is absorbed. Keep it covered, off the heat. Start the
        next step as soon as the lid is on.
    - section: Stir-fry
      minutes: 7
      text: >-
        Cut {1 onion} into thin wedges, {1 green-bell-pepper} into squares and {1 carrot} into thin coins.
        Mince {2 clove garlic} and {2 tsp ginger}.
    - minutes: 6
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in
        a wok or deep skillet over medium-high heat. Stir-fry the <protein>, one layer at a time, for
        <doneness>. Move to a plate.
    - section: Make the curry sauce
      minutes: 4
      text: >-
        Add {1 tbsp vegetable-oil}, the onion, bell pepper and carrot and cook over medium heat for 3 minutes,
        until the onion turns translucent at the edges. Stir in the garlic, ginger, {1 1/2 tbsp curry-powder}
        and {1/4 tsp turmeric} for 30 seconds, until fragrant.
    - minutes: 7
      text: >-
        Add {1 1/4 cup chicken-broth}, {1 tbsp oyster-sauce}, {1 tsp sugar} and {1/3 cup frozen-peas}. Simmer
        3–4 minutes, until the carrot is just tender. Mix {1 tbsp cornstarch} with {2 tbsp cold water}, stir
        it in with the <protein> and simmer 1 minute, until thick. Serve over the rice.
