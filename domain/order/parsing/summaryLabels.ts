import { distance } from 'fastest-levenshtein';
import { normalizeText } from '../../text';
import { CHARGE_PATTERN, CHARGE_WORDS, SUBTOTAL_PATTERN, TOTAL_PATTERNS } from '../vocabulary/summary';

const CORRECTABLE_WORDS = ['subtotal', 'total', 'delivery', 'service', 'estimated', 'discount', 'promotion'];

function correctSpelling(word: string): string {
  const letters = word.replace(/0/g, 'o').replace(/1/g, 'l').replace(/5/g, 's');
  if (letters.length < 4 || CHARGE_WORDS.has(letters)) return letters;
  const isNear = (candidate: string) =>
    Math.abs(candidate.length - letters.length) <= 1 &&
    distance(candidate, letters) <= (candidate.length > 7 ? 2 : 1);
  return CORRECTABLE_WORDS.find(isNear) ?? letters;
}

/** Reduces "Subtota1 (3 items) ⓘ" to "subtotal": no notes, numbers, icon debris or misspellings. */
function normalizeSummaryLabel(label: string): string {
  return normalizeText(label.replace(/\([^)]*\)?|(?:for )?\d+ ?items?\b/gi, ' '))
    .split(' ')
    .filter((word) => /[a-z].*[a-z]/.test(word) && !/^(?:km|kms|mi|[oi]{2})$/.test(word))
    .map(correctSpelling)
    .join(' ');
}

/** Returns the label's index in `TOTAL_PATTERNS`, where lower is surer, or -1 when it names no total. */
export function rankTotalLabel(label: string): number {
  const normalizedLabel = normalizeSummaryLabel(label);
  return TOTAL_PATTERNS.findIndex((pattern) => pattern.test(normalizedLabel));
}

export function classifySummaryLabel(label: string): 'subtotal' | 'total' | 'charge' | null {
  const normalizedLabel = normalizeSummaryLabel(label);
  // A suggested tip's total was not charged.
  if (/\d ?% (?:tip|gratuity)/i.test(label)) return 'charge';
  if (SUBTOTAL_PATTERN.test(normalizedLabel)) return 'subtotal';
  if (TOTAL_PATTERNS.some((pattern) => pattern.test(normalizedLabel))) return 'total';
  const isCharge =
    CHARGE_PATTERN.test(normalizedLabel) ||
    normalizedLabel.split(' ').every((word) => CHARGE_WORDS.has(word));
  return isCharge ? 'charge' : null;
}
