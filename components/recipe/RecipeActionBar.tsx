import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { buildGroceryList } from '@/domain/grocery/groceryList';
import type { SavedRecipe } from '@/domain/recipe/savedRecipe';
import { useMarkCooked } from '@/hooks/useMarkCooked';
import { useProfile } from '@/hooks/useProfile';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { showToast } from '@/stores/toastStore';
import { CopyListButton } from '../grocery/CopyListButton';
import { CelebrationSheet } from '../savings/CelebrationSheet';
import { Button } from '../shared/Button';
import { ActionBar } from '../shared/ScreenLayout';

export function RecipeActionBar({ saved }: { saved: SavedRecipe }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { storeLocationId } = useProfile();
  const { celebration, markCooked, closeCelebration, undoCooked } = useMarkCooked();
  const groceryList = buildGroceryList(saved.ingredients, saved.recipe);
  const openCart = () => {
    const params = { recipeId: saved.recipe.id };
    if (groceryList.length === 0) showToast(t('grocery.nothingToBuy'), 'info');
    else if (storeLocationId) navigation.navigate('SendToCart', params);
    else navigation.navigate('GroceryConnection', params);
  };
  return (
    <ActionBar>
      <View className="flex-row gap-2">
        <Button
          variant="tonal"
          icon="shopping-cart"
          label={t('cart.title')}
          onPress={openCart}
          className="flex-1"
        />
        <CopyListButton groceryList={groceryList} className="flex-1" />
      </View>
      <Button
        icon="check-circle"
        label={t('recipe.markCooked')}
        isDisabled={celebration !== null}
        onPress={() => markCooked(saved)}
      />
      <CelebrationSheet celebration={celebration} onClose={closeCelebration} onUndo={undoCooked} />
    </ActionBar>
  );
}
