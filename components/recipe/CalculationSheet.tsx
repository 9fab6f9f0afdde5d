import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney, formatSavings, toCents } from '@/domain/money';
import { calculateComparison } from '@/domain/recipe/comparison';
import { calculateCheckoutCents, selectIngredientsToBuy } from '@/domain/recipe/costs';
import type { SavedRecipe } from '@/domain/recipe/savedRecipe';
import { AppText, MutedText } from '../shared/AppText';
import { BottomSheet, type SheetControlProps } from '../shared/BottomSheet';
import { Divider } from '../shared/Card';
import { describePriceSource } from './recipeLabels';

const CalculationRow = ({
  label,
  amount,
  explanation,
}: {
  label: string;
  amount?: string;
  explanation: string;
}) => (
  <View accessible className="gap-0.5">
    <View className="flex-row justify-between gap-3">
      <AppText variant="bodyStrong" className="shrink">
        {label}
      </AppText>
      <AppText variant="bodyStrong">{amount}</AppText>
    </View>
    <MutedText>{explanation}</MutedText>
  </View>
);

export function CalculationSheet({ saved, ...sheetProps }: SheetControlProps & { saved: SavedRecipe }) {
  const { t } = useTranslation();
  const {
    recipe,
    ingredients,
    orderImport: { deliveredPrice },
  } = saved;
  const { deliveryMidCents, homeCostCents, savingCents } = calculateComparison(saved);
  return (
    <BottomSheet {...sheetProps} title={t('calculation.title')}>
      <CalculationRow
        label={t('calculation.delivered', { count: recipe.servings })}
        amount={formatMoney(deliveryMidCents)}
        explanation={
          deliveredPrice === null
            ? t('calculation.estimatedDelivery')
            : t('calculation.paidDelivery', {
                amount: formatMoney(toCents(deliveredPrice)),
                servings: recipe.deliveryServings,
              })
        }
      />
      <CalculationRow
        label={t('comparison.cookedAtHome')}
        amount={formatMoney(-homeCostCents)}
        explanation={t('calculation.homeCost', { count: selectIngredientsToBuy(ingredients).length })}
      />
      <Divider />
      <CalculationRow
        label={t('comparison.youSave')}
        amount={formatSavings(savingCents)}
        explanation={t('calculation.saving')}
      />
      <View className="gap-3 rounded-control bg-surface-muted p-4">
        <CalculationRow
          label={t('calculation.checkoutLabel')}
          amount={formatMoney(calculateCheckoutCents(ingredients, recipe))}
          explanation={t('calculation.checkout')}
        />
        <CalculationRow
          label={describePriceSource(saved)}
          explanation={t(`calculation.sources.${recipe.priceSource}`)}
        />
      </View>
    </BottomSheet>
  );
}
