title: Dirty Rice
aliases: [Cajun Rice]
impliedWords: [Cajun, Louisiana, Creole, Southern]
dishCategory: fried-rice
servings: 4

easy:
  totalMinutes: 20
  activeMinutes: 20
  steps:
    - minutes: 8
      text: >-
        Cook {10 oz breakfast-sausage}, without casings, in a large skillet over medium-high heat for 6–7 minutes, breaking it into fine crumbs, until dark brown and 160°F. Leave the fat in the pan.
    - minutes: 6
      text: >-
        Roughly chop {8 oz frozen-peppers-and-onions} and add them with {2 tsp cajun-seasoning}. Cook over medium-high heat for 4–5 minutes, until soft and the pan is dry.
    - minutes: 6
      text: >-
        Add {2/3 cup chicken-broth} and scrape up the browned bits. Crumble in {3 cup microwave-rice|ready-cooked white rice} straight from the pouch. Cook over medium heat for 3–4 minutes, stirring, until hot and the broth is absorbed. Stir in {2 scallion}, sliced.

scratch:
  totalMinutes: 45
  activeMinutes: 40
  steps:
    - section: Cook the rice
      minutes: 25
      text: >-
        Rinse {1 cup white-rice} and bring it to a boil in a saucepan with {1 1/2 cup chicken-broth}. Cover and cook over low heat for 15 minutes, until the broth is absorbed. Check a small batch early, and add a splash of water if it is dry before it is tender. Leave it covered, off the heat.
    - section: Brown the meat and vegetables
      minutes: 12
      text: >-
        Meanwhile, finely chop {1/2 onion}, {1/2 green-bell-pepper}, {1 stalk celery} and {3 clove garlic}, and slice {2 scallion}. Last, trim {4 oz chicken-livers} and chop them almost to a paste.
    - minutes: 12
      text: >-
        Heat {1 tbsp vegetable-oil} in a large, heavy skillet over medium-high heat. Cook {8 oz ground-pork} for 6–7 minutes, breaking it up finely, until dark brown. Add the livers and cook 3 minutes more, until no pink is left and the meat is 165°F.
    - minutes: 8
      text: >-
        Add the onion, bell pepper, celery and garlic with {1 tsp paprika}, {1/2 tsp dried-thyme}, {1/2 tsp black-pepper}, {1/4 tsp cayenne} and {3/4 tsp salt}. Cook over medium heat for 6–7 minutes, until soft.
    - section: Bring it together
      minutes: 6
      text: >-
        Add {3/4 cup chicken-broth} and scrape up the brown crust, which gives the rice its color. Simmer over medium heat for 4–5 minutes, until reduced by half.
    - minutes: 3
      text: Fold in the rice and scallion over low heat for 2 minutes, until every grain is coated.
