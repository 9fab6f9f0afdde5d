# Ingredient name: [the right product, then wrong products], each as "name | department". Brands are invented.
cornstarch:
  [
    Alder Pure Corn Starch | baking,
    Lullaby Pure Cornstarch | Baby,
    Lullaby Cornstarch Baby Powder | Natural & Organic,
  ]
chicken breast:
  - Alder Farms® Boneless & Skinless Chicken Breasts with Rib Meat | meat
  - Alder Rotisserie Seasoned Chicken Breast Thin Sliced Lunchmeat | meat
  - Alder Classic Chicken Breast | deli
  - Alder Chunk Chicken Breast in Water | canned
  - Alder Chicken Breast Zingers | frozen
  - Alder Italian Style Chicken Breast | meat
  - Alder Teriyaki Chicken Breast | meat
  - Alder Fully Cooked Diced Chicken Breast | meat
boneless chicken thighs: [Boneless Skinless Chicken Thighs | meat, Bone-In Chicken Thighs | meat]
whole chicken: [Alder Whole Young Chicken | meat, Alder Whole Chicken Wings | meat, Alder Chicken Feet | meat]
milk:
  - Alder 2% Reduced Fat Milk Half Gallon | dairy
  - Alder Grade A Chocolate Milk | dairy
  - Alder Original Almondmilk | dairy
  - Alder Dairy Free Original Milk | dairy
  - Alder Goat Milk | dairy
  - Alder Evaporated Milk | baking
  - Alder Whole Milk Plain Yogurt | dairy
butter:
  [
    Alder Sweet Cream Salted Butter Quarters | dairy,
    Alder Creamy Peanut Butter | breakfast,
    Alder Butter with Canola Oil | dairy,
    Alder Plant-Based Butter Sticks | dairy,
    Alder Butter Tastin Biscuits | dairy,
    "Alder It's Not Butter Original | dairy",
  ]
unsalted butter: [Alder Unsalted Butter Sticks | dairy, Alder Salted Butter Sticks | dairy]
egg:
  [
    Alder Cage Free Grade AA Large Brown Eggs | dairy,
    Alder Liquid Egg Whites | dairy,
    Alder 100% Egg Whites | dairy,
    Alder Hard Boiled Eggs | dairy,
    Alder Egg Nog | dairy,
    Quail Eggs | dairy,
  ]
heavy cream:
  [
    Alder Heavy Whipping Cream Pint | dairy,
    Alder Sour Cream | dairy,
    Alder Extra Creamy Whipped Heavy Cream | dairy,
  ]
plain yogurt:
  [
    Alder Plain Whole Milk Yogurt | dairy,
    Alder Vanilla Yogurt | dairy,
    Alder Original Pina Colada Yogurt | dairy,
    Alder Marionberry Yogurt | dairy,
  ]
sugar:
  [
    Alder Pure Cane Granulated Sugar | baking,
    Alder Light Brown Sugar | baking,
    Alder Confectioners Sugar | baking,
    Alder Sugar Cookie Mix | baking,
    Alder Red Sanding Sugar | baking,
    Alder Zero Sugar Sweetener | baking,
  ]
all-purpose flour:
  [
    Alder Unbleached All Purpose Flour | baking,
    Alder Self-Rising White Flour | baking,
    Alder Gluten Free All Purpose Flour | baking,
    Alder White Rice Flour | baking,
  ]
lime:
  [
    Fresh Large Limes - Each | produce,
    Alder Lime Juice | produce,
    Alder Lemon Lime Soda | beverages,
    Alder Cilantro Lime Dressing | produce,
  ]
onion:
  [
    Jumbo Yellow Onions | produce,
    Green Onions | produce,
    Alder Crispy Onions | produce,
    Alder Minced Onion | baking,
  ]
