import { scaleCents, toDollars } from '../money';

export interface DeliveryRange {
  deliveryLow: number;
  deliveryHigh: number;
}

/**
 * Returns the delivery range at base servings: 90–110% of `deliveredPriceCents`, or, when that is null,
 * 350–500% of `homeCostCents`.
 */
export function calculateDeliveryRange(
  deliveredPriceCents: number | null,
  homeCostCents: number,
): DeliveryRange {
  const [referenceCents, lowPercent, highPercent] =
    deliveredPriceCents === null ? [homeCostCents, 350, 500] : [deliveredPriceCents, 90, 110];
  return {
    deliveryLow: toDollars(scaleCents(referenceCents, lowPercent, 100)),
    deliveryHigh: toDollars(scaleCents(referenceCents, highPercent, 100)),
  };
}
