title: Katsu Curry
aliases: [Katsu Kare]
impliedWords: [fried, crispy, panko, cutlet, rice, bowl, don]
dishCategory: cutlet
servings: 2

variants:
  chicken:
    title: Chicken Katsu Curry
    fragments:
      protein: chicken
      prepareProtein: Split {10 oz chicken-breast} horizontally if thick, and pound to an even ½ inch.
      temperature: 165°F
  pork:
    title: Pork Katsu Curry
    aliases: [Tonkatsu Curry]
    easy: { totalMinutes: 43, activeMinutes: 30 }
    fragments:
      protein: pork
      prepareProtein: Snip the fatty rim of {2 pork-chop} in a few places and pound the meat to an even ½ inch.
      temperature: 145°F

easy:
  totalMinutes: 35
  activeMinutes: 15
  steps:
    - only: [chicken]
      minutes: 30
      text: >-
        Heat the oven to 425°F. Bake {2 frozen-chicken-fillet} on a sheet pan for 20–24 minutes, turning once,
        until crisp and 165°F inside. Make the curry in the meantime.
    - minutes: 18
      text: >-
        Thinly slice {1/2 onion} and {1 carrot}. Cook them in {2 tsp vegetable-oil} in a saucepan (a wide pot
        above 4 servings) over medium heat for 4 minutes. Add {2 cup water}, cover and simmer 10 minutes,
        until the carrot is tender.
    - only: [pork]
      minutes: 16
      text: >-
        <prepareProtein> Smear with {2 tbsp mayonnaise} and {1/4 tsp salt} and press into {1 cup panko}. Pour
        oil ¼ inch deep into a deep skillet (the list counts only the {3 tbsp vegetable-oil} that frying
        absorbs). Heat the oil over medium heat until a crumb sizzles. Fry the pork, without crowding, for 3–4
        minutes per side, until golden and 145°F inside. Rest it on a rack.
    - minutes: 5
      text: >-
        Take the saucepan off the heat and stir in {2 oz japanese-curry-roux}, chopped, until melted. Simmer
        over low heat for 3 minutes, stirring, until thick and glossy.
    - minutes: 4
      text: >-
        Microwave {2 1/2 cup microwave-sticky-rice|ready-cooked short-grain rice} for 90 seconds per tray,
        until steaming. Slice the <protein>, lay it on the rice and ladle the curry alongside so the crust
        stays crisp.

scratch:
  totalMinutes: 70
  activeMinutes: 55
  makes: [curry roux]
  steps:
    - section: Make the curry sauce
      minutes: 16
      text: >-
        Thinly slice {1 onion} and cook it in {3 tbsp butter} in a saucepan (a wide pot above 4 servings) over
        medium heat for 12–14 minutes, stirring, until golden brown. Meanwhile, peel {1 carrot} and
        {1 yukon-gold-potato} and cut into ¾-inch chunks.
    - minutes: 5
      text: >-
        Stir in {3 tbsp flour} and cook over medium-low heat for 3 minutes, until it smells nutty. Grate in
        {2 clove garlic}, add {4 tsp curry-powder} and {1 tsp garam-masala} and stir 30 seconds.
    - minutes: 28
      text: >-
        Stir in {2 1/2 cup chicken-broth} a little at a time. Grate in {1/2 apple} and add the carrot, the
        potato, {1 tbsp soy-sauce}, {1 tbsp ketchup} and {2 tsp honey}. Partly cover and simmer over low heat
        for 25 minutes, stirring often, until the vegetables are tender. Keep it covered, off the heat.
    - section: Cook the rice
      minutes: 28
      text: >-
        While the curry simmers, rinse {1 cup sushi-rice} and bring it to a boil in another saucepan with
        {1 1/4 cup water}. Cover and cook over low heat for 15 minutes, until the water is absorbed. Leave it
        covered, off the heat.
    - section: Fry the katsu
      minutes: 9
      text: >-
        <prepareProtein> Season with {1/2 tsp salt}. Coat in {2 tbsp flour}, then {1 egg}, beaten, then
        {1 cup panko}, pressing the crumbs on firmly. Wash your hands, the knife and the board.
    - minutes: 14
      text: >-
        Pour oil ¾ inch deep into a wide, heavy pot (the list counts only the {1/4 cup vegetable-oil} that
        frying absorbs). Heat the oil over medium-high heat to 340°F on a thermometer. Fry the <protein>,
        without crowding, for 3–4 minutes per side, until deep golden and <temperature> inside.
    - minutes: 5
      text: >-
        Rest the <protein> 3 minutes on a rack, slice it and lay it on the rice. Rewarm the curry and ladle it
        alongside so the crust stays crisp.
