# Comma-separated words for dish matching; see docs/catalog.md. Case, accents, punctuation and plurals are ignored.

# Removed from every name and query.
connectors: a, an, and, the, with, in, of, on, n, nd, w, de, con, y, al, ala, alla, la, el, s

# A query may add these words to any dish. A catalog name that contains one, such as House Salad, requires it.
neutralWords: >-
  classic, original, traditional, authentic, famous, world, signature, favorite, popular, best, seller, our,
  my, new, homemade, homestyle, handmade, house, chef, special, specialty, style, fresh, delicious, tasty,
  yummy, premium, gourmet, ultimate, simple, basic, plain, regular, standard, just, only, lunch, dinner,
  entree, appetizer, starter, side, order, meal, combo, plate, platter, basket, box, tray, dish, deal, pack,
  bucket, cup, pint, quart, family, party, kid, junior, personal, individual, single, small, medium, large,
  jumbo, mini, big, giant, half, full, size, piece, dozen, one, two, three, four, five, six, eight, ten,
  twelve, recipe, takeout, restaurant, mild, sidefries

# Each phrase on the right is rewritten to its key. The longest phrase wins.
synonyms:
  # Menu wording
  lunch: lunch special, luncheon, lunch combination, lunch combo, lunch portion
  dinner: dinner special, dinner combination, dinner combo, combination dinner
  plate: combination plate, combination platter, combo plate, combo platter, combo meal, a la carte, ala carte, plato
  classic: old fashioned, old fashion, all american, award winning
  homemade: home made, house made, housemade, hand made, made to order, hand breaded, hand cut, hand tossed
  homestyle: home style
  large: extra large, x large, xl, lg
  small: sm
  medium: med
  single: for one
  kid: for kids
  junior: jr
  piece: pc
  # Side dishes. "siderice" is implied for each dish that lists rice.
  siderice: with rice, w rice, and rice, over rice, on rice, with steamed rice, with white rice, over steamed rice, over white rice, with jasmine rice
  sidefriedrice: with fried rice, w fried rice, and fried rice, over fried rice
  sidefries: with fries, w fries, and fries, with french fries, w french fries, and french fries
  # Proteins and vegetables
  chicken: chkn, chix, chk, pollo, murgh
  shrimp: prawn, camaron, camarones
  fish: pescado
  tofu: bean curd, beancurd, doufu
  vegetable: veggie, veggies, veggy, vegi, vege, veg, vegetarian, mixed vegetable, mixed veggies, mixed veggie, mixed veg, mix vegetable, mix veg
  chili: chile, chilli, chilly, chilies, chillies
  cashew: cashew nut
  eggplant: egg plant
  gailan: chinese broccoli, gai lan, kai lan
  # American
  barbecue: bbq, barbeque, b b q, bar b q, bar b que
  burger: hamburger, hamburguesa
  cheese burger: cheeseburger
  cheese steak: cheesesteak
  coleslaw: cole slaw, slaw
  hash brown: hashbrown
  hot dog: hotdog
  mac: macaroni
  meatball: meat ball
  omelet: omelette
  sandwich: sando, sammy
  fried: deep fried
  fried rice: fired rice, fry rice
  stirfry: stir fry, stir fried
  grilled: chargrilled, char grilled, charbroiled, flame grilled
  # Italian
  parmesan: parm, parmigiana, parmigiano
  fettuccine: fettucini, fettuccini, fettucine, fetuccini
  lasagna: lasagne
  margherita pizza: margarita pizza, pizza margarita
  # Chinese
  general: gen
  tso: tsao, tao, tzo, gau, gao, tsou
  kung pao: kung po, kung pow, kung bao, gong bao, kungpao
  foo young: foo yung, fu young, fu yung, foo yong, fu yong, fooyoung
  moo shu: mu shu, moo shoo, moo shi, mushu, mooshu
  lo mein: lomein, lo main, low mein
  chow mein: chowmein
  mapo: ma po, mabo
  wonton: won ton, wanton
  potsticker: pot sticker
  egg roll: eggroll
  szechuan: sichuan, szechwan, schezwan
  # Thai, Vietnamese, Korean and Japanese
  pad: phad, phat
  pad thai: padthai, pad tai, pad tie, pat thai
  see ew: see eiw, see iw, si ew, si io, se ew, see you, seew, siew
  kra pao: kra pow, ka prow, ka pow, krapow, krapao, kaprao, kaprow, kapow, gra pow, gaprao
  panang: penang, phanaeng
  massaman: masaman, mussaman, musaman
  tom yum: tom yam
  tom kha: tom ka, tom kah
  satay: sate, satae
  banh mi: bahn mi, ban mi
  bibimbap: bi bim bap, bibim bap, bibimbop, bi bim bop
  # Indian and Mediterranean
  naan: nan
  biryani: biriyani, briyani
  chana: channa
  dal: daal, dhal, dahl
  kebab: kabob, kabab, kebob
  shawarma: shawerma, schwarma, shwarma
  hummus: hommus, houmous, humus, hummos
  # Mexican
  guacamole: guac

# Dishes that have the words of a different catalog dish. In this word order they never match.
excludedNames: >-
  chicken salad, tuna salad, egg salad, chicken fried chicken, chicken fried steak, chili chicken, steak
  fries, chicken fries, pizza burger, taco pizza, burrito salad, rice noodles, cheese curry, vegetable chips,
  curry goat

# A query that has "with", "and", "on" or "over" between these words names two foods and never matches.
compounds: >-
  fried rice, dirty rice, egg roll, sweet potato, potato salad, taco salad, noodle soup, tortilla soup,
  fried chicken dumpling

# Real words that are never corrected as typos, in addition to every word of the catalog and the ingredient table.
protectedWords: >-
  basa, bass, batter, bear, beast, beer, beet, bhaji, bison, bitter, boar, boba, brain, brat, bundt, bunny,
  bunt, buttercream, cake, cala, carp, chaat, churro, clam, cold, conch, cone, crawfish, curd, custard,
  dahi, deer, dosa, duck, eel, elk, feet, fishball, flan, float, frog, fruta, frutti, gator, goat, goose,
  hake, handi, hare, harira, heart, hongo, hush, kheer, king, kofte, kulfi, laab, lamb, larb, lassi, liver,
  maiz, malai, matar, mochi, moose, mutter, mutton, pasty, pato, paya, perch, pike, pina, poha, port, puri,
  quail, rabbit, riced, saba, scone, shake, shark, snack, snail, snake, sole, sope, soya, spiced, squab,
  suon, taro, tart, tarta, tartare, tendon, tikki, tongue, toro, torte, tres, tripe, trout, ube, vada, veal,
  vegan, venison, whitefish, wine
