import { normalizeText } from '../../text';
import { COURSE_PATTERNS, PROTEIN_PATTERN, RESTAURANT_WORD_PATTERN } from '../vocabulary/food';
import { ADDRESS_PATTERN, CONTACT_DETAIL_PATTERN, GIVEN_NAMES } from '../vocabulary/personal';

/** Returns whether `text` holds an address, phone number, email address or card number. */
export function hasContactDetail(text: string): boolean {
  if (CONTACT_DETAIL_PATTERN.test(text)) return true;
  return (
    /\d/.test(text) && text.split(/[,·•|()]| - /).some((part) => ADDRESS_PATTERN.test(normalizeText(part)))
  );
}

/** Returns whether `text` reads as "Maria", "Maria Lopez" or "Kwame B.", and not as "Maria's" or "Maria Pizza". */
export function isPersonName(text: string): boolean {
  if (!/^\p{L}+(?: (?:\p{L}')?[\p{L}-]+\.?){0,2}$/u.test(text)) return false;
  const name = normalizeText(text);
  if (!GIVEN_NAMES.has(name.split(' ')[0] ?? '') && !/^\p{L}+ \p{Lu}\.$/u.test(text)) return false;
  const foodPatterns = [
    RESTAURANT_WORD_PATTERN,
    PROTEIN_PATTERN,
    ...COURSE_PATTERNS.map(([, pattern]) => pattern),
  ];
  return !foodPatterns.some((pattern) => pattern.test(name));
}
