import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';

/** The cannon spreads its pieces over the window's width, so their count follows that width. */
const POINTS_PER_PIECE = 7;
const COLOR_TOKENS = ['primary-bar', 'chart-bar', 'secondary-bar', 'tertiary-text'] as const;

export function ConfettiBurst() {
  const palette = usePalette();
  const frameWidth = useSafeAreaFrame().width;
  const windowWidth = useWindowDimensions().width;
  if (useReducedMotion()) return null;
  return (
    <View testID="confetti" aria-hidden style={styles.container}>
      <ConfettiCannon
        count={Math.round(windowWidth / POINTS_PER_PIECE)}
        origin={{ x: frameWidth / 2, y: -20 }}
        colors={COLOR_TOKENS.map((token) => palette[token])}
        fallSpeed={2200}
        fadeOut
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
