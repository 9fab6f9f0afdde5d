import { getRight, measureHorizontalGap, mergeFrames } from '../geometry';
import type { TextLine } from '../types';
import { CONTROL_PATTERN, PRICE_BADGE } from '../vocabulary/screen';
import { findTrailingAmount, type Amount, type AmountFormat } from './amounts';
import { createLineSegment, estimateFontMetrics, estimateTextWidth, sliceLine } from './fontMetrics';

/** A part of a row: an amount, a quantity, or text when it has neither. */
export interface Cell extends TextLine {
  amount?: Amount;
  /** True for an amount that directly follows the text of its line. */
  isInline?: boolean;
  quantity?: number;
}

const MAX_AMOUNTS_PER_LINE = 5;
const FREE_AMOUNT: Amount = { readings: [0], sign: '', isParenthesized: false, isRepaired: false };

/** Each matches a quantity with its marks, and captures the number. */
const QUANTITY_PATTERNS = [
  /^[^\p{L}\p{N}#$£€₹]{0,3}([1-9]\d?)(?: ?[xX×%vVwW]{1,2})?[^\p{L}\p{N}".%€]{0,3}$/u,
  // A stepper whose delete icon is read as letters.
  /^[^\d\s$£€₹]{1,3} ([1-9]\d?) ?-?\+$/,
  /^([1-9]) ?\.$/,
  /^(?:[^\p{L}\p{N}]{1,2})?([1-9]\d?) ?(?:[xX×]{1,2}(?: |(?=[A-Z][a-z]|[$£€₹]|\d+(?: ?(?:pc|oz)|[/".])))|×|[*%@] )(?![Ll]arge$)/u,
  /^([Il|T]) ?[x×](?: |$)/,
  /^(?:[x×] ?|[([])([1-9]\d?)(?:[)\]] | |$)/,
  /^X ?([1-9]\d?)$/,
  /(?:^| )\(?(?:qty|quantity)[:.]? ?([1-9]\d?|[TIl|])(?:\)| ?[vw~▾⌄]{1,2})?(?: ?[-·•*+|«»] ?| |$)/i,
  / ([1-9]\d?) ?[@×](?= ?[$£€₹]?\d+\.)/,
  /(?:^| )[-=~] ?([1-9]\d?) ?\+(?: |$)/,
  / \(?[x×=*] ?([1-9]\d?)\)?(?=$| [$£€₹])/i,
];

/** Each matches up to the end of an amount that a note follows: "$8.25 • 870 Cal.", "Total $9.00 (incl. tax)". */
const TEXT_BEFORE_NOTE_PATTERNS = [
  /^[$£€₹][\d,]+\.\d\d(?= ?[^\w\s$£€₹] ?\w| \(?\d+ ?k?cal)(?!.*(?:[$£€₹]|item|\bea))/i,
  new RegExp(String.raw`^(?:[$£€₹][\d,]+\.\d\d|\d+[.,]\d\d ?€)(?= ${PRICE_BADGE}$)`, 'i'),
  /^(?:\w+ )?(?:(?:sub)?total|pay):? [$£€₹][\d,]+\.\d\d(?= [(a-z])/i,
];

function splitQuantity(line: TextLine): Cell[] {
  for (const pattern of QUANTITY_PATTERNS) {
    const match = pattern.exec(line.text);
    if (!match || /^\d\d ?%/.test(line.text)) continue;
    const endIndex = match.index + match[0].length;
    return [
      sliceLine(line, 0, match.index),
      { ...sliceLine(line, match.index, endIndex), quantity: Number(match[1]) || 1 },
      sliceLine(line, endIndex),
    ].filter((cell) => cell.text !== '');
  }
  return [line];
}

function splitAmounts(line: TextLine, format: AmountFormat): Cell[] {
  if (/^free$/i.test(line.text)) return [{ ...line, amount: FREE_AMOUNT }];
  const textBeforeNote = TEXT_BEFORE_NOTE_PATTERNS.map((pattern) => pattern.exec(line.text)?.[0]).find(
    Boolean,
  );
  if (textBeforeNote) return splitAmounts(sliceLine(line, 0, textBeforeNote.length), format);
  const cells: Cell[] = [];
  // One frame can span a name and a distant price. Each then takes its natural width at its own end.
  const { sizeFromWidth, sizeFromHeight } = estimateFontMetrics(line);
  const pixelsPerEm =
    sizeFromWidth > 1.12 * sizeFromHeight ? sizeFromHeight : line.frame.width / estimateTextWidth(line.text);
  let text = line.text;
  while (cells.length < MAX_AMOUNTS_PER_LINE) {
    const match = findTrailingAmount(text, format);
    // In "Combo 2.50 $9.00", a number without a symbol belongs to the name.
    if (!match || (cells.length > 0 && format.hasSymbol && !/[$£€₹]/.test(text.slice(match.startIndex))))
      break;
    const amountText = text.slice(match.startIndex);
    const left = getRight(line.frame) - pixelsPerEm * estimateTextWidth(line.text.slice(match.startIndex));
    const { frame } = createLineSegment(line, amountText, left, pixelsPerEm);
    cells.unshift({
      text: amountText,
      frame: amountText === line.text ? line.frame : frame,
      amount: match.amount,
      isInline:
        /^[^$£€₹]*\p{L}/u.test(text.slice(0, match.startIndex)) && sizeFromWidth < 1.35 * sizeFromHeight,
    });
    text = text.slice(0, match.startIndex).trimEnd();
  }
  if (cells.length === 0) return [line];
  return text ? [createLineSegment(line, text, line.frame.left, pixelsPerEm), ...cells] : cells;
}

function areAdjacentWords(left: TextLine, right: TextLine): boolean {
  const [leftFont, rightFont] = [estimateFontMetrics(left), estimateFontMetrics(right)];
  const fontSize = Math.max(leftFont.size, rightFont.size);
  return (
    measureHorizontalGap(left.frame, right.frame) < 1.15 * fontSize &&
    Math.min(leftFont.size, rightFont.size) > 0.7 * fontSize &&
    Math.abs(leftFont.baseline - rightFont.baseline) < 0.25 * fontSize
  );
}

/** Joins the pieces of a phrase that the recognizer split between words, as it does in a monospaced font. */
function joinAdjacentLines(lines: readonly TextLine[]): TextLine[] {
  const phrases: TextLine[] = [];
  for (const line of lines) {
    const [beforePrevious, previous] = [phrases[phrases.length - 2], phrases[phrases.length - 1]];
    // A row's first small number is its quantity, and a lone character is an icon.
    const startsPhrase =
      /\p{L}{2}|\d["./]|\d{3}|^[$£€₹#]|[A-Z]\d/u.test(previous?.text ?? '') ||
      /^\d+ ?[x×]?$/.test(beforePrevious?.text ?? '');
    const isSeparateCell =
      /^[-+]?[$£€₹]|^[ouw]{1,2}(?: \d|$)/.test(line.text) || CONTROL_PATTERN.test(line.text.toLowerCase());
    if (previous && startsPhrase && !isSeparateCell && areAdjacentWords(previous, line)) {
      phrases[phrases.length - 1] = {
        text: `${previous.text} ${line.text}`,
        frame: mergeFrames(previous.frame, line.frame),
      };
    } else {
      phrases.push(line);
    }
  }
  return phrases;
}

/** Splits a row's lines into cells, so the result does not depend on where the recognizer split the row. */
export function splitRowIntoCells(lines: readonly TextLine[], format: AmountFormat): Cell[] {
  return joinAdjacentLines(lines)
    .flatMap(splitQuantity)
    .flatMap((cell) => (cell.quantity ? cell : splitAmounts(cell, format)));
}
