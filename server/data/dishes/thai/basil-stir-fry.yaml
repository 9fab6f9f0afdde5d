title: Thai Basil Stir-Fry
aliases: [Pad Kra Pao, Kra Pao, Basil Stir-Fry, Pad Basil]
impliedWords: [holy basil, spicy, hot, chili, garlic, egg, bowl]
dishCategory: stir-fry
servings: 2

fragments:
  savorySauces: '{1 tbsp oyster-sauce}, {2 tsp fish-sauce}, {2 tsp soy-sauce}'
  easySauce: '{1/4 cup thai-basil-sauce}'

variants:
  chicken:
    title: Thai Basil Chicken
    dishCategory: chicken-stir-fry
    keywords: [chicken, gai]
    impliedWords: [ground, minced]
    fragments:
      cookProtein: >-
        Add {12 oz ground-chicken} and stir-fry 5–6 minutes, breaking it up, until the pan is nearly dry and
        the chicken is 165°F.
  pork:
    title: Thai Basil Pork
    dishCategory: chicken-stir-fry
    keywords: [pork, moo]
    impliedWords: [ground, minced]
    fragments:
      cookProtein: >-
        Add {12 oz ground-pork} and stir-fry 5–6 minutes, breaking it up, until it sizzles in its own fat and is 160°F.
  beef:
    title: Thai Basil Beef
    impliedWords: [ground, minced]
    fragments:
      cookProtein: >-
        Add {12 oz lean-ground-beef} and stir-fry 5–6 minutes, breaking it up, until browned and 160°F.
  shrimp:
    title: Thai Basil Shrimp
    dishCategory: shrimp-stir-fry
    keywords: [shrimp, goong]
    fragments:
      cookProtein: >-
        Add {12 oz shrimp|peeled large shrimp}, patted dry, and stir-fry 2–3 minutes, until pink and just opaque.
  tofu:
    title: Thai Basil Tofu
    dishCategory: tofu-stir-fry
    impliedWords: [vegetarian]
    fragments:
      cookProtein: >-
        Squeeze {14 oz extra-firm-tofu} dry in a towel, crumble it into the pan and stir-fry 6–7 minutes,
        until golden in spots.
      savorySauces: '{2 tbsp soy-sauce}, {2 tsp hoisin-sauce}'
      easySauce: '{1 1/2 tbsp soy-sauce}, {1 tbsp sweet-soy-sauce}'

easy:
  totalMinutes: 18
  activeMinutes: 18
  steps:
    - minutes: 5
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {2 tbsp vegetable-oil} in
        a large nonstick skillet over medium-high heat. Add {7 oz frozen-peppers-and-onions} and cook 4
        minutes, until their water is gone.
    - minutes: 7
      text: >-
        Keep the pan over medium-high heat and stir in {1 tbsp jarred-garlic} and {1/2 tsp red-pepper-flakes}. <cookProtein>
    - minutes: 3
      text: >-
        Add <easySauce> and {2 tbsp water} and simmer 1–2 minutes, until the sauce clings. Off the heat, fold
        in {1 1/2 cup thai-basil|Thai basil leaves}.
    - minutes: 3
      text: >-
        Microwave {3 cup microwave-jasmine-rice|ready-cooked jasmine rice} for 90 seconds per pouch, until
        steaming, and spoon everything over it.

scratch:
  totalMinutes: 35
  activeMinutes: 30
  steps:
    - section: Cook the rice
      minutes: 25
      text: >-
        Rinse {1 cup jasmine-rice} and bring it to a boil in a saucepan with {1 1/3 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Leave it covered, off the heat.
    - section: Make the sauce and chile paste
      minutes: 3
      text: >-
        While the rice cooks, stir together <savorySauces>, {1 tsp dark-soy-sauce}, {2 tsp sugar} and {3 tbsp water}.
    - minutes: 9
      text: >-
        Pound {6 clove garlic} and {4 thai-chile} to a rough paste in a mortar, or mince them together; use
        half the chiles for less heat. Slice {1 shallot}, cut {4 oz green-beans} into ½-inch pieces and pick
        {1 1/2 cup thai-basil|Thai basil leaves}.
    - section: Fry the eggs
      minutes: 4
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {3 tbsp vegetable-oil} in
        a wok or large skillet over medium-high heat until it shimmers. Crack in {2 egg}, standing back from
        the spatter. Fry 2–3 minutes, spooning oil over the top, until the edges are brown and lacy and the
        whites are set. Lift onto a plate, leaving the oil.
    - section: Stir-fry and serve
      minutes: 9
      text: >-
        Add the shallot and green beans to the oil and stir-fry over medium-high heat for 2 minutes, until
        blistered. Stir in the pounded garlic and chiles for 20 seconds. <cookProtein>
    - minutes: 3
      text: >-
        Pour in the sauce and toss over high heat for 1 minute, until glossy, with a little juice left in the
        pan. Off the heat, fold in the basil. Serve on the rice with an egg on each portion.
