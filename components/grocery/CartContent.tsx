import { useTranslation } from 'react-i18next';
import type { GroceryLocation } from '@/domain/api/groceryApi';
import type { SavedRecipe } from '@/domain/recipe/savedRecipe';
import { useBasket } from '@/hooks/useBasket';
import { ScrollContent } from '../shared/ScreenLayout';
import { SkeletonCard } from '../shared/SkeletonCard';
import { BasketReview } from './BasketReview';
import { CopyListButton } from './CopyListButton';
import { GroceryFailureView } from './GroceryFailureView';

export function CartContent({ saved, location }: { saved: SavedRecipe; location: GroceryLocation }) {
  const { t } = useTranslation();
  const { groceryList, matchQuery, draft, basket } = useBasket(saved, location.storeLocationId);
  const { isFetching, error, refetch } = matchQuery;
  if (basket && !isFetching) {
    return (
      <BasketReview
        recipeId={saved.recipe.id}
        basket={basket}
        draft={draft}
        location={location}
        onRetryMatching={refetch}
      />
    );
  }
  return (
    <ScrollContent>
      {isFetching ? (
        <SkeletonCard label={t('cart.matching', { chain: location.chainName })} />
      ) : (
        <GroceryFailureView error={error} onRetry={refetch}>
          <CopyListButton groceryList={groceryList} />
        </GroceryFailureView>
      )}
    </ScrollContent>
  );
}
