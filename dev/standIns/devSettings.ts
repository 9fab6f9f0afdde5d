import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { PlanId } from '@/domain/membership';

export const BILLING_OUTCOMES = ['grant', 'pending', 'refuse', 'fail', 'unavailable'] as const;

export interface DevSettings {
  isOffline: boolean;
  isPhotoAccessDenied: boolean;
  clockOffsetDays: number;
  billingOutcome: (typeof BILLING_OUTCOMES)[number];
  /** The fake app store's record, which outlives the app's data as a real one does. */
  subscription: { plan: PlanId; expiresAt: string } | null;
  pendingPlan: PlanId | null;
}

export const useDevSettings = create(
  persist<DevSettings>(
    () => ({
      isOffline: false,
      isPhotoAccessDenied: false,
      clockOffsetDays: 0,
      billingOutcome: 'grant',
      subscription: null,
      pendingPlan: null,
    }),
    { name: 'cookback-dev', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export const getDevSettings = useDevSettings.getState;

export const setDevSettings = (changes: Partial<DevSettings>) => void useDevSettings.setState(changes);

export const subscribeToDevSetting = (name: keyof DevSettings, listener: () => void) =>
  useDevSettings.subscribe((settings, previousSettings) => {
    if (settings[name] !== previousSettings[name]) listener();
  });
