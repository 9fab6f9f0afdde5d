title: Burrito
impliedWords: [rice, beans, cheese, Mission]
dishCategory: burrito
servings: 2

fragments:
  beans: '{3/4 cup black-beans}, drained,'
  cheese: '{2 oz monterey-jack}'
  easyCheese: '{2 oz mexican-cheese-blend}'
  layers: rice, beans, <filling>
  spices: '{1 tsp chili-powder}, {1/2 tsp ground-cumin}, {1/2 tsp dried-oregano} and {1/2 tsp salt}'
  seasonFilling: >-
    Stir in {1 tbsp taco-seasoning} and {3 tbsp water} and simmer 1 minute, until the sauce clings.

variants:
  chicken:
    title: Chicken Burrito
    impliedWords: [grilled, asado, fajita]
    fragments:
      filling: chicken
      easyFilling: >-
        Shred {6 oz rotisserie-chicken}. Warm it with {1 tsp vegetable-oil} in a skillet over medium heat for 3
        minutes, until steaming hot. <seasonFilling>
      prepareFilling: >-
        Rub {10 oz chicken-thighs} with <spices>. Refrigerate while you make the rice and salsa.
      cookFilling: >-
        Heat {1 tbsp vegetable-oil} in a large skillet over medium-high heat. Cook the chicken 5–6 minutes per
        side, until well browned and 165°F inside. Rest it 3 minutes, then chop it.
  steak:
    title: Steak Burrito
    keywords: [steak, carne asada, asada, beef fajita]
    impliedWords: [grilled]
    fragments:
      filling: steak
      easyFilling: >-
        Cut {8 oz sirloin-steak} into ½-inch cubes. Heat {2 tsp vegetable-oil} in a skillet over medium-high
        heat and sear the steak 3–4 minutes, stirring twice, until browned and 145°F inside. <seasonFilling>
      prepareFilling: >-
        Cut {8 oz skirt-steak} into lengths that fit your skillet and rub it with <spices>. Refrigerate while you
        make the rice and salsa.
      cookFilling: >-
        Heat {1 tbsp vegetable-oil} in a large skillet over high heat. Sear the steak 3–4 minutes per side, until
        deeply browned and 145°F inside. Rest it 5 minutes, slice it thinly across the grain, then chop it.
  carnitas:
    title: Carnitas Burrito
    keywords: [carnitas, pork]
    impliedWords: [shredded, pulled]
    scratch: { totalMinutes: 120, activeMinutes: 45 }
    fragments:
      filling: carnitas
      easyFilling: >-
        Heat {2 tsp vegetable-oil} in a skillet over medium-high heat. Add {8 oz precooked-carnitas}, pull it into
        shreds and cook 5–6 minutes, turning once, until hot and crisp at the edges.
  ground-beef:
    title: Ground Beef Burrito
    keywords: [ground beef, beef]
    impliedWords: [seasoned]
    fragments:
      filling: beef
      easyFilling: >-
        Cook {8 oz ground-beef} in a skillet over medium-high heat for 5–6 minutes, breaking it up, until browned
        and 160°F. Spoon off the fat. <seasonFilling>
      prepareFilling: In a small bowl, stir together {1/2 tsp garlic-powder}, <spices>.
      cookFilling: >-
        Cook {8 oz ground-beef} in a large skillet over medium-high heat for 5–6 minutes, breaking it up, until
        browned and 160°F. Spoon off the fat. Add the spices and {1/4 cup water} and simmer 3 minutes, until thick.
  bean-and-cheese:
    title: Bean and Cheese Burrito
    dishCategory: bean-burrito
    keywords: [bean]
    impliedWords: [refried, pinto]
    easy: { totalMinutes: 15, activeMinutes: 15 }
    scratch: { totalMinutes: 40, activeMinutes: 30 }
    fragments:
      filling: beans
      layers: rice, beans
      cheese: '{4 oz monterey-jack}'
      easyCheese: '{4 oz mexican-cheese-blend}'
      easyFilling: >-
        Stir {1 1/4 cup refried-beans} with {2 tbsp water} in a skillet over medium heat for 3–4 minutes, until
        smooth and bubbling.
      prepareFilling: ''
      cookFilling: >-
        Heat {2 tbsp vegetable-oil} in a large skillet over medium heat. Add {2 clove garlic}, minced, and cook 30
        seconds, until fragrant. Add {15 oz pinto-beans} with their liquid, {1 tsp chili-powder} and
        {1/2 tsp ground-cumin}. Simmer 8–10 minutes, mashing, until a spoon leaves a trail.
  vegetable:
    title: Veggie Burrito
    dishCategory: bean-burrito
    impliedWords: [grilled, fajita, black beans]
    fragments:
      filling: vegetables
      beans: '{1 1/4 cup black-beans}, drained,'
      easyFilling: >-
        Heat {2 tsp vegetable-oil} in a skillet over medium-high heat. Add {10 oz frozen-peppers-and-onions} and
        cook 6–7 minutes, until the pan is dry and the edges brown. <seasonFilling>
      prepareFilling: Cut {1 red-bell-pepper} and {1 zucchini} into thin strips and toss them with <spices>.
      cookFilling: >-
        Heat {1 tbsp vegetable-oil} in a large skillet over high heat. Add the vegetables, leaving their liquid
        behind, and cook 6–8 minutes, stirring now and then, until tender and charred in spots.

