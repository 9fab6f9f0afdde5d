title: Lasagna
impliedWords: [baked, beef, meat sauce, sausage, Bolognese, ricotta, pasta, forno]
dishCategory: lasagna
servings: 6

easy:
  totalMinutes: 80
  activeMinutes: 20
  steps:
    - minutes: 10
      text: >-
        Heat the oven to 375°F. Cook {1 lb italian-sausage}, without casings, in a large skillet over
        medium-high heat for 7–8 minutes, breaking it up, until browned and 160°F. Spoon off the fat and stir
        in {4 cup marinara-sauce} and {1/2 cup water}.
    - minutes: 2
      text: Stir {15 oz ricotta} with {1/2 cup parmesan|grated Parmesan} and {1 tsp italian-seasoning}.
    - minutes: 8
      text: >-
        Choose a deep baking dish that holds {12 no-boil-lasagna-noodles} in 4 layers, breaking them to fit: a
        9-by-13-inch dish serves six, a loaf pan two and a mini loaf pan one, so a crowd needs a second dish.
        Coat the bottom with sauce. Set aside a third of {12 oz mozzarella}. Layer noodles, ricotta, sauce and
        mozzarella 3 times. Finish with noodles, the last of the sauce and the reserved mozzarella.
    - minutes: 50
      text: >-
        Cover with foil, tented above the cheese, and bake at 375°F for 35 minutes. Uncover and bake 10–15
        minutes more, until bubbling and a knife slides easily through the center.
    - minutes: 10
      text: Rest it 10 minutes before cutting, so that the layers hold.

scratch:
  totalMinutes: 135
  activeMinutes: 50
  steps:
    - section: Make the meat sauce
      minutes: 14
      text: >-
        Chop {1 onion} and {4 clove garlic}. Cook the onion with {12 oz ground-beef} and
        {8 oz italian-sausage}, without casings, in a heavy pot over medium-high heat for 9–10 minutes,
        breaking up the meat, until browned and 160°F. Spoon off the fat.
    - minutes: 34
      text: >-
        Stir in the garlic and {1/4 cup tomato-paste} for 1 minute. Add {3 1/4 cup crushed-tomatoes},
        {1 cup water}, {2 tsp italian-seasoning}, {1 tsp sugar} and {3/4 tsp salt}. Partly cover and simmer
        over low heat for 30 minutes, until thick.
    - section: Prepare the noodles and filling
      minutes: 20
      text: >-
        Meanwhile, bring a large pot of water to a boil with {1 tbsp salt}. Boil {12 lasagna-noodles} for 7–8
        minutes, until bendable but still firm. Drain, rinse in cold water and lay them flat on a towel.
    - minutes: 4
      text: >-
        Heat the oven to 375°F. Mix {15 oz ricotta}, {1/2 cup parmesan|grated Parmesan},
        {1/4 cup parsley|chopped parsley}, {1/4 tsp salt} and {1/4 tsp black-pepper}. Beat {1 egg} and stir in
        only as much as leaves the mixture thick enough to mound on a spoon.
    - section: Layer and bake
      minutes: 12
      text: >-
        Choose a deep baking dish that holds the noodles in 4 layers, cutting them to fit: a 9-by-13-inch dish
        serves six, a loaf pan two and a mini loaf pan one, so a crowd needs a second dish. Coat the bottom
        with sauce. Set aside a third of {12 oz mozzarella}. Layer noodles, ricotta, sauce and mozzarella 3
        times. Finish with noodles, the last of the sauce, the reserved mozzarella and
        {1/4 cup parmesan|grated Parmesan}.
    - minutes: 55
      text: >-
        Cover with foil, tented above the cheese, and bake at 375°F for 30 minutes. Uncover and bake 20–25
        minutes more, until browned, bubbling and 165°F in the center.
    - minutes: 15
      text: Rest it 15 minutes before cutting, so that the layers hold.
