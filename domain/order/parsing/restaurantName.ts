import { getRight } from '../geometry';
import { CONTROL_PATTERN } from '../vocabulary/screen';
import { measureIndent, measureLinePitch, type OrderRow } from './orderRow';
import { hasContactDetail } from './personalData';
import { isInterfaceText } from './rowRoles';
import { removeTrailingDebris, repairGlyphs } from './textRepair';

const MAX_NAME_LENGTH = 80;
/** A separator dot as printed or misread, the start of an address, or the rest of a sentence. */
const NAME_END_PATTERN =
  / [·•|*«»¢=] |(?: -|,) (?=\d)(?![^(]*\))|[!?](?: |$)|\. (?=Your|We|It)| (?:is|has|was|will|on(?= \w+,? (?:\w+ )?\d)|at(?= \d))(?: |$)/;

/** Returns the restaurant's name at the start of `text`, or null when that is interface text or an address. */
export function extractRestaurantName(text: string): string | null {
  const [firstPart = ''] = text.split(NAME_END_PATTERN);
  // A dash introduces a branch, which is a part of the name, or a date or status, which is not.
  const [, beforeDash, afterDash] = /^(.+?) [-+.] (.+)$/.exec(firstPart) ?? [];
  const printedName = beforeDash && afterDash && isInterfaceText(afterDash) ? beforeDash : firstPart;
  const name = repairGlyphs(removeTrailingDebris(printedName)).replace(
    /[.,]$| (?:#\d+-\d+|order(?: #?\d+)?|receipt)$/i,
    '',
  );
  const brand = name.replace(/ \(.*\)$/, '');
  const isName =
    /\p{L}{2}/u.test(brand) &&
    name.length <= MAX_NAME_LENGTH &&
    !/^[^(]*\)|[$£€₹] ?\d|^(?:us|our|this)\b|\.com\b/.test(name);
  return isName && !isInterfaceText(brand) && !hasContactDetail(brand) ? name : null;
}

/** Returns whether `row` can be a wrapped line of a restaurant's name. */
export const isNameLine = (row: OrderRow): boolean =>
  (row.role === 'content' && !/^\d{1,2} ?[x×]? /.test(row.text)) ||
  /^(?:\d+\.?|restaurant\.?|[^(]*\))$/i.test(row.text);

function continuesParagraph(text: string, upperRow: OrderRow, row: OrderRow): boolean {
  if (row.price || measureLinePitch(upperRow, row) > 1.65 || /[a-z]{3}[.!]$/.test(text)) return false;
  if (/\([^)]*$/.test(text) && /^[^(]*\)/.test(row.text)) return true;
  const indent = measureIndent(upperRow, row);
  const centerOffset = indent + (row.frame.width - upperRow.frame.width) / 2 / upperRow.font.size;
  const offsets = [indent, centerOffset, (row.left - upperRow.left) / row.font.size];
  const sizeDifference = Math.abs(Math.log(row.font.size / upperRow.font.size));
  return (
    offsets.some((offset) => Math.abs(offset) < 0.5) && sizeDifference < (row.label.length < 6 ? 0.14 : 0.08)
  );
}

/** Returns the label at `startIndex` with its wrapped lines, which have the same font and pass `canJoin`. */
export function readParagraph(
  rows: readonly OrderRow[],
  startIndex: number,
  canJoin: (row: OrderRow) => boolean,
): string {
  const [firstRow, ...followingRows] = rows.slice(startIndex, startIndex + 5);
  if (!firstRow) return '';
  let [text, upperRow] = [firstRow.label, firstRow];
  for (const row of followingRows) {
    if (CONTROL_PATTERN.test(row.normalizedLabel) || row.frame.left > getRight(upperRow.frame)) continue;
    const isInParentheses = /\([^)]*$/.test(text) || /^\(\d+ \p{L}/u.test(row.label);
    if (!(isInParentheses || canJoin(row)) || !continuesParagraph(text, upperRow, row)) break;
    const separator = / [·•|*«»]$/.test(upperRow.text) ? ' · ' : ' ';
    text += separator + (/^[&·•\d]/.test(row.text) ? row.text : row.label);
    upperRow = row;
  }
  return text;
}