easy:
  totalMinutes: 20
  activeMinutes: 20
  steps:
    - minutes: 8
      text: <easyFilling>
    - except: [bean-and-cheese]
      minutes: 2
      text: Add <beans> to the skillet and stir over medium heat for 2 minutes, until hot.
    - minutes: 3
      text: >-
        Microwave {1 cup microwave-cilantro-lime-rice|ready-cooked cilantro-lime rice} for 60–90 seconds, until steaming. Wrap
        {2 large-flour-tortilla} in a damp paper towel and microwave 20 seconds, until soft enough to fold.
    - minutes: 5
      text: >-
        Spoon the rice and the hot filling in a line just below the center of each tortilla. Top with
        <easyCheese>, {1/4 cup salsa} and {2 tbsp sour-cream}, divided evenly. Fold in the sides, then roll up
        tightly from the bottom.

scratch:
  totalMinutes: 50
  activeMinutes: 40
  makes: [salsa]
  steps:
    - section: Start the <filling>
      except: [carnitas]
      minutes: 5
      text: <prepareFilling>
    - only: [carnitas]
      minutes: 100
      text: >-
        Cut {12 oz pork-shoulder} into 1½-inch chunks and put them in a snug pot with <spices>. Squeeze in
        {1 orange} and add water to barely cover. Cover and simmer over low heat for 90 minutes, until the pork
        falls apart under a fork (about 195°F). Start the rice after the first hour.
    - section: Make the cilantro-lime rice
      minutes: 25
      text: >-
        Rinse {1/2 cup white-rice} and bring it to a boil in a small saucepan with {3/4 cup water} and
        {1/4 tsp salt}. Cover and cook over low heat for 15 minutes, until the water is absorbed. Rest it 5
        minutes off the heat, then fold in {2 tbsp cilantro|chopped cilantro} and the juice of {1/2 lime}.
    - section: Make the pico de gallo
      minutes: 8
      text: >-
        While the rice cooks, finely dice {2 roma-tomato}, {1/4 white-onion} and {1/2 jalapeno}, seeds removed.
        Toss with {2 tbsp cilantro|chopped cilantro}, the juice of {1/2 lime} and {1/8 tsp salt}.
    - section: Cook the filling
      except: [carnitas]
      minutes: 15
      text: <cookFilling>
    - only: [carnitas]
      minutes: 8
      text: >-
        Lift out the pork and shred it. Heat {1 tbsp vegetable-oil} in a large skillet over medium-high heat, add
        the pork and {1/4 cup ~of its cooking liquid} and cook 5–6 minutes, turning once, until crisp at the edges.
    - except: [bean-and-cheese]
      minutes: 4
      text: >-
        Put <beans> in a small saucepan with {2 tbsp water} and {1/4 tsp ground-cumin}. Simmer over medium heat
        for 3 minutes, until hot and nearly dry.
    - section: Roll the burritos
      minutes: 5
      text: >-
        Move the <filling> to a bowl and wipe out the skillet. Grate <cheese>. Warm {2 large-flour-tortilla} in
        the skillet over medium heat for 15 seconds per side, until soft enough to fold.
    - minutes: 6
      text: >-
        Layer the cheese, <layers> and drained pico de gallo just below the center of each tortilla. Top with
        {2 tbsp sour-cream}, divided evenly. Fold in the sides and roll up tightly. Toast seam side down over
        medium heat for 1–2 minutes, until golden and sealed.
