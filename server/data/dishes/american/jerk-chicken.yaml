title: Jerk Chicken
impliedWords: [Jamaican, Caribbean, island, spicy, grilled, roasted, thighs, legs, dark meat, rice, peas]
dishCategory: grilled-chicken
servings: 4

easy:
  totalMinutes: 38
  activeMinutes: 18
  steps:
    - minutes: 19
      text: >-
        Stir {2 tbsp jerk-paste} with {1 tbsp vegetable-oil}, {1 tbsp soy-sauce} and {2 tsp brown-sugar} in a bowl; the paste is very hot, so use half for a milder dish. Turn {1 3/4 lb chicken-thighs} in it with tongs and leave 15 minutes. Heat the broiler with a rack 6 inches below it.
    - minutes: 16
      text: >-
        Lay the chicken flat on a rimmed, foil-lined sheet pan. Broil, one uncrowded pan at a time, for 6–7 minutes per side, until charred at the edges and at least 165°F inside.
    - minutes: 9
      text: >-
        Meanwhile, slice {4 scallion} and drain {15 oz kidney-beans}. Bring them to a simmer in a saucepan with {3/4 cup coconut-milk}, {1/2 tsp dried-thyme} and {1/4 tsp salt}. Crumble in {3 cup microwave-rice|ready-cooked white rice}, cover and cook over low heat for 4–5 minutes, stirring once, until hot and the liquid is absorbed.
    - minutes: 3
      text: Serve the chicken and its pan juices over the rice, with {1 lime} in wedges.

scratch:
  totalMinutes: 320
  activeMinutes: 35
  steps:
    - section: Make the jerk marinade
      minutes: 12
      text: >-
        Wearing gloves, stem {2 habanero} and scrape out the seeds. Blend with {6 scallion}, {4 clove garlic}, {1 tbsp ginger|chopped ginger}, {3 tbsp soy-sauce}, {2 tbsp vegetable-oil}, the juice of {1 lime}, {2 tbsp brown-sugar}, {1 tbsp allspice}, {2 tsp dried-thyme}, {1 tsp black-pepper}, {1/2 tsp ground-cinnamon} and {1 tsp salt} until smooth, and open the lid away from your face. If there is too little for the blades to catch, mince it all by hand.
    - minutes: 245
      text: >-
        Cut deep slashes in {4 bone-in-chicken-thighs} and {4 chicken-drumsticks}. Still in gloves, rub the marinade into the cuts and under the skin. Cover and refrigerate 4 hours, or up to 24 hours. Wash the board and knife.
    - section: Roast the chicken
      minutes: 52
      text: >-
        Heat the oven to 400°F. Set the chicken skin side up on a rack in a foil-lined sheet pan, using more pans if needed, and discard the leftover marinade. Roast 40–45 minutes, until dark brown and 175°F beside the bone.
    - section: Make the rice and peas
      minutes: 8
      text: >-
        Meanwhile, rinse {1 1/3 cup white-rice} and drain {15 oz kidney-beans}. Put them in a saucepan with {1 cup coconut-milk}, {1 1/3 cup water}, {2 scallion}, sliced, {1/2 tsp dried-thyme}, {1/4 tsp allspice} and {3/4 tsp salt}.
    - minutes: 32
      text: >-
        Bring to a boil, stir once, cover and cook over low heat for 18 minutes, until the liquid is absorbed. Check a small batch early, and add a splash of water if it is dry before it is tender. Leave it covered off the heat for 10 minutes.
    - section: Char and serve
      minutes: 9
      text: >-
        Broil the chicken 6 inches from the heat for 2–3 minutes, watching closely, until blackened in spots. Rest it 5 minutes. Fluff the rice and serve with the chicken and {1 lime} in wedges.
