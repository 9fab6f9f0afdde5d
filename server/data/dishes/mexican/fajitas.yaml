title: Fajitas
impliedWords: [sizzling, grilled, peppers, onions, flour tortillas, carbon, Tex-Mex]
dishCategory: fajitas
servings: 2

fragments:
  marinateMinutes: '32'
  cookMinutes: '16'

variants:
  chicken:
    title: Chicken Fajitas
    fragments:
      filling: chicken
      easyPrepare: Cut {12 oz chicken-tenderloins} in half lengthwise.
      easyCook: 3–4 minutes per side, until browned and 165°F inside
      marinate: >-
        Slice {14 oz chicken-breast} horizontally into ½-inch cutlets. Coat them in the marinade and
        refrigerate 30 minutes.
      cook: >-
        Pat the chicken dry and cook it 4–5 minutes per side, until charred in spots and 165°F inside. Move it
        to a board to rest.
      finish: Slice the chicken into strips and lay them on the peppers.
  steak:
    title: Steak Fajitas
    keywords: [steak, beef, res, carne asada, arrachera]
    impliedWords: [skirt]
    fragments:
      filling: steak
      easyPrepare: Slice {12 oz sirloin-steak} across the grain into ¼-inch strips.
      easyCook: 1–2 minutes per side, until browned and 145°F inside
      marinate: >-
        Cut {14 oz skirt-steak} into lengths that fit your skillet. Coat them in the marinade and refrigerate
        30 minutes.
      cook: >-
        Pat the steak dry and sear it 3–4 minutes per side, until charred at the edges and 145°F inside. Move
        it to a board to rest.
      finish: Slice the steak thinly across the grain and lay it on the peppers.
  shrimp:
    title: Shrimp Fajitas
    dishCategory: vegetable-fajitas
    scratch: { totalMinutes: 50 }
    fragments:
      filling: shrimp
      marinateMinutes: '22'
      cookMinutes: '6'
      easyPrepare: Peel and devein {12 oz shrimp} and pat them dry.
      easyCook: 1–2 minutes per side, until pink and opaque
      marinate: >-
        Peel and devein {14 oz shrimp}. Coat them in the marinade and refrigerate 15 minutes; any longer and
        the lime toughens them.
      cook: >-
        Pat the shrimp dry and cook them 1–2 minutes per side, until pink and opaque. Move them to a plate.
      finish: Lay the shrimp on the peppers.
  mixed:
    title: Steak and Chicken Fajitas
    keywords: [mixed, mix, mixtas, combination, steak and chicken, beef and chicken]
    aliases: [Combo Fajitas]
    scratch: { totalMinutes: 70, activeMinutes: 45 }
    fragments:
      filling: meat
      cookMinutes: '20'
      easyPrepare: >-
        Slice {6 oz sirloin-steak} across the grain into ½-inch strips, then {6 oz chicken-tenderloins} to
        match.
      easyCook: 2–3 minutes per side, until the steak is at least 145°F and the chicken 165°F inside
      marinate: >-
        Slice {7 oz chicken-breast} horizontally into ½-inch cutlets. Put them and {7 oz skirt-steak} in
        separate dishes, coat both in the marinade and refrigerate 30 minutes.
      cook: >-
        Pat the meat dry. Sear the steak 3–4 minutes per side, until 145°F inside, then the chicken 4–5
        minutes per side, until 165°F. Move both to a board to rest.
      finish: Slice the steak and chicken thinly across the grain and lay them on the peppers.
  vegetable:
    title: Veggie Fajitas
    dishCategory: vegetable-fajitas
    keywords: [vegetable, vegetariano, vegetarianas, portobello]
    impliedWords: [mushroom]
    scratch: { totalMinutes: 50 }
    fragments:
      filling: mushrooms and zucchini
      marinateMinutes: '20'
      cookMinutes: '10'
      easyPrepare: Cut {2 portobello-mushroom} and {1 zucchini} into ½-inch strips.
      easyCook: 3 minutes per side, until browned and tender
      marinate: >-
        Cut {3 portobello-mushroom} and {1 zucchini} into ½-inch strips. Toss them in the marinade and leave
        15 minutes.
      cook: >-
        Drain the mushrooms and zucchini and cook them in one layer for 3–4 minutes per side, until browned
        and tender. Move them to a plate.
      finish: Lay the mushrooms and zucchini on the peppers.

easy:
  totalMinutes: 25
  activeMinutes: 22
  steps:
    - minutes: 4
      text: <easyPrepare> Toss with {1 tbsp vegetable-oil} and {1 1/2 tbsp fajita-seasoning}.
    - minutes: 9
      text: >-
        Set a large skillet over medium-high heat. When it is hot, cook the <filling> in one layer, in batches
        if needed, for <easyCook>. Move to a plate.
    - minutes: 8
      text: >-
        Add {1 tbsp vegetable-oil}, {12 oz frozen-peppers-and-onions} and {1/4 tsp salt}. Cook over high heat
        for 6–7 minutes, until the pan is dry and the edges char. Toss in the <filling> and the juice of
        {1/2 lime}.
    - minutes: 2
      text: >-
        Wrap {6 small-flour-tortilla} in a damp paper towel and microwave 30 seconds, until warm. Fill them at
        the table, with {1/2 cup guacamole}, {1/2 cup pico-de-gallo} and {1/4 cup sour-cream}.

scratch:
  totalMinutes: 65
  activeMinutes: 40
  makes: [pico de gallo, guacamole]
  steps:
    - section: Marinate
      minutes: 5
      text: >-
        Mince {3 clove garlic}. Whisk it with the juice of {1 lime}, {2 tbsp vegetable-oil},
        {1 1/2 tbsp soy-sauce}, {1 tsp brown-sugar}, {2 tsp chili-powder}, {1 tsp ground-cumin} and
        {1/4 tsp salt}.
    - minutes: <marinateMinutes>
      text: <marinate>
    - section: Make the toppings
      minutes: 7
      text: >-
        Meanwhile, with clean hands and a clean board and knife, make the pico de gallo. Finely dice
        {2 roma-tomato}, {1/4 white-onion} and {1/2 jalapeno}. Toss with {2 tbsp cilantro|chopped cilantro},
        the juice of {1/2 lime} and {1/8 tsp salt}.
    - minutes: 7
      text: >-
        For the guacamole, mash the flesh of {1 avocado} with {2 tbsp ~of the pico de gallo} and
        {1/8 tsp salt}. Cut {1 red-bell-pepper}, {1 green-bell-pepper} and {3/4 white-onion} into ¼-inch
        strips.
    - section: Sear and serve
      minutes: 4
      text: >-
        Warm {6 small-flour-tortilla} in a large, dry cast-iron skillet over medium-high heat for 15 seconds
        per side, until soft and spotted. Wrap them in a towel.
    - minutes: <cookMinutes>
      text: >-
        Heat {1 tbsp vegetable-oil} in the skillet over medium-high heat, and work in batches if the pan would
        be crowded. <cook>
    - minutes: 6
      text: >-
        Add {2 tsp vegetable-oil}, the peppers, the onion and {1/4 tsp salt}. Cook over high heat for 5–6
        minutes, scraping up the browned bits, until charred but still a little crisp.
    - minutes: 3
      text: >-
        <finish> Squeeze {1/2 lime} over the hot pan and serve with the tortillas, pico de gallo, guacamole
        and {1/4 cup sour-cream}.
