import {
  calculateDiscountPercent,
  calculateMonthlyPriceCents,
  canGenerateRecipe,
  getMembershipStatus,
} from '@/domain/membership';

const NOW = new Date('2027-01-08T12:00:00Z');

test.each([
  [null, 'free'],
  [{ active: false, plan: null, expiresAt: null }, 'free'],
  [{ active: true, plan: 'monthly', expiresAt: '2027-01-08T12:00:01Z' }, 'active'],
  [{ active: true, plan: 'monthly', expiresAt: '2027-01-08T12:00:00Z' }, 'expired'],
  [{ active: false, plan: 'annual', expiresAt: '2028-01-01T00:00:00Z' }, 'expired'],
])('getMembershipStatus(%j) returns %s', (entitlement, expectedStatus) => {
  expect(getMembershipStatus(entitlement, NOW)).toBe(expectedStatus);
});

test.each([
  ['free', 1, true],
  ['free', 2, false],
  ['expired', 1, true],
  ['expired', 2, false],
  ['active', 2, true],
])('canGenerateRecipe(%s, %p) returns %p', (status, freeRecipesUsed, expected) => {
  expect(canGenerateRecipe(status, freeRecipesUsed)).toBe(expected);
});

test('the annual plan costs $2.50 a month, 50% less than the monthly plan', () => {
  expect([
    calculateMonthlyPriceCents('annual'),
    calculateDiscountPercent('annual'),
    calculateDiscountPercent('monthly'),
  ]).toEqual([2_50, 50, 0]);
});
