import { parseOrder, parseOrderText } from '@/domain/order/parseOrder';
import { createLines, createPricedRow, summarizeItems } from './screenFixtures';

const parseRows = (...rows: Parameters<typeof createLines>) => parseOrder(createLines(...rows));
const parseItems = (...rows: Parameters<typeof createLines>) => summarizeItems(parseRows(...rows));

describe('the position of a price', () => {
  test.each(['ou 1 +', '1 wv', 'Qty: Tv', 'Qty: 1v'])(
    'the misread control %j beside it is no name',
    (control) => {
      expect(parseItems([100, ['Larb', 20]], [130, [control, 20], ['$12.00', -370]])).toEqual([
        [1, 'Larb', 1200],
      ]);
    },
  );

  test('a badge after it is no name', () => {
    expect(parseItems([100, ['Larb', 20]], [122, ['$12.00 Popular', 20]])).toEqual([[1, 'Larb', 1200]]);
  });

  test('it can be a thumbnail height below its name', () => {
    expect(parseItems([100, ['Larb', 20]], [188, ['$12.00', -370]])).toEqual([[1, 'Larb', 1200]]);
  });

  test('it can be raised above its name', () => {
    expect(parseItems([91, ['$24.00', -370]], [102, ['Larb', 80]], [114, ['Qty 2', -370, 13]])).toEqual([
      [2, 'Larb', 2400],
    ]);
  });

  test('it can be beside a modifier, below a unit price', () => {
    expect(
      parseItems(
        [100, ['Larb', 80], ['- 2 +', -370]],
        [120, ['$12.00 each', 80, 13]],
        [138, ['Thai Hot', 80, 13], ['$24.00', -370]],
      ),
    ).toEqual([[2, 'Larb', 2400, 'Thai Hot']]);
  });

  test('a new price beside a modifier replaces the old price above it', () => {
    expect(
      parseItems([100, ['1× Larb', 20], ['$15.00', -370, 13]], [121, ['Thai Hot', 40, 13], ['$12.00', -370]]),
    ).toEqual([[1, 'Larb', 1200, 'Thai Hot']]);
  });

  test('a tall stepper row does not separate a name from it', () => {
    expect(
      parseItems(
        [100, ['The Usual', 20], ['- 2 +', -370]],
        [134, ['Poached Soft', 20, 13]],
        [160, ['$24.00', 20, 14]],
      ),
    ).toEqual([[2, 'The Usual', 2400, 'Poached Soft']]);
  });
});

describe('modifiers', () => {
  test.each(['For Thandiwe', 'Made for Sam', 'Jordan Ellis', 'Choose your protein'])(
    'continue after %j',
    (caption) => {
      expect(summarizeItems(parseOrderText(`1× Pad Thai $18.40\n${caption}\nTofu\nTotal $24.10`))).toEqual([
        [1, 'Pad Thai', 1840, 'Tofu'],
      ]);
    },
  );

  test.each([[['Lettuce']], [['Dutch Crunch', 'Toasted']]])(
    "%j in the name's size do not continue the name",
    (modifiers) => {
      expect(
        parseItems(
          createPricedRow(100, 'Double Bacon Cheeseburger', '$12.00'),
          ...modifiers.map((text, index): [number, [string, number]] => [122 + 22 * index, [text, 20]]),
        ),
      ).toEqual([[1, 'Double Bacon Cheeseburger', 1200, ...modifiers]]);
    },
  );
});

describe('a crop through an item', () => {
  test('leaves no item', () => {
    expect(
      parseItems(
        [2, ['Maple Syrup', 80, 13]],
        [22, ['$9.99', 80]],
        [70, ['Omelette', 80]],
        [92, ['$13.29', 80]],
      ),
    ).toEqual([[1, 'Omelette', 1329]]);
  });

  test('leaves no restaurant', () => {
    const order = parseRows([2, ['Orange Chicken', 34, 14]], createPricedRow(50, 'Japchae', '$14.95'));
    expect([order.restaurant, ...summarizeItems(order)]).toEqual([null, [1, 'Japchae', 1495]]);
  });
});

