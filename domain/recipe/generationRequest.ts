import type { RecipeResponse } from '../api/recipeApi';
import { toCents } from '../money';
import type { OrderImport } from '../order/orderImport';
import { normalizeText } from '../text';
import { calculateHomeCostCents } from './costs';
import { calculateDeliveryRange } from './deliveryRange';
import type { Recipe, SavedRecipe } from './savedRecipe';
import type { CookingStyle } from './schema';

export interface GenerationRequest {
  orderImport: OrderImport;
  cookingStyle: CookingStyle;
  baseServings: number;
  /** Servings at which the recipe opens. */
  servings: number;
  inheritedDelivery?: Pick<Recipe, 'deliveryLow' | 'deliveryHigh' | 'deliveryServings'>;
}

export function createGenerationRequest(
  orderImport: OrderImport,
  options: { cookingStyle: CookingStyle; deliveryServings: number; defaultServings: number },
): GenerationRequest {
  const { cookingStyle, deliveryServings, defaultServings } = options;
  const baseServings = orderImport.deliveredPrice === null ? defaultServings : deliveryServings;
  return { orderImport, cookingStyle, baseServings, servings: Math.max(baseServings, defaultServings) };
}

export const getOtherStyle = (cookingStyle: CookingStyle): CookingStyle =>
  cookingStyle === 'easy' ? 'scratch' : 'easy';

export function createOtherStyleRequest({ recipe, orderImport }: SavedRecipe): GenerationRequest {
  const { cookingStyle, baseServings, servings, deliveryLow, deliveryHigh, deliveryServings } = recipe;
  return {
    orderImport,
    cookingStyle: getOtherStyle(cookingStyle),
    baseServings,
    servings,
    inheritedDelivery: { deliveryLow, deliveryHigh, deliveryServings },
  };
}

/** Returns `request` for another dish. It keeps the price paid, and has its own OrderImport. */
export const replaceRequestedDish = (
  request: GenerationRequest,
  dishName: string,
  importId: string,
): GenerationRequest => ({
  ...request,
  orderImport: { ...request.orderImport, id: importId, dishName },
  inheritedDelivery: undefined,
});

export function createSavedRecipe(
  request: GenerationRequest,
  response: RecipeResponse,
  now: Date,
): SavedRecipe {
  const { orderImport, servings, inheritedDelivery } = request;
  const { recipe, ingredients } = response;
  const deliveredPriceCents =
    orderImport.deliveredPrice === null ? null : toCents(orderImport.deliveredPrice);
  const baseScale = { servings: recipe.baseServings, baseServings: recipe.baseServings };
  return {
    recipe: {
      ...recipe,
      ...calculateDeliveryRange(deliveredPriceCents, calculateHomeCostCents(ingredients, baseScale)),
      deliveryServings: recipe.baseServings,
      ...inheritedDelivery,
      importId: orderImport.id,
      servings,
      priceStoreName: null,
      createdAt: now.toISOString(),
    },
    ingredients,
    orderImport,
    freeRecipeNumber: 0,
    cartDraft: null,
  };
}

/** Finds a saved recipe with the dish and style of `request`. */
export function findDuplicateRecipe(recipes: readonly SavedRecipe[], request: GenerationRequest) {
  const dishName = normalizeText(request.orderImport.dishName);
  return recipes.find(
    ({ recipe, orderImport }) =>
      recipe.cookingStyle === request.cookingStyle &&
      [orderImport.dishName, recipe.title].some((name) => normalizeText(name) === dishName),
  );
}
