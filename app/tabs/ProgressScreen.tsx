import { useTranslation } from 'react-i18next';
import { CookedMealList } from '@/components/savings/CookedMealList';
import { ProgressOverview } from '@/components/savings/ProgressOverview';
import { TabHeader } from '@/components/shared/ScreenHeader';
import { ScreenLayout } from '@/components/shared/ScreenLayout';
import { useSavingsSummary } from '@/hooks/useSavingsSummary';

export function ProgressScreen() {
  const { t } = useTranslation();
  const summary = useSavingsSummary();
  return (
    <ScreenLayout>
      <TabHeader title={t('tabs.Progress')} />
      <CookedMealList months={summary.months} header={<ProgressOverview summary={summary} />} />
    </ScreenLayout>
  );
}
