# Chicken Dumplings is not a name: it has the same words as Chicken and Dumplings.
title: Potstickers
aliases: [Fried Dumplings, Peking Ravioli, Guo Tie]
impliedWords: [dumplings, cabbage]
dishCategory: dumplings
servings: 2

fragments:
  porkFilling: >-
    Add {6 oz ground-pork} and {1 tbsp water} and stir in one direction for 2 minutes, until sticky.
    Refrigerate.
  chickenFilling: >-
    Add {6 oz ground-chicken} and {2 tsp vegetable-oil} and stir in one direction for 2 minutes, until sticky.
    Refrigerate.
  vegetableFilling: >-
    Finely chop the caps of {3 oz shiitake-mushrooms}, grate {1/2 carrot} and crumble {3 oz extra-firm-tofu}.
    Stir-fry them in {2 tsp vegetable-oil} in a skillet over medium-high heat for 4 minutes, until dry. Let
    them cool, then mix them into the bowl.

variants:
  pork:
    title: Pork Potstickers
    aliases: [Pork Dumplings, Dumplings, Jiaozi]
    impliedWords: [pan-fried, pan-seared, crispy]
    fragments:
      frozen: '{16 frozen-potstickers}'
      filling: <porkFilling>
      doneness: the filling is 165°F
  chicken:
    title: Chicken Potstickers
    impliedWords: [pan-fried, pan-seared, crispy]
    fragments:
      frozen: '{16 frozen-chicken-potstickers}'
      filling: <chickenFilling>
      doneness: the filling is 165°F
  vegetable:
    title: Vegetable Potstickers
    aliases: [Vegetable Dumplings]
    impliedWords: [pan-fried, pan-seared, crispy]
    fragments:
      frozen: '{16 frozen-vegetable-potstickers}'
      filling: <vegetableFilling>
      doneness: the filling is piping hot
  steamed-pork:
    title: Steamed Pork Dumplings
    aliases: [Steamed Dumplings, Steam Dumplings, Steamed Potstickers]
    keywords: []
    fragments:
      frozen: '{16 frozen-potstickers}'
      filling: <porkFilling>
      doneness: the filling is 165°F
  steamed-chicken:
    title: Steamed Chicken Dumplings
    aliases: [Steam Chicken Dumplings, Steamed Chicken Potstickers]
    keywords: []
    fragments:
      frozen: '{16 frozen-chicken-potstickers}'
      filling: <chickenFilling>
      doneness: the filling is 165°F
  steamed-vegetable:
    title: Steamed Vegetable Dumplings
    aliases: [Steam Vegetable Dumplings, Steamed Vegetable Potstickers]
    keywords: []
    fragments:
      frozen: '{16 frozen-vegetable-potstickers}'
      filling: <vegetableFilling>
      doneness: the filling is piping hot

easy:
  totalMinutes: 18
  activeMinutes: 10
  steps:
    - only: [pork, chicken, vegetable]
      minutes: 4
      text: >-
        Heat {1 tbsp vegetable-oil} in a large nonstick skillet over medium heat. Arrange <frozen> flat side
        down in one layer, in batches if needed, and fry 2–3 minutes, until pale gold underneath.
    - only: [pork, chicken, vegetable]
      minutes: 10
      text: >-
        Holding the lid as a shield, pour in ¼ inch of water. Cover and steam 6–7 minutes, until <doneness>.
        Uncover and cook 2–3 minutes more, until the pan is dry and the bottoms are crisp.
    - except: [pork, chicken, vegetable]
      minutes: 5
      text: >-
        Bring 1 inch of water to a boil in a wide pot. Line a steamer basket with parchment paper, poke holes
        in it and arrange <frozen> so that they do not touch.
    - except: [pork, chicken, vegetable]
      minutes: 11
      text: >-
        Set the basket above the water, cover and steam 9–11 minutes, in batches if needed, until the wrappers
        are translucent and <doneness>.
    - minutes: 2
      text: >-
        Thinly slice {1 scallion} and stir it into {1/4 cup dumpling-sauce} with {1 tsp chili-crisp}. Serve
        with the hot dumplings for dipping.

scratch:
  totalMinutes: 80
  activeMinutes: 60
  makes: [dumplings, dumpling wrappers, potstickers]
  steps:
    - section: Make the dough
      minutes: 38
      text: >-
        Stir {1/3 cup very hot water} into {1 cup flour} with a fork. When it is cool enough to touch, knead 5
        minutes, until smooth and firm, wetting your hands if it cracks. Cover and rest 30 minutes.
    - section: Make the filling and sauce
      minutes: 14
      text: >-
        Meanwhile, mince {4 oz napa-cabbage}, toss it with {1/4 tsp salt} and leave it 10 minutes. Wring it
        dry in a towel and put it in a bowl with {2 scallion}, {1 clove garlic} and {2 tsp ginger}, all
        minced, {2 tsp soy-sauce}, {1 tsp sesame-oil}, {1 tsp cornstarch} and {1/8 tsp white-pepper}.
    - minutes: 8
      text: <filling>
    - minutes: 2
      text: >-
        For the dipping sauce, mix {2 tbsp soy-sauce}, {1 1/2 tbsp black-vinegar}, {1 tbsp water},
        {1 tsp sugar} and {1 tsp chili-oil}.
    - section: Shape the dumplings
      minutes: 13
      text: >-
        Dust the counter with {2 tbsp flour}. Roll the dough into a rope 1 inch thick and cut it into
        {16 ~piece}. Roll each into a 3¼-inch round, thinner at the rim, and keep them under a towel.
    - minutes: 13
      text: >-
        Put 1 scant tablespoon of filling on each round. Fold it in half, pinch the top, then pleat one side
        toward the middle and press the seam shut. Stand each dumpling up to flatten its base.
    - section: Cook the dumplings
      only: [pork, chicken, vegetable]
      minutes: 13
      text: >-
        Heat {1 1/2 tbsp vegetable-oil} in a large nonstick skillet over medium heat. Fry the dumplings in one
        layer, in batches if needed, for 2 minutes. Holding the lid as a shield, add ¼ inch of water, cover
        and steam 6–7 minutes, until <doneness>. Uncover and fry 2–3 minutes, until the bottoms are crisp.
        Serve with the sauce.
    - except: [pork, chicken, vegetable]
      minutes: 14
      text: >-
        Bring 1 inch of water to a boil in a wide pot. Line a steamer basket with parchment paper poked with
        holes and set the dumplings ½ inch apart. Cover and steam above the water, in batches if needed, for
        8–9 minutes, until the wrappers look glossy and <doneness>. Serve with the sauce.
