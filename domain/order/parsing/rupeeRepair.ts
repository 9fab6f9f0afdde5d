import { getRight } from '../geometry';
import type { TextLine } from '../types';

const MIN_AMOUNT_COUNT = 3;
const NUMBER = String.raw`\d[\d,]*(?:\.\d\d?)?`;
const AMOUNT_LINE_PATTERN = new RegExp(String.raw`^-? ?\S?${NUMBER}$`);
/** A Latin recognizer has no "₹" and returns one of these characters for it. */
const MISREAD_SIGN_PATTERN = new RegExp(String.raw`(^|[ -]|^\d+ ?[xX×] ?)[237¥%XFZR=?₹](?=${NUMBER}$)`);
const RUPEE_EVIDENCE_PATTERN = /[¥₹]\d|\b(?:[cs]?gst|upi|to pay|item total|platform fee|delivery partner)\b/i;

/** Restores "₹" where nearly every amount of the price column starts with one of its misreadings. */
export function repairRupeeSigns(lines: readonly TextLine[]): readonly TextLine[] {
  if (!lines.some(({ text }) => RUPEE_EVIDENCE_PATTERN.test(text))) return lines;
  const amountLines = lines.filter(({ text }) => text.length > 1 && AMOUNT_LINE_PATTERN.test(text));
  const columnRight = amountLines.reduce((right, { frame }) => Math.max(right, getRight(frame)), 0);
  const isInColumn = ({ frame }: TextLine) => Math.abs(getRight(frame) - columnRight) < 2 * frame.height;
  const columnLines = amountLines.filter(isInColumn);
  const misreadCount = columnLines.filter(({ text }) => MISREAD_SIGN_PATTERN.test(text)).length;
  if (misreadCount < Math.max(MIN_AMOUNT_COUNT, 0.75 * columnLines.length)) return lines;
  return lines.map((line) =>
    isInColumn(line) || /[¥%]\d|^(?:\d+ ?x ?|x )\S+$|^pay /i.test(line.text)
      ? { ...line, text: line.text.replace(MISREAD_SIGN_PATTERN, '$1₹') }
      : line,
  );
}
