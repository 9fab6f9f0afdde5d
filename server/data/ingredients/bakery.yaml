defaults: { category: bakery }
ingredients:
  hamburger-bun:
    aliases: [burger bun, bun, sandwich bun, sesame seed bun, potato bun, potato roll]
    allergens: [milk, wheat, soy, sesame]
    grams: { each: 50 }
    package: { size: 8 each, price: 3.05, source: shelf, date: 2026-09 }
  brioche-bun:
    aliases: [brioche hamburger bun, brioche burger bun]
    allergens: [milk, egg, wheat, soy, sesame]
    grams: { each: 65 }
    package: { size: 4 each, price: 3.72, source: shelf, date: 2026-10 }
  hot-dog-bun:
    aliases: [hot dog roll]
    allergens: [milk, wheat, soy, sesame]
    grams: { each: 43 }
    package: { size: 8 each, price: 2.81, source: shelf, date: 2026-09 }
  hoagie-roll:
    aliases: [sub roll, hero roll, Italian roll, sandwich roll, French roll]
    allergens: [milk, wheat, soy, sesame]
    grams: { each: 80 }
    package: { size: 6 each, price: 3.99, source: estimate, date: 2026-11 }
  bolillo:
    name: bolillo roll
    aliases: [telera, telera roll, banh mi roll]
    allergens: [wheat, soy]
    grams: { each: 95 }
    package: { size: 1 each, price: 0.69, source: estimate, date: 2026-11 }
  dinner-roll:
    aliases: [slider bun, slider roll]
    allergens: [milk, egg, wheat, soy, sesame]
    grams: { each: 32 }
    package: { size: 12 each, price: 2.98, source: shelf, date: 2026-09 }
  white-bread:
    name: white sandwich bread
    aliases: [bread, sandwich bread]
    allergens: [milk, wheat, soy, sesame]
    grams: { slice: 28, cup: 45 }
    package: { size: 20 oz, price: 2.3, source: bls, date: 2026-11 }
  whole-wheat-bread:
    aliases: [wheat bread]
    allergens: [milk, wheat, soy, sesame]
    grams: { slice: 30, cup: 45 }
    package: { size: 20 oz, price: 3.42, source: bls, date: 2026-05 }
  sourdough-bread:
    aliases: [sourdough]
    allergens: [wheat]
    grams: { slice: 48, cup: 45 }
    package: { size: 24 oz, price: 4.79, source: estimate, date: 2026-11 }
  rye-bread:
    allergens: [wheat, soy, sesame]
    grams: { slice: 32 }
    package: { size: 1 lb, price: 4.32, source: shelf, date: 2026-10 }
  brioche-bread:
    aliases: [brioche, challah, brioche loaf, challah bread]
    allergens: [milk, egg, wheat, soy]
    grams: { slice: 42, cup: 45 }
    package: { size: 1 lb, price: 4.09, source: shelf, date: 2026-10 }
  texas-toast:
    name: Texas toast bread
    allergens: [milk, wheat, soy]
    grams: { slice: 40 }
    package: { size: 20 oz, price: 2.99, source: estimate, date: 2026-11 }
  french-bread:
    name: French bread
    aliases: [Italian bread, French loaf, Italian loaf, crusty bread]
    allergens: [wheat, soy, sesame]
    grams: { each: 400, slice: 32, cup: 45 }
    package: { size: 1 each, price: 2.4, source: shelf, date: 2026-10 }
  baguette:
    aliases: [French baguette]
    allergens: [wheat]
    grams: { each: 300, slice: 18, cup: 45 }
    package: { size: 1 each, price: 2.49, source: estimate, date: 2026-11 }
  ciabatta:
    name: ciabatta roll
    aliases: [ciabatta bread]
    allergens: [wheat]
    grams: { each: 85 }
    package: { size: 4 each, price: 3.99, source: estimate, date: 2026-11 }
  english-muffin:
    name: English muffin
    allergens: [milk, wheat, soy]
    grams: { each: 57 }
    package: { size: 6 each, price: 3.67, source: shelf, date: 2026-10 }
  bagel:
    allergens: [wheat, soy, sesame]
    grams: { each: 95 }
    package: { size: 6 each, price: 3.04, source: shelf, date: 2026-10 }
  pita:
    aliases: [pita bread, Greek pita, pita pocket, pita round, flatbread]
    allergens: [wheat, soy, sesame]
    grams: { each: 64 }
    package: { size: 6 each, price: 3.29, source: estimate, date: 2026-11 }
  flour-tortilla:
    aliases: [tortilla, soft taco tortilla]
    allergens: [wheat, soy]
    grams: { each: 45 }
    package: { size: 10 each, price: 2.5, source: shelf, date: 2026-10 }
  small-flour-tortilla:
    aliases: [fajita tortilla, fajita-size flour tortilla, taco-size flour tortilla]
    allergens: [wheat, soy]
    grams: { each: 30 }
    package: { size: 20 each, price: 2.45, source: shelf, date: 2026-10 }
  large-flour-tortilla:
    aliases: [burrito tortilla, burrito-size flour tortilla, large tortilla]
    allergens: [wheat, soy]
    grams: { each: 71 }
    package: { size: 8 each, price: 2.25, source: shelf, date: 2026-10 }
  corn-tortilla:
    aliases: [white corn tortilla, yellow corn tortilla, street taco tortilla]
    grams: { each: 24 }
    package: { size: 30 each, price: 2.69, source: estimate, date: 2026-11 }
  wonton-wrapper:
    aliases: [wonton skin]
    allergens: [egg, wheat]
    grams: { each: 7, sheet: 7 }
    package: { size: 48 each, price: 3.29, source: estimate, date: 2026-11 }
  dumpling-wrapper:
    aliases: [gyoza wrapper, potsticker wrapper, round dumpling wrapper]
    allergens: [egg, wheat]
    grams: { each: 7.5, sheet: 7.5 }
    package: { size: 40 each, price: 3.29, source: estimate, date: 2026-11 }
  egg-roll-wrapper:
    allergens: [egg, wheat]
    grams: { each: 32, sheet: 32 }
    package: { size: 20 each, price: 3.29, source: estimate, date: 2026-11 }
  spring-roll-wrapper:
    aliases: [spring roll pastry, lumpia wrapper]
    allergens: [milk, wheat]
    grams: { each: 13, sheet: 13 }
    package: { size: 25 each, price: 3.29, source: estimate, date: 2026-11 }
  rice-paper:
    name: rice paper wrapper
    aliases: [rice paper sheet, banh trang]
    grams: { each: 10, sheet: 10 }
    package: { size: 34 each, price: 3.49, source: estimate, date: 2026-11 }
  panko:
    aliases: [panko breadcrumbs, Japanese breadcrumbs]
    allergens: [wheat, soy]
    grams: { cup: 60 }
    package: { size: 8 oz, price: 2.26, source: shelf, date: 2026-09 }
  breadcrumbs:
    aliases: [dry breadcrumbs, dried breadcrumbs]
    allergens: [milk, wheat, soy, sesame]
    grams: { cup: 110 }
    package: { size: 15 oz, price: 2.52, source: shelf, date: 2026-09 }
  italian-breadcrumbs:
    name: Italian breadcrumbs
    aliases: [seasoned breadcrumbs, Italian seasoned breadcrumbs]
    replaces: seasoning the breadcrumbs
    allergens: [milk, wheat, soy, sesame]
    grams: { cup: 115 }
    package: { size: 15 oz, price: 2, source: shelf, date: 2026-09 }
  saltines:
    name: saltine crackers
    allergens: [wheat, soy]
    grams: { each: 3, cup: 70 }
    package: { size: 1 lb, price: 3.88, source: shelf, date: 2026-10 }
  cornflakes:
    grams: { cup: 28 }
    package: { size: 18 oz, price: 3.49, source: estimate, date: 2026-11 }
