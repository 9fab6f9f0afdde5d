title: Pad See Ew
impliedWords: [stir-fried, wide, flat noodles, broccoli, egg]
dishCategory: wide-noodles
servings: 2

fragments:
  savorySauces: '{2 tbsp oyster-sauce}, {1 tbsp soy-sauce}, {1 tsp fish-sauce}'
  easySauce: '{1/3 cup pad-see-ew-sauce}'

variants:
  chicken:
    title: Chicken Pad See Ew
    keywords: [chicken, gai]
    fragments:
      protein: chicken
      prepareProtein: Slice {8 oz chicken-thighs} into thin, bite-size pieces.
      cookProtein: cook 4–5 minutes, turning once, until browned and 165°F inside
  beef:
    title: Beef Pad See Ew
    fragments:
      protein: beef
      prepareProtein: Slice {8 oz flank-steak} across the grain as thinly as you can.
      cookProtein: sear 1–2 minutes per side, until browned and 145°F inside
  pork:
    title: Pork Pad See Ew
    fragments:
      protein: pork
      prepareProtein: Slice {8 oz pork-tenderloin} into thin, bite-size pieces.
      cookProtein: sear 2 minutes per side, until browned and 145°F inside
  shrimp:
    title: Shrimp Pad See Ew
    keywords: [shrimp, goong]
    fragments:
      protein: shrimp
      prepareProtein: Peel and devein {8 oz shrimp} and pat them dry.
      cookProtein: sear 1–2 minutes per side, until pink and opaque
  tofu:
    title: Tofu Pad See Ew
    impliedWords: [vegetarian, fried]
    fragments:
      protein: tofu
      prepareProtein: Press {8 oz extra-firm-tofu} dry and cut it into bite-size slabs, ½ inch thick.
      cookProtein: cook 3 minutes per side, until golden
      savorySauces: '{2 tbsp soy-sauce}, {1 tbsp hoisin-sauce}'
      easySauce: '{2 tbsp sweet-soy-sauce}, {2 tbsp soy-sauce}'
  vegetable:
    title: Vegetable Pad See Ew
    fragments:
      protein: mushrooms and carrot
      prepareProtein: Thinly slice {6 oz mushrooms} and {1 carrot}.
      cookProtein: stir-fry 4–5 minutes, until the mushrooms are browned and the pan is dry
      savorySauces: '{2 tbsp soy-sauce}, {1 tbsp hoisin-sauce}'
      easySauce: '{2 tbsp sweet-soy-sauce}, {2 tbsp soy-sauce}'

easy:
  totalMinutes: 25
  activeMinutes: 20
  steps:
    - minutes: 14
      text: >-
        Boil {7 oz wide-rice-noodles} in a large pot of water for 5 minutes, stirring so they don't stick. Add
        {8 oz frozen-broccoli} and cook 2–3 minutes more, until the noodles are soft but still chewy. Drain,
        rinse briefly and shake dry. Start the next step while the water heats.
    - minutes: 9
      text: >-
        <prepareProtein> Above 2 servings, divide all the ingredients into batches from here on. Heat
        {1 tbsp vegetable-oil} in a large nonstick skillet over medium-high heat. Add the <protein> and
        <cookProtein>. Move to a plate.
    - minutes: 2
      text: >-
        Add {1 tbsp vegetable-oil} and {2 tsp jarred-garlic} to the skillet and crack in {2 egg}. Scramble
        over medium-high heat for 1 minute, until just set.
    - minutes: 4
      text: >-
        Add <easySauce>, the noodles and the broccoli and toss to coat. Spread flat and cook over medium-high
        heat for 3 minutes, turning only twice, until the noodles brown in spots. Toss in the <protein> and
        serve.

scratch:
  totalMinutes: 45
  activeMinutes: 30
  steps:
    - section: Prepare the noodles and sauce
      minutes: 25
      text: >-
        Cover {7 oz wide-rice-noodles} with hot tap water and soak 25 minutes, until limp. Do the next two
        steps while you wait.
    - minutes: 3
      text: >-
        Stir <savorySauces>, {1 tbsp dark-soy-sauce}, {1 tbsp sugar} and {1 tsp rice-vinegar} in a small bowl
        until the sugar dissolves.
    - minutes: 10
      text: >-
        Chop {4 clove garlic}. Slice the stems of {8 oz chinese-broccoli} thinly on a slant and cut the leaves
        into wide ribbons. <prepareProtein> Toss the <protein> with {1 tsp soy-sauce}.
    - minutes: 5
      text: >-
        Boil the soaked noodles in a large pot of water for 1–2 minutes, until soft but still chewy. Drain
        well and toss with {1 tsp vegetable-oil}.
    - section: Stir-fry
      minutes: 7
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in
        a wok or large cast-iron skillet over high heat until it shimmers. Add the <protein> in one layer and
        <cookProtein>. Move to a plate.
    - minutes: 4
      text: >-
        Lower the heat to medium-high. Add {1 tbsp vegetable-oil} and the garlic, then crack in {2 egg}.
        Scramble for 30 seconds. Add the broccoli and stir-fry 2 minutes, until the leaves wilt. Move it all
        to the plate and wipe the pan.
    - minutes: 4
      text: >-
        Heat {1 tbsp vegetable-oil} over high heat. Toss in the noodles and sauce. Spread them out and cook 45
        seconds without stirring. Flip and repeat twice, until charred in spots.
    - minutes: 2
      text: >-
        Return everything to the pan, sprinkle with {1/4 tsp white-pepper} and toss 30 seconds, until hot. Serve right away.
