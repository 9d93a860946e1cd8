/** A reason not to start that the person at the terminal can fix. */
export class StartError extends Error {}

/** Ends a command: one line for a StartError, the whole stack for anything else. */
export function exitWith(error: unknown): never {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
}
