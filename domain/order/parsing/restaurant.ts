import { normalizeText } from '../../text';
import { calculateMedian } from '../geometry';
import { BRAND_WORD_PATTERN, RESTAURANT_WORD_PATTERN } from '../vocabulary/food';
import { PERSON_MENTION_PATTERN } from '../vocabulary/personal';
import {
  ITEM_COUNT_PATTERN,
  MENU_CATEGORY_PATTERN,
  MENU_PAGE_PATTERN,
  ORDER_PAGE_PATTERN,
  PLATFORM_PATTERN,
} from '../vocabulary/screen';
import { BANNER_PATTERN } from '../vocabulary/summary';
import { isModifierText } from './lineWrapping';
import { measureIndent, measureLinePitch, type OrderRow } from './orderRow';
import { hasNameShape, isPersonName } from './personalData';
import { extractRestaurantName, readParagraph } from './restaurantName';

const MIN_CERTAIN_SCORE = 1.5;

/** Phrases that introduce the restaurant. Group 1 is the name, or is empty when the name is on the next row. */
const INTRODUCTION_PATTERNS = [
  /\b(?:order(?:ed|ing)?|cart|basket|bag|receipt|items?|delivery|delivered|pick(?:ed)? ?up|collect(?:ion)?|food|meal|confirmation)(?: #?\d\S*| for \S+(?: \S+)?)? from\b:? ?(.*)/i,
  /\b(?:(?:^(?:your )?|for your )order (?:at|with)|your receipt for|(?:ordering|dining) (?:at|with)|for choosing|pick ?up at)\b:? ?(.*)/i,
  /^(?:restaurant|store|merchant|vendor|sold by|(?:pick ?up |store )?location)(?: name)?(?:: ?(.*)|$)/i,
  /^(.+?) (?:is (?:preparing|making|working on)|(?:has )?(?:received|confirmed|accepted)) your/i,
  /^(?:Your|How was(?: your)?) ([A-Z].*?)(?: (?:order|receipt)\b|\?)/,
  /(?:^welcome|\border (?:was|has been) sent) to (.+)/i,
  /^(?:from|receipt for)\b:? ?(.*)/i,
];

/** A capitalized name, in group 1, ends at a lowercase word that is not a connective and is followed by more text. */
const REST_OF_SENTENCE_PATTERN =
  /^([A-Z\d].*?|[a-z]+) (?!(?:and|of|the|de|del|la|el|by|on|in|n|y|a|bar)\b)[a-z]+ (?!and )(?:[a-z\d#]|[A-Z][a-z]+,? \d).*/;

interface RestaurantMatch {
  name: string;
  isUncertain: boolean;
}

const isNameLine = (row: OrderRow) =>
  (row.role === 'content' && !/^\d{1,2} ?[x×]? /.test(row.text)) ||
  /^(?:\d+\.?|restaurant\.?|[^(]*\))$/i.test(row.text);

/** Returns the value of a label such as "Your cart from": the rest of its row, or else the next row. */
function readLabelValue(rows: readonly OrderRow[], index: number): string | null {
  const [row, nextRow] = [rows[index], rows[index + 1]];
  if (!row) return null;
  const restOfRow = row.text.slice(row.text.indexOf(row.label) + row.label.length).replace(/^\W+/, '');
  const isNextRowValue =
    nextRow &&
    !nextRow.price &&
    !PERSON_MENTION_PATTERN.test(normalizeText(nextRow.text)) &&
    measureLinePitch(row, nextRow) < 3;
  return (
    (restOfRow.length > 3 ? extractRestaurantName(restOfRow) : null) ??
    (isNextRowValue ? extractRestaurantName(readParagraph(rows, index + 1, isNameLine)) : null)
  );
}

/** Some phrases introduce a customer, a sender or a courier as readily as a restaurant. */
function introducesPerson(phrase: string, name: string): boolean {
  if (/^receipt for (?!.* from\b)/i.test(phrase)) return hasNameShape(name);
  return /^(?:from|deliver|your receipt for|how was|order .* sent)/i.test(phrase) && isPersonName(name);
}

function findIntroducedName(rows: readonly OrderRow[]): string | null {
  for (const [index, row] of rows.entries()) {
    if (row.role === 'upsellHeading' || row.price || BANNER_PATTERN.test(row.normalizedLabel)) continue;
    for (const pattern of INTRODUCTION_PATTERNS) {
      // A sentence can wrap before its phrase is complete. After the phrase, only the name continues.
      const paragraph = readParagraph(
        rows,
        index,
        (next) => !pattern.test(row.label) || isNameLine(next) || / (?:is|has|was|will)\b/.test(next.label),
      );
      const match = pattern.exec(paragraph);
      if (!match) continue;
      // A greeting can end with the customer's name.
      const value = /^thank/i.test(paragraph)
        ? match[1]?.replace(/, \p{L}+(?: \p{L}+)?[.!]?$/u, '')
        : match[1];
      const name = value
        ? extractRestaurantName(value.replace(REST_OF_SENTENCE_PATTERN, '$1'))
        : readLabelValue(rows, index);
      if (name && !introducesPerson(match[0], name)) return name;
    }
  }
  return null;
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
    [
      ITEM_COUNT_PATTERN.test(`${normalizeText(row.text)} ${nextText}`) ||
        /^items \d|^order details|^view (?:store|menu)|\d mi\b/.test(nextText),
      1.5,
    ],
    [/add items|view (?:store|menu)/i.test(row.text), 1.5],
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
    // Sentence case.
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
  if (row.role !== 'content' && !mayStartWithName) return null;
  const mayWrap =
    row.font.size > 1.08 * bodySize || row.label.length > 15 || /(?:[&-]|\([^)]*)$/.test(row.text);
  const name = extractRestaurantName(mayWrap ? readParagraph(rows, index, isNameLine) : row.label);
  return name && !isPersonName(name.replace(/ \(.*/, '')) ? name : null;
}

/** Returns the restaurant: the name after an introducing phrase, or else the likeliest heading above `itemsTop`. */
export function findRestaurant(allRows: readonly OrderRow[], itemsTop: number): RestaurantMatch | null {
  const rows = allRows.filter((row) => row.label.length > 2 || /\d\d|\p{Lu}\p{Ll}\b/u.test(row.text));
  const introducedName = findIntroducedName(rows);
  if (introducedName) return { name: introducedName, isUncertain: false };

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
