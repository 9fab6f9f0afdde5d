title: Bibimbap
impliedWords: [rice, bowl, egg, vegetables, gochujang]
dishCategory: bibimbap
servings: 2

fragments:
  easySide: '{1/2 cup kimchi}'

variants:
  beef:
    title: Beef Bibimbap
    keywords: [beef, bulgogi, steak]
    fragments:
      topping: beef
      easyTopping: Add {8 oz ground-beef} and cook 5 minutes, breaking it up, until browned and 160°F. Spoon off the fat.
      prepareTopping: Cut {8 oz sirloin-steak} across the grain into thin strips.
      doneness: 3 minutes, until browned and at least 145°F
  chicken:
    title: Chicken Bibimbap
    fragments:
      topping: chicken
      easyTopping: Add {8 oz ground-chicken} and cook 5–6 minutes, breaking it up, until 165°F.
      prepareTopping: Cut {8 oz chicken-thighs} into thin strips.
      doneness: 5 minutes, until browned and 165°F inside
  tofu:
    title: Tofu Bibimbap
    dishCategory: tofu-bibimbap
    keywords: [tofu, vegetable]
    fragments:
      topping: tofu
      # Most kimchi contains fish sauce.
      easySide: '{1/2 cup pickled-daikon-and-carrot}'
      easyTopping: Add {7 oz baked-tofu}, diced, and cook 4 minutes, turning, until browned.
      prepareTopping: Press {10 oz extra-firm-tofu} dry and cut it into ½-inch batons.
      doneness: 5–6 minutes, until browned on both sides

easy:
  totalMinutes: 22
  activeMinutes: 22
  steps:
    - minutes: 7
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {2 tsp vegetable-oil} in
        a large nonstick skillet over medium-high heat. Stir-fry {1 cup matchstick-carrots} for 2 minutes,
        until pliable, and move to a plate. Cook {5 oz spinach} for 1–2 minutes, until wilted, and set it
        beside them. Season both with {2 tsp sesame-oil} and {1/4 tsp salt}.
    - minutes: 7
      text: >-
        Heat {1 tsp vegetable-oil} in the skillet over medium-high heat. <easyTopping> Stir in
        {3 tbsp bulgogi-sauce} and simmer 1 minute, until sticky. Move to the plate and wipe out the skillet.
    - minutes: 4
      text: >-
        Fry {2 egg} in {2 tsp vegetable-oil} over medium heat for 3 minutes, until the whites are set, or
        longer for firm yolks.
    - minutes: 4
      text: >-
        Heat {2 cup microwave-sticky-rice} for about 90 seconds per tray and divide it among bowls. Arrange
        the <topping>, carrots, spinach and <easySide> around the top with an egg in the middle. Add
        {1/4 cup gochujang-sauce} and {1 tsp sesame-seeds}, and mix well at the table.

scratch:
  totalMinutes: 55
  activeMinutes: 50
  steps:
    - section: Start the rice and <topping>
      minutes: 30
      text: >-
        Rinse {1 cup sushi-rice} and bring it to a boil in a saucepan with {1 1/4 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Leave it covered, off the heat.
    - minutes: 7
      text: >-
        Meanwhile, mince {3 clove garlic}. <prepareTopping> Mix the <topping> with half the garlic,
        {1 1/2 tbsp soy-sauce}, {2 tsp sugar} and {1 tsp sesame-oil}, and refrigerate.
    - section: Mix the sauce
      minutes: 3
      text: >-
        Stir {3 tbsp gochujang}, {1 tbsp water}, {2 tsp sugar}, {2 tsp sesame-oil} and {1 tsp rice-vinegar} until smooth.
    - section: Cook the vegetables
      minutes: 13
      text: >-
        Bring a pot of water to a boil. Boil {5 oz bean-sprouts} for 2 minutes, until translucent, and lift
        them out. Boil {6 oz spinach} for 30 seconds, until wilted, then rinse it cold and squeeze it dry.
        Keeping them apart, season the two with the remaining garlic, {2 tsp sesame-oil} and {1/4 tsp salt}.
    - minutes: 12
      text: >-
        Cut {1 carrot} and {1/2 zucchini} into matchsticks and slice the caps of {3 oz shiitake-mushrooms}.
        Above 4 servings, divide all the ingredients into batches from here on. Set a large nonstick skillet
        over medium-high heat. Sharing {1 tbsp vegetable-oil} and {1/4 tsp salt} among them, stir-fry each
        vegetable separately for 2 minutes, until just tender.
    - section: Finish the bowls
      minutes: 6
      text: >-
        Add {2 tsp vegetable-oil} and cook the <topping> in one layer over medium-high heat, turning, for
        <doneness>. Move to a plate and wipe out the skillet.
    - minutes: 4
      text: >-
        Fry {2 egg} in {2 tsp vegetable-oil} over medium heat for 3 minutes, until the whites are set, or
        longer for firm yolks.
    - minutes: 4
      text: >-
        Divide the rice among wide bowls. Arrange the vegetables and <topping> in wedges, set an egg in the
        center and sprinkle with {2 tsp sesame-seeds}. Add sauce to taste and mix everything together before
        eating.
