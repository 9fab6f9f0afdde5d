title: Shrimp Tempura Roll
impliedWords: [sushi, maki, roll, avocado, cucumber, cooked]
dishCategory: sushi-roll
servings: 2

fragments:
  vegetables: Slice {1/2 avocado} and cut {1 persian-cucumber} into thin sticks.
  spread: >-
    Cover a sushi mat or folded towel with plastic wrap. Trim a third off {2 sheet nori}. With wet hands, pat
    1 cup of rice over each large piece. Lay one rice side down on the mat, long edge toward you.
  roll: >-
    Lay two shrimp per roll along the near edge, tails poking out of the ends, with avocado and cucumber
    beside them. Roll away from you with the mat and squeeze gently. Repeat for any other rolls.
  topping: Sprinkle with {2 tsp sesame-seeds}.
  drizzle: ''

variants:
  classic:
    title: Shrimp Tempura Roll
    aliases: [Shrimp Tempura Maki, Ebi Tempura Roll]
    keywords: []
  shaggy-dog:
    title: Shaggy Dog Roll
    keywords: []
    fragments:
      topping: >-
        Pull {3 oz imitation-crab} into long shreds, drape them over the top and press them on with the mat.
      drizzle: Mix {2 tbsp japanese-mayonnaise} with {2 tsp sriracha} and zigzag it over the crab.

easy:
  totalMinutes: 38
  activeMinutes: 22
  steps:
    - minutes: 22
      text: >-
        Heat the oven to 425°F. Bake {4 frozen-tempura-shrimp} on a sheet pan for 12–14 minutes, turning once,
        until crisp and hot in the center.
    - minutes: 12
      text: >-
        Meanwhile, microwave {2 cup microwave-sticky-rice|ready-cooked short-grain rice} for 90 seconds per
        tray, until steaming. Fold in {2 tbsp seasoned-rice-vinegar} and cool 10 minutes on a plate.
        <vegetables>
    - minutes: 4
      text: <spread>
    - minutes: 5
      text: <roll>
    - minutes: 5
      text: >-
        <topping> Cut each roll into 8 pieces with a wet knife and drizzle with {2 tbsp eel-sauce}. <drizzle>

scratch:
  totalMinutes: 75
  activeMinutes: 50
  steps:
    - section: Make the sushi rice
      minutes: 30
      text: >-
        Rinse {3/4 cup sushi-rice} well and bring it to a boil in a small saucepan with {1 cup water}. Cover
        and cook over low heat for 15 minutes, until the water is absorbed. Rest it 10 minutes off the heat.
    - minutes: 3
      text: >-
        Dissolve {2 tsp sugar} and {1/2 tsp salt} in {2 tbsp rice-vinegar} and fold it into the hot rice in a
        wide bowl. Cover with a damp towel and let it cool.
    - section: Make the sweet glaze
      minutes: 5
      text: >-
        Simmer {2 tbsp soy-sauce}, {2 tbsp mirin} and {1 tbsp sugar} in a small pan over medium-low heat for
        2–4 minutes, watching closely, until lightly syrupy. It thickens as it cools.
    - section: Fry the shrimp
      minutes: 10
      text: >-
        Peel and devein {4 shrimp}, leaving the tails on. Nick the inner curve of each three times, press it
        straight and pat it very dry. Pour oil 1 inch deep into a tall, heavy saucepan (the list counts only
        the {2 tbsp vegetable-oil} that frying absorbs). Heat the oil over medium heat to 360°F on a
        thermometer.
    - minutes: 6
      text: >-
        Stir {1/3 cup flour}, {1 tbsp cornstarch} and {6 tbsp ice water} into a thin, lumpy batter. Dip the
        shrimp and fry a few at a time at 360°F for 2–3 minutes, until crisp, pale gold and opaque inside.
        Drain on a rack.
    - section: Fill and roll
      minutes: 7
      text: <vegetables> <spread>
    - minutes: 5
      text: <roll>
    - minutes: 5
      text: <topping> Cut each roll into 8 pieces with a wet knife and drizzle with the glaze. <drizzle>
