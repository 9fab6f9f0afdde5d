title: Chicken Wings
aliases: [Wings]
impliedWords: [chicken, bone-in, crispy, fried, sauce, ranch, celery, flats, drums]
dishCategory: wings
servings: 2

fragments:
  sauceSection: Make the wing sauce
  coating: sauce
  rewarm: Rewarm the sauce if it has set.

variants:
  buffalo:
    title: Buffalo Wings
    keywords: [buffalo, hot, spicy]
    fragments:
      easySauce: >-
        Microwave {1/3 cup buffalo-sauce} with {1 tbsp butter} in a large bowl for 30 seconds at a time, until the butter melts. Whisk smooth.
      makeSauce: >-
        Warm {1/3 cup hot-sauce}, {1 tsp honey} and {1/4 tsp garlic-powder} in a saucepan over low heat for 2 minutes, until steaming. Off the heat, whisk in {3 tbsp butter|cold butter} a piece at a time, until glossy.
  barbecue:
    title: BBQ Wings
    impliedWords: [honey, sweet, smoky]
    fragments:
      easySauce: >-
        Microwave {1/2 cup bbq-sauce} with {1 tbsp honey} and {1 tsp apple-cider-vinegar} in a large bowl for 30 seconds at a time, until warm and runny. Stir.
      makeSauce: >-
        Whisk {1/3 cup ketchup}, {2 tbsp honey}, {1 tbsp brown-sugar}, {1 1/2 tbsp apple-cider-vinegar}, {2 tsp worcestershire-sauce}, {1 tsp smoked-paprika} and {2 tbsp water} in a saucepan. Simmer over low heat for 5–6 minutes, until it coats a spoon.
  lemon-pepper:
    title: Lemon Pepper Wings
    keywords: [lemon pepper]
    fragments:
      sauceSection: Make the lemon pepper butter
      coating: seasoned butter
      easySauce: >-
        Microwave {3 tbsp butter} in a large bowl for 30 seconds at a time, until melted. Stir in {2 tsp lemon-pepper-seasoning}.
      makeSauce: >-
        Melt {3 tbsp butter} with {1 1/2 tsp black-pepper|coarsely ground black pepper} in a saucepan over low heat for 2 minutes, until fragrant. Off the heat, grate in the zest of {1 lemon} and add {2 tsp ~of its juice}, {1/2 tsp sugar}, {1/4 tsp garlic-powder} and {1/4 tsp salt}.
  garlic-parmesan:
    title: Garlic Parmesan Wings
    keywords: [garlic parmesan, parmesan]
    fragments:
      coating: sauce and {1/3 cup parmesan|finely grated Parmesan}
      easySauce: >-
        Microwave {1/3 cup garlic-parmesan-sauce} in a large bowl for 15–20 seconds, until barely warm.
      makeSauce: >-
        Mince {4 clove garlic}. Cook it in {3 tbsp butter} in a saucepan over low heat for 3 minutes, until soft but not browned. Off the heat, stir in {1 tbsp parsley|chopped parsley} and {1/8 tsp red-pepper-flakes}.
  fried:
    title: Fried Chicken Wings
    keywords: [plain, naked]
    aliases: [Fried Wings]
    fragments:
      sauceSection: Mix the seasoning
      coating: seasoning
      rewarm: ''
      easySauce: >-
        Mix {1/2 tsp garlic-powder}, {1/2 tsp paprika} and {1/4 tsp black-pepper} in a large bowl.
      makeSauce: >-
        Mix {1/2 tsp garlic-powder}, {1/2 tsp paprika}, {1/4 tsp white-pepper}, {1/4 tsp sugar} and {1/8 tsp salt}.

easy:
  totalMinutes: 35
  activeMinutes: 10
  steps:
    - minutes: 32
      text: >-
        Heat the oven to 425°F. Spread {1 1/4 lb frozen-cooked-wings} on a rack set in a foil-lined sheet pan, with space between them. Bake 22–26 minutes, turning once, until the skin is crisp and they are 165°F inside.
    - minutes: 3
      text: Meanwhile, cut {2 stalk celery} into sticks.
    - minutes: 2
      text: <easySauce>
    - minutes: 2
      text: >-
        Toss the hot wings with the <coating>. Serve at once with the celery and {1/4 cup ranch-dressing}.

scratch:
  totalMinutes: 65
  activeMinutes: 45
  steps:
    - section: Season the wings
      minutes: 35
      text: >-
        Pat {1 3/4 lb chicken-wings} very dry. If they are whole, cut them at the joints and discard the tips. Toss with {2 tbsp cornstarch}, {3/4 tsp salt} and {1/4 tsp black-pepper}. Refrigerate uncovered on a plate for 30 minutes to dry the skin. Wash the board, knife and your hands.
    - section: Make the ranch dip
      minutes: 6
      text: >-
        Meanwhile, stir together {2 tbsp mayonnaise}, {3 tbsp sour-cream}, {1 tsp white-vinegar}, {2 tsp water}, {1/4 tsp dried-dill}, {1/4 tsp garlic-powder} and {1/8 tsp salt}. Cut {2 stalk celery} into sticks. Refrigerate both.
    - section: <sauceSection>
      minutes: 7
      text: <makeSauce>
    - section: Fry and toss
      minutes: 10
      text: >-
        Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 375°F on a thermometer. Set the oven to 200°F.
    - minutes: 26
      text: >-
        Lower in the wings with tongs, about 8 at a time. Fry at 350–375°F for 10–12 minutes, turning once, until deep golden, crisp and at least 165°F beside the bone. Keep them in the oven on a rack set over a pan, and let the oil reheat between batches.
    - minutes: 2
      text: >-
        <rewarm> Toss the hot wings in a large bowl with the <coating>. Serve at once with the celery and the dip.
