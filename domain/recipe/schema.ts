import { z } from 'zod';
import { UNITS } from './units';

export const COOKING_STYLES = ['easy', 'scratch'] as const;
export const INGREDIENT_GROUPS = ['buy', 'grab', 'pantry', 'spice'] as const;
export const ALLERGENS = [
  'milk',
  'egg',
  'fish',
  'shellfish',
  'tree_nuts',
  'peanuts',
  'wheat',
  'soy',
  'sesame',
] as const;
/** `category_median` is the rough estimate for an ingredient that the price table lacks. */
const INGREDIENT_PRICE_SOURCES = ['live', 'bls', 'usda', 'shelf', 'estimate', 'category_median'] as const;
export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 12;

export const cookingStyleSchema = z.enum(COOKING_STYLES);
export const dollarsSchema = z.number().nonnegative();
export const servingsSchema = z
  .int({
    error: ({ input }) =>
      `servings must be an integer from ${MIN_SERVINGS} to ${MAX_SERVINGS}, received ${JSON.stringify(input)}`,
  })
  .min(MIN_SERVINGS)
  .max(MAX_SERVINGS);

export const ingredientSchema = z.object({
  id: z.string(),
  recipeId: z.string(),
  /** As written inside a sentence: "rice noodles", "Thai basil". */
  name: z.string().min(1),
  amount: z.number().positive(),
  unit: z.enum(UNITS),
  group: z.enum(INGREDIENT_GROUPS),
  /** Cost of `amount`, at base servings. */
  unitCost: dollarsSchema,
  haveIt: z.boolean(),
  storeProductId: z.string().nullable(),
  isShortcut: z.boolean(),
  /** Completes "instead of …": "making the sauce". Null unless `isShortcut`. */
  replacedComponent: z.string().nullable(),
  priceSource: z.enum(INGREDIENT_PRICE_SOURCES),
  /** Size of one package, in `unit`. */
  packageAmount: z.number().positive(),
  packagePrice: dollarsSchema,
  hasKnownAllergens: z.boolean(),
});

const stepDetailSchema = z.object({
  section: z.string().nullable(),
  durationMinutes: z.number().nonnegative().nullable(),
  template: z.string().min(1),
});

/** The recipe fields that the backend produces. The app adds the rest when it saves the recipe. */
export const generatedRecipeSchema = z.object({
  id: z.string(),
  title: z.string().min(1),
  photoUrl: z.string().nullable(),
  baseServings: servingsSchema,
  servings: servingsSchema,
  cookingStyle: cookingStyleSchema,
  steps: z.array(z.string()).min(1),
  deliveryLow: dollarsSchema,
  deliveryHigh: dollarsSchema,
  priceSource: z.enum(['live', 'estimate']),
  createdAt: z.iso.datetime(),
  /** A `DishCategory`. Typed as a string so that an app accepts categories added after its release. */
  dishCategory: z.string(),
  origin: z.enum(['catalog', 'model']),
  totalMinutes: z.number().positive(),
  activeMinutes: z.number().positive(),
  allergens: z.array(z.enum(ALLERGENS)),
  /** State or territory name. Null when the ZIP prefix is unassigned and national prices apply. */
  priceRegion: z.string().nullable(),
  stepDetails: z.array(stepDetailSchema).min(1),
});

export type CookingStyle = (typeof COOKING_STYLES)[number];
export type IngredientGroup = (typeof INGREDIENT_GROUPS)[number];
export type Allergen = (typeof ALLERGENS)[number];
export type Ingredient = z.infer<typeof ingredientSchema>;
