defaults: { category: dried }
ingredients:
  nori:
    aliases: [nori sheet, seaweed sheet, sushi nori, nori seaweed, roasted seaweed]
    grams: { sheet: 2.6, each: 2.6, cup: 16 }
    package: { size: 10 sheet, price: 3.29, source: estimate, date: 2026-11 }
  wakame:
    name: dried wakame
    aliases: [wakame seaweed]
    grams: { cup: 40 }
    package: { size: 2 oz, price: 4.49, source: estimate, date: 2026-11 }
  kombu:
    aliases: [kelp]
    grams: { each: 8, sheet: 8 }
    package: { size: 2 oz, price: 5.49, source: estimate, date: 2026-11 }
  bonito-flakes:
    aliases: [katsuobushi]
    allergens: [fish]
    grams: { cup: 12 }
    package: { size: 1 oz, price: 4.99, source: estimate, date: 2026-11 }
  dried-shiitake:
    name: dried shiitake mushrooms
    grams: { each: 3.5, cup: 35 }
    package: { size: 1 oz, price: 3.79, source: estimate, date: 2026-11 }
  wood-ear-mushrooms:
    name: dried wood ear mushrooms
    aliases: [black fungus]
    grams: { each: 4.5, cup: 28 }
    package: { size: 2.5 oz, price: 3.49, source: estimate, date: 2026-11 }
  dried-shrimp:
    allergens: [shellfish]
    grams: { cup: 90 }
    package: { size: 3 oz, price: 4.99, source: estimate, date: 2026-11 }
  guajillo-chile:
    name: dried guajillo chile
    aliases: [guajillo, guajillo pepper]
    grams: { each: 6, cup: 37 }
    package: { size: 4 oz, price: 3.29, source: estimate, date: 2026-11 }
  ancho-chile:
    name: dried ancho chile
    aliases: [ancho, ancho pepper]
    grams: { each: 16, cup: 37 }
    package: { size: 4 oz, price: 3.69, source: estimate, date: 2026-11 }
  dried-red-chile:
    aliases:
      [
        chile de árbol,
        árbol chile,
        dried chile,
        dried Chinese chile,
        dried Thai chile,
        dried red chile pepper,
        dried Kashmiri chile,
      ]
    grams: { each: 0.5, cup: 37 }
    package: { size: 3 oz, price: 2.79, source: estimate, date: 2026-11 }
  raisins:
    aliases: [golden raisins]
    grams: { cup: 150 }
    package: { size: 12 oz, price: 3.47, source: usda, date: '2023' }
  dried-cranberries:
    grams: { cup: 160 }
    package: { size: 6 oz, price: 2.11, source: usda, date: '2023' }
  dates:
    aliases: [Medjool dates]
    grams: { cup: 150, each: 26 }
    package: { size: 8 oz, price: 3.14, source: usda, date: '2023' }
  shredded-coconut:
    aliases: [coconut flakes, desiccated coconut]
    grams: { cup: 85 }
    package: { size: 7 oz, price: 2.69, source: estimate, date: 2026-11 }
  sun-dried-tomatoes:
    name: sun-dried tomatoes
    grams: { cup: 55, each: 2 }
    package: { size: 3 oz, price: 3.49, source: estimate, date: 2026-11 }
