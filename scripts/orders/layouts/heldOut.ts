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

/** Layouts that measure generalization. Do not change the parser in response to their individual failures. */
export const HELD_OUT_LAYOUTS: Record<string, Layout> = {
  'multi-section-checkout': {
    renderSections: ({ order, person, ...parts }) => [
      renderText('Checkout', 'title') +
        renderRow([renderText('Home', 'bold') + renderText(person.street, 'muted small'), '›'], 'spaced'),
      renderRow(
        [renderText('Meet outside', 'bold') + renderText('Add delivery note', 'accent small'), '›'],
        'spaced',
      ) + RULE,
      renderRow(
        [
          parts.renderThumbnail(40),
          renderText(order.restaurant, 'bold') + renderText(parts.itemCountText, 'muted small'),
          '⌃',
        ],
        'middle spaced',
        1,
      ),
      parts.renderItems((item, price) =>
        renderRow(
          [
            renderText(`${item.quantity}`, 'bold'),
            renderText(item.name, 'bold') + renderModifierLines(item, 'Choice: '),
            price,
          ],
          'spaced',
          1,
        ),
      ),
      renderRow(['1 promotion applied', '›'], 'card') +
        parts.renderCharges() +
        parts.renderTotal() +
        renderText('Next', 'button center'),
    ],
  },
  'ticket-card': {
    renderSections: ({ order, ...parts }) => [
      renderText('Show this at the counter', 'center muted') +
        renderText('B-27', 'center bold', 'font-size:2.4em'),
      `<div class="card">${renderText(order.restaurant, 'heading center')}${renderText(parts.dateText, 'muted small center')}${RULE}`,
      parts.renderItems((item, price) =>
        renderRow([
          `${item.name} <span class="muted">x${item.quantity}</span>${renderModifierList(item, ', ')}`,
          price,
        ]),
      ),
      `${RULE}${parts.renderCharges()}${parts.renderTotal('Paid')}</div>`,
    ],
  },
  'mobile-browser': {
    renderSections: ({ order, ...parts }) => [
      renderText('<span class="pill small">order.example.com</span>', 'center') +
        renderRow(['☰', renderText(order.restaurant, 'bold'), 'Sign in'], 'spaced', 1),
      renderText('Shopping cart', 'title'),
      parts.renderItems(
        (item, price) =>
          renderRow(
            [
              renderText(item.name, 'bold') + renderModifierLines(item),
              renderText(renderText(price, 'bold') + renderStepper(item.quantity), 'right'),
            ],
            'spaced',
          ) + RULE,
      ),
      parts.renderCharges() +
        parts.renderTotal('Estimated order total') +
        renderText(`Continue to payment ${parts.totalText}`, 'button center'),
    ],
  },
  'refund-help': {
    omits: ['subtotal', 'total'],
    renderSections: ({ order, ...parts }) => [
      renderTitleBar('Get help') +
        renderText(order.restaurant, 'heading') +
        renderText('Which items had a problem?', 'muted') +
        RULE,
      parts.renderItems((item, price) =>
        renderRow(
          ['☐', renderText(`${item.quantity} × ${item.name}`) + renderText(price, 'muted small')],
          'spaced',
          1,
        ),
      ),
      renderText('Continue', 'button center'),
    ],
  },
  'catering-order': {
    desktopWidth: 820,
    renderSections: ({ order, person, ...parts }) => [
      renderText(order.restaurant, 'title') +
        renderText(`Order 7731-QX · ${parts.dateText}`, 'muted') +
        renderText(`Contact: ${person.name}<br>Headcount: 12`, 'card'),
      renderRow(['QTY', 'DESCRIPTION', 'TOTAL'], 'muted small bold', 1),
      parts.renderItems(
        (item, price) =>
          RULE +
          renderRow(
            [
              renderText(`${item.quantity}`, '', 'width:32px'),
              renderText(item.name, 'bold') +
                renderText('Serves 2 people.', 'muted small') +
                renderModifierList(item, ', '),
              price,
            ],
            '',
            1,
          ),
      ),
      RULE + renderText(parts.renderCharges() + parts.renderTotal(), 'right', 'margin-left:55%'),
    ],
  },
  'reorder-sheet': {
    omits: ['total'],
    renderSections: ({ order, ...parts }) => [
      renderText('Order again', 'title') +
        renderText(order.restaurant, 'bold') +
        renderText('Open until 10:00 PM', 'positive small'),
      parts.renderItems((item, price) =>
        renderText(
          renderRow([
            renderText(`${item.quantity}× ${item.name}`, 'bold') +
              renderModifierList(item, ' · ') +
              renderText(price, 'accent'),
            parts.renderThumbnail(64),
          ]),
          'card',
        ),
      ),
      parts.renderCharges() + renderText('Add to cart', 'button center'),
    ],
  },
  'payment-app': {
    renderSections: ({ order, ...parts }) => [
      renderTitleBar('Transaction') +
        renderRow(
          [
            parts.renderThumbnail(44),
            renderText(order.restaurant, 'bold') + renderText(parts.dateText, 'muted small'),
            renderText(parts.totalText, 'bold'),
          ],
          'spaced',
          1,
        ),
      RULE + renderText('Purchase details', 'heading'),
      parts.renderItems((item, price) =>
        renderRow([item.name + renderText(`Qty ${item.quantity}`, 'muted small'), price], 'spaced'),
      ),
      RULE + parts.renderCharges() + parts.renderTotal(),
    ],
  },
  'chat-message': {
    renderSections: ({ order, ...parts }) => [
      renderTitleBar('729-725') +
        renderText('Text Message', 'muted small center') +
        '<div class="card" style="margin-right:40px">',
      `${order.restaurant} has received your order:<br><br>${parts.renderItems((item, price) => `${item.quantity}x ${item.name} ${price}<br>`)}<br>`,
      `${parts.renderCharges()}Total: ${parts.totalText}<br><br>Reply STOP to opt out</div>`,
    ],
  },
};
