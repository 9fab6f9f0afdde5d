import { calculatePackageCount } from '@/domain/recipe/costs';
import { loadIngredientTable } from '@/server/pricing/ingredientTable';
import { priceIngredient } from '@/server/pricing/priceIngredient';
import { convertToGrams } from '@/server/pricing/unitConversion';

const { getById } = loadIngredientTable();
const egg = { ...getById('egg'), packagePrice: 2.4 };

describe('convertToGrams', () => {
  const row = { gramsPerUnit: { cup: 240, clove: 4 } };

  it.each([
    [2, 'oz', 56.7],
    [1, 'lb', 453.59],
    [0.5, 'cup', 120],
    [2, 'tbsp', 30],
    [1, 'tsp', 5],
    [3, 'clove', 12],
  ] as const)('converts %d %s to %d grams', (amount, unit, expectedGrams) =>
    expect(convertToGrams(row, amount, unit)).toBeCloseTo(expectedGrams),
  );

  it('returns null for a unit without a weight', () => {
    expect(convertToGrams(row, 1, 'slice')).toBeNull();
    expect(convertToGrams({ gramsPerUnit: {} }, 1, 'tsp')).toBeNull();
  });
});

describe('priceIngredient', () => {
  it('prices 4 eggs as a third of one carton', () => {
    const price = priceIngredient(egg, 4, 'each', 1);
    expect(price).toEqual({ unitCost: 0.8, priceSource: 'bls', packageAmount: 12, packagePrice: 2.4 });
    expect(calculatePackageCount(4, price.packageAmount)).toBe(1);
    expect(calculatePackageCount(13, price.packageAmount)).toBe(2);
  });

  it('applies regionFactor to both prices', () => {
    expect(priceIngredient(egg, 4, 'each', 1.3)).toMatchObject({ unitCost: 1.04, packagePrice: 3.12 });
  });

  it('rounds after multiplying a unit price below one cent', () => {
    const flour = { ...getById('flour'), packageGrams: 2500, packagePrice: 3, gramsPerUnit: { cup: 125 } };
    expect(priceIngredient(flour, 96, 'tsp', 1)).toMatchObject({ unitCost: 0.3, packageAmount: 960 });
  });

  it('returns at least one cent', () => {
    expect(priceIngredient(getById('salt'), 0.125, 'tsp', 0.94).unitCost).toBe(0.01);
  });

  it('uses the median weight of the category for a unit that the row cannot convert', () => {
    const price = priceIngredient(
      { ...getById('cheddar'), gramsPerUnit: {}, packageGrams: 210, packagePrice: 3 },
      2,
      'slice',
      1,
    );
    expect(price).toEqual({
      unitCost: 0.6,
      priceSource: 'category_median',
      packageAmount: 10,
      packagePrice: 3,
    });
  });
});
