// Signed-in users for tests, made straight in the database so that they use up no limit.
import type { NewLocation } from '@faodoi/core/contract/accounts';
import type { FastifyInstance } from 'fastify';
import { storeLocation } from '../../server/accounts/locations';
import { openSession } from '../../server/accounts/sessions';
import { createUser, type NewUser } from '../../server/accounts/users';
import { newLocation, registration } from './accountData';

type Server = Pick<FastifyInstance, 'db' | 'now'>;

export const bearer = (token: string) => ({ authorization: `Bearer ${token}` });

export async function createMember({ db, now }: Server, details: Partial<NewUser> = {}) {
  const user: NewUser = { ...registration(), role: 'member', ...details };
  const { id } = await createUser(db, user, now());
  const token = await openSession(db, id, now());
  return { ...user, userId: id, token, headers: bearer(token) };
}

export type TestUser = Awaited<ReturnType<typeof createMember>>;

export function createOperator(server: Server, details: Partial<NewUser> = {}) {
  const operator = { fullName: 'Control desk', unit: 'Central control', locationConsent: false };
  return createMember(server, { ...operator, role: 'control', ...details });
}

/** Gives the member a position, which is `ageMs` old. */
export function placeMember({ db, now }: Server, { userId }: TestUser, report: Partial<NewLocation> = {}) {
  return storeLocation(db, userId, newLocation(report), now());
}
