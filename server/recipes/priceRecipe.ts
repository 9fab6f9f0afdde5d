import { randomUUID } from 'node:crypto';
import type { RecipeRequest, RecipeResponse } from '@/domain/api/recipeApi';
import { toCents } from '@/domain/money';
import { calculateHomeCostCents, getDefaultHaveIt } from '@/domain/recipe/costs';
import { calculateDeliveryRange } from '@/domain/recipe/deliveryRange';
import { ALLERGENS, type Ingredient } from '@/domain/recipe/schema';
import { formatPlaceholder, renderStepText } from '@/domain/recipe/stepTemplate';
import { priceIngredient } from '../pricing/priceIngredient';
import { getPriceRegion } from '../pricing/regions';
import type { CompiledRecipe } from './recipeTypes';

/** Scales `recipe` to `servings`, which become its base servings, and prices it for `zip`. */
export function priceRecipe(
  recipe: CompiledRecipe,
  { servings, zip, deliveredPrice }: Pick<RecipeRequest, 'servings' | 'zip' | 'deliveredPrice'>,
): RecipeResponse {
  const { steps, ingredients: baseIngredients, ...summary } = recipe;
  const recipeId = randomUUID();
  const scaleFactor = servings / recipe.servings;
  const region = getPriceRegion(zip);
  const ingredients = baseIngredients.map(({ row, unit, amount: baseAmount }): Ingredient => {
    const amount = Number((baseAmount * scaleFactor).toFixed(4));
    return {
      id: randomUUID(),
      recipeId,
      name: row.name,
      amount,
      unit,
      group: row.group,
      haveIt: getDefaultHaveIt(row.group),
      storeProductId: null,
      isShortcut: row.isShortcut,
      replacedComponent: row.replaces,
      hasKnownAllergens: row.hasKnownAllergens,
      ...priceIngredient(row, amount, unit, region.factor),
    };
  });
  const stepDetails = steps.map(({ section, minutes, segments }) => ({
    section,
    durationMinutes: minutes,
    template: segments
      .map((segment) =>
        typeof segment === 'string'
          ? segment
          : formatPlaceholder({ ...segment, amount: segment.amount * scaleFactor }),
      )
      .join(''),
  }));
  const homeCostCents = calculateHomeCostCents(ingredients, { servings, baseServings: servings });
  return {
    recipe: {
      ...summary,
      ...calculateDeliveryRange(deliveredPrice ? toCents(deliveredPrice) : null, homeCostCents),
      id: recipeId,
      photoUrl: null,
      baseServings: servings,
      servings,
      steps: stepDetails.map(({ template }) => renderStepText(template)),
      stepDetails,
      priceSource: 'estimate',
      priceRegion: region.name,
      allergens: ALLERGENS.filter((allergen) =>
        baseIngredients.some(({ row }) => row.allergens.includes(allergen)),
      ),
      createdAt: new Date().toISOString(),
    },
    ingredients,
  };
}
