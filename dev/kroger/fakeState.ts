import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

export const faultsSchema = z.strictObject({
  /** `error_500` and `rate_limited` add nothing; the others add the items and never confirm it. */
  cart: z.enum(['none', 'error_500', 'rate_limited', 'hang_after_add', 'disconnect_after_add']),
  /** Applies to product and location searches. */
  search: z.enum(['none', 'error_503', 'error_404', 'rate_limited', 'hang']),
  /** When not empty, `search` applies only to product terms that contain this text. */
  searchTerm: z.string(),
  /** Rejects the backend's client secret and its application tokens. */
  badClientCredentials: z.boolean(),
  /** Delay of each request under /v1. */
  latencyMs: z.int().min(0).max(60_000),
});

export type Faults = z.infer<typeof faultsSchema>;

export interface RegisteredClient {
  clientId: string;
  clientSecret: string;
  redirectUri: string;
}

export interface CartLine {
  upc: string;
  name: string;
  size: string;
  price: number | null;
  quantity: number;
  modality: 'PICKUP' | 'DELIVERY';
}

export interface AccessGrant {
  owner: 'application' | 'customer';
  scope: string;
}

const NO_FAULTS: Faults = {
  cart: 'none',
  search: 'none',
  searchTerm: '',
  badClientCredentials: false,
  latencyMs: 0,
};

export const createFakeState = () => ({
  faults: NO_FAULTS,
  authorizationCodes: new Map<string, { scope: string; codeChallenge?: string }>(),
  accessTokens: new Map<string, AccessGrant & { expiresAtMs: number }>(),
  scopesByRefreshToken: new Map<string, string>(),
  cartLines: [] as CartLine[],
  requestCounts: { applicationToken: 0, tokenRefresh: 0, productSearch: 0, cartAdd: 0 },
});

export type FakeState = ReturnType<typeof createFakeState>;

/** Returns the grant of the request's bearer token, or undefined when the token is invalid or expired. */
export function findAccessGrant(state: FakeState, request: FastifyRequest): AccessGrant | undefined {
  const grant = state.accessTokens.get(request.headers.authorization?.replace(/^Bearer /, '') ?? '');
  if (!grant || grant.expiresAtMs <= Date.now()) return undefined;
  return grant.owner === 'application' && state.faults.badClientCredentials ? undefined : grant;
}
