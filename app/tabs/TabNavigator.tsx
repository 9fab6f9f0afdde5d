import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { EntrySheets } from '@/components/entry/EntrySheets';
import { FloatingTabBar } from '@/components/shared/FloatingTabBar';
import { useImportNavigation } from '@/hooks/useImportNavigation';
import type { TabParamList } from '@/lib/navigation';
import { HistoryScreen } from './HistoryScreen';
import { HomeScreen } from './HomeScreen';
import { ProgressScreen } from './ProgressScreen';
import { SettingsScreen } from './SettingsScreen';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <FloatingTabBar {...props} />;

export function TabNavigator() {
  useImportNavigation();
  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Progress" component={ProgressScreen} />
        <Tab.Screen name="History" component={HistoryScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <EntrySheets />
    </>
  );
}
