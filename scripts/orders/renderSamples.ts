// Renders the dev panel's sample screenshots to dev/public/samples.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import type { SampleId } from '@/dev/samples/sampleScreenshots';
import type { Currency } from '@/domain/order/types';
import { findChromiumPath } from '../findChromium';
import {
  createScreenParts,
  renderModifierList,
  renderRow,
  renderStepper,
  renderText,
  renderTitleBar,
  RULE,
  type ScreenParts,
} from './markup';
import { createRandom } from './random';
import { BUNDLED_FONT_FAMILY, renderScreenshot, type Theme } from './screenshotRenderer';

interface Sample {
  restaurant?: string;
  items?: [quantity: number, name: string, lineTotalCents: number, ...modifiers: string[]][];
  chargesCents?: Record<string, number>;
  currency?: Currency;
  theme?: Partial<Theme>;
  /** In CSS pixels. */
  cropHeight?: number;
  renderSections(parts: ScreenParts): string[];
}

const BASE_THEME: Theme = {
  width: 390,
  pixelRatio: 3,
  fontFamily: BUNDLED_FONT_FAMILY,
  fontSize: 15,
  smallFontSize: 0.85,
  lineHeight: 1.4,
  spacing: 10,
  accentColor: '#0a8f5b',
  isDark: false,
  isPhone: true,
};

const renderReceipt = ({ order, ...parts }: ScreenParts) => [
  renderTitleBar('Order details', 'Help'),
  renderText(order.restaurant, 'title'),
  renderText(`Delivered Jan 4 at 7:12 PM · ${parts.itemCountText}`, 'muted small') + RULE,
  parts.renderItems((item, price) =>
    renderRow(
      [
        parts.renderThumbnail(52),
        renderText(`${item.quantity}× ${item.name}`, 'bold') + renderModifierList(item, ', '),
        price,
      ],
      'spaced middle',
      1,
    ),
  ),
  RULE + parts.renderCharges() + RULE + parts.renderTotal(),
  renderText('Paid with Visa •••• 4242', 'card muted small') + renderText('Order again', 'button center'),
];

const SAMPLES: Record<SampleId, Sample> = {
  'pad-thai': {
    restaurant: 'Thai Basil Kitchen',
    items: [[1, 'Pad Thai', 1840]],
    chargesCents: { 'Delivery Fee': 99, 'Service Fee': 119, Tax: 152, Tip: 200 },
    renderSections: renderReceipt,
  },
  'thai-dinner': {
    restaurant: 'Thai Basil Kitchen',
    items: [
      [1, 'Pad Thai', 1840, 'Shrimp', 'Medium spicy'],
      [1, 'Green Curry', 1700],
      [1, 'Thai Iced Tea', 500],
    ],
    chargesCents: { 'Delivery Fee': 199, 'Service Fee': 220, Tax: 333, Tip: 500 },
    renderSections: renderReceipt,
  },
  'burrito-dark': {
    restaurant: 'Taqueria Luna Roja',
    items: [
      [1, 'Horchata', 450, 'Large'],
      [2, 'Steak Burrito', 2790, 'Black beans', 'No onions'],
      [1, 'Chips & Guacamole', 675],
    ],
    chargesCents: { 'Delivery Fee': 299, 'Service Fee': 392, Tax: 323, Tip: 600 },
    theme: { isDark: true, accentColor: '#d9631e' },
    renderSections: renderReceipt,
  },
  'pizza-cart': {
    restaurant: 'Forno Piccolo Pizzeria',
    items: [
      [1, 'Large Pepperoni Pizza', 2199, 'Thin crust'],
      [1, 'Garlic Knots', 650],
    ],
    chargesCents: { 'Delivery Fee': 349, 'Fees & Estimated Tax': 612 },
    theme: { accentColor: '#6d5ae6' },
    renderSections: ({ order, ...parts }) => [
      renderText('Your cart from', 'muted small') + renderText(order.restaurant, 'title') + RULE,
      parts.renderItems((item, price) =>
        renderRow(
          [
            parts.renderThumbnail(),
            renderText(item.name, 'bold') + renderModifierList(item, ', ') + renderText(price),
            renderStepper(item.quantity),
          ],
          'spaced',
          1,
        ),
      ),
      RULE + parts.renderCarousel('You might also like') + RULE + parts.renderCharges() + parts.renderTotal(),
      renderText('Continue to checkout', 'button center'),
    ],
  },
  'cropped-order': {
    restaurant: 'Jade Lantern',
    items: [
      [1, 'Orange Chicken', 1595, 'White rice'],
      [1, 'Egg Rolls', 595],
    ],
    cropHeight: 324,
    theme: { accentColor: '#c2410c' },
    renderSections: renderReceipt,
  },
  'london-curry': {
    restaurant: 'Marigold Curry House',
    items: [
      [1, 'Chicken Tikka Masala', 1250, 'Medium'],
      [1, 'Garlic Naan', 350],
    ],
    chargesCents: { 'Delivery fee': 249, 'Service fee': 99, 'Rider tip': 200 },
    currency: 'GBP',
    theme: { accentColor: '#a21caf' },
    renderSections: renderReceipt,
  },
  'total-only': {
    chargesCents: { Total: 3175 },
    renderSections: (parts) => [
      renderTitleBar('Receipt', 'Help') + renderText('Thanks for your order', 'title'),
      renderText('Delivered Jan 4 at 7:12 PM', 'muted small') +
        RULE +
        renderRow(['Total', parts.totalText], 'title'),
      renderText('Paid with Visa •••• 4242', 'card muted small') +
        renderText('View receipt', 'button center'),
    ],
  },
  'not-an-order': {
    renderSections: () => [
      renderTitleBar('Notes', 'Done') + renderText('Weekend plans', 'title'),
      ...[
        'Water the tomatoes',
        'Return the library books',
        'Bike ride along the river',
        'Fix the squeaky door',
      ].map((task) => renderText(task, 'card')),
    ],
  },
};

async function renderSamples(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  for (const [id, sample] of Object.entries(SAMPLES)) {
    const order = {
      restaurant: sample.restaurant ?? '',
      items: (sample.items ?? []).map(([quantity, name, lineTotalCents, ...modifiers]) => ({
        quantity,
        name,
        lineTotalCents,
        modifiers,
      })),
      charges: Object.entries(sample.chargesCents ?? {}).map(([label, cents]) => ({ label, cents })),
      currency: sample.currency ?? 'USD',
    };
    const theme = { ...BASE_THEME, ...sample.theme };
    const { png } = await renderScreenshot(
      browser,
      sample.renderSections(createScreenParts(order, createRandom(id))),
      theme,
    );
    const image = sharp(png);
    if (sample.cropHeight) {
      image.extract({
        left: 0,
        top: 0,
        width: theme.width * theme.pixelRatio,
        height: sample.cropHeight * theme.pixelRatio,
      });
    }
    await image
      .png({ palette: true, dither: 0 })
      .toFile(join(__dirname, '../../dev/public/samples', `${id}.png`));
  }
  await browser.close();
}

void renderSamples();
