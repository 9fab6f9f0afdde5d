title: Margherita Pizza
aliases: [Margherita]
impliedWords: [Neapolitan, mozzarella, cheese, tomato, basil, thin crust, wood fired, pie, slice]
dishCategory: margherita-pizza
servings: 2

easy:
  totalMinutes: 42
  activeMinutes: 15
  steps:
    - minutes: 20
      text: >-
        Put a rack in the lowest position and heat the oven to 500°F. Leave {12 oz pizza-dough} on the
        counter, covered, for 20 minutes. Tear {6 oz fresh-mozzarella} into bite-size pieces and drain them on
        paper towels.
    - minutes: 6
      text: >-
        Coat a sheet pan with {1 tbsp olive-oil}. Press and stretch the dough on it as thin as it goes without
        tearing, leaving a thicker rim. Use more pans if it does not fit.
    - minutes: 14
      text: >-
        Spread on {1/2 cup marinara-sauce} and dot with the mozzarella. Bake at 500°F for 10–12 minutes, until
        the rim is well browned and the cheese bubbles.
    - minutes: 2
      text: Scatter on {1/4 cup basil|basil leaves}, drizzle with {2 tsp olive-oil} and slice.

scratch:
  totalMinutes: 160
  activeMinutes: 35
  steps:
    - section: Make the dough
      minutes: 10
      text: >-
        In a large bowl, stir {2 cup bread-flour}, {1 tsp instant-yeast} and {3/4 tsp salt} with
        {2/3 cup warm water}, adding a spoonful more if dry flour is left. Knead on the counter for 7–8
        minutes, folding and pushing, until smooth and only slightly tacky.
    - minutes: 75
      text: Cover the dough in the bowl and let it rise in a warm place for 75 minutes, until doubled.
    - minutes: 45
      text: >-
        Shape it into {2 ~ball}, cover and rest 45 minutes. Meanwhile, put a pizza stone or an upside-down
        sheet pan on the upper rack and heat the oven to 500°F.
    - section: Prepare the toppings
      minutes: 6
      text: >-
        Drain {1 cup whole-peeled-tomatoes} and crush them by hand with {1/4 tsp salt}; this sauce needs no
        cooking. Tear {6 oz fresh-mozzarella} into bite-size pieces and drain them on paper towels.
    - section: Shape and bake
      minutes: 8
      text: >-
        Tear off a square of foil for each pizza and grease the foil with {1 tsp olive-oil}. Dust the dough
        with {2 tbsp bread-flour}. Press each ball out from the center, leaving a puffy rim, then stretch it
        over your knuckles to 11 inches and lay it on its foil.
    - minutes: 20
      text: >-
        Top and bake one pizza at a time. Spread it thinly with tomatoes, dot it with mozzarella and slide it,
        on its foil, onto the hot stone or pan. Bake at 500°F for 8–10 minutes, until the rim is puffed and
        spotted brown.
    - minutes: 2
      text: Scatter on {1/4 cup basil|basil leaves}, drizzle with {1 tbsp olive-oil} and slice.
