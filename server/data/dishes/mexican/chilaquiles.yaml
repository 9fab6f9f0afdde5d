title: Chilaquiles
impliedWords: [fried egg, huevo, crema, queso, cheese, breakfast, salsa, sauce]
dishCategory: cheese-nachos
servings: 2

variants:
  rojos:
    title: Chilaquiles Rojos
    keywords: [rojos, red]
    fragments:
      easySauce: '{1 cup red-enchilada-sauce} and {1/2 cup salsa}'
      vegetables: Stem and seed {3 guajillo-chile}. Put them in a saucepan with {4 roma-tomato}
      herb: '{1/2 tsp dried-oregano}'
  verdes:
    title: Chilaquiles Verdes
    keywords: [verdes, green]
    fragments:
      easySauce: '{1 1/4 cup salsa-verde} and {1/3 cup water}'
      vegetables: >-
        Husk and rinse {12 oz tomatillo|tomatillos}. Put them in a saucepan with {1 serrano}, stemmed
      herb: '{1/2 cup cilantro}'

easy:
  totalMinutes: 15
  activeMinutes: 15
  steps:
    - minutes: 5
      text: >-
        Heat {1 tbsp vegetable-oil} in a large nonstick skillet over medium heat. Crack in {4 egg}, in batches
        if needed. Cover and cook 3–4 minutes, until the whites are firm and the yolks have thickened. Slide
        them onto a plate.
    - minutes: 3
      text: >-
        Pour <easySauce> into the skillet. Simmer over medium heat for 2–3 minutes, until bubbling all over.
    - minutes: 2
      text: >-
        Fold in {5 oz tortilla-chips|thick tortilla chips} and cook over medium heat for 1 minute, until
        coated and softening at the edges but still crunchy in the middle.
    - minutes: 3
      text: >-
        Spoon onto plates at once. Top with the eggs, {3 tbsp crema}, {2 oz queso-fresco}, crumbled, and
        {1/4 red-onion}, thinly sliced.

scratch:
  totalMinutes: 50
  activeMinutes: 40
  steps:
    - section: Make the salsa
      minutes: 14
      text: >-
        <vegetables>, {1/4 white-onion}, {2 clove garlic} and water to cover. Simmer over medium heat for 8–10
        minutes, until soft. Drain and cool a few minutes.
    - minutes: 3
      text: >-
        Blend them with {3/4 cup vegetable-broth}, <herb> and {1/2 tsp salt} until very smooth, with the lid
        vented and covered by a towel.
    - section: Fry the chips
      minutes: 8
      text: >-
        Cut {10 corn-tortilla} into sixths. Pour oil 1 inch deep into a heavy pot with tall sides (the list
        counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to
        350°F on a thermometer.
    - minutes: 10
      text: >-
        Fry a handful at a time at 350°F for 2–3 minutes, turning, until golden and the bubbling has almost
        stopped. Lift them onto paper towels and turn off the burner.
    - section: Finish in the skillet
      minutes: 5
      text: >-
        Heat {1 tbsp vegetable-oil} in a large nonstick skillet over medium heat. Crack in {4 egg}, in batches
        if needed. Cover and cook 3–4 minutes, until the whites are firm and the yolks have thickened. Slide
        them onto a plate and cover.
    - minutes: 6
      text: >-
        Pour the salsa into the skillet; it will spatter. Simmer over medium heat for 4–5 minutes, until it
        coats a spoon. Fold in the chips for 1 minute, until softening at the edges.
    - minutes: 3
      text: >-
        Spoon onto plates at once. Top with the eggs, {3 tbsp crema}, {2 oz queso-fresco}, crumbled, and
        {1/4 white-onion}, thinly sliced.
