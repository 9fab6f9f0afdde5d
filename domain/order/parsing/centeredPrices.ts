import { getBottom, getCenterY, getRight } from '../geometry';
import { isModifierText, isWrappedLine, MAX_TIGHT_PITCH } from './lineWrapping';
import { isPriced, measureLinePitch, type OrderRow } from './orderRow';

/** Splits rows into runs of closely spaced content. */
function splitIntoBlocks(rows: readonly OrderRow[]): OrderRow[][] {
  const blocks: OrderRow[][] = [];
  rows.forEach((row, index) => {
    const previous = rows[index - 1];
    const isTight =
      previous?.role === 'content' &&
      row.role === 'content' &&
      measureLinePitch(previous, row) <= MAX_TIGHT_PITCH;
    if (isTight) blocks[blocks.length - 1]?.push(row);
    else blocks.push([row]);
  });
  return blocks;
}

function describeBlock(block: readonly OrderRow[]) {
  const textRows = block.filter((row) => row.label !== '');
  const [first, second] = textRows;
  const last = textRows[textRows.length - 1];
  const [pricedRow, otherPricedRow] = block
    .filter(isPriced)
    .filter(
      (row) => !row.price.isInline && row.price.frame.left > (first?.frame.left ?? 0) + 5 * row.font.size,
    );
  if (!first || !second || !last || !pricedRow || otherPricedRow) return null;
  const { price } = pricedRow;
  if (price.frame.left < getRight(first.frame)) return null;

  const offset = (getCenterY(price.frame) - (first.frame.top + getBottom(last.frame)) / 2) / first.font.size;
  const isUnderName =
    pricedRow.label === '' ||
    pricedRow.font.size < 0.96 * first.font.size ||
    isModifierText(pricedRow) ||
    isWrappedLine(first, second, price.frame.left);
  const isMidway = Math.abs(offset) < 0.35 && first.font.size < 1.3 * price.fontSize;
  return {
    first,
    pricedRow,
    isMidway,
    isCentered: isMidway && isUnderName,
    isTopAligned: pricedRow === first && offset < -0.45,
    // The name's row holds a struck-through price that was not read.
    isDisplaced:
      isUnderName &&
      !first.price &&
      first.quantity !== null &&
      pricedRow === second &&
      second.quantity === null,
  };
}

/** Where a list centers each price and quantity against the item's lines, moves them to the first line. */
export function moveCenteredPricesToNames(rows: readonly OrderRow[]): OrderRow[] {
  const blocks = splitIntoBlocks(rows).map((block) => ({ block, layout: describeBlock(block) }));
  const countBlocks = (alignment: 'isCentered' | 'isTopAligned') =>
    blocks.filter(({ layout }) => layout?.[alignment]).length;
  const isCenteredList = countBlocks('isCentered') > countBlocks('isTopAligned');

  return blocks.flatMap(({ block, layout }) => {
    if (!layout || !(layout.isDisplaced || (isCenteredList && layout.isMidway))) return block;
    const { first, pricedRow } = layout;
    const quantityRow = block.find((row) => row.quantity !== null);
    const rightLimit = Math.min(
      pricedRow.price.frame.left,
      ...block.map((row) => row.rightLimit ?? Infinity),
    );
    const nameRow: OrderRow = {
      ...first,
      rightLimit,
      price: pricedRow.price,
      quantity: quantityRow?.quantity ?? null,
      hasLeadingQuantity:
        quantityRow !== undefined && (quantityRow.hasLeadingQuantity || quantityRow.label === ''),
    };
    const detailRows = block
      .filter((row) => row !== first && row.label !== '')
      .map((row) => ({
        ...row,
        price: row === pricedRow ? null : row.price,
        quantity: null,
        hasLeadingQuantity: false,
      }));
    return [nameRow, ...detailRows];
  });
}
