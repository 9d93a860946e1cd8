// Calls the chat's two database functions, each as one prepared statement for a whole batch.
import { randomUUID } from 'node:crypto';
import type { ErrorCode } from '@faodoi/core/contract/errors';
import { SECOND } from '@faodoi/core/time/units';
import type { Pool } from 'pg';
import type { SignedInUser } from '../accounts/sessions';
import { MARK_COLUMNS, type ThreadMessageRow } from './rows';
import type { ReadRequest, SendRequest } from './store';
import type { MessageRow } from './tables';

/** A half-open connection raises no error, and everything behind it would wait. */
const PATIENCE_MS = 10 * SECOND;

const APPEND_MESSAGES = {
  name: 'append-messages',
  query_timeout: PATIENCE_MS,
  text: `
    select refusal, (message).*, (thread).id as thread_key, ${MARK_COLUMNS.map((column) => `(thread).${column}`).join(', ')}
    from append_messages($1, $2, $3)`,
};

const MARK_READ = {
  name: 'mark-read',
  query_timeout: PATIENCE_MS,
  text: `
    select mark_read(thread_id, reader_id, reader_role, up_to, up_to_id, $2) as refusal
    from json_to_recordset($1) as (thread_id uuid, reader_id uuid, reader_role text, up_to integer, up_to_id uuid)`,
};

type ByUser<Request> = Omit<Request, 'peer'> & { peer: { user: Pick<SignedInUser, 'id' | 'role'> } };

/** New, a repeat, or refused. Only a new message comes with its thread. */
type Appended =
  | (ThreadMessageRow & MessageRow & { refusal: null })
  | (MessageRow & { refusal: null; thread_key: null })
  | { refusal: ErrorCode; thread_key: null };

export async function appendMessages(
  pool: Pool,
  batch: ByUser<SendRequest>[],
  now: number,
): Promise<Appended[]> {
  const items = batch.map((request) => ({
    id: randomUUID(),
    thread_id: request.threadId,
    client_id: request.clientId,
    sender_id: request.peer.user.id,
    sender_role: request.peer.user.role,
    text: request.text,
    photo_id: request.photoId,
    written_at: new Date(now - request.ageMs),
    needs_answer: request.needsAnswer,
  }));
  const threadIds = [...new Set(batch.map(({ threadId }) => threadId))];
  const values = [threadIds, JSON.stringify(items), new Date(now)];
  return (await pool.query<Appended>({ ...APPEND_MESSAGES, values })).rows;
}

/** Returns those that were refused. */
export async function markRead<Request extends ByUser<ReadRequest>>(
  pool: Pool,
  requests: Request[],
  now: number,
): Promise<(Request & { refusal: ErrorCode })[]> {
  // Threads are locked in the order of their ids, as append_messages locks them.
  const batch = requests.toSorted(
    (a, b) => Number(a.threadId > b.threadId) - Number(a.threadId < b.threadId),
  );
  const items = batch.map(({ peer, threadId, upTo }) => ({
    thread_id: threadId,
    reader_id: peer.user.id,
    reader_role: peer.user.role,
    [typeof upTo === 'number' ? 'up_to' : 'up_to_id']: upTo,
  }));
  const values = [JSON.stringify(items), new Date(now)];
  const { rows } = await pool.query<{ refusal: ErrorCode | null }>({ ...MARK_READ, values });
  return rows.flatMap(({ refusal }, index) => (refusal ? [{ ...batch[index]!, refusal }] : []));
}
