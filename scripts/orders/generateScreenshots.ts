// Usage: generateScreenshots.ts OUTPUT_DIRECTORY [--set apps|mixed|held-out] [--count PER_LAYOUT] [--seed TEXT] [--menu CSV]
// The CSV file supplies real names in the columns `restaurant` and `name`.
// Writes <layout>-<n>.png with its label, <layout>-<n>.expected.json, and its error-free text, <layout>-<n>.lines.json.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import sharp from 'sharp';
import { findChromiumPath } from '../findChromium';
import { CART_LAYOUTS } from './layouts/carts';
import { CHECKOUT_LAYOUTS } from './layouts/checkouts';
import { DIRECT_ORDER_LAYOUTS } from './layouts/directOrders';
import { HELD_OUT_LAYOUTS } from './layouts/heldOut';
import { MIXED_LAYOUT } from './layouts/mixed';
import { ORDER_STATUS_LAYOUTS } from './layouts/orderStatus';
import { RECEIPT_LAYOUTS } from './layouts/receipts';
import { createScreenParts, type Layout } from './markup';
import { calculateSubtotal, calculateTotal, generateOrder, type Order } from './orderData';
import { createRandom, type Random } from './random';
import { BUNDLED_FONT_FAMILY, renderScreenshot, type Theme } from './screenshotRenderer';

const LAYOUT_SETS = new Map<string, Record<string, Layout>>([
  [
    'apps',
    {
      ...RECEIPT_LAYOUTS,
      ...CART_LAYOUTS,
      ...DIRECT_ORDER_LAYOUTS,
      ...ORDER_STATUS_LAYOUTS,
      ...CHECKOUT_LAYOUTS,
    },
  ],
  ['mixed', { mixed: MIXED_LAYOUT }],
  ['held-out', HELD_OUT_LAYOUTS],
]);

interface MenuRow {
  restaurant: string;
  name: string;
}

function replaceNames(order: Order, menuRows: readonly MenuRow[], { pickElement }: Random): Order {
  if (menuRows.length === 0) return order;
  const removeMarkup = (text: string) => text.replace(/[<>]/g, '');
  const { restaurant } = pickElement(menuRows);
  const dishes = menuRows.filter((row) => row.restaurant === restaurant);
  const items = order.items.map((item) => ({ ...item, name: removeMarkup(pickElement(dishes).name) }));
  return { ...order, restaurant: removeMarkup(restaurant), items };
}

function generateTheme({ pickElement, pickBoolean }: Random, { desktopWidth }: Layout): Theme {
  return {
    width: desktopWidth ?? pickElement([360, 375, 390, 412, 430]),
    pixelRatio: pickElement(desktopWidth ? [1, 1.5, 2] : [1, 2, 2, 2.625, 3, 3]),
    fontFamily: pickElement([
      'Inter',
      'Inter',
      'Roboto',
      'Roboto',
      'Liberation Sans',
      'DejaVu Sans',
      BUNDLED_FONT_FAMILY,
    ]),
    fontSize: pickElement([14, 15, 15, 16, 16, 17, 20]),
    smallFontSize: pickElement([0.8, 0.85, 0.875, 0.92]),
    lineHeight: pickElement([1.2, 1.3, 1.4, 1.5]),
    spacing: pickElement([8, 10, 12, 14]),
    accentColor: pickElement(['#d9381e', '#0a8f5b', '#6d5ae6', '#e07800']),
    isDark: pickBoolean(0.3),
    isPhone: !desktopWidth,
  };
}

function createLabel(order: Order, { omits = [] }: Layout) {
  return {
    restaurant: omits.includes('restaurant') ? null : order.restaurant,
    items: (omits.includes('items') ? [] : order.items).map(({ name, quantity, lineTotalCents }) => ({
      name,
      quantity: omits.includes('quantities') ? 1 : quantity,
      lineTotalCents: omits.includes('itemPrices') ? null : lineTotalCents,
    })),
    subtotalCents: omits.includes('subtotal') ? null : calculateSubtotal(order),
    totalCents: omits.includes('total') ? null : calculateTotal(order),
    currency: order.currency,
    labelledBy: 'generator',
  };
}

async function generateScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      set: { type: 'string', default: 'apps' },
      menu: { type: 'string' },
      count: { type: 'string', default: '6' },
      seed: { type: 'string', default: '1' },
    },
  });
  const [outputDirectory] = positionals;
  if (!outputDirectory) throw new Error('OUTPUT_DIRECTORY is required');
  if (!/^[1-9]\d*$/.test(values.count))
    throw new Error(`--count must be a positive integer, received ${values.count}`);
  const layouts = LAYOUT_SETS.get(values.set);
  if (!layouts) throw new Error(`--set must be apps, mixed or held-out, received ${values.set}`);
  const menuRows = values.menu
    ? parse<MenuRow>(await readFile(values.menu), { columns: true, bom: true })
    : [];
  await mkdir(outputDirectory, { recursive: true });

  const browser = await chromium.launch({ executablePath: findChromiumPath() });

  for (const [layoutName, layout] of Object.entries(layouts)) {
    for (let index = 1; index <= Number(values.count); index++) {
      const random = createRandom(`${index} ${values.seed} ${layoutName}`);
      const order = replaceNames(generateOrder(random), menuRows, random);
      const theme = generateTheme(random, layout);
      const { png, lines } = await renderScreenshot(
        browser,
        layout.renderSections(createScreenParts(order, random)),
        theme,
      );
      // Messaging apps recompress a screenshot as JPEG.
      const image = random.pickBoolean(0.25)
        ? await sharp(await sharp(png).jpeg({ quality: 65 }).toBuffer())
            .png()
            .toBuffer()
        : png;
      const basePath = join(outputDirectory, `${layoutName}-${index}`);
      await writeFile(`${basePath}.png`, image);
      await writeFile(`${basePath}.expected.json`, JSON.stringify(createLabel(order, layout)));
      await writeFile(`${basePath}.lines.json`, JSON.stringify(lines));
    }
  }
  await browser.close();
}

void generateScreenshots();
