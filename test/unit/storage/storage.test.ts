import AsyncStorage from '@react-native-async-storage/async-storage';
import { createProfile } from '@/domain/profile';
import { setServings, toggleHaveIt } from '@/domain/recipe/savedRecipe';
import { createCookEvent } from '@/domain/savings/cookEvent';
import { hydrateStores, useHydrationStore } from '@/stores/hydrationStore';
import { useMembershipStore } from '@/stores/membershipStore';
import { getProfile, saveNewProfile, useProfileStore } from '@/stores/profileStore';
import { addRecipe, getRecipes, updateRecipe } from '@/stores/recipeStore';
import { addCookEvent, removeCookEvent, useSavingsStore } from '@/stores/savingsStore';
import { useToastStore } from '@/stores/toastStore';
import { createFixedSavedRecipe } from '../../support/fixedRecipe';
import formatOneRecords from './format-1.json';

const mockValues = new Map();

jest.mock('@react-native-async-storage/async-storage', () => {
  const storage = {
    getAllKeys: async () => [...mockValues.keys()],
    getItem: async (key) => mockValues.get(key) ?? null,
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
    setItem: async (key, value) => mockValues.set(key, value),
    removeItem: async (key) => mockValues.delete(key),
  };
  return { __esModule: true, default: storage };
});

const NOW = new Date(2027, 0, 8, 12);
const MONTH_KEY = 'cookback:cookEvents:2027-01';
const PROFILE = createProfile({ cookingStyle: 'easy', defaultServings: 2, zip: '43215' }, NOW);
const SAVED = createFixedSavedRecipe();
const listEventIds = () =>
  useSavingsStore
    .getState()
    .cookEvents.map(({ id }) => id)
    .sort();

function injectFailure(methodName, keyPrefix = '') {
  const originalMethod = AsyncStorage[methodName];
  return jest
    .spyOn(AsyncStorage, methodName)
    .mockImplementation((key = '', value) =>
      key.startsWith(keyPrefix)
        ? Promise.reject(new Error(`${methodName} failed for ${key}`))
        : originalMethod(key, value),
    );
}

beforeEach(async () => {
  jest.restoreAllMocks();
  mockValues.clear();
  await hydrateStores();
  await saveNewProfile(PROFILE);
  await addRecipe(SAVED, { isFreeRecipe: true });
});

test('storage format 1 opens whole', async () => {
  mockValues.clear();
  for (const [key, record] of Object.entries(formatOneRecords)) mockValues.set(key, JSON.stringify(record));
  await hydrateStores();
  const selectRecords = (type) =>
    new Set(
      Object.entries(formatOneRecords).flatMap(([key, record]) =>
        key.startsWith(`cookback:${type}`) ? record : [],
      ),
    );
  expect(useHydrationStore.getState()).toEqual({ status: 'ready', unreadableRecordCount: 0 });
  expect(getProfile()).toEqual(formatOneRecords['cookback:profile']);
  expect(useMembershipStore.getState().entitlement).toEqual(formatOneRecords['cookback:entitlement']);
  expect(new Set(getRecipes())).toEqual(selectRecords('recipe'));
  expect(new Set(useSavingsStore.getState().cookEvents)).toEqual(selectRecords('cookEvents'));
  expect(new Set(useSavingsStore.getState().badges)).toEqual(selectRecords('badges'));
});

test.each(['{"truncated', '', 'null', '[{"saved":"16.10"}]'])(
  'a month with value %j is reported and never overwritten',
  async (corruptValue) => {
    mockValues.set(MONTH_KEY, corruptValue);
    await hydrateStores();
    await addCookEvent(createCookEvent('new', SAVED, NOW));
    await hydrateStores();
    expect(useHydrationStore.getState()).toEqual({ status: 'ready', unreadableRecordCount: 1 });
    expect(mockValues.get(MONTH_KEY)).toBe(corruptValue);
    expect(listEventIds()).toEqual(['new']);
    expect(getRecipes()).toHaveLength(1);
  },
);

