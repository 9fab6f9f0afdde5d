import { getRight } from '../geometry';
import type { TextLine } from '../types';
import { findTrailingAmount, type AmountFormat } from './amounts';
import { groupLinesIntoRows } from './rowGrouping';
import { classifySummaryLabel } from './summaryLabels';

const MIN_OUTSIDE_LINE_COUNT = 3;

/**
 * On a page with several columns, returns the lines of the column that holds the order's summary.
 * Returns null when the page has one column.
 */
export function selectOrderPanel(lines: readonly TextLine[], format: AmountFormat): TextLine[] | null {
  for (const cells of groupLinesIntoRows(lines)) {
    const labelIndex = cells.findIndex((cell) => /total/i.test(cell.text) && classifySummaryLabel(cell.text));
    const [label, value] = [cells[labelIndex], cells[labelIndex + 1]];
    if (!label || !value || findTrailingAmount(value.text, format)?.startIndex !== 0) continue;
    const margin = 1.5 * label.frame.height;
    if (value.frame.left - getRight(label.frame) < 3 * margin) continue;

    const isInside = ({ frame }: TextLine) =>
      getRight(frame) > label.frame.left - margin && frame.left < getRight(value.frame) + margin;
    const outsideCount = lines.filter((line) => !isInside(line) && /\p{L}{3}/u.test(line.text)).length;
    return outsideCount >= MIN_OUTSIDE_LINE_COUNT ? lines.filter(isInside) : null;
  }
  return null;
}
