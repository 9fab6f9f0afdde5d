import { sumCents } from '../money';

/** Returns whether the line totals sum to `subtotalCents`, or null when a value is missing. */
export function checkItemsAddUp(
  items: readonly { lineTotalCents: number | null }[],
  subtotalCents: number | null,
): boolean | null {
  const lineTotalsCents = items.flatMap((item) => item.lineTotalCents ?? []);
  if (subtotalCents === null || items.length === 0 || lineTotalsCents.length < items.length) return null;
  return sumCents(lineTotalsCents) === subtotalCents;
}
