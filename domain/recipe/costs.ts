import { scaleCents, sumCents, toCents } from '../money';
import type { Ingredient, IngredientGroup } from './schema';

export interface ServingsScale {
  servings: number;
  baseServings: number;
}

/** A recipe that needs up to 2% more than a whole number of packages does not need another package. */
const PACKAGE_COUNT_TOLERANCE = 0.02;

export const getDefaultHaveIt = (group: IngredientGroup): boolean => group === 'pantry' || group === 'spice';

export const selectIngredientsToBuy = <Item extends Pick<Ingredient, 'haveIt'>>(
  ingredients: readonly Item[],
): Item[] => ingredients.filter((ingredient) => !ingredient.haveIt);

export const scaleCentsToServings = (baseCents: number, scale: ServingsScale): number =>
  scaleCents(baseCents, scale.servings, scale.baseServings);

export const scaleAmountToServings = (baseAmount: number, scale: ServingsScale): number =>
  (baseAmount * scale.servings) / scale.baseServings;

export function calculateHomeCostCents(
  ingredients: readonly Pick<Ingredient, 'haveIt' | 'unitCost'>[],
  scale: ServingsScale,
): number {
  const baseCostsCents = selectIngredientsToBuy(ingredients).map(({ unitCost }) => toCents(unitCost));
  return scaleCentsToServings(sumCents(baseCostsCents), scale);
}

export const calculatePackageCount = (amount: number, packageAmount: number): number =>
  Math.max(1, Math.ceil(amount / packageAmount - PACKAGE_COUNT_TOLERANCE));

/** Cost of whole packages of the unticked ingredients. It never enters the saving. */
export function calculateCheckoutCents(ingredients: readonly Ingredient[], scale: ServingsScale): number {
  return sumCents(
    selectIngredientsToBuy(ingredients).map(
      ({ amount, packageAmount, packagePrice }) =>
        toCents(packagePrice) * calculatePackageCount(scaleAmountToServings(amount, scale), packageAmount),
    ),
  );
}
