import { TZDate } from '@date-fns/tz';
import * as fc from 'fast-check';
import { sumCents } from '@/domain/money';
import {
  calculateBadgeProgress,
  findEarnedBadgeCodes,
  findNextBadge,
  unlockBadges,
} from '@/domain/savings/badges';
import { toLocalDate } from '@/domain/savings/calendar';
import { createCookEvent } from '@/domain/savings/cookEvent';
import { calculateBestStreak, calculateCurrentStreak } from '@/domain/savings/streak';
import { groupSavingsByMonth, selectChartMonths, sumSavedCents } from '@/domain/savings/totals';
import { createFixedSavedRecipe } from '../../support/fixedRecipe';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const SAVED_RECIPE = createFixedSavedRecipe();
const createEvent = (dayOffset, savedCents = 0) => ({
  localDate: toLocalDate(new Date(2027, 0, 1 + dayOffset)),
  saved: savedCents / 100,
  savedCents,
});
const eventListArbitrary = fc.array(
  fc.tuple(fc.nat(400), fc.nat(90_00)).map((values) => createEvent(...values)),
  { maxLength: 80, size: 'max' },
);

test('the total equals the sum of the events and the sum of the months', () => {
  fc.assert(
    fc.property(eventListArbitrary, (events) => {
      const expectedCents = sumCents(events.map(({ savedCents }) => savedCents));
      expect(sumSavedCents(events)).toBe(expectedCents);
      expect(sumCents(groupSavingsByMonth(events).map(({ savedCents }) => savedCents))).toBe(expectedCents);
    }),
    PROPERTY_OPTIONS,
  );
});

test('selectChartMonths returns 12 consecutive months that end with the current one', () => {
  const months = selectChartMonths(
    groupSavingsByMonth([createEvent(-1, 5_00), createEvent(0, 7_00), createEvent(-365, 9_00)]),
    '2027-01-31',
  );
  expect([months[0].month, months[11].month]).toEqual(['2026-02', '2027-01']);
  expect(months.map(({ savedCents }) => savedCents)).toEqual([...Array(10).fill(0), 5_00, 7_00]);
});

test.each([
  ['the start of daylight saving time', 2027, 2, 12],
  ['the end of daylight saving time', 2027, 10, 5],
  ['a leap day', 2028, 1, 27],
  ['a year end', 2026, 11, 30],
])(
  'a streak across %s counts calendar days, at any hour and in any time zone',
  (_, year, monthIndex, firstDay) => {
    const momentArbitrary = fc.tuple(
      fc.constantFrom(0, 1, 2, 12, 23),
      fc.constantFrom('America/New_York', 'Pacific/Honolulu', 'Asia/Tokyo'),
    );
    fc.assert(
      fc.property(
        fc.array(momentArbitrary, { minLength: 4, maxLength: 9 }),
        momentArbitrary,
        (moments, viewingMoment) => {
          const createDate = ([hour, timeZone], dayOffset) =>
            new TZDate(year, monthIndex, firstDay + dayOffset, hour, 30, timeZone);
          const events = moments.map((moment, index) =>
            createCookEvent('id', SAVED_RECIPE, createDate(moment, index)),
          );
          const dayCount = events.length;
          const streaks = [-1, 0, 1].map((offset) =>
            calculateCurrentStreak(events, toLocalDate(createDate(viewingMoment, dayCount + offset))),
          );
          expect(streaks).toEqual([dayCount, dayCount, 0]);
          expect(calculateBestStreak(events)).toBe(dayCount);
        },
      ),
      PROPERTY_OPTIONS,
    );
  },
);

test('calculateCurrentStreak counts a day once and keeps a day that travel made tomorrow', () => {
  expect(
    calculateCurrentStreak(
      [0, 0, 1, 2].map((dayOffset) => createEvent(dayOffset)),
      '2027-01-02',
    ),
  ).toBe(3);
});

test.each([
  ['first_cook', [createEvent(0)]],
  ['cook_10', Array(10).fill(createEvent(0))],
  ['cook_50', Array(50).fill(createEvent(0))],
  ['save_100', [createEvent(0, 1), createEvent(0, 99_99)]],
  ['save_500', [createEvent(0, 1), createEvent(0, 499_99)]],
  ['streak_7', Array.from({ length: 7 }, (_, dayOffset) => createEvent(dayOffset))],
])('%s unlocks exactly at its threshold', (code, events) => {
  expect(findEarnedBadgeCodes([], events)).toContain(code);
  expect(findEarnedBadgeCodes([], events.slice(1))).not.toContain(code);
});

test('a badge keeps its unlock time whatever events are added or removed', () => {
  fc.assert(
    fc.property(fc.array(eventListArbitrary, { maxLength: 5 }), (eventLists) => {
      let badges = [];
      eventLists.forEach((events, index) => {
        const unlockedBefore = badges.filter(({ unlockedAt }) => unlockedAt);
        badges = unlockBadges(badges, findEarnedBadgeCodes(badges, events), new Date(index).toISOString());
        expect(badges).toEqual(expect.arrayContaining(unlockedBefore));
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('findNextBadge returns the locked badge with the most progress', () => {
  const badges = unlockBadges([], ['first_cook'], '2027-01-01T00:00:00Z');
  expect(
    findNextBadge(calculateBadgeProgress(badges, { cookCount: 3, savedCents: 80_00, streakDays: 1 })).code,
  ).toBe('save_100');
});
