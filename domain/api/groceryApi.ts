import { z } from 'zod';
import { zipSchema } from '../inputRules';
import { dollarsSchema } from '../recipe/schema';
import { UNITS } from '../recipe/units';

/** Schemas of the `/store/…` routes. Each route can also fail with `store_unavailable` or `rate_limited`. */

export const MAX_MATCH_INGREDIENT_COUNT = 40;
const MAX_CART_ITEM_COUNT = 50;
export const MAX_CART_QUANTITY = 99;
export const CART_MODALITIES = ['pickup', 'delivery'] as const;

const storeLocationIdSchema = z.string().regex(/^[0-9A-Z]{8}$/, 'must be 8 digits or upper-case letters');
const storeProductIdSchema = z.string().regex(/^\d{13}$/, 'must be 13 digits');
const bannerSchema = z.string().regex(/^[a-z0-9]{2,20}$/, 'must be the banner of a store location');

/** `POST /store/locations`. POST keeps the ZIP code out of URLs and proxy logs. */
export const locationsRequestSchema = z.object({ zip: zipSchema });

export const groceryLocationSchema = z.object({
  storeLocationId: storeLocationIdSchema,
  /** As Kroger writes it: "Kroger - East Nashville". */
  name: z.string(),
  /** "Kroger", "Fred Meyer". */
  chainName: z.string(),
  /** One line: "711 Gallatin Ave, Nashville, TN 37206". */
  address: z.string(),
  /** Selects the branding of the sign-in page. */
  banner: bannerSchema,
  /** The page on which the customer checks out. */
  cartUrl: z.url(),
});

/** An empty list is a normal result: 15 states have no store. */
export const locationsResponseSchema = z.object({ locations: z.array(groceryLocationSchema) });

/** `POST /store/authorization`. A `returnUrl` other than the configured one is `invalid_request`. */
export const authorizationRequestSchema = z.object({ returnUrl: z.string().max(300), banner: bannerSchema });

/**
 * The configuration of an `AuthRequest`; the app adds `state` and the PKCE challenge. `redirectUri` is the
 * backend's `GET /store/callback`, which forwards `code`, `state` and `error` to `returnUrl`.
 */
export const authorizationResponseSchema = z.object({
  authorizationEndpoint: z.url(),
  clientId: z.string(),
  redirectUri: z.url(),
  scopes: z.array(z.string()),
  extraParams: z.record(z.string(), z.string()),
});

/** `POST /store/token` → `StoreToken`. A rejected code is `store_sign_in_failed`. */
export const tokenRequestSchema = z.object({
  code: z.string().min(1).max(4096),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/, 'must be a PKCE verifier of 43 to 128 characters'),
});

/**
 * `POST /store/token/refresh` → `StoreToken`. Refresh tokens are single-use, so save the new pair before
 * using it. A rejected token is `store_session_expired`.
 */
export const tokenRefreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(4096) });

export const storeTokenSchema = z.object({
  accessToken: z.string().min(1),
  refreshToken: z.string().min(1),
  expiresAt: z.iso.datetime(),
});

/** Without `amount` and `unit`, the ingredient stands for one package. */
const matchIngredientSchema = z
  .object({
    ingredientId: z.string().min(1).max(100),
    name: z.string().trim().min(1).max(120),
    amount: z.number().positive().max(100_000).optional(),
    unit: z.enum(UNITS).optional(),
  })
  .refine(({ amount, unit }) => (amount === undefined) === (unit === undefined), {
    error: 'amount and unit must be given together',
  });

/** `POST /store/match`. Needs no customer token. */
export const matchRequestSchema = z.object({
  storeLocationId: storeLocationIdSchema,
  ingredients: z.array(matchIngredientSchema).min(1).max(MAX_MATCH_INGREDIENT_COUNT),
});

export const groceryProductSchema = z.object({
  storeProductId: storeProductIdSchema,
  /** As Kroger writes it. */
  name: z.string(),
  /** Price of one package, with any promotion; estimated when `isSoldByWeight`. Null when unlisted. */
  price: dollarsSchema.nullable(),
  /** Kroger's listed price when `isSoldByWeight`, otherwise null. */
  pricePerPound: dollarsSchema.nullable(),
  /** As Kroger writes it: "16 oz", "8 ct / 12 oz". Empty when unlisted. */
  size: z.string(),
  /** Packages that cover the ingredient's amount: the quantity to add to the cart. */
  packageCount: z.int().min(1).max(MAX_CART_QUANTITY),
  /** Size of one package in the ingredient's unit. Null when the size cannot be converted. */
  packageAmount: z.number().positive().nullable(),
  /** Cost of the amount used. Null when it cannot be calculated, so the estimate stays. */
  proratedCost: dollarsSchema.nullable(),
  /** The final price depends on the weight of the pieces that the store picks. */
  isSoldByWeight: z.boolean(),
});

export const ingredientMatchSchema = z.discriminatedUnion('status', [
  groceryProductSchema.extend({
    ingredientId: z.string(),
    status: z.literal('matched'),
    /** Other suitable products in stock, best first. */
    alternatives: z.array(groceryProductSchema),
  }),
  z.object({
    ingredientId: z.string(),
    /** `out_of_stock`: every suitable product is. `failed`: the search failed and can be retried. */
    status: z.enum(['not_found', 'out_of_stock', 'failed']),
    storeProductId: z.null(),
    /** The ingredient's name. */
    name: z.string(),
    price: z.null(),
    pricePerPound: z.null(),
    size: z.literal(''),
    packageCount: z.literal(0),
    packageAmount: z.null(),
    proratedCost: z.null(),
    isSoldByWeight: z.literal(false),
    /** Always empty. */
    alternatives: z.array(groceryProductSchema),
  }),
]);

/** In the order of the request. When every search fails, the route fails with `store_unavailable`. */
export const matchResponseSchema = z.object({ matches: z.array(ingredientMatchSchema) });

/**
 * `POST /store/cart`, with `Authorization: Bearer <accessToken>`. The addition is not idempotent. Nothing was
 * added after `store_session_expired`, `store_unavailable`, `rate_limited` or `invalid_request`. After
 * `cart_state_unknown` or a lost response, the customer must check the cart. The server waits 10 s for Kroger,
 * so the caller's timeout must be longer.
 */
export const cartRequestSchema = z.object({
  modality: z.enum(CART_MODALITIES),
  items: z
    .array(
      z.object({ storeProductId: storeProductIdSchema, quantity: z.int().min(1).max(MAX_CART_QUANTITY) }),
    )
    .min(1)
    .max(MAX_CART_ITEM_COUNT),
});

export const cartResponseSchema = z.object({ addedItemCount: z.int().positive() });

export type GroceryLocation = z.infer<typeof groceryLocationSchema>;
export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;
export type AuthorizationResponse = z.infer<typeof authorizationResponseSchema>;
export type TokenRequest = z.infer<typeof tokenRequestSchema>;
export type StoreToken = z.infer<typeof storeTokenSchema>;
export type MatchIngredient = z.infer<typeof matchIngredientSchema>;
export type MatchRequest = z.infer<typeof matchRequestSchema>;
export type GroceryProduct = z.infer<typeof groceryProductSchema>;
export type IngredientMatch = z.infer<typeof ingredientMatchSchema>;
export type CartRequest = z.infer<typeof cartRequestSchema>;
