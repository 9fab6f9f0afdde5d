import type { FastifyBaseLogger } from 'fastify';
import type { z } from 'zod';
import { ApiError } from '../../apiError';

export interface KrogerResponse {
  status: number;
  bodyText: string;
}

export type SendKrogerRequest = (
  path: string,
  options: { method?: string; headers: Record<string, string>; body?: string; timeoutMs: number },
) => Promise<KrogerResponse>;

/** Codes of DNS, TCP connect and TLS handshake failures, which precede the first byte of the request. */
const CONNECT_FAILURE_PATTERN = /^(ENOTFOUND|EAI_AGAIN|ECONNREFUSED|UND_ERR_CONNECT_TIMEOUT)$|CERT/;

/** A request that got no complete response. */
export class KrogerNetworkError extends ApiError {
  readonly isConnectFailure: boolean;

  constructor(readonly failureCode: string) {
    super('store_unavailable', `request to Kroger failed: ${failureCode}`);
    this.isConnectFailure = CONNECT_FAILURE_PATTERN.test(failureCode);
  }
}

/** The returned function sends each request exactly once: it neither retries nor follows redirects. */
export function createKrogerTransport(baseUrl: string, logger: FastifyBaseLogger): SendKrogerRequest {
  return async (path, { timeoutMs, ...options }) => {
    const url = new URL(path, baseUrl);
    try {
      const response = await fetch(url, {
        ...options,
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      });
      const { status, headers } = response;
      if (!response.ok) {
        const correlationId = headers.get('x-correlation-id');
        logger.warn({ endpoint: url.pathname, status, correlationId }, 'Kroger returned an error');
      }
      return { status, bodyText: await response.text() };
    } catch (error) {
      const { name, cause } = error as { name: string; cause?: { code?: string } };
      const failureCode = cause?.code ?? name;
      logger.warn({ endpoint: url.pathname, failureCode }, 'request to Kroger failed');
      throw new KrogerNetworkError(failureCode);
    }
  };
}

export const createStatusError = (operation: string, status: number): ApiError =>
  new ApiError('store_unavailable', `Kroger's ${operation} returned status ${status}`);

/** Returns the body of a 200 response. Any other status or an unexpected body is `store_unavailable`. */
export function parseKrogerResponse<Schema extends z.ZodType>(
  schema: Schema,
  { status, bodyText }: KrogerResponse,
  operation: string,
): z.output<Schema> {
  if (status !== 200) throw createStatusError(operation, status);
  try {
    return schema.parse(JSON.parse(bodyText));
  } catch {
    throw new ApiError('store_unavailable', `Kroger's ${operation} returned an unexpected body`);
  }
}
