title: Nachos
impliedWords: [cheese, queso, beans, jalapeno, loaded]
dishCategory: nachos
servings: 2

fragments:
  spices: '{2 tsp chili-powder}, {1/2 tsp ground-cumin}, {1/2 tsp garlic-powder} and {1/4 tsp salt}'
  toppings: beans and <meat>

variants:
  cheese:
    title: Cheese Nachos
    dishCategory: cheese-nachos
    # All nachos have cheese, so the word selects no variant.
    keywords: []
    easy: { totalMinutes: 20, activeMinutes: 10 }
    scratch: { totalMinutes: 45, activeMinutes: 40 }
    fragments:
      toppings: beans
      easyMeat: ''
      cookMeat: ''
  ground-beef:
    title: Beef Nachos
    keywords: [beef, beefy, ground beef]
    aliases:
      [Nachos Supreme, Nachos Deluxe, Super Nachos, Nachos Compuestos, Nachos Grande, Nachos BellGrande]
    impliedWords: [seasoned, supreme, deluxe, super]
    fragments:
      meat: beef
      easyMeat: >-
        Cook {8 oz ground-beef} in a skillet over medium-high heat for 5–6 minutes, breaking it up, until
        browned and 160°F. Spoon off the fat, add {1 1/2 tbsp taco-seasoning} and {1/4 cup water} and simmer 1
        minute.
      cookMeat: >-
        Cook {8 oz ground-beef} in a skillet over medium-high heat for 5–6 minutes, breaking it up, until
        browned and 160°F. Spoon off the fat. Add {1/4 cup water}, <spices>. Simmer 2 minutes, until nearly
        dry.
  chicken:
    title: Chicken Nachos
    dishCategory: cheese-nachos
    aliases: [Chicken Fajita Nachos]
    impliedWords: [grilled, supreme, deluxe, super]
    fragments:
      meat: chicken
      easyMeat: >-
        Shred {6 oz rotisserie-chicken} into a skillet with {1 tbsp taco-seasoning} and {1/4 cup water}.
        Simmer over medium heat for 3 minutes, until hot and nearly dry.
      cookMeat: >-
        Cut {8 oz chicken-thighs} into ½-inch pieces and toss with <spices>. Cook in {2 tsp vegetable-oil} in
        a skillet over medium-high heat for 6–7 minutes, until browned and 165°F inside.
  steak:
    title: Steak Nachos
    keywords: [steak, carne asada, asada, beef fajita]
    aliases: [Fajita Nachos]
    impliedWords: [grilled, supreme, deluxe, super]
    fragments:
      meat: steak
      easyMeat: >-
        Cut {8 oz sirloin-steak} into ½-inch cubes and toss with {1 tbsp fajita-seasoning}. Sear in
        {2 tsp vegetable-oil} in a skillet over high heat for 3–4 minutes, until browned and 145°F inside.
      cookMeat: >-
        Cut {8 oz skirt-steak} into ½-inch pieces and toss with <spices>. Sear in {2 tsp vegetable-oil} in a
        skillet over high heat for 3–4 minutes, until browned and 145°F inside.

easy:
  totalMinutes: 22
  activeMinutes: 15
  steps:
    - minutes: 2
      text: Heat the oven to 400°F and line a sheet pan with foil. Drain and rinse {3/4 cup black-beans}.
    - minutes: 8
      text: <easyMeat>
    - minutes: 9
      text: >-
        Spread {6 oz tortilla-chips} on the pan no more than two chips deep, using more pans if needed.
        Scatter on the <toppings>, then {4 oz mexican-cheese-blend}. Bake at 400°F for 5–7 minutes, until the
        cheese has melted.
    - minutes: 3
      text: >-
        Microwave {1/2 cup queso-dip} for 45 seconds, until pourable, and drizzle it over the nachos. Top with
        {1/2 cup pico-de-gallo}, {2 tbsp pickled-jalapenos} and {3 tbsp sour-cream}.

scratch:
  totalMinutes: 55
  activeMinutes: 50
  makes: [tortilla chips, pico de gallo]
  steps:
    - section: Fry the chips
      minutes: 9
      text: >-
        Cut {10 corn-tortilla} into quarters. Pour oil 1 inch deep into a heavy pot with tall sides (the list
        counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to
        350°F on a thermometer.
    - minutes: 12
      text: >-
        Fry a handful at a time at 350°F for 2–3 minutes, turning, until golden and the bubbling has almost
        stopped. Lift them onto paper towels and sprinkle with {1/4 tsp salt}. Turn off the burner and heat
        the oven to 400°F.
    - section: Make the toppings
      minutes: 7
      text: >-
        For the pico de gallo, finely dice {2 roma-tomato} and {1/4 white-onion}. Toss with
        {2 tbsp cilantro|chopped cilantro}, the juice of {1/2 lime} and {1/8 tsp salt}. Thinly slice
        {1 jalapeno}, and drain {3/4 cup pinto-beans}.
    - minutes: 10
      text: <cookMeat>
    - minutes: 7
      text: >-
        Grate {3 oz cheddar} into a small saucepan and toss it with {1 tsp cornstarch}. Add
        {1/2 cup evaporated-milk} and cook over low heat for 4–5 minutes, whisking, until smooth and thick.
        Cover the sauce and set it aside.
    - section: Bake the nachos
      minutes: 9
      text: >-
        Spread the chips on a sheet pan no more than two deep, using more pans if needed. Scatter on the
        <toppings> and grate {3 oz monterey-jack} over them. Bake at 400°F for 5–6 minutes, until the cheese
        has melted.
    - minutes: 2
      text: >-
        Pour on the warm cheese sauce. Top with the drained pico de gallo, the jalapeño and
        {3 tbsp sour-cream}, and serve at once.
