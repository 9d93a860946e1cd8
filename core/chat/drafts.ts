// What is typed but not yet sent, a record for each thread, written as it changes.
import { z } from 'zod';
import { idsUnder, readRecord, type Cache } from './cache';
import type { Context } from './context';

const PREFIX = 'draft.';

export async function restoreDrafts({ storage, store }: Context): Promise<void> {
  const saved: Record<string, string> = {};
  for (const threadId of await idsUnder(storage, PREFIX).catch(() => [])) {
    saved[threadId] = (await readRecord(storage, PREFIX + threadId, z.string())) ?? '';
  }
  store.set({ drafts: { ...saved, ...store.getState().drafts } });
}

export function setDraft({ store }: Context, cache: Cache, threadId: string, text: string): void {
  store.set({ drafts: { ...store.getState().drafts, [threadId]: text } });
  cache.save(PREFIX + threadId, text || undefined);
  void cache.flush(PREFIX + threadId);
}
