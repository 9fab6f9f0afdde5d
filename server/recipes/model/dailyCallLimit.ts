import { ApiError } from '../../apiError';
import type { LanguageModel } from './languageModel';

/** Wraps `languageModel` so that it rejects every call after `callLimit` calls in one UTC day. */
export function limitDailyCalls(languageModel: LanguageModel, callLimit: number): LanguageModel {
  let usage = { date: '', callCount: 0 };
  return {
    async createCompletion(request) {
      const date = new Date().toISOString().slice(0, 10);
      if (usage.date !== date) usage = { date, callCount: 0 };
      if (usage.callCount >= callLimit) {
        throw new ApiError('model_unavailable', `The daily limit of ${callLimit} model calls is reached`);
      }
      usage.callCount++;
      return languageModel.createCompletion(request);
    },
  };
}
