import { z } from 'zod';
import type { CookEvent } from './cookEvent';
import { calculateBestStreak } from './streak';
import { sumSavedCents } from './totals';

export type BadgeMetrics = Record<'cookCount' | 'savedCents' | 'streakDays', number>;

export const BADGE_RULES = [
  { code: 'first_cook', metric: 'cookCount', threshold: 1 },
  { code: 'cook_10', metric: 'cookCount', threshold: 10 },
  { code: 'save_100', metric: 'savedCents', threshold: 100_00 },
  { code: 'streak_7', metric: 'streakDays', threshold: 7 },
  { code: 'save_500', metric: 'savedCents', threshold: 500_00 },
  { code: 'cook_50', metric: 'cookCount', threshold: 50 },
] as const satisfies readonly { code: string; metric: keyof BadgeMetrics; threshold: number }[];

export const badgeSchema = z.object({ code: z.string(), unlockedAt: z.iso.datetime().nullable() });

export type Badge = z.infer<typeof badgeSchema>;
export type BadgeCode = (typeof BADGE_RULES)[number]['code'];
export type BadgeProgress = (typeof BADGE_RULES)[number] & {
  unlockedAt: string | null;
  value: number;
  ratio: number;
};

const findUnlockTime = (badges: readonly Badge[], code: BadgeCode) =>
  badges.find((badge) => badge.code === code && badge.unlockedAt)?.unlockedAt ?? null;

/** Returns the codes that `events` have earned and `badges` do not yet hold. */
export function findEarnedBadgeCodes(badges: readonly Badge[], events: readonly CookEvent[]): BadgeCode[] {
  const metrics: BadgeMetrics = {
    cookCount: events.length,
    savedCents: sumSavedCents(events),
    streakDays: calculateBestStreak(events),
  };
  return BADGE_RULES.filter(
    ({ code, metric, threshold }) => metrics[metric] >= threshold && !findUnlockTime(badges, code),
  ).map(({ code }) => code);
}

/** Returns all six badges, with `codes` unlocked at `unlockedAt`. An unlocked badge keeps its time. */
export const unlockBadges = (
  badges: readonly Badge[],
  codes: readonly BadgeCode[],
  unlockedAt: string,
): Badge[] =>
  BADGE_RULES.map(({ code }) => ({
    code,
    unlockedAt: findUnlockTime(badges, code) ?? (codes.includes(code) ? unlockedAt : null),
  }));

export const calculateBadgeProgress = (badges: readonly Badge[], metrics: BadgeMetrics): BadgeProgress[] =>
  BADGE_RULES.map((rule) => {
    const value = Math.min(metrics[rule.metric], rule.threshold);
    return { ...rule, unlockedAt: findUnlockTime(badges, rule.code), value, ratio: value / rule.threshold };
  });

/** Returns the locked badge that is closest to unlocking. */
export const findNextBadge = (progress: readonly BadgeProgress[]): BadgeProgress | undefined =>
  progress.filter(({ unlockedAt }) => !unlockedAt).sort((left, right) => right.ratio - left.ratio)[0];
