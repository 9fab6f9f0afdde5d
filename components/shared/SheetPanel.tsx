import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS } from '@/lib/theme/tokens';
import { AppText } from './AppText';
import type { BottomSheetProps } from './BottomSheet';
import { IconButton } from './IconButton';

const DISMISS_DRAG_DISTANCE = 80;
const TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

export function SheetPanel({
  isOpen,
  onClose,
  title,
  hasHeader = true,
  requiresExplicitClose = false,
  overlay,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const screenHeight = useSafeAreaFrame().height;
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => progress.set(withTiming(isOpen ? 1 : 0, TIMING)), [isOpen, progress]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * screenHeight + dragOffset.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .enabled(!requiresExplicitClose)
    .activeOffsetY(8)
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DRAG_DISTANCE ? onClose() : dragOffset.set(withTiming(0, TIMING)),
    );

  return (
    <View aria-hidden={!isOpen} style={[StyleSheet.absoluteFill, !isOpen && styles.ignoresTouches]}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requiresExplicitClose ? Keyboard.dismiss : onClose}
          className="flex-1 bg-scrim"
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.keyboardContainer, { paddingTop: insets.top + 24 }]}
      >
        <Animated.View style={[styles.panel, panelStyle]}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            className="shrink rounded-t-sheet bg-surface"
            style={!isOpen && styles.ignoresTouches}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="px-5 pb-2 pt-3">
                <View className="mb-1 h-1.5 w-12 self-center rounded-full bg-border" />
                {hasHeader && (
                  <View className="flex-row items-center gap-3">
                    <AppText role="heading" variant="heading" className="flex-1">
                      {title}
                    </AppText>
                    <IconButton icon="x" label={t('common.close')} onPress={onClose} />
                  </View>
                )}
              </View>
            </GestureDetector>
            <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
              <View className="gap-3 px-5 pt-1" style={{ paddingBottom: Math.max(insets.bottom, 20) }}>
                {children}
              </View>
            </ScrollView>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  keyboardContainer: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1 },
  ignoresTouches: { pointerEvents: 'none' },
});
