title: Breakfast Burrito
impliedWords: [scrambled egg, cheese, potato, hash browns, breakfast]
dishCategory: burrito
servings: 2

variants:
  bacon:
    title: Bacon Breakfast Burrito
    aliases: [Bacon and Egg Burrito]
    fragments:
      filling: bacon
      easyFilling: >-
        Chop {6 slice precooked-bacon}, add it to the hash browns and cook over medium heat for 2 minutes,
        until crisp.
      cookFilling: >-
        Chop {4 slice bacon} and cook it in a large nonstick skillet over medium heat for 6–8 minutes, until
        crisp.
  sausage:
    title: Sausage Breakfast Burrito
    aliases: [Sausage and Egg Burrito]
    fragments:
      filling: sausage
      easyFilling: >-
        Add {4 oz sausage-crumbles} to the hash browns and cook over medium heat for 3 minutes, until hot.
      cookFilling: >-
        Crumble {6 oz breakfast-sausage}, without casings, into a large nonstick skillet. Cook over medium
        heat for 6–7 minutes, until browned and 160°F.
  chorizo:
    title: Chorizo Breakfast Burrito
    aliases: [Chorizo and Egg Burrito]
    fragments:
      filling: chorizo
      easyFilling: >-
        Push the hash browns aside and squeeze in {5 oz chorizo} from its casing. Cook over medium heat for
        5–6 minutes, breaking it up, until darkened and 160°F.
      cookFilling: >-
        Squeeze {5 oz chorizo} out of its casing into a large nonstick skillet. Cook over medium heat for 6–7
        minutes, breaking it up, until darkened and 160°F.
  vegetable:
    title: Veggie Breakfast Burrito
    dishCategory: bean-burrito
    aliases: [Egg and Cheese Burrito, Potato and Egg Burrito]
    fragments:
      filling: peppers
      easyFilling: >-
        Push the hash browns aside and add {6 oz frozen-peppers-and-onions}. Cook over medium-high heat for 5
        minutes, until the pan is dry and the edges brown.
      cookFilling: >-
        Dice {1/2 red-bell-pepper} and {1 poblano}. Cook them in {2 tsp vegetable-oil} in a large nonstick
        skillet over medium-high heat for 5–6 minutes, until tender and browned.

easy:
  totalMinutes: 22
  activeMinutes: 22
  steps:
    - minutes: 9
      text: >-
        Heat {2 tbsp vegetable-oil} in a large nonstick skillet over medium-high heat. Spread
        {1 1/2 cup frozen-hash-browns} in it, sprinkle with {1/4 tsp salt} and cook 4 minutes per side, until
        golden and crisp.
    - minutes: 6
      text: <easyFilling> Slide everything onto a plate.
    - minutes: 3
      text: >-
        Beat {4 egg} with {1/8 tsp salt}. Melt {1 tbsp butter} in the skillet over medium-low heat and
        scramble the eggs for 2–3 minutes, until set but still moist.
    - minutes: 4
      text: >-
        Microwave {2 large-flour-tortilla} under a damp paper towel for 20 seconds, until soft. Pile the eggs,
        hash browns and <filling> just below the center of each tortilla. Top with {2 oz mexican-cheese-blend}
        and {1/4 cup salsa}, divided evenly. Fold in the sides and roll up tightly.

scratch:
  totalMinutes: 50
  activeMinutes: 45
  steps:
    - section: Make the pico de gallo
      minutes: 7
      text: >-
        Finely dice {2 roma-tomato}, {1/4 white-onion} and {1/2 jalapeno}, seeds removed. Toss with
        {2 tbsp cilantro|chopped cilantro}, the juice of {1/2 lime} and {1/8 tsp salt}.
    - section: Cook the filling
      minutes: 12
      text: >-
        Peel {6 oz russet-potato} and cut it into ½-inch cubes. Cover them with water in a saucepan, bring to
        a boil and simmer 4–5 minutes, until a knife just slides in. Drain well.
    - minutes: 9
      text: <cookFilling> Lift onto a plate and wipe out the skillet.
    - minutes: 8
      text: >-
        Heat {1 1/2 tbsp vegetable-oil} in the skillet over medium-high heat. Cook the potatoes 6–7 minutes,
        turning now and then, until crisp. Toss with {1/2 tsp smoked-paprika}, {1/4 tsp garlic-powder} and
        {1/4 tsp salt} and add them to the plate.
    - minutes: 4
      text: >-
        Beat {4 egg} with {1/8 tsp salt}. Melt {1 tbsp butter} in the skillet over medium-low heat and
        scramble the eggs for 2–3 minutes, until set but still moist. Move them to the plate and wipe out the
        skillet.
    - section: Roll the burritos
      minutes: 4
      text: >-
        Grate {2 oz cheddar}. Warm {2 large-flour-tortilla} in the skillet over medium heat for 15 seconds per
        side, until soft enough to fold.
    - minutes: 6
      text: >-
        Layer the cheese, eggs, potatoes, <filling> and drained pico de gallo just below the center of each
        tortilla. Fold in the sides and roll up tightly. Toast seam side down over medium heat for 1–2
        minutes, until golden and sealed.
