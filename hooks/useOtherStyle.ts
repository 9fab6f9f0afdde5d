import { createOtherStyleRequest, getOtherStyle } from '@/domain/recipe/generationRequest';
import { findOtherStyle, setServings, type SavedRecipe } from '@/domain/recipe/savedRecipe';
import { updateRecipe, useRecipeStore } from '@/stores/recipeStore';
import { useGenerationStart } from './useGenerationStart';
import { useStackNavigation } from './useStackNavigation';

/** The other style of the recipe that Recipe Detail shows. */
export function useOtherStyle(saved: SavedRecipe) {
  const navigation = useStackNavigation();
  const { startGeneration } = useGenerationStart();
  const otherVersion = useRecipeStore(({ recipes }) => findOtherStyle(recipes, saved.recipe));

  /** Switches to the other version at the current servings, or generates it when it is not saved. */
  const openOtherStyle = async () => {
    if (!otherVersion) return startGeneration(createOtherStyleRequest(saved));
    const recipeId = otherVersion.recipe.id;
    await updateRecipe(recipeId, (version) => setServings(version, saved.recipe.servings));
    navigation.setParams({ recipeId });
  };

  return { otherStyle: getOtherStyle(saved.recipe.cookingStyle), otherVersion, openOtherStyle };
}
