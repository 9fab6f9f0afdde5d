import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '@/domain/money';
import { calculateComparison } from '@/domain/recipe/comparison';
import type { SavedRecipe } from '@/domain/recipe/savedRecipe';
import { useOtherStyle } from '@/hooks/useOtherStyle';
import { FreeRecipeFootnote } from '../membership/FreeRecipeFootnote';
import { AppText, MutedText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { OptionCard } from '../shared/Selection';
import { APPEARANCE_BY_STYLE } from '../style/styleAppearance';
import { StyleLabel } from '../style/StyleLabel';
import { describeTimeAndSteps, formatDuration } from './recipeLabels';

const countShortcuts = ({ ingredients }: SavedRecipe) =>
  ingredients.filter(({ isShortcut }) => isShortcut).length;

function describeDifference(t: TFunction, easy: SavedRecipe, scratch: SavedRecipe): string {
  const extraMinutes = scratch.recipe.totalMinutes - easy.recipe.totalMinutes;
  const extraCents = calculateComparison(scratch).homeCostCents - calculateComparison(easy).homeCostCents;
  const costDirection = extraCents === 0 ? 'same' : extraCents > 0 ? 'more' : 'less';
  const cost = t(`twoWays.cost.${costDirection}`, { amount: formatMoney(Math.abs(extraCents)) });
  return extraMinutes > 0
    ? t('twoWays.timeAndCost', { duration: formatDuration(extraMinutes), cost })
    : t('twoWays.costOnly', { cost });
}

function StyleSwitch({
  saved,
  other,
  onSwitch,
}: {
  saved: SavedRecipe;
  other: SavedRecipe;
  onSwitch(): void;
}) {
  const { t } = useTranslation();
  const { cookingStyle } = saved.recipe;
  const versions = cookingStyle === 'easy' ? ([saved, other] as const) : ([other, saved] as const);
  return (
    <>
      <View role="radiogroup" aria-label={t('styles.label')} className="flex-row gap-2.5">
        {versions.map((version) => (
          <OptionCard
            key={version.recipe.id}
            isSelected={version === saved}
            onSelect={() => version === other && onSwitch()}
            className="flex-1 p-2.5"
          >
            <StyleLabel cookingStyle={version.recipe.cookingStyle} />
            <AppText variant="heading" className="pt-1">
              {formatMoney(calculateComparison(version).homeCostCents)}
            </AppText>
            <MutedText variant="caption">{describeTimeAndSteps(version.recipe)}</MutedText>
            <MutedText variant="caption">
              {t('twoWays.shortcutCount', { count: countShortcuts(version) })}
            </MutedText>
          </OptionCard>
        ))}
      </View>
      <MutedText variant="caption">{describeDifference(t, ...versions)}</MutedText>
    </>
  );
}

export function StyleComparisonCard({ saved }: { saved: SavedRecipe }) {
  const { t } = useTranslation();
  const { otherStyle, otherVersion, openOtherStyle } = useOtherStyle(saved);
  return (
    <Card className="gap-2.5 p-4">
      <AppText role="heading" variant="subheading">
        {t('twoWays.title')}
      </AppText>
      {otherVersion ? (
        <StyleSwitch saved={saved} other={otherVersion} onSwitch={openOtherStyle} />
      ) : (
        <>
          <MutedText>{t(`twoWays.offer.${otherStyle}`)}</MutedText>
          <Button
            variant="tonal"
            icon={APPEARANCE_BY_STYLE[otherStyle].icon}
            label={t(`twoWays.create.${otherStyle}`)}
            onPress={openOtherStyle}
          />
          <FreeRecipeFootnote />
        </>
      )}
    </Card>
  );
}
