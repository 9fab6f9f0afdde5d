defaults: { category: spice, group: spice }
ingredients:
  salt:
    aliases: [table salt, sea salt, iodized salt]
    group: pantry
    grams: { cup: 292 }
    package: { size: 26 oz, price: 1.02, source: shelf, date: 2026-10 }
  kosher-salt:
    aliases: [flaky salt, flaky sea salt]
    group: pantry
    grams: { cup: 240 }
    package: { size: 3 lb, price: 4.19, source: estimate, date: 2026-11 }
  black-pepper:
    aliases: [pepper]
    group: pantry
    grams: { cup: 110 }
    package: { size: 3 oz, price: 3.8, source: shelf, date: 2026-09 }
  black-peppercorns:
    aliases: [peppercorns]
    grams: { cup: 140, each: 0.05 }
    package: { size: 2.1 oz, price: 3.49, source: estimate, date: 2026-11 }
  white-pepper:
    grams: { cup: 115 }
    package: { size: 2 oz, price: 4.49, source: estimate, date: 2026-11 }
  sichuan-peppercorns:
    name: Sichuan peppercorns
    aliases: [Szechuan peppercorns, Sichuan pepper, Szechuan pepper]
    grams: { cup: 75 }
    package: { size: 2 oz, price: 4.49, source: estimate, date: 2026-11 }
  garlic-powder:
    aliases: [granulated garlic]
    grams: { cup: 150 }
    package: { size: 3.4 oz, price: 2.72, source: shelf, date: 2026-09 }
  garlic-salt:
    grams: { cup: 240 }
    package: { size: 5.25 oz, price: 3.43, source: shelf, date: 2026-09 }
  onion-powder:
    aliases: [granulated onion]
    grams: { cup: 115 }
    package: { size: 3.25 oz, price: 1.32, source: shelf, date: 2026-10 }
  paprika:
    aliases: [sweet paprika]
    grams: { cup: 110 }
    package: { size: 2.5 oz, price: 1.79, source: estimate, date: 2026-11 }
  smoked-paprika:
    aliases: [pimentón]
    grams: { cup: 110 }
    package: { size: 2.5 oz, price: 2.83, source: estimate, date: 2026-11 }
  cayenne:
    name: cayenne pepper
    aliases: [ground red pepper, cayenne powder]
    grams: { cup: 86 }
    package: { size: 2.25 oz, price: 2.49, source: estimate, date: 2026-11 }
  chili-powder:
    grams: { cup: 128 }
    package: { size: 3 oz, price: 2.36, source: shelf, date: 2026-10 }
  ancho-chile-powder:
    aliases: [ground ancho, ancho powder]
    grams: { cup: 120 }
    package: { size: 2 oz, price: 3.99, source: estimate, date: 2026-11 }
  chipotle-powder:
    aliases: [chipotle chile powder, ground chipotle]
    grams: { cup: 120 }
    package: { size: 2 oz, price: 3.99, source: estimate, date: 2026-11 }
  kashmiri-chili-powder:
    name: Kashmiri chili powder
    aliases: [Kashmiri red chili powder, red chili powder, Indian chili powder]
    grams: { cup: 115 }
    package: { size: 3.5 oz, price: 3.49, source: estimate, date: 2026-11 }
  gochugaru:
    aliases: [Korean chile flakes, Korean red pepper flakes, Korean chile powder]
    grams: { cup: 110 }
    package: { size: 7 oz, price: 6.49, source: estimate, date: 2026-11 }
  red-pepper-flakes:
    aliases: [crushed red pepper, chile flakes, red chile flakes]
    grams: { cup: 86 }
    package: { size: 1.75 oz, price: 2.21, source: shelf, date: 2026-09 }
  ground-cumin:
    aliases: [cumin, cumin powder]
    grams: { cup: 100 }
    package: { size: 2.5 oz, price: 2.05, source: shelf, date: 2026-10 }
  cumin-seeds:
    aliases: [whole cumin, jeera]
    grams: { cup: 100 }
    package: { size: 1.7 oz, price: 2.99, source: estimate, date: 2026-11 }
  ground-coriander:
    aliases: [coriander, coriander powder]
    grams: { cup: 86 }
    package: { size: 1.5 oz, price: 2.79, source: estimate, date: 2026-11 }
  coriander-seeds:
    aliases: [whole coriander]
    grams: { cup: 80 }
    package: { size: 1.25 oz, price: 2.99, source: estimate, date: 2026-11 }
  turmeric:
    name: ground turmeric
    aliases: [turmeric powder]
    grams: { cup: 144 }
    package: { size: 2 oz, price: 2.69, source: estimate, date: 2026-11 }
  ground-ginger:
    aliases: [ginger powder, dried ginger]
    grams: { cup: 86 }
    package: { size: 1.5 oz, price: 2.69, source: estimate, date: 2026-11 }
  ground-cinnamon:
    aliases: [cinnamon, cinnamon powder]
    grams: { cup: 125 }
    package: { size: 2.5 oz, price: 1.37, source: shelf, date: 2026-09 }
  cinnamon-stick:
    grams: { each: 3 }
    package: { size: 0.75 oz, price: 3.48, source: shelf, date: 2026-10 }
  ground-cloves:
    grams: { cup: 100 }
    package: { size: 0.9 oz, price: 3.29, source: estimate, date: 2026-11 }
  whole-cloves:
    name: whole clove
    aliases: [cloves]
    grams: { cup: 96, each: 0.1 }
    package: { size: 0.62 oz, price: 3.29, source: estimate, date: 2026-11 }
  ground-cardamom:
    aliases: [cardamom, cardamom powder]
    grams: { cup: 96 }
    package: { size: 1.75 oz, price: 6.99, source: estimate, date: 2026-11 }
  cardamom-pod:
    name: green cardamom pod
    aliases: [green cardamom, whole cardamom]
    grams: { cup: 96, each: 0.2 }
    package: { size: 1 oz, price: 5.49, source: estimate, date: 2026-11 }
  star-anise:
    name: star anise pod
    grams: { each: 1, cup: 60 }
    package: { size: 1 oz, price: 3.99, source: estimate, date: 2026-11 }
  nutmeg:
    name: ground nutmeg
    grams: { cup: 106 }
    package: { size: 1.5 oz, price: 2.66, source: shelf, date: 2026-10 }
  allspice:
    name: ground allspice
    grams: { cup: 91 }
    package: { size: 1.7 oz, price: 3.29, source: estimate, date: 2026-11 }
  fennel-seeds:
    grams: { cup: 96 }
    package: { size: 1.6 oz, price: 3.29, source: estimate, date: 2026-11 }
  mustard-seeds:
    aliases: [black mustard seeds, brown mustard seeds, yellow mustard seeds]
    grams: { cup: 160 }
    package: { size: 1.4 oz, price: 2.49, source: estimate, date: 2026-11 }
  mustard-powder:
    aliases: [dry mustard, ground mustard]
    grams: { cup: 96 }
    package: { size: 1.75 oz, price: 2.79, source: estimate, date: 2026-11 }
  celery-seed:
    grams: { cup: 104 }
    package: { size: 1.6 oz, price: 2.99, source: estimate, date: 2026-11 }
  celery-salt:
    grams: { cup: 230 }
    package: { size: 4 oz, price: 2.29, source: estimate, date: 2026-11 }
  caraway-seeds:
    grams: { cup: 101 }
    package: { size: 1.7 oz, price: 3.49, source: estimate, date: 2026-11 }
  ajwain:
    name: ajwain seeds
    aliases: [carom seeds]
    grams: { cup: 105 }
    package: { size: 3.5 oz, price: 2.99, source: estimate, date: 2026-11 }
  dried-oregano:
    aliases: [oregano, Mexican oregano]
    grams: { cup: 48 }
    package: { size: 0.87 oz, price: 1.24, source: shelf, date: 2026-10 }
  dried-basil:
    grams: { cup: 34 }
    package: { size: 0.8 oz, price: 1.49, source: estimate, date: 2026-11 }
  dried-thyme:
    aliases: [thyme]
    grams: { cup: 48 }
    package: { size: 0.75 oz, price: 2.32, source: shelf, date: 2026-09 }
  dried-parsley:
    aliases: [parsley flakes]
    grams: { cup: 24 }
    package: { size: 0.4 oz, price: 1.17, source: shelf, date: 2026-10 }
  dried-dill:
    aliases: [dill weed]
    grams: { cup: 48 }
    package: { size: 0.6 oz, price: 2.49, source: estimate, date: 2026-11 }
  dried-rosemary:
    grams: { cup: 58 }
    package: { size: 0.75 oz, price: 2.29, source: estimate, date: 2026-11 }
  dried-sage:
    aliases: [sage, rubbed sage]
    grams: { cup: 34 }
    package: { size: 0.6 oz, price: 2.49, source: estimate, date: 2026-11 }
  bay-leaf:
    grams: { each: 0.2, leaf: 0.2 }
    package: { size: 0.12 oz, price: 2.49, source: estimate, date: 2026-11 }
  italian-seasoning:
    name: Italian seasoning
    aliases: [Italian herbs, Italian herb blend, Italian seasoning blend]
    grams: { cup: 48 }
    package: { size: 0.95 oz, price: 2.03, source: shelf, date: 2026-10 }
  garam-masala:
    grams: { cup: 100 }
    package: { size: 1.7 oz, price: 4.29, source: estimate, date: 2026-11 }
  curry-powder:
    aliases: [Madras curry powder, yellow curry powder, Japanese curry powder]
    grams: { cup: 100 }
    package: { size: 2 oz, price: 2.99, source: estimate, date: 2026-11 }
  five-spice:
    name: five-spice powder
    aliases: [Chinese five-spice, Chinese five-spice powder]
    grams: { cup: 100 }
    package: { size: 1.75 oz, price: 3.99, source: estimate, date: 2026-11 }
  kasuri-methi:
    name: dried fenugreek leaves
    aliases: [kasoori methi, fenugreek leaves]
    grams: { cup: 24 }
    package: { size: 1 oz, price: 2.49, source: estimate, date: 2026-11 }
  ground-fenugreek:
    aliases: [fenugreek, fenugreek seeds]
    grams: { cup: 170 }
    package: { size: 3.5 oz, price: 2.99, source: estimate, date: 2026-11 }
  amchur:
    aliases: [amchoor, dried mango powder, amchur powder]
    grams: { cup: 120 }
    package: { size: 3.5 oz, price: 2.99, source: estimate, date: 2026-11 }
  chaat-masala:
    allergens: [wheat]
    grams: { cup: 140 }
    package: { size: 3.5 oz, price: 2.49, source: estimate, date: 2026-11 }
  asafoetida:
    aliases: [hing]
    allergens: [wheat]
    grams: { cup: 150 }
    package: { size: 1.75 oz, price: 3.49, source: estimate, date: 2026-11 }
  saffron:
    aliases: [saffron threads]
    group: buy
    grams: { cup: 34 }
    package: { size: 0.02 oz, price: 7.99, source: estimate, date: 2026-11 }
  sumac:
    grams: { cup: 125 }
    package: { size: 2 oz, price: 3.99, source: estimate, date: 2026-11 }
  zaatar:
    name: za'atar
    allergens: [wheat, sesame]
    grams: { cup: 110 }
    package: { size: 2 oz, price: 4.29, source: estimate, date: 2026-11 }
  ground-annatto:
    aliases: [annatto, achiote powder, annatto powder, ground achiote]
    grams: { cup: 125 }
    package: { size: 2 oz, price: 2.29, source: estimate, date: 2026-11 }
  old-bay:
    name: Old Bay seasoning
    aliases: [seafood seasoning]
    grams: { cup: 115 }
    package: { size: 2.62 oz, price: 3.29, source: estimate, date: 2026-11 }
  seasoned-salt:
    aliases: [seasoning salt]
    grams: { cup: 230 }
    package: { size: 8 oz, price: 2.28, source: shelf, date: 2026-10 }
  shichimi-togarashi:
    aliases: [togarashi]
    allergens: [sesame]
    grams: { cup: 100 }
    package: { size: 0.52 oz, price: 2.99, source: estimate, date: 2026-11 }
  furikake:
    allergens: [egg, fish, wheat, soy, sesame]
    grams: { cup: 100 }
    package: { size: 1.7 oz, price: 4.29, source: estimate, date: 2026-11 }
  msg:
    name: MSG
    aliases: [monosodium glutamate]
    grams: { cup: 200 }
    package: { size: 4.5 oz, price: 3.49, source: estimate, date: 2026-11 }
