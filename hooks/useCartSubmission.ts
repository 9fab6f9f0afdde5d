import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { CartRequest } from '@/domain/api/groceryApi';
import type { CartDraft } from '@/domain/grocery/cartDraft';
import { submitCart, type CartOutcome } from '@/lib/grocery/cartSubmission';
import { useDeviceStatusStore } from '@/stores/deviceStatusStore';
import { updateCartDraft } from '@/stores/recipeStore';
import { useServices } from './useServices';

export function useCartSubmission(recipeId: string, { modality, submission: previousSubmission }: CartDraft) {
  const services = useServices();
  const isOnline = useDeviceStatusStore((state) => state.isOnline);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isSendingRef = useRef(false);
  const saveSubmission = (submission: CartDraft['submission']) =>
    updateCartDraft(recipeId, (draft) => ({ ...draft, submission }));

  const mutation = useMutation({
    mutationFn: async (items: CartRequest['items']): Promise<CartOutcome | null> => {
      if (!isOnline) return 'offline';
      if (!(await saveSubmission('unconfirmed'))) return null;
      const outcome = await submitCart(services, { modality, items });
      if (outcome !== 'unconfirmed') await saveSubmission(outcome === 'sent' ? 'sent' : previousSubmission);
      return outcome;
    },
    onSettled: () => {
      isSendingRef.current = false;
    },
  });

  const sendItems = (items: CartRequest['items']) => {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    mutation.mutate(items);
  };

  return { outcome: mutation.data ?? null, isSending: mutation.isPending, sendItems };
}
