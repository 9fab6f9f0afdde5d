title: Carne Asada
aliases: [Arrachera, Bistec Asado]
impliedWords: [grilled, marinated, skirt steak, beef, rice, beans, tortillas]
dishCategory: grilled-plate
servings: 2

easy:
  totalMinutes: 35
  activeMinutes: 20
  steps:
    - minutes: 17
      text: >-
        Cut {1 lb skirt-steak} into lengths that fit your skillet. Coat them in {1/2 cup carne-asada-marinade}
        and leave 15 minutes.
    - minutes: 10
      text: >-
        Pat the steak very dry. Heat {1 tbsp vegetable-oil} in a large cast-iron skillet over high heat. Sear
        the steak, in batches if needed, for 3–4 minutes per side, until charred at the edges and 145°F
        inside. Move it to a board to rest.
    - minutes: 5
      text: >-
        Microwave {1 cup refried-beans} in a covered bowl for 2 minutes,
        {1 1/2 cup microwave-mexican-rice|ready-cooked Mexican rice} for 90 seconds and {4 corn-tortilla}, in
        a damp paper towel, for 30 seconds, until all are steaming.
    - minutes: 3
      text: >-
        Slice the steak thinly across the grain. Serve with the rice, beans and tortillas,
        {1/2 cup pico-de-gallo} and {1 lime} in wedges.

scratch:
  totalMinutes: 90
  activeMinutes: 45
  steps:
    - section: Marinate the steak
      minutes: 7
      text: >-
        Mince {3 clove garlic} and {1/4 cup cilantro}. Mix them in a dish with the juice of {1 orange} and
        {1 lime}, {2 tbsp vegetable-oil}, {1 tbsp soy-sauce}, {1 tsp ground-cumin}, {1 tsp chili-powder} and
        {1/2 tsp salt}.
    - minutes: 62
      text: >-
        Cut {1 lb skirt-steak} into lengths that fit your skillet. Turn them in the marinade, cover and
        refrigerate 1 hour.
    - section: Make the rice and beans
      minutes: 6
      text: >-
        After half an hour, finely chop {1/2 white-onion}. Cook half of it with {1/2 cup white-rice} in
        {1 tbsp vegetable-oil} in a small saucepan over medium heat for 4 minutes, stirring, until the rice is
        pale gold.
    - minutes: 22
      text: >-
        Stir in {1 tbsp tomato-paste}, {1 cup chicken-broth} and {1/8 tsp salt}. Bring to a boil, cover and
        cook over low heat for 17 minutes, until dry. Check a small batch early, and add a splash of water if
        it is dry before it is tender. Leave it covered off the heat.
    - minutes: 12
      text: >-
        Meanwhile, cook the remaining onion in {1 tbsp vegetable-oil} in another saucepan over medium heat for
        4 minutes, until golden. Add {15 oz pinto-beans} with their liquid and simmer 7–8 minutes, mashing,
        until thick. Cover.
    - section: Sear and serve
      minutes: 3
      text: >-
        Warm {4 corn-tortilla} in a large, dry cast-iron skillet over medium-high heat for 30 seconds per
        side, until soft. Wrap them in a towel.
    - minutes: 10
      text: >-
        Pat the steak very dry. Heat {1 tbsp vegetable-oil} in the skillet over high heat. Sear the steak, in
        batches if needed, for 3–4 minutes per side, until charred at the edges and 145°F inside. Move it to a
        board to rest.
    - minutes: 8
      text: >-
        Slit {2 jalapeno} so that they do not burst. Cook them and {6 scallion} in the skillet over
        medium-high heat for 4–5 minutes, turning, until blistered. Slice the steak thinly across the grain
        and serve with them, the rice, beans and tortillas, and {1 lime} in wedges.
