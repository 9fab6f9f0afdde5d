title: Fried Chicken
aliases: [Southern Fried Chicken, Chicken Bucket, Mixed Chicken Meal]
impliedWords: [crispy, buttermilk, bone-in, dark meat, legs, drumsticks, thighs, golden]
dishCategory: fried-chicken
servings: 4

variants:
  classic:
    title: Fried Chicken
    fragments:
      easyWash: '{2 tbsp water}'
      easySpice: '{1/2 tsp black-pepper}'
      hotSauce: '{1 tbsp hot-sauce}'
      cayenne: '{1/4 tsp cayenne}'
  spicy:
    title: Spicy Fried Chicken
    keywords: [spicy, Cajun]
    fragments:
      easyWash: '{1/4 cup hot-sauce}'
      easySpice: '{1 1/2 tsp cayenne}'
      hotSauce: '{1/3 cup hot-sauce}'
      cayenne: '{1 tbsp cayenne}'

easy:
  totalMinutes: 65
  activeMinutes: 15
  steps:
    - minutes: 5
      text: >-
        Heat the oven to 425°F. Pat {4 chicken-drumsticks} and {4 bone-in-chicken-thighs} dry. Beat {2 egg} with <easyWash> in a wide bowl.
    - minutes: 7
      text: >-
        Put {1 1/2 cup chicken-fry-mix} and <easySpice> in a large bag. Dip each piece of chicken in the egg, then shake it in the bag until thickly coated.
    - minutes: 27
      text: >-
        Coat a rimmed, foil-lined sheet pan with {1/4 cup vegetable-oil}. Turn the chicken in the oil to moisten all of the coating and leave it skin side down, 1 inch apart, using more pans if needed. Bake at 425°F for 25 minutes, until the underside is deep golden.
    - minutes: 25
      text: >-
        Turn the pieces with a thin spatula so that the crust stays on. Bake at 425°F for 15–20 minutes more, until crisp and 175°F beside the bone. Rest on a rack for 5 minutes.

scratch:
  totalMinutes: 300
  activeMinutes: 55
  steps:
    - section: Brine the chicken
      minutes: 245
      text: >-
        For the brine, whisk {2 cup buttermilk}, <hotSauce> and {2 tsp salt} in a large bowl. Add {4 chicken-drumsticks} and {4 bone-in-chicken-thighs}. Cover and refrigerate 4 hours, or up to 24 hours.
    - section: Bread the chicken
      minutes: 4
      text: >-
        In a wide dish, whisk {2 cup flour}, {1/2 cup cornstarch}, {1 tbsp paprika}, {2 tsp garlic-powder}, {2 tsp onion-powder}, {2 tsp black-pepper}, <cayenne>, {1 tsp baking-powder} and {1 1/2 tsp salt}. Rub in {1/4 cup ~of the marinade}; the clumps become the crags in the crust.
    - minutes: 16
      text: >-
        Lift out the chicken one piece at a time, bury it in the flour and press hard. Leave the pieces on a tray for 10 minutes, until the coating looks damp.
    - section: Fry the chicken
      minutes: 10
      text: >-
        Meanwhile, pour oil 1½ inches deep into a Dutch oven, filling it no more than halfway (the list counts only the {3/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 350°F on a thermometer. Set the oven to 250°F.
    - minutes: 30
      text: >-
        Lower in up to 4 pieces at a time with tongs, skin side down. Fry 13–15 minutes, turning once and keeping the oil at 300–325°F, until deep golden and 175°F beside the bone. Keep finished pieces in the oven on a rack set over a pan, and let the oil reheat between batches.
    - minutes: 5
      text: >-
        Sprinkle with {1/4 tsp salt} and rest on the rack for 5 minutes, so that the crust sets and the juices settle.
