defaults: { category: prepared }
ingredients:
  frozen-fries:
    name: frozen French fries
    aliases: [French fries, fries, shoestring fries, steak fries, crinkle-cut fries]
    replaces: cutting and frying the potatoes
    allergens: [wheat, soy]
    grams: { cup: 90 }
    package: { size: 32 oz, price: 5.39, source: usda, date: '2023' }
  frozen-sweet-potato-fries:
    aliases: [sweet potato fries]
    replaces: cutting and frying the sweet potatoes
    allergens: [wheat, soy]
    grams: { cup: 90 }
    package: { size: 20 oz, price: 4.88, source: shelf, date: 2026-10 }
  frozen-tater-tots:
    aliases: [tater tots]
    replaces: shaping and frying the potatoes
    allergens: [soy]
    grams: { cup: 130, each: 9 }
    package: { size: 32 oz, price: 3.21, source: shelf, date: 2026-09 }
  frozen-hash-browns:
    name: frozen shredded hash browns
    aliases: [hash browns]
    replaces: grating the potatoes
    grams: { cup: 85 }
    package: { size: 30 oz, price: 4.27, source: shelf, date: 2026-10 }
  frozen-hash-brown-patty:
    aliases: [hash brown patty]
    replaces: grating and shaping the potatoes
    allergens: [soy]
    grams: { each: 64 }
    package: { size: 10 each, price: 4.19, source: estimate, date: 2026-11 }
  frozen-diced-potatoes:
    aliases: [potatoes O'Brien, refrigerated diced potatoes]
    replaces: peeling and dicing the potatoes
    grams: { cup: 130 }
    package: { size: 32 oz, price: 4.22, source: shelf, date: 2026-09 }
  canned-potatoes:
    replaces: peeling and boiling the potatoes
    grams: { cup: 270 }
    package: { size: 15 oz, price: 1.11, source: usda, date: '2023' }
  refrigerated-mashed-potatoes:
    aliases: [mashed potatoes]
    replaces: boiling and mashing the potatoes
    allergens: [milk, soy]
    grams: { cup: 240 }
    package: { size: 24 oz, price: 4.29, source: estimate, date: 2026-11 }
  frozen-onion-rings:
    aliases: [breaded onion rings]
    replaces: battering and frying the onions
    allergens: [milk, egg, wheat, soy]
    grams: { each: 18 }
    package: { size: 16 oz, price: 3.99, source: estimate, date: 2026-11 }
  frozen-mozzarella-sticks:
    aliases: [mozzarella sticks]
    replaces: breading and frying the cheese
    allergens: [milk, egg, wheat, soy]
    grams: { each: 26 }
    package: { size: 11 oz, price: 4.49, source: estimate, date: 2026-11 }
  frozen-jalapeno-poppers:
    name: frozen jalapeño poppers
    aliases: [jalapeño poppers]
    replaces: stuffing and breading the jalapeños
    allergens: [milk, egg, wheat, soy]
    grams: { each: 28 }
    package: { size: 8 oz, price: 3.99, source: estimate, date: 2026-11 }
  frozen-breaded-okra:
    aliases: [breaded okra]
    replaces: breading the okra
    allergens: [milk, egg, wheat, soy]
    grams: { cup: 110 }
    package: { size: 12 oz, price: 2.79, source: estimate, date: 2026-11 }
  frozen-breaded-mushrooms:
    aliases: [breaded mushrooms]
    replaces: breading the mushrooms
    allergens: [milk, egg, wheat, soy]
    grams: { cup: 110, each: 16 }
    package: { size: 16 oz, price: 4.99, source: estimate, date: 2026-11 }
  frozen-breaded-eggplant:
    name: frozen breaded eggplant cutlets
    aliases: [breaded eggplant, eggplant cutlets]
    replaces: breading and frying the eggplant
    allergens: [milk, egg, wheat, soy]
    grams: { each: 45, slice: 45 }
    package: { size: 16 oz, price: 5.49, source: estimate, date: 2026-11 }
  frozen-vegetable-tempura:
    aliases: [vegetable tempura]
    replaces: battering and frying the vegetables
    allergens: [egg, wheat, soy]
    grams: { each: 35 }
    package: { size: 12 oz, price: 5.99, source: estimate, date: 2026-11 }
  frozen-potstickers:
    name: frozen pork potstickers
    aliases: [potstickers, pork potstickers, dumplings, pork dumplings, gyoza, pork gyoza]
    replaces: filling and folding the dumplings
    allergens: [egg, shellfish, wheat, soy, sesame]
    grams: { each: 23 }
    package: { size: 16 oz, price: 5.99, source: estimate, date: 2026-11 }
  frozen-chicken-potstickers:
    aliases: [chicken potstickers, chicken dumplings, chicken gyoza]
    replaces: filling and folding the dumplings
    allergens: [egg, shellfish, wheat, soy, sesame]
    grams: { each: 23 }
    package: { size: 16 oz, price: 5.99, source: estimate, date: 2026-11 }
  frozen-vegetable-potstickers:
    aliases: [vegetable potstickers, vegetable dumplings, vegetable gyoza]
    replaces: filling and folding the dumplings
    allergens: [wheat, soy, sesame]
    grams: { each: 23 }
    package: { size: 16 oz, price: 5.99, source: estimate, date: 2026-11 }
  frozen-wontons:
    aliases: [wontons, mini wontons]
    replaces: filling and folding the wontons
    allergens: [egg, shellfish, wheat, soy, sesame]
    grams: { each: 12 }
    package: { size: 24 oz, price: 7.99, source: estimate, date: 2026-11 }
  frozen-egg-rolls:
    name: frozen pork egg rolls
    aliases: [egg rolls, pork egg rolls]
    replaces: filling and rolling the egg rolls
    allergens: [egg, wheat, soy, sesame]
    grams: { each: 77 }
    package: { size: 4 each, price: 4.29, source: estimate, date: 2026-11 }
  frozen-chicken-egg-rolls:
    aliases: [chicken egg rolls]
    replaces: filling and rolling the egg rolls
    allergens: [egg, wheat, soy, sesame]
    grams: { each: 77 }
    package: { size: 4 each, price: 3.24, source: shelf, date: 2026-10 }
  frozen-vegetable-egg-rolls:
    aliases: [vegetable egg rolls]
    replaces: filling and rolling the egg rolls
    allergens: [egg, wheat, soy, sesame]
    grams: { each: 77 }
    package: { size: 4 each, price: 4.29, source: estimate, date: 2026-11 }
  frozen-spring-rolls:
    name: frozen vegetable spring rolls
    aliases: [spring rolls, vegetable spring rolls]
    replaces: filling and rolling the spring rolls
    allergens: [egg, wheat, soy, sesame]
    grams: { each: 28 }
    package: { size: 9 oz, price: 4.29, source: estimate, date: 2026-11 }
  frozen-crab-rangoon:
    name: frozen crab Rangoon
    aliases: [crab Rangoon, cream cheese wontons]
    replaces: filling and folding the wontons
    allergens: [milk, egg, fish, shellfish, wheat, soy, sesame]
    grams: { each: 22 }
    package: { size: 8 oz, price: 4.99, source: estimate, date: 2026-11 }
  frozen-samosas:
    aliases: [samosas, vegetable samosas]
    replaces: filling and folding the samosas
    allergens: [milk, wheat, soy]
    grams: { each: 35 }
    package: { size: 10 oz, price: 4.79, source: estimate, date: 2026-11 }
  frozen-falafel:
    aliases: [falafel]
    replaces: making the falafel
    allergens: [wheat, soy, sesame]
    grams: { each: 22 }
    package: { size: 12 oz, price: 5.29, source: estimate, date: 2026-11 }
  frozen-taquitos:
    aliases: [taquitos, flautas]
    replaces: filling and rolling the tortillas
    allergens: [milk, wheat, soy]
    grams: { each: 28 }
    package: { size: 20 oz, price: 8.22, source: shelf, date: 2026-10 }
  frozen-fried-rice:
    name: frozen vegetable fried rice
    replaces: cooking and chilling the rice
    allergens: [egg, shellfish, wheat, soy, sesame]
    grams: { cup: 140 }
    package: { size: 20 oz, price: 4.79, source: estimate, date: 2026-11 }
  frozen-waffles:
    name: frozen Belgian waffles
    aliases: [waffles, Belgian waffles]
    replaces: making the waffles
    allergens: [milk, egg, wheat, soy]
    grams: { each: 55 }
    package: { size: 6 each, price: 3.69, source: estimate, date: 2026-11 }
  frozen-garlic-bread:
    aliases: [garlic bread, garlic toast]
    replaces: making the garlic bread
    allergens: [milk, wheat, soy, sesame]
    grams: { slice: 40, each: 312 }
    package: { size: 11 oz, price: 2.67, source: shelf, date: 2026-10 }
  frozen-ravioli:
    name: frozen cheese ravioli
    aliases: [ravioli, cheese ravioli]
    replaces: making and filling the pasta
    allergens: [milk, egg, wheat]
    grams: { cup: 140, each: 18 }
    package: { size: 24 oz, price: 4.99, source: estimate, date: 2026-11 }
  tortellini:
    name: cheese tortellini
    replaces: making and filling the pasta
    allergens: [milk, egg, wheat]
    grams: { cup: 110 }
    package: { size: 19 oz, price: 7.05, source: shelf, date: 2026-09 }
  gnocchi:
    name: potato gnocchi
    replaces: making the gnocchi
    allergens: [milk, egg, wheat]
    grams: { cup: 150 }
    package: { size: 16 oz, price: 3.1, source: shelf, date: 2026-10 }
