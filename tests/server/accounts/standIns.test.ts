import type { FastifyInstance } from 'fastify';
import { DAY, MINUTE } from '@faodoi/core/time/units';
import { expect, onTestFinished, test } from 'vitest';
import { seedLogins } from '../../../dev/logins';
import { buildMemoryBackend } from '../../../dev/memory/backend';
import { CREWS, OPERATOR } from '../../../dev/testLogins';
import { newLocation, registration } from '../../support/accountData';
import { bearer } from '../../support/accounts';
import { accountServer } from './harness';

const { app, clock, logIn } = await accountServer();
const usersOfANewDatabase = await app.db.selectFrom('users').selectAll().execute();
const seeded = await seedLogins(app.db, clock.time);

/** A member's life from registration to deletion, with the ids, tokens and times left out. */
async function transcript(backend: FastifyInstance) {
  const answers: unknown[] = [];
  async function call(method: 'GET' | 'POST' | 'PATCH', url: string, token = '', payload?: object) {
    const { statusCode, body } = await backend.inject({ method, url, payload, headers: bearer(token) });
    const general = (key: string, value: unknown) =>
      /^(token|userId|\w+At)$/.test(key) ? value !== null : value;
    answers.push([statusCode, body && JSON.parse(body, general)]);
    return body && JSON.parse(body);
  }
  const details = registration({ username: 'omkoi' });
  const [recent, older] = [
    { id: 1, ageMs: 0 },
    { id: 2, ageMs: DAY },
  ].map(({ id, ageMs }) => newLocation({ id: `00000000-0000-4000-8000-00000000000${id}`, ageMs }));

  const { token, profile } = await call('POST', '/auth/register', '', details);
  await call('POST', '/auth/register', '', details);
  await call('POST', '/auth/login', '', { ...details, password: 'a wrong guess' });
  const control = (await call('POST', '/auth/login', '', OPERATOR)).token;
  for (const report of [recent, recent, older]) await call('POST', '/locations', token, report);
  await call('GET', `/locations?userId=${profile.userId}&before=${recent!.id}`, control);
  await call('PATCH', '/me', token, { locationConsent: false });
  await call('POST', '/locations', token, newLocation());
  await call('POST', '/me/deletion-request', token);
  await call('GET', '/me', token);
  await call('POST', '/auth/login', '', details);
  await call('POST', '/auth/logout', control);
  await call('GET', '/me', control);
  return answers;
}

test('the in-memory backend answers as the real server does', async () => {
  const memory = await buildMemoryBackend();
  onTestFinished(() => memory.close());
  expect(await transcript(memory)).toEqual(await transcript(app));
});

test('a database that dev has not seeded has no login', () => {
  expect(usersOfANewDatabase).toEqual([]);
});

test('seeding again adds nothing, and gives the positions their age back', async () => {
  clock.time += DAY;
  expect(await seedLogins(app.db, clock.time)).toEqual(seeded);
  const { userId, lastLocation } = (await logIn(CREWS[0])).json().profile;
  expect(clock.time - Date.parse(lastLocation.capturedAt)).toBe(4 * MINUTE);
  expect(
    await app.db.selectFrom('location_reports').select('id').where('user_id', '=', userId).execute(),
  ).toHaveLength(1);
});
