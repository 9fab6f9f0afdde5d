title: Dan Dan Noodles
aliases: [Dandan Noodles, Dan Dan Mian, Dan Dan Mein, Dandanmian]
impliedWords: [Szechuan, Chengdu, spicy, hot, chili oil]
dishCategory: lo-mein
servings: 2

variants:
  pork:
    title: Dan Dan Noodles
    impliedWords: [minced, ground]
    fragments:
      topping: pork
      cookTopping: >-
        Add {6 oz ground-pork} and cook 5–6 minutes, crumbling it finely, until crisp at the edges and 160°F.
  chicken:
    title: Chicken Dan Dan Noodles
    dishCategory: chicken-lo-mein
    impliedWords: [minced, ground]
    fragments:
      topping: chicken
      cookTopping: Add {6 oz ground-chicken} and cook 5–6 minutes, crumbling it finely, until browned and 165°F.
  vegetable:
    title: Vegetarian Dan Dan Noodles
    dishCategory: vegetable-lo-mein
    keywords: [vegetarian, mushroom]
    fragments:
      topping: mushrooms
      cookTopping: >-
        Add {8 oz cremini-mushrooms|finely chopped cremini mushrooms} and cook 7–8 minutes, stirring, until browned and dry.

easy:
  totalMinutes: 22
  activeMinutes: 20
  steps:
    - minutes: 4
      text: >-
        Put a large pot of water on to boil. In a large bowl, whisk {1/3 cup peanut-sauce},
        {1 1/2 tbsp chili-crisp}, {2 tsp soy-sauce} and {2 tsp rice-vinegar}. Slice {2 scallion} and chop
        {2 tbsp peanuts}.
    - minutes: 11
      text: >-
        Above 6 servings, do this step in batches. Heat {1 tbsp vegetable-oil} in a large skillet over
        medium-high heat. <cookTopping> Off the heat, stir in {1 tbsp hoisin-sauce}.
    - minutes: 4
      text: >-
        Boil {14 oz precooked-noodles} and {3 oz spinach} for 1–2 minutes, until the noodles come apart. Whisk
        {1/4 cup ~of the cooking water} into the sauce, then drain.
    - minutes: 2
      text: >-
        Toss the noodles and spinach in the sauce. Top each portion with the <topping>, scallions and peanuts,
        and eat right away.

scratch:
  totalMinutes: 38
  activeMinutes: 38
  makes: [chili oil]
  steps:
    - section: Make the chili oil
      minutes: 5
      text: >-
        Toast {1 tsp sichuan-peppercorns} in a small, dry saucepan over medium heat for 1–2 minutes, until
        fragrant. Crush them to a powder and put it in a large, dry, heatproof bowl with {1 tbsp gochugaru} and
        {1/2 tsp red-pepper-flakes}.
    - minutes: 4
      text: >-
        Heat {3 tbsp vegetable-oil} in the saucepan over medium heat for 1–3 minutes, until a flake dropped in
        sizzles gently. Pour it over the spices, which will foam, and leave to cool.
    - section: Cook the topping
      minutes: 5
      text: >-
        Put a large pot of water on to boil. Mince {2 tsp ginger} and {2 clove garlic}, slice {2 scallion} and
        chop {3 tbsp peanuts}. Quarter and rinse {5 oz bok-choy}.
    - minutes: 12
      text: >-
        Above 6 servings, do this step in batches. Heat {2 tsp vegetable-oil} in a wok or large skillet over
        medium-high heat. <cookTopping> Add the ginger, {2 tbsp ya-cai}, {1 tbsp shaoxing-wine} and
        {2 tsp hoisin-sauce} and stir 1–2 minutes, until dry. Take it off the heat.
    - section: Mix the sauce and serve
      minutes: 3
      text: >-
        Whisk {2 tbsp tahini}, {1 tsp sesame-oil}, {2 tbsp soy-sauce}, {2 tsp black-vinegar}, {2 tsp sugar}
        and the garlic into the cooled chili oil.
    - minutes: 6
      text: >-
        Boil {8 oz lo-mein-noodles} for 3–5 minutes, or as the package directs, until just tender, adding the
        bok choy for the last minute. Whisk {1/3 cup ~of the cooking water} into the sauce, then drain.
    - minutes: 2
      text: >-
        Divide the sauce among bowls and add the noodles and bok choy. Top with the <topping>, peanuts and
        scallions, and mix well at the table.
