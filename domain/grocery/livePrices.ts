import type { IngredientMatch } from '../api/groceryApi';
import { selectIngredientsToBuy } from '../recipe/costs';
import type { SavedIngredient, SavedRecipe } from '../recipe/savedRecipe';

function applyMatch(
  { estimate, ...current }: SavedIngredient,
  match: IngredientMatch | undefined,
): SavedIngredient {
  const estimated = { ...current, ...estimate, storeProductId: match?.storeProductId ?? null };
  if (!match?.proratedCost || !match.price || !match.packageAmount) return estimated;
  const { unitCost, priceSource, packageAmount, packagePrice } = estimated;
  return {
    ...estimated,
    estimate: { unitCost, priceSource, packageAmount, packagePrice },
    unitCost: match.proratedCost,
    priceSource: 'live',
    packageAmount: match.packageAmount,
    packagePrice: match.price,
  };
}

/**
 * Prices `saved` from `matches`, which are for the amounts at base servings. An ingredient without a priced
 * match returns to its regional estimate, unless its search failed at the same store. The
 * delivery range does not change.
 */
export function applyLivePrices(
  saved: SavedRecipe,
  matches: readonly IngredientMatch[],
  storeName: string,
): SavedRecipe {
  const ingredients = saved.ingredients.map((ingredient) => {
    const match = matches.find(({ ingredientId }) => ingredientId === ingredient.id);
    const retainsPrice = match?.status === 'failed' && storeName === saved.recipe.priceStoreName;
    return retainsPrice ? ingredient : applyMatch(ingredient, match);
  });
  const hasLivePrice = ingredients.some(({ priceSource }) => priceSource === 'live');
  return {
    ...saved,
    ingredients,
    recipe: {
      ...saved.recipe,
      priceSource: hasLivePrice ? 'live' : 'estimate',
      priceStoreName: hasLivePrice ? storeName : null,
    },
  };
}

/** Counts the unticked ingredients that have no live price. */
export const countEstimatedIngredients = (ingredients: readonly SavedIngredient[]): number =>
  selectIngredientsToBuy(ingredients).filter(({ priceSource }) => priceSource !== 'live').length;
