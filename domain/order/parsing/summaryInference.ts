/** Finds the subtotal and the total by position and arithmetic where a row's own label is not enough. */
import { getCenterY } from '../geometry';
import { BANNER_PATTERN, PARTIAL_TOTAL_PATTERN, PAYMENT_PATTERN } from '../vocabulary/summary';
import { isPriced, measureLinePitch, type OrderRow, type PricedRow } from './orderRow';
import { getSignedCents } from './summary';
import { classifySummaryLabel } from './summaryLabels';

const isBarePrice = (row: OrderRow | undefined) =>
  Boolean(row?.price && row.label === '' && !row.isPriceList);

/** Returns whether `row` is a note under a total's label, such as "Includes all taxes". */
function isCaption(labelRow: OrderRow, row: OrderRow): boolean {
  const hasRaisedPrice =
    row.price && getCenterY(row.price.frame) < getCenterY(row.frame) - 0.25 * row.font.size;
  const isSubordinate = Boolean(hasRaisedPrice) || row.font.size < 0.9 * labelRow.font.size;
  return (
    /^inc/.test(row.normalizedLabel) ||
    (isSubordinate && !row.quantity && measureLinePitch(labelRow, row) < 1.6)
  );
}

function isLabelOfRowBelow(labelRow: OrderRow, row: OrderRow): boolean {
  if (labelRow.price || labelRow.quantity || !/\p{L}/u.test(labelRow.label)) return false;
  const mayBeTotal = /total|pay|paid/.test(labelRow.normalizedLabel);
  if (!isBarePrice(row) && !(mayBeTotal && isCaption(labelRow, row))) return false;
  const role = classifySummaryLabel(labelRow.label);
  // "Small" above a cart item's price is a modifier, although it can be a word of a charge.
  const isCharge =
    role === 'charge' && /fee|tax|tip|deliver|discount|promo|service|charge/.test(labelRow.normalizedLabel);
  return (
    role === 'subtotal' ||
    role === 'total' ||
    (isBarePrice(row) && (isCharge || PAYMENT_PATTERN.test(labelRow.normalizedLabel)))
  );
}

/** Gives a summary label without a price the price below it, or above it on a button. */
export function joinLabelsWithPrices(rows: readonly OrderRow[]): OrderRow[] {
  const joinedRows: OrderRow[] = [];
  rows.forEach((row, index) => {
    const previous = joinedRows[joinedRows.length - 1];
    const isLabelOfRowAbove =
      !row.price && /^total/.test(row.normalizedLabel) && !isBarePrice(rows[index + 1]);
    if (previous && isLabelOfRowBelow(previous, row)) {
      joinedRows[joinedRows.length - 1] = { ...previous, price: row.price };
    } else if (
      previous &&
      isLabelOfRowAbove &&
      isBarePrice(previous) &&
      measureLinePitch(previous, row) < 1.5
    ) {
      joinedRows[joinedRows.length - 1] = { ...row, price: previous.price };
    } else {
      joinedRows.push(row);
    }
  });
  return joinedRows;
}

/** Where every item has an "Item total" row, removes that label, which leaves the item's price. */
export function removeItemTotalLabels(rows: readonly OrderRow[]): readonly OrderRow[] {
  const isItemTotal = (row: OrderRow) => row.price !== null && row.normalizedLabel === 'item total';
  if (rows.filter(isItemTotal).length < 2) return rows;
  return rows.map((row) => (isItemTotal(row) ? { ...row, label: '', normalizedLabel: '' } : row));
}

/** A row that sums the prices above it and precedes the charges is the subtotal. */
function findImpliedSubtotal(rows: readonly PricedRow[]): PricedRow | undefined {
  let [itemsCents, itemCount, quantityCount] = [0, 0, 0];
  return rows.find((row, index) => {
    const [cents] = row.price.readings;
    const isUnlikeItem =
      / (?:total|amount|cost|value|price)$/.test(row.normalizedLabel) ||
      (itemCount > 1 && quantityCount === itemCount);
    const precedesCharge = rows[index + 1]?.role === 'charge';
    if (
      cents === itemsCents &&
      isUnlikeItem &&
      precedesCharge &&
      !row.quantity &&
      row.normalizedLabel !== 'total'
    )
      return true;
    if (row.role === 'content' && !row.price.isInline) {
      itemsCents += cents;
      itemCount += 1;
      quantityCount += row.quantity ? 1 : 0;
    }
    return false;
  });
}

/** After the subtotal, the total is the row that equals the running sum, or else one that mentions a total. */
function findImpliedTotal(rows: readonly PricedRow[]): PricedRow | undefined {
  const subtotalIndex = rows.findIndex((row) => row.role === 'subtotal');
  const subtotalCents = rows[subtotalIndex]?.price.readings[0];
  if (subtotalCents === undefined) return undefined;
  const laterRows = rows
    .slice(subtotalIndex + 1)
    .filter(
      (row) =>
        (row.role !== 'payment' || /^pay\b/.test(row.normalizedLabel)) &&
        !row.isPriceList &&
        !BANNER_PATTERN.test(row.normalizedLabel),
    );
  let runningCents = subtotalCents;
  for (const row of laterRows) {
    if (runningCents !== subtotalCents && getSignedCents(row) === runningCents) return row;
    if (row.role !== 'payment') runningCents += getSignedCents(row);
  }
  return laterRows.find(
    ({ normalizedLabel, price, quantity }) =>
      /\btotal\b/.test(normalizedLabel) &&
      !PARTIAL_TOTAL_PATTERN.test(normalizedLabel) &&
      !quantity &&
      price.readings[0] > subtotalCents / 2,
  );
}

export function markImpliedSummaryRows(rows: readonly OrderRow[]): readonly OrderRow[] {
  const finders = [
    ['subtotal', findImpliedSubtotal],
    ['total', findImpliedTotal],
  ] as const;
  return finders.reduce((currentRows, [role, findRow]) => {
    if (currentRows.some((row) => row.role === role)) return currentRows;
    const impliedRow = findRow(currentRows.filter(isPriced));
    return currentRows.map((row) => (row === impliedRow ? { ...row, role } : row));
  }, rows);
}
