import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  not_found: 404,
  body_too_large: 413,
  invalid_dish_name: 422,
  rate_limited: 429,
  internal_error: 500,
  /** The model's output was unusable, also after the repair attempt. */
  generation_failed: 502,
  model_unavailable: 503,
  /** Generation continues in the background; a retry can return the cached result. */
  generation_timeout: 504,
  /** Kroger rejected the authorization code or its PKCE verifier. */
  store_sign_in_failed: 400,
  /** The customer's access token or refresh token was rejected. */
  store_session_expired: 401,
  /** Kroger is not configured, rejected the server's credentials, or failed before any change. */
  store_unavailable: 503,
  /** The add-to-cart call failed after it was sent, so the items may be in the cart. */
  cart_state_unknown: 502,
} as const;

export type ApiErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  error: z.object({
    /** An `ApiErrorCode`. Typed as a string so that an app accepts codes added after its release. */
    code: z.string(),
    message: z.string(),
    /** Catalog dish names to offer instead of the requested dish. */
    suggestions: z.array(z.string()).optional(),
  }),
});
