defaults: { category: herb }
ingredients:
  lime-zest:
    aliases: [zest of lime]
    grams: { cup: 96 }
    package: { size: 2 tsp, price: 0.35, source: estimate, date: 2026-11 }
  lemon-zest:
    aliases: [zest of lemon, lemon peel]
    grams: { cup: 96 }
    package: { size: 1 tbsp, price: 0.57, source: estimate, date: 2026-11 }
  orange-zest:
    aliases: [zest of orange, orange peel]
    grams: { cup: 96 }
    package: { size: 2 tbsp, price: 0.83, source: estimate, date: 2026-11 }
  cilantro:
    aliases: [fresh coriander, coriander leaves, chopped coriander]
    grams: { bunch: 70, cup: 19, sprig: 2 }
    package: { size: 1 bunch, price: 0.99, source: estimate, date: 2026-11 }
  parsley:
    name: fresh parsley
    aliases: [flat-leaf parsley, Italian parsley, curly parsley]
    grams: { bunch: 80, cup: 60, sprig: 1.1 }
    package: { size: 1 bunch, price: 1.29, source: estimate, date: 2026-11 }
  basil:
    name: fresh basil
    aliases: [sweet basil, Italian basil]
    grams: { bunch: 56, cup: 38, leaf: 0.8, sprig: 3 }
    package: { size: 1 oz, price: 2.49, source: estimate, date: 2026-11 }
  thai-basil:
    name: Thai basil
    aliases: [holy basil, Thai holy basil]
    grams: { bunch: 56, cup: 38, leaf: 0.4, sprig: 3 }
    package: { size: 1 bunch, price: 2.79, source: estimate, date: 2026-11 }
  mint:
    name: fresh mint
    aliases: [spearmint]
    grams: { bunch: 40, cup: 42, leaf: 0.2, sprig: 2 }
    package: { size: 1 bunch, price: 2.19, source: estimate, date: 2026-11 }
  dill:
    name: fresh dill
    grams: { bunch: 28, cup: 24, sprig: 0.3 }
    package: { size: 0.75 oz, price: 2.19, source: estimate, date: 2026-11 }
  chives:
    aliases: [garlic chives, Chinese chives]
    grams: { bunch: 28, cup: 48, stalk: 1 }
    package: { size: 0.75 oz, price: 2.19, source: estimate, date: 2026-11 }
  fresh-thyme:
    aliases: [thyme sprig, chopped thyme, minced thyme]
    grams: { bunch: 21, cup: 56, sprig: 0.8 }
    package: { size: 0.75 oz, price: 2.19, source: estimate, date: 2026-11 }
  fresh-rosemary:
    aliases: [rosemary]
    grams: { bunch: 21, cup: 42, sprig: 2 }
    package: { size: 0.75 oz, price: 2.19, source: estimate, date: 2026-11 }
  fresh-oregano:
    aliases: [oregano sprig, chopped oregano, minced oregano]
    grams: { bunch: 21, cup: 36, sprig: 1 }
    package: { size: 0.75 oz, price: 2.19, source: estimate, date: 2026-11 }
  fresh-sage:
    aliases: [sage leaves]
    grams: { bunch: 21, cup: 32, sprig: 2, leaf: 0.4 }
    package: { size: 0.75 oz, price: 2.19, source: estimate, date: 2026-11 }
  makrut-lime-leaves:
    aliases: [kaffir lime leaves, lime leaves, Thai lime leaves]
    grams: { leaf: 0.5, each: 0.5, cup: 30 }
    package: { size: 0.5 oz, price: 2.99, source: estimate, date: 2026-11 }
  curry-leaves:
    grams: { leaf: 0.15, each: 0.15, sprig: 2, cup: 20 }
    package: { size: 0.75 oz, price: 1.99, source: estimate, date: 2026-11 }
