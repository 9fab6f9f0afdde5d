import path from 'node:path';
import { parseArgs } from 'node:util';
import { formatMoney, scaleCents } from '@/domain/money';
import { formatAmountWithName } from '@/domain/recipe/amounts';
import { calculateHomeCostCents } from '@/domain/recipe/costs';
import { INGREDIENT_GROUPS, servingsSchema } from '@/domain/recipe/schema';
import { listDishFiles, loadDishFile } from '@/server/recipes/catalog/dishFiles';
import { createDishMatcher } from '@/server/recipes/matching/dishMatcher';
import { priceRecipe } from '@/server/recipes/priceRecipe';
import type { CompiledRecipe } from '@/server/recipes/recipeTypes';
import { checkDishNames } from './checkDishNames';

/** Usage: checkCatalog.ts [--print] [--variant ID] [--servings N] [FILE…]. Without FILE, checks every dish. */

/** An unassigned prefix, which has national prices. */
const NATIONAL_ZIP = '00000';

function printRecipe(compiledRecipe: CompiledRecipe, servings = compiledRecipe.servings): void {
  const { recipe, ingredients } = priceRecipe(compiledRecipe, { servings, zip: NATIONAL_ZIP });
  const homeCostCents = calculateHomeCostCents(ingredients, recipe);
  console.log(
    `\n## ${recipe.title}, ${recipe.cookingStyle}: serves ${servings}, ${recipe.totalMinutes} min ` +
      `(${recipe.activeMinutes} active), ${formatMoney(scaleCents(homeCostCents, 1, servings))} a serving`,
  );
  for (const group of INGREDIENT_GROUPS) {
    const items = ingredients.filter((ingredient) => ingredient.group === group).map(formatAmountWithName);
    if (items.length > 0) console.log(`${group}: ${items.join('; ')}`);
  }
  recipe.stepDetails.forEach(({ section, durationMinutes }, stepIndex) => {
    if (section && section !== recipe.stepDetails[stepIndex - 1]?.section) console.log(`[${section}]`);
    console.log(`${stepIndex + 1}. (${durationMinutes} min) ${recipe.steps[stepIndex]}`);
  });
}

const { values: options, positionals: filePaths } = parseArgs({
  options: { print: { type: 'boolean' }, variant: { type: 'string' }, servings: { type: 'string' } },
  allowPositionals: true,
});
const dishes = (
  filePaths.length > 0 ? filePaths.map((filePath) => path.resolve(filePath)) : listDishFiles()
).map(loadDishFile);
const variants = dishes.flatMap((dish) => dish.variants);

if (options.print) {
  const servings = options.servings ? servingsSchema.parse(Number(options.servings)) : undefined;
  variants
    .filter(({ id }) => !options.variant || id.endsWith(`:${options.variant}`))
    .flatMap(({ recipes }) => Object.values(recipes))
    .forEach((recipe) => printRecipe(recipe, servings));
}

const findings = [
  ...dishes.flatMap((dish) => dish.findings.map((finding) => `${path.basename(dish.filePath)} ${finding}`)),
  ...checkDishNames(dishes, createDishMatcher(dishes)),
];
findings.forEach((finding) => console.log(finding));
console.log(`\n${dishes.length} dishes, ${variants.length} variants, ${findings.length} findings`);
process.exitCode = findings.length > 0 ? 1 : 0;
