import { VENUE_PATTERN } from '../vocabulary/food';
import { NOTE_PATTERN } from '../vocabulary/screen';
import { isModifierText, MAX_TIGHT_PITCH } from './lineWrapping';
import { measureIndent, measureLinePitch, type OrderRow, type Price } from './orderRow';

/** In em. Rows that are further apart do not belong to one item. */
export const MAX_ITEM_PITCH = 2.7;
const MAX_ROWS_ABOVE_PRICE = 14;

/** The rows of one item. */
export interface ItemBlock {
  nameRow: OrderRow;
  /** The rows after `nameRow`, up to the next item. */
  followingRows: OrderRow[];
  price: Price | null;
}

/** Lists the indexes of the text rows above a price that stands alone, nearest first. */
function listRowsAbove(rows: readonly OrderRow[], priceIndex: number, minIndex: number): number[] {
  const indexes: number[] = [];
  let lowerRow = rows[priceIndex];
  for (let index = priceIndex - 1; index >= Math.max(minIndex, priceIndex - MAX_ROWS_ABOVE_PRICE); index--) {
    const row = rows[index];
    if (!row || !lowerRow) break;
    const isThumbnailText =
      row.frame.left + row.frame.width < lowerRow.frame.left &&
      row.label.length < 5 &&
      !row.hasLeadingQuantity &&
      !/^\p{Lu}(?:\p{Ll}{2}|\p{Lu}{2})/u.test(row.label);
    if (row.label === '' || isThumbnailText || (lowerRow.label !== '' && measureIndent(lowerRow, row) > 4))
      continue;
    // A stepper or a button row beside the price adds space above it.
    if (measureLinePitch(row, lowerRow) > MAX_ITEM_PITCH + (indexes.length === 0 ? 1.5 : 0)) break;
    if (row.role === 'content' && !NOTE_PATTERN.test(row.label)) indexes.push(index);
    else if (row.price || row.role === 'upsellHeading') break;
    lowerRow = row;
  }
  return indexes;
}

/** Among the rows above a price, a name has more space above it than below it, and is no smaller than the rest. */
function findNameIndex(rows: readonly OrderRow[], priceIndex: number, minIndex: number): number | undefined {
  const priceSize = rows[priceIndex]?.font.size ?? 1;
  const priceLeft = rows[priceIndex]?.frame.left ?? 0;
  let best: { index: number; score: number } | undefined;
  let lowerRow: OrderRow | undefined;
  let maxInnerPitch = 1.4;
  for (const index of listRowsAbove(rows, priceIndex, minIndex)) {
    const row = rows[index];
    if (!row) continue;
    const measurePitch = (upper: OrderRow, lower: OrderRow) =>
      (lower.font.baseline - upper.font.baseline) / priceSize;
    maxInnerPitch = Math.max(
      maxInnerPitch,
      lowerRow ? measurePitch(row, lowerRow) : Math.min(1.8, measurePitch(row, rows[priceIndex] ?? row)),
    );
    lowerRow = row;
    const upperRow = [rows[index - 1], rows[index - 2]].find((other) => other?.label || other?.price);
    const sizeRatio = row.font.size / priceSize;
    const continuesRowAbove =
      upperRow?.role === 'content' &&
      !upperRow.price &&
      measureLinePitch(upperRow, row) < 1.6 &&
      Math.abs(upperRow.font.size / row.font.size - 1) < 0.06;
    const score =
      2 * Math.min(0.8, upperRow ? measurePitch(upperRow, row) - maxInnerPitch : 0) -
      2 * Math.max(0, maxInnerPitch - 1.9) +
      (sizeRatio > 1.45 ? -2 : 6 * Math.min(0.05, sizeRatio - 1)) +
      (row.hasLeadingQuantity && row.left < priceLeft - 0.5 * priceSize ? 0.7 : 0) -
      (row.frame.left > priceLeft + 0.7 * priceSize ? 1 : 0) -
      (isModifierText(row) ? 1 : 0) -
      (row.price || row.label.length < 3 ? 2.5 : 0) -
      (continuesRowAbove ? 0.5 : 0) -
      (VENUE_PATTERN.test(row.normalizedLabel) ? 1.5 : 0);
    if (!best || score > best.score + 0.01) best = { index, score };
  }
  return best?.index;
}

/** Returns whether `row` is like "Large · $12.00", whose name is above it as for a price that stands alone. */
function isPriceCaption(row: OrderRow, upperRow: OrderRow | undefined): boolean {
  if (row.hasLeadingQuantity || upperRow?.role !== 'content') return false;
  if (/^(?:small|medium|large|regular|half|full)$/.test(row.normalizedLabel)) return true;
  return (
    Boolean(row.price?.isInline) &&
    / [^\w\s] ?[$£€₹]/.test(row.text) &&
    measureLinePitch(upperRow, row) <= MAX_TIGHT_PITCH
  );
}

/** Splits `rows` into one block per row of `anchorRows`, which hold the items' prices or quantities. */
export function splitIntoItemBlocks(rows: readonly OrderRow[], anchorRows: readonly OrderRow[]): ItemBlock[] {
  const anchors = new Set(anchorRows);
  const starts: { nameIndex: number; price: Price | null }[] = [];
  let minIndex = 0;
  rows.forEach((row, index) => {
    if (!anchors.has(row)) return;
    const isCaption = index > minIndex && isPriceCaption(row, rows[index - 1]);
    const nameIndex = row.label === '' || isCaption ? findNameIndex(rows, index, minIndex) : index;
    if (nameIndex !== undefined) starts.push({ nameIndex, price: row.price });
    minIndex = index + 1;
  });
  return starts.flatMap(({ nameIndex, price }, index) => {
    const [nameRow, ...followingRows] = rows.slice(nameIndex, starts[index + 1]?.nameIndex);
    return nameRow ? { nameRow, followingRows, price } : [];
  });
}
