defaults: { category: sauce }
ingredients:
  tikka-masala-sauce:
    name: tikka masala simmer sauce
    replaces: making the sauce
    allergens: [milk, tree_nuts]
    grams: { cup: 250 }
    package: { size: 15 oz, price: 3.99, source: estimate, date: 2026-11 }
  butter-chicken-sauce:
    name: butter chicken simmer sauce
    aliases: [makhani sauce]
    replaces: making the sauce
    allergens: [milk, tree_nuts]
    grams: { cup: 250 }
    package: { size: 15 oz, price: 3.99, source: estimate, date: 2026-11 }
  korma-sauce:
    name: korma simmer sauce
    replaces: making the sauce
    allergens: [milk, tree_nuts]
    grams: { cup: 250 }
    package: { size: 15 oz, price: 4.29, source: estimate, date: 2026-11 }
  vindaloo-sauce:
    name: vindaloo simmer sauce
    replaces: making the sauce
    allergens: [milk]
    grams: { cup: 250 }
    package: { size: 15 oz, price: 4.29, source: estimate, date: 2026-11 }
  curry-simmer-sauce:
    aliases: [curry sauce, masala simmer sauce, chana masala sauce]
    replaces: making the sauce
    allergens: [milk, tree_nuts]
    grams: { cup: 250 }
    package: { size: 15 oz, price: 3.99, source: estimate, date: 2026-11 }
  saag-sauce:
    name: spinach simmer sauce
    aliases: [saag simmer sauce, palak sauce]
    replaces: making the sauce
    allergens: [milk, tree_nuts]
    grams: { cup: 250 }
    package: { size: 12.5 oz, price: 4.49, source: estimate, date: 2026-11 }
  tandoori-paste:
    aliases: [tandoori marinade, tikka paste, tikka marinade]
    replaces: making the marinade
    allergens: [milk]
    grams: { cup: 260 }
    package: { size: 10 oz, price: 4.99, source: estimate, date: 2026-11 }
  biryani-paste:
    replaces: mixing the spices
    grams: { cup: 260 }
    package: { size: 10 oz, price: 4.99, source: estimate, date: 2026-11 }
  mint-chutney:
    aliases: [cilantro chutney, green chutney, coriander chutney]
    replaces: making the chutney
    allergens: [milk, peanuts]
    grams: { cup: 250 }
    package: { size: 8 oz, price: 3.49, source: estimate, date: 2026-11 }
  tamarind-chutney:
    aliases: [tamarind date chutney]
    replaces: making the chutney
    grams: { cup: 290 }
    package: { size: 8 oz, price: 3.49, source: estimate, date: 2026-11 }
  mango-chutney:
    replaces: making the chutney
    grams: { cup: 310 }
    package: { size: 12 oz, price: 4.49, source: estimate, date: 2026-11 }
  ginger-garlic-paste:
    name: ginger-garlic paste
    aliases: [garlic ginger paste]
    replaces: grating ginger and garlic
    grams: { cup: 250 }
    package: { size: 10 oz, price: 3.49, source: estimate, date: 2026-11 }
  ginger-paste:
    replaces: grating the ginger
    grams: { cup: 250 }
    package: { size: 4 oz, price: 3.99, source: estimate, date: 2026-11 }
  jarred-garlic:
    name: jarred minced garlic
    aliases: [garlic paste]
    replaces: mincing the garlic
    grams: { cup: 240 }
    package: { size: 8 oz, price: 3.17, source: shelf, date: 2026-10 }
  tzatziki:
    name: store-bought tzatziki
    aliases: [tzatziki sauce]
    replaces: making the tzatziki
    allergens: [milk]
    grams: { cup: 240 }
    package: { size: 12 oz, price: 4.29, source: estimate, date: 2026-11 }
  hummus:
    name: store-bought hummus
    replaces: making the hummus
    allergens: [soy, sesame]
    grams: { cup: 246 }
    package: { size: 10 oz, price: 3.49, source: estimate, date: 2026-11 }
  tahini-sauce:
    aliases: [tahini dressing]
    replaces: making the sauce
    allergens: [sesame]
    grams: { cup: 240 }
    package: { size: 10 oz, price: 4.49, source: estimate, date: 2026-11 }
  toum:
    name: Lebanese garlic sauce
    aliases: [garlic dip]
    replaces: making the sauce
    allergens: [egg, soy]
    grams: { cup: 215 }
    package: { size: 8 oz, price: 4.99, source: estimate, date: 2026-11 }
