title: Chicken and Sausage Gumbo
aliases: [Gumbo]
impliedWords: [Cajun, Louisiana, New Orleans, smoked, andouille, bowl, soup]
dishCategory: red-soup
servings: 4

easy:
  totalMinutes: 35
  activeMinutes: 20
  steps:
    - minutes: 7
      text: >-
        Slice {12 oz smoked-sausage}, andouille if you can find it. Brown it in {1 tbsp vegetable-oil} in a pot over medium-high heat for 4–5 minutes, until dark at the edges.
    - minutes: 6
      text: >-
        Add {12 oz frozen-peppers-and-onions} and {2 tsp cajun-seasoning}. Cook over medium-high heat for 5 minutes, until the pot is nearly dry.
    - minutes: 17
      text: >-
        Whisk {1/3 cup brown-gravy-mix}, which stands in for the dark roux, into {2 1/2 cup cold water}. Add it to the pot with {2 cup chicken-broth} and {8 oz frozen-okra}. Bring to a boil, stirring, then simmer over medium-low heat for 12 minutes, until it lightly coats a spoon.
    - minutes: 5
      text: >-
        Shred {12 oz rotisserie-chicken}, add it and simmer 3 minutes, until hot. Microwave {3 cup microwave-rice|ready-cooked white rice} for 90 seconds per pouch, until steaming. Ladle the gumbo over the rice.

scratch:
  totalMinutes: 120
  activeMinutes: 60
  steps:
    - section: Prepare the vegetables and meat
      minutes: 10
      text: >-
        Chop {1 onion}, {1 green-bell-pepper} and {2 stalk celery} and set them beside the stove. Mince {4 clove garlic}. Slice {12 oz smoked-sausage}, andouille if you can find it.
    - minutes: 8
      text: >-
        Heat {2 tsp vegetable-oil} in a heavy pot over medium-high heat. Brown the sausage for 4–5 minutes, until well colored. Move it to a plate, then wash and dry the pot, since stuck bits would burn in the roux.
    - section: Make the roux
      minutes: 25
      text: >-
        Stir {1/2 cup vegetable-oil} and {2/3 cup flour} together in the pot. Cook over medium heat for 20–25 minutes, stirring constantly with a long spoon, until it is the color of milk chocolate; a small batch gets there in half the time. It is hot enough to burn skin, so stir gently; if black specks appear, start again.
    - minutes: 7
      text: >-
        Standing back from the steam, add the onion, bell pepper and celery. Cook over medium heat for 5 minutes, until soft. Stir in the garlic, {2 tsp paprika}, {1 tsp dried-thyme}, {1/2 tsp black-pepper} and {1/4 tsp cayenne}.
    - section: Simmer and serve
      minutes: 60
      text: >-
        Stir in {5 cup chicken-broth} a ladle at a time. Add the sausage, {1 lb chicken-thighs}, {6 oz okra}, sliced, {2 bay-leaf} and {1/2 tsp salt}. Bring to a boil, then simmer, partly covered, over low heat for 50 minutes, stirring now and then, until the chicken is past 165°F and falls apart. Add water if it gets thicker than a soup.
    - minutes: 25
      text: >-
        Meanwhile, rinse {1 cup white-rice} and bring it to a boil with {1 1/2 cup water} and {1/4 tsp salt}. Cover and cook over low heat for 15 minutes, until the water is absorbed. Check a small batch early, and add a splash of water if it is dry before it is tender. Rest it 5 minutes off the heat.
    - minutes: 6
      text: >-
        Skim the oil from the gumbo and discard the bay. Shred the chicken in the pot and taste for salt. Serve over the rice with {2 scallion}, sliced.
