title: Mapo Tofu
impliedWords: [spicy, hot, Szechuan, mala]
dishCategory: tofu-stir-fry
servings: 2

variants:
  pork:
    title: Mapo Tofu
    impliedWords: [minced, ground]
    fragments:
      broth: '{1 cup chicken-broth}'
      jarNote: ''
      cookBase: Add {4 oz ground-pork} and cook 4–5 minutes, crumbling it finely, until crisp and 160°F.
  beef:
    title: Mapo Tofu with Beef
    impliedWords: [minced, ground]
    fragments:
      broth: '{1 cup chicken-broth}'
      jarNote: ''
      cookBase: Add {4 oz ground-beef} and cook 4–5 minutes, crumbling it finely, until dark brown and 160°F.
  vegetable:
    title: Vegetarian Mapo Tofu
    keywords: [vegetarian, mushroom]
    fragments:
      broth: '{1 cup vegetable-broth}'
      jarNote: Some brands of the sauce contain meat, so check the label.
      cookBase: >-
        Add {4 oz shiitake-mushrooms|finely chopped shiitake mushrooms} and cook 5 minutes, stirring, until
        shrunken and browned.

easy:
  totalMinutes: 18
  activeMinutes: 15
  steps:
    - minutes: 9
      text: >-
        Drain {1 lb silken-tofu} and cut it into ¾-inch cubes. Slice {2 scallion}. Above 4 servings, divide
        all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in a deep skillet over
        medium-high heat. <cookBase>
    - minutes: 6
      text: >-
        Stir in {1/4 cup mapo-tofu-sauce} and {1/2 cup cold water} mixed with {1 tsp cornstarch}. Slide in the
        tofu and simmer over medium heat for 5 minutes, shaking the pan rather than stirring, until hot
        through and coated. <jarNote>
    - minutes: 3
      text: >-
        Heat {2 cup microwave-jasmine-rice} for about 90 seconds per pouch, until steaming. Spoon the tofu
        over it and top with {2 tsp chili-crisp} and the scallions.

scratch:
  totalMinutes: 40
  activeMinutes: 30
  steps:
    - section: Start the rice and tofu
      minutes: 22
      text: >-
        Rinse {1 cup jasmine-rice} and bring it to a boil in a saucepan with {1 1/3 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Leave it covered, off the heat. Start the
        next step as soon as the lid is on.
    - minutes: 8
      text: >-
        Cut {1 lb silken-tofu} into ¾-inch cubes, put them in a heatproof bowl and cover with boiling water,
        which firms them. Mince {3 clove garlic} and {2 tsp ginger}, slice {2 scallion}, and rinse and chop
        {2 tsp fermented-black-beans}.
    - section: Build the sauce
      minutes: 4
      text: >-
        Toast {1 tsp sichuan-peppercorns} in a dry wok or deep skillet over medium heat for 1–2 minutes, until
        fragrant. Tip them out and crush them to a powder.
    - minutes: 6
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {2 tbsp vegetable-oil} in
        the pan over medium-high heat. <cookBase>
    - minutes: 3
      text: >-
        Add {2 tbsp doubanjiang} and fry over medium-low heat for 1–2 minutes, until the oil is deep red. Stir
        in the garlic, ginger and black beans for 30 seconds, then add <broth> and {1 tsp sugar}.
    - section: Simmer and serve
      minutes: 7
      text: >-
        Drain the tofu and slide it in. Simmer over medium heat for 5 minutes, nudging it with the back of a
        spoon, until stained red.
    - minutes: 3
      text: >-
        Mix {1 tbsp cornstarch} with {2 tbsp cold water}. Swirl it in, half at a time, and simmer 1 minute,
        until the sauce clings. Top with {2 tsp chili-oil}, the scallions and the ground Sichuan peppercorns,
        and serve with the rice.
