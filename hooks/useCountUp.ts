import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const COUNT_UP_DURATION_MS = 600;

/** Returns an integer that moves toward `target` while the screen is focused. */
export function useCountUp(target: number): number {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(0));
  const [displayedValue, setDisplayedValue] = useState(0);

  useEffect(() => {
    if (!isFocused || isMotionReduced) return;
    const listenerId = animatedValue.addListener(({ value }) => setDisplayedValue(Math.round(value)));
    const easing = Easing.out(Easing.cubic);
    Animated.timing(animatedValue, {
      toValue: target,
      duration: COUNT_UP_DURATION_MS,
      easing,
      useNativeDriver: false,
    }).start();
    return () => {
      animatedValue.stopAnimation();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, isFocused, isMotionReduced, target]);

  return isMotionReduced ? target : displayedValue;
}
