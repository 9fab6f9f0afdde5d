import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import {
  authorizationRequestSchema,
  cartRequestSchema,
  locationsRequestSchema,
  matchRequestSchema,
  tokenRefreshRequestSchema,
  tokenRequestSchema,
  type AuthorizationResponse,
} from '@/domain/api/groceryApi';
import { ApiError } from '../apiError';
import { parseRequest } from '../parseRequest';
import { selectGroceryLocations } from './groceryLocations';
import { createKrogerClient, type KrogerConfig } from './kroger/krogerClient';
import { createIngredientMatcher } from './matching/ingredientMatcher';

export interface GroceryConfig extends KrogerConfig {
  /** Exactly as registered with Kroger. */
  redirectUri: string;
  /** The only address to which `GET /store/callback` redirects. */
  returnUrl: string;
  /** The checkout page's URL, in which `{domain}` stands for the chain's domain. */
  cartUrlTemplate: string;
}

const callbackQuerySchema = z
  .object({ code: z.string(), state: z.string(), error: z.string() })
  .partial()
  .refine(({ code, error }) => code || error, { error: 'code or error is required' });

const cartHeadersSchema = z.object({
  authorization: z
    .string({ error: 'authorization header must be "Bearer <accessToken>"' })
    .regex(/^Bearer [!-~]+$/i)
    .transform((header) => header.slice('Bearer '.length)),
});

export function registerGroceryRoutes(server: FastifyInstance, config: GroceryConfig | null): void {
  if (!config) {
    server.route({
      method: ['GET', 'POST'],
      url: '/store/*',
      handler() {
        throw new ApiError(
          'store_unavailable',
          'KROGER_BASE_URL, KROGER_CLIENT_ID and KROGER_CLIENT_SECRET are unset',
        );
      },
    });
    return;
  }
  const kroger = createKrogerClient(config, server.log);
  const matchIngredients = createIngredientMatcher(kroger.searchProducts);

  server.post('/store/locations', async ({ body }) => {
    const { zip } = parseRequest(locationsRequestSchema, body);
    return { locations: selectGroceryLocations(await kroger.searchLocations(zip), config.cartUrlTemplate) };
  });

  server.post('/store/authorization', ({ body }): AuthorizationResponse => {
    const { returnUrl, banner } = parseRequest(authorizationRequestSchema, body);
    if (returnUrl !== config.returnUrl) {
      throw new ApiError('invalid_request', `returnUrl must be ${config.returnUrl}, received ${returnUrl}`);
    }
    return {
      authorizationEndpoint: new URL('/v1/connect/oauth2/authorize', config.baseUrl).href,
      clientId: config.clientId,
      redirectUri: config.redirectUri,
      scopes: ['cart.basic:write'],
      extraParams: { banner },
    };
  });

  server.get('/store/callback', ({ query }, reply) => {
    const url = new URL(config.returnUrl);
    for (const [name, value] of Object.entries(parseRequest(callbackQuerySchema, query))) {
      url.searchParams.set(name, value);
    }
    return reply.header('cache-control', 'no-store').redirect(url.href);
  });

  server.post('/store/token', ({ body }) =>
    kroger.exchangeCode(parseRequest(tokenRequestSchema, body), config.redirectUri),
  );

  server.post('/store/token/refresh', ({ body }) =>
    kroger.refreshCustomerToken(parseRequest(tokenRefreshRequestSchema, body).refreshToken),
  );

  server.post('/store/match', async ({ body }) => ({
    matches: await matchIngredients(parseRequest(matchRequestSchema, body)),
  }));

  server.post('/store/cart', async ({ headers, body }) => {
    const { authorization: accessToken } = parseRequest(cartHeadersSchema, headers);
    const cartRequest = parseRequest(cartRequestSchema, body);
    await kroger.addToCart(accessToken, cartRequest);
    return { addedItemCount: cartRequest.items.length };
  });
}
