// Tells this process's sockets of each thread's messages once and in order, whichever process stored them.
import type { Database } from '../db/connection';
import type { Hub } from './hub';
import { toMarks, toMessage, type ThreadMessageRow } from './rows';

export interface Delivery {
  /** The number of the last message that sockets here were told of. */
  deliveredSeq(threadId: string): number;
  /** Skips a message that is out of turn: the notification of the one before it brings both. */
  deliver(rows: ThreadMessageRow[]): void;
  /** Counts all that is stored as told, for when every socket is about to catch up by itself. */
  skipToPresent(): Promise<void>;
}

export function createDelivery(db: Database, hub: Hub): Delivery {
  const delivered = new Map<string, number>();
  const deliveredSeq = (threadId: string): number => delivered.get(threadId) ?? 0;

  return {
    deliveredSeq,
    deliver(rows) {
      const latest = new Map<string, ThreadMessageRow>();
      for (const row of rows) {
        latest.set(row.thread_key, row);
        if (row.id === null || row.seq !== deliveredSeq(row.thread_key) + 1) continue;
        delivered.set(row.thread_key, row.seq);
        hub.tellThread(row.member_id, { type: 'message.new', ...toMessage(row) });
      }
      for (const [threadId, row] of latest) {
        if (row.last_seq !== deliveredSeq(threadId)) continue;
        hub.tellThread(row.member_id, { type: 'thread.unread', threadId, ...toMarks(row) });
      }
    },
    async skipToPresent() {
      const threads = await db.selectFrom('threads').select(['id', 'last_seq']).execute();
      for (const { id, last_seq } of threads) delivered.set(id, last_seq);
    },
  };
}
