import { getMembershipStatus } from '@/domain/membership';
import { getGroceryLocation } from '@/domain/profile';
import {
  applyRequestedOrder,
  createSavedRecipe,
  findDuplicateRecipe,
  type GenerationRequest,
} from '@/domain/recipe/generationRequest';
import type { SavedRecipe } from '@/domain/recipe/savedRecipe';
import { requestRecipe } from '@/lib/api/recipeApi';
import { requestLivePrices } from '@/lib/grocery/livePricing';
import { i18n } from '@/lib/i18n';
import type { Services } from '@/lib/services';
import { useMembershipStore } from './membershipStore';
import { getProfile } from './profileStore';
import { addRecipe, getRecipes, updateImportRecipes } from './recipeStore';
import { showToast } from './toastStore';
import { clearTypedDishFields } from './typedDishStore';

const LIVE_PRICE_TIMEOUT_MS = 4000;

export class RecipeWriteError extends Error {}

interface GenerationOptions {
  signal: AbortSignal;
  onLivePricingStart(): void;
}

function clearSubmittedFields({ orderImport, otherVersion }: GenerationRequest) {
  if (orderImport.source === 'typed' && !otherVersion) clearTypedDishFields();
}

/** Fulfills `request` with the saved recipes of `importId`, which take over its order and price. */
export async function reuseSavedRecipes(importId: string, request: GenerationRequest) {
  await updateImportRecipes(importId, (saved) => applyRequestedOrder(saved, request));
  clearSubmittedFields(request);
}

/** Saves the recipe, or reuses a saved one that another spelling of the dish produced. Returns the recipe's id. */
async function saveOrReuseRecipe(saved: SavedRecipe, request: GenerationRequest, now: Date): Promise<string> {
  const duplicate = findDuplicateRecipe(getRecipes(), request, saved.recipe.title)?.recipe;
  if (duplicate) {
    showToast(i18n.t('generation.reused'), 'info');
    await reuseSavedRecipes(duplicate.importId, request);
    return duplicate.id;
  }
  const isFreeRecipe = getMembershipStatus(useMembershipStore.getState().entitlement, now) !== 'active';
  if (!(await addRecipe(saved, { isFreeRecipe }))) {
    throw new RecipeWriteError(`Failed to write recipe ${saved.recipe.id}`);
  }
  clearSubmittedFields(request);
  return saved.recipe.id;
}

/** Requests, prices and saves a recipe, and returns its id. Nothing is saved after `signal` aborts. */
export async function generateRecipe(
  { httpClient, clock }: Pick<Services, 'httpClient' | 'clock'>,
  request: GenerationRequest,
  { signal, onLivePricingStart }: GenerationOptions,
): Promise<string> {
  const profile = getProfile();
  const response = await requestRecipe(httpClient, request, profile.zip, signal);

  const location = getGroceryLocation(profile) ?? undefined;
  if (location) onLivePricingStart();
  const options = { signal, timeout: LIVE_PRICE_TIMEOUT_MS };
  const livePrices =
    location &&
    (await requestLivePrices(httpClient, response.ingredients, location, options).catch(() => undefined));
  if (signal.aborted) throw new Error('Generation was canceled');

  const now = clock.now();
  return saveOrReuseRecipe(createSavedRecipe(request, response, now, livePrices?.applyPrices), request, now);
}
