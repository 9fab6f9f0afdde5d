import { useQuery } from '@tanstack/react-query';
import { buildBasket } from '@/domain/grocery/basket';
import { resolveCartDraft } from '@/domain/grocery/cartDraft';
import { buildGroceryList } from '@/domain/grocery/groceryList';
import type { SavedRecipe } from '@/domain/recipe/savedRecipe';
import { createMatchRequest, requestMatches } from '@/lib/api/groceryApi';
import { useServices } from './useServices';

/** Matches the recipe's grocery list to products and applies the user's saved choices. */
export function useBasket({ recipe, ingredients, cartDraft }: SavedRecipe, storeLocationId: string) {
  const { httpClient } = useServices();
  const groceryList = buildGroceryList(ingredients, recipe);
  const matchRequest = createMatchRequest(storeLocationId, groceryList);
  const matchQuery = useQuery({
    queryKey: ['matches', matchRequest],
    queryFn: ({ signal }) => requestMatches(httpClient, matchRequest, { signal }),
  });
  const draft = resolveCartDraft(cartDraft, recipe.servings);
  return {
    groceryList,
    matchQuery,
    draft,
    basket: matchQuery.data && buildBasket(groceryList, matchQuery.data, draft.choices),
  };
}
