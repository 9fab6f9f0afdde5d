import path from 'node:path';
import { recipeResponseSchema } from '@/domain/api/recipeApi';
import { calculateHomeCostCents } from '@/domain/recipe/costs';
import { POPULAR_DISHES } from '@/domain/recipe/popularDishes';
import { MAX_SERVINGS, MIN_SERVINGS } from '@/domain/recipe/schema';
import { checkDishNames } from '@/scripts/catalog/checkDishNames';
import { loadCatalog } from '@/server/recipes/catalog/loadCatalog';
import { priceRecipe } from '@/server/recipes/priceRecipe';

const { dishes, matcher } = loadCatalog();

test('every dish passes the validator in every variant and style', () => {
  expect(dishes.length).toBeGreaterThan(0);
  expect(
    dishes.flatMap(({ filePath, findings }) => findings.map((finding) => `${filePath} ${finding}`)),
  ).toEqual([]);
});

test('every title and alias belongs to one variant and resolves to it', () => {
  expect(checkDishNames(dishes, matcher)).toEqual([]);
});

test.each(
  Object.entries({
    american: 15,
    chinese: 15,
    mexican: 15,
    italian: 10,
    thai: 8,
    indian: 8,
    japanese: 8,
    vietnamese: 4,
    korean: 4,
    mediterranean: 4,
    dishes: 110,
  }),
)('the directory %s has at least %i dishes', (directoryName, minCount) => {
  expect(
    dishes.filter(({ filePath }) => filePath.split(path.sep).includes(directoryName)).length,
  ).toBeGreaterThanOrEqual(minCount);
});

test.each([
  ['18" Chicken Teriyaki', undefined],
  ['14-inch Elote', undefined],
  ['14" Pepperoni Pizza', 'Pepperoni Pizza'],
  ['12 inch Meatball Sub', 'Meatball Sub'],
  ['Cheeseburger and Fries', 'Cheeseburger'],
  ['Classic Combo Specialty Pizza', 'Supreme Pizza'],
  ['Pepperoni Pizza Combo', 'Pepperoni Pizza'],
  ['Special Pizza', 'Supreme Pizza'],
  ['Chinese Broccoli Chicken', undefined],
  ['Carne Asada Fries', 'Carne Asada Fries'],
  ['Carne Asada with Fries', 'Carne Asada'],
  ['Fried Chicken and Dumplings', undefined],
  ['Bean Burrito with Vegetables', 'Veggie Burrito'],
])('%s resolves to %s', (dishName, expectedTitle) => {
  expect(matcher.findVariant(dishName)?.title).toBe(expectedTitle);
});

test('every popular dish resolves', () => {
  expect(POPULAR_DISHES.filter(({ name }) => !matcher.findVariant(name))).toEqual([]);
});

test.each(dishes.flatMap((dish) => dish.variants))(
  '$id prices at 1 and 12 servings in both styles',
  ({ recipes }) => {
    for (const compiledRecipe of Object.values(recipes)) {
      for (const servings of [MIN_SERVINGS, MAX_SERVINGS]) {
        const { recipe, ingredients } = recipeResponseSchema.parse(
          priceRecipe(compiledRecipe, { servings, zip: '00000' }),
        );
        const servingCostCents = calculateHomeCostCents(ingredients, recipe) / servings;
        expect(servingCostCents).toBeGreaterThan(10);
        expect(servingCostCents).toBeLessThan(2000);
        expect(
          ingredients.filter(
            ({ unitCost, priceSource }) => unitCost <= 0 || priceSource === 'category_median',
          ),
        ).toEqual([]);
        expect(recipe.steps.join(' ')).not.toMatch(/[{}<>|~]|NaN|undefined/);
      }
    }
  },
);
