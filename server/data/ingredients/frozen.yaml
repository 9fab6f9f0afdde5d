defaults: { category: frozen }
ingredients:
  frozen-peas:
    aliases: [peas, green peas, sweet peas]
    grams: { cup: 134 }
    package: { size: 12 oz, price: 1.7, source: estimate, date: 2026-11 }
  frozen-peas-and-carrots:
    aliases: [peas and carrots]
    grams: { cup: 140 }
    package: { size: 12 oz, price: 1.6, source: estimate, date: 2026-11 }
  frozen-corn:
    aliases: [corn, corn kernels, sweet corn]
    grams: { cup: 140 }
    package: { size: 12 oz, price: 1.5, source: estimate, date: 2026-11 }
  frozen-mixed-vegetables:
    aliases: [mixed vegetables]
    grams: { cup: 140 }
    package: { size: 12 oz, price: 1.5, source: estimate, date: 2026-11 }
  frozen-spinach:
    name: frozen chopped spinach
    grams: { cup: 160 }
    package: { size: 12 oz, price: 1.9, source: estimate, date: 2026-11 }
  frozen-broccoli:
    name: frozen broccoli florets
    grams: { cup: 95 }
    package: { size: 12 oz, price: 2, source: estimate, date: 2026-11 }
  frozen-green-beans:
    grams: { cup: 120 }
    package: { size: 12 oz, price: 1.7, source: estimate, date: 2026-11 }
  frozen-okra:
    name: frozen sliced okra
    grams: { cup: 120 }
    package: { size: 12 oz, price: 2.1, source: estimate, date: 2026-11 }
  edamame:
    name: frozen shelled edamame
    allergens: [soy]
    grams: { cup: 155 }
    package: { size: 12 oz, price: 2.69, source: estimate, date: 2026-11 }
