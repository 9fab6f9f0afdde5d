title: Quesadilla
impliedWords: [cheese, queso, flour tortilla, grilled]
dishCategory: quesadilla
servings: 2

fragments:
  easyCheese: '{6 oz mexican-cheese-blend}'
  cheese: '{4 oz monterey-jack} and {2 oz cheddar}'
  spices: '{1 tsp chili-powder}, {1/2 tsp ground-cumin}, {1/4 tsp garlic-powder} and {1/4 tsp salt}'
  addFilling: Spread the <filling> over half of each and fold it closed.

variants:
  cheese:
    title: Cheese Quesadilla
    # Every quesadilla has cheese, so the word selects no variant.
    keywords: []
    easy: { totalMinutes: 12, activeMinutes: 12 }
    scratch: { totalMinutes: 50, activeMinutes: 35 }
    fragments:
      easyCheese: '{8 oz mexican-cheese-blend}'
      cheese: '{5 oz monterey-jack} and {3 oz cheddar}'
      addFilling: Fold in half.
  chicken:
    title: Chicken Quesadilla
    impliedWords: [fajita, asado]
    fragments:
      filling: chicken
      easyFilling: >-
        Chop {6 oz grilled-chicken-strips} and toss with {2 tsp fajita-seasoning}. Cook in
        {2 tsp vegetable-oil} in a large skillet over medium-high heat for 3 minutes, until hot.
      cookFilling: >-
        Rub {8 oz chicken-thighs} with <spices>. Cook in {2 tsp vegetable-oil} in a large skillet over
        medium-high heat for 5–6 minutes per side, until browned and 165°F inside. Chop it small.
  steak:
    title: Steak Quesadilla
    keywords: [steak, beef, carne asada, asada]
    aliases: [Fajita Quesadilla]
    impliedWords: [fajita]
    fragments:
      filling: beef
      easyFilling: >-
        Toss {8 oz shaved-beef} with {2 tsp fajita-seasoning}. Cook in {2 tsp vegetable-oil} in a large
        skillet over high heat for 3–4 minutes, pulling it apart, until browned and at least 145°F.
      cookFilling: >-
        Rub {8 oz skirt-steak} with <spices>. Sear in {2 tsp vegetable-oil} in a large skillet over high heat
        for 3–4 minutes per side, until 145°F inside. Rest it 5 minutes, slice it across the grain and chop
        it.
  shrimp:
    title: Shrimp Quesadilla
    fragments:
      filling: shrimp
      easyFilling: >-
        Thaw {6 oz cooked-shrimp} under cold water if frozen and pull off any tails. Pat the shrimp dry, halve
        them and toss with {2 tsp fajita-seasoning}. Cook in {2 tsp vegetable-oil} in a large skillet over
        medium-high heat for 1 minute, until just hot.
      cookFilling: >-
        Peel and devein {8 oz shrimp}, cut them in thirds and toss with <spices>. Cook in
        {2 tsp vegetable-oil} in a large skillet over medium-high heat for 2–3 minutes, until pink and opaque.
  vegetable:
    title: Veggie Quesadilla
    impliedWords: [fajita]
    fragments:
      filling: vegetables
      easyFilling: >-
        Cook {8 oz frozen-peppers-and-onions} and {1/2 cup frozen-corn} in {2 tsp vegetable-oil} in a large
        skillet over medium-high heat for 6 minutes, until dry and browned. Stir in {2 tsp fajita-seasoning}.
      cookFilling: >-
        Thinly slice {1 poblano}, {4 oz mushrooms} and {1/4 white-onion}. Cook in {1 tbsp vegetable-oil} in a
        large skillet over medium-high heat for 7–8 minutes, until dry and browned. Stir in <spices>.

easy:
  totalMinutes: 18
  activeMinutes: 18
  steps:
    - except: [cheese]
      minutes: 7
      text: <easyFilling> Move to a plate and wipe out the skillet.
    - minutes: 2
      text: Lay out {2 large-flour-tortilla} and scatter <easyCheese> evenly on top. <addFilling>
    - minutes: 7
      text: >-
        Cook in a large skillet over medium heat, in batches if needed and using {1 tbsp butter} in all, for
        2–3 minutes per side, pressing with a spatula, until golden and melted inside.
    - minutes: 2
      text: Rest 1 minute, cut into wedges and serve with {1/2 cup pico-de-gallo} and {1/4 cup sour-cream}.

scratch:
  totalMinutes: 55
  activeMinutes: 50
  makes: [flour tortillas]
  steps:
    - section: Make the tortilla dough
      minutes: 28
      text: >-
        Mix {1 cup flour}, {1/4 tsp baking-powder} and {1/4 tsp salt}. Rub in {2 tbsp butter} with your
        fingers, then stir in {1/3 cup warm water}. Knead 3 minutes, until smooth. Shape into {2 ~ball}, cover
        and rest 20 minutes.
    - section: Make the pico de gallo
      minutes: 7
      text: >-
        Meanwhile, finely dice {2 roma-tomato}, {1/4 white-onion} and {1/2 jalapeno}, seeds removed. Toss with
        {2 tbsp cilantro|chopped cilantro}, the juice of {1/2 lime} and {1/8 tsp salt}.
    - section: Cook the filling
      except: [cheese]
      minutes: 15
      text: <cookFilling> Set aside on a plate and wipe out the skillet.
    - section: Griddle the quesadillas
      minutes: 8
      text: >-
        On a counter dusted with {1 tbsp flour}, roll each ball into a thin 10-inch round. Cook in a large,
        dry skillet over medium-high heat for 30–40 seconds per side, until bubbled and lightly spotted. Keep
        them soft in a towel.
    - minutes: 4
      text: Grate <cheese> and scatter evenly over the tortillas. <addFilling>
    - minutes: 8
      text: >-
        Cook in the skillet over medium heat, in batches if needed and using {1 tbsp butter} in all, for 2–3
        minutes per side, until golden and melted inside. Cut into wedges and serve with the pico de gallo and
        {1/4 cup sour-cream}.
