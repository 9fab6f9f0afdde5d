title: Queso Flameado
aliases: [Queso Fundido, Choriqueso, Chori Queso]
impliedWords: [chorizo, poblano, rajas, tortillas, melted cheese]
dishCategory: queso
servings: 4

easy:
  totalMinutes: 16
  activeMinutes: 14
  steps:
    - minutes: 8
      text: >-
        Heat the broiler. Squeeze {6 oz chorizo} out of its casing into a cast-iron skillet. Cook over medium
        heat for 6–7 minutes, breaking it up, until crisp at the edges and 160°F. Spoon it onto a plate and
        pour off the fat.
    - minutes: 5
      text: >-
        Pile {12 oz mexican-cheese-blend} about 1 inch deep in the hot skillet, since a thin layer burns; use
        a second pan if it would be deeper. Broil 6 inches from the heat for 3–4 minutes, until melted through
        and bubbling.
    - minutes: 3
      text: >-
        Wrap {8 small-flour-tortilla} in a damp paper towel and microwave 40 seconds, until warm. Top the
        cheese with the chorizo and {1/2 cup pico-de-gallo}, drained. Spoon it into the tortillas at once; the
        skillet's handle is very hot.

scratch:
  totalMinutes: 50
  activeMinutes: 30
  makes: [chorizo]
  steps:
    - section: Mix the chorizo
      minutes: 5
      text: >-
        Knead {8 oz ground-pork} with {2 clove garlic}, minced, {1 tbsp ancho-chile-powder},
        {1 tsp smoked-paprika}, {1/2 tsp ground-cumin}, {1/2 tsp dried-oregano}, {1/2 tsp salt} and
        {1 1/2 tbsp apple-cider-vinegar}. Refrigerate while you roast the poblano.
    - section: Roast the poblano
      minutes: 22
      text: >-
        Broil {1 poblano} close to the heat for 8–10 minutes, turning, until blistered all over. Cover it in a
        bowl for 10 minutes, then rub off the skin, remove the seeds and cut it into thin strips. Set the oven
        to 425°F.
    - section: Melt and serve
      minutes: 10
      text: >-
        Thinly slice {1/2 white-onion}. Cook it with the chorizo in {2 tsp vegetable-oil} in a cast-iron
        skillet over medium-high heat for 7–8 minutes, breaking up the meat, until browned and 160°F. Stir in
        the poblano, spoon everything onto a plate and pour off the fat.
    - minutes: 13
      text: >-
        Shred {8 oz oaxaca-cheese} and {4 oz monterey-jack} and pile them about 1 inch deep in the skillet,
        using a second pan if needed. Spoon the chorizo mixture down the middle. Bake at 425°F for 8–10
        minutes, until melted through and bubbling at the edges.
    - minutes: 5
      text: >-
        Meanwhile, warm {8 small-flour-tortilla} in another dry skillet over medium heat for 15 seconds per
        side, until soft. Spoon the cheese into them straight from the oven; the skillet's handle is very hot.
