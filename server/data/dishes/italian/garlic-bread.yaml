title: Garlic Bread
aliases: [Garlic Toast]
impliedWords: [toasted, butter, herb, Parmesan, slice]
dishCategory: garlic-bread
servings: 4

variants:
  plain:
    title: Garlic Bread
    keywords: []
    fragments:
      meltCheese: ''
  cheese:
    title: Cheesy Garlic Bread
    keywords: [cheese, cheesy, mozzarella]
    easy: { totalMinutes: 25 }
    scratch: { totalMinutes: 35 }
    fragments:
      meltCheese: Cover with {6 oz mozzarella} and bake at 425°F for 4–5 minutes more, until bubbling.

easy:
  totalMinutes: 20
  activeMinutes: 6
  steps:
    - minutes: 10
      text: >-
        Heat the oven to 425°F. Split {10 oz french-bread} lengthwise and lay it cut side up on a sheet pan.
        Spread it to the edges with {6 tbsp garlic-butter} and sprinkle with
        {2 tbsp parmesan|grated Parmesan}.
    - minutes: 9
      text: Bake at 425°F for 7–9 minutes, until the edges are golden.
    - minutes: 5
      text: <meltCheese>
    - minutes: 1
      text: Cut into 2-inch pieces and serve hot.

scratch:
  totalMinutes: 30
  activeMinutes: 15
  steps:
    - section: Make the garlic butter
      minutes: 8
      text: >-
        Heat the oven to 425°F. Mince {6 clove garlic} and cook it in {2 tbsp olive-oil} in a small skillet
        over low heat for 3–4 minutes, until soft and fragrant but not brown. Let it cool a little.
    - minutes: 4
      text: >-
        Mash the garlic and its oil with {5 tbsp butter|soft butter}, {1/4 cup parmesan|grated Parmesan},
        {2 tbsp parsley|chopped parsley} and {1/4 tsp salt}.
    - section: Bake the bread
      minutes: 11
      text: >-
        Split {10 oz french-bread} lengthwise and spread the cut sides with the butter. Close it, wrap it in
        foil and bake at 425°F for 8 minutes, until the butter has soaked in.
    - minutes: 6
      text: >-
        Unwrap the halves and lay them cut side up on a sheet pan. Bake at 425°F for 5–6 minutes, until the
        edges are golden.
    - minutes: 5
      text: <meltCheese>
    - minutes: 1
      text: Cut into 2-inch pieces and serve hot.
