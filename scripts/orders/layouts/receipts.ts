import {
  renderModifierLines,
  renderModifierList,
  renderRow,
  renderText,
  renderTitleBar,
  RULE,
  type Layout,
} from '../markup';

/** Screens and emails that follow a purchase. */
export const RECEIPT_LAYOUTS: Record<string, Layout> = {
  'completed-order': {
    renderSections: ({ order, person, ...parts }) => [
      renderTitleBar('', 'Help'),
      renderText('Order Complete', 'title') + renderText(parts.dateText, 'muted small') + RULE,
      renderRow(
        [
          renderText('Your Dasher', 'muted small') + renderText(person.courier, 'bold'),
          '<span class="pill">Add tip</span>',
        ],
        'middle',
      ) + RULE,
      renderRow(
        [
          parts.renderThumbnail(44),
          renderText(order.restaurant, 'bold') + renderText(parts.itemCountText, 'muted small'),
          '›',
        ],
        'middle spaced',
        1,
      ),
      parts.renderItems((item, price) =>
        renderRow(
          [`${item.quantity} ×`, renderText(item.name, 'bold') + renderModifierList(item, ' · '), price],
          'spaced',
          1,
        ),
      ),
      RULE +
        parts.renderCharges() +
        parts.renderTotal() +
        RULE +
        renderText('Payment', 'heading') +
        parts.renderPayment(),
      renderText('Address', 'heading') + renderText(`${person.street}<br>${person.city}`),
    ],
  },
  'greeting-receipt': {
    renderSections: ({ order, person, ...parts }) => [
      renderTitleBar('Receipt') + renderText(parts.dateText, 'muted small right'),
      renderText(`Thanks for ordering, ${person.name.split(' ')[0]}`, 'title') +
        renderText(`Here's your receipt for ${order.restaurant}.`, 'spaced'),
      renderRow(['Total', parts.totalText], 'title') +
        renderText(`You saved ${parts.formatAmount(412)} with promotions`, 'positive small') +
        RULE,
      parts.renderItems((item, price) => {
        const options = item.modifiers.map(
          (modifier, index) =>
            renderText(['Choose an option', 'Add-ons', 'Preparation'][index] ?? '', 'small') +
            renderText(`${modifier} ${parts.formatAmount(index * 75)}`, 'muted small'),
        );
        return renderRow(
          [`<span class="box outlined">${item.quantity}</span>`, item.name + options.join(''), price],
          'spaced',
          1,
        );
      }),
      RULE + parts.renderCharges() + RULE + renderText('Payments', 'heading') + parts.renderPayment(),
    ],
  },
  'bottom-sheet': {
    renderSections: ({ order, ...parts }) => [
      renderTitleBar('View order') +
        renderText(order.restaurant, 'title') +
        renderText(`1 ${order.items[0]?.name}`, 'spaced muted'),
      '<div class="sheet" style="margin:30px -18px 0">',
      renderText(order.restaurant, 'bold center spaced') + RULE + renderText('Order details', 'heading'),
      parts.renderItems((item, price) =>
        renderRow([`${item.quantity}`, item.name + renderModifierLines(item), price], 'spaced', 1),
      ),
      `${RULE}${parts.renderCharges()}${parts.renderTotal()}${renderText('Campus Card', 'spaced')}</div>`,
    ],
  },
  'centered-prices': {
    renderSections: ({ order, ...parts }) => [
      renderTitleBar('Order #48213') +
        renderText(order.restaurant, 'title') +
        renderText(`Delivered · ${parts.dateText}`, 'muted small') +
        RULE,
      parts.renderItems(
        (item, price) =>
          renderRow(
            [renderText(`${item.quantity}×`, 'accent'), item.name + renderModifierLines(item), price],
            'middle',
            1,
          ) + RULE,
      ),
      parts.renderCharges() + parts.renderTotal('Order total') + renderText('Reorder', 'button center'),
    ],
  },
  'itemized-email': {
    renderSections: ({ order, person, random, ...parts }) => [
      renderText(
        `Paid with Visa Ending in 4242<br>${order.restaurant}<br><b>Total: ${parts.totalText}</b>`,
        'spaced',
      ),
      renderText('Your receipt', 'title') +
        renderText(`${person.street}, ${person.city}`, 'small') +
        renderText(`- For: ${person.name} -`, 'small bold spaced'),
      parts.renderItems((item, price) => {
        const category = random.pickElement(['Entrees', 'Most Ordered', 'From the Grill', 'House Specials']);
        return renderRow(
          [
            `${item.quantity}x`,
            `<b>${item.name}</b> (${category})${renderModifierLines(item, '• ')}`,
            renderText(price, 'small'),
          ],
          'spaced',
          1,
        );
      }),
      RULE + renderText(parts.renderCharges(), 'small') + RULE + parts.renderTotal('Total Charged'),
    ],
  },
  'group-order': {
    desktopWidth: 640,
    renderSections: ({ order, person, ...parts }) => [
      renderText(order.restaurant, 'title') + renderText(parts.dateText, 'muted'),
      renderRow([
        `Group Order • ${parts.itemCountText} • 3 participants`,
        renderText('Download Receipt', 'accent'),
      ]),
      parts.renderItems(
        (item, price, index) =>
          (index % 2
            ? ''
            : RULE +
              renderText([person.name, 'Nikhil R.', 'Grace', 'Tobias Lund'][index / 2] ?? '', 'heading')) +
          renderRow([`${item.quantity}`, item.name + renderModifierList(item, ', '), price], 'spaced', 1),
      ),
      RULE + parts.renderCharges() + parts.renderTotal(),
    ],
  },
  'point-of-sale': {
    renderSections: ({ order, person, ...parts }) => [
      renderText(
        renderText(order.restaurant, 'heading') +
          renderText('310 Market Street<br>Denver, CO 80202<br>(303) 555-0142', 'small'),
        'center',
      ),
      RULE +
        renderRow(['Check #57', person.name], 'small') +
        renderRow(['Ordered:', parts.dateText], 'small') +
        RULE,
      parts.renderItems(
        (item) =>
          renderRow([
            `${item.quantity} ${item.name}`,
            parts.formatAmount(item.lineTotalCents - 50 * item.modifiers.length),
          ]) +
          item.modifiers
            .map((modifier) => renderRow([`&emsp;&ensp;${modifier}`, parts.formatAmount(50)]))
            .join(''),
      ),
      RULE +
        parts.renderCharges() +
        parts.renderTotal() +
        parts.renderPayment() +
        renderText('Thank you for your order!', 'center spaced'),
    ],
  },
  'order-history': {
    omits: ['itemPrices', 'quantities', 'subtotal'],
    renderSections: ({ order, ...parts }) => [
      renderText('Orders', 'title') + renderText('Completed', 'heading'),
      ...[
        [
          order.restaurant,
          `Jan 4 • ${parts.totalText} • ${parts.itemCountText}`,
          order.items.map((item) => item.name).join(' • '),
        ],
        ['Harbor Bagels', `Dec 28 • ${parts.formatAmount(1412)} • 1 item`, 'Lox Bagel'],
      ].map(
        ([restaurant = '', subtitle = '', names = '']) =>
          renderRow([renderText(restaurant, 'bold'), '›']) +
          renderText(subtitle, 'muted small') +
          renderText(names, 'small') +
          renderText(
            '<span class="pill">Reorder</span> <span class="pill">View Receipt</span>',
            'spaced small',
          ) +
          RULE,
      ),
    ],
  },
  tracking: {
    omits: ['itemPrices', 'subtotal'],
    renderSections: ({ order, person, ...parts }) => [
      renderText('Heading your way…', 'title') + renderText('Estimated arrival 7:25 PM', 'muted'),
      renderText(
        renderText(person.courier, 'bold') + renderText('Your courier · Silver Honda Civic', 'muted small'),
        'card',
      ),
      renderText('Delivery details', 'heading') +
        renderText('Address', 'muted small') +
        renderText(person.street) +
        RULE,
      renderText('Order summary', 'heading') + renderText(`From ${order.restaurant}`, 'muted'),
      parts.renderItems((item) =>
        renderRow(
          [`<span class="box">${item.quantity}</span>`, item.name + renderModifierList(item, ', ')],
          'spaced',
          1,
        ),
      ),
      RULE + parts.renderTotal(),
    ],
  },
  'scrolled-receipt': {
    omits: ['restaurant', 'subtotal', 'total'],
    renderSections: (parts) => [
      renderTitleBar('Order details', 'Help'),
      parts.renderItems((item, price) =>
        renderRow(
          [
            parts.renderThumbnail(48),
            renderText(`${item.name} x${item.quantity}`, 'bold') + renderModifierLines(item),
            price,
          ],
          'spaced',
          1,
        ),
      ),
    ],
  },
};
