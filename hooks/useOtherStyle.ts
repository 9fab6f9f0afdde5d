import { createOtherStyleRequest, getOtherStyle } from '@/domain/recipe/generationRequest';
import { copyServingsAndTicks, findOtherStyle, type SavedRecipe } from '@/domain/recipe/savedRecipe';
import { updateRecipe, useRecipeStore } from '@/stores/recipeStore';
import { useGenerationStart } from './useGenerationStart';
import { useStackNavigation } from './useStackNavigation';

/** The other style of the recipe that Recipe Detail shows. */
export function useOtherStyle(saved: SavedRecipe) {
  const navigation = useStackNavigation();
  const { startGeneration } = useGenerationStart();
  const storedVersion = useRecipeStore(({ recipes }) => findOtherStyle(recipes, saved.recipe));
  const otherVersion = storedVersion && copyServingsAndTicks(storedVersion, saved);

  /** Switches to the other version with the current servings and ticks, or generates it when it is not saved. */
  const openOtherStyle = async () => {
    if (!otherVersion) return startGeneration(createOtherStyleRequest(saved));
    const recipeId = otherVersion.recipe.id;
    await updateRecipe(recipeId, (version) => copyServingsAndTicks(version, saved));
    navigation.setParams({ recipeId });
  };

  return { otherStyle: getOtherStyle(saved.recipe.cookingStyle), otherVersion, openOtherStyle };
}
