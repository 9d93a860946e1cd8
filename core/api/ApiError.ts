import type { ErrorCode } from '../contract/errors';

/** The server's own codes, and the ways a request fails without an answer that we can use. */
export type FailureCode = ErrorCode | 'offline' | 'timeout' | 'cancelled' | 'bad_response';

/** The one error that the API client throws. It never holds the request, which carries the token. */
export class ApiError extends Error {
  readonly code: FailureCode;
  readonly status: number | undefined;

  constructor(code: FailureCode, message: string = code, status?: number) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}
