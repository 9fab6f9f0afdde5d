defaults: { category: prepared }
ingredients:
  rotisserie-chicken:
    aliases: [rotisserie chicken meat, cooked chicken, cooked chicken breast]
    replaces: cooking the chicken
    allergens: [soy]
    grams: { each: 600, cup: 140 }
    package: { size: 1 each, price: 7.49, source: estimate, date: 2026-11 }
  grilled-chicken-strips:
    name: precooked grilled chicken strips
    aliases: [fajita chicken strips]
    replaces: cooking the chicken
    allergens: [soy]
    grams: { cup: 130 }
    package: { size: 1 lb, price: 7.26, source: shelf, date: 2026-10 }
  pulled-pork:
    name: precooked pulled pork
    aliases: [barbecue pulled pork]
    replaces: slow-cooking the pork
    allergens: [soy]
    grams: { cup: 220 }
    package: { size: 16 oz, price: 7.55, source: shelf, date: 2026-10 }
  precooked-carnitas:
    aliases: [carnitas, pork carnitas]
    replaces: slow-cooking the pork
    grams: { cup: 170 }
    package: { size: 16 oz, price: 8.49, source: estimate, date: 2026-11 }
  precooked-barbacoa:
    aliases: [barbacoa, beef barbacoa]
    replaces: slow-cooking the beef
    allergens: [soy]
    grams: { cup: 190 }
    package: { size: 15 oz, price: 10.99, source: estimate, date: 2026-11 }
  precooked-pot-roast:
    name: precooked beef pot roast
    aliases: [precooked shredded beef]
    replaces: slow-cooking the beef
    allergens: [wheat, soy]
    grams: { cup: 190 }
    package: { size: 15 oz, price: 9.99, source: estimate, date: 2026-11 }
  precooked-bacon:
    aliases: [fully cooked bacon]
    replaces: frying the bacon
    grams: { slice: 6, cup: 80 }
    package: { size: 2.5 oz, price: 4.49, source: estimate, date: 2026-11 }
  bacon-bits:
    aliases: [real bacon bits]
    replaces: frying the bacon
    allergens: [soy]
    grams: { cup: 112 }
    package: { size: 2.8 oz, price: 2.39, source: shelf, date: 2026-09 }
  sausage-patty:
    name: precooked sausage patty
    aliases: [breakfast sausage patty]
    replaces: making the sausage patties
    allergens: [soy]
    grams: { each: 34 }
    package: { size: 8 each, price: 4.99, source: estimate, date: 2026-11 }
  sausage-crumbles:
    name: precooked sausage crumbles
    replaces: browning the sausage
    allergens: [soy]
    grams: { cup: 110 }
    package: { size: 9.6 oz, price: 4.99, source: estimate, date: 2026-11 }
  gyro-meat:
    name: precooked gyro slices
    aliases: [gyro strips]
    replaces: making the gyro meat
    allergens: [milk, wheat, soy]
    grams: { slice: 22, cup: 140 }
    package: { size: 8 oz, price: 5.99, source: estimate, date: 2026-11 }
  frozen-meatballs:
    aliases: [meatballs, Italian meatballs, beef meatballs]
    replaces: making the meatballs
    allergens: [milk, egg, wheat, soy]
    grams: { each: 17, cup: 140 }
    package: { size: 26 oz, price: 8.86, source: shelf, date: 2026-10 }
  frozen-beef-patty:
    aliases: [beef patty, hamburger patty, burger patty]
    replaces: shaping the patties
    safeTemperatureF: 160
    grams: { each: 151 }
    package: { size: 6 each, price: 11.1, source: shelf, date: 2026-10 }
  frozen-veggie-burger:
    name: frozen veggie patty
    aliases: [veggie burger, veggie burger patty, black bean burger, veggie patty, black bean patty]
    replaces: making the patties
    allergens: [milk, egg, wheat, soy]
    grams: { each: 71 }
    package: { size: 4 each, price: 4.99, source: estimate, date: 2026-11 }
  frozen-chicken-fillet:
    name: frozen breaded chicken fillet
    aliases:
      [
        breaded chicken fillet,
        breaded chicken breast,
        breaded chicken cutlet,
        breaded chicken patty,
        chicken patty,
      ]
    replaces: breading and frying the chicken
    allergens: [milk, egg, wheat, soy]
    grams: { each: 113 }
    package: { size: 24 oz, price: 8.6, source: shelf, date: 2026-10 }
  frozen-chicken-tenders:
    name: frozen breaded chicken tenders
    aliases: [breaded chicken tenders, crispy chicken strips, breaded chicken strips]
    replaces: breading and frying the chicken
    allergens: [milk, egg, wheat, soy]
    grams: { each: 48 }
    package: { size: 25 oz, price: 7.52, source: shelf, date: 2026-10 }
  frozen-popcorn-chicken:
    aliases: [popcorn chicken, boneless chicken bites, boneless chicken wings, breaded chicken bites]
    replaces: breading and frying the chicken
    allergens: [milk, egg, wheat, soy]
    grams: { each: 12, cup: 115 }
    package: { size: 25 oz, price: 7.72, source: shelf, date: 2026-09 }
  frozen-chicken-nuggets:
    aliases: [chicken nuggets]
    replaces: breading and frying the chicken
    allergens: [milk, egg, wheat, soy]
    grams: { each: 17, cup: 130 }
    package: { size: 29 oz, price: 6.5, source: shelf, date: 2026-10 }
  frozen-cooked-wings:
    name: frozen precooked chicken wings
    aliases: [cooked chicken wings, precooked chicken wings]
    replaces: frying the wings
    allergens: [milk, wheat, soy]
    grams: { each: 35 }
    package: { size: 22 oz, price: 8.62, source: shelf, date: 2026-10 }
  frozen-fried-chicken:
    replaces: breading and frying the chicken
    allergens: [milk, egg, wheat, soy]
    grams: { each: 115 }
    package: { size: 29 oz, price: 9.49, source: estimate, date: 2026-11 }
  frozen-breaded-shrimp:
    aliases: [breaded shrimp, popcorn shrimp]
    replaces: breading and frying the shrimp
    allergens: [milk, egg, shellfish, wheat, soy]
    grams: { each: 20, cup: 115 }
    package: { size: 12 oz, price: 6.99, source: estimate, date: 2026-11 }
  frozen-tempura-shrimp:
    aliases: [tempura shrimp, shrimp tempura]
    replaces: battering and frying the shrimp
    allergens: [milk, egg, shellfish, wheat, soy]
    grams: { each: 28 }
    package: { size: 10 each, price: 7.99, source: estimate, date: 2026-11 }
  frozen-battered-fish:
    name: frozen battered fish fillet
    aliases: [battered fish, battered fish fillet, beer-battered fish fillet, beer-battered cod]
    replaces: battering and frying the fish
    allergens: [milk, egg, fish, wheat, soy]
    grams: { each: 65 }
    package: { size: 18 oz, price: 7.99, source: estimate, date: 2026-11 }
  frozen-breaded-fish:
    name: frozen breaded fish fillet
    aliases: [breaded fish, breaded fish fillet, fish sandwich fillet]
    replaces: breading and frying the fish
    allergens: [milk, egg, fish, wheat, soy]
    grams: { each: 65 }
    package: { size: 18 oz, price: 7.49, source: estimate, date: 2026-11 }
  frozen-fish-sticks:
    aliases: [fish sticks]
    replaces: breading and frying the fish
    allergens: [milk, egg, fish, wheat, soy]
    grams: { each: 17 }
    package: { size: 24 oz, price: 5.76, source: shelf, date: 2026-10 }
  frozen-breaded-calamari:
    aliases: [breaded calamari, breaded calamari rings]
    replaces: breading and frying the squid
    allergens: [milk, egg, shellfish, wheat, soy]
    grams: { cup: 110 }
    package: { size: 10 oz, price: 6.99, source: estimate, date: 2026-11 }
  hard-boiled-egg:
    name: peeled hard-boiled egg
    aliases: [hard-cooked egg]
    replaces: boiling the eggs
    allergens: [egg]
    grams: { each: 44 }
    package: { size: 6 each, price: 3.49, source: estimate, date: 2026-11 }
  baked-tofu:
    aliases: [fried tofu, tofu puffs, teriyaki tofu]
    replaces: pressing and frying the tofu
    allergens: [wheat, soy, sesame]
    grams: { cup: 150 }
    package: { size: 7 oz, price: 3.99, source: estimate, date: 2026-11 }
