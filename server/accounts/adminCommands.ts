// What only someone with the database's address may do. Each command returns the line to print.
import { accountInputs, type ProfileChange } from '@faodoi/core/contract/accountInputs';
import type { z } from 'zod';
import type { Database } from '../db/connection';
import { StartError } from '../StartError';
import { forgetGuesses } from './attempts';
import { hashPassword } from './passwords';
import type { UserRow } from './tables';
import { changeUser, createUser, findByUsername } from './users';

interface Invocation {
  db: Database;
  username: string;
  details: ProfileChange;
  askPassword(): Promise<string>;
}

const CONTROL_UNIT = 'ศูนย์สั่งการ';
const rules = accountInputs.en.register.shape;

function checked<Schema extends z.ZodType>(name: string, schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new StartError(`Check the ${name}. ${result.error.issues.map(({ message }) => message).join('. ')}.`);
}

async function existingUser({ db, username }: Invocation): Promise<UserRow> {
  const user = await findByUsername(db, checked('username', rules.username, username));
  if (!user) throw new StartError(`There is no account named ${username}.`);
  if (user.deletion_due_at) {
    throw new StartError(
      `${user.username} asked for deletion, which is due ${user.deletion_due_at.toISOString()}.`,
    );
  }
  return user;
}

async function createOperator({ db, askPassword, ...given }: Invocation): Promise<string> {
  const username = checked('username', rules.username, given.username);
  const {
    fullName = username,
    unit = CONTROL_UNIT,
    phone = '',
  } = checked('options', accountInputs.en.profileChange, given.details);
  if (await findByUsername(db, username)) throw new StartError(`The username ${username} is taken.`);
  const password = checked('password', rules.password, await askPassword());
  const operator = { username, password, fullName, unit, phone, locationConsent: false };
  await createUser(db, { ...operator, role: 'control' }, Date.now());
  return `Created the operator ${username}.`;
}

async function resetPassword(invocation: Invocation): Promise<string> {
  const { db, askPassword } = invocation;
  const { id, username, active } = await existingUser(invocation);
  const password = checked('password', rules.password, await askPassword());
  await changeUser(db, id, { password_hash: await hashPassword(password) }, Date.now());
  await forgetGuesses(db, username);
  return `${username} has a new password, and is ${active ? 'logged out everywhere' : 'still disabled'}.`;
}

async function disable(invocation: Invocation): Promise<string> {
  const { id, username } = await existingUser(invocation);
  await changeUser(invocation.db, id, { disabled_at: new Date() }, Date.now());
  return `${username} is disabled, and logged out everywhere.`;
}

async function enable(invocation: Invocation): Promise<string> {
  const { id, username } = await existingUser(invocation);
  await changeUser(invocation.db, id, { disabled_at: null }, Date.now());
  await forgetGuesses(invocation.db, username);
  return `${username} can log in.`;
}

export const adminCommands = new Map([
  ['create-operator', createOperator],
  ['reset-password', resetPassword],
  ['disable', disable],
  ['enable', enable],
]);
