defaults: { category: deli }
ingredients:
  deli-ham:
    aliases: [sliced ham, ham slices, Black Forest ham]
    grams: { slice: 28, cup: 140 }
    package: { size: 1 lb, price: 6.42, source: shelf, date: 2026-09 }
  ham:
    aliases: [ham steak, smoked ham]
    grams: { slice: 28, cup: 140 }
    package: { size: 8 oz, price: 2.71, source: bls, date: 2026-11 }
  deli-turkey:
    aliases: [sliced turkey, deli turkey breast, sliced turkey breast, smoked turkey]
    grams: { slice: 23, cup: 140 }
    package: { size: 1 lb, price: 7.01, source: shelf, date: 2026-09 }
  deli-roast-beef:
    aliases: [roast beef]
    allergens: [soy]
    grams: { slice: 23 }
    package: { size: 7 oz, price: 5.49, source: estimate, date: 2026-11 }
  pastrami:
    grams: { slice: 23 }
    package: { size: 7 oz, price: 5.99, source: estimate, date: 2026-11 }
  corned-beef:
    aliases: [deli corned beef]
    grams: { slice: 23 }
    package: { size: 7 oz, price: 5.99, source: estimate, date: 2026-11 }
  canadian-bacon:
    name: Canadian bacon
    grams: { slice: 28.5, cup: 140 }
    package: { size: 6 oz, price: 3.99, source: estimate, date: 2026-11 }
  pepperoni:
    grams: { slice: 2, cup: 120 }
    package: { size: 6 oz, price: 4.09, source: shelf, date: 2026-09 }
  salami:
    aliases: [Genoa salami]
    allergens: [milk]
    grams: { slice: 9, cup: 130 }
    package: { size: 7 oz, price: 4.43, source: shelf, date: 2026-10 }
  prosciutto:
    grams: { slice: 14 }
    package: { size: 3 oz, price: 3.23, source: shelf, date: 2026-10 }
  pancetta:
    grams: { slice: 12, cup: 150 }
    package: { size: 4 oz, price: 4.49, source: estimate, date: 2026-11 }
  hot-dog:
    aliases: [beef hot dog, frankfurter, beef frank, all-beef hot dog]
    allergens: [soy]
    grams: { each: 53 }
    package: { size: 8 each, price: 7.35, source: shelf, date: 2026-10 }
  smoked-sausage:
    aliases: [kielbasa, andouille, andouille sausage]
    allergens: [milk, soy]
    grams: { each: 85, cup: 140 }
    package: { size: 14 oz, price: 4.51, source: shelf, date: 2026-10 }
  chinese-sausage:
    name: Chinese sausage
    aliases: [lap cheong]
    allergens: [wheat, soy]
    grams: { each: 35, cup: 140 }
    package: { size: 12 oz, price: 6.99, source: estimate, date: 2026-11 }
  pate:
    name: pork liver pâté
    aliases: [liver pâté, liverwurst, pork pâté]
    allergens: [milk, egg, wheat, soy]
    grams: { cup: 210 }
    package: { size: 4.5 oz, price: 2.99, source: estimate, date: 2026-11 }
