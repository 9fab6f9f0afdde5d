import { addMonths } from 'date-fns/addMonths';
import { createInactiveEntitlement, PLANS, type Entitlement, type PlanId } from '@/domain/membership';
import type { Billing } from '@/lib/services';
import { adjustableClock } from './adjustableClock';
import { getDevSettings, setDevSettings, subscribeToDevSetting } from './devSettings';

const STORE_LATENCY_MS = 300;

function readEntitlement(): Entitlement {
  const { subscription } = getDevSettings();
  const now = adjustableClock.now();
  return {
    ...createInactiveEntitlement(now),
    ...subscription,
    active: subscription !== null && new Date(subscription.expiresAt) > now,
  };
}

function grantSubscription(plan: PlanId) {
  const expiresAt = addMonths(adjustableClock.now(), PLANS[plan].monthCount).toISOString();
  setDevSettings({ subscription: { plan, expiresAt }, pendingPlan: null });
}

async function requestOutcome() {
  await new Promise((resolve) => setTimeout(resolve, STORE_LATENCY_MS));
  const { billingOutcome, isOffline } = getDevSettings();
  if (billingOutcome === 'fail' || isOffline) {
    throw new Error(`Fake billing failed: billingOutcome is ${billingOutcome}, isOffline is ${isOffline}`);
  }
  return billingOutcome;
}

export function approvePendingPurchase() {
  const { pendingPlan } = getDevSettings();
  if (pendingPlan) grantSubscription(pendingPlan);
}

export function expireSubscription() {
  const { subscription } = getDevSettings();
  setDevSettings({
    subscription: subscription && { ...subscription, expiresAt: adjustableClock.now().toISOString() },
  });
}

export const fakeBilling: Billing = {
  getEntitlement: () => requestOutcome().then(readEntitlement),

  async purchase(plan) {
    switch (await requestOutcome()) {
      case 'grant':
        grantSubscription(plan);
        return { status: 'granted', entitlement: readEntitlement() };
      case 'pending':
        setDevSettings({ pendingPlan: plan });
        return { status: 'pending' };
      case 'refuse':
        return { status: 'refused' };
      case 'unavailable':
        return { status: 'unavailable' };
    }
  },

  async restore() {
    if ((await requestOutcome()) === 'unavailable') return { status: 'unavailable' };
    const entitlement = readEntitlement();
    return entitlement.active ? { status: 'granted', entitlement } : { status: 'nothingToRestore' };
  },

  onChange: (listener) => subscribeToDevSetting('subscription', () => listener(readEntitlement())),
};
