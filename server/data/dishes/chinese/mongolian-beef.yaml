title: Mongolian Beef
impliedWords: [scallions, green onions, stir-fried, sauce, spicy, bowl]
dishCategory: stir-fry
servings: 2

variants:
  beef:
    title: Mongolian Beef
    aliases: [Mongolian Steak]
    fragments:
      protein: beef
      prepareProtein: Slice {12 oz flank-steak} across the grain, on a slant, into wide pieces ¼ inch thick.
      doneness: 1–2 minutes per side, until dark at the edges and at least 145°F
  chicken:
    title: Mongolian Chicken
    dishCategory: chicken-stir-fry
    fragments:
      protein: chicken
      prepareProtein: Slice {12 oz chicken-thighs} into bite-size pieces ¼ inch thick.
      doneness: 2–3 minutes per side, until crisp at the edges and 165°F inside
  shrimp:
    title: Mongolian Shrimp
    dishCategory: shrimp-stir-fry
    fragments:
      protein: shrimp
      prepareProtein: Peel and devein {12 oz shrimp} and pat them dry.
      doneness: 1–2 minutes per side, until lightly crusted and opaque

easy:
  totalMinutes: 20
  activeMinutes: 20
  steps:
    - minutes: 8
      text: >-
        Cut {6 scallion} into 2-inch lengths. <prepareProtein> Toss the <protein> with {3 tbsp cornstarch} and
        shake off the excess.
    - minutes: 7
      text: >-
        Above 4 servings, divide all the ingredients into batches from here on. Heat {3 tbsp vegetable-oil} in
        a large skillet over medium-high heat. Fry the <protein> one layer at a time for <doneness>. Spoon off
        the oil and return the <protein> to the pan.
    - minutes: 2
      text: >-
        Add the scallions, {1/3 cup mongolian-sauce} and {1/4 tsp red-pepper-flakes}. Toss over medium-high
        heat for 1 minute, until sticky and the scallions just wilt.
    - minutes: 2
      text: Heat {2 cup microwave-rice} for about 90 seconds per pouch, until steaming. Spoon the <protein> on top.

scratch:
  totalMinutes: 45
  activeMinutes: 35
  steps:
    - section: Marinate and start the rice
      minutes: 7
      text: >-
        <prepareProtein> Massage in {2 tsp soy-sauce}, {1 tsp vegetable-oil} and {1/4 tsp baking-soda}, and
        refrigerate while the rice cooks.
    - minutes: 23
      text: >-
        Rinse {1 cup white-rice} and bring it to a boil in a saucepan with {1 1/2 cup water}. Cover and cook
        over low heat for 17 minutes, until the water is absorbed. Set it aside, covered. Start the next step
        as soon as the lid is on.
    - section: Mix the sauce
      minutes: 8
      text: >-
        Dissolve {3 tbsp brown-sugar} in {3 tbsp soy-sauce}, {1 tbsp shaoxing-wine} and {1/4 cup warm water}.
        Mince {3 clove garlic} and {2 tsp ginger}, slice {1/2 onion} and cut {6 scallion} into 2-inch lengths.
    - section: Sear and glaze
      minutes: 11
      text: >-
        Dredge the <protein> in {1/4 cup cornstarch} and shake off the excess. Pour oil ⅛ inch deep into a
        large, deep skillet (the list counts only the {3 tbsp vegetable-oil} that frying absorbs). Heat the
        oil over medium-high heat until it shimmers. Fry in uncrowded batches for <doneness>. Move to a plate.
    - minutes: 5
      text: >-
        Spoon off all but a film of oil. Above 4 servings, divide all the ingredients into batches from here
        on. Stir-fry the onion and {4 dried-red-chile} over medium-high heat for 1 minute, then the garlic and
        ginger for 20 seconds. Pour in the sauce and boil 2 minutes, until the bubbles grow large and shiny.
    - minutes: 2
      text: >-
        Add the <protein> and scallions and toss 1 minute, until the coating has thickened the sauce to a
        glaze. Serve over the rice. The dried chiles are for flavor, not for eating.
