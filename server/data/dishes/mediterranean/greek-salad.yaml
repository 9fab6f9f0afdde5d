title: Greek Salad
impliedWords: [feta, cheese, olives]
dishCategory: salad
servings: 2

variants:
  plain:
    title: Greek Salad
    keywords: []
    impliedWords: [vegetarian]
    easy: { totalMinutes: 10, activeMinutes: 10 }
    scratch: { totalMinutes: 20, activeMinutes: 20 }
    fragments:
      addChicken: ''
  chicken:
    title: Greek Salad with Chicken
    impliedWords: [grilled, breast]
    fragments:
      addChicken: Lay the chicken on top.

easy:
  totalMinutes: 14
  activeMinutes: 14
  steps:
    - only: [chicken]
      minutes: 5
      text: >-
        Cook {8 oz grilled-chicken-strips} with {1 tbsp greek-dressing} in a nonstick skillet over medium-high
        heat for 3–4 minutes, until hot and browned at the edges.
    - minutes: 5
      text: >-
        Halve {1 cup cherry-tomatoes}, cut {2 persian-cucumber} into thick rounds and thinly slice
        {1/4 red-onion}.
    - minutes: 2
      text: Toss them in a large bowl with {6 oz bagged-romaine} and {1/4 cup greek-dressing}.
    - minutes: 2
      text: >-
        Scatter on {3 oz feta}, crumbled, {1/3 cup kalamata-olives}, {2 oz pepperoncini} and
        {1/4 tsp dried-oregano}. <addChicken>

scratch:
  totalMinutes: 40
  activeMinutes: 35
  steps:
    - section: Make the dressing
      minutes: 5
      text: >-
        Grate {1 clove garlic} into a large bowl. Whisk in {2 tbsp red-wine-vinegar}, {1/2 tsp dijon-mustard},
        {1 tsp dried-oregano}, {1/4 tsp salt} and {1/8 tsp black-pepper}, then slowly whisk in
        {1/4 cup olive-oil}.
    - minutes: 2
      text: Thinly slice {1/4 red-onion} and leave it in the dressing, which takes away its bite.
    - section: Cook the chicken
      only: [chicken]
      minutes: 18
      text: >-
        Slice {10 oz chicken-breast} horizontally into ½-inch cutlets. Rub with {1 tbsp olive-oil}, the juice
        of {1/2 lemon}, {1 tsp dried-oregano} and {1/4 tsp salt}, and leave 15 minutes. Wash the board, knife
        and your hands.
    - only: [chicken]
      minutes: 12
      text: >-
        Cook the chicken in {2 tsp olive-oil} in a skillet over medium-high heat for 4 minutes per side, until
        browned and 165°F inside. Rest it 3 minutes and slice it.
    - section: Toss the salad
      minutes: 7
      text: >-
        Cut {2 roma-tomato} into wedges, {1/2 english-cucumber} into thick half-moons and
        {1/2 green-bell-pepper} into thin strips. Toss them in the dressing.
    - minutes: 4
      text: Wash and dry {6 oz romaine-lettuce}, chop it and toss it in just before serving.
    - minutes: 2
      text: >-
        Break {3 oz feta} over the salad in large pieces and add {1/3 cup kalamata-olives} and
        {2 oz pepperoncini}. <addChicken>
