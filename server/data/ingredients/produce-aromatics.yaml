defaults: { category: produce }
ingredients:
  onion:
    aliases: [yellow onion, brown onion, Spanish onion]
    grams: { each: 167, cup: 178, slice: 20 }
    package: { size: 1 each, price: 0.42, source: usda, date: '2023' }
  white-onion:
    grams: { each: 167, cup: 178, slice: 20 }
    package: { size: 1 each, price: 0.59, source: estimate, date: 2026-11 }
  red-onion:
    aliases: [purple onion]
    grams: { each: 167, cup: 178, slice: 15 }
    package: { size: 1 each, price: 0.61, source: estimate, date: 2026-11 }
  sweet-onion:
    aliases: [Vidalia onion]
    grams: { each: 394, cup: 178, slice: 25 }
    package: { size: 1 each, price: 1.31, source: estimate, date: 2026-11 }
  shallot:
    grams: { each: 45, cup: 180 }
    package: { size: 1 each, price: 0.45, source: estimate, date: 2026-11 }
  scallion:
    aliases: [green onion, spring onion, scallion greens, scallion whites, green onion tops]
    grams: { each: 15, stalk: 15, cup: 100, bunch: 110 }
    package: { size: 1 bunch, price: 1.19, source: estimate, date: 2026-11 }
  leek:
    grams: { each: 200, stalk: 200, cup: 200 }
    package: { size: 1 each, price: 1.5, source: estimate, date: 2026-11 }
  garlic:
    aliases: [garlic clove, clove garlic, garlic bulb]
    grams: { clove: 3.4, each: 3.4, head: 50, cup: 156 }
    package: { size: 1 head, price: 0.69, source: estimate, date: 2026-11 }
  ginger:
    name: fresh ginger
    aliases: [ginger root]
    grams: { cup: 105, slice: 2.4, each: 30 }
    package: { size: 3 oz, price: 0.85, source: estimate, date: 2026-11 }
  galangal:
    name: fresh galangal
    aliases: [galangal root]
    grams: { cup: 105, slice: 4, each: 30 }
    package: { size: 3 oz, price: 2.25, source: estimate, date: 2026-11 }
  lemongrass:
    grams: { stalk: 35, each: 35, cup: 103 }
    package: { size: 3 stalk, price: 2.49, source: estimate, date: 2026-11 }
