// The unsent messages in memory, kept equal to the records on the device, which another tab may also change.
import { SECOND } from '../time/units';
import { createTurns, type Context, type Timer } from './context';
import { loadRecord, removeRecord, savedClientIds, saveRecord, type OutboxRecord } from './outboxRecords';
import type { Unsent } from './types';

export const ACK_PATIENCE_MS = 30 * SECOND;

export interface Entry {
  record: OutboxRecord;
  shown: Unsent;
  /** It has been written to the socket that is open now. */
  onSocket: boolean;
  /** It has had its one pause before being resent by itself. */
  hasPaused: boolean;
  patience: Timer;
}

export interface Queue {
  /** Oldest first, without those that were refused. */
  waiting(): Entry[];
  find(clientId: string): Entry | undefined;
  show(entry: Entry, change: Partial<Unsent>): void;
  /** Shows it as sending, and as failed once the time is up. */
  startClock(entry: Entry, ms?: number): void;
  /** Takes in what other tabs have added, and drops what they have sent or discarded. */
  reread(): Promise<void>;
  /** Rejects if the record could not be saved. */
  add(record: Omit<OutboxRecord, 'order'>): Promise<void>;
  amend(entry: Entry, change: Partial<Pick<OutboxRecord, 'photoId' | 'refusal'>>): void;
  /** Takes it off the screen now, and off the device after `ready`. False if its record is still there. */
  remove(entry: Entry, ready?: Promise<void>): Promise<boolean>;
}

export function createQueue(context: Context, onFailed: (entry: Entry) => void): Queue {
  const { storage, store } = context;
  const inTurn = createTurns(context);
  const leaving = new Set<string>();
  let entries: Entry[] = [];

  const publish = (): void => store.set({ outbox: entries.map(({ shown }) => shown) });

  function show(entry: Entry, change: Partial<Unsent>): void {
    const keys = Object.keys(change) as (keyof Unsent)[];
    if (keys.every((key) => entry.shown[key] === change[key])) return;
    entry.shown = { ...entry.shown, ...change };
    publish();
  }

  function startClock(entry: Entry, ms = ACK_PATIENCE_MS): void {
    show(entry, { status: 'sending', resendAt: null });
    entry.patience.set(ms, () => {
      show(entry, { status: 'failed' });
      onFailed(entry);
    });
  }

  function enter(record: OutboxRecord, patienceMs: number): void {
    const { order, photoId, ...facts } = record;
    const shown: Unsent = { ...facts, status: 'failed', progress: photoId ? 1 : 0, resendAt: null };
    const entry = { record, shown, onSocket: false, hasPaused: false, patience: context.newTimer() };
    entries = entries.concat(entry).sort((a, b) => a.record.order - b.record.order);
    if (patienceMs > 0 && !record.refusal) startClock(entry, patienceMs);
  }

  function drop(entry: Entry): void {
    entry.patience.clear();
    entries = entries.filter((other) => other !== entry);
  }

  async function reread(): Promise<void> {
    const saved = await savedClientIds(storage).catch(() => undefined);
    if (!saved) return;
    const [onDevice, known] = [new Set(saved), new Set(entries.map(({ record }) => record.clientId))];
    const strangers = saved.filter((clientId) => !known.has(clientId) && !leaving.has(clientId));
    const found = await Promise.all(strangers.map((clientId) => loadRecord(storage, clientId)));
    const gone = entries.filter(({ record }) => !onDevice.has(record.clientId));
    if (found.length + gone.length === 0) return;
    store.together(() => {
      gone.forEach(drop);
      for (const record of found) {
        if (record) enter(record, ACK_PATIENCE_MS - Math.abs(context.now() - record.writtenAt));
      }
      publish();
    });
  }

  async function removeFromDevice(
    { clientId, photo }: OutboxRecord,
    ready?: Promise<void>,
  ): Promise<boolean> {
    try {
      await ready;
      await inTurn(() => removeRecord(storage, clientId));
    } catch {
      return false;
    } finally {
      leaving.delete(clientId);
    }
    if (photo) await context.photos.remove(clientId).catch(() => {});
    return true;
  }

  return {
    waiting: () => entries.filter(({ record }) => !record.refusal),
    find: (clientId) => entries.find(({ record }) => record.clientId === clientId),
    show,
    startClock,
    reread: () => inTurn(reread),
    add: (unordered) =>
      inTurn(async () => {
        await reread();
        const order = Math.max(unordered.writtenAt, (entries.at(-1)?.record.order ?? 0) + 1);
        const record = { ...unordered, order };
        await saveRecord(storage, record);
        enter(record, ACK_PATIENCE_MS);
      }),
    amend(entry, change) {
      entry.record = { ...entry.record, ...change };
      if (change.refusal) {
        entry.patience.clear();
        show(entry, { status: 'failed', refusal: change.refusal, resendAt: null });
      }
      // Left unsaved, the change costs only a repeat of the upload or of the refusal.
      inTurn(async () => {
        await reread();
        if (entries.includes(entry)) await saveRecord(storage, entry.record);
      }).catch(() => {});
    },
    remove(entry, ready) {
      leaving.add(entry.record.clientId);
      drop(entry);
      publish();
      return context.track(removeFromDevice(entry.record, ready));
    },
  };
}
