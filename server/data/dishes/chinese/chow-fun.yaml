title: Chow Fun
aliases: [Chow Foon, Chow Ho Fun, Chow Fon, Stir-Fried Ho Fun]
impliedWords: [dry, stir-fried, wide, flat, rice noodles, Cantonese, bean sprouts]
dishCategory: wide-noodles
servings: 2

fragments:
  easySauce: '{1/4 cup stir-fry-sauce}'
  savorySauce: '{1 tbsp oyster-sauce}, {1 tbsp soy-sauce}'
  easyPrepare: <prepareProtein>
  marinate: Mix with {1 tsp soy-sauce}, {1 tsp cornstarch} and {1 tsp vegetable-oil}, and refrigerate.

variants:
  beef:
    title: Beef Chow Fun
    aliases: [Beef Ho Fun]
    fragments:
      protein: beef
      easyPrepare: Pull {8 oz shaved-beef} apart into bite-size pieces.
      prepareProtein: Slice {8 oz flank-steak} across the grain into bite-size pieces ⅛ inch thick.
      marinate: >-
        Mix with {1 tsp soy-sauce}, {1 tsp cornstarch}, {1/8 tsp baking-soda} and {1 tbsp water}, and refrigerate.
      doneness: 1–2 minutes per side, until browned and at least 145°F
  chicken:
    title: Chicken Chow Fun
    fragments:
      protein: chicken
      prepareProtein: Cut {8 oz chicken-thighs} into thin, bite-size slices.
      doneness: 2–3 minutes per side, until browned and 165°F inside
  pork:
    title: Pork Chow Fun
    impliedWords: [roast, barbecue]
    fragments:
      protein: pork
      prepareProtein: >-
        Cut {8 oz pork-tenderloin} into thin, bite-size slices and rub with {2 tsp hoisin-sauce} and {1/8 tsp five-spice}.
      marinate: Refrigerate until needed.
      doneness: 2 minutes per side, until dark at the edges and 145°F inside
  shrimp:
    title: Shrimp Chow Fun
    fragments:
      protein: shrimp
      prepareProtein: Peel, devein and dry {8 oz shrimp}.
      doneness: 1–2 minutes per side, until pink and opaque
  vegetable:
    title: Vegetable Chow Fun
    fragments:
      protein: mushrooms and bok choy
      easySauce: '{1/4 cup garlic-stir-fry-sauce}'
      savorySauce: '{2 tsp hoisin-sauce}, {1 1/2 tbsp soy-sauce}'
      prepareProtein: Slice {5 oz cremini-mushrooms}. Rinse and dry {5 oz bok-choy} and cut it into strips.
      marinate: ''
      doneness: 4–5 minutes, stirring now and then, until tender and the pan is dry

easy:
  totalMinutes: 25
  activeMinutes: 20
  steps:
    - minutes: 15
      text: >-
        Boil {7 oz wide-rice-noodles} in a large pot of water for 6–8 minutes, stirring often, until soft but
        still chewy. Drain, rinse and toss with {1 tsp sesame-oil}. Start the next step while the water heats.
    - minutes: 5
      text: Cut {4 scallion} into 2-inch lengths and rinse {4 oz bean-sprouts}. <easyPrepare>
    - minutes: 7
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in
        a large nonstick skillet over medium-high heat. Sear the <protein> for <doneness>. Move to a plate.
    - minutes: 5
      text: >-
        Add {1 tbsp vegetable-oil} and the noodles and cook over medium-high heat for 2 minutes without
        stirring, until browned underneath. Add <easySauce>, {2 tsp dark-soy-sauce}, the scallions, the bean
        sprouts and everything on the plate. Toss 2 minutes, until steaming hot and evenly brown.

scratch:
  totalMinutes: 45
  activeMinutes: 32
  steps:
    - section: Prepare the noodles and sauce
      minutes: 25
      text: >-
        Cover {7 oz wide-rice-noodles} with hot tap water and soak 25 minutes, until limp, while you do the next two steps.
    - minutes: 10
      text: >-
        Thinly slice {1/2 onion}, cut {4 scallion} into 2-inch lengths and {3 slice ginger} into matchsticks,
        and rinse {4 oz bean-sprouts}. <prepareProtein> <marinate>
    - minutes: 3
      text: >-
        Put a large pot of water on to boil. Stir together <savorySauce>, {2 tsp dark-soy-sauce},
        {1 tbsp shaoxing-wine}, {1 tsp sugar} and {1/8 tsp white-pepper}.
    - minutes: 4
      text: >-
        Boil the soaked noodles for 1–2 minutes, until soft but still chewy. Rinse, drain very well and toss
        with {1 tsp sesame-oil}.
    - section: Stir-fry
      minutes: 7
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Turn on the exhaust fan and
        heat {1 tbsp vegetable-oil} in a wok or large cast-iron skillet over high heat. Sear the <protein> for
        <doneness>. Move to a plate and wipe out the pan.
    - minutes: 4
      text: >-
        Add {2 tbsp vegetable-oil}, the onion and the ginger and stir-fry over high heat for 1 minute. Spread
        the noodles in the pan and leave them 1 minute, until charred in spots. Turn them from underneath, so
        they don't break, and char them once more.
    - minutes: 3
      text: >-
        Pour the sauce around the edge of the pan and fold until the noodles are evenly brown. Add the bean
        sprouts, scallions and everything on the plate and toss 1–2 minutes, until steaming hot and dry.
