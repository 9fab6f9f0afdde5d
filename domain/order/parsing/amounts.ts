import { parseTypedAmountCents } from '../../money';
import type { Currency, TextLine } from '../types';

export interface Amount {
  /** Possible values in cents, without sign, most likely first. */
  readings: [number, ...number[]];
  sign: '' | '+' | '-';
  isParenthesized: boolean;
  /** True when the first reading differs from the recognized characters. */
  isRepaired: boolean;
}

/** How most amounts on a screen are printed. An amount that deviates was probably misread. */
export interface AmountFormat {
  hasSymbol: boolean;
  hasDecimals: boolean;
}

const SYMBOL = String.raw`(?:US|CA|AU|NZ|[AC])?\$|[£€₹]|(?:USD|CAD|AUD|GBP|EUR|INR)(?: ?\$)?|Rs\.?`;
const MISREAD_SYMBOL = '[Ss§¥%&]';
const DIGIT = String.raw`[\dOoIlSB]`;
const TRAILING_AMOUNT_PATTERN = new RegExp(
  String.raw`(^|[ :]|[a-z)](?=[$£€₹]))(\()?([-+] ?)?(?:(${SYMBOL}) ?|(${MISREAD_SYMBOL}))?(-)?` +
    String.raw`(\d{1,3}(?:[,.]\d{3})+(?:[.,]\d\d)?|${DIGIT}{1,6}(?: ?[.,] ?${DIGIT}{1,2})?|\.\d\d)` +
    String.raw`( ?(?:[$£€]|USD|CAD|AUD|GBP|EUR))?(-)?\)?[.*]?(?: [^\w\s%]{1,2}| [vVTF])?$`,
);
const DIGIT_REPAIRS: Record<string, string> = { O: '0', o: '0', I: '1', l: '1', S: '5', B: '8' };

function listReadings(digits: string, symbol: string | undefined, format: AmountFormat): number[] {
  const readings = [parseTypedAmountCents(digits)];
  const addReading = (text: string, isLikelier: boolean) =>
    readings[isLikelier ? 'unshift' : 'push'](parseTypedAmountCents(text));
  // A lost decimal point: "$939".
  if (/^\d{3,}$/.test(digits)) addReading(digits.replace(/\d\d$/, '.$&'), format.hasDecimals);
  // A currency symbol read as a digit: "518.40".
  if (!symbol && /^[235789]\d/.test(digits)) addReading(digits.slice(1), format.hasSymbol);
  // A dollar sign read twice: "$8121.53". A real amount of that size has a thousands separator.
  if (symbol === '$' && /^[58]\d+\./.test(digits)) addReading(digits.slice(1), /^\d{4}/.test(digits));
  // Two narrow ones read as one: "$1.49" for "$11.49".
  if (digits.includes('1')) addReading(digits.replace(/1(?=\.|$)/, '11'), false);
  return readings.filter((cents) => cents !== null);
}

/** Returns the amount at the end of `text` and the index at which it starts, or null. */
export function findTrailingAmount(
  text: string,
  format: AmountFormat,
): { amount: Amount; startIndex: number } | null {
  const match = /\d/.test(text) ? TRAILING_AMOUNT_PATTERN.exec(text) : null;
  if (!match) return null;
  const [
    ,
    prefix = '',
    parenthesis,
    sign = '',
    symbol,
    misreadSymbol,
    innerMinus,
    number = '',
    suffix,
    lastMinus,
  ] = match;
  const digits = number.replace(/ /g, '').replace(/[a-z]/gi, (letter) => DIGIT_REPAIRS[letter] ?? letter);
  const hasSymbol = Boolean(symbol ?? suffix);
  if (!/\d/.test(number) || !(hasSymbol || /\d[.,]\d\d$/.test(digits))) return null;
  if (!hasSymbol && number.includes(' ')) return null;

  const [cents, ...otherReadings] = listReadings(digits, symbol ?? suffix ?? misreadSymbol, format);
  if (cents === undefined) return null;
  // In "Pad Thai - $18.40" the dash is a separator.
  const isSeparator = sign === '- ' && match.index > 0;
  const isNegative = Boolean(innerMinus ?? lastMinus) || (sign.startsWith('-') && !isSeparator);
  return {
    startIndex: match.index + prefix.length,
    amount: {
      readings: [cents, ...otherReadings],
      sign: isNegative ? '-' : sign.startsWith('+') ? '+' : '',
      isParenthesized: Boolean(parenthesis),
      isRepaired:
        cents !== parseTypedAmountCents(number.replace(/ /g, '')) ||
        (format.hasDecimals && /\.\d$/.test(digits)),
    },
  };
}

const countLines = (lines: readonly TextLine[], pattern: RegExp) =>
  lines.filter((line) => pattern.test(line.text)).length;

export function detectAmountFormat(lines: readonly TextLine[]): AmountFormat {
  const decimalCount = countLines(lines, /\d[.,]\d\d$/);
  const bareCount = decimalCount - countLines(lines, /[$£€₹] ?[\d,]+[.,]\d\d$/);
  return {
    // Some screens print the symbol in the summary only.
    hasSymbol: bareCount < Math.min(decimalCount / 2, Math.max(3, decimalCount / 4)),
    hasDecimals:
      decimalCount >= Math.max(1, countLines(lines, /[$£€] ?\d+$/)) && countLines(lines, /₹|\bRs\b/) === 0,
  };
}

const CURRENCY_PATTERNS: readonly (readonly [Currency, RegExp])[] = [
  ['USD', /\$ ?\d|\bUSD\b/],
  ['GBP', /£ ?\d|\bGBP\b/],
  ['EUR', /€ ?\d|\d ?€|\bEUR\b/],
  ['INR', /(?:₹|\bRs\.?) ?\d|\bINR\b/],
];

/** Returns the currency of most amounts. Every dollar sign counts as USD. */
export function detectCurrency(lines: readonly TextLine[]): Currency {
  const counts = CURRENCY_PATTERNS.map(([, pattern]) => countLines(lines, pattern));
  return CURRENCY_PATTERNS[counts.indexOf(Math.max(...counts))]?.[0] ?? 'USD';
}
