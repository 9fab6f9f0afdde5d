title: Caesar Salad
aliases: [Side Caesar, Classic Caesar, Cesar Salad, Ceasar Salad]
impliedWords: [chopped, romaine, Parmesan, croutons, dressing]
dishCategory: salad
servings: 2

fragments:
  easyProtein: ''
  cookProtein: ''
  topping: ''

variants:
  plain:
    title: Caesar Salad
    easy: { totalMinutes: 6, activeMinutes: 6 }
    scratch: { totalMinutes: 25, activeMinutes: 25 }
  chicken:
    title: Chicken Caesar Salad
    aliases: [Chicken Caesar]
    impliedWords: [grilled]
    scratch: { totalMinutes: 40, activeMinutes: 38 }
    fragments:
      topping: the chicken,
      easyProtein: >-
        Heat {1 tsp olive-oil} in a skillet over medium-high heat. Sear {8 oz grilled-chicken-strips} for 3–4 minutes, until hot and browned at the edges. Let it cool a little on a plate.
      cookProtein: >-
        Slice {12 oz chicken-breast} horizontally into cutlets ½ inch thick and rub with {2 tsp olive-oil}, {1/2 tsp salt} and {1/4 tsp garlic-powder}. Wash the board, knife and your hands. Cook the chicken in the skillet over medium-high heat, in batches if needed, for 3–4 minutes per side, until browned and 165°F inside. Rest 5 minutes, then slice.
  shrimp:
    title: Shrimp Caesar Salad
    impliedWords: [grilled]
    fragments:
      topping: the shrimp,
      easyProtein: >-
        Thaw {8 oz cooked-shrimp} under cold water if frozen. Pull off the tails and pat very dry. Sear in {2 tsp olive-oil} in a skillet over medium-high heat for 30–45 seconds per side, until just hot.
      cookProtein: >-
        Peel, devein and dry {10 oz shrimp}. Toss with {2 tsp olive-oil}, {1/4 tsp salt} and {1/4 tsp garlic-powder}. Cook in one layer in the skillet over medium-high heat for 1–2 minutes per side, until pink and opaque.

easy:
  totalMinutes: 12
  activeMinutes: 12
  steps:
    - minutes: 6
      text: <easyProtein>
    - minutes: 3
      text: >-
        In a large bowl, freshen {1/3 cup caesar-dressing} with the juice of {1/4 lemon} and {2 tbsp parmesan|grated Parmesan}.
    - minutes: 2
      text: Add {9 oz bagged-romaine} and {1 cup croutons} and toss until every leaf is coated.
    - minutes: 1
      text: Top with <topping> {1/4 cup parmesan|shaved Parmesan} and {1/4 tsp black-pepper}. Serve right away.

scratch:
  totalMinutes: 38
  activeMinutes: 38
  steps:
    - section: Make the croutons
      minutes: 10
      text: >-
        Tear {3 oz french-bread} into bite-size pieces and toss with {1 1/2 tbsp olive-oil}, {1/4 tsp garlic-powder} and {1/8 tsp salt}. Toast in a large skillet over medium heat for 6–8 minutes, stirring often, until golden and crisp. Cool on a plate.
    - section: Cook the topping
      minutes: 15
      text: <cookProtein>
    - section: Make the Caesar dressing
      minutes: 3
      text: >-
        Mince {1 clove garlic} and {3 anchovies} together, then smear them to a paste with the side of the knife. Scrape into a large bowl.
    - minutes: 4
      text: >-
        Whisk in {3 tbsp mayonnaise}, the juice of {1/2 lemon}, {1 tsp dijon-mustard} and {1/2 tsp worcestershire-sauce}. Slowly whisk in {1 tbsp olive-oil}, then {3 tbsp parmesan|finely grated Parmesan}.
    - section: Toss the salad
      minutes: 5
      text: >-
        Chop {12 oz romaine-lettuce}, wash it in cold water and dry it very well, since dressing slides off wet leaves.
    - minutes: 2
      text: >-
        Toss the lettuce and croutons in the dressing. Top with <topping> {1/4 cup parmesan|shaved Parmesan} and {1/4 tsp black-pepper}.
