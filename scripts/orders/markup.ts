/** HTML parts that the layouts share. Their class names are defined in screenshotRenderer.ts. */
import { formatMoney } from '@/domain/money';
import { CURRENCY_SYMBOLS } from '@/domain/order/types';
import { calculateSubtotal, calculateTotal, generatePerson, type Order, type OrderItem } from './orderData';
import type { Random } from './random';

export const renderText = (html: string, className = '', style = ''): string =>
  html && `<div class="${className}" style="${style}">${html}</div>`;

/** Renders cells side by side. The cell at `growIndex` takes the free width. */
export function renderRow(cells: readonly string[], className = '', growIndex = 0): string {
  const html = cells.map(
    (cell, index) => `<div class="${index === growIndex ? 'grow' : 'fixed'}">${cell}</div>`,
  );
  return renderText(html.join(''), `row ${className}`);
}

export const renderTitleBar = (title: string, action = ''): string =>
  renderRow(['←', renderText(title, 'bold center'), renderText(action, 'accent small')], 'spaced middle', 1);

export const renderStepper = (quantity: number): string =>
  `<span class="pill stepper"><span>−</span><span>${quantity}</span><span>+</span></span>`;

export const renderModifierLines = (item: OrderItem, prefix = '', style = ''): string =>
  item.modifiers.map((modifier) => renderText(prefix + modifier, 'muted small', style)).join('');

export const renderModifierList = (item: OrderItem, separator: string): string =>
  renderText(item.modifiers.join(separator), 'muted small');

export const RULE = '<hr>';

/** Returns the parts of a screen that depend on `order` or on chance. */
export function createScreenParts(order: Order, random: Random) {
  const { pickElement, pickInteger, pickBoolean } = random;
  const formatAmount = (cents: number) => formatMoney(cents, CURRENCY_SYMBOLS[order.currency]);
  const totalText = formatAmount(calculateTotal(order));

  /** Draws a plate of food with enough detail to leave debris in recognized text. */
  function renderThumbnail(size = 56): string {
    const colors = ['#c8501e', '#e9b44c', '#5b8c3a', '#f6e3b4', '#a5341b', '#db8a35'];
    const pieces = Array.from({ length: 46 }, () => {
      const shape = `cx="${pickInteger(50, 76)}" cy="50" rx="${pickInteger(2, 5)}" ry="${pickInteger(3, 11)}"`;
      return `<ellipse ${shape} fill="${pickElement(colors)}" transform="rotate(${pickInteger(0, 359)} 50 50)"/>`;
    });
    const background = pickElement(['#6b4a32', '#e8dccb', '#2f4858', '#c9d6c3']);
    return `<svg width="${size}" height="${size}" viewBox="0 0 100 100" style="display:block;border-radius:10px;background:${background}">
      <circle cx="50" cy="50" r="42" fill="#fbf8f2"/><circle cx="50" cy="50" r="33" fill="#d99a4e"/>${pieces.join('')}</svg>`;
  }

  function renderCharges(subtotalLabel = 'Subtotal'): string {
    const icon = pickBoolean(0.4) ? ' <span class="icon">i</span>' : '';
    const freeText = pickElement(['Free', formatAmount(0)]);
    const chargeRows = order.charges.map(({ label, cents, struckCents }) =>
      renderRow(
        [
          label + (/fee/i.test(label) ? icon : ''),
          struckCents ? `<s class="muted">${formatAmount(struckCents)}</s> ${freeText}` : formatAmount(cents),
        ],
        cents < 0 ? 'positive' : '',
      ),
    );
    return renderRow([subtotalLabel, formatAmount(calculateSubtotal(order))]) + chargeRows.join('');
  }

  function renderCarousel(heading: string): string {
    const cards = ['Fudge Brownie', 'Side Salad', 'Lemonade'].map((name) =>
      renderText(
        renderThumbnail(84) +
          renderText(name, '', 'margin-top:6px') +
          renderText(formatAmount(25 * pickInteger(9, 28))),
        'grow small',
      ),
    );
    return renderText(heading, 'heading') + renderText(cards.join(''), 'row');
  }

  function renderTipSelector(): string {
    const choices = [...[200, 350, 500].map(formatAmount), 'Other'].map(
      (choice) => `<span class="pill small">${choice}</span>`,
    );
    return renderText('Add a tip', 'heading') + renderText(choices.join(''), 'row');
  }

  return {
    order,
    random,
    person: generatePerson(random),
    dateText: pickElement([
      'Jan 4, 2027 at 6:52 PM',
      'Friday, March 12',
      '11/08/2026 19:05',
      'Today, 12:40 PM',
    ]),
    itemCountText: `${order.items.length} item${order.items.length === 1 ? '' : 's'}`,
    totalText,
    formatAmount,
    renderThumbnail,
    renderCharges,
    renderCarousel,
    renderTipSelector,
    renderTotal: (label = 'Total') => renderRow([label, totalText], 'bold'),
    renderPayment: () =>
      renderRow(
        [pickElement(['Visa •••• 4242', 'Apple Pay', 'Mastercard ending in 0005']), totalText],
        'spaced',
      ),
    renderItems: (renderItem: (item: OrderItem, priceText: string, index: number) => string) =>
      order.items.map((item, index) => renderItem(item, formatAmount(item.lineTotalCents), index)).join(''),
  };
}

export type ScreenParts = ReturnType<typeof createScreenParts>;

export interface Layout {
  /** The fields that the screen does not show. */
  omits?: readonly ('restaurant' | 'items' | 'itemPrices' | 'quantities' | 'subtotal' | 'total')[];
  /** The width of a desktop page, in CSS pixels. A phone's width is chosen at random. */
  desktopWidth?: number;
  renderSections(parts: ScreenParts): string[];
}
