# Selects the source figure of each ingredient id for derivePrices.ts. An id that is absent keeps its estimate.

# `item` of a national BLS average price series.
bls:
  flour: Flour, white, all purpose
  white-rice: Rice, white, long grain, uncooked
  spaghetti: Spaghetti and macaroni
  fettuccine: Spaghetti and macaroni
  linguine: Spaghetti and macaroni
  angel-hair: Spaghetti and macaroni
  penne: Spaghetti and macaroni
  ziti: Spaghetti and macaroni
  rigatoni: Spaghetti and macaroni
  rotini: Spaghetti and macaroni
  elbow-macaroni: Spaghetti and macaroni
  white-bread: Bread, white, pan
  whole-wheat-bread: Bread, whole wheat, pan
  ground-chuck: Ground chuck, 100% beef
  ground-beef: Ground beef, 100% beef
  lean-ground-beef: Ground beef, lean and extra lean
  chuck-roast: Chuck roast, USDA Choice, boneless
  beef-stew-meat: Beef for stew, boneless
  round-steak: Steak, round, USDA Choice, boneless
  sirloin-steak: Steak, sirloin, USDA Choice, boneless
  bacon: Bacon, sliced
  pork-chop: Chops, boneless
  ham: Ham, boneless, excluding canned
  whole-chicken: Chicken, fresh, whole
  chicken-drumsticks: Chicken legs, bone-in
  chicken-leg-quarters: Chicken legs, bone-in
  chicken-breast: Chicken breast, boneless
  egg: Eggs, grade A, large
  egg-yolk: Eggs, grade A, large
  egg-white: Eggs, grade A, large
  milk: Milk, fresh, whole, fortified
  american-cheese: American processed cheese
  cheddar: Cheddar cheese, natural
  vanilla-ice-cream: Ice cream, prepackaged, bulk, regular
  butter: Butter, stick
  banana: Bananas
  orange: Oranges, Navel
  lemon: Lemons
  strawberries: Strawberries, dry pint
  russet-potato: Potatoes, white
  iceberg-lettuce: Lettuce, iceberg
  romaine-lettuce: Lettuce, romaine
  tomato: Tomatoes, field grown
  canned-corn: Corn, canned, any style, all sizes
  dried-chickpeas: Beans, dried, any type, all sizes
  sugar: Sugar, white, all sizes
  white-wine: Wine, red and white table, all sizes, any origin
  red-wine: Wine, red and white table, all sizes, any origin
  cola: All soft drinks

# `item / form` of a USDA fruit and vegetable price.
usda:
  onion: Onions / Fresh
  roma-tomato: Tomatoes, Roma and plum / Fresh
  cherry-tomatoes: Tomatoes, grape and cherry / Fresh
  green-bell-pepper: Green peppers / Fresh
  carrot: Carrots, raw whole / Fresh
  celery: Celery, trimmed bunches / Fresh
  cucumber: Cucumbers with peel / Fresh
  zucchini: Zucchini / Fresh
  butternut-squash: Butternut squash / Fresh
  broccoli: Broccoli heads / Fresh
  cauliflower: Cauliflower heads / Fresh
  green-cabbage: Cabbage, green / Fresh
  red-cabbage: Cabbage, red / Fresh
  brussels-sprouts: Brussels sprouts / Fresh
  spinach: Spinach, eaten raw / Fresh
  kale: Kale / Fresh
  collard-greens: Collard greens / Fresh
  green-beans: Green beans / Fresh
  asparagus: Asparagus / Fresh
  okra: Okra / Fresh
  mushrooms: Mushrooms, whole / Fresh
  sweet-potato: Sweet potatoes / Fresh
  radish: Radish / Fresh
  avocado: Avocados / Fresh
  apple: Apples / Fresh
  pear: Pears / Fresh
  mango: Mangoes / Fresh
  pineapple: Pineapple / Fresh
  blueberries: Blueberries / Fresh
  grapes: Grapes / Fresh
  peach: Peaches / Fresh
  dried-pinto-beans: Pinto beans / Dried
  dried-black-beans: Black beans / Dried
  dried-kidney-beans: Kidney beans / Dried
  brown-lentils: Lentils / Dried
  crushed-tomatoes: Tomatoes / Canned
  diced-tomatoes: Tomatoes / Canned
  whole-peeled-tomatoes: Tomatoes / Canned
  black-beans: Black beans / Canned
  pinto-beans: Pinto beans / Canned
  kidney-beans: Kidney beans / Canned
  white-beans: Great northern beans / Canned
  pineapple-chunks: Pineapple, in juice / Canned
  artichoke-hearts: Artichoke / Canned
  black-olives: Olives / Canned
  sauerkraut: Cabbage, sauerkraut / Canned
  canned-potatoes: Potatoes / Canned
  raisins: Grapes (raisins) / Dried
  dried-cranberries: Cranberries / Dried
  dates: Dates / Dried
  pineapple-juice: Pineapple, ready to drink / Juice
  apple-juice: Apples, ready to drink / Juice
  frozen-peas: Green peas / Frozen
  frozen-peas-and-carrots: Mixed vegetables, peas and carrots / Frozen
  frozen-corn: Corn / Frozen
  frozen-mixed-vegetables: Mixed vegetables, carrots, peas, corn, and green beans / Frozen
  frozen-spinach: Spinach / Frozen
  frozen-broccoli: Broccoli / Frozen
  frozen-green-beans: Green beans / Frozen
  frozen-okra: Okra / Frozen
  frozen-fries: Potatoes, french fries / Frozen
