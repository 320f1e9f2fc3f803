import { isAxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  fields: z.record(z.string(), z.string()).nullish(),
});

/** A failed call. `code` is the server's error code, or `network`, `timeout` or `unexpected_response`. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null = null,
    /** Maps a field's name to an error code. */
    readonly fields: Record<string, string> = {},
  ) {
    super(`The API call failed with code ${code} and status ${status}.`);
    this.name = 'ApiError';
  }
}

export class StorageWriteError extends Error {
  constructor(cause: unknown) {
    super('Writing to the encrypted storage failed.', { cause });
    this.name = 'StorageWriteError';
  }
}

export function throwStorageWriteError(cause: unknown): never {
  throw new StorageWriteError(cause);
}

/** Converts what axios throws. The result holds no request or response data. */
export function createApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return new ApiError('unexpected_response');
  if (!error.response) return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
  const body = errorBodySchema.safeParse(decodeErrorBody(error.response.data));
  if (!body.success) return new ApiError('unexpected_response', error.response.status);
  return new ApiError(body.data.code, error.response.status, body.data.fields ?? {});
}

/** A call that expects a file receives its error body as bytes too. */
function decodeErrorBody(body: unknown): unknown {
  if (!(body instanceof ArrayBuffer)) return body;
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return null;
  }
}

export function getErrorCode(error: unknown): string {
  if (error instanceof ApiError) return error.code;
  if (error instanceof StorageWriteError) return 'storage_write';
  // The generated client throws this when a response does not match its schema.
  if (error instanceof z.ZodError) return 'unexpected_response';
  return 'unknown';
}

/** True when the server was not reached, as without a network or behind a captive portal. */
export function isConnectionError(error: unknown): boolean {
  return ['network', 'timeout', 'unexpected_response'].includes(getErrorCode(error));
}

/** True when the server answered with a 4xx status, so that the same call would fail again. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && !isConnectionError(error) && error.status !== null && error.status < 500
  );
}
