defaults: { category: seafood }
ingredients:
  unagi:
    name: frozen grilled eel
    aliases: [unagi, eel, unagi kabayaki]
    allergens: [fish, wheat, soy]
    grams: { each: 255 }
    package: { size: 9 oz, price: 12.99, source: estimate, date: 2026-11 }
  korean-fish-cakes:
    name: Korean fish cakes
    aliases: [eomuk, odeng, fish cake sheets]
    allergens: [egg, fish, wheat, soy]
    grams: { sheet: 50, each: 50 }
    package: { size: 14 oz, price: 4.99, source: estimate, date: 2026-11 }
  korean-rice-cakes:
    name: Korean rice cakes
    category: grain
    aliases: [tteok, garaetteok, rice cake sticks]
    grams: { cup: 160 }
    package: { size: 1.5 lb, price: 4.99, source: estimate, date: 2026-11 }
  ya-cai:
    name: preserved mustard greens
    category: condiment
    aliases: [ya cai, sui mi ya cai]
    grams: { cup: 150 }
    package: { size: 3.5 oz, price: 1.79, source: estimate, date: 2026-11 }
  goat-meat:
    name: bone-in goat stew meat
    category: lamb
    aliases: [goat meat, goat]
    safeTemperatureF: 145
    grams: { cup: 225 }
    package: { size: 1 lb, price: 9.49, source: estimate, date: 2026-11 }
