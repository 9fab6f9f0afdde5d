import type { ApiErrorCode } from '@/domain/api/errors';

/** An error that the server reports to the client as `{error: {code, message, suggestions?}}`. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly suggestions?: string[],
  ) {
    super(message);
  }
}
