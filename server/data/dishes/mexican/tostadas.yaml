title: Tostadas
impliedWords: [crispy, refried beans, cheese]
dishCategory: nachos
servings: 2

fragments:
  easyBeans: '{1 cup refried-beans}'
  beans: '{1 1/4 cup pinto-beans}'
  addMeat: Spoon on the <meat>.

variants:
  chicken:
    title: Chicken Tinga Tostadas
    dishCategory: cheese-nachos
    keywords: [chicken, tinga]
    impliedWords: [shredded, chipotle]
    fragments:
      meat: chicken
      meatMinutes: '25'
      easyMeat: >-
        Shred {8 oz rotisserie-chicken} into a skillet with {3/4 cup salsa} and {1/2 tsp chipotle-powder}.
        Simmer over medium heat for 5 minutes, until hot and no longer runny.
      cookMeat: >-
        Cook {1/2 white-onion}, sliced, in {1 tbsp vegetable-oil} in a saucepan over medium heat for 4
        minutes. Add {1 cup crushed-tomatoes}, {1 tbsp chipotle-in-adobo}, minced, {1/4 cup water},
        {1/4 tsp salt} and {10 oz chicken-thighs}. Cover and simmer over low heat for 18 minutes, until 165°F
        inside. Shred the chicken into the sauce.
  beef:
    title: Beef Tostadas
    keywords: [beef, ground beef]
    fragments:
      meat: beef
      meatMinutes: '13'
      easyMeat: >-
        Cook {8 oz ground-beef} in a skillet over medium-high heat for 5–6 minutes, breaking it up, until
        browned and 160°F. Spoon off the fat, add {1/2 cup salsa} and {1 tbsp taco-seasoning} and simmer 1
        minute.
      cookMeat: >-
        Cook {8 oz ground-beef} and {1/2 white-onion}, chopped, in a skillet over medium-high heat for 6–7
        minutes, breaking up the meat, until browned and 160°F. Spoon off the fat. Add {1 roma-tomato}, diced,
        {2 tsp chili-powder} and {1/2 tsp salt} and cook 4 minutes more. Cover.
  bean:
    title: Bean Tostadas
    dishCategory: cheese-nachos
    keywords: [bean, frijoles]
    easy: { totalMinutes: 10, activeMinutes: 10 }
    scratch: { totalMinutes: 30, activeMinutes: 30 }
    fragments:
      easyBeans: '{1 3/4 cup refried-beans}'
      beans: '{2 cup pinto-beans}'
      easyMeat: ''
      cookMeat: ''
      addMeat: Add {2 roma-tomato}, diced.

easy:
  totalMinutes: 15
  activeMinutes: 15
  steps:
    - minutes: 8
      text: <easyMeat>
    - minutes: 3
      text: Stir <easyBeans> with {2 tbsp water}. Cover and microwave 1–2 minutes, until hot and spreadable.
    - minutes: 4
      text: >-
        Spread the beans on {6 tostada-shell}. <addMeat> Top with {1 1/2 cup bagged-shredded-lettuce},
        {1 avocado}, sliced, {3 tbsp crema} and {2 oz queso-fresco}, crumbled.

scratch:
  totalMinutes: 50
  activeMinutes: 40
  steps:
    - section: Cook the toppings
      except: [bean]
      minutes: <meatMinutes>
      text: <cookMeat>
    - minutes: 8
      text: >-
        Cook {1 clove garlic}, minced, in {1 tbsp vegetable-oil} in a small saucepan over medium heat for 30
        seconds. Add <beans>, drained, {1/3 cup water} and {1/4 tsp ground-cumin}. Simmer 5–6 minutes,
        mashing, until spreadable. Cover.
    - section: Fry the tortillas
      minutes: 5
      text: >-
        Pour oil ½ inch deep into a small, deep skillet (the list counts only the {2 tbsp vegetable-oil} that
        frying absorbs). Heat the oil over medium heat to 350°F on a thermometer.
    - minutes: 12
      text: >-
        Fry {6 corn-tortilla} at 350°F, one at a time, for 1 minute per side, holding it flat with tongs,
        until golden and rigid. Drain on paper towels and sprinkle with {1/8 tsp salt}.
    - section: Build the tostadas
      minutes: 5
      text: >-
        Spread the beans on the tortillas. <addMeat> Top with {3 oz iceberg-lettuce}, shredded, {1 avocado},
        sliced, {3 tbsp crema} and {2 oz queso-fresco}, crumbled.
