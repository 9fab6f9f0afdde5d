title: French Fries
aliases: [Fries, Papas Fritas, Pommes Frites]
impliedWords: [crispy, golden, salted, sea salt, natural, cut, skin-on, ketchup]
dishCategory: fries
servings: 2

variants:
  plain:
    title: French Fries
    fragments:
      easySeasoning: '{1/4 tsp salt}'
      seasoning: '{1/2 tsp salt}'
  cajun:
    title: Cajun Fries
    keywords: [Cajun, seasoned]
    impliedWords: [spicy]
    fragments:
      easySeasoning: '{1 1/2 tsp cajun-seasoning}'
      seasoning: >-
        {1/2 tsp salt}, {3/4 tsp paprika}, {1/2 tsp garlic-powder}, {1/4 tsp onion-powder}, {1/4 tsp dried-oregano} and {1/8 tsp cayenne}
  garlic-parmesan:
    title: Garlic Parmesan Fries
    keywords: [garlic parmesan, garlic, parmesan]
    fragments:
      easySeasoning: '{1 tbsp garlic-butter|garlic butter} and {1/4 cup parmesan|finely grated Parmesan}'
      seasoning: >-
        {1 tbsp butter|melted butter}, {2 clove garlic}, finely grated, {1/4 cup parmesan|grated Parmesan}, {1 tbsp parsley|chopped parsley} and {1/4 tsp salt}

easy:
  totalMinutes: 32
  activeMinutes: 5
  steps:
    - minutes: 9
      text: >-
        Put a sheet pan on the lowest rack and heat the oven to 450°F. Toss {14 oz frozen-fries} with {1 tbsp vegetable-oil}.
    - minutes: 22
      text: >-
        Spread the fries on the hot pan with space between them, using more pans if needed. Bake at 450°F for 18–22 minutes, turning once, until deep golden and crisp.
    - minutes: 1
      text: Toss the hot fries in a bowl with <easySeasoning>. Serve right away with {1/4 cup ketchup}.

scratch:
  totalMinutes: 75
  activeMinutes: 40
  steps:
    - section: Cut and soak the potatoes
      minutes: 7
      text: Scrub {1 1/4 lb russet-potato|russet potatoes} and cut them lengthwise into sticks ⅓ inch thick.
    - minutes: 24
      text: >-
        Soak in cold water for 20 minutes to remove surface starch. Drain, rinse and dry very well in a towel; wet potatoes make hot oil foam and spit.
    - section: Fry until tender
      minutes: 8
      text: >-
        Pour oil 1½ inches deep into a heavy pot, filling it no more than halfway (the list counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 325°F on a thermometer.
    - minutes: 23
      text: >-
        Lower in the potatoes, a couple of handfuls at a time. Fry at 300–325°F for 5–6 minutes, until limp and tender but still pale. Lift them onto paper towels. After the last batch, turn off the heat and let them cool for 10 minutes.
    - section: Fry until crisp
      minutes: 11
      text: >-
        Bring the oil to 375°F. Fry the potatoes again, in batches, for 2–3 minutes, until golden and crisp. Lift them out with a slotted spoon and drain briefly.
    - minutes: 2
      text: Toss the hot fries in a bowl with <seasoning>. Serve right away with {1/4 cup ketchup}.
