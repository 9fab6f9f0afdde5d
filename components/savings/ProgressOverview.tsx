import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { useSavingsSummary } from '@/hooks/useSavingsSummary';
import { BadgeGrid } from './BadgeGrid';
import { MonthlySavingsChart } from './MonthlySavingsChart';
import { StatisticTile } from './StatisticTile';

export function ProgressOverview({ summary }: { summary: ReturnType<typeof useSavingsSummary> }) {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <MonthlySavingsChart months={summary.chartMonths} totalCents={summary.totalCents} />
      <View testID="progress-statistics" className="flex-row gap-2.5">
        <StatisticTile
          icon="fire"
          tone="secondary"
          value={t('savings.days', { count: summary.currentStreak })}
          label={t('savings.currentStreak')}
        />
        <StatisticTile
          icon="award"
          tone="tertiary"
          value={t('savings.days', { count: summary.bestStreak })}
          label={t('savings.bestStreak')}
        />
        <StatisticTile
          icon="chef-hat"
          tone="primary"
          value={String(summary.cookCount)}
          label={t('savings.mealsCooked', { count: summary.cookCount })}
        />
      </View>
      <BadgeGrid badges={summary.badgeProgress} />
    </View>
  );
}
