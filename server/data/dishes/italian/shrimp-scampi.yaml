title: Shrimp Scampi
impliedWords: [linguine, pasta, garlic, lemon, butter, white wine, sauce]
dishCategory: shrimp-pasta
servings: 2

easy:
  totalMinutes: 22
  activeMinutes: 12
  steps:
    - minutes: 19
      text: >-
        Bring a large pot of water to a boil with {2 tsp salt}. Boil {6 oz linguine} for 9 minutes, until
        tender with a firm center. Scoop out {1/2 cup pasta water} and drain.
    - minutes: 5
      text: >-
        When the pasta is nearly done, pat {12 oz shrimp|peeled large shrimp} dry and sprinkle with
        {1/4 tsp salt}. Melt {2 tbsp garlic-butter} with {1/4 tsp red-pepper-flakes} in a large skillet over
        medium heat. Cook the shrimp in one layer for 2 minutes per side, until pink and opaque.
    - minutes: 3
      text: >-
        Add the linguine, {2 tbsp garlic-butter}, the juice of {1/2 lemon} and half the pasta water. Use the
        pasta pot if the skillet is too small. Toss over low heat for 1 minute, until glossy, adding more of
        the water if it looks dry. Serve with {1/2 lemon} in wedges.

scratch:
  totalMinutes: 35
  activeMinutes: 30
  steps:
    - section: Prepare the shrimp
      minutes: 12
      text: >-
        Mince {6 clove garlic}. Peel and devein {12 oz shrimp}, pat them dry and toss them with a third of the
        garlic, {1 tbsp olive-oil} and {1/4 tsp salt}. Refrigerate while the water heats.
    - section: Boil the linguine
      minutes: 19
      text: >-
        Bring a large pot of water to a boil with {2 tsp salt}. Boil {6 oz linguine} for 9 minutes, until
        tender with a firm center. Scoop out {1/2 cup pasta water} and drain.
    - section: Make the scampi
      minutes: 4
      text: >-
        While the pasta boils, heat {1 tbsp olive-oil} in a large skillet over medium-high heat. Cook the
        shrimp in one layer, in batches if needed, for 1–2 minutes per side, until pink and opaque. Move them
        to a plate.
    - minutes: 5
      text: >-
        Cook the remaining garlic and {1/4 tsp red-pepper-flakes} in {1 tbsp butter} in the skillet over
        medium-low heat for 1 minute, until pale gold. Add {1/2 cup white-wine} and boil 2–3 minutes, until
        reduced by half.
    - minutes: 3
      text: >-
        Over low heat, swirl in {3 tbsp butter|cold butter} and the grated zest and juice of {1/2 lemon}. Toss
        in the linguine, the shrimp and {3 tbsp parsley|chopped parsley} for 1 minute, adding pasta water
        until the sauce is glossy and clings. Use the pasta pot if the skillet is too small.
