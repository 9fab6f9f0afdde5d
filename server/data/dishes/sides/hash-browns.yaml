title: Hash Browns
impliedWords: [crispy, golden, shredded, potatoes]
dishCategory: hash-browns
servings: 2

easy:
  totalMinutes: 18
  activeMinutes: 12
  makes: [potatoes]
  steps:
    - minutes: 2
      text: >-
        Break up any clumps in {12 oz frozen-hash-browns} and toss with {1/4 tsp salt}, {1/4 tsp onion-powder} and {1/8 tsp black-pepper}.
    - minutes: 9
      text: >-
        Coat a large nonstick skillet with oil before each batch, using {2 tbsp vegetable-oil} in all, and set it over medium-high heat. Press in the potatoes no more than ½ inch deep. Cook 6–7 minutes without stirring, until deep golden underneath.
    - minutes: 7
      text: >-
        Cut into quarters with a spatula and flip them. Slip {1 tbsp butter} into the gaps and cook over medium heat for 5–6 minutes, until crisp on the second side.

scratch:
  totalMinutes: 32
  activeMinutes: 26
  steps:
    - section: Prepare the potatoes
      minutes: 8
      text: >-
        Peel and coarsely grate {1 lb russet-potato|russet potatoes}. Swish the shreds in cold water, changing it until it stays clear, then drain.
    - minutes: 5
      text: >-
        Wring them hard in a clean towel, a few handfuls at a time; the drier they are, the crisper they get. Toss with {1/2 tsp salt}, {1/4 tsp onion-powder} and {1/8 tsp black-pepper}.
    - section: Fry the hash browns
      minutes: 11
      text: >-
        Coat a large nonstick skillet with oil before each batch, using {2 tbsp vegetable-oil} in all, and set it over medium heat. Scatter in the potatoes no more than ½ inch deep and press lightly. Cook 8–10 minutes without stirring, until deep golden underneath.
    - minutes: 8
      text: >-
        Cut into quarters with a spatula and flip them. Slip {1 tbsp butter} into the gaps and cook over medium heat for 6–7 minutes, until crisp outside and tender inside.
