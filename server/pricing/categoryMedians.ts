import type { Unit } from '@/domain/recipe/units';
import { calculateMedian } from '@/domain/statistics';
import type { IngredientCategory, IngredientRow } from './ingredientRow';
import type { IngredientTable } from './ingredientTable';
import { convertToGrams } from './unitConversion';

/** Returns the median of `selectValue` over `category`, or over the whole table when it is null for every row there. */
export function calculateCategoryMedian(
  table: IngredientTable,
  category: IngredientCategory,
  selectValue: (row: IngredientRow) => number | null,
): number {
  const selectValues = (rows: readonly IngredientRow[]) => rows.flatMap((row) => selectValue(row) ?? []);
  const categoryValues = selectValues(table.rows.filter((row) => row.category === category));
  return calculateMedian(categoryValues.length > 0 ? categoryValues : selectValues(table.rows));
}

export const calculateMedianUnitGrams = (
  table: IngredientTable,
  category: IngredientCategory,
  unit: Unit,
): number => calculateCategoryMedian(table, category, (row) => convertToGrams(row, 1, unit));
