import { calculateDeliveredPrice } from '@/domain/order/deliveredPrice';
import { getPresetDeliveryServings } from '@/domain/order/orderImport';
import {
  createNextDishDraft,
  createReviewDraft,
  createReviewedDishChoice,
  getDraftDishName,
  removeItem,
  saveItem,
  selectItem,
  setOrderAmount,
  setOverrides,
} from '@/domain/order/reviewDraft';

const createItem = (name, lineTotalCents) => ({
  name,
  lineTotalCents,
  quantity: 1,
  modifiers: [],
  isUncertain: false,
});
const ORDER = {
  restaurant: 'Thai Basil Kitchen',
  items: [createItem('Pad Thai', 18_40), createItem('Thai Iced Tea', 5_00), createItem('Green Curry', 17_00)],
  subtotalCents: 40_40,
  totalCents: 52_92,
  currency: 'USD',
  uncertainFields: ['total'],
};
const DRAFT = createReviewDraft(ORDER, 'share');

test.each([
  [{}, 'shareOfTotal', 24_10],
  [{ subtotalCents: null }, 'shareOfTotal', 24_10],
  [{ subtotalCents: 4_04 }, 'shareOfTotal', 24_10],
  [{ totalCents: 20_20 }, 'shareOfTotal', 9_20],
  [{ items: [ORDER.items[0]], subtotalCents: null, totalCents: 24_10 }, 'shareOfTotal', 24_10],
  [{ totalCents: null }, 'lineTotal', 18_40],
  [{ items: [ORDER.items[1]], subtotalCents: null }, 'lineTotal', 5_00],
  [{ items: [ORDER.items[1]], subtotalCents: null, totalCents: 16_00 }, 'shareOfTotal', 16_00],
  [{ totalCents: 0 }, 'lineTotal', 18_40],
  [{ items: [createItem('Pad Thai', null)] }, 'orderTotal', 52_92],
  [{ items: [createItem('Pad Thai', null), createItem('Green Curry', null)] }, 'unknown', null],
  [{ currency: 'GBP' }, 'otherCurrency', null],
])('calculateDeliveredPrice with %j returns %s %p', (overrides, basis, cents) => {
  expect(calculateDeliveredPrice({ ...ORDER, ...overrides }, 0)).toMatchObject({ basis, cents });
});

test.each([
  [1, 1, 1],
  [1, 6, 2],
  [3, 2, 3],
  [20, 2, 12],
])('getPresetDeliveryServings(%p, %p) returns %p', (quantity, defaultServings, expected) => {
  expect(getPresetDeliveryServings(quantity, defaultServings)).toBe(expected);
});

test('overrides apply to the selected item only', () => {
  const draft = setOverrides(DRAFT, { dishName: 'Tofu Pad Thai', deliveredPriceCents: 30_00 });
  expect(createReviewedDishChoice(selectItem(draft, 0))).toMatchObject({
    dishName: 'Tofu Pad Thai',
    deliveredPrice: 30,
  });
  expect(createReviewedDishChoice(selectItem(draft, 2))).toMatchObject({
    dishName: 'Green Curry',
    deliveredPrice: 22.27,
  });
});

test('removeItem keeps the selected dish, or selects the next main dish', () => {
  expect(getDraftDishName(removeItem(selectItem(DRAFT, 1), 0))).toBe('Thai Iced Tea');
  expect(getDraftDishName(removeItem(DRAFT, 0))).toBe('Green Curry');
});

test('createNextDishDraft carries corrections over and skips the drink', () => {
  const corrected = setOrderAmount(DRAFT, 'total', 50_00);
  expect(corrected.uncertainFields).toEqual([]);
  const firstChoice = createReviewedDishChoice(corrected);
  const secondDraft = createNextDishDraft(firstChoice, [firstChoice]);
  expect(secondDraft).toMatchObject({ totalCents: 50_00, selectedIndex: 2 });
  const secondChoice = createReviewedDishChoice(secondDraft);
  expect(createNextDishDraft(secondChoice, [firstChoice, secondChoice]).selectedIndex).toBe(1);
});

test('an override survives selecting another item', () => {
  const draft = selectItem(selectItem(setOverrides(DRAFT, { deliveredPriceCents: 30_00 }), 2), 0);
  expect(createReviewedDishChoice(draft).deliveredPrice).toBe(30);
});

test('a value saved unchanged follows later corrections, and a renamed item drops its dish name', () => {
  const draft = setOverrides(DRAFT, { deliveredPriceCents: 24_10, dishName: 'Tofu Pad Thai' });
  const corrected = saveItem(setOrderAmount(draft, 'total', 80_00), 0, createItem('Pad See Ew', 18_40));
  expect(createReviewedDishChoice(corrected)).toMatchObject({
    dishName: 'Pad See Ew',
    deliveredPrice: 36.44,
  });
});
