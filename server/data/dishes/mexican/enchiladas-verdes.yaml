title: Enchiladas Verdes
aliases: [Enchiladas Suizas, Green Enchiladas, Tomatillo Enchiladas]
impliedWords: [shredded chicken, salsa verde, green sauce, green chile, tomatillo, creamy]
dishCategory: enchiladas-verdes
servings: 4

easy:
  totalMinutes: 35
  activeMinutes: 20
  steps:
    - minutes: 7
      text: >-
        Heat the oven to 400°F. Whisk {2 1/2 cup salsa-verde} with {1/2 cup sour-cream}. Shred
        {1 lb rotisserie-chicken} and toss it with {3/4 cup ~of this sauce}.
    - minutes: 3
      text: >-
        Brush {12 corn-tortilla} with {2 tbsp vegetable-oil}, stack them and wrap them in a damp paper towel.
        Microwave 1 minute, until they roll without cracking.
    - minutes: 7
      text: >-
        Roll the chicken in the tortillas and pack them seam side down in a baking dish, in one layer. Pour on
        the remaining sauce and cover with {6 oz mexican-cheese-blend}.
    - minutes: 18
      text: >-
        Bake at 400°F for 15–17 minutes, until bubbling and hot in the center. Top with {1/4 red-onion},
        thinly sliced, and {1/4 cup cilantro|chopped cilantro}.

scratch:
  totalMinutes: 80
  activeMinutes: 45
  steps:
    - section: Poach the chicken
      minutes: 28
      text: >-
        Put {1 1/4 lb chicken-breast} in a snug saucepan with {1/4 white-onion}, {1 bay-leaf}, {1 tsp salt}
        and water to cover. Bring to a boil, cover and simmer over low heat for 15–18 minutes, until 165°F
        inside. Lift out the chicken to cool and keep the broth.
    - section: Make the green sauce
      minutes: 16
      text: >-
        Meanwhile, husk and rinse {1 1/2 lb tomatillo|tomatillos}. Put them on a foil-lined pan with
        {2 serrano}, stemmed, {1/2 white-onion} and {3 clove garlic}, unpeeled. Broil 4 inches from the heat
        for 5–6 minutes per side, until soft and blackened in spots.
    - minutes: 4
      text: >-
        Peel the garlic. Blend the vegetables and their juices with {1 cup cilantro}, {3/4 cup ~of the broth},
        {1/2 tsp ground-cumin} and {3/4 tsp salt} until smooth, with the lid vented and covered by a towel.
    - minutes: 9
      text: >-
        Simmer the sauce in a saucepan over medium heat for 7–8 minutes, until it coats a spoon. Off the heat,
        stir in {1/3 cup crema}.
    - section: Roll and bake
      minutes: 5
      text: Heat the oven to 400°F. Shred the chicken and toss it with {3/4 cup ~of the sauce}.
    - minutes: 7
      text: >-
        Pour oil ¼ inch deep into a small skillet (the list counts only the {3 tbsp vegetable-oil} that frying
        absorbs). Heat the oil over medium heat until it shimmers. Fry {12 corn-tortilla}, one at a time, for
        10 seconds per side, until limp but not crisp. Stack them on paper towels.
    - minutes: 8
      text: >-
        Roll the chicken in the tortillas and pack them seam side down in a baking dish, in one layer. Pour on
        the remaining sauce and grate {6 oz monterey-jack} on top.
    - minutes: 16
      text: >-
        Bake at 400°F for 12–15 minutes, until bubbling and lightly browned. Drizzle with {3 tbsp crema} and
        top with {1/4 white-onion}, thinly sliced.
