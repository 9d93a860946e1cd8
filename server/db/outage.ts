// Socket errors, and PostgreSQL's classes for a lost connection (08), no room (53) and shutdown (57P).
const OUTAGE_CODES =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|08...|53...|57P..)$/;
// The driver's own errors carry no code, and a database closed for maintenance has only a general one.
const OUTAGE_MESSAGES =
  /Connection terminated|timeout exceeded when trying to connect|not queryable|Query read timeout|not currently accepting connections/;

/** True when the database could not be reached, so the same request may succeed later. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    OUTAGE_CODES.test((error as NodeJS.ErrnoException).code ?? '') || OUTAGE_MESSAGES.test(error.message)
  );
}
