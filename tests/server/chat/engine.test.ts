// The real engine, API client and server together.
import { createChatEngine } from '@faodoi/core/chat/engine';
import type { ChatPorts } from '@faodoi/core/chat/ports';
import { createApi } from '@faodoi/core/api/client';
import type { ChatState } from '@faodoi/core/chat/types';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { chatPorts, createMemoryDisk, openChatSocket } from '../../../dev/chatDevice';
import { seedConversations } from '../../../dev/conversations';
import { seedLogins } from '../../../dev/logins';
import { startOperator } from '../../../dev/operator';
import { endSessions, openSession } from '../../../server/accounts/sessions';
import { listThreads, readHistory } from '../../../server/chat/threads';
import { createMember, createOperator } from '../../support/accounts';
import { connectClient, connectCrew, countTo, httpAs, plainPhoto, untilState } from '../../support/chat';
import { fillThreads } from '../../support/chatData';
import { createServer, type TestServer } from '../../support/server';

let server: TestServer;
let url: string;

beforeAll(async () => {
  server = await createServer();
  url = await server.listen();
});
afterAll(() => server.close());

function start(ports: ChatPorts) {
  const engine = createChatEngine(ports);
  onTestFinished(engine.stop);
  engine.start();
  return engine;
}

test('a text and a photo written after a 401 are kept, and arrive at the next sign-in without a tap', async () => {
  const [member, disk] = [await createMember(server.app), createMemoryDisk()];
  const api = createApi(url);
  const expired = new Promise<void>((onExpired) => api.setCredentials({ token: member.token, onExpired }));
  const before = start({ ...chatPorts(url, member, disk), api });
  const [threadId = ''] = Object.keys((await untilState(before, ({ current }) => current)).threads);
  await endSessions(server.app.db, member.userId);
  await expired;

  const jpeg = await plainPhoto().toBuffer();
  await before.send(threadId, {
    photo: { uri: `data:,${jpeg.toString('base64')}`, width: 64, height: 48, bytes: jpeg.length },
  });
  await before.send(threadId, { text: 'พบไฟ' });
  await before.stop();

  const token = await openSession(server.app.db, member.userId, Date.now());
  const after = start(chatPorts(url, { ...member, token }, disk));
  const { conversations } = await untilState(
    after,
    ({ restored, outbox }) => restored && outbox.length === 0,
  );
  expect(conversations[threadId]!.messages).toMatchObject([{ text: 'พบไฟ' }, { text: null, photoWidth: 64 }]);
  expect(conversations[threadId]!.messages).toEqual(await httpAs(url, { token }).history(threadId));
});

test('opening a thread of 10,000 messages reads no more rows than opening one of 30', async () => {
  const { db } = server.app;
  async function rowsRead(length: number) {
    const { userId } = await createMember(server.app);
    await fillThreads(db, [userId], length);
    return db.transaction().execute(async (reader) => {
      const counter = sql<{
        count: string;
      }>`select seq_tup_read + idx_tup_fetch as count from pg_stat_xact_user_tables where relname = 'messages'`;
      const count = async () => Number((await counter.execute(reader)).rows[0]!.count);
      const earlier = await count();
      const [thread] = await listThreads(reader, [userId]);
      expect((await readHistory(reader, thread!.id, { limit: 30 })).at(-1)).toMatchObject({ seq: length });
      return (await count()) - earlier;
    });
  }
  expect([await rowsRead(10_000), await rowsRead(30)]).toEqual([31, 31]);
});

test.each(['running', 'closed'].flatMap((app) => [1, 2, 3].map((count) => [app, count] as const)))(
  'after a restore from a backup, a %s app shows and announces %i new messages under reused numbers',
  async (app, count) => {
    const crew = await connectCrew(url, await createMember(server.app));
    const desk = await connectClient(url, await createOperator(server.app));
    const { threadId } = crew;
    for (const text of ['kept', 'lost', 'lost too']) await desk.send(threadId, { text });

    let token = crew.user.token;
    let socket = crew.socket;
    const ports = { ...chatPorts(url, crew.user), openSocket: () => (socket = openChatSocket(url, token)) };
    let engine = start(ports);
    const isCaughtUp = ({ current, conversations }: ChatState) =>
      current && !conversations[threadId]!.loading;
    await untilState(engine, isCaughtUp);
    token = 'unreachable';
    socket.terminate();
    await (app === 'closed' ? engine.stop() : untilState(engine, ({ current }) => !current));

    const { db } = server.app;
    await db.deleteFrom('messages').where('thread_id', '=', threadId).where('seq', '>', 1).execute();
    await db
      .updateTable('threads')
      .set({ last_seq: 1, unread_for_member: 1 })
      .where('id', '=', threadId)
      .execute();
    const texts = countTo(count).map((n) => `new ${n}`);
    for (const text of texts) await desk.send(threadId, { text });

    token = crew.user.token;
    if (app === 'closed') engine = start(ports);
    const announced = new Promise((resolve) => engine.onIncoming(({ text }) => resolve(text)));
    engine.wake();
    const { conversations } = await untilState(engine, isCaughtUp);
    expect(conversations[threadId]!.messages.map(({ text }) => text)).toEqual(['kept', ...texts]);
    expect(await announced).toBe(texts.at(-1));
    engine.setViewing(threadId);
    await expect
      .poll(crew.threads, { timeout: 30_000 })
      .toMatchObject([{ memberReadSeq: count + 1, unreadForMember: 0 }]);
  },
);

test('dev’s conversations are seeded once, with a crew waiting, an order unseen and a photo', async () => {
  const logins = await seedLogins(server.app.db, Date.now());
  await seedConversations(server.app, logins);
  await seedConversations(server.app, logins);
  const threads = await Promise.all(
    logins.crews.slice(0, 3).map(async ({ userId }) => (await listThreads(server.app.db, [userId]))[0]!),
  );
  expect(threads).toMatchObject([
    { lastSeq: 6, unreadForControl: 1, waitingSince: expect.any(String), unseenSince: null },
    { unreadForMember: 1, waitingSince: null, unseenSince: expect.any(String) },
    { unreadForMember: 0, unreadForControl: 0, waitingSince: null, unseenSince: null },
  ]);
  const desk = httpAs(url, await createOperator(server.app));
  const { photoPath } = (await desk.history(threads[0]!.id)).find((message) => message.photoPath)!;
  expect((await desk.request(photoPath!)).status).toBe(200);
});

test('dev’s operator reads a member’s message and answers in its language, but not "acknowledged"', async () => {
  onTestFinished(startOperator(url, await createOperator(server.app), 0));
  const [early, crew] = [
    await connectCrew(url, await createMember(server.app)),
    await connectCrew(url, await createMember(server.app)),
  ];
  const isAnswering = async () => (await early.say('hello'), early.all({ senderRole: 'control' }).length > 0);
  await expect.poll(isAnswering, { timeout: 30_000, interval: 200 }).toBe(true);

  await crew.say('รับทราบ');
  await crew.heard({ controlReadSeq: 1 });
  await crew.say('Need reinforcements');
  expect(await crew.heard({ senderRole: 'control' })).toMatchObject({
    seq: 3,
    text: expect.stringContaining('nearest crew'),
  });
});
