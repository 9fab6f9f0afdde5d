title: Jalapeño Chicken
impliedWords: [spicy, hot, crispy, stir-fried, pepper]
dishCategory: glazed-chicken
servings: 2

easy:
  totalMinutes: 28
  activeMinutes: 13
  steps:
    - minutes: 22
      text: >-
        Heat the oven to 425°F. Bake {12 oz frozen-popcorn-chicken}, well spaced on a sheet pan, for 14–16
        minutes, until crunchy and 165°F inside.
    - minutes: 8
      text: >-
        Meanwhile, slice {3 jalapeno} into rings, shaking out the seeds for less heat, and dice {1/2 onion}.
        Heat {1 tbsp vegetable-oil} in a large skillet over medium-high heat and stir-fry them 3 minutes,
        until blistered. Turn off the heat.
    - minutes: 4
      text: >-
        Heat {2 cup microwave-rice} for about 90 seconds per pouch. Add {1/3 cup garlic-stir-fry-sauce},
        {1/2 tsp black-pepper} and the chicken to the skillet and toss over medium heat for 1 minute, until
        sticky. Serve with the rice.

scratch:
  totalMinutes: 40
  activeMinutes: 35
  steps:
    - section: Marinate and start the rice
      minutes: 6
      text: >-
        Cut {12 oz chicken-thighs} into ¾-inch pieces. Mix with {2 tsp soy-sauce}, {1 tbsp shaoxing-wine} and
        {1/4 tsp white-pepper}, and refrigerate.
    - minutes: 23
      text: >-
        Rinse {1 cup white-rice} and bring it to a boil in a saucepan with {1 1/2 cup water}. Cover and cook
        over low heat for 17 minutes, until the water is absorbed. Set it aside, covered. Start the next step
        as soon as the lid is on.
    - section: Prepare the sauce and jalapeños
      minutes: 8
      text: >-
        Mix {1 tbsp soy-sauce}, {1 tbsp oyster-sauce}, {2 tbsp brown-sugar}, {2 tsp rice-vinegar},
        {1/2 tsp black-pepper} and {3 tbsp water}. Dice {1/2 onion}, chop {4 clove garlic} and slice
        {3 jalapeno} into rings, shaking out the seeds for less heat.
    - section: Fry and glaze
      minutes: 12
      text: >-
        Toss the chicken with {1/3 cup cornstarch} until the pieces are dry and separate. Pour oil ¼ inch deep
        into a deep, heavy skillet (the list counts only the {1/4 cup vegetable-oil} that frying absorbs).
        Heat the oil over medium-high heat until a piece sizzles on contact. Fry in uncrowded batches for 3
        minutes per side, until crisp and 165°F inside. Drain on paper towels.
    - minutes: 4
      text: >-
        Spoon off all but a film of oil and turn on the exhaust fan. Above 4 servings, divide all the
        ingredients into batches from here on. Stir-fry the jalapeños and onion over medium-high heat for 2
        minutes, until blistered, then the garlic for 20 seconds.
    - minutes: 2
      text: >-
        Pour in the sauce and boil 30–60 seconds, until syrupy. Toss in the chicken until the pan is nearly
        dry, and serve with the rice.
