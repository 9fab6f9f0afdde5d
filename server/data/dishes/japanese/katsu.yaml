title: Katsu
impliedWords: [fried, crispy, panko, breaded, cutlet, sauce]
dishCategory: cutlet
servings: 2

variants:
  chicken:
    title: Chicken Katsu
    aliases: [Tori Katsu]
    fragments:
      protein: chicken
      prepareProtein: >-
        Split {12 oz chicken-breast} horizontally if thick, and pound under plastic wrap to an even ½ inch.
      temperature: 165°F
  pork:
    title: Pork Katsu
    aliases: [Tonkatsu, Ton Katsu, Donkatsu]
    impliedWords: [loin]
    easy: { totalMinutes: 25, activeMinutes: 22 }
    fragments:
      protein: pork
      prepareProtein: >-
        Snip the fatty rim of {2 pork-chop} every inch so it won't curl, and pound the meat to an even ½ inch.
      temperature: 145°F

easy:
  totalMinutes: 35
  activeMinutes: 10
  steps:
    - only: [chicken]
      minutes: 30
      text: >-
        Heat the oven to 425°F. Brush {12 oz frozen-chicken-fillet|frozen breaded chicken fillets} with
        {2 tsp vegetable-oil} and bake on a wire rack over a sheet pan for 20–24 minutes, turning once, until
        very crisp and 165°F inside.
    - only: [pork]
      minutes: 8
      text: >-
        <prepareProtein> Sprinkle with {1/4 tsp salt}, smear all over with {2 tbsp mayonnaise} and press
        firmly into {1 cup panko}.
    - only: [pork]
      minutes: 13
      text: >-
        Pour oil ¼ inch deep into a deep skillet (the list counts only the {3 tbsp vegetable-oil} that frying
        absorbs). Heat the oil over medium heat until a crumb sizzles. Fry the pork, without crowding, for 3–4
        minutes per side, until deep golden and 145°F inside. Rest it 3 minutes on a rack.
    - minutes: 3
      text: >-
        Microwave {2 1/2 cup microwave-sticky-rice|ready-cooked short-grain rice} for 90 seconds per tray,
        until steaming. Toss {2 cup coleslaw-mix} with the juice of {1/2 lemon}.
    - minutes: 2
      text: >-
        Cut the <protein> into ¾-inch strips and set it beside the rice and slaw. Drizzle with {1/4 cup tonkatsu-sauce}.

scratch:
  totalMinutes: 45
  activeMinutes: 40
  steps:
    - section: Start the rice and cabbage
      minutes: 30
      text: >-
        Rinse {1 cup sushi-rice} well and bring it to a boil in a saucepan with {1 1/4 cup water}. Cover and
        cook over low heat for 15 minutes, until the water is absorbed. Leave it covered, off the heat.
    - minutes: 5
      text: While it cooks, shred {6 oz green-cabbage} as finely as you can and leave it in cold water to crisp.
    - section: Make the katsu sauce
      minutes: 2
      text: >-
        Stir {3 tbsp ketchup}, {1 1/2 tbsp worcestershire-sauce}, {2 tsp oyster-sauce} and {1 1/2 tsp sugar} until smooth.
    - section: Bread and fry
      minutes: 5
      text: <prepareProtein> Season with {1/2 tsp salt} and {1/4 tsp black-pepper}.
    - minutes: 6
      text: >-
        Set out {3 tbsp flour}, {1 egg}, beaten, and {1 1/4 cup panko} in separate shallow dishes. Coat the
        <protein> in that order, pressing the crumbs on until no bare spots show. Wash your hands, the knife
        and the board.
    - minutes: 15
      text: >-
        Pour oil ¾ inch deep into a wide, heavy pot (the list counts only the {1/4 cup vegetable-oil} that
        frying absorbs). Heat the oil over medium-high heat to 340°F on a thermometer. Lower in the <protein>,
        away from you and without crowding, and fry 3–4 minutes per side, until deep golden and <temperature>
        inside.
    - minutes: 5
      text: >-
        Rest the <protein> 3 minutes on a rack, then cut it into ¾-inch strips. Drain and dry the cabbage.
        Serve with the rice and the sauce.
