defaults: { category: pork }
ingredients:
  ground-pork:
    aliases: [minced pork]
    safeTemperatureF: 160
    grams: { cup: 225 }
    package: { size: 1 lb, price: 4.79, source: estimate, date: 2026-11 }
  pork-shoulder:
    name: boneless pork shoulder
    aliases: [pork butt, Boston butt, pork shoulder roast, pork butt roast]
    safeTemperatureF: 145
    grams: { cup: 225 }
    package: { size: 2.5 lb, price: 8.08, source: shelf, date: 2026-09 }
  pork-tenderloin:
    safeTemperatureF: 145
    grams: { each: 540, cup: 225 }
    package: { size: 1 each, price: 5.7, source: estimate, date: 2026-11 }
  pork-chop:
    name: boneless pork chop
    aliases: [pork loin chop, pork cutlet]
    safeTemperatureF: 145
    grams: { each: 185 }
    package: { size: 1 lb, price: 4.56, source: bls, date: 2026-11 }
  pork-loin:
    aliases: [pork, pork loin roast]
    safeTemperatureF: 145
    grams: { cup: 225 }
    package: { size: 2 lb, price: 6.6, source: estimate, date: 2026-11 }
  pork-belly:
    safeTemperatureF: 145
    grams: { slice: 35 }
    package: { size: 1.5 lb, price: 9.75, source: estimate, date: 2026-11 }
  baby-back-ribs:
    aliases: [pork ribs, pork back ribs, rack baby back ribs]
    safeTemperatureF: 145
    grams: { each: 1150 }
    package: { size: 1 each, price: 12.5, source: estimate, date: 2026-11 }
  spare-ribs:
    name: pork spareribs
    aliases: [St. Louis ribs]
    safeTemperatureF: 145
    grams: { each: 1450 }
    package: { size: 1 each, price: 12.5, source: estimate, date: 2026-11 }
  bacon:
    aliases: [bacon strips, strips bacon, bacon slices, smoked bacon]
    grams: { slice: 28, each: 28, cup: 225 }
    package: { size: 12 oz, price: 5.03, source: bls, date: 2026-11 }
  italian-sausage:
    name: Italian sausage
    aliases:
      [
        sweet Italian sausage,
        hot Italian sausage,
        Italian sausage links,
        ground Italian sausage,
        spicy Italian sausage,
      ]
    safeTemperatureF: 160
    grams: { each: 100, cup: 225 }
    package: { size: 1 lb, price: 4.23, source: shelf, date: 2026-10 }
  breakfast-sausage:
    aliases: [pork sausage, sausage, ground sausage, ground pork sausage, bulk pork sausage]
    safeTemperatureF: 160
    grams: { each: 45, cup: 225 }
    package: { size: 1 lb, price: 4.4, source: shelf, date: 2026-10 }
  chorizo:
    name: Mexican chorizo
    aliases: [pork chorizo, chorizo sausage]
    allergens: [soy]
    safeTemperatureF: 160
    grams: { each: 100, cup: 225 }
    package: { size: 9 oz, price: 2.49, source: estimate, date: 2026-11 }
  pork-neck-bones:
    aliases: [pork bones, pork soup bones]
    safeTemperatureF: 145
    grams: { each: 120 }
    package: { size: 2 lb, price: 4.98, source: estimate, date: 2026-11 }
  pork-feet:
    name: pork trotter
    aliases: [pig foot, pork foot]
    safeTemperatureF: 145
    grams: { each: 400 }
    package: { size: 2 lb, price: 4.98, source: estimate, date: 2026-11 }
