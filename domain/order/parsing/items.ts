import { getRight } from '../geometry';
import type { ParsedItem } from '../types';
import { ORDER_PAGE_PATTERN } from '../vocabulary/screen';
import { moveCenteredPricesToNames } from './centeredPrices';
import { splitIntoItemBlocks } from './itemBlocks';
import { buildItemDrafts, type ItemDraft } from './itemDetails';
import { listItemPriceRowSets, mergeStackedPrices } from './itemPriceRows';
import { selectItemSection } from './itemSection';
import { isModifierText, scoreDishWording } from './lineWrapping';
import { hasMultiplier, measureIndent, type OrderRow } from './orderRow';
import { findReadingsWithSum } from './readingSearch';
import type { OrderSummary } from './summary';
import { repairGlyphs } from './textRepair';

export interface ItemList {
  items: ParsedItem[];
  /** The vertical position of the first item, or Infinity without items. */
  top: number;
}

/** The ways in which a printed price relates to the line total, the most common first. */
const LINE_TOTAL_RULES: readonly ((cents: number, draft: ItemDraft) => number)[] = [
  (cents) => cents,
  (cents, { modifiersCents }) => cents + modifiersCents,
  (cents, { quantity }) => cents * (quantity ?? 1),
  (cents, { priceBelowCents }) => priceBelowCents ?? cents,
  (cents, { quantity, modifiersCents }) => cents + modifiersCents * (quantity ?? 1),
  (cents, { quantity, modifiersCents }) => (cents + modifiersCents) * (quantity ?? 1),
];

interface DraftSelection {
  drafts: readonly ItemDraft[];
  /** The line totals, when they sum to the subtotal. */
  confirmedTotalsCents?: readonly number[];
}

function createItemList(
  { drafts, confirmedTotalsCents }: DraftSelection,
  rows: readonly OrderRow[],
): ItemList {
  const items = drafts.map(({ nameRow, name, quantity, price, modifiers }, index) => ({
    name: repairGlyphs(name),
    quantity: quantity ?? 1,
    lineTotalCents: confirmedTotalsCents?.[index] ?? price?.readings[0] ?? null,
    modifiers: modifiers.map(repairGlyphs),
    isUncertain:
      !confirmedTotalsCents &&
      (Boolean(price?.isRepaired) ||
        repairGlyphs(name) !== name ||
        isModifierText({ ...nameRow, isBulleted: false })),
  }));
  const isCropped = startsWithCroppedItem(
    drafts,
    rows.find((row) => row.label.length > 2),
  );
  return { items: items.slice(isCropped ? 1 : 0), top: drafts[0]?.nameRow.frame.top ?? Infinity };
}

function matchAllDrafts(drafts: readonly ItemDraft[], subtotalCents: number): DraftSelection | null {
  for (const calculateLineTotal of LINE_TOTAL_RULES) {
    const readingLists = drafts.map((draft) =>
      (draft.price?.readings ?? []).map((cents) => calculateLineTotal(cents, draft)),
    );
    const lineTotalsCents = findReadingsWithSum(readingLists, subtotalCents);
    if (lineTotalsCents) return { drafts, confirmedTotalsCents: lineTotalsCents };
  }
  return null;
}

/** Finds consecutive drafts that sum to the subtotal, which drops offers above and recommendations below them. */
function matchConsecutiveDrafts(drafts: readonly ItemDraft[], subtotalCents: number): DraftSelection | null {
  const startIndexesBySum = new Map([[0, 0]]);
  let runningCents = 0;
  for (let index = 0; index < drafts.length; index++) {
    runningCents += drafts[index]?.price?.readings[0] ?? 0;
    const startIndex = startIndexesBySum.get(runningCents - subtotalCents);
    if (startIndex !== undefined) {
      const droppedDrafts = [...drafts.slice(0, startIndex), ...drafts.slice(index + 1)];
      // A row with a quantity is dropped only from above, where the screen behind a sheet shows.
      if (index === drafts.length - 1 || !droppedDrafts.some((draft) => draft.nameRow.hasLeadingQuantity)) {
        return matchAllDrafts(drafts.slice(startIndex, index + 1), subtotalCents);
      }
    }
    startIndexesBySum.set(runningCents, index + 1);
  }
  return null;
}

/** Returns whether the first draft is what a crop left of an item: a modifier, in place of the name, at the top. */
function startsWithCroppedItem([first, second]: readonly ItemDraft[], topRow: OrderRow | undefined): boolean {
  if (!first?.price || !topRow) return false;
  const { nameRow } = first;
  const isAtTop =
    topRow.role === 'content' &&
    Math.abs(measureIndent(nameRow, topRow)) < 1 &&
    topRow.font.size < 1.06 * nameRow.font.size;
  const sizeRatio = nameRow.font.size / (second?.nameRow.font.size ?? first.price.fontSize);
  const maxSizeRatio = scoreDishWording(nameRow) < 0 ? 0.95 : second ? 0.9 : 0.8;
  return isAtTop && sizeRatio < (hasMultiplier(nameRow) ? Math.min(0.86, maxSizeRatio) : maxSizeRatio);
}

/** Reads the items. Among the plausible item lists, one that sums to the subtotal wins. */
export function extractItems(
  allRows: readonly OrderRow[],
  { subtotal, total, chargesCents }: OrderSummary,
): ItemList {
  const rows = moveCenteredPricesToNames(mergeStackedPrices(selectItemSection(allRows)));
  const pageRight = allRows.reduce(
    (right, row) =>
      Math.max(right, getRight(row.frame), row.rightLimit ?? 0, row.price ? getRight(row.price.frame) : 0),
    0,
  );
  const buildDrafts = (anchorRows: readonly OrderRow[]) =>
    buildItemDrafts(splitIntoItemBlocks(rows, anchorRows), pageRight);
  const candidates = listItemPriceRowSets(rows, subtotal?.readings[0])
    .map(buildDrafts)
    .filter((drafts) => drafts.length > 0);

  const impliedSubtotalsCents = total ? [total.readings[0] - chargesCents] : [];
  const attempts = [
    ...[...(subtotal?.readings ?? []), ...impliedSubtotalsCents].map(
      (cents) => [matchAllDrafts, cents] as const,
    ),
    ...(subtotal ? [[matchConsecutiveDrafts, subtotal.readings[0]] as const] : []),
  ];
  for (const [matchDrafts, subtotalCents] of attempts) {
    for (const drafts of candidates) {
      const selection = matchDrafts(drafts, subtotalCents);
      if (selection) return createItemList(selection, allRows);
    }
  }
  // Without prices, a number before a text is a quantity only on a screen that is known to be an order.
  const isOrderPage = total !== null || allRows.some((row) => ORDER_PAGE_PATTERN.test(row.normalizedLabel));
  const startsWithQuantity = (row: OrderRow) =>
    isOrderPage ? row.hasLeadingQuantity || /^\d /.test(row.label) : hasMultiplier(row);
  const unpricedRows = rows.filter(
    (row) => row.role === 'content' && startsWithQuantity(row) && /\p{L}{3}/u.test(row.label),
  );
  return createItemList({ drafts: candidates[0] ?? buildDrafts(unpricedRows) }, allRows);
}
