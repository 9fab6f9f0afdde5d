title: Fettuccine Alfredo
aliases: [Alfredo, Fettuccine with Alfredo Sauce, Pasta with Alfredo Sauce]
impliedWords: [pasta, creamy, Parmesan, garlic]
dishCategory: cream-pasta
servings: 2

variants:
  plain:
    title: Fettuccine Alfredo
    dishCategory: plain-alfredo
    keywords: []
    scratch: { totalMinutes: 30, activeMinutes: 22 }
    fragments:
      easyProtein: ''
      cookProtein: ''
      addProtein: ''
  chicken:
    title: Chicken Fettuccine Alfredo
    impliedWords: [grilled]
    fragments:
      easyProtein: >-
        Meanwhile, cook {8 oz grilled-chicken-strips} in {2 tsp olive-oil} in a large skillet over medium-high
        heat for 3–4 minutes, until hot and browned at the edges. Move to a plate.
      cookProtein: >-
        Slice {10 oz chicken-breast} horizontally into ½-inch cutlets and sprinkle with
        {1/2 tsp italian-seasoning} and {1/4 tsp salt}. Cook in {1 tbsp olive-oil} in a large skillet over
        medium-high heat for 4 minutes per side, until golden and 165°F inside. Rest on a clean board, then
        slice. Wipe out the skillet for the sauce.
      proteinMinutes: '13'
      addProtein: Lay the chicken on top.
  shrimp:
    title: Shrimp Fettuccine Alfredo
    dishCategory: shrimp-pasta
    impliedWords: [grilled, sauteed]
    fragments:
      easyProtein: >-
        Meanwhile, thaw {8 oz cooked-shrimp} under cold water if frozen, pull off any tails and pat dry. Cook
        in {2 tsp olive-oil} in a large skillet over medium heat for 1–2 minutes, until just hot. Move to a
        plate.
      cookProtein: >-
        Peel and devein {10 oz shrimp}, pat them dry and sprinkle with {1/4 tsp salt}. Cook in
        {1 tbsp olive-oil} in a large skillet over medium-high heat for 1–2 minutes per side, until pink and
        opaque. Move to a plate and keep the skillet for the sauce.
      proteinMinutes: '9'
      addProtein: Fold in the shrimp.

easy:
  totalMinutes: 24
  activeMinutes: 12
  steps:
    - minutes: 20
      text: >-
        Bring a large pot of water to a boil with {2 tsp salt}. Boil {8 oz fettuccine} for 10–11 minutes,
        until tender with a slight bite. Scoop out {1/2 cup pasta water} and drain.
    - minutes: 5
      text: <easyProtein>
    - minutes: 4
      text: >-
        While the pasta boils, melt {1 tbsp butter} in a large skillet over medium-low heat. Add
        {1 1/4 cup alfredo-sauce} and {1/4 tsp garlic-powder} and warm it for 3 minutes, until it just
        bubbles.
    - minutes: 3
      text: >-
        Toss in the fettuccine, {1/4 cup parmesan|grated Parmesan} and {1/4 tsp black-pepper}, adding pasta
        water by the spoonful until the sauce is silky. Use the pasta pot if the skillet is too small.
        <addProtein> Serve at once.

scratch:
  totalMinutes: 35
  activeMinutes: 30
  steps:
    - section: Get ready
      minutes: 6
      text: >-
        Put a large pot of water on to boil with {2 tsp salt}. Mince {2 clove garlic}. Finely grate
        {3 oz parmesan} from a block; the ready-grated kind melts into clumps.
    - minutes: <proteinMinutes>
      text: <cookProtein>
    - section: Cook the pasta and sauce
      minutes: 11
      text: >-
        Boil {8 oz fettuccine} for 10 minutes, stirring at first, until tender with a firm center. Scoop out
        {3/4 cup pasta water} and drain.
    - minutes: 6
      text: >-
        While it boils, melt {3 tbsp butter} in a large skillet over medium-low heat and cook the garlic 1
        minute. Add {1 cup heavy-cream}, {1/4 tsp black-pepper} and {1/8 tsp nutmeg}. Simmer gently for 3–4
        minutes, until it coats a spoon.
    - minutes: 3
      text: >-
        Take the skillet off the heat and add the fettuccine. Use the pasta pot if the skillet is too small.
        Toss in the Parmesan a handful at a time, adding pasta water until the sauce is silky and a little
        loose; it thickens on the plate. <addProtein> Serve at once.
