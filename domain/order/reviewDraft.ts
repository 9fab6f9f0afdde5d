import { formatMoney } from '../money';
import type { CookingStyle } from '../recipe/schema';
import { calculateDeliveredPrice, type DeliveredPrice } from './deliveredPrice';
import { buildDishName, selectMainItemIndex } from './mainDish';
import { createTypedDishChoice, type DishChoice, type ImportSource } from './orderImport';
import { CURRENCY_SYMBOLS, type ParsedItem, type ParsedOrder } from './types';

/** Values that the user entered for an item, in place of the derived ones. */
interface ItemOverrides {
  dishName?: string;
  deliveredPriceCents?: number | null;
  deliveryServings?: number;
}

/** A parsed order with the user's corrections and choices. */
export interface ReviewDraft extends ParsedOrder {
  items: (ParsedItem & { overrides?: ItemOverrides })[];
  source: ImportSource;
  /** Index of the dish to cook, or -1 when `items` is empty. */
  selectedIndex: number;
  cookingStyle?: CookingStyle;
  hasCorrections?: boolean;
}

export const createReviewDraft = (order: ParsedOrder, source: ImportSource): ReviewDraft => ({
  ...order,
  source,
  selectedIndex: selectMainItemIndex(order.items),
});

/**
 * Reopens the reviewed order with the main dish among the items that `savedImports` have not chosen yet.
 * Returns null when the order has no such item.
 */
export function createNextDishDraft(
  { order, restaurant, source, rawText }: DishChoice,
  savedImports: readonly DishChoice[],
): ReviewDraft | null {
  if (!order) return null;
  const items = order.items.map((item) => ({ ...item, isUncertain: false }));
  const chosenIndexes = savedImports
    .filter((other) => other.rawText === rawText)
    .map((other) => other.order?.selectedIndex);
  const remainingItems = items.filter((_, index) => !chosenIndexes.includes(index));
  const nextItem = remainingItems[selectMainItemIndex(remainingItems)];
  if (!nextItem) return null;
  return { ...order, items, restaurant, source, selectedIndex: items.indexOf(nextItem), uncertainFields: [] };
}

export const selectItem = (draft: ReviewDraft, selectedIndex: number): ReviewDraft => ({
  ...draft,
  selectedIndex,
});

/** Sets overrides on the selected item. A value equal to the derived one is not kept, so it follows later edits. */
export function setOverrides(draft: ReviewDraft, changes: ItemOverrides): ReviewDraft {
  const items = draft.items.map((item, index) => {
    if (index !== draft.selectedIndex) return item;
    const overrides = { ...item.overrides, ...changes };
    if (overrides.dishName === buildDishName(item)) delete overrides.dishName;
    if (overrides.deliveredPriceCents === calculateDeliveredPrice(draft, index).cents) {
      delete overrides.deliveredPriceCents;
    }
    return { ...item, overrides };
  });
  return { ...draft, items };
}

/** Replaces the item at `itemIndex`, or appends and selects it when `itemIndex` is the item count. */
export function saveItem(
  draft: ReviewDraft,
  itemIndex: number,
  item: Omit<ParsedItem, 'isUncertain'>,
): ReviewDraft {
  const items = [...draft.items];
  const previousItem = items[itemIndex];
  const overrides = { ...previousItem?.overrides };
  if (previousItem && buildDishName(previousItem) !== buildDishName(item)) delete overrides.dishName;
  items[itemIndex] = { ...item, overrides, isUncertain: false };
  return { ...draft, items, selectedIndex: previousItem ? draft.selectedIndex : itemIndex };
}

export function removeItem(draft: ReviewDraft, itemIndex: number): ReviewDraft {
  const items = draft.items.filter((_, index) => index !== itemIndex);
  const shiftedIndex = draft.selectedIndex - Number(itemIndex < draft.selectedIndex);
  return {
    ...draft,
    items,
    selectedIndex: itemIndex === draft.selectedIndex ? selectMainItemIndex(items) : shiftedIndex,
  };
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

export function getDraftDishName({ items, selectedIndex }: ReviewDraft): string {
  const item = items[selectedIndex];
  return item ? (item.overrides?.dishName ?? buildDishName(item)) : '';
}

export function getDraftDeliveredPrice(draft: ReviewDraft): DeliveredPrice {
  const cents = draft.items[draft.selectedIndex]?.overrides?.deliveredPriceCents;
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
