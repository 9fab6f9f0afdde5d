title: Buffalo Chicken Pizza
impliedWords: [spicy, grilled, blue cheese, ranch, crispy, thin crust, pie, slice]
dishCategory: chicken-pizza
servings: 4

easy:
  totalMinutes: 27
  activeMinutes: 10
  steps:
    - minutes: 10
      text: Heat the oven to 450°F. Shred {8 oz rotisserie-chicken} and toss it with {1/4 cup buffalo-sauce}.
    - minutes: 3
      text: >-
        Put {14 oz pizza-crust} on a sheet pan, cutting a crust down or using more pans as needed. Spread with
        {1/4 cup ranch-dressing}. Cover with {7 oz mozzarella}, the chicken and {1 1/2 oz blue-cheese},
        crumbled.
    - minutes: 12
      text: Bake at 450°F for 10–12 minutes, until the cheese bubbles and the edge is crisp.
    - minutes: 2
      text: Drizzle with {2 tbsp buffalo-sauce}, scatter on {2 scallion}, thinly sliced, and cut into wedges.

scratch:
  totalMinutes: 115
  activeMinutes: 45
  makes: [ranch]
  steps:
    - section: Make the dough
      minutes: 12
      text: >-
        In a large bowl, stir {2 1/4 cup bread-flour}, {2 tsp instant-yeast}, {1 tsp sugar} and {3/4 tsp salt}
        with {3/4 cup warm water} and {1 tbsp olive-oil}, adding a spoonful more water if dry flour is left.
        Knead on the counter for 7–8 minutes, folding and pushing, until smooth and springy.
    - minutes: 75
      text: >-
        Cover it in the bowl and let it rise in a warm place for 60–75 minutes, until doubled. After 45
        minutes, put a rack in the lowest position and heat the oven to 475°F.
    - section: Make the Buffalo chicken
      minutes: 4
      text: >-
        Meanwhile, melt {3 tbsp butter} in a skillet over low heat. Whisk in {1/3 cup hot-sauce} and
        {1 tsp honey}, pour the sauce into a bowl and wipe out the skillet.
    - minutes: 10
      text: >-
        Cut {10 oz chicken-breast} into ¾-inch cubes. Cook them in {2 tsp olive-oil} in the skillet over
        medium-high heat for 5–6 minutes, until 165°F inside. Off the heat, toss with half the sauce.
    - section: Make the ranch
      minutes: 3
      text: >-
        Stir together {3 tbsp sour-cream}, {2 tbsp mayonnaise}, {1 tsp white-vinegar}, {1/2 tsp dried-dill}
        and {1/2 tsp garlic-powder}.
    - section: Top and bake
      minutes: 12
      text: >-
        Coat a sheet pan with {1 tbsp olive-oil}. Press and stretch the dough on it until ¼ inch thick, using
        more pans if it does not fit. Spread on the ranch, leaving a ½-inch rim. Cover with {7 oz mozzarella},
        the chicken and {1 1/2 oz blue-cheese}, crumbled.
    - minutes: 16
      text: >-
        Bake at 475°F for 12–15 minutes, until the cheese bubbles and the underside is deep golden. Rewarm the
        remaining sauce if it has set and drizzle it on top. Scatter on {2 scallion}, thinly sliced, and cut.
