import { z } from 'zod';
import { dishNameSchema, MAX_PRICE_CENTS, zipSchema } from '../inputRules';
import { toDollars } from '../money';
import {
  cookingStyleSchema,
  generatedRecipeSchema,
  ingredientSchema,
  servingsSchema,
} from '../recipe/schema';

export const recipeRequestSchema = z.object({
  dishName: dishNameSchema,
  cookingStyle: cookingStyleSchema,
  servings: servingsSchema,
  zip: zipSchema,
  deliveredPrice: z.number().min(0.01).max(toDollars(MAX_PRICE_CENTS)).nullish(),
});

export const recipeResponseSchema = z.object({
  recipe: generatedRecipeSchema,
  ingredients: z.array(ingredientSchema).min(1),
});

export type RecipeRequest = z.infer<typeof recipeRequestSchema>;
export type RecipeResponse = z.infer<typeof recipeResponseSchema>;
