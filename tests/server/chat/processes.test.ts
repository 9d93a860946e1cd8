// Two servers on one database, and what happens when the database is slow, fails or drops them.
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { endSessions, openSession } from '../../../server/accounts/sessions';
import { changeUser } from '../../../server/accounts/users';
import { createMember, createOperator, placeMember } from '../../support/accounts';
import { connectClient, connectCrew, countTo } from '../../support/chat';
import { createServer, type TestServer } from '../../support/server';

let first: TestServer, second: TestServer;
let here: string, there: string;
const PATIENT = { timeout: 30_000 };

beforeAll(async () => {
  first = await createServer();
  second = await createServer({ storage: first.storage });
  [here, there] = [await first.listen(), await second.listen()];
});
afterAll(async () => {
  await second.close();
  await first.close();
});

const newCrew = async (url: string) => connectCrew(url, await createMember(first.app));
const newDesk = async (url: string, fullName = 'Control desk') =>
  connectClient(url, await createOperator(first.app, { fullName }));

/** Holds the thread's lock during `work`, which can wait until a write is stuck behind it. */
function whileLocked(threadId: string, work: (stuck: () => Promise<number>) => Promise<unknown>) {
  const waiters = sql<{ pid: number }>`
    select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query like '%append_messages%'`;
  const waiter = async () => (await waiters.execute(second.app.db)).rows[0]?.pid;
  return second.app.db.transaction().execute(async (holder) => {
    await holder.selectFrom('threads').where('id', '=', threadId).forUpdate().execute();
    await work(async () => (await expect.poll(waiter, PATIENT).toBeDefined(), (await waiter())!));
  });
}

test('writers racing on both servers make one gapless sequence, which every socket hears once and in order', async () => {
  const phone = await newCrew(here);
  const [tablet, desk, otherDesk] = [
    await connectCrew(there, phone.user),
    await newDesk(here),
    await newDesk(there),
  ];
  const clients = [phone, tablet, desk, otherDesk];
  await Promise.all(
    clients.map(async (client) => {
      for (const n of countTo(40))
        await client.send(phone.threadId, { clientId: String(n), text: String(n) });
    }),
  );

  const history = await desk.wholeHistory(phone.threadId);
  expect(history.map(({ seq }) => seq)).toEqual(countTo(120));
  expect(history.filter(({ senderRole }) => senderRole === 'member').map(({ text }) => Number(text))).toEqual(
    countTo(40),
  );
  for (const client of clients) {
    await client.heard({ type: 'thread.unread', lastSeq: 120, unreadForMember: 80, unreadForControl: 40 });
    expect(client.all({ type: 'message.new' }).map(({ id }) => id)).toEqual(history.map(({ id }) => id));
  }
});

test('the longest message crosses servers, and one operator’s reading and answer reach the other', async () => {
  const [crew, day, night] = [
    await newCrew(here),
    await newDesk(here, 'Day desk'),
    await newDesk(there, 'Night desk'),
  ];
  const { threadId } = crew;
  await crew.say('🔥'.repeat(2000));
  await night.heard({ type: 'message.new', text: '🔥'.repeat(2000) });
  night.emit({ type: 'message.read', threadId, upTo: 1 });
  await day.heard({ threadId, controlReadSeq: 1, unreadForControl: 0 });
  await night.send(threadId, { text: 'coming' });
  expect(await crew.heard({ text: 'coming' })).toMatchObject({ senderName: 'Night desk' });
  expect(await day.heard({ threadId, lastSeq: 2 })).toMatchObject({ waitingSince: null });
});

