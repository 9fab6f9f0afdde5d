import { z } from 'zod';
import { entitlementSchema } from '@/domain/membership';
import { profileSchema } from '@/domain/profile';
import { savedRecipeSchema } from '@/domain/recipe/savedRecipe';
import { badgeSchema } from '@/domain/savings/badges';
import { cookEventSchema } from '@/domain/savings/cookEvent';

export const STORAGE_VERSION = 1;
export const KEY_PREFIX = 'cookback:';

/** Android cannot read a value over 2 MB, so each recipe and each month of CookEvents has its own key. */
export const RECORD_SCHEMAS = {
  version: z.int().positive(),
  profile: profileSchema,
  entitlement: entitlementSchema,
  badges: z.array(badgeSchema),
  recipe: savedRecipeSchema,
  cookEvents: z.array(cookEventSchema),
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
export type RecordValue<Type extends RecordType> = z.infer<(typeof RECORD_SCHEMAS)[Type]>;

/** `recordId` is the recipe id or the month. The other types have one record each. */
export const createKey = (type: RecordType, recordId?: string): string =>
  `${KEY_PREFIX}${type}${recordId ? `:${recordId}` : ''}`;
