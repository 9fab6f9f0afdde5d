defaults: { category: tofu }
ingredients:
  firm-tofu:
    aliases: [tofu, bean curd]
    allergens: [soy]
    grams: { cup: 250, each: 397 }
    package: { size: 14 oz, price: 2.49, source: estimate, date: 2026-11 }
  extra-firm-tofu:
    name: extra-firm tofu
    allergens: [soy]
    grams: { cup: 250, each: 397 }
    package: { size: 14 oz, price: 2.59, source: estimate, date: 2026-11 }
  silken-tofu:
    aliases: [soft tofu]
    allergens: [soy]
    grams: { cup: 250, each: 454 }
    package: { size: 16 oz, price: 2.59, source: estimate, date: 2026-11 }
  tempeh:
    allergens: [soy]
    grams: { cup: 166 }
    package: { size: 8 oz, price: 3.49, source: estimate, date: 2026-11 }
