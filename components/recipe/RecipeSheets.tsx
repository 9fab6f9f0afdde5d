import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getGroceryLocation } from '@/domain/profile';
import type { SavedRecipe } from '@/domain/recipe/savedRecipe';
import { useNextDishDraft } from '@/hooks/useNextDishDraft';
import { useOtherStyle } from '@/hooks/useOtherStyle';
import { useProfile } from '@/hooks/useProfile';
import { useRepricing } from '@/hooks/useRepricing';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { openReviewDraft } from '@/stores/importStore';
import { BottomSheet } from '../shared/BottomSheet';
import { ListRow } from '../shared/ListRow';
import { APPEARANCE_BY_STYLE } from '../style/styleAppearance';
import { CalculationSheet } from './CalculationSheet';
import { DeleteRecipeSheet } from './DeleteRecipeSheet';
import { PaidPriceSheet } from './PaidPriceSheet';

export type RecipeSheet = 'menu' | 'calculation' | 'paidPrice' | 'delete';

interface RecipeSheetsProps {
  saved: SavedRecipe;
  openSheet: RecipeSheet | null;
  onChangeSheet(sheet: RecipeSheet | null): void;
}

export function RecipeSheets({ saved, openSheet, onChangeSheet }: RecipeSheetsProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const location = getGroceryLocation(useProfile());
  const { mutate: repriceRecipe } = useRepricing(saved);
  const { otherStyle, otherVersion, openOtherStyle } = useOtherStyle(saved);
  const nextDishDraft = useNextDishDraft(saved.orderImport);
  const closeSheet = () => onChangeSheet(null);
  const switchStyle = () => {
    closeSheet();
    void openOtherStyle();
  };
  const requestLivePrices = () => {
    closeSheet();
    if (location) repriceRecipe(location);
    else navigation.navigate('GroceryConnection');
  };
  return (
    <>
      <BottomSheet isOpen={openSheet === 'menu'} onClose={closeSheet} title={t('recipe.options')}>
        <View>
          <ListRow
            icon={APPEARANCE_BY_STYLE[otherStyle].icon}
            tone={APPEARANCE_BY_STYLE[otherStyle].tone}
            title={t(`twoWays.create.${otherStyle}`)}
            description={t(otherVersion ? 'twoWays.alreadySaved' : 'twoWays.newRecipe')}
            onPress={switchStyle}
          />
          <ListRow
            icon="tag"
            title={t(location ? 'recipe.reprice' : 'grocery.connect')}
            description={location?.name ?? t('grocery.connectDescription')}
            onPress={requestLivePrices}
          />
          <ListRow
            icon="edit-2"
            tone="secondary"
            title={t(
              saved.orderImport.deliveredPrice === null ? 'comparison.enterPrice' : 'comparison.changePrice',
            )}
            onPress={() => onChangeSheet('paidPrice')}
          />
          {nextDishDraft && (
            <ListRow
              icon="shopping-bag"
              tone="tertiary"
              title={t('recipe.cookAnother')}
              onPress={() => openReviewDraft(nextDishDraft)}
            />
          )}
          <ListRow
            icon="trash-2"
            tone="error"
            title={t('recipe.delete')}
            onPress={() => onChangeSheet('delete')}
          />
        </View>
      </BottomSheet>
      <CalculationSheet saved={saved} isOpen={openSheet === 'calculation'} onClose={closeSheet} />
      <PaidPriceSheet saved={saved} isOpen={openSheet === 'paidPrice'} onClose={closeSheet} />
      <DeleteRecipeSheet recipe={openSheet === 'delete' ? saved.recipe : null} onClose={closeSheet} />
    </>
  );
}
