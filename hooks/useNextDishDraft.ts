import type { OrderImport } from '@/domain/order/orderImport';
import { createNextDishDraft } from '@/domain/order/reviewDraft';
import { useRecipeStore } from '@/stores/recipeStore';

export function useNextDishDraft(orderImport: OrderImport) {
  const recipes = useRecipeStore((state) => state.recipes);
  return createNextDishDraft(
    orderImport,
    recipes.map((saved) => saved.orderImport),
  );
}