test('operators, and no member, hear of a crew that joins, moves, is renamed and is disabled', async () => {
  const [bystander, desk] = [await newCrew(there), await newDesk(there)];
  const member = await createMember(first.app);
  const latest = () => desk.all({ type: 'team.member', userId: member.userId }).at(-1)?.member;
  await expect.poll(latest, PATIENT).toMatchObject({ lastLocation: null, thread: { lastSeq: 0 } });
  await placeMember(first.app, member, { lat: 19.1 });
  await changeUser(first.app.db, member.userId, { unit: 'Pai' }, Date.now());
  await expect.poll(latest, PATIENT).toMatchObject({ unit: 'Pai', lastLocation: { lat: 19.1 } });
  await changeUser(first.app.db, member.userId, { disabled_at: new Date() }, Date.now());
  await expect.poll(latest, PATIENT).toBeNull();
  await bystander.roundTrip();
  expect(bystander.events).toEqual([{ type: 'pong' }]);
});

test('a revoked token’s sockets close on every server, and the user’s other sign-in stays', async () => {
  const phone = await newCrew(here);
  const sameToken = await connectClient(there, phone.user);
  const tablet = await connectCrew(there, {
    token: await openSession(first.app.db, phone.user.userId, Date.now()),
  });
  await phone.request('/auth/logout', { method: 'POST' });
  expect([await phone.closed, await sameToken.closed]).toEqual([4401, 4401]);
  expect(await tablet.say('still here')).toMatchObject({ status: 'sent' });
  await endSessions(first.app.db, phone.user.userId);
  expect(await tablet.closed).toBe(4401);
});

test('there is no ack before the commit, and a write whose connection drops is made again', async () => {
  const crew = await newCrew(here);
  await whileLocked(crew.threadId, async (stuck) => {
    void crew.say('1');
    const pid = await stuck();
    void crew.say('2');
    await crew.roundTrip();
    expect(crew.events).toEqual([{ type: 'pong' }]);
    await sql`select pg_terminate_backend(${pid}, 10000)`.execute(second.app.db);
  });
  await crew.heard({ type: 'message.ack' }, 2);
  expect(await crew.history(crew.threadId)).toMatchObject([
    { seq: 1, text: '1' },
    { seq: 2, text: '2' },
  ]);
});

test('when a write keeps failing, the socket closes and nothing sent after it is stored', async () => {
  const crew = await newCrew(here);
  await sql`alter table messages add constraint broken check (text <> 'doomed') not valid`.execute(
    first.app.db,
  );
  await whileLocked(crew.threadId, async (stuck) => {
    crew.emit({ type: 'message.send', clientId: '1', threadId: crew.threadId, text: 'doomed' });
    await stuck();
    crew.emit({ type: 'message.send', clientId: '2', threadId: crew.threadId, text: 'fire is out' });
    await crew.roundTrip();
  });
  expect(await crew.closed).toBe(1013);
  await sql`alter table messages drop constraint broken`.execute(first.app.db);
  expect(await (await connectCrew(here, crew.user)).say('doomed')).toMatchObject({ seq: 1 });
  expect(first.logs.join()).not.toMatch(new RegExp(`doomed|${crew.user.token}`));
});

test('a server that is stopping acks what it had taken before it closes its sockets', async () => {
  const stopping = await createServer({ storage: first.storage });
  const crew = await newCrew(await stopping.listen());
  let stopped: Promise<void> | undefined;
  await whileLocked(crew.threadId, async (stuck) => {
    void crew.say('last word');
    await stuck();
    stopped = stopping.close();
    await expect.poll(async () => (await crew.request('/ping')).status, PATIENT).toBe(503);
  });
  expect(await crew.closed).toBe(1012);
  expect(crew.all({ type: 'message.ack' })).toMatchObject([{ status: 'sent', text: 'last word' }]);
  await stopped;
});

test('a server that lost its listener sends its clients to catch up, and then delivers again', async () => {
  const [crew, desk] = [await newCrew(here), await newDesk(there)];
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'faodoi' and pid <> pg_backend_pid()`.execute(
    first.app.db,
  );
  expect([await crew.closed, await desk.closed]).toEqual([1012, 1012]);

  const [crewAgain, deskAgain] = [await connectCrew(here, crew.user), await newDesk(there)];
  await crewAgain.say('back');
  expect(await deskAgain.heard({ type: 'message.new' })).toMatchObject({ text: 'back' });
});
