title: Basil Fried Rice
aliases: [Khao Pad Kra Pao, Kra Pao Fried Rice]
impliedWords: [spicy, hot, holy basil, chili, egg]
dishCategory: fried-rice
servings: 2

fragments:
  savorySauces: '{1 1/2 tbsp oyster-sauce}, {1 tbsp fish-sauce}'
  easySauce: '{1/4 cup thai-basil-sauce}'

variants:
  chicken:
    title: Chicken Basil Fried Rice
    fragments:
      protein: chicken
      prepareProtein: Cut {8 oz chicken-thighs} into thin, bite-size strips.
      cookProtein: stir-fry 4–5 minutes, until browned and 165°F inside
  shrimp:
    title: Shrimp Basil Fried Rice
    dishCategory: egg-fried-rice
    fragments:
      protein: shrimp
      prepareProtein: Peel and devein {8 oz shrimp} and pat them dry.
      cookProtein: sear 1–2 minutes per side, until pink and opaque
  beef:
    title: Beef Basil Fried Rice
    fragments:
      protein: beef
      prepareProtein: Slice {8 oz sirloin-steak} across the grain into thin, short strips.
      cookProtein: sear 1–2 minutes per side, until browned and 145°F inside
  tofu:
    title: Tofu Basil Fried Rice
    dishCategory: egg-fried-rice
    keywords: [tofu, tofu and vegetable]
    fragments:
      protein: tofu
      prepareProtein: Press {8 oz extra-firm-tofu} dry and cut it into ½-inch cubes.
      cookProtein: cook 5–6 minutes, turning now and then, until golden
      savorySauces: '{2 tbsp soy-sauce}, {2 tsp hoisin-sauce}'
      easySauce: '{2 tbsp soy-sauce}, {1 tbsp sweet-soy-sauce}'
  vegetable:
    title: Vegetable Basil Fried Rice
    dishCategory: egg-fried-rice
    fragments:
      protein: broccoli and mushrooms
      prepareProtein: Cut {5 oz broccoli} into tiny florets and slice {4 oz mushrooms}.
      cookProtein: stir-fry 4–5 minutes, until just tender and the pan is dry
      savorySauces: '{2 tbsp soy-sauce}, {2 tsp hoisin-sauce}'
      easySauce: '{2 tbsp soy-sauce}, {1 tbsp sweet-soy-sauce}'

easy:
  totalMinutes: 20
  activeMinutes: 20
  steps:
    - minutes: 5
      text: Cut {1 red-bell-pepper} into short strips. <prepareProtein>
    - minutes: 6
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in
        a large nonstick skillet over medium-high heat. Add the <protein> and <cookProtein>. Move to a plate.
    - minutes: 3
      text: >-
        Add {1 tbsp vegetable-oil} and the bell pepper and stir-fry over medium-high heat for 2 minutes. Push
        it aside, crack in {2 egg} and scramble until just set.
    - minutes: 6
      text: >-
        Crumble in {3 cup microwave-jasmine-rice|ready-cooked jasmine rice}, unheated, and stir-fry over
        medium-high heat for 3 minutes, until hot. Add <easySauce>, {2 tsp chili-garlic-sauce}, the <protein>
        and {1 cup thai-basil|Thai basil leaves} and toss 1 minute, until the leaves wilt.

scratch:
  totalMinutes: 70
  activeMinutes: 30
  steps:
    - section: Cook and dry the rice
      minutes: 23
      text: >-
        Rinse {1 cup jasmine-rice} until the water runs clear. Bring it to a boil in a saucepan with
        {1 1/4 cup water}, cover and cook over low heat for 13 minutes, until the water is absorbed. Rest it 5
        minutes off the heat.
    - minutes: 30
      text: Spread the rice on a sheet pan and refrigerate it, uncovered, for 30 minutes, until dry to the touch.
    - section: Make the sauce and chile paste
      minutes: 5
      text: >-
        Meanwhile, stir together <savorySauces>, {1 tsp dark-soy-sauce} and {1 1/2 tsp sugar}. Separately,
        pound {5 clove garlic} and {3 thai-chile} to a rough paste, or mince them together. Use fewer chiles
        for less heat, and wash your hands afterward.
    - section: Fry the rice
      minutes: 7
      text: >-
        Slice {1/2 onion} and {1 red-bell-pepper} and pick {1 1/2 cup thai-basil|Thai basil leaves}. <prepareProtein>
    - minutes: 7
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in
        a wok or large skillet over high heat. Add the <protein> and <cookProtein>. Move to a plate.
    - minutes: 3
      text: >-
        Add {2 tbsp vegetable-oil}, the onion, the bell pepper and the pounded garlic and chiles. Stir-fry
        over medium-high heat for 1–2 minutes, until the garlic is pale gold. Push aside, crack in {2 egg} and
        scramble until barely set.
    - minutes: 5
      text: >-
        Add the rice and sauce. Stir-fry over high heat for 3 minutes, pressing out lumps, until evenly brown
        and starting to crackle. Toss in the <protein> and basil until the leaves wilt.
