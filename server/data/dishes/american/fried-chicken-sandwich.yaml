title: Fried Chicken Sandwich
aliases: [Chicken Sandwich, Crispy Chicken Burger, Fried Chicken Burger]
impliedWords: [fried, crispy, crunchy, breaded, buttermilk, Southern, fillet, filet, breast, pickles]
dishCategory: chicken-sandwich
servings: 2

fragments:
  brineHeat: ''
  flourSpices: '{1 tsp paprika}'
  easyGlaze: ''

variants:
  classic:
    title: Fried Chicken Sandwich
    fragments:
      easySauce: '{3 tbsp chicken-dipping-sauce}'
      makeSauce: Stir together {3 tbsp mayonnaise}, {2 tsp honey}, {2 tsp yellow-mustard} and {1/4 tsp paprika}.
  spicy:
    title: Spicy Chicken Sandwich
    fragments:
      brineHeat: Stir in {1 tbsp hot-sauce}.
      flourSpices: '{1 tsp paprika}, {1 tsp cayenne}'
      easyGlaze: Stir {1/4 tsp cayenne} into {1 tbsp butter|melted butter} and brush it over the hot chicken.
      easySauce: '{3 tbsp spicy-mayo}'
      makeSauce: Stir together {3 tbsp mayonnaise}, {2 tsp hot-sauce}, {1/4 tsp paprika} and {1/8 tsp cayenne}.
  buffalo:
    title: Buffalo Chicken Sandwich
    impliedWords: [spicy, ranch]
    fragments:
      easyGlaze: Pour {1/4 cup buffalo-sauce} into a shallow bowl and turn the hot chicken in it.
      easySauce: '{3 tbsp ranch-dressing}'
      makeSauce: >-
        Stir together {2 tbsp mayonnaise}, {2 tsp buttermilk}, {1/4 tsp dried-dill} and {1/8 tsp garlic-powder}.

easy:
  totalMinutes: 35
  activeMinutes: 10
  steps:
    - minutes: 30
      text: >-
        Heat the oven to 400°F. Brush {2 frozen-chicken-fillet} with {2 tsp vegetable-oil} for a fried crunch. Bake on a rack set in a sheet pan for 22–25 minutes, turning once, until crisp and 165°F inside.
    - minutes: 3
      text: >-
        Near the end, spread {2 tsp butter} on the cut sides of {2 brioche-bun}. Toast cut side down in a skillet over medium heat for 1–2 minutes, until golden.
    - minutes: 3
      text: >-
        <easyGlaze> Spread <easySauce> over the toasted sides. Layer {8 dill-pickles}, the chicken and {1/2 cup bagged-shredded-lettuce} on the bottoms, then close.

scratch:
  totalMinutes: 65
  activeMinutes: 40
  steps:
    - section: Brine the chicken
      minutes: 5
      text: >-
        Cut {10 oz chicken-breast} into one wide cutlet per sandwich, slicing thick breasts horizontally. Cover with plastic wrap and pound with a heavy pan to an even ½ inch.
    - minutes: 32
      text: >-
        Mix {3/4 cup buttermilk}, {2 tbsp ~of brine from the pickle jar} and {1/2 tsp salt} in a bowl. <brineHeat> Add the chicken and refrigerate 30 minutes, or up to 4 hours. Wash the board, knife and your hands.
    - section: Make the spread and toast the buns
      minutes: 3
      text: <makeSauce> Keep this spread cold.
    - minutes: 3
      text: >-
        Spread {2 tsp butter} on the cut sides of {2 brioche-bun}. Toast cut side down in a skillet over medium heat for 1–2 minutes, until golden.
    - section: Bread and fry
      minutes: 6
      text: >-
        Whisk {3/4 cup flour}, {1/4 cup cornstarch}, {1/2 tsp baking-powder}, <flourSpices>, {1/2 tsp garlic-powder}, {1/2 tsp black-pepper} and {1/2 tsp salt}. Rub in {2 tbsp ~of the marinade} to make small clumps. Lift the chicken into the flour and press hard on both sides, until no wet spots show.
    - minutes: 8
      text: >-
        Pour oil 1 inch deep into a heavy pot with tall sides (the list counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 350°F on a thermometer, and stay beside it.
    - minutes: 10
      text: >-
        Lower in the chicken, 2 pieces at a time at most. Fry at 325–350°F for 3–4 minutes per side, until deep golden and 165°F inside. Drain on a rack for 2 minutes.
    - section: Build the sandwiches
      only: [buffalo]
      minutes: 3
      text: >-
        Melt {2 tbsp butter} in the skillet over low heat and whisk in {3 tbsp hot-sauce}. Turn the chicken in it to coat.
    - minutes: 3
      text: >-
        Shred {2 leaf iceberg-lettuce}. Coat the toasted sides with the spread. Layer {8 dill-pickles}, the chicken and the lettuce on the bottoms, then close.
