import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SavedRecipe } from '@/domain/recipe/savedRecipe';
import { AppText, MutedText } from '../shared/AppText';
import { DishBanner } from '../shared/DishPicture';
import { Pill } from '../shared/Pill';
import { APPEARANCE_BY_STYLE } from '../style/styleAppearance';
import { describeAllergens, describeTimeAndSteps } from './recipeLabels';

export function RecipeHero({ saved }: { saved: SavedRecipe }) {
  const { t } = useTranslation();
  const { recipe } = saved;
  const { icon, solidTone } = APPEARANCE_BY_STYLE[recipe.cookingStyle];
  return (
    <View>
      <View className="-mx-5 -mt-4">
        <DishBanner category={recipe.dishCategory} aspectRatio={2} />
      </View>
      <View className="-mt-3.5 mb-3 flex-row flex-wrap gap-2">
        <Pill isProminent tone={solidTone} icon={icon} label={t(`styles.${recipe.cookingStyle}.name`)} />
        <Pill isProminent tone="accent" label={describeTimeAndSteps(recipe)} />
      </View>
      <AppText role="heading" variant="display">
        {recipe.title}
      </AppText>
      <MutedText variant="caption">{describeAllergens(saved)}</MutedText>
    </View>
  );
}
