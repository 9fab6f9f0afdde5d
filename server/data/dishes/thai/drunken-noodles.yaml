title: Drunken Noodles
aliases: [Pad Kee Mao, Pad Kee Mow, Pad Khee Mao, Pad Ki Mao, Kee Mao]
impliedWords: [stir-fried, wide, flat noodles, basil, spicy]
dishCategory: wide-noodles
servings: 2

fragments:
  savorySauces: '{2 tbsp oyster-sauce}, {1 tbsp fish-sauce}, {2 tsp soy-sauce}'
  easySauce: '{1/3 cup thai-basil-sauce}'

variants:
  chicken:
    title: Chicken Drunken Noodles
    keywords: [chicken, gai]
    fragments:
      protein: chicken
      prepareProtein: Cut {8 oz chicken-thighs} into thin strips.
      cookProtein: stir-fry 4–5 minutes, until browned at the edges and 165°F inside
  beef:
    title: Beef Drunken Noodles
    fragments:
      protein: beef
      prepareProtein: Slice {8 oz flank-steak} thinly across the grain.
      cookProtein: sear 1–2 minutes per side, until browned and 145°F inside
  pork:
    title: Pork Drunken Noodles
    fragments:
      protein: pork
      prepareProtein: Cut {8 oz pork-tenderloin} into thin strips.
      cookProtein: stir-fry 3–4 minutes, until browned at the edges and 145°F inside
  shrimp:
    title: Shrimp Drunken Noodles
    keywords: [shrimp, goong]
    fragments:
      protein: shrimp
      prepareProtein: Peel and devein {8 oz shrimp} and pat them dry.
      cookProtein: sear 1–2 minutes per side, until just pink and opaque
  tofu:
    title: Tofu Drunken Noodles
    impliedWords: [vegetarian, fried]
    fragments:
      protein: tofu
      prepareProtein: Press {8 oz extra-firm-tofu} dry and cut it into ¾-inch cubes.
      cookProtein: cook 5–6 minutes, turning now and then, until golden
      savorySauces: '{2 1/2 tbsp soy-sauce}, {1 tbsp hoisin-sauce}'
      easySauce: '{2 tbsp soy-sauce}, {1 1/2 tbsp sweet-soy-sauce}'
  vegetable:
    title: Vegetable Drunken Noodles
    fragments:
      protein: broccoli and mushrooms
      prepareProtein: Cut {5 oz broccoli} into small florets and slice {4 oz mushrooms}.
      cookProtein: stir-fry 4–5 minutes, until browned in spots and just tender
      savorySauces: '{2 1/2 tbsp soy-sauce}, {1 tbsp hoisin-sauce}'
      easySauce: '{2 tbsp soy-sauce}, {1 1/2 tbsp sweet-soy-sauce}'

easy:
  totalMinutes: 25
  activeMinutes: 20
  steps:
    - minutes: 14
      text: >-
        Boil {7 oz wide-rice-noodles} in a large pot of water for 6–8 minutes, stirring often, until soft but
        still chewy. Drain and rinse. Start the next step while the water heats.
    - minutes: 9
      text: >-
        <prepareProtein> Above 2 servings, divide all the ingredients into batches from here on. Heat
        {1 tbsp vegetable-oil} in a large nonstick skillet over medium-high heat. Add the <protein> and
        <cookProtein>. Move to a plate.
    - minutes: 5
      text: >-
        Add {1 tbsp vegetable-oil} and {7 oz frozen-peppers-and-onions} to the skillet. Cook over medium-high
        heat for 4–5 minutes, until their water has cooked away.
    - minutes: 4
      text: >-
        Add the noodles, the <protein>, <easySauce> and {2 tsp chili-garlic-sauce}. Toss over medium-high heat
        for 2 minutes, until the noodles have soaked up the sauce. Fold in
        {1 cup thai-basil|Thai basil leaves} and serve.

scratch:
  totalMinutes: 45
  activeMinutes: 35
  steps:
    - section: Soak the noodles
      minutes: 25
      text: >-
        Cover {7 oz wide-rice-noodles} with hot tap water and soak 25 minutes, until limp, while you prepare everything else.
    - section: Make the sauce and chile paste
      minutes: 3
      text: >-
        Stir together <savorySauces>, {2 tsp dark-soy-sauce}, {2 tsp brown-sugar} and {2 tbsp water}.
    - minutes: 4
      text: >-
        Pound {5 clove garlic} and {3 thai-chile} to a rough paste in a mortar, or mince them together. This
        is medium-hot; use fewer chiles for less heat, and wash your hands afterward.
    - section: Stir-fry
      minutes: 9
      text: >-
        Slice {1/2 onion} and {1 red-bell-pepper}, cut {1 roma-tomato} into wedges and pick
        {1 1/2 cup thai-basil|Thai basil leaves}. <prepareProtein>
    - minutes: 5
      text: >-
        Boil the soaked noodles in a large pot of water for 1–2 minutes, until soft but still chewy. Drain
        well and toss with {1 tsp vegetable-oil}.
    - minutes: 7
      text: >-
        Turn on the exhaust fan. Above 2 servings, divide all the ingredients into batches from here on. Heat
        {1 tbsp vegetable-oil} in a wok or large skillet over high heat. Add the <protein> in one layer and
        <cookProtein>. Move to a plate.
    - minutes: 3
      text: >-
        Add {1 1/2 tbsp vegetable-oil}, the onion and the bell pepper and stir-fry over high heat for 2
        minutes, until blistered but still crisp. Add the pounded garlic and chiles and stir 20 seconds, until
        fragrant.
    - minutes: 4
      text: >-
        Return the <protein> with the noodles, sauce and tomato. Toss over high heat for 2 minutes, until the
        sauce is absorbed, then leave 30 seconds to char. Off the heat, fold in the basil until it wilts.
