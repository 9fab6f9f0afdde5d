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

export type PriceError = 'invalid' | 'zero' | 'tooLarge';

const createPriceError = (error: PriceError) => ({ error, abort: true });

/** An optional price field. It outputs cents, or null for blank text. Each issue's message is a `PriceError`. */
export const typedPriceSchema = z
  .string()
  .overwrite(removeInvisibleCharacters)
  .refine((text) => text === '' || parseTypedAmountCents(text) !== null, createPriceError('invalid'))
  .transform(parseTypedAmountCents)
  .refine((cents) => cents !== 0, createPriceError('zero'))
  .refine((cents) => cents === null || cents <= MAX_PRICE_CENTS, createPriceError('tooLarge'));

export const requiredPriceSchema = typedPriceSchema.pipe(z.number(createPriceError('invalid')));
