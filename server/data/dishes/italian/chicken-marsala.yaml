title: Chicken Marsala
impliedWords: [mushrooms, wine sauce, scaloppine, breast, pasta, angel hair]
dishCategory: cutlet
servings: 2

easy:
  totalMinutes: 25
  activeMinutes: 22
  steps:
    - minutes: 10
      text: >-
        Put a large pot of water on to boil with {2 tsp salt}. Coat {12 oz chicken-cutlet|chicken cutlets} in
        {2 tbsp flour} mixed with {1/4 tsp salt} and {1/4 tsp black-pepper}. Cook in {1 1/2 tbsp olive-oil} in
        a large skillet over medium-high heat for 3 minutes per side, in batches if needed, until golden. Move
        to a plate.
    - minutes: 6
      text: >-
        Add {1 tbsp butter} and {6 oz mushrooms|sliced white mushrooms} to the skillet. Cook over medium-high
        heat for 5 minutes, until browned.
    - minutes: 5
      text: >-
        Pour in {1 cup marsala-sauce} and return the chicken. Simmer over medium-low heat for 3–4 minutes,
        until it is 165°F inside.
    - minutes: 5
      text: >-
        Meanwhile, boil {5 oz angel-hair} for 4 minutes, until just tender. Drain, toss with {1 tbsp butter}
        and top with the chicken and sauce.

scratch:
  totalMinutes: 42
  activeMinutes: 40
  steps:
    - section: Brown the chicken
      minutes: 9
      text: >-
        Slice {8 oz cremini-mushrooms} and mince {1 shallot} and {2 clove garlic}. Slice
        {12 oz chicken-breast} horizontally into cutlets and pound them between sheets of plastic to ¼ inch
        thick. Sprinkle with {1/2 tsp salt} and {1/4 tsp black-pepper} and coat in {3 tbsp flour}.
    - minutes: 8
      text: >-
        Put a large pot of water on to boil with {2 tsp salt}. Heat {2 tbsp olive-oil} in a large skillet over
        medium-high heat. Cook the chicken, in batches if needed, for 2–3 minutes per side, until golden. Move
        it to a plate.
    - section: Make the Marsala sauce
      minutes: 9
      text: >-
        Add {1 tbsp butter} and the mushrooms to the skillet. Cook over medium-high heat for 6–7 minutes,
        until their liquid is gone and they brown. Stir in the shallot and garlic for 1 minute.
    - minutes: 8
      text: >-
        Off the heat, pour in {2/3 cup marsala} and {2/3 cup chicken-broth} and scrape up the browned bits.
        Boil over medium-high heat for 6–7 minutes, until reduced by half.
    - minutes: 4
      text: >-
        Stir in {3 tbsp heavy-cream} and return the chicken with its juices. Simmer over medium-low heat for 3
        minutes, turning once, until the sauce coats a spoon and the chicken is 165°F inside.
    - section: Serve
      minutes: 5
      text: >-
        Meanwhile, boil {5 oz angel-hair} for 4 minutes, until just tender. Drain and toss with
        {1 tbsp butter}. Top with the chicken, the sauce and {1 tbsp parsley|chopped parsley}.
