title: Taco Salad
impliedWords: [crispy tortilla bowl, shell, beans, cheese]
dishCategory: salad
servings: 2

fragments:
  spices: '{2 tsp chili-powder}, {1 tsp ground-cumin}, {1/2 tsp garlic-powder} and {1/2 tsp salt}'

variants:
  ground-beef:
    title: Beef Taco Salad
    keywords: [beef, ground beef]
    fragments:
      meat: beef
      easyMeat: >-
        Cook {8 oz ground-beef} in a skillet over medium-high heat for 5–6 minutes, breaking it up, until
        browned and 160°F. Spoon off the fat.
      cookMeat: <easyMeat>
  chicken:
    title: Chicken Taco Salad
    impliedWords: [grilled, fajita]
    fragments:
      meat: chicken
      easyMeat: >-
        Chop {8 oz grilled-chicken-strips}. Cook them in {2 tsp vegetable-oil} in a skillet over medium-high
        heat for 3 minutes, until hot.
      cookMeat: >-
        Cut {10 oz chicken-thighs} into ¾-inch pieces. Wash the board, knife and your hands. Cook the chicken
        in {2 tsp vegetable-oil} in a skillet over medium-high heat for 7–8 minutes, until browned and 165°F
        inside.
  steak:
    title: Steak Taco Salad
    keywords: [steak, carne asada, beef fajita]
    impliedWords: [grilled]
    fragments:
      meat: steak
      easyMeat: >-
        Cut {8 oz sirloin-steak} into thin, bite-size strips. Wash the board, knife and your hands. Sear the
        steak in {2 tsp vegetable-oil} in a skillet over high heat for 2–3 minutes, until browned and 145°F
        inside.
      cookMeat: <easyMeat>

easy:
  totalMinutes: 15
  activeMinutes: 15
  steps:
    - minutes: 7
      text: <easyMeat>
    - minutes: 3
      text: >-
        Stir in {3/4 cup black-beans}, drained, {1 1/2 tbsp taco-seasoning} and {1/4 cup water}. Simmer over
        medium heat for 2 minutes, until the sauce clings.
    - minutes: 1
      text: For the dressing, stir together {1/4 cup salsa} and {1/4 cup ranch-dressing}.
    - minutes: 4
      text: >-
        Line wide bowls with {3 oz tortilla-chips} and fill them with {8 oz bagged-romaine}. Top with the
        <meat> and beans, {2 oz mexican-cheese-blend}, {1 roma-tomato}, diced, and the dressing.

scratch:
  totalMinutes: 40
  activeMinutes: 30
  steps:
    - section: Bake the tortilla bowls
      minutes: 10
      text: >-
        Heat the oven to 375°F. Brush both sides of {2 large-flour-tortilla} with {1 tbsp vegetable-oil}.
        Press each into an ovenproof bowl about 6 inches wide, pleating the sides, and hold it open with a
        loose ball of foil.
    - minutes: 18
      text: >-
        Bake at 375°F for 10 minutes. Remove the foil and bake 5–7 minutes more, until golden and stiff. Lift
        the shells onto a rack, where they crisp as they cool.
    - section: Cook the <meat>
      minutes: 9
      text: <cookMeat>
    - minutes: 3
      text: >-
        Stir in <spices>, then {3/4 cup black-beans}, drained, and {1/4 cup water}. Simmer over medium heat
        for 2 minutes, until nearly dry.
    - section: Build the salad
      minutes: 4
      text: >-
        For the dressing, whisk {1/4 cup sour-cream}, {1 tbsp mayonnaise}, the juice of {1 lime},
        {2 tbsp cilantro|chopped cilantro}, {1 tsp hot-sauce} and {1/8 tsp salt}.
    - minutes: 8
      text: >-
        Shred {8 oz romaine-lettuce}, dice {1 roma-tomato} and {1 avocado} and grate {2 oz cheddar}. Fill the
        shells with the lettuce, then the <meat> and beans, cheese, tomato and avocado. Spoon the dressing on
        top.
