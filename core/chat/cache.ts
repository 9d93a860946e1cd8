// Keeps copies on the device so that chat opens at once and offline. A copy that cannot be written or read is
// done without: the server still has the history, and the screen still has the draft.
import type { z } from 'zod';
import { SECOND } from '../time/units';
import { createTurns, type Context } from './context';
import { parseJson } from './json';
import type { ChatStorage } from './ports';

const REST_MS = SECOND;

export interface Cache {
  /** Writes now, or after a short rest if it has just written. An undefined value removes the record. */
  save(key: string, value: unknown): void;
  /** Writes what is waiting under this key without the rest. */
  flush(key: string): Promise<void>;
}

/** Undefined for a record that is missing, damaged or unreadable. */
export async function readRecord<Schema extends z.ZodType>(
  storage: ChatStorage,
  key: string,
  schema: Schema,
): Promise<z.output<Schema> | undefined> {
  const text = await storage.get(key).catch(() => undefined);
  return schema.safeParse(parseJson(text ?? '')).data;
}

/** What follows the prefix in each key that has it. */
export async function idsUnder(storage: ChatStorage, prefix: string): Promise<string[]> {
  return (await storage.keys())
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}

export function createCache(context: Context): Cache {
  const { storage } = context;
  const inTurn = createTurns(context);
  const rest = context.newTimer();
  const waiting = new Map<string, unknown>();
  let resting = false;

  const flush = (key: string): Promise<void> =>
    inTurn(async () => {
      const value = waiting.get(key);
      if (!waiting.delete(key)) return;
      await (value === undefined ? storage.remove(key) : storage.set(key, JSON.stringify(value)));
    }).catch(() => {});

  function flushAll(): void {
    resting = waiting.size > 0;
    if (resting) rest.set(REST_MS, flushAll);
    for (const key of waiting.keys()) void flush(key);
  }

  context.onStop(flushAll);
  return {
    flush,
    save(key, value) {
      if (context.isStopped()) return;
      waiting.set(key, value);
      if (!resting) flushAll();
    },
  };
}
