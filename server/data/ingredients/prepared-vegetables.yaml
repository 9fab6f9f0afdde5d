defaults: { category: prepared }
ingredients:
  frozen-stir-fry-vegetables:
    name: frozen stir-fry vegetables
    aliases: [stir-fry vegetables, stir-fry vegetable blend, stir-fry vegetable mix]
    replaces: chopping the vegetables
    grams: { cup: 115 }
    package: { size: 20 oz, price: 2.94, source: shelf, date: 2026-10 }
  frozen-peppers-and-onions:
    aliases: [pepper and onion blend, fajita vegetables]
    replaces: slicing the peppers and onions
    grams: { cup: 110 }
    package: { size: 14 oz, price: 2.69, source: estimate, date: 2026-11 }
  frozen-chopped-onion:
    replaces: chopping the onion
    grams: { cup: 130 }
    package: { size: 10 oz, price: 1.59, source: estimate, date: 2026-11 }
  frozen-mirepoix:
    aliases: [mirepoix, mirepoix blend, soup vegetables]
    replaces: chopping the vegetables
    grams: { cup: 130 }
    package: { size: 12 oz, price: 1.99, source: estimate, date: 2026-11 }
  coleslaw-mix:
    aliases: [slaw mix, bagged coleslaw, cabbage slaw mix]
    replaces: shredding the cabbage
    grams: { cup: 70 }
    package: { size: 14 oz, price: 2.03, source: shelf, date: 2026-10 }
  broccoli-slaw:
    replaces: shredding the vegetables
    grams: { cup: 85 }
    package: { size: 12 oz, price: 2.79, source: estimate, date: 2026-11 }
  matchstick-carrots:
    aliases: [bagged shredded carrots]
    replaces: cutting the carrots
    grams: { cup: 90 }
    package: { size: 10 oz, price: 2.19, source: estimate, date: 2026-11 }
  bagged-shredded-lettuce:
    replaces: shredding the lettuce
    grams: { cup: 57 }
    package: { size: 8 oz, price: 2.14, source: shelf, date: 2026-10 }
  bagged-romaine:
    name: bagged chopped romaine
    replaces: washing and chopping the lettuce
    grams: { cup: 47 }
    package: { size: 9 oz, price: 3.3, source: shelf, date: 2026-09 }
  garden-salad-mix:
    aliases: [salad mix, bagged salad]
    replaces: washing and chopping the vegetables
    grams: { cup: 57 }
    package: { size: 12 oz, price: 2.39, source: estimate, date: 2026-11 }
  caesar-salad-kit:
    name: Caesar salad kit
    replaces: making the dressing and croutons
    allergens: [milk, egg, fish, wheat, soy]
    grams: { cup: 70, each: 283 }
    package: { size: 10 oz, price: 2.84, source: shelf, date: 2026-10 }
  seaweed-salad:
    name: prepared seaweed salad
    replaces: soaking and dressing the seaweed
    allergens: [wheat, soy, sesame]
    grams: { cup: 160 }
    package: { size: 4 oz, price: 3.99, source: estimate, date: 2026-11 }
  pickled-daikon-and-carrot:
    aliases: [do chua, pickled carrot and daikon]
    replaces: pickling the vegetables
    grams: { cup: 200 }
    package: { size: 12 oz, price: 4.49, source: estimate, date: 2026-11 }
  pickled-red-onions:
    name: jarred pickled red onions
    aliases: [pickled onions]
    replaces: pickling the onions
    grams: { cup: 200 }
    package: { size: 12 oz, price: 3.99, source: estimate, date: 2026-11 }
