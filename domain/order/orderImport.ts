import { z } from 'zod';
import { toDollars } from '../money';
import { dollarsSchema, MAX_SERVINGS } from '../recipe/schema';
import { CURRENCY_SYMBOLS, type Currency } from './types';

const centsSchema = z.int().nullable();

export const orderImportSchema = z.object({
  id: z.string(),
  source: z.enum(['share', 'library', 'typed']),
  /** The reviewed restaurant, item and total rows. It never holds the screenshot's other text. */
  rawText: z.string(),
  restaurant: z.string().nullable(),
  dishName: z.string(),
  deliveredPrice: dollarsSchema.nullable(),
  createdAt: z.iso.datetime(),
  /** The order as the user reviewed it. Null for a typed dish. */
  order: z
    .object({
      items: z.array(
        z.object({
          name: z.string(),
          quantity: z.number(),
          lineTotalCents: centsSchema,
          modifiers: z.array(z.string()),
        }),
      ),
      selectedIndex: z.int(),
      subtotalCents: centsSchema,
      totalCents: centsSchema,
      currency: z.enum(Object.keys(CURRENCY_SYMBOLS) as Currency[]),
    })
    .nullable(),
});

export type OrderImport = z.infer<typeof orderImportSchema>;
export type ImportSource = OrderImport['source'];
/** The fields of an OrderImport that come from the user, before it has an id. */
export type DishChoice = Omit<OrderImport, 'id' | 'createdAt'>;

export const createTypedDishChoice = (dishName: string, deliveredPriceCents: number | null): DishChoice => ({
  source: 'typed',
  rawText: dishName,
  restaurant: null,
  dishName,
  deliveredPrice: deliveredPriceCents === null ? null : toDollars(deliveredPriceCents),
  order: null,
});

/** Returns the preset answer to "How many did it feed?". */
export const getPresetDeliveryServings = (quantity: number, defaultServings: number): number =>
  Math.min(MAX_SERVINGS, Math.max(Math.round(quantity), Math.min(defaultServings, 2)));
