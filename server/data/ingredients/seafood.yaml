defaults: { category: seafood }
ingredients:
  shrimp:
    name: large shrimp
    aliases: [prawns]
    allergens: [shellfish]
    grams: { each: 14, cup: 190 }
    package: { size: 1 lb, price: 10, source: shelf, date: 2026-10 }
  cooked-shrimp:
    replaces: peeling and cooking the shrimp
    allergens: [shellfish]
    grams: { each: 10, cup: 145 }
    package: { size: 12 oz, price: 6.99, source: shelf, date: 2026-10 }
  salmon:
    name: salmon fillet
    aliases: [Atlantic salmon]
    allergens: [fish]
    safeTemperatureF: 145
    grams: { each: 170 }
    package: { size: 12 oz, price: 8.87, source: shelf, date: 2026-10 }
  cod:
    name: cod fillet
    aliases: [white fish, firm white fish, haddock, Pacific cod]
    allergens: [fish]
    safeTemperatureF: 145
    grams: { each: 116 }
    package: { size: 1 lb, price: 10.49, source: estimate, date: 2026-11 }
  tilapia:
    name: tilapia fillet
    allergens: [fish]
    safeTemperatureF: 145
    grams: { each: 115 }
    package: { size: 1 lb, price: 6.77, source: shelf, date: 2026-10 }
  catfish:
    name: catfish fillet
    allergens: [fish]
    safeTemperatureF: 145
    grams: { each: 160 }
    package: { size: 1 lb, price: 7.49, source: estimate, date: 2026-11 }
  mahi-mahi:
    name: mahi-mahi fillet
    allergens: [fish]
    safeTemperatureF: 145
    grams: { each: 140 }
    package: { size: 12 oz, price: 9.49, source: estimate, date: 2026-11 }
  tuna-steak:
    aliases: [ahi tuna, ahi tuna steak, fresh tuna]
    allergens: [fish]
    safeTemperatureF: 145
    grams: { each: 150 }
    package: { size: 12 oz, price: 8.49, source: estimate, date: 2026-11 }
  sushi-tuna:
    name: sushi-grade tuna
    aliases: [sashimi-grade tuna, sushi-grade ahi tuna, sashimi tuna]
    allergens: [fish]
    grams: { cup: 225, slice: 15 }
    package: { size: 8 oz, price: 11.99, source: estimate, date: 2026-11 }
  sushi-salmon:
    name: sushi-grade salmon
    aliases: [sashimi-grade salmon, sashimi salmon]
    allergens: [fish]
    grams: { cup: 225, slice: 15 }
    package: { size: 8 oz, price: 11.49, source: estimate, date: 2026-11 }
  smoked-salmon:
    aliases: [lox]
    allergens: [fish]
    grams: { slice: 20, cup: 140 }
    package: { size: 4 oz, price: 5.73, source: shelf, date: 2026-10 }
  imitation-crab:
    aliases: [crab sticks, surimi, imitation crab meat, imitation crab sticks, kani]
    allergens: [egg, fish, shellfish, wheat, soy]
    grams: { each: 20, cup: 140 }
    package: { size: 8 oz, price: 2.99, source: estimate, date: 2026-11 }
  crab-meat:
    name: lump crab meat
    aliases: [crab, lump crab]
    allergens: [shellfish]
    grams: { cup: 135 }
    package: { size: 8 oz, price: 13.99, source: estimate, date: 2026-11 }
  squid:
    name: cleaned squid
    aliases: [calamari, squid rings, squid tubes, calamari rings]
    allergens: [shellfish]
    grams: { cup: 200, each: 50 }
    package: { size: 1 lb, price: 8.99, source: estimate, date: 2026-11 }
  scallops:
    aliases: [sea scallops]
    allergens: [shellfish]
    grams: { each: 30 }
    package: { size: 12 oz, price: 16.99, source: estimate, date: 2026-11 }
  mussels:
    allergens: [shellfish]
    grams: { each: 20 }
    package: { size: 2 lb, price: 8.99, source: estimate, date: 2026-11 }
  clams:
    aliases: [littleneck clams]
    allergens: [shellfish]
    grams: { each: 35 }
    package: { size: 2 lb, price: 11.99, source: estimate, date: 2026-11 }
  lobster-tail:
    allergens: [shellfish]
    grams: { each: 115 }
    package: { size: 1 each, price: 8.99, source: estimate, date: 2026-11 }
  korean-fish-cakes:
    name: Korean fish cakes
    aliases: [eomuk, odeng, fish cake sheets]
    allergens: [egg, fish, shellfish, wheat, soy]
    grams: { sheet: 50, each: 50 }
    package: { size: 14 oz, price: 4.99, source: estimate, date: 2026-11 }
