import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { CookingStyle } from '@/domain/recipe/schema';
import { DATA_DIRECTORY } from '../../dataDirectory';
import { loadIngredientTable } from '../../pricing/ingredientTable';
import { readDataFile } from '../../pricing/readDataFile';
import { compileRecipe } from '../compileRecipe';
import type { CompiledRecipe } from '../recipeTypes';
import { validateStylePair } from '../validation/styleRules';
import { dishFileSchema, type DishFile, type VariantDefinition } from './dishFileSchema';
import { expandVariant } from './expandVariant';

export interface CatalogVariant {
  /** For example "thai/pad-thai:shrimp". */
  id: string;
  title: string;
  aliases: readonly string[];
  /** Each keyword selects this variant when it is added to a name of the dish. */
  keywords: readonly string[];
  /** Words that are true of this variant, so a query may add them. */
  impliedWords: readonly string[];
  recipes: Record<CookingStyle, CompiledRecipe>;
}

export interface CatalogDish {
  filePath: string;
  /** The title and aliases of the dish, which select the first variant. */
  names: readonly string[];
  variants: readonly CatalogVariant[];
  /** The dish may be served only when this is empty. */
  findings: readonly string[];
}

const DISH_DIRECTORY = path.join(DATA_DIRECTORY, 'dishes');

export const listDishFiles = (): string[] =>
  readdirSync(DISH_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.yaml'))
    .sort()
    .map((relativePath) => path.join(DISH_DIRECTORY, relativePath));

const getErrorMessage = (error: unknown) => (error instanceof Error ? error.message : String(error));

function listVariantDefinitions(dish: DishFile): [string, VariantDefinition][] {
  const definitions = Object.entries(dish.variants);
  if (definitions.length > 0) return definitions;
  return [['default', { title: dish.title, aliases: [], keywords: [], impliedWords: [], fragments: {} }]];
}

function compileDish(filePath: string, dish: DishFile): CatalogDish {
  const cuisine = path.basename(path.dirname(filePath));
  const variants: CatalogVariant[] = [];
  // Variants share most steps, so a finding is reported once with the variants that have it.
  const variantIdsByFinding = new Map<string, string[]>();
  for (const [variantId, variant] of listVariantDefinitions(dish)) {
    const addFinding = (finding: string) =>
      variantIdsByFinding.set(finding, [...(variantIdsByFinding.get(finding) ?? []), variantId]);
    const compileStyle = (cookingStyle: CookingStyle) => {
      const draft = expandVariant(dish, variantId, variant, cookingStyle);
      const { recipe, findings } = compileRecipe(draft, loadIngredientTable().findByName);
      findings.forEach((finding) => addFinding(`${cookingStyle}: ${finding}`));
      return recipe;
    };
    try {
      const recipes = { easy: compileStyle('easy'), scratch: compileStyle('scratch') };
      validateStylePair(recipes.easy, recipes.scratch).forEach(addFinding);
      variants.push({
        id: `${cuisine}/${path.basename(filePath, '.yaml')}:${variantId}`,
        title: variant.title,
        aliases: variant.aliases,
        keywords: variant.keywords ?? [variantId],
        impliedWords: [cuisine, ...dish.impliedWords, ...variant.impliedWords],
        recipes,
      });
    } catch (error) {
      addFinding(getErrorMessage(error));
    }
  }
  const findings = [...variantIdsByFinding].map(([finding, ids]) => `[${ids.join(', ')}] ${finding}`);
  return { filePath, names: [dish.title, ...dish.aliases], variants, findings };
}

/** Reads, expands and validates one dish file. A file that cannot be parsed gives a finding and no variants. */
export function loadDishFile(filePath: string): CatalogDish {
  try {
    return compileDish(filePath, readDataFile(filePath, dishFileSchema));
  } catch (error) {
    return { filePath, names: [], variants: [], findings: [getErrorMessage(error)] };
  }
}
