// Making, reading and changing accounts, for the routes and the admin command alike.
import type { RegisterInput } from '@faodoi/core/contract/accountInputs';
import type { Profile, Role } from '@faodoi/core/contract/accounts';
import type { Updateable } from 'kysely';
import { publish } from '../db/bus';
import type { Database } from '../db/connection';
import { Refusal } from '../http/Refusal';
import { lastLocations } from './locations';
import { hashPassword } from './passwords';
import { endSessions } from './sessions';
import type { AccountTables, UserRow } from './tables';

export interface NewUser extends RegisterInput {
  role: Role;
}

export async function createUser(db: Database, details: NewUser, now: number): Promise<UserRow> {
  const passwordHash = await hashPassword(details.password);
  return db.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto('users')
      .values({
        username: details.username,
        password_hash: passwordHash,
        role: details.role,
        full_name: details.fullName,
        unit: details.unit,
        phone: details.phone,
        location_consent: details.locationConsent,
        created_at: new Date(now),
        updated_at: new Date(now),
      })
      .onConflict((conflict) => conflict.column('username').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal('username_taken'));
    await publish(transaction, 'team', user.id);
    return user;
  });
}

export function findByUsername(db: Database, username: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('username', '=', username).executeTakeFirst();
}

/** A new password, or a change that closes the account, also ends its sessions. */
export function changeUser(
  db: Database,
  userId: string,
  change: Updateable<AccountTables['users']>,
  now: number,
): Promise<UserRow> {
  return db.transaction().execute(async (transaction) => {
    const user = await transaction
      .updateTable('users')
      .set({ ...change, updated_at: new Date(now) })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (change.password_hash || !user.active) await endSessions(transaction, userId);
    await publish(transaction, 'team', userId);
    return user;
  });
}

export async function profileOf(db: Database, user: UserRow): Promise<Profile> {
  return {
    userId: user.id,
    username: user.username,
    role: user.role,
    fullName: user.full_name,
    unit: user.unit,
    phone: user.phone,
    locationConsent: user.location_consent,
    lastLocation: (await lastLocations(db, [user.id])).get(user.id) ?? null,
    deletionRequestedAt: user.deletion_requested_at?.toISOString() ?? null,
    deletionDueAt: user.deletion_due_at?.toISOString() ?? null,
    createdAt: user.created_at.toISOString(),
    updatedAt: user.updated_at.toISOString(),
  };
}
