defaults: { category: dairy }
ingredients:
  egg:
    allergens: [egg]
    grams: { each: 50, cup: 243 }
    package: { size: 12 each, price: 2.34, source: bls, date: 2026-11 }
  egg-yolk:
    aliases: [yolk]
    allergens: [egg]
    grams: { each: 17, cup: 243 }
    package: { size: 12 each, price: 2.34, source: bls, date: 2026-11 }
  egg-white:
    allergens: [egg]
    grams: { each: 33, cup: 243 }
    package: { size: 12 each, price: 2.34, source: bls, date: 2026-11 }
  milk:
    name: whole milk
    aliases: [skim milk]
    allergens: [milk]
    grams: { cup: 244 }
    package: { size: 128 fl oz, price: 4.15, source: bls, date: 2026-11 }
  buttermilk:
    allergens: [milk]
    grams: { cup: 245 }
    package: { size: 32 fl oz, price: 2.39, source: estimate, date: 2026-11 }
  heavy-cream:
    aliases: [heavy whipping cream, whipping cream, cream, double cream]
    allergens: [milk]
    grams: { cup: 238 }
    package: { size: 16 fl oz, price: 3.2, source: shelf, date: 2026-09 }
  half-and-half:
    name: half-and-half
    allergens: [milk]
    grams: { cup: 242 }
    package: { size: 16 fl oz, price: 1.92, source: shelf, date: 2026-09 }
  sour-cream:
    allergens: [milk]
    grams: { cup: 230 }
    package: { size: 8 oz, price: 1.45, source: shelf, date: 2026-10 }
  crema:
    name: Mexican crema
    aliases: [crema Mexicana]
    allergens: [milk]
    grams: { cup: 240 }
    package: { size: 15 oz, price: 4.09, source: shelf, date: 2026-09 }
  plain-yogurt:
    aliases: [yogurt, whole-milk yogurt]
    allergens: [milk]
    grams: { cup: 245 }
    package: { size: 32 oz, price: 3.49, source: estimate, date: 2026-11 }
  greek-yogurt:
    name: plain Greek yogurt
    aliases: [whole-milk Greek yogurt]
    allergens: [milk]
    grams: { cup: 245 }
    package: { size: 32 oz, price: 3.77, source: shelf, date: 2026-10 }
  butter:
    group: pantry
    allergens: [milk]
    grams: { cup: 227 }
    package: { size: 1 lb, price: 4.08, source: bls, date: 2026-11 }
  ghee:
    aliases: [clarified butter]
    allergens: [milk]
    grams: { cup: 205 }
    package: { size: 7.5 oz, price: 6.49, source: estimate, date: 2026-11 }
  vanilla-ice-cream:
    aliases: [ice cream]
    replaces: churning the ice cream
    allergens: [milk, egg]
    grams: { cup: 132 }
    package: { size: 48 fl oz, price: 4.55, source: bls, date: 2026-11 }
