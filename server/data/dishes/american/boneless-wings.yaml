title: Boneless Wings
impliedWords: [chicken, crispy, fried, breaded, sauce, ranch]
dishCategory: glazed-chicken
servings: 2

fragments:
  coating: sauce

variants:
  buffalo:
    title: Boneless Buffalo Wings
    keywords: [buffalo, hot, spicy]
    aliases: [Buffalo Chicken Bites]
    fragments:
      easySauce: '{1/3 cup buffalo-sauce} and {1 tbsp butter}'
      makeSauce: >-
        Melt {3 tbsp butter} in a saucepan over low heat. Take it off the heat and whisk in {1/3 cup hot-sauce} and {2 tsp honey} until smooth.
  barbecue:
    title: Boneless BBQ Wings
    impliedWords: [honey, sweet]
    fragments:
      easySauce: '{1/2 cup bbq-sauce}, {1 tbsp honey} and {1 tbsp water}'
      makeSauce: >-
        Simmer {1/3 cup ketchup}, {3 tbsp honey}, {1 1/2 tbsp apple-cider-vinegar}, {2 tsp worcestershire-sauce}, {1 tsp smoked-paprika} and {3 tbsp water} in a saucepan over low heat for 5 minutes, stirring, until syrupy.
  lemon-pepper:
    title: Boneless Lemon Pepper Wings
    keywords: [lemon pepper]
    fragments:
      easySauce: '{3 tbsp butter} and {2 tsp lemon-pepper-seasoning}'
      makeSauce: >-
        Warm {3 tbsp butter} and {1 tsp black-pepper} in a saucepan over low heat for 2 minutes, until fragrant. Off the heat, add the grated zest of {1 lemon}, {2 tsp ~of its juice} and {1 tsp honey}.
  garlic-parmesan:
    title: Boneless Garlic Parmesan Wings
    keywords: [garlic parmesan, parmesan]
    fragments:
      coating: sauce and {1/4 cup parmesan|finely grated Parmesan}
      easySauce: '{1/3 cup garlic-parmesan-sauce}'
      makeSauce: >-
        Cook {4 clove garlic}, minced, in {3 tbsp butter} in a saucepan over low heat for 3 minutes, until soft and still pale. Stir in {1/2 tsp dried-parsley}.

easy:
  totalMinutes: 28
  activeMinutes: 8
  steps:
    - minutes: 25
      text: >-
        Heat the oven to 425°F. Toss {1 lb frozen-popcorn-chicken} with {2 tsp vegetable-oil} and spread it in one layer on a sheet pan. Bake 15–18 minutes, turning once, until very crisp and 165°F inside.
    - minutes: 4
      text: >-
        Meanwhile, cut {2 stalk celery} into sticks. Microwave <easySauce> in a large bowl for 30 seconds at a time, until warm and runny, then stir.
    - minutes: 2
      text: >-
        Toss the hot chicken with the <coating>. Serve right away with the celery and {1/4 cup ranch-dressing}.

scratch:
  totalMinutes: 55
  activeMinutes: 40
  steps:
    - section: Marinate the chicken
      minutes: 25
      text: >-
        Cut {1 lb chicken-breast} into 1½-inch chunks. Stir them with {1/2 cup buttermilk} and {1/2 tsp salt} and refrigerate 20 minutes. Wash the board, knife and your hands.
    - section: Make the sauce and ranch dip
      minutes: 6
      text: <makeSauce>
    - minutes: 5
      text: >-
        For the dip, stir together {3 tbsp mayonnaise}, {2 tbsp buttermilk}, {1/4 tsp dried-dill} and {1/4 tsp garlic-powder}. Cut {2 stalk celery} into sticks.
    - section: Bread and fry
      minutes: 8
      text: >-
        Whisk {3/4 cup flour}, {1/4 cup cornstarch}, {1 tsp paprika}, {1/2 tsp garlic-powder}, {1/2 tsp baking-powder} and {1/4 tsp salt}. Drop in the wet chicken a few pieces at a time, squeeze the flour onto them and set them on a plate.
    - minutes: 8
      text: >-
        Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the {1/3 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 360°F on a thermometer.
    - minutes: 12
      text: >-
        Fry about 10 pieces at a time at 350°F for 4–5 minutes, stirring once, until deep golden and 165°F inside. Drain on a rack, and let the oil reheat between batches.
    - minutes: 2
      text: >-
        Rewarm the sauce if it has set. Toss the chicken in a large bowl with the <coating>, and serve right away with the celery and the dip.
