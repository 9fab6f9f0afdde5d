import type { AxiosInstance } from 'axios';
import type { GroceryLocation } from '@/domain/api/groceryApi';
import { applyLivePrices } from '@/domain/grocery/livePrices';
import type { SavedRecipe } from '@/domain/recipe/savedRecipe';
import { createMatchRequest, requestMatches } from '../api/groceryApi';

/** Requests live prices for `saved` and returns a function that applies them to its latest state. */
export async function requestLivePriceUpdate(
  httpClient: AxiosInstance,
  saved: SavedRecipe,
  location: GroceryLocation,
  options: Parameters<typeof requestMatches>[2] = {},
) {
  const matches = await requestMatches(
    httpClient,
    createMatchRequest(location.storeLocationId, saved.ingredients),
    options,
  );
  return (latest: SavedRecipe) => applyLivePrices(latest, matches, location.name);
}
