title: Spaghetti Carbonara
aliases: [Carbonara]
impliedWords: [pasta, fettuccine, linguine, bucatini, rigatoni, penne, pancetta, bacon, creamy, Roman]
dishCategory: cream-pasta
servings: 2

fragments:
  thicken: >-
    Set it over very low heat and toss without stopping for 1–2 minutes, until the sauce is glossy and coats
    the strands (160°F). Lift it off the heat if you see curds, and loosen it with more of the water.

variants:
  plain:
    title: Spaghetti Carbonara
    dishCategory: plain-alfredo
    keywords: []
    fragments:
      easyChicken: ''
      addChicken: ''
  chicken:
    title: Chicken Carbonara
    impliedWords: [grilled]
    scratch: { totalMinutes: 42, activeMinutes: 38 }
    fragments:
      easyChicken: Add {6 oz grilled-chicken-strips} and cook 3 minutes more, until hot.
      addChicken: Fold in the chicken.

easy:
  totalMinutes: 24
  activeMinutes: 14
  steps:
    - minutes: 19
      text: >-
        Bring a large pot of water to a boil with {2 tsp salt}. Boil {8 oz spaghetti} for 9 minutes, until
        tender with a firm center. Scoop out {3/4 cup pasta water}, drain and return the pasta to the pot, off
        the heat.
    - minutes: 7
      text: >-
        While the water heats, chop {8 slice precooked-bacon}. Cook it in {1 1/2 tbsp butter} in a skillet
        over medium heat for 2 minutes, until crisp. <easyChicken> Turn off the heat.
    - minutes: 2
      text: >-
        In a bowl, beat {2 egg} with {2/3 cup parmesan|grated Parmesan} and {1/2 tsp black-pepper} until no
        streaks are left.
    - minutes: 4
      text: >-
        Scrape the skillet into the pot of spaghetti. Slowly whisk a third of the hot pasta water into the egg
        mixture, then stir that into the pot. <thicken> Serve at once.

scratch:
  totalMinutes: 34
  activeMinutes: 28
  steps:
    - section: Mix the sauce
      minutes: 7
      text: >-
        Put a large pot of water on to boil with {1 1/2 tsp salt}. Finely grate {2 oz pecorino} and set a
        little aside for the top. Beat the rest in a bowl with {2 egg}, {2 egg-yolk} and
        {3/4 tsp black-pepper}.
    - section: Crisp the pancetta
      minutes: 10
      text: >-
        Dice {4 oz pancetta} and put it in a cold skillet with {2 tsp olive-oil}. Cook over medium heat for
        7–8 minutes, stirring, until the fat has melted and the edges are crisp. Turn off the heat and spoon
        the pancetta onto a plate, leaving the fat.
    - only: [chicken]
      minutes: 8
      text: >-
        Cut {8 oz chicken-breast} into bite-size pieces and sprinkle with {1/8 tsp salt}. Cook them in the fat
        over medium-high heat, in batches if needed, for 5–6 minutes, until golden and 165°F inside. Move to a
        plate.
    - section: Finish the pasta
      minutes: 11
      text: >-
        Boil {8 oz spaghetti} for 9 minutes, until tender with a firm center. Scoop out {3/4 cup pasta water}
        and drain. Off the heat, toss the spaghetti in its pot with the pancetta and the fat from the skillet.
    - minutes: 4
      text: >-
        Slowly whisk a third of the hot pasta water into the egg mixture, which keeps it from scrambling, then
        stir that into the pot. <thicken>
    - minutes: 1
      text: <addChicken> Serve at once, sprinkled with the reserved cheese.
