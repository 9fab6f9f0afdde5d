defaults: { category: cheese }
ingredients:
  cheddar:
    name: cheddar cheese
    aliases: [white cheddar, white cheddar cheese]
    allergens: [milk]
    grams: { cup: 113, slice: 21 }
    package: { size: 8 oz, price: 2.97, source: bls, date: 2026-11 }
  american-cheese:
    name: American cheese
    aliases: [white American cheese, processed cheese]
    allergens: [milk, soy]
    grams: { cup: 113, slice: 21 }
    package: { size: 12 oz, price: 3.54, source: bls, date: 2026-11 }
  mozzarella:
    name: shredded mozzarella
    aliases:
      [
        mozzarella cheese,
        low-moisture mozzarella,
        low-moisture mozzarella cheese,
        part-skim mozzarella,
        whole-milk mozzarella,
      ]
    allergens: [milk]
    grams: { cup: 113, slice: 21 }
    package: { size: 8 oz, price: 2.54, source: shelf, date: 2026-09 }
  fresh-mozzarella:
    aliases: [fresh mozzarella cheese, fresh mozzarella ball]
    allergens: [milk]
    grams: { cup: 150, slice: 28, each: 227 }
    package: { size: 8 oz, price: 3.18, source: shelf, date: 2026-10 }
  string-cheese:
    name: mozzarella string cheese
    aliases: [string cheese stick]
    allergens: [milk]
    grams: { each: 28 }
    package: { size: 12 each, price: 4.47, source: shelf, date: 2026-10 }
  monterey-jack:
    name: Monterey Jack cheese
    aliases: [Jack cheese]
    allergens: [milk]
    grams: { cup: 113, slice: 21 }
    package: { size: 8 oz, price: 1.93, source: shelf, date: 2026-09 }
  pepper-jack:
    name: pepper Jack cheese
    allergens: [milk]
    grams: { cup: 113, slice: 21 }
    package: { size: 8 oz, price: 2.02, source: shelf, date: 2026-09 }
  mexican-cheese-blend:
    name: shredded Mexican cheese
    aliases: [Mexican blend cheese, Colby Jack, Colby Jack cheese, cheddar Jack cheese, shredded cheese]
    allergens: [milk]
    grams: { cup: 113 }
    package: { size: 8 oz, price: 2.43, source: shelf, date: 2026-10 }
  swiss-cheese:
    name: Swiss cheese
    allergens: [milk]
    grams: { cup: 108, slice: 21 }
    package: { size: 8 oz, price: 1.98, source: shelf, date: 2026-09 }
  provolone:
    name: provolone cheese
    allergens: [milk]
    grams: { cup: 113, slice: 21 }
    package: { size: 8 oz, price: 2.99, source: estimate, date: 2026-11 }
  parmesan:
    name: Parmesan
    aliases: [Parmesan cheese, Parmigiano-Reggiano]
    allergens: [milk]
    grams: { cup: 95 }
    package: { size: 6 oz, price: 4.33, source: shelf, date: 2026-10 }
  pecorino:
    name: Pecorino Romano
    aliases: [Romano cheese, pecorino cheese, Pecorino Romano cheese]
    allergens: [milk]
    grams: { cup: 95 }
    package: { size: 6 oz, price: 5.99, source: estimate, date: 2026-11 }
  gruyere:
    name: Gruyère
    aliases: [Gruyère cheese]
    allergens: [milk]
    grams: { cup: 108, slice: 21 }
    package: { size: 6 oz, price: 5.44, source: shelf, date: 2026-09 }
  ricotta:
    aliases: [ricotta cheese, whole-milk ricotta]
    allergens: [milk]
    grams: { cup: 246 }
    package: { size: 15 oz, price: 2.88, source: shelf, date: 2026-10 }
  cottage-cheese:
    allergens: [milk]
    grams: { cup: 226 }
    package: { size: 16 oz, price: 2.96, source: shelf, date: 2026-10 }
  cream-cheese:
    allergens: [milk]
    grams: { cup: 232 }
    package: { size: 8 oz, price: 2.38, source: shelf, date: 2026-10 }
  feta:
    aliases: [feta cheese]
    allergens: [milk]
    grams: { cup: 150 }
    package: { size: 6 oz, price: 4.03, source: shelf, date: 2026-10 }
  blue-cheese:
    aliases: [Gorgonzola, blue cheese crumbles]
    allergens: [milk]
    grams: { cup: 135 }
    package: { size: 4 oz, price: 3.08, source: shelf, date: 2026-10 }
  goat-cheese:
    aliases: [chèvre]
    allergens: [milk]
    grams: { cup: 140 }
    package: { size: 4 oz, price: 3.43, source: shelf, date: 2026-10 }
  queso-fresco:
    allergens: [milk]
    grams: { cup: 122 }
    package: { size: 10 oz, price: 3.49, source: estimate, date: 2026-11 }
  cotija:
    name: cotija cheese
    aliases: [queso cotija]
    allergens: [milk]
    grams: { cup: 120 }
    package: { size: 10 oz, price: 4.49, source: estimate, date: 2026-11 }
  oaxaca-cheese:
    name: Oaxaca cheese
    aliases: [queso Oaxaca, Chihuahua cheese, asadero cheese, quesadilla cheese]
    allergens: [milk]
    grams: { cup: 113 }
    package: { size: 10 oz, price: 4.69, source: estimate, date: 2026-11 }
  paneer:
    aliases: [paneer cheese]
    allergens: [milk]
    grams: { cup: 150 }
    package: { size: 8 oz, price: 4.99, source: estimate, date: 2026-11 }
  halloumi:
    aliases: [halloumi cheese]
    allergens: [milk]
    grams: { cup: 150, slice: 28 }
    package: { size: 8 oz, price: 6.99, source: estimate, date: 2026-11 }
