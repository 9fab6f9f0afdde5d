import { useEffect, useState } from 'react';
import type { GenerationRequest } from '@/domain/recipe/generationRequest';
import { ApiFailure, type ApiFailureCode } from '@/lib/api/httpClient';
import { openAboveTabs } from '@/lib/navigation';
import { generateRecipe, RecipeWriteError } from '@/stores/recipeGeneration';
import { useServices } from './useServices';
import { useStackNavigation } from './useStackNavigation';

type FailureReason =
  'offline' | 'timeout' | 'notFood' | 'modelUnavailable' | 'rateLimited' | 'serverFault' | 'writeFailed';

export interface GenerationFailure {
  reason: FailureReason;
  suggestions: readonly string[];
}

const REASON_BY_FAILURE_CODE: Partial<Record<ApiFailureCode, FailureReason>> = {
  offline: 'offline',
  timeout: 'timeout',
  generation_timeout: 'timeout',
  invalid_dish_name: 'notFood',
  model_unavailable: 'modelUnavailable',
  rate_limited: 'rateLimited',
};

function describeFailure(error: unknown): GenerationFailure {
  if (error instanceof ApiFailure) {
    return { reason: REASON_BY_FAILURE_CODE[error.code] ?? 'serverFault', suggestions: error.suggestions };
  }
  return { reason: error instanceof RecipeWriteError ? 'writeFailed' : 'serverFault', suggestions: [] };
}

/** Generates `initialRequest` while the caller is mounted, then opens the recipe above the tabs. */
export function useRecipeGeneration(initialRequest: GenerationRequest) {
  const services = useServices();
  const navigation = useStackNavigation();
  const [attempt, setAttempt] = useState({ request: initialRequest });
  const [failure, setFailure] = useState<GenerationFailure | null>(null);
  const [isPricingLive, setIsPricingLive] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    generateRecipe(services, attempt.request, {
      signal,
      onLivePricingStart: () => setIsPricingLive(true),
    }).then(
      (recipeId) => {
        if (!signal.aborted) openAboveTabs(navigation, 'RecipeDetail', { recipeId });
      },
      (error: unknown) => {
        if (!signal.aborted) setFailure(describeFailure(error));
      },
    );
    return () => controller.abort();
  }, [attempt, navigation, services]);

  const retryGeneration = (request: GenerationRequest) => {
    setFailure(null);
    setIsPricingLive(false);
    setAttempt({ request });
  };

  return { request: attempt.request, failure, isPricingLive, retryGeneration };
}
