// Sign-in sessions. Only a token's hash is stored, so a copy of the database opens no account.
import { createHash, randomBytes } from 'node:crypto';
import type { Role } from '@faodoi/core/contract/accounts';
import { DAY, HOUR, SECOND } from '@faodoi/core/time/units';
import type { Pool } from 'pg';
import { publish } from '../db/bus';
import type { Database } from '../db/connection';

export const SESSION_IDLE_LIMIT_MS = 90 * DAY;
/** A use is written down at most this often, so that nearly every request only reads. */
const USE_PRECISION_MS = HOUR;

export interface SignedInUser {
  id: string;
  role: Role;
  tokenHash: string;
}

export function digest(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

/** Returns the new token. */
export async function openSession(db: Database, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: digest(token), user_id: userId, last_used_at: new Date(now) })
    .execute();
  return token;
}

const RENEW_SESSIONS = {
  name: 'renew-sessions',
  // Every signed-in request waits on this, so a connection that has gone silent must be given up.
  query_timeout: 5 * SECOND,
  text: `
  with live as (
    select users.id, users.role, token_hash, last_used_at
    from sessions join users on users.id = user_id
    where token_hash = any($1) and last_used_at > $2 and users.active
  ), renewed as (
    update sessions set last_used_at = $4 where token_hash = any(array(
      select token_hash from sessions
      where token_hash = any(array(select token_hash from live where last_used_at < $3))
      for update skip locked
    ))
  )
  select id, role, token_hash as "tokenHash" from live`,
};

/** Returns those of the sessions that still stand, and counts them as used. One prepared statement for any number. */
export async function renewSessions(pool: Pool, tokenHashes: string[], now: number): Promise<SignedInUser[]> {
  const times = [now - SESSION_IDLE_LIMIT_MS, now - USE_PRECISION_MS, now].map((time) => new Date(time));
  const { rows } = await pool.query<SignedInUser>({
    ...RENEW_SESSIONS,
    values: [tokenHashes, ...times],
  });
  return rows;
}

/** Ends one of a user's sessions, or all of them, and has every process close their sockets. */
export async function endSessions(transaction: Database, userId: string, tokenHash?: string): Promise<void> {
  const all = transaction.deleteFrom('sessions').where('user_id', '=', userId);
  await (tokenHash ? all.where('token_hash', '=', tokenHash) : all).execute();
  await publish(transaction, 'sessions', userId);
}
