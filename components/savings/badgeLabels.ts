import { formatMoneyCompact } from '@/domain/money';
import type { BadgeProgress } from '@/domain/savings/badges';
import { formatDate, i18n } from '@/lib/i18n';

export function describeBadgeProgress({ metric, value, threshold, unlockedAt }: BadgeProgress): string {
  if (unlockedAt) return i18n.t('badges.unlockedOn', { date: formatDate(unlockedAt) });
  const formatValue = metric === 'savedCents' ? formatMoneyCompact : String;
  return i18n.t(`badges.progress.${metric}`, {
    value: formatValue(value),
    threshold: formatValue(threshold),
  });
}
