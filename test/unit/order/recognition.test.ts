import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodeTextRecognizer } from '@/dev/recognition/nodeTextRecognizer';
import { SAMPLE_SCREENSHOTS } from '@/dev/samples/sampleScreenshots';
import { parseOrder } from '@/domain/order/parseOrder';
import { summarizeItems } from './screenFixtures';

/** Restaurant, subtotal, total and currency, then the items. */
const EXPECTED_ORDERS = {
  'pad-thai': [
    ['Thai Basil Kitchen', 1840, 2410, 'USD'],
    [1, 'Pad Thai', 1840],
  ],
  'thai-dinner': [
    ['Thai Basil Kitchen', 4040, 5292, 'USD'],
    [1, 'Pad Thai', 1840, 'Shrimp', 'Medium spicy'],
    [1, 'Green Curry', 1700],
    [1, 'Thai Iced Tea', 500],
  ],
  'burrito-dark': [
    ['Taqueria Luna Roja', 3915, 5529, 'USD'],
    [1, 'Horchata', 450, 'Large'],
    [2, 'Steak Burrito', 2790, 'Black beans', 'No onions'],
    [1, 'Chips & Guacamole', 675],
  ],
  'pizza-cart': [
    ['Forno Piccolo Pizzeria', 2849, 3810, 'USD'],
    [1, 'Large Pepperoni Pizza', 2199, 'Thin crust'],
    [1, 'Garlic Knots', 650],
  ],
  'cropped-order': [
    ['Jade Lantern', null, null, 'USD'],
    [1, 'Orange Chicken', 1595, 'White rice'],
    [1, 'Egg Rolls', 595],
  ],
  'london-curry': [
    ['Marigold Curry House', 1600, 2148, 'GBP'],
    [1, 'Chicken Tikka Masala', 1250, 'Medium'],
    [1, 'Garlic Naan', 350],
  ],
  'total-only': [[null, null, 3175, 'USD']],
  'not-an-order': [[null, null, null, 'USD']],
};

const recognizer = createNodeTextRecognizer();
afterAll(() => recognizer.terminate());

test.each(SAMPLE_SCREENSHOTS)('the recognized sample $id parses to its order', async ({ id, url }) => {
  const order = parseOrder(await recognizer.recognizeText(join('dev/public', url)));
  const { restaurant, subtotalCents, totalCents, currency } = order;
  expect([[restaurant, subtotalCents, totalCents, currency], ...summarizeItems(order)]).toEqual(
    EXPECTED_ORDERS[id],
  );
});

test('parse-order reports a corrupt file, parses the next file and exits with code 1', () => {
  const directory = mkdtempSync(join(tmpdir(), 'parse-order-'));
  const [imagePath, textPath] = [join(directory, 'corrupt.png'), join(directory, 'order.txt')];
  writeFileSync(imagePath, 'not an image');
  writeFileSync(textPath, 'Pad Thai $18.40\nTotal\n$24.10');
  const result = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/parseOrder.ts', imagePath, textPath],
    { encoding: 'utf8' },
  );
  rmSync(directory, { recursive: true });

  expect(result.status).toBe(1);
  expect(result.stderr).toContain(imagePath);
  expect(JSON.parse(result.stdout)).toEqual({
    file: textPath,
    restaurant: null,
    items: [{ name: 'Pad Thai', quantity: 1, lineTotalCents: 1840 }],
    subtotalCents: null,
    totalCents: 2410,
    currency: 'USD',
  });
});
