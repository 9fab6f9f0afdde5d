title: Breakfast Tacos
impliedWords: [scrambled egg, cheese, flour tortilla, harina, breakfast]
dishCategory: egg-tacos
servings: 2

variants:
  bacon:
    title: Bacon and Egg Breakfast Tacos
    aliases: [Bacon and Egg Tacos, Tacos de Huevo con Tocino]
    fragments:
      filling: bacon
      easyMinutes: '3'
      easyFilling: >-
        Chop {6 slice precooked-bacon}. Cook it in a nonstick skillet over medium heat for 2 minutes, until
        crisp.
      cookFilling: >-
        Chop {4 slice bacon}. Cook it in a nonstick skillet over medium heat for 6–8 minutes, until crisp.
        Spoon off most of the fat.
  sausage:
    title: Sausage and Egg Breakfast Tacos
    aliases: [Sausage and Egg Tacos]
    fragments:
      filling: sausage
      easyMinutes: '4'
      easyFilling: >-
        Cook {4 oz sausage-crumbles} in a nonstick skillet over medium heat for 3–4 minutes, until hot and
        browned.
      cookFilling: >-
        Crumble {6 oz breakfast-sausage}, without casings, into a nonstick skillet. Cook over medium heat for
        6–7 minutes, until browned and 160°F. Spoon off most of the fat.
  chorizo:
    title: Chorizo and Egg Breakfast Tacos
    aliases: [Chorizo and Egg Tacos, Tacos de Huevo con Chorizo]
    fragments:
      filling: chorizo
      easyMinutes: '8'
      easyFilling: <cookFilling>
      cookFilling: >-
        Squeeze {5 oz chorizo} out of its casing into a nonstick skillet. Cook over medium heat for 6–7
        minutes, breaking it up, until darkened and 160°F. Spoon off most of the fat.
  potato:
    title: Potato and Egg Breakfast Tacos
    aliases: [Potato and Egg Tacos, Tacos de Papa con Huevo]
    fragments:
      filling: potatoes
      easyMinutes: '8'
      easyFilling: >-
        Heat {1 tbsp vegetable-oil} in a nonstick skillet over medium-high heat. Add
        {1 1/2 cup frozen-diced-potatoes} and {1/8 tsp salt} and cook 7–8 minutes, turning now and then, until
        golden.
      cookFilling: >-
        Peel {1 russet-potato} and cut it into ¼-inch cubes. Cook them with {1 tbsp vegetable-oil} and
        {1/4 tsp salt} in a covered nonstick skillet over medium heat for 10 minutes, stirring now and then,
        until golden and tender.

easy:
  totalMinutes: 15
  activeMinutes: 15
  steps:
    - minutes: <easyMinutes>
      text: <easyFilling>
    - minutes: 4
      text: >-
        Beat {5 egg} with {1/8 tsp salt}. Add {1 tbsp butter} to the skillet, pour in the eggs and cook over
        medium-low heat for 2–3 minutes, folding them through the <filling>, until set but still moist. Take
        off the heat and sprinkle with {2 oz mexican-cheese-blend}.
    - minutes: 3
      text: >-
        Wrap {6 small-flour-tortilla} in a damp paper towel and microwave 30 seconds, until warm and soft.
        Fill them with the eggs and top with {1/3 cup salsa}.

scratch:
  totalMinutes: 65
  activeMinutes: 50
  makes: [flour tortillas]
  steps:
    - section: Make the tortilla dough
      minutes: 28
      text: >-
        Mix {1 1/4 cup flour}, {1/2 tsp baking-powder} and {1/2 tsp salt}. Rub in {3 tbsp shortening} with
        your fingers, then stir in {7 tbsp warm water}. Knead 3 minutes, until smooth. Shape into {6 ~ball},
        cover and rest 20 minutes.
    - section: Make the salsa
      minutes: 12
      text: >-
        Meanwhile, put {2 roma-tomato}, {1 jalapeno}, stemmed, and {1 clove garlic} in a saucepan with water
        to cover. Simmer over medium heat for 8–10 minutes, until the tomato skins split.
    - minutes: 5
      text: Drain, cool a few minutes and pulse in a blender with {1/4 tsp salt} until almost smooth.
    - section: Cook the tortillas
      minutes: 14
      text: >-
        On a counter dusted with {1 tbsp flour}, roll each ball into a thin 6-inch round. Cook in a dry
        cast-iron or steel skillet over medium-high heat for 30–45 seconds per side, until puffed and spotted
        brown. Stack them in a towel.
    - section: Make the filling
      minutes: 12
      text: <cookFilling>
    - minutes: 4
      text: >-
        Beat {5 egg} with {1/8 tsp salt} and {1/8 tsp black-pepper}. Pour them over the <filling> and cook
        over medium-low heat for 2–3 minutes, folding gently, until set but still moist.
    - minutes: 3
      text: Spoon the eggs into the tortillas, grate {2 oz cheddar} over them and serve with the salsa.
