import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { createFakeState, faultsSchema, type FakeState } from './fakeState';

/** Routes for the dev panel and tests. The real service has no equivalent. */
export function registerControlRoutes(server: FastifyInstance, state: FakeState): void {
  const registerAction = (name: string, runAction: () => void) =>
    server.post(`/control/${name}`, (_request, reply) => {
      runAction();
      return reply.status(204).send();
    });

  registerAction('reset', () => Object.assign(state, createFakeState()));
  registerAction('expire-access-tokens', () => state.accessTokens.clear());
  registerAction('revoke-sessions', () => {
    state.accessTokens.clear();
    state.scopesByRefreshToken.clear();
  });

  server.get('/control/cart', () => ({ items: state.cartLines }));
  server.get('/control/request-counts', () => state.requestCounts);
  server.get('/control/faults', () => state.faults);
  server.post('/control/faults', async ({ body }, reply) => {
    const { data: changes, error } = faultsSchema.partial().safeParse(body);
    if (error) return reply.status(400).send({ message: z.prettifyError(error) });
    state.faults = { ...state.faults, ...changes };
    return state.faults;
  });
}
