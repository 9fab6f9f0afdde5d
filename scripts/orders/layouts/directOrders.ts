import {
  renderModifierLines,
  renderModifierList,
  renderRow,
  renderStepper,
  renderText,
  renderTitleBar,
  RULE,
  type Layout,
} from '../markup';

/** Restaurants' own apps, invoices, emails and paper receipts. */
export const DIRECT_ORDER_LAYOUTS: Record<string, Layout> = {
  'quantity-below': {
    renderSections: ({ order, person, ...parts }) => [
      renderText('Order confirmed!', 'title center') +
        renderText(`We sent a receipt to ${person.name.split(' ')[0]}@example.com`, 'muted small center'),
      renderText(
        renderText(order.restaurant, 'bold') + renderText('77 Mill Road · (415) 555-0119', 'muted small'),
        'card',
      ),
      parts.renderItems((item, price) =>
        renderRow(
          [
            parts.renderThumbnail(52),
            renderText(item.name, 'bold') +
              renderModifierList(item, ', ') +
              renderText(`Qty: ${item.quantity}`, 'muted small'),
            price,
          ],
          'spaced',
          1,
        ),
      ),
      RULE + parts.renderCharges() + RULE + parts.renderTotal('Amount paid'),
    ],
  },
  'invoice-table': {
    desktopWidth: 720,
    renderSections: ({ order, person, ...parts }) => {
      const renderColumns = (texts: string[]) => texts.map((text) => renderText(text, 'right', 'width:84px'));
      return [
        renderRow([
          renderText(order.restaurant, 'title'),
          renderText(`Invoice 20418<br>${parts.dateText}`, 'muted small right'),
        ]),
        renderText('Bill to', 'muted small') + renderText(`${person.name}<br>${person.street}`) + RULE,
        renderRow(['Item', ...renderColumns(['Qty', 'Price', 'Amount'])], 'bold'),
        parts.renderItems((item, price) =>
          renderRow(
            [
              item.name + renderModifierList(item, ', '),
              ...renderColumns([
                `${item.quantity}`,
                parts.formatAmount(item.lineTotalCents / item.quantity),
                price,
              ]),
            ],
            'spaced',
          ),
        ),
        RULE + renderText(parts.renderCharges() + parts.renderTotal('Grand Total'), '', 'margin-left:52%'),
      ];
    },
  },
  'card-cart': {
    renderSections: ({ order, ...parts }) => [
      renderTitleBar('My Bag', 'Clear') +
        renderText(order.restaurant, 'heading') +
        renderText('Delivery in 30–45 min', 'muted small'),
      parts.renderItems((item, price) =>
        renderText(
          renderText(item.name, 'bold') +
            renderModifierLines(item) +
            renderRow([renderStepper(item.quantity), renderText(price, 'bold')], 'middle'),
          'card',
        ),
      ),
      renderRow(['Have a promo code?', renderText('Apply', 'accent')], 'spaced') +
        parts.renderCharges() +
        parts.renderTotal('Estimated total'),
      renderText(`Checkout · ${parts.totalText}`, 'button center'),
    ],
  },
  'pizza-chain': {
    omits: ['restaurant'],
    renderSections: ({ person, ...parts }) => [
      renderText('REVIEW ORDER', 'button center', 'border-radius:0;margin:0 -18px') +
        renderText('DELIVERING TO', 'heading') +
        renderText(`${person.street}<br>${person.city}`, 'small') +
        RULE,
      parts.renderItems(
        (item, price) =>
          renderRow([
            renderText(`(${item.quantity}) ${item.name}`, 'accent bold') +
              renderModifierList(item, ', ') +
              renderText('<u>Edit</u> &ensp; <u>Remove</u>', 'small'),
            price,
          ]) + RULE,
      ),
      parts.renderCharges('Food & Bev Total:') +
        parts.renderTotal('Order Total:') +
        parts.renderCarousel('You might also like'),
    ],
  },
  'mail-client': {
    renderSections: ({ order, person, ...parts }) => [
      renderTitleBar('Inbox') + renderText(`Your order from ${order.restaurant} is confirmed`, 'heading'),
      renderRow(
        [
          parts.renderThumbnail(36),
          renderText('Orderly', 'bold') + renderText('to me', 'muted small'),
          renderText('6:12 PM', 'muted small'),
        ],
        'spaced',
        1,
      ),
      renderText(`Hi ${person.name.split(' ')[0]},`, 'spaced') +
        renderText('Your food will be ready in about 25 minutes.') +
        RULE,
      parts.renderItems((item, price) =>
        renderRow([
          `${item.quantity} x ${item.name}${renderModifierLines(item, '– ', 'margin-left:22px')}`,
          price,
        ]),
      ),
      RULE + parts.renderCharges('Sub-total') + parts.renderTotal() + parts.renderPayment(),
    ],
  },
  'thermal-paper': {
    renderSections: ({ order, person, ...parts }) => [
      `<div style="font-family:'Liberation Mono',monospace;font-size:.9em;text-transform:uppercase">`,
      renderText(`<b>${order.restaurant}</b><br>1500 Lake Ave<br>Tel 216-555-0133`, 'center spaced') +
        renderText(`Order 0042<br>Customer: ${person.name}<br>${parts.dateText}`),
      '<hr style="border-top:1px dashed">',
      parts.renderItems((item, price) =>
        renderRow([`${item.quantity}`, item.name + renderModifierLines(item, '* '), price], '', 1),
      ),
      `<hr style="border-top:1px dashed">${parts.renderCharges()}${parts.renderTotal()}${parts.renderPayment()}</div>`,
    ],
  },
  'right-thumbnail-cart': {
    omits: ['total'],
    renderSections: ({ order, ...parts }) => [
      renderText('✕', 'spaced') + renderText(order.restaurant, 'title'),
      parts.renderItems((item, price) =>
        renderRow(
          [
            `<span class="pill small">${item.quantity} ⌄</span>`,
            renderText(item.name, 'bold') +
              renderModifierLines(item) +
              renderText(price, '', 'margin-top:4px'),
            parts.renderThumbnail(60),
          ],
          'spaced',
          1,
        ),
      ),
      renderText('<span class="pill small">+ Add items</span>', 'spaced') +
        RULE +
        renderRow(['Send as a gift', '›'], 'spaced') +
        renderRow(['Request utensils, etc.', '☐'], 'spaced'),
      RULE + parts.renderCharges() + renderText('Go to checkout', 'button center'),
    ],
  },
  'summary-first': {
    renderSections: ({ order, person, ...parts }) => [
      renderTitleBar(order.restaurant, 'Help') +
        renderText(`Delivered by ${person.courier}`, 'muted small center'),
      renderText(
        renderText('Payment summary', 'bold') + parts.renderCharges() + parts.renderTotal('Total paid'),
        'card',
      ) + renderText('Your items', 'heading'),
      parts.renderItems((item, price) =>
        renderRow(
          [item.name + renderModifierList(item, ' / '), renderText(`×${item.quantity}`, 'muted'), price],
          'spaced',
        ),
      ),
      renderText('Order again', 'button center'),
    ],
  },
};
