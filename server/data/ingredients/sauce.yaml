defaults: { category: sauce }
ingredients:
  marinara-sauce:
    name: jarred marinara sauce
    aliases: [marinara, pasta sauce, spaghetti sauce, tomato basil sauce]
    replaces: making the sauce
    grams: { cup: 255 }
    package: { size: 24 oz, price: 2.79, source: estimate, date: 2026-11 }
  meat-sauce:
    name: jarred meat sauce
    aliases: [Bolognese sauce]
    replaces: making the sauce
    allergens: [milk, soy]
    grams: { cup: 255 }
    package: { size: 24 oz, price: 3.19, source: estimate, date: 2026-11 }
  pizza-sauce:
    name: jarred pizza sauce
    replaces: making the sauce
    grams: { cup: 252 }
    package: { size: 14 oz, price: 1.99, source: estimate, date: 2026-11 }
  alfredo-sauce:
    name: jarred Alfredo sauce
    replaces: making the sauce
    allergens: [milk, egg, soy]
    grams: { cup: 245 }
    package: { size: 15 oz, price: 2.99, source: estimate, date: 2026-11 }
  vodka-sauce:
    name: jarred vodka sauce
    replaces: making the sauce
    allergens: [milk]
    grams: { cup: 250 }
    package: { size: 24 oz, price: 3.79, source: estimate, date: 2026-11 }
  pesto:
    name: jarred basil pesto
    aliases: [pesto sauce]
    replaces: making the pesto
    allergens: [milk, egg, tree_nuts]
    grams: { cup: 240 }
    package: { size: 6.5 oz, price: 3.49, source: estimate, date: 2026-11 }
  marsala-sauce:
    name: jarred Marsala sauce
    aliases: [Marsala cooking sauce, Marsala simmer sauce]
    replaces: making the sauce
    allergens: [milk, wheat, soy]
    grams: { cup: 245 }
    package: { size: 12 oz, price: 4.49, source: estimate, date: 2026-11 }
  scampi-sauce:
    name: jarred scampi sauce
    aliases: [garlic butter sauce, lemon butter sauce]
    replaces: making the sauce
    allergens: [milk, soy]
    grams: { cup: 235 }
    package: { size: 8 oz, price: 3.79, source: estimate, date: 2026-11 }
  garlic-butter:
    name: garlic butter spread
    aliases: [garlic spread, garlic herb butter]
    replaces: making the garlic butter
    allergens: [milk, soy]
    grams: { cup: 225 }
    package: { size: 4 oz, price: 2.79, source: estimate, date: 2026-11 }
  garlic-parmesan-sauce:
    name: garlic Parmesan wing sauce
    aliases: [Parmesan garlic sauce]
    replaces: making the sauce
    allergens: [milk, egg, soy]
    grams: { cup: 240 }
    package: { size: 12 fl oz, price: 3.99, source: estimate, date: 2026-11 }
  buffalo-sauce:
    name: Buffalo wing sauce
    aliases: [wing sauce]
    replaces: making the sauce
    allergens: [milk, soy]
    grams: { cup: 245 }
    package: { size: 12 fl oz, price: 3.49, source: estimate, date: 2026-11 }
  bbq-sauce:
    name: barbecue sauce
    aliases: [honey barbecue sauce]
    replaces: making the sauce
    grams: { cup: 285 }
    package: { size: 18 oz, price: 2.59, source: estimate, date: 2026-11 }
  honey-mustard:
    name: honey mustard sauce
    aliases: [honey mustard dressing]
    replaces: making the sauce
    allergens: [egg, soy]
    grams: { cup: 250 }
    package: { size: 12 fl oz, price: 2.79, source: estimate, date: 2026-11 }
  burger-sauce:
    aliases: [special sauce, secret sauce, fry sauce]
    replaces: making the sauce
    allergens: [egg, soy]
    grams: { cup: 240 }
    package: { size: 12 fl oz, price: 3.29, source: estimate, date: 2026-11 }
  chicken-dipping-sauce:
    replaces: making the sauce
    allergens: [egg, soy]
    grams: { cup: 245 }
    package: { size: 12 fl oz, price: 2.99, source: estimate, date: 2026-11 }
  tartar-sauce:
    replaces: making the sauce
    allergens: [egg, soy]
    grams: { cup: 240 }
    package: { size: 12 fl oz, price: 2.69, source: estimate, date: 2026-11 }
  cocktail-sauce:
    replaces: making the sauce
    allergens: [fish, soy]
    grams: { cup: 270 }
    package: { size: 12 oz, price: 2.29, source: estimate, date: 2026-11 }
  remoulade:
    name: rémoulade sauce
    replaces: making the sauce
    allergens: [egg, fish, soy]
    grams: { cup: 240 }
    package: { size: 10.5 oz, price: 3.79, source: estimate, date: 2026-11 }
  spicy-mayo:
    aliases: [sriracha mayo, sriracha mayonnaise, spicy mayonnaise]
    replaces: making the sauce
    allergens: [egg, soy]
    grams: { cup: 230 }
    package: { size: 11.5 fl oz, price: 3.79, source: estimate, date: 2026-11 }
  chipotle-mayo:
    aliases: [chipotle sauce, chipotle aioli, chipotle crema, chipotle mayonnaise, Baja sauce]
    replaces: making the sauce
    allergens: [milk, egg, soy]
    grams: { cup: 230 }
    package: { size: 11.5 fl oz, price: 3.79, source: estimate, date: 2026-11 }
  garlic-aioli:
    aliases: [aioli]
    replaces: making the sauce
    allergens: [egg, soy]
    grams: { cup: 225 }
    package: { size: 11.5 fl oz, price: 3.99, source: estimate, date: 2026-11 }
  yum-yum-sauce:
    replaces: making the sauce
    allergens: [milk, egg, soy]
    grams: { cup: 240 }
    package: { size: 16 fl oz, price: 4.29, source: estimate, date: 2026-11 }
  ranch-dressing:
    aliases: [ranch]
    replaces: making the dressing
    allergens: [milk, egg, soy]
    grams: { cup: 240 }
    package: { size: 16 fl oz, price: 2.79, source: estimate, date: 2026-11 }
  blue-cheese-dressing:
    replaces: making the dressing
    allergens: [milk, egg, soy]
    grams: { cup: 245 }
    package: { size: 16 fl oz, price: 2.99, source: estimate, date: 2026-11 }
  caesar-dressing:
    name: Caesar dressing
    replaces: making the dressing
    allergens: [milk, egg, fish, soy]
    grams: { cup: 235 }
    package: { size: 16 fl oz, price: 2.99, source: estimate, date: 2026-11 }
  italian-dressing:
    name: Italian dressing
    replaces: making the dressing
    allergens: [soy]
    grams: { cup: 235 }
    package: { size: 16 fl oz, price: 2.49, source: estimate, date: 2026-11 }
  greek-dressing:
    name: Greek dressing
    aliases: [Greek vinaigrette]
    replaces: making the dressing
    allergens: [milk, soy]
    grams: { cup: 235 }
    package: { size: 16 fl oz, price: 3.49, source: estimate, date: 2026-11 }
  balsamic-vinaigrette:
    aliases: [balsamic dressing]
    replaces: making the dressing
    allergens: [soy]
    grams: { cup: 240 }
    package: { size: 16 fl oz, price: 2.99, source: estimate, date: 2026-11 }
  red-wine-vinaigrette:
    aliases: [vinaigrette]
    replaces: making the dressing
    allergens: [soy]
    grams: { cup: 240 }
    package: { size: 16 fl oz, price: 2.99, source: estimate, date: 2026-11 }
  coleslaw-dressing:
    aliases: [slaw dressing]
    replaces: making the dressing
    allergens: [egg, soy]
    grams: { cup: 250 }
    package: { size: 15 fl oz, price: 3.69, source: estimate, date: 2026-11 }
  potato-salad-dressing:
    replaces: making the dressing
    allergens: [egg, soy]
    grams: { cup: 245 }
    package: { size: 16 fl oz, price: 3.99, source: estimate, date: 2026-11 }
  thousand-island-dressing:
    name: Thousand Island dressing
    aliases: [Thousand Island, Russian dressing]
    replaces: making the dressing
    allergens: [egg, soy]
    grams: { cup: 250 }
    package: { size: 16 fl oz, price: 2.69, source: estimate, date: 2026-11 }
  sesame-dressing:
    name: sesame ginger dressing
    aliases: [ginger dressing, Asian sesame dressing]
    replaces: making the dressing
    allergens: [egg, wheat, soy, sesame]
    grams: { cup: 245 }
    package: { size: 12 fl oz, price: 3.69, source: estimate, date: 2026-11 }
  cilantro-lime-dressing:
    aliases: [creamy cilantro lime dressing]
    replaces: making the dressing
    allergens: [milk, egg, soy]
    grams: { cup: 240 }
    package: { size: 12 fl oz, price: 3.69, source: estimate, date: 2026-11 }
  salsa:
    name: jarred salsa
    aliases: [red salsa, tomato salsa, chunky salsa, salsa roja, picante sauce]
    replaces: making the salsa
    grams: { cup: 260 }
    package: { size: 16 oz, price: 2.89, source: estimate, date: 2026-11 }
  salsa-verde:
    name: jarred salsa verde
    aliases: [green salsa, tomatillo salsa]
    replaces: making the salsa
    grams: { cup: 250 }
    package: { size: 16 oz, price: 2.89, source: estimate, date: 2026-11 }
  pico-de-gallo:
    name: store-bought pico de gallo
    aliases: [fresh salsa]
    replaces: making the pico de gallo
    grams: { cup: 220 }
    package: { size: 10 oz, price: 3.49, source: estimate, date: 2026-11 }
  guacamole:
    name: store-bought guacamole
    replaces: making the guacamole
    grams: { cup: 235 }
    package: { size: 8 oz, price: 3.69, source: estimate, date: 2026-11 }
  queso-dip:
    name: jarred queso dip
    aliases: [salsa con queso, nacho cheese, nacho cheese sauce, white queso dip]
    replaces: making the cheese sauce
    allergens: [milk, soy]
    grams: { cup: 250 }
    package: { size: 15 oz, price: 3.69, source: estimate, date: 2026-11 }
  cheese-sauce:
    name: jarred cheddar cheese sauce
    replaces: making the cheese sauce
    allergens: [milk, soy]
    grams: { cup: 250 }
    package: { size: 15 oz, price: 3.49, source: estimate, date: 2026-11 }
  taco-sauce:
    replaces: making the sauce
    grams: { cup: 255 }
    package: { size: 8 oz, price: 1.99, source: estimate, date: 2026-11 }
  red-enchilada-sauce:
    aliases: [enchilada sauce]
    replaces: making the sauce
    allergens: [wheat, soy]
    grams: { cup: 245 }
    package: { size: 10 oz, price: 1.79, source: estimate, date: 2026-11 }
  green-enchilada-sauce:
    replaces: making the sauce
    allergens: [wheat, soy]
    grams: { cup: 245 }
    package: { size: 10 oz, price: 1.79, source: estimate, date: 2026-11 }
  ranchero-sauce:
    aliases: [salsa ranchera]
    replaces: making the sauce
    grams: { cup: 250 }
    package: { size: 16 oz, price: 3.19, source: estimate, date: 2026-11 }
  mole-paste:
    aliases: [mole, mole sauce]
    replaces: making the sauce
    allergens: [tree_nuts, peanuts, wheat, soy, sesame]
    grams: { cup: 270 }
    package: { size: 8.25 oz, price: 3.29, source: estimate, date: 2026-11 }
  birria-sauce:
    name: birria simmer sauce
    aliases: [birria paste, birria marinade]
    replaces: making the sauce
    grams: { cup: 255 }
    package: { size: 12 oz, price: 4.49, source: estimate, date: 2026-11 }
  barbacoa-sauce:
    name: barbacoa simmer sauce
    replaces: making the sauce
    grams: { cup: 250 }
    package: { size: 8 oz, price: 2.99, source: estimate, date: 2026-11 }
  al-pastor-marinade:
    aliases: [al pastor sauce]
    replaces: making the marinade
    grams: { cup: 255 }
    package: { size: 12 oz, price: 3.99, source: estimate, date: 2026-11 }
  carne-asada-marinade:
    aliases: [fajita marinade]
    replaces: making the marinade
    allergens: [wheat, soy]
    grams: { cup: 250 }
    package: { size: 12 fl oz, price: 3.29, source: estimate, date: 2026-11 }
  mojo-marinade:
    aliases: [mojo criollo, mojo]
    replaces: making the marinade
    grams: { cup: 245 }
    package: { size: 24 fl oz, price: 3.49, source: estimate, date: 2026-11 }
  lemon-herb-marinade:
    aliases: [garlic herb marinade, lemon pepper marinade, Greek marinade]
    replaces: making the marinade
    allergens: [soy]
    grams: { cup: 250 }
    package: { size: 12 fl oz, price: 3.19, source: estimate, date: 2026-11 }
  achiote-paste:
    replaces: making the spice paste
    grams: { cup: 280 }
    package: { size: 3.5 oz, price: 1.99, source: estimate, date: 2026-11 }
  teriyaki-sauce:
    aliases: [teriyaki marinade, teriyaki glaze]
    replaces: making the sauce
    allergens: [wheat, soy, sesame]
    grams: { cup: 288 }
    package: { size: 12 fl oz, price: 3.49, source: estimate, date: 2026-11 }
  stir-fry-sauce:
    name: stir-fry sauce
    aliases: [brown stir-fry sauce]
    replaces: making the sauce
    allergens: [shellfish, wheat, soy, sesame]
    grams: { cup: 280 }
    package: { size: 12 oz, price: 3.29, source: estimate, date: 2026-11 }
  orange-sauce:
    name: orange stir-fry sauce
    aliases: [orange chicken sauce, orange ginger sauce]
    replaces: making the sauce
    allergens: [wheat, soy, sesame]
    grams: { cup: 290 }
    package: { size: 12 oz, price: 3.29, source: estimate, date: 2026-11 }
  general-tso-sauce:
    name: General Tso's sauce
    replaces: making the sauce
    allergens: [wheat, soy, sesame]
    grams: { cup: 290 }
    package: { size: 12 oz, price: 3.29, source: estimate, date: 2026-11 }
  sesame-sauce:
    name: sesame stir-fry sauce
    aliases: [sesame chicken sauce, honey sesame sauce, sesame garlic sauce]
    replaces: making the sauce
    allergens: [wheat, soy, sesame]
    grams: { cup: 290 }
    package: { size: 12 oz, price: 3.49, source: estimate, date: 2026-11 }
  sweet-and-sour-sauce:
    replaces: making the sauce
    allergens: [wheat, soy]
    grams: { cup: 280 }
    package: { size: 11.5 oz, price: 2.79, source: estimate, date: 2026-11 }
  lemon-sauce:
    name: lemon stir-fry sauce
    aliases: [lemon chicken sauce]
    replaces: making the sauce
    allergens: [wheat, soy]
    grams: { cup: 285 }
    package: { size: 8 oz, price: 3.19, source: estimate, date: 2026-11 }
  kung-pao-sauce:
    replaces: making the sauce
    allergens: [peanuts, wheat, soy, sesame]
    grams: { cup: 280 }
    package: { size: 12 oz, price: 3.49, source: estimate, date: 2026-11 }
  mongolian-sauce:
    name: Mongolian stir-fry sauce
    aliases: [Mongolian beef sauce]
    replaces: making the sauce
    allergens: [wheat, soy, sesame]
    grams: { cup: 285 }
    package: { size: 14 oz, price: 4.19, source: estimate, date: 2026-11 }
  beef-and-broccoli-sauce:
    aliases: [broccoli beef sauce]
    replaces: making the sauce
    allergens: [shellfish, wheat, soy, sesame]
    grams: { cup: 280 }
    package: { size: 8 oz, price: 2.79, source: estimate, date: 2026-11 }
  szechuan-sauce:
    name: Szechuan stir-fry sauce
    aliases: [Sichuan sauce, Hunan sauce, spicy stir-fry sauce]
    replaces: making the sauce
    allergens: [wheat, soy, sesame]
    grams: { cup: 275 }
    package: { size: 11.5 oz, price: 3.49, source: estimate, date: 2026-11 }
  garlic-stir-fry-sauce:
    name: garlic stir-fry sauce
    aliases: [spicy garlic sauce, Chinese garlic sauce]
    replaces: making the sauce
    allergens: [wheat, soy, sesame]
    grams: { cup: 280 }
    package: { size: 12 oz, price: 3.49, source: estimate, date: 2026-11 }
  black-bean-sauce:
    name: black bean garlic sauce
    replaces: making the sauce
    allergens: [wheat, soy]
    grams: { cup: 280 }
    package: { size: 8 oz, price: 3.69, source: estimate, date: 2026-11 }
  black-pepper-sauce:
    replaces: making the sauce
    allergens: [shellfish, wheat, soy]
    grams: { cup: 280 }
    package: { size: 8 oz, price: 3.69, source: estimate, date: 2026-11 }
  lo-mein-sauce:
    aliases: [chow mein sauce]
    replaces: making the sauce
    allergens: [shellfish, wheat, soy, sesame]
    grams: { cup: 280 }
    package: { size: 12 oz, price: 3.49, source: estimate, date: 2026-11 }
  fried-rice-sauce:
    replaces: making the sauce
    allergens: [shellfish, wheat, soy, sesame]
    grams: { cup: 275 }
    package: { size: 12 oz, price: 3.49, source: estimate, date: 2026-11 }
  mapo-tofu-sauce:
    aliases: [mapo sauce]
    replaces: making the sauce
    allergens: [wheat, soy, sesame]
    grams: { cup: 270 }
    package: { size: 2.8 oz, price: 1.99, source: estimate, date: 2026-11 }
  dumpling-sauce:
    name: dumpling dipping sauce
    aliases: [gyoza sauce, potsticker sauce, gyoza dipping sauce]
    replaces: making the dipping sauce
    allergens: [wheat, soy, sesame]
    grams: { cup: 260 }
    package: { size: 10 fl oz, price: 3.69, source: estimate, date: 2026-11 }
  duck-sauce:
    aliases: [plum sauce]
    replaces: making the dipping sauce
    allergens: [wheat, soy]
    grams: { cup: 300 }
    package: { size: 10 oz, price: 2.89, source: estimate, date: 2026-11 }
  sweet-chili-sauce:
    aliases: [Thai sweet chili sauce, sweet Thai chili sauce]
    replaces: making the sauce
    grams: { cup: 300 }
    package: { size: 10 fl oz, price: 2.99, source: estimate, date: 2026-11 }
  pad-thai-sauce:
    name: Pad Thai sauce
    replaces: making the sauce
    allergens: [fish, peanuts, wheat, soy]
    grams: { cup: 280 }
    package: { size: 8 oz, price: 3.69, source: estimate, date: 2026-11 }
  pad-see-ew-sauce:
    replaces: making the sauce
    allergens: [shellfish, wheat, soy]
    grams: { cup: 285 }
    package: { size: 7 oz, price: 3.69, source: estimate, date: 2026-11 }
  thai-basil-sauce:
    name: Thai basil stir-fry sauce
    aliases: [holy basil sauce, drunken noodle sauce, pad kra pao sauce]
    replaces: making the sauce
    allergens: [fish, shellfish, wheat, soy]
    grams: { cup: 275 }
    package: { size: 7 oz, price: 3.69, source: estimate, date: 2026-11 }
  peanut-sauce:
    aliases: [satay sauce, Thai peanut sauce, peanut dipping sauce]
    replaces: making the sauce
    allergens: [peanuts, wheat, soy, sesame]
    grams: { cup: 265 }
    package: { size: 11.5 oz, price: 3.99, source: estimate, date: 2026-11 }
  red-curry-paste:
    aliases: [Thai red curry paste, curry paste, Thai curry paste]
    replaces: making the curry paste
    allergens: [shellfish]
    grams: { cup: 250 }
    package: { size: 4 oz, price: 3.99, source: estimate, date: 2026-11 }
  green-curry-paste:
    aliases: [Thai green curry paste]
    replaces: making the curry paste
    allergens: [shellfish]
    grams: { cup: 250 }
    package: { size: 4 oz, price: 3.99, source: estimate, date: 2026-11 }
  yellow-curry-paste:
    aliases: [Thai yellow curry paste]
    replaces: making the curry paste
    allergens: [shellfish]
    grams: { cup: 250 }
    package: { size: 4 oz, price: 3.49, source: estimate, date: 2026-11 }
  panang-curry-paste:
    replaces: making the curry paste
    allergens: [shellfish, peanuts]
    grams: { cup: 250 }
    package: { size: 4 oz, price: 3.49, source: estimate, date: 2026-11 }
  massaman-curry-paste:
    replaces: making the curry paste
    allergens: [shellfish]
    grams: { cup: 250 }
    package: { size: 4 oz, price: 3.49, source: estimate, date: 2026-11 }
  tom-yum-paste:
    aliases: [tom yum soup paste]
    replaces: making the broth
    allergens: [fish, shellfish, soy]
    grams: { cup: 260 }
    package: { size: 8 oz, price: 3.99, source: estimate, date: 2026-11 }
  tom-kha-paste:
    aliases: [tom kha soup paste]
    replaces: making the broth
    allergens: [fish, shellfish, soy]
    grams: { cup: 260 }
    package: { size: 1.76 oz, price: 1.79, source: estimate, date: 2026-11 }
  tikka-masala-sauce:
    name: tikka masala simmer sauce
    replaces: making the sauce
    allergens: [milk, tree_nuts]
    grams: { cup: 250 }
    package: { size: 15 oz, price: 3.99, source: estimate, date: 2026-11 }
  butter-chicken-sauce:
    name: butter chicken simmer sauce
    aliases: [makhani sauce]
    replaces: making the sauce
    allergens: [milk, tree_nuts]
    grams: { cup: 250 }
    package: { size: 15 oz, price: 3.99, source: estimate, date: 2026-11 }
  korma-sauce:
    name: korma simmer sauce
    replaces: making the sauce
    allergens: [milk, tree_nuts]
    grams: { cup: 250 }
    package: { size: 15 oz, price: 4.29, source: estimate, date: 2026-11 }
  vindaloo-sauce:
    name: vindaloo simmer sauce
    replaces: making the sauce
    grams: { cup: 250 }
    package: { size: 15 oz, price: 4.29, source: estimate, date: 2026-11 }
  curry-simmer-sauce:
    aliases: [curry sauce, masala simmer sauce, chana masala sauce]
    replaces: making the sauce
    allergens: [milk]
    grams: { cup: 250 }
    package: { size: 15 oz, price: 3.99, source: estimate, date: 2026-11 }
  saag-sauce:
    name: spinach simmer sauce
    aliases: [saag simmer sauce, palak sauce]
    replaces: making the sauce
    allergens: [milk, tree_nuts]
    grams: { cup: 250 }
    package: { size: 12.5 oz, price: 4.49, source: estimate, date: 2026-11 }
  tandoori-paste:
    aliases: [tandoori marinade, tikka paste, tikka marinade]
    replaces: making the marinade
    grams: { cup: 260 }
    package: { size: 10 oz, price: 4.99, source: estimate, date: 2026-11 }
  biryani-paste:
    replaces: mixing the spices
    grams: { cup: 260 }
    package: { size: 10 oz, price: 4.99, source: estimate, date: 2026-11 }
  mint-chutney:
    aliases: [cilantro chutney, green chutney, coriander chutney]
    replaces: making the chutney
    grams: { cup: 250 }
    package: { size: 8 oz, price: 3.49, source: estimate, date: 2026-11 }
  tamarind-chutney:
    aliases: [tamarind date chutney]
    replaces: making the chutney
    grams: { cup: 290 }
    package: { size: 8 oz, price: 3.49, source: estimate, date: 2026-11 }
  mango-chutney:
    replaces: making the chutney
    grams: { cup: 310 }
    package: { size: 12 oz, price: 4.49, source: estimate, date: 2026-11 }
  ginger-garlic-paste:
    name: ginger-garlic paste
    aliases: [garlic ginger paste]
    replaces: grating ginger and garlic
    grams: { cup: 250 }
    package: { size: 10 oz, price: 3.49, source: estimate, date: 2026-11 }
  ginger-paste:
    replaces: grating the ginger
    grams: { cup: 250 }
    package: { size: 4 oz, price: 3.99, source: estimate, date: 2026-11 }
  jarred-garlic:
    name: jarred minced garlic
    aliases: [garlic paste]
    replaces: mincing the garlic
    grams: { cup: 240 }
    package: { size: 8 oz, price: 2.89, source: estimate, date: 2026-11 }
  lemongrass-paste:
    replaces: mincing the lemongrass
    allergens: [milk]
    grams: { cup: 250 }
    package: { size: 4 oz, price: 4.49, source: estimate, date: 2026-11 }
  tonkatsu-sauce:
    aliases: [katsu sauce]
    replaces: making the sauce
    allergens: [wheat, soy]
    grams: { cup: 285 }
    package: { size: 10 fl oz, price: 4.19, source: estimate, date: 2026-11 }
  yakisoba-sauce:
    replaces: making the sauce
    allergens: [fish, shellfish, wheat, soy]
    grams: { cup: 285 }
    package: { size: 10 fl oz, price: 4.49, source: estimate, date: 2026-11 }
  eel-sauce:
    aliases: [unagi sauce, sushi sauce]
    replaces: making the sauce
    allergens: [wheat, soy]
    grams: { cup: 310 }
    package: { size: 11.8 oz, price: 4.29, source: estimate, date: 2026-11 }
  ponzu:
    name: ponzu sauce
    replaces: making the sauce
    allergens: [fish, wheat, soy]
    grams: { cup: 260 }
    package: { size: 10 fl oz, price: 3.49, source: estimate, date: 2026-11 }
  poke-sauce:
    replaces: making the sauce
    allergens: [wheat, soy, sesame]
    grams: { cup: 260 }
    package: { size: 10 fl oz, price: 4.49, source: estimate, date: 2026-11 }
  mentsuyu:
    name: tempura dipping sauce
    aliases: [tsuyu, noodle soup base, tempura sauce]
    replaces: making the dipping sauce
    allergens: [fish, wheat, soy]
    grams: { cup: 265 }
    package: { size: 10 fl oz, price: 3.99, source: estimate, date: 2026-11 }
  seasoned-rice-vinegar:
    aliases: [sushi vinegar]
    replaces: seasoning the vinegar
    grams: { cup: 265 }
    package: { size: 12 fl oz, price: 2.89, source: estimate, date: 2026-11 }
  bulgogi-sauce:
    name: bulgogi marinade
    aliases: [Korean barbecue sauce, Korean barbecue marinade]
    replaces: making the marinade
    allergens: [wheat, soy, sesame]
    grams: { cup: 280 }
    package: { size: 17 oz, price: 4.79, source: estimate, date: 2026-11 }
  gochujang-sauce:
    aliases: [bibimbap sauce, Korean fried chicken sauce, Korean hot sauce]
    replaces: making the sauce
    allergens: [wheat, soy, sesame]
    grams: { cup: 295 }
    package: { size: 11.5 oz, price: 4.19, source: estimate, date: 2026-11 }
  japchae-sauce:
    replaces: making the sauce
    allergens: [wheat, soy, sesame]
    grams: { cup: 280 }
    package: { size: 10 oz, price: 4.29, source: estimate, date: 2026-11 }
  nuoc-cham:
    name: bottled nuoc cham
    aliases: [Vietnamese dipping sauce, spring roll sauce]
    replaces: making the dipping sauce
    allergens: [fish]
    grams: { cup: 265 }
    package: { size: 10 fl oz, price: 3.69, source: estimate, date: 2026-11 }
  lemongrass-marinade:
    aliases: [lemongrass sauce, Vietnamese marinade]
    replaces: making the marinade
    allergens: [fish, wheat, soy]
    grams: { cup: 270 }
    package: { size: 7 oz, price: 3.99, source: estimate, date: 2026-11 }
  tzatziki:
    name: store-bought tzatziki
    aliases: [tzatziki sauce]
    replaces: making the tzatziki
    allergens: [milk]
    grams: { cup: 240 }
    package: { size: 12 oz, price: 4.29, source: estimate, date: 2026-11 }
  hummus:
    name: store-bought hummus
    replaces: making the hummus
    allergens: [sesame]
    grams: { cup: 246 }
    package: { size: 10 oz, price: 3.49, source: estimate, date: 2026-11 }
  tahini-sauce:
    aliases: [tahini dressing]
    replaces: making the sauce
    allergens: [sesame]
    grams: { cup: 240 }
    package: { size: 10 oz, price: 4.49, source: estimate, date: 2026-11 }
  toum:
    name: Lebanese garlic sauce
    aliases: [garlic dip]
    replaces: making the sauce
    grams: { cup: 215 }
    package: { size: 8 oz, price: 4.99, source: estimate, date: 2026-11 }
  jarred-gravy:
    aliases: [gravy, brown gravy, beef gravy, chicken gravy, turkey gravy]
    replaces: making the gravy
    allergens: [milk, wheat, soy]
    grams: { cup: 238 }
    package: { size: 12 oz, price: 2.29, source: estimate, date: 2026-11 }
  hot-dog-chili:
    name: hot dog chili sauce
    aliases: [coney sauce]
    replaces: making the chili
    allergens: [wheat, soy]
    grams: { cup: 250 }
    package: { size: 10 oz, price: 1.19, source: estimate, date: 2026-11 }
  balsamic-glaze:
    replaces: reducing the vinegar
    grams: { cup: 300 }
    package: { size: 8.5 fl oz, price: 4.49, source: estimate, date: 2026-11 }