describe('the restaurant', () => {
  test.each([
    'Via Carota has your order!',
    'Thank you for placing your order at Via Carota!',
    'We sent your order to Via Carota.',
    'Via Carota: Your order #2231 is confirmed',
    'Sit tight! Via Carota is getting your food ready.',
    'Receipt from Via Carota #88-1',
    'Via Carota\nExpress reorder',
  ])('is read from %j', (header) => {
    expect(parseOrderText(`${header}\n1× Cacio e Pepe $24.00`).restaurant).toBe('Via Carota');
  });

  test('can be a chain with a short name', () => {
    expect(parseOrderText('Downtown\nIHOP\n1× Pancakes $9.99').restaurant).toBe('IHOP');
  });

  test('can be named after a person when a store link marks it', () => {
    expect(
      parseRows([50, ['Peter Luger', 20], ['View Store', -370]], createPricedRow(100, 'Ribeye', '$60.00'))
        .restaurant,
    ).toBe('Peter Luger');
  });
});

test('a cart without a summary is read from the sidebar of a menu', () => {
  const order = parseRows(
    [20, ['Grocery', 20], ['Your cart from', 860, 13]],
    [42, ['Retail', 20], ['Via Carota', 860, 18]],
    [100, ['Featured Items', 200], ['Cacio e Pepe', 920]],
    [122, ['Garlic Knots', 200], ['$24.00', 920]],
    [144, ['$5.99', 200]],
  );
  expect([order.restaurant, ...summarizeItems(order)]).toEqual(['Via Carota', [1, 'Cacio e Pepe', 2400]]);
});

test('misread rupee signs are restored', () => {
  expect(
    parseRows(
      createPricedRow(100, 'Masala Dosa', '3283'),
      createPricedRow(140, 'Item Total', 'F283'),
      createPricedRow(170, 'Taxes', '%27'),
      createPricedRow(200, 'To Pay', '2310'),
    ),
  ).toMatchObject({
    currency: 'INR',
    items: [{ lineTotalCents: 28300 }],
    subtotalCents: 28300,
    totalCents: 31000,
  });
});

test('a pay button gives the total when it equals the subtotal plus the charges', () => {
  expect(
    parseOrderText('Larb $12.00\nSubtotal $12.00\nTax $1.00\nPay with Apple Pay $13.00').totalCents,
  ).toBe(1300);
});

test.each([
  ['items below the summary', 'Subtotal $12.00|Tax $1.00|Total $13.00|Larb $12.00', [1, 'Larb', 1200]],
  ['a unit price before the line total', '2|Larb|$6.00|$12.00|Subtotal|$12.00', [2, 'Larb', 1200]],
  [
    'a modifier price on its own line',
    '1|Larb|$10.00|Chicken|$2.00|Subtotal|$12.00',
    [1, 'Larb', 1200, 'Chicken'],
  ],
  [
    'priced modifiers before the price',
    '1|Larb|Chicken $2.00|$12.00|Subtotal|$12.00|Tax|$1.00|Total|$13.00',
    [1, 'Larb', 1200, 'Chicken'],
  ],
  [
    'toppings before the price',
    'Cheeseburger|Pickles|Mayo|$12.00',
    [1, 'Cheeseburger', 1200, 'Pickles', 'Mayo'],
  ],
  ['a new and an old price', 'Larb|$12.00 $15.00', [1, 'Larb', 1200]],
  ['a two-digit rupee price', 'Garlic Naan|₹71', [1, 'Garlic Naan', 7100]],
])('copied text with %s', (_layout, text, expectedItem) => {
  expect(summarizeItems(parseOrderText(text.replace(/\|/g, '\n')))).toEqual([expectedItem]);
});

test('item prices keep their first digit when only the summary has currency symbols', () => {
  const { items } = parseOrderText(
    'Ribs 30.50\nBrisket 51.80\nWings 26.97\nDelivery £1.00\nService fee £2.00\nTax £4.51\nTotal £116.78',
  );
  expect(items.map((item) => item.lineTotalCents)).toEqual([3050, 5180, 2697]);
});
