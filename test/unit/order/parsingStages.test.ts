import { findTrailingAmount } from '@/domain/order/parsing/amounts';
import { estimateFontMetrics, tightenFrames } from '@/domain/order/parsing/fontMetrics';
import { selectItemSection } from '@/domain/order/parsing/itemSection';
import { isWrappedLine } from '@/domain/order/parsing/lineWrapping';
import { findReadingsWithSum } from '@/domain/order/parsing/readingSearch';
import { groupLinesIntoRows } from '@/domain/order/parsing/rowGrouping';
import { parseRow } from '@/domain/order/parsing/rowParsing';
import { assignRowRoles } from '@/domain/order/parsing/rowRoles';
import { extractSummary } from '@/domain/order/parsing/summary';
import { classifySummaryLabel } from '@/domain/order/parsing/summaryLabels';
import { repairGlyphs } from '@/domain/order/parsing/textRepair';
import { CART_LINES, createLines, RECEIPT_LINES } from './screenFixtures';

const FORMAT = { hasSymbol: true, hasDecimals: true };
const buildRows = (lines) =>
  assignRowRoles(groupLinesIntoRows(tightenFrames(lines)).map((row) => parseRow(row, FORMAT)));

test('tightenFrames recovers the font size from padded frames', () => {
  const line = tightenFrames(RECEIPT_LINES).find(({ text }) => text === 'Pad Thai');
  expect(estimateFontMetrics(line).sizeFromHeight).toBeCloseTo(16);
});

test('groupLinesIntoRows pairs a column of labels with an offset column of amounts', () => {
  const lines = createLines(
    [33, ['$2.00', -370]],
    [-3, ['$1.00', -370]],
    [0, ['Tax', 20]],
    [30, ['Tip', 20]],
  );
  expect(groupLinesIntoRows(lines).map((row) => row.map((line) => line.text))).toEqual([
    ['Tax', '$1.00'],
    ['Tip', '$2.00'],
  ]);
});

test.each([
  ['Tax $1.50', 150, ''],
  ['Promo -$5.00', 500, '-'],
  ['Bacon (+ $2.00)', 200, '+'],
  ['$l8.4O', 1840, ''],
  ['1.024,10 €', 102410, ''],
])('findTrailingAmount reads %j', (text, expectedCents, expectedSign) => {
  const { readings, sign } = findTrailingAmount(text, FORMAT).amount;
  expect([readings[0], sign]).toEqual([expectedCents, expectedSign]);
});

test.each(['Chicken 65', '7:58', 'Rated 4.8', 'Tax 8.25%', 'Powder (12.69 oz)', '12.03.2026'])(
  'findTrailingAmount finds no amount in %j',
  (text) => expect(findTrailingAmount(text, FORMAT)).toBeNull(),
);

test('parseRow separates quantity, label and price from debris and buttons', () => {
  const lines = createLines([0, ['@e', 0], ['2x', 60], ['Gyro', 100], ['Edit', 240], ['$18.00', -370]]);
  const { label, quantity, price } = parseRow(lines, FORMAT);
  expect([label, quantity, price.readings[0]]).toEqual(['Gyro', 2, 1800]);
});

test.each([
  ['Subtotal (3 items)', 'subtotal'],
  ['Food & Bev Total', 'subtotal'],
  ['Bag Total', 'subtotal'],
  ['Final total charged', 'total'],
  ['Total · 3 items', 'total'],
  ['TO PAY', 'total'],
  ['Total tax', 'charge'],
  ['Expanded Range Fee', 'charge'],
  ['Rib Tips', null],
])('classifySummaryLabel classifies %j as %s', (label, expectedRole) => {
  expect(classifySummaryLabel(label)).toBe(expectedRole);
});

test('assignRowRoles classifies every row of a receipt', () => {
  expect(
    buildRows(RECEIPT_LINES)
      .map((row) => row.role)
      .join(' '),
  ).toBe(
    `${'interface '.repeat(3)}content interface ${'content '.repeat(5)}subtotal ${'charge '.repeat(4)}total payment`,
  );
});

test('extractSummary sums the charges with the charged fee and a negative discount', () => {
  expect(extractSummary(buildRows(RECEIPT_LINES))).toMatchObject({
    chargesCents: 1252,
    repeatedTotalsCents: [5292],
  });
});

test('selectItemSection ends at an upsell heading', () => {
  expect(selectItemSection(buildRows(CART_LINES)).at(-1).label).toBe('Complement your cart');
});

test.each([
  ['Hyderabadi Goat Dum Biryani', 'Family Pack', 16, true],
  ['Hyderabadi Goat Dum Biryani', 'Mint Chutney', 13, false],
  ['Hyderabadi Goat Dum Biryani', 'No onions', 16, false],
  ['Dosa', 'Mint Chutney', 16, false],
])('isWrappedLine for %j above %j at size %d is %s', (upperText, lowerText, fontSize, expected) => {
  const [upper, lower] = buildRows(createLines([0, [upperText, 20]], [21, [lowerText, 20, fontSize]]));
  expect(isWrappedLine(upper, lower, 280)).toBe(expected);
});

test('findReadingsWithSum chooses the readings that reach the target, or null', () => {
  expect(
    findReadingsWithSum(
      [
        [149, 1149],
        [500, 50000],
      ],
      1649,
    ),
  ).toEqual([1149, 500]);
  expect(findReadingsWithSum([[149, 1149], [500]], 1000)).toBeNull();
});

test.each([
  ['120z Smoothie', '12oz Smoothie'],
  ['TO1 Coconut lce', 'T01 Coconut Ice'],
  ['Poke Bow!', 'Poke Bowl'],
  ['Al Pastor Tacos', 'Al Pastor Tacos'],
])('repairGlyphs turns %j into %j', (text, expectedText) => expect(repairGlyphs(text)).toBe(expectedText));
