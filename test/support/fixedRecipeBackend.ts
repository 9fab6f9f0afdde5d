import cors from '@fastify/cors';
import { fastify } from 'fastify';
import { createFixedRecipeResponse } from './fixedRecipe';

/** A backend that returns a fixed recipe. Set `mode` to `timeout`, `error500` or `malformed` to make it fail. */
export async function startFixedRecipeBackend() {
  const server = fastify({ forceCloseConnections: true });
  const backend = { mode: 'success', url: '', close: () => server.close() };
  await server.register(cors);
  server.post('/recipes', (request, reply) => {
    if (backend.mode === 'success') reply.send(createFixedRecipeResponse(request.body));
    if (backend.mode === 'malformed') reply.send({ recipe: { title: 7 }, ingredients: null });
    if (backend.mode === 'error500')
      reply.status(500).send({ error: { code: 'internal_error', message: 'mode is error500' } });
  });
  backend.url = await server.listen({ host: '127.0.0.1', port: 0 });
  return backend;
}
