title: Spaghetti Bolognese
aliases:
  [
    Bolognese,
    Spaghetti with Bolognese Sauce,
    Spaghetti with Meat Sauce,
    Pasta with Meat Sauce,
    Spaghetti al Ragu,
  ]
impliedWords: [beef, meat, pasta, ragu]
dishCategory: marinara-pasta
servings: 4

easy:
  totalMinutes: 28
  activeMinutes: 18
  steps:
    - minutes: 10
      text: >-
        Put a large pot of water on to boil with {1 tbsp salt}. Cook {1 lb ground-beef} and
        {1 cup frozen-mirepoix} in a large, deep skillet over medium-high heat for 8–9 minutes, breaking up
        the meat, until browned and 160°F. Spoon off the fat.
    - minutes: 13
      text: >-
        Stir in {2 1/2 cup marinara-sauce} and {1/4 cup heavy-cream}. Simmer over medium-low heat for 12
        minutes, until thick.
    - minutes: 11
      text: >-
        Meanwhile, boil {12 oz spaghetti} for 9 minutes, until tender with a firm center. Scoop out
        {1/2 cup pasta water} and drain.
    - minutes: 3
      text: >-
        Toss the spaghetti and the sauce in the empty pasta pot for 1 minute, loosening it with the pasta
        water until every strand is coated. Serve with {1/2 cup parmesan|grated Parmesan}.

scratch:
  totalMinutes: 130
  activeMinutes: 40
  steps:
    - section: Make the ragù
      minutes: 15
      text: >-
        Very finely chop {1 onion}, {1 carrot} and {1 stalk celery}. Cook them in {2 tbsp butter} and
        {1 tbsp olive-oil} in a heavy pot over medium heat for 8 minutes, until soft but not brown.
    - minutes: 9
      text: >-
        Add {12 oz ground-beef}, {6 oz ground-pork}, {1 tsp salt} and {1/4 tsp black-pepper}. Cook over
        medium-high heat for 8 minutes, breaking the meat into fine crumbs, until browned and 160°F.
    - minutes: 10
      text: >-
        Stir in {2 tbsp tomato-paste} and {1/2 cup white-wine} and simmer 3 minutes, until the pot is nearly
        dry. Add {3/4 cup milk} and {1/8 tsp nutmeg} and simmer 5–6 minutes, until that has mostly gone too.
    - minutes: 90
      text: >-
        Add {2 cup crushed-tomatoes} and {1 cup water}. Partly cover and simmer over low heat for 90 minutes,
        stirring now and then, until thick and the fat shows on top. Add a splash of water whenever it starts
        to stick.
    - section: Cook the spaghetti
      minutes: 20
      text: >-
        Near the end, bring a large pot of water to a boil with {1 tbsp salt}. Boil {12 oz spaghetti} for 9
        minutes, until tender with a firm center. Scoop out {1/2 cup pasta water} and drain.
    - minutes: 3
      text: >-
        Toss the spaghetti in the ragù over low heat for 1 minute, loosening it with the pasta water until
        every strand is coated. Serve with {1/2 cup parmesan|grated Parmesan}.
