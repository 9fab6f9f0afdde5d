defaults: { category: oil }
ingredients:
  vegetable-oil:
    aliases:
      [oil, canola oil, neutral oil, cooking oil, frying oil, corn oil, sunflower oil, neutral cooking oil]
    group: pantry
    allergens: [soy]
    grams: { cup: 218 }
    package: { size: 48 fl oz, price: 4.99, source: shelf, date: 2026-10 }
  olive-oil:
    aliases: [extra-virgin olive oil, EVOO]
    group: pantry
    grams: { cup: 216 }
    package: { size: 16.9 fl oz, price: 8.42, source: shelf, date: 2026-10 }
  sesame-oil:
    name: toasted sesame oil
    allergens: [sesame]
    grams: { cup: 218 }
    package: { size: 5 fl oz, price: 3.59, source: shelf, date: 2026-09 }
  peanut-oil:
    allergens: [peanuts]
    grams: { cup: 216 }
    package: { size: 24 fl oz, price: 5.49, source: estimate, date: 2026-11 }
  coconut-oil:
    grams: { cup: 218 }
    package: { size: 14 fl oz, price: 5.49, source: estimate, date: 2026-11 }
  avocado-oil:
    grams: { cup: 218 }
    package: { size: 16.9 fl oz, price: 11.86, source: shelf, date: 2026-08 }
  cooking-spray:
    aliases: [nonstick spray, nonstick cooking spray]
    group: pantry
    allergens: [soy]
    grams: { cup: 218 }
    package: { size: 8 oz, price: 3.51, source: shelf, date: 2026-10 }
  lard:
    aliases: [manteca, pork fat]
    grams: { cup: 205 }
    package: { size: 1 lb, price: 3.19, source: estimate, date: 2026-11 }
  shortening:
    name: vegetable shortening
    allergens: [soy]
    grams: { cup: 205 }
    package: { size: 1 lb, price: 3.99, source: estimate, date: 2026-11 }
