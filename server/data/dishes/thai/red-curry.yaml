title: Red Curry
aliases: [Gaeng Daeng, Gang Dang, Gaeng Phed, Kaeng Phet]
impliedWords: [coconut milk, basil, bamboo shoots, spicy, bowl]
dishCategory: curry
servings: 2

fragments:
  easySeasoning: '{2 tsp fish-sauce}'
  seasoning: '{1 1/2 tbsp fish-sauce}'
  pasteSeasoning: '{1/2 tsp shrimp-paste}'
  jarNote: ''
  vegetarianNote: Some pastes contain shellfish, so check the label if you are vegetarian.

variants:
  chicken:
    title: Chicken Red Curry
    keywords: [chicken, gai]
    fragments:
      prepareProtein: Slice {12 oz chicken-breast} across the grain into bite-size pieces, ¼ inch thick.
      cookProtein: Add the chicken and simmer gently 4–5 minutes, until it is 165°F inside.
  shrimp:
    title: Shrimp Red Curry
    keywords: [shrimp, goong]
    fragments:
      prepareProtein: Peel and devein {10 oz shrimp}.
      cookProtein: Add the shrimp and simmer gently 2–3 minutes, until pink and opaque.
  beef:
    title: Beef Red Curry
    fragments:
      prepareProtein: Slice {10 oz flank-steak} across the grain as thinly as you can.
      cookProtein: Add the beef slice by slice and simmer gently 2–3 minutes, just until it reaches 145°F.
  pork:
    title: Pork Red Curry
    fragments:
      prepareProtein: Halve {10 oz pork-tenderloin} lengthwise and slice it ¼ inch thick.
      cookProtein: Add the pork and simmer gently 3–4 minutes, until it is 145°F inside.
  tofu:
    title: Tofu Red Curry
    dishCategory: vegetable-curry
    keywords: [tofu, tofu and vegetable]
    fragments:
      prepareProtein: Pat {12 oz firm-tofu} dry and cut it into ¾-inch cubes.
      cookProtein: Fold in the tofu and simmer gently 4 minutes, until hot in the center.
      easySeasoning: '{1 tbsp soy-sauce}'
      seasoning: '{2 tbsp soy-sauce}'
      pasteSeasoning: '{1 tsp white-miso}'
      jarNote: <vegetarianNote>
  vegetable:
    title: Vegetable Red Curry
    dishCategory: vegetable-curry
    fragments:
      prepareProtein: Quarter {6 oz mushrooms} and cut {1 zucchini} into half-moons.
      cookProtein: Add the mushrooms and zucchini and simmer gently 4–5 minutes, until just tender.
      easySeasoning: '{1 tbsp soy-sauce}'
      seasoning: '{2 tbsp soy-sauce}'
      pasteSeasoning: '{1 tsp white-miso}'
      jarNote: <vegetarianNote>

easy:
  totalMinutes: 22
  activeMinutes: 18
  steps:
    - minutes: 5
      text: <prepareProtein> Pick {1/2 cup thai-basil|Thai basil leaves} from their stems.
    - minutes: 3
      text: >-
        Heat {2 tsp vegetable-oil} in a deep skillet (a wide pot above 4 servings) over medium heat. Add
        {3 tbsp red-curry-paste} and cook 1–2 minutes, mashing it, until it darkens and stains the oil red.
        <jarNote>
    - minutes: 6
      text: >-
        Stir in {1 2/3 cup coconut-milk}, {1/4 cup water}, <easySeasoning> and {2 tsp brown-sugar}. Add
        {8 oz frozen-stir-fry-vegetables}, straight from the freezer, and cook over medium-high heat for 4–5
        minutes, until the sauce bubbles all over.
    - minutes: 5
      text: Turn the heat to medium. <cookProtein>
    - minutes: 3
      text: >-
        Microwave {3 cup microwave-jasmine-rice|ready-cooked jasmine rice} for 90 seconds per pouch, until
        steaming. Stir the basil into the curry, off the heat, and ladle it over the rice.

scratch:
  totalMinutes: 60
  activeMinutes: 45
  steps:
    - section: Make the red curry paste
      minutes: 23
      text: >-
        Snip {3 guajillo-chile} and {4 dried-red-chile} into pieces, discarding the stems and seeds. Cover
        with boiling water and soak 20 minutes, until limp. The large chiles give color and the small ones
        heat.
    - minutes: 8
      text: >-
        Meanwhile, peel the tough layers from {2 stalk lemongrass} and slice the pale bottom 4 inches
        paper-thin. Chop {1 shallot}, {4 clove garlic} and {1/2 oz galangal}.
    - minutes: 5
      text: >-
        Drain the chiles and put them in a small blender with everything you chopped,
        {2 tbsp cilantro|chopped cilantro stems}, {1 tsp ground-coriander}, {1/4 tsp white-pepper},
        <pasteSeasoning> and {1/3 cup water}. Blend 2–3 minutes, scraping down, until no flecks of skin are
        left. If the blades spin without catching, add a splash more water.
    - section: Cook the rice
      minutes: 25
      text: >-
        Rinse {1 cup jasmine-rice} and bring it to a boil in a saucepan with {1 1/3 cup water}. Cover and cook
        over low heat for 15 minutes, until the water is absorbed. Leave it covered, off the heat.
    - section: Cook the curry
      minutes: 7
      text: >-
        While the rice cooks, trim and halve {4 oz green-beans}, slice {1/2 red-bell-pepper}, and drain and
        rinse {4 oz bamboo-shoots}. <prepareProtein>
    - minutes: 7
      text: >-
        Heat {1 tbsp vegetable-oil} and {1/3 cup coconut-milk} in a deep skillet (a wide pot above 4 servings)
        over medium heat. Add all of the paste and cook 5–6 minutes, stirring, until it is thick and red oil
        pools around it.
    - minutes: 7
      text: >-
        Stir in {1 1/3 cup coconut-milk}, {3/4 cup water}, <seasoning>, {1 tbsp palm-sugar|chopped palm sugar}
        and {4 makrut-lime-leaves}. Add the green beans and bamboo shoots and simmer over medium heat for 5
        minutes, until the beans start to bend.
    - minutes: 7
      text: >-
        Stir in the bell pepper. <cookProtein> Off the heat, remove the lime leaves and stir in
        {1/2 cup thai-basil|Thai basil leaves}. Serve with the rice.
