title: Chimichanga
aliases: [Fried Burrito]
impliedWords: [crispy, fried, beans, cheese, queso]
dishCategory: burrito
servings: 2

variants:
  chicken:
    title: Chicken Chimichanga
    fragments:
      meat: chicken
      easyMeat: Shred {6 oz rotisserie-chicken} into a bowl.
      cookMeat: >-
        Cut {8 oz chicken-thighs} into ½-inch pieces. Cook them in {1 tbsp vegetable-oil} in a skillet over
        medium-high heat for 6–7 minutes, until browned and 165°F inside.
  beef:
    title: Beef Chimichanga
    keywords: [beef, ground beef]
    fragments:
      meat: beef
      easyMeat: <cookMeat>
      cookMeat: >-
        Cook {8 oz ground-beef} in a skillet over medium-high heat for 6–7 minutes, breaking it up, until
        browned and 160°F. Spoon off most of the fat.

easy:
  totalMinutes: 35
  activeMinutes: 15
  steps:
    - minutes: 8
      text: Heat the oven to 425°F. <easyMeat> Stir in {1/4 cup salsa} and {1 tbsp taco-seasoning}.
    - minutes: 5
      text: >-
        Microwave {2 large-flour-tortilla} for 20 seconds, until soft. Layer {1/2 cup refried-beans}, the
        <meat> and {2 oz mexican-cheese-blend}, divided evenly, just below the center of each tortilla. Fold
        in the sides and roll up tightly.
    - minutes: 20
      text: >-
        Brush all over with {1 tbsp vegetable-oil} and set seam side down on a sheet pan. Bake at 425°F for
        18–20 minutes, turning once, until golden and crisp.
    - minutes: 2
      text: >-
        Microwave {1/3 cup queso-dip} for 30 seconds, until pourable, and spoon it on top. Serve with
        {1/4 cup salsa} and {2 tbsp sour-cream}.

scratch:
  totalMinutes: 45
  activeMinutes: 45
  steps:
    - section: Make the filling
      minutes: 9
      text: <cookMeat>
    - minutes: 11
      text: >-
        Chop {1/4 white-onion}, {1 roma-tomato} and {2 clove garlic}. Add them with {2 tsp chili-powder},
        {1/2 tsp ground-cumin} and {1/2 tsp salt} and cook over medium heat for 5 minutes, until soft. Mash in
        {1/2 cup pinto-beans}, drained, and cook 2 minutes, until the pan is dry.
    - section: Make the cheese sauce
      minutes: 5
      text: >-
        Tear {3 oz american-cheese} into a small saucepan with {1/4 cup milk} and {1/2 jalapeno}, minced. Stir
        over low heat for 3–4 minutes, until smooth. Cover and set aside.
    - section: Roll and fry
      minutes: 6
      text: >-
        Microwave {2 large-flour-tortilla} for 20 seconds, until soft. Mound the filling just below the center
        and grate {2 oz monterey-jack} on top. Fold in the sides, roll up tightly and pin the seam with
        toothpicks.
    - minutes: 12
      text: >-
        Pour oil ¾ inch deep into a wide, heavy pot with tall sides (the list counts only the
        {2 tbsp vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 350°F on a
        thermometer. With tongs, lower in one chimichanga at a time, seam side down, and fry 1–2 minutes per
        side, until deep golden. Drain on paper towels.
    - minutes: 2
      text: Pull out the toothpicks. Spoon on the warm cheese sauce and serve with {2 tbsp sour-cream}.
