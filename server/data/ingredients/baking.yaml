defaults: { category: baking }
ingredients:
  flour:
    name: all-purpose flour
    aliases: [white flour, unbleached all-purpose flour]
    group: pantry
    allergens: [wheat]
    grams: { cup: 125 }
    package: { size: 5 lb, price: 2.73, source: bls, date: 2026-11 }
  bread-flour:
    allergens: [wheat]
    grams: { cup: 127 }
    package: { size: 5 lb, price: 6.45, source: shelf, date: 2026-10 }
  whole-wheat-flour:
    aliases: [atta]
    allergens: [wheat]
    grams: { cup: 120 }
    package: { size: 5 lb, price: 4.99, source: estimate, date: 2026-11 }
  rice-flour:
    aliases: [white rice flour]
    grams: { cup: 158 }
    package: { size: 1 lb, price: 2.79, source: estimate, date: 2026-11 }
  chickpea-flour:
    aliases: [besan, gram flour]
    grams: { cup: 92 }
    package: { size: 1 lb, price: 3.49, source: estimate, date: 2026-11 }
  masa-harina:
    aliases: [corn masa flour]
    grams: { cup: 114 }
    package: { size: 4 lb, price: 4.29, source: estimate, date: 2026-11 }
  cornmeal:
    aliases: [yellow cornmeal]
    grams: { cup: 145 }
    package: { size: 24 oz, price: 2.39, source: estimate, date: 2026-11 }
  cornstarch:
    group: pantry
    grams: { cup: 128 }
    package: { size: 16 oz, price: 2.19, source: shelf, date: 2026-10 }
  potato-starch:
    grams: { cup: 160 }
    package: { size: 12 oz, price: 3.69, source: estimate, date: 2026-11 }
  tapioca-starch:
    aliases: [tapioca flour]
    grams: { cup: 120 }
    package: { size: 1 lb, price: 3.49, source: estimate, date: 2026-11 }
  sugar:
    aliases: [granulated sugar, white sugar, granulated white sugar, cane sugar, caster sugar]
    group: pantry
    grams: { cup: 200 }
    package: { size: 4 lb, price: 4.02, source: bls, date: 2026-11 }
  brown-sugar:
    aliases: [dark brown sugar]
    group: pantry
    grams: { cup: 215 }
    package: { size: 2 lb, price: 3.09, source: shelf, date: 2026-10 }
  powdered-sugar:
    aliases: [confectioners' sugar, icing sugar]
    grams: { cup: 120 }
    package: { size: 2 lb, price: 2.14, source: shelf, date: 2026-10 }
  palm-sugar:
    aliases: [coconut sugar, jaggery]
    grams: { cup: 190 }
    package: { size: 1 lb, price: 4.29, source: estimate, date: 2026-11 }
  baking-powder:
    group: pantry
    grams: { cup: 220 }
    package: { size: 8.1 oz, price: 2.18, source: shelf, date: 2026-10 }
  baking-soda:
    group: pantry
    grams: { cup: 220 }
    package: { size: 1 lb, price: 1.03, source: estimate, date: 2026-11 }
  instant-yeast:
    aliases: [yeast, rapid-rise yeast, fast-acting yeast]
    grams: { cup: 150, each: 7 }
    package: { size: 0.75 oz, price: 1.89, source: estimate, date: 2026-11 }
  active-dry-yeast:
    grams: { cup: 150, each: 7 }
    package: { size: 0.75 oz, price: 1.79, source: estimate, date: 2026-11 }
  vanilla-extract:
    aliases: [vanilla]
    group: pantry
    grams: { cup: 208 }
    package: { size: 2 fl oz, price: 6.41, source: shelf, date: 2026-10 }
  cocoa-powder:
    aliases: [cocoa]
    grams: { cup: 86 }
    package: { size: 8 oz, price: 6.45, source: shelf, date: 2026-10 }
  chocolate-chips:
    aliases: [semisweet chocolate chips]
    allergens: [milk, soy]
    grams: { cup: 170 }
    package: { size: 12 oz, price: 5.26, source: shelf, date: 2026-10 }
  malted-milk-powder:
    allergens: [milk, wheat, soy]
    grams: { cup: 140 }
    package: { size: 13 oz, price: 4.99, source: estimate, date: 2026-11 }
  nutritional-yeast:
    grams: { cup: 60 }
    package: { size: 4.5 oz, price: 5.49, source: estimate, date: 2026-11 }
