import { create } from 'zustand';
import type { Entitlement } from '@/domain/membership';
import { writeRecord } from '@/lib/storage/records';

export const useMembershipStore = create<{ entitlement: Entitlement | null }>(() => ({ entitlement: null }));

/** Billing is the source of truth, so `entitlement` applies even when caching it fails. */
export async function setEntitlement(entitlement: Entitlement) {
  useMembershipStore.setState({ entitlement });
  await writeRecord('entitlement', entitlement).catch(() => {});
}
