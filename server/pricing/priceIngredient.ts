import { toCents, toDollars } from '@/domain/money';
import type { Ingredient } from '@/domain/recipe/schema';
import type { Unit } from '@/domain/recipe/units';
import { calculateMedianUnitGrams } from './categoryMedians';
import { loadIngredientTable, type IngredientRow } from './ingredientTable';
import { convertToGrams } from './unitConversion';

type IngredientPrice = Pick<Ingredient, 'unitCost' | 'priceSource' | 'packageAmount' | 'packagePrice'>;

const roundToNonzeroCents = (dollars: number) => toDollars(Math.max(1, toCents(dollars)));

/** Prices `amount` × `unit` of `row`. A unit that `row` cannot convert uses its category's median weight. */
export function priceIngredient(
  row: IngredientRow,
  amount: number,
  unit: Unit,
  regionFactor: number,
): IngredientPrice {
  const listedUnitGrams = convertToGrams(row, 1, unit);
  const unitGrams = listedUnitGrams ?? calculateMedianUnitGrams(loadIngredientTable(), row.category, unit);
  const packageAmount = row.packageGrams / unitGrams;
  const packagePrice = row.packagePrice * regionFactor;
  return {
    unitCost: roundToNonzeroCents((packagePrice * amount) / packageAmount),
    priceSource: listedUnitGrams === null ? 'category_median' : row.priceSource,
    packageAmount: Number(packageAmount.toPrecision(6)),
    packagePrice: roundToNonzeroCents(packagePrice),
  };
}
