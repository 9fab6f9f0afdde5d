import { create } from 'zustand';
import { removeToken } from '@/lib/grocery/tokenStorage';
import type { SecureStorage } from '@/lib/services';
import { eraseRecords, NewerStorageVersionError, readAllRecords } from '@/lib/storage/records';
import { closeImport } from './importStore';
import { useMembershipStore } from './membershipStore';
import { useProfileStore } from './profileStore';
import { countRecordedFreeRecipes, useRecipeStore } from './recipeStore';
import { unlockEarnedBadges, useSavingsStore } from './savingsStore';
import { clearTypedDishFields } from './typedDishStore';
import { enqueueWrite } from './writeQueue';

interface HydrationState {
  status: 'loading' | 'ready' | 'readFailed' | 'newerVersion';
  unreadableRecordCount: number;
}

export const useHydrationStore = create<HydrationState>(() => ({
  status: 'loading',
  unreadableRecordCount: 0,
}));

const sortNewestFirst = <Item>(items: Item[], getTimestamp: (item: Item) => string) =>
  items.sort((left, right) => (getTimestamp(left) < getTimestamp(right) ? 1 : -1));

/** Loads every store from storage, and completes any pair of writes that was interrupted. */
export async function hydrateStores() {
  try {
    const { profile, entitlement, badges, recipes, cookEvents, unreadableRecordCount } =
      await readAllRecords();
    useRecipeStore.setState({ recipes: sortNewestFirst(recipes, ({ recipe }) => recipe.createdAt) });
    useSavingsStore.setState({ badges, cookEvents: sortNewestFirst(cookEvents, ({ cookedAt }) => cookedAt) });
    useMembershipStore.setState({ entitlement });
    useProfileStore.setState({
      profile: profile && {
        ...profile,
        freeRecipesUsed: Math.max(profile.freeRecipesUsed, countRecordedFreeRecipes()),
      },
    });
    await unlockEarnedBadges();
    useHydrationStore.setState({ status: 'ready', unreadableRecordCount });
  } catch (error) {
    useHydrationStore.setState({
      status: error instanceof NewerStorageVersionError ? 'newerVersion' : 'readFailed',
    });
  }
}

export const dismissUnreadableRecordNotice = () => useHydrationStore.setState({ unreadableRecordCount: 0 });

export const eraseAllData = (secureStorage: SecureStorage) =>
  enqueueWrite(async () => {
    await removeToken(secureStorage);
    await eraseRecords();
    closeImport();
    clearTypedDishFields();
    await hydrateStores();
  });
