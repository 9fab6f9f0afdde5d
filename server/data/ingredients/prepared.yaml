defaults: { category: prepared }
ingredients:
  rotisserie-chicken:
    aliases: [rotisserie chicken meat, cooked chicken, cooked chicken breast]
    replaces: cooking the chicken
    grams: { each: 600, cup: 140 }
    package: { size: 1 each, price: 7.49, source: estimate, date: 2026-11 }
  grilled-chicken-strips:
    name: precooked grilled chicken strips
    aliases: [fajita chicken strips]
    replaces: cooking the chicken
    allergens: [soy]
    grams: { cup: 130 }
    package: { size: 12 oz, price: 6.49, source: estimate, date: 2026-11 }
  pulled-pork:
    name: precooked pulled pork
    aliases: [barbecue pulled pork]
    replaces: slow-cooking the pork
    allergens: [soy]
    grams: { cup: 220 }
    package: { size: 16 oz, price: 7.99, source: estimate, date: 2026-11 }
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
    grams: { cup: 112 }
    package: { size: 2.8 oz, price: 2.69, source: estimate, date: 2026-11 }
  sausage-patty:
    name: precooked sausage patty
    aliases: [breakfast sausage patty]
    replaces: making the sausage patties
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
    allergens: [wheat, soy]
    grams: { slice: 22, cup: 140 }
    package: { size: 8 oz, price: 5.99, source: estimate, date: 2026-11 }
  frozen-meatballs:
    aliases: [meatballs, Italian meatballs, beef meatballs]
    replaces: making the meatballs
    allergens: [milk, egg, wheat, soy]
    grams: { each: 17, cup: 140 }
    package: { size: 26 oz, price: 6.99, source: estimate, date: 2026-11 }
  frozen-beef-patty:
    aliases: [beef patty, hamburger patty, burger patty]
    replaces: shaping the patties
    safeTemperatureF: 160
    grams: { each: 151 }
    package: { size: 6 each, price: 11.99, source: estimate, date: 2026-11 }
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
    package: { size: 24 oz, price: 9.49, source: estimate, date: 2026-11 }
  frozen-chicken-tenders:
    name: frozen breaded chicken tenders
    aliases: [breaded chicken tenders, crispy chicken strips, breaded chicken strips]
    replaces: breading and frying the chicken
    allergens: [milk, egg, wheat, soy]
    grams: { each: 48 }
    package: { size: 25 oz, price: 8.49, source: estimate, date: 2026-11 }
  frozen-popcorn-chicken:
    aliases: [popcorn chicken, boneless chicken bites, breaded chicken bites]
    replaces: breading and frying the chicken
    allergens: [milk, egg, wheat, soy]
    grams: { each: 12, cup: 115 }
    package: { size: 25 oz, price: 7.99, source: estimate, date: 2026-11 }
  frozen-chicken-nuggets:
    aliases: [chicken nuggets]
    replaces: breading and frying the chicken
    allergens: [milk, egg, wheat, soy]
    grams: { each: 17, cup: 130 }
    package: { size: 29 oz, price: 6.49, source: estimate, date: 2026-11 }
  frozen-cooked-wings:
    name: frozen precooked chicken wings
    aliases: [cooked chicken wings, precooked chicken wings]
    replaces: frying the wings
    allergens: [wheat, soy]
    grams: { each: 35 }
    package: { size: 22 oz, price: 9.49, source: estimate, date: 2026-11 }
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
    allergens: [egg, shellfish, wheat, soy]
    grams: { each: 28 }
    package: { size: 10 each, price: 7.99, source: estimate, date: 2026-11 }
  frozen-battered-fish:
    name: frozen battered fish fillet
    aliases: [battered fish, battered fish fillet, beer-battered fish fillet, beer-battered cod]
    replaces: battering and frying the fish
    allergens: [milk, fish, wheat, soy]
    grams: { each: 65 }
    package: { size: 18 oz, price: 7.99, source: estimate, date: 2026-11 }
  frozen-breaded-fish:
    name: frozen breaded fish fillet
    aliases: [breaded fish, breaded fish fillet, fish sandwich fillet]
    replaces: breading and frying the fish
    allergens: [milk, fish, wheat, soy]
    grams: { each: 65 }
    package: { size: 18 oz, price: 7.49, source: estimate, date: 2026-11 }
  frozen-fish-sticks:
    aliases: [fish sticks]
    replaces: breading and frying the fish
    allergens: [milk, fish, wheat, soy]
    grams: { each: 17 }
    package: { size: 19 oz, price: 6.49, source: estimate, date: 2026-11 }
  frozen-breaded-calamari:
    aliases: [breaded calamari, breaded calamari rings]
    replaces: breading and frying the squid
    allergens: [milk, egg, shellfish, wheat, soy]
    grams: { cup: 110 }
    package: { size: 10 oz, price: 6.99, source: estimate, date: 2026-11 }
  frozen-fries:
    name: frozen French fries
    aliases: [French fries, fries, shoestring fries, steak fries, crinkle-cut fries]
    replaces: cutting and frying the potatoes
    allergens: [wheat, soy]
    grams: { cup: 90 }
    package: { size: 32 oz, price: 4.5, source: estimate, date: 2026-11 }
  frozen-sweet-potato-fries:
    aliases: [sweet potato fries]
    replaces: cutting and frying the sweet potatoes
    grams: { cup: 90 }
    package: { size: 20 oz, price: 4.29, source: estimate, date: 2026-11 }
  frozen-tater-tots:
    aliases: [tater tots]
    replaces: shaping and frying the potatoes
    allergens: [soy]
    grams: { cup: 130, each: 9 }
    package: { size: 32 oz, price: 4.29, source: estimate, date: 2026-11 }
  frozen-hash-browns:
    name: frozen shredded hash browns
    aliases: [hash browns]
    replaces: grating the potatoes
    grams: { cup: 85 }
    package: { size: 30 oz, price: 3.79, source: estimate, date: 2026-11 }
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
    package: { size: 32 oz, price: 3.79, source: estimate, date: 2026-11 }
  canned-potatoes:
    replaces: peeling and boiling the potatoes
    grams: { cup: 270 }
    package: { size: 15 oz, price: 1.2, source: estimate, date: 2026-11 }
  refrigerated-mashed-potatoes:
    aliases: [mashed potatoes]
    replaces: boiling and mashing the potatoes
    allergens: [milk]
    grams: { cup: 240 }
    package: { size: 24 oz, price: 4.29, source: estimate, date: 2026-11 }
  frozen-onion-rings:
    aliases: [breaded onion rings]
    replaces: battering and frying the onions
    allergens: [milk, wheat, soy]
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
    allergens: [milk, wheat, soy]
    grams: { each: 28 }
    package: { size: 8 oz, price: 3.99, source: estimate, date: 2026-11 }
  frozen-breaded-okra:
    aliases: [breaded okra]
    replaces: breading the okra
    allergens: [milk, wheat]
    grams: { cup: 110 }
    package: { size: 12 oz, price: 2.79, source: estimate, date: 2026-11 }
  frozen-breaded-mushrooms:
    aliases: [breaded mushrooms]
    replaces: breading the mushrooms
    allergens: [milk, wheat, soy]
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
    allergens: [egg, wheat, soy, sesame]
    grams: { each: 23 }
    package: { size: 16 oz, price: 5.99, source: estimate, date: 2026-11 }
  frozen-chicken-potstickers:
    aliases: [chicken potstickers, chicken dumplings, chicken gyoza]
    replaces: filling and folding the dumplings
    allergens: [egg, wheat, soy, sesame]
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
    package: { size: 4 each, price: 4.29, source: estimate, date: 2026-11 }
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
    allergens: [wheat, soy, sesame]
    grams: { each: 28 }
    package: { size: 9 oz, price: 4.29, source: estimate, date: 2026-11 }
  frozen-crab-rangoon:
    name: frozen crab Rangoon
    aliases: [crab Rangoon, cream cheese wontons]
    replaces: filling and folding the wontons
    allergens: [milk, egg, fish, shellfish, wheat, soy]
    grams: { each: 22 }
    package: { size: 8 oz, price: 4.99, source: estimate, date: 2026-11 }
  frozen-samosas:
    aliases: [samosas, vegetable samosas]
    replaces: filling and folding the samosas
    allergens: [wheat, soy]
    grams: { each: 35 }
    package: { size: 10 oz, price: 4.79, source: estimate, date: 2026-11 }
  frozen-falafel:
    aliases: [falafel]
    replaces: making the falafel
    allergens: [wheat, sesame]
    grams: { each: 22 }
    package: { size: 12 oz, price: 5.29, source: estimate, date: 2026-11 }
  frozen-taquitos:
    aliases: [taquitos, flautas]
    replaces: filling and rolling the tortillas
    allergens: [milk, wheat, soy]
    grams: { each: 28 }
    package: { size: 20 oz, price: 6.49, source: estimate, date: 2026-11 }
  frozen-fried-rice:
    name: frozen vegetable fried rice
    replaces: cooking and chilling the rice
    allergens: [egg, wheat, soy, sesame]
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
    allergens: [milk, wheat, soy]
    grams: { slice: 40, each: 312 }
    package: { size: 11 oz, price: 2.99, source: estimate, date: 2026-11 }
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
    package: { size: 19 oz, price: 4.79, source: estimate, date: 2026-11 }
  gnocchi:
    name: potato gnocchi
    replaces: making the gnocchi
    allergens: [milk, egg, wheat]
    grams: { cup: 150 }
    package: { size: 16 oz, price: 2.79, source: estimate, date: 2026-11 }
  frozen-stir-fry-vegetables:
    name: frozen stir-fry vegetables
    aliases: [stir-fry vegetables, stir-fry vegetable blend, stir-fry vegetable mix]
    replaces: chopping the vegetables
    grams: { cup: 115 }
    package: { size: 16 oz, price: 2.99, source: estimate, date: 2026-11 }
  frozen-peppers-and-onions:
    aliases: [pepper and onion blend, fajita vegetables]
    replaces: slicing the peppers and onions
    grams: { cup: 110 }
    package: { size: 14 oz, price: 2.69, source: estimate, date: 2026-11 }
  frozen-chopped-onion:
    replaces: chopping the onion
    grams: { cup: 130 }
    package: { size: 10 oz, price: 1.59, source: estimate, date: 2026-11 }
  frozen-mirepoix:
    aliases: [mirepoix, mirepoix blend, soup vegetables]
    replaces: chopping the vegetables
    grams: { cup: 130 }
    package: { size: 12 oz, price: 1.99, source: estimate, date: 2026-11 }
  coleslaw-mix:
    aliases: [slaw mix, bagged coleslaw, cabbage slaw mix]
    replaces: shredding the cabbage
    grams: { cup: 70 }
    package: { size: 14 oz, price: 2.19, source: estimate, date: 2026-11 }
  broccoli-slaw:
    replaces: shredding the vegetables
    grams: { cup: 85 }
    package: { size: 12 oz, price: 2.79, source: estimate, date: 2026-11 }
  matchstick-carrots:
    aliases: [bagged shredded carrots]
    replaces: cutting the carrots
    grams: { cup: 90 }
    package: { size: 10 oz, price: 2.19, source: estimate, date: 2026-11 }
  bagged-shredded-lettuce:
    replaces: shredding the lettuce
    grams: { cup: 57 }
    package: { size: 8 oz, price: 2.29, source: estimate, date: 2026-11 }
  bagged-romaine:
    name: bagged chopped romaine
    replaces: washing and chopping the lettuce
    grams: { cup: 47 }
    package: { size: 9 oz, price: 3.19, source: estimate, date: 2026-11 }
  garden-salad-mix:
    aliases: [salad mix, bagged salad]
    replaces: washing and chopping the vegetables
    grams: { cup: 57 }
    package: { size: 12 oz, price: 2.39, source: estimate, date: 2026-11 }
  caesar-salad-kit:
    name: Caesar salad kit
    replaces: making the dressing and croutons
    allergens: [milk, egg, fish, wheat, soy]
    grams: { cup: 70, each: 283 }
    package: { size: 10 oz, price: 3.99, source: estimate, date: 2026-11 }
  seaweed-salad:
    name: prepared seaweed salad
    replaces: soaking and dressing the seaweed
    allergens: [wheat, soy, sesame]
    grams: { cup: 160 }
    package: { size: 4 oz, price: 3.99, source: estimate, date: 2026-11 }
  pickled-daikon-and-carrot:
    aliases: [do chua, pickled carrot and daikon]
    replaces: pickling the vegetables
    grams: { cup: 200 }
    package: { size: 12 oz, price: 4.49, source: estimate, date: 2026-11 }
  pickled-red-onions:
    name: jarred pickled red onions
    aliases: [pickled onions]
    replaces: pickling the onions
    grams: { cup: 200 }
    package: { size: 12 oz, price: 3.99, source: estimate, date: 2026-11 }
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
  microwave-rice:
    name: microwave white rice
    aliases: [ready rice, microwavable rice, precooked rice]
    replaces: cooking the rice
    allergens: [soy]
    grams: { cup: 140, each: 250 }
    package: { size: 8.8 oz, price: 1.79, source: estimate, date: 2026-11 }
  microwave-jasmine-rice:
    replaces: cooking the rice
    allergens: [soy]
    grams: { cup: 140, each: 241 }
    package: { size: 8.5 oz, price: 1.79, source: estimate, date: 2026-11 }
  microwave-basmati-rice:
    replaces: cooking the rice
    allergens: [soy]
    grams: { cup: 140, each: 241 }
    package: { size: 8.5 oz, price: 1.99, source: estimate, date: 2026-11 }
  microwave-sticky-rice:
    name: microwave short-grain rice
    aliases: [microwave sushi rice]
    replaces: cooking the rice
    grams: { cup: 170, each: 210 }
    package: { size: 7.4 oz, price: 1.99, source: estimate, date: 2026-11 }
  microwave-mexican-rice:
    name: microwave Mexican rice
    aliases: [microwave Spanish rice]
    replaces: cooking the rice
    allergens: [wheat, soy]
    grams: { cup: 140, each: 250 }
    package: { size: 8.8 oz, price: 1.99, source: estimate, date: 2026-11 }
  microwave-cilantro-lime-rice:
    name: microwave cilantro-lime rice
    replaces: cooking the rice
    allergens: [soy]
    grams: { cup: 140, each: 241 }
    package: { size: 8.5 oz, price: 2.19, source: estimate, date: 2026-11 }
  instant-rice:
    aliases: [minute rice, instant white rice]
    replaces: cooking the rice
    grams: { cup: 95 }
    package: { size: 14 oz, price: 2.69, source: estimate, date: 2026-11 }
  precooked-noodles:
    name: precooked stir-fry noodles
    aliases: [stir-fry noodles, Hokkien noodles]
    replaces: boiling the noodles
    allergens: [wheat]
    grams: { cup: 150, each: 200 }
    package: { size: 14 oz, price: 3.49, source: estimate, date: 2026-11 }
  pizza-dough:
    name: refrigerated pizza dough
    aliases: [pizza dough ball]
    replaces: making the dough
    allergens: [wheat, soy]
    grams: { each: 454 }
    package: { size: 1 lb, price: 2.99, source: estimate, date: 2026-11 }
  pizza-crust:
    name: prebaked pizza crust
    replaces: making the dough
    allergens: [milk, wheat, soy]
    grams: { each: 397 }
    package: { size: 1 each, price: 4.29, source: estimate, date: 2026-11 }
  naan:
    name: store-bought naan
    aliases: [naan bread]
    replaces: making the naan
    allergens: [milk, egg, wheat, soy]
    grams: { each: 90 }
    package: { size: 4 each, price: 4.99, source: estimate, date: 2026-11 }
  garlic-naan:
    name: store-bought garlic naan
    replaces: making the naan
    allergens: [milk, egg, wheat, soy]
    grams: { each: 90 }
    package: { size: 4 each, price: 4.99, source: estimate, date: 2026-11 }
  biscuit-dough:
    name: refrigerated biscuit
    aliases: [biscuits, buttermilk biscuits]
    replaces: making the dough
    allergens: [milk, wheat, soy]
    grams: { each: 58 }
    package: { size: 8 each, price: 2.69, source: estimate, date: 2026-11 }
  breadstick-dough:
    name: refrigerated breadstick dough
    replaces: making the dough
    allergens: [wheat, soy]
    grams: { each: 26 }
    package: { size: 11 oz, price: 3.29, source: estimate, date: 2026-11 }
  crescent-dough:
    name: refrigerated crescent dough
    aliases: [crescent roll dough, crescent rolls]
    replaces: making the dough
    allergens: [wheat, soy]
    grams: { each: 28 }
    package: { size: 8 oz, price: 2.79, source: estimate, date: 2026-11 }
  puff-pastry:
    name: frozen puff pastry
    aliases: [puff pastry sheet]
    replaces: making the pastry
    allergens: [wheat, soy]
    grams: { sheet: 245, each: 245 }
    package: { size: 2 sheet, price: 5.79, source: estimate, date: 2026-11 }
  pie-crust:
    name: refrigerated pie crust
    aliases: [pie dough, pie shell]
    replaces: making the pastry
    allergens: [wheat]
    grams: { each: 200, sheet: 200 }
    package: { size: 2 each, price: 3.29, source: estimate, date: 2026-11 }
  phyllo-dough:
    aliases: [phyllo, filo, filo dough]
    replaces: making the pastry
    allergens: [wheat, soy]
    grams: { sheet: 12 }
    package: { size: 16 oz, price: 4.49, source: estimate, date: 2026-11 }
  tortilla-chips:
    aliases: [corn tortilla chips, corn chips]
    replaces: frying the chips
    grams: { cup: 28, each: 2.5 }
    package: { size: 12 oz, price: 3.29, source: estimate, date: 2026-11 }
  taco-shell:
    name: hard taco shell
    aliases: [crunchy taco shell, corn taco shell]
    replaces: frying the shells
    grams: { each: 11 }
    package: { size: 12 each, price: 2.29, source: estimate, date: 2026-11 }
  tostada-shell:
    aliases: [tostada]
    replaces: frying the tortillas
    grams: { each: 15 }
    package: { size: 22 each, price: 3.19, source: estimate, date: 2026-11 }
  taco-salad-shell:
    aliases: [tortilla bowl]
    replaces: baking the tortilla bowls
    allergens: [wheat, soy]
    grams: { each: 40 }
    package: { size: 4 each, price: 3.69, source: estimate, date: 2026-11 }
  tortilla-strips:
    name: crispy tortilla strips
    replaces: frying the tortillas
    grams: { cup: 56 }
    package: { size: 3.5 oz, price: 2.19, source: estimate, date: 2026-11 }
  croutons:
    replaces: making the croutons
    allergens: [milk, wheat]
    grams: { cup: 40 }
    package: { size: 5 oz, price: 1.89, source: estimate, date: 2026-11 }
  wonton-strips:
    name: crispy wonton strips
    aliases: [crispy chow mein noodles]
    replaces: frying the wrappers
    allergens: [wheat, soy]
    grams: { cup: 56 }
    package: { size: 3.5 oz, price: 2.19, source: estimate, date: 2026-11 }
  fried-onions:
    name: crispy fried onions
    aliases: [French fried onions, fried shallots, crispy shallots]
    replaces: frying the onions
    allergens: [wheat]
    grams: { cup: 56 }
    package: { size: 6 oz, price: 3.49, source: estimate, date: 2026-11 }
  refried-beans:
    name: canned refried beans
    aliases: [refried pinto beans, refried black beans]
    replaces: cooking and mashing the beans
    allergens: [soy]
    grams: { cup: 250 }
    package: { size: 16 oz, price: 1.49, source: estimate, date: 2026-11 }
  seasoned-black-beans:
    name: canned seasoned black beans
    replaces: seasoning the beans
    grams: { cup: 255 }
    package: { size: 15 oz, price: 1.49, source: estimate, date: 2026-11 }
  chili-beans:
    name: canned chili beans
    aliases: [ranch-style beans]
    replaces: simmering the beans
    allergens: [soy]
    grams: { cup: 255 }
    package: { size: 15.5 oz, price: 1.29, source: estimate, date: 2026-11 }
  charro-beans:
    name: canned charro beans
    replaces: simmering the beans
    allergens: [soy]
    grams: { cup: 255 }
    package: { size: 15 oz, price: 1.79, source: estimate, date: 2026-11 }
  baked-beans:
    name: canned baked beans
    replaces: baking the beans
    grams: { cup: 260 }
    package: { size: 28 oz, price: 2.79, source: estimate, date: 2026-11 }
  canned-chili:
    aliases: [chili with beans, chili con carne]
    replaces: making the chili
    allergens: [wheat, soy]
    grams: { cup: 250 }
    package: { size: 15 oz, price: 2.59, source: estimate, date: 2026-11 }
  cream-of-mushroom-soup:
    name: condensed cream of mushroom soup
    replaces: making the sauce
    allergens: [milk, wheat, soy]
    grams: { cup: 250 }
    package: { size: 10.5 oz, price: 1.39, source: estimate, date: 2026-11 }
  cream-of-chicken-soup:
    name: condensed cream of chicken soup
    replaces: making the sauce
    allergens: [milk, wheat, soy]
    grams: { cup: 250 }
    package: { size: 10.5 oz, price: 1.39, source: estimate, date: 2026-11 }
  tomato-soup:
    name: condensed tomato soup
    replaces: making the soup
    allergens: [wheat]
    grams: { cup: 250 }
    package: { size: 10.75 oz, price: 1.29, source: estimate, date: 2026-11 }
  pho-broth:
    aliases: [beef pho broth, chicken pho broth]
    replaces: simmering the broth
    allergens: [fish, soy]
    grams: { cup: 240 }
    package: { size: 32 fl oz, price: 4.29, source: estimate, date: 2026-11 }
  ramen-broth:
    aliases: [shoyu ramen broth]
    replaces: simmering the broth
    allergens: [fish, wheat, soy, sesame]
    grams: { cup: 240 }
    package: { size: 32 fl oz, price: 4.29, source: estimate, date: 2026-11 }
  miso-broth:
    aliases: [miso ramen broth]
    replaces: making the broth
    allergens: [fish, wheat, soy]
    grams: { cup: 240 }
    package: { size: 32 fl oz, price: 4.29, source: estimate, date: 2026-11 }
  tonkotsu-broth:
    aliases: [tonkotsu ramen broth]
    replaces: simmering the broth
    allergens: [milk, wheat, soy, sesame]
    grams: { cup: 240 }
    package: { size: 32 fl oz, price: 5.49, source: estimate, date: 2026-11 }
  velveeta:
    name: processed cheese loaf
    aliases: [Velveeta cheese]
    replaces: making the cheese sauce
    allergens: [milk]
    grams: { cup: 230 }
    package: { size: 16 oz, price: 5.49, source: estimate, date: 2026-11 }
