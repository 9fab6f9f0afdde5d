import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers its parent briefly after mounting. Without it, the second tap of a double tap would press whichever
 * control has just appeared under the finger, such as Undo or a deletion's confirmation.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
