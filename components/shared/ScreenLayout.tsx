import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '@/lib/theme/tokens';

/** The root of a screen. It shrinks above the keyboard, so that the action bar stays reachable. */
export const ScreenLayout = ({ children }: PropsWithChildren) => (
  <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
    <View className="flex-1 bg-background">{children}</View>
  </KeyboardAvoidingView>
);

/** Scrolling content with the screen margin. `bottomInset` is the height of whatever floats above its end. */
export function ScrollContent({
  children,
  bottomInset,
  isDisabled = false,
  ...scrollViewProps
}: ScrollViewProps & { bottomInset?: number; isDisabled?: boolean }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset ?? bottom }}
      {...scrollViewProps}
    >
      <View className="grow gap-3 px-5 py-4">{children}</View>
      {isDisabled && <View className="absolute inset-0 bg-background opacity-50" />}
    </ScrollView>
  );
}

/** The fixed bar that holds a screen's main actions. */
export function ActionBar({ children, isFlat = false }: PropsWithChildren<{ isFlat?: boolean }>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="gap-2 bg-surface px-5 pt-3"
      style={[!isFlat && SHADOWS.actionBar, { paddingBottom: Math.max(bottom, 16) }]}
    >
      {children}
    </View>
  );
}
