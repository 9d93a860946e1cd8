import { ERROR_STATUS, type ErrorCode } from '@faodoi/core/contract/errors';
import { errorMessages } from '@faodoi/core/i18n/errorMessages';

/** Thrown by a route to answer `{code, message}` with the code's status. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string = errorMessages.en[code],
  ) {
    super(message);
    this.statusCode = ERROR_STATUS[code];
  }
}
