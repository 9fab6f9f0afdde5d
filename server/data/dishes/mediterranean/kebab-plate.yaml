title: Kebab
aliases: [Shish Kebab]
impliedWords: [grilled, skewers, rice, Greek, Lebanese, Turkish]
dishCategory: kebab
servings: 2

fragments:
  thread: Thread the <meat> onto {4 ~metal skewer}, leaving small gaps.

variants:
  chicken:
    title: Chicken Kebab Plate
    aliases: [Shish Tawook, Shish Taouk, Chicken Tawook, Chicken Souvlaki]
    fragments:
      meat: chicken
      easyPrepare: >-
        Cut {14 oz chicken-breast} into 1¼-inch cubes and toss them with {1/3 cup lemon-herb-marinade}.
      season: >-
        Mix {1/4 cup greek-yogurt}, {1 tbsp olive-oil}, {1 tbsp tomato-paste}, the juice of {1/2 lemon},
        {3 clove garlic}, minced, {1 tsp paprika}, {1/4 tsp allspice} and {3/4 tsp salt} in a bowl.
      prepare: >-
        Cut {14 oz chicken-breast} into 1¼-inch cubes, coat them in the marinade and refrigerate 1 hour.
      doneness: 10–12 minutes, turning once, until charred at the edges and 165°F inside
  beef:
    title: Beef Kebab Plate
    keywords: [beef, steak, sirloin]
    fragments:
      meat: beef
      easyPrepare: >-
        Cut {14 oz sirloin-steak} into 1¼-inch cubes and toss them with {1/3 cup lemon-herb-marinade}.
      season: >-
        Grate {1/4 red-onion} and {2 clove garlic} into a bowl. Stir in {2 tbsp olive-oil}, the juice of
        {1/2 lemon}, {1 tsp paprika}, {1/2 tsp allspice}, {1/2 tsp black-pepper} and {3/4 tsp salt}.
      prepare: Cut {14 oz sirloin-steak} into 1¼-inch cubes, coat them in the marinade and refrigerate 1 hour.
      doneness: 8–10 minutes, turning once, until well browned and 145°F inside, then rest 3 minutes
  lamb:
    title: Lamb Kebab Plate
    aliases: [Lamb Souvlaki]
    fragments:
      meat: lamb
      easyPrepare: >-
        Trim {14 oz leg-of-lamb}, cut it into 1¼-inch cubes and toss them with {1/3 cup lemon-herb-marinade}.
      season: >-
        Mix {2 tbsp olive-oil}, the juice of {1/2 lemon}, {3 clove garlic}, minced, {2 tsp dried-oregano},
        {1/2 tsp ground-cumin} and {3/4 tsp salt} in a bowl.
      prepare: >-
        Trim {14 oz leg-of-lamb} and cut it into 1¼-inch cubes. Coat them in the marinade and refrigerate 1
        hour.
      doneness: 8–10 minutes, turning once, until well browned and 145°F inside, then rest 3 minutes
  kofta:
    title: Kofta Kebab Plate
    keywords: [kofta, kafta, kefta, kofte]
    aliases: [Beef Kofta, Kafta]
    impliedWords: [ground beef]
    fragments:
      meat: kofta
      easyPrepare: >-
        Knead {14 oz ground-beef} with {1 1/2 tbsp kebab-seasoning} and {2 tbsp cold water} for 1 minute,
        until sticky.
      season: >-
        Grate {1/2 red-onion} and squeeze it dry. Mix it in a bowl with
        {1/3 cup parsley|finely chopped parsley}, {2 clove garlic}, minced, {1 tsp allspice},
        {1/2 tsp ground-cumin}, {1/4 tsp ground-cinnamon} and {3/4 tsp salt}.
      prepare: >-
        Knead in {14 oz ground-beef} for 2 minutes, until sticky. Refrigerate 1 hour so that it holds its
        shape.
      thread: Squeeze the meat around {4 ~metal skewer} in logs 1 inch thick.
      doneness: 9–11 minutes, turning once, until well browned and 160°F inside

easy:
  totalMinutes: 30
  activeMinutes: 18
  steps:
    - minutes: 5
      text: Cut {1 red-bell-pepper} and {1/2 red-onion} into 1-inch pieces and set them aside. <easyPrepare>
    - minutes: 7
      text: >-
        Heat the broiler with a rack 4 inches below it. Toss the vegetables with {1 tbsp olive-oil} and
        {1/4 tsp salt} on a foil-lined sheet pan. <thread> Lay the skewers among the vegetables.
    - minutes: 13
      text: Broil the <meat>, one uncrowded pan at a time, for <doneness>.
    - minutes: 3
      text: >-
        Microwave {2 cup microwave-basmati-rice|ready-cooked basmati rice} for 90 seconds, until steaming, and
        toss it with {1 tbsp butter}. Top with the skewers and vegetables and serve with {1/2 cup tzatziki}.

scratch:
  totalMinutes: 95
  activeMinutes: 40
  steps:
    - section: Season the <meat>
      minutes: 6
      text: <season>
    - minutes: 64
      text: <prepare> Wash the board, knife and your hands.
    - section: Make the pilaf and sauce
      minutes: 5
      text: >-
        While the meat chills, rinse and drain {2/3 cup basmati-rice}. Toast {2 tbsp orzo} in {1 tbsp butter}
        in a saucepan over medium heat for 2–3 minutes, stirring, until golden brown.
    - minutes: 20
      text: >-
        Add the rice, {1 1/4 cup water} and {1/4 tsp salt}. Bring to a boil, cover and cook over low heat for
        15 minutes, until the water is absorbed. Leave it covered off the heat.
    - minutes: 4
      text: >-
        Meanwhile, stir {1/2 cup greek-yogurt} with {1 clove garlic}, grated, {1 tbsp mint|chopped mint}, the
        juice of {1/4 lemon} and {1/8 tsp salt}.
    - section: Broil the skewers
      minutes: 9
      text: >-
        Heat the broiler with a rack 4 inches below it. Cut {1 red-bell-pepper} and {1/2 red-onion} into
        1-inch pieces and toss them with {1 tbsp olive-oil} and {1/8 tsp salt} on a foil-lined sheet pan.
        <thread> Lay the skewers among the vegetables.
    - minutes: 13
      text: Broil the <meat>, one uncrowded pan at a time, for <doneness>.
    - minutes: 2
      text: >-
        Fluff the pilaf and top it with the skewers and vegetables. Sprinkle with {1/2 tsp sumac} and serve
        with the sauce.
