import { useMutation } from '@tanstack/react-query';
import type { PlanId } from '@/domain/membership';
import type { PurchaseResult, RestoreResult } from '@/lib/services';
import { setEntitlement } from '@/stores/membershipStore';
import { useServices } from './useServices';

type BillingOutcome = (PurchaseResult | RestoreResult)['status'] | 'failed';

/** Purchases a plan or restores purchases. The mutation's `data` is the outcome. */
export function useBillingRequest() {
  const { billing } = useServices();
  return useMutation({
    mutationFn: async (action: PlanId | 'restore'): Promise<BillingOutcome> => {
      const result = await (action === 'restore' ? billing.restore() : billing.purchase(action)).catch(
        () => null,
      );
      if (result?.status === 'granted') await setEntitlement(result.entitlement);
      return result?.status ?? 'failed';
    },
  });
}
