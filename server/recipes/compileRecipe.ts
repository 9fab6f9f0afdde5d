import { isVolumeUnit } from '@/domain/recipe/units';
import { convertToGrams } from '../pricing/unitConversion';
import { parseStep } from './parseStep';
import type {
  CompiledRecipe,
  IngredientResolver,
  ParsedStep,
  RecipeDraft,
  RecipeIngredient,
} from './recipeTypes';
import { isServedRaw } from './validation/cookingRules';
import { validateRecipe } from './validation/validateRecipe';

const RAW_FISH_ADVISORY =
  'Use only previously frozen fish sold for eating raw, and keep it refrigerated until you serve it. ' +
  'For young children, older adults and anyone pregnant or with a weak immune system, cook it to 145°F instead.';

/** Sums the amounts of each ingredient in the first unit used, preferring a weight or count to a volume. */
function sumIngredients(steps: readonly ParsedStep[]): RecipeIngredient[] {
  const ingredientsById = new Map<string, RecipeIngredient>();
  for (const { row, amount, unit } of steps.flatMap((step) => step.quantities)) {
    const grams = row && convertToGrams(row, amount, unit);
    if (!row || !grams) continue;
    const current = { row, amount, unit, grams };
    const previous = ingredientsById.get(row.id);
    const unitSource = !previous || (isVolumeUnit(previous.unit) && !isVolumeUnit(unit)) ? current : previous;
    const totalGrams = grams + (previous?.grams ?? 0);
    ingredientsById.set(row.id, {
      ...unitSource,
      amount: (unitSource.amount * totalGrams) / unitSource.grams,
      grams: totalGrams,
    });
  }
  return [...ingredientsById.values()];
}

/**
 * Derives the ingredient list and step templates of `draft` and validates it. `recipe` may be served only when
 * `findings` is empty. The list comes from the steps, so every ingredient is used by construction.
 */
export function compileRecipe(
  draft: RecipeDraft,
  resolveIngredient: IngredientResolver,
): { recipe: CompiledRecipe; findings: string[] } {
  const { steps: draftSteps, makes, ...summary } = draft;
  const steps = draftSteps.map((step) => parseStep(step, resolveIngredient));
  const ingredients = sumIngredients(steps);
  const rawFishStep = steps.find((step) => step.quantities.some(isServedRaw));
  const compiledSteps = steps.map((step) => ({
    section: step.section,
    minutes: step.minutes,
    segments: step === rawFishStep ? [...step.segments, ` ${RAW_FISH_ADVISORY}`] : step.segments,
  }));
  return {
    recipe: { ...summary, steps: compiledSteps, ingredients },
    findings: validateRecipe({ ...summary, makes, steps, ingredients }),
  };
}