scallion: [Green Onions | produce, Alder Green Onion Dip | produce]
onions, green: [Green Onions | produce, Yellow Onions | produce]
potato: [Idaho Russet Potatoes | produce, Sweet Potatoes | produce, Alder Sliced Potatoes | canned]
garlic: [Garlic | produce, Alder Minced Garlic | produce, Alder Garlic Croutons | produce]
fresh ginger:
  [
    Organic Ginger Root | Natural & Organic,
    Alder Ground Ginger | Natural & Organic,
    Alder Ginger Shot | produce,
    Alder Crystallized Ginger | produce,
  ]
ground ginger:
  [Alder Ground Ginger | baking, Organic Ginger Root | Natural & Organic, Alder Ginger Snaps | baking]
cilantro:
  [
    Cilantro | produce,
    Alder Cilantro Leaves | baking,
    Alder Lightly Dried Cilantro | produce,
    Alder Cilantro Stir-In Paste | produce,
  ]
dried oregano: [Alder Oregano Leaves | baking, Organic Oregano | produce]
jalapeño:
  [
    Fresh Jalapeno Peppers | International,
    Alder Jalapeno Peppers | International,
    Alder Jalapeno Poppers | produce,
  ]
red bell pepper:
  [
    Fresh Red Hothouse Bell Pepper | produce,
    Fresh Green Bell Pepper | produce,
    Red Fresno Peppers | produce,
    Red Hot Cherry Peppers | produce,
    Fresh Red Hot Peppers | produce,
  ]
green bell pepper:
  [
    Fresh Large Green Bell Pepper | produce,
    Green Shishito Peppers | produce,
    Fresh Green Serrano Peppers | produce,
  ]
black pepper:
  [
    Alder Pure Ground Black Pepper | baking,
    Alder Black Pepper Crackers | snacks,
    Alder Ground White Pepper | baking,
  ]
coriander seeds: [Alder Whole Coriander Seed | baking, Alder Ground Coriander Seed | baking]
ground beef:
  [
    Alder 80/20 Ground Beef Chuck Roll | meat,
    Alder 93% Lean Ground Turkey | meat,
    Alder Plant-Based Ground Beef | meat,
    Alder Ground Beef & Pork Blend | meat,
  ]
large shrimp:
  [
    Alder Jumbo Raw Shrimp Peeled & Deveined Tail Off | meat,
    Alder Large Cooked Shrimp | meat,
    Alder Crunchy Butterfly Shrimp | frozen,
    Alder Shrimp Scampi | frozen,
  ]
salmon fillet:
  [
    Fresh Farm Raised Atlantic Salmon Fillet | meat,
    Alder Smoked Salmon | meat,
    Alder Salmon Burgers | frozen,
    Alder Pink Salmon | canned,
  ]
bacon:
  [
    Alder Thick Cut Applewood Smoked Bacon | meat,
    Alder Turkey Bacon | meat,
    Alder Canadian Bacon | meat,
    Alder Real Bacon Bits | meat,
  ]
breakfast sausage: [Alder Regular Pork Sausage Roll | meat, Sweet Italian Pork Sausage Links | meat]
hot dog: [Alder Bun Length Beef Franks | meat, Alder Hot Dog Buns | bakery]
rotisserie chicken: [Original Rotisserie Chicken | deli, Alder Rotisserie Seasoned Chicken Breast | deli]
sushi rice: [Alder Medium Grain Calrose Rice | pasta, Alder Long Grain Rice | pasta]
rice:
  [
    Alder Enriched Long Grain White Rice | pasta,
    Alder Long Grain Brown Rice | pasta,
    Alder Spanish Rice | pasta,
    Alder Rice Krunchies | breakfast,
    Alder Toasted Rice | breakfast,
    Alder 90 Second White Rice | pasta,
  ]
spaghetti:
  [
    'Alder Spaghetti Pasta, Slow-Dried Durum Goodness | pasta',
    Spaghetti Squash | produce,
    Alder Spaghetti & Meatballs | canned,
    Alder Spaghetti | canned,
    Alder Spaghetti Sauce | pasta,
  ]
