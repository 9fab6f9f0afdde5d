import type { AxiosInstance } from 'axios';
import { subDays } from 'date-fns/subDays';
import { FREE_RECIPE_LIMIT } from '@/domain/membership';
import { createTypedDishChoice } from '@/domain/order/orderImport';
import { createProfile } from '@/domain/profile';
import { createSavedRecipe } from '@/domain/recipe/generationRequest';
import type { SavedRecipe } from '@/domain/recipe/savedRecipe';
import { findEarnedBadgeCodes, unlockBadges, type Badge } from '@/domain/savings/badges';
import { createCookEvent } from '@/domain/savings/cookEvent';
import { groupSavingsByMonth } from '@/domain/savings/totals';
import { requestRecipe } from '@/lib/api/recipeApi';
import { createKey, STORAGE_VERSION } from '@/lib/storage/format';

const DEMO_ZIP = '43215';
const DEMO_ORDERS = [
  ['Shrimp Pad Thai', 'Thai Basil Kitchen', 24_10],
  ['Salmon Poke Bowl', 'Tidepool Poké', 41_35],
  ['Orange Chicken', 'Golden Lantern', 22_80],
  ['Pepperoni Pizza', 'Forno Rosso Nove', 27_45],
  ['Cheeseburger', 'Griddle & Bun', 31_20],
  ['Chicken Tikka Masala', 'Saffron Steps', 28_90],
  ['Steak Burrito Bowl', 'Taquería La Paloma Azul', 33_60],
  ['Buffalo Wings', 'Wing Lantern', 25_75],
  ['Chicken Fried Rice', 'Golden Lantern', 19_40],
  ['Fettuccine Alfredo', 'Forno Rosso Nove', 29_15],
] as const;
const CURRENT_STREAK_DAYS = 3;

export interface DemoHistorySize {
  recipeCount: number;
  cookEventCount: number;
  dayCount: number;
}

const getCyclicElement = <Element>(elements: readonly Element[], index: number) =>
  elements[index % elements.length] as Element;

async function createDemoRecipe(
  httpClient: AxiosInstance,
  index: number,
  createdAt: Date,
): Promise<SavedRecipe> {
  const [dishName, restaurant, priceCents] = getCyclicElement(DEMO_ORDERS, index);
  const orderImport = {
    ...createTypedDishChoice(dishName, priceCents),
    restaurant,
    id: `demo-import-${index}`,
    createdAt: createdAt.toISOString(),
  };
  const request = {
    orderImport,
    cookingStyle: index % 3 === 1 ? 'scratch' : 'easy',
    baseServings: 2,
    servings: 2,
  } as const;
  return createSavedRecipe(request, await requestRecipe(httpClient, request, DEMO_ZIP), createdAt);
}

/** Returns the storage records of a history that ends at `now`, with recipes from the backend. */
export async function createDemoRecords(
  httpClient: AxiosInstance,
  now: Date,
  size: DemoHistorySize = { recipeCount: 10, cookEventCount: 44, dayCount: 335 },
): Promise<Record<string, unknown>> {
  const { recipeCount, cookEventCount, dayCount } = size;
  const recipes: SavedRecipe[] = [];
  for (let index = 0; index < recipeCount; index += 1) {
    recipes.push(
      await createDemoRecipe(httpClient, index, subDays(now, Math.floor((index * dayCount) / recipeCount))),
    );
  }
  // The exponent makes recent months denser than earlier ones.
  const getAgeDays = (index: number) =>
    index < CURRENT_STREAK_DAYS
      ? index
      : CURRENT_STREAK_DAYS + Math.ceil(dayCount * (index / cookEventCount) ** 1.25);
  const events = Array.from({ length: cookEventCount }, (_, index) =>
    createCookEvent(`demo-event-${index}`, getCyclicElement(recipes, index), subDays(now, getAgeDays(index))),
  );
  const badges = events.reduceRight<Badge[]>(
    (current, { cookedAt }, index) =>
      unlockBadges(current, findEarnedBadgeCodes(current, events.slice(index)), cookedAt),
    [],
  );
  const profile = createProfile(
    { cookingStyle: 'easy', defaultServings: 2, zip: DEMO_ZIP },
    subDays(now, dayCount),
  );
  return Object.fromEntries([
    [createKey('version'), STORAGE_VERSION],
    [createKey('profile'), { ...profile, freeRecipesUsed: Math.min(recipeCount, FREE_RECIPE_LIMIT) }],
    [createKey('badges'), badges],
    ...recipes.map((saved) => [createKey('recipe', saved.recipe.id), saved]),
    ...groupSavingsByMonth(events).map((savings) => [createKey('cookEvents', savings.month), savings.events]),
  ]);
}
