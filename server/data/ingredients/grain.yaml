defaults: { category: grain }
ingredients:
  white-rice:
    name: long-grain white rice
    aliases: [rice, long-grain rice]
    grams: { cup: 185 }
    package: { size: 2 lb, price: 2.18, source: bls, date: 2026-11 }
  jasmine-rice:
    aliases: [Thai jasmine rice, white jasmine rice]
    grams: { cup: 185 }
    package: { size: 2 lb, price: 3.77, source: estimate, date: 2026-11 }
  basmati-rice:
    aliases: [white basmati rice]
    grams: { cup: 185 }
    package: { size: 2 lb, price: 4.49, source: estimate, date: 2026-11 }
  sushi-rice:
    aliases:
      [
        short-grain rice,
        short-grain white rice,
        Calrose rice,
        medium-grain rice,
        medium-grain white rice,
        Japanese rice,
      ]
    grams: { cup: 200 }
    package: { size: 2 lb, price: 3.99, source: estimate, date: 2026-11 }
  brown-rice:
    aliases: [long-grain brown rice]
    grams: { cup: 185 }
    package: { size: 2 lb, price: 2.29, source: estimate, date: 2026-11 }
  sticky-rice:
    aliases: [glutinous rice, sweet rice]
    grams: { cup: 185 }
    package: { size: 2 lb, price: 4.49, source: estimate, date: 2026-11 }
  arborio-rice:
    name: Arborio rice
    aliases: [risotto rice]
    grams: { cup: 200 }
    package: { size: 1 lb, price: 3.49, source: estimate, date: 2026-11 }
  cooked-rice:
    aliases:
      [
        cooked white rice,
        cooked jasmine rice,
        cooked basmati rice,
        cooked brown rice,
        cooked long-grain rice,
        steamed rice,
        steamed white rice,
        steamed jasmine rice,
        day-old rice,
        day-old cooked rice,
        leftover rice,
      ]
    grams: { cup: 158 }
    package: { size: 15 cup, price: 2.18, source: estimate, date: 2026-11 }
  spaghetti:
    aliases: [spaghetti noodles, spaghetti pasta]
    allergens: [wheat]
    grams: { cup: 100 }
    package: { size: 1 lb, price: 1.36, source: bls, date: 2026-11 }
  fettuccine:
    aliases: [fettuccine pasta, fettuccini]
    allergens: [wheat]
    grams: { cup: 100 }
    package: { size: 1 lb, price: 1.36, source: bls, date: 2026-11 }
  linguine:
    aliases: [linguine pasta]
    allergens: [wheat]
    grams: { cup: 100 }
    package: { size: 1 lb, price: 1.36, source: bls, date: 2026-11 }
  angel-hair:
    name: angel hair pasta
    aliases: [capellini]
    allergens: [wheat]
    grams: { cup: 100 }
    package: { size: 1 lb, price: 1.36, source: bls, date: 2026-11 }
  penne:
    aliases: [penne pasta, penne rigate, pasta]
    allergens: [wheat]
    grams: { cup: 95 }
    package: { size: 1 lb, price: 1.36, source: bls, date: 2026-11 }
  ziti:
    aliases: [ziti pasta]
    allergens: [wheat]
    grams: { cup: 95 }
    package: { size: 1 lb, price: 1.36, source: bls, date: 2026-11 }
  rigatoni:
    aliases: [rigatoni pasta]
    allergens: [wheat]
    grams: { cup: 85 }
    package: { size: 1 lb, price: 1.36, source: bls, date: 2026-11 }
  rotini:
    aliases: [fusilli, rotini pasta]
    allergens: [wheat]
    grams: { cup: 85 }
    package: { size: 1 lb, price: 1.36, source: bls, date: 2026-11 }
  elbow-macaroni:
    aliases: [macaroni, elbow pasta]
    allergens: [wheat]
    grams: { cup: 112 }
    package: { size: 1 lb, price: 1.36, source: bls, date: 2026-11 }
  orzo:
    aliases: [orzo pasta]
    allergens: [wheat]
    grams: { cup: 180 }
    package: { size: 1 lb, price: 1.99, source: estimate, date: 2026-11 }
  lasagna-noodles:
    aliases: [lasagna sheets]
    allergens: [wheat]
    grams: { each: 25, sheet: 25 }
    package: { size: 1 lb, price: 2.29, source: estimate, date: 2026-11 }
  no-boil-lasagna-noodles:
    name: no-boil lasagna noodles
    aliases: [oven-ready lasagna noodles]
    allergens: [egg, wheat]
    grams: { each: 17, sheet: 17 }
    package: { size: 9 oz, price: 2.49, source: estimate, date: 2026-11 }
  egg-noodles:
    name: wide egg noodles
    allergens: [egg, wheat]
    grams: { cup: 40 }
    package: { size: 12 oz, price: 2.33, source: shelf, date: 2026-09 }
  lo-mein-noodles:
    aliases: [Chinese egg noodles, Chinese wheat noodles]
    allergens: [egg, wheat]
    grams: { cup: 90 }
    package: { size: 10 oz, price: 2.99, source: estimate, date: 2026-11 }
  chow-mein-noodles:
    aliases: [Hong Kong noodles]
    allergens: [egg, wheat]
    grams: { cup: 70 }
    package: { size: 6 oz, price: 2.29, source: estimate, date: 2026-11 }
  ramen-noodles:
    aliases: [ramen]
    allergens: [egg, wheat]
    grams: { each: 85 }
    package: { size: 9.5 oz, price: 3.29, source: estimate, date: 2026-11 }
  yakisoba-noodles:
    allergens: [egg, wheat, soy]
    grams: { each: 160, cup: 150 }
    package: { size: 17 oz, price: 3.99, source: estimate, date: 2026-11 }
  udon-noodles:
    aliases: [udon]
    allergens: [wheat]
    grams: { each: 200, cup: 170 }
    package: { size: 14 oz, price: 3.29, source: estimate, date: 2026-11 }
  soba-noodles:
    aliases: [soba, buckwheat noodles]
    allergens: [wheat]
    grams: { cup: 90 }
    package: { size: 9.5 oz, price: 3.49, source: estimate, date: 2026-11 }
  rice-noodles:
    aliases:
      [flat rice noodles, pad Thai noodles, rice stick noodles, pho noodles, banh pho, pad Thai rice noodles]
    grams: { cup: 90 }
    package: { size: 14 oz, price: 3.49, source: estimate, date: 2026-11 }
  wide-rice-noodles:
    grams: { cup: 90 }
    package: { size: 14 oz, price: 3.69, source: estimate, date: 2026-11 }
  rice-vermicelli:
    aliases:
      [vermicelli, rice vermicelli noodles, vermicelli noodles, thin rice noodles, vermicelli rice noodles]
    grams: { cup: 90 }
    package: { size: 8.8 oz, price: 2.69, source: estimate, date: 2026-11 }
  sweet-potato-noodles:
    name: sweet potato glass noodles
    aliases: [dangmyeon, Korean glass noodles, sweet potato starch noodles]
    grams: { cup: 90 }
    package: { size: 12 oz, price: 3.99, source: estimate, date: 2026-11 }
  glass-noodles:
    aliases: [bean thread noodles, cellophane noodles, mung bean noodles]
    grams: { cup: 140 }
    package: { size: 6 oz, price: 2.29, source: estimate, date: 2026-11 }
  quinoa:
    grams: { cup: 170 }
    package: { size: 1 lb, price: 4.29, source: estimate, date: 2026-11 }
  couscous:
    allergens: [wheat]
    grams: { cup: 173 }
    package: { size: 10 oz, price: 2.69, source: estimate, date: 2026-11 }
  bulgur:
    aliases: [bulgur wheat]
    allergens: [wheat]
    grams: { cup: 140 }
    package: { size: 1 lb, price: 3.49, source: estimate, date: 2026-11 }
  rolled-oats:
    aliases: [oats, old-fashioned oats, quick oats, old-fashioned rolled oats]
    grams: { cup: 85 }
    package: { size: 18 oz, price: 3.22, source: shelf, date: 2026-09 }
  grits:
    aliases: [corn grits, quick grits]
    grams: { cup: 156 }
    package: { size: 24 oz, price: 2.89, source: estimate, date: 2026-11 }
  dried-chickpeas:
    aliases: [dried garbanzo beans, dry chickpeas]
    grams: { cup: 200 }
    package: { size: 1 lb, price: 1.67, source: bls, date: 2026-11 }
  dried-pinto-beans:
    aliases: [dry pinto beans]
    grams: { cup: 193 }
    package: { size: 1 lb, price: 1.6, source: usda, date: '2023' }
  dried-black-beans:
    aliases: [dry black beans]
    grams: { cup: 194 }
    package: { size: 1 lb, price: 1.77, source: usda, date: '2023' }
  dried-kidney-beans:
    aliases: [dried red kidney beans, dry kidney beans, rajma]
    grams: { cup: 184 }
    package: { size: 1 lb, price: 2.13, source: usda, date: '2023' }
  brown-lentils:
    aliases: [lentils, green lentils]
    grams: { cup: 192 }
    package: { size: 1 lb, price: 2.09, source: usda, date: '2023' }
  red-lentils:
    aliases: [masoor dal]
    grams: { cup: 192 }
    package: { size: 1 lb, price: 2.49, source: estimate, date: 2026-11 }
  black-lentils:
    name: whole black lentils
    aliases: [urad dal, black gram, black urad dal]
    grams: { cup: 200 }
    package: { size: 2 lb, price: 5.49, source: estimate, date: 2026-11 }
  korean-rice-cakes:
    name: Korean rice cakes
    aliases: [tteok, garaetteok, rice cake sticks]
    allergens: [wheat]
    grams: { cup: 160 }
    package: { size: 1.5 lb, price: 4.99, source: estimate, date: 2026-11 }
