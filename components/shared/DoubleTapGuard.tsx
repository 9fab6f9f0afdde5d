import { StyleSheet, View } from 'react-native';
import { useDoubleTapGuardStore } from '@/stores/doubleTapGuardStore';

export function DoubleTapGuard() {
  const isActive = useDoubleTapGuardStore((state) => state.isActive);
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
