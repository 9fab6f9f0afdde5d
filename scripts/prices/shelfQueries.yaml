# Selects shelf products by name for derivePrices.ts: `PATTERN` or `PATTERN -EXCLUDED_PATTERN`, as regular expressions.

# These ids also have a BLS price, so they only measure the supermarket factor.
flour: all.purpose.* flour -almond|cassava
white-rice: long grain.* rice -wild|brown|jasmine|basmati|instant|ready|boil|mix
spaghetti: spaghetti -sauce|squash|meat|protein|whole|chickpea|ring|can|spaghettios
white-bread: white.* bread -crumb|keto
ground-beef: (73|80|85).*ground beef|ground beef.*(73|80) -patties|pork|grass
lean-ground-beef: (93|96).*ground beef|ground beef.*(93|96) -patties|grass
bacon: (smoked|sliced|cut) bacon -turkey|cooked|bits|bean|chicken|pieces|beef|sausage
chicken-breast: chicken breasts? .*per lb|boneless.? skinless chicken breast -split|thin|cooked|grilled
american-cheese: american.* (cheese|singles) -sandwich|mac
cheddar: cheddar.* cheese -cracker|mac|snack|sauce|dip|curd|stick|bak|sausage|brat|potato|puff|burrito|biscuit|sandwich|rice|chip
butter: salted.* butter|butter.* salted -popcorn|peanut|irish|europ|spread|caramel
sugar: granulated.* sugar -raw|baker.s sugar
canned-corn: whole kernel.* corn -frozen|steam

