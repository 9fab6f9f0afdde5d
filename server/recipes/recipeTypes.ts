import type { Quantity } from '@/domain/recipe/amounts';
import type { DishCategory } from '@/domain/recipe/dishCategories';
import type { CookingStyle } from '@/domain/recipe/schema';
import type { Unit } from '@/domain/recipe/units';
import type { IngredientRow } from '../pricing/ingredientTable';

interface RecipeSummary {
  title: string;
  dishCategory: DishCategory;
  cookingStyle: CookingStyle;
  origin: 'catalog' | 'model';
  /** The number of servings that the amounts are written for. */
  servings: number;
  totalMinutes: number;
  activeMinutes: number;
}

export interface DraftStep {
  section: string | null;
  minutes: number;
  /** Prose with amounts in braces; see `parseStep`. */
  text: string;
}

/** A recipe as a catalog file or the language model writes it. */
export interface RecipeDraft extends RecipeSummary {
  /** Foods that the steps produce, which the prose may name although they are not bought. */
  makes: readonly string[];
  steps: readonly DraftStep[];
}

/** Returns the row for an ingredient name in a step, or undefined when the name is not accepted. */
export type IngredientResolver = (name: string) => IngredientRow | undefined;

export interface StepQuantity extends Quantity {
  /** Null for an amount that scales but is not bought, such as water. */
  row: IngredientRow | null;
}

interface CompiledStep extends Omit<DraftStep, 'text'> {
  /** Prose and amounts, in reading order. */
  segments: readonly (string | StepQuantity)[];
}

export interface ParsedStep extends DraftStep, CompiledStep {
  quantities: StepQuantity[];
  /** `text` with each amount replaced by a marker that no word pattern matches. */
  prose: string;
  markupFindings: string[];
}

export interface RecipeIngredient {
  row: IngredientRow;
  amount: number;
  unit: Unit;
  grams: number;
}

export interface ParsedRecipe extends RecipeDraft {
  steps: readonly ParsedStep[];
  ingredients: readonly RecipeIngredient[];
}

/** A recipe that is ready for pricing. It is independent of the request's servings and ZIP code. */
export interface CompiledRecipe extends RecipeSummary {
  steps: readonly CompiledStep[];
  ingredients: readonly RecipeIngredient[];
}
