defaults: { category: sauce }
ingredients:
  salsa:
    name: jarred salsa
    aliases: [red salsa, tomato salsa, chunky salsa, salsa roja, picante sauce]
    replaces: making the salsa
    grams: { cup: 260 }
    package: { size: 16 oz, price: 3.21, source: shelf, date: 2026-10 }
  salsa-verde:
    name: jarred salsa verde
    aliases: [green salsa, tomatillo salsa]
    replaces: making the salsa
    grams: { cup: 250 }
    package: { size: 16 oz, price: 3.81, source: shelf, date: 2026-09 }
  pico-de-gallo:
    name: store-bought pico de gallo
    aliases: [fresh salsa]
    replaces: making the pico de gallo
    grams: { cup: 220 }
    package: { size: 10 oz, price: 3.49, source: estimate, date: 2026-11 }
  guacamole:
    name: store-bought guacamole
    replaces: making the guacamole
    grams: { cup: 235 }
    package: { size: 8 oz, price: 3.07, source: shelf, date: 2026-10 }
  queso-dip:
    name: jarred queso dip
    aliases: [salsa con queso, nacho cheese, nacho cheese sauce, white queso dip]
    replaces: making the cheese sauce
    allergens: [milk, soy]
    grams: { cup: 250 }
    package: { size: 15 oz, price: 3.98, source: shelf, date: 2026-09 }
  cheese-sauce:
    name: jarred cheddar cheese sauce
    replaces: making the cheese sauce
    allergens: [milk, soy]
    grams: { cup: 250 }
    package: { size: 15 oz, price: 3.65, source: shelf, date: 2026-09 }
  taco-sauce:
    replaces: making the sauce
    grams: { cup: 255 }
    package: { size: 8 oz, price: 2.94, source: shelf, date: 2026-09 }
  red-enchilada-sauce:
    aliases: [enchilada sauce]
    replaces: making the sauce
    allergens: [wheat, soy]
    grams: { cup: 245 }
    package: { size: 10 oz, price: 2.4, source: shelf, date: 2026-09 }
  green-enchilada-sauce:
    replaces: making the sauce
    allergens: [wheat, soy]
    grams: { cup: 245 }
    package: { size: 10 oz, price: 1.79, source: estimate, date: 2026-11 }
  ranchero-sauce:
    aliases: [salsa ranchera]
    replaces: making the sauce
    grams: { cup: 250 }
    package: { size: 16 oz, price: 3.19, source: estimate, date: 2026-11 }
  mole-paste:
    aliases: [mole, mole sauce]
    replaces: making the sauce
    allergens: [tree_nuts, peanuts, wheat, soy, sesame]
    grams: { cup: 270 }
    package: { size: 8.25 oz, price: 3.29, source: estimate, date: 2026-11 }
  birria-sauce:
    name: birria simmer sauce
    aliases: [birria paste, birria marinade]
    replaces: making the sauce
    grams: { cup: 255 }
    package: { size: 12 oz, price: 4.49, source: estimate, date: 2026-11 }
  barbacoa-sauce:
    name: barbacoa simmer sauce
    replaces: making the sauce
    grams: { cup: 250 }
    package: { size: 8 oz, price: 2.99, source: estimate, date: 2026-11 }
  al-pastor-marinade:
    aliases: [al pastor sauce]
    replaces: making the marinade
    grams: { cup: 255 }
    package: { size: 12 oz, price: 3.99, source: estimate, date: 2026-11 }
  carne-asada-marinade:
    aliases: [fajita marinade]
    replaces: making the marinade
    allergens: [wheat, soy]
    grams: { cup: 250 }
    package: { size: 12 fl oz, price: 3.29, source: estimate, date: 2026-11 }
  mojo-marinade:
    aliases: [mojo criollo, mojo]
    replaces: making the marinade
    grams: { cup: 245 }
    package: { size: 24 fl oz, price: 3.49, source: estimate, date: 2026-11 }
  lemon-herb-marinade:
    aliases: [garlic herb marinade, lemon pepper marinade, Greek marinade]
    replaces: making the marinade
    allergens: [soy]
    grams: { cup: 250 }
    package: { size: 12 fl oz, price: 3.19, source: estimate, date: 2026-11 }
  achiote-paste:
    replaces: making the spice paste
    grams: { cup: 280 }
    package: { size: 3.5 oz, price: 1.99, source: estimate, date: 2026-11 }
