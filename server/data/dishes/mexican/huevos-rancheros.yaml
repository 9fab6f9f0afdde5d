title: Huevos Rancheros
aliases: [Ranchero Eggs]
impliedWords: [breakfast, beans, tortillas]
dishCategory: huevos-rancheros
servings: 2

easy:
  totalMinutes: 12
  activeMinutes: 12
  steps:
    - minutes: 4
      text: >-
        Stir {1 cup refried-beans} with {2 tbsp water} in one bowl and put {1 cup salsa} in another. Cover and
        microwave each for 1–2 minutes, until bubbling at the edges.
    - minutes: 5
      text: >-
        Heat {1 tbsp vegetable-oil} in a large nonstick skillet over medium heat. Crack in {4 egg}, in batches
        if needed, and sprinkle with {1/8 tsp salt}. Cover and cook 3–4 minutes, until the whites are firm and
        the yolks have thickened.
    - minutes: 3
      text: >-
        Spread the beans on {4 tostada-shell} and slide an egg onto each. Spoon on the hot salsa and top with
        {1 oz queso-fresco}, crumbled, and {1 avocado}, sliced.

scratch:
  totalMinutes: 35
  activeMinutes: 35
  steps:
    - section: Make the ranchero sauce
      minutes: 9
      text: >-
        Finely chop {1/2 white-onion}, {1 jalapeno} and {2 clove garlic}. Cook them in {1 tbsp vegetable-oil}
        in a saucepan over medium heat for 4–5 minutes, until soft.
    - minutes: 13
      text: >-
        Add {14 oz fire-roasted-tomatoes}, {1/2 tsp dried-oregano} and {1/4 tsp salt}. Simmer over medium-low
        heat for 10–12 minutes, crushing the tomatoes with a masher, until thick enough to mound on a spoon.
    - section: Mash the beans
      minutes: 8
      text: >-
        Meanwhile, put {1 cup pinto-beans}, drained, in a small saucepan with {1 tbsp vegetable-oil},
        {1/3 cup water} and {1/4 tsp ground-cumin}. Simmer over medium heat for 5–6 minutes, mashing, until
        creamy. Cover.
    - section: Fry and assemble
      minutes: 6
      text: >-
        Heat {2 tbsp vegetable-oil} in a large nonstick skillet over medium-high heat. Fry {4 corn-tortilla},
        one at a time, for 30 seconds per side, until lightly crisp at the edges. Blot them and put them on
        plates.
    - minutes: 4
      text: >-
        Turn the heat to medium. Crack {4 egg} into the skillet, in batches if needed, and sprinkle with
        {1/8 tsp salt}. Cover and cook 3–4 minutes, until the whites are firm and the yolks have thickened.
    - minutes: 3
      text: >-
        Spread the beans on the tortillas and slide an egg onto each. Spoon on the sauce and top with
        {1 oz queso-fresco}, crumbled, {1 avocado}, sliced, and {2 tbsp cilantro|chopped cilantro}.
