// Unsent messages on the device. Each has a record of its own, so tabs never overwrite each other's.
import { z } from 'zod';
import { errorCodeSchema } from '../contract/errors';
import { idsUnder, readRecord } from './cache';
import type { ChatStorage } from './ports';

const PREFIX = 'outbox.';

const recordSchema = z.object({
  clientId: z.string(),
  threadId: z.string(),
  text: z.string().nullable(),
  photo: z.object({ width: z.number(), height: z.number(), bytes: z.number() }).nullable(),
  /** Set once the photo is uploaded. */
  photoId: z.string().nullable(),
  writtenAt: z.number(),
  /** Its place in the queue. Unlike `writtenAt`, it rises even if the clock is put back. */
  order: z.number(),
  refusal: errorCodeSchema.nullable(),
});
export type OutboxRecord = z.infer<typeof recordSchema>;

export function savedClientIds(storage: ChatStorage): Promise<string[]> {
  return idsUnder(storage, PREFIX);
}

export async function countUnsent(storage: ChatStorage): Promise<number> {
  return (await savedClientIds(storage)).length;
}

export function loadRecord(storage: ChatStorage, clientId: string): Promise<OutboxRecord | undefined> {
  return readRecord(storage, PREFIX + clientId, recordSchema);
}

export function saveRecord(storage: ChatStorage, record: OutboxRecord): Promise<void> {
  return storage.set(PREFIX + record.clientId, JSON.stringify(record));
}

export function removeRecord(storage: ChatStorage, clientId: string): Promise<void> {
  return storage.remove(PREFIX + clientId);
}
