/** Every monetary calculation uses integer cents. Dollars appear only in JSON and storage fields. */

export const toCents = (dollars: number): number => Math.round(dollars * 100);

export const toDollars = (cents: number): number => Math.round(cents) / 100;

export const sumCents = (amountsCents: readonly number[]): number =>
  amountsCents.reduce((totalCents, amountCents) => totalCents + amountCents, 0);

/** Returns `cents × numerator / denominator`, rounded once, after the multiplication. */
export const scaleCents = (cents: number, numerator: number, denominator = 1): number =>
  Math.round((cents * numerator) / denominator);

export const roundUpToDollar = (cents: number): number => Math.ceil(cents / 100) * 100;

/** Formats 123456 as "1,234.56". */
export function formatDecimalAmount(cents: number): string {
  return (cents / 100).toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',');
}

/** Formats 123456 as "$1,234.56". */
export function formatMoney(cents: number, currencySymbol = '$'): string {
  return `${cents < 0 ? '−' : ''}${currencySymbol}${formatDecimalAmount(Math.abs(cents))}`;
}

/** Like `formatMoney`, without ".00" on a whole number of dollars. */
export const formatMoneyCompact = (cents: number): string => formatMoney(cents).replace(/\.00$/, '');

/** Like `formatMoney`, with zero as "$0". */
export const formatSavings = (cents: number): string =>
  cents === 0 ? formatMoneyCompact(0) : formatMoney(cents);

const TYPED_AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^(\d{1,3}(?:[, ]\d{3})+)(?:\.(\d{0,2}))?$/,
  /^(\d{1,3}(?:[. ]\d{3})+),(\d{1,2})$/,
];

/** Parses "24.1", "$24.10", " 24,10 " or "1,024.10" to cents. Returns null for any other text. */
export function parseTypedAmountCents(text: string): number | null {
  const numericText = text
    .normalize('NFKC')
    .trim()
    .replace(/^(?:us\$|usd|\$)|(?:usd|dollars?|\$)$/gi, '')
    .trim();
  if (!/\d/.test(numericText)) return null;
  for (const pattern of TYPED_AMOUNT_PATTERNS) {
    const [isMatch, integerPart = '', fractionPart = ''] = pattern.exec(numericText) ?? [];
    if (isMatch) return Number(integerPart.replace(/\D/g, '')) * 100 + Number(fractionPart.padEnd(2, '0'));
  }
  return null;
}
