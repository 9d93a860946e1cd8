// Chat shares this process. Polls, reloads and large answers are all done in slices, and between them they
// get one slice for each turn of the event loop, so a message waits no longer for many than for one.
import { setImmediate } from 'node:timers/promises';
import { runSliced, type Work } from '@faodoi/core/slices';

let lastInLine = Promise.resolve();

export function nextTurn(): Promise<void> {
  lastInLine = lastInLine.then(() => setImmediate());
  return lastInLine;
}

export function inTurns<Result>(work: Work<Result>): Promise<Result> {
  return runSliced(work, { pause: nextTurn });
}
