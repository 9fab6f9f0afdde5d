import { getRight } from '../geometry';
import type { TextLine } from '../types';
import { findTrailingAmount, type AmountFormat } from './amounts';
import { groupLinesIntoRows } from './rowGrouping';
import { classifySummaryLabel } from './summaryLabels';

const MIN_OUTSIDE_LINE_COUNT = 3;

/** In line heights. A heading that starts further from the page's left edge is not on a phone screen. */
const MIN_SIDEBAR_OFFSET = 25;

interface Span {
  left: number;
  right: number;
}

function findSummarySpan(lines: readonly TextLine[], format: AmountFormat): Span | null {
  for (const cells of groupLinesIntoRows(lines)) {
    const labelIndex = cells.findIndex((cell) => /total/i.test(cell.text) && classifySummaryLabel(cell.text));
    const [label, value] = [cells[labelIndex], cells[labelIndex + 1]];
    if (!label || !value || findTrailingAmount(value.text, format)?.startIndex !== 0) continue;
    const margin = 1.5 * label.frame.height;
    if (value.frame.left - getRight(label.frame) < 3 * margin) continue;
    return { left: label.frame.left - margin, right: getRight(value.frame) + margin };
  }
  return null;
}

/** A cart beside a menu can lack a summary. Its heading then marks its left edge. */
function findSidebarSpan(lines: readonly TextLine[]): Span | null {
  const pageLeft = lines.reduce((left, { frame }) => Math.min(left, frame.left), Infinity);
  const heading = lines.find(
    ({ text, frame }) =>
      /^(?:(?:your|my) (?:cart|order|bag|basket)\b|(?:cart|basket)$)/i.test(text) &&
      frame.left - pageLeft > MIN_SIDEBAR_OFFSET * frame.height,
  );
  return heading ? { left: heading.frame.left - 1.5 * heading.frame.height, right: Infinity } : null;
}

/** On a page with several columns, returns the lines of the order's column. Returns null for one column. */
export function selectOrderPanel(lines: readonly TextLine[], format: AmountFormat): TextLine[] | null {
  const span = findSummarySpan(lines, format) ?? findSidebarSpan(lines);
  if (!span) return null;
  const isInside = ({ frame }: TextLine) =>
    frame.left + frame.width / 2 > span.left && frame.left < span.right;
  const outsideCount = lines.filter((line) => !isInside(line) && /\p{L}{3}/u.test(line.text)).length;
  return outsideCount >= MIN_OUTSIDE_LINE_COUNT ? lines.filter(isInside) : null;
}
