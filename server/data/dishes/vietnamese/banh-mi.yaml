title: Banh Mi
aliases: [Vietnamese Sandwich]
impliedWords: [sandwich, grilled, lemongrass, baguette, nuong]
dishCategory: banh-mi
servings: 2

fragments:
  easyMarinade: '{3 tbsp lemongrass-marinade}'
  savorySauce: '{1 tbsp fish-sauce}, {1 tsp soy-sauce}'
  pate: ''

variants:
  pork:
    title: Grilled Pork Banh Mi
    keywords: [pork, thit nuong, heo nuong]
    impliedWords: [barbecue]
    fragments:
      protein: pork
      pate: and {2 tbsp pate}
      prepareProtein: Slice {10 oz pork-shoulder} across the grain, no thicker than ¼ inch.
      doneness: 2–3 minutes per side, until caramelized and at least 145°F
  chicken:
    title: Grilled Chicken Banh Mi
    keywords: [chicken, ga]
    fragments:
      protein: chicken
      prepareProtein: Cut {10 oz chicken-thighs} into wide strips ½ inch thick.
      doneness: 3–4 minutes per side, until charred in spots and 165°F inside
  beef:
    title: Grilled Beef Banh Mi
    dishCategory: sub
    keywords: [beef, steak, bo]
    fragments:
      protein: beef
      prepareProtein: Slice {10 oz sirloin-steak} thinly across the grain.
      doneness: 1–2 minutes per side, until dark at the edges and 145°F inside
  tofu:
    title: Tofu Banh Mi
    keywords: [tofu, vegetarian, chay, dau hu]
    fragments:
      protein: tofu
      easyMarinade: '{1 tbsp lemongrass-paste}, {1 1/2 tbsp soy-sauce} and {2 tsp brown-sugar}'
      savorySauce: '{2 tbsp soy-sauce}'
      prepareProtein: Cut {10 oz extra-firm-tofu} into ½-inch slabs and press them dry between towels.
      doneness: 3–4 minutes per side, until deeply browned

easy:
  totalMinutes: 25
  activeMinutes: 20
  steps:
    - minutes: 10
      text: >-
        Heat the oven to 375°F. Cut {1 persian-cucumber} into long, thin strips and slice {1/2 jalapeno}.
        <prepareProtein> Coat the <protein> with <easyMarinade>. Wash your hands, the knife and the board.
    - minutes: 9
      text: >-
        Heat {1 tbsp vegetable-oil} in a large nonstick skillet over medium-high heat. Cook the <protein>, one
        layer at a time, for <doneness>.
    - minutes: 4
      text: Meanwhile, bake {2 bolillo} at 375°F for 3–4 minutes, until the crust crackles.
    - minutes: 4
      text: >-
        Split the bread, leaving a hinge, and spread with {3 tbsp mayonnaise}. Fill with the <protein>,
        cucumber, jalapeño, {2/3 cup pickled-daikon-and-carrot}, drained, and {8 sprig cilantro}.

scratch:
  totalMinutes: 65
  activeMinutes: 40
  steps:
    - section: Marinate the <protein>
      minutes: 11
      text: >-
        For the marinade, peel {1 stalk lemongrass} and mince the tender bottom 4 inches with {1 shallot} and
        {2 clove garlic}. Mix with <savorySauce>, {1 tbsp brown-sugar}, {2 tsp vegetable-oil} and
        {1/4 tsp black-pepper}. <prepareProtein> Coat with the marinade and refrigerate while you make the
        pickles. Wash your hands, the knife and the board.
    - section: Pickle the vegetables
      minutes: 8
      text: >-
        Peel {4 oz daikon} and {1 carrot} and cut them into matchsticks. Knead with {1/2 tsp salt} for 2
        minutes, until they bend without snapping. Rinse and squeeze dry.
    - minutes: 30
      text: >-
        Dissolve {2 tbsp sugar} in {1/4 cup warm water} and {1/4 cup white-vinegar}. Submerge the vegetables
        for 30 minutes, then drain. Meanwhile, cut {1 persian-cucumber} into long strips, slice {1/2 jalapeno}
        and heat the oven to 375°F.
    - section: Sear and assemble
      minutes: 9
      text: >-
        Heat {1 tbsp vegetable-oil} in a large skillet over medium-high heat. Brush any clumps of marinade off
        the <protein> and sear one layer at a time for <doneness>.
    - minutes: 4
      text: >-
        Bake {2 bolillo} at 375°F for 3–4 minutes, until the crust crackles. Split lengthwise, leaving a
        hinge, and pull out a little of the soft middle.
    - minutes: 3
      text: >-
        Spread the insides with {3 tbsp mayonnaise} <pate>. Sprinkle with {1 tsp soy-sauce}, then layer in the
        <protein>, cucumber, pickles, jalapeño and {8 sprig cilantro}. Press shut.
