title: Lemon Chicken
aliases: [Chicken with Lemon Sauce]
impliedWords: [crispy, fried, honey, Cantonese, breast]
dishCategory: cutlet
servings: 2

easy:
  totalMinutes: 35
  activeMinutes: 10
  steps:
    - minutes: 30
      text: >-
        Heat the oven to 400°F. Bake {12 oz frozen-chicken-fillet|frozen breaded chicken fillets} on a sheet
        pan for 20–24 minutes, turning once, until crisp and 165°F inside.
    - minutes: 5
      text: >-
        Meanwhile, cut {1/2 lemon} into thin half-moons and squeeze the juice of {1/2 lemon} into a saucepan.
        Add {1/2 cup lemon-sauce} and simmer over medium heat for 1–2 minutes, until hot and pourable. Stir in
        the slices off the heat.
    - minutes: 4
      text: >-
        Heat {2 cup microwave-jasmine-rice} for about 90 seconds per pouch, until steaming. Cut the chicken
        crosswise into strips, lay it beside the rice and spoon the sauce down the middle. Sprinkle with
        {1 tsp sesame-seeds}.

scratch:
  totalMinutes: 45
  activeMinutes: 40
  steps:
    - section: Marinate and start the rice
      minutes: 7
      text: >-
        Slice {12 oz chicken-breast} horizontally into cutlets and pound them to an even ½ inch. Rub with
        {2 tsp soy-sauce}, {1 tbsp shaoxing-wine}, {1/4 tsp salt} and {1/8 tsp white-pepper} and refrigerate.
        Wash your hands, the knife and the board.
    - minutes: 22
      text: >-
        Rinse {1 cup jasmine-rice} and bring it to a boil with {1 1/3 cup water} in a saucepan. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Keep it covered, off the heat. Start the
        next step as soon as the lid is on.
    - section: Make the lemon sauce
      minutes: 6
      text: >-
        Grate the zest of {1 lemon} and set it aside. Squeeze the juice into another saucepan and whisk in
        {1/2 cup chicken-broth}, {3 tbsp sugar}, {1 tbsp honey}, {1 tbsp cornstarch} and {1/8 tsp salt}. Drop
        in {2 slice ginger}.
    - minutes: 4
      text: >-
        Simmer over medium heat for 2–3 minutes, whisking, until the sauce turns clear and coats a spoon. Take
        it off the heat, discard the ginger and stir in the zest. Cover to keep it warm.
    - section: Fry the chicken
      minutes: 5
      text: >-
        Beat {1 egg} in a shallow dish. Mix {1/2 cup cornstarch} and {2 tbsp flour} in another. Dip the
        cutlets in the egg, press them into the cornstarch mixture and let them sit until the coating looks
        damp.
    - minutes: 15
      text: >-
        Pour oil ½ inch deep into a deep, heavy skillet (the list counts only the {1/4 cup vegetable-oil} that
        frying absorbs). Heat the oil over medium-high heat to 350°F, when a pinch of the coating sizzles at
        once. Fry the cutlets, in batches if they would touch, for 3–4 minutes per side, until pale gold,
        crisp and 165°F inside. Drain on a rack.
    - section: Serve
      minutes: 3
      text: >-
        Cut the chicken crosswise into strips and pour the warm sauce over it. Top with {1/2 lemon}, thinly
        sliced, and {1 tsp sesame-seeds}. Serve with the rice.
