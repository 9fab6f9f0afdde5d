import { sumCents } from '../../money';
import { normalizeText } from '../../text';
import { ITEMS_HEADING_PATTERN, MENU_PAGE_PATTERN, ORDER_PAGE_PATTERN } from '../vocabulary/screen';
import { hasMultiplier, type OrderRow } from './orderRow';

const isItemCandidate = (row: OrderRow) =>
  row.role === 'content' && (row.price !== null || row.hasLeadingQuantity);

/** Removes each upsell heading's rows, up to the summary or to the order's own items. */
function removeUpsellSections(rows: readonly OrderRow[]): OrderRow[] {
  let isInUpsell = false;
  return rows.filter((row) => {
    if (row.role === 'upsellHeading') return (isInUpsell = true);
    const isSummary = row.role === 'subtotal' || row.role === 'total';
    const isOrderedItem = row.price !== null && hasMultiplier(row);
    if (isSummary || isOrderedItem || ITEMS_HEADING_PATTERN.test(row.normalizedLabel)) isInUpsell = false;
    return !isInUpsell;
  });
}

/** Returns whether the rows are those of a menu, item or search page, whose priced dishes were not ordered. */
export function isMenuPage(rows: readonly OrderRow[]): boolean {
  const isOrderRow = (row: OrderRow) =>
    row.role === 'subtotal' || row.role === 'total' || ORDER_PAGE_PATTERN.test(row.normalizedLabel);
  const isMenuRow = (row: OrderRow) =>
    MENU_PAGE_PATTERN.test(row.normalizedLabel) || MENU_PAGE_PATTERN.test(normalizeText(row.text));
  return (
    !rows.some(isOrderRow) && rows.some(isMenuRow) && !rows.some((row) => row.price && hasMultiplier(row))
  );
}

/** Returns the rows below the total when their prices sum to the subtotal. */
function selectRowsAfterSummary(rows: readonly OrderRow[], subtotalIndex: number): OrderRow[] | null {
  const totalIndex = rows.findIndex((row, index) => index > subtotalIndex && row.role === 'total');
  const laterRows = rows.slice(Math.max(subtotalIndex, totalIndex) + 1);
  const pricesCents = laterRows.map(({ role, price }) =>
    role === 'content' && price && !price.isInline ? price.readings[0] : 0,
  );
  return sumCents(pricesCents) === rows[subtotalIndex]?.price?.readings[0] ? laterRows : null;
}

/** Returns the rows that can hold items: those before the summary, or after it when it comes first. */
export function selectItemSection(allRows: readonly OrderRow[]): OrderRow[] {
  const rows = removeUpsellSections(allRows);
  const subtotalIndex = rows.findIndex((row) => row.role === 'subtotal');
  if (subtotalIndex >= 0 && rows.slice(0, subtotalIndex).some(isItemCandidate))
    return rows.slice(0, subtotalIndex);

  // After a subtotal, only a heading or a quantity tells items from charges with unknown labels.
  const nextRole = rows.slice(subtotalIndex + 1).find((row) => row.price)?.role;
  const hasCharges =
    subtotalIndex >= 0 && (nextRole !== 'content' || rows[subtotalIndex + 2]?.role === 'charge');
  const startsItems = (row: OrderRow, index: number) =>
    index > subtotalIndex &&
    (!hasCharges ||
      ITEMS_HEADING_PATTERN.test(row.normalizedLabel) ||
      (row.role === 'content' && row.hasLeadingQuantity));
  const startIndex = rows.findIndex(startsItems);
  if (startIndex < 0) return selectRowsAfterSummary(rows, subtotalIndex) ?? rows.slice(0, subtotalIndex);
  const section = rows.slice(startIndex);
  const firstItemIndex = section.findIndex((row) => isItemCandidate(row));
  const endIndex = section.findIndex((row, index) => index > firstItemIndex && row.role === 'total');
  return endIndex < 0 ? section : section.slice(0, endIndex);
}
