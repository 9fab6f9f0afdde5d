import { sumCents, toCents } from '../money';
import { shiftMonth, toMonth } from './calendar';
import type { CookEvent } from './cookEvent';

const CHART_MONTH_COUNT = 12;

export interface MonthlySavings {
  month: string;
  savedCents: number;
  events: CookEvent[];
}

export const sumSavedCents = (events: readonly CookEvent[]): number =>
  sumCents(events.map(({ saved }) => toCents(saved)));

export function groupEvents(
  events: readonly CookEvent[],
  getKey: (event: CookEvent) => string,
): Map<string, CookEvent[]> {
  const eventsByKey = new Map<string, CookEvent[]>();
  for (const event of events) {
    const key = getKey(event);
    const group = eventsByKey.get(key);
    if (group) group.push(event);
    else eventsByKey.set(key, [event]);
  }
  return eventsByKey;
}

export const selectMonthEvents = (events: readonly CookEvent[], month: string): CookEvent[] =>
  events.filter(({ localDate }) => localDate.startsWith(month));

/** Returns every month that has an event, newest first. */
export const groupSavingsByMonth = (events: readonly CookEvent[]): MonthlySavings[] =>
  [...groupEvents(events, ({ localDate }) => toMonth(localDate))]
    .map(([month, monthEvents]) => ({ month, savedCents: sumSavedCents(monthEvents), events: monthEvents }))
    .sort((left, right) => (left.month < right.month ? 1 : -1));

/** Returns the 12 months that end with the month of `today`, oldest first, including empty months. */
export const selectChartMonths = (months: readonly MonthlySavings[], today: string): MonthlySavings[] =>
  Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const month = shiftMonth(toMonth(today), index + 1 - CHART_MONTH_COUNT);
    return months.find((savings) => savings.month === month) ?? { month, savedCents: 0, events: [] };
  });
