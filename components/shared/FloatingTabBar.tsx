import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
import type { TabParamList } from '@/lib/navigation';
import { SHADOWS } from '@/lib/theme/tokens';
import { openEntrySheet } from '@/stores/sheetStore';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICON_BY_TAB: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Progress: 'bar-chart-2',
  History: 'book-open',
  Settings: 'settings',
};
/** iOS has no tab trait; its own tab bars use selected buttons. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
/** Includes the raised part of the center button. */
const TAB_BAR_HEIGHT = 84;

/** Returns the height that the tab bar covers at the bottom of a tab. */
export function useTabBarInset(): number {
  return TAB_BAR_HEIGHT + Math.max(useSafeAreaInsets().bottom, 12);
}

/** Returns the spacing and virtualization props of a list that fills a tab. */
export function useTabListProps() {
  const contentContainerStyle = {
    flexGrow: 1,
    gap: 8,
    paddingHorizontal: 20,
    paddingTop: 16,
    paddingBottom: useTabBarInset() + 16,
  };
  return { contentContainerStyle, windowSize: 3, maxToRenderPerBatch: 4 };
}

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { background } = usePalette();
  const bottom = useTabBarInset() - TAB_BAR_HEIGHT;
  return (
    <View style={[styles.container, { bottom }]}>
      <LinearGradient
        colors={[`${background}00`, background, background]}
        style={[styles.fade, { bottom: -bottom }]}
      />
      <View
        role="tablist"
        className="h-16 flex-row rounded-sheet border border-border bg-surface px-1"
        style={SHADOWS.floating}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary-text' : 'foreground-muted';
          return (
            <Pressable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className={`flex-1 items-center justify-center gap-0.5 active:opacity-60 ${index === 2 ? 'ml-14' : ''}`}
            >
              <Icon name={ICON_BY_TAB[name]} size={22} color={color} />
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={color}
                maxFontSizeMultiplier={1.1}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
      <Pressable
        role="button"
        aria-label={t('entry.title')}
        onPress={() => openEntrySheet('addDish')}
        className="absolute top-0 h-16 w-16 items-center justify-center self-center rounded-full border-4 border-surface bg-primary active:bg-primary-bar"
      >
        <Icon name="plus" size={26} color="on-primary" />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, left: -16, right: -16, pointerEvents: 'none' },
  container: {
    position: 'absolute',
    left: 16,
    right: 16,
    height: TAB_BAR_HEIGHT,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
