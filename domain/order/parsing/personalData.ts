/** The restaurant, items and modifiers are stored, so rows about people must never reach them. */
import { normalizeText } from '../../text';
import { measureHorizontalGap } from '../geometry';
import { COURSE_PATTERNS, PROTEIN_PATTERN } from '../vocabulary/food';
import {
  ADDRESS_PATTERN,
  CONTACT_DETAIL_PATTERN,
  GIVEN_NAMES,
  PERSON_MENTION_PATTERN,
  PERSONAL_LABEL_PATTERN,
} from '../vocabulary/personal';
import { BRAND_WORD_PATTERN, CHAIN_PATTERN, RESTAURANT_WORD_PATTERN } from '../vocabulary/restaurants';
import { measureLinePitch, type OrderRow } from './orderRow';

const FOOD_PATTERNS = [
  CHAIN_PATTERN,
  RESTAURANT_WORD_PATTERN,
  PROTEIN_PATTERN,
  ...COURSE_PATTERNS.map(([, pattern]) => pattern),
];

/** Returns whether `text` holds an address, phone number, email address or card number. */
export function hasContactDetail(text: string): boolean {
  if (CONTACT_DETAIL_PATTERN.test(text)) return true;
  return (
    /\d/.test(text) && text.split(/[,·•|()]| - /).some((part) => ADDRESS_PATTERN.test(normalizeText(part)))
  );
}

/** Returns whether `text` is one to three words, none of which suggests food or a business. */
export function hasNameShape(text: string): boolean {
  if (!/^\p{L}+(?: (?:\p{L}')?[\p{L}-]+\.?){0,2}$/u.test(text)) return false;
  const normalizedText = normalizeText(text);
  return ![...FOOD_PATTERNS, BRAND_WORD_PATTERN].some((pattern) => pattern.test(normalizedText));
}

/** Returns whether `text` reads as "Maria", "Maria Lopez" or "Kwame B.", and not as "Maria's" or "Maria Pizza". */
export function isPersonName(text: string): boolean {
  const startsLikeName =
    GIVEN_NAMES.has(normalizeText(text.split(' ', 1)[0] ?? '')) || /^\p{L}+ \p{Lu}\.$/u.test(text);
  return startsLikeName && hasNameShape(text);
}

/** Returns whether the row's own text names a person, or labels a person or an address. */
export function mentionsPerson({ text, label, normalizedLabel, price, quantity }: OrderRow): boolean {
  if (/^(?:name|guest|contact|phone|tel|attn) ?:|^(?:name|customer|recipient) /i.test(text)) return true;
  const isGreeting = /^(?:hi|hey|hello|dear|enjoy|welcome(?: back)?),? \p{L}+[,!.]?$/iu.test(label);
  if ((isGreeting && !price) || PERSON_MENTION_PATTERN.test(normalizedLabel)) {
    return !RESTAURANT_WORD_PATTERN.test(normalizedLabel) || /:|\bto\b/i.test(label);
  }
  // A priced row with one given name is more often a pizza than a person.
  return (
    quantity === null &&
    (price
      ? label.includes(' ') && isPersonName(label)
      : isPersonName(label) || PERSONAL_LABEL_PATTERN.test(normalizedLabel))
  );
}

function isPersonalByPosition(
  row: OrderRow,
  previous: OrderRow | undefined,
  next: OrderRow | undefined,
): boolean {
  const pitchAbove = previous?.role === 'personal' ? measureLinePitch(previous, row) : Infinity;
  const pitchBelow = next?.role === 'personal' ? measureLinePitch(row, next) : Infinity;
  if (previous && pitchAbove < 2.6) {
    const isBareLabel =
      PERSONAL_LABEL_PATTERN.test(previous.normalizedLabel) &&
      !/[:]? \p{Lu}\p{Ll}+ \p{Lu}/u.test(previous.text.slice(previous.label.length));
    const continuesAddress =
      pitchAbove < 1.6 && hasContactDetail(previous.text) && row.font.size < 1.08 * previous.font.size;
    if (isBareLabel || continuesAddress) return true;
  }
  if (!next || pitchBelow > 2) return false;
  if (/^(?:is |was )?your /.test(next.normalizedLabel)) return true;
  // A recipient is set like the address below it, whereas a restaurant is larger than its address.
  return (
    hasContactDetail(next.text) &&
    !/^(?:home|work|deliver)/.test(next.normalizedLabel) &&
    row.font.size < 1.15 * next.font.size &&
    row.label.includes(' ') &&
    hasNameShape(row.label)
  );
}

/** Marks rows that are personal by position: under "Deliver to", above an address, or heading a participant's items. */
export function markPersonalNeighbors(rows: readonly OrderRow[]): OrderRow[] {
  const groupIndex = rows.findIndex((row) => /\b(?:group order|participants)\b/i.test(row.text));
  const itemsLeft = rows.find((row) => row.hasLeadingQuantity && row.price)?.left ?? -Infinity;
  return rows.map((row, index) => {
    if (row.role !== 'content' || row.quantity) return row;
    // A button beside a two-line text forms a row between its lines.
    const findNeighbor = (step: number) =>
      [rows[index + step], rows[index + 2 * step]].find(
        (other) => other && measureHorizontalGap(other.frame, row.frame) < 0,
      );
    const [previous, next] = [findNeighbor(-1), findNeighbor(1)];
    const headsItems = next && /^\d/.test(next.text) && row.left < next.left + 0.5 * row.font.size;
    const showsShare = row.price !== null && row.left < itemsLeft + 0.5 * row.font.size;
    const isParticipant =
      groupIndex >= 0 && index > groupIndex && (headsItems || showsShare) && hasNameShape(row.label);
    return isParticipant || (!row.price && isPersonalByPosition(row, previous, next))
      ? { ...row, role: 'personal' }
      : row;
  });
}
