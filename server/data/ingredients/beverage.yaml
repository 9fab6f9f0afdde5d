defaults: { category: beverage }
ingredients:
  water:
    aliases: [hot water, boiling water, ice water, tap water, filtered water, pasta water, ice, ice cubes]
    group: pantry
    grams: { cup: 237 }
    package: { size: 128 fl oz, price: 0.01, source: estimate, date: 2026-11 }
  orange-juice:
    aliases: [juice of orange]
    grams: { cup: 248 }
    package: { size: 52 fl oz, price: 4.28, source: shelf, date: 2026-09 }
  pineapple-juice:
    grams: { cup: 250 }
    package: { size: 46 fl oz, price: 4.22, source: usda, date: '2023' }
  apple-juice:
    aliases: [apple cider]
    grams: { cup: 248 }
    package: { size: 64 fl oz, price: 4.06, source: usda, date: '2023' }
  club-soda:
    aliases: [sparkling water, seltzer, soda water, seltzer water]
    grams: { cup: 237 }
    package: { size: 33.8 fl oz, price: 1.19, source: estimate, date: 2026-11 }
  cola:
    grams: { cup: 246 }
    package: { size: 67.6 fl oz, price: 2.19, source: bls, date: 2026-11 }
  beer:
    name: lager beer
    aliases: [lager]
    allergens: [wheat]
    grams: { cup: 237 }
    package: { size: 24 fl oz, price: 2.8, source: estimate, date: 2026-11 }
  white-wine:
    name: dry white wine
    grams: { cup: 235 }
    package: { size: 25.4 fl oz, price: 10.5, source: bls, date: 2026-11 }
  red-wine:
    name: dry red wine
    grams: { cup: 235 }
    package: { size: 25.4 fl oz, price: 10.5, source: bls, date: 2026-11 }
  marsala:
    name: dry Marsala wine
    grams: { cup: 240 }
    package: { size: 25.4 fl oz, price: 8.49, source: estimate, date: 2026-11 }
  shaoxing-wine:
    name: Shaoxing wine
    aliases: [Chinese cooking wine, rice wine, Chinese rice wine, Shaoxing rice wine, Shaoxing cooking wine]
    allergens: [wheat]
    grams: { cup: 235 }
    package: { size: 21.6 fl oz, price: 4.49, source: estimate, date: 2026-11 }
  dry-sherry:
    aliases: [sherry, cooking sherry]
    grams: { cup: 235 }
    package: { size: 25.4 fl oz, price: 7.99, source: estimate, date: 2026-11 }
  sake:
    aliases: [cooking sake]
    grams: { cup: 233 }
    package: { size: 25.4 fl oz, price: 8.49, source: estimate, date: 2026-11 }
  vodka:
    grams: { cup: 222 }
    package: { size: 12.7 fl oz, price: 6.99, source: estimate, date: 2026-11 }
