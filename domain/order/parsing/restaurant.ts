import { normalizeText } from '../../text';
import { calculateMedian } from '../geometry';
import { RESTAURANT_WORD_PATTERN } from '../vocabulary/food';
import { ITEM_COUNT_PATTERN, MENU_PAGE_PATTERN, ORDER_PAGE_PATTERN } from '../vocabulary/screen';
import { isModifierText } from './lineWrapping';
import { measureIndent, measureLinePitch, type OrderRow } from './orderRow';
import { hasContactDetail, isPersonName } from './personalData';
import { isInterfaceText } from './rowRoles';
import { removeTrailingDebris, repairGlyphs } from './textRepair';

const MAX_NAME_LENGTH = 80;
const MIN_SCORE = 0;
const MIN_CERTAIN_SCORE = 1.5;

/** Phrases that introduce the restaurant. Group 1 is the name, or is empty when the name is on the next row. */
const INTRODUCTION_PATTERNS = [
  /\b(?:order(?:ed|ing)?|cart|basket|bag|receipt|items?|delivery|delivered|pick(?:ed)? ?up|collect(?:ion)?|food|meal|confirmation)(?: #?\d\S*| for \S+(?: \S+)?)? from\b:? ?(.*)/i,
  /\b(?:(?:^(?:your )?|for your )order (?:at|with)|(?:your |^)receipt for|(?:ordering|dining) (?:at|with)|for choosing|pick ?up at)\b:? ?(.*)/i,
  /^(?:from|restaurant|store|merchant|vendor|sold by)(?: name)?(?:: ?(.*)|$)/i,
  /^from (.+)/i,
  /^(.+?) (?:is (?:preparing|making|working on)|(?:has )?(?:received|confirmed|accepted)) your/i,
];

export interface RestaurantMatch {
  name: string;
  isUncertain: boolean;
}

/** Returns the name at the start of `text`, or null when it is interface text or personal data. */
function cleanName(text: string): string | null {
  const [firstPart = ''] = text.split(
    / [·•|] | - (?=\d)|, (?=\d)|[!?](?: |$)|\. (?=Your|We|It)| (?:is|has|was|will|on(?= \w+,? \d)|at(?= \d)) /,
  );
  const name = repairGlyphs(removeTrailingDebris(firstPart)).replace(/[.,]$/, '');
  // A branch in parentheses is a part of the printed name.
  const brand = name.replace(/ \(.*\)$/, '');
  const isName =
    /\p{L}{2}/u.test(brand) && name.length <= MAX_NAME_LENGTH && !/[$£€₹] ?\d|^us$|\.com\b/.test(name);
  return isName && !isInterfaceText(brand) && !hasContactDetail(brand) ? name : null;
}

/** Returns the row's label together with its wrapped lines, which have the same font and alignment. */
function readParagraph(rows: readonly OrderRow[], startIndex: number): string {
  const [firstRow, ...followingRows] = rows.slice(startIndex, startIndex + 3);
  if (!firstRow) return '';
  let [text, upperRow] = [firstRow.label, firstRow];
  for (const row of followingRows) {
    const indent = measureIndent(upperRow, row);
    const centerOffset = indent + (row.frame.width - upperRow.frame.width) / 2 / upperRow.font.size;
    const isAligned =
      Math.min(Math.abs(indent), Math.abs(centerOffset), Math.abs(row.left - upperRow.left) / row.font.size) <
      0.5;
    const hasSameFont =
      Math.abs(Math.log(row.font.size / upperRow.font.size)) < (row.label.length < 6 ? 0.14 : 0.08);
    const isText =
      row.role === 'content' ||
      (row.role === 'interface' && (firstRow.role === 'interface' || /^\d+$/.test(row.label)));
    if (
      !isAligned ||
      !hasSameFont ||
      !isText ||
      row.price ||
      measureLinePitch(upperRow, row) > 1.55 ||
      /[a-z]{3}[.!]$/.test(text)
    )
      break;
    text += ` ${row.text.startsWith('&') ? '& ' : ''}${row.label || row.text}`;
    upperRow = row;
  }
  return text;
}

function findIntroducedName(rows: readonly OrderRow[]): string | null {
  for (let index = 0; index < rows.length; index++) {
    const [row, nextRow] = [rows[index], rows[index + 1]];
    if (
      !row ||
      row.role === 'upsellHeading' ||
      !/order|receipt|from|pick|thank|restaurant|store|merchant|vendor|sold|your/i.test(row.label)
    )
      continue;
    for (const text of [readParagraph(rows, index), row.text]) {
      const match = INTRODUCTION_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
      if (!match) continue;
      const isNextRowName =
        nextRow && !nextRow.price && measureLinePitch(row, nextRow) < 3 && row.text.length < text.length + 12;
      const name = cleanName(match[1] || (isNextRowName ? readParagraph(rows, index + 1) : ''));
      // "From" and "receipt for" also introduce people.
      if (name && !(isPersonName(name) && !/\w from\b/i.test(text))) return name;
    }
  }
  return null;
}

/** Scores how much the row looks like a restaurant's name, by its font, wording and neighbors. */
function scoreCandidate(rows: readonly OrderRow[], index: number, name: string, bodySize: number): number {
  const [previous, row, next] = [rows[index - 1], rows[index], rows[index + 1]];
  if (!row) return -Infinity;
  const hasRestaurantWord = RESTAURANT_WORD_PATTERN.test(normalizeText(name)) || /'s\b/i.test(name);
  const sizeRatio = row.font.size / bodySize;
  const nextText = next && measureLinePitch(row, next) < 3 ? normalizeText(next.text) : '';
  const features: readonly (readonly [boolean, number])[] = [
    [hasRestaurantWord, 1.5],
    [
      ITEM_COUNT_PATTERN.test(`${normalizeText(row.text)} ${nextText}`) ||
        /^items \d|^order details|^view (?:store|menu)/.test(nextText),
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
    // In an address block, the plain line above the street is the recipient.
    [
      !hasRestaurantWord &&
        sizeRatio < 1.1 &&
        next?.role === 'personal' &&
        hasContactDetail(next.text) &&
        index > 0,
      -0.8,
    ],
    [isModifierText(row) && sizeRatio < 1.1, -2],
    [/^\p{Ll}/u.test(name), -1.5],
    [/ \p{Ll}{4}.* \p{Ll}{3}| \p{Ll}{2,3} \p{Ll}{4}/u.test(name), -2.5],
    [/ \p{Ll}{4}/u.test(name), -1],
    [!/\p{L}{3}/u.test(name), -4],
    [name.length < 5, -1],
    [/[^\p{L}\p{N} '&().,!#+/®™-]/u.test(name), -1.5],
  ];
  const sizeScore = 4 * Math.min(0.45, sizeRatio - 1);
  return features.reduce(
    (score, [isPresent, weight]) => score + (isPresent ? weight : 0),
    0.7 + sizeScore - 0.02 * index,
  );
}

/** Returns the restaurant: the name after an introducing phrase, or else the likeliest heading above `itemsTop`. */
export function findRestaurant(allRows: readonly OrderRow[], itemsTop: number): RestaurantMatch | null {
  const rows = allRows.filter(
    (row) => /[\p{L}\p{N}]{2}/u.test(row.text) && (row.label.length > 2 || /\d/.test(row.text)),
  );
  const introducedName = findIntroducedName(rows);
  if (introducedName) return { name: introducedName, isUncertain: false };

  const bodySize = calculateMedian(rows.map((row) => row.font.size));
  let best: { name: string; score: number } | undefined;
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index];
    if (
      !row ||
      row.frame.top >= itemsTop ||
      (itemsTop === Infinity && (row.role === 'subtotal' || row.role === 'upsellHeading'))
    )
      break;
    // Interface text and addresses can follow a name on its row: "Golden Wok · 3 items".
    const hasNamePrefix =
      (row.role === 'interface' || (row.role === 'personal' && !/:| to\b|^to\b/i.test(row.label))) &&
      / [·•|(-] ?\w*\s?\d/.test(row.label);
    if ((row.role !== 'content' && !hasNamePrefix) || MENU_PAGE_PATTERN.test(row.normalizedLabel)) continue;
    const isHeading = row.font.size > 1.08 * bodySize || /(?:[&-]|\([^)]*)$/.test(row.text);
    const name = cleanName(isHeading ? readParagraph(rows, index) : row.label);
    if (!name || isPersonName(name.replace(/ \(.*/, ''))) continue;
    const score = scoreCandidate(rows, index, name, bodySize);
    if (score >= MIN_SCORE && (!best || score > best.score)) best = { name, score };
  }
  return best ? { name: best.name, isUncertain: best.score < MIN_CERTAIN_SCORE } : null;
}
