import type { Allergen, Ingredient, IngredientGroup } from '@/domain/recipe/schema';
import type { Unit, WeightUnit } from '@/domain/recipe/units';

export const INGREDIENT_CATEGORIES = [
  'produce',
  'herb',
  'poultry',
  'beef',
  'pork',
  'lamb',
  'seafood',
  'deli',
  'tofu',
  'dairy',
  'cheese',
  'grain',
  'bakery',
  'canned',
  'dried',
  'nut',
  'condiment',
  'oil',
  'baking',
  'spice',
  'beverage',
  'frozen',
  'sauce',
  'mix',
  'prepared',
] as const;

export type IngredientCategory = (typeof INGREDIENT_CATEGORIES)[number];

/** Every row in these categories is a shortcut. `frozen` holds plain vegetables, which are not. */
export const SHORTCUT_CATEGORIES: readonly IngredientCategory[] = ['sauce', 'mix', 'prepared'];

/** `cup` and the count units. Teaspoon and tablespoon weights derive from `cup`. */
export type WeighedUnit = Exclude<Unit, WeightUnit | 'tsp' | 'tbsp'>;

export interface IngredientRow {
  id: string;
  /** As written inside a sentence and on a grocery list; singular for counted items. */
  name: string;
  aliases: readonly string[];
  category: IngredientCategory;
  group: IngredientGroup;
  isShortcut: boolean;
  /** Completes "instead of …": "making the sauce". Null unless `isShortcut`. */
  replaces: string | null;
  /** Empty when `hasKnownAllergens` is false. */
  allergens: readonly Allergen[];
  /** False only for a row synthesized for an unlisted name. */
  hasKnownAllergens: boolean;
  /** USDA minimum internal temperature. Null except for raw meat, poultry and fish. */
  safeTemperatureF: number | null;
  packageGrams: number;
  /** National price at an ordinary supermarket, in dollars. */
  packagePrice: number;
  gramsPerUnit: Partial<Record<WeighedUnit, number>>;
  priceSource: Exclude<Ingredient['priceSource'], 'live'>;
  /** Date of the source's figure, as YYYY-MM or YYYY. `packagePrice` includes the inflation since then. */
  priceDate: string;
}
