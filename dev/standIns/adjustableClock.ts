import { addDays } from 'date-fns/addDays';
import { createClock } from '@/lib/device/systemClock';
import type { Clock } from '@/lib/services';
import { getDevSettings, subscribeToDevSetting } from './devSettings';

const offsetClock = createClock(() => addDays(new Date(), getDevSettings().clockOffsetDays));

export const adjustableClock: Clock = {
  now: offsetClock.now,
  onChange(listener) {
    const unsubscribeCallbacks = [
      offsetClock.onChange(listener),
      subscribeToDevSetting('clockOffsetDays', listener),
    ];
    return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  },
};
