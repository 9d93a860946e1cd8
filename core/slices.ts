// Long work on one thread. It is written as a generator that yields wherever it may be paused, so the
// same code runs straight through on the server, and in short slices between frames on a phone.
import type { Clock } from './time/units';

export type Work<Result> = Generator<void, Result, void>;

export interface Pacing {
  /** Aborting rejects the promise and drops the rest of the work. */
  signal?: AbortSignal;
  now?: Clock;
  pause?: () => Promise<void>;
}

/** Under one frame: React Native fires timers on a frame, so a longer slice would wait out the next one. */
const SLICE_MS = 12;

const nextTurn = (): Promise<void> => new Promise((resume) => setTimeout(resume, 0));

export function runNow<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

export async function runSliced<Result>(
  work: Work<Result>,
  { signal, now = Date.now, pause = nextTurn }: Pacing = {},
): Promise<Result> {
  while (!signal?.aborted) {
    const start = now();
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (Math.abs(now() - start) < SLICE_MS);
    await pause();
  }
  // React Native's AbortSignal has neither `reason` nor `throwIfAborted`.
  throw Object.assign(new Error('The work was cancelled'), { name: 'AbortError' });
}

/** Visits 0 to `count` a range at a time. The hot loop stays in a plain function, where it runs faster. */
export function* inChunks(count: number, visit: (from: number, to: number) => void, size = 2048): Work<void> {
  for (let from = 0; from < count; from += size) {
    visit(from, Math.min(count, from + size));
    yield;
  }
}
