import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { MOTION_DURATION_MS, SHADOWS } from '@/lib/theme/tokens';
import { hideToast, useToastStore } from '@/stores/toastStore';
import { AppText } from './AppText';
import { Icon } from './Icon';

const HEADER_CLEARANCE = 72;
const TOAST_KINDS = {
  success: { icon: 'check-circle', durationMs: 3000 },
  info: { icon: 'info', durationMs: 4500 },
  error: { icon: 'alert-circle', durationMs: 7000 },
} as const;

export function ToastView() {
  const toast = useToastStore((state) => state.toast);
  const { top } = useSafeAreaInsets();

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View
      key={toast.message}
      entering={FadeInUp.duration(MOTION_DURATION_MS)}
      style={{
        position: 'absolute',
        top: top + HEADER_CLEARANCE,
        left: 16,
        right: 16,
        pointerEvents: 'none',
      }}
    >
      <View
        role="alert"
        className="min-h-12 flex-row items-center gap-3 rounded-control bg-foreground px-4 py-3"
        style={SHADOWS.floating}
      >
        <Icon name={TOAST_KINDS[toast.kind].icon} color="background" />
        <AppText variant="smallStrong" color="background" className="flex-1">
          {toast.message}
        </AppText>
      </View>
    </Animated.View>
  );
}
