// Requests that the engine keeps trying by itself for as long as it is online.
import { ApiError, type FailureCode } from '../api/ApiError';
import { SECOND } from '../time/units';
import type { Context } from './context';

const FIRST_BACKOFF_MS = SECOND;
const MAX_BACKOFF_MS = 20 * SECOND;

/** Doubles with each failure, and is spread out so that phones which lost the server together return apart. */
export function backoffMs(failures: number, random: () => number): number {
  return Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** failures) * (0.2 + 0.8 * random());
}

export function failureOf(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'bad_response';
}

export interface Task {
  /** Runs unless it is running, or waiting after a failure. */
  ensure(): void;
  /** Runs unless it is running. */
  hurry(): void;
  /** Gives up the run under way and starts another. */
  restart(): void;
  cancel(): void;
}

interface Steps {
  /** The next request to make, or undefined when there is nothing to do. */
  next(signal: AbortSignal): Promise<void> | undefined;
  onFailure(code: FailureCode): void;
}

export function createTask(context: Context, { next, onFailure }: Steps): Task {
  const retry = context.newTimer();
  let running: AbortController | undefined;
  let failures = 0;

  async function run(attempt: AbortController): Promise<void> {
    const { signal } = attempt;
    running = attempt;
    try {
      for (let step = next(signal); step; step = next(signal)) {
        await step;
        if (signal.aborted) return;
      }
      failures = 0;
      running = undefined;
    } catch (error) {
      if (signal.aborted) return;
      running = undefined;
      if (context.isOnline()) retry.set(backoffMs(failures, context.random), hurry);
      failures += 1;
      onFailure(failureOf(error));
    }
  }

  function hurry(): void {
    retry.clear();
    if (!running && !context.isStopped()) void run(new AbortController());
  }

  function cancel(): void {
    retry.clear();
    running?.abort();
    running = undefined;
  }

  context.onStop(cancel);
  return {
    ensure: () => void (failures === 0 && hurry()),
    hurry,
    restart() {
      cancel();
      hurry();
    },
    cancel,
  };
}
