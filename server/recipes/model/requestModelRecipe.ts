import type { CookingStyle } from '@/domain/recipe/schema';
import { ApiError } from '../../apiError';
import type { ChatMessage, LanguageModel } from './languageModel';
import { parseModelOutput, RESPONSE_SCHEMA, type ModelResult } from './modelOutput';
import { createRecipeMessages, createRepairMessages } from './prompts';

/** A recipe needs under 2,000 tokens; the rest is for models whose reasoning counts toward the limit. */
const MAX_OUTPUT_TOKENS = 6000;
const TRUNCATION_FINDING = 'The reply exceeded the token limit; write the whole recipe again, more briefly.';

/** Asks `languageModel` for a recipe, and once more with the validator's findings when the first is invalid. */
export async function requestModelRecipe(
  languageModel: LanguageModel,
  dishName: string,
  cookingStyle: CookingStyle,
  signal: AbortSignal,
): Promise<ModelResult> {
  async function requestAttempt(messages: ChatMessage[]) {
    const completion = await languageModel.createCompletion({
      messages,
      responseSchema: RESPONSE_SCHEMA,
      maxOutputTokens: MAX_OUTPUT_TOKENS,
      signal,
    });
    if (completion.status === 'refused')
      throw new ApiError('invalid_dish_name', 'The language model refused dishName');
    if (completion.status !== 'complete') return { text: '', findings: [TRUNCATION_FINDING] };
    return { text: completion.text, ...parseModelOutput(completion.text, cookingStyle) };
  }

  const messages = createRecipeMessages(dishName, cookingStyle);
  const attempt = await requestAttempt(messages);
  if ('result' in attempt) return attempt.result;
  const repair = await requestAttempt([...messages, ...createRepairMessages(attempt.text, attempt.findings)]);
  if ('result' in repair) return repair.result;
  // The findings quote the recipe, which would put the dish in the log.
  throw new ApiError(
    'generation_failed',
    `The generated recipe has ${repair.findings.length} validation findings after 1 repair`,
  );
}
