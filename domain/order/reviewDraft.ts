import { formatMoney } from '../money';
import type { CookingStyle } from '../recipe/schema';
import { calculateDeliveredPrice, type DeliveredPrice } from './deliveredPrice';
import { buildDishName, selectMainItemIndex } from './mainDish';
import { createTypedDishChoice, type DishChoice, type ImportSource, type OrderImport } from './orderImport';
import { CURRENCY_SYMBOLS, type ParsedItem, type ParsedOrder } from './types';

/** A parsed order with the user's corrections and choices. */
export interface ReviewDraft extends ParsedOrder {
  source: ImportSource;
  /** Index of the dish to cook, or -1 when `items` is empty. */
  selectedIndex: number;
  cookingStyle?: CookingStyle;
  hasCorrections?: boolean;
  /** Values entered for the selected item. They replace the derived values until the selection changes. */
  overrides: { dishName?: string; deliveredPriceCents?: number | null; deliveryServings?: number };
}

export const createReviewDraft = (order: ParsedOrder, source: ImportSource): ReviewDraft => ({
  ...order,
  source,
  selectedIndex: selectMainItemIndex(order.items),
  overrides: {},
});

/** Reopens the reviewed order with its next main dish selected. Null when the order has no other item. */
export function createNextDishDraft({ order, restaurant, source }: OrderImport): ReviewDraft | null {
  if (!order || order.items.length < 2) return null;
  const items = order.items.map((item) => ({ ...item, isUncertain: false }));
  const otherItems = [...items.slice(order.selectedIndex + 1), ...items.slice(0, order.selectedIndex)];
  const selectedIndex = (order.selectedIndex + 1 + selectMainItemIndex(otherItems)) % items.length;
  return { ...order, items, restaurant, source, selectedIndex, uncertainFields: [], overrides: {} };
}

export const selectItem = (draft: ReviewDraft, selectedIndex: number): ReviewDraft =>
  selectedIndex === draft.selectedIndex ? draft : { ...draft, selectedIndex, overrides: {} };

export const setOverrides = (draft: ReviewDraft, overrides: ReviewDraft['overrides']): ReviewDraft => ({
  ...draft,
  overrides: { ...draft.overrides, ...overrides },
});

/** Replaces the item at `itemIndex`, or appends and selects it when `itemIndex` is the item count. */
export function saveItem(
  draft: ReviewDraft,
  itemIndex: number,
  item: Omit<ParsedItem, 'isUncertain'>,
): ReviewDraft {
  const items = [...draft.items];
  items[itemIndex] = { ...item, isUncertain: false };
  return selectItem({ ...draft, items }, itemIndex === draft.items.length ? itemIndex : draft.selectedIndex);
}

export function removeItem(draft: ReviewDraft, itemIndex: number): ReviewDraft {
  const items = draft.items.filter((_, index) => index !== itemIndex);
  return itemIndex === draft.selectedIndex
    ? { ...draft, items, selectedIndex: selectMainItemIndex(items), overrides: {} }
    : { ...draft, items, selectedIndex: draft.selectedIndex - Number(itemIndex < draft.selectedIndex) };
}

const confirmField = (draft: ReviewDraft, field: ParsedOrder['uncertainFields'][number]): ReviewDraft => ({
  ...draft,
  uncertainFields: draft.uncertainFields.filter((uncertainField) => uncertainField !== field),
});

export const setRestaurant = (draft: ReviewDraft, restaurant: string | null): ReviewDraft =>
  confirmField({ ...draft, restaurant }, 'restaurant');

export const setOrderAmount = (
  draft: ReviewDraft,
  field: 'subtotal' | 'total',
  cents: number | null,
): ReviewDraft => confirmField({ ...draft, [`${field}Cents`]: cents }, field);

export function getDraftDishName({ items, selectedIndex, overrides }: ReviewDraft): string {
  const item = items[selectedIndex];
  return overrides.dishName ?? (item ? buildDishName(item) : '');
}

export function getDraftDeliveredPrice(draft: ReviewDraft): DeliveredPrice {
  const cents = draft.overrides.deliveredPriceCents;
  if (cents === undefined) return calculateDeliveredPrice(draft, draft.selectedIndex);
  return cents === null ? { basis: 'unknown', cents } : { basis: 'entered', cents };
}

function formatReviewedRows({ restaurant, items, subtotalCents, totalCents, currency }: ReviewDraft): string {
  const formatRow = (label: string, cents: number | null) =>
    cents === null ? label : `${label} ${formatMoney(cents, CURRENCY_SYMBOLS[currency])}`;
  return [
    restaurant,
    ...items.map((item) => formatRow(`${item.quantity}× ${item.name}`, item.lineTotalCents)),
    subtotalCents !== null && formatRow('Subtotal', subtotalCents),
    totalCents !== null && formatRow('Total', totalCents),
  ]
    .filter(Boolean)
    .join('\n');
}

export function createReviewedDishChoice(draft: ReviewDraft): DishChoice {
  const { source, restaurant, selectedIndex, subtotalCents, totalCents, currency } = draft;
  const items = draft.items.map(({ name, quantity, lineTotalCents, modifiers }) => ({
    name,
    quantity,
    lineTotalCents,
    modifiers,
  }));
  return {
    ...createTypedDishChoice(getDraftDishName(draft), getDraftDeliveredPrice(draft).cents),
    source,
    restaurant,
    rawText: formatReviewedRows(draft),
    order: { items, selectedIndex, subtotalCents, totalCents, currency },
  };
}
