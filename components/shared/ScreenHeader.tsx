import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { SHADOWS } from '@/lib/theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { OfflineStrip } from './OfflineStrip';

export function HeaderBar({ children }: PropsWithChildren) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="z-10 bg-surface" style={[SHADOWS.card, { paddingTop: top }]}>
      <View className="min-h-16 flex-row items-center gap-3 px-5 py-2">{children}</View>
      <OfflineStrip />
    </View>
  );
}

export const TabHeader = ({ title }: { title: string }) => (
  <HeaderBar>
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
  </HeaderBar>
);

/** The header of a pushed screen: a back button, a centered title and an optional action. */
export function ScreenHeader({ title, action }: { title: string; action?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <HeaderBar>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      <AppText role="heading" variant="subheading" numberOfLines={1} className="flex-1 text-center">
        {title}
      </AppText>
      <View className="w-11">{action}</View>
    </HeaderBar>
  );
}
