import { lightFormat } from 'date-fns/lightFormat';

/**
 * A local date is "YYYY-MM-DD" and a month is "YYYY-MM". Arithmetic on them runs in UTC, where every day
 * has 24 hours, so neither daylight saving time nor the current time zone affects a result.
 */

const MILLISECONDS_PER_DAY = 86_400_000;

export const toLocalDate = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');

export const toMonth = (localDate: string): string => localDate.slice(0, 7);

export const toDayNumber = (localDate: string): number =>
  Date.parse(`${localDate}T00:00:00Z`) / MILLISECONDS_PER_DAY;

export function shiftMonth(month: string, monthOffset: number): string {
  const date = new Date(`${month}-01T00:00:00Z`);
  date.setUTCMonth(date.getUTCMonth() + monthOffset);
  return toMonth(date.toISOString());
}
