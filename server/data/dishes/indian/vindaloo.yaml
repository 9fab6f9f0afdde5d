title: Vindaloo
impliedWords: [Goan, Goa, curry, spicy, hot, potato, boneless, basmati, bowl]
dishCategory: curry
servings: 2

variants:
  chicken:
    title: Chicken Vindaloo
    fragments:
      protein: chicken
      easyPrepare: Cut {12 oz chicken-thighs} into 1-inch pieces.
      easyCook: simmer 8–10 minutes, until it is 165°F inside
      prepareProtein: Cut {14 oz chicken-thighs} into 1½-inch pieces.
      finish: >-
        Add the potatoes with the chicken, its marinade and {1 1/4 cup water}. Cover and simmer over
        medium-low heat for 20 minutes, until the potatoes are tender and the chicken is at least 165°F.
  lamb:
    title: Lamb Vindaloo
    scratch: { totalMinutes: 135, activeMinutes: 45 }
    fragments:
      protein: lamb
      easyPrepare: Trim {12 oz leg-of-lamb} and slice it ¼ inch thick across the grain.
      easyCook: simmer gently 4–5 minutes, until it reaches 145°F
      prepareProtein: Trim {14 oz lamb-shoulder} and cut it into 1-inch chunks.
      finish: >-
        Add the potatoes to the pot, cover and simmer over medium-low heat for 20 minutes, until a fork slides
        easily into both the potatoes and the lamb (about 195°F).
  pork:
    title: Pork Vindaloo
    scratch: { totalMinutes: 135, activeMinutes: 45 }
    fragments:
      protein: pork
      easyPrepare: Cut {12 oz pork-tenderloin} into ¾-inch cubes.
      easyCook: simmer gently 6–7 minutes, until it is 145°F inside
      prepareProtein: Cut {14 oz pork-shoulder} into 1-inch chunks, keeping some fat.
      finish: >-
        Add the potatoes to the pot, cover and simmer over medium-low heat for 20 minutes, until the potatoes
        are tender and the pork breaks under a spoon (about 195°F).
  shrimp:
    title: Shrimp Vindaloo
    fragments:
      protein: shrimp
      easyPrepare: Peel and devein {12 oz shrimp}.
      easyCook: simmer 3–4 minutes, until pink and opaque
      prepareProtein: Peel and devein {12 oz shrimp}.
      finish: >-
        Add the potatoes with {1 1/4 cup water}. Cover and simmer over medium-low heat for 17 minutes, until
        tender. Add the shrimp and simmer 3 minutes, until opaque and curled.

easy:
  totalMinutes: 28
  activeMinutes: 18
  steps:
    - minutes: 5
      text: Drain {8 oz canned-potatoes}, halve them and pat them dry. <easyPrepare>
    - minutes: 6
      text: >-
        Heat {1 tbsp vegetable-oil} in a deep skillet (a wide pot above 4 servings) over medium-high heat and
        cook the potatoes 4 minutes, until golden. Stir in {2 tsp ginger-garlic-paste} and {1/4 tsp cayenne}
        for 30 seconds.
    - minutes: 12
      text: >-
        Pour in {15 oz vindaloo-sauce} and {1/4 cup water}. When it bubbles, turn the heat to medium-low, add
        the <protein>, cover and <easyCook>.
    - minutes: 4
      text: >-
        Microwave {3 cup microwave-basmati-rice|ready-cooked basmati rice} for 90 seconds per pouch, until
        steaming. Sharpen the curry with {2 tsp apple-cider-vinegar} and serve it with the rice.

scratch:
  totalMinutes: 80
  activeMinutes: 45
  steps:
    - section: Make the vindaloo paste
      minutes: 19
      text: >-
        Stem {4 dried-red-chile}. Toast them with {2 tsp coriander-seeds}, {1 tsp cumin-seeds},
        {1/2 tsp mustard-seeds}, {1/2 tsp black-peppercorns} and {4 whole-cloves} in a dry, heavy pot over
        medium heat for 2 minutes, until fragrant. Tip into a small blender, add {1/4 cup hot water} and soak
        15 minutes.
    - minutes: 5
      text: >-
        Add {6 clove garlic}, {1/2 oz ginger|sliced ginger}, {3 tbsp apple-cider-vinegar},
        {1 tbsp kashmiri-chili-powder}, {1/4 tsp ground-cinnamon}, {1/4 tsp turmeric} and {1 tsp salt}. Blend
        2 minutes, until smooth. If the blades spin without catching, add a splash more water.
    - minutes: 5
      text: >-
        <prepareProtein> Rub with {2 tbsp ~of the paste} and refrigerate while you brown the onion.
    - section: Simmer the curry
      minutes: 19
      text: >-
        Finely chop {1 onion}. Cook it in {3 tbsp vegetable-oil} in the pot over medium heat for 12 minutes,
        until well browned. Add {2 tbsp tomato-paste}, {2 tsp brown-sugar} and the remaining spice paste and
        stir 3–4 minutes, until the oil separates.
    - only: [lamb, pork]
      minutes: 55
      text: >-
        Add the <protein> with its marinade and {1 3/4 cup water}. Cover and simmer over low heat for 50
        minutes, stirring now and then, until the meat is starting to soften. Add water if it begins to stick.
    - minutes: 25
      text: Peel {8 oz yukon-gold-potato} and cut into ¾-inch chunks. <finish>
    - section: Cook the rice and serve
      minutes: 25
      text: >-
        While the potatoes cook, rinse {1 cup basmati-rice} and bring it to a boil in a saucepan with
        {1 1/2 cup water}. Cover and cook over low heat for 15 minutes, until the water is absorbed. Rest it 5
        minutes off the heat.
    - minutes: 2
      text: >-
        Crush a few pieces of potato into the sauce if it is thin. It should taste hot and clearly sour. Top
        with {2 tbsp cilantro|chopped cilantro} and serve with the rice.
