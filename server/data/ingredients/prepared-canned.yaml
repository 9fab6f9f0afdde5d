defaults: { category: prepared }
ingredients:
  refried-beans:
    name: canned refried beans
    aliases: [refried pinto beans, refried black beans]
    replaces: cooking and mashing the beans
    allergens: [soy]
    grams: { cup: 250 }
    package: { size: 16 oz, price: 1.82, source: shelf, date: 2026-10 }
  seasoned-black-beans:
    name: canned seasoned black beans
    replaces: seasoning the beans
    allergens: [soy]
    grams: { cup: 255 }
    package: { size: 15 oz, price: 1.79, source: shelf, date: 2026-09 }
  chili-beans:
    name: canned chili beans
    aliases: [ranch-style beans]
    replaces: simmering the beans
    allergens: [soy]
    grams: { cup: 255 }
    package: { size: 15.5 oz, price: 1.17, source: shelf, date: 2026-10 }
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
    package: { size: 28 oz, price: 2.99, source: shelf, date: 2026-10 }
  canned-chili:
    aliases: [chili with beans, chili con carne]
    replaces: making the chili
    allergens: [wheat, soy]
    grams: { cup: 250 }
    package: { size: 15 oz, price: 2.85, source: shelf, date: 2026-10 }
  cream-of-mushroom-soup:
    name: condensed cream of mushroom soup
    replaces: making the sauce
    allergens: [milk, wheat, soy]
    grams: { cup: 250 }
    package: { size: 10.5 oz, price: 1.38, source: shelf, date: 2026-09 }
  cream-of-chicken-soup:
    name: condensed cream of chicken soup
    replaces: making the sauce
    allergens: [milk, wheat, soy]
    grams: { cup: 250 }
    package: { size: 10.5 oz, price: 1.38, source: shelf, date: 2026-10 }
  tomato-soup:
    name: condensed tomato soup
    replaces: making the soup
    allergens: [milk, wheat]
    grams: { cup: 250 }
    package: { size: 10.75 oz, price: 1.6, source: shelf, date: 2026-09 }
  pho-broth:
    aliases: [beef pho broth, chicken pho broth]
    replaces: simmering the broth
    allergens: [fish, wheat, soy]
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
    allergens: [milk, fish, wheat, soy, sesame]
    grams: { cup: 240 }
    package: { size: 32 fl oz, price: 5.49, source: estimate, date: 2026-11 }
  velveeta:
    name: processed cheese loaf
    aliases: [Velveeta cheese]
    replaces: making the cheese sauce
    allergens: [milk]
    grams: { cup: 230 }
    package: { size: 16 oz, price: 4.04, source: shelf, date: 2026-09 }
