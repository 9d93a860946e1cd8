import type { LoginInput } from '@faodoi/core/contract/accountInputs';
import type { SignIn } from '@faodoi/core/contract/accounts';
import type { Database } from '../db/connection';
import { Refusal } from '../http/Refusal';
import { countGuess } from './attempts';
import { checkPassword } from './passwords';
import { openSession } from './sessions';
import type { UserRow } from './tables';
import { findByUsername, profileOf } from './users';

/** Opens a session for a user whose password has just been checked or set. */
export function admit(db: Database, checked: UserRow, now: number): Promise<SignIn> {
  return db.transaction().execute(async (transaction) => {
    // The row is held, so a reset or a disabling during the check either stops this session or ends it.
    const user = await transaction
      .selectFrom('users')
      .selectAll()
      .where('id', '=', checked.id)
      .where('password_hash', '=', checked.password_hash)
      .forShare()
      .executeTakeFirstOrThrow(() => new Refusal('wrong_credentials'));
    if (!user.active) throw new Refusal(user.deletion_requested_at ? 'deletion_pending' : 'account_disabled');
    return {
      token: await openSession(transaction, user.id, now),
      profile: await profileOf(transaction, user),
    };
  });
}

/** Tells nothing about an account, not even that it exists, to anyone who lacks its password. */
export async function logIn(
  db: Database,
  { username, password }: LoginInput,
  ip: string,
  now: number,
): Promise<SignIn> {
  const takeBackGuess = await countGuess(db, username, ip, now);
  const user = await findByUsername(db, username);
  const matches = await checkPassword(user?.password_hash, password);
  if (!user || !matches) throw new Refusal('wrong_credentials');
  await takeBackGuess();
  return admit(db, user, now);
}
