defaults: { category: pork }
ingredients:
  pork-neck-bones:
    aliases: [pork bones, pork soup bones]
    safeTemperatureF: 145
    grams: { each: 120 }
    package: { size: 2 lb, price: 4.98, source: estimate, date: 2026-11 }
  pork-feet:
    aliases: [pig feet, pork trotters]
    safeTemperatureF: 145
    grams: { each: 400 }
    package: { size: 2 lb, price: 4.98, source: estimate, date: 2026-11 }
