import * as fc from 'fast-check';
import { formatAmountWithName } from '@/domain/recipe/amounts';
import { renderStepText } from '@/domain/recipe/stepTemplate';
import { UNITS } from '@/domain/recipe/units';

test.each([
  [1 / 16, 'tsp', 'salt', 'a pinch of salt'],
  [1 / 8, 'tsp', 'salt', '⅛ tsp salt'],
  [4, 'tsp', 'sugar', '4 tsp sugar'],
  [6, 'tsp', 'sugar', '2 tbsp sugar'],
  [4, 'tbsp', 'oil', '¼ cup oil'],
  [6, 'tbsp', 'oil', '6 tbsp oil'],
  [0.33, 'cup', 'rice', '⅓ cup rice'],
  [0.875, 'cup', 'milk', '¾ cup + 2 tbsp milk'],
  [1.125, 'cup', 'water', '1 cup + 2 tbsp water'],
  [1.5, 'cup', 'water', '1½ cups water'],
  [3, 'oz', 'cheddar', '3 oz cheddar'],
  [0.5, 'lb', 'beef', '8 oz beef'],
  [24, 'oz', 'beef', '1½ lb beef'],
  [1.25, 'lb', 'beef', '1¼ lb beef'],
  [28, 'oz', 'canned tomatoes', '28 oz canned tomatoes'],
  [0.5, 'each', 'eggs', '1 egg'],
  [2.5, 'each', 'egg', '3 eggs'],
  [0.5, 'each', 'yellow onion', '½ yellow onion'],
  [2, 'each', 'tomato, diced', '2 tomatoes, diced'],
  [12, 'each', 'large shrimp', '12 large shrimp'],
  [2, 'each', 'baby bok choy', '2 baby bok choy'],
  [2, 'each', 'chipotle in adobo', '2 chipotles in adobo'],
  [0.5, 'clove', 'garlic', '1 clove garlic'],
  [3, 'clove', 'garlic', '3 cloves garlic'],
  [12, 'leaf', 'fresh basil', '12 fresh basil leaves'],
  [1, 'leaf', 'makrut lime leaves', '1 makrut lime leaf'],
])('formatAmountWithName formats %p %s %s as %j', (amount, unit, name, expectedText) => {
  expect(formatAmountWithName({ amount, unit, name })).toBe(expectedText);
});

test('formatAmountWithName gives a nonzero kitchen amount for any positive value', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 20_000 }), fc.constantFrom(...UNITS), (thousandths, unit) => {
      expect(formatAmountWithName({ amount: thousandths / 1000, unit, name: 'basil' })).toMatch(
        /^(a pinch|[1-9]\d*[⅛¼⅓½⅔¾]?|[⅛¼⅓½⅔¾]) /,
      );
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('renderStepText scales amounts and leaves times and temperatures', () => {
  expect(renderStepText('Bake {1.5|oz|cheddar} and {1|each|egg} at 425°F for 10 minutes.', 2)).toBe(
    'Bake 3 oz cheddar and 2 eggs at 425°F for 10 minutes.',
  );
});
