import {
  isVolumeUnit,
  isWeightUnit,
  OUNCES_PER_UNIT,
  TEASPOONS_PER_UNIT,
  type Unit,
} from '@/domain/recipe/units';
import type { IngredientRow } from './ingredientRow';

export const GRAMS_PER_OUNCE = 28.349523125;
export const GRAMS_PER_POUND = GRAMS_PER_OUNCE * OUNCES_PER_UNIT.lb;
export const FLUID_OUNCES_PER_CUP = 8;

/** Returns the weight of `amount` × `unit` in grams, or null when `row` has no weight for `unit`. */
export function convertToGrams(
  row: Pick<IngredientRow, 'gramsPerUnit'>,
  amount: number,
  unit: Unit,
): number | null {
  if (isWeightUnit(unit)) return amount * OUNCES_PER_UNIT[unit] * GRAMS_PER_OUNCE;
  const unitGrams = row.gramsPerUnit[isVolumeUnit(unit) ? 'cup' : unit];
  if (unitGrams === undefined) return null;
  return amount * unitGrams * (isVolumeUnit(unit) ? TEASPOONS_PER_UNIT[unit] / TEASPOONS_PER_UNIT.cup : 1);
}
