import { z } from 'zod';
import { parseTypedAmountCents } from './money';
import { collapseWhitespace } from './text';

/** Rules for typed input, shared by the app's forms and the server's request validation. */

export const MIN_DISH_NAME_LENGTH = 2;
export const MAX_DISH_NAME_LENGTH = 80;
export const PRICE_CONFIRMATION_THRESHOLD_CENTS = 200_00;
export const MAX_PRICE_CENTS = 2000_00;

const removeInvisibleCharacters = (text: string) =>
  collapseWhitespace(text.replace(/\p{Cf}/gu, '').replace(/\p{Cc}/gu, ' '));

export const dishNameSchema = z
  .string({
    error: `dishName must be a string of ${MIN_DISH_NAME_LENGTH} to ${MAX_DISH_NAME_LENGTH} characters`,
  })
  .overwrite((text) => removeInvisibleCharacters(text.normalize('NFC')))
  .min(MIN_DISH_NAME_LENGTH)
  .max(MAX_DISH_NAME_LENGTH);

/** Accepts ZIP or ZIP+4 and outputs the five-digit code. */
export const zipSchema = z
  .string({ error: 'zip must be a string of 5 digits, optionally followed by the 4 digits of ZIP+4' })
  .overwrite((text) =>
    removeInvisibleCharacters(text.normalize('NFKC')).replace(/^(\d{5}) ?[-–—]? ?\d{4}$/, '$1'),
  )
  .regex(/^\d{5}$/);

export type TypedPrice =
  { cents: number | null; error: null } | { cents: null; error: 'invalid' | 'zero' | 'tooLarge' };

/** Parses an optional price field. Blank text is valid and gives `cents: null`. */
export function parseTypedPrice(text: string): TypedPrice {
  const visibleText = removeInvisibleCharacters(text);
  if (visibleText === '') return { cents: null, error: null };
  const cents = parseTypedAmountCents(visibleText);
  if (cents === null) return { cents: null, error: 'invalid' };
  if (cents === 0) return { cents: null, error: 'zero' };
  return cents > MAX_PRICE_CENTS ? { cents: null, error: 'tooLarge' } : { cents, error: null };
}
