defaults: { category: nut }
ingredients:
  peanuts:
    name: roasted peanuts
    aliases: [dry-roasted peanuts]
    allergens: [peanuts]
    grams: { cup: 146 }
    package: { size: 16 oz, price: 2.93, source: shelf, date: 2026-09 }
  cashews:
    aliases: [cashew nuts]
    allergens: [tree_nuts]
    grams: { cup: 137, each: 1.6 }
    package: { size: 8 oz, price: 5.29, source: estimate, date: 2026-11 }
  almonds:
    name: sliced almonds
    aliases: [slivered almonds, blanched almonds]
    allergens: [tree_nuts]
    grams: { cup: 95 }
    package: { size: 6 oz, price: 3.23, source: shelf, date: 2026-09 }
  walnuts:
    aliases: [walnut halves]
    allergens: [tree_nuts]
    grams: { cup: 117 }
    package: { size: 8 oz, price: 4.47, source: shelf, date: 2026-10 }
  pecans:
    aliases: [pecan halves]
    allergens: [tree_nuts]
    grams: { cup: 109 }
    package: { size: 8 oz, price: 6.29, source: estimate, date: 2026-11 }
  pine-nuts:
    allergens: [tree_nuts]
    grams: { cup: 135 }
    package: { size: 2.25 oz, price: 4.49, source: estimate, date: 2026-11 }
  pistachios:
    allergens: [tree_nuts]
    grams: { cup: 123 }
    package: { size: 6 oz, price: 6.83, source: shelf, date: 2026-09 }
  sesame-seeds:
    aliases: [white sesame seeds, black sesame seeds, sesame]
    group: spice
    allergens: [sesame]
    grams: { cup: 144 }
    package: { size: 4 oz, price: 3.29, source: estimate, date: 2026-11 }
  pumpkin-seeds:
    aliases: [pepitas]
    grams: { cup: 129 }
    package: { size: 8 oz, price: 3.85, source: shelf, date: 2026-09 }
  peanut-butter:
    aliases: [creamy peanut butter, smooth peanut butter, crunchy peanut butter]
    allergens: [peanuts]
    grams: { cup: 258 }
    package: { size: 16 oz, price: 3.44, source: shelf, date: 2026-09 }
  tahini:
    aliases: [sesame paste, tahini paste]
    allergens: [sesame]
    grams: { cup: 240 }
    package: { size: 16 oz, price: 6.49, source: estimate, date: 2026-11 }
