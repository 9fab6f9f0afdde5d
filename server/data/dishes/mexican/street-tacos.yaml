title: Street Tacos
aliases: [Tacos, Tacos Callejeros]
impliedWords: [corn tortilla, soft, onion, cilantro, taqueria]
dishCategory: tacos
servings: 2

fragments:
  finishMinutes: '8'
  seasonMinutes: '5'

variants:
  carne-asada:
    title: Carne Asada Tacos
    keywords: [carne asada, asada, steak, bistec, beef fajita]
    aliases: [Tacos al Carbon, Fajita Tacos]
    impliedWords: [grilled]
    fragments:
      filling: steak
      startMinutes: '35'
      finishMinutes: '14'
      easyStart: >-
        Cut {12 oz sirloin-steak} into ½-inch cubes and toss them with {1/4 cup carne-asada-marinade}. Leave
        them while you chop the toppings.
      easyCook: >-
        Drain the steak and pat it dry. Heat {1 tbsp vegetable-oil} in a large skillet over high heat. Sear
        the steak in one layer, in batches if needed, for 4–5 minutes, stirring twice, until well browned and
        145°F inside.
      season: >-
        Mince {3 clove garlic} and mix it in a bowl with the juice of {1 lime}, {1 tbsp vegetable-oil},
        {1 tsp chili-powder}, {1/2 tsp ground-cumin} and {3/4 tsp salt}.
      start: >-
        Cut {12 oz skirt-steak} into lengths that fit your skillet, turn them in the marinade and refrigerate
        30 minutes.
      finish: >-
        Pat the steak dry. Heat {1 tbsp vegetable-oil} in a large skillet over high heat and sear the steak,
        in batches if needed, for 3–4 minutes per side, until charred at the edges and 145°F inside. Rest it 5
        minutes, slice it across the grain and chop it small.
  chicken:
    title: Chicken Tacos
    dishCategory: fish-tacos
    impliedWords: [grilled, asado, fajita, carbon]
    fragments:
      filling: chicken
      startMinutes: '35'
      finishMinutes: '16'
      easyStart: Chop {10 oz rotisserie-chicken} and toss it with {1 tbsp taco-seasoning}.
      easyCook: >-
        Heat {1 tbsp vegetable-oil} in a large skillet over medium-high heat. Cook the chicken 3–4 minutes,
        until hot and crisp at the edges, then stir in {3 tbsp water} to moisten it.
      season: >-
        Mince {2 clove garlic} and mix it in a bowl with the juice of {1 lime}, {1 tbsp vegetable-oil},
        {2 tsp chili-powder}, {1/2 tsp dried-oregano} and {3/4 tsp salt}.
      start: Turn {12 oz chicken-thighs} in the marinade and refrigerate 30 minutes.
      finish: >-
        Heat {1 tbsp vegetable-oil} in a large skillet over medium-high heat. Cook the chicken, in batches if
        needed, for 5–6 minutes per side, until charred in spots and 165°F inside. Rest it 3 minutes and chop
        it small.
  carnitas:
    title: Carnitas Tacos
    keywords: [carnitas, pork]
    impliedWords: [slow cooked, braised, shredded, pulled]
    scratch: { totalMinutes: 125, activeMinutes: 40 }
    fragments:
      filling: carnitas
      startMinutes: '100'
      easyStart: Pull {12 oz precooked-carnitas} into thick shreds, keeping the juices.
      easyCook: >-
        Heat {1 tbsp vegetable-oil} in a large skillet over medium-high heat. Press the carnitas into the pan
        and cook 6–7 minutes, turning once, until hot and crisp at the edges. Stir in the juices.
      season: >-
        Cut {1 lb pork-shoulder} into 1½-inch chunks, keeping the fat. Toss them in a snug pot with
        {3/4 tsp salt}, {1/2 tsp ground-cumin} and {1/2 tsp dried-oregano}.
      start: >-
        Add {3 clove garlic}, {1 bay-leaf}, the juice of {1 orange} and water to barely cover. Bring to a
        boil, cover and simmer over low heat for 90 minutes, until the pork falls apart under a fork (about
        195°F).
      finish: >-
        Lift out the pork and shred it coarsely. Heat {1 tbsp vegetable-oil} in a large skillet over
        medium-high heat. Add the pork and {1/3 cup ~of its cooking liquid} and cook 6–7 minutes, turning
        once, until the liquid is gone and the edges are crisp.
  al-pastor:
    title: Tacos al Pastor
    keywords: [pastor, trompo, adobada]
    impliedWords: [marinated pork, meat, pineapple]
    scratch: { totalMinutes: 75, activeMinutes: 50 }
    fragments:
      filling: pork
      seasonMinutes: '14'
      startMinutes: '35'
      finishMinutes: '14'
      easyStart: >-
        Slice {12 oz pork-tenderloin} into thin, bite-size strips and toss them with
        {1/4 cup al-pastor-marinade}. Drain and chop {1/2 cup pineapple-chunks}.
      easyCook: >-
        Heat {1 tbsp vegetable-oil} in a large skillet over medium-high heat. Cook the pork in one layer, in
        batches if needed, for 5 minutes, turning once, until charred at the edges and 145°F inside. Add the
        pineapple and cook 2 minutes more.
      season: >-
        Stem and seed {3 guajillo-chile}. Simmer them in water to cover over medium heat for 8 minutes, until
        soft, then drain. Blend until smooth with {1/4 cup pineapple|chopped fresh pineapple},
        {2 clove garlic}, {2 tbsp white-vinegar}, {1/4 cup water}, {1 tsp ground-annatto},
        {1/2 tsp ground-cumin}, {1/2 tsp dried-oregano} and {3/4 tsp salt}.
      start: >-
        Slice {12 oz pork-shoulder} as thinly as you can and coat it in the marinade. Refrigerate 30 minutes;
        much longer and the pineapple makes it mushy.
      finish: >-
        Heat {1 tbsp vegetable-oil} in a large skillet over medium-high heat. Cook the pork in one layer, in
        batches if needed, for 3–4 minutes per side, until charred at the edges and at least 145°F. Chop it,
        return it to the pan with {1/2 cup pineapple|diced fresh pineapple} and cook 2 minutes more.
  barbacoa:
    title: Barbacoa Tacos
    keywords: [barbacoa, shredded beef]
    impliedWords: [slow cooked, braised]
    scratch: { totalMinutes: 180, activeMinutes: 40 }
    fragments:
      filling: barbacoa
      startMinutes: '150'
      easyStart: Pull {12 oz precooked-barbacoa} into shreds, keeping the juices.
      easyCook: >-
        Put the barbacoa and its juices in a large skillet. Simmer over medium heat for 5–6 minutes, stirring,
        until steaming hot and moist but not soupy.
      season: >-
        Blend {2 tbsp chipotle-in-adobo}, {3 clove garlic}, {1 cup beef-broth}, {1 tbsp apple-cider-vinegar},
        {1 tsp ground-cumin}, {1 tsp dried-oregano}, {1/8 tsp ground-cloves} and {1/2 tsp salt} until smooth.
      start: >-
        Cut {1 lb chuck-roast} into 2-inch chunks. Brown them in {1 tbsp vegetable-oil} in a snug pot over
        medium-high heat for 6 minutes. Add the blended sauce, cover and simmer over low heat for 2–2½ hours,
        adding water if it runs dry, until the beef shreds easily (about 200°F).
      finish: >-
        Shred the beef in its pot with two forks. Simmer uncovered over medium heat for 4–5 minutes, until it
        has soaked up most of the sauce.

