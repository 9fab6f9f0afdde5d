title: Garden Salad
aliases: [House Salad, Side Salad, Dinner Salad, Tossed Salad, Green Salad, Mixed Green Salad]
impliedWords: [lettuce, tomato, cucumber, croutons, ranch, dressing]
dishCategory: salad
servings: 2

fragments:
  easyProtein: ''
  easyProteinMinutes: 5
  topping: ''
  protein: chicken

variants:
  plain:
    title: Garden Salad
    easy: { totalMinutes: 8, activeMinutes: 8 }
    scratch: { totalMinutes: 25, activeMinutes: 25 }
  grilled-chicken:
    title: Grilled Chicken Salad
    keywords: [grilled chicken]
    aliases: [Chicken Garden Salad]
    fragments:
      topping: the chicken,
      easyProtein: >-
        Heat {1 tsp olive-oil} in a skillet over medium-high heat. Sear {8 oz grilled-chicken-strips} for 3–4 minutes, until hot and browned at the edges.
  crispy-chicken:
    title: Crispy Chicken Salad
    keywords: [crispy chicken, fried chicken]
    aliases: [Fried Chicken Salad, Chicken Tender Salad]
    easy: { totalMinutes: 30, activeMinutes: 12 }
    scratch: { totalMinutes: 48, activeMinutes: 48 }
    fragments:
      topping: the chicken,
      easyProteinMinutes: 27
      easyProtein: >-
        Heat the oven to 425°F. Bake {10 oz frozen-chicken-tenders} on a sheet pan for 16–20 minutes, turning once, until crisp and 165°F inside. Slice them.
  shrimp:
    title: Grilled Shrimp Salad
    keywords: [grilled shrimp]
    aliases: [Shrimp Garden Salad]
    fragments:
      protein: shrimp
      topping: the shrimp,
      easyProtein: >-
        Thaw {8 oz cooked-shrimp} under cold water if frozen. Pull off the tails, pat very dry and toss with {2 tsp olive-oil} and {1/2 tsp smoked-paprika}. Sear in a skillet over medium-high heat for 30–45 seconds per side, until just hot.

easy:
  totalMinutes: 13
  activeMinutes: 13
  steps:
    - minutes: <easyProteinMinutes>
      text: <easyProtein>
    - minutes: 5
      text: >-
        Slice {1/2 cucumber} and halve {1 cup cherry-tomatoes}. Toss with {8 oz garden-salad-mix} and pile into bowls.
    - minutes: 3
      text: >-
        Top with <topping> {1/2 cup cheddar|shredded cheddar} and {2/3 cup croutons}. Drizzle with {1/3 cup ranch-dressing} just before eating.

scratch:
  totalMinutes: 40
  activeMinutes: 38
  steps:
    - section: Make the ranch dressing
      minutes: 5
      text: >-
        Whisk {3 tbsp mayonnaise}, {3 tbsp buttermilk}, {1/2 tsp white-vinegar}, {1/4 tsp dried-dill}, {1/4 tsp garlic-powder}, {1/4 tsp onion-powder}, {1/8 tsp salt} and {1/8 tsp black-pepper}. Refrigerate; it thickens as it chills.
    - section: Make the croutons
      minutes: 9
      text: >-
        Cut {2 oz french-bread} into ¾-inch cubes and toss with {1 tbsp olive-oil}, {1/4 tsp italian-seasoning} and {1/8 tsp salt}. Toast in a deep skillet over medium heat for 5–7 minutes, stirring often, until golden and crisp. Cool on a plate and wipe out the skillet.
    - section: Cook the <protein>
      only: [grilled-chicken]
      minutes: 16
      text: >-
        Slice {12 oz chicken-breast} horizontally into cutlets ½ inch thick. Rub with {2 tsp olive-oil}, {1/2 tsp smoked-paprika}, {1/4 tsp garlic-powder} and {1/2 tsp salt}. Wash the board, knife and your hands. Cook the chicken in the skillet over medium-high heat, in batches if needed, for 3–4 minutes per side, until browned and 165°F inside. Rest 5 minutes, then slice.
    - only: [crispy-chicken]
      minutes: 8
      text: >-
        Sprinkle {10 oz chicken-tenderloins} with {1/2 tsp salt}. Whisk {1/3 cup buttermilk}, {3 tbsp flour} and {1/2 tsp paprika} into a batter. Dip the chicken in it, then press it into {1 cup panko}. Wash your hands.
    - only: [crispy-chicken]
      minutes: 15
      text: >-
        Pour oil ½ inch deep into the skillet (the list counts only the {3 tbsp vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 350°F. Fry the chicken, without crowding, for 3–4 minutes per side, until golden and 165°F inside. Drain on a rack, then slice.
    - only: [shrimp]
      minutes: 12
      text: >-
        Peel, devein and dry {10 oz shrimp}. Toss with {2 tsp olive-oil}, {1/2 tsp smoked-paprika} and {1/4 tsp salt}. Cook in one layer in the skillet over medium-high heat for 1–2 minutes per side, until pink and opaque.
    - section: Build the salad
      minutes: 8
      text: >-
        Wash, dry and chop {8 oz romaine-lettuce}. Slice {1/2 cucumber} and {1/4 red-onion} thinly, grate {1 carrot} and halve {1 cup cherry-tomatoes}.
    - minutes: 3
      text: >-
        Toss the vegetables and pile them into bowls. Top with <topping> {1/2 cup cheddar|shredded cheddar} and the croutons, then drizzle with the dressing.
