title: Samosas
impliedWords: [Punjabi, fried, crispy, peas, chutney]
dishCategory: samosa
servings: 4

variants:
  vegetable:
    title: Vegetable Samosas
    keywords: [vegetable, potato, aloo]
    fragments:
      easyFilling: >-
        Drain {15 oz canned-potatoes} and crush them coarsely with a fork. Cook in {1 tbsp vegetable-oil} in a
        skillet over medium heat for 3 minutes, until dry.
      startMinutes: 22
      startFilling: >-
        Peel {1 lb russet-potato} and cut into 1-inch chunks. Boil in a pot of water for 12–15 minutes, until
        tender. Drain well and crush coarsely, leaving plenty of lumps.
      filling: potatoes
  lamb:
    title: Lamb Samosas
    keywords: [lamb, keema, meat]
    fragments:
      easyFilling: >-
        Cook {10 oz ground-lamb} in a skillet over medium-high heat for 5–6 minutes, breaking it up finely,
        until browned and 160°F. Spoon off the fat.
      startMinutes: 12
      startFilling: >-
        Finely chop {1/2 onion}. Cook it with {12 oz ground-lamb} in a skillet over medium-high heat for 8
        minutes, breaking the meat up finely, until browned and 160°F. Drain it in a sieve.
      filling: lamb
  chicken:
    title: Chicken Samosas
    impliedWords: [keema]
    fragments:
      easyFilling: >-
        Cook {10 oz ground-chicken} in {1 tbsp vegetable-oil} in a skillet over medium-high heat for 5–6
        minutes, breaking it up finely, until dry and 165°F.
      startMinutes: 12
      startFilling: >-
        Finely chop {1/2 onion}. Cook it with {12 oz ground-chicken} in {2 tsp vegetable-oil} in a skillet
        over medium-high heat for 8 minutes, breaking the meat up finely, until dry and 165°F. Tip it into a
        bowl.
      filling: chicken

easy:
  totalMinutes: 55
  activeMinutes: 25
  steps:
    - minutes: 7
      text: Heat the oven to 425°F and set {2 pie-crust} on the counter to soften. <easyFilling>
    - minutes: 13
      text: >-
        Add {1/2 cup frozen-peas}, {1 tbsp ginger-garlic-paste}, {2 tsp curry-powder}, {1 tsp garam-masala}
        and {1/4 tsp salt}. Cook over medium heat for 2 minutes, until fragrant. Squeeze in {1/4 lemon},
        spread on a plate and cool 10 minutes.
    - minutes: 10
      text: >-
        Unroll the pastry and cut it into {8 ~wedge}, each a quarter of a round. Put ¼ cup of filling on one
        half of each wedge. Wet the edges, fold the other half over to make a triangle and crimp it shut with
        a fork.
    - minutes: 23
      text: >-
        Set them on a parchment-lined sheet pan and brush with {1 tbsp vegetable-oil}. Bake at 425°F for 18–22
        minutes, until deep golden. Serve with {1/3 cup tamarind-chutney}.

scratch:
  totalMinutes: 105
  activeMinutes: 75
  steps:
    - section: Make the dough
      minutes: 38
      text: >-
        Mix {1 1/2 cup flour}, {1/2 tsp ajwain} and {1/2 tsp salt}. Rub in {3 tbsp vegetable-oil} until a
        squeezed handful holds together. Work in {6 tbsp water}, adding drops more only if needed, to make a
        stiff dough. Knead 2 minutes, cover and rest 30 minutes while you make the filling.
    - section: Make the filling
      minutes: <startMinutes>
      text: <startFilling>
    - minutes: 7
      text: >-
        Mince {1 serrano}. Sizzle it with {1 tsp cumin-seeds} and {1 tbsp ginger|grated ginger} in
        {1 tbsp vegetable-oil} in a skillet over medium heat for 1 minute. Add the <filling>,
        {1/2 cup frozen-peas}, {2 tsp ground-coriander}, {1 tsp garam-masala}, {1 tsp amchur} and
        {3/4 tsp salt}. Cook 3 minutes, until dry and fragrant. Spread on a plate to cool completely.
    - section: Make the tamarind chutney
      minutes: 8
      text: >-
        Simmer {2 tbsp tamarind-paste}, {1/4 cup brown-sugar}, {1/2 cup water}, {1/4 tsp ground-cumin} and
        {1/8 tsp salt} in a small pan over medium heat for 5–6 minutes, until it thinly coats a spoon.
    - section: Shape and fry
      minutes: 8
      text: >-
        Divide the dough into {4 ~ball}. Roll each into an oval about 9 by 6 inches and cut it in half
        crosswise. Keep the pieces covered.
    - minutes: 14
      text: >-
        Wet the straight edge of a piece, bring its two corners together to make a cone and pinch the seam
        shut. Pack about ¼ cup of filling into each cone, then wet the rim and press it firmly closed.
    - minutes: 30
      text: >-
        Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the
        {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium heat to 325°F on a thermometer.
        Fry a few samosas at a time for 10–12 minutes, turning, until golden and hard when tapped. Hotter oil
        leaves the pastry soft inside. Drain on a rack and serve with the chutney.
