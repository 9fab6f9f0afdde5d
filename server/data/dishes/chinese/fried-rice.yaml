title: Fried Rice
aliases: [Chao Fan, Arroz Frito]
impliedWords: [egg, wok, scallion, peas, carrots]
dishCategory: fried-rice
servings: 2

fragments:
  eggs: '{2 egg}'
  easySauce: '{3 tbsp fried-rice-sauce}'
  savorySauce: '{1 1/2 tbsp soy-sauce}, {1 tbsp oyster-sauce}'
  additions: eggs, <protein>
  easyVegetables: '{1 cup frozen-peas-and-carrots}'

variants:
  egg:
    title: Egg Fried Rice
    dishCategory: egg-fried-rice
    easy: { totalMinutes: 15, activeMinutes: 15 }
    scratch: { totalMinutes: 65, activeMinutes: 25 }
    fragments:
      eggs: '{4 egg}'
      additions: eggs
      easySauce: '{2 tbsp soy-sauce} and {1/2 tsp sugar}'
      savorySauce: '{2 tbsp soy-sauce}'
  chicken:
    title: Chicken Fried Rice
    fragments:
      protein: chicken
      easyProtein: >-
        Chop {6 oz rotisserie-chicken}. Heat {2 tsp vegetable-oil} in the skillet over medium-high heat and
        stir-fry the chicken 2 minutes, until hot and browned in spots.
      prepareProtein: >-
        Cut {8 oz chicken-thighs} into ½-inch dice and mix with {1 tsp soy-sauce} and {1 tsp cornstarch}.
      doneness: 4–5 minutes, until browned and 165°F inside
  beef:
    title: Beef Fried Rice
    keywords: [beef, steak]
    fragments:
      protein: beef
      easyProtein: >-
        Roughly chop {8 oz shaved-beef}. Heat {2 tsp vegetable-oil} in the skillet over medium-high heat and
        stir-fry the beef 2–3 minutes, until browned and at least 145°F.
      prepareProtein: >-
        Slice {8 oz flank-steak} thinly across the grain, cut the slices into ½-inch pieces and mix with
        {1 tsp soy-sauce}, {1 tsp cornstarch} and {1/8 tsp baking-soda}.
      doneness: 2–3 minutes, until browned and at least 145°F
  pork:
    title: Pork Fried Rice
    keywords: [pork, char siu]
    impliedWords: [roast, roasted, barbecue]
    fragments:
      protein: pork
      easyProtein: >-
        Cut {8 oz pork-chop} into ½-inch dice. Heat {2 tsp vegetable-oil} in the skillet over medium-high heat
        and stir-fry the pork 3–4 minutes, until 145°F inside. Stir in {1 tbsp hoisin-sauce} to glaze it.
      prepareProtein: >-
        Cut {8 oz pork-tenderloin} into ½-inch dice and mix with {1 tbsp hoisin-sauce}, {1 tsp honey} and
        {1/4 tsp five-spice}.
      doneness: 3–4 minutes, until sticky, dark at the edges and 145°F inside
  shrimp:
    title: Shrimp Fried Rice
    dishCategory: egg-fried-rice
    fragments:
      protein: shrimp
      easyProtein: >-
        Thaw {8 oz cooked-shrimp} under cold running water, pat them dry and pull off any tails. Heat
        {2 tsp vegetable-oil} in the skillet over medium-high heat and toss the shrimp for 1 minute, just
        until hot.
      prepareProtein: Peel and devein {8 oz shrimp}, pat them dry and toss with {1/8 tsp salt}.
      doneness: 2–3 minutes, until pink and opaque
  vegetable:
    title: Vegetable Fried Rice
    dishCategory: egg-fried-rice
    fragments:
      protein: vegetables
      easySauce: '{2 tbsp soy-sauce} and {1/2 tsp sugar}'
      savorySauce: '{2 1/2 tbsp soy-sauce}'
      easyVegetables: '{1/2 cup frozen-peas}'
      easyProtein: >-
        Heat {2 tsp vegetable-oil} in the skillet over medium-high heat. Stir-fry
        {10 oz frozen-stir-fry-vegetables} for 5–6 minutes, until hot and dry, and snip any large pieces with
        scissors.
      prepareProtein: >-
        Cut {4 oz broccoli} into tiny florets, and dice {4 oz mushrooms} and {1/2 red-bell-pepper}.
      doneness: 4–5 minutes, until just tender and the pan is dry
  combination:
    title: Combination Fried Rice
    aliases:
      [
        House Fried Rice,
        Special Fried Rice,
        House Special Fried Rice,
        Combo Fried Rice,
        Yang Chow Fried Rice,
        Young Chow Fried Rice,
        Yangzhou Fried Rice,
      ]
    fragments:
      protein: chicken, shrimp, ham
      easyProtein: >-
        Dice {3 oz rotisserie-chicken} and {3 oz ham}. Heat {2 tsp vegetable-oil} in the skillet over
        medium-high heat and stir-fry them with {4 oz cooked-shrimp}, thawed and with tails removed, for 2
        minutes, until hot.
      prepareProtein: >-
        Cut {3 oz ham} and then {4 oz chicken-thighs} into ½-inch dice, keeping them apart. Peel and devein {4 oz shrimp}.

