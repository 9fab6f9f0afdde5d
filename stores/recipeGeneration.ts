import { getMembershipStatus } from '@/domain/membership';
import { getGroceryLocation } from '@/domain/profile';
import { createSavedRecipe, type GenerationRequest } from '@/domain/recipe/generationRequest';
import { requestRecipe } from '@/lib/api/recipeApi';
import { requestLivePriceUpdate } from '@/lib/grocery/livePricing';
import type { Services } from '@/lib/services';
import { useMembershipStore } from './membershipStore';
import { getProfile } from './profileStore';
import { addRecipe } from './recipeStore';
import { clearTypedDishFields } from './typedDishStore';

const LIVE_PRICE_TIMEOUT_MS = 4000;

export class RecipeWriteError extends Error {}

/** Requests, prices and saves a recipe, and returns its id. Nothing is saved after `signal` aborts. */
export async function generateRecipe(
  { httpClient, clock }: Pick<Services, 'httpClient' | 'clock'>,
  request: GenerationRequest,
  { signal, onLivePricingStart }: { signal: AbortSignal; onLivePricingStart(): void },
): Promise<string> {
  const profile = getProfile();
  let saved = createSavedRecipe(
    request,
    await requestRecipe(httpClient, request, profile.zip, signal),
    clock.now(),
  );

  const location = getGroceryLocation(profile);
  if (location) {
    onLivePricingStart();
    const options = { signal, timeout: LIVE_PRICE_TIMEOUT_MS };
    const applyPrices = await requestLivePriceUpdate(httpClient, saved, location, options).catch(() => null);
    saved = applyPrices?.(saved) ?? saved;
  }
  if (signal.aborted) throw new Error('Generation was canceled');

  const isFreeRecipe =
    getMembershipStatus(useMembershipStore.getState().entitlement, clock.now()) !== 'active';
  if (!(await addRecipe(saved, { isFreeRecipe })))
    throw new RecipeWriteError(`Failed to write recipe ${saved.recipe.id}`);
  if (request.orderImport.source === 'typed' && !request.inheritedDelivery) clearTypedDishFields();
  return saved.recipe.id;
}
