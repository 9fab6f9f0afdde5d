title: Teriyaki
impliedWords: [grilled, glazed, sauce, broccoli, rice, bowl, don, donburi]
dishCategory: rice-bowl
servings: 2

variants:
  chicken:
    title: Chicken Teriyaki
    fragments:
      protein: chicken
      prepareProtein: Open {14 oz chicken-thighs} out flat, trim any loose fat and pat them very dry.
      sear: Cook the chicken smooth side down for 6 minutes, then 4–5 minutes on the other side, until 165°F inside.
      serve: Slice the chicken into strips on a clean board and lay it
  beef:
    title: Beef Teriyaki
    keywords: [beef, steak]
    fragments:
      protein: steak
      prepareProtein: Trim {12 oz sirloin-steak}, about ¾ inch thick, and pat it very dry.
      sear: Sear the steak 4–5 minutes per side, until well browned and 145°F inside.
      serve: Rest the steak 3 minutes, slice it thinly across the grain on a clean board and lay it
  salmon:
    title: Salmon Teriyaki
    dishCategory: salmon
    fragments:
      protein: salmon
      prepareProtein: Pat {2 salmon} dry and dust with {2 tsp cornstarch}, which helps the glaze cling.
      sear: Cook the salmon skin side down for 4–5 minutes, then 2–3 minutes on the other side, until 145°F inside.
      serve: Set the salmon
  shrimp:
    title: Shrimp Teriyaki
    dishCategory: shrimp-stir-fry
    fragments:
      protein: shrimp
      prepareProtein: Peel and devein {12 oz shrimp} and pat them dry.
      sear: Sear the shrimp 1–2 minutes per side, until pink and just opaque.
      serve: Pile the shrimp
  tofu:
    title: Tofu Teriyaki
    dishCategory: tofu-stir-fry
    impliedWords: [vegetarian, crispy, fried]
    fragments:
      protein: tofu
      prepareProtein: >-
        Cut {14 oz extra-firm-tofu} into ½-inch slabs, press them dry and coat them in {3 tbsp cornstarch}.
      sear: Add another {1 tbsp vegetable-oil} and cook the tofu 4 minutes per side, until crisp and golden.
      serve: Lay the tofu

easy:
  totalMinutes: 25
  activeMinutes: 22
  steps:
    - minutes: 7
      text: >-
        Microwave {8 oz frozen-broccoli} in a covered bowl for 4 minutes, until hot, then
        {2 1/2 cup microwave-sticky-rice|ready-cooked short-grain rice} for 90 seconds per tray. Leave both
        covered, and start the next step while they heat.
    - minutes: 14
      text: >-
        <prepareProtein> Above 2 servings, divide all the ingredients into batches from here on. Heat
        {1 tbsp vegetable-oil} in a large nonstick skillet over medium-high heat. <sear>
    - minutes: 3
      text: >-
        Blot the fat from the skillet with a paper towel held in tongs. Add {1/3 cup teriyaki-sauce} and
        simmer over medium heat for 1–2 minutes, turning the <protein>, until sticky.
    - minutes: 4
      text: >-
        <serve> on the rice with the broccoli. Spoon the pan sauce on top and sprinkle with {1 tsp sesame-seeds}.

scratch:
  totalMinutes: 40
  activeMinutes: 30
  steps:
    - section: Cook the rice
      minutes: 30
      text: >-
        Rinse {1 cup sushi-rice} well and bring it to a boil in a saucepan with {1 1/4 cup water}. Cover and
        cook over low heat for 15 minutes, until the water is absorbed. Rest it at least 10 minutes off the
        heat. Start the next step as soon as the lid is on.
    - section: Make the teriyaki sauce
      minutes: 4
      text: >-
        Stir {3 tbsp soy-sauce}, {3 tbsp mirin}, {3 tbsp sake} and {1 1/2 tbsp sugar} until the sugar
        dissolves. Grate in {1 clove garlic} and add {1 tsp ginger|grated ginger}.
    - section: Sear and glaze
      minutes: 8
      text: >-
        Cut {8 oz broccoli} into florets and thinly slice {1 carrot}. Put them in a large nonstick skillet
        with {1/3 cup water}, cover and steam over medium-high heat for 4 minutes, until just tender. Drain,
        keep them covered in a bowl and dry the skillet.
    - minutes: 14
      text: >-
        <prepareProtein> Above 2 servings, divide all the ingredients into batches from here on. Heat
        {1 tbsp vegetable-oil} in the skillet over medium-high heat. <sear> Move to a plate and wipe out the
        fat.
    - minutes: 5
      text: >-
        Pour in the sauce and boil over medium heat for 2–3 minutes, until the bubbles are large and a spatula
        leaves a trail. Return the <protein> and turn in the glaze for 30 seconds.
    - minutes: 4
      text: >-
        <serve> on the rice with the vegetables. Spoon the rest of the glaze on top and sprinkle with {1 tsp sesame-seeds}.
