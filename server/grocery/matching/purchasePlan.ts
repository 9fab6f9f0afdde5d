import type { MatchIngredient } from '@/domain/api/groceryApi';
import type { IngredientRow, IngredientTable } from '../../pricing/ingredientTable';
import { convertToGrams } from '../../pricing/unitConversion';
import { createIngredientQuery } from './ingredientQuery';

/** Ingredients that the cook makes from another, by row ID. */
export const SOURCE_INGREDIENT_NAMES = new Map([
  ['lime-juice', 'lime'],
  ['lime-zest', 'lime'],
  ['lemon-juice', 'lemon'],
  ['lemon-zest', 'lemon'],
  ['orange-zest', 'orange'],
  ['egg-yolk', 'egg'],
  ['egg-white', 'egg'],
  ['pickle-juice', 'dill pickle chips'],
  ['cooked-rice', 'long-grain white rice'],
]);

const calculatePricePerGram = (row: IngredientRow) => row.packagePrice / row.packageGrams;

/** Determines the food to search for and the quantity of it that the ingredient needs. */
export function planPurchase(table: IngredientTable, { name, amount, unit }: MatchIngredient) {
  const usedRow = table.findByName(name);
  const query = createIngredientQuery(table, SOURCE_INGREDIENT_NAMES.get(usedRow?.id ?? '') ?? name);
  // An unlisted row's unit weights are category medians, too rough to decide a quantity.
  const row = usedRow ? query.row : { ...query.row, gramsPerUnit: {} };
  if (amount === undefined || unit === undefined) return { query, row, quantity: null };
  // The table prices lime juice by the limes that yield it, so the price ratio is the inverse of the yield.
  const purchasedGramsPerUsedGram = calculatePricePerGram(usedRow ?? row) / calculatePricePerGram(row);
  return {
    query,
    row,
    quantity: { amount, unit, unitGrams: convertToGrams(usedRow ?? row, purchasedGramsPerUsedGram, unit) },
  };
}
