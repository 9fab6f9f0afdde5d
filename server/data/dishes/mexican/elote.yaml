title: Elote
aliases: [Street Corn]
impliedWords: [street corn, grilled, roasted, charred, cotija, preparado]
dishCategory: elote
servings: 2

variants:
  cob:
    title: Elote
    keywords: [cob, entero]
    aliases: [Mexican Corn on the Cob]
  cup:
    title: Esquites
    keywords: [cup, en vaso]
    aliases: [Corn in a Cup]
    easy:
      totalMinutes: 12
      activeMinutes: 12
      steps:
        - minutes: 9
          text: >-
            Heat {2 tsp vegetable-oil} in a large skillet over medium-high heat. Add {2 cup frozen-corn} in a
            thin layer, in batches if needed. Cook 7–8 minutes, stirring only twice, until dry and browned in
            spots; stand back, since kernels can pop.
        - minutes: 3
          text: >-
            Off the heat, stir in {3 tbsp chipotle-mayo}, the juice of {1/2 lime} and {1/8 tsp salt}. Spoon
            into cups and top with {1 oz cotija}, finely crumbled, and {1/4 tsp chili-powder}.
    scratch:
      totalMinutes: 22
      activeMinutes: 22
      steps:
        - section: Char the corn
          minutes: 7
          text: >-
            Shuck {4 corn-on-the-cob|ear of corn}. Lay each ear flat on a board and slice off the kernels.
            Mince {1/4 white-onion}, {1 clove garlic} and {1/2 jalapeno}, seeds removed.
        - minutes: 10
          text: >-
            Heat {2 tsp vegetable-oil} in a large skillet over medium-high heat. Cook the corn in a thin layer,
            in batches if needed, for 6–7 minutes, stirring only twice, until browned in spots; kernels can
            pop. Add the minced vegetables, {1 tbsp butter} and {1/4 tsp salt} and stir 2 minutes, until soft.
        - section: Make the sauce and serve
          minutes: 2
          text: In a large bowl, stir together {2 tbsp mayonnaise}, {2 tbsp crema} and the juice of {1/2 lime}.
        - minutes: 3
          text: >-
            Fold in the hot corn and {2 tbsp cilantro|chopped cilantro}. Spoon into cups and top with
            {1 oz cotija}, finely crumbled, and {1/2 tsp ancho-chile-powder}.

easy:
  totalMinutes: 12
  activeMinutes: 10
  steps:
    - minutes: 8
      text: >-
        Shuck {2 corn-on-the-cob|ear of corn} and wrap each ear in a damp paper towel. Microwave, in batches
        if needed, for about 2 minutes per ear, until the kernels are hot and tender.
    - minutes: 2
      text: Meanwhile, finely crumble {1 1/2 oz cotija} onto a plate and cut {1/2 lime} into wedges.
    - minutes: 3
      text: >-
        Pat the corn dry so that the sauce clings. Brush with {3 tbsp chipotle-mayo} in all, roll in the
        cheese and dust with {1/4 tsp chili-powder}. Serve with the lime.

scratch:
  totalMinutes: 25
  activeMinutes: 22
  steps:
    - section: Make the sauce
      minutes: 6
      text: >-
        Grate {1 clove garlic} and the zest of {1/2 lime} into a bowl. Stir in {2 tbsp mayonnaise},
        {2 tbsp crema} and {1 tbsp cilantro|finely chopped cilantro}. Cut the lime into wedges, and finely
        crumble {1 1/2 oz cotija} onto a plate.
    - section: Char the corn
      minutes: 4
      text: >-
        Heat the broiler with a rack 4 inches below it. Shuck {2 corn-on-the-cob|ear of corn}, removing all
        the husk and silk, which would burn. Rub with {1 tsp vegetable-oil} and {1/8 tsp salt} on a foil-lined
        sheet pan.
    - minutes: 12
      text: Broil 10–12 minutes, turning with tongs every 3 minutes, until tender and charred in spots all over.
    - section: Coat and serve
      minutes: 3
      text: >-
        Brush the hot corn thickly with the sauce and roll it in the cheese. Dust with
        {1/2 tsp ancho-chile-powder} and serve with the lime.
