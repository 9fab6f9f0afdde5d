import * as fc from 'fast-check';
import { calculateComparison } from '@/domain/recipe/comparison';
import { calculateCheckoutCents } from '@/domain/recipe/costs';
import {
  createGenerationRequest,
  createOtherStyleRequest,
  createSavedRecipe,
  findDuplicateRecipe,
  replaceRequestedDish,
} from '@/domain/recipe/generationRequest';
import { setDeliveredPrice, setServings, toggleHaveIt } from '@/domain/recipe/savedRecipe';
import { createFixedRecipeResponse, createFixedSavedRecipe } from '../../support/fixedRecipe';

test('calculateComparison scales the delivery range with the home cost', () => {
  const saved = createFixedSavedRecipe(24_10);
  expect(calculateComparison(saved)).toMatchObject({
    deliveryLowCents: 21_69,
    deliveryHighCents: 26_51,
    homeCostCents: 8_00,
    savingCents: 16_10,
  });
  expect(calculateComparison(setServings(saved, 4))).toMatchObject({
    homeCostCents: 16_00,
    savingCents: 32_20,
  });
});

test('deliveryMid equals the price paid at the servings that it fed, and the saving is never negative', () => {
  const saved = createFixedSavedRecipe(null);
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 2000_00 }),
      fc.integer({ min: 1, max: 12 }),
      (priceCents, servings) => {
        expect(
          calculateComparison(setServings(setDeliveredPrice(saved, priceCents, servings), servings)),
        ).toMatchObject({
          deliveryMidCents: priceCents,
          savingCents: Math.max(0, priceCents - 4_00 * servings),
          extraCostCents: Math.max(0, 4_00 * servings - priceCents),
        });
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('the estimated range is 3.5 to 5 times the default home cost and ignores later ticks', () => {
  const saved = createFixedSavedRecipe(null);
  expect(calculateComparison(toggleHaveIt(saved, saved.ingredients[1].id))).toMatchObject({
    deliveryLowCents: 28_00,
    deliveryHighCents: 40_00,
    homeCostCents: 5_50,
  });
});

test('the other style inherits the import and the estimated range', () => {
  const easy = createFixedSavedRecipe(null);
  const request = createOtherStyleRequest(easy);
  const response = createFixedRecipeResponse(request);
  response.ingredients[0].unitCost = 1;
  expect(createSavedRecipe(request, response, new Date()).recipe).toMatchObject({
    cookingStyle: 'scratch',
    importId: easy.recipe.importId,
    deliveryLow: 28,
    deliveryHigh: 40,
  });
});

test('calculateCheckoutCents charges whole packages of unticked items', () => {
  const [, , eggs, , tickedOil] = createFixedSavedRecipe().ingredients;
  expect(calculateCheckoutCents([eggs, tickedOil], { servings: 4, baseServings: 2 })).toBe(3_00);
  expect(calculateCheckoutCents([eggs], { servings: 7, baseServings: 1 })).toBe(6_00);
});

test.each([
  [24_10, 1, 4, { baseServings: 1, servings: 4 }],
  [24_10, 3, 2, { baseServings: 3, servings: 3 }],
  [null, 1, 4, { baseServings: 4, servings: 4 }],
])(
  'createGenerationRequest with price %p for %p and defaultServings %p gives %j',
  (priceCents, deliveryServings, defaultServings, expected) => {
    const { orderImport } = createFixedSavedRecipe(priceCents);
    expect(
      createGenerationRequest(orderImport, { cookingStyle: 'easy', deliveryServings, defaultServings }),
    ).toMatchObject(expected);
  },
);

test('findDuplicateRecipe ignores case and accents but not the style', () => {
  const saved = createFixedSavedRecipe();
  const orderImport = { dishName: 'pad THAÏ' };
  expect(findDuplicateRecipe([saved], { orderImport, cookingStyle: 'easy' })).toBe(saved);
  expect(findDuplicateRecipe([saved], { orderImport, cookingStyle: 'scratch' })).toBeUndefined();
});

test('the other style takes over the ticks of shared ingredients', () => {
  const easy = createFixedSavedRecipe();
  const request = createOtherStyleRequest(toggleHaveIt(easy, easy.ingredients[1].id));
  expect(
    calculateComparison(createSavedRecipe(request, createFixedRecipeResponse(request), new Date()))
      .homeCostCents,
  ).toBe(5_50);
});

test('the estimated range of a new recipe uses its live prices', () => {
  const request = { orderImport: createFixedSavedRecipe(null).orderImport, baseServings: 2, servings: 2 };
  const applyPrices = (saved) => ({
    ...saved,
    ingredients: saved.ingredients.map((ingredient) => ({ ...ingredient, unitCost: 1 })),
  });
  expect(
    createSavedRecipe(request, createFixedRecipeResponse(), new Date(), applyPrices).recipe,
  ).toMatchObject({ deliveryLow: 14, deliveryHigh: 20 });
});

test.each([
  ['Duck Taco', 'Chicken Tacos', 89],
  ['Bouillabaisse', 'Cheeseburger', null],
  ['Surf and Turf', 'Mac and Cheese', null],
])('replacing %s with %s gives deliveredPrice %p', (dishName, suggestion, expectedPrice) => {
  expect(
    replaceRequestedDish({ orderImport: { dishName, deliveredPrice: 89 } }, suggestion, 'id').orderImport
      .deliveredPrice,
  ).toBe(expectedPrice);
});
