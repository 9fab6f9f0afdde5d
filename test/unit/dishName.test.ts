import * as fc from 'fast-check';
import { cleanDishName } from '@/domain/recipe/dishName';

test.each([
  ['A12. PAD THAI (Large)', 'Pad Thai'],
  ['10 pc Wings', 'Wings'],
  ['#7 Chicken Salad', 'Chicken Salad'],
  ['No. 4 Beef Pho', 'Beef Pho'],
  ['T56 Coco Papaya', 'Coco Papaya'],
  ['31) Shrimp Lo Mein', 'Shrimp Lo Mein'],
  ['2x Birria Tacos', 'Birria Tacos'],
  ['3 Birria Tacos', 'Birria Tacos'],
  ['14" Large Pepperoni Pizza', 'Pepperoni Pizza'],
  ['1/2 lb Brisket', 'Brisket'],
  ['Quart of Wonton Soup', 'Wonton Soup'],
  ['Chicken Nuggets - 10pc', 'Chicken Nuggets'],
  ['Crab Rangoon (6 pcs)', 'Crab Rangoon'],
  ['Cobb Salad [540-720 Cal.]', 'Cobb Salad'],
  ['Saag Paneer (V, GF)', 'Saag Paneer'],
  ['🌶️ Drunken Noodles 🔥', 'Drunken Noodles'],
  ['Harvest Bowl®*', 'Harvest Bowl'],
  ["GENERAL TSO'S CHICKEN WITH BBQ RICE", "General Tso's Chicken with BBQ Rice"],
  ['  pad   thai ', 'pad thai'],
])('cleanDishName turns %j into %j', (printedName, expectedName) => {
  expect(cleanDishName(printedName)).toBe(expectedName);
});

test.each([
  '7 Layer Burrito',
  'Chicken 65',
  '5 Spice Duck',
  '4 Cheese Pizza',
  'A1 Steak Burger',
  'BLT',
  'Phở Bò',
  'Medium Rare Ribeye',
  '麻婆豆腐',
  '#12',
  'Large',
])('cleanDishName keeps %j', (name) => expect(cleanDishName(name)).toBe(name));

test('cleanDishName never returns an empty name for a non-blank one', () => {
  const names = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })).filter((name) => name.trim() !== '');
  fc.assert(
    fc.property(names, (name) => cleanDishName(name) !== ''),
    { seed: 1, numRuns: 500 },
  );
});
