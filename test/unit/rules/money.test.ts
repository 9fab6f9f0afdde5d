import * as fc from 'fast-check';
import { dishNameSchema, requiredPriceSchema, typedPriceSchema, zipSchema } from '@/domain/inputRules';
import { formatMoney, formatSavings, parseTypedAmountCents, toCents, toDollars } from '@/domain/money';

test.each([
  ['24.1', 24_10],
  ['$24.10', 24_10],
  [' 24,10 ', 24_10],
  ['1,024.10', 1024_10],
  ['1.024,10', 1024_10],
  ['1 024.10', 1024_10],
  ['1,024', 1024_00],
  ['$ 24', 24_00],
  ['24.', 24_00],
  ['.5', 50],
  ['24.10$', 24_10],
  ['24.10 USD', 24_10],
  ['２４．１０', 24_10],
  ['\u200e24.10\u00a0', 24_10],
  ['2000', 2000_00],
  ['', null],
  ['  ', null],
])('typedPriceSchema parses %j to %p', (text, expectedCents) => {
  expect(typedPriceSchema.parse(text)).toBe(expectedCents);
});

test.each([
  ['abc', 'invalid'],
  ['-5', 'invalid'],
  ['1.234', 'invalid'],
  ['1e3', 'invalid'],
  ['£12', 'invalid'],
  ['24 10', 'invalid'],
  ['$', 'invalid'],
  ['', 'invalid'],
  ['0.00', 'zero'],
  ['2000.01', 'tooLarge'],
  ['9'.repeat(400), 'tooLarge'],
])('requiredPriceSchema rejects %j as %s', (text, expectedError) => {
  expect(requiredPriceSchema.safeParse(text).error.issues.map(({ message }) => message)).toEqual([
    expectedError,
  ]);
});

test('cents survive conversion to dollars and to formatted text', () => {
  fc.assert(
    fc.property(fc.nat(1e9), (cents) => {
      expect(toCents(toDollars(cents))).toBe(cents);
      expect(parseTypedAmountCents(formatMoney(cents))).toBe(cents);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('formatSavings groups thousands and shortens only zero', () => {
  expect([0, 8_00, 12345_67].map(formatSavings)).toEqual(['$0', '$8.00', '$12,345.67']);
});

test.each(['02134', ' 02134 ', '02134-1234', '02134 1234', '021341234', '０２１３４'])(
  'zipSchema parses %j to 02134',
  (text) => {
    expect(zipSchema.parse(text)).toBe('02134');
  },
);

test.each(['', '2134', '021345', 'SW1A 1AA', 2134])('zipSchema rejects %j', (value) => {
  expect(zipSchema.safeParse(value).success).toBe(false);
});

test('dishNameSchema normalizes whitespace and accents before it checks the length', () => {
  expect(dishNameSchema.parse('\u200b Jalapen\u0303o\n\tPoppers ')).toBe('Jalapeño Poppers');
  expect(
    [' a ', 'ab', 'x'.repeat(80), 'x'.repeat(81)].map((text) => dishNameSchema.safeParse(text).success),
  ).toEqual([false, true, true, false]);
});
