import { useEffect } from 'react';
import type { CartRequest } from '@/domain/api/groceryApi';
import type { CartDraft } from '@/domain/grocery/cartDraft';
import { registerCartScreen, sendCartItems, useCartStore } from '@/stores/cartStore';
import { useServices } from './useServices';

export function useCartSubmission(recipeId: string, draft: CartDraft) {
  const services = useServices();
  const status = useCartStore((statuses) => statuses[recipeId]);
  useEffect(() => registerCartScreen(recipeId), [recipeId]);
  return {
    outcome: status === 'sending' ? undefined : status,
    isSending: status === 'sending',
    sendItems: (items: CartRequest['items']) => sendCartItems(services, recipeId, draft, items),
  };
}
