import { create } from 'zustand';
import type { CartRequest } from '@/domain/api/groceryApi';
import type { CartDraft } from '@/domain/grocery/cartDraft';
import { submitCart, type CartOutcome } from '@/lib/grocery/cartSubmission';
import { i18n } from '@/lib/i18n';
import type { Services } from '@/lib/services';
import { useDeviceStatusStore } from './deviceStatusStore';
import { updateCartDraft } from './recipeStore';
import { showToast } from './toastStore';

type SendStatus = CartOutcome | 'sending' | undefined;

/** The send status by recipe id. It outlives the screen, so that reopening it cannot start a second send. */
export const useCartStore = create<Record<string, SendStatus>>(() => ({}));

const displayedRecipeIds = new Set<string>();

const setStatus = (recipeId: string, status: SendStatus) => useCartStore.setState({ [recipeId]: status });
const isSending = (recipeId: string) => useCartStore.getState()[recipeId] === 'sending';

/** Records that a screen displays the recipe's send status, and returns the function that removes the record. */
export function registerCartScreen(recipeId: string) {
  displayedRecipeIds.add(recipeId);
  return () => {
    displayedRecipeIds.delete(recipeId);
    if (!isSending(recipeId)) setStatus(recipeId, undefined);
  };
}

export async function sendCartItems(
  services: Services,
  recipeId: string,
  draft: CartDraft,
  items: CartRequest['items'],
) {
  const saveSubmission = (submission: CartDraft['submission']) =>
    updateCartDraft(recipeId, (latest) => ({ ...latest, submission }));
  const attemptSend = async (): Promise<CartOutcome | undefined> => {
    if (!useDeviceStatusStore.getState().isOnline) return 'offline';
    if (!(await saveSubmission('unconfirmed'))) return undefined;
    const outcome = await submitCart(services, { modality: draft.modality, items });
    if (outcome !== 'unconfirmed') await saveSubmission(outcome === 'sent' ? 'sent' : draft.submission);
    return outcome;
  };

  if (isSending(recipeId)) return;
  setStatus(recipeId, 'sending');
  const outcome = await attemptSend();
  if (displayedRecipeIds.has(recipeId)) return setStatus(recipeId, outcome);
  setStatus(recipeId, undefined);
  if (outcome) showToast(i18n.t(`cart.outcomes.${outcome}`), outcome === 'sent' ? 'success' : 'error');
}
