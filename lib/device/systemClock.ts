import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { AppState } from 'react-native';
import type { Clock } from '../services';

/** Creates a clock that reports a change at local midnight and on each return to the foreground. */
export function createClock(now: () => Date = () => new Date()): Clock {
  return {
    now,
    onChange(listener) {
      let timer: ReturnType<typeof setTimeout>;
      const scheduleMidnightTimer = () => {
        timer = setTimeout(notifyListener, startOfDay(addDays(now(), 1)).getTime() - now().getTime());
      };
      const notifyListener = () => {
        clearTimeout(timer);
        scheduleMidnightTimer();
        listener();
      };
      scheduleMidnightTimer();
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') notifyListener();
      });
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
  };
}
