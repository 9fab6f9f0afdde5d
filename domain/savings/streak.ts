import { toDayNumber } from './calendar';
import type { CookEvent } from './cookEvent';

type DatedEvents = readonly Pick<CookEvent, 'localDate'>[];

const collectDayNumbers = (events: DatedEvents) =>
  new Set(events.map(({ localDate }) => toDayNumber(localDate)));

function countConsecutiveDays(
  dayNumbers: ReadonlySet<number>,
  firstDayNumber: number,
  direction: 1 | -1,
): number {
  let dayCount = 0;
  while (dayNumbers.has(firstDayNumber + dayCount * direction)) dayCount += 1;
  return dayCount;
}

/**
 * Returns the length of the run of cooking days that includes `today` or the day before. The run can
 * extend past `today` after travel to an earlier time zone.
 */
export function calculateCurrentStreak(events: DatedEvents, today: string): number {
  const dayNumbers = collectDayNumbers(events);
  const todayNumber = toDayNumber(today);
  return (
    countConsecutiveDays(dayNumbers, todayNumber, 1) + countConsecutiveDays(dayNumbers, todayNumber - 1, -1)
  );
}

export function calculateBestStreak(events: DatedEvents): number {
  const dayNumbers = collectDayNumbers(events);
  return [...dayNumbers]
    .filter((dayNumber) => !dayNumbers.has(dayNumber - 1))
    .reduce((best, firstDayNumber) => Math.max(best, countConsecutiveDays(dayNumbers, firstDayNumber, 1)), 0);
}
