title: Fried Shrimp
aliases: [Breaded Shrimp, Shrimp Basket]
impliedWords: [crispy, golden, breaded, panko, butterfly, butterflied, Gulf, cocktail sauce]
dishCategory: fried-shrimp
servings: 2

easy:
  totalMinutes: 24
  activeMinutes: 6
  steps:
    - minutes: 8
      text: >-
        Heat the oven to 425°F. Gently toss {14 oz frozen-breaded-shrimp} with {1 tbsp vegetable-oil} and spread them on a sheet pan without touching.
    - minutes: 14
      text: >-
        Bake at 425°F for 11–14 minutes, turning once, until the crumbs are golden and the shrimp are opaque and hot in the center (165°F).
    - minutes: 2
      text: >-
        Dust with {1/4 tsp old-bay} while hot. Serve with {1/4 cup cocktail-sauce} and {1/2 lemon}, cut into wedges.

scratch:
  totalMinutes: 42
  activeMinutes: 42
  steps:
    - section: Make the cocktail sauce
      minutes: 3
      text: >-
        Stir together {1/4 cup ketchup}, {1 tbsp horseradish}, {1/2 tsp worcestershire-sauce} and the juice of {1/4 lemon}. Refrigerate.
    - section: Bread the shrimp
      minutes: 12
      text: >-
        Peel {12 oz shrimp}, leaving the tails on. Slit each one deeply along the back, pull out the vein and press it open. Pat dry and sprinkle with {1 tsp old-bay}.
    - minutes: 10
      text: >-
        Mix {1/3 cup flour} with {1/4 tsp salt} and {1/4 tsp garlic-powder} on a plate. Beat {2 egg} in a bowl and put {1 1/4 cup panko} on another plate. Holding the tail, coat each shrimp in flour, then egg, then panko.
    - section: Fry the shrimp
      minutes: 8
      text: >-
        Pour oil 1 inch deep into a heavy pot with tall sides (the list counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 365°F on a thermometer.
    - minutes: 9
      text: >-
        Fry about 8 shrimp at a time at 350–365°F for 2–3 minutes, turning once, until golden outside and opaque inside. Drain on a rack, and skim out loose crumbs between batches. Serve with the sauce and {1/2 lemon}, cut into wedges.
