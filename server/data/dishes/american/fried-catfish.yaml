title: Fried Catfish
aliases: [Catfish Basket, Catfish Strips, Cornmeal Crusted Catfish]
impliedWords: [Southern, crispy, cornmeal, crusted, breaded, fillet, filet, strips, tartar sauce]
dishCategory: fish-and-chips
servings: 2

fragments:
  cutFish: Halve {1 lb catfish|catfish fillets} lengthwise and pat dry.
  heatOil: >-
    Pour oil ½ inch deep into a deep, heavy skillet (the list counts only the {1/4 cup vegetable-oil} that frying absorbs). Heat the oil over medium-high heat to 350°F, when a pinch of the coating sizzles at once.
  fry: >-
    Lay in the fish away from you, about 3 pieces at a time. Fry at 350°F for 3 minutes per side, until golden, flaky and 145°F inside. Drain on a rack, and let the oil reheat between batches.

easy:
  totalMinutes: 28
  activeMinutes: 28
  steps:
    - minutes: 6
      text: >-
        <cutFish> Rub with {2 tbsp yellow-mustard} thinned with {1 tbsp water}, then shake in a bag with {3/4 cup fish-fry-mix} until evenly coated.
    - minutes: 6
      text: <heatOil>
    - minutes: 14
      text: <fry>
    - minutes: 2
      text: Serve hot with {1/4 cup tartar-sauce} and {1/2 lemon}, cut into wedges.

scratch:
  totalMinutes: 52
  activeMinutes: 38
  steps:
    - section: Soak the fish
      minutes: 24
      text: >-
        <cutFish> Stir with {1/2 cup buttermilk}, {2 tsp hot-sauce} and {1/4 tsp salt}. Refrigerate 20 minutes.
    - section: Make the tartar sauce
      minutes: 4
      text: >-
        Stir together {1/4 cup mayonnaise}, {1 tbsp sweet-relish}, {1 tsp yellow-mustard} and the juice of {1/4 lemon}.
    - section: Bread and fry
      minutes: 6
      text: >-
        Mix {2/3 cup cornmeal|fine cornmeal}, {1/4 cup flour}, {1 tsp paprika}, {1/2 tsp garlic-powder}, {1/4 tsp cayenne} and {3/4 tsp salt} in a wide dish. Let each piece of fish drip, then press it into the cornmeal on all sides.
    - minutes: 6
      text: <heatOil>
    - minutes: 14
      text: <fry>
    - minutes: 2
      text: Serve hot with the sauce and {1/2 lemon}, cut into wedges.
