defaults: { category: prepared }
ingredients:
  microwave-rice:
    name: microwave white rice
    aliases: [ready rice, microwavable rice, precooked rice]
    replaces: cooking the rice
    allergens: [soy]
    grams: { cup: 140, each: 250 }
    package: { size: 8.8 oz, price: 1.43, source: shelf, date: 2026-09 }
  microwave-jasmine-rice:
    replaces: cooking the rice
    allergens: [soy]
    grams: { cup: 140, each: 241 }
    package: { size: 8.5 oz, price: 1.86, source: shelf, date: 2026-09 }
  microwave-basmati-rice:
    replaces: cooking the rice
    allergens: [soy]
    grams: { cup: 140, each: 241 }
    package: { size: 8.5 oz, price: 1.99, source: estimate, date: 2026-11 }
  microwave-sticky-rice:
    name: microwave short-grain rice
    aliases: [microwave sushi rice]
    replaces: cooking the rice
    grams: { cup: 170, each: 210 }
    package: { size: 7.4 oz, price: 1.99, source: estimate, date: 2026-11 }
  microwave-mexican-rice:
    name: microwave Mexican rice
    aliases: [microwave Spanish rice]
    replaces: cooking the rice
    allergens: [wheat, soy]
    grams: { cup: 140, each: 250 }
    package: { size: 8.8 oz, price: 1.99, source: estimate, date: 2026-11 }
  microwave-cilantro-lime-rice:
    name: microwave cilantro-lime rice
    replaces: cooking the rice
    allergens: [soy]
    grams: { cup: 140, each: 241 }
    package: { size: 8.5 oz, price: 2.19, source: estimate, date: 2026-11 }
  instant-rice:
    aliases: [minute rice, instant white rice]
    replaces: cooking the rice
    grams: { cup: 95 }
    package: { size: 14 oz, price: 2.48, source: shelf, date: 2026-09 }
  precooked-noodles:
    name: precooked stir-fry noodles
    aliases: [stir-fry noodles, Hokkien noodles]
    replaces: boiling the noodles
    allergens: [egg, wheat, soy]
    grams: { cup: 150, each: 200 }
    package: { size: 14 oz, price: 3.49, source: estimate, date: 2026-11 }
  pizza-dough:
    name: refrigerated pizza dough
    aliases: [pizza dough ball]
    replaces: making the dough
    allergens: [milk, wheat, soy]
    grams: { each: 454 }
    package: { size: 1 lb, price: 2.99, source: estimate, date: 2026-11 }
  pizza-crust:
    name: prebaked pizza crust
    replaces: making the dough
    allergens: [milk, wheat, soy]
    grams: { each: 397 }
    package: { size: 1 each, price: 4.29, source: estimate, date: 2026-11 }
  naan:
    name: store-bought naan
    aliases: [naan bread]
    replaces: making the naan
    allergens: [milk, egg, wheat, soy]
    grams: { each: 90 }
    package: { size: 4 each, price: 4.7, source: shelf, date: 2026-10 }
  garlic-naan:
    name: store-bought garlic naan
    replaces: making the naan
    allergens: [milk, egg, wheat, soy]
    grams: { each: 90 }
    package: { size: 4 each, price: 4.99, source: estimate, date: 2026-11 }
  biscuit-dough:
    name: refrigerated biscuit
    aliases: [biscuits, buttermilk biscuits]
    replaces: making the dough
    allergens: [milk, wheat, soy]
    grams: { each: 58 }
    package: { size: 8 each, price: 2.69, source: shelf, date: 2026-10 }
  breadstick-dough:
    name: refrigerated breadstick dough
    replaces: making the dough
    allergens: [milk, wheat, soy]
    grams: { each: 26 }
    package: { size: 11 oz, price: 3.29, source: estimate, date: 2026-11 }
  crescent-dough:
    name: refrigerated crescent dough
    aliases: [crescent roll dough, crescent rolls]
    replaces: making the dough
    allergens: [milk, wheat, soy]
    grams: { each: 28 }
    package: { size: 8 oz, price: 3.21, source: shelf, date: 2026-09 }
  puff-pastry:
    name: frozen puff pastry
    aliases: [puff pastry sheet]
    replaces: making the pastry
    allergens: [milk, wheat, soy]
    grams: { sheet: 245, each: 245 }
    package: { size: 2 sheet, price: 5.79, source: estimate, date: 2026-11 }
  pie-crust:
    name: refrigerated pie crust
    aliases: [pie dough, pie shell]
    replaces: making the pastry
    allergens: [milk, wheat, soy]
    grams: { each: 200, sheet: 200 }
    package: { size: 2 each, price: 3.29, source: estimate, date: 2026-11 }
  phyllo-dough:
    aliases: [phyllo, filo, filo dough]
    replaces: making the pastry
    allergens: [wheat, soy]
    grams: { sheet: 19 }
    package: { size: 16 oz, price: 4.49, source: estimate, date: 2026-11 }
  tortilla-chips:
    aliases: [corn tortilla chips, corn chips]
    replaces: frying the chips
    grams: { cup: 28, each: 2.5 }
    package: { size: 12 oz, price: 3.28, source: shelf, date: 2026-10 }
  taco-shell:
    name: hard taco shell
    aliases: [crunchy taco shell, corn taco shell]
    replaces: frying the shells
    grams: { each: 11 }
    package: { size: 12 each, price: 2.29, source: estimate, date: 2026-11 }
  tostada-shell:
    aliases: [tostada]
    replaces: frying the tortillas
    allergens: [soy]
    grams: { each: 12.3 }
    package: { size: 22 each, price: 3.19, source: estimate, date: 2026-11 }
  taco-salad-shell:
    aliases: [tortilla bowl]
    replaces: baking the tortilla bowls
    allergens: [wheat, soy]
    grams: { each: 40 }
    package: { size: 4 each, price: 3.69, source: estimate, date: 2026-11 }
  tortilla-strips:
    name: crispy tortilla strips
    replaces: frying the tortillas
    grams: { cup: 56 }
    package: { size: 3.5 oz, price: 2.19, source: estimate, date: 2026-11 }
  croutons:
    replaces: making the croutons
    allergens: [milk, wheat, soy]
    grams: { cup: 40 }
    package: { size: 5 oz, price: 1.24, source: shelf, date: 2026-10 }
  wonton-strips:
    name: crispy wonton strips
    aliases: [crispy chow mein noodles]
    replaces: frying the wrappers
    allergens: [egg, wheat, soy]
    grams: { cup: 56 }
    package: { size: 3.5 oz, price: 2.19, source: estimate, date: 2026-11 }
  fried-onions:
    name: crispy fried onions
    aliases: [French fried onions, fried shallots, crispy shallots]
    replaces: frying the onions
    allergens: [wheat, soy]
    grams: { cup: 56 }
    package: { size: 6 oz, price: 3.49, source: estimate, date: 2026-11 }
