title: Ground Beef Tacos
aliases: [Beef Tacos, Taco Supreme]
impliedWords: [seasoned, cheese, lettuce, tomato, deluxe, supreme, Tex-Mex]
dishCategory: tacos
servings: 2

variants:
  crispy:
    title: Ground Beef Tacos
    keywords: []
    aliases: [Crispy Tacos, Crunchy Tacos, Hard Shell Tacos]
    impliedWords: [crispy, crunchy, hard shell]
    fragments:
      shells: shells
      preheat: Heat the oven to 325°F.
  soft:
    title: Ground Beef Soft Tacos
    aliases: [Soft Tacos]
    impliedWords: [flour tortilla, shell]
    scratch: { totalMinutes: 50, activeMinutes: 45, makes: [flour tortillas] }
    fragments:
      shells: tortillas
      preheat: ''

easy:
  totalMinutes: 20
  activeMinutes: 15
  steps:
    - minutes: 8
      text: >-
        <preheat> Cook {10 oz ground-beef} in a skillet over medium-high heat for 6–7 minutes, breaking it up
        finely, until browned and 160°F. Spoon off the fat.
    - minutes: 4
      text: >-
        Stir in {2 tbsp taco-seasoning} and {1/2 cup water}. Simmer over medium heat for 3–4 minutes, until
        the sauce clings to the meat.
    - only: [soft]
      minutes: 1
      text: Wrap {6 small-flour-tortilla} in a damp paper towel and microwave 30 seconds, until warm.
    - only: [crispy]
      minutes: 5
      text: Meanwhile, bake {6 taco-shell} on a sheet pan at 325°F for 5 minutes, until hot and crisp.
    - minutes: 4
      text: >-
        Spoon the beef into the <shells> and cover it with {2 oz mexican-cheese-blend}. Top with
        {1 cup bagged-shredded-lettuce}, {1/3 cup pico-de-gallo} and {3 tbsp sour-cream}.

scratch:
  totalMinutes: 45
  activeMinutes: 40
  makes: [taco shells]
  steps:
    - section: Make the tortilla dough
      only: [soft]
      minutes: 28
      text: >-
        Mix {1 1/4 cup flour}, {1/2 tsp baking-powder} and {1/2 tsp salt}. Stir in {3 tbsp vegetable-oil} and
        {6 tbsp warm water} and knead 3 minutes, until smooth. Shape into {6 ~ball}, cover and rest 20 minutes
        while you make the filling.
    - section: Make the filling
      minutes: 5
      text: >-
        Finely chop {1/2 onion} and {2 clove garlic}. In a small bowl, mix {1 tbsp chili-powder},
        {1 tsp ground-cumin}, {1/2 tsp smoked-paprika}, {1/2 tsp dried-oregano}, {1 tsp cornstarch} and
        {1/2 tsp salt}.
    - minutes: 8
      text: >-
        Cook {10 oz ground-beef} and the onion in a skillet over medium-high heat for 6–7 minutes, breaking
        the meat up finely, until browned and 160°F. Spoon off most of the fat.
    - minutes: 10
      text: >-
        Stir in the garlic, the spices and {1 tbsp tomato-paste} for 1 minute. Add {1/2 cup water} and simmer
        over low heat for 6–8 minutes, until thick. Cover and set aside.
    - section: Cook the tortillas
      only: [soft]
      minutes: 14
      text: >-
        On a counter dusted with {1 tbsp flour}, roll each ball into a thin 6-inch round. Cook in a dry
        skillet over medium-high heat for 30–45 seconds per side, until puffed and spotted brown. Stack them
        in a towel.
    - section: Fry the shells
      only: [crispy]
      minutes: 5
      text: >-
        Pour oil ½ inch deep into a small, deep skillet (the list counts only the {2 tbsp vegetable-oil} that
        frying absorbs). Heat the oil over medium heat to 350°F on a thermometer.
    - only: [crispy]
      minutes: 10
      text: >-
        Fry {6 corn-tortilla} at 350°F, one at a time. Lay each in the oil for 10 seconds to soften, fold it
        with tongs and hold it 1 inch open, then fry 30–45 seconds per side, until golden and crisp. Drain
        upside down on paper towels.
    - section: Fill the tacos
      minutes: 7
      text: >-
        Grate {2 oz cheddar}, shred {3 oz iceberg-lettuce} and dice {1 roma-tomato}. Fill the <shells> with
        the beef, then the cheese, lettuce and tomato, and top with {3 tbsp sour-cream}.
