title: Egg Foo Young
aliases: [Foo Young]
impliedWords: [brown gravy]
dishCategory: omelet
servings: 2

fragments:
  sauceBase: '{1 cup chicken-broth}, {1 tbsp oyster-sauce}, {2 tsp soy-sauce}'
  easyGravy: >-
    Whisk {3 tbsp brown-gravy-mix} into {1 cup cold water} in a saucepan with {1 tsp soy-sauce} and {1/2 tsp sesame-oil}.

variants:
  chicken:
    title: Chicken Egg Foo Young
    fragments:
      filling: chicken
      easyFilling: '{5 oz rotisserie-chicken}'
      prepareFilling: Cut {6 oz chicken-thighs} into ½-inch dice.
      doneness: 4–5 minutes, until the chicken is 165°F
  pork:
    title: Pork Egg Foo Young
    impliedWords: [roast, barbecue]
    fragments:
      filling: pork
      easyFilling: '{5 oz precooked-carnitas}'
      prepareFilling: Cut {6 oz pork-tenderloin} into ½-inch dice and toss with {2 tsp hoisin-sauce}.
      doneness: 3–4 minutes, until the pork is glazed and 145°F
  shrimp:
    title: Shrimp Egg Foo Young
    fragments:
      filling: shrimp
      easyFilling: '{5 oz cooked-shrimp|peeled cooked shrimp}'
      prepareFilling: Peel and devein {6 oz shrimp} and cut them into thirds.
      doneness: 2 minutes, until the shrimp are opaque
  beef:
    title: Beef Egg Foo Young
    fragments:
      filling: beef
      easyFilling: '{4 oz deli-roast-beef}'
      prepareFilling: Slice {6 oz sirloin-steak} thinly, then chop it into ½-inch pieces.
      doneness: 3 minutes, until the beef is browned and at least 145°F
  vegetable:
    title: Vegetable Egg Foo Young
    keywords: [vegetable, mushroom]
    fragments:
      filling: mushrooms and carrot
      sauceBase: '{1 cup vegetable-broth}, {1 1/2 tbsp soy-sauce}'
      easyGravy: >-
        Whisk {1 tbsp cornstarch} into {3/4 cup cold water} in a saucepan with {1/4 cup garlic-stir-fry-sauce}.
      easyFilling: '{3 oz mushrooms}'
      prepareFilling: Chop {6 oz mushrooms} and grate {1 carrot}.
      doneness: 5 minutes, until the pan is dry
  combination:
    title: Combination Egg Foo Young
    aliases: [House Egg Foo Young, House Special Egg Foo Young]
    fragments:
      filling: chicken, ham and shrimp
      easyFilling: '{2 oz rotisserie-chicken}, {2 oz ham}, {2 oz cooked-shrimp|peeled cooked shrimp}'
      prepareFilling: >-
        Cut {2 oz ham}, {2 oz shrimp}, peeled and deveined, and {3 oz chicken-thighs} into ½-inch dice.
      doneness: 4 minutes, until the shrimp are opaque and the chicken is 165°F

easy:
  totalMinutes: 25
  activeMinutes: 25
  steps:
    - minutes: 4
      text: <easyGravy> Simmer over medium heat for 2 minutes, whisking, until thick. Cover the gravy and set it aside.
    - minutes: 6
      text: >-
        Microwave {5 oz coleslaw-mix} in a large bowl for 1–2 minutes, until wilted. While it cools, finely
        chop <easyFilling> and {3 scallion}. Add them to the bowl with {5 egg} and {1/4 tsp salt} and beat
        with a fork.
    - minutes: 12
      text: >-
        Heat {2 tbsp vegetable-oil} in a large nonstick skillet over medium heat. Ladle in ½ cup for each
        patty, nudging stray egg back to the edges. Cook in batches for 2–3 minutes per side, until browned
        and set in the center.
    - minutes: 3
      text: >-
        Heat {2 cup microwave-rice} for about 90 seconds per pouch, until steaming. Stack the patties on it
        and pour the gravy over.

scratch:
  totalMinutes: 45
  activeMinutes: 40
  steps:
    - section: Start the rice and filling
      minutes: 23
      text: >-
        Rinse {1 cup white-rice} and bring it to a boil in a saucepan with {1 1/2 cup water}. Cover and cook
        over low heat for 17 minutes, until the water is absorbed. Set it aside, covered. Start the next step
        as soon as the lid is on.
    - minutes: 12
      text: >-
        Dice {1/2 onion} and slice {2 scallion}. <prepareFilling> Heat {2 tsp vegetable-oil} in a wok or deep
        nonstick skillet over medium-high heat. Stir-fry the <filling> with the onion for <doneness>. Add
        {4 oz bean-sprouts} and toss 1 minute. Spread on a plate to cool, and wipe out the pan.
    - section: Make the gravy
      minutes: 3
      text: >-
        Cook {1 tbsp flour} in {1 tbsp vegetable-oil} in a saucepan over medium heat for 2 minutes, stirring, until tan.
    - minutes: 5
      text: >-
        Mix <sauceBase>, {2 tsp cornstarch}, {1/2 tsp sugar} and {1/4 tsp garlic-powder}, and whisk it into
        the saucepan a little at a time. Simmer 2–3 minutes, until it coats a spoon. Add {1/2 tsp sesame-oil},
        cover and take it off the heat.
    - section: Fry the patties
      minutes: 3
      text: >-
        In a large bowl, dissolve {2 tsp cornstarch} in {1 tbsp water}. Beat in {5 egg}, {1/4 tsp salt} and
        {1/8 tsp white-pepper}. Fold in the filling, without its liquid, and half the scallions.
    - minutes: 14
      text: >-
        Pour oil ¼ inch deep into the wok or skillet (the list counts only the {1/4 cup vegetable-oil} that
        frying absorbs). Heat the oil over medium-high heat until a drop of egg puffs at once. Gently ladle in
        ½ cup for each patty and push the edges inward. Fry in batches for 2 minutes per side, until puffed,
        brown and set in the center (160°F). Drain on paper towels.
    - minutes: 2
      text: Set the patties on the rice, ladle the warm gravy over them and top with the remaining scallions.
