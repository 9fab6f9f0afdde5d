import pluralize from 'pluralize';
import type { RecipeResponse } from '../api/recipeApi';
import { toCents } from '../money';
import type { OrderImport } from '../order/orderImport';
import { normalizeText } from '../text';
import { calculateHomeCostCents } from './costs';
import { calculateDeliveryRange } from './deliveryRange';
import { copyServingsAndTicks, setDeliveredPrice, type SavedRecipe } from './savedRecipe';
import type { CookingStyle } from './schema';

export interface GenerationRequest {
  orderImport: OrderImport;
  cookingStyle: CookingStyle;
  baseServings: number;
  /** Servings at which the recipe opens. */
  servings: number;
  /** The saved other style, whose delivery range and ticks the new recipe takes over. */
  otherVersion?: Pick<SavedRecipe, 'recipe' | 'ingredients'>;
  /** True after the user chose to generate a dish again although it is saved. */
  allowsDuplicate?: boolean;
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

export function createOtherStyleRequest({
  recipe,
  ingredients,
  orderImport,
}: SavedRecipe): GenerationRequest {
  const { cookingStyle, baseServings, servings } = recipe;
  return {
    orderImport,
    cookingStyle: getOtherStyle(cookingStyle),
    baseServings,
    servings,
    otherVersion: { recipe, ingredients },
  };
}

const listNameWords = (dishName: string) =>
  normalizeText(dishName)
    .split(' ')
    .filter((word) => word.length > 2 && word !== 'and' && word !== 'with')
    .map(pluralize.singular);

/** Returns `request` for another dish, with its own OrderImport. An unrelated dish does not keep the price paid. */
export function replaceRequestedDish(
  request: GenerationRequest,
  dishName: string,
  importId: string,
): GenerationRequest {
  const { orderImport, cookingStyle, baseServings, servings } = request;
  const isRelatedDish = listNameWords(dishName).some((word) =>
    listNameWords(orderImport.dishName).includes(word),
  );
  const deliveredPrice = isRelatedDish ? orderImport.deliveredPrice : null;
  return {
    orderImport: { ...orderImport, id: importId, dishName, deliveredPrice },
    cookingStyle,
    baseServings,
    servings,
  };
}

function applyRequestedPrice(
  saved: SavedRecipe,
  { orderImport, baseServings }: GenerationRequest,
): SavedRecipe {
  const { deliveredPrice } = orderImport;
  return deliveredPrice === null ? saved : setDeliveredPrice(saved, toCents(deliveredPrice), baseServings);
}

/** `applyLivePrices` runs first, because the estimated delivery range depends on the home cost. */
export function createSavedRecipe(
  request: GenerationRequest,
  response: RecipeResponse,
  now: Date,
  applyLivePrices = (saved: SavedRecipe) => saved,
): SavedRecipe {
  const { orderImport, servings, otherVersion } = request;
  const { baseServings } = response.recipe;
  const saved = applyLivePrices({
    recipe: {
      ...response.recipe,
      deliveryServings: baseServings,
      importId: orderImport.id,
      servings,
      priceStoreName: null,
      createdAt: now.toISOString(),
    },
    ingredients: response.ingredients,
    orderImport,
    freeRecipeNumber: 0,
    cartDraft: null,
  });
  if (otherVersion) {
    const { deliveryLow, deliveryHigh, deliveryServings } = otherVersion.recipe;
    return copyServingsAndTicks(
      { ...saved, recipe: { ...saved.recipe, deliveryLow, deliveryHigh, deliveryServings } },
      otherVersion,
    );
  }
  const homeCostCents = calculateHomeCostCents(saved.ingredients, { servings: baseServings, baseServings });
  return applyRequestedPrice(
    { ...saved, recipe: { ...saved.recipe, ...calculateDeliveryRange(null, homeCostCents) } },
    request,
  );
}

/** Gives an already saved recipe the order and the price of `request`, where it has them. */
export function applyRequestedOrder(saved: SavedRecipe, request: GenerationRequest): SavedRecipe {
  const { id, deliveredPrice } = saved.orderImport;
  const orderImport = request.orderImport.order
    ? { ...request.orderImport, id, deliveredPrice }
    : saved.orderImport;
  return applyRequestedPrice({ ...saved, orderImport }, request);
}

/** Finds a saved recipe with the style of `request` and the name `requestedName`. */
export function findDuplicateRecipe(
  recipes: readonly SavedRecipe[],
  request: GenerationRequest,
  requestedName = request.orderImport.dishName,
) {
  if (request.allowsDuplicate) return undefined;
  const dishName = normalizeText(requestedName);
  return recipes.find(
    ({ recipe, orderImport }) =>
      recipe.cookingStyle === request.cookingStyle &&
      [orderImport.dishName, recipe.title].some((name) => normalizeText(name) === dishName),
  );
}
