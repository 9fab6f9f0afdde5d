title: Pesto Pasta
aliases: [Pesto Penne, Pesto Linguine, Pesto Spaghetti]
impliedWords: [basil, Genovese, Parmesan, sauce]
dishCategory: pesto-pasta
servings: 2

variants:
  plain:
    title: Pesto Pasta
    keywords: []
    fragments:
      easyChicken: ''
      cookChicken: ''
      addChicken: ''
  chicken:
    title: Chicken Pesto Pasta
    impliedWords: [grilled]
    scratch: { totalMinutes: 38, activeMinutes: 32 }
    fragments:
      easyChicken: >-
        Meanwhile, cook {8 oz grilled-chicken-strips} in {2 tsp olive-oil} in a skillet over medium-high heat
        for 3–4 minutes, until hot and browned at the edges.
      cookChicken: >-
        Meanwhile, cut {10 oz chicken-breast} into bite-size strips and sprinkle with {1/4 tsp salt} and
        {1/4 tsp black-pepper}. Wash the board, knife and your hands. Cook the chicken in {1 tbsp olive-oil}
        in the skillet over medium-high heat for 6–7 minutes, until golden and 165°F inside.
      addChicken: Add the chicken.

easy:
  totalMinutes: 24
  activeMinutes: 10
  steps:
    - minutes: 20
      text: >-
        Bring a large pot of water to a boil with {2 tsp salt}. Boil {8 oz penne} for 11 minutes, until tender
        with a slight bite. Scoop out {1/3 cup pasta water}, drain and return the pasta to the pot.
    - minutes: 5
      text: <easyChicken>
    - minutes: 2
      text: Off the heat, stir in {1/2 cup pesto}, adding pasta water by the spoonful until it is creamy.
    - minutes: 2
      text: >-
        <addChicken> Fold in {1 cup cherry-tomatoes}, halved, and top with {1/4 cup parmesan|grated Parmesan}.

scratch:
  totalMinutes: 35
  activeMinutes: 22
  steps:
    - section: Make the pesto
      minutes: 5
      text: >-
        Toast {3 tbsp pine-nuts} in a dry skillet over medium-low heat for 3–4 minutes, shaking often, until
        pale gold. Tip them onto a plate to cool.
    - minutes: 6
      text: >-
        Pulse the pine nuts, {1 clove garlic}, {2 oz basil}, stems removed, and {1/4 tsp salt} in a food
        processor until finely chopped. With the motor running, pour in {1/4 cup olive-oil}. Scrape into a
        large bowl and stir in {1/2 cup parmesan|grated Parmesan}.
    - section: Cook and toss
      minutes: 20
      text: >-
        Bring a large pot of water to a boil with {2 tsp salt}. Boil {8 oz penne} for 11 minutes, until tender
        with a slight bite. Scoop out {1/2 cup pasta water} and drain.
    - minutes: 10
      text: <cookChicken>
    - minutes: 2
      text: >-
        Toss the pasta in the bowl of pesto, adding pasta water by the spoonful until it is creamy. Keep it
        off the stove, because heat dulls the basil.
    - minutes: 2
      text: >-
        <addChicken> Fold in {1 cup cherry-tomatoes}, halved, and top with {2 tbsp parmesan|grated Parmesan}.
