title: Moo Shu Pork
aliases: [Moo Shu]
impliedWords: [pancakes, Mandarin, hoisin]
dishCategory: stir-fry
servings: 2

fragments:
  marinate: Toss the <main> with {1 tsp soy-sauce} and {1 tsp cornstarch}.

variants:
  pork:
    title: Moo Shu Pork
    dishCategory: chicken-stir-fry
    fragments:
      main: pork
      prepareMain: Cut {8 oz pork-tenderloin} into thin shreds.
      doneness: 3 minutes, until lightly browned and 145°F inside
  chicken:
    title: Moo Shu Chicken
    dishCategory: chicken-stir-fry
    fragments:
      main: chicken
      prepareMain: Cut {8 oz chicken-breast} into thin shreds.
      doneness: 3–4 minutes, until lightly browned and 165°F inside
  beef:
    title: Moo Shu Beef
    fragments:
      main: beef
      prepareMain: Cut {8 oz flank-steak} across the grain into thin shreds.
      doneness: 2–3 minutes, until browned and at least 145°F
  shrimp:
    title: Moo Shu Shrimp
    dishCategory: shrimp-stir-fry
    fragments:
      main: shrimp
      prepareMain: Peel and devein {8 oz shrimp} and halve them lengthwise.
      doneness: 2 minutes, until curled and opaque
  vegetable:
    title: Moo Shu Vegetables
    dishCategory: vegetable-stir-fry
    fragments:
      main: carrots and snow peas
      marinate: ''
      prepareMain: Cut {2 carrot} and {4 oz snow-peas} into thin shreds.
      doneness: 2–3 minutes, until barely tender

easy:
  totalMinutes: 22
  activeMinutes: 22
  steps:
    - minutes: 8
      text: Stem and slice {4 oz shiitake-mushrooms}, slice {3 scallion} and beat {2 egg}. <prepareMain>
    - minutes: 6
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {2 tsp vegetable-oil} in
        a large nonstick skillet over medium-high heat. Scramble the eggs 1 minute, until set, and move them
        to a plate. Add {2 tsp vegetable-oil} and stir-fry the <main> for <doneness>. Add to the eggs.
    - minutes: 6
      text: >-
        Add {2 tsp vegetable-oil} and the mushrooms and cook over medium-high heat for 2 minutes. Add
        {8 oz coleslaw-mix} and toss 2 minutes, until wilted. Return everything on the plate with the
        scallions, {1 tbsp hoisin-sauce}, {1 tbsp soy-sauce} and {1 tsp sesame-oil}, and toss until hot.
    - minutes: 2
      text: >-
        Wrap {6 small-flour-tortilla} in a damp paper towel and microwave 30 seconds, until soft. Spread them
        with {3 tbsp hoisin-sauce}, divided evenly, then fill and roll.

scratch:
  totalMinutes: 70
  activeMinutes: 55
  makes: [pancakes]
  steps:
    - section: Start the dough and filling
      minutes: 36
      text: >-
        Stir {6 tbsp boiling water} into {1 cup flour} and {1/8 tsp salt}. When it is cool enough to touch,
        knead 5 minutes, until smooth. Cover and rest 30 minutes.
    - minutes: 22
      text: >-
        Meanwhile, soak {1/4 oz wood-ear-mushrooms} in hot water for 20 minutes, until soft. Rinse, trim any
        hard spots and shred them.
    - minutes: 12
      text: >-
        Shred {8 oz green-cabbage}, the caps of {3 oz shiitake-mushrooms} and {3 scallion}, and mince
        {2 tsp ginger}. Beat {2 egg}. For the sauce, mix {1 tbsp soy-sauce}, {1 tbsp hoisin-sauce} and
        {1 tbsp shaoxing-wine}. <prepareMain> <marinate>
    - section: Make the pancakes
      minutes: 9
      text: >-
        Cut the dough into {8 ~piece} and flatten them into 3-inch disks. Brush the tops with
        {2 tsp sesame-oil} and press them together in pairs, oiled sides in. Dust the counter with
        {1 tbsp flour} and roll each pair into a 7-inch round.
    - minutes: 9
      text: >-
        Cook each round in a dry skillet over medium heat for 45–60 seconds per side, until it puffs and has
        pale brown spots. Peel the layers apart, minding the steam, and stack them under a towel.
    - section: Stir-fry and wrap
      minutes: 6
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {2 tsp vegetable-oil} in
        a wok or large nonstick skillet over medium-high heat. Scramble the eggs 1 minute, until set, and move
        them to a plate. Add {2 tsp vegetable-oil} and stir-fry the <main> for <doneness>. Add to the eggs.
    - minutes: 6
      text: >-
        Add {1 tbsp vegetable-oil}, the ginger and both kinds of mushrooms and stir-fry over medium-high heat
        for 2 minutes. Add the cabbage and toss 2 minutes, until just wilted. Return everything on the plate
        with the scallions and sauce and toss 1 minute, until the pan is dry.
    - minutes: 3
      text: >-
        Spread the pancakes with {3 tbsp hoisin-sauce}, divided evenly. Spoon filling down the middle, fold up
        the bottom and roll from one side.
