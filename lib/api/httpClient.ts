import { create, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { errorResponseSchema, type ApiErrorCode } from '@/domain/api/errors';

export type ApiFailureCode = ApiErrorCode | 'offline' | 'timeout' | 'malformed_response';

export class ApiFailure extends Error {
  constructor(
    readonly code: ApiFailureCode,
    readonly suggestions: readonly string[] = [],
  ) {
    super(`Backend request failed with code ${code}`);
  }
}

export const hasFailureCode = (error: unknown, ...codes: ApiFailureCode[]): boolean =>
  error instanceof ApiFailure && codes.includes(error.code);

export const createHttpClient = (baseURL: string): AxiosInstance => create({ baseURL, timeout: 20_000 });

function convertToApiFailure(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response) return new ApiFailure(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  const body = errorResponseSchema.safeParse(error.response.data).data?.error;
  return body
    ? new ApiFailure(body.code as ApiErrorCode, body.suggestions)
    : new ApiFailure('malformed_response');
}

/** Sends a POST request and validates the response. Every failure rejects with an `ApiFailure`. */
export async function postJson<Schema extends z.ZodType>(
  httpClient: AxiosInstance,
  responseSchema: Schema,
  config: AxiosRequestConfig,
): Promise<z.output<Schema>> {
  const response = await httpClient
    .request({ method: 'POST', transitional: { clarifyTimeoutError: true }, ...config })
    .catch((error: unknown) => Promise.reject(convertToApiFailure(error)));
  const result = responseSchema.safeParse(response.data);
  if (!result.success) throw new ApiFailure('malformed_response');
  return result.data;
}
