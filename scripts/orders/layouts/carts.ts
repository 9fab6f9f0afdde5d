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

/** Screens that precede a purchase. */
export const CART_LAYOUTS: Record<string, Layout> = {
  'thumbnail-cart': {
    omits: ['subtotal', 'total'],
    renderSections: ({ order, ...parts }) => [
      renderRow(
        ['✕', renderText('Your cart from', 'muted small') + renderText(order.restaurant, 'bold')],
        'middle',
        1,
      ) + RULE,
      parts.renderItems(
        (item, price) =>
          renderRow(
            [
              parts.renderThumbnail(),
              renderText(item.name, 'bold') + renderModifierList(item, ', ') + renderText(price),
              renderStepper(item.quantity),
            ],
            'middle',
            1,
          ) + RULE,
      ),
      renderText('<span class="pill small bold">+ Add more items</span>', 'right') +
        parts.renderCarousel('Complement your cart'),
      renderText('Continue', 'button center'),
    ],
  },
  'pickup-cart': {
    renderSections: ({ order, ...parts }) => [
      renderTitleBar('Your pickup order') +
        renderText('<b>Pickup, ASAP</b><br>Ready in 15 mins', 'small') +
        RULE,
      renderRow(['Order instructions', '0/250'], 'small') +
        renderText('e.g. Dressing on the side', 'card outlined muted small'),
      renderRow([renderText(order.restaurant, 'title'), renderText('Add items', 'accent small')], 'middle') +
        renderText(`Items: ${order.items.length}`, 'small spaced'),
      parts.renderItems((item, price) => {
        const options = item.modifiers.map((modifier) =>
          renderText(`${modifier} (+ ${parts.formatAmount(100)})`, 'muted small'),
        );
        return renderRow(
          [
            item.name + options.join('') + renderText(price, 'small', 'margin-top:8px'),
            renderStepper(item.quantity),
          ],
          'spaced',
        );
      }),
      parts.renderCharges('Items subtotal') +
        parts.renderTotal() +
        renderText('✕ Empty bag', 'accent spaced') +
        renderText('Continue to checkout', 'button center'),
    ],
  },
  basket: {
    renderSections: ({ order, ...parts }) => [
      renderTitleBar(`Basket${renderText(order.restaurant, 'muted small')}`),
      renderText(`Spend ${parts.formatAmount(450)} more to get free delivery`, 'card small') +
        renderText('Items', 'heading'),
      parts.renderItems((item, price) =>
        renderRow(
          [`${item.quantity}x`, item.name + renderModifierLines(item), price, renderText('›', 'accent')],
          'spaced',
          1,
        ),
      ),
      parts.renderCarousel('People also added') + RULE + parts.renderCharges('Basket subtotal'),
      renderRow(['Remaining voucher balance', parts.formatAmount(1000)], 'muted small') +
        RULE +
        parts.renderTotal('Order total'),
      renderText('Go to checkout', 'button center'),
    ],
  },
  checkout: {
    renderSections: ({ order, person, ...parts }) => [
      renderTitleBar('Checkout') +
        renderText('Deliver to', 'heading') +
        renderText(`<b>${person.name}</b><br>${person.street}<br>(512) 555-0187`),
      renderText(
        renderRow(['Priority', `+${parts.formatAmount(199)}`]) + renderRow(['Standard', '25–40 min']),
        'card',
      ),
      renderRow(
        [
          parts.renderThumbnail(40),
          renderText(order.restaurant, 'bold') + renderText(parts.itemCountText, 'muted small'),
        ],
        'middle spaced',
        1,
      ),
      parts.renderItems((item, price) =>
        renderRow(
          [`<span class="box">${item.quantity}</span>`, item.name + renderModifierList(item, ' • '), price],
          'spaced',
          1,
        ),
      ),
      RULE +
        parts.renderCharges() +
        parts.renderTipSelector() +
        renderRow(['Place order', parts.totalText], 'button'),
    ],
  },
  'ingredient-bag': {
    omits: ['restaurant', 'quantities', 'subtotal', 'total'],
    renderSections: ({ person, ...parts }) => [
      renderTitleBar('', 'GROUP'),
      parts.renderItems(
        (item, price) =>
          renderText(`For: ${person.name}`, 'muted small spaced') +
          renderRow([
            `<b>${item.name}</b> (${parts.formatAmount(item.lineTotalCents - 175)})`,
            `<b>${price}</b>`,
          ]) +
          renderText(
            [
              ...item.modifiers,
              `Queso (${parts.formatAmount(175)})`,
              'Fresh Tomato Salsa',
              'Romaine Lettuce',
            ].join(', '),
            'small spaced',
          ) +
          renderText('REMOVE &emsp; EDIT &emsp; DUPLICATE', 'accent small bold spaced'),
      ),
      parts.renderCarousel('Complete your order') + renderText('CONTINUE TO PAYMENT', 'button center'),
    ],
  },
  'total-title': {
    omits: ['restaurant', 'items'],
    renderSections: (parts) => [
      renderTitleBar(`TOTAL ${parts.totalText}`) +
        renderText('PICKUP LOCATION', 'heading') +
        renderText('88 Canal Street'),
      renderText('<span class="pill">6:10 pm</span> <span class="pill">6:20 pm</span>', 'spaced') + RULE,
      parts.renderCharges('Bag Total') +
        parts.renderTipSelector() +
        renderText('SUBMIT ORDER', 'button center'),
    ],
  },
  'discounted-bill': {
    renderSections: ({ order, person, ...parts }) => [
      renderRow(
        ['←', renderText(order.restaurant, 'bold') + renderText(`Home | ${person.street}`, 'muted small')],
        'middle',
        1,
      ),
      renderText(`${parts.formatAmount(600)} saved on this order!`, 'card positive small'),
      parts.renderItems((item, price) => {
        const prices =
          renderText(`<s>${parts.formatAmount(item.lineTotalCents + 200)}</s>`, 'muted small right') + price;
        return renderRow(
          [item.name + renderModifierList(item, ', '), renderStepper(item.quantity), prices],
          'spaced',
        );
      }),
      parts.renderCarousel('COMPLETE YOUR MEAL') +
        renderText('Bill Details', 'heading') +
        parts.renderCharges('Item Total') +
        RULE +
        parts.renderTotal('To Pay'),
    ],
  },
  'two-column-checkout': {
    desktopWidth: 1280,
    renderSections: ({ order, person, ...parts }) => [
      '<div class="row" style="gap:90px"><div class="grow">',
      renderText('Review and place delivery order', 'title'),
      renderText(renderRow([`${person.name}<br>${person.street}<br>${person.city}`, 'Edit']), 'card'),
      renderText('Delivery instructions', 'heading') +
        renderText('Ring the bell twice', 'card') +
        parts.renderTipSelector(),
      '</div><div style="width:360px">',
      renderText('Your order from', 'muted small') +
        renderText(order.restaurant, 'bold') +
        renderText('Place your delivery order', 'button center') +
        RULE,
      parts.renderItems((item, price) =>
        renderRow(
          [`${item.quantity}&ensp;`, item.name + renderModifierList(item, ' · '), price],
          'spaced',
          1,
        ),
      ),
      `${RULE}${parts.renderCharges('Items subtotal')}${parts.renderTotal()}${renderRow(['TOTAL', parts.totalText], 'button')}</div></div>`,
    ],
  },
  'cart-over-menu': {
    desktopWidth: 1200,
    omits: ['total'],
    renderSections: ({ order, ...parts }) => [
      '<div class="row" style="gap:60px"><div class="grow">',
      renderText(order.restaurant, 'title') +
        renderText('4.6 (812 ratings) · 1.2 mi', 'muted small') +
        renderText('Best Sellers', 'heading'),
      ...['Chef Salad', 'Family Feast', 'Soup of the Day', 'Veggie Wrap'].map((name, index) =>
        renderRow(
          [
            renderText(name, 'bold') + renderText('Made fresh every day', 'muted small'),
            parts.formatAmount(799 + 150 * index),
            parts.renderThumbnail(80),
          ],
          'card',
        ),
      ),
      `</div><div style="width:340px">${renderText('Your order', 'heading')}`,
      parts.renderItems((item, price) =>
        renderRow(
          [
            renderText(item.name, 'bold') + renderModifierLines(item) + renderText(price),
            renderStepper(item.quantity),
          ],
          'spaced',
        ),
      ),
      `${RULE}${parts.renderCharges('Items subtotal')}${renderText('Proceed to Checkout', 'button center')}</div></div>`,
    ],
  },
};
