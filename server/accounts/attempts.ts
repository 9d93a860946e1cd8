// Limits on guessing passwords and on registering, counted in PostgreSQL so that they hold across processes.
import { MINUTE } from '@faodoi/core/time/units';
import { normalizeIP } from '@fastify/rate-limit';
import { sql } from 'kysely';
import type { Database } from '../db/connection';
import { Refusal } from '../http/Refusal';
import { digest } from './sessions';

export const ATTEMPT_WINDOW_MS = 15 * MINUTE;
export const ATTEMPT_LIMITS = {
  /** Below the account's own limit, so that one address cannot lock its owner out. */
  accountFromAddress: 10,
  account: 20,
  /** Generous, because a carrier puts thousands of phones behind one address. */
  address: 600,
  registrations: 200,
};

const ANYWHERE = '*';

interface Counter {
  subject: string;
  address: string;
  limit: number;
}

/** Hashed, because people type their password into the username field. */
const subjectFor = (username: string): string => digest(username);

/** Counts one attempt on every counter, or on none if any of them is used up. */
function count(db: Database, counters: Counter[], now: number): Promise<void> {
  const lapsed = sql`attempts.expires_at <= ${new Date(now)}`;
  return db.transaction().execute(async (transaction) => {
    for (const { limit, ...key } of counters) {
      const counted = await transaction
        .insertInto('attempts')
        .values({ ...key, count: 1, expires_at: new Date(now + ATTEMPT_WINDOW_MS) })
        .onConflict((conflict) =>
          conflict.columns(['subject', 'address']).doUpdateSet({
            count: sql`case when ${lapsed} then 1 else attempts.count + 1 end`,
            expires_at: sql`case when ${lapsed} then excluded.expires_at else attempts.expires_at end`,
          }),
        )
        .returning('count')
        .executeTakeFirstOrThrow();
      if (counted.count > limit) throw new Refusal('too_many_attempts');
    }
  });
}

export function countRegistration(db: Database, ip: string, now: number): Promise<void> {
  const limit = ATTEMPT_LIMITS.registrations;
  return count(db, [{ subject: 'register', address: normalizeIP(ip), limit }], now);
}

/**
 * Counts a login as a wrong guess before its password is checked, so that guesses sent at once cannot outrun
 * the limit. The returned function takes it back.
 */
export async function countGuess(
  db: Database,
  username: string,
  ip: string,
  now: number,
): Promise<() => Promise<void>> {
  const account = subjectFor(username);
  const from = normalizeIP(ip);
  const counters = [
    { subject: account, address: from, limit: ATTEMPT_LIMITS.accountFromAddress },
    { subject: account, address: ANYWHERE, limit: ATTEMPT_LIMITS.account },
    { subject: 'login', address: from, limit: ATTEMPT_LIMITS.address },
  ];
  await count(db, counters, now);
  return async () => {
    for (const { subject, address } of counters) {
      await db
        .updateTable('attempts')
        .set({ count: sql`greatest(count - 1, 0)` })
        .where((row) => row.and({ subject, address }))
        .execute();
    }
  };
}

export async function forgetGuesses(db: Database, username: string): Promise<void> {
  await db.deleteFrom('attempts').where('subject', '=', subjectFor(username)).execute();
}
