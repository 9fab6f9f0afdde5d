title: Steak and Potatoes
aliases: [Steak Dinner]
impliedWords: [grilled, pan seared, garlic, butter, mashed potatoes, Angus, center cut, steakhouse]
dishCategory: grilled-plate
servings: 2

variants:
  sirloin:
    title: Sirloin Steak and Mashed Potatoes
    aliases: [Sirloin Steak, Top Sirloin]
    fragments: { steak: '{1 lb sirloin-steak}' }
  ribeye:
    title: Ribeye Steak and Mashed Potatoes
    keywords: [ribeye, rib eye]
    aliases: [Ribeye Steak, Rib Eye Steak]
    fragments: { steak: '{1 1/4 lb ribeye-steak}' }
  strip:
    title: New York Strip Steak and Mashed Potatoes
    keywords: [New York strip, NY strip]
    aliases: [New York Strip, NY Strip]
    fragments: { steak: '{1 1/4 lb strip-steak}' }

easy:
  totalMinutes: 22
  activeMinutes: 18
  steps:
    - minutes: 3
      text: >-
        Cut <steak>, about 1 inch thick, into one piece per person. Pat it very dry and press {2 tsp steak-seasoning} onto both sides.
    - minutes: 12
      text: >-
        Turn on the exhaust fan. Heat {1 tbsp vegetable-oil} in a large, heavy skillet over medium-high heat until it shimmers. Sear the steak, in batches if needed, for 8–10 minutes, turning every 2 minutes, until well crusted and 145°F in the center.
    - minutes: 6
      text: >-
        Move it to a clean plate, top with {1 1/2 tbsp garlic-butter|garlic butter} and rest it 5 minutes.
    - minutes: 6
      text: >-
        Meanwhile, microwave {14 oz refrigerated-mashed-potatoes} in a covered bowl for 2 minutes at a time, stirring in between, until steaming in the center. Beat in {2 tbsp sour-cream} and {1 tbsp chives|snipped chives}. Serve with the steak and its buttery juices.

scratch:
  totalMinutes: 60
  activeMinutes: 38
  steps:
    - section: Salt the steak
      minutes: 3
      text: >-
        Cut <steak>, about 1 inch thick, into one piece per person. Sprinkle with {3/4 tsp salt} and refrigerate uncovered while you make the potatoes. Wash the board, knife and your hands.
    - section: Make the mashed potatoes
      minutes: 30
      text: >-
        Peel {1 lb yukon-gold-potato|Yukon Gold potatoes} and cut them into 1½-inch chunks. Cover them and {2 clove garlic} with cold water in a pot. Add {1 tsp salt}, bring to a boil and simmer 15–18 minutes, until a fork meets no resistance.
    - minutes: 6
      text: >-
        Drain and let the steam escape for 1 minute. Mash in the pot with {2 tbsp butter}, then stir in {1/3 cup milk} and {1/4 tsp salt}. Cover to keep warm.
    - section: Sear and baste the steak
      minutes: 10
      text: >-
        Turn on the exhaust fan. Pat the steak very dry and sprinkle with {1/2 tsp black-pepper}. Heat {1 tbsp vegetable-oil} in a large, heavy skillet over medium-high heat until it shimmers. Sear the steak, in batches if needed, for 3 minutes per side, until it has a deep brown crust.
    - minutes: 4
      text: >-
        Add {2 tbsp butter}, {2 clove garlic}, smashed, and {4 sprig fresh-thyme}, shared among the batches. Cook over medium-low heat for 2–4 minutes, tilting the pan and spooning the foaming butter over the steak, until 145°F in the center.
    - minutes: 7
      text: >-
        Rest the steak 5 minutes on a clean board, and rewarm the potatoes if they have cooled. Slice it across the grain and serve with the potatoes, with the pan butter spooned over both.
