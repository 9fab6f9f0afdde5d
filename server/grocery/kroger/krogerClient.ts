import type { FastifyBaseLogger } from 'fastify';
import type { CartRequest } from '@/domain/api/groceryApi';
import { ApiError } from '../../apiError';
import { createKrogerAuthorization, type KrogerCredentials } from './krogerAuthorization';
import {
  createKrogerTransport,
  createStatusError,
  KrogerNetworkError,
  parseKrogerResponse,
} from './krogerHttp';
import {
  locationListSchema,
  productListSchema,
  type KrogerLocation,
  type KrogerProduct,
} from './krogerSchemas';

export interface KrogerConfig extends KrogerCredentials {
  baseUrl: string;
  /** Timeout of a location or product search. */
  searchTimeoutMs?: number;
  /** Timeout of a token request or cart addition, which cannot be repeated safely. */
  writeTimeoutMs?: number;
}

const LOCATION_RADIUS_MILES = 30;
/** The maximum. Kroger's ranking is unreliable, and a longer result costs no more quota. */
const RESULT_LIMIT = 50;

const createUnknownCartStateError = (cause: string) =>
  new ApiError('cart_state_unknown', `the cart addition was sent but not confirmed: ${cause}`);

export function createKrogerClient(config: KrogerConfig, logger: FastifyBaseLogger) {
  const { searchTimeoutMs = 6000, writeTimeoutMs = 10_000 } = config;
  const sendRequest = createKrogerTransport(config.baseUrl, logger);
  const { getApplicationToken, ...customerGrants } = createKrogerAuthorization(
    config,
    sendRequest,
    writeTimeoutMs,
  );

  async function sendSearch(path: string, filters: Record<string, string | number>) {
    const query = new URLSearchParams(
      Object.entries({ ...filters, limit: RESULT_LIMIT }).map(([name, value]) => [
        `filter.${name}`,
        String(value),
      ]),
    );
    const sendWithToken = (token: string) =>
      sendRequest(`${path}?${query}`, {
        headers: { accept: 'application/json', authorization: `Bearer ${token}` },
        timeoutMs: searchTimeoutMs,
      });
    const token = await getApplicationToken();
    const response = await sendWithToken(token);
    return response.status === 401 ? sendWithToken(await getApplicationToken(token)) : response;
  }

  return {
    ...customerGrants,

    async searchLocations(zip: string): Promise<KrogerLocation[]> {
      const response = await sendSearch('/v1/locations', {
        'zipCode.near': zip,
        radiusInMiles: LOCATION_RADIUS_MILES,
      });
      return parseKrogerResponse(locationListSchema, response, 'location search');
    },

    async searchProducts(term: string, locationId: string): Promise<KrogerProduct[]> {
      const response = await sendSearch('/v1/products', { term, locationId });
      return parseKrogerResponse(productListSchema, response, 'product search');
    },

    /** Kroger's addition is not idempotent, so it is never resent. */
    async addToCart(accessToken: string, { items, modality }: CartRequest): Promise<void> {
      const { status } = await sendRequest('/v1/cart/add', {
        method: 'PUT',
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: JSON.stringify({
          items: items.map(({ storeProductId, quantity }) => ({
            upc: storeProductId,
            quantity,
            modality: modality.toUpperCase(),
          })),
        }),
        timeoutMs: writeTimeoutMs,
      }).catch((error: unknown) => {
        const mayHaveBeenSent = error instanceof KrogerNetworkError && !error.isConnectFailure;
        throw mayHaveBeenSent ? createUnknownCartStateError(error.failureCode) : error;
      });
      if (status < 300) return;
      if (status === 401)
        throw new ApiError('store_session_expired', "Kroger rejected the customer's access token");
      const isRefusal = status >= 400 && status < 500 && status !== 408;
      throw isRefusal ? createStatusError('cart', status) : createUnknownCartStateError(`status ${status}`);
    },
  };
}
