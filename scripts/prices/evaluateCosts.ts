/** Compares the table's prices with published recipe costs. Usage: evaluateCosts.ts COSTED_RECIPES_JSON CPI_CSV */
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Quantity } from '@/domain/recipe/amounts';
import { getDefaultHaveIt } from '@/domain/recipe/costs';
import { UNITS } from '@/domain/recipe/units';
import { calculateMedian } from '@/domain/statistics';
import { loadIngredientTable } from '@/server/pricing/ingredientTable';
import { priceIngredient } from '@/server/pricing/priceIngredient';
import { loadInflationFactors } from './inflation';

interface CostComparison {
  actualCost: number;
  expectedCost: number;
}

const FIRST_YEAR = 2022;
const TARGET_ERROR = 0.2;
/** A counted line keeps its package size in its name: "15oz. can chickpeas". */
const PACKAGE_SIZE_PATTERN = /^([\d.]+) ?oz\b/;

const lineSchema = z.object({
  name: z.string(),
  amount: z.number().nullable(),
  unit: z.string().nullable(),
  cost_usd: z.number(),
});
const recipesSchema = z.array(z.object({ year: z.number(), ingredients: z.array(lineSchema) }));

type CostedLine = z.infer<typeof lineSchema>;

function parseQuantity({ name, amount, unit: unitName }: CostedLine): Quantity | null {
  const unit = UNITS.find((candidate) => candidate === unitName);
  if (!amount || !unit) return null;
  const packageOunces = unit === 'each' && PACKAGE_SIZE_PATTERN.exec(name)?.[1];
  return packageOunces
    ? { name, amount: amount * Number(packageOunces), unit: 'oz' }
    : { name, amount, unit };
}

/** Returns null when `line` has no usable quantity, no row, or a unit that its row cannot convert. */
function compareLine(line: CostedLine, inflationFactor: number) {
  const quantity = parseQuantity(line);
  const row = loadIngredientTable().findByName(line.name);
  if (!quantity || !row) return null;
  const { unitCost, priceSource } = priceIngredient(row, quantity.amount, quantity.unit, 1);
  if (priceSource === 'category_median') return null;
  return {
    actualCost: unitCost,
    expectedCost: line.cost_usd * inflationFactor,
    isToBuy: !getDefaultHaveIt(row.group),
  };
}

const sumComparisons = (comparisons: CostComparison[]): CostComparison => ({
  actualCost: comparisons.reduce((sum, { actualCost }) => sum + actualCost, 0),
  expectedCost: comparisons.reduce((sum, { expectedCost }) => sum + expectedCost, 0),
});

const formatPercent = (ratio: number) => `${(ratio * 100).toFixed(1)}%`;

function summarizeErrors(comparisons: CostComparison[]) {
  const errors = comparisons.map(({ actualCost, expectedCost }) => actualCost / expectedCost - 1);
  return {
    count: errors.length,
    'median absolute error': formatPercent(calculateMedian(errors.map(Math.abs))),
    'signed median error': formatPercent(calculateMedian(errors)),
  };
}

const [recipesFilePath, cpiFilePath] = process.argv.slice(2);
if (!recipesFilePath || !cpiFilePath) {
  console.error('Usage: evaluateCosts.ts COSTED_RECIPES_JSON CPI_CSV');
  process.exit(2);
}
const getInflationFactor = loadInflationFactors(cpiFilePath);
const recipes = recipesSchema
  .parse(JSON.parse(readFileSync(recipesFilePath, 'utf8')))
  .filter(({ year }) => year >= FIRST_YEAR)
  // A relative error is undefined for a free line, such as water.
  .map(({ year, ingredients }) => ({ year, lines: ingredients.filter((line) => line.cost_usd > 0) }));
const comparisonsByRecipe = recipes.map(({ year, lines }) =>
  lines.flatMap((line) => compareLine(line, getInflationFactor(String(year))) ?? []),
);
const comparisons = comparisonsByRecipe.flat();
const lineCount = recipes.flatMap(({ lines }) => lines).length;

console.log(
  `Resolved ${comparisons.length} of ${lineCount} lines (${formatPercent(comparisons.length / lineCount)})`,
);
console.table({
  [`Ingredient (target ${formatPercent(TARGET_ERROR)})`]: summarizeErrors(comparisons),
  'Ingredient in buy or grab': summarizeErrors(comparisons.filter(({ isToBuy }) => isToBuy)),
  'Ingredient in pantry or spice': summarizeErrors(comparisons.filter(({ isToBuy }) => !isToBuy)),
  'Recipe, resolved lines': summarizeErrors(
    comparisonsByRecipe.filter(({ length }) => length > 0).map(sumComparisons),
  ),
});