test('a month that failed to read once is merged with later events, without duplicates', async () => {
  const secondEvent = createCookEvent('second', SAVED, NOW);
  await addCookEvent(createCookEvent('first', SAVED, NOW));
  const failure = injectFailure('getItem', MONTH_KEY);
  await hydrateStores();
  await addCookEvent(secondEvent);
  failure.mockRestore();
  await hydrateStores();
  expect(listEventIds()).toEqual(['first', 'second']);

  const interruption = injectFailure('removeItem');
  await addCookEvent(createCookEvent('third', SAVED, NOW));
  interruption.mockRestore();
  await hydrateStores();
  expect(listEventIds()).toEqual(['first', 'second', 'third']);
  await removeCookEvent(secondEvent);
  await hydrateStores();
  expect(listEventIds()).toEqual(['first', 'third']);
});

test('a corrupt profile repeats Onboarding and keeps the recipes and the free counter', async () => {
  mockValues.set('cookback:profile', '{');
  await hydrateStores();
  expect(useProfileStore.getState().profile).toBeNull();
  await saveNewProfile(PROFILE);
  await hydrateStores();
  expect(getProfile().freeRecipesUsed).toBe(1);
  expect(getRecipes()).toHaveLength(1);
  expect(mockValues.get('cookback:profile')).toBe('{');
});

test.each([
  ['getAllKeys', ''],
  ['getItem', 'cookback:profile'],
])('a failed %s is not treated as an empty store', async (methodName, keyPrefix) => {
  const failure = injectFailure(methodName, keyPrefix);
  await hydrateStores();
  expect(useHydrationStore.getState().status).toBe('readFailed');
  failure.mockRestore();
  await hydrateStores();
  expect(getRecipes()).toHaveLength(1);
});

test('data from a newer version is left unchanged', async () => {
  mockValues.set('cookback:version', '2');
  const expectedValues = new Map(mockValues);
  await hydrateStores();
  expect(useHydrationStore.getState().status).toBe('newerVersion');
  expect(mockValues).toEqual(expectedValues);
});

test('a full disk changes no state and shows an error', async () => {
  injectFailure('setItem');
  expect(await addRecipe(createFixedSavedRecipe(), { isFreeRecipe: true })).toBe(false);
  expect(await updateRecipe(SAVED.recipe.id, (saved) => setServings(saved, 4))).toBe(false);
  expect(await addCookEvent(createCookEvent('id', SAVED, NOW))).toBeNull();
  expect(getRecipes()).toMatchObject([{ recipe: { servings: 2 } }]);
  expect(getProfile().freeRecipesUsed).toBe(1);
  expect(useSavingsStore.getState()).toEqual({ cookEvents: [], badges: [] });
  expect(useToastStore.getState().toast.kind).toBe('error');
});

test('the next start completes a counter or badge write that was interrupted', async () => {
  const failure = injectFailure('setItem', 'cookback:profile');
  await addRecipe(createFixedSavedRecipe(), { isFreeRecipe: true });
  failure.mockRestore();
  injectFailure('setItem', 'cookback:badges');
  await addCookEvent(createCookEvent('id', SAVED, NOW));
  jest.restoreAllMocks();
  await hydrateStores();
  expect(getProfile().freeRecipesUsed).toBe(2);
  expect(JSON.parse(mockValues.get('cookback:badges'))).toContainEqual({
    code: 'first_cook',
    unlockedAt: NOW.toISOString(),
  });
});

test('concurrent changes to one recipe are all saved', async () => {
  await Promise.all(
    SAVED.ingredients
      .slice(0, 4)
      .map(({ id }) => updateRecipe(SAVED.recipe.id, (saved) => toggleHaveIt(saved, id))),
  );
  await hydrateStores();
  expect(getRecipes()[0].ingredients.filter(({ haveIt }) => !haveIt)).toEqual([]);
});
