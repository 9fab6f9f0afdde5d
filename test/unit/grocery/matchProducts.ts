import { productListSchema } from '@/server/grocery/kroger/krogerSchemas';
import { DEPARTMENT_NAMES } from '@/server/grocery/matching/categoryRules';
import { createIngredientMatcher } from '@/server/grocery/matching/ingredientMatcher';

let searchResults = [];
const matchIngredients = createIngredientMatcher(async () => searchResults);

/** Matches one ingredient against a search that returns `products`, given as fields of Kroger's JSON. */
export async function matchProducts(ingredient, products) {
  const data = products.map(
    ({ description, department, brand, itemInformation, temperature, ...item }, index) => ({
      productId: String(index).padStart(13, '0'),
      description,
      brand,
      categories: [DEPARTMENT_NAMES[department] ?? department],
      itemInformation,
      temperature,
      items: [{ size: '16 oz', price: { regular: 4 }, ...item }],
    }),
  );
  searchResults = productListSchema.parse({ data });
  const ingredients = [{ ingredientId: 'id', ...ingredient }];
  return (await matchIngredients({ storeLocationId: '00000000', ingredients }))[0];
}
