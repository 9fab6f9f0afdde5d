title: Vermicelli Bowl
aliases: [Vietnamese Vermicelli, Vietnamese Noodle Salad, Vermicelli Salad]
impliedWords: [grilled, lemongrass, rice noodles, bowl, bun, sliced]
dishCategory: rice-bowl
servings: 2

fragments:
  easyMarinade: '{1/4 cup lemongrass-marinade}'
  easyDressing: '{1/2 cup nuoc-cham}'
  marinadeSauce: '{1 tbsp fish-sauce}'
  dressingSauce: '{2 tbsp fish-sauce}'

variants:
  pork:
    title: Grilled Pork Vermicelli Bowl
    aliases: [Bun Thit Nuong, Grilled Pork Vermicelli, Lemongrass Pork Vermicelli]
    fragments:
      protein: pork
      prepareProtein: Cut {12 oz pork-shoulder} across the grain into bite-size slices, no thicker than ¼ inch.
      doneness: 2–3 minutes per side, until charred at the edges and at least 145°F
  chicken:
    title: Grilled Chicken Vermicelli Bowl
    aliases: [Bun Ga Nuong, Grilled Chicken Vermicelli, Lemongrass Chicken Vermicelli]
    fragments:
      protein: chicken
      prepareProtein: Cut {12 oz chicken-thighs} into strips ½ inch thick.
      doneness: 3–4 minutes per side, until caramelized and 165°F inside
  beef:
    title: Grilled Beef Vermicelli Bowl
    aliases: [Bun Bo Nuong, Bun Bo Xao, Grilled Beef Vermicelli, Lemongrass Beef Vermicelli]
    fragments:
      protein: beef
      prepareProtein: Cut {12 oz flank-steak} across the grain into thin, bite-size slices.
      doneness: 1–2 minutes per side, until well browned and 145°F inside
  shrimp:
    title: Grilled Shrimp Vermicelli Bowl
    aliases: [Bun Tom Nuong, Grilled Shrimp Vermicelli, Lemongrass Shrimp Vermicelli]
    fragments:
      protein: shrimp
      marinadeSauce: '{2 tsp fish-sauce}'
      prepareProtein: Peel and devein {12 oz shrimp} and pat them dry.
      doneness: 1–2 minutes per side, until opaque and browned in spots
  tofu:
    title: Tofu Vermicelli Bowl
    dishCategory: tofu-bibimbap
    keywords: [tofu, vegetarian]
    aliases: [Bun Chay, Tofu Vermicelli]
    fragments:
      protein: tofu
      easyMarinade: '{1 tbsp lemongrass-paste} and {1 tbsp soy-sauce}'
      easyDressing: >-
        a mix of {1/4 cup sweet-chili-sauce}, {1 1/2 tbsp soy-sauce}, {1 tbsp white-vinegar} and {3 tbsp water}
      marinadeSauce: '{1 1/2 tbsp soy-sauce}'
      dressingSauce: '{2 1/2 tbsp soy-sauce}'
      prepareProtein: Press {14 oz extra-firm-tofu} dry and cut it into bite-size slabs ½ inch thick.
      doneness: 3–4 minutes per side, until crisp and browned

easy:
  totalMinutes: 28
  activeMinutes: 23
  steps:
    - minutes: 8
      text: >-
        Put a pot of water on to boil. Slice {1 persian-cucumber} and chop {3 tbsp peanuts}. <prepareProtein>
        Toss the <protein> with <easyMarinade>.
    - minutes: 6
      text: >-
        Boil {6 oz rice-vermicelli} for 3–5 minutes, until tender. Rinse under cold water and drain well.
    - minutes: 9
      text: >-
        Heat {1 tbsp vegetable-oil} in a large nonstick skillet over medium-high heat. Sear the <protein>, one
        layer at a time, for <doneness>.
    - minutes: 4
      text: >-
        Divide {2 cup bagged-shredded-lettuce} and the noodles among bowls. Top with the <protein>, cucumber,
        {1/2 cup pickled-daikon-and-carrot}, {1/4 cup mint|mint leaves} and the peanuts. Dress with
        <easyDressing> and toss.

scratch:
  totalMinutes: 55
  activeMinutes: 50
  steps:
    - section: Marinate the <protein>
      minutes: 12
      text: >-
        For the marinade, peel {2 stalk lemongrass} and mince the pale bottom 4 inches with {1 shallot} and
        {2 clove garlic}. Stir in <marinadeSauce>, {1 tbsp honey}, {1 tbsp vegetable-oil} and
        {1/2 tsp black-pepper}. <prepareProtein> Coat with the marinade and refrigerate while you prepare the
        rest. Wash your hands, the knife and the board.
    - section: Make the dressing and pickle
      minutes: 6
      text: >-
        For the dressing, dissolve {2 tbsp sugar} in {1/3 cup warm water}. Add <dressingSauce> and the juice
        of {1 lime}, then {1 clove garlic} and {1 thai-chile}, both minced.
    - minutes: 5
      text: >-
        Cut {1 carrot} into fine matchsticks and toss with {2 tbsp rice-vinegar} and {2 tsp sugar}. Leave to
        soften, and drain before serving.
    - section: Prepare the bowls
      minutes: 10
      text: >-
        Boil {6 oz rice-vermicelli} in a large pot of water for 3–5 minutes, until tender. Rinse under cold
        water and leave in the colander to dry.
    - minutes: 7
      text: >-
        Shred {4 leaf leaf-lettuce}, cut {1 persian-cucumber} into matchsticks and tear
        {1/4 cup mint|mint leaves} and {1/4 cup cilantro}. Divide among wide bowls and put the noodles on top.
    - section: Sear and serve
      minutes: 3
      text: >-
        Thinly slice {2 scallion}. Warm {1 tbsp vegetable-oil} in a large, heavy skillet over medium heat,
        stir in the scallions for 20 seconds, until just wilted, and spoon them over the noodles.
    - minutes: 9
      text: >-
        Heat {2 tsp vegetable-oil} in the skillet over medium-high heat. Sear the <protein>, one layer at a
        time, for <doneness>. Wipe out any scorched marinade between batches.
    - minutes: 3
      text: >-
        Top the bowls with the <protein>, the carrot and {3 tbsp peanuts}, crushed. Pour on the dressing at
        the table and toss.
