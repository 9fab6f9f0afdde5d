title: Larb
aliases: [Laab, Laap, Larp, Lahb]
impliedWords: [salad, minced, ground, spicy, Isaan, Lao, mint, laab, larb]
dishCategory: salad
servings: 2

fragments:
  seasoning: '{2 tbsp fish-sauce}'
  easyDressing: '{3 tbsp nuoc-cham}, {1 tbsp fish-sauce}'

variants:
  chicken:
    title: Chicken Larb
    keywords: [chicken, gai, kai]
    fragments:
      cookProtein: >-
        Add {12 oz ground-chicken} and {3 tbsp water} and cook 6–7 minutes, breaking it up finely, until 165°F
        and still juicy.
  pork:
    title: Pork Larb
    keywords: [pork, moo]
    fragments:
      cookProtein: >-
        Add {12 oz ground-pork} and {2 tbsp water} and cook 6–7 minutes, breaking it up finely, until no
        longer pink and 160°F. Spoon off most of the fat.
  beef:
    title: Beef Larb
    keywords: [beef, neua]
    fragments:
      cookProtein: >-
        Add {12 oz lean-ground-beef} and {3 tbsp water} and cook 5–6 minutes, breaking it up finely, until no
        longer pink and 160°F.
  tofu:
    title: Tofu Larb
    fragments:
      seasoning: '{2 1/2 tbsp soy-sauce}'
      easyDressing: '{1 tbsp sweet-chili-sauce}, {2 tbsp soy-sauce}'
      cookProtein: >-
        Crumble in {14 oz extra-firm-tofu}, well drained, and cook 7–8 minutes, stirring, until dry and golden in spots.

easy:
  totalMinutes: 20
  activeMinutes: 20
  steps:
    - minutes: 5
      text: >-
        Slice {1/4 red-onion} paper-thin. Tear {1/2 cup mint|mint leaves} and {1/4 cup cilantro}, and rinse
        and dry {6 leaf romaine-lettuce}.
    - minutes: 9
      text: >-
        Above 4 servings, do this step in batches. Heat {1 tsp vegetable-oil} in a large nonstick skillet over
        medium-high heat. <cookProtein> Tip into a large bowl.
    - minutes: 3
      text: >-
        Stir in <easyDressing>, the juice of {1 lime}, {1/2 tsp red-pepper-flakes} and the onion, then fold in the herbs.
    - minutes: 3
      text: >-
        Microwave {2 cup microwave-jasmine-rice|ready-cooked jasmine rice} for 90 seconds per pouch, until
        steaming. Serve the larb warm with the rice, and the lettuce for scooping.

scratch:
  totalMinutes: 40
  activeMinutes: 38
  steps:
    - section: Cook the rice
      minutes: 22
      text: >-
        Rinse {3/4 cup jasmine-rice} and bring it to a boil in a saucepan with {1 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Leave it covered, off the heat.
    - section: Make the toasted rice powder
      minutes: 13
      text: >-
        Meanwhile, toast {1 1/2 tbsp jasmine-rice|raw jasmine rice} in a small, dry pan over medium heat for
        7–9 minutes, shaking often, until deep gold. Cool it on a plate, then grind it in a mortar or spice
        grinder until it feels like fine sand.
    - section: Make the salad
      minutes: 8
      text: >-
        Thinly slice {2 shallot} and {2 scallion}. Chop {1/4 cup cilantro} and pick
        {1/2 cup mint|mint leaves}. Cut {6 oz green-cabbage} into wedges and slice {1 persian-cucumber}.
    - minutes: 9
      text: >-
        Above 4 servings, do this step in batches. Heat {1 tsp vegetable-oil} in a large nonstick skillet over
        medium-high heat. <cookProtein> Tip into a large bowl.
    - minutes: 3
      text: >-
        Stir in the shallots, <seasoning>, the juice of {1 1/2 lime}, {1 tsp red-pepper-flakes} and
        {1/2 tsp sugar}. It should taste sour first, then salty and hot.
    - minutes: 2
      text: >-
        Just before serving, fold in the rice powder, scallions and herbs. Serve warm with the rice, cabbage and cucumber.
