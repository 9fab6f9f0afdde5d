defaults: { category: dairy }
ingredients:
  egg:
    allergens: [egg]
    grams: { each: 50, cup: 243 }
    package: { size: 12 each, price: 2.34, source: bls, date: 2026-11 }
