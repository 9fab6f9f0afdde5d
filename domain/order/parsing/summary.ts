import { sumCents } from '../../money';
import { DISCOUNT_PATTERN } from '../vocabulary/summary';
import type { Amount } from './amounts';
import { isPriced, type OrderRow, type PricedRow } from './orderRow';
import { rankTotalLabel } from './summaryLabels';

export interface OrderSummary {
  subtotal: Amount | null;
  total: Amount | null;
  /** Fees, tax and tip, less discounts. */
  chargesCents: number;
  /** Amounts that normally repeat the total: other total rows and payments. */
  repeatedTotalsCents: number[];
}

export function getSignedCents({ price, normalizedLabel }: PricedRow): number {
  return price.sign === '-' || DISCOUNT_PATTERN.test(normalizedLabel)
    ? -price.readings[0]
    : price.readings[0];
}

/** Reads the subtotal, the charges and the total that was charged. */
export function extractSummary(rows: readonly OrderRow[]): OrderSummary {
  const pricedRows = rows.filter(isPriced);
  const subtotalRows = pricedRows.filter((row) => row.role === 'subtotal');
  const subtotalRow = subtotalRows.find((row) => /sub/.test(row.normalizedLabel)) ?? subtotalRows[0];
  // Among equal labels the last one is final: a tip or a credit can follow the first.
  const [totalRow] = pricedRows
    .filter((row) => row.role === 'total')
    .map((row) => ({ row, rank: rankTotalLabel(row.label) + (row.price.readings[0] === 0 ? 10 : 0) }))
    .reverse()
    .sort((first, second) => first.rank - second.rank)
    .map(({ row }) => row);

  const subtotalIndex = subtotalRow ? pricedRows.indexOf(subtotalRow) : -1;
  const totalIndex = totalRow ? pricedRows.indexOf(totalRow) : -1;
  // Between the subtotal and the total, a row with an unknown label is a charge too.
  const chargeRows = pricedRows.filter(
    (row, index) =>
      index > subtotalIndex &&
      (index < totalIndex || totalIndex < Math.max(1, subtotalIndex)) &&
      (row.role === 'charge' ||
        (row.role === 'content' && subtotalRow && index < totalIndex && row.label !== '')),
  );
  const chargesCents = sumCents(chargeRows.map(getSignedCents));
  return {
    subtotal: subtotalRow?.price ?? null,
    total: totalRow?.price ?? null,
    chargesCents,
    repeatedTotalsCents: pricedRows
      .filter((row) => row !== totalRow && (row.role === 'total' || row.role === 'payment'))
      .map((row) => row.price.readings[0]),
  };
}
