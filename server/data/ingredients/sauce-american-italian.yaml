defaults: { category: sauce }
ingredients:
  marinara-sauce:
    name: jarred marinara sauce
    aliases: [marinara, pasta sauce, spaghetti sauce, tomato basil sauce]
    replaces: making the sauce
    allergens: [soy]
    grams: { cup: 255 }
    package: { size: 24 oz, price: 4.36, source: shelf, date: 2026-10 }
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
    allergens: [milk, soy]
    grams: { cup: 252 }
    package: { size: 14 oz, price: 1.8, source: shelf, date: 2026-10 }
  alfredo-sauce:
    name: jarred Alfredo sauce
    replaces: making the sauce
    allergens: [milk, egg, soy]
    grams: { cup: 245 }
    package: { size: 15 oz, price: 2.83, source: shelf, date: 2026-10 }
  vodka-sauce:
    name: jarred vodka sauce
    replaces: making the sauce
    allergens: [milk, soy]
    grams: { cup: 250 }
    package: { size: 24 oz, price: 3.79, source: estimate, date: 2026-11 }
  pesto:
    name: jarred basil pesto
    aliases: [pesto sauce]
    replaces: making the pesto
    allergens: [milk, egg, tree_nuts, soy]
    grams: { cup: 240 }
    package: { size: 6.5 oz, price: 3.6, source: shelf, date: 2026-10 }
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
    allergens: [milk, egg, soy]
    grams: { cup: 245 }
    package: { size: 12 fl oz, price: 3.24, source: shelf, date: 2026-09 }
  bbq-sauce:
    name: barbecue sauce
    aliases: [honey barbecue sauce]
    replaces: making the sauce
    allergens: [soy]
    grams: { cup: 285 }
    package: { size: 18 oz, price: 2.48, source: shelf, date: 2026-10 }
  honey-mustard:
    name: honey mustard sauce
    aliases: [honey mustard dressing]
    replaces: making the sauce
    allergens: [egg, soy]
    grams: { cup: 250 }
    package: { size: 12 fl oz, price: 2.67, source: shelf, date: 2026-10 }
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
    package: { size: 12 fl oz, price: 2.73, source: shelf, date: 2026-09 }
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
    allergens: [egg, fish, soy, sesame]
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
    package: { size: 16 fl oz, price: 3.8, source: shelf, date: 2026-10 }
  blue-cheese-dressing:
    replaces: making the dressing
    allergens: [milk, egg, soy]
    grams: { cup: 245 }
    package: { size: 16 fl oz, price: 3.3, source: shelf, date: 2026-10 }
  caesar-dressing:
    name: Caesar dressing
    replaces: making the dressing
    allergens: [milk, egg, fish, soy]
    grams: { cup: 235 }
    package: { size: 16 fl oz, price: 3.75, source: shelf, date: 2026-09 }
  italian-dressing:
    name: Italian dressing
    replaces: making the dressing
    allergens: [milk, egg, soy]
    grams: { cup: 235 }
    package: { size: 16 fl oz, price: 3.39, source: shelf, date: 2026-10 }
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
    allergens: [milk, egg, soy]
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
    allergens: [egg, peanuts, wheat, soy, sesame]
    grams: { cup: 245 }
    package: { size: 12 fl oz, price: 3.69, source: estimate, date: 2026-11 }
  cilantro-lime-dressing:
    aliases: [creamy cilantro lime dressing]
    replaces: making the dressing
    allergens: [milk, egg, soy]
    grams: { cup: 240 }
    package: { size: 12 fl oz, price: 3.69, source: estimate, date: 2026-11 }
  jarred-gravy:
    aliases: [gravy, brown gravy, beef gravy, chicken gravy, turkey gravy]
    replaces: making the gravy
    allergens: [milk, wheat, soy]
    grams: { cup: 238 }
    package: { size: 12 oz, price: 2.84, source: shelf, date: 2026-09 }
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
    package: { size: 8.5 fl oz, price: 5.43, source: shelf, date: 2026-10 }
  jerk-paste:
    name: jarred jerk paste
    aliases: [Jamaican jerk paste]
    replaces: blending the jerk marinade
    allergens: [wheat, soy]
    grams: { cup: 260 }
    package: { size: 10 oz, price: 5.49, source: estimate, date: 2026-11 }
