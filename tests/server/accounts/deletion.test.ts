import { readdir } from 'node:fs/promises';
import { DAY } from '@faodoi/core/time/units';
import { expect, onTestFinished, test, vi } from 'vitest';
import { purgeAccounts } from '../../../server/accounts/purge';
import { digest } from '../../../server/accounts/sessions';
import { findByUsername } from '../../../server/accounts/users';
import { registration } from '../../support/accountData';
import { createMember, createOperator, placeMember, type TestUser } from '../../support/accounts';
import { connectClient, connectCrew, plainPhoto } from '../../support/chat';
import { createServer } from '../../support/server';
import { accountServer, callsTo, refusalOf } from './harness';

const { server, app, clock, as, me, logIn, register } = await accountServer();
const url = await server.listen();
const askForDeletion = ({ token }: TestUser) => as(token, 'POST', '/me/deletion-request');

/** A member with a position, a text, a photo and an answer, and the marks by which their data can be found. */
async function busyCrew(operator: TestUser) {
  const user = await createMember(app);
  await placeMember(app, user);
  const [crew, control] = [await connectCrew(url, user), await connectClient(url, operator)];
  const { photoId } = await crew.upload(await plainPhoto().toBuffer());
  await crew.send(crew.threadId, { text: 'Fire found', photoId });
  await control.send(crew.threadId, { text: 'Help is coming' });
  return {
    ...crew,
    photoId,
    marks: [user.userId, user.username, digest(user.username), crew.threadId, photoId],
  };
}

/** Every row of every table, and every photo file, that carries one of the marks. */
async function tracesOf(marks: string[]) {
  const { rows: tables } = await app.pool.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const traces = (await readdir(server.storage.env.PHOTO_DIR, { recursive: true })).map(
    (name) => `files ${name}`,
  );
  for (const { tablename } of tables) {
    const { rows } = await app.pool.query(`select * from "${tablename}"`);
    traces.push(...rows.map((row) => `${tablename} ${JSON.stringify(row)}`));
  }
  return traces.filter((trace) => marks.some((mark) => trace.includes(mark))).sort();
}

test('a deletion request stores its due date, ends all access and hides the member at once', async () => {
  const operator = await createOperator(app);
  const crew = await busyCrew(operator);
  const otherDevice = (await logIn(crew.user)).json().token;
  expect((await askForDeletion(crew.user)).json()).toMatchObject({
    deletionRequestedAt: new Date(clock.time).toISOString(),
    deletionDueAt: new Date(clock.time + 7 * DAY).toISOString(),
  });

  await crew.closed;
  for (const token of [crew.user.token, otherDevice]) expect((await me(token)).statusCode).toBe(401);
  expect(refusalOf(await logIn(crew.user))).toEqual([403, 'deletion_pending']);
  for (const list of ['/team', '/threads']) {
    const { statusCode, body } = await as(operator.token, 'GET', list);
    expect([statusCode, body.includes(crew.user.userId)], list).toEqual([200, false]);
  }
  for (const path of [
    `/locations?userId=${crew.user.userId}`,
    `/threads/${crew.threadId}/messages`,
    `/photos/${crew.photoId}`,
  ]) {
    expect((await as(operator.token, 'GET', path)).json().code, path).toMatch(/not_found|thread_closed/);
  }
});

test('the purge waits seven days, then leaves no trace of the member and touches nobody else', async () => {
  const operator = await createOperator(app);
  const [leaving, staying] = [await busyCrew(operator), await busyCrew(operator)];
  await askForDeletion(leaving.user);
  const others = await tracesOf(staying.marks);

  clock.time += 7 * DAY - 1;
  await logIn({ ...leaving.user, password: 'a wrong guess' });
  await purgeAccounts(app);
  const places = new Set((await tracesOf(leaving.marks)).map((trace) => trace.split(' ')[0]));
  expect([...places]).toEqual([
    'attempts',
    'files',
    'location_reports',
    'messages',
    'photos',
    'threads',
    'users',
  ]);

  clock.time += 1;
  await purgeAccounts(app);
  expect(await tracesOf(leaving.marks)).toEqual([]);
  expect(await tracesOf(staying.marks)).toEqual(others);
  expect((await register(registration({ username: leaving.user.username }))).statusCode).toBe(201);
});

test('a purged operator’s messages stay as blanks, so the thread has no gap', async () => {
  const operator = await createOperator(app);
  const crew = await busyCrew(operator);
  await crew.say('Fire is out');
  await askForDeletion(operator);
  clock.time += 7 * DAY;
  await purgeAccounts(app);
  expect(await tracesOf([operator.userId])).toEqual([]);
  const history = await crew.wholeHistory(crew.threadId);
  expect(history.map(({ seq, text }) => [seq, text])).toEqual([
    [1, 'Fire found'],
    [2, null],
    [3, 'Fire is out'],
  ]);
});

test('the purge also clears lapsed sessions and the addresses of old guesses', async () => {
  const idle = await createMember(app);
  await logIn({ ...idle, password: 'a wrong guess' });
  clock.time += 90 * DAY;
  const fresh = await createMember(app);
  await purgeAccounts(app);
  expect(await tracesOf(['attempts ', digest(idle.token)])).toEqual([]);
  expect((await me(fresh.token)).statusCode).toBe(200);
});

test('a server purges what is due by itself when it starts', async () => {
  const own = await createServer({ now: () => clock.time });
  onTestFinished(() => own.close());
  const { token, username } = await createMember(own.app);
  await callsTo(own).as(token, 'POST', '/me/deletion-request');
  clock.time += 7 * DAY;
  await own.listen();
  await vi.waitFor(async () => expect(await findByUsername(own.app.db, username)).toBeUndefined(), {
    timeout: 60_000,
  });
});
