title: Enchiladas
aliases: [Enchiladas Rojas]
impliedWords: [cheese, queso, red sauce, red chile, Tex-Mex, corn tortilla, rice, beans]
dishCategory: enchiladas
servings: 4

fragments:
  easyTopping: '{6 oz mexican-cheese-blend}'

variants:
  cheese:
    title: Cheese Enchiladas
    # All enchiladas have cheese, so the word selects no variant.
    keywords: []
    impliedWords: [onion]
    fragments:
      fillingMinutes: '5'
      easyFilling: Finely chop {1/2 white-onion} and toss it in a bowl with {10 oz mexican-cheese-blend}.
      cookFilling: >-
        Grate {6 oz cheddar} and {6 oz monterey-jack}. Finely chop {1/2 white-onion} and toss it with them.
  chicken:
    title: Chicken Enchiladas
    impliedWords: [shredded]
    scratch: { totalMinutes: 95 }
    fragments:
      fillingMinutes: '25'
      easyFilling: Shred {1 lb rotisserie-chicken} into a bowl and toss it with {1/2 cup red-enchilada-sauce}.
      cookFilling: >-
        Put {1 1/4 lb chicken-thighs} in a saucepan with {1/2 tsp salt} and water to cover. Bring to a boil,
        then simmer over low heat for 15 minutes, until 165°F inside. Drain, shred and toss with
        {1/2 cup ~of the sauce}.
  beef:
    title: Beef Enchiladas
    keywords: [beef, ground beef]
    impliedWords: [seasoned]
    fragments:
      fillingMinutes: '12'
      easyFilling: >-
        Cook {1 lb ground-beef} in a large skillet over medium-high heat for 7–8 minutes, breaking it up,
        until browned and 160°F. Spoon off the fat and stir in {1/2 cup red-enchilada-sauce} and
        {1/4 tsp salt}.
      cookFilling: >-
        Chop {1/2 white-onion}. Cook it with {1 lb ground-beef} and {1/2 tsp salt} in a large skillet over
        medium-high heat for 8 minutes, breaking up the meat, until browned and 160°F. Spoon off the fat and
        stir in {1/2 cup ~of the sauce}.

easy:
  totalMinutes: 40
  activeMinutes: 22
  steps:
    - minutes: 9
      text: Heat the oven to 400°F. <easyFilling>
    - minutes: 3
      text: >-
        Brush {12 corn-tortilla} with {2 tbsp vegetable-oil}, stack them and wrap them in a damp paper towel.
        Microwave 1 minute, until they roll without cracking.
    - minutes: 8
      text: >-
        Spread {1/2 cup red-enchilada-sauce} in a baking dish that will hold the enchiladas in one layer. Roll
        the filling in the tortillas and pack them in, seam side down. Cover with
        {1 1/2 cup red-enchilada-sauce} and <easyTopping>.
    - minutes: 17
      text: Bake at 400°F for 15–17 minutes, until the sauce bubbles and the centers are hot.
    - minutes: 5
      text: >-
        Meanwhile, microwave {1 3/4 cup refried-beans} in a covered bowl for 2–3 minutes and
        {2 cup microwave-mexican-rice|ready-cooked Mexican rice} for 90 seconds, until steaming. Serve beside
        the enchiladas.

scratch:
  totalMinutes: 85
  activeMinutes: 60
  steps:
    - section: Make the red sauce
      minutes: 16
      text: >-
        Stem and seed {6 guajillo-chile} and {2 ancho-chile}. Put them in a saucepan with {2 roma-tomato},
        {1/2 white-onion}, {3 clove garlic} and water to cover. Simmer over medium heat for 10 minutes, until
        the chiles are soft. Drain.
    - minutes: 3
      text: >-
        Blend them until very smooth with {2 cup vegetable-broth}, {1 tsp ground-cumin},
        {1 tsp dried-oregano}, {1 tsp sugar} and {1/2 tsp salt}. Keep the lid vented and covered by a towel,
        and the jar no more than half full.
    - minutes: 12
      text: >-
        Heat {2 tbsp vegetable-oil} in the dry saucepan over medium heat and stir in {1 tbsp flour} for 1
        minute. Pour in the sauce through a sieve, whisk, and simmer 8–10 minutes, until it coats a spoon.
    - section: Make the filling and rice
      minutes: <fillingMinutes>
      text: <cookFilling>
    - minutes: 25
      text: >-
        Toast {1 cup white-rice} in {1 tbsp vegetable-oil} in a saucepan over medium heat for 3 minutes, until
        pale gold. Add {1/2 cup tomato-sauce}, {1 1/2 cup vegetable-broth} and {1/4 tsp salt}. Bring to a
        boil, cover and cook over low heat for 18 minutes, until dry. Check a small batch early, and add a
        splash of water if it is dry before it is tender. Leave it covered off the heat.
    - section: Roll and bake
      minutes: 7
      text: >-
        While the rice cooks, heat the oven to 400°F. Pour oil ¼ inch deep into a small skillet (the list
        counts only the {3 tbsp vegetable-oil} that frying absorbs). Heat the oil over medium heat until it
        shimmers. Fry {12 corn-tortilla}, one at a time, for 10 seconds per side, until limp but not crisp.
        Stack them on paper towels.
    - minutes: 10
      text: >-
        Spread a ladle of sauce in a baking dish that will hold the enchiladas in one layer. Roll the filling
        in the tortillas and pack them in, seam side down. Cover with the remaining sauce and grate
        {6 oz monterey-jack} on top.
    - minutes: 15
      text: Bake at 400°F for 12–15 minutes, until the sauce bubbles and the centers are hot.
    - minutes: 10
      text: >-
        Meanwhile, tip {15 oz pinto-beans} and their liquid into a saucepan with {1 tbsp vegetable-oil} and
        {1/4 tsp ground-cumin}. Simmer over medium heat for 7–8 minutes, mashing, until thick. Serve the
        enchiladas with the rice and beans.
