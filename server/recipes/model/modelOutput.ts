import { z } from 'zod';
import { MAX_DISH_NAME_LENGTH } from '@/domain/inputRules';
import { DISH_CATEGORIES } from '@/domain/recipe/dishCategories';
import type { CookingStyle } from '@/domain/recipe/schema';
import { collapseWhitespace } from '@/domain/text';
import { isModifier, parseIngredientName } from '../../pricing/ingredientName';
import {
  INGREDIENT_CATEGORIES,
  loadIngredientTable,
  type IngredientRow,
} from '../../pricing/ingredientTable';
import { resolveIngredientRow } from '../../pricing/unlistedIngredients';
import { compileRecipe } from '../compileRecipe';
import type { CompiledRecipe, IngredientResolver } from '../recipeTypes';

/** Every model recipe is written for this many servings, so that one cached recipe serves every request. */
export const MODEL_SERVINGS = 4;

export type ModelResult = CompiledRecipe | 'not_food';

const createTextSchema = (maxLength: number) => z.string().overwrite(collapseWhitespace).max(maxLength);
const minutesSchema = z
  .number()
  .positive()
  .max(3 * 24 * 60);

const modelOutputSchema = z.object({
  isFood: z.boolean(),
  title: createTextSchema(MAX_DISH_NAME_LENGTH).min(1),
  dishCategory: z.enum(DISH_CATEGORIES).catch('other'),
  steps: z
    .array(
      z.object({
        section: createTextSchema(60),
        text: createTextSchema(1000).min(1),
        minutes: minutesSchema,
      }),
    )
    .min(1)
    .max(20),
  makes: z.array(createTextSchema(60)).max(20),
  unlistedIngredients: z
    .array(z.object({ name: createTextSchema(60), category: z.enum(INGREDIENT_CATEGORIES) }))
    .max(30),
  activeMinutes: minutesSchema,
  totalMinutes: minutesSchema,
});

/** The only keywords that every OpenAI-compatible endpoint accepts. Bounds are checked after the reply. */
const PORTABLE_KEYWORDS = ['type', 'properties', 'required', 'additionalProperties', 'items', 'enum'];

const { $schema: _dialect, ...portableSchema } = z.toJSONSchema(modelOutputSchema, {
  override: ({ jsonSchema }) => {
    for (const keyword of Object.keys(jsonSchema))
      if (!PORTABLE_KEYWORDS.includes(keyword)) delete jsonSchema[keyword];
  },
});

export const RESPONSE_SCHEMA = { name: 'recipe', schema: portableSchema };

/** Parses the outermost object of `text`, which may be inside a code fence or follow a reasoning block. */
function extractJsonObject(text: string): unknown {
  const answer = text.split('</think>').at(-1) ?? '';
  try {
    return JSON.parse(answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1));
  } catch {
    return undefined;
  }
}

const getFoodKey = (name: string) =>
  parseIngredientName(name)
    .foodWords.filter((word) => !isModifier(word))
    .join(' ');

function createIngredientResolver(
  hints: z.output<typeof modelOutputSchema>['unlistedIngredients'],
): IngredientResolver {
  const table = loadIngredientTable();
  // "sliced taro" and "taro" in two steps are one item on the grocery list.
  const unlistedRows = new Map<string, IngredientRow>();
  return (name) => {
    const listedRow = table.findByName(name);
    const key = getFoodKey(name);
    if (listedRow || !key) return listedRow;
    const category = hints.find((hint) => getFoodKey(hint.name) === key)?.category;
    const row = unlistedRows.get(key) ?? resolveIngredientRow(table, name, category);
    unlistedRows.set(key, row);
    return row;
  };
}

/** Parses and validates the model's reply. Returns the findings for a repair when it is unusable. */
export function parseModelOutput(
  text: string,
  cookingStyle: CookingStyle,
): { result: ModelResult } | { findings: string[] } {
  const json = extractJsonObject(text);
  if (json === undefined) return { findings: ['The reply is not one valid JSON object.'] };
  if (z.object({ isFood: z.literal(false) }).safeParse(json).success) return { result: 'not_food' };
  const output = modelOutputSchema.safeParse(json);
  if (!output.success)
    return { findings: output.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) };

  const { isFood: _isFood, unlistedIngredients, steps, ...summary } = output.data;
  const { recipe, findings } = compileRecipe(
    {
      ...summary,
      cookingStyle,
      origin: 'model',
      servings: MODEL_SERVINGS,
      steps: steps.map((step) => ({
        ...step,
        section: (cookingStyle === 'scratch' && step.section) || null,
      })),
    },
    createIngredientResolver(unlistedIngredients),
  );
  return findings.length > 0 ? { findings } : { result: recipe };
}
