import { normalizeText } from '../../text';
import { getRight } from '../geometry';
import { DISH_ENDING_PATTERN, DISH_NOUN_PATTERN, TOPPING_PATTERN } from '../vocabulary/dishes';
import { COURSE_PATTERNS, INSTRUCTION_PATTERN, OPTION_PATTERN } from '../vocabulary/food';
import { NOTE_PATTERN } from '../vocabulary/screen';
import { estimateTextWidth } from './fontMetrics';
import { measureIndent, measureLinePitch, type OrderRow } from './orderRow';

/** In em. Lines of one paragraph or one item are at most this far apart. */
export const MAX_TIGHT_PITCH = 1.75;

const clampValue = (value: number, min: number, max: number) => Math.max(min, Math.min(max, value));

/** Returns whether a word other than a short connective starts in lowercase. */
const isSentenceCase = (text: string) =>
  / (?!with\b|over\b|alla\b|from\b)\p{Ll}{4}/u.test(text.replace(/\(.*/, ''));

/** Returns whether the row's wording is that of a modifier. */
export function isModifierText({ label, normalizedLabel, isBulleted }: OrderRow): boolean {
  return (
    isBulleted ||
    INSTRUCTION_PATTERN.test(normalizedLabel) ||
    OPTION_PATTERN.test(normalizedLabel) ||
    NOTE_PATTERN.test(label) ||
    /[,·•:|»«] | \/ /.test(label)
  );
}

/** Scores the row's wording from -1 for a modifier to 0.6 for a main dish. Unknown words score 0. */
export function scoreDishWording(row: OrderRow): number {
  if (isModifierText(row)) return -1;
  if (TOPPING_PATTERN.test(row.normalizedLabel)) return -0.6;
  const course = COURSE_PATTERNS.find(([, pattern]) => pattern.test(row.normalizedLabel))?.[0];
  if (course) return course === 'main' ? 0.6 : 0.3;
  return DISH_NOUN_PATTERN.test(row.normalizedLabel) ? 0.6 : 0;
}

/** Returns whether `row` and `nextRow` are entries of one list: set alike, with room left after `row`. */
function startsList(row: OrderRow, nextRow: OrderRow | undefined, rightLimit: number): boolean {
  if (nextRow?.role !== 'content' || nextRow.label === '') return false;
  const firstWordWidth = estimateTextWidth(` ${nextRow.label.split(' ')[0]}`) * row.font.size;
  return (
    measureLinePitch(row, nextRow) <= MAX_TIGHT_PITCH &&
    Math.abs(nextRow.left - row.left) < 0.4 * row.font.size &&
    Math.abs(nextRow.font.size / row.font.size - 1) < 0.04 &&
    rightLimit - getRight(row.frame) - firstWordWidth > 3 * row.font.size
  );
}

function scoreWording(upper: OrderRow, lower: OrderRow): number {
  if (/(?:[&,+/-]|\b(?:with|and|of|in|on|or|the|de|con|al|w)|\([^)]*)$/i.test(upper.label)) return 3;
  if (/^(?:[&(]|(?:and|with|in|of|on|over|de|con) |w\/)/.test(lower.label)) return 0.7;
  let score = /\b(?:crispy|(?:re)?fried|grilled|spicy|roasted|baked|smoked|steamed|fresh|own)$/i.test(
    upper.label,
  )
    ? 1.5
    : 0;
  if (NOTE_PATTERN.test(lower.label)) score -= 1.5;
  if (INSTRUCTION_PATTERN.test(normalizeText(lower.label.replace(/^with |\(.*/gi, '')))) score -= 2;
  if (OPTION_PATTERN.test(normalizeText(lower.label.split(',')[0] ?? ''))) score -= 0.6;
  if (/^(?:small|medium|large|regular|mild)\b|^\d+ ?k?cal/.test(lower.normalizedLabel)) score -= 1;
  if (DISH_ENDING_PATTERN.test(upper.normalizedLabel) && TOPPING_PATTERN.test(lower.normalizedLabel))
    score -= 1.8;
  if (upper.label.endsWith(')')) score -= 1;
  if (/[,·•:] | [-+|*«»¢®] /.test(lower.label) && !upper.label.includes(',')) score -= 1.3;
  if (isSentenceCase(lower.label) && !isSentenceCase(upper.label)) score -= 1.5;
  if (/\p{Ll}/u.test(lower.label) && !/\p{Ll}/u.test(upper.label)) score -= 1.5;
  return score;
}

/**
 * Returns whether `lower` is the next line of the name in `upper`, and not a modifier. A wrapped line has the
 * same font, and its first word would not have fitted on the line above, which ends at `rightLimit`.
 */
export function isWrappedLine(
  upper: OrderRow,
  lower: OrderRow,
  rightLimit: number,
  nextRow?: OrderRow,
): boolean {
  const fontSize = upper.font.size;
  // A bare quantity is still a part of the label, and the gap after it widens the frame.
  const startsWithNumber = !upper.hasLeadingQuantity && /^\d{1,2} /.test(upper.label);
  const indent = measureIndent(upper, lower);
  const isHanging = startsWithNumber && indent > 0.6 && indent < 2.8;
  const isAligned = isHanging || Math.abs(indent) < 0.6 || Math.abs(lower.left - upper.left) < 0.4 * fontSize;
  if (!isAligned || lower.isBulleted || measureLinePitch(upper, lower) > MAX_TIGHT_PITCH) return false;

  const hasEstimatedLeft = isHanging || (upper.hasLeadingQuantity && indent > 0);
  const upperSizeFromWidth = hasEstimatedLeft
    ? (getRight(upper.frame) - lower.frame.left) /
      estimateTextWidth(isHanging ? upper.label.replace(/^\d+ /, '') : upper.label)
    : upper.font.sizeFromWidth;
  const firstWordWidth = estimateTextWidth(` ${lower.label.split(' ')[0]}`) * upperSizeFromWidth;
  const unusedWidth = (rightLimit - getRight(upper.frame) - firstWordWidth) / fontSize;
  const fitScore = clampValue(1.6 - 0.3 * unusedWidth, -4, 1);
  // A short word says less about its font, so its size counts for less.
  const isShort = lower.label.length < 8;
  const widthWeight = isShort ? 0.5 : 0.7;
  const sizeRatio =
    (lower.font.sizeFromWidth / upperSizeFromWidth) ** widthWeight *
    (lower.font.sizeFromHeight / upper.font.sizeFromHeight) ** (1 - widthWeight);
  const sizeScore =
    sizeRatio > 1.25 ? -3 : clampValue(isShort ? 20 * (sizeRatio - 0.93) : 30 * (sizeRatio - 0.95), -3, 1);
  // Where the modifiers have the name's size, an equal size is no evidence.
  const fontScore = startsList(lower, nextRow, rightLimit) ? Math.min(sizeScore, -0.5) : sizeScore;
  return fitScore + fontScore + scoreWording(upper, lower) > 0.3;
}
