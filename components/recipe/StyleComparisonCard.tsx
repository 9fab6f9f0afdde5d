import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '@/domain/money';
import { calculateComparison } from '@/domain/recipe/comparison';
import { createOtherStyleRequest, getOtherStyle } from '@/domain/recipe/generationRequest';
import { findOtherStyle, setServings, type SavedRecipe } from '@/domain/recipe/savedRecipe';
import { useGenerationStart } from '@/hooks/useGenerationStart';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { updateRecipe, useRecipeStore } from '@/stores/recipeStore';
import { FreeRecipeFootnote } from '../membership/FreeRecipeFootnote';
import { AppText, MutedText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { OptionCard } from '../shared/Selection';
import { APPEARANCE_BY_STYLE } from '../style/styleAppearance';
import { StyleLabel } from '../style/StyleLabel';
import { describeTimeAndSteps, formatDuration } from './recipeLabels';

const listShortcutNames = ({ ingredients }: SavedRecipe) =>
  ingredients.filter(({ isShortcut }) => isShortcut).map(({ name }) => name);

function describeDifference(t: TFunction, easy: SavedRecipe, scratch: SavedRecipe, servings: number): string {
  const extraMinutes = scratch.recipe.totalMinutes - easy.recipe.totalMinutes;
  const extraCents =
    calculateComparison(scratch, servings).homeCostCents - calculateComparison(easy, servings).homeCostCents;
  const costDirection = extraCents === 0 ? 'same' : extraCents > 0 ? 'more' : 'less';
  const cost = t(`twoWays.cost.${costDirection}`, { amount: formatMoney(Math.abs(extraCents)) });
  return extraMinutes > 0
    ? t('twoWays.timeAndCost', { duration: formatDuration(extraMinutes), cost })
    : t('twoWays.costOnly', { cost });
}

/** Both versions are compared at the servings of the open one, and a switch keeps those servings. */
function StyleSwitch({ saved, other }: { saved: SavedRecipe; other: SavedRecipe }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { servings, cookingStyle } = saved.recipe;
  const versions = cookingStyle === 'easy' ? ([saved, other] as const) : ([other, saved] as const);
  const openVersion = async (recipeId: string) => {
    await updateRecipe(recipeId, (version) => setServings(version, servings));
    navigation.setParams({ recipeId });
  };
  return (
    <>
      <View role="radiogroup" aria-label={t('styles.label')} className="flex-row gap-2.5">
        {versions.map((version) => (
          <OptionCard
            key={version.recipe.id}
            isSelected={version === saved}
            onSelect={() => openVersion(version.recipe.id)}
            className="flex-1 p-2.5"
          >
            <StyleLabel cookingStyle={version.recipe.cookingStyle} />
            <AppText variant="heading" className="pt-1">
              {formatMoney(calculateComparison(version, servings).homeCostCents)}
            </AppText>
            <MutedText variant="caption">{describeTimeAndSteps(version.recipe)}</MutedText>
            <MutedText variant="caption">
              {t('twoWays.shortcutCount', { count: listShortcutNames(version).length })}
            </MutedText>
          </OptionCard>
        ))}
      </View>
      <MutedText variant="caption">{describeDifference(t, ...versions, servings)}</MutedText>
    </>
  );
}

function OtherStyleOffer({ saved }: { saved: SavedRecipe }) {
  const { t } = useTranslation();
  const { startGeneration } = useGenerationStart();
  const otherStyle = getOtherStyle(saved.recipe.cookingStyle);
  return (
    <>
      <MutedText>{t(`twoWays.offer.${otherStyle}`)}</MutedText>
      <Button
        variant="tonal"
        icon={APPEARANCE_BY_STYLE[otherStyle].icon}
        label={t(`twoWays.create.${otherStyle}`)}
        onPress={() => startGeneration(createOtherStyleRequest(saved))}
      />
      <FreeRecipeFootnote />
    </>
  );
}

export function StyleComparisonCard({ saved }: { saved: SavedRecipe }) {
  const { t } = useTranslation();
  const other = useRecipeStore(({ recipes }) => findOtherStyle(recipes, saved.recipe));
  return (
    <Card className="gap-2.5 p-4">
      <AppText role="heading" variant="subheading">
        {t('twoWays.title')}
      </AppText>
      {other ? <StyleSwitch saved={saved} other={other} /> : <OtherStyleOffer saved={saved} />}
    </Card>
  );
}
