// Every refusal the API can give, with its HTTP status. The app translates by code.
import { z } from 'zod';
import { ACCOUNT_ERRORS } from './accounts';
import { CHAT_ERRORS } from './chat';

const COMMON_ERRORS = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  unsupported_type: 415,
  rate_limited: 429,
  server_error: 500,
  unavailable: 503,
} as const;

export const ERROR_STATUS = { ...COMMON_ERRORS, ...ACCOUNT_ERRORS, ...CHAT_ERRORS } as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]);
export const errorBodySchema = z.object({ code: errorCodeSchema, message: z.string() });

/** The general code for a status that came with no code of ours, as from a proxy or a plugin. */
export function codeForStatus(status: number): ErrorCode {
  const match = Object.entries(COMMON_ERRORS).find(([, known]) => known === status);
  return (match?.[0] as ErrorCode | undefined) ?? (status < 500 ? 'invalid_request' : 'unavailable');
}
