import { scaleCents, sumCents } from '../money';
import type { ParsedOrder } from './types';

/** Fees, tax and tip above both this and the item sum mean that the screenshot omits items. */
const MAX_SMALL_ORDER_FEES_CENTS = 20_00;

export type DeliveredPrice =
  | { basis: 'shareOfTotal'; cents: number; lineTotalCents: number }
  | { basis: 'lineTotal' | 'orderTotal' | 'entered'; cents: number }
  | { basis: 'unknown' | 'otherCurrency'; cents: null };

/** Returns the price of the item at `itemIndex` plus its share of fees, tax, tip and discounts. */
export function calculateDeliveredPrice(order: ParsedOrder, itemIndex: number): DeliveredPrice {
  const { items, subtotalCents, totalCents, currency } = order;
  if (currency !== 'USD') return { basis: 'otherCurrency', cents: null };

  const lineTotalCents = items[itemIndex]?.lineTotalCents;
  if (!lineTotalCents) {
    return items.length === 1 && totalCents
      ? { basis: 'orderTotal', cents: totalCents }
      : { basis: 'unknown', cents: null };
  }
  if (!totalCents) return { basis: 'lineTotal', cents: lineTotalCents };

  // A subtotal below the item's own price is wrong, and would make the share exceed the total.
  const hasSubtotal = subtotalCents !== null && subtotalCents >= lineTotalCents;
  const itemsCents = hasSubtotal ? subtotalCents : sumCents(items.map((item) => item.lineTotalCents ?? 0));
  const hasMissingItems =
    !hasSubtotal && totalCents - itemsCents > Math.max(itemsCents, MAX_SMALL_ORDER_FEES_CENTS);
  if (hasMissingItems) return { basis: 'lineTotal', cents: lineTotalCents };
  return { basis: 'shareOfTotal', cents: scaleCents(lineTotalCents, totalCents, itemsCents), lineTotalCents };
}
