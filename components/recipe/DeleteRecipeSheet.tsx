import { useTranslation } from 'react-i18next';
import type { Recipe } from '@/domain/recipe/savedRecipe';
import { deleteRecipe } from '@/stores/recipeStore';
import { showToast } from '@/stores/toastStore';
import { ConfirmationSheet } from '../shared/ConfirmationSheet';

/** The sheet is closed while `recipe` is null. */
export function DeleteRecipeSheet({ recipe, onClose }: { recipe: Recipe | null; onClose(): void }) {
  const { t } = useTranslation();
  const confirmDeletion = async () => {
    onClose();
    if (recipe && (await deleteRecipe(recipe.id))) showToast(t('recipe.deleted'));
  };
  return (
    <ConfirmationSheet
      isOpen={recipe !== null}
      onClose={onClose}
      title={t('recipe.deleteTitle')}
      message={t('recipe.deleteMessage', { title: recipe?.title })}
      confirmButton={{
        variant: 'destructive',
        icon: 'trash-2',
        label: t('recipe.delete'),
        onPress: confirmDeletion,
      }}
    />
  );
}
