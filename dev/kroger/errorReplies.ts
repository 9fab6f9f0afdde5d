import type { FastifyReply } from 'fastify';

/** Kroger's error bodies, which differ in shape between endpoints. */

export const sendUnauthorized = (reply: FastifyReply) =>
  reply
    .status(401)
    .header('www-authenticate', 'Bearer realm="api.kroger.com", error="invalid_token"')
    .send({ message: 'Unauthorized' });

export const sendFlatError = (reply: FastifyReply, status: number, code: string, reason: string) =>
  reply.status(status).send({ timestamp: Date.now(), code, reason });

export const sendNestedError = (reply: FastifyReply, status: number, code: string, reason: string) =>
  reply.status(status).send({ errors: { timestamp: Date.now(), code, reason } });

export const sendOAuthError = (reply: FastifyReply, status: number, error: string, description: string) =>
  reply.status(status).send({ error, error_description: description });

export const sendMissingScope = (reply: FastifyReply) =>
  sendNestedError(reply, 403, 'Forbidden', 'missing required scopes');

export const sendRateLimited = (reply: FastifyReply) =>
  reply.status(429).send({ message: 'API rate limit exceeded' });
