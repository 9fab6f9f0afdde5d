import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { ApiError } from './apiError';
import { BODY_LIMIT_BYTES, sendClientErrorResponse, sendErrorResponse } from './errorResponses';
import { registerGroceryRoutes, type GroceryConfig } from './grocery/groceryRoutes';
import { createLoggerOptions, logResponse, type LogStream } from './logging';
import { registerRecipeRoutes } from './recipes/recipeRoutes';

/** Maximum time for a client to finish sending its request. */
const REQUEST_TIMEOUT_MS = 15_000;

export type ServerDependencies = Parameters<typeof registerRecipeRoutes>[1] & {
  /** When null, the `/store` routes answer `store_unavailable`. */
  grocery: GroceryConfig | null;
  rateLimitPerMinute: number;
  /** IP addresses and CIDR ranges whose `X-Forwarded-For` header identifies the client. */
  trustedProxies: string[];
  corsOrigins: string[];
  /** When null, nothing is logged. */
  logStream: LogStream | null;
};

export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { grocery, rateLimitPerMinute, trustedProxies, corsOrigins, logStream, ...recipeOptions } =
    dependencies;
  const server = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies,
    logger: logStream !== null && createLoggerOptions(logStream),
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendErrorResponse,
    clientErrorHandler: sendClientErrorResponse,
    // Fastify's own 503 body is not in the documented error shape.
    return503OnClosing: false,
  });
  server.removeContentTypeParser('text/plain');
  server.setErrorHandler(sendErrorResponse);
  server.addHook('onResponse', logResponse);
  // Otherwise a connection that is busy when shutdown starts stays open until its keep-alive timeout.
  server.addHook('onSend', async (_request, reply) => {
    if (!server.server.listening) reply.header('connection', 'close');
  });

  // CORS comes first so that a browser can read a 429.
  await server.register(cors, { origin: corsOrigins, maxAge: 3600 });
  await server.register(rateLimit, {
    max: rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max, after }) =>
      new ApiError('rate_limited', `limit of ${max} requests per minute exceeded, retry in ${after}`),
  });

  server.setNotFoundHandler(({ method }) => {
    throw new ApiError('not_found', `no ${method} route has this path`);
  });
  server.get('/health', { config: { rateLimit: false }, logLevel: 'warn' }, () => ({ status: 'ok' }));
  registerRecipeRoutes(server, recipeOptions);
  registerGroceryRoutes(server, grocery);
  return server;
}
