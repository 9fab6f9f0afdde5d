title: Hummus with Pita
aliases: [Hummus]
impliedWords: [bread, dip, warm, tahini, chickpea, vegan]
dishCategory: hummus
servings: 4

easy:
  totalMinutes: 12
  activeMinutes: 10
  steps:
    - minutes: 4
      text: >-
        Tip {15 oz chickpeas} and their liquid into a bowl. Cover and microwave 3 minutes, until very hot;
        they blend smoother that way. Drain, keeping the liquid.
    - minutes: 5
      text: >-
        Blend the chickpeas in a food processor with {1/2 cup tahini-sauce}, {1/4 tsp ground-cumin} and
        {1/4 tsp salt} for 3 minutes, adding their liquid by the spoonful, until smooth and soft.
    - minutes: 3
      text: >-
        Swirl it onto a plate and top with {2 tbsp olive-oil} and {1/4 tsp paprika}. Microwave {4 pita} under
        a damp paper towel for 30 seconds, until warm, and cut into wedges.

scratch:
  totalMinutes: 105
  activeMinutes: 45
  steps:
    - section: Make the pita dough
      minutes: 10
      text: >-
        In a large bowl, stir {1 1/2 cup flour}, {1 tsp instant-yeast}, {1/2 tsp sugar} and {1/2 tsp salt}
        with {1/2 cup warm water} and {2 tsp olive-oil}. Knead on the counter for 6–7 minutes, folding and
        pushing, until smooth and springy.
    - minutes: 60
      text: Cover the dough in the bowl and let it rise in a warm place for 1 hour, until doubled.
    - section: Make the hummus
      minutes: 25
      text: >-
        Meanwhile, drain {15 oz chickpeas} and put them in a saucepan with {1/2 tsp baking-soda} and water to
        cover by 2 inches. Boil over medium heat for 20 minutes, until the skins fall off and the chickpeas
        are very soft. Drain and rinse.
    - minutes: 12
      text: >-
        Chop {1 clove garlic} in a food processor with the juice of {1 lemon} and {1/2 tsp salt}, and leave it
        10 minutes to mellow. Add {1/3 cup tahini} and {3 tbsp ice water} and blend until pale and fluffy.
    - minutes: 5
      text: >-
        Add the chickpeas and {1/2 tsp ground-cumin}. Blend 3 minutes, scraping the sides, until silky, adding
        a little more cold water if it is stiff.
    - section: Cook the pita and serve
      minutes: 16
      text: >-
        Shape the dough into {4 ~ball}. On a counter dusted with {1 tbsp flour}, roll each into a 6-inch
        round. Cover and rest 10 minutes.
    - minutes: 14
      text: >-
        Cook one at a time in a hot, dry cast-iron skillet over medium-high heat for 30 seconds, then flip and
        cook 1–2 minutes per side, until puffed and spotted. Keep warm in a towel.
    - minutes: 2
      text: >-
        Swirl the hummus onto a plate, top with {2 tbsp olive-oil} and {1/4 tsp paprika} and serve with the
        pita.
