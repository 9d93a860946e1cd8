import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';
import { openSession, digest } from '../../../server/accounts/sessions';
import { connect } from '../../../server/db/connection';
import { createMember, type TestUser } from '../../support/accounts';
import { createServer } from '../../support/server';
import { callsTo, refusalOf, tinyWebApp } from './harness';

const ORIGIN = 'https://control.example';
const PATIENCE = { timeout: 30_000 };
const server = await createServer({ webDir: await tinyWebApp(), env: { ALLOWED_ORIGINS: ORIGIN } });
const { app } = server;
const { as, me } = callsTo(server);
app.get('/forgotten', async () => 'private');
app.get('/whoami', { config: { access: 'signedIn' } }, async ({ user }) => user);
const member = await createMember(app);
afterAll(() => server.close());

function watch({ userId }: TestUser, token: string) {
  const onEnded = vi.fn();
  app.watchSession({ id: userId, role: 'member', tokenHash: digest(token) }, onEnded);
  return onEnded;
}

/** Shuts the server out of its own test database for the duration. `inside` keeps a connection to it. */
async function duringOutage(work: (inside: typeof app.db) => Promise<void>) {
  const { name, env } = server.storage;
  const { db: outside } = await connect(env.DATABASE_URL.replace(name, 'postgres'), 1);
  const { db: inside } = await connect(env.DATABASE_URL, 1);
  const allow = (open: boolean) =>
    sql`alter database ${sql.id(name)} allow_connections ${sql.lit(open)}`.execute(outside);
  try {
    await inside.connection().execute(async (held) => {
      await allow(false);
      await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where datname = ${name} and application_name = 'faodoi' and pid <> pg_backend_pid()`.execute(held);
      await work(held);
    });
  } finally {
    await allow(true);
    await Promise.all([outside.destroy(), inside.destroy()]);
  }
}

test('a route that names no access is closed to everyone', async () => {
  expect(refusalOf(await app.inject('/forgotten'))).toEqual([403, 'forbidden']);
  expect(refusalOf(await as(member.token, 'GET', '/forgotten'))).toEqual([403, 'forbidden']);
});

test('a viewer still gets files, screens, 404s and preflights', async () => {
  expect((await app.inject('/index.html')).body).toBe('the app');
  expect((await app.inject({ url: '/profile', headers: { accept: 'text/html' } })).body).toBe('the app');
  expect(refusalOf(await app.inject({ method: 'POST', url: '/nowhere' }))).toEqual([404, 'not_found']);
  const headers = { origin: ORIGIN, 'access-control-request-method': 'PATCH' };
  expect((await app.inject({ method: 'OPTIONS', url: '/me', headers })).statusCode).toBe(204);
});

test('another origin can read a 401, or its app would take it for being offline', async () => {
  const { statusCode, headers } = await app.inject({ url: '/me', headers: { origin: ORIGIN } });
  expect([statusCode, headers['access-control-allow-origin']]).toEqual([401, ORIGIN]);
});

test('only a whole token in a Bearer header opens a route', async () => {
  const { token } = member;
  for (const authorization of [
    '',
    'Bearer',
    token,
    `Basic ${token}`,
    `Bearer ${token}x`,
    `Bearer ${digest(token)}`,
  ]) {
    expect(refusalOf(await app.inject({ url: '/me', headers: { authorization } }))).toEqual([
      401,
      'unauthenticated',
    ]);
  }
  expect((await app.inject(`/me?token=${token}`)).statusCode).toBe(401);
  const { statusCode, headers } = await app.inject({
    url: '/me',
    headers: { authorization: `bearer ${token}` },
  });
  expect([statusCode, headers['cache-control']]).toEqual([200, 'no-store']);
});

test('a logout is heard by that session’s watcher, and not by the user’s other device', async () => {
  const user = await createMember(app);
  const [leaving, staying] = [
    watch(user, user.token),
    watch(user, await openSession(app.db, user.userId, app.now())),
  ];
  await as(user.token, 'POST', '/auth/logout');
  await vi.waitFor(() => expect(leaving).toHaveBeenCalledOnce(), PATIENCE);
  expect(staying).not.toHaveBeenCalled();
});

test('a session that ended just before its socket opened is noticed', async () => {
  const user = await createMember(app);
  await app.db.deleteFrom('sessions').where('user_id', '=', user.userId).execute();
  const onEnded = watch(user, user.token);
  await vi.waitFor(() => expect(onEnded).toHaveBeenCalledOnce(), PATIENCE);
});

test('5,000 requests at once share a few queries, and each gets its own answer', async () => {
  const other = await createMember(app);
  const callers = Array.from({ length: 5000 }, (_, n) => [member, other, { token: `ended${n}` }][n % 3]!);
  const query = vi.spyOn(app.pool, 'query');
  const answers = await Promise.all(callers.map(({ token }) => as(token, 'GET', '/whoami')));
  expect(answers.map((answer) => answer.json().id)).toEqual(callers.map(({ userId }) => userId));
  expect(query.mock.calls.length).toBeLessThan(100);
  query.mockRestore();
});

test('a database outage is a 503 and ends no sign-in, and a session that ended unheard is caught after it', async () => {
  const gone = await createMember(app);
  const [kept, ended] = [watch(member, member.token), watch(gone, gone.token)];
  await duringOutage(async (inside) => {
    expect(refusalOf(await me(member.token))).toEqual([503, 'unavailable']);
    expect(refusalOf(await callsTo(server).logIn(member))).toEqual([503, 'unavailable']);
    await inside.deleteFrom('sessions').where('user_id', '=', gone.userId).execute();
  });
  await vi.waitFor(() => expect(ended).toHaveBeenCalledOnce(), PATIENCE);
  expect(kept).not.toHaveBeenCalled();
  expect((await me(member.token)).statusCode).toBe(200);
});
