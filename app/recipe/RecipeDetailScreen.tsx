import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CostComparisonCard } from '@/components/recipe/CostComparisonCard';
import { IngredientList } from '@/components/recipe/IngredientList';
import { OtherOrderItemsCard } from '@/components/recipe/OtherOrderItemsCard';
import { PinnedCostBar } from '@/components/recipe/PinnedCostBar';
import { RecipeActionBar } from '@/components/recipe/RecipeActionBar';
import { RecipeHero } from '@/components/recipe/RecipeHero';
import { RecipeSheets, type RecipeSheet } from '@/components/recipe/RecipeSheets';
import { StepList } from '@/components/recipe/StepList';
import { StyleComparisonCard } from '@/components/recipe/StyleComparisonCard';
import { MutedText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { ServingsStepper } from '@/components/shared/NumberStepper';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScreenLayout, ScrollContent } from '@/components/shared/ScreenLayout';
import { setServings } from '@/domain/recipe/savedRecipe';
import { useSavedRecipe } from '@/hooks/useSavedRecipe';
import { replaceRoutes, type ScreenProps } from '@/lib/navigation';
import { updateRecipe } from '@/stores/recipeStore';

/** Distance from the top of the comparison card to its home cost row. */
const HOME_COST_OFFSET = 60;

export function RecipeDetailScreen({ route, navigation }: ScreenProps<'RecipeDetail'>) {
  const { t } = useTranslation();
  const { recipeId } = route.params;
  const saved = useSavedRecipe(recipeId);
  const comparisonOffsetRef = useRef(Infinity);
  const [isCostPinned, setIsCostPinned] = useState(false);
  const [openSheet, setOpenSheet] = useState<RecipeSheet | null>(null);

  useEffect(() => {
    if (!saved) replaceRoutes(navigation, (routes) => routes.filter(({ key }) => key !== route.key));
  }, [saved, navigation, route.key]);
  if (!saved) return null;

  return (
    <ScreenLayout>
      <ScreenHeader
        title={isCostPinned ? saved.recipe.title : t('recipe.title')}
        action={
          <IconButton
            icon="more-horizontal"
            label={t('recipe.options')}
            onPress={() => setOpenSheet('menu')}
          />
        }
      />
      <View className="flex-1">
        <ScrollContent
          bottomInset={0}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setIsCostPinned(nativeEvent.contentOffset.y > comparisonOffsetRef.current + HOME_COST_OFFSET)
          }
        >
          <RecipeHero saved={saved} />
          <View onLayout={({ nativeEvent }) => (comparisonOffsetRef.current = nativeEvent.layout.y)}>
            <CostComparisonCard
              saved={saved}
              onEnterPrice={() => setOpenSheet('paidPrice')}
              onShowCalculation={() => setOpenSheet('calculation')}
            />
          </View>
          <Card className="px-4 py-2.5">
            <ServingsStepper
              label={t('recipe.servings')}
              value={saved.recipe.servings}
              onChange={(servings) => updateRecipe(recipeId, (latest) => setServings(latest, servings))}
            />
          </Card>
          <IngredientList saved={saved} />
          <StepList recipe={saved.recipe} />
          <StyleComparisonCard saved={saved} />
          <OtherOrderItemsCard orderImport={saved.orderImport} />
          <MutedText variant="caption" className="px-2 text-center">
            {t('recipe.disclaimer')}
          </MutedText>
        </ScrollContent>
        {isCostPinned && <PinnedCostBar saved={saved} />}
      </View>
      <RecipeActionBar saved={saved} />
      <RecipeSheets saved={saved} openSheet={openSheet} onChangeSheet={setOpenSheet} />
    </ScreenLayout>
  );
}
