import * as fc from 'fast-check';
import { parseOrder, parseOrderText } from '@/domain/order/parseOrder';
import { CART_LINES, RECEIPT_LINES } from './screenFixtures';

const RUN_OPTIONS = { seed: 3, numRuns: 150 };
const createRange = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);

describe.each([
  ['receipt', RECEIPT_LINES],
  ['cart', CART_LINES],
])('the parsed %s', (_name, lines) => {
  const expectSameOrder = (variants) =>
    fc.assert(
      fc.property(variants, (variant) => {
        expect(parseOrder(variant)).toEqual(parseOrder(lines));
      }),
      RUN_OPTIONS,
    );

  test('does not depend on line order', () => {
    expectSameOrder(fc.shuffledSubarray(lines, { minLength: lines.length }));
  });

  test('does not depend on scale or offset', () => {
    expectSameOrder(
      fc.tuple(createRange(0.25, 8), createRange(-500, 5000)).map(([scale, offset]) =>
        lines.map(({ text, frame: { left, top, width, height } }) => ({
          text,
          frame: {
            left: left * scale + offset,
            top: top * scale + offset,
            width: width * scale,
            height: height * scale,
          },
        })),
      ),
    );
  });

  test('does not depend on jitter of up to 1 point', () => {
    const offsets = fc.array(createRange(-1, 1), {
      minLength: 4 * lines.length,
      maxLength: 4 * lines.length,
    });
    expectSameOrder(
      offsets.map((values) =>
        lines.map(({ text, frame }, lineIndex) => ({
          text,
          frame: Object.fromEntries(
            Object.entries(frame).map(([key, value], index) => [key, value + values[4 * lineIndex + index]]),
          ),
        })),
      ),
    );
  });
});

const tokens = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 8 }),
  fc.constantFrom(
    'Total',
    'Subtotal',
    'Tax',
    'Pad Thai',
    '$18.40',
    '-$5',
    '$',
    '2x',
    '1',
    '(',
    'order from',
    'Free',
    '\n',
    '\n',
    '\t',
  ),
);
const texts = fc.array(tokens, { maxLength: 40, size: 'max' }).map((parts) => parts.join(' '));

function expectWellFormed({ items, subtotalCents, totalCents }) {
  const amounts = [subtotalCents, totalCents, ...items.map((item) => item.lineTotalCents)];
  expect(amounts.filter((cents) => cents !== null && !(Number.isSafeInteger(cents) && cents >= 0))).toEqual(
    [],
  );
  expect(items.filter((item) => item.name.trim() === '' || !(item.quantity >= 1))).toEqual([]);
}

test('parseOrderText returns a well-formed order for arbitrary text', () => {
  fc.assert(
    fc.property(texts, (text) => expectWellFormed(parseOrderText(text))),
    { ...RUN_OPTIONS, numRuns: 1000 },
  );
});

test('parseOrder returns a well-formed order for arbitrary lines and frames', () => {
  const coordinates = fc.oneof({ arbitrary: createRange(0, 300), weight: 12 }, fc.double());
  const frames = fc.record({ left: coordinates, top: coordinates, width: coordinates, height: coordinates });
  const lines = fc.array(fc.record({ text: tokens, frame: frames }), { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(lines, (value) => expectWellFormed(parseOrder(value))),
    { ...RUN_OPTIONS, numRuns: 500 },
  );
});
