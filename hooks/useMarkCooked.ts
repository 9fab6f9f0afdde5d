import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedRecipe } from '@/domain/recipe/savedRecipe';
import type { BadgeCode } from '@/domain/savings/badges';
import { createCookEvent, type CookEvent } from '@/domain/savings/cookEvent';
import { addCookEvent, removeCookEvent } from '@/stores/savingsStore';
import { showToast } from '@/stores/toastStore';
import { useServices } from './useServices';

export interface Celebration {
  event: CookEvent;
  unlockedCodes: BadgeCode[];
}

export function useMarkCooked() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [celebration, setCelebration] = useState<Celebration | null>(null);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isLockedRef = useRef(false);

  const markCooked = async (saved: SavedRecipe) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    const event = createCookEvent(randomUUID(), saved, clock.now());
    const unlockedCodes = await addCookEvent(event);
    isLockedRef.current = unlockedCodes !== null;
    if (!unlockedCodes) return;
    setCelebration({ event, unlockedCodes });
    notificationAsync(NotificationFeedbackType.Success).catch(() => {});
  };

  const closeCelebration = () => {
    isLockedRef.current = false;
    setCelebration(null);
  };

  const undoCooked = async () => {
    if (!celebration || !(await removeCookEvent(celebration.event))) return;
    closeCelebration();
    showToast(t('meals.removed'), 'info');
  };

  return { celebration, markCooked, closeCelebration, undoCooked };
}
