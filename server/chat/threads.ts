// Reading threads and their history. Every query walks an index, so a long thread costs no more than a short one.
import type { HistoryQuery, Message, Thread } from '@faodoi/core/contract/chat';
import { sql } from 'kysely';
import type { Database } from '../db/connection';
import { Refusal } from '../http/Refusal';
import { MARK_COLUMNS, toMessage, toThread, type ThreadMessageRow } from './rows';

const THREAD_AND_MESSAGE = sql.raw(`thread.id as thread_key, ${MARK_COLUMNS.join(', ')}, message.*`);

/** Of these members, or of all. */
export async function listThreads(db: Database, memberIds?: string[]): Promise<Thread[]> {
  const { rows } = await sql<ThreadMessageRow>`
    select ${THREAD_AND_MESSAGE} from open_threads thread
    left join lateral (
      select * from message_details where thread_id = thread.id and seq = last_seq limit 1
    ) message on true
    where ${memberIds ? sql`member_id = any(${memberIds})` : sql`true`}
    order by message.created_at desc nulls last, thread.id
  `.execute(db);
  return rows.map(toThread);
}

/** Each thread as it stands, with its messages after the given number, all as of one instant. */
export async function threadsSince(
  db: Database,
  afterSeqs: Map<string, number>,
): Promise<ThreadMessageRow[]> {
  const { rows } = await sql<ThreadMessageRow>`
    select ${THREAD_AND_MESSAGE}
    from unnest(${[...afterSeqs.keys()]}::uuid[], ${[...afterSeqs.values()]}::integer[]) as wanted (id, after_seq)
    join threads thread using (id)
    left join lateral (
      select * from message_details where thread_id = thread.id and seq > after_seq order by seq
    ) message on true
    order by message.seq
  `.execute(db);
  return rows;
}

export async function memberOfThread(db: Database, threadId: string): Promise<string | undefined> {
  const thread = db.selectFrom('open_threads').select('member_id').where('id', '=', threadId);
  return (await thread.executeTakeFirst())?.member_id;
}

export async function readHistory(
  db: Database,
  threadId: string,
  { before, after, limit }: HistoryQuery,
): Promise<Message[]> {
  const messages = db.selectFrom('message_details').where('thread_id', '=', threadId);

  async function seqOf(cursor: number | string): Promise<number> {
    if (typeof cursor === 'number') return cursor;
    const newestFirst = messages.select('seq').where('id', '=', cursor).orderBy('seq', 'desc').limit(1);
    return (await newestFirst.executeTakeFirstOrThrow(() => new Refusal('not_found'))).seq;
  }

  let page = messages.selectAll().limit(limit);
  if (before !== undefined) page = page.where('seq', '<', await seqOf(before));
  if (after !== undefined) page = page.where('seq', '>', await seqOf(after));
  const rows = await page.orderBy('seq', after === undefined ? 'desc' : 'asc').execute();
  return rows.map(toMessage).sort((a, b) => a.seq - b.seq);
}
