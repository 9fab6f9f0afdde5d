/** Gives plain text the frames that it would have on a receipt, so that it passes through the same stages. */
import { normalizeText } from '../../text';
import type { TextLine } from '../types';
import { INSTRUCTION_PATTERN, OPTION_PATTERN } from '../vocabulary/food';
import { BANNER_PATTERN } from '../vocabulary/summary';
import { findTrailingAmount } from './amounts';
import { estimateTextExtent, estimateTextWidth } from './fontMetrics';
import { isInterfaceText } from './rowRoles';
import { classifySummaryLabel } from './summaryLabels';
import { normalizeLineText } from './textRepair';

const FONT_SIZE = 20;
/** In em. Wider than the lines of a paragraph, because a line of copied text never wraps. */
const LINE_PITCH = 1.8;
const BLANK_LINE_PITCH = 0.7;
const INDENT = 3;
const PRICE_COLUMN_RIGHT = 300;
const QUANTITY_COLUMN_PATTERN = /([\p{L})])(?:\t| {2,40}| \| )([1-9]\d?)(?:\t| {2}| \|)/u;
const MIN_AMOUNT_LINE_COUNT = 4;
const LITERAL_FORMAT = { hasSymbol: false, hasDecimals: false };

interface TextRow {
  label: string;
  amount: string;
  indentWidth: number;
  followsBlankLine: boolean;
  /** True when the label and the amount were on one line of the text. */
  isSingleLine: boolean;
}

