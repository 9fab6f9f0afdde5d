import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { ReceiptIllustration } from '../entry/ReceiptIllustration';
import { ScrollContent } from '../shared/ScreenLayout';
import { StatusView } from '../shared/StatusView';

const ILLUSTRATION_HEIGHT = 200;
const SCAN_MARGIN = 24;

export function ReadingView() {
  const { t } = useTranslation();
  const scanOffset = useSharedValue(SCAN_MARGIN);
  useEffect(
    () =>
      scanOffset.set(withRepeat(withTiming(ILLUSTRATION_HEIGHT - SCAN_MARGIN, { duration: 900 }), -1, true)),
    [scanOffset],
  );
  const scanLineStyle = useAnimatedStyle(() => ({ transform: [{ translateY: scanOffset.get() }] }));
  const illustration = (
    <View className="px-4">
      <ReceiptIllustration height={ILLUSTRATION_HEIGHT} />
      <Animated.View style={[{ position: 'absolute', left: 0, right: 0 }, scanLineStyle]}>
        <View className="h-1.5 rounded-full bg-secondary-bar" />
      </Animated.View>
    </View>
  );
  return (
    <ScrollContent>
      <StatusView illustration={illustration} title={t('review.reading')} message={t('entry.privacy')} />
    </ScrollContent>
  );
}
