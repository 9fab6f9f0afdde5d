import type { ProductDraft } from './ingredientProducts';

type ProductEntry = [description: string, department: string, size: string, regularPrice: number];

const createProduct = ([description, department, size, regularPrice]: ProductEntry): ProductDraft => ({
  description,
  brand: description.split(' ')[0],
  categories: [department],
  size,
  regularPrice,
  stockLevel: 'HIGH',
});

/** Wrong products whose names contain an ingredient's name. They rank first, as they can at Kroger. */
export const DECOY_PRODUCTS = (
  [
    ['Lullaby Pure Cornstarch Baby Powder', 'Baby', '15 oz', 1.49],
    ['Brandt Oven Roasted Chicken Breast Thin Sliced Lunch Meat', 'Meat & Seafood', '9 oz', 3.49],
    ['Tallgrass Breaded Boneless Chicken Breast Bites', 'Meat & Seafood', '24 oz', 4.99],
    ['Waggle Chicken Thighs & Brown Rice Dog Food', 'Pet Care', '4 lb', 5.99],
    ['Fairview Chocolate Whole Milk', 'Dairy', '1/2 gal.', 1.79],
    ['Fairview Milk Chocolate Eggs', 'Candy', '6 ct / 1.2 oz', 1.99],
    ['Hearthwell White Frosted Sugar Cookies', 'Bakery', '13.5 oz', 2.49],
    ['Cloverbrook Banana Greek Yogurt', 'Dairy', '5.3 oz.', 0.89],
    ['Cloverbrook Strawberry Cream Cheese Spread', 'Dairy', '8 oz', 1.69],
    ['Northpeak Cilantro Lime Chicken Burrito', 'Frozen', '6 oz', 1.29],
    ['Larkfield Dried Cilantro Leaves', 'Baking Goods', '0.5 oz', 0.99],
    ['Brightwell Lemon Lime Soda', 'Beverages', '12 cans / 12 fl oz', 4.49],
    ['Carryall Limes & Lemons Insulated Tote Bag', 'Kitchen', '1 ct', 2.99],
    ['Fairview Movie Theater Butter Popcorn', 'Snacks', '3 ct / 2.75 oz', 1.99],
    ['Fairview Sour Cream & Green Onion Potato Chips', 'Snacks', '7.75 oz', 1.99],
    ['Brightwell Ginger Ale', 'Beverages', '2 l', 1.29],
    ['Northpeak Garlic Shrimp Flavor Rice Noodles Soup Bowl', 'Canned & Packaged', '2.4 oz', 1.19],
    ['Fairview Chocolate Covered Roasted Peanuts', 'Snacks', '5 oz', 1.79],
    ['Silkleaf Coconut Milk & Honey Shampoo', 'Beauty', '13 fl oz', 1.99],
  ] satisfies ProductEntry[]
).map(createProduct);

/** Products whose "N ct / X oz" gives the weight of one piece. */
export const MULTIPACK_PRODUCTS = (
  [
    ['Cloverbrook Salted Butter Sticks', 'Dairy', '4 ct / 4 oz', 5.49],
    ['Cloverbrook Unsalted Butter Sticks', 'Dairy', '4 ct / 4 oz', 5.49],
    ['Larkfield Active Dry Yeast', 'Baking Goods', '3 ct / 0.25 oz', 2.29],
    ['Fairview Diced Tomatoes Multipack', 'Canned & Packaged', '4 pk / 14.5 oz', 4.29],
  ] satisfies ProductEntry[]
).map(createProduct);
