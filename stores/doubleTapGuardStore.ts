import { create } from 'zustand';

const DOUBLE_TAP_INTERVAL_MS = 300;

export const useDoubleTapGuardStore = create(() => ({ isActive: false }));

let timer: ReturnType<typeof setTimeout> | undefined;

/**
 * Blocks touches briefly. Without it, the second tap of a double tap would press whichever control has just
 * appeared under the finger, such as Mark cooked, Undo or a deletion's confirmation.
 */
export function activateDoubleTapGuard() {
  useDoubleTapGuardStore.setState({ isActive: true });
  clearTimeout(timer);
  timer = setTimeout(() => useDoubleTapGuardStore.setState({ isActive: false }), DOUBLE_TAP_INTERVAL_MS);
}
