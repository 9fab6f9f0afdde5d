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

/** Screens with badges, captions, split payments, dialogs or notes beside the prices. */
export const CHECKOUT_LAYOUTS: Record<string, Layout> = {
  'badge-cart': {
    omits: ['total'],
    renderSections: ({ order, ...parts }) => [
      renderRow(['✕', renderText(order.restaurant, 'bold center'), '⋯'], 'spaced', 1),
      parts.renderItems((item, price) => {
        const badge = `<span class="pill small bold" style="position:absolute;left:-8px;top:16px;padding:3px 8px;background:#111;color:#fff">${item.quantity} ×</span>`;
        return renderRow(
          [
            renderText(parts.renderThumbnail(62) + badge, '', 'position:relative'),
            renderText(item.name, 'bold') + renderModifierList(item, ', ') + renderText(price, 'small'),
            '<span class="pill">✕</span>',
          ],
          'middle spaced',
          1,
        );
      }),
      renderText('Summary', 'heading') +
        renderRow(['Deals & gift cards', '›'], 'spaced') +
        parts.renderCharges(),
      renderText(`Saving ${parts.formatAmount(549)} with Deals + Pass`, 'card small positive center') +
        renderText('Continue', 'button center'),
    ],
  },
  'split-payment': {
    renderSections: ({ order, ...parts }) => [
      renderTitleBar('Receipt', 'Download') +
        renderText(`${order.restaurant} - ${parts.itemCountText}`, 'heading'),
      parts.renderItems((item, price) =>
        renderRow(
          [renderText(`${item.quantity} x`, 'muted'), item.name + renderModifierList(item, ', '), price],
          'spaced',
          1,
        ),
      ),
      RULE +
        parts.renderCharges() +
        renderRow(['Pay with account credit', parts.formatAmount(-200)], 'muted') +
        renderRow(['Pay with company allowance', parts.formatAmount(300)], 'muted'),
      RULE +
        renderRow(
          [
            `<b>Total</b>${renderText('Includes all taxes', 'muted small')}`,
            renderText(parts.totalText, 'heading'),
          ],
          'middle',
        ),
    ],
  },
  'labelled-fields': {
    renderSections: ({ order, person, ...parts }) => [
      renderText('We got your order!', 'title'),
      ...[
        ['ORDER NUMBER', '558-1042'],
        ['PICKUP LOCATION', order.restaurant],
        ['PICKUP NAME', person.name],
      ].map(([label = '', value = '']) =>
        renderText(renderText(label, 'muted small') + renderText(value, 'bold'), 'spaced'),
      ),
      RULE +
        parts.renderItems((item, price) =>
          renderRow(
            [renderText(`${item.name} (x${item.quantity})`, 'bold') + renderModifierLines(item), price],
            'spaced',
          ),
        ),
      RULE + parts.renderCharges() + parts.renderTotal('Total amount'),
    ],
  },
  'striped-email': {
    desktopWidth: 680,
    renderSections: ({ order, person, ...parts }) => [
      renderText('Good news! Your food is in the works.', 'title center') +
        renderText(
          `Your order from <b>${order.restaurant}</b> should arrive between 7:10 and 7:20pm.`,
          'center spaced',
        ),
      renderRow(
        [
          `<b>Deliver to</b><br>${person.name}<br>${person.street}`,
          `<b>Order details</b><br>${parts.dateText}<br>#30418-2291`,
        ],
        'card small',
      ),
      parts.renderItems((item, price, index) =>
        renderText(
          renderRow(
            [
              renderText(`${item.quantity}`, '', 'width:30px'),
              item.name + renderModifierLines(item, '• '),
              price,
            ],
            'spaced',
            1,
          ),
          '',
          index % 2 ? 'background:#8881' : '',
        ),
      ),
      RULE +
        renderText(
          parts.renderCharges('Items subtotal') + parts.renderTotal('Total charge'),
          '',
          'margin-left:45%',
        ),
    ],
  },
  'combo-meal': {
    omits: ['restaurant'],
    renderSections: (parts) => [
      renderTitleBar('Your Bag') + renderText('Pick up at 2200 W Division St', 'card small'),
      parts.renderItems(
        (item, price) =>
          renderRow(
            [
              parts.renderThumbnail(58),
              renderText(item.name, 'bold') +
                renderText(`${price} • 870 Cal.`, 'small') +
                renderModifierLines(item) +
                renderRow([renderText('Customize', 'accent small'), renderStepper(item.quantity)], 'middle'),
            ],
            'spaced',
            1,
          ) + RULE,
      ),
      parts.renderCharges() +
        parts.renderTotal('Est. Total') +
        renderText('Choose Pickup Option', 'button center'),
    ],
  },
  'receipt-dialog': {
    desktopWidth: 1180,
    renderSections: ({ order, ...parts }) => [
      `<div style="position:absolute;left:30px;right:30px">${renderText('Past Orders', 'title')}`,
      ...['Harbor Bagels', 'Green Leaf Cafe', 'Pita Pocket'].map((name) =>
        renderRow(
          [
            parts.renderThumbnail(90),
            renderText(name, 'bold') + renderText(`2 items for ${parts.formatAmount(2210)}`, 'small'),
            'Reorder',
          ],
          'spaced',
          1,
        ),
      ),
      `</div><div class="sheet" style="width:420px;margin:20px auto">${renderText(order.restaurant, 'heading')}${parts.renderTotal()}${RULE}`,
      parts.renderItems((item, price) =>
        renderRow(
          [`<span class="box">${item.quantity}</span>`, item.name + renderModifierLines(item), price],
          'spaced',
          1,
        ),
      ),
      `${RULE}${parts.renderCharges()}</div>`,
    ],
  },
  'unit-price-caption': {
    renderSections: ({ order, ...parts }) => [
      renderTitleBar('Confirm your order') +
        renderRow([parts.renderThumbnail(36), renderText(order.restaurant, 'heading')], 'middle', 1),
      parts.renderItems((item, price) => {
        const caption =
          item.quantity > 1
            ? renderText(`${parts.formatAmount(item.lineTotalCents / item.quantity)} each`, 'muted small')
            : '';
        return renderRow(
          [
            renderText(`${item.quantity}x`, 'bold accent'),
            item.name + renderModifierList(item, ', '),
            renderText(renderText(price, 'bold') + caption, 'right'),
          ],
          'spaced',
          1,
        );
      }),
      renderText(
        renderText('Price details', 'bold') +
          parts.renderCharges('Cart total') +
          parts.renderTotal('Total to pay'),
        'card',
      ),
    ],
  },
  'sticky-footer': {
    omits: ['subtotal'],
    renderSections: ({ order, ...parts }) => [
      renderTitleBar('Checkout') +
        renderRow(['Delivery time', '32–47 min'], 'spaced') +
        renderRow(['Leave it at my door', '›'], 'spaced') +
        RULE,
      renderText('Cart Summary', 'heading') +
        renderText(`${order.restaurant} • ${parts.itemCountText}`, 'muted'),
      parts.renderItems((item, price) =>
        renderRow(
          [`${item.quantity} ×`, renderText(item.name, 'bold') + renderModifierList(item, ', '), price],
          'spaced',
          1,
        ),
      ),
      RULE +
        renderRow([
          '<b>Total</b>',
          `<s class="muted">${parts.formatAmount(61_999)}</s> <b>${parts.totalText}</b>`,
        ]) +
        renderText('Next', 'button center'),
    ],
  },
};
