// Runs work one batch at a time. An item that finds the lane empty goes at once; under load, items share a turn.
import { setTimeout as sleep } from 'node:timers/promises';

const MAX_BATCH = 250;
const RETRY_DELAYS_MS = [0, 100, 500];

export interface Lane<Item> {
  add(item: Item): void;
  /** Resolves when the batch that is running now has ended. */
  turn(): Promise<void>;
  /** Resolves when nothing is left. */
  drained(): Promise<void>;
}

interface LaneWork<Item> {
  /** Tried a few times, so it must be safe to repeat. */
  run(batch: Item[]): Promise<void>;
  giveUp(batch: Item[], error: unknown): void;
}

export function createLane<Item>({ run, giveUp }: LaneWork<Item>): Lane<Item> {
  const waiting: Item[] = [];
  let turn = Promise.resolve();
  let draining: Promise<void> | undefined;

  async function attempt(batch: Item[], [delay, ...laterDelays]: number[]): Promise<void> {
    try {
      await run(batch);
    } catch (error) {
      if (delay === undefined) return giveUp(batch, error);
      await sleep(delay);
      await attempt(batch, laterDelays);
    }
  }

  async function drain(): Promise<void> {
    while (waiting.length > 0) {
      turn = attempt(waiting.splice(0, MAX_BATCH), RETRY_DELAYS_MS);
      await turn;
    }
    draining = undefined;
  }

  return {
    add(item) {
      waiting.push(item);
      draining ??= Promise.resolve().then(drain);
    },
    turn: () => turn,
    drained: async () => draining,
  };
}
