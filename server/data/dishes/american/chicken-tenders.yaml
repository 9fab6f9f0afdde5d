title: Chicken Tenders
aliases: [Tenders, Tender Strips, Chicken Strips, Chicken Fingers, Chicken Tendies]
impliedWords: [crispy, fried, breaded, buttermilk, Southern, golden, dipping sauce]
dishCategory: fried-bites
servings: 2

variants:
  classic:
    title: Chicken Tenders
    fragments:
      easyOil: '{2 tsp vegetable-oil}'
      marinade: '{3/4 cup buttermilk}'
      spices: '{1 tsp paprika}'
  spicy:
    title: Spicy Chicken Tenders
    fragments:
      easyOil: '{1 tbsp vegetable-oil} mixed with {1/2 tsp cayenne}'
      marinade: '{3/4 cup buttermilk}, {2 tbsp hot-sauce}'
      spices: '{1 tsp paprika}, {1 1/2 tsp cayenne}'

easy:
  totalMinutes: 30
  activeMinutes: 8
  steps:
    - minutes: 8
      text: >-
        Heat the oven to 425°F. Brush {14 oz frozen-chicken-tenders} with <easyOil> and set them apart on a rack in a sheet pan, so that hot air crisps the undersides.
    - minutes: 20
      text: >-
        Bake at 425°F for 16–20 minutes, turning once, until deep golden and 165°F inside.
    - minutes: 3
      text: >-
        Meanwhile, stir together {1/4 cup mayonnaise}, {2 tbsp ketchup}, {1/2 tsp worcestershire-sauce}, {1/4 tsp garlic-powder} and {1/2 tsp black-pepper}. Serve this sauce with the hot tenders.

scratch:
  totalMinutes: 60
  activeMinutes: 35
  steps:
    - section: Marinate the chicken
      minutes: 34
      text: >-
        Snip the white tendon ends off {1 lb chicken-tenderloins}. Stir the chicken with <marinade> and {1/2 tsp salt}. Refrigerate 30 minutes, or up to 8 hours.
    - section: Make the dipping sauce
      minutes: 3
      text: >-
        Stir together {1/4 cup mayonnaise}, {2 tbsp ketchup}, {1/2 tsp worcestershire-sauce}, {1/4 tsp garlic-powder} and {1/2 tsp black-pepper}. Refrigerate; it improves as it sits.
    - section: Bread and fry
      minutes: 3
      text: >-
        In a wide dish, whisk {1 cup flour}, {1/4 cup cornstarch}, {1 tsp baking-powder}, <spices>, {1 tsp garlic-powder}, {1/2 tsp black-pepper} and {3/4 tsp salt}. Drizzle in {2 tbsp ~of the marinade} and rub it into shaggy flakes.
    - minutes: 6
      text: >-
        Bury the tenders in the flour one at a time and press firmly. Shake off the excess and lay them on a plate.
    - minutes: 8
      text: >-
        Pour oil 1 inch deep into a heavy pot with tall sides (the list counts only the {1/3 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 360°F on a thermometer.
    - minutes: 12
      text: >-
        Fry 4 tenders at a time at about 350°F for 5–6 minutes, turning once, until deep golden and 165°F inside. Drain on a rack, and let the oil reheat between batches. Serve with the sauce.
