defaults: { category: produce }
ingredients:
  tomato:
    aliases: [beefsteak tomato, vine tomato, slicing tomato, heirloom tomato, vine-ripened tomato]
    grams: { each: 180, cup: 198, slice: 25 }
    package: { size: 1 each, price: 0.85, source: bls, date: 2026-11 }
  roma-tomato:
    name: Roma tomato
    aliases: [plum tomato]
    grams: { each: 68, cup: 198, slice: 12 }
    package: { size: 1 each, price: 0.2, source: usda, date: '2023' }
  cherry-tomatoes:
    aliases: [grape tomatoes]
    grams: { each: 15, cup: 150 }
    package: { size: 10 oz, price: 2.77, source: usda, date: '2023' }
  tomatillo:
    grams: { each: 34, cup: 140 }
    package: { size: 1 each, price: 0.17, source: estimate, date: 2026-11 }
  green-bell-pepper:
    aliases: [green pepper, bell pepper]
    grams: { each: 180, cup: 180 }
    package: { size: 1 each, price: 0.64, source: usda, date: '2023' }
  red-bell-pepper:
    aliases: [red pepper, sweet red pepper, sweet pepper]
    grams: { each: 180, cup: 180 }
    package: { size: 1 each, price: 1.4, source: estimate, date: 2026-11 }
  yellow-bell-pepper:
    aliases: [yellow pepper, orange bell pepper]
    grams: { each: 180, cup: 180 }
    package: { size: 1 each, price: 1.5, source: estimate, date: 2026-11 }
  jalapeno:
    name: jalapeño
    aliases: [jalapeño pepper, jalapeño chile]
    grams: { each: 15, cup: 100, slice: 2 }
    package: { size: 1 each, price: 0.07, source: estimate, date: 2026-11 }
  serrano:
    name: serrano chile
    aliases: [serrano pepper, green chile, Indian green chile, green chile pepper]
    grams: { each: 6.3, cup: 110 }
    package: { size: 1 each, price: 0.04, source: estimate, date: 2026-11 }
  poblano:
    name: poblano pepper
    aliases: [poblano chile]
    grams: { each: 120, cup: 160 }
    package: { size: 1 each, price: 0.7, source: estimate, date: 2026-11 }
  anaheim-chile:
    name: Anaheim chile
    aliases: [Anaheim pepper, Hatch chile]
    grams: { each: 70, cup: 160 }
    package: { size: 1 each, price: 0.45, source: estimate, date: 2026-11 }
  habanero:
    aliases: [habanero pepper, habanero chile, Scotch bonnet, Scotch bonnet pepper]
    grams: { each: 9, cup: 110 }
    package: { size: 1 each, price: 0.15, source: estimate, date: 2026-11 }
  thai-chile:
    name: Thai chile
    aliases:
      [
        bird's eye chile,
        Thai bird chile,
        Thai chile pepper,
        Thai red chile,
        red Thai chile,
        Thai green chile,
        Thai bird's eye chile,
      ]
    grams: { each: 2, cup: 110 }
    package: { size: 2 oz, price: 1.49, source: estimate, date: 2026-11 }
  fresno-chile:
    name: Fresno chile
    aliases: [red chile, Fresno pepper, red chile pepper, red jalapeño]
    grams: { each: 20, cup: 100 }
    package: { size: 1 each, price: 0.25, source: estimate, date: 2026-11 }
  carrot:
    grams: { each: 70, cup: 135 }
    package: { size: 1 lb, price: 1.07, source: usda, date: '2023' }
  celery:
    aliases: [celery rib, rib celery]
    grams: { stalk: 50, each: 50, cup: 125, bunch: 680, head: 680 }
    package: { size: 1 bunch, price: 2.13, source: usda, date: '2023' }
  cucumber:
    grams: { each: 300, cup: 140, slice: 7 }
    package: { size: 1 each, price: 0.77, source: usda, date: '2023' }
  english-cucumber:
    name: English cucumber
    aliases: [hothouse cucumber]
    grams: { each: 350, cup: 135, slice: 6 }
    package: { size: 1 each, price: 1.59, source: estimate, date: 2026-11 }
  persian-cucumber:
    name: Persian cucumber
    aliases: [mini cucumber, Japanese cucumber]
    grams: { each: 80, cup: 135, slice: 3 }
    package: { size: 1 lb, price: 2.99, source: estimate, date: 2026-11 }
  zucchini:
    aliases: [courgette]
    grams: { each: 200, cup: 130, slice: 10 }
    package: { size: 1 each, price: 0.77, source: usda, date: '2023' }
  yellow-squash:
    aliases: [summer squash]
    grams: { each: 200, cup: 130 }
    package: { size: 1 each, price: 0.8, source: estimate, date: 2026-11 }
  butternut-squash:
    grams: { each: 1100, cup: 170 }
    package: { size: 1 each, price: 3.29, source: usda, date: '2023' }
  kabocha-squash:
    aliases: [kabocha]
    grams: { each: 1200, cup: 150, slice: 25 }
    package: { size: 1 each, price: 4.5, source: estimate, date: 2026-11 }
  eggplant:
    aliases: [globe eggplant, aubergine]
    grams: { each: 550, cup: 100, slice: 45 }
    package: { size: 1 each, price: 2.1, source: estimate, date: 2026-11 }
  chinese-eggplant:
    name: Chinese eggplant
    aliases: [Japanese eggplant, Asian eggplant]
    grams: { each: 200, cup: 90 }
    package: { size: 1 each, price: 1.15, source: estimate, date: 2026-11 }
  broccoli:
    aliases: [broccoli crown]
    grams: { head: 340, each: 340, cup: 117, bunch: 600 }
    package: { size: 1 head, price: 2.42, source: usda, date: '2023' }
  broccolini:
    grams: { bunch: 225, cup: 90, stalk: 20 }
    package: { size: 1 bunch, price: 3.29, source: estimate, date: 2026-11 }
  chinese-broccoli:
    name: Chinese broccoli
    aliases: [gai lan]
    grams: { bunch: 400, cup: 90, stalk: 40 }
    package: { size: 1 bunch, price: 2.99, source: estimate, date: 2026-11 }
  cauliflower:
    grams: { head: 800, each: 800, cup: 120 }
    package: { size: 1 head, price: 4, source: usda, date: '2023' }
  green-cabbage:
    aliases: [cabbage, white cabbage, cabbage leaves]
    grams: { head: 1000, each: 1000, cup: 90, leaf: 25 }
    package: { size: 1 head, price: 1.95, source: usda, date: '2023' }
  red-cabbage:
    aliases: [purple cabbage]
    grams: { head: 850, each: 850, cup: 90, leaf: 25 }
    package: { size: 1 head, price: 2.52, source: usda, date: '2023' }
  napa-cabbage:
    aliases: [Chinese cabbage, napa cabbage leaves]
    grams: { head: 1000, each: 1000, cup: 85, leaf: 40 }
    package: { size: 1 head, price: 3.7, source: estimate, date: 2026-11 }
  bok-choy:
    name: baby bok choy
    aliases: [pak choi]
    grams: { each: 85, head: 85, cup: 80 }
    package: { size: 12 oz, price: 2.29, source: estimate, date: 2026-11 }
  brussels-sprouts:
    name: Brussels sprouts
    grams: { each: 20, cup: 98 }
    package: { size: 1 lb, price: 3.25, source: usda, date: '2023' }
  iceberg-lettuce:
    aliases: [lettuce, iceberg, iceberg lettuce leaves]
    grams: { head: 600, each: 600, cup: 65, leaf: 15 }
    package: { size: 1 head, price: 2.33, source: bls, date: 2026-10 }
  romaine-lettuce:
    aliases: [romaine, romaine heart, romaine lettuce heart, romaine leaves, romaine lettuce leaves]
    grams: { head: 400, each: 400, cup: 52, leaf: 18 }
    package: { size: 1 head, price: 3.1, source: bls, date: 2026-11 }
  leaf-lettuce:
    name: green leaf lettuce
    aliases: [red leaf lettuce]
    grams: { head: 562, each: 562, cup: 56, leaf: 15 }
    package: { size: 1 head, price: 2.29, source: estimate, date: 2026-11 }
  butter-lettuce:
    aliases: [Bibb lettuce, Boston lettuce, butter lettuce leaves]
    grams: { head: 220, each: 220, cup: 74, leaf: 10 }
    package: { size: 1 head, price: 2.99, source: estimate, date: 2026-11 }
  mixed-greens:
    aliases: [spring mix, salad greens, mixed salad greens, mesclun]
    grams: { cup: 30 }
    package: { size: 5 oz, price: 3.21, source: shelf, date: 2026-10 }
  spinach:
    name: baby spinach
    aliases: [spinach leaves]
    grams: { cup: 30, bunch: 280 }
    package: { size: 8 oz, price: 2.4, source: usda, date: '2023' }
  arugula:
    aliases: [rocket]
    grams: { cup: 22 }
    package: { size: 5 oz, price: 3.29, source: estimate, date: 2026-11 }
  kale:
    aliases: [kale leaves, lacinato kale, curly kale]
    grams: { bunch: 230, cup: 22, leaf: 20 }
    package: { size: 1 bunch, price: 1.93, source: usda, date: '2023' }
  collard-greens:
    aliases: [collards]
    grams: { bunch: 350, cup: 55, leaf: 35 }
    package: { size: 1 bunch, price: 2.05, source: usda, date: '2023' }
  bean-sprouts:
    aliases: [mung bean sprouts]
    grams: { cup: 100 }
    package: { size: 8 oz, price: 1.89, source: estimate, date: 2026-11 }
  snow-peas:
    grams: { cup: 85, each: 4 }
    package: { size: 8 oz, price: 3.29, source: estimate, date: 2026-11 }
  snap-peas:
    name: sugar snap peas
    grams: { cup: 90, each: 5 }
    package: { size: 8 oz, price: 2.79, source: shelf, date: 2026-10 }
  green-beans:
    aliases: [string beans, long beans]
    grams: { cup: 120, each: 6 }
    package: { size: 12 oz, price: 2.13, source: usda, date: '2023' }
  asparagus:
    aliases: [asparagus spears]
    grams: { bunch: 454, cup: 253, stalk: 20, each: 20 }
    package: { size: 1 bunch, price: 3.43, source: usda, date: '2023' }
  okra:
    grams: { cup: 115, each: 12 }
    package: { size: 12 oz, price: 4.55, source: usda, date: '2023' }
  corn-on-the-cob:
    name: ear of corn
    aliases: [corn on the cob, fresh corn]
    grams: { each: 250, cup: 400 }
    package: { size: 1 each, price: 0.7, source: estimate, date: 2026-11 }
  mushrooms:
    name: white mushrooms
    aliases: [button mushrooms, white button mushrooms]
    grams: { each: 20, cup: 75 }
    package: { size: 8 oz, price: 2.22, source: usda, date: '2023' }
  cremini-mushrooms:
    aliases: [baby bella mushrooms, crimini mushrooms, brown mushrooms]
    grams: { each: 20, cup: 75 }
    package: { size: 8 oz, price: 2.31, source: shelf, date: 2026-09 }
  shiitake-mushrooms:
    aliases: [shiitake]
    grams: { each: 18, cup: 70 }
    package: { size: 5 oz, price: 3.99, source: estimate, date: 2026-11 }
  portobello-mushroom:
    aliases: [portobello, portobello cap, portobello mushroom cap, portabella mushroom]
    grams: { each: 85, cup: 86 }
    package: { size: 2 each, price: 3.29, source: estimate, date: 2026-11 }
  russet-potato:
    aliases: [potato, baking potato, Idaho potato, white potato]
    grams: { each: 280, cup: 175 }
    package: { size: 1 each, price: 0.56, source: bls, date: 2026-11 }
  yukon-gold-potato:
    name: Yukon Gold potato
    aliases: [gold potato, yellow potato, waxy potato]
    grams: { each: 170, cup: 160 }
    package: { size: 1 each, price: 0.5, source: estimate, date: 2026-11 }
  red-potato:
    aliases: [new potato]
    grams: { each: 150, cup: 160 }
    package: { size: 1 each, price: 0.45, source: estimate, date: 2026-11 }
  baby-potato:
    aliases: [mini potato, fingerling potato, baby red potato, baby gold potato, baby Yukon Gold potato]
    grams: { each: 35, cup: 160 }
    package: { size: 1.5 lb, price: 4.09, source: shelf, date: 2026-09 }
  sweet-potato:
    aliases: [yam]
    grams: { each: 181, cup: 160, slice: 20 }
    package: { size: 1 each, price: 0.5, source: usda, date: '2023' }
  radish:
    aliases: [red radish]
    grams: { each: 10, cup: 125, bunch: 280 }
    package: { size: 1 bunch, price: 1.22, source: usda, date: '2023' }
  daikon:
    aliases: [daikon radish]
    grams: { each: 450, cup: 140 }
    package: { size: 1 each, price: 1.99, source: estimate, date: 2026-11 }
  beet:
    aliases: [beetroot]
    grams: { each: 122, cup: 190 }
    package: { size: 1 each, price: 0.61, source: estimate, date: 2026-11 }
  jicama:
    grams: { each: 600, cup: 140 }
    package: { size: 1 each, price: 2.3, source: estimate, date: 2026-11 }
