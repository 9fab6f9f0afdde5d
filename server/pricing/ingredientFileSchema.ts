import { z } from 'zod';
import { ALLERGENS } from '@/domain/recipe/schema';
import { UNITS, type Unit } from '@/domain/recipe/units';
import { INGREDIENT_CATEGORIES, SHORTCUT_CATEGORIES, type IngredientRow } from './ingredientRow';
import { convertToGrams, FLUID_OUNCES_PER_CUP } from './unitConversion';

const PACKAGE_SIZE_PATTERN = new RegExp(`^\\d+(\\.\\d+)? (fl oz|${UNITS.join('|')})$`);

const categorySchema = z.enum(INGREDIENT_CATEGORIES);
/** `grab` is absent because it follows from `replaces`. */
const groupSchema = z.enum(['buy', 'pantry', 'spice']);

const packageSizeSchema = z
  .string()
  .regex(PACKAGE_SIZE_PATTERN, 'size must be a number and a unit, such as "14 oz", "10 fl oz" or "12 each"')
  .transform((size): { amount: number; unit: Unit } => {
    const unit = size.slice(size.indexOf(' ') + 1);
    return unit === 'fl oz'
      ? { amount: parseFloat(size) / FLUID_OUNCES_PER_CUP, unit: 'cup' }
      : { amount: parseFloat(size), unit: unit as Unit };
  });

const entrySchema = z.strictObject({
  name: z.string().min(1).optional(),
  aliases: z.array(z.string().min(1)).default([]),
  category: categorySchema.optional(),
  group: groupSchema.optional(),
  replaces: z.string().min(1).optional(),
  allergens: z.array(z.enum(ALLERGENS)).default([]),
  safeTemperatureF: z.literal([145, 160, 165]).optional(),
  grams: z
    .partialRecord(z.enum(UNITS).exclude(['oz', 'lb', 'tsp', 'tbsp']), z.number().positive())
    .default({}),
  package: z.strictObject({
    size: packageSizeSchema,
    price: z.number().positive(),
    source: z.enum(['bls', 'usda', 'shelf', 'estimate']),
    date: z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/, 'date must be YYYY-MM or a quoted YYYY'),
  }),
});

/** Parses one file of server/data/ingredients to rows. docs/prices.md describes the fields. */
export const ingredientFileSchema = z
  .strictObject({
    defaults: z.strictObject({ category: categorySchema, group: groupSchema }).partial().default({}),
    ingredients: z.record(z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/), entrySchema),
  })
  .transform(({ defaults, ingredients }, context) =>
    Object.entries(ingredients).map(([id, entry]): IngredientRow => {
      const rejectEntry = (message: string) => {
        context.addIssue({ code: 'custom', path: ['ingredients', id], message });
        return z.NEVER;
      };
      const { size, price, source, date } = entry.package;
      const category = entry.category ?? defaults.category;
      const isShortcut = entry.replaces !== undefined;
      const packageGrams = convertToGrams({ gramsPerUnit: entry.grams }, size.amount, size.unit);
      if (!category) return rejectEntry('category is required when defaults.category is absent');
      if (!packageGrams) return rejectEntry(`package.size needs a positive amount and grams.${size.unit}`);
      if (!isShortcut && SHORTCUT_CATEGORIES.includes(category)) {
        return rejectEntry(`replaces is required in category ${category}`);
      }
      return {
        id,
        name: entry.name ?? id.replaceAll('-', ' '),
        aliases: entry.aliases,
        category,
        group: isShortcut ? 'grab' : (entry.group ?? defaults.group ?? 'buy'),
        isShortcut,
        replaces: entry.replaces ?? null,
        allergens: entry.allergens,
        hasKnownAllergens: true,
        safeTemperatureF: entry.safeTemperatureF ?? null,
        packageGrams,
        packagePrice: price,
        gramsPerUnit: entry.grams,
        priceSource: source,
        priceDate: date,
      };
    }),
  );
