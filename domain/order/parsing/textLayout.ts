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
const LITERAL_FORMAT = { hasSymbol: false, hasDecimals: false };

interface TextRow {
  label: string;
  amount: string;
  indentWidth: number;
  followsBlankLine: boolean;
}

/** Shortens "Total $24.10 (incl. tax)" to its label and amount. A banner or a subtitle stays whole. */
function removeRemarkAfterAmount(line: string): string {
  const entry = /^[^$£€₹]+ [$£€₹][\d,]+\.\d\d(?= (?!each|ea\b)[(\p{L}][^$£€₹]*$)/u.exec(line)?.[0];
  return entry && !BANNER_PATTERN.test(normalizeText(line)) ? entry : line;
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
    const match = findTrailingAmount(line, LITERAL_FORMAT);
    const startIndex = /^free$/i.test(line) ? 0 : (match?.startIndex ?? line.length);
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

/** Pairs a run of labels with the run of amounts after it, which is how text is copied from two columns. */
function joinColumns(rows: readonly TextRow[]): TextRow[] {
  let labelRows: TextRow[] = [];
  let amountRows: TextRow[] = [];
  const joinRuns = () => {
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
  const rows = joinColumns(splitTextRows(text));
  const isDoubleSpaced = rows.slice(1).every((row) => row.followsBlankLine);
  let baseline = 0;
  return rows.flatMap(({ label, amount, indentWidth, followsBlankLine }) => {
    baseline += LINE_PITCH + (followsBlankLine && !isDoubleSpaced ? BLANK_LINE_PITCH : 0);
    return [
      createLine(label, INDENT * Math.min(4, Math.floor(indentWidth / 2)), baseline),
      createLine(amount, PRICE_COLUMN_RIGHT - estimateTextWidth(amount), baseline),
    ];
  });
}
