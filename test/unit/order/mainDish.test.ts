import { buildDishName, selectMainItemIndex } from '@/domain/order/mainDish';
import { checkItemsAddUp } from '@/domain/order/orderArithmetic';

const createItem = (name, lineTotalCents, quantity = 1) => ({
  name,
  quantity,
  lineTotalCents,
  modifiers: [],
  isUncertain: false,
});

describe('selectMainItemIndex', () => {
  test.each([
    'Thai Iced Tea',
    'Coke Zero Sugar (2 L)',
    'Chips & Guacamole',
    'Large Fries',
    'Garlic Knots',
    'Ranch Dressing',
    'Chocolate Cheesecake',
    'Side of Meatballs',
    'Extra Chicken',
    'Duck Sauce',
    'Baja Blast Freeze',
    'Agua de Tamarindo',
    'Ramune',
    'Flat White',
    'Beignets',
    'Kunafa',
    'Panna Cotta',
    'Cheese Curds',
    'Rosemary Focaccia',
    'Sweet Plantains',
    'Scallion Pancake',
    'Baba Ghanoush',
    'Tzatziki',
    'Pork & Vegetable Egg Rolls',
  ])('prefers a cheaper main dish to %s', (name) =>
    expect(selectMainItemIndex([createItem(name, 2000), createItem('Pad Thai', 900)])).toBe(1),
  );

  test.each([
    'Beer Battered Fish',
    'Fish & Chips',
    'Ribs with Fries',
    'Pork Fried Rice',
    'Chicken Pot Pie',
    'Crab Cakes',
    'French Dip',
    'French Toast',
    'Beef and Broccoli',
    'Biscuits & Gravy',
    'Eggplant in Garlic Sauce',
    'Burger & Fries',
    'Red Beans and Rice',
  ])('treats %s as a main dish', (name) =>
    expect(selectMainItemIndex([createItem('Onion Rings', 2000), createItem(name, 900)])).toBe(1),
  );

  test('selects the main dish with the highest unit price', () => {
    expect(selectMainItemIndex([createItem('Taco', 1600, 4), createItem('Steak Burrito', 1300)])).toBe(1);
  });

  test('prefers food to a drink when there is no main dish', () => {
    expect(selectMainItemIndex([createItem('Latte', 600), createItem('Brownie', null)])).toBe(1);
  });

  test('returns -1 without items', () => expect(selectMainItemIndex([])).toBe(-1));
});

describe('buildDishName', () => {
  test.each([
    ['Pad Thai', ['Tofu'], 'Tofu Pad Thai'],
    ['A1. PAD THAI (Large)', ['Medium spicy', 'Choice of Protein: SHRIMP (+$2.00)'], 'Shrimp Pad Thai'],
    ['Burrito', ['Carne Asada, No onions'], 'Carne Asada Burrito'],
    ['Pad Thai', ['No chicken', 'Medium spicy', 'Extra tofu'], 'Pad Thai'],
    ['Pad Thai', ['my son loves chicken', 'Note: shrimp', 'Allergy: shrimp', 'Remove: Tofu'], 'Pad Thai'],
    ['Steak Bowl', ['White Rice', 'Black Beans', 'Fresh Tomato Salsa'], 'Steak Burrito Bowl'],
    ['Bowl', ['Chicken, Brown Rice, Pinto Beans'], 'Chicken Burrito Bowl'],
    ['Build Your Own Bowl', ['Sushi Rice', 'Salmon', 'Edamame'], 'Salmon Poke Bowl'],
    ['Falafel Bowl', ['Hummus', 'Tahini'], 'Falafel Mediterranean Bowl'],
    ['Steak Bowl', ['White Rice, No Beans, No Salsa'], 'Steak Bowl'],
    ['Harvest Bowl', ['Black Beans', 'Salsa'], 'Harvest Bowl'],
    ['Orange Chicken', ['Chicken'], 'Orange Chicken'],
    ['Pepperoni Pizza', ['Beef'], 'Pepperoni Pizza'],
  ])('builds %j with %j as %j', (name, modifiers, expectedName) => {
    expect(buildDishName({ name, modifiers })).toBe(expectedName);
  });

  test('truncates at a word boundary within 80 characters', () => {
    expect(buildDishName({ name: 'Noodle '.repeat(20), modifiers: ['Tofu'] })).toBe(
      `Tofu${' Noodle'.repeat(10)}`,
    );
  });
});

test.each([
  [[1840, 500], 2340, true],
  [[1840, 500], 2341, false],
  [[1840, null], 1840, null],
  [[1840], null, null],
  [[], 0, null],
])('checkItemsAddUp of %j against %j is %j', (lineTotalsCents, subtotalCents, expected) => {
  expect(
    checkItemsAddUp(
      lineTotalsCents.map((lineTotalCents) => ({ lineTotalCents })),
      subtotalCents,
    ),
  ).toBe(expected);
});
