import { calculateMedian } from '../../statistics';
import { normalizeText } from '../../text';
import { PERSON_MENTION_PATTERN } from '../vocabulary/personal';
import {
  BRAND_WORD_PATTERN,
  CHAIN_PATTERN,
  RESTAURANT_WORD_PATTERN,
  VENUE_PATTERN,
} from '../vocabulary/restaurants';
import {
  CONTROL_PATTERN,
  ITEM_COUNT_PATTERN,
  MENU_CATEGORY_PATTERN,
  MENU_PAGE_PATTERN,
  ORDER_PAGE_PATTERN,
  PLATFORM_PATTERN,
  STORE_DETAIL_PATTERN,
} from '../vocabulary/screen';
import { BANNER_PATTERN } from '../vocabulary/summary';
import { isModifierText } from './lineWrapping';
import { measureIndent, measureLinePitch, type OrderRow } from './orderRow';
import { hasContactDetail, isPersonName } from './personalData';
import { findIntroducedName } from './restaurantIntroduction';
import { extractRestaurantName, isNameLine, readParagraph } from './restaurantName';

const MIN_CERTAIN_SCORE = 1.5;

interface RestaurantMatch {
  name: string;
  isUncertain: boolean;
}

function hasStoreDetails(row: OrderRow, next: OrderRow | undefined): boolean {
  const subtitle =
    next && measureLinePitch(row, next) < 1.9 && !/^.+ (?:view|add) /i.test(next.text) ? next.text : '';
  return STORE_DETAIL_PATTERN.test(`${row.text.replace(row.label, '')} ${subtitle}`);
}

