import type { AxiosInstance } from 'axios';
import type { GroceryLocation } from '@/domain/api/groceryApi';
import { applyLivePrices } from '@/domain/grocery/livePrices';
import type { SavedRecipe } from '@/domain/recipe/savedRecipe';
import type { Ingredient } from '@/domain/recipe/schema';
import { createMatchRequest, requestMatches } from '../api/groceryApi';

/** `applyPrices` is a function, so that it can be applied to the recipe's latest state. */
export async function requestLivePrices(
  httpClient: AxiosInstance,
  ingredients: readonly Ingredient[],
  location: GroceryLocation,
  options: Parameters<typeof requestMatches>[2] = {},
) {
  const matches = await requestMatches(
    httpClient,
    createMatchRequest(location.storeLocationId, ingredients),
    options,
  );
  return {
    applyPrices: (latest: SavedRecipe) => applyLivePrices(latest, matches, location.name),
    hasFailedSearch: matches.some(({ status }) => status === 'failed'),
  };
}
