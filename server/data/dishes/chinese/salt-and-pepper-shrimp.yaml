title: Salt and Pepper Shrimp
impliedWords: [crispy, fried, spicy, Cantonese]
dishCategory: fried-shrimp
servings: 2

easy:
  totalMinutes: 25
  activeMinutes: 12
  steps:
    - minutes: 21
      text: >-
        Heat the oven to 425°F. Bake {12 oz frozen-tempura-shrimp} on a sheet pan for 12–14 minutes, turning
        once, until very crisp and opaque inside.
    - minutes: 7
      text: >-
        Meanwhile, thinly slice {1 jalapeno} and {3 scallion} and chop {4 clove garlic}. Fry them in
        {1 tbsp vegetable-oil} in a large skillet over medium heat for 2 minutes, until the garlic is pale
        gold. Turn off the heat.
    - minutes: 4
      text: >-
        Heat {2 cup microwave-jasmine-rice} for about 90 seconds per pouch. Toss the shrimp in the skillet
        with {1/2 tsp white-pepper}, {1/8 tsp five-spice} and {1/8 tsp salt}, and serve with the rice.

scratch:
  totalMinutes: 38
  activeMinutes: 33
  steps:
    - section: Start the rice
      minutes: 22
      text: >-
        Rinse {1 cup jasmine-rice} and bring it to a boil in a saucepan with {1 1/3 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Keep it covered, off the heat. Start the
        next step as soon as the lid is on.
    - section: Make the seasoning
      minutes: 4
      text: >-
        Toast {1/2 tsp sichuan-peppercorns} in a large dry skillet over medium heat for 1–2 minutes, until
        fragrant. Crush them finely and mix with {1/2 tsp salt}, {1/2 tsp white-pepper} and {1/4 tsp sugar}.
    - minutes: 4
      text: Thinly slice {1 jalapeno} and {3 scallion}, and chop {5 clove garlic}.
    - section: Fry and toss
      minutes: 8
      text: >-
        Peel and devein {12 oz shrimp}, leaving the tails on, and blot them until barely damp. Toss with half
        the seasoning, then with {1/3 cup cornstarch}, and shake off the excess.
    - minutes: 13
      text: >-
        Pour oil 1 inch deep into a heavy pot, filling it no more than halfway (the list counts only the
        {3 tbsp vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 375°F on a
        thermometer. Fry the shrimp in small batches for 2 minutes, until crisp and opaque. Drain on a rack.
    - minutes: 3
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Fry the garlic, jalapeño and
        scallions in {1 tbsp vegetable-oil} in the skillet over medium heat for 2 minutes, until the garlic is
        pale gold. Toss in the shrimp with the remaining seasoning and serve at once with the rice.
