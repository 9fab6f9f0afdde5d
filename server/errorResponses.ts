import type { Socket } from 'node:net';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HTTP_STATUS_BY_ERROR_CODE } from '@/domain/api/errors';
import { ApiError } from './apiError';

export const BODY_LIMIT_BYTES = 32 * 1024;

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ApiError('body_too_large', `body exceeds ${BODY_LIMIT_BYTES} bytes`);
  if (statusCode === 415) return new ApiError('invalid_request', 'Content-Type must be application/json');
  if (statusCode < 500) return new ApiError('invalid_request', error.message);
  return new ApiError('internal_error', 'unexpected server error');
}

const createErrorBody = ({ code, message, suggestions }: ApiError) => ({
  error: { code, message, suggestions },
});

export function sendErrorResponse(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = convertToApiError(error);
  if (apiError.code === 'internal_error') request.log.error({ err: error }, 'unexpected server error');
  void reply.status(HTTP_STATUS_BY_ERROR_CODE[apiError.code]).send(createErrorBody(apiError));
}

/** Answers a request that Node's HTTP parser rejected, which therefore has no reply object. */
export function sendClientErrorResponse(error: { code: string }, socket: Socket): void {
  const body = JSON.stringify(
    createErrorBody(new ApiError('invalid_request', `invalid HTTP request: ${error.code}`)),
  );
  const headers = `Content-Type: application/json\r\nContent-Length: ${body.length}\r\nConnection: close`;
  if (socket.writable) socket.write(`HTTP/1.1 400 Bad Request\r\n${headers}\r\n\r\n${body}`);
  socket.destroy();
}
