title: Honey Walnut Shrimp
aliases: [Walnut Shrimp]
impliedWords: [crispy, glazed, candied, bowl]
dishCategory: fried-shrimp
servings: 2

easy:
  totalMinutes: 25
  activeMinutes: 10
  steps:
    - minutes: 21
      text: >-
        Heat the oven to 425°F. Bake {12 oz frozen-tempura-shrimp} on a sheet pan for 12–14 minutes, turning
        once, until crisp and opaque inside.
    - minutes: 5
      text: >-
        Meanwhile, cook {1/2 cup walnuts} with {1 tbsp honey} in a nonstick skillet over medium heat for 3–4
        minutes, stirring, until shiny and toasted. Spread them on parchment paper to cool.
    - minutes: 4
      text: >-
        Heat {2 cup microwave-jasmine-rice} for about 90 seconds per pouch. In a large bowl, stir together
        {1/4 cup japanese-mayonnaise} and {2 tbsp honey}. Toss the shrimp in it, top with the walnuts and
        serve at once with the rice.

scratch:
  totalMinutes: 45
  activeMinutes: 40
  steps:
    - section: Start the rice
      minutes: 22
      text: >-
        Rinse {1 cup jasmine-rice} and bring it to a boil in a saucepan with {1 1/3 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Keep it covered, off the heat. Start the
        next step as soon as the lid is on.
    - section: Make the walnuts and sauce
      minutes: 9
      text: >-
        Bring {1/4 cup sugar} and {1/4 cup water} to a boil in a skillet. Add {1/2 cup walnuts} and cook over
        medium heat for 5–7 minutes, stirring, until the syrup is thick and pale gold. Spread them on
        parchment paper with a fork and let them harden; the sugar is scalding hot.
    - minutes: 2
      text: >-
        In a large bowl, whisk {3 tbsp mayonnaise}, {1 1/2 tbsp honey}, {1 tbsp sweetened-condensed-milk} and
        {2 tsp lemon-juice}.
    - section: Fry the shrimp
      minutes: 10
      text: >-
        Peel and devein {12 oz shrimp}, pat them dry and season with {1/4 tsp salt}. Whisk {2 egg-white} until
        foamy, then whisk in {1/2 cup cornstarch} to make a smooth batter. Stir in the shrimp.
    - minutes: 15
      text: >-
        Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the
        {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 360°F on a
        thermometer. Add the shrimp singly and fry in small batches for 2–3 minutes, until pale gold, crisp
        and opaque inside. Drain on a rack.
    - section: Serve
      minutes: 2
      text: Fold the hot shrimp through the sauce, scatter with the walnuts and serve at once with the rice.
