import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useMembership } from '@/hooks/useMembership';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { BrandLogo } from '../shared/BrandLogo';
import { Pill } from '../shared/Pill';
import { HeaderBar } from '../shared/ScreenHeader';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { status, remainingFreeRecipeCount: count } = useMembership();
  return (
    <HeaderBar>
      <BrandLogo />
      <View className="-ml-2 flex-1 items-end">
        {status === 'active' ? (
          <Pill label={t('membership.member')} icon="star" />
        ) : (
          <Pressable
            role="button"
            accessibilityHint={t('membership.seePlans')}
            onPress={() => navigation.navigate('Paywall')}
            className="min-h-11 max-w-full justify-center active:opacity-60"
          >
            <Pill label={t('membership.freeLeft', { count })} tone={count > 0 ? 'primary' : 'secondary'} />
          </Pressable>
        )}
      </View>
    </HeaderBar>
  );
}
