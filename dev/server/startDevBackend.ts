import type { FastifyInstance } from 'fastify';
import { ApiError } from '@/server/apiError';
import { buildServer, type ServerDependencies } from '@/server/buildServer';
import type { GroceryConfig } from '@/server/grocery/groceryRoutes';
import type { LanguageModel } from '@/server/recipes/model/languageModel';
import { buildFakeKroger } from '../kroger/buildFakeKroger';

export type DevBackendOptions = Partial<ServerDependencies> & {
  /** The browser preview's address. It determines the CORS origin and the default `returnUrl`. */
  appUrl: string;
  /** Both ports default to an ephemeral port. */
  port?: number;
  krogerPort?: number;
  host?: string;
  /** The host name under which the browser or phone reaches both servers. */
  publicHost?: string;
  returnUrl?: string;
  groceryOverrides?: Partial<GroceryConfig>;
};

export interface DevBackend {
  url: string;
  krogerUrl: string;
  close(): Promise<void>;
}

export const DEV_RATE_LIMIT_PER_MINUTE = 1_000_000;

const unavailableLanguageModel: LanguageModel = {
  createCompletion: () =>
    Promise.reject(new ApiError('model_unavailable', 'LLM_BASE_URL, LLM_API_KEY and LLM_MODEL are unset')),
};

/** Starts the production server code and the fake Kroger in this process. */
export async function startDevBackend({
  appUrl,
  port = 0,
  krogerPort = 0,
  host = '127.0.0.1',
  publicHost = 'localhost',
  returnUrl = new URL('/store-callback', appUrl).href,
  corsOrigins: additionalOrigins = [],
  languageModel = unavailableLanguageModel,
  rateLimitPerMinute = DEV_RATE_LIMIT_PER_MINUTE,
  groceryOverrides,
  ...serverOverrides
}: DevBackendOptions): Promise<DevBackend> {
  async function listenOnPort(server: FastifyInstance, requestedPort: number): Promise<string> {
    const address = await server.listen({ host, port: requestedPort });
    return `http://${publicHost}:${new URL(address).port}`;
  }

  const corsOrigins = [new URL(appUrl).origin, ...additionalOrigins];
  const client = { clientId: 'cookback-dev', clientSecret: 'fake-client-secret', redirectUri: '' };
  const kroger = await buildFakeKroger(client, corsOrigins);
  const krogerUrl = await listenOnPort(kroger, krogerPort);

  const grocery = {
    ...client,
    baseUrl: krogerUrl,
    returnUrl,
    cartUrlTemplate: `${krogerUrl}/cart`,
    ...groceryOverrides,
  };
  const backend = await buildServer({
    dailyModelCallLimit: 1000,
    trustedProxies: [],
    logStream: null,
    grocery,
    corsOrigins,
    languageModel,
    rateLimitPerMinute,
    ...serverOverrides,
  });
  backend.get('/dev/kroger', () => ({ url: krogerUrl }));
  backend.addHook('onClose', () => kroger.close());
  const url = await listenOnPort(backend, port);
  // An ephemeral port is known only after `listen`.
  client.redirectUri = grocery.redirectUri = `${url}/store/callback`;

  return { url, krogerUrl, close: () => backend.close() };
}
