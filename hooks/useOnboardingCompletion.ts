import { createProfile, type OnboardingAnswers } from '@/domain/profile';
import { removeToken } from '@/lib/grocery/tokenStorage';
import { saveNewProfile } from '@/stores/profileStore';
import { countRecordedFreeRecipes } from '@/stores/recipeStore';
import { useServices } from './useServices';

export function useOnboardingCompletion() {
  const { clock, secureStorage } = useServices();
  return async (answers: OnboardingAnswers) => {
    // The iOS keychain outlives an uninstall, so it can hold the token of an earlier installation.
    await removeToken(secureStorage).catch(() => {});
    await saveNewProfile({
      ...createProfile(answers, clock.now()),
      freeRecipesUsed: countRecordedFreeRecipes(),
    });
  };
}
