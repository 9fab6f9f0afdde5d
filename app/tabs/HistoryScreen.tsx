import { useTranslation } from 'react-i18next';
import { RecipeHistoryList } from '@/components/history/RecipeHistoryList';
import { Button } from '@/components/shared/Button';
import { DishPicture } from '@/components/shared/DishPicture';
import { useTabBarInset } from '@/components/shared/FloatingTabBar';
import { TabHeader } from '@/components/shared/ScreenHeader';
import { ScreenLayout, ScrollContent } from '@/components/shared/ScreenLayout';
import { StatusView } from '@/components/shared/StatusView';
import { useRecipeStore } from '@/stores/recipeStore';
import { openEntrySheet } from '@/stores/sheetStore';

export function HistoryScreen() {
  const { t } = useTranslation();
  const tabBarInset = useTabBarInset();
  const recipes = useRecipeStore((state) => state.recipes);
  return (
    <ScreenLayout>
      <TabHeader title={t('tabs.History')} />
      {recipes.length > 0 ? (
        <RecipeHistoryList recipes={recipes} />
      ) : (
        <ScrollContent bottomInset={tabBarInset}>
          <StatusView
            illustration={<DishPicture category="other" size={168} />}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          >
            <Button icon="plus" label={t('history.addFirst')} onPress={() => openEntrySheet('addDish')} />
          </StatusView>
        </ScrollContent>
      )}
    </ScreenLayout>
  );
}
