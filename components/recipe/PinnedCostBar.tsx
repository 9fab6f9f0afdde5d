import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney, formatSavings } from '@/domain/money';
import { calculateComparison } from '@/domain/recipe/comparison';
import type { SavedRecipe } from '@/domain/recipe/savedRecipe';
import { AppText } from '../shared/AppText';

export function PinnedCostBar({ saved }: { saved: SavedRecipe }) {
  const { t } = useTranslation();
  const { homeCostCents, savingCents } = calculateComparison(saved);
  return (
    <View
      aria-live="polite"
      className="absolute inset-x-0 top-0 flex-row flex-wrap justify-between gap-x-3 bg-primary-subtle px-5 py-2"
    >
      <AppText variant="smallStrong" color="primary-text">
        {t('comparison.pinnedHomeCost', { amount: formatMoney(homeCostCents) })}
      </AppText>
      <AppText variant="smallStrong" color="primary-text">
        {t('comparison.pinnedSaving', { amount: formatSavings(savingCents) })}
      </AppText>
    </View>
  );
}
