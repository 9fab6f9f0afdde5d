import * as fc from 'fast-check';
import { POPULAR_DISHES } from '@/domain/recipe/popularDishes';
import { loadCatalog } from '@/server/recipes/catalog/loadCatalog';

const { dishes, matcher } = loadCatalog();
const variants = dishes.flatMap((dish) => dish.variants);

const QUERIES_BY_TITLE = {
  'Chicken Pad Thai': [
    'pad thai',
    'PAD-THAÏ!',
    'T5. Phad Thai (Large)',
    'Pad Thai Gai',
    'Padthai',
    'Pad Thia',
    'Pad Thai ผัดไทย',
    'Ｐａｄ Ｔｈａｉ',
  ],
  'Shrimp Pad Thai': [
    'Pad Thai w/ Shrimp',
    'Pad Thai (Shrimp)',
    'Prawn Pad Thai Noodles',
    'shrmp pad thai',
    'Pad Thai - Shirmp',
  ],
  'Vegetable Pad Thai': ['Veggie Pad Thai', 'Pad Thai with Mixed Vegetables'],
  'Steak Burrito': ['Carne Asada Burritos', '2x Grilled Steak Burito', 'Burrito de Asada', 'steak buritto'],
  'Bean and Cheese Burrito': ['Bean & Cheese Burrito', "Bean 'n' Cheese Burrito", 'Bean Burrito'],
  'Pepperoni Pizza': [
    '14" Large Pepperoni Pizza',
    'peperoni piza',
    'Pizza, Pepperoni + Cheese',
    '🍕 Pepperoni Pizza®',
  ],
};

test.each(
  Object.entries(QUERIES_BY_TITLE).flatMap(([title, queries]) => queries.map((query) => [query, title])),
)('%j resolves to %s', (query, expectedTitle) =>
  expect(matcher.findVariant(query)?.title).toBe(expectedTitle),
);

test.each([
  ['mac n cheese', 'Macaroni and Cheese'],
  ['Gen. Tso Chicken', "General Tso's Chicken"],
  ['cole slaw', 'Coleslaw'],
  ['Kung Poa Chiken', 'Kung Pao Chicken'],
  ['Fish adn Chips', 'Fish and Chips'],
  ['Cheese Burger', 'Cheeseburger'],
  ['Broccoli Beef', 'Beef with Broccoli'],
  ['Orange Chicken w/ Rice', 'Orange Chicken'],
  ['Chicken Fried Rice Combo', 'Chicken Fried Rice'],
  ['Fried Rice Lunch Special', 'Fried Rice'],
  ['House Special Fried Rice', 'Combination Fried Rice'],
  ['chicken friedrice', 'Chicken Fried Rice'],
])('%j resolves to the same variant as %j', (query, canonicalName) => {
  expect(matcher.findVariant(canonicalName)).toBeDefined();
  expect(matcher.findVariant(query)?.id).toBe(matcher.findVariant(canonicalName)?.id);
});

test.each([
  'Duck Fried Rice',
  'Lamb Pad Thai',
  'Beet Burrito',
  'Beer Pad Thai',
  'Bitter Chicken',
  'Larb Biryani',
  'Churro Beans',
  'Crispy Taro',
  'Beast Style Fries',
  'Pad Thai Rice',
  'Vegan Pepperoni Pizza',
  'Pad Thai w/o Peanuts',
  'Pad Thai Pizza',
  'Mexican Pizza',
  'Pizza Rolls',
  'Fried Chicken with Rice',
  'Half Fried Chicken with Special Rice Platter',
  'Beef Tacos and Side Salad',
  'Egg on a Roll',
  'Margarita',
  'Chicken Fried Chicken',
  'Chicken Salad',
  'Chicken',
  'Lunch Special',
  'constructor',
  '宫保',
])('%j resolves to nothing', (query) => expect(matcher.findVariant(query)?.id).toBeUndefined());

test('Buffalo Chicken Pizza is a pizza, not wings', () => {
  expect(matcher.findVariant('Buffalo Chicken Pizza')?.id).toContain('pizza');
});

test.each<[string, (title: string) => string]>([
  ['a menu code and a size', (title) => `#12 ${title.toUpperCase()} (Large)`],
  ['"Our Famous"', (title) => `Our Famous ${title}`],
  ['"Classic" and "Lunch Special"', (title) => `Classic ${title} - Lunch Special`],
])('every title resolves with %s', (_description, decorateTitle) => {
  const unresolvedVariants = variants.filter(
    (variant) => matcher.findVariant(decorateTitle(variant.title)) !== variant,
  );
  expect(unresolvedVariants.map(({ id }) => id)).toEqual([]);
});

test.each([
  ['Duck Fried Rice', /Fried Rice$/],
  ['Anchovy Pizza', /Pizza$/],
  ['Lobster Burrito with Mango', /Burrito$/],
])('the first suggestion for %j is the same kind of dish', (query, expectedPattern) => {
  expect(matcher.suggestDishNames(query)[0]).toMatch(expectedPattern);
});

test('popular dishes are suggested when no dish is close', () => {
  expect(matcher.suggestDishNames('Bouillabaisse')).toEqual(
    POPULAR_DISHES.slice(0, 4).map(({ name }) => name),
  );
});

test('any text gets suggestions that resolve', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 80 }), (text) => {
      const suggestions = matcher.suggestDishNames(text);
      return suggestions.length > 0 && suggestions.every(matcher.findVariant);
    }),
  );
});
