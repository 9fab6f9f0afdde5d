title: Pulled Pork Sandwich
aliases: [Chopped Pork Sandwich, Pulled Pork on a Bun]
impliedWords: [barbecue, sauce, coleslaw, smoky, smoked, slow cooked]
dishCategory: burger
servings: 4

easy:
  totalMinutes: 15
  activeMinutes: 15
  steps:
    - minutes: 2
      text: >-
        Toss {3 cup coleslaw-mix} with {1/3 cup coleslaw-dressing} and leave it to soften.
    - minutes: 4
      text: >-
        Spread {4 tsp butter} on the cut sides of {4 hamburger-bun}. Toast cut side down in a large skillet over medium heat for 1–2 minutes, until golden. Set aside.
    - minutes: 7
      text: >-
        Add {20 oz pulled-pork} to the skillet and break it up. Cook over medium heat for 5–6 minutes, until steaming hot and browned in spots. Stir in {4 tsp apple-cider-vinegar} and {1/2 cup bbq-sauce}, or less if the pork came sauced.
    - minutes: 2
      text: >-
        Divide {12 dill-pickles} over the bottoms, pile on the pork and the slaw, then close.

scratch:
  totalMinutes: 225
  activeMinutes: 45
  steps:
    - section: Braise the pork
      minutes: 8
      text: >-
        Heat the oven to 300°F. Cut {2 lb pork-shoulder} into 3-inch chunks. Rub them with {1 tbsp brown-sugar}, {1 tbsp smoked-paprika}, {1 tsp garlic-powder}, {1 1/2 tsp salt} and {1 tsp black-pepper}.
    - minutes: 10
      text: >-
        Heat {1 tbsp vegetable-oil} over medium heat in an ovenproof pot that will hold the pork snugly. Brown the pork, in batches if needed, for 6–8 minutes, turning, until the rub is dark red but not black.
    - minutes: 180
      text: >-
        Add {2 tbsp apple-cider-vinegar}, {1 tsp liquid-smoke} and water to a depth of ½ inch. Cover tightly and bake at 300°F for about 3 hours, until a fork twists easily in the meat (about 200°F). Check every hour and add water if the pot is nearly dry.
    - section: Make the barbecue sauce
      minutes: 13
      text: >-
        Meanwhile, whisk {2/3 cup ketchup}, {3 tbsp apple-cider-vinegar}, {3 tbsp brown-sugar}, {1 tbsp worcestershire-sauce}, {2 tsp yellow-mustard}, {1 tsp smoked-paprika} and {1/4 cup water} in a saucepan. Simmer over low heat for 8–10 minutes, until it coats a spoon.
    - section: Make the slaw
      minutes: 10
      text: >-
        Finely shred {8 oz green-cabbage} and grate {1 carrot}. Toss with {1/4 cup mayonnaise}, {1 tbsp apple-cider-vinegar}, {2 tsp sugar} and {1/4 tsp salt}. Refrigerate.
    - section: Pull the pork and build
      minutes: 16
      text: >-
        Move the pork to a bowl and rest it 10 minutes. Shred it with forks, discarding lumps of fat. Skim the pot and stir in enough of the juices to moisten the meat, then half of the sauce.
    - minutes: 6
      text: >-
        Spread {4 tsp butter} on the cut sides of {4 hamburger-bun}. Toast in a skillet over medium heat for 1–2 minutes, until golden. Fill with {12 dill-pickles}, the pork, the rest of the sauce and the slaw.
