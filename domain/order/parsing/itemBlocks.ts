import { CHAIN_PATTERN, VENUE_PATTERN } from '../vocabulary/restaurants';
import { NOTE_PATTERN } from '../vocabulary/screen';
import { MAX_TIGHT_PITCH, scoreDishWording } from './lineWrapping';
import { hasMultiplier, measureIndent, measureLinePitch, type OrderRow, type Price } from './orderRow';
import { hasContactDetail } from './personalData';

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

/** Returns whether `row` is like "For Sam" or "Choose your protein", which more modifiers can follow. */
export const isModifierCaption = (row: OrderRow): boolean =>
  row.role === 'personal'
    ? !row.price && !hasContactDetail(row.text) && !/^deliver/.test(row.normalizedLabel)
    : row.role === 'interface' && /^(?:choose|choice|select|pick your|would you)\b/.test(row.normalizedLabel);

const hasStepper = (row: OrderRow) => row.quantity !== null && !row.hasLeadingQuantity;

interface NameCandidate {
  index: number;
  row: OrderRow;
  /** The widest spacing of the lines between `row` and the price, in the price's em. */
  maxInnerPitch: number;
}

/** Lists the text rows above a price that stands alone, nearest first. */
function listNameCandidates(
  rows: readonly OrderRow[],
  priceIndex: number,
  minIndex: number,
): NameCandidate[] {
  const candidates: NameCandidate[] = [];
  const priceRow = rows[priceIndex];
  if (!priceRow) return [];
  let [lowerRow, lowerItemRow, maxInnerPitch] = [priceRow, priceRow, 1.4];
  for (let index = priceIndex - 1; index >= Math.max(minIndex, priceIndex - MAX_ROWS_ABOVE_PRICE); index--) {
    const row = rows[index];
    if (!row) break;
    const isThumbnailText =
      row.frame.left + row.frame.width < lowerRow.frame.left &&
      row.label.length < 5 &&
      !row.hasLeadingQuantity &&
      !/^\p{Lu}(?:\p{Ll}{2}|\p{Lu}{2})/u.test(row.label);
    // A modifier's price can wrap to a line of its own.
    if (row.label === '' && row.price?.isParenthesized) lowerRow = lowerItemRow = row;
    if (row.label === '' || isThumbnailText || (lowerRow.label !== '' && measureIndent(lowerRow, row) > 4))
      continue;
    // A thumbnail, or a stepper beside the price, adds space above it.
    if (measureLinePitch(row, lowerRow) > MAX_ITEM_PITCH + (candidates.length === 0 ? 4 : 0)) break;
    const isText = row.role === 'content' && !NOTE_PATTERN.test(row.label);
    if (!isText && (row.price || row.role === 'upsellHeading')) break;
    if (row.role === 'content' || isModifierCaption(row)) {
      const pitch = (lowerItemRow.font.baseline - row.font.baseline) / priceRow.font.size;
      const isPadded = lowerItemRow === priceRow || hasStepper(row);
      maxInnerPitch = Math.max(maxInnerPitch, isPadded ? Math.min(1.8, pitch) : pitch);
      lowerItemRow = row;
    }
    if (isText) candidates.push({ index, row, maxInnerPitch });
    lowerRow = row;
  }
  return candidates;
}

/** Among the rows above a price, a name has more space above it than below it, and is no smaller than the rest. */
function findNameIndex(rows: readonly OrderRow[], priceIndex: number, minIndex: number): number | undefined {
  const priceSize = rows[priceIndex]?.font.size ?? 1;
  const priceLeft = rows[priceIndex]?.frame.left ?? 0;
  const candidates = listNameCandidates(rows, priceIndex, minIndex);
  const isAlignedWithPrice = (row: OrderRow) =>
    Math.min(Math.abs(row.left - priceLeft), Math.abs(row.frame.left - priceLeft)) < 0.7 * priceSize;
  const hasTextColumn = candidates.some(({ row }) => isAlignedWithPrice(row));
  let best: { index: number; score: number } | undefined;
  for (const { index, row, maxInnerPitch } of candidates) {
    const upperRow = [rows[index - 1], rows[index - 2]].find((other) => other?.label || other?.price);
    // A stepper makes its row taller, so the space below that row does not separate two items.
    const isBelowStepper =
      upperRow && !upperRow.price && hasStepper(upperRow) && upperRow.font.size > 1.06 * row.font.size;
    const pitchAbove =
      upperRow && !isBelowStepper ? (row.font.baseline - upperRow.font.baseline) / priceSize : maxInnerPitch;
    const sizeRatio = row.font.size / priceSize;
    const continuesRowAbove =
      upperRow?.role === 'content' &&
      !upperRow.price &&
      measureLinePitch(upperRow, row) < 1.6 &&
      Math.abs(upperRow.font.size / row.font.size - 1) < 0.06;
    const hasItemQuantity = row.hasLeadingQuantity
      ? row.left < priceLeft + (hasMultiplier(row) ? 0.5 : -0.5) * priceSize
      : / [x×] ?\d+$/.test(row.text);
    const isRestaurant =
      (/[>›]$/.test(row.text) && index < (candidates[0]?.index ?? 0) - 1) ||
      [VENUE_PATTERN, CHAIN_PATTERN].some((pattern) => pattern.test(row.normalizedLabel));
    const score =
      2 * Math.min(0.8, pitchAbove - maxInnerPitch) -
      2 * Math.max(0, maxInnerPitch - 1.9) +
      (sizeRatio > 1.45 ? -2 : 6 * Math.min(0.05, sizeRatio - 1)) +
      (hasItemQuantity ? 0.7 : 0) +
      (continuesRowAbove ? Math.min(0, scoreDishWording(row)) - 0.5 : scoreDishWording(row)) -
      (!isAlignedWithPrice(row) && (row.left > priceLeft || (hasTextColumn && !/^\d/.test(row.text)))
        ? 1
        : 0) -
      (row.price || row.label.length < 3 ? 2.5 : 0) -
      (isRestaurant || isBelowStepper ? 1.5 : 0);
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
