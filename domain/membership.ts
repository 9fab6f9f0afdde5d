import { z } from 'zod';
import { scaleCents } from './money';

export const FREE_RECIPE_LIMIT = 2;
export const PLAN_IDS = ['annual', 'monthly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const PLANS: Record<PlanId, { priceCents: number; monthCount: number }> = {
  annual: { priceCents: 29_99, monthCount: 12 },
  monthly: { priceCents: 4_99, monthCount: 1 },
};

export const entitlementSchema = z.object({
  active: z.boolean(),
  plan: z.enum(PLAN_IDS).nullable(),
  expiresAt: z.iso.datetime().nullable(),
  checkedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type MembershipStatus = 'free' | 'active' | 'expired';

export const createInactiveEntitlement = (now: Date): Entitlement => ({
  active: false,
  plan: null,
  expiresAt: null,
  checkedAt: now.toISOString(),
});

/** A cached entitlement stops being active at `expiresAt`, also when no later check has succeeded. */
export function getMembershipStatus(entitlement: Entitlement | null, now: Date): MembershipStatus {
  if (!entitlement) return 'free';
  const hasExpired = entitlement.expiresAt !== null && new Date(entitlement.expiresAt) <= now;
  if (entitlement.active && !hasExpired) return 'active';
  return entitlement.plan ? 'expired' : 'free';
}

export const countRemainingFreeRecipes = (freeRecipesUsed: number): number =>
  Math.max(0, FREE_RECIPE_LIMIT - freeRecipesUsed);

export const canGenerateRecipe = (status: MembershipStatus, freeRecipesUsed: number): boolean =>
  status === 'active' || countRemainingFreeRecipes(freeRecipesUsed) > 0;

export const calculateMonthlyPriceCents = (planId: PlanId): number =>
  scaleCents(PLANS[planId].priceCents, 1, PLANS[planId].monthCount);

/** Returns the discount of `planId` relative to paying monthly for the same period. */
export const calculateDiscountPercent = (planId: PlanId): number =>
  Math.round(100 * (1 - PLANS[planId].priceCents / (PLANS.monthly.priceCents * PLANS[planId].monthCount)));
