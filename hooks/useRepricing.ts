import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { GroceryLocation } from '@/domain/api/groceryApi';
import type { SavedRecipe } from '@/domain/recipe/savedRecipe';
import { hasFailureCode } from '@/lib/api/httpClient';
import { requestLivePrices } from '@/lib/grocery/livePricing';
import { updateRecipe } from '@/stores/recipeStore';
import { showToast } from '@/stores/toastStore';
import { useServices } from './useServices';

export function useRepricing(saved: SavedRecipe) {
  const { t } = useTranslation();
  const { httpClient } = useServices();
  return useMutation({
    mutationFn: async (location: GroceryLocation) => {
      showToast(t('generation.pricingLive', { store: location.name }), 'info');
      const { applyPrices, hasFailedSearch } = await requestLivePrices(
        httpClient,
        saved.ingredients,
        location,
      );
      if (!(await updateRecipe(saved.recipe.id, applyPrices))) return;
      if (hasFailedSearch) showToast(t('cart.searchFailed'), 'error');
      else showToast(t('recipe.repriced', { store: location.name }));
    },
    onError: (error) =>
      showToast(t(hasFailureCode(error, 'offline') ? 'common.noConnection' : 'grocery.unavailable'), 'error'),
  });
}
