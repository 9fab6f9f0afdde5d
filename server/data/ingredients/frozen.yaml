defaults: { category: frozen }
ingredients:
  frozen-peas:
    aliases: [peas, green peas, sweet peas]
    grams: { cup: 134 }
    package: { size: 12 oz, price: 1.76, source: usda, date: '2023' }
  frozen-peas-and-carrots:
    aliases: [peas and carrots]
    grams: { cup: 140 }
    package: { size: 12 oz, price: 1.65, source: usda, date: '2023' }
  frozen-corn:
    aliases: [corn, corn kernels, sweet corn]
    grams: { cup: 140 }
    package: { size: 12 oz, price: 1.46, source: usda, date: '2023' }
  frozen-mixed-vegetables:
    aliases: [mixed vegetables]
    grams: { cup: 140 }
    package: { size: 12 oz, price: 1.54, source: usda, date: '2023' }
  frozen-spinach:
    name: frozen chopped spinach
    grams: { cup: 160 }
    package: { size: 12 oz, price: 1.98, source: usda, date: '2023' }
  frozen-broccoli:
    name: frozen broccoli florets
    grams: { cup: 95 }
    package: { size: 12 oz, price: 2.06, source: usda, date: '2023' }
  frozen-green-beans:
    grams: { cup: 120 }
    package: { size: 12 oz, price: 1.74, source: usda, date: '2023' }
  frozen-okra:
    name: frozen sliced okra
    grams: { cup: 120 }
    package: { size: 12 oz, price: 2.13, source: usda, date: '2023' }
  edamame:
    name: frozen shelled edamame
    allergens: [soy]
    grams: { cup: 155 }
    package: { size: 12 oz, price: 2.39, source: shelf, date: 2026-10 }
