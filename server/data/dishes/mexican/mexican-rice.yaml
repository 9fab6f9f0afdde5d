title: Mexican Rice
aliases: [Spanish Rice, Arroz Rojo, Arroz Mexicano]
impliedWords: [red, tomato]
dishCategory: egg-fried-rice
servings: 4

easy:
  totalMinutes: 15
  activeMinutes: 7
  steps:
    - minutes: 3
      text: >-
        Toast {2 cup instant-rice} and {1/2 tsp ground-cumin} in {1 tbsp vegetable-oil} in a saucepan over
        medium heat for 2 minutes, stirring, until it smells nutty.
    - minutes: 4
      text: >-
        Stir in {1 1/2 cup chicken-broth}, {3/4 cup salsa} and {1/2 cup frozen-peas-and-carrots}. Bring to a
        boil, cover and simmer over low heat for 2 minutes, until most of the liquid is absorbed.
    - minutes: 7
      text: Leave it covered off the heat for 6 minutes, then fluff with a fork.

scratch:
  totalMinutes: 45
  activeMinutes: 15
  steps:
    - section: Blend the tomato base
      minutes: 5
      text: >-
        Roughly chop {2 roma-tomato}, {1/4 white-onion} and {2 clove garlic}. Blend them with
        {1 1/4 cup chicken-broth}, {1 tbsp tomato-paste}, {1/4 tsp ground-cumin} and {1/2 tsp salt} until
        smooth.
    - section: Cook the rice
      minutes: 8
      text: >-
        Rinse {1 cup white-rice} and shake it dry. Toast it in {2 tbsp vegetable-oil} in a saucepan over
        medium heat for 5–6 minutes, stirring, until pale gold.
    - minutes: 21
      text: >-
        Pour in the tomato base, which will spatter, and add {1/2 cup frozen-peas-and-carrots}. Bring to a
        boil, cover and cook over low heat for 18 minutes, without stirring, until the liquid is absorbed.
        Check a small batch early, and add a splash of water if it is dry before it is tender.
    - minutes: 10
      text: Leave it covered off the heat for 10 minutes, then fluff with a fork.
