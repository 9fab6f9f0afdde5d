import { sumCents } from '../../money';
import { LEADING_COUNT_PATTERN } from '../../recipe/dishName';
import { getRight } from '../geometry';
import { INSTRUCTION_PATTERN } from '../vocabulary/food';
import { ITEM_COUNT_PATTERN, ORDER_PAGE_PATTERN } from '../vocabulary/screen';
import { scoreDishWording } from './lineWrapping';
import { isPriced, measureIndent, measureLinePitch, type OrderRow, type PricedRow } from './orderRow';

/** More columns of prices than this are a grid of recommendations. */
const MAX_COLUMN_COUNT = 3;
/** Above this price, "Chef's Choice" is a dish although it is worded like a modifier. */
const MAX_MODIFIER_CENTS = 600;

const hasQuantity = (row: OrderRow) => row.quantity !== null || LEADING_COUNT_PATTERN.test(row.label);

/** Returns whether `row` is set as a modifier of the item in `itemRow`: signed, bulleted, indented or smaller. */
function isSubordinate(row: PricedRow, itemRow: PricedRow | undefined): boolean {
  if (row.price.sign === '+' || row.price.isParenthesized) return true;
  if (!itemRow?.label || !row.label) return false;
  const isIndented = measureIndent(itemRow, row) > 0.5 && row.left - itemRow.left > 0.5 * itemRow.font.size;
  if (row.quantity !== null) return isIndented && row.left > itemRow.frame.left - 0.3 * itemRow.font.size;
  if (isIndented || (row.isBulleted && !itemRow.isBulleted)) return true;
  const sizeRatio = Math.sqrt(
    (row.font.size / itemRow.font.size) * (row.price.fontSize / itemRow.price.fontSize),
  );
  const lacksQuantity = hasQuantity(itemRow) && !hasQuantity(row);
  const isFree = row.price.readings[0] === 0;
  return (
    isFree ||
    sizeRatio < (lacksQuantity ? 0.93 : 0.88) ||
    (lacksQuantity && scoreDishWording(row) < 0 && row.price.readings[0] <= MAX_MODIFIER_CENTS)
  );
}

function removeSubordinateRows(rows: readonly PricedRow[]): PricedRow[] {
  const itemRows: PricedRow[] = [];
  for (const row of rows) if (!isSubordinate(row, itemRows[itemRows.length - 1])) itemRows.push(row);
  return itemRows;
}

/** Groups rows whose prices share a left or a right edge. The column with the most quantities comes first. */
function groupByPriceColumn(rows: readonly PricedRow[]): PricedRow[][] {
  const columns: [PricedRow, ...PricedRow[]][] = [];
  for (const row of rows) {
    const { frame, fontSize } = row.price;
    const column = columns.find(
      ([{ price }]) =>
        Math.min(Math.abs(price.frame.left - frame.left), Math.abs(getRight(price.frame) - getRight(frame))) <
        1.5 * fontSize,
    );
    if (column) column.push(row);
    else if (columns.length < MAX_COLUMN_COUNT) columns.push([row]);
  }
  // "2 × $7.49" under a name is a unit price, so its quantity does not count.
  const countQuantities = (column: readonly PricedRow[]) =>
    column.filter((row) => hasQuantity(row) && !/^\d+ ?[x×@] ?[$£€₹]/i.test(row.text)).length;
  return columns.sort((first, second) => countQuantities(second) - countQuantities(first));
}

/** A dish can be named like interface text or a charge, as "The Special" is. Only the subtotal can show that. */
function selectRowsByArithmetic(rows: readonly OrderRow[], subtotalCents: number | undefined): PricedRow[] {
  const pricedRows = rows
    .filter(isPriced)
    .filter(({ role }) => role === 'content' || role === 'interface' || role === 'charge')
    .filter(
      ({ price, isPriceList, normalizedLabel }) =>
        !isPriceList &&
        !price.isInline &&
        !ITEM_COUNT_PATTERN.test(normalizedLabel) &&
        !ORDER_PAGE_PATTERN.test(normalizedLabel),
    );
  return sumCents(pricedRows.map((row) => row.price.readings[0])) === subtotalCents ? pricedRows : [];
}

/** Returns whether `lower` holds the second of an old and a new price. A modifier's own price has its label's size. */
function arePricesStacked(upper: PricedRow, lower: PricedRow): boolean {
  const isBesideModifier =
    lower.font.size < 0.88 * lower.price.fontSize &&
    lower.price.sign === '' &&
    lower.price.readings[0] >= upper.price.readings[0] / 2;
  return (
    upper.role === 'content' &&
    lower.role === 'content' &&
    (lower.label === '' || isBesideModifier) &&
    !upper.price.isInline &&
    upper.price.readings[0] > 0 &&
    measureLinePitch(upper, lower) < 1.9 &&
    Math.abs(getRight(upper.price.frame) - getRight(lower.price.frame)) < lower.font.size
  );
}

/** Merges an old price and the new price printed directly below it into one price. */
export function mergeStackedPrices(rows: readonly OrderRow[]): OrderRow[] {
  const mergedRows: OrderRow[] = [];
  for (const row of rows) {
    const previous = mergedRows[mergedRows.length - 1];
    if (!previous || !isPriced(previous) || !isPriced(row) || !arePricesStacked(previous, row)) {
      mergedRows.push(row);
      continue;
    }
    const [lower, higher] =
      row.price.readings[0] < previous.price.readings[0]
        ? [row.price, previous.price]
        : [previous.price, row.price];
    mergedRows[mergedRows.length - 1] = {
      ...previous,
      quantity: previous.quantity ?? row.quantity,
      price: { ...previous.price, readings: [...lower.readings, ...higher.readings] },
    };
    if (row.label !== '') mergedRows.push({ ...row, price: null });
  }
  return mergedRows;
}

/**
 * Lists the plausible answers to "which rows hold an item's price?", the likeliest first.
 * Text followed by a price can also be a modifier or a recommendation.
 */
export function listItemPriceRowSets(
  rows: readonly OrderRow[],
  subtotalCents: number | undefined,
): PricedRow[][] {
  const pricedRows = rows.filter(isPriced).filter((row) => row.role === 'content');
  const columnRows = pricedRows.filter((row) => !row.price.isInline);
  const columns = groupByPriceColumn(columnRows);
  // Thumbnails on only some items shift their names and prices, so prices below names need no common edge.
  const isPriceBelowName = columns[0]?.every((row) => row.label === '');
  const rowSets = [
    ...(isPriceBelowName ? [columnRows.filter((row) => row.label === '')] : []),
    ...columns,
    pricedRows,
  ];
  const isInstruction = (row: PricedRow) =>
    row.quantity === null &&
    row.price.readings[0] <= MAX_MODIFIER_CENTS &&
    INSTRUCTION_PATTERN.test(row.normalizedLabel);
  return [
    ...rowSets
      .map(removeSubordinateRows)
      .flatMap((itemRows) => [itemRows.filter((row) => !isInstruction(row)), itemRows]),
    pricedRows.filter(hasQuantity),
    columnRows.filter((row) => row.price.sign !== '+'),
    selectRowsByArithmetic(rows, subtotalCents),
  ].filter(
    (rowSet, index, allSets) =>
      rowSet.length > 0 &&
      allSets.findIndex(
        (other) => other.length === rowSet.length && other.every((row, rowIndex) => row === rowSet[rowIndex]),
      ) === index,
  );
}
