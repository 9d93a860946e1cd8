// Crews and messages by the thousand, written straight into the database.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { digest } from '../../server/accounts/sessions';
import type { Database } from '../../server/db/connection';

export const REPORT = 'พบไฟลามขึ้นสันเขา พิกัด 47Q 456400 E 2011690 N กำลังทำแนวกันไฟ';

/** Signed-in members, each with a position. They have no password. */
export async function createCrews(db: Database, count: number) {
  const crews = Array.from({ length: count }, () => ({ userId: randomUUID(), token: randomUUID() }));
  const ids = crews.map(({ userId }) => userId);
  await sql`
    insert into users (id, username, password_hash, role, full_name, unit, phone, location_consent, created_at, updated_at)
    select id, id, '', 'member', 'ชุดปฏิบัติการ ' || n, 'สถานีควบคุมไฟป่า ' || n % 90, '0' || 800000000 + n, true, now(), now()
    from unnest(${ids}::uuid[]) with ordinality as crew (id, n)`.execute(db);
  await sql`
    insert into sessions (user_id, token_hash, last_used_at)
    select *, now() from unnest(${ids}::uuid[], ${crews.map(({ token }) => digest(token))}::text[])`.execute(
    db,
  );
  await sql`
    insert into location_reports (user_id, id, lat, lon, accuracy_m, reason, captured_at, received_at)
    select id, gen_random_uuid(), 17 + 3 * random(), 98 + 3 * random(), 12, 'login', now(), now()
    from unnest(${ids}::uuid[]) as id`.execute(db);
  const threads = await db.selectFrom('threads').select(['id', 'member_id']).execute();
  const threadIds = new Map(threads.map(({ id, member_id }) => [member_id, id]));
  return crews.map((crew) => ({ ...crew, role: 'member' as const, threadId: threadIds.get(crew.userId)! }));
}

export type BulkCrew = Awaited<ReturnType<typeof createCrews>>[number];

/** Adds this many of the member's own messages to each of their threads. */
export async function fillThreads(db: Database, memberIds: string[], count: number) {
  await sql`
    with grown as (
      update threads set last_seq = last_seq + ${count}, unread_for_control = unread_for_control + ${count}
      where member_id = any(${memberIds}) returning *
    )
    insert into messages (thread_id, seq, id, client_id, sender_id, sender_role, text, needs_answer, written_at, created_at)
    select id, last_seq - ${count} + n, gen_random_uuid(), gen_random_uuid(), member_id, 'member', ${REPORT}, true, now(), now()
    from generate_series(1, ${count}) as n, grown order by n`.execute(db);
  await sql`analyze threads, messages, users, sessions, location_reports`.execute(db);
}
