import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatMoney } from '@/domain/money';
import { calculateComparison } from '@/domain/recipe/comparison';
import type { Recipe, SavedRecipe } from '@/domain/recipe/savedRecipe';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDate } from '@/lib/i18n';
import { describeStyleAndTime } from '../recipe/recipeLabels';
import { AppText, MutedText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { DishThumbnail } from '../shared/DishPicture';
import { IconButton } from '../shared/IconButton';

interface RecipeRowProps {
  saved: SavedRecipe;
  cookCount: number;
  onDelete(recipe: Recipe): void;
}

export function RecipeRow({ saved, cookCount, onDelete }: RecipeRowProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const navigation = useStackNavigation();
  const { recipe, orderImport } = saved;
  const { savingCents } = calculateComparison(saved);
  const highlights = [
    savingCents > 0 && t('home.saving', { amount: formatMoney(savingCents) }),
    cookCount > 0 && t('history.cookCount', { count: cookCount }),
  ];
  return (
    <Card className="flex-row items-center pr-1">
      <Pressable
        role="button"
        testID="history-row"
        onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-2.5 active:opacity-60"
      >
        <DishThumbnail category={recipe.dishCategory} size={isNarrow ? 56 : 80} />
        <View className="flex-1">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {recipe.title}
          </AppText>
          <MutedText variant="caption" numberOfLines={1}>
            {orderImport.restaurant ?? formatDate(recipe.createdAt)}
          </MutedText>
          <MutedText variant="caption">{describeStyleAndTime(recipe)}</MutedText>
          <AppText variant="captionStrong" color="primary-text">
            {highlights.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </Pressable>
      <IconButton
        variant="plain"
        icon="trash-2"
        label={t('history.deleteLabel', { title: recipe.title })}
        onPress={() => onDelete(recipe)}
      />
    </Card>
  );
}
