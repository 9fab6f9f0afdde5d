title: Mashed Potatoes
aliases: [Mash Potatoes, Whipped Potatoes]
impliedWords: [creamy, buttery, butter]
dishCategory: mashed-potatoes
servings: 4

variants:
  gravy:
    title: Mashed Potatoes with Gravy
    impliedWords: [brown]
    fragments:
      easyButter: '{2 tbsp butter}'
      warmDairy: >-
        Warm {3/4 cup milk} and {4 tbsp butter} in a small pan over low heat for 3 minutes, until the butter melts.
      serve: Make a well in each serving and fill it with hot gravy.
  garlic:
    title: Garlic Mashed Potatoes
    easy: { totalMinutes: 8, activeMinutes: 4 }
    scratch: { totalMinutes: 45, activeMinutes: 22 }
    fragments:
      easyButter: '{3 tbsp garlic-butter|garlic butter}'
      warmDairy: >-
        Meanwhile, mince {6 clove garlic}. Cook it in {5 tbsp butter} in a small pan over low heat for 4–5 minutes, until soft and pale gold. Add {3/4 cup milk} and heat until steaming.
      serve: Serve hot.

easy:
  totalMinutes: 10
  activeMinutes: 10
  steps:
    - minutes: 6
      text: >-
        Microwave {24 oz refrigerated-mashed-potatoes} in a covered bowl for 2 minutes at a time, stirring in between, until steaming in the center (165°F).
    - only: [gravy]
      minutes: 5
      text: >-
        Meanwhile, whisk {3 tbsp brown-gravy-mix} into {1 cup cold water} in a saucepan. Bring to a boil over medium heat, whisking, and simmer 1 minute, until thick. Whisk in {1 tbsp butter}.
    - minutes: 2
      text: >-
        Beat <easyButter>, {1/4 cup sour-cream} and {1/4 tsp black-pepper} into the potatoes. <serve>

scratch:
  totalMinutes: 45
  activeMinutes: 30
  steps:
    - section: Boil the potatoes
      minutes: 8
      text: >-
        Peel {2 lb russet-potato|russet potatoes} and cut them into 1½-inch chunks. Put them in a pot of cold water that covers them by 1 inch and add {2 tsp salt}.
    - minutes: 26
      text: >-
        Bring to a boil, then simmer over medium heat for 15–18 minutes, until a fork meets no resistance.
    - section: Make the gravy
      only: [gravy]
      minutes: 6
      text: >-
        Meanwhile, melt {2 tbsp butter} in a saucepan over medium heat. Add {2 1/2 tbsp flour} and cook 4–5 minutes, whisking, until nut brown.
    - only: [gravy]
      minutes: 8
      text: >-
        Slowly whisk in {1 1/2 cup beef-broth}, then {1 tsp worcestershire-sauce}, {1/2 tsp onion-powder} and {1/4 tsp black-pepper}. Simmer over medium-low heat for 5 minutes, until it coats a spoon. Cover and keep warm.
    - section: Mash and serve
      minutes: 7
      text: <warmDairy>
    - minutes: 6
      text: >-
        Drain the potatoes and shake them in the pot over low heat for 1 minute, until dry and floury. Mash off the heat, then fold in the warm milk mixture and {1/2 tsp salt}. Stop as soon as they are smooth, or they turn gluey. <serve>
