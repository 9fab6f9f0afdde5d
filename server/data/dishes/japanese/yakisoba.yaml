title: Yakisoba
aliases: [Yaki Soba]
impliedWords: [stir-fried, noodles, bowl]
dishCategory: lo-mein
servings: 2

fragments:
  sauceBase: '{3 tbsp worcestershire-sauce}, {1 tbsp oyster-sauce}, {2 tsp soy-sauce}'
  jarNote: ''

variants:
  chicken:
    title: Chicken Yakisoba
    dishCategory: chicken-lo-mein
    fragments:
      protein: chicken
      prepareProtein: Cut {8 oz chicken-thighs} into thin, bite-size pieces.
      cookProtein: stir-fry 5 minutes, until browned and 165°F inside
  pork:
    title: Pork Yakisoba
    fragments:
      protein: pork
      prepareProtein: Slice {6 oz pork-belly|skinless pork belly} as thinly as you can, into 1-inch pieces.
      cookProtein: cook 4–5 minutes, until the edges crisp and it is at least 145°F, then spoon off most of the fat
  beef:
    title: Beef Yakisoba
    keywords: [beef, steak]
    fragments:
      protein: beef
      prepareProtein: Slice {8 oz sirloin-steak} thinly across the grain.
      cookProtein: sear 1–2 minutes per side, until browned and 145°F inside
  shrimp:
    title: Shrimp Yakisoba
    dishCategory: shrimp-lo-mein
    fragments:
      protein: shrimp
      prepareProtein: Peel and devein {8 oz shrimp} and pat them dry.
      cookProtein: sear 1–2 minutes per side, until pink and opaque
  vegetable:
    title: Vegetable Yakisoba
    dishCategory: vegetable-lo-mein
    keywords: [vegetable, yasai]
    fragments:
      protein: mushrooms and bell pepper
      prepareProtein: Stem and slice {5 oz shiitake-mushrooms} and cut {1 red-bell-pepper} into strips.
      cookProtein: stir-fry 4–5 minutes, until browned at the edges
      sauceBase: '{2 tbsp soy-sauce}, {1 tbsp hoisin-sauce}, {1 tbsp rice-vinegar}'
      jarNote: Some bottled sauces contain fish, so check the label if you are vegetarian.

easy:
  totalMinutes: 18
  activeMinutes: 18
  steps:
    - minutes: 5
      text: >-
        Loosen {12 oz yakisoba-noodles} in a colander under hot water and shake them dry. <prepareProtein>
    - minutes: 6
      text: >-
        Above 2 servings, divide all the ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in
        a large nonstick skillet over medium-high heat. Add the <protein> and <cookProtein>. Move to a plate.
    - minutes: 4
      text: >-
        Add {1 tbsp vegetable-oil}, the noodles and {3 cup coleslaw-mix}. Stir-fry over medium-high heat for
        3–4 minutes, until the slaw wilts and the noodles brown in spots.
    - minutes: 2
      text: >-
        Return the <protein>, add {1/3 cup yakisoba-sauce} and toss 1 minute, until glossy. Top with
        {1 tbsp pickled-ginger}. <jarNote>

scratch:
  totalMinutes: 32
  activeMinutes: 32
  steps:
    - section: Make the sauce
      minutes: 3
      text: >-
        Whisk <sauceBase>, {1 1/2 tbsp ketchup}, {2 tsp sugar} and {1/4 tsp black-pepper} until the sugar dissolves.
    - section: Prepare the stir-fry
      minutes: 10
      text: >-
        Cut {6 oz green-cabbage} into 1-inch squares, {1 carrot} into matchsticks and {1/2 onion} into thin
        wedges. <prepareProtein>
    - section: Fry the noodles
      minutes: 6
      text: >-
        Loosen {12 oz yakisoba-noodles} under hot water and shake them dry. Above 2 servings, divide all the
        ingredients into batches from here on. Heat {1 tbsp vegetable-oil} in a large nonstick skillet over
        medium-high heat. Spread the noodles in it and cook 2 minutes per side, until crisp in places. Slide
        them onto a large plate.
    - minutes: 6
      text: >-
        Heat {2 tsp vegetable-oil} in the skillet over medium-high heat. Add the <protein> and <cookProtein>.
        Add to the plate.
    - minutes: 4
      text: >-
        Add {1 tsp vegetable-oil}, the onion and the carrot and stir-fry over medium-high heat for 2 minutes.
        Add the cabbage and cook 2 minutes, until wilted but still crunchy.
    - minutes: 3
      text: >-
        Return everything to the pan, pour in the sauce and toss 1–2 minutes, until it is absorbed and smells
        caramelized. Top with {1 tbsp pickled-ginger} and {1/2 sheet nori}, finely crumbled.
