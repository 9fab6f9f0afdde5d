import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { searchRecipes } from '@/domain/recipe/historySearch';
import type { Recipe, SavedRecipe } from '@/domain/recipe/savedRecipe';
import { groupEvents } from '@/domain/savings/totals';
import { useSavingsStore } from '@/stores/savingsStore';
import { DeleteRecipeSheet } from '../recipe/DeleteRecipeSheet';
import { Button } from '../shared/Button';
import { useTabListProps } from '../shared/FloatingTabBar';
import { IconTile } from '../shared/IconTile';
import { StatusView } from '../shared/StatusView';
import { HistoryFilters, type HistoryCriteria } from './HistoryFilters';
import { RecipeRow } from './RecipeRow';

const EMPTY_CRITERIA: HistoryCriteria = { query: '', filter: 'all' };

export function RecipeHistoryList({ recipes }: { recipes: readonly SavedRecipe[] }) {
  const { t } = useTranslation();
  const listProps = useTabListProps();
  const cookEvents = useSavingsStore((state) => state.cookEvents);
  const [criteria, setCriteria] = useState(EMPTY_CRITERIA);
  const [recipeToDelete, setRecipeToDelete] = useState<Recipe | null>(null);
  const deferredCriteria = useDeferredValue(criteria);
  const eventsByRecipeId = groupEvents(cookEvents, ({ recipeId }) => recipeId);
  return (
    <>
      <HistoryFilters criteria={criteria} onChange={setCriteria} />
      <FlatList
        {...listProps}
        initialNumToRender={6}
        keyboardShouldPersistTaps="handled"
        data={searchRecipes(recipes, { ...deferredCriteria, cookedRecipeIds: eventsByRecipeId })}
        keyExtractor={({ recipe }) => recipe.id}
        renderItem={({ item }) => (
          <RecipeRow
            saved={item}
            cookCount={eventsByRecipeId.get(item.recipe.id)?.length ?? 0}
            onDelete={setRecipeToDelete}
          />
        )}
        ListEmptyComponent={
          <StatusView
            illustration={<IconTile icon="search" size={88} />}
            title={t('history.noResultsTitle')}
            message={t('history.noResultsMessage')}
          >
            <Button
              variant="tonal"
              label={t('history.showAll')}
              onPress={() => setCriteria(EMPTY_CRITERIA)}
            />
          </StatusView>
        }
      />
      <DeleteRecipeSheet recipe={recipeToDelete} onClose={() => setRecipeToDelete(null)} />
    </>
  );
}
