import { SOURCE_INGREDIENT_NAMES } from '@/server/grocery/matching/purchasePlan';
import { loadIngredientTable, type IngredientRow } from '@/server/pricing/ingredientTable';
import { createIngredientProducts, hashText, type ProductDraft } from './ingredientProducts';
import type { FakeProduct } from './productJson';
import { createProductSearch } from './productSearch';
import { DECOY_PRODUCTS, MULTIPACK_PRODUCTS } from './specialProducts';

export const UNLISTED_INGREDIENT_NAMES = [
  'bean sprouts',
  'tamarind paste',
  'dried shrimp',
  'shrimp paste',
  'fresh galangal',
  'makrut lime leaves',
  'curry leaves',
  'doubanjiang',
  'asafoetida',
  'amchur',
  'sushi-grade tuna',
];
export const OUT_OF_STOCK_INGREDIENT_NAMES = ['Thai basil', 'paneer'];
const UNPRICED_INGREDIENT_NAMES = ['tomatillo', 'peach'];

function createRowProducts(row: IngredientRow): ProductDraft[] {
  if (UNLISTED_INGREDIENT_NAMES.includes(row.name) || SOURCE_INGREDIENT_NAMES.has(row.id)) return [];
  return createIngredientProducts(row).map((product) => ({
    ...product,
    ...(OUT_OF_STOCK_INGREDIENT_NAMES.includes(row.name) && { stockLevel: 'TEMPORARILY_OUT_OF_STOCK' }),
    ...(UNPRICED_INGREDIENT_NAMES.includes(row.name) && { regularPrice: undefined, promoPrice: undefined }),
  }));
}

/** A shorter name is a closer match, so it must come before the result limit. */
const ROW_PRODUCTS = loadIngredientTable()
  .rows.flatMap(createRowProducts)
  .sort((left, right) => left.description.length - right.description.length);

const PRODUCTS = [...DECOY_PRODUCTS, ...MULTIPACK_PRODUCTS, ...ROW_PRODUCTS].map((product) => ({
  ...product,
  upc: String(hashText(`${product.description} ${product.categories}`, 1e11)).padStart(13, '0'),
}));

export const findProduct = (upc: string): FakeProduct | undefined =>
  PRODUCTS.find((product) => product.upc === upc);

export const searchProducts = createProductSearch(PRODUCTS);
