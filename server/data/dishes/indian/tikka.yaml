title: Chicken Tikka
impliedWords: [tandoori, grilled, kebab, skewers, mint chutney]
dishCategory: kebab
servings: 2

variants:
  chicken:
    title: Chicken Tikka
    keywords: []
    impliedWords: [boneless, boti]
    fragments:
      protein: chicken
      prepareProtein: Cut {1 lb chicken-thighs} into 1½-inch pieces.
      doneness: 6–7 minutes per side, until charred at the edges and 165°F inside
  paneer:
    title: Paneer Tikka
    dishCategory: paneer-kebab
    aliases: [Tandoori Paneer]
    keywords: []
    fragments:
      protein: paneer
      prepareProtein: Cut {12 oz paneer} into 1¼-inch cubes.
      doneness: 4 minutes per side, until charred at the edges but still soft when pressed

easy:
  totalMinutes: 30
  activeMinutes: 15
  steps:
    - minutes: 7
      text: >-
        Heat the broiler on high with a rack 5 inches below it. Cut {1/2 red-onion} and {1 green-bell-pepper}
        into 1-inch squares. <prepareProtein>
    - minutes: 4
      text: >-
        Stir {3 tbsp tandoori-paste}, {1/4 cup greek-yogurt} and {1 tbsp vegetable-oil} in a large bowl. Toss
        the <protein> and vegetables in it and spread them on a foil-lined sheet pan, with space between the
        pieces.
    - minutes: 14
      text: Broil <doneness>.
    - minutes: 2
      text: Squeeze {1/2 lemon} over the pan and serve with {1/4 cup mint-chutney}.

scratch:
  totalMinutes: 110
  activeMinutes: 35
  steps:
    - section: Marinate the <protein>
      minutes: 4
      text: >-
        Cook {1 1/2 tbsp chickpea-flour} in {2 tbsp vegetable-oil} in a small pan over medium-low heat for 2
        minutes, stirring, until it smells nutty. Off the heat, stir in {2 tsp kashmiri-chili-powder},
        {1 tsp garam-masala}, {1 tsp ground-cumin} and {1/4 tsp turmeric}. Scrape into a large bowl.
    - minutes: 70
      text: >-
        Grate in {3 clove garlic} and {1/2 oz ginger}. Whisk in {1/2 cup greek-yogurt}, the juice of
        {1/4 lemon}, {1 tsp kasuri-methi} and {3/4 tsp salt}. <prepareProtein> Coat in the marinade, cover and
        refrigerate 1 hour or overnight. Wash your hands, the knife and the board. If your skewers are wooden,
        soak them in water.
    - section: Make the mint chutney
      minutes: 7
      text: >-
        Blend {1 cup cilantro}, {1/2 cup mint|mint leaves}, {1/2 serrano}, the juice of {1/4 lemon},
        {1/2 tsp sugar}, {1/4 tsp salt} and {3 tbsp water} until smooth. Stir in {3 tbsp greek-yogurt} and
        chill.
    - section: Skewer and broil
      minutes: 9
      text: >-
        Heat the broiler on high with a rack 5 inches below it. Cut {1/2 red-onion} and {1 green-bell-pepper}
        into 1-inch squares and thread them loosely onto skewers, alternating with the <protein>.
    - minutes: 15
      text: >-
        Lay the skewers on a wire rack over a foil-lined sheet pan. Broil <doneness>.
    - minutes: 3
      text: >-
        Brush with {1 tbsp butter|melted butter}, sprinkle with {1/2 tsp chaat-masala} and squeeze {1/2 lemon}
        on top. Serve with the chutney.
