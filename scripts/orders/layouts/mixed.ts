import {
  renderModifierLines,
  renderModifierList,
  renderRow,
  renderStepper,
  renderText,
  renderTitleBar,
  RULE,
  type Layout,
  type ScreenParts,
} from '../markup';
import type { OrderItem } from '../orderData';

function renderHeader({ order: { restaurant }, person, random, ...parts }: ScreenParts): string {
  const title = random.pickElement([
    'Review order',
    'Your Cart',
    'Order #A71-K',
    'Purchase details',
    'Past order',
    'Finalize order',
  ]);
  const status = random.pickElement([
    'Delivered',
    'Bon appétit!',
    'All set!',
    'Almost there',
    'Preparing your order',
    'Picked up',
    'On the way',
    'Success!',
  ]);
  const subtitle = renderText(
    random.pickElement([
      parts.dateText,
      parts.itemCountText,
      '4.7 ★ · 1.3 mi',
      '55 Grove Street',
      'Pickup · 15–20 min',
      'View menu',
      '',
    ]),
    'muted small',
  );
  return random.pickElement([
    renderTitleBar(restaurant) + subtitle,
    renderTitleBar(title) + renderText(restaurant, 'heading') + subtitle,
    renderText(status, 'title') +
      renderText(parts.dateText, 'muted small') +
      renderText(renderText(restaurant, 'bold') + subtitle, 'card'),
    renderText(title, 'title') +
      renderRow(
        [
          parts.renderThumbnail(42),
          renderText(restaurant, 'bold') + subtitle,
          renderText('View store', 'accent small'),
        ],
        'middle spaced',
        1,
      ),
    renderText(`Thanks for your order from ${restaurant}!`, 'title') + renderText(parts.dateText, 'muted'),
    renderText(`Thank you for ordering with ${restaurant}, ${person.name.split(' ')[0]}.`, 'heading'),
    renderText(status, 'title') + renderText(`${restaurant} is preparing your order.`, 'muted'),
    renderTitleBar(title) +
      renderRow(['Restaurant', restaurant]) +
      renderRow(['Customer', person.name]) +
      renderRow(['Placed', parts.dateText]),
    renderTitleBar(title) +
      renderText('Pickup from', 'muted small') +
      renderText(restaurant, 'bold') +
      renderText('Deliver to', 'muted small', 'margin-top:10px') +
      renderText(person.street, 'bold'),
    renderText(renderText(restaurant, 'title') + subtitle, 'center') +
      renderText(`${person.name}<br>${person.street}<br>${person.city}`, 'card small'),
    renderText(renderText(restaurant, 'heading'), 'button center', 'border-radius:0;margin:0 -18px 10px') +
      renderText(title, 'bold'),
    renderTitleBar(title) + renderText(`${restaurant} • ${parts.dateText}`, 'bold spaced'),
  ]);
}

function renderItemList({ random, ...parts }: ScreenParts): string {
  const { pickElement, pickBoolean } = random;
  const renderModifiers = pickElement<(item: OrderItem) => string>([
    (item) => renderModifierLines(item),
    (item) => renderModifierLines(item, '+ '),
    (item) => renderModifierLines(item, '• ', 'margin-left:10px'),
    (item) => renderModifierLines(item, '1x ', 'margin-left:14px'),
    (item) => renderModifierList(item, ', '),
    (item) => renderModifierList(item, ' | '),
    (item) =>
      item.modifiers
        .map((modifier) => renderText(`${modifier} (+${parts.formatAmount(150)})`, 'muted small'))
        .join(''),
    (item) =>
      renderModifierList(item, ' • ') +
      renderText(pickBoolean(0.3) ? '<i>“Please cut in half”</i>' : '', 'muted small'),
  ]);
  const nameClass = pickElement(['bold', 'bold', '']);
  const rowClass = pickElement(['spaced', 'spaced', 'spaced middle']);
  const separator = pickElement(['', '', '<hr style="margin:2px 0">']);
  const renderDetails = (item: OrderItem, name = item.name) =>
    renderText(name, nameClass) + renderModifiers(item);
  const renderItem = pickElement<(item: OrderItem, price: string) => string>([
    (item, price) => renderRow([`${item.quantity}x`, renderDetails(item), price], rowClass, 1),
    (item, price) => renderRow([renderDetails(item, `${item.quantity} × ${item.name}`), price], rowClass),
    (item, price) =>
      renderRow(
        [renderDetails(item, item.quantity > 1 ? `${item.name} × ${item.quantity}` : item.name), price],
        rowClass,
      ),
    (item, price) =>
      renderRow([`<span class="box">${item.quantity}</span>`, renderDetails(item), price], rowClass, 1),
    (item, price) =>
      renderRow([parts.renderThumbnail(50), `${item.quantity}×`, renderDetails(item), price], rowClass, 2),
    (item, price) => renderRow([renderStepper(item.quantity), renderDetails(item), price], rowClass, 1),
    (item, price) =>
      renderRow(
        [
          parts.renderThumbnail(64),
          renderDetails(item) + renderRow([price, renderStepper(item.quantity)], 'middle'),
        ],
        rowClass,
        1,
      ),
    (item, price) =>
      renderRow(
        [renderDetails(item) + renderText(`Qty ${item.quantity} · ${price}`), parts.renderThumbnail(54)],
        rowClass,
      ),
    (item, price) =>
      renderRow(
        [
          renderDetails(item) +
            renderText(
              `${item.quantity} × ${parts.formatAmount(item.lineTotalCents / item.quantity)}`,
              'muted small',
            ),
          price,
        ],
        rowClass,
      ),
    (item, price) =>
      renderRow(
        [
          `${item.quantity}×`,
          renderDetails(item) + renderText(price) + renderText('Edit &ensp; Remove', 'accent small'),
        ],
        rowClass,
        1,
      ),
  ]);
  return parts.renderItems((item, price) => {
    const oldPrice = pickBoolean(0.1)
      ? `<s class="muted">${parts.formatAmount(item.lineTotalCents + 300)}</s> `
      : '';
    return renderItem(item, oldPrice + price) + separator;
  });
}

/** Combines a random header, item style, banner and summary. */
export const MIXED_LAYOUT: Layout = {
  renderSections(parts) {
    const { pickElement } = parts.random;
    return [
      renderHeader(parts),
      renderText(
        pickElement([
          '',
          '',
          '',
          `Add ${parts.formatAmount(310)} to get free delivery`,
          'Members get 5% back',
          'Free delivery unlocked',
        ]),
        'card small',
      ),
      pickElement([
        RULE,
        RULE +
          renderText(pickElement(['Your items', 'Order summary', 'ITEMS', 'What you ordered']), 'heading'),
      ]),
      renderItemList(parts),
      pickElement([
        '',
        '',
        renderText('+ Add more', 'accent spaced'),
        parts.renderCarousel(pickElement(['Goes well with', 'Sweet endings', 'Fan favorites'])),
      ]),
      RULE +
        parts.renderCharges(
          pickElement([
            'Subtotal',
            'Subtotal',
            'Item subtotal',
            'Sub Total',
            `Subtotal (${parts.itemCountText})`,
          ]),
        ),
      pickElement(['', '', parts.renderTipSelector()]),
      parts.renderTotal(
        pickElement(['Total', 'Total', 'TOTAL', 'Order Total', 'Total due', 'You paid', 'Total (incl. tax)']),
      ),
      pickElement(['', parts.renderPayment(), renderText(`Pay ${parts.totalText}`, 'button center')]),
    ];
  },
};
