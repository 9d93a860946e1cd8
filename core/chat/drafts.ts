// What is typed but not yet sent, a record for each thread, written as it changes.
import { z } from 'zod';
import { idsUnder, readRecord, type Cache } from './cache';
import type { Context } from './context';
import type { ChatEngine } from './types';

const PREFIX = 'draft.';

export async function restoreDrafts({ storage, store }: Context): Promise<void> {
  const saved: Record<string, string> = {};
  for (const threadId of await idsUnder(storage, PREFIX).catch(() => [])) {
    saved[threadId] = (await readRecord(storage, PREFIX + threadId, z.string())) ?? '';
  }
  store.set({ drafts: { ...saved, ...store.getState().drafts } });
}

export function createDrafts(
  { store }: Context,
  cache: Cache,
  send: ChatEngine['send'],
): Pick<ChatEngine, 'setDraft' | 'sendDraft'> {
  const draftOf = (threadId: string): string => store.getState().drafts[threadId] ?? '';
  const show = (threadId: string, text: string): void =>
    store.set({ drafts: { ...store.getState().drafts, [threadId]: text } });

  function setDraft(threadId: string, text: string): void {
    show(threadId, text);
    cache.save(PREFIX + threadId, text || undefined);
    void cache.flush(PREFIX + threadId);
  }

  return {
    setDraft,
    async sendDraft(threadId) {
      const text = draftOf(threadId);
      if (text === '') return null;
      // The box empties at once, so a second tap finds nothing. The record stays until the outbox has its own.
      show(threadId, '');
      const problem = await send(threadId, { text });
      setDraft(threadId, (problem ? text : '') + draftOf(threadId));
      return problem;
    },
  };
}
