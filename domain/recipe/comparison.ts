import { toCents } from '../money';
import { calculateHomeCostCents, scaleCentsToServings } from './costs';
import type { SavedRecipe } from './savedRecipe';

export interface CostComparison {
  deliveryLowCents: number;
  deliveryHighCents: number;
  deliveryMidCents: number;
  homeCostCents: number;
  savingCents: number;
  /** How much more cooking costs than delivery, or 0. */
  extraCostCents: number;
}

export function calculateComparison({
  recipe,
  ingredients,
}: Pick<SavedRecipe, 'recipe' | 'ingredients'>): CostComparison {
  const { servings } = recipe;
  const deliveryScale = { servings, baseServings: recipe.deliveryServings };
  const lowCents = toCents(recipe.deliveryLow);
  const highCents = toCents(recipe.deliveryHigh);
  // Both bounds round half a cent up, so rounding the midpoint down returns exactly the delivered price.
  const deliveryMidCents = scaleCentsToServings(Math.floor((lowCents + highCents) / 2), deliveryScale);
  const homeCostCents = calculateHomeCostCents(ingredients, recipe);
  return {
    deliveryLowCents: scaleCentsToServings(lowCents, deliveryScale),
    deliveryHighCents: scaleCentsToServings(highCents, deliveryScale),
    deliveryMidCents,
    homeCostCents,
    savingCents: Math.max(0, deliveryMidCents - homeCostCents),
    extraCostCents: Math.max(0, homeCostCents - deliveryMidCents),
  };
}
