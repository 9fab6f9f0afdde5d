title: BBQ Ribs
aliases: [Baby Back Ribs, Babyback Ribs, Slab of Ribs, Rack of Ribs, Smoked Pork Ribs]
impliedWords: [pork, baby back, slab, rack, sauce, smoky, smoked, slow cooked]
dishCategory: ribs
servings: 2

easy:
  totalMinutes: 135
  activeMinutes: 15
  steps:
    - minutes: 8
      text: >-
        Heat the oven to 350°F. Pat {2 1/2 lb baby-back-ribs} dry, cut them into 3-bone sections and score the papery skin on the bone side in a crosshatch. Coat all over with {2 tbsp bbq-rub}.
    - minutes: 110
      text: >-
        Lay the ribs meat side down in one layer in a baking dish and add water to a depth of ¼ inch. Cover tightly with foil. Bake at 350°F for 90–110 minutes, until a fork slides easily between the bones (about 195°F).
    - minutes: 12
      text: >-
        Open the foil away from you. Move the ribs to a foil-lined sheet pan, meat side up, and brush with {1/2 cup bbq-sauce}. Broil 6 inches from the heat for 3–5 minutes, until bubbling and charred in spots. Rest 5 minutes and serve with {1/4 cup bbq-sauce}.

scratch:
  totalMinutes: 220
  activeMinutes: 30
  steps:
    - section: Rub and bake the ribs
      minutes: 6
      text: >-
        Heat the oven to 275°F. Turn {2 1/2 lb baby-back-ribs} bone side up. Slide a table knife under the thin membrane, grip it with a paper towel and peel it off.
    - minutes: 6
      text: >-
        Mix {2 tbsp brown-sugar}, {1 tbsp smoked-paprika}, {1 tsp chili-powder}, {1 tsp garlic-powder}, {1 1/4 tsp salt} and {1/2 tsp black-pepper}. Smear the ribs with {1 tbsp yellow-mustard} and press the rub onto both sides.
    - minutes: 180
      text: >-
        Seal each rack in a double layer of foil and set it meat side down on a sheet pan. Bake at 275°F for about 3 hours, until the meat has shrunk back from the bone ends and a toothpick slides in easily (about 195°F). Start checking 30 minutes early.
    - section: Make the barbecue sauce
      minutes: 15
      text: >-
        Meanwhile, whisk {1/2 cup ketchup}, {2 tbsp apple-cider-vinegar}, {1 tbsp molasses}, {1 tbsp brown-sugar}, {2 tsp worcestershire-sauce}, {1/2 tsp liquid-smoke}, {1/2 tsp onion-powder} and {1/4 cup water} in a saucepan. Simmer over low heat for 10–12 minutes, stirring, until dark and thick.
    - section: Glaze the ribs
      minutes: 20
      text: >-
        Take out the ribs and raise the oven to 450°F. Open the foil away from you, pour off the juices and turn the ribs meat side up. Brush with a third of the sauce and bake 5 minutes. Brush with another third and bake 5–7 minutes more, until sticky and browned at the edges.
    - minutes: 7
      text: >-
        Rest 5 minutes, then cut between the bones. Serve with the rest of the sauce.
