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

/** Screens that mix an order with ratings, routes, timelines, sections or loyalty notes. */
export const ORDER_STATUS_LAYOUTS: Record<string, Layout> = {
  'rating-receipt': {
    renderSections: ({ order, person, ...parts }) => [
      renderTitleBar('Order 7F3K2', 'Get help') + parts.renderThumbnail(110),
      renderText(order.restaurant, 'title') +
        renderText(`Order completed • ${parts.dateText}`, 'muted small'),
      renderText(
        renderText('How was everything?', 'bold') + renderText('☆ ☆ ☆ ☆ ☆', 'heading muted'),
        'card center',
      ),
      renderRow(
        [renderText('Your order', 'heading'), '<span class="pill small">Rate store</span>'],
        'middle',
      ),
      parts.renderItems((item, price) =>
        renderRow(
          [
            `<span class="box">${item.quantity}</span>`,
            renderText(item.name, 'bold') + renderModifierList(item, ' • ') + renderText(price, 'muted'),
          ],
          'spaced',
          1,
        ),
      ),
      RULE +
        parts.renderCharges() +
        parts.renderTotal() +
        renderText(`Your delivery by ${person.courier}`, 'card'),
    ],
  },
  'route-summary': {
    renderSections: ({ order, person, ...parts }) => [
      renderTitleBar(parts.dateText) + renderRow(['Booking ID', 'A-5GH27QW'], 'muted small'),
      renderText(
        renderRow([renderText('●', 'accent'), renderText(order.restaurant, 'bold')], '', 1) +
          renderRow([renderText('●', 'positive'), renderText(person.street, 'bold')], '', 1),
        'card',
      ),
      renderRow([renderText('Order Summary', 'bold'), renderText('Reorder', 'accent')]),
      parts.renderItems((item, price) =>
        renderRow(
          [
            `<span class="box outlined accent small">&nbsp;${item.quantity}x&nbsp;</span>`,
            item.name + renderModifierLines(item),
            price.slice(1),
          ],
          'spaced',
          1,
        ),
      ),
      RULE + parts.renderCharges() + RULE + parts.renderTotal('Total (incl. fees and tax)'),
    ],
  },
  'category-sections': {
    renderSections: ({ order, ...parts }) => [
      renderText(order.restaurant.toUpperCase(), 'heading center accent', 'letter-spacing:1px') +
        renderText('Online ordering', 'muted small center') +
        RULE,
      parts.renderItems(
        (item, price, index) =>
          renderText(['Mains', '', 'Extras'][index] ?? '', 'muted small bold', 'margin-top:12px') +
          renderRow([
            renderText(`${item.quantity}x ${item.name}`, 'bold') + renderModifierList(item, '; '),
            price,
          ]),
      ),
      RULE +
        parts.renderCharges('Food subtotal') +
        parts.renderTotal('Balance due') +
        renderText('Earn 120 points with this order', 'card small'),
    ],
  },
  'hero-total': {
    renderSections: ({ order, ...parts }) => [
      renderText(
        renderText(order.restaurant, 'bold spaced') +
          renderText('Let us know how your experience was', 'muted small'),
        'card center',
      ),
      renderText(parts.totalText, 'center bold', 'font-size:2.6em') + RULE,
      parts.renderItems((item, price) =>
        renderRow([
          renderText(item.quantity > 1 ? `${item.name} × ${item.quantity}` : item.name, 'bold') +
            renderModifierLines(item),
          price,
        ]),
      ),
      RULE +
        parts.renderCharges('Purchase Subtotal') +
        RULE +
        parts.renderTotal() +
        renderText('640 Pine Street<br>Seattle, WA 98101', 'muted small center spaced'),
    ],
  },
  'stepper-below': {
    renderSections: ({ order, ...parts }) => [
      renderTitleBar(`Cart (${order.items.length})`) +
        renderRow(['<span class="pill bold">Delivery</span> <span class="pill">Pickup</span>', '35 min']),
      renderText(`Ordering from <b>${order.restaurant}</b>`, 'spaced') + RULE,
      parts.renderItems(
        (item, price) =>
          renderRow([
            renderText(item.name, 'bold') + renderModifierList(item, ', '),
            renderText(price, 'bold'),
          ]) +
          renderRow([renderStepper(item.quantity), renderText('Remove', 'accent small')], 'middle') +
          RULE,
      ),
      parts.renderCharges() + parts.renderTotal() + renderText('Check out', 'button center'),
    ],
  },
  'timeline-details': {
    renderSections: ({ order, person, ...parts }) => [
      renderTitleBar('Order status'),
      ...[
        ['Order placed', '6:02 PM'],
        ['Being cooked', '6:05 PM'],
        ['Out for delivery', '6:24 PM'],
      ].map((cells) => renderRow(['✓', ...cells], 'small', 1)),
      RULE + renderRow([renderText(order.restaurant, 'heading'), renderText('Call', 'accent')], 'middle'),
      parts.renderItems((item, price) =>
        renderRow([`${item.quantity}`, item.name + renderModifierLines(item, '- '), price], '', 1),
      ),
      RULE + renderText(parts.renderCharges('Food/Beverage Total'), 'muted') + parts.renderTotal(),
      renderText('Drop-off', 'heading') + renderText(`${person.name}<br>${person.street}`),
    ],
  },
  'left-column-confirmation': {
    desktopWidth: 1100,
    renderSections: ({ order, person, ...parts }) => [
      renderText(`Thanks, ${person.name.split(' ')[0]}!`, 'title') +
        renderText(`Your order from ${order.restaurant} is on its way.`, 'spaced'),
      '<div class="row" style="gap:80px"><div style="width:560px">',
      parts.renderItems((item, price) =>
        renderRow(
          [
            parts.renderThumbnail(48),
            renderText(item.name, 'bold') + renderModifierList(item, ', '),
            `x${item.quantity}`,
            renderText(price, 'right', 'width:90px'),
          ],
          'middle spaced',
          1,
        ),
      ),
      `${RULE}${parts.renderCharges()}${parts.renderTotal()}</div><div class="grow card">`,
      renderText('Delivery address', 'bold') +
        renderText(`${person.name}<br>${person.street}<br>${person.city}`),
      `${renderText('Payment method', 'heading')}Visa ending in 4242</div></div>`,
    ],
  },
  'loyalty-bag': {
    omits: ['restaurant', 'total'],
    renderSections: (parts) => [
      renderText('Review order', 'title') + renderText('Prep time 4–9 min', 'muted small'),
      parts.renderItems(
        (item, price) =>
          renderRow(
            [
              parts.renderThumbnail(70),
              renderRow([renderText(item.name, 'bold'), price]) +
                renderText('540 Cal.', 'muted small') +
                renderModifierLines(item) +
                renderText(`Quantity: ${item.quantity}`, 'small'),
            ],
            'spaced',
            1,
          ) + RULE,
      ),
      parts.renderCarousel('You may also like') + RULE + parts.renderCharges(),
    ],
  },
};