/** Shortens "Total $24.10 (incl. tax)" to its label and amount. A banner or a subtitle stays whole. */
function removeRemarkAfterAmount(line: string): string {
  const entry = /^[^$£€₹]+ [$£€₹][\d,]+\.\d\d(?= (?!each|ea\b)[(\p{L}][^$£€₹]*$)/u.exec(line)?.[0];
  return entry && !BANNER_PATTERN.test(normalizeText(line)) ? entry : line;
}

/** Returns where the line's amount starts. A line with only an old and a new price is one amount. */
function findAmountsIndex(line: string): number {
  if (/^(?:free|[$£€₹][\d,.]+ [$£€₹][\d,.]+)$/i.test(line)) return 0;
  return findTrailingAmount(line, LITERAL_FORMAT)?.startIndex ?? line.length;
}

function splitTextRows(text: string): TextRow[] {
  const rows: TextRow[] = [];
  let followsBlankLine = false;
  // A message can list several priced entries on one line: "Pad Thai $18.40, Total $24.10".
  const separatedText = text.replace(
    /([$£€₹]\d{1,5}(?:\.\d\d)?)[,;.] (?=[^\n$£€₹()]{2,60}[$£€₹]\d)/g,
    '$1\n',
  );
  for (const rawLine of separatedText.split(/\r\n|[\n\r\u0085\u2028\u2029]/)) {
    const line = removeRemarkAfterAmount(
      normalizeLineText(rawLine.replace(QUANTITY_COLUMN_PATTERN, '$1 ×$2 ').replace(/\|/g, ' ')),
    );
    if (!/[\p{L}\p{N}]/u.test(line)) {
      followsBlankLine = true;
      continue;
    }
    const startIndex = findAmountsIndex(line);
    const label = line.slice(0, startIndex).trim();
    const amount = line.slice(startIndex).replace(label ? /^- / : /^$/, '');
    const previous = rows[rows.length - 1];
    // Copying a table puts a quantity on the line before its name.
    if (previous && !previous.amount && /^\d{1,2} ?[x×]?$/.test(previous.label) && /\p{L}{2}/u.test(label)) {
      Object.assign(previous, { label: `${parseInt(previous.label, 10)}× ${label}`, amount });
    } else {
      rows.push({
        label,
        amount,
        followsBlankLine,
        isSingleLine: label !== '' && amount !== '',
        indentWidth: /^[ \t]*/.exec(rawLine)?.[0].replace(/\t/g, '  ').length ?? 0,
      });
    }
    followsBlankLine = false;
  }
  return rows;
}

/** Returns the `count` rows of `labelRows` that are likeliest to have an amount, or none when there are too few. */
function selectPricedLabels(labelRows: readonly TextRow[], count: number): TextRow[] {
  const rankedRows = labelRows.map((row, index) => {
    const label = normalizeText(row.label);
    const isSummary =
      classifySummaryLabel(row.label) !== null && !/^(?:your )?(?:order|items?)\b(?!.*total)/.test(label);
    const isUnpriced =
      isInterfaceText(row.label) ||
      INSTRUCTION_PATTERN.test(label) ||
      OPTION_PATTERN.test(label) ||
      /[,·•]/.test(row.label);
    return {
      row,
      index,
      isSummary,
      rank: isSummary || /^\d+ ?[x×]/.test(row.label) ? 2 : isUnpriced ? 0 : 1,
    };
  });
  const lastSummaryIndex = rankedRows.map((entry) => entry.isSummary).lastIndexOf(true);
  const candidates = rankedRows.filter(
    ({ index }) => lastSummaryIndex < count - 1 || index <= lastSummaryIndex,
  );
  // Two amounts under a name are an old and a new price, unless the labels show two priced rows.
  const isColumn =
    count > 2 || lastSummaryIndex >= 0 || candidates.filter(({ rank }) => rank === 2).length === count;
  if (candidates.length < count || !isColumn) return [];
  return candidates
    .sort((first, second) => second.rank - first.rank || second.index - first.index)
    .slice(0, count)
    .sort((first, second) => first.index - second.index)
    .map(({ row }) => row);
}

/** Returns whether the two amounts after "2× Name" are its unit price and its line total. */
function isUnitPriceAndTotal(labelRows: readonly TextRow[], amountRows: readonly TextRow[]): boolean {
  const quantities = labelRows.flatMap(({ label }) => /^(\d+) ?[x×] /.exec(label)?.[1] ?? []);
  const lastLabel = labelRows[labelRows.length - 1]?.label ?? '';
  if (amountRows.length !== 2 || quantities.length !== 1 || classifySummaryLabel(lastLabel)) return false;
  const [unitCents = NaN, totalCents] = amountRows.map(
    ({ amount }) => findTrailingAmount(amount, LITERAL_FORMAT)?.amount.readings[0],
  );
  return unitCents * Number(quantities[0]) === totalCents;
}

/** Pairs a run of labels with the run of amounts after it, which is how text is copied from two columns. */
function joinColumns(rows: readonly TextRow[]): TextRow[] {
  let labelRows: TextRow[] = [];
  let amountRows: TextRow[] = [];
  const joinRuns = () => {
    if (amountRows[0] && isUnitPriceAndTotal(labelRows, amountRows)) {
      amountRows[0].amount = '';
      amountRows = [];
    }
    const pricedLabels = amountRows.length > 1 ? selectPricedLabels(labelRows, amountRows.length) : [];
    amountRows.forEach((amountRow, index) => {
      const labelRow = pricedLabels[index];
      if (labelRow) [labelRow.amount, amountRow.amount] = [amountRow.amount, ''];
    });
    [labelRows, amountRows] = [[], []];
  };
  const joinedRows = rows.map((row) => ({ ...row }));
  for (const row of joinedRows) {
    if (row.label && (row.amount || amountRows.length > 0)) joinRuns();
    if (!row.label) amountRows.push(row);
    else if (!row.amount) labelRows.push(row);
  }
  joinRuns();
  return joinedRows.filter((row) => row.label || row.amount);
}

/** Where every "2× Name" line is followed by its amount, every amount belongs to the line before it. */
function joinAlternatingLines(rows: readonly TextRow[]): readonly TextRow[] {
  const precedesAmount = (index: number) => rows[index]?.amount === '' && rows[index + 1]?.label === '';
  const itemIndexes = rows.flatMap(({ label }, index) =>
    /^(?:\d+ ?[x×]|1) \S/.test(label) && !isInterfaceText(label) ? index : [],
  );
  if (itemIndexes.length === 0 || !itemIndexes.every(precedesAmount)) return rows;
  const isJoined = (index: number) => index >= (itemIndexes[0] ?? 0) && precedesAmount(index);
  return rows.flatMap((row, index) => {
    if (isJoined(index - 1)) return [];
    return isJoined(index) ? { ...row, amount: rows[index + 1]?.amount ?? '' } : row;
  });
}

function createLine(text: string, left: number, baseline: number): TextLine {
  const { ascent, descent } = estimateTextExtent(text);
  const [top, width, height] = [baseline - ascent, estimateTextWidth(text), ascent + descent];
  return {
    text,
    frame: {
      left: left * FONT_SIZE,
      top: top * FONT_SIZE,
      width: width * FONT_SIZE,
      height: height * FONT_SIZE,
    },
  };
}

export function layOutText(text: string): TextLine[] {
  const textRows = splitTextRows(text);
  // Where the price column was copied to lines of its own, an amount after a label is a modifier's.
  const hasAmountLines = textRows.filter((row) => row.label === '').length >= MIN_AMOUNT_LINE_COUNT;
  const rows = joinAlternatingLines(joinColumns(textRows));
  const isDoubleSpaced = rows.slice(1).every((row) => row.followsBlankLine);
  let baseline = 0;
  return rows.flatMap(({ label, amount, indentWidth, followsBlankLine, isSingleLine }) => {
    baseline += LINE_PITCH + (followsBlankLine && !isDoubleSpaced ? BLANK_LINE_PITCH : 0);
    const labelLeft = INDENT * Math.min(4, Math.floor(indentWidth / 2));
    const amountLeft =
      hasAmountLines && isSingleLine
        ? labelLeft + estimateTextWidth(`${label} `)
        : PRICE_COLUMN_RIGHT - estimateTextWidth(amount);
    return [createLine(label, labelLeft, baseline), createLine(amount, amountLeft, baseline)];
  });
}
