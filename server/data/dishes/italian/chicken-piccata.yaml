title: Chicken Piccata
aliases: [Chicken Picatta, Chicken Picata]
impliedWords: [lemon, capers, butter, white wine, sauce, scaloppine, breast, pasta, angel hair]
dishCategory: cutlet
servings: 2

easy:
  totalMinutes: 22
  activeMinutes: 22
  steps:
    - minutes: 4
      text: >-
        Put a large pot of water on to boil with {2 tsp salt}. Pat {12 oz chicken-cutlet|chicken cutlets} dry
        and coat them in {3 tbsp flour} mixed with {1 tsp lemon-pepper-seasoning}.
    - minutes: 8
      text: >-
        Heat {1 1/2 tbsp olive-oil} in a large skillet over medium-high heat. Cook the chicken, in batches if
        needed, for 3 minutes per side, until golden and 165°F inside. Move it to a plate.
    - minutes: 5
      text: >-
        Add {3/4 cup chicken-broth} and {2 tbsp capers}, drained, and scrape up the browned bits. Boil 3
        minutes, until reduced by half. Off the heat, swirl in {2 tbsp garlic-butter|garlic butter} and the
        juice of {1/2 lemon}. Turn the chicken in the sauce and cover.
    - minutes: 5
      text: >-
        Boil {5 oz angel-hair} for 4 minutes, until just tender. Drain, toss with
        {1 tbsp garlic-butter|garlic butter} and top with the chicken and sauce.

scratch:
  totalMinutes: 38
  activeMinutes: 38
  steps:
    - section: Brown the chicken
      minutes: 5
      text: >-
        Mince {1 shallot} and {2 clove garlic}, chop {2 tbsp parsley} and squeeze {1 lemon} into a bowl. Set
        them beside the stove.
    - minutes: 7
      text: >-
        Slice {12 oz chicken-breast} horizontally into cutlets and pound them between sheets of plastic to ¼
        inch thick. Sprinkle with {1/4 tsp salt} and {1/4 tsp black-pepper}, coat in {3 tbsp flour} and shake
        off the excess.
    - minutes: 9
      text: >-
        Put a large pot of water on to boil with {2 tsp salt}. Heat {2 tbsp olive-oil} in a large skillet over
        medium-high heat. Cook the chicken, in batches if needed, for 2–3 minutes per side, until golden and
        165°F inside. Move it to a plate.
    - section: Make the lemon and caper sauce
      minutes: 8
      text: >-
        Cook the shallot and garlic in the skillet over medium heat for 1 minute, until fragrant. Off the
        heat, add {1/3 cup white-wine}, {3/4 cup chicken-broth} and {2 tbsp capers}, drained, and scrape up
        the browned bits. Boil 4–5 minutes, until reduced by half.
    - minutes: 3
      text: >-
        Over low heat, add half the lemon juice, then swirl in {3 tbsp butter|cold butter} a piece at a time,
        until glossy. Taste, and add more juice if you like it sharper. Turn the chicken in the sauce, cover
        and take it off the heat.
    - section: Serve
      minutes: 6
      text: >-
        Boil {5 oz angel-hair} for 4 minutes, until just tender. Drain and toss with {1 tbsp butter}. Top with
        the chicken, the sauce and the parsley.
