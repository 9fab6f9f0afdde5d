title: Chicken Noodle Soup
impliedWords: [hearty, bowl]
dishCategory: clear-soup
servings: 4

easy:
  totalMinutes: 28
  activeMinutes: 15
  steps:
    - minutes: 6
      text: >-
        Melt {2 tbsp butter} in a pot over medium-high heat. Add {12 oz frozen-mirepoix} and cook 5 minutes, until thawed and the pot is nearly dry.
    - minutes: 11
      text: >-
        Add {8 cup chicken-broth}, {1/2 tsp dried-thyme}, {1/2 tsp garlic-powder} and {1/4 tsp black-pepper}. Cover, bring to a boil and simmer 3 minutes, until the vegetables are nearly tender.
    - minutes: 7
      text: >-
        Add {6 oz egg-noodles} and boil gently for 6 minutes, until barely tender. Meanwhile, shred {12 oz rotisserie-chicken}, without skin or bones.
    - minutes: 3
      text: >-
        Add the chicken and simmer 2 minutes, until hot. Stir in the juice of {1/2 lemon} and taste; add up to {1/2 tsp salt} if it needs it.

scratch:
  totalMinutes: 120
  activeMinutes: 35
  steps:
    - section: Make the broth
      minutes: 10
      text: >-
        Heat {2 tsp vegetable-oil} over medium-high heat in a deep pot that fits the chicken snugly. Brown {2 lb bone-in-chicken-thighs} skin side down, in batches if needed, for 7–8 minutes, until golden. Spoon off most of the fat.
    - minutes: 40
      text: >-
        Add {10 cup water}, {1 onion} in chunks, {4 clove garlic}, smashed, {2 bay-leaf} and {2 tsp salt}. Bring to a boil and skim off the foam. Simmer, partly covered, over low heat for 25–30 minutes, until the chicken is tender and at least 175°F.
    - minutes: 42
      text: >-
        Lift out the chicken and cool it 10 minutes. Shred the meat and refrigerate it. Return the skin and bones to the pot and simmer 30 minutes more, until the broth tastes rich, adding water to keep them covered. Strain it into a large bowl, skim off most of the fat and wipe out the pot.
    - section: Finish the soup
      minutes: 6
      text: While the bones simmer, chop {1/2 onion} and slice {3 carrot} and {3 stalk celery} ¼ inch thick.
    - minutes: 14
      text: >-
        Melt {1 tbsp butter} in the pot over medium heat. Cook the vegetables with {1/2 tsp dried-thyme} for 5 minutes, until the onion is soft. Pour in the broth and simmer 5 minutes, until the carrot is nearly tender.
    - minutes: 11
      text: >-
        Add {6 oz egg-noodles} and boil gently for 6 minutes, until barely tender. Add the chicken and simmer 2 minutes, until hot.
    - minutes: 3
      text: >-
        Stir in {2 tbsp parsley|chopped parsley}, the juice of {1/2 lemon} and {1/2 tsp black-pepper}. Taste, and add up to {1 tsp salt}.
