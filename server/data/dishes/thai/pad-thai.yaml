title: Pad Thai
impliedWords: [stir-fried, rice noodles, tamarind, peanuts, egg, spicy]
dishCategory: chicken-pad-thai
servings: 2

fragments:
  fishSauce: '{2 tbsp fish-sauce}'
  jarNote: ''

variants:
  chicken:
    title: Chicken Pad Thai
    keywords: [chicken, gai]
    fragments:
      protein: chicken
      prepareProtein: Cut {8 oz chicken-breast} into thin, bite-size strips.
      cookProtein: stir-fry 4–5 minutes, until lightly browned and 165°F inside
  shrimp:
    title: Shrimp Pad Thai
    dishCategory: pad-thai
    keywords: [shrimp, goong]
    fragments:
      protein: shrimp
      prepareProtein: Peel and devein {8 oz shrimp} and pat them dry.
      cookProtein: cook 1–2 minutes per side, until pink, opaque and curled into a C (145°F)
  tofu:
    title: Tofu Pad Thai
    dishCategory: tofu-pad-thai
    impliedWords: [vegetarian, fried]
    fragments:
      protein: tofu
      prepareProtein: Press {8 oz extra-firm-tofu} dry between paper towels and cut it into ¾-inch cubes.
      cookProtein: cook 5–6 minutes, turning now and then, until golden on most sides
      fishSauce: '{2 1/2 tbsp soy-sauce}'
      jarNote: Many brands contain fish, so check the label if you are vegetarian.
  beef:
    title: Beef Pad Thai
    dishCategory: beef-pad-thai
    keywords: [beef, steak]
    fragments:
      protein: beef
      prepareProtein: Slice {8 oz flank-steak} across the grain as thinly as you can.
      cookProtein: sear 1–2 minutes per side, until browned and 145°F inside
  pork:
    title: Pork Pad Thai
    fragments:
      protein: pork
      prepareProtein: Cut {8 oz pork-tenderloin} into thin, bite-size strips.
      cookProtein: stir-fry 3–4 minutes, until lightly browned and 145°F inside
  vegetable:
    title: Vegetable Pad Thai
    dishCategory: tofu-pad-thai
    fragments:
      protein: vegetables
      prepareProtein: Cut {6 oz broccoli} into small florets and thinly slice {1 red-bell-pepper} and {1 carrot}.
      cookProtein: stir-fry 4–5 minutes, until bright and just tender
      fishSauce: '{2 1/2 tbsp soy-sauce}'
      jarNote: Many brands contain fish, so check the label if you are vegetarian.

easy:
  totalMinutes: 20
  activeMinutes: 20
  steps:
    - minutes: 8
      text: >-
        Put {6 oz rice-noodles} in a large heatproof bowl and cover them with boiling water. Soak 6–8 minutes,
        stirring once, until they bend easily but are still firm to the bite. Drain and rinse under cold water.
    - minutes: 5
      text: >-
        While the noodles soak, cut {2 scallion} into 1-inch lengths, chop {3 tbsp peanuts} and cut {1 lime}
        into wedges. <prepareProtein>
    - minutes: 6
      text: >-
        Heat {2 tbsp vegetable-oil} in a large nonstick skillet over medium-high heat. Add the <protein> in one
        layer and <cookProtein>.
    - minutes: 4
      text: >-
        Push the <protein> to one side, crack in {2 egg} and scramble 1 minute, until just set. Add the noodles
        and {1/2 cup pad-thai-sauce}. Toss over medium-high heat for 2–3 minutes, until the noodles are tender
        and have soaked up the sauce. <jarNote>
    - minutes: 1
      text: >-
        Add {4 oz bean-sprouts} and the scallions and toss 1 minute, until steaming hot. Top with the peanuts and
        serve with the lime wedges.

scratch:
  totalMinutes: 40
  activeMinutes: 35
  steps:
    - section: Soak the noodles
      minutes: 25
      text: >-
        Cover {6 oz rice-noodles} with hot tap water and soak 20–25 minutes while you do the next steps. Drain
        them when a strand wraps around your finger but is still firm; they finish softening in the pan.
    - section: Make the tamarind sauce
      minutes: 4
      text: >-
        Finely chop {3 tbsp palm-sugar} and put it in a small saucepan with {1/4 cup water}. Simmer over medium
        heat for 2–3 minutes, stirring, until dissolved.
    - minutes: 3
      text: >-
        Take the pan off the heat and stir in {2 tbsp tamarind-paste}, <fishSauce> and
        {1/4 tsp red-pepper-flakes}. Taste it: it should be strongly sour, sweet and salty all at once.
    - section: Prepare the stir-fry
      minutes: 8
      text: >-
        Mince {1 shallot} and {3 clove garlic}. Cut {2 scallion} into 1-inch lengths, chop {3 tbsp peanuts} and
        cut {1 lime} into wedges. Rinse {4 oz bean-sprouts}.
    - minutes: 4
      text: <prepareProtein> Set everything beside the stove, because the rest goes quickly.
    - section: Stir-fry and serve
      minutes: 7
      text: >-
        Heat {1 tbsp vegetable-oil} in a wok or large nonstick skillet over medium-high heat until it shimmers.
        Add the <protein> in one layer and <cookProtein>. Move to a plate.
    - minutes: 4
      text: >-
        Add {1 tbsp vegetable-oil}, the shallot and the garlic to the pan and stir-fry over medium-high heat for
        1 minute, until fragrant. Add the noodles and the sauce and toss 2–3 minutes, until the noodles are tender
        and the pan is nearly dry. If they are still stiff, add a splash of water and keep tossing.
    - minutes: 2
      text: >-
        Push the noodles to one side. Add {1 tsp vegetable-oil} to the empty side and crack in {2 egg}. Break the
        yolks and cook over medium-high heat for 1 minute, until set, then chop the egg through the noodles.
    - minutes: 2
      text: >-
        Return the <protein> to the pan with the bean sprouts and scallions and toss 1 minute, until steaming
        hot. Top with the peanuts and serve with the lime wedges.
