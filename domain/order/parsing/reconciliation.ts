import { sumCents } from '../../money';
import type { ParsedItem } from '../types';
import type { Amount } from './amounts';
import type { OrderSummary } from './summary';

interface ReconciledAmount {
  cents: number | null;
  isUncertain: boolean;
}

function differsInOneDigit(firstCents: number, secondCents: number): boolean {
  const [first, second] = [String(firstCents), String(secondCents)];
  return (
    first.length === second.length &&
    first.split('').filter((digit, index) => digit !== second[index]).length === 1
  );
}

/** Chooses the reading that one of `expectedCents` confirms. Two of them that agree also correct one digit. */
function reconcileAmount(amount: Amount | null, expectedCents: readonly number[]): ReconciledAmount {
  if (!amount) return { cents: null, isUncertain: false };
  const confirmedCents =
    amount.readings.find((cents) => expectedCents.includes(cents)) ??
    expectedCents
      .slice(1)
      .find((cents) => cents === expectedCents[0] && differsInOneDigit(cents, amount.readings[0]));
  if (confirmedCents !== undefined)
    return { cents: confirmedCents, isUncertain: !amount.readings.includes(confirmedCents) };
  return { cents: amount.readings[0], isUncertain: amount.isRepaired };
}

/** Settles the subtotal and the total with the order's own arithmetic. A field that is not printed stays null. */
export function reconcileSummary(
  { subtotal, total, chargesCents, repeatedTotalsCents }: OrderSummary,
  items: readonly ParsedItem[],
): { subtotal: ReconciledAmount; total: ReconciledAmount } {
  const itemsCents = sumCents(items.map((item) => item.lineTotalCents ?? 0));
  const impliedSubtotalsCents = total?.readings.map((cents) => cents - chargesCents) ?? [];
  const reconciledSubtotal = reconcileAmount(subtotal, [itemsCents, ...impliedSubtotalsCents]);
  const calculatedTotalCents = (reconciledSubtotal.cents ?? itemsCents) + chargesCents;
  return {
    subtotal: reconciledSubtotal,
    total: reconcileAmount(total, [calculatedTotalCents, ...repeatedTotalsCents]),
  };
}
