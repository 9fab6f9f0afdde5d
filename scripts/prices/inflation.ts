import { z } from 'zod';
import { readCsv } from './readCsv';

/** Returns the ratio of the latest food-at-home CPI to its mean over `period`, which is YYYY or YYYY-MM. */
export type GetInflationFactor = (period: string) => number;

export function loadInflationFactors(cpiFilePath: string): GetInflationFactor {
  // An unpublished month is an empty cell, which coerces to 0.
  const months = readCsv(cpiFilePath, { period: z.string(), food_at_home: z.coerce.number() }).filter(
    (month) => month.food_at_home > 0,
  );
  return (period) => {
    const indexes = months
      .filter((month) => month.period.startsWith(period))
      .map((month) => month.food_at_home);
    const latestMonth = months.at(-1);
    if (!latestMonth || indexes.length === 0)
      throw new Error(`${cpiFilePath} has no CPI for period ${period}`);
    return (latestMonth.food_at_home * indexes.length) / indexes.reduce((sum, index) => sum + index);
  };
}
