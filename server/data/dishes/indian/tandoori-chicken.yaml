title: Tandoori Chicken
aliases: [Tanduri Chicken, Chicken Tandoor]
impliedWords: [grilled, roasted, bone-in, legs, drumsticks, spicy]
dishCategory: grilled-chicken
servings: 2

easy:
  totalMinutes: 55
  activeMinutes: 12
  steps:
    - minutes: 5
      text: >-
        Heat the oven to 450°F. Pull the skin off {6 chicken-drumsticks}, gripping it with a paper towel, and
        cut two deep slashes in each.
    - minutes: 12
      text: >-
        Mix {1/4 cup tandoori-paste}, {1/3 cup greek-yogurt} and {1 tbsp vegetable-oil} and rub it into the
        chicken. Space the pieces on a foil-lined sheet pan and leave 10 minutes while the oven heats. Wash
        your hands, the knife and the board.
    - minutes: 34
      text: >-
        Roast at 450°F for 25–30 minutes, turning once, until at least 175°F near the bone. Broil on high 2–3
        minutes, until charred in spots.
    - minutes: 3
      text: >-
        Thinly slice {1/4 red-onion} and scatter it on top. Squeeze {1/2 lemon} over everything and serve with
        {1/4 cup mint-chutney}.

scratch:
  totalMinutes: 315
  activeMinutes: 30
  steps:
    - section: Marinate the chicken
      minutes: 8
      text: >-
        Pull the skin off {2 chicken-leg-quarters}, gripping it with a paper towel. Slash each to the bone in
        four places. Rub with the juice of {1/2 lemon}, {1 tsp kashmiri-chili-powder} and {1 tsp salt}.
    - minutes: 4
      text: >-
        Warm {2 tbsp vegetable-oil} in a small pan over low heat. Add {2 tsp kashmiri-chili-powder},
        {1 1/2 tsp garam-masala}, {1 tsp ground-coriander}, {1 tsp ground-cumin} and {1/4 tsp turmeric} and
        cook 1 minute, until the oil is deep red.
    - minutes: 245
      text: >-
        Stir the spiced oil into {1/2 cup greek-yogurt} with {2 tsp kasuri-methi}. Grate in {4 clove garlic}
        and {1/2 oz ginger}. Work it into the slashes, cover and refrigerate at least 4 hours, or overnight.
        Wash your hands, the knife and the board.
    - section: Roast the chicken
      minutes: 45
      text: >-
        Heat the oven to 450°F. Set the chicken on a wire rack over a foil-lined sheet pan, leaving only a
        thin coat of marinade. Roast 30–35 minutes, until the thickest part is at least 175°F near the bone.
    - minutes: 9
      text: >-
        Brush with {1 1/2 tbsp butter|melted butter} and broil on high, 5 inches from the heat, for 2–4
        minutes, until the edges blacken. Rest it 5 minutes.
    - section: Make the onion salad and serve
      minutes: 5
      text: >-
        Slice {1/2 red-onion} into thin rings, rinse them in cold water and toss with
        {2 tbsp cilantro|chopped cilantro}. Pile the chicken on top, sprinkle with {1/2 tsp chaat-masala} and
        serve with {1/2 lemon} in wedges.
