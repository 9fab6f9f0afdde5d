defaults: { category: mix }
ingredients:
  taco-seasoning:
    aliases: [taco seasoning mix]
    replaces: mixing the spices
    allergens: [milk, wheat, soy]
    grams: { cup: 145, each: 28 }
    package: { size: 1 oz, price: 1.06, source: shelf, date: 2026-10 }
  fajita-seasoning:
    aliases: [fajita seasoning mix]
    replaces: mixing the spices
    allergens: [milk, wheat, soy]
    grams: { cup: 145, each: 32 }
    package: { size: 1.12 oz, price: 1.19, source: estimate, date: 2026-11 }
  chili-seasoning:
    aliases: [chili seasoning mix]
    replaces: mixing the spices
    allergens: [wheat, soy]
    grams: { cup: 108, each: 35 }
    package: { size: 1.25 oz, price: 1.8, source: shelf, date: 2026-10 }
  carne-asada-seasoning:
    replaces: mixing the spices
    allergens: [soy]
    grams: { cup: 190 }
    package: { size: 4.5 oz, price: 2.99, source: estimate, date: 2026-11 }
  guacamole-seasoning:
    aliases: [guacamole mix, guacamole seasoning mix]
    replaces: mixing the spices
    allergens: [milk]
    grams: { cup: 150, each: 28 }
    package: { size: 1 oz, price: 1.29, source: estimate, date: 2026-11 }
  adobo-seasoning:
    aliases: [sazón]
    replaces: mixing the spices
    grams: { cup: 260 }
    package: { size: 8 oz, price: 2.49, source: estimate, date: 2026-11 }
  ranch-seasoning:
    aliases: [ranch seasoning mix, ranch dressing mix]
    replaces: mixing the spices
    allergens: [milk, soy]
    grams: { cup: 150, each: 28 }
    package: { size: 1 oz, price: 2.04, source: estimate, date: 2026-11 }
  cajun-seasoning:
    name: Cajun seasoning
    aliases: [Creole seasoning, blackening seasoning, blackened seasoning]
    replaces: mixing the spices
    grams: { cup: 160 }
    package: { size: 3.25 oz, price: 4.55, source: shelf, date: 2026-10 }
  lemon-pepper-seasoning:
    aliases: [lemon pepper]
    replaces: mixing the spices
    grams: { cup: 160 }
    package: { size: 3.5 oz, price: 2.57, source: shelf, date: 2026-10 }
  steak-seasoning:
    aliases: [burger seasoning, Montreal steak seasoning]
    replaces: mixing the spices
    grams: { cup: 160 }
    package: { size: 3.4 oz, price: 3.59, source: shelf, date: 2026-09 }
  bbq-rub:
    name: barbecue rub
    aliases: [barbecue seasoning, rib rub, dry rub]
    replaces: mixing the spices
    grams: { cup: 160 }
    package: { size: 4.5 oz, price: 3.29, source: estimate, date: 2026-11 }
  greek-seasoning:
    name: Greek seasoning
    aliases: [gyro seasoning]
    replaces: mixing the spices
    grams: { cup: 150 }
    package: { size: 3.25 oz, price: 3.29, source: estimate, date: 2026-11 }
  shawarma-seasoning:
    aliases: [shawarma spice blend, shawarma spice]
    replaces: mixing the spices
    grams: { cup: 115 }
    package: { size: 2 oz, price: 3.99, source: estimate, date: 2026-11 }
  kebab-seasoning:
    aliases: [kofta seasoning, kabob seasoning]
    replaces: mixing the spices
    grams: { cup: 120 }
    package: { size: 1.76 oz, price: 2.29, source: estimate, date: 2026-11 }
  tandoori-masala:
    name: tandoori spice mix
    aliases: [tandoori seasoning, tikka seasoning]
    replaces: mixing the spices
    grams: { cup: 120 }
    package: { size: 3.5 oz, price: 2.79, source: estimate, date: 2026-11 }
  biryani-masala:
    name: biryani spice mix
    aliases: [biryani seasoning]
    replaces: mixing the spices
    grams: { cup: 120 }
    package: { size: 1.76 oz, price: 1.99, source: estimate, date: 2026-11 }
  chana-masala-mix:
    name: chana masala spice mix
    aliases: [chana masala powder, chole masala]
    replaces: mixing the spices
    allergens: [wheat]
    grams: { cup: 120 }
    package: { size: 3.5 oz, price: 2.79, source: estimate, date: 2026-11 }
  fried-rice-seasoning:
    aliases: [fried rice seasoning mix]
    replaces: making the sauce
    allergens: [wheat, soy]
    grams: { cup: 150, each: 28 }
    package: { size: 1 oz, price: 1.39, source: estimate, date: 2026-11 }
  brown-gravy-mix:
    aliases: [gravy mix]
    replaces: making the gravy
    allergens: [milk, wheat, soy]
    grams: { cup: 135, each: 25 }
    package: { size: 0.87 oz, price: 0.62, source: shelf, date: 2026-09 }
  country-gravy-mix:
    aliases: [white gravy mix]
    replaces: making the gravy
    allergens: [milk, wheat, soy]
    grams: { cup: 135, each: 75 }
    package: { size: 2.64 oz, price: 1.49, source: estimate, date: 2026-11 }
  onion-soup-mix:
    replaces: mixing the spices
    allergens: [wheat, soy]
    grams: { cup: 130, each: 28 }
    package: { size: 2 oz, price: 1.59, source: estimate, date: 2026-11 }
  hot-and-sour-soup-mix:
    replaces: making the broth
    allergens: [egg, fish, wheat, soy, sesame]
    grams: { cup: 140, each: 42 }
    package: { size: 1.48 oz, price: 1.99, source: estimate, date: 2026-11 }
  egg-drop-soup-mix:
    aliases: [egg flower soup mix]
    replaces: making the broth
    allergens: [milk, egg, wheat, soy]
    grams: { cup: 140, each: 31 }
    package: { size: 1.1 oz, price: 1.79, source: estimate, date: 2026-11 }
  instant-miso-soup:
    aliases: [miso soup mix]
    replaces: making the broth
    allergens: [fish, wheat, soy]
    grams: { cup: 140, each: 10 }
    package: { size: 3 each, price: 2.99, source: estimate, date: 2026-11 }
  dashi-powder:
    name: instant dashi powder
    aliases: [dashi, instant dashi, hondashi, dashi granules]
    replaces: making the dashi
    allergens: [milk, fish]
    grams: { cup: 150 }
    package: { size: 2.1 oz, price: 4.49, source: estimate, date: 2026-11 }
  japanese-curry-roux:
    name: Japanese curry roux
    aliases: [curry roux, golden curry, curry roux cubes]
    replaces: making the curry roux
    allergens: [milk, peanuts, wheat, soy, sesame]
    grams: { each: 18, cup: 240 }
    package: { size: 3.2 oz, price: 3.49, source: estimate, date: 2026-11 }
  pho-soup-base:
    aliases: [pho bouillon, pho seasoning, pho concentrate]
    replaces: simmering the broth
    allergens: [fish, wheat, soy]
    grams: { cup: 220, each: 19 }
    package: { size: 2.64 oz, price: 1.99, source: estimate, date: 2026-11 }
  pancake-mix:
    aliases:
      [pancake and waffle mix, waffle mix, buttermilk pancake mix, complete pancake mix, Belgian waffle mix]
    replaces: mixing the batter
    allergens: [milk, egg, wheat, soy]
    grams: { cup: 130 }
    package: { size: 32 oz, price: 3.54, source: shelf, date: 2026-09 }
  biscuit-mix:
    aliases: [baking mix, Bisquick]
    replaces: making the dough
    allergens: [milk, wheat, soy]
    grams: { cup: 120 }
    package: { size: 40 oz, price: 4.99, source: shelf, date: 2026-09 }
  cornbread-mix:
    aliases: [corn muffin mix]
    replaces: mixing the batter
    allergens: [milk, wheat, soy]
    grams: { cup: 150 }
    package: { size: 8.5 oz, price: 0.94, source: shelf, date: 2026-09 }
  tempura-mix:
    name: tempura batter mix
    aliases: [tempura flour]
    replaces: mixing the batter
    allergens: [egg, wheat]
    grams: { cup: 125 }
    package: { size: 10 oz, price: 2.99, source: estimate, date: 2026-11 }
  fish-fry-mix:
    name: seasoned fish fry mix
    aliases: [seafood breading mix, fish fry]
    replaces: making the breading
    allergens: [wheat, soy]
    grams: { cup: 140 }
    package: { size: 10 oz, price: 2.19, source: estimate, date: 2026-11 }
  chicken-fry-mix:
    name: seasoned chicken coating mix
    aliases: [fried chicken mix, seasoned coating mix, chicken breading mix, seasoned flour]
    replaces: making the breading
    allergens: [milk, egg, wheat, soy]
    grams: { cup: 130 }
    package: { size: 9 oz, price: 2.19, source: estimate, date: 2026-11 }
  beer-batter-mix:
    aliases: [batter mix, fish and chips batter mix]
    replaces: mixing the batter
    allergens: [milk, egg, wheat]
    grams: { cup: 130 }
    package: { size: 10 oz, price: 2.49, source: estimate, date: 2026-11 }
  falafel-mix:
    replaces: soaking and grinding the chickpeas
    allergens: [wheat, soy, sesame]
    grams: { cup: 140 }
    package: { size: 6.3 oz, price: 3.49, source: estimate, date: 2026-11 }
  dirty-rice-mix:
    replaces: seasoning the rice
    allergens: [milk, wheat, soy]
    grams: { cup: 180 }
    package: { size: 8 oz, price: 2.29, source: estimate, date: 2026-11 }
  mexican-rice-mix:
    name: Mexican rice mix
    aliases: [Spanish rice mix]
    replaces: seasoning the rice
    allergens: [milk, wheat, soy]
    grams: { cup: 180 }
    package: { size: 6.8 oz, price: 1.59, source: estimate, date: 2026-11 }
  boxed-mac-and-cheese:
    aliases: [macaroni and cheese, mac and cheese, shells and cheese]
    replaces: making the cheese sauce
    allergens: [milk, wheat]
    grams: { cup: 110, each: 206 }
    package: { size: 7.25 oz, price: 0.87, source: shelf, date: 2026-09 }
  instant-mashed-potatoes:
    aliases: [potato flakes, instant potato flakes]
    replaces: boiling and mashing the potatoes
    allergens: [milk, soy]
    grams: { cup: 65 }
    package: { size: 13.75 oz, price: 2.08, source: shelf, date: 2026-09 }
  instant-ramen:
    aliases: [instant ramen noodles, instant noodles]
    replaces: making the broth
    allergens: [milk, egg, wheat, soy, sesame]
    grams: { each: 85 }
    package: { size: 1 each, price: 0.54, source: shelf, date: 2026-09 }
  pizza-crust-mix:
    aliases: [pizza dough mix]
    replaces: making the dough
    allergens: [milk, wheat, soy]
    grams: { cup: 130 }
    package: { size: 6.5 oz, price: 1.19, source: estimate, date: 2026-11 }
