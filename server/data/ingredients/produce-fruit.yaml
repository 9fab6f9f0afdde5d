defaults: { category: produce }
ingredients:
  avocado:
    aliases: [Hass avocado]
    grams: { each: 200, cup: 230, slice: 20 }
    package: { size: 1 each, price: 1.07, source: usda, date: '2023' }
  lime:
    aliases: [lime wedge]
    grams: { each: 80, slice: 8 }
    package: { size: 1 each, price: 0.35, source: estimate, date: 2026-11 }
  lime-juice:
    aliases: [juice of lime]
    grams: { cup: 242 }
    package: { size: 2 tbsp, price: 0.35, source: estimate, date: 2026-11 }
  lemon:
    aliases: [lemon wedge]
    grams: { each: 125, slice: 12 }
    package: { size: 1 each, price: 0.57, source: bls, date: 2026-11 }
  lemon-juice:
    aliases: [juice of lemon]
    grams: { cup: 244 }
    package: { size: 3 tbsp, price: 0.57, source: estimate, date: 2026-11 }
  orange:
    aliases: [navel orange]
    grams: { each: 240, slice: 25 }
    package: { size: 1 each, price: 0.83, source: bls, date: 2026-09 }
  apple:
    aliases: [Granny Smith apple, Fuji apple, green apple]
    grams: { each: 200, cup: 135, slice: 15 }
    package: { size: 1 each, price: 0.88, source: usda, date: '2023' }
  asian-pear:
    name: Asian pear
    aliases: [Korean pear]
    grams: { each: 275, cup: 180 }
    package: { size: 1 each, price: 1.99, source: estimate, date: 2026-11 }
  pear:
    aliases: [Bosc pear, Bartlett pear]
    grams: { each: 190, cup: 160 }
    package: { size: 1 each, price: 0.86, source: usda, date: '2023' }
  banana:
    grams: { each: 185, cup: 235 }
    package: { size: 1 each, price: 0.27, source: bls, date: 2026-11 }
  plantain:
    aliases: [green plantain]
    grams: { each: 275, cup: 230 }
    package: { size: 1 each, price: 0.75, source: estimate, date: 2026-11 }
  mango:
    grams: { each: 473, cup: 232 }
    package: { size: 1 each, price: 1.62, source: usda, date: '2023' }
  pineapple:
    name: fresh pineapple
    grams: { each: 1800, cup: 325, slice: 160 }
    package: { size: 1 each, price: 2.83, source: usda, date: '2023' }
  strawberries:
    grams: { each: 18, cup: 170 }
    package: { size: 1 lb, price: 3.77, source: bls, date: 2026-11 }
  blueberries:
    grams: { cup: 148 }
    package: { size: 6 oz, price: 2.06, source: usda, date: '2023' }
  grapes:
    aliases: [red grapes, green grapes]
    grams: { cup: 158, each: 5 }
    package: { size: 2 lb, price: 4.8, source: usda, date: '2023' }
  peach:
    grams: { each: 160, cup: 160 }
    package: { size: 1 each, price: 0.93, source: usda, date: '2023' }
