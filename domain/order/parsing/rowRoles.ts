import { sumCents } from '../../money';
import { normalizeText } from '../../text';
import { getRight } from '../geometry';
import {
  DATE_PATTERN,
  INTERFACE_WORDS,
  SENTENCE_PATTERN,
  UPSELL_HEADING_PATTERN,
} from '../vocabulary/screen';
import { BANNER_PATTERN, PAYMENT_PATTERN } from '../vocabulary/summary';
import { isPriced, measureLinePitch, type OrderRow, type RowRole } from './orderRow';
import { hasContactDetail, markPersonalNeighbors, mentionsPerson } from './personalData';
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
  if (label.startsWith('"')) return 'content';
  return isInterfaceText(label) || /\b\d{1,2}:\d\d/.test(label) ? 'interface' : 'content';
}

/** Gives a summary label without a price the price that stands alone below it, or above it on a button. */
function joinStackedPrices(rows: readonly OrderRow[]): OrderRow[] {
  const joinedRows: OrderRow[] = [];
  const isBarePrice = (row?: OrderRow): row is OrderRow =>
    Boolean(row?.price && row.label === '' && !row.isPriceList);
  rows.forEach((row, index) => {
    const previous = joinedRows[joinedRows.length - 1];
    if (previous && !previous.price && previous.label && isBarePrice(row) && !previous.quantity) {
      const role = classifySummaryLabel(previous.label);
      // "Small" or "Special" above a cart item's price is a modifier, although each can be a word of a charge.
      const isCharge =
        role === 'charge' &&
        /fee|tax|tip|deliver|discount|promo|service|charge/.test(previous.normalizedLabel);
      if (
        role === 'subtotal' ||
        role === 'total' ||
        isCharge ||
        PAYMENT_PATTERN.test(previous.normalizedLabel)
      ) {
        joinedRows[joinedRows.length - 1] = { ...previous, price: row.price };
        return;
      }
    }
    const isCaption = !row.price && row.normalizedLabel === 'total' && !isBarePrice(rows[index + 1]);
    if (isCaption && isBarePrice(previous) && measureLinePitch(previous, row) < 1.5) {
      joinedRows[joinedRows.length - 1] = { ...row, price: previous.price };
      return;
    }
    joinedRows.push(row);
  });
  return joinedRows;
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

/** A row such as "Cart total", which sums the prices above it and precedes the charges, is the subtotal. */
function markImpliedSubtotal(rows: readonly OrderRow[]): OrderRow[] {
  const pricedRows = rows.filter(isPriced);
  const index = pricedRows.findIndex(
    (row, rowIndex) =>
      / (?:total|amount|cost|value)$/.test(row.normalizedLabel) &&
      pricedRows[rowIndex + 1]?.role === 'charge',
  );
  const itemRows = pricedRows.slice(0, index).filter((row) => row.role === 'content');
  const isSubtotal =
    !rows.some((row) => row.role === 'subtotal') &&
    sumCents(itemRows.map((row) => row.price.readings[0])) === pricedRows[index]?.price.readings[0];
  return rows.map((row) => (isSubtotal && row === pricedRows[index] ? { ...row, role: 'subtotal' } : row));
}

/** Assigns each row its role, from its own text and then from its neighbors. */
export function assignRowRoles(rows: readonly OrderRow[]): OrderRow[] {
  const classifiedRows = markColumnPrices(joinStackedPrices(rows)).map((row) => ({
    ...row,
    role: classifyRow(row),
  }));
  return markPersonalNeighbors(markImpliedSubtotal(classifiedRows));
}
