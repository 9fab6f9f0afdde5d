title: Kadai Paneer
impliedWords: [masala, curry, bell peppers, spicy, basmati, bowl]
dishCategory: curry
servings: 2

variants:
  paneer:
    title: Kadai Paneer
    dishCategory: paneer-curry
    aliases: [Kadhai Paneer, Karahi Paneer, Kadahi Paneer]
    keywords: []
    fragments:
      protein: paneer
      prepareProtein: Cut {8 oz paneer} into ¾-inch cubes and pat them dry.
      browning: 1–2 minutes per side, until golden
      doneness: 3 minutes, until the paneer is soft
  chicken:
    title: Kadai Chicken
    aliases: [Kadhai Chicken, Chicken Karahi, Kadahi Chicken]
    keywords: []
    impliedWords: [boneless]
    fragments:
      protein: chicken
      prepareProtein: Cut {12 oz chicken-thighs} into 1-inch pieces and sprinkle with {1/4 tsp salt}.
      browning: 2–3 minutes per side, until browned
      doneness: 6–7 minutes, until the chicken is 165°F inside

easy:
  totalMinutes: 28
  activeMinutes: 22
  steps:
    - minutes: 6
      text: Cut {1 green-bell-pepper} and {1/2 red-onion} into 1-inch squares. <prepareProtein>
    - minutes: 10
      text: >-
        Above 4 servings, divide all the ingredients among several pans. Heat {2 tbsp vegetable-oil} in a
        large nonstick skillet over medium-high heat. Stir-fry the vegetables 3 minutes, until blistered, and
        lift them onto a plate. Add the <protein> and cook <browning>.
    - minutes: 9
      text: >-
        Lower the heat and stir in {2 tsp ground-coriander}, {1/2 tsp red-pepper-flakes} and
        {2 tsp ginger-garlic-paste} for 30 seconds. Add {1 cup curry-simmer-sauce}, cover and simmer over
        medium-low heat for <doneness>. Fold in the vegetables.
    - minutes: 3
      text: >-
        Microwave {3 cup microwave-basmati-rice|ready-cooked basmati rice} for 90 seconds per pouch, until
        steaming. Serve with the curry and {2 tbsp cilantro|chopped cilantro}.

scratch:
  totalMinutes: 58
  activeMinutes: 50
  steps:
    - section: Grind the spices and chop
      minutes: 6
      text: >-
        Stem and seed {2 dried-red-chile}. Toast them with {1 1/2 tbsp coriander-seeds}, {1 tsp cumin-seeds}
        and {1/4 tsp black-peppercorns} in a small, dry pan over medium heat for 2 minutes, until fragrant.
        Crush them coarsely in a mortar or spice grinder.
    - minutes: 11
      text: >-
        Cut {1 green-bell-pepper} and {1/2 red-onion} into 1-inch squares. Finely chop another
        {1/2 red-onion}, {4 roma-tomato} and {4 clove garlic}. Cut {1/2 oz ginger} into fine matchsticks.
        <prepareProtein>
    - section: Cook the rice
      minutes: 23
      text: >-
        Rinse {1 cup basmati-rice} and bring it to a boil in a saucepan with {1 1/2 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed, then leave it covered, off the heat. Start
        the next step as soon as the lid is on.
    - section: Make the curry
      minutes: 10
      text: >-
        Above 4 servings, divide all the ingredients among several pans. Heat {1 tbsp vegetable-oil} in a
        large nonstick skillet over medium-high heat. Stir-fry the bell pepper and onion squares for 3
        minutes, until blistered, and lift them onto a plate. Add the <protein>, cook <browning>, and move to
        a separate plate.
    - minutes: 16
      text: >-
        Add {2 tbsp ghee} and the chopped onion and cook over medium heat for 6 minutes, until golden. Stir in
        the garlic, half the ginger and the crushed spices for 1 minute. Add the tomatoes,
        {1 tsp kashmiri-chili-powder} and {3/4 tsp salt} and cook 8 minutes, mashing, until the fat shows at
        the edges.
    - minutes: 8
      text: Add {1/2 cup water} and the <protein>. Cover and simmer over medium-low heat for <doneness>.
    - minutes: 3
      text: >-
        Fold in the blistered vegetables, {2 tbsp heavy-cream}, {1/2 tsp garam-masala} and
        {1 tsp kasuri-methi} and simmer 1 minute, until the sauce clings. Top with the remaining ginger and
        serve with the rice.
