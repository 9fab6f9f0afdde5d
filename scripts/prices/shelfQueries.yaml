# Selects shelf products by name for derivePrices.ts: `PATTERN` or `PATTERN -EXCLUDED_PATTERN`, as regular expressions.

# These ids also have a BLS price, so they only measure the supermarket factor.
flour: all.purpose.* flour -almond|cassava
white-rice: long grain.* rice -wild|brown|jasmine|basmati|instant|ready|boil|mix
spaghetti: spaghetti -sauce|squash|meat|protein|whole|chickpea|ring|can|spaghettios|marshmallow|pro.gut
white-bread: white.* bread -crumb|keto|buns|rolls|carb\b|protein
ground-beef: (73|80|85).*ground beef|ground beef.*(73|80) -patties|pork|grass
lean-ground-beef: (93|96).*ground beef|ground beef.*(93|96) -patties|grass
bacon: (smoked|sliced|cut) bacon -turkey|cooked|bits|bean|chicken|pieces|beef|sausage
chicken-breast: chicken breasts? .*per lb|boneless.? skinless chicken breast -split|thin|cooked|grilled|stuffed
american-cheese: american.* (cheese|singles) -sandwich|mac
cheddar: cheddar.* cheese -cracker|mac|snack|sauce|dip|curd|stick|bak|sausage|brat|potato|puff|burrito|biscuit|sandwich|rice|chip|popcorn|spread|crisp|emporium|irish|gruyere|sartori
butter: salted.* butter|butter.* salted -popcorn|peanut|irish|europ|spread|caramel|shrimp|whipped
sugar: granulated.* sugar -raw|baker.s sugar
canned-corn: whole kernel.* corn -frozen|steam

