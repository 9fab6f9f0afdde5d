title: Tikka Masala
aliases: [Tika Masala]
impliedWords: [curry, creamy, boneless, basmati, spicy, bowl]
dishCategory: curry
servings: 2

fragments:
  marinate: at least 30 minutes

variants:
  chicken:
    title: Chicken Tikka Masala
    fragments:
      protein: chicken
      prepareProtein: Cut {12 oz chicken-breast} into 1½-inch chunks.
      sear: 2–3 minutes per side, until well browned
      easyDoneness: 4–5 minutes, until it is 165°F inside
      broil: 4–6 minutes per side, until blackened at the tips and 165°F inside
  paneer:
    title: Paneer Tikka Masala
    dishCategory: paneer-curry
    fragments:
      protein: paneer
      prepareProtein: Cut {8 oz paneer} into 1-inch cubes.
      sear: 1–2 minutes per side, until golden
      easyDoneness: 3 minutes, until it is soft and hot
      broil: 3 minutes per side, until browned at the edges
  shrimp:
    title: Shrimp Tikka Masala
    fragments:
      protein: shrimp
      prepareProtein: Peel and devein {12 oz shrimp} and pat them dry.
      marinate: 30 minutes
      sear: 1 minute per side, until just pink outside
      easyDoneness: 1–2 minutes, until opaque in the center
      broil: 2 minutes per side, until just pink and opaque
  lamb:
    title: Lamb Tikka Masala
    fragments:
      protein: lamb
      prepareProtein: Trim {12 oz leg-of-lamb} and cut it into 1-inch cubes.
      sear: 2 minutes per side, until well browned
      easyDoneness: 2–3 minutes, until it is at least 145°F inside
      broil: 4 minutes per side, until charred at the edges and at least 145°F inside

easy:
  totalMinutes: 25
  activeMinutes: 20
  steps:
    - minutes: 5
      text: >-
        <prepareProtein> Toss with {1 tsp garam-masala}, {1 tsp smoked-paprika} and {1/4 tsp salt}.
    - minutes: 7
      text: >-
        Heat {1 tbsp vegetable-oil} in a large nonstick skillet over medium-high heat. Sear the <protein> in
        one layer, in batches if needed, for <sear>. Move to a plate.
    - minutes: 9
      text: >-
        Above 4 servings, continue in a wide pot. Turn the heat to medium-low, add {15 oz tikka-masala-sauce}
        and {3 tbsp heavy-cream} and bring to a gentle bubble. Return the <protein> and simmer <easyDoneness>.
    - minutes: 3
      text: >-
        Microwave {3 cup microwave-basmati-rice|ready-cooked basmati rice} for 90 seconds per pouch, until
        steaming. Serve with the curry and {2 tbsp cilantro|chopped cilantro}.

scratch:
  totalMinutes: 70
  activeMinutes: 45
  steps:
    - section: Marinate the <protein>
      minutes: 6
      text: >-
        Grate {6 clove garlic} and {1 oz ginger} together. In a small bowl, mix {2 tsp garam-masala},
        {2 tsp kashmiri-chili-powder}, {2 tsp ground-coriander}, {1 1/2 tsp ground-cumin} and
        {1/2 tsp turmeric}. Set half of the garlic and ginger and half of the spices aside for the sauce.
    - minutes: 35
      text: >-
        Stir the rest into {1/3 cup greek-yogurt} with the juice of {1/4 lemon}, {2 tsp vegetable-oil} and
        {1/2 tsp salt}. <prepareProtein> Coat in the marinade and refrigerate <marinate>, while you make the
        sauce.
    - section: Make the masala sauce
      minutes: 15
      text: >-
        Finely chop {1 onion}. Cook it in {2 tbsp ghee} in a deep skillet (a wide pot above 4 servings) over
        medium heat for 10–12 minutes, stirring, until golden brown. Add the reserved garlic, ginger and
        spices and stir 1 minute.
    - minutes: 14
      text: >-
        Add {1 1/4 cup crushed-tomatoes}, {1/2 cup water} and {1/2 tsp salt}. Partly cover and simmer over
        medium-low heat for 12 minutes, stirring now and then, until thick and brick red. Turn off the heat.
    - section: Cook the rice
      minutes: 25
      text: >-
        While the sauce simmers, rinse {1 cup basmati-rice} and bring it to a boil in a saucepan with
        {1 1/2 cup water}. Cover and cook over low heat for 15 minutes, until the water is absorbed. Leave it
        covered, off the heat.
    - section: Char and combine
      minutes: 15
      text: >-
        Heat the broiler on high with a rack 4 inches below it. Space the <protein> out on a foil-lined sheet
        pan and broil <broil>.
    - minutes: 6
      text: >-
        Stir {1/2 cup heavy-cream}, {1 tsp sugar} and {1 tsp kasuri-methi} into the sauce and simmer over low
        heat for 3 minutes, until evenly orange. Fold in the <protein> and warm 1 minute. Top with
        {2 tbsp cilantro|chopped cilantro} and serve with the rice.
