import { getCenterY, getRight, measureVerticalOverlap } from '../geometry';
import type { TextLine } from '../types';

/** No order has more cells in a row. The limit keeps grouping linear. */
const MAX_CELL_COUNT = 16;

function belongsToRow(line: TextLine, row: readonly TextLine[]): boolean {
  // The longest text is the reference, since an icon beside two lines would otherwise join them.
  const { frame } = row.reduce((longest, cell) => (cell.text.length > longest.text.length ? cell : longest));
  const isStacked = (cell: TextLine) =>
    Math.min(getRight(cell.frame), getRight(line.frame)) - Math.max(cell.frame.left, line.frame.left) >
      line.frame.height &&
    Math.abs(getCenterY(cell.frame) - getCenterY(line.frame)) > 0.4 * line.frame.height;
  return (
    row.length < MAX_CELL_COUNT &&
    measureVerticalOverlap(frame, line.frame) >= 0.45 * Math.min(frame.height, line.frame.height) &&
    !row.some(isStacked)
  );
}

/** Returns rows from top to bottom, each from left to right, whatever the order of `lines`. */
export function groupLinesIntoRows(lines: readonly TextLine[]): TextLine[][] {
  const sortedLines = [...lines].sort(
    (first, second) =>
      getCenterY(first.frame) - getCenterY(second.frame) ||
      first.frame.left - second.frame.left ||
      Number(first.text > second.text) - Number(first.text < second.text),
  );
  const rows: TextLine[][] = [];
  for (const line of sortedLines) {
    const row = rows[rows.length - 1];
    if (row && belongsToRow(line, row)) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.sort((first, second) => first.frame.left - second.frame.left));
}
