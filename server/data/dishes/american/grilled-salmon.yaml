title: Grilled Salmon
aliases: [Pan-Seared Salmon]
impliedWords: [Atlantic, fillet, filet, lemon, garlic, butter, herb, rice, pilaf, broccoli, vegetables]
dishCategory: salmon
servings: 2

easy:
  totalMinutes: 20
  activeMinutes: 20
  steps:
    - minutes: 3
      text: >-
        Pat {2 salmon} very dry. Rub with {2 tsp olive-oil} and sprinkle with {1 tsp lemon-pepper-seasoning}.
    - minutes: 11
      text: >-
        Heat a nonstick grill pan or skillet over medium-high heat. Cook the salmon skin side up, in batches if needed, for 4 minutes, until browned. Turn, lower the heat to medium and cook 4–5 minutes more, until it flakes and is 145°F inside.
    - minutes: 7
      text: >-
        Meanwhile, microwave {8 oz frozen-broccoli} in a covered bowl with {1 tbsp water} for 2 minutes at a time, until hot and just tender. Drain. Microwave {1 1/2 cup microwave-rice|ready-cooked white rice} for 90 seconds, until steaming.
    - minutes: 2
      text: >-
        Plate the salmon with the rice and broccoli. Dot everything with {2 tbsp garlic-butter|garlic butter} and serve with {1/2 lemon}, cut into wedges.

scratch:
  totalMinutes: 40
  activeMinutes: 32
  steps:
    - section: Make the rice pilaf
      minutes: 7
      text: >-
        Finely chop {1/4 onion}. Cook it in {2 tsp butter} in a saucepan over medium heat for 3 minutes, until soft. Add {2/3 cup white-rice} and stir for 1 minute.
    - minutes: 23
      text: >-
        Add {1 1/4 cup chicken-broth} and {1/8 tsp salt} and bring to a boil. Cover and cook over low heat for 16 minutes, until the liquid is absorbed. Leave it covered, off the heat, for at least 5 minutes.
    - section: Make the lemon herb butter
      minutes: 4
      text: >-
        Meanwhile, grate {1 clove garlic} and the zest of {1/2 lemon}. Mash with {2 tbsp butter|soft butter}, {1 tbsp parsley|chopped parsley} and {1/8 tsp salt}. Cut the lemon into wedges.
    - section: Cook the salmon and broccoli
      minutes: 4
      text: >-
        Cut {8 oz broccoli} into florets. Pat {2 salmon} very dry, rub with {2 tsp olive-oil} and sprinkle with {1/2 tsp smoked-paprika}, {1/2 tsp salt} and {1/4 tsp black-pepper}.
    - minutes: 12
      text: >-
        Heat a grill pan or heavy skillet over medium-high heat and brush it with {1 tsp olive-oil}. Grill the salmon skin side up, in batches if needed, for 4 minutes, until it lifts without sticking. Turn, lower the heat to medium and cook 4–5 minutes more, until it flakes and is 145°F inside.
    - minutes: 6
      text: >-
        While the salmon cooks, bring ½ inch of water to a boil in another pan. Add the broccoli, cover and steam 3–4 minutes, until bright green and just tender. Drain.
    - minutes: 2
      text: >-
        Fluff the rice. Spread the lemon herb butter over the hot salmon and broccoli, and serve with the rice and the lemon wedges.
