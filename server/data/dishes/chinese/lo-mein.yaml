title: Lo Mein
impliedWords: [noodles, soft, stir-fried, egg noodles]
dishCategory: lo-mein
servings: 2

fragments:
  easySauce: '{1/3 cup lo-mein-sauce}'
  savorySauce: '{1 1/2 tbsp oyster-sauce}'
  marinate: Mix with {1 tsp soy-sauce}, {1 tsp cornstarch} and {1 tsp vegetable-oil}.
  easyProtein: <prepareProtein>

variants:
  vegetable:
    title: Vegetable Lo Mein
    dishCategory: vegetable-lo-mein
    fragments:
      protein: mushrooms and bell pepper
      easySauce: '{1/3 cup garlic-stir-fry-sauce}'
      savorySauce: '{1 1/2 tbsp hoisin-sauce}'
      marinate: ''
      prepareProtein: Thinly slice {6 oz cremini-mushrooms} and {1 red-bell-pepper}.
      doneness: 4–5 minutes, until the mushrooms are browned and dry
  chicken:
    title: Chicken Lo Mein
    dishCategory: chicken-lo-mein
    impliedWords: [vegetables]
    fragments:
      protein: chicken
      prepareProtein: Cut {8 oz chicken-thighs} into thin strips.
      doneness: 4–5 minutes, until browned and 165°F inside
  beef:
    title: Beef Lo Mein
    keywords: [beef, steak]
    impliedWords: [vegetables]
    fragments:
      protein: beef
      easyProtein: Pull {8 oz shaved-beef} apart into bite-size pieces.
      prepareProtein: Slice {8 oz flank-steak} across the grain into strips ⅛ inch thick.
      doneness: 2–3 minutes, until browned and at least 145°F
  pork:
    title: Pork Lo Mein
    keywords: [pork, char siu]
    impliedWords: [roast, roasted, barbecue, vegetables]
    fragments:
      protein: pork
      marinate: ''
      prepareProtein: >-
        Cut {8 oz pork-tenderloin} into thin strips and rub with {2 tsp hoisin-sauce} and {1/4 tsp five-spice}.
      doneness: 3–4 minutes, until caramelized at the edges and 145°F inside
  shrimp:
    title: Shrimp Lo Mein
    dishCategory: shrimp-lo-mein
    impliedWords: [vegetables]
    fragments:
      protein: shrimp
      prepareProtein: Peel and devein {8 oz shrimp} and pat them dry.
      doneness: 2–3 minutes, until pink and opaque
  combination:
    title: Combination Lo Mein
    dishCategory: shrimp-lo-mein
    aliases: [House Lo Mein, Special Lo Mein, House Special Lo Mein, Combo Lo Mein]
    impliedWords: [vegetables]
    fragments:
      protein: meat and shrimp
      prepareProtein: >-
        Peel and devein {4 oz shrimp}. Cut {4 oz flank-steak} and {4 oz chicken-thighs} into very thin strips.
      doneness: 4 minutes, until the shrimp are opaque, the beef is browned and the chicken is 165°F

easy:
  totalMinutes: 20
  activeMinutes: 20
  steps:
    - minutes: 7
      text: >-
        Put {14 oz precooked-noodles} in a colander and loosen them under hot running water. Cut {3 scallion}
        into 2-inch lengths. <easyProtein>
    - minutes: 6
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Heat
        {1 1/2 tbsp vegetable-oil} in your largest skillet over medium-high heat. Stir-fry the <protein>, one
        layer at a time, for <doneness>. Move to a plate.
    - minutes: 2
      text: >-
        Add {6 oz coleslaw-mix} and the scallions to the skillet and stir-fry over medium-high heat for 2
        minutes, until starting to wilt.
    - minutes: 3
      text: >-
        Return the <protein> to the pan with the noodles and <easySauce>. Toss with tongs for 2 minutes, until
        the noodles are hot and evenly brown. Finish with {1 tsp sesame-oil}.

scratch:
  totalMinutes: 40
  activeMinutes: 35
  steps:
    - section: Mix the sauce
      minutes: 3
      text: >-
        Stir together {1 1/2 tbsp soy-sauce}, {2 tsp dark-soy-sauce}, <savorySauce>, {1 tsp sugar},
        {1 tsp sesame-oil}, {1/8 tsp white-pepper} and {2 tbsp water}.
    - section: Slice and boil
      minutes: 8
      text: >-
        Put a large pot of water on to boil. Shred {5 oz napa-cabbage}, cut {1 carrot} into matchsticks, halve
        {2 oz snow-peas} lengthwise, cut {3 scallion} into 2-inch lengths and mince {2 clove garlic}.
    - minutes: 5
      text: <prepareProtein> <marinate>
    - minutes: 7
      text: >-
        Boil {8 oz lo-mein-noodles} for 3–5 minutes, a minute less than the package says, until springy with a
        firm center. Drain, rinse briefly and toss with {1 tsp vegetable-oil}.
    - section: Toss the lo mein
      minutes: 6
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in
        a wok or large skillet over high heat. Stir-fry the <protein>, one layer at a time, for <doneness>.
        Move to a plate.
    - minutes: 3
      text: >-
        Add {1 tbsp vegetable-oil}, the carrot, cabbage, snow peas and garlic. Stir-fry over high heat for 2
        minutes, until the cabbage wilts at the edges. Splash in {1 tbsp shaoxing-wine} and scrape the pan.
    - minutes: 3
      text: >-
        Return the <protein> to the pan with the noodles, sauce and scallions. Lift and turn with tongs for 2
        minutes, until the noodles are glossy and no sauce pools.
