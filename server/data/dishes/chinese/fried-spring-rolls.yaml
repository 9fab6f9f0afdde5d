# Spring Rolls alone is not a name: on Vietnamese menus it means fresh rice paper rolls.
title: Fried Spring Rolls
aliases: [Crispy Spring Rolls, Chinese Spring Rolls]
impliedWords: [fried, crispy]
dishCategory: egg-rolls
servings: 4

variants:
  vegetable:
    title: Crispy Vegetable Spring Rolls
    aliases: [Vegetable Spring Rolls]
    fragments:
      easyBase: Add {4 oz shiitake-mushrooms}, stemmed and sliced, and cook 3 minutes, until soft.
      scratchBase: Add {4 oz bamboo-shoots}, drained and cut into slivers, and cook 2 minutes, until dry.
  pork:
    title: Crispy Pork Spring Rolls
    aliases: [Shanghai Spring Rolls]
    fragments:
      easyBase: Add {6 oz ground-pork} and cook 4 minutes, crumbling it, until no longer pink and 160°F.
      scratchBase: Add {5 oz pork-loin}, cut into matchsticks, and cook 2–3 minutes, until pale and 145°F.
  chicken:
    title: Crispy Chicken Spring Rolls
    fragments:
      easyBase: Add {6 oz ground-chicken} and cook 4 minutes, crumbling it, until no longer pink and 165°F.
      scratchBase: Add {5 oz chicken-breast}, cut into matchsticks, and cook 3 minutes, until white and 165°F.

easy:
  totalMinutes: 35
  activeMinutes: 30
  steps:
    - minutes: 5
      text: Heat {2 tsp vegetable-oil} in a large, deep skillet over medium-high heat. <easyBase>
    - minutes: 9
      text: >-
        Add {12 oz coleslaw-mix}, {2 tsp ginger-garlic-paste} and {1 1/2 tbsp soy-sauce}. Stir-fry over
        medium-high heat for 3 minutes, until wilted and dry. Cool on a plate for 5 minutes, and wash and dry
        the skillet.
    - minutes: 12
      text: >-
        Mix {1 tbsp flour} and {1 1/2 tbsp water} into a paste. Peel apart {12 spring-roll-wrapper} (the wheat
        kind, thawed) and put 3 tablespoons of filling near one corner of each. Roll halfway, fold in the
        sides, finish rolling and seal the tip with the paste.
    - minutes: 9
      text: >-
        Pour oil ¼ inch deep into the skillet (the list counts only the {1/4 cup vegetable-oil} that frying
        absorbs). Heat the oil over medium heat until it shimmers. Fry the rolls one layer at a time, seam
        side down first, for 6–7 minutes, turning, until golden all around. Drain on paper towels and serve
        with {1/2 cup sweet-chili-sauce}.

scratch:
  totalMinutes: 85
  activeMinutes: 55
  steps:
    - section: Make the filling
      minutes: 28
      text: >-
        Soak {6 dried-shiitake} in boiling-hot water for 25 minutes, until soft, adding {1 oz glass-noodles}
        for the last 10. Drain. Stem and thinly slice the mushrooms, and snip the noodles into short lengths.
    - minutes: 8
      text: >-
        While they soak, finely shred {10 oz green-cabbage}, {1 carrot} and {2 scallion}, and mince {2 tsp ginger}.
    - minutes: 4
      text: Heat {1 tbsp vegetable-oil} in a wok or large skillet over medium-high heat. <scratchBase>
    - minutes: 19
      text: >-
        Add the mushrooms, shredded vegetables and ginger and stir-fry over high heat for 3 minutes, until
        wilted. Stir in the noodles, {2 tbsp soy-sauce}, {1 tsp sesame-oil}, {1/2 tsp sugar} and
        {1/4 tsp white-pepper} until the noodles soak up the juices. Spread on a plate and cool 15 minutes.
    - section: Make the dipping sauce
      minutes: 5
      text: >-
        Whisk {3 tbsp sugar}, {3 tbsp rice-vinegar}, {1 tbsp ketchup}, {1/4 cup water} and
        {1 1/2 tsp cornstarch} in a saucepan. Simmer over medium heat for 1–2 minutes, until clear and thick.
    - section: Roll and fry
      minutes: 15
      text: >-
        Mix {1 tbsp flour} and {1 1/2 tbsp water} into a paste. Peel apart {12 spring-roll-wrapper} (the wheat
        kind, thawed) and keep them under a damp towel. Put 3 tablespoons of filling near one corner of each,
        roll halfway, fold in the sides and roll into a slim, tight cylinder. Seal the tip with the paste.
    - minutes: 18
      text: >-
        Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the
        {1/3 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 340°F on a
        thermometer. Fry up to 4 rolls at a time for 3–4 minutes, turning, until evenly golden. Stand them
        upright in a colander to drain, and serve with the sauce.
