title: Biryani
impliedWords: [Hyderabadi, Hyderabad, dum, boneless, basmati, spicy, raita]
dishCategory: biryani
servings: 2

fragments:
  easyDoneness: the rice is hot
  steamTime: 18 minutes, until steam rushes out when you lift the lid and the top grains are tender

variants:
  chicken:
    title: Chicken Biryani
    fragments:
      protein: chicken
      easyCook: >-
        Cut {12 oz chicken-thighs} into 1-inch pieces. Heat {2 tbsp ghee} in a deep skillet over medium-high
        heat and cook the chicken 6–7 minutes, turning, until browned and 165°F inside.
      prepareProtein: Cut {14 oz chicken-thighs} into 2-inch pieces.
      cookMinutes: 12
      cookProtein: >-
        Add the chicken with its marinade and {1/4 cup water} to the pot with the onion. Cook over medium heat
        for 10–12 minutes, stirring, until it is 165°F inside and sits in a thick gravy.
  lamb:
    title: Lamb Biryani
    scratch: { totalMinutes: 160, activeMinutes: 50 }
    fragments:
      protein: lamb
      easyCook: >-
        Trim {12 oz leg-of-lamb} and cut it into ¾-inch cubes. Heat {2 tbsp ghee} in a deep skillet over
        medium-high heat and sear the lamb 4–5 minutes, turning, until browned and 145°F inside.
      prepareProtein: Cut {14 oz lamb-shoulder} into 1-inch chunks.
      cookMinutes: 70
      cookProtein: >-
        Add the lamb with its marinade and {1 cup water} to the pot with the onion. Cover and simmer over low
        heat for 60 minutes, stirring now and then and adding water if it sticks, until fork-tender (about
        195°F). Uncover and boil 5 minutes, until the gravy is thick.
  shrimp:
    title: Shrimp Biryani
    fragments:
      protein: shrimp
      easyCook: >-
        Heat {2 tbsp ghee} in a deep skillet over medium heat. Add {12 oz shrimp|peeled large shrimp} and cook
        30 seconds per side, until they just start to turn pink; they finish under the rice.
      prepareProtein: Peel and devein {12 oz shrimp}.
      cookMinutes: 5
      cookProtein: >-
        Scrape the marinade off the shrimp into the pot with the onion and add {1/4 cup water}. Cook over
        medium heat for 4 minutes, stirring, until thick. Stir in the shrimp and go straight to the next step;
        they cook under the rice.
      easyDoneness: the rice is hot and the shrimp are opaque in the center
      steamTime: 10 minutes, until steam rushes out when you lift the lid and the shrimp are pink and opaque
  vegetable:
    title: Vegetable Biryani
    dishCategory: egg-fried-rice
    fragments:
      protein: vegetables
      easyCook: >-
        Heat {2 tbsp ghee} in a deep skillet over medium-high heat. Add {12 oz frozen-mixed-vegetables} and
        {1/4 cup cashews} and cook 5–6 minutes, until the vegetables are hot and the pan is dry.
      prepareProtein: >-
        Cut {6 oz cauliflower} into florets, and {1 yukon-gold-potato}, {1 carrot} and {3 oz green-beans} into ½-inch pieces.
      cookMinutes: 12
      cookProtein: >-
        Add the vegetables with their marinade and {1/2 cup water} to the pot with the onion. Cover and cook
        over medium heat for 10–12 minutes, stirring twice, until the potato is nearly tender and the gravy is
        thick.

easy:
  totalMinutes: 25
  activeMinutes: 18
  steps:
    - minutes: 10
      text: Above 4 servings, divide all the ingredients among several pans. <easyCook>
    - minutes: 3
      text: >-
        Turn the heat to medium-low. Stir in {1/4 cup biryani-paste}, then {1/4 cup plain-yogurt} and
        {1/4 cup water}. Simmer 1–2 minutes, until the sauce clings.
    - minutes: 7
      text: >-
        Crumble {3 cup microwave-basmati-rice|ready-cooked basmati rice} over the top, unheated, without
        stirring. Sprinkle with {2 tbsp water} and {1/4 cup mint|torn mint leaves}. Cover and steam over low
        heat for 5–6 minutes, until <easyDoneness>.
    - minutes: 2
      text: >-
        Fold gently, leaving some grains white. Top with {1/2 cup fried-onions} and serve with {1/2 cup plain-yogurt}.

scratch:
  totalMinutes: 100
  activeMinutes: 50
  steps:
    - section: Marinate the <protein>
      minutes: 12
      text: >-
        Grate {4 clove garlic} and {1/2 oz ginger} into {1/2 cup plain-yogurt}. Stir in {2 tsp garam-masala},
        {2 tsp kashmiri-chili-powder}, {1 tsp ground-coriander}, {1/4 tsp turmeric}, {3/4 tsp salt} and the
        juice of {1/4 lemon}. <prepareProtein> Coat in the marinade and refrigerate until needed. Wash your
        hands, the knife and the board.
    - section: Prepare the onions and rice
      minutes: 25
      text: >-
        Rinse {1 cup basmati-rice} and leave it soaking in cold water. Thinly slice {1 onion} and cook it in
        {3 tbsp vegetable-oil} in a snug, heavy pot over medium heat for 18–20 minutes, stirring often, until
        deep brown. Move half to a paper towel and set the pot aside.
    - minutes: 12
      text: >-
        Bring {6 cup water} to a boil in a second pot with {1 tbsp salt}, {4 cardamom-pod}, {4 whole-cloves}
        and {1 bay-leaf}. Add the drained rice and boil 4–5 minutes, until a grain is soft outside but firm at
        the center. Drain it and spread it on a plate.
    - minutes: 2
      text: >-
        Microwave {3 tbsp milk} for 15 seconds, until hot, and crumble in {1/8 tsp saffron}.
    - section: Layer and steam
      minutes: <cookMinutes>
      text: <cookProtein>
    - minutes: 4
      text: >-
        Off the heat, scatter {1/4 cup mint|chopped mint} and {1/4 cup cilantro|chopped cilantro} over the
        <protein>. Pile the rice on loosely. Drizzle with the saffron milk and {1 1/2 tbsp ghee} and top with
        the reserved onion.
    - minutes: 26
      text: >-
        Cover the pot with foil, then the lid. Set it over medium heat for 2 minutes, then cook over the
        lowest heat for <steamTime>. Rest it 5 minutes, covered.
    - section: Make the raita and serve
      minutes: 5
      text: >-
        Grate {1 persian-cucumber} into {1/2 cup plain-yogurt} and add {1/4 tsp ground-cumin} and
        {1/8 tsp salt}. Scoop the biryani up from the bottom so every portion has all the layers, picking out
        the whole spices. Serve with the raita.
