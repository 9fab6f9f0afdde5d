import fastifyStatic from '@fastify/static';
import { fastify } from 'fastify';
import path from 'node:path';
import { startDevBackend } from '@/dev/server/startDevBackend';

export type Preview = Awaited<ReturnType<typeof startPreview>>;

/** Serves the output of `npm run build:preview` with its own dev backend, all on ephemeral ports. */
export async function startPreview() {
  const fileServer = fastify({ forceCloseConnections: true });
  await fileServer.register(fastifyStatic, { root: path.join(__dirname, '../../dev/dist'), maxAge: '1h' });
  fileServer.get('/store-callback', (_request, reply) => reply.sendFile('index.html'));
  const appUrl = await fileServer.listen({ host: '127.0.0.1', port: 0 });
  const backend = await startDevBackend({ appUrl, publicHost: '127.0.0.1' });
  return {
    appUrl,
    apiUrl: backend.url,
    krogerUrl: backend.krogerUrl,
    close: () => Promise.all([fileServer.close(), backend.close()]),
  };
}
