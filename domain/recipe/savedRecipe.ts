import { z } from 'zod';
import { cartDraftSchema } from '../grocery/cartDraft';
import { toDollars } from '../money';
import { orderImportSchema } from '../order/orderImport';
import { calculateDeliveryRange } from './deliveryRange';
import { generatedRecipeSchema, ingredientSchema, servingsSchema } from './schema';

const recipeSchema = generatedRecipeSchema.extend({
  importId: z.string(),
  /** Servings that the delivery range is for. Equals `baseServings` unless a price was entered later. */
  deliveryServings: servingsSchema,
  /** Name of the store that gave the live prices. Null when `priceSource` is `estimate`. */
  priceStoreName: z.string().nullable(),
});

const savedIngredientSchema = ingredientSchema.extend({
  /** The regional estimate that a live price replaced. */
  estimate: ingredientSchema
    .pick({ unitCost: true, priceSource: true, packageAmount: true, packagePrice: true })
    .optional(),
});

/** One storage record: a recipe with everything that is written and deleted together with it. */
export const savedRecipeSchema = z.object({
  recipe: recipeSchema,
  ingredients: z.array(savedIngredientSchema),
  orderImport: orderImportSchema,
  /** The value of `freeRecipesUsed` that counts this recipe, or 0 for a member's recipe. */
  freeRecipeNumber: z.int().nonnegative(),
  cartDraft: cartDraftSchema.nullable(),
});

export type Recipe = z.infer<typeof recipeSchema>;
export type SavedIngredient = z.infer<typeof savedIngredientSchema>;
export type SavedRecipe = z.infer<typeof savedRecipeSchema>;

export const setServings = (saved: SavedRecipe, servings: number): SavedRecipe => ({
  ...saved,
  recipe: { ...saved.recipe, servings: servingsSchema.parse(servings) },
});

export const toggleHaveIt = (saved: SavedRecipe, ingredientId: string): SavedRecipe => ({
  ...saved,
  ingredients: saved.ingredients.map((ingredient) =>
    ingredient.id === ingredientId ? { ...ingredient, haveIt: !ingredient.haveIt } : ingredient,
  ),
});

export const setDeliveredPrice = (
  saved: SavedRecipe,
  priceCents: number,
  deliveryServings: number,
): SavedRecipe => ({
  ...saved,
  recipe: { ...saved.recipe, ...calculateDeliveryRange(priceCents, 0), deliveryServings },
  orderImport: { ...saved.orderImport, deliveredPrice: toDollars(priceCents) },
});

/** Gives `target` the servings of `source`, and its ticks for the ingredients that they share. */
export const copyServingsAndTicks = (
  target: SavedRecipe,
  source: Pick<SavedRecipe, 'recipe' | 'ingredients'>,
): SavedRecipe => ({
  ...setServings(target, source.recipe.servings),
  ingredients: target.ingredients.map((ingredient) => ({
    ...ingredient,
    haveIt: source.ingredients.find(({ name }) => name === ingredient.name)?.haveIt ?? ingredient.haveIt,
  })),
});

/** Finds the other style from the same import, or else one of the same dish that was generated separately. */
export function findOtherStyle(recipes: readonly SavedRecipe[], { importId, title, cookingStyle }: Recipe) {
  const candidates = recipes.filter(({ recipe }) => recipe.cookingStyle !== cookingStyle);
  return (
    candidates.find(({ recipe }) => recipe.importId === importId) ??
    candidates.find(({ recipe }) => recipe.title === title)
  );
}
