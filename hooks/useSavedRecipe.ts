import { useRecipeStore } from '@/stores/recipeStore';

/** Returns undefined after the recipe is deleted. */
export const useSavedRecipe = (recipeId: string | undefined) =>
  useRecipeStore(({ recipes }) => recipes.find(({ recipe }) => recipe.id === recipeId));
