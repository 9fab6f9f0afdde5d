import type { z } from 'zod';
import { ApiError } from './apiError';

/** Validates a request body or query. Throws `invalid_request`, naming each invalid field. */
export function parseRequest<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => {
    const fieldName = path.join('.') || 'request';
    return message.startsWith(fieldName) ? message : `${fieldName}: ${message}`;
  });
  throw new ApiError('invalid_request', messages.join('; '));
}
