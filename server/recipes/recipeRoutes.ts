import type { FastifyInstance } from 'fastify';
import { recipeRequestSchema, type RecipeRequest } from '@/domain/api/recipeApi';
import { ApiError } from '../apiError';
import { parseRequest } from '../parseRequest';
import { loadCatalog } from './catalog/loadCatalog';
import { createRecipeGenerator, type RecipeGeneratorOptions } from './model/recipeGenerator';
import { priceRecipe } from './priceRecipe';
import type { CompiledRecipe } from './recipeTypes';

export function registerRecipeRoutes(server: FastifyInstance, options: RecipeGeneratorOptions): void {
  const { dishes, matcher } = loadCatalog();
  for (const { filePath, findings } of dishes) {
    if (findings.length > 0) server.log.error({ filePath, findings }, 'Invalid catalog dish is not served');
  }
  const generator = createRecipeGenerator(options, server.log);
  // `onClose` would run only after the requests that wait for the model have finished.
  server.addHook('preClose', async () => generator.abortGenerations());

  async function generateRecipe({ dishName, cookingStyle }: RecipeRequest): Promise<CompiledRecipe> {
    try {
      return await generator.getRecipe(dishName, cookingStyle);
    } catch (error) {
      if (error instanceof ApiError && ['model_unavailable', 'generation_failed'].includes(error.code)) {
        throw new ApiError(error.code, error.message, matcher.suggestDishNames(dishName));
      }
      throw error;
    }
  }

  server.post('/recipes', async ({ body }) => {
    const request = parseRequest(recipeRequestSchema, body);
    if (!/\p{L}/u.test(request.dishName))
      throw new ApiError('invalid_dish_name', 'dishName must contain a letter');
    const catalogRecipe = matcher.findVariant(request.dishName)?.recipes[request.cookingStyle];
    return priceRecipe(catalogRecipe ?? (await generateRecipe(request)), request);
  });
}
