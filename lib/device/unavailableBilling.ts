import { createInactiveEntitlement } from '@/domain/membership';
import type { Billing } from '../services';

/** Production has no billing vendor, so this implementation never grants an entitlement. */
export const unavailableBilling: Billing = {
  getEntitlement: async () => createInactiveEntitlement(new Date()),
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
  onChange: () => () => {},
};