chicken-thighs: boneless.* chicken thighs -season|marin|cooked
chicken-wings: chicken wing -cooked|buffalo|bbq|sauce|season|breaded|honey|crispy|hot
ground-turkey: ground turkey -season
italian-sausage: italian (pork )?sausage -turkey|chicken|sauce|pizza|soup|cooked|lasagna|ravioli|tortell|plant
breakfast-sausage: (pork|breakfast) sausage roll
shrimp: raw.* shrimp|shrimp.* raw
tilapia: tilapia -crust|breaded|season|grilled|batter
deli-ham: (deli|sliced|lunch).* ham|ham.* (deli|lunch) -turkey|cheese|spam|graham
deli-turkey: turkey breast.* (deli|lunch|slice)|(deli|slice).* turkey breast
pepperoni: pepperoni -turkey|pizza|stick|cheese|snack|pocket|mozzarella
hot-dog: beef (franks|hot dogs)
smoked-sausage: kielbasa|smoked sausage -turkey|chicken
heavy-cream: heavy (whipping )?cream
half-and-half: half (and|&) half -tea
sour-cream: sour cream -chip|onion|potato|cheddar|donut|dip|cake|crema
mozzarella: mozzarella.* shred|shred.* mozzarella
string-cheese: string cheese
monterey-jack: monterey jack -colby|cheddar|stick
pepper-jack: pepper jack -cracker|stick|snack|cheez
mexican-cheese-blend: (mexican|fiesta).* (cheese|shred)
parmesan: parmesan.* cheese -sauce|crisp|pasta|cracker|potato|dressing|couscous|calzone|mozzarella|sausage|cheddar|blend|peppercorn
ricotta: ricotta cheese -ravioli|tortell|lasagna
cottage-cheese: cottage cheese -pineapple
cream-cheese: cream cheese -spread|frosting|whipped|danish|wonton|cake|dip|popper|jalap|muffin
feta: feta -dressing|sausage|salad|spinach|olive
jasmine-rice: jasmine.* rice -ready|instant|minute|microwav
egg-noodles: egg noodles -soup|chicken|beef
rolled-oats: old.fashioned.* oat
hamburger-bun: hamburger buns -brioche|keto|pretzel
hot-dog-bun: hot dog buns -brioche|keto|pretzel
english-muffin: english muffins -egg|sausage|keto|protein
bagel: plain.* bagels -mini|thin
rye-bread: rye.* bread
flour-tortilla: flour tortillas -carb|almond|uncooked
panko: panko -shrimp|fish|chicken|cod|fillet
breadcrumbs: plain bread ?crumbs -panko
italian-breadcrumbs: italian.* bread ?crumbs -panko
saltines: saltine
tomatoes-with-green-chiles: tomatoes.* green chil
tomato-sauce: tomato sauce -pasta|ravioli|meat|spaghetti|sardine|bean|pizza
tomato-paste: tomato paste -tube|double
chickpeas: garbanzo|chick ?peas -dried|dry|pasta|rotini|penne|hummus|flour|bag|soup|\b1 lb
chicken-broth: chicken broth -bone|base
beef-broth: beef (flavored )?broth -bone|base
coconut-milk: coconut milk -beverage|creamer|yogurt|powder|dessert|condensed
evaporated-milk: evaporated milk
sweetened-condensed-milk: sweetened condensed milk
chipotle-in-adobo: chipotle.* adobo
canned-tuna: chunk light tuna -pouch
peanuts: roasted.* peanuts -honey
walnuts: walnuts -glazed|cand|honey|cashew
peanut-butter: creamy peanut butter -cracker|bar|cup
soy-sauce: soy sauce -sweet|dark|noodle|ramen|tamari|amino|alternative
hot-sauce: hot sauce -wing|sardine|chip|honey|bean
worcestershire-sauce: worcestershire
ketchup: tomato ketchup
yellow-mustard: yellow mustard
dijon-mustard: dijon mustard -honey
mayonnaise: mayonnaise -avocado|olive|kewpie|chipotle|spicy|ketchup|lime|dill
white-vinegar: (distilled|white) vinegar
apple-cider-vinegar: apple cider vinegar -mother|raw
rice-vinegar: rice vinegar
red-wine-vinegar: red wine vinegar -dressing
balsamic-vinegar: balsamic vinegar -glaze|dressing
honey: (pure|clover|raw).* honey -hot|manuka|comb
pancake-syrup: (pancake|original|butter).* syrup -maple|corn|sausage
dill-pickles: dill.* (pickle|chips|spears) -potato|relish|season|mustard|flavored|salad|dip|hummus|peanut|pretzel|dressing|mayo|sauerkraut|pistachio
sweet-relish: sweet (pickle )?relish
pickled-jalapenos: (sliced|nacho).* jalape|jalapeno slices -cheese
pepperoncini: pepp?eroncini -chip|dressing
kalamata-olives: kalamata -hummus
chicken-bouillon: chicken.* bouillon|bouillon.* chicken -base|tomato
vegetable-oil: vegetable oil -spread|spray|stick
olive-oil: extra virgin olive oil -spray|blend|dressing
sesame-oil: sesame (seed )?oil -blend|chili
avocado-oil: avocado oil -spray|mayo|chip|dressing|blend|ranch
cooking-spray: cooking spray -avocado|olive|coconut
cornstarch: corn ?starch
brown-sugar: (light|dark) brown.* sugar
baking-powder: baking powder
baking-soda: baking soda
vanilla-extract: pure vanilla extract
cocoa-powder: cocoa powder|baking cocoa
chocolate-chips: semi.sweet.* (chips|morsels) -cookie
salt: iodized.* salt -sea|pink
kosher-salt: kosher.* salt
black-pepper: ground black pepper
garlic-powder: garlic powder
onion-powder: onion powder
smoked-paprika: smoked paprika
chili-powder: chili powder -chipotle|ancho|kashmiri
red-pepper-flakes: crushed red pepper
ground-cumin: ground cumin|cumin.* ground
ground-cinnamon: ground cinnamon
nutmeg: ground nutmeg
italian-seasoning: italian seasoning
orange-juice: 100%.* orange juice -concentrate, frozen|pineapple|mango
edamame: edamame -roasted|dry|pod|salt
marinara-sauce: marinara -meatball|stick|mozzarella
pizza-sauce: pizza sauce
alfredo-sauce: alfredo.* sauce -mix|chicken|frozen
pesto: pesto -chicken|pizza|tortell|ravioli|mix
buffalo-sauce: buffalo.* sauce -frozen|boneless|wild wings|ranch
bbq-sauce: (bbq|barbecue|barbeque) sauce -pork|chicken|rib|beef
honey-mustard: honey mustard -pretzel|chicken|chip
tartar-sauce: tartar sauce
ranch-dressing: ranch.* dressing -mix|season|kit
blue-cheese-dressing: blue? cheese.* dressing
caesar-dressing: caesar.* dressing -kit
italian-dressing: italian.* dressing -mix|kit
salsa: salsa -verde|queso|chip|fresh
queso-dip: con queso
red-enchilada-sauce: enchilada sauce -green|mix
teriyaki-sauce: teriyaki.* (sauce|marinade) -noodle|frozen|rice|bowl
jarred-garlic: minced garlic -dried
jarred-gravy: gravy.* jar
taco-seasoning: taco seasoning
ranch-seasoning: ranch.* (seasoning|mix)
cajun-seasoning: (cajun|creole).* seasoning
lemon-pepper-seasoning: lemon (& |and )?pepper.* seasoning
pancake-mix: pancake.* mix -protein|keto|kodiak
cornbread-mix: corn muffin mix
instant-mashed-potatoes: instant mashed potatoes
frozen-meatballs: meatballs -spaghetti|pasta|soup|plant|veggie|sauce|bowl|breakfast|turkey|chicken|protein
frozen-chicken-nuggets: chicken.* nuggets -plant
frozen-fish-sticks: fish sticks
frozen-tater-tots: tater tots|taters|potato puffs
frozen-hash-browns: hash ?browns -patt|bowl|casserole
frozen-garlic-bread: garlic (bread|.*toast) -pizza|crouton
tortellini: cheese tortellini -soup
gnocchi: gnocchi -soup|cauliflower|marinara|ricotta|sauce
coleslaw-mix: cole ?slaw -dressing|deli|homestyle|kit
microwave-jasmine-rice: jasmine.* rice|rice.* jasmine -instant|coconut
biscuit-dough: (buttermilk|flaky).* biscuit -sausage|frozen|mix|egg
tortilla-chips: tortilla chips -doritos|takis|nacho|ranch|grain free
refried-beans: refried.* beans
chili-beans: chili beans
baked-beans: baked beans
canned-chili: chili with beans
cream-of-mushroom-soup: cream of mushroom
cream-of-chicken-soup: cream of chicken -mushroom
