import { useEffect } from 'react';
import { AppState } from 'react-native';
import { setClockTime, setIsOnline } from '@/stores/deviceStatusStore';
import { hydrateStores, useHydrationStore } from '@/stores/hydrationStore';
import { isReadingImport } from '@/stores/importStore';
import { setEntitlement } from '@/stores/membershipStore';
import { useServices } from './useServices';

/** Hydrates the stores and keeps them in step with the clock, the network and billing. */
export function useAppLifecycle() {
  const { billing, clock, imageFiles, networkMonitor } = useServices();
  const isHydrated = useHydrationStore(({ status }) => status === 'ready');

  useEffect(() => void hydrateStores(), []);

  useEffect(() => networkMonitor.onChange(setIsOnline), [networkMonitor]);

  useEffect(() => {
    const updateClockTime = () => setClockTime(clock.now());
    updateClockTime();
    return clock.onChange(updateClockTime);
  }, [clock]);

  useEffect(() => {
    if (!isHydrated) return;
    // A failed check leaves the cached entitlement in effect.
    const checkEntitlement = () => void billing.getEntitlement().then(setEntitlement, () => {});
    checkEntitlement();
    const unsubscribeCallbacks = [clock.onChange(checkEntitlement), billing.onChange(setEntitlement)];
    return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  }, [billing, clock, isHydrated]);

  // Not at startup: a cold-start share is then on disk, and on iOS its copy has the original's old timestamp.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background' && !isReadingImport()) imageFiles.deleteStaleCopies();
    });
    return () => subscription.remove();
  }, [imageFiles]);
}
