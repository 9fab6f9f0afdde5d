import { create } from 'zustand';
import { findEarnedBadgeCodes, unlockBadges, type Badge, type BadgeCode } from '@/domain/savings/badges';
import { toMonth } from '@/domain/savings/calendar';
import type { CookEvent } from '@/domain/savings/cookEvent';
import { selectMonthEvents } from '@/domain/savings/totals';
import { writeRecord } from '@/lib/storage/records';
import { enqueueWrite } from './writeQueue';

/** `cookEvents` is ordered newest first. */
export const useSavingsStore = create<{ cookEvents: CookEvent[]; badges: Badge[] }>(() => ({
  cookEvents: [],
  badges: [],
}));

async function writeCookEvents(cookEvents: CookEvent[], changedEvent: CookEvent) {
  const month = toMonth(changedEvent.localDate);
  await writeRecord('cookEvents', selectMonthEvents(cookEvents, month), month);
  useSavingsStore.setState({ cookEvents });
}

/** Unlocks the badges that the CookEvents have earned and returns their codes. */
export async function unlockEarnedBadges(): Promise<BadgeCode[]> {
  const { cookEvents, badges: currentBadges } = useSavingsStore.getState();
  const earnedCodes = findEarnedBadgeCodes(currentBadges, cookEvents);
  if (!cookEvents[0] || earnedCodes.length === 0) return [];
  const badges = unlockBadges(currentBadges, earnedCodes, cookEvents[0].cookedAt);
  useSavingsStore.setState({ badges });
  // If this write fails, the next start unlocks the badges again from the CookEvents.
  await writeRecord('badges', badges).catch(() => {});
  return earnedCodes;
}

/** Returns the codes of the badges that `event` unlocked, or null when it was not saved. */
export async function addCookEvent(event: CookEvent): Promise<BadgeCode[] | null> {
  let unlockedCodes: BadgeCode[] | null = null;
  await enqueueWrite(async () => {
    await writeCookEvents([event, ...useSavingsStore.getState().cookEvents], event);
    unlockedCodes = await unlockEarnedBadges();
  });
  return unlockedCodes;
}

export const removeCookEvent = (event: CookEvent) =>
  enqueueWrite(() =>
    writeCookEvents(
      useSavingsStore.getState().cookEvents.filter(({ id }) => id !== event.id),
      event,
    ),
  );
