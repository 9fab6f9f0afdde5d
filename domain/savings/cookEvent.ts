import { z } from 'zod';
import { toDollars } from '../money';
import { calculateComparison } from '../recipe/comparison';
import type { SavedRecipe } from '../recipe/savedRecipe';
import { dollarsSchema } from '../recipe/schema';
import { toLocalDate } from './calendar';

export const cookEventSchema = z.object({
  id: z.string(),
  recipeId: z.string(),
  cookedAt: z.iso.datetime(),
  /** The calendar date in the time zone where the meal was cooked. */
  localDate: z.iso.date(),
  /** The title and category are copied so that the event can be listed after its recipe is deleted. */
  recipeTitle: z.string(),
  dishCategory: z.string(),
  homeCost: dollarsSchema,
  deliveryMid: dollarsSchema,
  saved: dollarsSchema,
});

export type CookEvent = z.infer<typeof cookEventSchema>;

export function createCookEvent(id: string, saved: SavedRecipe, now: Date): CookEvent {
  const { homeCostCents, deliveryMidCents, savingCents } = calculateComparison(saved);
  return {
    id,
    recipeId: saved.recipe.id,
    cookedAt: now.toISOString(),
    localDate: toLocalDate(now),
    recipeTitle: saved.recipe.title,
    dishCategory: saved.recipe.dishCategory,
    homeCost: toDollars(homeCostCents),
    deliveryMid: toDollars(deliveryMidCents),
    saved: toDollars(savingCents),
  };
}
