import { parseOrderText } from '@/domain/order/parseOrder';
import { summarizeItems } from './screenFixtures';

test.each([
  ['the total on the next line', 'Pad Thai $18.40\nTotal\n$24.10'],
  ['every price on the next line', '1\nPad Thai\n$18.40\nTotal\n$24.10'],
  ['all labels before all amounts', 'Pad Thai\nSubtotal\nTax\nTotal\n$18.40\n$18.40\n$5.70\n$24.10'],
  ['the total first', 'Total\t$24.10\nYou saved $3.00 with your membership\n\nPad Thai\t$18.40\nTax\t$5.70'],
  ['one line', 'Pad Thai $18.40, Total $24.10'],
  ['remarks after the amounts', 'Pad Thai $18.40 (no peanuts)\nTotal $24.10 incl. tax'],
  ['dash separators', '- Pad Thai - $18.40\nTotal - $24.10'],
  ['dot leaders and no symbols', 'Pad Thai ........ 18.40\nTOTAL ........... 24.10'],
  ['a BOM, CRLF and no-break spaces', '\ufeffPad\u00a0Thai\u00a0$18.40\r\n\r\nTotal: $ 24.10\r\n'],
  ['full-width digits', 'Pad Thai ＄１８.４０\nTotal USD 24.10'],
  [
    'charges without a subtotal',
    'Pad Thai $18.40\nDelivery $1.00\nTax $1.70\nTip $3.00\nTotal $24.10\nApple Pay $24.10',
  ],
  [
    'a tip after the first total',
    'Pad Thai $18.40\nTotal $20.10\nTip $4.00\nTotal charged $24.10\nTotal savings $2.00',
  ],
  ['an unknown label for the total', 'Pad Thai $18.40\nSubtotal $18.40\nTax $5.70\nAll in $24.10'],
  ['a caption under the total', 'Pad Thai $18.40\nTotal\nIncludes all taxes\n$24.10'],
  ['calories after the price', 'Pad Thai\n$18.40 • 870 Cal.\nTotal $24.10'],
  ['the subtotal above the items', 'Subtotal: $18.40\nPad Thai $18.40\nTotal $24.10'],
  [
    'a gift card after the total',
    'Pad Thai $18.40\nSubtotal $18.40\nTax $5.70\nTotal $24.10\nGift card -$10.00\nVisa $14.10',
  ],
  ['a suggested tip', 'Pad Thai $18.40\nTotal $24.10\nTotal with 20% tip $27.78'],
  ['the price under its own label', 'Pad Thai\nPrice: $18.40\n$24.10 total'],
  ['a paid balance', 'Pad Thai $18.40\nTotal $24.10\nBalance due $0.00'],
  ['$ read as S', 'Pad Thai S18.40\nTotal S24.10'],
  ['$ read as 5', 'Pad Thai 518.40\nSubtotal $18.40\nTax $5.70\nTotal 524.10'],
  ['lost decimal points', 'Pad Thai $1840\nSubtotal $18.40\nTax $5.70\nTotal $2410'],
  ['O for 0 and misspelled labels', 'Pad Thai $18.4O\nSubtota1 $18.40\nServlce Fee @ $5.70\nTotaI $24.1O'],
  ['a misread digit in the total', 'Pad Thai $18.40\nSubtotal $18.40\nTax $5.70\nTotal $24.70\nVisa $24.10'],
])('parseOrderText reads Pad Thai and its total with %s', (_description, text) => {
  const order = parseOrderText(text);
  expect([summarizeItems(order), order.totalCents]).toEqual([[[1, 'Pad Thai', 1840]], 2410]);
});

test.each([
  'Tri Tip',
  'Steak Tips',
  'Coffee',
  'Total Eclipse Burger',
  'Chicken 65',
  '7 Layer Burrito',
  '10 pc Wings',
  'Build Your Own Pizza',
  'Extra Large Pizza',
  'The Special',
  'Drink',
  'Maria',
  'Cash Cow Burger',
  'Hello Dolly',
  'Pick 2 Combo',
  '24 Oz Dr Pepper',
  '4x4 Burger',
  '#2 Half Chicken',
  'B.L.T.',
  'Order of Toast',
  'Egg Roll (1)',
  'Pollo Agridulce',
])('parseOrderText keeps %j as a dish', (name) => {
  const order = parseOrderText(`Tip Top Diner\n${name} $12.00\nSubtotal $12.00\nTip $2.00\nTotal $14.00`);
  expect([order.restaurant, summarizeItems(order)]).toEqual(['Tip Top Diner', [[1, name, 1200]]]);
});

