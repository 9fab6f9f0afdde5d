import { create } from 'zustand';
import { resolveCartDraft, type CartDraft } from '@/domain/grocery/cartDraft';
import { FREE_RECIPE_LIMIT } from '@/domain/membership';
import type { SavedRecipe } from '@/domain/recipe/savedRecipe';
import { removeRecipeRecord, writeRecord } from '@/lib/storage/records';
import { getProfile, useProfileStore } from './profileStore';
import { enqueueWrite } from './writeQueue';

/** `recipes` is ordered newest first. */
export const useRecipeStore = create<{ recipes: SavedRecipe[] }>(() => ({ recipes: [] }));

export const getRecipes = () => useRecipeStore.getState().recipes;

/** Returns the lowest value of `freeRecipesUsed` that is consistent with the saved recipes. */
export const countRecordedFreeRecipes = (): number =>
  getRecipes().reduce((count, { freeRecipeNumber }) => Math.max(count, freeRecipeNumber), 0);

export const addRecipe = (newRecipe: SavedRecipe, { isFreeRecipe }: { isFreeRecipe: boolean }) =>
  enqueueWrite(async () => {
    const freeRecipeNumber = isFreeRecipe ? Math.min(getProfile().freeRecipesUsed + 1, FREE_RECIPE_LIMIT) : 0;
    const saved = { ...newRecipe, freeRecipeNumber };
    await writeRecord('recipe', saved, saved.recipe.id);
    useRecipeStore.setState(({ recipes }) => ({ recipes: [saved, ...recipes] }));
    if (!isFreeRecipe) return;

    const profile = { ...getProfile(), freeRecipesUsed: freeRecipeNumber };
    useProfileStore.setState({ profile });
    // If this write fails, the next start restores the counter from `freeRecipeNumber`.
    await writeRecord('profile', profile).catch(() => {});
  });

export const updateRecipe = (recipeId: string, applyChange: (saved: SavedRecipe) => SavedRecipe) =>
  enqueueWrite(async () => {
    const current = getRecipes().find(({ recipe }) => recipe.id === recipeId);
    if (!current) return;
    const updated = applyChange(current);
    await writeRecord('recipe', updated, recipeId);
    useRecipeStore.setState(({ recipes }) => ({
      recipes: recipes.map((saved) => (saved === current ? updated : saved)),
    }));
  });

export const deleteRecipe = (recipeId: string) =>
  enqueueWrite(async () => {
    await removeRecipeRecord(recipeId);
    useRecipeStore.setState(({ recipes }) => ({
      recipes: recipes.filter(({ recipe }) => recipe.id !== recipeId),
    }));
  });

export const updateCartDraft = (recipeId: string, applyChange: (draft: CartDraft) => CartDraft) =>
  updateRecipe(recipeId, (saved) => ({
    ...saved,
    cartDraft: applyChange(resolveCartDraft(saved.cartDraft, saved.recipe.servings)),
  }));

/** Applies the change to both styles of an import. */
export async function updateImportRecipes(
  importId: string,
  applyChange: (saved: SavedRecipe) => SavedRecipe,
) {
  const writes = getRecipes()
    .filter(({ recipe }) => recipe.importId === importId)
    .map(({ recipe }) => updateRecipe(recipe.id, applyChange));
  return (await Promise.all(writes)).every(Boolean);
}