easy:
  totalMinutes: 22
  activeMinutes: 22
  steps:
    - minutes: 4
      text: <easyStart>
    - minutes: 4
      text: >-
        With a clean board and knife, finely chop {1/4 white-onion} and {1/4 cup cilantro} and mix them. Cut
        {1 lime} into wedges.
    - minutes: 8
      text: <easyCook>
    - minutes: 4
      text: >-
        Warm {8 corn-tortilla}, a few at a time, in a second, dry skillet over medium-high heat for 30 seconds
        per side, until soft and spotted. Stack them in a towel.
    - minutes: 2
      text: >-
        Fill the tortillas with the <filling>. Top with {1/3 cup salsa-verde} and the onion and cilantro.
        Serve with the lime wedges.

scratch:
  totalMinutes: 65
  activeMinutes: 40
  steps:
    - section: Start the <filling>
      minutes: <seasonMinutes>
      text: <season>
    - minutes: <startMinutes>
      text: <start>
    - section: Make the salsa verde
      minutes: 14
      text: >-
        Meanwhile, husk and rinse {6 oz tomatillo|tomatillos}. Put them on a foil-lined pan with {1 jalapeno}
        and {1 clove garlic}, unpeeled. Broil 4 inches from the heat for 5 minutes per side, until blackened
        in spots and soft.
    - minutes: 4
      text: >-
        Peel the garlic and stem the jalapeño, scraping out its seeds for a milder salsa. Pulse them in a
        blender with the tomatillos, {2 tbsp cilantro} and {1/4 tsp salt} until almost smooth.
    - section: Finish the tacos
      minutes: 4
      text: >-
        With a clean board and knife, finely chop {1/4 white-onion} and {1/4 cup cilantro} and mix them. Cut
        {1 lime} into wedges.
    - minutes: <finishMinutes>
      text: <finish>
    - minutes: 5
      text: >-
        Wipe a second skillet with {1 tsp vegetable-oil}. Warm {8 corn-tortilla} in it, a few at a time, over
        medium-high heat for 30 seconds per side, until soft and spotted. Stack them in a towel.
    - minutes: 2
      text: >-
        Fill the tortillas with the <filling>. Top with the salsa, onion and cilantro, and serve with the lime
        wedges.
