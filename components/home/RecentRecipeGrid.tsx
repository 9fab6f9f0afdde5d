import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '@/domain/money';
import { calculateComparison } from '@/domain/recipe/comparison';
import type { SavedRecipe } from '@/domain/recipe/savedRecipe';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { describeStyleAndTime } from '../recipe/recipeLabels';
import { AppText, MutedText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { PressableCard } from '../shared/Card';
import { DishBanner } from '../shared/DishPicture';
import { Pill } from '../shared/Pill';
import { SectionHeading } from '../shared/SectionHeading';

const RECENT_RECIPE_COUNT = 6;

function RecipeTile({ saved }: { saved: SavedRecipe }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { recipe } = saved;
  const { savingCents } = calculateComparison(saved);
  return (
    <View className="w-1/2 p-1.5">
      <PressableCard
        onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
        className="grow"
      >
        <View className="overflow-hidden rounded-t-card">
          <DishBanner category={recipe.dishCategory} aspectRatio={1.35}>
            {savingCents > 0 && (
              <View className="items-start p-2">
                <Pill tone="surface" label={t('home.saving', { amount: formatMoney(savingCents) })} />
              </View>
            )}
          </DishBanner>
        </View>
        <View className="px-3 pb-3 pt-2.5">
          <AppText variant="smallStrong" numberOfLines={2}>
            {recipe.title}
          </AppText>
          <MutedText variant="caption">{describeStyleAndTime(recipe)}</MutedText>
        </View>
      </PressableCard>
    </View>
  );
}

export function RecentRecipeGrid({ recipes }: { recipes: readonly SavedRecipe[] }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      <SectionHeading title={t('home.recentRecipes')}>
        <Button
          variant="text"
          label={t('home.seeAll')}
          onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
        />
      </SectionHeading>
      <View className="-m-1.5 flex-row flex-wrap">
        {recipes.slice(0, RECENT_RECIPE_COUNT).map((saved) => (
          <RecipeTile key={saved.recipe.id} saved={saved} />
        ))}
      </View>
    </>
  );
}
