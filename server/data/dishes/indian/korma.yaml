title: Korma
aliases: [Kurma, Qorma]
impliedWords: [shahi, curry, creamy, cashew, boneless, basmati, bowl]
dishCategory: curry
servings: 2

variants:
  chicken:
    title: Chicken Korma
    fragments:
      easyStart: >-
        Cut {12 oz chicken-breast} into 1-inch pieces and sprinkle with {1/4 tsp salt}. Cook in
        {1 tbsp butter} in the skillet over medium heat for 3–4 minutes, until white all over.
      easyDoneness: 7–8 minutes, until the chicken is 165°F inside
      simmerMinutes: 20
      simmer: >-
        Cut {14 oz chicken-thighs} into 1½-inch pieces and stir them in with {1/3 cup water}. Cover and simmer
        over low heat for 15 minutes, stirring every few minutes, until tender and at least 165°F inside.
  lamb:
    title: Lamb Korma
    scratch: { totalMinutes: 120, activeMinutes: 40 }
    fragments:
      easyStart: >-
        Trim {12 oz leg-of-lamb}, cut it into ¾-inch cubes and sprinkle with {1/4 tsp salt}. Sear in
        {1 tbsp vegetable-oil} in the skillet over medium-high heat for 3 minutes, until lightly browned.
      easyDoneness: 4–5 minutes, until the lamb is at least 145°F inside
      simmerMinutes: 80
      simmer: >-
        Cut {14 oz lamb-shoulder} into 1-inch chunks and stir them in with {1 cup water}. Cover and simmer
        over low heat for 75 minutes, until fork-tender (about 195°F). Stir every 10 minutes, adding water if
        it sticks.
  vegetable:
    title: Vegetable Korma
    dishCategory: vegetable-curry
    keywords: [vegetable, navratan, navrattan, navaratan]
    fragments:
      easyStart: >-
        Melt {1 tbsp butter} in the skillet over medium-high heat. Add {14 oz frozen-mixed-vegetables} and
        {1/4 tsp salt} and cook 5 minutes, until thawed and dry.
      easyDoneness: 5–6 minutes, until the vegetables are tender
      simmerMinutes: 25
      simmer: >-
        Cut {1 yukon-gold-potato} and {1 carrot} into ½-inch cubes and {6 oz cauliflower} into small florets.
        Stir them in with {3/4 cup water}. Cover and simmer over low heat for 18–20 minutes, stirring every
        few minutes, until tender. Add {1/2 cup frozen-peas}.
  paneer:
    title: Shahi Paneer
    dishCategory: paneer-curry
    fragments:
      easyStart: >-
        Cut {8 oz paneer} into ¾-inch cubes. Melt {1 tbsp butter} in the skillet over low heat and turn the
        paneer in it for 2 minutes, until warm but not browned.
      easyDoneness: 5 minutes, until the paneer is soft
      simmerMinutes: 17
      simmer: >-
        Stir in {2/3 cup water}. Cover and simmer over low heat for 12 minutes, stirring every few minutes,
        until glossy. Cut {8 oz paneer} into ¾-inch cubes, fold them in and simmer 2 minutes.

easy:
  totalMinutes: 25
  activeMinutes: 18
  steps:
    - minutes: 3
      text: >-
        Toast {3 tbsp almonds} in a dry, deep skillet (a wide pot above 4 servings) over medium heat for 2–3
        minutes, shaking, until golden. Tip them onto a plate.
    - minutes: 8
      text: <easyStart>
    - minutes: 10
      text: >-
        Add {15 oz korma-sauce}, {2 tbsp raisins}, {1/4 tsp ground-cardamom} and {1/4 cup water}. Cover and
        simmer over medium-low heat for <easyDoneness>.
    - minutes: 3
      text: >-
        Microwave {3 cup microwave-basmati-rice|ready-cooked basmati rice} for 90 seconds per pouch, until
        steaming. Serve the korma over it, topped with the almonds.

scratch:
  totalMinutes: 65
  activeMinutes: 40
  steps:
    - section: Make the cashew and onion paste
      minutes: 16
      text: >-
        Leave {1/3 cup cashews} soaking in {1/2 cup boiling water}. Thinly slice {1 onion} and cook it in
        {2 tbsp ghee} in a heavy pot over medium heat for 10–12 minutes, until soft and light gold.
    - minutes: 8
      text: >-
        Chop {4 clove garlic} and {1/2 oz ginger} and stir them in for 1 minute. Cool 5 minutes, then scrape
        into a blender. Add the cashews with their water and {1/2 cup plain-yogurt} and blend until silky.
    - section: Simmer the korma
      minutes: 6
      text: >-
        Heat {1 tbsp ghee} in the pot over medium-low heat. Add {4 cardamom-pod}, {1 cinnamon-stick} and
        {1 bay-leaf} and cook 1 minute, until fragrant. Stir in {2 tsp ground-coriander},
        {1/2 tsp kashmiri-chili-powder} and {1/4 tsp turmeric}, then the paste and {3/4 tsp salt}. Stir 3
        minutes, until it bubbles.
    - minutes: <simmerMinutes>
      text: <simmer>
    - section: Cook the rice and finish
      minutes: 25
      text: >-
        When the korma has about 15 minutes left, rinse {1 cup basmati-rice} and bring it to a boil in a
        saucepan with {1 1/2 cup water} and {1/4 tsp salt}. Cover and cook over low heat for 15 minutes, until
        the water is absorbed. Leave it covered, off the heat.
    - minutes: 5
      text: >-
        Stir {1/4 cup heavy-cream}, {2 tbsp raisins}, {1 tsp sugar} and {1/2 tsp garam-masala} into the korma.
        Simmer over low heat for 3 minutes, until the sauce coats a spoon. Remove the whole spices, top with
        {2 tbsp almonds} and serve with the rice.
