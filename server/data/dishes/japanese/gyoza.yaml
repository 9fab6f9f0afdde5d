title: Gyoza
aliases: [Japanese Dumplings, Japanese Potstickers]
impliedWords: [pan-fried, yaki, dumplings, potstickers]
dishCategory: dumplings
servings: 4

variants:
  pork:
    title: Pork Gyoza
    fragments:
      frozen: '{24 frozen-potstickers|frozen pork gyoza or potstickers}'
      filling: >-
        Add {8 oz ground-pork} to the cabbage and knead 1–2 minutes, until sticky.
      doneness: the filling is 160°F
  chicken:
    title: Chicken Gyoza
    fragments:
      frozen: '{24 frozen-chicken-potstickers|frozen chicken gyoza or potstickers}'
      filling: >-
        Add {8 oz ground-chicken} and {2 tsp vegetable-oil} to the cabbage and knead 1–2 minutes, until sticky.
      doneness: the filling is 165°F
  vegetable:
    title: Vegetable Gyoza
    keywords: [vegetable, yasai]
    fragments:
      frozen: '{24 frozen-vegetable-potstickers|frozen vegetable gyoza or potstickers}'
      filling: >-
        Mince {4 oz shiitake-mushrooms} and {1 carrot} and cook them in {2 tsp vegetable-oil} in a skillet over
        medium-high heat for 4 minutes, until dry. Let cool. Squeeze {5 oz extra-firm-tofu} dry in a towel, then
        mash everything into the bowl with the cabbage.
      doneness: the pleats are translucent

easy:
  totalMinutes: 15
  activeMinutes: 12
  steps:
    - minutes: 4
      text: >-
        Heat {1 1/2 tbsp vegetable-oil} in a large nonstick skillet over medium heat. Arrange <frozen> in it flat
        side down, in batches if needed, and cook 2 minutes, until pale gold underneath.
    - minutes: 7
      text: >-
        Stir {2 tsp cornstarch} into {2/3 cup water} and pour it in about ⅛ inch deep, holding the lid as a
        shield. Cover and steam over medium heat for 6 minutes, until the centers are 165°F.
    - minutes: 4
      text: >-
        Uncover, drizzle in {1 tsp sesame-oil} and cook over medium heat for 3–4 minutes, until the liquid dries
        into a lacy, golden crust. Lift out with a spatula and serve crisp side up with {1/3 cup dumpling-sauce}.

scratch:
  totalMinutes: 100
  activeMinutes: 80
  makes: [gyoza wrappers]
  steps:
    - section: Make the dough
      minutes: 40
      text: >-
        Stir {1/2 cup very hot water} into {1 1/2 cup flour} and {1/4 tsp salt}. When it is cool enough to touch,
        knead 6–8 minutes, until smooth and firm. Wrap it and rest 30 minutes.
    - section: Make the filling
      minutes: 15
      text: >-
        Meanwhile, mince {7 oz green-cabbage}, toss it with {1/2 tsp salt} and leave 10 minutes. Wring it as dry
        as you can in a towel and put it in a bowl.
    - minutes: 4
      text: >-
        Mince {2 scallion} and {2 clove garlic} and add them with {2 tsp ginger|grated ginger},
        {1 tbsp soy-sauce}, {2 tsp sesame-oil}, {2 tsp cornstarch} and {1/4 tsp white-pepper}.
    - minutes: 8
      text: <filling>
    - section: Roll and fold
      minutes: 20
      text: >-
        Roll the dough into a rope and cut it into {24 ~piece}. Dusting with {2 tbsp cornstarch}, roll each into a
        thin 3½-inch round. Keep them under a damp towel.
    - minutes: 20
      text: >-
        Put 1 scant tablespoon of filling on each round. Wet the rim and fold it in half, pleating the front edge
        against the back as you press it shut. Stand it up to flatten the base.
    - section: Pan-fry and serve
      minutes: 12
      text: >-
        Heat {1 1/2 tbsp vegetable-oil} in a large nonstick skillet over medium heat. Cook the gyoza, in batches
        if needed, for 3 minutes, until golden underneath. Holding the lid as a shield, pour in water ⅛ inch deep.
        Cover and steam 5 minutes, until <doneness>. Uncover and cook 2 minutes, until dry and crisp.
    - minutes: 2
      text: >-
        Mix {3 tbsp rice-vinegar}, {3 tbsp soy-sauce} and {1 tsp chili-oil} for dipping. Serve the gyoza crisp
        side up.
