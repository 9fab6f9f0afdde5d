import type { AxiosInstance } from 'axios';
import { recipeResponseSchema, type RecipeRequest } from '@/domain/api/recipeApi';
import type { GenerationRequest } from '@/domain/recipe/generationRequest';
import { postJson } from './httpClient';

/** Sends the dish name, style, servings and ZIP code. The price and the order stay on the phone. */
export function requestRecipe(
  httpClient: AxiosInstance,
  request: GenerationRequest,
  zip: string,
  signal?: AbortSignal,
) {
  const { orderImport, cookingStyle, baseServings } = request;
  const data: RecipeRequest = { dishName: orderImport.dishName, cookingStyle, servings: baseServings, zip };
  return postJson(httpClient, recipeResponseSchema, { url: '/recipes', data, signal });
}
