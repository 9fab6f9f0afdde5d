import { normalizeText } from '../../text';
import type { ParsedItem } from '../types';
import { DATE_PATTERN, ITEM_COUNT_PATTERN } from '../vocabulary/screen';
import { findTrailingAmount, type Amount, type AmountFormat } from './amounts';
import { MAX_ITEM_PITCH } from './itemBlocks';
import type { ItemList } from './items';
import { measureLinePitch, type OrderRow } from './orderRow';
import { SEPARATOR_PATTERN } from './textRepair';

function listNames(rows: readonly OrderRow[]): ParsedItem[] {
  const isOnePerRow =
    rows.some((row) => row.hasLeadingQuantity) ||
    rows.every((row) => row.label.length < 28 && !SEPARATOR_PATTERN.test(row.text));
  const entries = isOnePerRow
    ? rows.map(({ label, quantity }) => ({ name: label, quantity: quantity ?? 1 }))
    : rows
        .map((row) => row.label + (/ [^\w&]$/.test(row.text) ? ',' : ''))
        .join(' ')
        .split(SEPARATOR_PATTERN)
        .map((name) => ({ name: name.trim(), quantity: 1 }));
  return entries
    .filter(({ name }) => /\p{L}{2}/u.test(name))
    .map((entry) => ({ ...entry, lineTotalCents: null, modifiers: [], isUncertain: false }));
}

/**
 * Reads the first card of an order history. A card has a subtitle such as "Dec 3 • $24.10 • 2 items",
 * followed by names without prices.
 */
export function extractHistoryCard(
  rows: readonly OrderRow[],
  format: AmountFormat,
): (ItemList & { total: Amount }) | null {
  const amountPattern = /[$£€₹] ?[\d,]+(?:\.\d\d)?/;
  const index = rows.findIndex(
    (row) => amountPattern.test(row.text) && ITEM_COUNT_PATTERN.test(normalizeText(row.text)),
  );
  const subtitleRow = rows[index];
  if (!subtitleRow) return null;
  const isPastOrder =
    /\btotal\b/i.test(subtitleRow.text) ||
    rows.some((row) => /\b(?:reorder|order again|past orders|view receipt)\b/i.test(row.text)) ||
    DATE_PATTERN.test(normalizeText(subtitleRow.text.replace(amountPattern, 'amount')));
  const total = findTrailingAmount(amountPattern.exec(subtitleRow.text)?.[0] ?? '', format)?.amount;
  if (!isPastOrder || !total) return null;

  const nameRows: OrderRow[] = [];
  let upperRow = subtitleRow;
  for (const row of rows.slice(index + 1)) {
    if (measureLinePitch(upperRow, row) > MAX_ITEM_PITCH || (row.role !== 'content' && nameRows.length > 0))
      break;
    if (row.role === 'content') nameRows.push(row);
    upperRow = row;
  }
  return { items: listNames(nameRows), top: subtitleRow.frame.top, total };
}