chicken-thighs: boneless.* chicken thighs -season|marin|cooked
chicken-wings: chicken wing -cooked|buffalo|bbq|sauce|season|breaded|honey|crispy|hot
ground-turkey: ground turkey -season|sausage
italian-sausage: italian (pork )?sausage -turkey|chicken|sauce|pizza|soup|cooked|lasagna|ravioli|tortell|plant
breakfast-sausage: sausage roll\b -italian
shrimp: raw.* shrimp|shrimp.* raw
tilapia: tilapia -crust|breaded|season|grilled|batter
deli-ham: (deli|sliced|lunch).* ham|ham.* (deli|lunch) -turkey|cheese|spam|graham|quarter
deli-turkey: turkey breast.* (deli|lunch|slice)|(deli|slice).* turkey breast -\bham\b
pepperoni: pepperoni -turkey|pizza|stick|cheese|snack|pocket|mozzarella|marinara|salami
hot-dog: beef (franks|hot dogs)
smoked-sausage: kielbasa|smoked sausage -turkey|chicken|shelf.stable|smokies|cheddar|parmesan
heavy-cream: heavy (whipping )?cream
half-and-half: half (and|&) half -tea
sour-cream: sour cream -chip|onion|potato|cheddar|donut|dip|cake|crema
mozzarella: mozzarella.* shred|shred.* mozzarella -provolone|parmesan
string-cheese: string cheese
monterey-jack: monterey jack -colby|cheddar|stick|grapes
pepper-jack: pepper jack -cracker|stick|snack|cheez|raisins
mexican-cheese-blend: (mexican|fiesta).* (cheese|shred) -cotija|quesadilla
parmesan: parmesan.* cheese -sauce|crisp|pasta|cracker|potato|dressing|couscous|calzone|mozzarella|sausage|cheddar|blend|peppercorn|romano
ricotta: ricotta cheese -ravioli|tortell|lasagna
cottage-cheese: cottage cheese -pineapple|lactaid|high protein
cream-cheese: cream cheese -spread|frosting|whipped|danish|wonton|cake|dip|popper|jalap|muffin
feta: feta -dressing|sausage|salad|spinach|olive|macaroni
egg-noodles: egg noodles -soup|chicken|beef|frozen
rolled-oats: old.fashioned.* oat
hamburger-bun: hamburger buns -brioche|keto|pretzel
hot-dog-bun: hot dog buns -brioche|keto|pretzel
english-muffin: english muffins -egg|sausage|keto|protein|blueberry|raisin
bagel: plain.* bagels -mini|thin|protein
rye-bread: rye.* bread -brown bread
flour-tortilla: flour tortillas -carb|almond|uncooked|ready to cook
panko: panko -shrimp|fish|chicken|cod|fillet|seasoned|italian
breadcrumbs: plain bread ?crumbs -panko
italian-breadcrumbs: italian.* bread ?crumbs -panko
saltines: saltine
tomatoes-with-green-chiles: tomatoes.* green chil
tomato-sauce: tomato sauce -pasta|ravioli|meat|spaghetti|sardine|bean|pizza|prego
tomato-paste: tomato paste -tube|double|amore|cento.*4\.56
chickpeas: garbanzo|chick ?peas -dried|dry|pasta|rotini|penne|hummus|flour|bag|soup|\b1 lb
chicken-broth: chicken broth -bone|base
beef-broth: beef (flavored )?broth -bone|base
coconut-milk: coconut milk -beverage|creamer|yogurt|powder|dessert|condensed
evaporated-milk: evaporated milk -caramel|jalapeno|lactose
sweetened-condensed-milk: sweetened condensed milk
chipotle-in-adobo: chipotle.* adobo
canned-tuna: chunk light tuna -pouch|spicy
peanuts: roasted.* peanuts -honey
walnuts: walnuts -glazed|cand|honey|cashew
peanut-butter: creamy peanut butter -cracker|bar|cup
soy-sauce: soy sauce -sweet|dark|noodle|ramen|tamari|amino|alternative
hot-sauce: hot sauce -wing|sardine|chip|honey|bean|chimichurri|sweet chili|sriracha|gochujang|buldak|taco bell
worcestershire-sauce: worcestershire
ketchup: tomato ketchup -pickle|veggies
yellow-mustard: yellow mustard
dijon-mustard: dijon mustard -honey
mayonnaise: mayonnaise -avocado|olive|kewpie|chipotle|spicy|ketchup|lime|dill
white-vinegar: (distilled|white) vinegar
apple-cider-vinegar: apple cider vinegar -mother|raw|detox
rice-vinegar: rice vinegar -seasoned
red-wine-vinegar: red wine vinegar -dressing
balsamic-vinegar: balsamic vinegar -glaze|dressing|reduction
honey: (pure|clover|raw).* honey -hot|manuka|comb
pancake-syrup: (pancake|original|butter).* syrup -maple|corn|sausage
dill-pickles: dill.* (pickle|chips|spears) -potato|relish|season|mustard|flavored|salad|dip|hummus|peanut|pretzel|dressing|mayo|sauerkraut|pistachio
sweet-relish: sweet (pickle )?relish
pickled-jalapenos: (sliced|nacho).* jalape|jalapeno slices -cheese
pepperoncini: pepp?eroncini -chip|dressing
kalamata-olives: kalamata -hummus
chicken-bouillon: chicken.* bouillon|bouillon.* chicken -base|tomato
vegetable-oil: vegetable oil -spread|spray|stick
olive-oil: extra virgin olive oil -spray|blend|dressing|infused|garlic
sesame-oil: sesame (seed )?oil -blend|chili
avocado-oil: avocado oil -spray|mayo|chip|dressing|blend|ranch|popcorn
cooking-spray: cooking spray -avocado|olive|coconut
cornstarch: corn ?starch
brown-sugar: (light|dark) brown.* sugar
baking-powder: baking powder
vanilla-extract: pure vanilla extract
cocoa-powder: cocoa powder|baking cocoa
chocolate-chips: semi.sweet.* (chips|morsels) -cookie
salt: iodized.* salt -sea|pink
black-pepper: ground black pepper
garlic-powder: garlic powder
onion-powder: onion powder
chili-powder: chili powder -chipotle|ancho|kashmiri
red-pepper-flakes: crushed red pepper
ground-cumin: ground cumin|cumin.* ground
ground-cinnamon: ground cinnamon
nutmeg: ground nutmeg
italian-seasoning: italian seasoning
orange-juice: 100%.* orange juice -concentrate, frozen|pineapple|mango
edamame: edamame -roasted|dry|pod|salt|himalayan
marinara-sauce: marinara -meatball|stick|mozzarella|pizza|gnocchi
pizza-sauce: pizza sauce -truffle
alfredo-sauce: alfredo.* sauce -mix|chicken|frozen
pesto: pesto -chicken|pizza|tortell|ravioli|mix|rosso
buffalo-sauce: buffalo.* sauce -frozen|boneless|wild wings|ranch
bbq-sauce: (bbq|barbecue|barbeque) sauce -pork|chicken|rib|beef|korean|japanese
honey-mustard: honey mustard -pretzel|chicken|chip
tartar-sauce: tartar sauce
ranch-dressing: ranch.* dressing -mix|season|kit
blue-cheese-dressing: blue? cheese.* dressing -ranch
caesar-dressing: caesar.* dressing -kit
italian-dressing: italian.* dressing -mix|kit
salsa: salsa -verde|queso|chip|fresh|green|tomatillo|hot sauce|mango|pineapple
queso-dip: con queso -chili &
red-enchilada-sauce: enchilada sauce -green|mix|verde
teriyaki-sauce: teriyaki.* (sauce|marinade) -noodle|frozen|rice|bowl
jarred-garlic: minced garlic -dried|mccormick
jarred-gravy: gravy.* jar
taco-seasoning: taco seasoning
cajun-seasoning: (cajun|creole).* seasoning -jambalaya
lemon-pepper-seasoning: lemon (& |and )?pepper.* seasoning
pancake-mix: pancake.* mix -protein|keto|kodiak|bisquick
cornbread-mix: corn muffin mix
instant-mashed-potatoes: instant mashed potatoes
frozen-meatballs: meatballs -spaghetti|pasta|soup|plant|veggie|sauce|bowl|breakfast|turkey|chicken|protein
frozen-chicken-nuggets: chicken.* nuggets -plant
frozen-fish-sticks: fish sticks
frozen-tater-tots: tater tots|taters|potato puffs
frozen-hash-browns: hash ?browns -patt|bowl|casserole|southern
frozen-garlic-bread: garlic (bread|.*toast) -pizza|crouton|sticks|crostini|knots|emporium
tortellini: cheese tortellini -soup
gnocchi: gnocchi -soup|cauliflower|marinara|ricotta|sauce
coleslaw-mix: cole ?slaw -dressing|deli|homestyle|kit
microwave-jasmine-rice: jasmine.* rice|rice.* jasmine -instant|coconut
biscuit-dough: (buttermilk|flaky).* biscuit -sausage|frozen|mix|egg|muffin
tortilla-chips: tortilla chips -doritos|takis|nacho|ranch|grain free|salsa verde
refried-beans: refried.* beans
chili-beans: chili beans
baked-beans: baked beans -freshness guaranteed
canned-chili: chili with beans -frozen
cream-of-mushroom-soup: cream of mushroom
cream-of-chicken-soup: cream of chicken -mushroom
chicken-tenderloins: chicken tenderloin
bone-in-chicken-thighs: chicken thighs -boneless
ground-chicken: ground chicken
pork-shoulder: pork (shoulder|butt) -seasoned
salmon: salmon -smoke|pink|stuffed|spread|cedar|herb|pepper|blackened
smoked-salmon: cold smoked.* salmon
cooked-shrimp: cooked shrimp
salami: (genoa|hard|rustico) salami
prosciutto: prosciutto -panino
fresh-mozzarella: fresh mozzarella -snack
swiss-cheese: swiss.* cheese -gruyere|spread|singles
gruyere: gruy.re -cheddar|swiss|smoked
blue-cheese: blue cheese.* crumble|crumbled blue cheese
goat-cheese: (plain|original).* goat cheese
velveeta: velveeta original -sauce|shells
crema: crema mexicana
greek-yogurt: plain.* greek yogurt
brioche-bun: brioche.* buns -hot dog
dinner-roll: dinner rolls -frozen|brioche
brioche-bread: sliced brioche|brioche bakery bread -chocolate
french-bread: (french|italian) bread -garlic|toast|dough|pizza|crumb
small-flour-tortilla: fajita.* flour tortillas|flour tortillas fajita
large-flour-tortilla: burrito flour tortillas|flour tortillas burrito
bread-flour: bread flour
powdered-sugar: (powdered|confectioners) sugar -donut
cremini-mushrooms: fresh.* (baby bella|brown) mushrooms
snap-peas: sugar snap peas -frozen
baby-potato: (baby|petite) potatoes -roasted
mixed-greens: spring mix
fire-roasted-tomatoes: fire.roasted.* tomatoes -chilies
canned-green-chiles: (diced|chopped) green chiles
mandarin-oranges: mandarin oranges -bowls|4 count
almonds: (sliced|slivered|whole natural) almonds -cranberr
pistachios: (shelled|no shell) pistachios|pistachios no shells (roasted|unsalted)
pumpkin-seeds: pumpkin seeds|pepitas -bigs
maple-syrup: pure maple syrup
sriracha: sriracha.* chili sauce -ketchup
green-olives: (manzanilla|green|queen) olives -cheese|garlic|jalapeno|cup
cinnamon-stick: cinnamon sticks
dried-oregano: oregano -tomato|cracker|ground
dried-thyme: thyme -fresh
dried-parsley: parsley -fresh|freeze|salt
garlic-salt: garlic salt
seasoned-salt: seasoned salt
balsamic-glaze: balsamic glaze|glaze with balsamic -strawberry|truffle|sprouts
salsa-verde: salsa verde|green salsa -tortilla chips|guacamole
guacamole: guacamole -salsa|mini
cheese-sauce: (nacho|cheddar|blanco|original).* cheese sauce -mac|pasta|shell|frozen|bowl|cup
taco-sauce: taco sauce -avocado|cilantro|queso
brown-gravy-mix: brown gravy mix
chili-seasoning: chili.* seasoning mix -chicken
steak-seasoning: steak.* seasoning -liquid
biscuit-mix: bisquick -cinnamon
boxed-mac-and-cheese: kraft mac and cheese, 1 box|(original|creamy) macaroni & cheese -pack|cup
instant-ramen: maruchan.* ramen noodle soup|top ramen -bowl|cup
instant-rice: instant (white|jasmine) rice
microwave-rice: ready.* long grain white|long grain white ready -basmati
tomato-soup: condensed.* tomato soup
seasoned-black-beans: (seasoned|cuban|fiesta) black beans
naan: naan -garlic|dippers
crescent-dough: crescent
croutons: croutons -kit|romaine
grilled-chicken-strips: grilled chicken.* (strips|tenders)
pulled-pork: pulled pork -grilling sauce
bacon-bits: real bacon (bits|pieces)
frozen-beef-patty: beef (burger )?patties|beef burgers|bubba burger -fresh|grass|bacon|per lb|1 each
frozen-chicken-fillet: chicken (breast )?(fillet|patties)
frozen-chicken-tenders: crispy chicken strips|chicken (breast )?tenders -grilled|buffalo|ready.to.eat
frozen-popcorn-chicken: popcorn chicken
frozen-cooked-wings: (bbq|buffalo|crispy).* wings -ready.to.eat|dipping|wild wings|hot sauce|grilling
frozen-sweet-potato-fries: sweet potato.* fries
frozen-diced-potatoes: (diced|southern).* hash brown
frozen-chicken-egg-rolls: chicken egg rolls
frozen-taquitos: taquitos
frozen-stir-fry-vegetables: (broccoli|deluxe|snap pea) stir.fry
bagged-romaine: romaine -caesar|1 each
bagged-shredded-lettuce: shredded (iceberg )?lettuce
caesar-salad-kit: caesar.* kit -bacon|protein
