defaults: { category: canned }
ingredients:
  crushed-tomatoes:
    name: canned crushed tomatoes
    grams: { cup: 242 }
    package: { size: 28 oz, price: 2.26, source: usda, date: '2023' }
  diced-tomatoes:
    name: canned diced tomatoes
    aliases: [canned tomatoes, petite diced tomatoes]
    grams: { cup: 240 }
    package: { size: 14.5 oz, price: 1.17, source: usda, date: '2023' }
  whole-peeled-tomatoes:
    name: canned whole tomatoes
    aliases: [San Marzano tomatoes, canned plum tomatoes]
    grams: { cup: 240 }
    package: { size: 28 oz, price: 2.26, source: usda, date: '2023' }
  fire-roasted-tomatoes:
    name: canned fire-roasted tomatoes
    grams: { cup: 240 }
    package: { size: 14.5 oz, price: 1.56, source: shelf, date: 2026-10 }
  tomatoes-with-green-chiles:
    name: canned tomatoes with green chiles
    aliases: [Rotel, Rotel tomatoes]
    grams: { cup: 240 }
    package: { size: 10 oz, price: 1.65, source: shelf, date: 2026-10 }
  tomato-sauce:
    name: canned tomato sauce
    grams: { cup: 245 }
    package: { size: 15 oz, price: 1.43, source: shelf, date: 2026-10 }
  tomato-puree:
    name: tomato purée
    aliases: [passata]
    grams: { cup: 250 }
    package: { size: 28 oz, price: 2.29, source: estimate, date: 2026-11 }
  tomato-paste:
    grams: { cup: 262 }
    package: { size: 6 oz, price: 1.15, source: shelf, date: 2026-10 }
  black-beans:
    name: canned black beans
    grams: { cup: 280 }
    package: { size: 15 oz, price: 1.31, source: usda, date: '2023' }
  pinto-beans:
    name: canned pinto beans
    grams: { cup: 280 }
    package: { size: 15 oz, price: 1.21, source: usda, date: '2023' }
  kidney-beans:
    name: canned kidney beans
    aliases: [red kidney beans, red beans, dark red kidney beans]
    grams: { cup: 280 }
    package: { size: 15 oz, price: 1.2, source: usda, date: '2023' }
  white-beans:
    name: canned white beans
    aliases: [cannellini beans, great northern beans, navy beans]
    grams: { cup: 280 }
    package: { size: 15 oz, price: 1.17, source: usda, date: '2023' }
  chickpeas:
    name: canned chickpeas
    aliases: [garbanzo beans]
    grams: { cup: 280 }
    package: { size: 15 oz, price: 0.96, source: shelf, date: 2026-10 }
  canned-lentils:
    aliases: [cooked lentils]
    grams: { cup: 280 }
    package: { size: 15 oz, price: 1.59, source: estimate, date: 2026-11 }
  canned-corn:
    grams: { cup: 250 }
    package: { size: 15 oz, price: 1.2, source: bls, date: 2026-11 }
  hominy:
    aliases: [white hominy]
    grams: { cup: 250 }
    package: { size: 15 oz, price: 1.39, source: estimate, date: 2026-11 }
  chicken-broth:
    aliases: [chicken stock, broth, stock]
    grams: { cup: 240 }
    package: { size: 32 fl oz, price: 2.59, source: shelf, date: 2026-10 }
  beef-broth:
    aliases: [beef stock]
    allergens: [wheat, soy]
    grams: { cup: 240 }
    package: { size: 32 fl oz, price: 2.59, source: shelf, date: 2026-09 }
  vegetable-broth:
    aliases: [vegetable stock, veggie broth]
    grams: { cup: 240 }
    package: { size: 32 fl oz, price: 1.99, source: estimate, date: 2026-11 }
  coconut-milk:
    grams: { cup: 235 }
    package: { size: 13.5 fl oz, price: 2.35, source: shelf, date: 2026-09 }
  coconut-cream:
    grams: { cup: 240 }
    package: { size: 13.5 fl oz, price: 2.99, source: estimate, date: 2026-11 }
  evaporated-milk:
    allergens: [milk]
    grams: { cup: 252 }
    package: { size: 12 fl oz, price: 1.92, source: shelf, date: 2026-09 }
  sweetened-condensed-milk:
    aliases: [condensed milk]
    allergens: [milk]
    grams: { cup: 306 }
    package: { size: 14 oz, price: 2.94, source: shelf, date: 2026-10 }
  bamboo-shoots:
    grams: { cup: 210 }
    package: { size: 8 oz, price: 1.69, source: estimate, date: 2026-11 }
  water-chestnuts:
    grams: { cup: 210 }
    package: { size: 8 oz, price: 1.59, source: estimate, date: 2026-11 }
  baby-corn:
    grams: { cup: 280, each: 20 }
    package: { size: 15 oz, price: 2.39, source: estimate, date: 2026-11 }
  straw-mushrooms:
    grams: { cup: 300 }
    package: { size: 15 oz, price: 2.69, source: estimate, date: 2026-11 }
  pineapple-chunks:
    name: canned pineapple chunks
    aliases: [canned pineapple, pineapple tidbits, crushed pineapple, pineapple chunks in juice]
    grams: { cup: 250 }
    package: { size: 20 oz, price: 2.3, source: usda, date: '2023' }
  mandarin-oranges:
    name: canned mandarin oranges
    grams: { cup: 250 }
    package: { size: 15 oz, price: 2.26, source: shelf, date: 2026-10 }
  canned-green-chiles:
    aliases: [diced green chiles]
    grams: { cup: 240 }
    package: { size: 4 oz, price: 1, source: shelf, date: 2026-10 }
  chipotle-in-adobo:
    name: chipotle in adobo
    aliases:
      [
        chipotle pepper in adobo,
        chipotle pepper in adobo sauce,
        chipotle chile in adobo,
        chipotle chile in adobo sauce,
        chipotle in adobo sauce,
        chipotle pepper,
        chipotle chile,
        adobo sauce,
        chipotle,
      ]
    allergens: [wheat, soy]
    grams: { cup: 250, each: 18 }
    package: { size: 7 oz, price: 1.92, source: shelf, date: 2026-09 }
  roasted-red-peppers:
    name: jarred roasted red peppers
    grams: { cup: 230, each: 90 }
    package: { size: 12 oz, price: 2.99, source: estimate, date: 2026-11 }
  artichoke-hearts:
    grams: { cup: 260 }
    package: { size: 14 oz, price: 3.28, source: usda, date: '2023' }
  black-olives:
    aliases: [olives]
    grams: { cup: 135, each: 4 }
    package: { size: 6 oz, price: 2.4, source: usda, date: '2023' }
  canned-tuna:
    aliases: [tuna, albacore tuna, tuna in water, chunk light tuna]
    allergens: [fish, soy]
    grams: { cup: 200 }
    package: { size: 5 oz, price: 1.09, source: shelf, date: 2026-09 }
  anchovies:
    name: anchovy fillets
    allergens: [fish]
    grams: { each: 4, cup: 220 }
    package: { size: 2 oz, price: 2.39, source: estimate, date: 2026-11 }
  clam-juice:
    allergens: [shellfish]
    grams: { cup: 240 }
    package: { size: 8 fl oz, price: 2.99, source: estimate, date: 2026-11 }
