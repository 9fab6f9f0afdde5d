import { calculateBadgeProgress } from '@/domain/savings/badges';
import { toLocalDate } from '@/domain/savings/calendar';
import { calculateBestStreak, calculateCurrentStreak } from '@/domain/savings/streak';
import { groupSavingsByMonth, selectChartMonths, sumSavedCents } from '@/domain/savings/totals';
import { useDeviceStatusStore } from '@/stores/deviceStatusStore';
import { useSavingsStore } from '@/stores/savingsStore';

export function useSavingsSummary() {
  const { cookEvents, badges } = useSavingsStore();
  const today = useDeviceStatusStore(({ clockTime }) => toLocalDate(clockTime));
  const months = groupSavingsByMonth(cookEvents);
  const chartMonths = selectChartMonths(months, today);
  const totalCents = sumSavedCents(cookEvents);
  const currentStreak = calculateCurrentStreak(cookEvents, today);
  const cookCount = cookEvents.length;
  return {
    months,
    chartMonths,
    totalCents,
    thisMonthCents: chartMonths.at(-1)?.savedCents ?? 0,
    cookCount,
    currentStreak,
    bestStreak: calculateBestStreak(cookEvents),
    badgeProgress: calculateBadgeProgress(badges, {
      cookCount,
      savedCents: totalCents,
      streakDays: currentStreak,
    }),
  };
}
