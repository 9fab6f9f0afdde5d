title: Tom Yum Soup
aliases: [Tom Yum, Thai Hot and Sour Soup]
impliedWords: [spicy, lemongrass, mushrooms, bowl]
dishCategory: red-soup
servings: 2

fragments:
  easyBroth: '{2 cup chicken-broth}'
  easySeasoning: '{2 tsp fish-sauce}'
  seasoning: '{2 tbsp thai-chili-paste}, {2 tbsp fish-sauce}'
  jarNote: ''

variants:
  shrimp:
    title: Shrimp Tom Yum Soup
    keywords: [shrimp, goong, kung, koong]
    fragments:
      easyProtein: >-
        Add {8 oz shrimp|peeled large shrimp} and simmer 2–3 minutes, until pink and opaque.
      startBroth: >-
        Peel and devein {10 oz shrimp|shell-on large shrimp} and refrigerate them. Cook the shells in
        {2 tsp vegetable-oil} in a pot over medium-high heat for 2–3 minutes, until pink and toasty. Add
        {4 1/2 cup water} and bring to a boil.
      cookProtein: Add the shrimp and simmer 2 minutes, until pink and opaque.
  chicken:
    title: Chicken Tom Yum Soup
    keywords: [chicken, gai, kai]
    fragments:
      easyProtein: >-
        Thinly slice {8 oz chicken-breast}, add it and simmer 4–5 minutes, until it is 165°F inside.
      startBroth: >-
        Cut {10 oz chicken-thighs} into thin, bite-size slices and refrigerate them. Bring
        {3 cup chicken-broth} and {1 1/2 cup water} to a boil in a pot.
      cookProtein: Add the chicken and simmer 5–6 minutes, until it is 165°F inside.
      seasoning: '{2 tbsp thai-chili-paste}, {4 tsp fish-sauce}'
  tofu:
    title: Tofu Tom Yum Soup
    dishCategory: tofu-soup
    keywords: [tofu, tofu and vegetable]
    fragments:
      easyBroth: '{2 cup vegetable-broth}'
      easySeasoning: '{2 tsp soy-sauce}'
      easyProtein: Cube {8 oz firm-tofu}, add it and simmer 3 minutes, until hot in the center.
      startBroth: >-
        Cut {10 oz firm-tofu} into ¾-inch cubes and leave them on paper towels. Bring {3 cup vegetable-broth}
        and {1 1/2 cup water} to a boil in a pot.
      cookProtein: Add the tofu and simmer 3 minutes, until hot in the center.
      seasoning: '{2 tsp chili-oil}, {2 tbsp soy-sauce}'
      jarNote: Many pastes contain shellfish, so check the label if you are vegetarian.
  vegetable:
    title: Vegetable Tom Yum Soup
    dishCategory: tofu-soup
    fragments:
      easyBroth: '{2 cup vegetable-broth}'
      easySeasoning: '{2 tsp soy-sauce}'
      easyProtein: Add {8 oz frozen-stir-fry-vegetables} and simmer 4–5 minutes, until hot and just tender.
      startBroth: >-
        Bring {3 cup vegetable-broth} and {1 1/2 cup water} to a boil in a pot. Meanwhile, cut {5 oz broccoli}
        into small florets and {1 carrot} into thin coins, and set them aside.
      cookProtein: Add the broccoli and carrot and simmer 4–5 minutes, until just tender.
      seasoning: '{2 tsp chili-oil}, {2 tbsp soy-sauce}'
      jarNote: Many pastes contain shellfish, so check the label if you are vegetarian.

easy:
  totalMinutes: 20
  activeMinutes: 12
  steps:
    - minutes: 6
      text: >-
        Whisk {2 1/2 tbsp tom-yum-paste} into <easyBroth> and {2 cup water} in a pot and bring to a boil over
        high heat. <jarNote>
    - minutes: 6
      text: >-
        Slice {4 oz mushrooms} and cut {2 roma-tomato} into wedges. Add both and simmer over medium heat for 3
        minutes, until the tomato skins wrinkle.
    - minutes: 6
      text: <easyProtein>
    - minutes: 2
      text: >-
        Off the heat, stir in the juice of {1 lime} and <easySeasoning>. Top with {2 tbsp cilantro|chopped cilantro}.

scratch:
  totalMinutes: 45
  activeMinutes: 30
  steps:
    - section: Make the broth
      minutes: 5
      text: >-
        Bruise {2 stalk lemongrass} and {3 thai-chile} with the bottom of a pan. Cut the lemongrass into
        2-inch lengths, thinly slice {1 oz galangal} and tear {6 makrut-lime-leaves}.
    - minutes: 12
      text: <startBroth>
    - minutes: 13
      text: >-
        Add the lemongrass, chiles, galangal and lime leaves. Cover and simmer over medium-low heat for 12
        minutes, until the broth is very fragrant. Strain it and return the liquid to the pan.
    - section: Finish the soup
      minutes: 6
      text: >-
        Quarter {5 oz mushrooms}, cut {2 roma-tomato} into wedges and slice {1 shallot}. Add them to the broth
        and simmer over medium heat for 3 minutes, until the mushrooms are tender.
    - minutes: 6
      text: Stir in <seasoning> and {1 tsp sugar}. <cookProtein>
    - minutes: 3
      text: >-
        Take the pan off the heat, since boiling dulls the lime, and add the juice of {2 lime} a little at a
        time until the soup tastes sour first, then salty and hot. Top with
        {1/4 cup cilantro|chopped cilantro}.
