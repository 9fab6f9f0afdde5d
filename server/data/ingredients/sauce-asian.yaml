defaults: { category: sauce }
ingredients:
  teriyaki-sauce:
    aliases: [teriyaki marinade, teriyaki glaze]
    replaces: making the sauce
    allergens: [wheat, soy, sesame]
    grams: { cup: 288 }
    package: { size: 12 fl oz, price: 3.26, source: shelf, date: 2026-10 }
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
    allergens: [shellfish, peanuts, wheat, soy, sesame]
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
    allergens: [shellfish, wheat, soy, sesame]
    grams: { cup: 280 }
    package: { size: 12 oz, price: 3.49, source: estimate, date: 2026-11 }
  black-bean-sauce:
    name: black bean garlic sauce
    replaces: making the sauce
    allergens: [wheat, soy, sesame]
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
    allergens: [fish, shellfish, peanuts, wheat, soy]
    grams: { cup: 280 }
    package: { size: 8 oz, price: 3.69, source: estimate, date: 2026-11 }
  pad-see-ew-sauce:
    replaces: making the sauce
    allergens: [fish, shellfish, wheat, soy]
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
    allergens: [fish, peanuts, wheat, soy, sesame]
    grams: { cup: 265 }
    package: { size: 11.5 oz, price: 3.99, source: estimate, date: 2026-11 }
  red-curry-paste:
    aliases: [Thai red curry paste, red Thai curry paste, curry paste, Thai curry paste]
    replaces: making the curry paste
    allergens: [shellfish]
    grams: { cup: 250 }
    package: { size: 4 oz, price: 3.99, source: estimate, date: 2026-11 }
  green-curry-paste:
    aliases: [Thai green curry paste, green Thai curry paste]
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
    allergens: [shellfish, peanuts]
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
  lemongrass-paste:
    replaces: mincing the lemongrass
    allergens: [milk]
    grams: { cup: 250 }
    package: { size: 4 oz, price: 4.49, source: estimate, date: 2026-11 }
  tonkatsu-sauce:
    aliases: [katsu sauce]
    replaces: making the sauce
    allergens: [fish, wheat, soy]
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
    allergens: [fish, wheat, soy]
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
    allergens: [fish, wheat, soy, sesame]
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
    allergens: [fish, shellfish]
    grams: { cup: 265 }
    package: { size: 10 fl oz, price: 3.69, source: estimate, date: 2026-11 }
  lemongrass-marinade:
    aliases: [lemongrass sauce, Vietnamese marinade]
    replaces: making the marinade
    allergens: [fish, wheat, soy]
    grams: { cup: 270 }
    package: { size: 7 oz, price: 3.99, source: estimate, date: 2026-11 }
