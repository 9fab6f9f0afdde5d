import { getBottom, getCenterY, getRight } from '../geometry';
import { isModifierText, isWrappedLine, MAX_TIGHT_PITCH, scoreDishWording } from './lineWrapping';
import { isPriced, measureLinePitch, type OrderRow } from './orderRow';

/** Splits rows into runs of closely spaced content. */
function splitIntoBlocks(rows: readonly OrderRow[]): OrderRow[][] {
  const blocks: OrderRow[][] = [];
  rows.forEach((row, index) => {
    const previous = rows[index - 1];
    const next = rows[index + 1];
    // A price that is raised above its name is as far from the previous item as that name is.
    const textRow = row.label === '' && next && measureLinePitch(row, next) < 0.7 ? next : row;
    const isTight =
      previous?.role === 'content' &&
      row.role === 'content' &&
      measureLinePitch(previous, textRow) <= MAX_TIGHT_PITCH;
    if (isTight) blocks[blocks.length - 1]?.push(row);
    else blocks.push([row]);
  });
  return blocks;
}

function describeBlock(block: readonly OrderRow[]) {
  const textRows = block.filter((row) => row.label !== '');
  const [first, second] = textRows;
  // A unit price under the name is one of the lines against which the price is centered.
  const last = block
    .filter((row) => row.label || (row.price && first && row.frame.left < getRight(first.frame)))
    .pop();
  const [pricedRow, otherPricedRow] = block
    .filter(isPriced)
    .filter(
      (row) => !row.price.isInline && row.price.frame.left > (first?.frame.left ?? 0) + 5 * row.font.size,
    );
  if (!first || !last || !pricedRow || otherPricedRow) return null;
  const { price } = pricedRow;
  if (price.frame.left < getRight(first.frame)) return null;

  const offset = (getCenterY(price.frame) - (first.frame.top + getBottom(last.frame)) / 2) / first.font.size;
  const isUnderName =
    pricedRow.label === '' ||
    pricedRow.font.size < 0.96 * first.font.size ||
    isModifierText(pricedRow) ||
    (second !== undefined && isWrappedLine(first, second, price.frame.left));
  // A larger row above a name that has its price's size is a heading.
  const hasOwnName =
    pricedRow.label !== '' && pricedRow.font.size > 0.95 * price.fontSize && scoreDishWording(pricedRow) >= 0;
  const mayBeName = first.font.size < (hasOwnName ? 1.1 * pricedRow.font.size : 1.3 * price.fontSize);
  const isMidway = second !== undefined && Math.abs(offset) < 0.35 && mayBeName;
  // A price that is stacked with a quantity lands between the item's lines, or beside a smaller one.
  const isBesideDetails =
    pricedRow.label === ''
      ? measureLinePitch(pricedRow, first) < 0.9 && measureLinePitch(last, pricedRow) < 0.9
      : !pricedRow.hasLeadingQuantity &&
        pricedRow.font.size < 0.92 * Math.min(price.fontSize, first.font.size);
  // The name's row holds a stepper, or a struck-through price that was not read.
  const isBelowQuantity =
    isUnderName &&
    first.quantity !== null &&
    pricedRow.quantity === null &&
    (pricedRow === second || pricedRow.label !== '');
  return {
    first,
    pricedRow,
    isMidway,
    isCentered: isMidway && isUnderName,
    isTopAligned: pricedRow === first && offset < -0.45,
    isDisplaced: !first.price && price.sign === '' && (isBelowQuantity || (isBesideDetails && mayBeName)),
  };
}

/** Moves a price and a quantity that are set beside an item's later lines to its first line. */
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
      left: Math.min(first.left, quantityRow?.left ?? Infinity),
      rightLimit,
      price: pricedRow.price,
      quantity: quantityRow?.quantity ?? null,
      hasLeadingQuantity:
        quantityRow !== undefined &&
        (quantityRow.hasLeadingQuantity || (quantityRow.label === '' && quantityRow.left < first.left)),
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
