import { z } from 'zod';
import { groceryLocationSchema, type GroceryLocation } from './api/groceryApi';
import { zipSchema } from './inputRules';
import { cookingStyleSchema, servingsSchema } from './recipe/schema';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const INITIAL_DEFAULT_SERVINGS = 2;

export const profileSchema = z.object({
  cookingStyle: cookingStyleSchema,
  defaultServings: servingsSchema,
  zip: zipSchema,
  freeRecipesUsed: z.int().nonnegative(),
  storeLocationId: z.string().nullable(),
  storeDetails: groceryLocationSchema.omit({ storeLocationId: true }).nullable(),
  appearance: z.enum(APPEARANCES),
  createdAt: z.iso.datetime(),
});

export type Profile = z.infer<typeof profileSchema>;
export type OnboardingAnswers = Pick<Profile, 'cookingStyle' | 'defaultServings' | 'zip'>;

export const createProfile = (answers: OnboardingAnswers, now: Date): Profile => ({
  ...answers,
  freeRecipesUsed: 0,
  storeLocationId: null,
  storeDetails: null,
  appearance: 'system',
  createdAt: now.toISOString(),
});

export const getGroceryLocation = ({ storeLocationId, storeDetails }: Profile): GroceryLocation | null =>
  storeLocationId && storeDetails ? { storeLocationId, ...storeDetails } : null;
