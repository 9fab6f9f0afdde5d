title: Chile con Queso
aliases: [Queso, Queso Dip, Chips and Queso]
impliedWords: [tortilla chips, cheese, dip, green chile, Hatch, jalapeno, Tex-Mex, bowl]
dishCategory: queso
servings: 4

variants:
  plain:
    title: Chile con Queso
    keywords: []
    fragments:
      easyBeef: ''
      beef: ''
      addBeef: ''
  beef:
    title: Chile con Queso with Ground Beef
    keywords: [beef, ground beef, taco meat]
    easy: { totalMinutes: 18, activeMinutes: 18 }
    scratch: { totalMinutes: 50, activeMinutes: 50 }
    fragments:
      brownBeef: >-
        Cook {8 oz ground-beef} in a skillet over medium-high heat for 5–6 minutes, breaking it up finely,
        until browned and 160°F. Spoon off the fat.
      easyBeef: <brownBeef> Stir in {1 tbsp taco-seasoning} and {3 tbsp water}, simmer 1 minute and set aside.
      beef: >-
        <brownBeef> Stir in {2 tsp chili-powder}, {1/4 tsp salt} and {3 tbsp water}, simmer 1 minute and set
        aside.
      addBeef: Spoon the beef into the center.

easy:
  totalMinutes: 12
  activeMinutes: 12
  steps:
    - minutes: 7
      text: <easyBeef>
    - minutes: 3
      text: >-
        Cut {12 oz velveeta} into ½-inch cubes. Put them in a saucepan with
        {1 cup tomatoes-with-green-chiles}, juice included, and {1/4 tsp ground-cumin}.
    - minutes: 7
      text: >-
        Cook over medium-low heat for 5–7 minutes, stirring often, until smooth. Stir in {3 tbsp milk} so that
        it runs off the spoon in a ribbon.
    - minutes: 1
      text: Pour into a warm bowl. <addBeef> Serve at once with {8 oz tortilla-chips}.

scratch:
  totalMinutes: 42
  activeMinutes: 42
  steps:
    - section: Fry the chips
      minutes: 9
      text: >-
        Cut {16 corn-tortilla} into quarters. Pour oil 1 inch deep into a heavy pot with tall sides (the list
        counts only the {6 tbsp vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to
        350°F on a thermometer.
    - minutes: 14
      text: >-
        Fry a handful at a time at 350°F for 2–3 minutes, turning, until golden and the bubbling has almost
        stopped. Lift them onto paper towels and sprinkle with {1/2 tsp salt}. Turn off the burner.
    - section: Make the queso
      minutes: 8
      text: <beef>
    - minutes: 10
      text: >-
        Finely chop {1/4 white-onion}, {1 poblano}, {1 jalapeno} and {2 clove garlic}, leaving out the seeds.
        Cook them in {1 tbsp butter} in a saucepan over medium heat for 5 minutes, until soft but not brown.
    - minutes: 3
      text: >-
        Whisk {1 tbsp cornstarch} and {1/2 tsp ground-cumin} into {1 cup milk|cold whole milk} and pour it in.
        Simmer over medium heat for 2 minutes, stirring, until slightly thickened.
    - minutes: 5
      text: >-
        Tear up {8 oz american-cheese} and grate {4 oz monterey-jack}. Stir them in over low heat, a handful
        at a time, for 3–4 minutes, until smooth. Do not let it boil, and thin it with a splash of water if it
        is stiff.
    - minutes: 2
      text: >-
        Stir in {1 roma-tomato}, seeded and diced, and pour into a warm bowl. <addBeef> Serve with the chips.
