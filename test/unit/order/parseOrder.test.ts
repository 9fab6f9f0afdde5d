import { parseOrder } from '@/domain/order/parseOrder';
import { CART_LINES, createLines, createPricedRow, RECEIPT_LINES, summarizeItems } from './screenFixtures';

const parseRows = (...rows: Parameters<typeof createLines>) => parseOrder(createLines(...rows));

test('parseOrder reads a receipt with a wrapped name, modifiers and a struck-through fee', () => {
  const order = parseOrder(RECEIPT_LINES);
  expect(order).toMatchObject({
    restaurant: 'Thai Basil Kitchen',
    subtotalCents: 4040,
    totalCents: 5292,
    uncertainFields: [],
  });
  expect(summarizeItems(order)).toEqual([
    [1, 'Pad Thai', 1840, 'Shrimp', 'Medium spicy'],
    [2, 'Crying Tiger Steak with Sticky Rice and Jaew Sauce', 2200, 'Extra sauce'],
  ]);
});

test('parseOrder reads a cart with prices below the names, steppers and a carousel', () => {
  const order = parseOrder(CART_LINES);
  expect(order).toMatchObject({ restaurant: 'Forno Piccolo', subtotalCents: null, totalCents: null });
  expect(summarizeItems(order)).toEqual([
    [2, '14" Pepperoni Pizza', 3900, 'Thin crust'],
    [1, '3 Cheese Calzone', 1200],
  ]);
});

test('parseOrder gives the same result when one line spans a name and its price', () => {
  const joinedLines = RECEIPT_LINES.reduce((lines, line) => {
    const previous = lines.at(-1);
    if (!/^-?\$/.test(line.text)) return [...lines, line];
    const frame = { ...previous.frame, width: 370 - previous.frame.left };
    return [...lines.slice(0, -1), { text: `${previous.text} ${line.text}`, frame }];
  }, []);
  expect(parseOrder(joinedLines)).toEqual(parseOrder(RECEIPT_LINES));
});

test('parseOrder assigns a vertically centered price and quantity to the name', () => {
  const order = parseRows(
    [100, ['Ramen', 60]],
    [122, ['2×', 20], ['Soft Egg', 60, 13], ['$30.00', -370]],
    [144, ['Bamboo Shoots', 60, 13]],
  );
  expect(summarizeItems(order)).toEqual([[2, 'Ramen', 3000, 'Soft Egg', 'Bamboo Shoots']]);
});

test('parseOrder takes the lower of an old price and the new price below it', () => {
  const order = parseRows(createPricedRow(100, 'Veg Biryani', '$15.00'), [120, ['$12.00', -370]]);
  expect(summarizeItems(order)).toEqual([[1, 'Veg Biryani', 1200]]);
});

test('parseOrder ignores the other column of a two-column page', () => {
  const order = parseRows(
    [20, ['Best Sellers', 20], ['Your order from Casa Lupe', 700]],
    [70, ['Chef Salad', 20], ['$7.99', -500], ['1', 700], ['Carnitas Bowl', 740], ['$9.39', -1000]],
    [120, ['Veggie Wrap', 20], ['$8.99', -500], ['Items subtotal', 700], ['$9.39', -1000]],
  );
  expect(order).toMatchObject({ restaurant: 'Casa Lupe', subtotalCents: 939 });
  expect(summarizeItems(order)).toEqual([[1, 'Carnitas Bowl', 939]]);
});

test('parseOrder counts an item once when the screen behind a sheet repeats it', () => {
  const order = parseRows(
    createPricedRow(100, '1× Bibimbap', '$14.00'),
    [200, ['Order details', 20, 20]],
    createPricedRow(250, '1× Bibimbap', '$14.00'),
    createPricedRow(300, 'Subtotal', '$14.00'),
  );
  expect(summarizeItems(order)).toEqual([[1, 'Bibimbap', 1400]]);
});

test('parseOrder reads a header row with the total as the restaurant', () => {
  const order = parseRows(
    createPricedRow(50, 'Golden Wok', '$4.00'),
    createPricedRow(120, 'Egg Roll', '$3.00'),
    createPricedRow(170, 'Subtotal', '$3.00'),
    createPricedRow(200, 'Total', '$4.00'),
  );
  expect([order.restaurant, summarizeItems(order)]).toEqual(['Golden Wok', [[1, 'Egg Roll', 300]]]);
});

test('parseOrder ignores a tip selector and reads the total on the order button', () => {
  const order = parseRows(
    createPricedRow(100, 'Pad Thai', '$18.40'),
    [160, ['$2.00', 20], ['$3.00', 120], ['$4.00', 220], ['Other', 320]],
    createPricedRow(220, 'Place order', '$24.10'),
  );
  expect([summarizeItems(order), order.totalCents]).toEqual([[[1, 'Pad Thai', 1840]], 2410]);
});

test('parseOrder reads the first card of an order history', () => {
  const order = parseRows(
    [60, ['Golden Wok', 20]],
    [84, ['Dec 3 • $24.10 • 2 items', 20, 13]],
    [104, ['Orange Chicken • Egg Roll', 20, 13]],
    [140, ['Reorder', 20]],
    [200, ['Harbor Bagels', 20]],
    [224, ['Dec 1 • $9.00 • 1 item', 20, 13]],
  );
  expect(order).toMatchObject({ restaurant: 'Golden Wok', totalCents: 2410 });
  expect(summarizeItems(order)).toEqual([
    [1, 'Orange Chicken', null],
    [1, 'Egg Roll', null],
  ]);
});

test('parseOrder finds no items and no total on a menu', () => {
  const order = parseRows(
    [20, ['Most Ordered', 20, 20]],
    [60, ['$5 off a subtotal of $25.00', 20]],
    createPricedRow(100, 'Cajun Salmon', '$29.95'),
    createPricedRow(300, 'View cart • 2 items', '$31.00'),
  );
  expect(order).toMatchObject({ items: [], subtotalCents: null, totalCents: null });
});
