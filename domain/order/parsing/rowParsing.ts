import { normalizeText } from '../../text';
import { getRight } from '../geometry';
import type { TextLine } from '../types';
import { CONTROL_PATTERN, PRICE_BADGE } from '../vocabulary/screen';
import type { Amount, AmountFormat } from './amounts';
import { estimateFontMetrics, sliceLine } from './fontMetrics';
import type { OrderRow, Price } from './orderRow';
import { splitRowIntoCells, type Cell } from './rowCells';
import { LEADING_DEBRIS_PATTERN, removeTrailingDebris } from './textRepair';

type AmountCell = Cell & { amount: Amount };

/** What an icon is read as, alone or beside a stepper's number. A unit can be the last line of a name. */
const ICON_TEXT_PATTERN = /^(?:\d )?(?!oz|pc|ct|lb|ml|in|to)[a-z]{2}(?: \d)?$/;

const PRICE_BADGE_PATTERN = new RegExp(`^${PRICE_BADGE}$`, 'i');

const countLetters = (text: string) => text.replace(/\P{L}/gu, '').length;

/** Returns the first text cell that is neither a button nor the debris of a thumbnail. */
function selectLabelCell(cells: readonly Cell[]): Cell | undefined {
  const textCells = cells.filter(
    (cell) =>
      !cell.amount &&
      !cell.quantity &&
      !ICON_TEXT_PATTERN.test(cell.text) &&
      /[\p{L}\p{N}][^\s]?[\p{L}\p{N}]|\(\w\)/u.test(cell.text),
  );
  if (textCells.length < 2) return textCells[0];
  const summaryCell = textCells.find((cell) => /^(?:\w+ )?(?:sub)?total:?$/i.test(cell.text));
  if (summaryCell && cells[cells.indexOf(summaryCell) + 1]?.amount) return summaryCell;
  const isLogoText = (cell: Cell, next?: Cell) =>
    next &&
    next.text.length > cell.text.length &&
    estimateFontMetrics(cell).size < 0.7 * estimateFontMetrics(next).size;
  const nameCells = textCells.filter(
    (cell, index) =>
      !CONTROL_PATTERN.test(normalizeText(cell.text)) && !isLogoText(cell, textCells[index + 1]),
  );
  const maxLetterCount = Math.max(...nameCells.map((cell) => countLetters(cell.text)));
  const isWord = (cell: Cell) => /^\p{Lu}\p{Ll}{3}|^(?:tax|tip|for)\b/u.test(cell.text);
  return (
    nameCells.find((cell) => isWord(cell) || countLetters(cell.text) >= Math.min(5, maxLetterCount)) ??
    textCells[0]
  );
}

/** Of an old and a new price the lower one is charged; of a unit price and a line total, the last. */
function selectPrice(amountCells: readonly AmountCell[], label: TextLine | undefined): Price | null {
  const last = amountCells[amountCells.length - 1];
  if (!last) return null;
  const previous = amountCells[amountCells.length - 2];
  const [lastCents] = last.amount.readings;
  const previousCents = previous && !previous.amount.isParenthesized ? previous.amount.readings[0] : Infinity;
  const fontSize = estimateFontMetrics(last).size;
  const isPreviousCharged =
    previous &&
    previousCents < lastCents &&
    lastCents % previousCents !== 0 &&
    last.frame.left - getRight(previous.frame) < fontSize;
  const { amount } = isPreviousCharged ? previous : last;
  const first = isPreviousCharged || (previous && !label) ? previous : last;
  return {
    ...amount,
    readings: [...amount.readings, ...amountCells.map((cell) => cell.amount.readings[0])],
    frame: { ...last.frame, left: first.frame.left, width: getRight(last.frame) - first.frame.left },
    fontSize,
    isInline:
      label !== undefined &&
      (Boolean(last.isInline) || Math.abs(last.frame.left - getRight(label.frame)) < 0.5 * fontSize),
  };
}

function trimLabel(cell: TextLine): TextLine {
  const startIndex = LEADING_DEBRIS_PATTERN.exec(cell.text)?.[0].length ?? 0;
  return sliceLine(cell, startIndex, startIndex + removeTrailingDebris(cell.text.slice(startIndex)).length);
}

/** Splits one row into quantity, label and price. Returns null for a row of icon debris. */
export function parseRow(lines: readonly TextLine[], format: AmountFormat): OrderRow | null {
  const cells = splitRowIntoCells(lines, format);
  const amountCells = cells.filter((cell): cell is AmountCell => cell.amount !== undefined);
  const textCell = selectLabelCell(cells);
  // A button, a word such as "Price" or debris beside a price is not its label.
  const isControl =
    textCell &&
    amountCells.length > 0 &&
    /^(?:edit|remove|delete|modify|customi[sz]e)\b|^(?:(?:item )?price:?|\S\S)$/i.test(textCell.text);
  const isBadge = cells[0]?.amount && PRICE_BADGE_PATTERN.test(textCell?.text ?? '');
  const labelCell = isControl || isBadge ? undefined : textCell;
  const label = labelCell && trimLabel(labelCell);
  const price = selectPrice(amountCells, labelCell);
  const quantityCells = cells.filter((cell) => cell.quantity);
  const quantityCell =
    quantityCells.find((cell) => /[x×q]/i.test(cell.text)) ??
    quantityCells.find((cell) => /^[-+\d ]+$/.test(cell.text)) ??
    quantityCells[0];
  const mainCell = label ?? amountCells[0] ?? quantityCell;
  if (!mainCell?.text) return null;

  const font = estimateFontMetrics(labelCell ?? mainCell);
  const cellsBefore = labelCell ? cells.slice(0, cells.indexOf(labelCell)) : [];
  const hasLeadingQuantity = quantityCell !== undefined && cellsBefore.includes(quantityCell);
  const [firstAmount, secondAmount] = amountCells;
  const hasSpacedAmounts =
    firstAmount && secondAmount && secondAmount.frame.left - getRight(firstAmount.frame) > 1.5 * font.size;
  return {
    role: 'content',
    text: lines.map((line) => line.text).join(' '),
    label: label?.text ?? '',
    normalizedLabel: normalizeText(label?.text ?? ''),
    frame: mainCell.frame,
    font,
    left: Math.min(quantityCell?.frame.left ?? Infinity, (labelCell ?? mainCell).frame.left),
    rightLimit:
      (labelCell &&
        cells.slice(cellsBefore.length + 1).find((cell) => !/^ \(?[x×]/i.test(cell.text))?.frame.left) ??
      null,
    isBulleted: !hasLeadingQuantity && /^[-+•·*=»«>↳◦]/.test(labelCell?.text ?? ''),
    quantity: quantityCell?.quantity ?? null,
    hasLeadingQuantity,
    price,
    isPriceList:
      !quantityCell && (amountCells.length > 2 || Boolean(hasSpacedAmounts && cells[0] !== labelCell)),
  };
}
