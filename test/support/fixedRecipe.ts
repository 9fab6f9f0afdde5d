import { randomUUID } from 'node:crypto';
import { createTypedDishChoice } from '@/domain/order/orderImport';
import { createSavedRecipe } from '@/domain/recipe/generationRequest';

// The unticked rows cost $8.00 at 2 servings.
const INGREDIENT_ROWS = [
  ['shrimp', 6, 'oz', 'buy', 3.4, 16, 9.07],
  ['rice noodles', 6, 'oz', 'buy', 2.5, 14, 5.83],
  ['egg', 2, 'each', 'buy', 0.5, 12, 3],
  ['Pad Thai sauce', 0.5, 'cup', 'grab', 1.6, 1, 3.2],
  ['vegetable oil', 2, 'tbsp', 'pantry', 0.1, 96, 4.8],
  ['red pepper flakes', 0.125, 'tsp', 'spice', 0.06, 20, 2.5],
];

export function createFixedRecipeResponse({ servings = 2, cookingStyle = 'easy' } = {}) {
  const recipeId = randomUUID();
  const scaleFactor = servings / 2;
  return {
    recipe: {
      id: recipeId,
      title: 'Pad Thai',
      photoUrl: null,
      baseServings: servings,
      servings,
      cookingStyle,
      steps: [`Soak ${6 * scaleFactor} oz rice noodles for 8 minutes.`],
      stepDetails: [
        {
          section: null,
          durationMinutes: 8,
          template: `Soak {${6 * scaleFactor}|oz|rice noodles} for 8 minutes.`,
        },
      ],
      deliveryLow: 28 * scaleFactor,
      deliveryHigh: 40 * scaleFactor,
      priceSource: 'estimate',
      createdAt: '2027-01-04T18:00:00.000Z',
      dishCategory: 'pad-thai',
      origin: 'catalog',
      totalMinutes: 20,
      activeMinutes: 20,
      allergens: ['shellfish', 'egg'],
      priceRegion: 'Ohio',
    },
    ingredients: INGREDIENT_ROWS.map(
      ([name, amount, unit, group, unitCost, packageAmount, packagePrice]) => ({
        id: randomUUID(),
        recipeId,
        name,
        amount: amount * scaleFactor,
        unit,
        group,
        unitCost: Number((unitCost * scaleFactor).toFixed(2)),
        haveIt: group === 'pantry' || group === 'spice',
        storeProductId: null,
        isShortcut: group === 'grab',
        replacedComponent: group === 'grab' ? 'making the sauce' : null,
        priceSource: 'estimate',
        packageAmount,
        packagePrice,
        hasKnownAllergens: true,
      }),
    ),
  };
}

export function createFixedSavedRecipe(deliveredPriceCents = 24_10, now = new Date('2027-01-04T18:00:00Z')) {
  const orderImport = {
    ...createTypedDishChoice('Pad Thai', deliveredPriceCents),
    id: randomUUID(),
    createdAt: now.toISOString(),
  };
  return createSavedRecipe(
    { orderImport, cookingStyle: 'easy', baseServings: 2, servings: 2 },
    createFixedRecipeResponse(),
    now,
  );
}
