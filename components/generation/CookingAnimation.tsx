import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { POPULAR_DISHES } from '@/domain/recipe/popularDishes';
import { DishPicture } from '../shared/DishPicture';
import { IconTile } from '../shared/IconTile';

const DIAMETER = 264;
const PLATE_SIZE = 76;
const ORBIT_RADIUS = (DIAMETER - PLATE_SIZE) / 2;
const ROTATION_DURATION_MS = 9000;
const PULSES_PER_ROTATION = 6;
const PLATES = POPULAR_DISHES.slice(0, 6).map(({ category }, index, dishes) => {
  const angle = (2 * Math.PI * index) / dishes.length;
  return { category, left: ORBIT_RADIUS * (1 + Math.sin(angle)), top: ORBIT_RADIUS * (1 - Math.cos(angle)) };
});

/** Plates that circle a pulsing chef's hat. */
export function CookingAnimation() {
  const progress = useSharedValue(0);
  useEffect(
    () =>
      progress.set(withRepeat(withTiming(1, { duration: ROTATION_DURATION_MS, easing: Easing.linear }), -1)),
    [progress],
  );
  const orbitStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${progress.get() * 360}deg` }] }));
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + 0.06 * Math.sin(progress.get() * 2 * Math.PI * PULSES_PER_ROTATION) }],
  }));
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: DIAMETER, height: DIAMETER }}>
      <View className="absolute h-48 w-48 rounded-full bg-primary-subtle" />
      <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, orbitStyle]}>
        {PLATES.map(({ category, ...position }) => (
          <View key={category} className="absolute" style={position}>
            <DishPicture category={category} size={PLATE_SIZE} />
          </View>
        ))}
      </Animated.View>
      <Animated.View style={pulseStyle}>
        <IconTile icon="chef-hat" tone="solidPrimary" size={72} />
      </Animated.View>
    </View>
  );
}
