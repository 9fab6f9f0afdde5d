import type { FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** An error's message and properties can quote a request, so only its class, code and frames are logged. */
export function serializeError(error: Error & { code?: unknown }) {
  const stackLines = String(error.stack).split('\n').slice(String(error.message).split('\n').length);
  return {
    type: error.constructor.name,
    code: error.code,
    message: '[omitted]',
    stack: stackLines.filter((line) => /^\s+at /.test(line)).join('\n'),
  };
}

/** The route pattern replaces the URL, which can hold an authorization code. */
const serializeRequest = (request: FastifyRequest) => ({
  method: request.method,
  route: request.routeOptions.url,
});

export const createLoggerOptions = (stream: LogStream): FastifyServerOptions['logger'] => ({
  stream,
  serializers: { req: serializeRequest, err: serializeError },
});

export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const durationMs = Math.round(reply.elapsedTime);
  request.log.info({ req: request, statusCode: reply.statusCode, durationMs }, 'request completed');
}