test.each([
  '2 Gyro',
  '2x Gyro',
  '2 × Gyro',
  '(2) Gyro',
  'Gyro x2',
  'Gyro Qty: 2',
  '2\nGyro',
  'Gyro\t2\t',
  'Gyro 2 @ $9.00',
])('parseOrderText reads the quantity in %j', (text) =>
  expect(summarizeItems(parseOrderText(`${text} $18.00`))).toEqual([[2, 'Gyro', 1800]]),
);

test.each([
  'Your order from Golden Wok is confirmed',
  "Here's your receipt for Golden Wok.",
  'Thank you for ordering with Golden Wok, Bronwyn!',
  'Final receipt for Sam from Golden Wok',
  'Golden Wok is preparing your order',
  'Restaurant: Golden Wok',
  'Your Golden Wok order',
  'Golden Wok Order #4412',
  'Verizon\nSecure Checkout\nGolden Wok',
  'Your order from Golden Wok should arrive by 7:10 pm.',
  'Pickup from\nGolden Wok',
  'Golden Wok · Dec 3, 2026',
  '9:41\nOrder details\nGolden Wok\nDecember 3, 2026',
])('parseOrderText finds the restaurant in %j', (header) => {
  expect(parseOrderText(`${header}\nEgg Roll $3.00\nTotal $4.00`).restaurant).toBe('Golden Wok');
});

test.each([
  ['adds a modifier that the subtotal counts separately', '$14.00', 1400],
  ['does not add a modifier that the price includes', '$12.00', 1200],
])('parseOrderText %s', (_description, subtotal, expectedCents) => {
  const order = parseOrderText(`Burger $12.00\n  Bacon $2.00\nSubtotal ${subtotal}`);
  expect(summarizeItems(order)).toEqual([[1, 'Burger', expectedCents, 'Bacon']]);
});

test('parseOrderText multiplies a unit price only when the subtotal requires it', () => {
  expect(parseOrderText('3x Taco $4.00\nSubtotal $12.00').items[0].lineTotalCents).toBe(1200);
  expect(parseOrderText('3x Taco $4.00').items[0].lineTotalCents).toBe(400);
});

test('parseOrderText marks repairs that the arithmetic does not confirm', () => {
  const order = parseOrderText('Pad Thai $1840\nSoup $5.00\nTax $1.00\nTotal $3010');
  expect(order.items.map((item) => item.isUncertain)).toEqual([true, false]);
  expect(order).toMatchObject({ totalCents: 3010, uncertainFields: ['total'] });
});

test('parseOrderText does not calculate a total that is not printed', () => {
  const order = parseOrderText('Pad Thai $18.40\nSubtotal $18.40\nTax $1.50\nGo to checkout $18.40\nTotal');
  expect(order).toMatchObject({ restaurant: null, subtotalCents: 1840, totalCents: null });
});

test.each([
  ['£12.50', 'GBP', 1250],
  ['12,50 €', 'EUR', 1250],
  ['₹249', 'INR', 24900],
  ['CA$1,024.10', 'USD', 102410],
  ['$120', 'USD', 12000],
])('parseOrderText reads %s', (amount, currency, totalCents) => {
  expect(parseOrderText(`Curry ${amount}\nTotal ${amount}`)).toMatchObject({ currency, totalCents });
});

test.each([
  ['The shop confirmed your order', null],
  ['The Noodle Shop confirmed your order', 'The Noodle Shop'],
])('parseOrderText reads %j as restaurant %p', (heading, expectedRestaurant) => {
  expect(parseOrderText(`${heading}\nPad Thai $18.40\nTotal $24.10`).restaurant).toBe(expectedRestaurant);
});