canned black beans:
  [
    Alder Black Beans | canned,
    Alder Black Beans | pasta,
    Alder Refried Black Beans | canned,
    Alder Black Bean Soup | canned,
  ]
canned crushed tomatoes: [Alder Crushed Tomatoes in Tomato Puree | canned, Alder Diced Tomatoes | canned]
canned tomato sauce:
  [Alder Tomato Sauce | canned, Alder Sardines in Tomato Sauce | canned, Alder Tomatoes in Sauce | canned]
canned chili beans:
  [Alder Mild Chili Beans | canned, Alder Chili No Beans | canned, Alder Black Bean Chili | canned]
coconut milk:
  [
    Alder Unsweetened Coconut Milk | International,
    Alder Dairy Free Coconutmilk Half Gallon | dairy,
    Alder Coconut Milk Shampoo | Beauty,
  ]
soy sauce:
  [
    Alder Less Sodium Soy Sauce | International,
    Alder Sweet Soy Sauce | International,
    Alder Soy Free Sauce | International,
    Alder Ginger Soy Sauce | condiments,
  ]
rice vinegar: [Alder Natural Rice Vinegar | International, Alder Seasoned Rice Vinegar | International]
olive oil:
  [
    Alder Extra Virgin Olive Oil | baking,
    Alder Olive Oil Cooking Spray | baking,
    Alder Mayo with Olive Oil | condiments,
  ]
honey:
  [
    Alder Clover Honey | condiments,
    Alder Honey Mustard | condiments,
    Alder Honey Nut Loops | breakfast,
    Alder Honey Ham | deli,
  ]
salt:
  [
    Alder Iodized Salt | baking,
    Alder Garlic Salt | baking,
    'Alder Puffles, Sea Salt | Natural & Organic',
    Alder Ice Cream Rock Salt | baking,
  ]
cream cheese:
  [
    Alder Original Cream Cheese Brick | dairy,
    Alder Strawberry Cream Cheese Spread | dairy,
    Alder Garden Vegetable Cream Cheese | dairy,
  ]
cheddar cheese:
  [Alder Sharp Cheddar | dairy, Alder Cheddar Cheese Dip | dairy, Alder Cheddar Cheese Crackers | snacks]
fresh mozzarella: [Alder Fresh Mozzarella Cheese Ball | deli, Alder Mozzarella Shredded Cheese | dairy]
jarred minced garlic: [Alder Minced Garlic in Water | produce, Garlic | produce]
frozen peas:
  [
    Alder Sweet Peas | frozen,
    Alder Sweet Peas | canned,
    Alder Frozen Sugar Snap Peas | frozen,
    Alder Frozen Blackeye Peas | frozen,
  ]
roasted peanuts:
  [
    Alder Dry Roasted Peanuts with Sea Salt | snacks,
    Alder Honey Roasted Peanuts | snacks,
    Alder Circus Peanuts | candy,
  ]
basmati rice: [Alder White Basmati Rice | pasta, Alder Brown Basmati Rice | pasta]
precooked grilled chicken strips:
  [Alder Grilled Chicken Breast Strips | frozen, Alder Chicken Free Grilled Strips | frozen]
microwave white rice: [Alder 90 Second White Rice | pasta, Alder Spanish Style Ready Rice | pasta]
rice flour: [Alder White Rice Flour | baking, Alder Sweet White Rice Flour | baking]
frozen breaded chicken fillet:
  [Alder Breaded Chicken Breast Fillets | frozen, Alder Breaded Chicken Breast Tenders | frozen]
crackers: [Alder Original Crackers | snacks, Alder Graham Crackers | snacks, Alder Animal Crackers | snacks]
cream of tartar: [Alder Cream of Tartar | baking, Alder Creamy Tartar Sauce | condiments]
orecchiette: [Alder Orecchiette Pasta | pasta, Alder Orecchiette with Sausage | frozen]
raspberries:
  [
    Fresh Red Raspberries | produce,
    Alder Raspberry Fruit Pops | frozen,
    Alder Raspberry Preserves | condiments,
  ]
