defaults: { category: condiment }
ingredients:
  soy-sauce:
    aliases: [shoyu]
    group: pantry
    allergens: [wheat, soy]
    grams: { cup: 255 }
    package: { size: 15 fl oz, price: 1.87, source: shelf, date: 2026-10 }
  dark-soy-sauce:
    aliases: [black soy sauce]
    allergens: [wheat, soy]
    grams: { cup: 280 }
    package: { size: 16.9 fl oz, price: 3.99, source: estimate, date: 2026-11 }
  sweet-soy-sauce:
    aliases: [kecap manis]
    allergens: [wheat, soy]
    grams: { cup: 320 }
    package: { size: 20 fl oz, price: 4.99, source: estimate, date: 2026-11 }
  tamari:
    aliases: [tamari soy sauce, gluten-free soy sauce]
    allergens: [soy]
    grams: { cup: 270 }
    package: { size: 10 fl oz, price: 4.19, source: estimate, date: 2026-11 }
  fish-sauce:
    aliases: [Thai fish sauce, nam pla]
    allergens: [fish, shellfish]
    grams: { cup: 288 }
    package: { size: 6.76 fl oz, price: 3.29, source: estimate, date: 2026-11 }
  oyster-sauce:
    allergens: [shellfish, wheat, soy]
    grams: { cup: 288 }
    package: { size: 9 oz, price: 3.29, source: estimate, date: 2026-11 }
  hoisin-sauce:
    aliases: [hoisin]
    allergens: [wheat, soy, sesame]
    grams: { cup: 280 }
    package: { size: 8.5 oz, price: 2.99, source: estimate, date: 2026-11 }
  white-miso:
    aliases: [miso, miso paste, white miso paste, yellow miso]
    allergens: [wheat, soy]
    grams: { cup: 275 }
    package: { size: 14 oz, price: 5.99, source: estimate, date: 2026-11 }
  red-miso:
    aliases: [red miso paste]
    allergens: [wheat, soy]
    grams: { cup: 275 }
    package: { size: 14 oz, price: 5.99, source: estimate, date: 2026-11 }
  gochujang:
    aliases: [Korean chile paste, gochujang paste, Korean red pepper paste]
    allergens: [wheat, soy]
    grams: { cup: 310 }
    package: { size: 7.5 oz, price: 4.29, source: estimate, date: 2026-11 }
  doubanjiang:
    aliases: [chile bean paste, chile bean sauce, spicy bean paste, broad bean paste]
    allergens: [wheat, soy]
    grams: { cup: 280 }
    package: { size: 8 oz, price: 3.99, source: estimate, date: 2026-11 }
  fermented-black-beans:
    aliases: [douchi]
    allergens: [wheat, soy]
    grams: { cup: 150 }
    package: { size: 8 oz, price: 2.99, source: estimate, date: 2026-11 }
  tamarind-paste:
    aliases: [tamarind concentrate, tamarind, tamarind pulp]
    grams: { cup: 260 }
    package: { size: 8 oz, price: 4.49, source: estimate, date: 2026-11 }
  shrimp-paste:
    aliases: [belacan]
    allergens: [shellfish]
    grams: { cup: 280 }
    package: { size: 7 oz, price: 3.99, source: estimate, date: 2026-11 }
  thai-chili-paste:
    name: Thai roasted chili paste
    aliases: [nam prik pao, Thai chili jam]
    allergens: [fish, shellfish, soy]
    grams: { cup: 290 }
    package: { size: 4 oz, price: 4.29, source: estimate, date: 2026-11 }
  sriracha:
    aliases: [sriracha sauce, sriracha hot sauce]
    allergens: [fish]
    grams: { cup: 270 }
    package: { size: 17 oz, price: 4.93, source: shelf, date: 2026-09 }
  chili-garlic-sauce:
    aliases: [sambal oelek, sambal, garlic chili sauce]
    grams: { cup: 260 }
    package: { size: 8 oz, price: 3.19, source: estimate, date: 2026-11 }
  chili-crisp:
    aliases: [chili crunch]
    allergens: [peanuts, soy, sesame]
    grams: { cup: 220 }
    package: { size: 7.4 oz, price: 4.99, source: estimate, date: 2026-11 }
  chili-oil:
    aliases: [hot chili oil]
    allergens: [soy, sesame]
    grams: { cup: 218 }
    package: { size: 5 fl oz, price: 3.49, source: estimate, date: 2026-11 }
  hot-sauce:
    aliases:
      [
        cayenne pepper sauce,
        Louisiana hot sauce,
        Frank's RedHot,
        Tabasco,
        Tabasco sauce,
        cayenne hot sauce,
        hot pepper sauce,
      ]
    grams: { cup: 240 }
    package: { size: 12 fl oz, price: 3.57, source: shelf, date: 2026-10 }
  worcestershire-sauce:
    name: Worcestershire sauce
    aliases: [Worcestershire]
    allergens: [fish, soy]
    grams: { cup: 275 }
    package: { size: 10 fl oz, price: 2.91, source: shelf, date: 2026-08 }
  ketchup:
    aliases: [tomato ketchup, catsup]
    group: pantry
    grams: { cup: 272 }
    package: { size: 20 oz, price: 2.23, source: shelf, date: 2026-09 }
  yellow-mustard:
    aliases: [mustard]
    group: pantry
    grams: { cup: 250 }
    package: { size: 14 oz, price: 1.95, source: shelf, date: 2026-10 }
  dijon-mustard:
    name: Dijon mustard
    aliases: [Dijon, whole-grain mustard]
    grams: { cup: 250 }
    package: { size: 12 oz, price: 3.63, source: shelf, date: 2026-10 }
  mayonnaise:
    aliases: [mayo]
    group: pantry
    allergens: [egg, soy]
    grams: { cup: 220 }
    package: { size: 30 fl oz, price: 6.6, source: shelf, date: 2026-10 }
  japanese-mayonnaise:
    name: Japanese mayonnaise
    aliases: [Kewpie, Kewpie mayo, Kewpie mayonnaise, Japanese mayo]
    allergens: [egg, soy]
    grams: { cup: 225 }
    package: { size: 12 fl oz, price: 5.49, source: estimate, date: 2026-11 }
  white-vinegar:
    aliases: [vinegar, distilled vinegar, distilled white vinegar]
    group: pantry
    grams: { cup: 238 }
    package: { size: 32 fl oz, price: 1.81, source: shelf, date: 2026-09 }
  apple-cider-vinegar:
    aliases: [cider vinegar]
    group: pantry
    grams: { cup: 239 }
    package: { size: 32 fl oz, price: 2.61, source: shelf, date: 2026-09 }
  rice-vinegar:
    aliases: [rice wine vinegar]
    grams: { cup: 239 }
    package: { size: 12 fl oz, price: 3.21, source: shelf, date: 2026-08 }
  red-wine-vinegar:
    grams: { cup: 239 }
    package: { size: 12.7 fl oz, price: 2.52, source: shelf, date: 2026-10 }
  white-wine-vinegar:
    grams: { cup: 239 }
    package: { size: 12.7 fl oz, price: 2.79, source: estimate, date: 2026-11 }
  balsamic-vinegar:
    grams: { cup: 255 }
    package: { size: 16.9 fl oz, price: 5.01, source: shelf, date: 2026-09 }
  black-vinegar:
    name: Chinese black vinegar
    aliases: [Chinkiang vinegar]
    allergens: [wheat]
    grams: { cup: 245 }
    package: { size: 18.6 fl oz, price: 3.99, source: estimate, date: 2026-11 }
  mirin:
    aliases: [sweet rice wine]
    grams: { cup: 280 }
    package: { size: 10 fl oz, price: 4.49, source: estimate, date: 2026-11 }
  honey:
    group: pantry
    grams: { cup: 339 }
    package: { size: 12 oz, price: 5.37, source: shelf, date: 2026-09 }
  maple-syrup:
    grams: { cup: 315 }
    package: { size: 12 fl oz, price: 8.73, source: shelf, date: 2026-09 }
  pancake-syrup:
    grams: { cup: 315 }
    package: { size: 24 fl oz, price: 4.06, source: shelf, date: 2026-09 }
  molasses:
    grams: { cup: 337 }
    package: { size: 12 fl oz, price: 3.99, source: estimate, date: 2026-11 }
  corn-syrup:
    grams: { cup: 341 }
    package: { size: 16 fl oz, price: 3.49, source: estimate, date: 2026-11 }
  orange-marmalade:
    aliases: [marmalade]
    grams: { cup: 320 }
    package: { size: 18 oz, price: 3.49, source: estimate, date: 2026-11 }
  apricot-jam:
    aliases: [apricot preserves]
    grams: { cup: 320 }
    package: { size: 18 oz, price: 3.49, source: estimate, date: 2026-11 }
  dill-pickles:
    name: dill pickle chips
    aliases: [pickles, pickle chips, dill pickle spears]
    grams: { cup: 240, slice: 9, each: 9 }
    package: { size: 24 fl oz, price: 2.92, source: shelf, date: 2026-10 }
  pickle-juice:
    aliases: [pickle brine, dill pickle juice, dill pickle brine]
    grams: { cup: 240 }
    package: { size: 16 oz, price: 2.79, source: estimate, date: 2026-11 }
  sweet-relish:
    name: sweet pickle relish
    aliases: [relish, pickle relish, dill relish]
    grams: { cup: 245 }
    package: { size: 10 oz, price: 1.81, source: shelf, date: 2026-10 }
  pickled-jalapenos:
    name: pickled jalapeños
    aliases: [jarred jalapeños, nacho jalapeños, canned jalapeños]
    grams: { cup: 210, slice: 4 }
    package: { size: 12 oz, price: 2.22, source: shelf, date: 2026-10 }
  pepperoncini:
    aliases: [banana peppers, pepperoncini peppers]
    grams: { cup: 210, each: 18 }
    package: { size: 16 fl oz, price: 4.02, source: shelf, date: 2026-09 }
  kalamata-olives:
    name: Kalamata olives
    aliases: [Greek olives]
    grams: { cup: 140, each: 4 }
    package: { size: 6 oz, price: 3.73, source: shelf, date: 2026-09 }
  green-olives:
    grams: { cup: 140, each: 2.7 }
    package: { size: 5.75 oz, price: 2.91, source: shelf, date: 2026-09 }
  capers:
    grams: { cup: 200 }
    package: { size: 3.5 oz, price: 2.39, source: estimate, date: 2026-11 }
  kimchi:
    aliases: [napa cabbage kimchi, cabbage kimchi]
    allergens: [fish, shellfish, soy, sesame]
    grams: { cup: 170 }
    package: { size: 14 oz, price: 5.99, source: estimate, date: 2026-11 }
  sauerkraut:
    grams: { cup: 220 }
    package: { size: 14.5 oz, price: 1.58, source: usda, date: '2023' }
  pickled-ginger:
    aliases: [sushi ginger, gari, beni shoga]
    grams: { cup: 200 }
    package: { size: 6 oz, price: 3.49, source: estimate, date: 2026-11 }
  wasabi:
    aliases: [wasabi paste]
    allergens: [milk, soy]
    grams: { cup: 250 }
    package: { size: 1.5 oz, price: 2.69, source: estimate, date: 2026-11 }
  horseradish:
    name: prepared horseradish
    grams: { cup: 240 }
    package: { size: 5.25 oz, price: 2.69, source: estimate, date: 2026-11 }
  anchovy-paste:
    allergens: [fish]
    grams: { cup: 240 }
    package: { size: 2 oz, price: 2.79, source: estimate, date: 2026-11 }
  liquid-smoke:
    allergens: [soy]
    grams: { cup: 240 }
    package: { size: 4 fl oz, price: 2.19, source: estimate, date: 2026-11 }
  chicken-bouillon:
    aliases: [bouillon, chicken bouillon powder, chicken bouillon cube, bouillon cube, chicken base]
    allergens: [milk, wheat, soy]
    grams: { cup: 190, each: 4 }
    package: { size: 7.9 oz, price: 2.36, source: shelf, date: 2026-09 }
  ya-cai:
    name: preserved mustard greens
    aliases: [ya cai, sui mi ya cai]
    grams: { cup: 150 }
    package: { size: 3.5 oz, price: 1.79, source: estimate, date: 2026-11 }
