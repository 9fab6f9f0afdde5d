import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';

export const BrandMark = ({ size }: { size: number }) => (
  <View aria-hidden>
    <Image source={require('@/assets/identity/logo.png')} alt="" style={{ width: size, height: size }} />
  </View>
);

export function BrandLogo({ color = 'primary-text' }: { color?: 'primary-text' | 'accent-text' }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <BrandMark size={28} />
      <AppText variant="heading" color={color} maxFontSizeMultiplier={1.2} className="pt-1">
        {t('common.appName')}
      </AppText>
    </View>
  );
}
