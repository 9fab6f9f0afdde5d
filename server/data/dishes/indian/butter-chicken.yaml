title: Butter Chicken
impliedWords: [curry, creamy, boneless, basmati, masala, makhani, bowl]
dishCategory: curry
servings: 2

variants:
  chicken:
    title: Butter Chicken
    aliases: [Chicken Makhani, Chicken Makhni, Chicken Tikka Makhani, Chicken Tikka Makhni]
    keywords: []
    fragments:
      easyBrown: >-
        Cut {12 oz chicken-thighs} into 1½-inch pieces and toss with {1 tsp garam-masala} and {1/4 tsp salt}.
        Heat {1 tbsp vegetable-oil} in a large skillet over medium-high heat and sear the chicken, in batches
        if needed, for 2–3 minutes per side, until browned.
      easyDoneness: 7–8 minutes, until the chicken is 165°F inside
      addProtein: Add the chicken and its juices
  paneer:
    title: Paneer Butter Masala
    dishCategory: paneer-curry
    aliases: [Paneer Makhani, Paneer Makhni, Butter Paneer]
    keywords: []
    scratch: { totalMinutes: 50, activeMinutes: 35 }
    fragments:
      easyBrown: >-
        Cut {8 oz paneer} into ¾-inch cubes. Melt {1 tbsp butter} in a large nonstick skillet over medium heat
        and cook the paneer 3–4 minutes, turning, until pale gold. Sprinkle with {1/2 tsp garam-masala}.
      easyDoneness: 5 minutes, until the paneer is soft
      addProtein: Add the drained paneer

easy:
  totalMinutes: 25
  activeMinutes: 15
  steps:
    - minutes: 10
      text: <easyBrown>
    - minutes: 9
      text: >-
        Above 4 servings, continue in a wide pot. Pour in {15 oz butter-chicken-sauce} and scrape the bottom
        of the pan. Cover and simmer over medium-low heat for <easyDoneness>.
    - minutes: 2
      text: >-
        Off the heat, stir in {3 tbsp heavy-cream} and {1 1/2 tbsp butter} until the sauce is glossy.
    - minutes: 3
      text: >-
        Microwave {3 cup microwave-basmati-rice|ready-cooked basmati rice} for 90 seconds per pouch, until
        steaming. Serve the curry over it with {2 tbsp cilantro|chopped cilantro}.

scratch:
  totalMinutes: 70
  activeMinutes: 45
  steps:
    - section: Marinate the chicken
      only: [chicken]
      minutes: 38
      text: >-
        Grate {2 clove garlic} into a bowl and stir in {1/4 cup greek-yogurt}, {2 tsp ginger|grated ginger},
        {1 tsp kashmiri-chili-powder}, {1 tsp garam-masala}, {2 tsp vegetable-oil} and {1/2 tsp salt}. Coat
        {14 oz chicken-thighs} in it and refrigerate at least 30 minutes, while you make the sauce.
    - section: Make the sauce
      minutes: 10
      text: >-
        Slice {1/2 onion} and {3 clove garlic}. Melt {1 tbsp butter} in a saucepan (a wide pot above 4
        servings) over medium heat and cook them with {2 tsp ginger|grated ginger} for 5–6 minutes, until soft
        but not brown.
    - minutes: 18
      text: >-
        Stir in {1 1/2 tsp kashmiri-chili-powder} and {1/4 tsp ground-cardamom}. Add
        {14 oz whole-peeled-tomatoes} with their juice, {3 tbsp cashews}, {1/2 tsp salt} and {1/2 cup water}.
        Partly cover and simmer over medium-low heat for 15 minutes, crushing the tomatoes, until they fall
        apart. Set aside to cool a little.
    - section: Cook the rice
      minutes: 25
      text: >-
        While the sauce simmers, rinse {1 cup basmati-rice} and bring it to a boil in another saucepan with
        {1 1/2 cup water} and {1/4 tsp salt}. Cover and cook over low heat for 15 minutes, until the water is
        absorbed. Leave it covered, off the heat.
    - section: Finish the curry
      only: [chicken]
      minutes: 17
      text: >-
        Heat the broiler on high with a rack 5 inches below it. Lay the chicken flat on a foil-lined sheet pan
        and broil 6–7 minutes per side, until charred in spots and 165°F inside. Cut it into bite-size pieces.
    - only: [paneer]
      minutes: 12
      text: Cut {8 oz paneer} into ¾-inch cubes and soak them in hot water for 10 minutes, until soft.
    - minutes: 5
      text: >-
        Put the sauce in a blender, no more than half full, with the lid's center cap off and a towel held
        over the hole. Blend 1–2 minutes, until completely smooth, and pour it back into the pan.
    - minutes: 7
      text: >-
        Stir in {1/3 cup heavy-cream}, {2 tsp sugar}, {1/2 tsp garam-masala} and {2 tsp kasuri-methi},
        crumbled between your palms. <addProtein> and simmer over low heat for 4–5 minutes, until the sauce
        coats a spoon. Off the heat, stir in {2 tbsp butter}. Serve with the rice.
