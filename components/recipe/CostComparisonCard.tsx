import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatMoney, formatMoneyCompact, formatSavings, roundUpToDollar, toCents } from '@/domain/money';
import { calculateComparison } from '@/domain/recipe/comparison';
import { calculateCheckoutCents } from '@/domain/recipe/costs';
import type { SavedRecipe } from '@/domain/recipe/savedRecipe';
import { AppText, MutedText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { Icon } from '../shared/Icon';
import { ProportionBar } from '../shared/ProportionBar';
import { describePriceSource } from './recipeLabels';

interface CostRowProps {
  testID: string;
  label: string;
  amount: string;
  ratio: number;
  tone: 'primary' | 'secondary';
}

const CostRow = ({ testID, label, amount, ratio, tone }: CostRowProps) => (
  <View accessible className="gap-1.5">
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <MutedText>{label}</MutedText>
      <AppText testID={testID} variant="smallStrong" color={`${tone}-text`}>
        {amount}
      </AppText>
    </View>
    <ProportionBar ratio={ratio} tone={tone} />
  </View>
);

interface CostComparisonCardProps {
  saved: SavedRecipe;
  onEnterPrice(): void;
  onShowCalculation(): void;
}

export function CostComparisonCard({ saved, onEnterPrice, onShowCalculation }: CostComparisonCardProps) {
  const { t } = useTranslation();
  const {
    recipe,
    ingredients,
    orderImport: { deliveredPrice },
  } = saved;
  const {
    deliveryLowCents,
    deliveryHighCents,
    deliveryMidCents,
    homeCostCents,
    savingCents,
    extraCostCents,
  } = calculateComparison(saved);
  const largestCents = Math.max(deliveryMidCents, homeCostCents, 1);
  const checkoutCents = roundUpToDollar(calculateCheckoutCents(ingredients, recipe));
  return (
    <Card className="gap-2.5 px-4 pb-2.5 pt-4">
      <CostRow
        testID="delivery-range"
        tone="secondary"
        label={t(deliveredPrice === null ? 'comparison.deliveredEstimate' : 'comparison.delivered')}
        amount={`${formatMoney(deliveryLowCents)} – ${formatMoney(deliveryHighCents)}`}
        ratio={deliveryMidCents / largestCents}
      />
      <CostRow
        testID="home-cost"
        tone="primary"
        label={t('comparison.cookedAtHome')}
        amount={formatMoney(homeCostCents)}
        ratio={homeCostCents / largestCents}
      />
      <View
        accessible
        className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3 rounded-control bg-primary-subtle px-4 py-2.5"
      >
        <View className="max-w-full">
          <AppText variant="smallStrong" color="primary-text">
            {t('comparison.youSave')}
          </AppText>
          <MutedText variant="caption">
            {deliveredPrice === null
              ? t('comparison.basedOnEstimate')
              : t('comparison.paid', {
                  amount: formatMoney(toCents(deliveredPrice)),
                  count: recipe.deliveryServings,
                })}
          </MutedText>
        </View>
        <AppText testID="saving" variant="display" color="primary-text" className="pt-1">
          {formatSavings(savingCents)}
        </AppText>
      </View>
      {extraCostCents > 0 && (
        <AppText variant="smallStrong" color="secondary-text">
          {t('comparison.costsMore', { amount: formatMoney(extraCostCents) })}
        </AppText>
      )}
      {deliveredPrice === null && (
        <Button variant="tonal" icon="edit-2" label={t('comparison.enterPrice')} onPress={onEnterPrice} />
      )}
      <Pressable
        role="button"
        onPress={onShowCalculation}
        className="min-h-11 flex-row items-center gap-2.5 active:opacity-60"
      >
        <Icon name="info" size={16} color="foreground-muted" />
        <View className="flex-1">
          <MutedText variant="caption">
            {describePriceSource(saved)}
            {checkoutCents > 0 && ` · ${t('prices.checkout', { amount: formatMoneyCompact(checkoutCents) })}`}
          </MutedText>
          <AppText variant="captionStrong" color="primary-text">
            {t('calculation.title')}
          </AppText>
        </View>
        <Icon name="chevron-right" size={16} color="foreground-muted" />
      </Pressable>
    </Card>
  );
}
