import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, SECOND } from '@faodoi/core/time/units';
import { beforeEach, expect, test } from 'vitest';
import { newLocation } from '../../support/accountData';
import { createMember, createOperator, placeMember, type TestUser } from '../../support/accounts';
import { accountServer, refusalOf } from './harness';

const { app, clock, as, me } = await accountServer();
const operator = await createOperator(app);
let member: TestUser;
beforeEach(async () => {
  member = await createMember(app);
});

const iso = (offset: number) => new Date(clock.time + offset).toISOString();
const send = (report: object, from = member) => as(from.token, 'POST', '/locations', report);
const list = (query = '', of = member) => as(operator.token, 'GET', `/locations?userId=${of.userId}${query}`);
const stored = async (of = member) => (await list('', of)).json().locations;

test('a report is stored, and shows in the profile and to control', async () => {
  const report = newLocation({ reason: 'login', ageMs: 2 * SECOND });
  const expected = {
    id: report.id,
    userId: member.userId,
    lat: 18.19393,
    lon: 98.5877,
    accuracyM: 12,
    reason: 'login',
    capturedAt: iso(-2 * SECOND),
    receivedAt: iso(0),
  };
  expect((await send(report)).json()).toEqual(expected);
  expect((await me(member.token)).json().lastLocation).toEqual(expected);
  expect(await stored()).toEqual([expected]);
});

test('a report sent again, at once or later, is stored once and keeps its first time', async () => {
  const report = newLocation();
  const answers = await Promise.all([send(report), send(report), send(report)]);
  clock.time += HOUR;
  answers.push(await send(report));
  const all = await stored();
  expect(all).toMatchObject([{ capturedAt: iso(-HOUR) }]);
  expect(answers.map((answer) => answer.json())).toEqual(Array(4).fill(all[0]));
});

test('another member’s report id neither reveals nor replaces their position', async () => {
  const other = await createMember(app);
  const { id } = await placeMember(app, other, { lat: 19.5 });
  expect((await send(newLocation({ id, lat: 17 }))).json()).toMatchObject({ userId: member.userId, lat: 17 });
  expect(await stored(other)).toMatchObject([{ lat: 19.5 }]);
});

test('a report without consent is refused, until consent is given again', async () => {
  await as(member.token, 'PATCH', '/me', { locationConsent: false });
  expect(refusalOf(await send(newLocation()))).toEqual([403, 'consent_required']);
  expect(await stored()).toEqual([]);
  await as(member.token, 'PATCH', '/me', { locationConsent: true });
  expect((await send(newLocation())).statusCode).toBe(201);
});

test.each([7 * HOUR, -7 * HOUR])(
  'a four-minute-old fix keeps its age on a clock that is %i ms out',
  async (skew) => {
    const report = newLocation({ capturedAt: iso(skew - 4 * MINUTE), ageMs: 4 * MINUTE });
    expect((await send(report)).json().capturedAt).toBe(iso(-4 * MINUTE));
  },
);

test('without an age, a past time stands and a future one is refused', async () => {
  const at = (offset: number) => send(newLocation({ capturedAt: iso(offset), ageMs: undefined }));
  expect((await at(-HOUR)).json().capturedAt).toBe(iso(-HOUR));
  expect((await at(5 * SECOND)).json().capturedAt).toBe(iso(0));
  expect(refusalOf(await at(HOUR))).toEqual([400, 'clock_ahead']);
});

test('an older fix that arrives late does not become the last position', async () => {
  await send(newLocation({ lat: 19 }));
  clock.time += MINUTE;
  await send(newLocation({ lat: 17, ageMs: 3 * MINUTE }));
  expect((await me(member.token)).json().lastLocation.lat).toBe(19);
});

test('pages give every report once, newest first, with equal times and new arrivals', async () => {
  for (let n = 0; n < 11; n++) await placeMember(app, member, { ageMs: (1 + (n % 3)) * MINUTE });
  const all = await stored();
  const times = all.map(({ capturedAt }) => capturedAt);
  expect([times.length, times]).toEqual([11, times.toSorted().reverse()]);

  const paged = (await list('&limit=3')).json().locations;
  await placeMember(app, member);
  for (let page = 0; page < 4; page++)
    paged.push(...(await list(`&limit=3&before=${paged.at(-1).id}`)).json().locations);
  expect(paged).toEqual(all);
});

test('an unknown member or page is not an empty list', async () => {
  expect(refusalOf(await list('', { ...member, userId: randomUUID() }))).toEqual([404, 'not_found']);
  expect(refusalOf(await list(`&before=${randomUUID()}`))).toEqual([404, 'not_found']);
});
