import { countRemainingFreeRecipes, getMembershipStatus } from '@/domain/membership';
import { useDeviceStatusStore } from '@/stores/deviceStatusStore';
import { useMembershipStore } from '@/stores/membershipStore';
import { useProfile } from './useProfile';

export function useMembership() {
  const entitlement = useMembershipStore((state) => state.entitlement);
  const clockTime = useDeviceStatusStore((state) => state.clockTime);
  const { freeRecipesUsed } = useProfile();
  return {
    entitlement,
    status: getMembershipStatus(entitlement, clockTime),
    remainingFreeRecipeCount: countRemainingFreeRecipes(freeRecipesUsed),
  };
}
