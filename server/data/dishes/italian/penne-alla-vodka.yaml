title: Penne alla Vodka
aliases: [Vodka Pasta, Rigatoni alla Vodka]
impliedWords: [pasta, sauce, creamy, tomato, pink, spicy]
dishCategory: penne
servings: 2

variants:
  plain:
    title: Penne alla Vodka
    keywords: []
    fragments:
      easyChicken: ''
      cookChicken: ''
      addChicken: ''
  chicken:
    title: Penne alla Vodka with Chicken
    impliedWords: [grilled]
    scratch: { totalMinutes: 42, activeMinutes: 38 }
    fragments:
      easyChicken: Add {6 oz grilled-chicken-strips}, chopped.
      cookChicken: >-
        Cut {8 oz chicken-breast} into bite-size pieces and sprinkle with {1/4 tsp salt}. Cook in
        {1 tbsp olive-oil} in a large skillet over medium-high heat for 5–6 minutes, until golden and 165°F
        inside. Move to a plate and keep the skillet for the sauce.
      addChicken: Return the chicken to the skillet.

easy:
  totalMinutes: 23
  activeMinutes: 10
  steps:
    - minutes: 20
      text: >-
        Bring a large pot of water to a boil with {2 tsp salt}. Boil {8 oz penne} for 10 minutes, until tender
        with a firm center. Scoop out {1/3 cup pasta water} and drain.
    - minutes: 6
      text: >-
        Meanwhile, melt {1 tbsp butter} with {1/4 tsp red-pepper-flakes} in a large skillet over medium heat.
        <easyChicken> Pour in {1 1/2 cup vodka-sauce} and simmer over low heat for 4 minutes, until hot
        throughout.
    - minutes: 3
      text: >-
        Toss in the penne and {1/3 cup parmesan|grated Parmesan}, adding pasta water by the spoonful until the
        sauce is glossy and clings. Use the pasta pot if the skillet is too small.

scratch:
  totalMinutes: 35
  activeMinutes: 30
  steps:
    - section: Get ready
      minutes: 5
      text: >-
        Put a large pot of water on to boil with {2 tsp salt}. Very finely chop {1/2 onion} and
        {2 clove garlic}, and grate {1 1/2 oz parmesan}.
    - minutes: 8
      text: <cookChicken>
    - section: Make the vodka sauce
      minutes: 10
      text: >-
        Cook the onion and garlic in {1 tbsp olive-oil} in a large skillet over medium heat for 5 minutes,
        until soft. Add {1/3 cup tomato-paste} and {1/4 tsp red-pepper-flakes} and stir 3–4 minutes, until
        brick red and starting to stick.
    - minutes: 5
      text: >-
        Turn off the burner so that the alcohol cannot flare, and stir in {3 tbsp vodka}. Simmer over low heat
        for 2 minutes, until the sharp smell fades. Stir in {1/2 cup heavy-cream} and {1/4 tsp salt} and take
        it off the heat.
    - section: Finish the pasta
      minutes: 11
      text: >-
        Boil {8 oz penne} for 10 minutes, until tender with a firm center. Scoop out {3/4 cup pasta water} and
        drain.
    - minutes: 3
      text: >-
        <addChicken> Add the penne, {1 tbsp butter} and half the pasta water to the sauce. Use the pasta pot
        if the skillet is too small. Toss over medium-low heat for 1–2 minutes, adding the Parmesan and more
        of the water, until glossy. Tear {2 tbsp basil|basil leaves} on top.
