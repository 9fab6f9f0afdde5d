import { z } from 'zod';
import { DISH_CATEGORIES } from '@/domain/recipe/dishCategories';
import { servingsSchema } from '@/domain/recipe/schema';

const textSchema = z.string().trim().min(1);
const textListSchema = z.array(textSchema);
const minutesSchema = z.int().positive();
const dishCategorySchema = z.enum(DISH_CATEGORIES);
const fragmentsSchema = z
  .record(z.string().regex(/^\w+$/), z.union([z.string(), z.number().transform(String)]))
  .default({});

const stepSchema = z.strictObject({
  section: textSchema.optional(),
  only: textListSchema.optional(),
  except: textListSchema.optional(),
  /** A string is a fragment reference, for a duration that depends on the variant. */
  minutes: z.union([minutesSchema, z.string().regex(/^<\w+>$/)]),
  text: textSchema,
});

const styleSchema = z.strictObject({
  totalMinutes: minutesSchema,
  activeMinutes: minutesSchema,
  makes: textListSchema.optional(),
  steps: z.array(stepSchema).min(1),
});

const variantSchema = z.strictObject({
  title: textSchema,
  aliases: textListSchema.default([]),
  keywords: textListSchema.optional(),
  impliedWords: textListSchema.default([]),
  dishCategory: dishCategorySchema.optional(),
  servings: servingsSchema.optional(),
  fragments: fragmentsSchema,
  easy: styleSchema.partial().optional(),
  scratch: styleSchema.partial().optional(),
});

/** One file of server/data/dishes. docs/catalog.md describes the fields. */
export const dishFileSchema = z.strictObject({
  title: textSchema,
  aliases: textListSchema.default([]),
  impliedWords: textListSchema.default([]),
  dishCategory: dishCategorySchema,
  servings: servingsSchema,
  fragments: fragmentsSchema,
  variants: z.record(z.string().regex(/^[a-z]+(-[a-z]+)*$/), variantSchema).default({}),
  easy: styleSchema,
  scratch: styleSchema,
});

export type DishFile = z.output<typeof dishFileSchema>;
export type VariantDefinition = z.output<typeof variantSchema>;
