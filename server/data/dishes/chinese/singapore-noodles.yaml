title: Singapore Noodles
aliases: [Singapore Mei Fun, Singapore Mai Fun, Singapore Chow Mei Fun, Singapore Vermicelli]
impliedWords: [rice noodles, rice vermicelli, thin, curry, stir-fried, spicy]
dishCategory: shrimp-lo-mein
servings: 2

fragments:
  easySauce: '{3 tbsp stir-fry-sauce}'
  savorySauce: '{1 tbsp oyster-sauce}, {1 tbsp soy-sauce}'

variants:
  combination:
    title: Singapore Noodles
    aliases: [Shrimp and Pork Singapore Noodles]
    fragments:
      easyPrepare: Cut {3 oz ham} into thin strips. Pat {5 oz shrimp|peeled large shrimp} dry.
      easyCook: the shrimp and ham for 2–3 minutes, until the shrimp are pink and opaque
      prepareProtein: >-
        Peel and devein {5 oz shrimp}. Cut {4 oz pork-tenderloin} into thin strips and toss with {2 tsp hoisin-sauce}.
      cookProtein: >-
        the pork for 1 minute. Add the shrimp and cook 2–3 minutes more, until they are opaque and the pork is 145°F
  chicken:
    title: Chicken Singapore Noodles
    dishCategory: chicken-lo-mein
    fragments:
      easyPrepare: <prepareProtein>
      easyCook: <cookProtein>
      prepareProtein: Cut {8 oz chicken-thighs} into thin strips.
      cookProtein: the chicken for 4–5 minutes, until browned and 165°F inside
  shrimp:
    title: Shrimp Singapore Noodles
    fragments:
      easyPrepare: Pat {8 oz shrimp|peeled large shrimp} dry.
      easyCook: <cookProtein>
      prepareProtein: Peel, devein and dry {8 oz shrimp}.
      cookProtein: the shrimp for 2–3 minutes, until pink and opaque
  vegetable:
    title: Vegetable Singapore Noodles
    dishCategory: vegetable-lo-mein
    fragments:
      easySauce: '{3 tbsp garlic-stir-fry-sauce}'
      savorySauce: '{2 tbsp soy-sauce}'
      easyPrepare: <prepareProtein>
      easyCook: <cookProtein>
      prepareProtein: Thinly slice {5 oz cremini-mushrooms} and {3 oz snow-peas}.
      cookProtein: the mushrooms and snow peas for 4 minutes, until the pan is dry

easy:
  totalMinutes: 22
  activeMinutes: 22
  steps:
    - minutes: 8
      text: >-
        Cover {5 oz rice-vermicelli} with boiling water and soak 2–3 minutes, until pliable but still firm.
        Rinse cold, drain well and snip a few times with scissors.
    - minutes: 4
      text: >-
        Beat {2 egg}. In another bowl, mix <easySauce>, {2 tsp soy-sauce} and {1/4 cup water}. Slice
        {3 scallion}. <easyPrepare>
    - minutes: 6
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Heat {2 tsp vegetable-oil} in
        a large nonstick skillet over medium-high heat. Scramble the eggs 1 minute, until set, and move them
        to a plate. Add {2 tsp vegetable-oil} and stir-fry <easyCook>. Add to the eggs.
    - minutes: 4
      text: >-
        Add {1 tbsp vegetable-oil}, {5 oz coleslaw-mix} and {1 tbsp curry-powder} and stir-fry over medium
        heat for 1–2 minutes, until wilted. Add the noodles, sauce, scallions and everything on the plate.
        Toss 2 minutes, until the noodles are tender, dry and evenly yellow.

scratch:
  totalMinutes: 40
  activeMinutes: 38
  steps:
    - section: Prepare the noodles and sauce
      minutes: 8
      text: >-
        Cover {5 oz rice-vermicelli} with boiling water and soak 2–3 minutes, until pliable but still firm.
        Rinse cold, snip into 8-inch lengths and spread on a towel; wet noodles break in the pan.
    - minutes: 3
      text: >-
        Stir together <savorySauce>, {1 tbsp shaoxing-wine}, {1 tsp sugar}, {1 tsp sesame-oil},
        {1/4 tsp salt}, {1/8 tsp white-pepper} and {1/4 cup water}.
    - minutes: 13
      text: >-
        Cut {1/2 onion}, {1/2 red-bell-pepper}, {1 carrot} and {3 scallion} into thin strips. Mince
        {2 clove garlic}, rinse {3 oz bean-sprouts} and beat {2 egg}. <prepareProtein>
    - section: Stir-fry
      minutes: 3
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Heat {2 tsp vegetable-oil} in
        a wok or large nonstick skillet over medium-high heat. Pour in the eggs and cook 1 minute, until set.
        Slide them onto a plate and cut them into strips.
    - minutes: 5
      text: >-
        Add {2 tsp vegetable-oil} and, over medium-high heat, stir-fry <cookProtein>. Add to the eggs and wipe out the pan.
    - minutes: 3
      text: >-
        Add {2 tbsp vegetable-oil}, the onion, bell pepper and carrot and stir-fry over medium-high heat for 2
        minutes, until they bend. Lower the heat to medium and stir in the garlic, {1 tbsp curry-powder} and
        {1/4 tsp turmeric} for 30 seconds, until fragrant.
    - minutes: 4
      text: >-
        Add the noodles and sauce. Lift and toss over medium-high heat for 2 minutes, until dry and evenly
        yellow. Add the bean sprouts, scallions and everything on the plate and toss 1–2 minutes, until
        steaming hot.
