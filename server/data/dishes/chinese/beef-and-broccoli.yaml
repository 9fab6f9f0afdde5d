title: Beef and Broccoli
impliedWords: [stir-fried, sauteed, brown sauce, oyster sauce, bowl]
dishCategory: stir-fry
servings: 2

variants:
  beef:
    title: Beef and Broccoli
    aliases: [Steak and Broccoli Stir-Fry]
    fragments:
      protein: beef
      prepareProtein: Cut {12 oz flank-steak} along the grain into 2-inch strips, then thinly across the grain.
      marinade: '{2 tsp soy-sauce}, {1 tbsp water}, {2 tsp cornstarch} and {1/4 tsp baking-soda}'
      doneness: 1–2 minutes per side, until browned and at least 145°F
  chicken:
    title: Chicken and Broccoli
    dishCategory: chicken-stir-fry
    fragments:
      protein: chicken
      prepareProtein: Halve {12 oz chicken-breast} lengthwise and slice it crosswise ¼ inch thick.
      marinade: '{2 tsp soy-sauce}, {2 tbsp water}, {2 tsp cornstarch} and {1/8 tsp baking-soda}'
      doneness: 2–3 minutes per side, until lightly browned and 165°F inside
  shrimp:
    title: Shrimp and Broccoli
    dishCategory: shrimp-stir-fry
    fragments:
      protein: shrimp
      prepareProtein: Peel and devein {12 oz shrimp} and pat them dry.
      marinade: '{1/8 tsp salt}, {1 tsp cornstarch} and {1/8 tsp baking-soda}'
      doneness: 1–2 minutes per side, until pink and opaque
  pork:
    title: Pork and Broccoli
    dishCategory: chicken-stir-fry
    fragments:
      protein: pork
      prepareProtein: Halve {12 oz pork-tenderloin} lengthwise and slice it crosswise ¼ inch thick.
      marinade: '{2 tsp soy-sauce}, {1 tbsp water} and {2 tsp cornstarch}'
      doneness: 2 minutes per side, until browned and 145°F inside

easy:
  totalMinutes: 20
  activeMinutes: 18
  steps:
    - minutes: 5
      text: >-
        Microwave {12 oz frozen-broccoli} in a covered bowl for 3–4 minutes, until thawed and warm but still
        firm. Drain it well.
    - minutes: 11
      text: >-
        <prepareProtein> Toss with {2 tsp cornstarch}. Above 4 servings, divide all the ingredients into
        batches from here on. Heat {1 1/2 tbsp vegetable-oil} in a large skillet over medium-high heat and
        sear the <protein>, one layer at a time, for <doneness>.
    - minutes: 3
      text: >-
        With all the <protein> in the pan, stir in {2 tsp ginger-garlic-paste}, then the broccoli,
        {1/2 cup beef-and-broccoli-sauce} and {2 tbsp water}. Simmer 2 minutes, until the broccoli is hot and
        coated.
    - minutes: 2
      text: Heat {2 cup microwave-rice} for about 90 seconds per pouch, until steaming, and serve alongside.

scratch:
  totalMinutes: 40
  activeMinutes: 30
  steps:
    - section: Marinate and start the rice
      minutes: 7
      text: >-
        <prepareProtein> Work in <marinade> and refrigerate while the rice cooks. This is what gives the
        <protein> a restaurant texture.
    - minutes: 23
      text: >-
        Rinse {1 cup white-rice} and bring it to a boil in a saucepan with {1 1/2 cup water}. Cover and cook
        over low heat for 17 minutes, until the water is absorbed. Keep it covered, off the heat. Start the
        next step as soon as the lid is on.
    - section: Mix the brown sauce
      minutes: 8
      text: >-
        Whisk {1/2 cup chicken-broth}, {2 tbsp oyster-sauce}, {1 tbsp soy-sauce}, {1 tbsp shaoxing-wine},
        {2 tsp brown-sugar}, {2 tsp cornstarch}, {1 tsp sesame-oil} and {1/8 tsp white-pepper}. Mince
        {3 clove garlic} and {1 tsp ginger}, and cut {12 oz broccoli} into bite-size florets.
    - section: Stir-fry
      minutes: 5
      text: >-
        Bring ½ inch of water to a boil in a wok or large skillet. Add the broccoli, cover and steam 2
        minutes, until bright green and barely tender. Drain it and dry the pan.
    - minutes: 7
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat
        {1 1/2 tbsp vegetable-oil} in the pan over high heat until it shimmers. Sear the <protein>, one layer
        at a time, for <doneness>. Move to a plate.
    - minutes: 3
      text: >-
        Lower the heat to medium. Cook the garlic and ginger in {1 tsp vegetable-oil} for 20 seconds. Stir the
        sauce, add it and simmer 1 minute, until it coats a spoon. Toss in the broccoli and the <protein>,
        juices included, and serve with the rice.
