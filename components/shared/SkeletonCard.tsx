import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { Card } from './Card';

const ROW_WIDTHS = ['70%', '50%', '80%', '60%'] as const;

/** The loading state of a list. */
export function SkeletonCard({ label }: { label: string }) {
  const palette = usePalette();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Card className="gap-2 p-4">
      <View aria-live="polite" className="flex-row items-center gap-3 py-1">
        <ActivityIndicator aria-hidden color={palette['primary-text']} />
        <AppText variant="bodyStrong" className="flex-1">
          {label}
        </AppText>
      </View>
      <Animated.View style={pulseStyle}>
        {ROW_WIDTHS.map((width) => (
          <View key={width} className="flex-row items-center gap-3 py-3">
            <View className="h-6 w-6 rounded-full bg-border" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 rounded-full bg-border" style={{ width }} />
              <View className="h-2.5 w-1/3 rounded-full bg-surface-muted" />
            </View>
            <View className="h-3.5 w-12 rounded-full bg-border" />
          </View>
        ))}
      </Animated.View>
    </Card>
  );
}
