import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';
import { cleanDishName } from '@/domain/recipe/dishName';
import type { CookingStyle } from '@/domain/recipe/schema';
import { normalizeText } from '@/domain/text';
import { ApiError } from '../../apiError';
import type { CompiledRecipe } from '../recipeTypes';
import { limitDailyCalls } from './dailyCallLimit';
import type { LanguageModel } from './languageModel';
import type { ModelResult } from './modelOutput';
import { requestModelRecipe } from './requestModelRecipe';

export interface RecipeGeneratorOptions {
  languageModel: LanguageModel;
  /** Maximum completions per UTC day in this process. A repair counts as one. */
  dailyModelCallLimit: number;
  /** Time until a request is answered with `generation_timeout`. The app gives up at 20 s. */
  responseTimeoutMs?: number;
  /** Time until a generation, including its repair, is aborted. */
  generationTimeoutMs?: number;
}

interface RecipeGenerator {
  getRecipe(dishName: string, cookingStyle: CookingStyle): Promise<CompiledRecipe>;
  abortGenerations(): void;
}

const MAX_CACHED_RESULTS = 2000;

async function waitWithTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const message = `Generation exceeded ${timeoutMs} ms and continues in the background; retry the request`;
    timer = setTimeout(() => reject(new ApiError('generation_timeout', message)), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/** Adds caching, request merging and the time and call limits to `requestModelRecipe`. */
export function createRecipeGenerator(
  options: RecipeGeneratorOptions,
  log: FastifyBaseLogger,
): RecipeGenerator {
  const { responseTimeoutMs = 18_000, generationTimeoutMs = 60_000 } = options;
  const languageModel = limitDailyCalls(options.languageModel, options.dailyModelCallLimit);
  const results = new LRUCache<string, ModelResult>({ max: MAX_CACHED_RESULTS });
  const pendingGenerations = new Map<string, { result: Promise<ModelResult>; controller: AbortController }>();

  function startGeneration(key: string, dishName: string, cookingStyle: CookingStyle): Promise<ModelResult> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), generationTimeoutMs);
    const result = requestModelRecipe(languageModel, dishName, cookingStyle, controller.signal);
    pendingGenerations.set(key, { result, controller });
    result
      .then((value) => results.set(key, value))
      // Only an ApiError's message is known to be free of the dish name.
      .catch((error: unknown) =>
        log.warn(error instanceof ApiError ? error.message : 'Recipe generation failed'),
      )
      .finally(() => {
        clearTimeout(timer);
        pendingGenerations.delete(key);
      });
    return result;
  }

  return {
    async getRecipe(dishName, cookingStyle) {
      // The model sees only the text that the key is made of, so removed text cannot alter a shared result.
      const cleanName = cleanDishName(dishName);
      const key = `${cookingStyle}:${normalizeText(cleanName)}`;
      const result =
        results.get(key) ??
        (await waitWithTimeout(
          pendingGenerations.get(key)?.result ?? startGeneration(key, cleanName, cookingStyle),
          responseTimeoutMs,
        ));
      if (result === 'not_food') throw new ApiError('invalid_dish_name', 'dishName does not name a food');
      return result;
    },
    abortGenerations: () => pendingGenerations.forEach(({ controller }) => controller.abort()),
  };
}
