title: Sweet and Sour Chicken
impliedWords: [crispy, fried, pineapple, sauce, Cantonese, Hong Kong, bowl]
dishCategory: glazed-chicken
servings: 2

variants:
  chicken:
    title: Sweet and Sour Chicken
    impliedWords: [breast, white meat, balls]
    fragments:
      protein: chicken
      easyMinutes: 22
      easyProtein: >-
        Heat the oven to 425°F. Bake {12 oz frozen-popcorn-chicken} in one layer on a sheet pan for 14–16
        minutes, until crunchy and 165°F inside. Do the next steps while it bakes.
      prepareProtein: Cut {12 oz chicken-breast} into 1-inch cubes.
      doneness: 5–6 minutes, until golden and 165°F inside
  pork:
    title: Sweet and Sour Pork
    aliases: [Gu Lao Rou]
    easy: { totalMinutes: 30, activeMinutes: 28 }
    fragments:
      protein: pork
      easyMinutes: 13
      easyProtein: >-
        Cut {12 oz pork-tenderloin} into ¾-inch cubes and toss with {1/4 tsp salt} and {3 tbsp cornstarch}.
        Heat {3 tbsp vegetable-oil} in a large skillet over medium-high heat and fry one layer at a time for
        6–7 minutes, turning, until crisp and 145°F inside. Move to a plate and wipe out the skillet.
      prepareProtein: Trim {12 oz pork-shoulder} of hard fat and cut it into ¾-inch cubes.
      doneness: 5–6 minutes, until deep gold and at least 145°F inside
  shrimp:
    title: Sweet and Sour Shrimp
    fragments:
      protein: shrimp
      easyMinutes: 21
      easyProtein: >-
        Heat the oven to 425°F. Bake {12 oz frozen-tempura-shrimp} in one layer on a sheet pan for 12–14
        minutes, until crunchy and opaque inside. Do the next steps while they bake.
      prepareProtein: Peel and devein {12 oz shrimp}, leaving the tails on, and pat them dry.
      doneness: 3 minutes, until golden and opaque inside

easy:
  totalMinutes: 25
  activeMinutes: 15
  steps:
    - minutes: <easyMinutes>
      text: <easyProtein>
    - minutes: 8
      text: >-
        Cut {1 green-bell-pepper} and {1/2 onion} into 1-inch squares. Above 4 servings, divide all the
        ingredients into batches from here on. Heat {2 tsp vegetable-oil} in a large skillet over medium-high
        heat and stir-fry them 3 minutes, until blistered but still crunchy.
    - minutes: 3
      text: >-
        Add {3/4 cup pineapple-chunks}, drained, {2/3 cup sweet-and-sour-sauce} and {1 tsp soy-sauce}. Simmer
        1–2 minutes, until the pineapple is hot, then turn off the heat.
    - minutes: 3
      text: >-
        Heat {2 cup microwave-rice} for about 90 seconds per pouch, until steaming. Fold the <protein> into
        the sauce at the last moment and serve with the rice.

scratch:
  totalMinutes: 50
  activeMinutes: 45
  steps:
    - section: Start the rice
      minutes: 23
      text: >-
        Bring {1 cup white-rice}, rinsed, and {1 1/2 cup water} to a boil in a saucepan. Cover and cook over
        low heat for 17 minutes, until the water is absorbed, then set it aside with the lid on. Start the
        next step as soon as the lid is on.
    - section: Mix the sweet and sour sauce
      minutes: 8
      text: >-
        Drain {3/4 cup pineapple-chunks}, saving the juice. Whisk {1/3 cup ~of the juice} with
        {3 tbsp ketchup}, {3 tbsp white-vinegar}, {3 tbsp sugar}, {2 tsp soy-sauce} and {2 tsp cornstarch}.
        Cut {1 green-bell-pepper} and {1/2 onion} into 1-inch squares.
    - section: Batter and fry
      minutes: 5
      text: >-
        <prepareProtein> Toss with {1/2 tsp salt}, {1/4 tsp garlic-powder} and {1 tbsp cornstarch}.
    - minutes: 3
      text: >-
        For the batter, whisk {1/2 cup flour}, {1/4 cup cornstarch}, {1 tsp baking-powder},
        {2 tsp vegetable-oil} and {1/2 cup cold water} until smooth and thick enough to coat a finger.
    - minutes: 19
      text: >-
        Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the
        {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 350°F on a
        thermometer. Dip the pieces in the batter, let the excess drip off and slip them into the oil singly.
        Fry in uncrowded batches, turning, for <doneness>. Drain on a rack.
    - section: Finish
      minutes: 4
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {2 tsp vegetable-oil} in
        a wok or large skillet over high heat. Stir-fry the bell pepper and onion for 2 minutes, until
        blistered but still crunchy.
    - minutes: 4
      text: >-
        Stir the sauce and add it with the pineapple. Simmer over medium heat for 1–2 minutes, until clear,
        red and thick. Fold in the <protein>, or pour the sauce over at the table for more crunch. Serve with
        the rice.
