defaults: { category: poultry }
ingredients:
  chicken-breast:
    name: boneless chicken breast
    aliases: [chicken, chicken breast halves]
    safeTemperatureF: 165
    grams: { each: 250, cup: 225 }
    package: { size: 1.5 lb, price: 6.23, source: bls, date: 2026-11 }
  chicken-thighs:
    name: boneless chicken thighs
    aliases: [chicken thigh meat]
    safeTemperatureF: 165
    grams: { each: 149, cup: 225 }
    package: { size: 1.5 lb, price: 5.33, source: shelf, date: 2026-10 }
  bone-in-chicken-thighs:
    name: bone-in chicken thighs
    safeTemperatureF: 165
    grams: { each: 190 }
    package: { size: 2 lb, price: 4.68, source: shelf, date: 2026-10 }
  chicken-cutlet:
    aliases: [chicken breast cutlet]
    safeTemperatureF: 165
    grams: { each: 115 }
    package: { size: 1 lb, price: 5.49, source: estimate, date: 2026-11 }
  chicken-tenderloins:
    aliases: [chicken tenders, chicken breast tenderloins]
    safeTemperatureF: 165
    grams: { each: 55 }
    package: { size: 1.25 lb, price: 4.83, source: shelf, date: 2026-10 }
  chicken-wings:
    aliases: [party wings, chicken wingettes, chicken drumettes, chicken wing sections]
    safeTemperatureF: 165
    grams: { each: 50 }
    package: { size: 2 lb, price: 6.34, source: shelf, date: 2026-10 }
  chicken-drumsticks:
    aliases: [drumsticks, chicken legs]
    safeTemperatureF: 165
    grams: { each: 125 }
    package: { size: 2 lb, price: 3.44, source: bls, date: 2026-11 }
  chicken-leg-quarters:
    safeTemperatureF: 165
    grams: { each: 340 }
    package: { size: 3 lb, price: 5.17, source: bls, date: 2026-11 }
  whole-chicken:
    safeTemperatureF: 165
    grams: { each: 2040 }
    package: { size: 1 each, price: 9.13, source: bls, date: 2026-11 }
  ground-chicken:
    aliases: [minced chicken]
    safeTemperatureF: 165
    grams: { cup: 225 }
    package: { size: 1 lb, price: 4.02, source: shelf, date: 2026-10 }
  ground-turkey:
    aliases: [minced turkey]
    safeTemperatureF: 165
    grams: { cup: 225 }
    package: { size: 1 lb, price: 5.56, source: shelf, date: 2026-10 }
  chicken-livers:
    safeTemperatureF: 165
    grams: { each: 40, cup: 225 }
    package: { size: 1.25 lb, price: 2.69, source: estimate, date: 2026-11 }
  duck-breast:
    safeTemperatureF: 165
    grams: { each: 280 }
    package: { size: 1 each, price: 9.99, source: estimate, date: 2026-11 }
