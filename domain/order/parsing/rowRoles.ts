import { normalizeText } from '../../text';
import { getRight } from '../geometry';
import {
  DATE_PATTERN,
  INTERFACE_WORDS,
  SENTENCE_PATTERN,
  UPSELL_HEADING_PATTERN,
} from '../vocabulary/screen';
import { BANNER_PATTERN, PAYMENT_PATTERN } from '../vocabulary/summary';
import { measureLinePitch, type OrderRow, type RowRole } from './orderRow';
import { hasContactDetail, markPersonalNeighbors, mentionsPerson } from './personalData';
import { joinLabelsWithPrices, markImpliedSummaryRows, removeItemTotalLabels } from './summaryInference';
import { classifySummaryLabel } from './summaryLabels';

/** Returns whether `text` is a title, status, date, button or message. */
export function isInterfaceText(text: string): boolean {
  // Initials such as "B.L.T." form one word.
  const normalizedText = normalizeText(text.replace(/\b([A-Z])\.(?=[A-Z]\b)/g, '$1'));
  const hasPossessive = /\b(?!here|it|what|today)\w+'s\b/i.test(text);
  return (
    (!hasPossessive &&
      normalizedText
        .split(' ')
        .every((word) => INTERFACE_WORDS.has(word) || /^(?:\d+[a-z]?|[a-z]|\d+items?)$/.test(word))) ||
    DATE_PATTERN.test(normalizedText) ||
    SENTENCE_PATTERN.test(normalizedText)
  );
}

function classifyRow(row: OrderRow): RowRole {
  const { label, normalizedLabel, price } = row;
  if (row.isPriceList) return 'interface';
  if (label === '') return price?.sign === '-' ? 'charge' : 'content';
  const summaryRole = price && classifySummaryLabel(label);
  if (summaryRole === 'total' || (summaryRole === 'subtotal' && !BANNER_PATTERN.test(normalizedLabel)))
    return summaryRole;
  if (PAYMENT_PATTERN.test(normalizedLabel) && !row.hasLeadingQuantity && !summaryRole) {
    return price?.sign === '-' ? 'charge' : 'payment';
  }
  if (hasContactDetail(row.hasLeadingQuantity && !price ? row.text : label)) return 'personal';
  if (
    row.quantity !== null &&
    price &&
    (row.hasLeadingQuantity || !summaryRole) &&
    /\p{L}{2}/u.test(label) &&
    !/^items?\b|\bfee$/.test(normalizedLabel)
  )
    return 'content';
  if (price?.sign === '-' && !/\bsav(?:ed|ing)\b|^total sav/.test(normalizedLabel)) return 'charge';
  if (BANNER_PATTERN.test(normalizedLabel)) return 'interface';
  if (summaryRole) return summaryRole;
  if (!price && UPSELL_HEADING_PATTERN.test(normalizedLabel)) return 'upsellHeading';
  if (mentionsPerson(row)) return 'personal';
  // A note and a unit price are lines of their item.
  if (/^"|^[$£€₹][\d.]+ (?:each|ea)\.?$/.test(label)) return 'content';
  return isInterfaceText(label) || /\b\d{1,2}:\d\d/.test(label) ? 'interface' : 'content';
}

/** A long name can end right before its price. That price is in the price column, and so not inline. */
function markColumnPrices(rows: readonly OrderRow[]): OrderRow[] {
  const columnRight = rows.reduce(
    (right, { price, label }) =>
      price && label && !price.isInline ? Math.max(right, getRight(price.frame)) : right,
    -Infinity,
  );
  return rows.map((row) =>
    row.price?.isInline &&
    Math.abs(getRight(row.price.frame) - columnRight) < 0.4 * row.font.size &&
    !row.price.isParenthesized
      ? { ...row, price: { ...row.price, isInline: false } }
      : row,
  );
}

/** In a carousel, a name that wraps pushes its price one line below the other prices. */
function markCarouselPrices(rows: readonly OrderRow[]): OrderRow[] {
  return rows.map((row, index) => {
    const adjoinsPriceList = [rows[index - 1], rows[index + 1]].some(
      (other) => other?.isPriceList && Math.abs(measureLinePitch(other, row)) < 1.6,
    );
    return row.role === 'content' && adjoinsPriceList ? { ...row, role: 'interface' } : row;
  });
}

/** Assigns each row its role, from its own text and then from its neighbors. */
export function assignRowRoles(rows: readonly OrderRow[]): OrderRow[] {
  const classifiedRows = markColumnPrices(joinLabelsWithPrices(removeItemTotalLabels(rows))).map((row) => ({
    ...row,
    role: classifyRow(row),
  }));
  return markPersonalNeighbors(markImpliedSummaryRows(markCarouselPrices(classifiedRows)));
}
