import { toCents, toDollars } from '@/domain/money';
import { collapseWhitespace, normalizeText } from '@/domain/text';
import { calculateCategoryMedian, calculateMedianUnitGrams } from './categoryMedians';
import { classifyIngredientName } from './classifyIngredientName';
import { SHORTCUT_CATEGORIES, type IngredientCategory, type IngredientRow } from './ingredientRow';
import type { IngredientTable } from './ingredientTable';

/** Returns the table's row for `name`, or a row synthesized from the medians of its category. */
export function resolveIngredientRow(
  table: IngredientTable,
  name: string,
  categoryHint?: IngredientCategory,
): IngredientRow {
  const listedRow = table.findByName(name);
  if (listedRow) return listedRow;

  const { category, replaces, safeTemperatureF } = classifyIngredientName(name, categoryHint);
  const isShortcut = SHORTCUT_CATEGORIES.includes(category);
  const packageGrams = calculateCategoryMedian(table, category, (row) => row.packageGrams);
  const pricePerGram = calculateCategoryMedian(table, category, (row) => row.packagePrice / row.packageGrams);
  return {
    id: `unlisted-${normalizeText(name).replaceAll(' ', '-')}`,
    name: collapseWhitespace(name),
    aliases: [],
    category,
    group: isShortcut ? 'grab' : category === 'spice' ? 'spice' : 'buy',
    isShortcut,
    replaces,
    allergens: [],
    hasKnownAllergens: false,
    safeTemperatureF,
    packageGrams,
    packagePrice: toDollars(toCents(pricePerGram * packageGrams)),
    gramsPerUnit: {
      cup: calculateMedianUnitGrams(table, category, 'cup'),
      each: calculateMedianUnitGrams(table, category, 'each'),
    },
    priceSource: 'category_median',
    priceDate: table.rows.reduce((latest, { priceDate }) => (priceDate > latest ? priceDate : latest), ''),
  };
}
