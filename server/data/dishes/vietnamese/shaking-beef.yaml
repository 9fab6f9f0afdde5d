title: Shaking Beef
aliases: [Bo Luc Lac, Beef Luc Lac, Shaken Beef, Shakened Beef]
impliedWords: [shaking beef, bo luc lac, steak, cubed, rice, com, trang]
dishCategory: stir-fry
servings: 2

easy:
  totalMinutes: 22
  activeMinutes: 22
  steps:
    - minutes: 9
      text: >-
        Slice {1 tomato} and arrange it on plates with {2 oz arugula}. Cut {1/2 red-onion} into thin wedges.
        Cut {12 oz sirloin-steak} into ¾-inch cubes, pat them dry and season with {1/2 tsp black-pepper}.
    - minutes: 6
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in
        a large, heavy skillet over high heat. Sear the beef, one layer at a time, for 2 minutes without
        moving it. Add the onion and shake the pan for 2 minutes, until the beef is browned all over and 145°F
        inside.
    - minutes: 2
      text: >-
        With all the beef in the pan and the heat on low, add {1 tbsp garlic-butter} and
        {3 tbsp stir-fry-sauce}. Toss 30 seconds, until glazed, and spoon over the arugula.
    - minutes: 3
      text: >-
        Heat {2 cup microwave-jasmine-rice} for about 90 seconds per pouch, until steaming. Serve it
        alongside, with {1 lime} in wedges to squeeze over the beef.

scratch:
  totalMinutes: 45
  activeMinutes: 32
  steps:
    - section: Marinate and start the rice
      minutes: 7
      text: >-
        Trim {14 oz ribeye-steak} and cut it into ¾-inch cubes. Toss with {1 tbsp oyster-sauce},
        {2 tsp soy-sauce}, {1 tsp fish-sauce}, {2 tsp sugar} and {1/2 tsp black-pepper}. Refrigerate while the
        rice cooks. Wash your hands, the knife and the board.
    - minutes: 22
      text: >-
        Rinse {1 cup jasmine-rice} and bring it to a boil in a saucepan with {1 1/3 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Keep it covered, off the heat. Start the
        next step as soon as the lid is on.
    - section: Make the salad and dip
      minutes: 12
      text: >-
        Slice {1/2 red-onion} paper-thin and soak it for 10 minutes in {2 tbsp rice-vinegar} and
        {2 tsp sugar}. Spread {2 oz arugula} and {1 tomato}, sliced, on a platter and spoon the onion and its
        vinegar on top.
    - minutes: 4
      text: >-
        For the dip, stir the juice of {1 lime} with {1/4 tsp salt} and {1/2 tsp black-pepper}. Separately,
        chop {4 clove garlic} and cut {2 scallion} into 1-inch lengths.
    - section: Shake the beef
      minutes: 8
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in
        a wok or heavy skillet over high heat until it just smokes. Drain the beef and sear one spaced-out
        layer at a time for 90 seconds, untouched. Shake the pan to tumble the cubes and cook 2 minutes more,
        until crusty and 145°F inside.
    - minutes: 3
      text: >-
        Lower the heat to medium. With all the beef in the pan, add {1 tbsp butter}, the garlic and the
        scallions and toss 45 seconds, until the garlic is golden. Pile onto the salad and serve with the rice
        and dip.
