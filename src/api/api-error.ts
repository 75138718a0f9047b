import type { ErrorBody } from './types';

/** A failed API call. It holds nothing of the request, so it cannot leak the user's text. */
export class ApiError extends Error {
  constructor(
    /** Null after a timeout, a cancellation or a network failure. */
    readonly status: number | null,
    /** Empty when the response did not come from our server. */
    readonly body: Partial<ErrorBody> = {},
  ) {
    super(`API request failed: status=${status}, code=${body.code}`);
    this.name = 'ApiError';
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return (
    error instanceof ApiError &&
    statuses.some(status => status === error.status)
  );
}
