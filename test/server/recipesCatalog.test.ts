import { recipeResponseSchema } from '@/domain/api/recipeApi';
import { calculateHomeCostCents } from '@/domain/recipe/costs';
import { renderStepText } from '@/domain/recipe/stepTemplate';
import { replyWithStatus } from '@/test/support/fakeModelEndpoint';
import { closeRecipeServers, startRecipeServer } from '@/test/unit/recipes/recipeTestServer';

let backend: Awaited<ReturnType<typeof startRecipeServer>>;

beforeAll(async () => {
  backend = await startRecipeServer([replyWithStatus(500, {})]);
});
afterEach(() => expect(backend.endpoint.requests).toHaveLength(0));
afterAll(closeRecipeServers);

const requestPadThai = async (fields = {}) =>
  recipeResponseSchema.parse(await backend.postRecipe('Pad Thai', fields));
const getHomeCostCents = ({ recipe, ingredients }: Awaited<ReturnType<typeof requestPadThai>>) =>
  calculateHomeCostCents(ingredients, recipe);

test('Easy Pad Thai has 5 steps, takes 20 minutes and puts its sauce in the grab group', async () => {
  const { recipe, ingredients } = await requestPadThai();
  expect(recipe).toMatchObject({
    title: 'Chicken Pad Thai',
    origin: 'catalog',
    totalMinutes: 20,
    priceSource: 'estimate',
  });
  expect(recipe.steps).toHaveLength(5);
  expect(ingredients.filter(({ isShortcut }) => isShortcut)).toMatchObject([
    {
      name: 'Pad Thai sauce',
      group: 'grab',
      haveIt: false,
      replacedComponent: expect.stringMatching(/^making the .*sauce$/),
    },
  ]);
  expect(ingredients.find(({ name }) => name === 'vegetable oil')).toMatchObject({
    haveIt: true,
    recipeId: recipe.id,
  });
});

test('From scratch Pad Thai has 9 steps in sections, takes 40 minutes and has no shortcut', async () => {
  const { recipe, ingredients } = await requestPadThai({ cookingStyle: 'scratch' });
  expect(recipe).toMatchObject({
    totalMinutes: 40,
    allergens: expect.arrayContaining(['egg', 'fish', 'peanuts']),
  });
  expect(recipe.steps).toHaveLength(9);
  expect(recipe.stepDetails[1].section).toBe('Make the tamarind sauce');
  expect(ingredients.filter(({ isShortcut }) => isShortcut)).toEqual([]);
});

test('servings becomes baseServings and scales ingredients and step templates but not times', async () => {
  const { recipe, ingredients } = await requestPadThai({ servings: 4 });
  expect(recipe).toMatchObject({ baseServings: 4, servings: 4 });
  expect(ingredients[0]).toMatchObject({ name: 'rice noodles', amount: 12, unit: 'oz' });
  expect(recipe.stepDetails[0].template).toContain('{12|oz|rice noodles}');
  expect(recipe.steps[0]).toMatch(/12 oz rice noodles.*6–8 minutes/);
  expect(recipe.steps).toEqual(recipe.stepDetails.map(({ template }) => renderStepText(template)));
});

test('the delivery range is 90–110% of deliveredPrice, or 350–500% of the home cost without it', async () => {
  expect((await requestPadThai({ deliveredPrice: 24.1 })).recipe).toMatchObject({
    deliveryLow: 21.69,
    deliveryHigh: 26.51,
  });
  const response = await requestPadThai();
  expect(response.recipe.deliveryLow).toBe(Math.round(getHomeCostCents(response) * 3.5) / 100);
  expect(response.recipe.deliveryHigh).toBe((getHomeCostCents(response) * 5) / 100);
});

test('zip selects the price region, and an unassigned prefix has national prices', async () => {
  const [hawaii, national] = await Promise.all(['96813', '00000'].map((zip) => requestPadThai({ zip })));
  expect([hawaii.recipe.priceRegion, national.recipe.priceRegion]).toEqual(['Hawaii', null]);
  expect(getHomeCostCents(hawaii) / getHomeCostCents(national)).toBeCloseTo(1.3, 1);
});

test('two responses share no id', async () => {
  const responses = [await requestPadThai(), await requestPadThai()];
  const ids = responses.flatMap(({ recipe, ingredients }) => [recipe, ...ingredients].map(({ id }) => id));
  expect(new Set(ids).size).toBe(ids.length);
});

test.each([
  ['dishName', 'x'],
  ['dishName', 'x'.repeat(81)],
  ['dishName', 7],
  ['cookingStyle', 'gourmet'],
  ['servings', 13],
  ['servings', 1.5],
  ['zip', '606'],
  ['deliveredPrice', -1],
])('%s = %j is rejected with a message that names the field', async (fieldName, value) => {
  expect(await backend.postRecipe('Pad Thai', { [fieldName]: value })).toMatchObject({
    status: 400,
    error: { code: 'invalid_request', message: expect.stringContaining(fieldName) },
  });
});

test.each(['12345', '?!?', '🍕🍕'])(
  'dishName %j has no letter and is refused without a model call',
  async (dishName) => {
    expect(await backend.postRecipe(dishName)).toMatchObject({
      status: 422,
      error: { code: 'invalid_dish_name' },
    });
  },
);
