import { formatAmount } from '@/domain/recipe/amounts';
import type { IngredientCategory } from '../../pricing/ingredientTable';
import { convertToGrams } from '../../pricing/unitConversion';
import type { ParsedRecipe, RecipeIngredient } from '../recipeTypes';
import { collectFindings, collectStepFindings, type RuleResult } from './findings';

/** The limits are generous: they detect a wrong unit or a batch amount, not a large portion. */
const MAX_GRAMS_PER_SERVING: Record<IngredientCategory, number> = {
  produce: 550,
  herb: 70,
  poultry: 500,
  beef: 500,
  pork: 500,
  lamb: 500,
  seafood: 460,
  deli: 260,
  tofu: 300,
  dairy: 500,
  cheese: 230,
  grain: 260,
  bakery: 320,
  canned: 850,
  dried: 160,
  nut: 100,
  condiment: 180,
  oil: 75,
  baking: 260,
  spice: 18,
  beverage: 380,
  frozen: 350,
  sauce: 380,
  mix: 220,
  prepared: 750,
};
/** Limits that replace the category's limit. The first pattern that matches the row's name applies. */
const MAX_GRAMS_PER_SERVING_BY_NAME: [pattern: RegExp, grams: number][] = [
  [/\b(?:ribs?|bones?|shanks?|oxtails?|wings?|whole|mussels?|clams?|crawfish|legs?|lobster|hocks?)\b/i, 1000],
  [/\b(?:cayenne|cloves?|nutmeg|saffron|MSG|asafoetida)\b/i, 4],
  [/\bbaking (?:soda|powder)|\byeast\b/i, 15],
  [/\b(?:fish sauce|sesame oil)\b/i, 50],
  [/\b(?:sugar|honey|syrup)$|^(?:\w*salted )?butter$/i, 120],
  [/^garlic$/i, 40],
  [/^cooked .*rice$/i, 450],
  [/\bsalt$|\bsesame seeds\b/i, 40],
];
const MAX_FRYING_OIL_GRAMS_PER_SERVING = 900;
const TOTAL_GRAMS_PER_SERVING = { min: 20, max: 1800 };

const SALT_GRAMS_PER_TEASPOON = 6;
const MAX_SALT_TEASPOONS_PER_SERVING = 1.5;
/** Grams of salt in one gram of the ingredient. */
const SALT_RATIOS: [pattern: RegExp, ratio: number][] = [
  [/\bsalt$/i, 1],
  [/\bfish sauce\b/i, 0.2],
  [/\b(?:soy sauce|tamari)\b/i, 0.14],
  [/\b(?:miso(?: paste)?|oyster sauce)$/i, 0.08],
];
/** Most of the salt in boiling water or a brine is poured away. */
const DISCARDED_SALT_PATTERN = /\bbrine\b|\b(?:pot|saucepan) of\b[^.]*\bwater\b|\bwater\b.*\bdrain\b/i;

function checkIngredientAmount(
  { row, amount, unit, grams }: RecipeIngredient,
  recipe: ParsedRecipe,
): RuleResult {
  const isFryingOil =
    row.category === 'oil' && recipe.steps.some(({ prose }) => /(?<!stir-)\bfry\b/i.test(prose));
  const maxGrams =
    recipe.servings *
    (MAX_GRAMS_PER_SERVING_BY_NAME.find(([pattern]) => pattern.test(row.name))?.[1] ??
      (isFryingOil ? MAX_FRYING_OIL_GRAMS_PER_SERVING : MAX_GRAMS_PER_SERVING[row.category]));
  const formatGrams = (value: number) =>
    formatAmount({ amount: (amount * value) / grams, unit, name: row.name });
  return (
    grams > maxGrams &&
    `${row.name} totals ${formatGrams(grams)}, which is implausible for ${recipe.servings} servings; use less than ${formatGrams(maxGrams)}.`
  );
}

function calculateSaltTeaspoonsPerServing({ steps, servings }: ParsedRecipe): number {
  const saltGrams = steps
    .filter(({ text }) => !DISCARDED_SALT_PATTERN.test(text))
    .flatMap((step) => step.quantities)
    .reduce((total, { row, amount, unit }) => {
      const ratio = row && SALT_RATIOS.find(([pattern]) => pattern.test(row.name))?.[1];
      return ratio ? total + ratio * (convertToGrams(row, amount, unit) ?? 0) : total;
    }, 0);
  return saltGrams / SALT_GRAMS_PER_TEASPOON / servings;
}

export function checkAmounts(recipe: ParsedRecipe): string[] {
  const saltTeaspoons = calculateSaltTeaspoonsPerServing(recipe);
  const foodGrams = recipe.ingredients.reduce(
    (total, { row, grams }) => total + (row.category === 'oil' ? 0 : grams),
    0,
  );
  const servingGrams = Math.round(foodGrams / recipe.servings);
  const { min, max } = TOTAL_GRAMS_PER_SERVING;
  return collectFindings([
    ...recipe.ingredients.map((ingredient) => checkIngredientAmount(ingredient, recipe)),
    saltTeaspoons > MAX_SALT_TEASPOONS_PER_SERVING &&
      `Salt, soy sauce, fish sauce, oyster sauce and miso equal ${saltTeaspoons.toFixed(2)} tsp of salt per serving; reduce them below ${MAX_SALT_TEASPOONS_PER_SERVING}.`,
    (servingGrams < min || servingGrams > max) &&
      `The ingredients weigh ${servingGrams} g per serving, outside ${min}–${max} g; write amounts for ${recipe.servings} servings.`,
  ]);
}

const NUMBER = String.raw`(?:\d[\d./]*[¼-¾⅐-⅞]?|[¼-¾⅐-⅞]|\b(?:two|three|four|five|six|eight|ten|twelve))`;
const LITERAL_AMOUNT_PATTERNS = [
  String.raw`(?:${NUMBER} ?|\b(?:one|an?) )(?:cup|tbsp|tablespoon|tsp|teaspoon|oz|ounce|lb|pound|g|gram|ml|quart|pint|liter)s?\b(?! (?:measure|scoop|shape))`,
  String.raw`${NUMBER} (?:(?:equal|even|small|large|thin|thick|loose|serving|warm) )*(?:ball|patty|pattie|portion|meatball|mound|pile|bowl|plate|skewer|egg|clove|tortilla|bun|onion|tomato|potato|lime|lemon|carrot|avocado)(?:e?s)?\b`,
].map((source) => new RegExp(source, 'i'));
/** "Put 1 tablespoon on each wrapper" is correct at any number of servings. */
const PER_ITEM_PATTERN = /\b(?:each|every|per|apiece|at a time)\b/i;

/** Reports amounts outside braces, which would not scale with the servings. */
export function checkLiteralAmounts(recipe: ParsedRecipe): string[] {
  return collectStepFindings(recipe, ({ prose }) =>
    prose
      .split(/(?<=[.;!]) /)
      .filter((sentence) => !PER_ITEM_PATTERN.test(sentence))
      .flatMap((sentence) => LITERAL_AMOUNT_PATTERNS.flatMap((pattern) => pattern.exec(sentence)?.[0] ?? []))
      .map(
        (amountText) =>
          `"${amountText}" would not scale with servings; put it in braces, such as {2 tbsp sugar}, {2 tbsp ~of the sauce} or {4 ~ball}, or state it per item with "each".`,
      ),
  );
}