/** Scores how much the row looks like a restaurant's name, by its font, wording and neighbors. Negative rejects it. */
function scoreCandidate(rows: readonly OrderRow[], index: number, name: string, bodySize: number): number {
  const [previous, row, next] = [rows[index - 1], rows[index], rows[index + 1]];
  if (!row) return -Infinity;
  const normalizedName = normalizeText(name);
  const hasRestaurantWord = RESTAURANT_WORD_PATTERN.test(normalizedName) || /'s\b/i.test(name);
  const hasBrandWord = hasRestaurantWord || BRAND_WORD_PATTERN.test(normalizedName);
  const sizeRatio = row.font.size / bodySize;
  const nextText = next && measureLinePitch(row, next) < 3 ? normalizeText(next.text) : '';

  const features: readonly (readonly [boolean, number])[] = [
    [hasRestaurantWord, 1],
    [hasBrandWord, 0.5],
    [CHAIN_PATTERN.test(normalizeText(name.replace(/ [(-].*/, ''))), 2.5],
    [nextText !== '' && hasContactDetail(next?.text ?? ''), 0.5],
    [
      ITEM_COUNT_PATTERN.test(`${normalizeText(row.text)} ${nextText}`) ||
        /^items \d|^order details|^view (?:store|menu)|\d mi\b/.test(nextText),
      1.5,
    ],
    [hasStoreDetails(row, next), 1.5],
    // The subtitle of a title bar.
    [
      previous !== undefined &&
        ORDER_PAGE_PATTERN.test(previous.normalizedLabel) &&
        measureLinePitch(previous, row) < 1.6,
      1,
    ],
    [previous?.role === 'payment' && next?.role === 'total', 3],

    [
      isModifierText({
        ...row,
        label: name.replace(/\(.*/, ''),
        normalizedLabel: normalizedName,
        isBulleted: false,
      }) && sizeRatio < 1.1,
      -2.5,
    ],
    [/^\p{Ll}/u.test(name) && (sizeRatio < 0.98 || name.includes(' ')), -1],
    // What a crop leaves of the item above, or a section's heading.
    [sizeRatio < 0.93 && !hasRestaurantWord, -0.6],
    [
      sizeRatio < 1.1 &&
        next?.role === 'content' &&
        rows
          .slice(index + 1, index + 4)
          .some((item) => item.hasLeadingQuantity && Math.abs(measureIndent(row, item)) < 0.3),
      -1.5,
    ],
    [Boolean(next?.isPriceList), -4],
    [MENU_CATEGORY_PATTERN.exec(normalizedName)?.[0] === normalizedName || /^[A-Z]\d+\.? /.test(name), -3],
    // The status bar, a service's logo, a screen's title or an exclamation.
    [index === 0 && /\d%|\d:\d\d/.test(row.text.replace(row.label, '')), -4],
    [PLATFORM_PATTERN.test(normalizedName), -3],
    [
      (/\b(?:order|receipt|checkout|invoice)\b/.test(normalizedName) || row.label.endsWith('!')) &&
        !hasRestaurantWord,
      -2,
    ],
    // The last line of a sentence, or sentence case.
    [
      /^\p{Ll}/u.test(name) &&
        previous?.role === 'interface' &&
        readParagraph(rows, index - 1, isNameLine) !== previous.label,
      -3,
    ],
    [/ \p{Ll}{4}.* \p{Ll}{3}| \p{Ll}{2,3} \p{Ll}{4}/u.test(name) && !hasRestaurantWord, -2.5],
    [/ \p{Ll}{4}/u.test(name), -1],
    // Icon debris.
    [!/\p{L}{3}/u.test(name), -4],
    [name.length < 5 && !/^\p{Lu}\p{Ll}{3}$/u.test(name), -1],
    [/[^\p{L}\p{N} '&().,!#+/®™-]/u.test(name), -1.5],
  ];
  const baseScore = 0.7 + 4 * Math.min(0.45, sizeRatio - 1) - 0.02 * index;
  return features.reduce((score, [isPresent, weight]) => score + (isPresent ? weight : 0), baseScore);
}

function readCandidateName(rows: readonly OrderRow[], index: number, bodySize: number): string | null {
  const row = rows[index];
  if (!row || [MENU_PAGE_PATTERN, BANNER_PATTERN].some((pattern) => pattern.test(row.normalizedLabel)))
    return null;
  // A date or an address can follow a name on its row: "Golden Wok · Dec 3".
  const mayStartWithName =
    (row.role === 'interface' ||
      (row.role === 'personal' && !PERSON_MENTION_PATTERN.test(row.normalizedLabel))) &&
    / [^\p{L}\p{N}&] | \(/u.test(row.label);
  const isNamedAfterPerson = isPersonName(row.label) && hasStoreDetails(row, rows[index + 1]);
  if (isNamedAfterPerson && !/add items/i.test(row.text)) return row.label;
  if (row.role !== 'content' && !mayStartWithName) return null;
  const mayWrap =
    row.font.size > 1.08 * bodySize || row.label.length > 15 || /(?:[&-]|\([^)]*)$/.test(row.text);
  const name = extractRestaurantName(mayWrap ? readParagraph(rows, index, isNameLine) : row.label);
  return name && !isPersonName(name.replace(/ \(.*/, '')) ? name : null;
}

/** Returns whether every row above the first item is set like a modifier, as when a crop cuts through an item. */
function isHeaderCropped(rows: readonly OrderRow[], itemsTop: number): boolean {
  const itemIndex = rows.findIndex((row) => row.frame.top >= itemsTop);
  const itemRow = rows[itemIndex];
  if (!itemRow) return false;
  const isSetAsModifier = (row: OrderRow) =>
    row.role === 'content' &&
    row.font.size < 0.95 * itemRow.font.size &&
    row.left > itemRow.left - 0.5 * row.font.size &&
    measureIndent(itemRow, row) < 2.1 &&
    ![VENUE_PATTERN, CHAIN_PATTERN].some((pattern) => pattern.test(row.normalizedLabel));
  return rows
    .slice(0, itemIndex)
    .every((row) => row.label === '' || CONTROL_PATTERN.test(row.normalizedLabel) || isSetAsModifier(row));
}

/** Returns the restaurant: the name after an introducing phrase, or else the likeliest heading above `itemsTop`. */
export function findRestaurant(allRows: readonly OrderRow[], itemsTop: number): RestaurantMatch | null {
  const rows = allRows.filter((row) => row.label.length > 2 || /\d\d|\p{Lu}\p{Ll}\b/u.test(row.text));
  const introducedName = findIntroducedName(rows);
  if (introducedName) return { name: introducedName, isUncertain: false };
  if (isHeaderCropped(rows, itemsTop)) return null;

  const pricedRows = rows.filter((row) => row.price);
  const bodySize = calculateMedian((pricedRows.length > 2 ? pricedRows : rows).map((row) => row.font.size));
  const totalsCents = new Set(
    rows.filter((row) => row.role === 'total').map((row) => row.price?.readings[0]),
  );
  let best: { name: string; score: number } | undefined;
  for (const [index, row] of rows.entries()) {
    const isPastHeader =
      itemsTop === Infinity &&
      (row.role === 'subtotal' ||
        row.role === 'upsellHeading' ||
        (row.role === 'content' && row.price && best));
    if (row.frame.top >= itemsTop || isPastHeader) break;
    // A header can show the order's total beside the name.
    const mayBeHeader = !row.price || (itemsTop < Infinity && totalsCents.has(row.price.readings[0]));
    const name = mayBeHeader ? readCandidateName(rows, index, bodySize) : null;
    const score = name ? scoreCandidate(rows, index, name, bodySize) : -Infinity;
    if (name && score > (best?.score ?? 0) && !best?.name.endsWith(name)) best = { name, score };
  }
  return best ? { name: best.name, isUncertain: best.score < MIN_CERTAIN_SCORE } : null;
}
