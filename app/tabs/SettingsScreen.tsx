import { useTranslation } from 'react-i18next';
import { AppearanceSettings } from '@/components/settings/AppearanceSettings';
import { CookingSettings } from '@/components/settings/CookingSettings';
import { DataSettings } from '@/components/settings/DataSettings';
import { GrocerySettings } from '@/components/settings/GrocerySettings';
import { MembershipSettings } from '@/components/settings/MembershipSettings';
import { useTabBarInset } from '@/components/shared/FloatingTabBar';
import { TabHeader } from '@/components/shared/ScreenHeader';
import { ScreenLayout, ScrollContent } from '@/components/shared/ScreenLayout';

export function SettingsScreen() {
  const { t } = useTranslation();
  const tabBarInset = useTabBarInset();
  return (
    <ScreenLayout>
      <TabHeader title={t('tabs.Settings')} />
      <ScrollContent bottomInset={tabBarInset}>
        <CookingSettings />
        <GrocerySettings />
        <MembershipSettings />
        <AppearanceSettings />
        <DataSettings />
      </ScrollContent>
    </ScreenLayout>
  );
}
