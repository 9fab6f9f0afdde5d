defaults: { category: lamb }
ingredients:
  ground-lamb:
    aliases: [minced lamb]
    safeTemperatureF: 160
    grams: { cup: 225 }
    package: { size: 1 lb, price: 9.99, source: estimate, date: 2026-11 }
  lamb-shoulder:
    name: boneless lamb shoulder
    aliases: [lamb, lamb stew meat]
    safeTemperatureF: 145
    grams: { cup: 225 }
    package: { size: 1 lb, price: 9.99, source: estimate, date: 2026-11 }
  leg-of-lamb:
    name: boneless leg of lamb
    aliases: [lamb leg]
    safeTemperatureF: 145
    grams: { cup: 225 }
    package: { size: 2 lb, price: 19, source: estimate, date: 2026-11 }
  lamb-chop:
    aliases: [lamb loin chop]
    safeTemperatureF: 145
    grams: { each: 115 }
    package: { size: 1 lb, price: 14.99, source: estimate, date: 2026-11 }
  goat-meat:
    name: bone-in goat stew meat
    aliases: [goat meat, goat]
    safeTemperatureF: 145
    grams: { cup: 225 }
    package: { size: 1 lb, price: 9.49, source: estimate, date: 2026-11 }
