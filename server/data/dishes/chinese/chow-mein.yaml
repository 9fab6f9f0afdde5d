title: Chow Mein
aliases: [Chao Mian]
impliedWords: [noodles, pan-fried, stir-fried, crispy, Cantonese, Hong Kong, bean sprouts]
dishCategory: lo-mein
servings: 2

fragments:
  easySauce: '{1/4 cup stir-fry-sauce}'
  savorySauce: '{2 tbsp oyster-sauce}, {1 tbsp soy-sauce}'
  season: Toss the <protein> with {2 tsp ~of the sauce} and {1 tsp cornstarch}.

variants:
  vegetable:
    title: Vegetable Chow Mein
    dishCategory: vegetable-lo-mein
    fragments:
      protein: mushrooms
      easySauce: '{1/4 cup garlic-stir-fry-sauce}'
      savorySauce: '{1 tbsp hoisin-sauce}, {2 tbsp soy-sauce}'
      season: ''
      prepareProtein: Pull the stems off {5 oz shiitake-mushrooms} and slice the caps.
      doneness: 3–4 minutes, until golden and soft
  chicken:
    title: Chicken Chow Mein
    dishCategory: chicken-lo-mein
    impliedWords: [vegetables]
    fragments:
      protein: chicken
      prepareProtein: Cut {8 oz chicken-breast} into slivers ¼ inch thick.
      doneness: 3–4 minutes, until lightly browned and 165°F inside
  beef:
    title: Beef Chow Mein
    impliedWords: [vegetables]
    fragments:
      protein: beef
      prepareProtein: Cut {8 oz sirloin-steak} across the grain into thin slivers.
      doneness: 2–3 minutes, until seared and at least 145°F
  pork:
    title: Pork Chow Mein
    impliedWords: [vegetables]
    fragments:
      protein: pork
      prepareProtein: Cut {8 oz pork-chop} into slivers ¼ inch thick.
      doneness: 3 minutes, until lightly browned and 145°F inside
  shrimp:
    title: Shrimp Chow Mein
    dishCategory: shrimp-lo-mein
    impliedWords: [vegetables]
    fragments:
      protein: shrimp
      prepareProtein: Peel, devein and dry {8 oz shrimp}.
      doneness: 2–3 minutes, until curled and opaque
  combination:
    title: Combination Chow Mein
    dishCategory: shrimp-lo-mein
    aliases: [House Chow Mein, House Special Chow Mein, Combo Chow Mein]
    impliedWords: [vegetables]
    fragments:
      protein: meat and shrimp
      prepareProtein: >-
        Peel and devein {4 oz shrimp}. Cut {4 oz pork-chop} and {4 oz chicken-breast} into thin slivers.
      doneness: 3–4 minutes, until the shrimp are opaque and the meat is 165°F

easy:
  totalMinutes: 22
  activeMinutes: 22
  steps:
    - minutes: 7
      text: Thinly slice {2 stalk celery} on the diagonal, and {1/2 onion}. <prepareProtein>
    - minutes: 6
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Heat
        {1 1/2 tbsp vegetable-oil} in a large nonstick skillet over medium-high heat. Tease apart
        {14 oz precooked-noodles} and spread them no more than 1 inch deep. Fry 2–3 minutes per side without
        stirring, until browned in patches. Slide onto a platter.
    - minutes: 4
      text: >-
        Add {1 tbsp vegetable-oil} and stir-fry the <protein> over medium-high heat for <doneness>. Tip onto the noodles.
    - minutes: 4
      text: >-
        Stir-fry the celery, onion and {5 oz coleslaw-mix} over medium-high heat for 2 minutes, until barely
        wilted. Return everything on the platter to the pan, add <easySauce> and {2 tsp soy-sauce}, and toss 1
        minute, until the pan is dry.

scratch:
  totalMinutes: 40
  activeMinutes: 40
  steps:
    - section: Prepare the sauce and vegetables
      minutes: 3
      text: >-
        Put a large pot of water on to boil. For the sauce, mix <savorySauce>, {1 tbsp shaoxing-wine},
        {1 tsp sugar}, {1 tsp sesame-oil}, {1/8 tsp white-pepper} and {2 tbsp water}.
    - minutes: 11
      text: >-
        Finely shred {4 oz green-cabbage}. Thinly slice {2 stalk celery} on the diagonal, and {1/2 onion}.
        Mince {2 clove garlic} and rinse {4 oz bean-sprouts}. <prepareProtein> <season>
    - section: Crisp the noodles
      minutes: 6
      text: >-
        Boil {6 oz chow-mein-noodles} (the thin kind for stir-frying, not the crunchy topping) for 2–3
        minutes, until they loosen and are still chewy. Rinse under cold water and spread on a towel to dry.
    - minutes: 8
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Heat {2 tbsp vegetable-oil} in
        a wok or large nonstick skillet over medium-high heat. Spread the noodles in a layer no more than 1
        inch deep and fry 3 minutes without stirring, until golden underneath. Flip, crisp the other side for
        2–3 minutes and slide onto a platter.
    - section: Stir-fry
      minutes: 5
      text: >-
        Add {1 tbsp vegetable-oil} to the pan and stir-fry the <protein> over medium-high heat for <doneness>.
        Tip onto the noodles.
    - minutes: 3
      text: >-
        Add {1 tsp vegetable-oil}, the onion, celery, cabbage and garlic. Stir-fry over medium-high heat for 2
        minutes, until bright and still crunchy.
    - minutes: 3
      text: >-
        Return everything on the platter to the pan with the bean sprouts. Drizzle in the sauce and toss for 2
        minutes, pulling the noodles apart, until the sprouts are steaming hot and the pan is dry.