easy:
  totalMinutes: 20
  activeMinutes: 20
  steps:
    - minutes: 5
      text: >-
        Slice {3 scallion} and beat <eggs>. Above 2 servings, divide all the ingredients into batches from
        here on. Heat {2 tsp vegetable-oil} in a large nonstick skillet over medium-high heat and scramble the
        eggs for 1 minute, until just set. Slide them into a bowl.
    - except: [egg]
      minutes: 6
      text: <easyProtein> Add to the eggs and wipe out the skillet.
    - minutes: 6
      text: >-
        Break up the clumps in {3 cup microwave-jasmine-rice}, leaving it cold. Heat {1 tbsp vegetable-oil} in
        the skillet over medium-high heat. Add the rice, <easyVegetables> and {1/2 tsp garlic-powder} and
        stir-fry 4–5 minutes, until the grains crackle.
    - minutes: 2
      text: >-
        Add <easySauce> and toss until evenly colored. Fold in the <additions> and scallions, drizzle with
        {1 tsp sesame-oil} and toss 1 minute more, until steaming.

scratch:
  totalMinutes: 70
  activeMinutes: 30
  steps:
    - section: Cook and dry the rice
      minutes: 25
      text: >-
        Rinse {1 cup jasmine-rice} until the water runs clear and drain it well. Bring it to a boil in a
        saucepan with {1 1/4 cup water}, cover and cook over low heat for 14 minutes, until the water is
        absorbed. Rest it 5 minutes with the lid on.
    - minutes: 25
      text: >-
        Spread the rice thinly on a sheet pan and refrigerate it uncovered for 25 minutes, until the grains
        feel cool and dry. Damp rice turns to mush in the pan.
    - section: Prepare the rest
      minutes: 8
      text: >-
        While the rice cools, finely dice {1/2 onion} and {1 carrot}, mince {2 clove garlic} and slice
        {3 scallion}. Beat <eggs> with {1/8 tsp salt}. In a small bowl, mix <savorySauce>, {1 tsp sesame-oil},
        {1/2 tsp sugar} and {1/4 tsp white-pepper}.
    - except: [egg]
      minutes: 5
      text: <prepareProtein>
    - section: Fry the rice
      minutes: 2
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Heat {2 tsp vegetable-oil} in
        a wok or large nonstick skillet over medium-high heat. Scramble the eggs for 1 minute, until barely
        set, and move them to a bowl.
    - except: [egg, combination]
      minutes: 5
      text: >-
        Add {2 tsp vegetable-oil} and stir-fry the <protein> over medium-high heat for <doneness>. Add to the
        eggs and wipe out the pan.
    - only: [combination]
      minutes: 5
      text: >-
        Add {2 tsp vegetable-oil} and stir-fry the chicken over medium-high heat for 2 minutes. Add the shrimp
        and ham and cook 2–3 minutes more, until the shrimp are opaque and the chicken is 165°F. Add to the
        eggs.
    - minutes: 7
      text: >-
        Add {1 1/2 tbsp vegetable-oil}, the onion and the carrot and stir-fry over medium-high heat for 2–3
        minutes, until nearly tender. Add the garlic, crumble in the rice and fry 3–4 minutes, pressing and
        tossing, until the grains are separate and start to jump.
    - minutes: 3
      text: >-
        Add {1/2 cup frozen-peas}, pour the sauce around the edge of the pan and toss until no white patches
        remain. Add the <additions> and scallions and toss 1–2 minutes, chopping up the eggs, until everything
        is hot.
