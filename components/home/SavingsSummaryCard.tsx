import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { formatSavings } from '@/domain/money';
import { useCountUp } from '@/hooks/useCountUp';
import { AppText } from '../shared/AppText';
import { DishPicture } from '../shared/DishPicture';

/** Approximate width of one character in the `total` variant. */
const TOTAL_CHARACTER_WIDTH = 27;
/** Screen margins, card padding and the visible part of the plate. */
const RESERVED_WIDTH = 165;

function AnimatedTotal({ totalCents }: { totalCents: number }) {
  const displayedCents = useCountUp(totalCents);
  const availableWidth = useSafeAreaFrame().width - RESERVED_WIDTH;
  const fitsLargeType = formatSavings(totalCents).length * TOTAL_CHARACTER_WIDTH <= availableWidth;
  return (
    <AppText
      testID="total-saved"
      variant={fitsLargeType ? 'total' : 'display'}
      color="on-primary"
      maxFontSizeMultiplier={1}
      className="pt-1"
    >
      {formatSavings(displayedCents)}
    </AppText>
  );
}

const SummaryFigure = ({ value, label }: { value: string; label: string }) => (
  <View accessible>
    <AppText variant="heading" color="on-primary">
      {value}
    </AppText>
    <AppText variant="caption" color="on-primary">
      {label}
    </AppText>
  </View>
);

interface SavingsSummaryCardProps {
  totalCents: number;
  thisMonthCents: number;
  currentStreak: number;
  dishCategory?: string;
}

export function SavingsSummaryCard({
  totalCents,
  thisMonthCents,
  currentStreak,
  dishCategory = 'pad-thai',
}: SavingsSummaryCardProps) {
  const { t } = useTranslation();
  return (
    <View testID="savings-summary" className="gap-3 overflow-hidden rounded-card bg-primary p-5">
      <View className="absolute -right-12 -top-12">
        <DishPicture category={dishCategory} size={156} />
      </View>
      <View accessible>
        <AppText variant="overline" color="on-primary-muted">
          {t('savings.total')}
        </AppText>
        <AnimatedTotal totalCents={totalCents} />
      </View>
      <View className="flex-row flex-wrap gap-x-8 gap-y-2">
        <SummaryFigure value={formatSavings(thisMonthCents)} label={t('savings.thisMonth')} />
        <SummaryFigure
          value={t('savings.days', { count: currentStreak })}
          label={t('savings.cookingStreak')}
        />
      </View>
    </View>
  );
}
