import { setTimeout as delay } from 'node:timers/promises';
import cors from '@fastify/cors';
import formBody from '@fastify/formbody';
import Fastify, { type FastifyInstance } from 'fastify';
import { registerCartRoutes } from './cartRoutes';
import { registerControlRoutes } from './controlRoutes';
import { createFakeState, type RegisteredClient } from './fakeState';
import { registerAuthorizeRoute, registerTokenRoute } from './oauthRoutes';
import { registerSearchRoutes } from './searchRoutes';

/** Builds an in-memory imitation of Kroger's public API with one client and one customer. */
export async function buildFakeKroger(
  client: RegisteredClient,
  corsOrigins: string[],
): Promise<FastifyInstance> {
  const state = createFakeState();
  // A `hang` fault leaves connections open, which would block a graceful close.
  const server = Fastify({ forceCloseConnections: true });
  await server.register(cors, { origin: corsOrigins });
  await server.register(formBody);
  server.addHook('preHandler', async ({ url }) => {
    if (state.faults.latencyMs > 0 && url.startsWith('/v1/')) await delay(state.faults.latencyMs);
  });

  registerAuthorizeRoute(server, state, client);
  registerTokenRoute(server, state, client);
  registerSearchRoutes(server, state);
  registerCartRoutes(server, state);
  registerControlRoutes(server, state);
  return server;
}
