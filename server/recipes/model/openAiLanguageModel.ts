import { APIError, OpenAI } from 'openai';
import { z } from 'zod';
import { ApiError } from '../../apiError';
import type { Completion, LanguageModel } from './languageModel';

export interface OpenAiSettings {
  baseUrl: string;
  apiKey: string;
  model: string;
  /** OpenAI's reasoning models reject `max_tokens`; Ollama ignores `max_completion_tokens`. */
  tokenLimitField: 'max_completion_tokens' | 'max_tokens';
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const responseBodySchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

function parseCompletion(responseBody: unknown): Completion {
  const [{ finish_reason: finishReason, message }] = responseBodySchema.parse(responseBody).choices;
  if (finishReason === 'length') return { status: 'truncated' };
  if (finishReason === 'content_filter' || message.refusal) return { status: 'refused' };
  return { status: 'complete', text: message.content ?? '' };
}

export function createOpenAiLanguageModel(settings: OpenAiSettings): LanguageModel {
  // The SDK's retry delay has no upper bound and ignores the abort signal, so retries are disabled.
  const client = new OpenAI({
    baseURL: settings.baseUrl,
    apiKey: settings.apiKey,
    maxRetries: 0,
    logLevel: 'off',
  });
  return {
    async createCompletion({ messages, responseSchema, maxOutputTokens, signal }) {
      try {
        const responseBody = await client.chat.completions.create(
          {
            model: settings.model,
            messages,
            response_format: { type: 'json_schema', json_schema: { ...responseSchema, strict: true } },
            [settings.tokenLimitField]: maxOutputTokens,
          },
          { signal },
        );
        return parseCompletion(responseBody);
      } catch (error) {
        // The endpoint's own message is omitted because it can quote the dish name or the API key.
        const outcome = error instanceof APIError && error.status ? `HTTP ${error.status}` : 'no completion';
        throw new ApiError('model_unavailable', `The language model endpoint returned ${outcome}`);
      }
    },
  };
}
