defaults: { category: deli }
ingredients:
  deli-ham:
    aliases: [sliced ham, ham slices, Black Forest ham]
    grams: { slice: 23, cup: 140 }
    package: { size: 8 oz, price: 3.14, source: shelf, date: 2026-09 }
  ham:
    aliases: [ham steak, smoked ham]
    grams: { slice: 28, cup: 140 }
    package: { size: 8 oz, price: 2.71, source: bls, date: 2026-11 }
  deli-turkey:
    aliases: [sliced turkey, deli turkey breast, sliced turkey breast, smoked turkey]
    grams: { slice: 23, cup: 140 }
    package: { size: 8 oz, price: 3.53, source: shelf, date: 2026-09 }
  deli-roast-beef:
    aliases: [roast beef]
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
    grams: { slice: 17, cup: 140 }
    package: { size: 6 oz, price: 3.99, source: estimate, date: 2026-11 }
  pepperoni:
    grams: { slice: 2, cup: 120 }
    package: { size: 6 oz, price: 4, source: shelf, date: 2026-09 }
  salami:
    aliases: [Genoa salami]
    grams: { slice: 9, cup: 130 }
    package: { size: 7 oz, price: 4.99, source: estimate, date: 2026-11 }
  prosciutto:
    grams: { slice: 14 }
    package: { size: 3 oz, price: 4.49, source: estimate, date: 2026-11 }
  pancetta:
    grams: { slice: 12, cup: 150 }
    package: { size: 4 oz, price: 4.49, source: estimate, date: 2026-11 }
  hot-dog:
    aliases: [beef hot dog, frankfurter, beef frank, all-beef hot dog]
    grams: { each: 53 }
    package: { size: 8 each, price: 7.19, source: shelf, date: 2026-10 }
  smoked-sausage:
    aliases: [kielbasa, andouille, andouille sausage]
    grams: { each: 85, cup: 140 }
    package: { size: 14 oz, price: 4.82, source: shelf, date: 2026-10 }
  chinese-sausage:
    name: Chinese sausage
    aliases: [lap cheong]
    allergens: [wheat, soy]
    grams: { each: 35, cup: 140 }
    package: { size: 12 oz, price: 6.99, source: estimate, date: 2026-11 }
  pate:
    name: pork liver pâté
    aliases: [liver pâté, liverwurst, pork pâté]
    allergens: [milk, wheat]
    grams: { cup: 210 }
    package: { size: 4.5 oz, price: 2.99, source: estimate, date: 2026-11 }
