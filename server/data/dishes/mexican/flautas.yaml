title: Flautas
aliases: [Taquitos, Tacos Dorados, Rolled Tacos]
impliedWords: [crispy, fried, shredded, dorados]
dishCategory: egg-rolls
servings: 2

variants:
  chicken:
    title: Chicken Flautas
    fragments:
      meat: chicken
      easyMeat: '{8 oz rotisserie-chicken}'
      simmerMinutes: '30'
      rawMeat: Put {12 oz chicken-thighs}
      simmerTime: 18–20 minutes, until tender and at least 165°F inside
  beef:
    title: Beef Flautas
    keywords: [beef, res]
    scratch: { totalMinutes: 165 }
    fragments:
      meat: beef
      easyMeat: '{8 oz precooked-pot-roast}, drained,'
      simmerMinutes: '130'
      rawMeat: Cut {12 oz chuck-roast} into 1-inch chunks and put them
      simmerTime: 1½–2 hours, until the beef shreds easily (about 200°F)

easy:
  totalMinutes: 35
  activeMinutes: 15
  steps:
    - minutes: 5
      text: >-
        Heat the oven to 425°F. Finely shred <easyMeat> and mix it with {1/4 cup salsa-verde} and
        {3 oz mexican-cheese-blend}.
    - minutes: 7
      text: >-
        Wrap {8 corn-tortilla} in a damp paper towel and microwave 1 minute, until they bend without cracking.
        Lay a line of filling across each, roll it tightly and set it seam side down on a sheet pan.
    - minutes: 20
      text: >-
        Brush all over with {2 tbsp vegetable-oil}. Bake at 425°F for 16–20 minutes, until golden and crisp.
    - minutes: 2
      text: Serve on {1 cup bagged-shredded-lettuce} with {1/2 cup guacamole} and {1/4 cup sour-cream}.

scratch:
  totalMinutes: 68
  activeMinutes: 40
  steps:
    - section: Make the filling
      minutes: <simmerMinutes>
      text: >-
        <rawMeat> in a saucepan with {1 clove garlic}, {1/2 tsp salt} and water to cover. Bring to a boil,
        cover and simmer over low heat for <simmerTime>. Drain and shred finely.
    - minutes: 8
      text: >-
        Finely chop {1/2 white-onion} and {1 roma-tomato}. Cook them in {1 tbsp vegetable-oil} in a skillet
        over medium heat for 5 minutes, until soft and dry. Stir in the <meat>, {1/2 tsp ground-cumin} and
        {1/4 tsp salt}.
    - section: Make the avocado sauce
      minutes: 4
      text: >-
        Blend the flesh of {1 avocado} with {1/2 jalapeno}, {1/4 cup cilantro}, the juice of {1 lime},
        {1/3 cup water} and {1/4 tsp salt} until smooth.
    - section: Roll and fry
      minutes: 9
      text: >-
        Wrap {8 corn-tortilla} in a damp paper towel and microwave 1 minute, until they bend without cracking.
        Lay a line of filling across each, roll it tightly and pin the seam with a toothpick.
    - minutes: 14
      text: >-
        Pour oil ¾ inch deep into a wide, heavy pot with tall sides (the list counts only the
        {3 tbsp vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 350°F on a
        thermometer. Fry the flautas, a few at a time, for 2 minutes per side, until golden and crisp. Tip the
        oil out of each as you lift it, and drain on paper towels.
    - minutes: 3
      text: >-
        Pull out the toothpicks. Top the flautas with {3 oz iceberg-lettuce}, shredded, the avocado sauce,
        {3 tbsp crema} and {2 oz queso-fresco}, crumbled.
