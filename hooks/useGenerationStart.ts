import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { PRICE_CONFIRMATION_THRESHOLD_CENTS } from '@/domain/inputRules';
import { canGenerateRecipe, getMembershipStatus } from '@/domain/membership';
import { toCents } from '@/domain/money';
import type { DishChoice } from '@/domain/order/orderImport';
import {
  createGenerationRequest,
  findDuplicateRecipe,
  type GenerationRequest,
} from '@/domain/recipe/generationRequest';
import type { Recipe } from '@/domain/recipe/savedRecipe';
import type { CookingStyle } from '@/domain/recipe/schema';
import { openAboveTabs } from '@/lib/navigation';
import { setClockTime } from '@/stores/deviceStatusStore';
import { useMembershipStore } from '@/stores/membershipStore';
import { reuseSavedRecipes } from '@/stores/recipeGeneration';
import { getRecipes } from '@/stores/recipeStore';
import { useProfile } from './useProfile';
import { useServices } from './useServices';
import { useStackNavigation } from './useStackNavigation';

/** A question that the user answers before generation starts. */
export type GenerationPrompt = { confirm(): void; dismiss(): void } & (
  { type: 'highPrice'; priceCents: number } | { type: 'duplicate'; recipe: Recipe; openRecipe(): void }
);

/** Runs the checks that precede Generating: a high price, an already saved dish and the free limit. */
export function useGenerationStart() {
  const { clock } = useServices();
  const navigation = useStackNavigation();
  const { defaultServings, freeRecipesUsed } = useProfile();
  const entitlement = useMembershipStore((state) => state.entitlement);
  const [prompt, setPrompt] = useState<GenerationPrompt | null>(null);
  const dismiss = () => setPrompt(null);

  const startGeneration = (request: GenerationRequest) => {
    dismiss();
    // The Paywall reads the stored clock time, so it must agree with this check.
    const now = clock.now();
    setClockTime(now);
    const isAllowed = canGenerateRecipe(getMembershipStatus(entitlement, now), freeRecipesUsed);
    if (isAllowed) navigation.navigate('Generating', { request });
    else navigation.navigate('Paywall', { request });
  };

  const checkForDuplicate = (request: GenerationRequest) => {
    const recipe = findDuplicateRecipe(getRecipes(), request)?.recipe;
    if (!recipe) return startGeneration(request);
    const openRecipe = async () => {
      dismiss();
      await reuseSavedRecipes(recipe.importId, request);
      openAboveTabs(navigation, 'RecipeDetail', { recipeId: recipe.id });
    };
    setPrompt({
      type: 'duplicate',
      recipe,
      openRecipe,
      dismiss,
      confirm: () => startGeneration({ ...request, allowsDuplicate: true }),
    });
  };

  const submitDish = (
    choice: DishChoice,
    options: { cookingStyle: CookingStyle; deliveryServings: number },
  ) => {
    const orderImport = { ...choice, id: randomUUID(), createdAt: clock.now().toISOString() };
    const request = createGenerationRequest(orderImport, { ...options, defaultServings });
    const priceCents = toCents(choice.deliveredPrice ?? 0);
    if (priceCents <= PRICE_CONFIRMATION_THRESHOLD_CENTS) return checkForDuplicate(request);
    setPrompt({ type: 'highPrice', priceCents, dismiss, confirm: () => checkForDuplicate(request) });
  };

  return { prompt, submitDish, startGeneration };
}
