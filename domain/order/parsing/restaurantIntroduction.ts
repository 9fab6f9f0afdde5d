import { normalizeText } from '../../text';
import { measureHorizontalGap } from '../geometry';
import { PERSON_MENTION_PATTERN } from '../vocabulary/personal';
import { BANNER_PATTERN } from '../vocabulary/summary';
import { measureLinePitch, type OrderRow } from './orderRow';
import { hasNameShape, isPersonName } from './personalData';
import { extractRestaurantName, isNameLine, readParagraph } from './restaurantName';

/** In em. Text that starts further from a label is in another column of the page. */
const MAX_VALUE_OFFSET = 36;

/** Phrases that introduce the restaurant. Group 1 is the name, or is empty when the name is on the next row. */
const INTRODUCTION_PATTERNS = [
  /\b(?:order(?:ed|ing)?|cart|basket|bag|receipt|items?|delivery|delivered|pick(?:ed)? ?up|collect(?:ion)?|carryout|takeout|food|meal|confirmation)(?: #?\d\S*| for \S+(?: \S+)?)? from\b:? ?(.*)/i,
  /\b(?:(?:^(?:your )?|(?:for|placing|placed|received) (?:your|an) )order (?:at|with)|your receipt for|(?:ordering|dining) (?:at|with)|for choosing|pick ?up at)\b:? ?(.*)/i,
  /^(?:restaurant|store|merchant|caterer|vendor|sold by|(?:pick ?up |store )?location)(?: name)?(?:: ?(.*)|$)/i,
  /^(?:.*! )?(.+?) (?:is (?:prep(?:ar|p)ing|making|getting|cooking|working on)|has|(?:has )?(?:received|confirmed|accepted|got)) your/i,
  /^([^:]+): (?:your order|thanks?)\b/i,
  /^(?:Your|How was(?: your)?) ([A-Z].*?)(?: (?:order|receipt)\b|\?)/,
  /(?:^welcome|\border (?:was |has been )?sent|\bsent your order) to (.+)/i,
  /^(?:from|receipt for)\b:? ?(.*)/i,
];

/** A capitalized name, in group 1, ends at a lowercase word that is not a connective and is followed by more text. */
const REST_OF_SENTENCE_PATTERN =
  /^([A-Z\d].*?|[a-z]+) (?!(?:and|of|the|de|del|la|el|by|on|in|n|y|a|bar)\b)[a-z]+ (?!and )(?:[a-z\d#]|[A-Z][a-z]+,? \d).*/;

/** Returns the value of a label such as "Your cart from": the rest of its row, or else the next row. */
function readLabelValue(rows: readonly OrderRow[], index: number): string | null {
  const [row, nextRow] = [rows[index], rows[index + 1]];
  if (!row) return null;
  const restOfRow = row.text.slice(row.text.indexOf(row.label) + row.label.length).replace(/^\W+/, '');
  const isInSameColumn =
    !row.text.includes(' | ') && (row.rightLimit ?? row.left) - row.left < MAX_VALUE_OFFSET * row.font.size;
  const isNextRowValue =
    nextRow &&
    !nextRow.price &&
    measureHorizontalGap(row.frame, nextRow.frame) < 4 * row.font.size &&
    !PERSON_MENTION_PATTERN.test(normalizeText(nextRow.text)) &&
    measureLinePitch(row, nextRow) < 3;
  return (
    (restOfRow.length > 3 && isInSameColumn ? extractRestaurantName(restOfRow) : null) ??
    (isNextRowValue ? extractRestaurantName(readParagraph(rows, index + 1, isNameLine)) : null)
  );
}

/** Some phrases introduce a customer, a sender or a courier as readily as a restaurant. */
function introducesPerson(phrase: string, name: string): boolean {
  if (/^receipt for (?!.* from\b)/i.test(phrase)) return hasNameShape(name);
  return /^(?:from|deliver|your receipt for|how was|order .* sent)/i.test(phrase) && isPersonName(name);
}

/** Returns the name after a phrase such as "Your order from", or null. */
export function findIntroducedName(rows: readonly OrderRow[]): string | null {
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
