import { formatAmountWithName } from '../recipe/amounts';
import { scaleAmountToServings, selectIngredientsToBuy, type ServingsScale } from '../recipe/costs';
import type { Ingredient } from '../recipe/schema';

/** Returns the unticked ingredients, with `amount` at the current servings. */
export const buildGroceryList = (ingredients: readonly Ingredient[], scale: ServingsScale): Ingredient[] =>
  selectIngredientsToBuy(ingredients).map((ingredient) => ({
    ...ingredient,
    amount: scaleAmountToServings(ingredient.amount, scale),
  }));

export const formatGroceryList = (groceryList: readonly Ingredient[]): string =>
  groceryList.map(formatAmountWithName).join('\n');
