title: Grilled Cheese
aliases: [Toasted Cheese Sandwich]
impliedWords: [sandwich, cheddar, melt, sourdough, toasted]
dishCategory: grilled-cheese
servings: 2

easy:
  totalMinutes: 12
  activeMinutes: 12
  steps:
    - minutes: 3
      text: >-
        Lay out {4 slice sourdough-bread}. Put {4 slice american-cheese} and {2 slice cheddar} on half of the slices and close with the rest. Spread {2 tbsp garlic-butter|garlic butter} over the outsides, right to the edges.
    - minutes: 8
      text: >-
        Cook in a covered nonstick skillet over medium-low heat, in batches if needed, for 3–4 minutes, until golden underneath. Flip and cook uncovered for 2–3 minutes, until the cheese oozes.
    - minutes: 1
      text: Rest 1 minute, then cut each sandwich on a slant.

scratch:
  totalMinutes: 22
  activeMinutes: 22
  steps:
    - section: Make the garlic butter
      minutes: 5
      text: >-
        Mash {2 tbsp butter|soft butter} with {1/4 tsp garlic-powder}, {2 tbsp parmesan|grated Parmesan} and {1/4 tsp dried-parsley}.
    - section: Fill the sandwiches
      minutes: 3
      text: >-
        Coarsely grate {3 oz cheddar} for flavor and {2 oz monterey-jack} for stretch, and toss them together.
    - minutes: 3
      text: >-
        Lay out {4 slice sourdough-bread}. Pack the cheese onto half of the slices and close with the rest. Spread the garlic butter over the outsides, right to the edges.
    - section: Griddle the sandwiches
      minutes: 6
      text: >-
        Cook in a covered nonstick skillet over medium-low heat, in batches if needed, for 4–5 minutes, until deep golden underneath. Lower the heat if the bread browns before the cheese softens.
    - minutes: 5
      text: >-
        Flip and press lightly with a spatula. Cook uncovered over medium-low heat for 3–4 minutes, until crisp and melted through. Rest 1 minute, then cut on a slant.
