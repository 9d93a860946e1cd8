// The real server and the in-memory backend must be the same to a client.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { teamSchema } from '@faodoi/core/contract/team';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { seedLogins } from '../../../dev/logins';
import { buildMemoryBackend } from '../../../dev/memory/backend';
import { OPERATOR } from '../../../dev/testLogins';
import { newLocation, registration } from '../../support/accountData';
import { connectClient, connectCrew, countTo, plainPhoto, type ChatClient } from '../../support/chat';
import { createServer } from '../../support/server';

async function startReal() {
  const server = await createServer();
  await seedLogins(server.app.db, Date.now());
  return { url: await server.listen(), close: server.close };
}

async function startInMemory() {
  const app = await buildMemoryBackend();
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), close: () => app.close() };
}

const asJson = (body: object) => ({
  method: 'POST',
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(body),
});
const post = async (url: string, body: object) => (await fetch(url, asJson(body))).json();
const joinAsCrew = async (url: string) =>
  connectCrew(url, await post(`${url}/auth/register`, registration()));

describe.each([
  ['the real server', startReal],
  ['the in-memory backend', startInMemory],
])('%s', (_name, start) => {
  let backend: Awaited<ReturnType<typeof start>>;
  let control: ChatClient;
  const newCrew = () => joinAsCrew(backend.url);

  beforeAll(async () => {
    backend = await start();
    const { username, password } = OPERATOR;
    control = await connectClient(
      backend.url,
      await post(`${backend.url}/auth/login`, { username, password }),
    );
  });
  afterAll(() => backend.close());

  test('serves a client that knows no sequence numbers, only ids and paths', async () => {
    const crew = await newCrew();
    const { threadId } = crew;
    const browser = new WebSocket(`${backend.url}/ws?token=${crew.user.token}`);
    await once(browser, 'open');
    const { photoPath } = await crew.upload(await plainPhoto().toBuffer());
    browser.send(JSON.stringify({ type: 'message.send', clientId: '1', threadId, text: 'พบไฟ' }));
    browser.send(JSON.stringify({ type: 'message.send', clientId: '2', threadId, photoId: photoPath }));
    browser.send(JSON.stringify({ type: 'message.send', clientId: '3', threadId, photoPath }));

    const second = await control.heard({ type: 'message.new', threadId }, 2);
    expect(second).toMatchObject({
      senderUserId: crew.user.profile.userId,
      senderRole: 'member',
      text: null,
      photoPath,
      photoWidth: 64,
      photoHeight: 48,
      status: 'sent',
      readAt: null,
    });
    await control.heard({ type: 'thread.unread', threadId, unreadForControl: 3, unreadForMember: 0 });
    control.emit({ type: 'message.read', threadId, upTo: second.id });
    await crew.heard({ type: 'thread.unread', controlReadSeq: 2, unreadForControl: 1 });
    expect(await crew.history(threadId, `before=${second.id}&limit=30`)).toMatchObject([
      { text: 'พบไฟ', readAt: expect.any(String) },
    ]);
    expect(await crew.history(threadId, 'before=&limit=30')).toHaveLength(3);
  });

  test('acks with the stored message, and a repeat with the same one', async () => {
    const [crew, other] = [await newCrew(), await newCrew()];
    const ack = await crew.send(crew.threadId, { clientId: 'same', text: 'first' });
    expect(ack).toMatchObject({ status: 'sent', seq: 1 });
    expect(await crew.send(crew.threadId, { clientId: 'same', text: 'changed' })).toEqual(ack);
    expect(await other.send(other.threadId, { clientId: 'same', text: 'mine' })).toMatchObject({
      text: 'mine',
    });

    const { type, ...stored } = ack;
    expect(await control.history(crew.threadId)).toEqual([stored]);
    await control.roundTrip();
    expect(control.all({ type: 'message.new', threadId: crew.threadId })).toEqual([
      { ...ack, type: 'message.new' },
    ]);
  });

  test('pages back by 30 and catches up after a number', async () => {
    const crew = await newCrew();
    await Promise.all(countTo(70).map((n) => crew.say(String(n))));
    const page = async (query: string) =>
      (await crew.history(crew.threadId, query)).map(({ text }) => Number(text));
    expect(await page('')).toEqual(countTo(30, 41));
    expect(await page('before=41')).toEqual(countTo(30, 11));
    expect(await page('before=11')).toEqual(countTo(10));
    expect(await page('before=1')).toEqual([]);
    expect(await page('after=5&limit=50')).toEqual(countTo(50, 6));
    expect(await page('after=70')).toEqual([]);
  });

  test.each(['before=yesterday', 'after=-1', 'before=99999999999', 'limit=0', 'limit=201'])(
    'refuses history with %s',
    async (query) => {
      const crew = await newCrew();
      expect(await crew.json(`/threads/${crew.threadId}/messages?${query}`)).toMatchObject({
        code: 'invalid_request',
      });
    },
  );

  test('a read mark only rises, and never passes the last message', async () => {
    const crew = await newCrew();
    const { threadId } = crew;
    for (const text of ['a', 'b', 'c']) await control.send(threadId, { text });
    crew.emit({ type: 'message.read', threadId, upTo: 2 });
    await crew.heard({ memberReadSeq: 2, unreadForMember: 1 });
    crew.emit({ type: 'message.read', threadId, upTo: 1 });
    await crew.heard({ memberReadSeq: 2, unreadForMember: 1 }, 2);
    crew.emit({ type: 'message.read', threadId, upTo: 500 });
    await crew.heard({ memberReadSeq: 3, unreadForMember: 0 });

    await control.send(threadId, { text: 'd' });
    expect(await crew.threads()).toMatchObject([{ unreadForMember: 1, unreadForControl: 0 }]);
    expect((await crew.history(threadId)).map(({ readAt }) => readAt !== null)).toEqual([
      true,
      true,
      true,
      false,
    ]);
  });

  test('a crew waits until control answers, whoever has read it, and "acknowledged" asks for nothing', async () => {
    const crew = await newCrew();
    const { threadId } = crew;
    const thread = async () => (await crew.threads())[0]!;
    const request = await crew.say('ขอกำลังเสริม');
    await crew.say('ลมแรง');
    control.emit({ type: 'message.read', threadId, upTo: 2 });
    await crew.heard({ controlReadSeq: 2 });
    await crew.say('รับทราบ');
    expect(await thread()).toMatchObject({ waitingSince: request.createdAt, unseenSince: null });

    const order = await control.send(threadId, { text: 'ถอยลงมาที่ถนน' });
    const next = await control.send(threadId, { text: 'รอชุดเสริม' });
    await crew.say('Acknowledged');
    expect(order.senderName).toBe(OPERATOR.fullName);
    expect(await thread()).toMatchObject({ waitingSince: null, unseenSince: order.createdAt });

    await control.send(threadId, { text: 'รับทราบ' });
    crew.emit({ type: 'message.read', threadId, upTo: order.seq });
    await control.heard({ threadId, memberReadSeq: order.seq, unseenSince: next.createdAt });
    crew.emit({ type: 'message.read', threadId, upTo: next.seq });
    await control.heard({ threadId, memberReadSeq: next.seq, unseenSince: null, unreadForMember: 1 });
  });

  test('dates a late message by its age, and takes one whose age is absurd', async () => {
    const crew = await newCrew();
    const lateness = async (ageMs: number) => {
      const { createdAt, writtenAt } = await crew.send(crew.threadId, { text: 'late', ageMs });
      return Date.parse(createdAt) - Date.parse(writtenAt);
    };
    expect(await lateness(600_000)).toBe(600_000);
    expect(await lateness(-5)).toBe(0);
    expect(await lateness(1e30)).toBe(90 * 86_400_000);
  });

  test('refuses each bad frame with its reason, and stores what comes behind it', async () => {
    const crew = await newCrew();
    const { threadId } = crew;
    for (const frame of [
      '{"type":',
      'null',
      '{"type":"shout"}',
      '{"type":"message.send"}',
      Buffer.of(255, 0),
    ])
      crew.socket.send(frame);
    const acks = await Promise.all([
      crew.send(threadId, {}),
      crew.say(' \r\n\u200b'),
      crew.say('ก'.repeat(2001)),
      crew.send(threadId, { text: 7 }),
      crew.send('nonsense', { text: 'a' }),
      crew.send(threadId, { clientId: 'a\0', text: 'a' }),
      crew.send(threadId, { photoId: randomUUID() }),
      crew.say('🔥'.repeat(2000)),
    ]);
    expect(acks.map(({ code, status }) => code ?? status)).toEqual([
      'message_empty',
      'message_empty',
      'message_too_long',
      'invalid_request',
      'invalid_request',
      'invalid_request',
      'photo_not_found',
      'sent',
    ]);
    expect(crew.all({ type: 'error', code: 'invalid_request' })).toHaveLength(5);
    expect(await crew.history(threadId)).toMatchObject([{ seq: 1, text: '🔥'.repeat(2000) }]);
  });

  test('keeps text as it was written', async () => {
    const crew = await newCrew();
    const text = `<b>น้ำปั้ว</b> &amp; "it's" \\u0000 $1 ๑๒ 👨‍🚒`;
    await crew.say(text);
    await crew.say(' one\r\ntwo\0 \ud83d ');
    expect((await control.history(crew.threadId)).map((message) => message.text)).toEqual([
      text,
      'one\ntwo \ufffd',
    ]);
  });

  test('a member cannot read, write, mark or hear of another’s thread', async () => {
    const [crew, other] = [await newCrew(), await newCrew()];
    await crew.say('ours');
    await control.send(crew.threadId, { text: 'an order' });

    for (const threadId of [crew.threadId, randomUUID()]) {
      expect((await other.request(`/threads/${threadId}/messages`)).status).toBe(403);
      expect(await other.send(threadId, { text: 'theirs' })).toMatchObject({
        status: 'failed',
        code: 'forbidden',
      });
      other.emit({ type: 'message.read', threadId, upTo: 2 });
    }
    await other.heard({ type: 'error', code: 'forbidden' }, 2);
    expect(other.events.map(({ code }) => code)).toEqual(Array(4).fill('forbidden'));
    expect(await other.threads()).toMatchObject([{ id: other.threadId }]);
    expect(await crew.threads()).toMatchObject([{ lastSeq: 2, unreadForMember: 1, unreadForControl: 1 }]);
  });

  test('a photo is its uploader’s until it is sent, then the thread’s, and never another member’s', async () => {
    const [crew, other] = [await newCrew(), await newCrew()];
    const bytes = await plainPhoto().toBuffer();
    const { photoId, photoPath } = await crew.upload(bytes);
    const statuses = (path: string) =>
      Promise.all([crew, control, other].map(async (client) => (await client.request(path)).status));
    expect(await crew.upload(bytes)).toMatchObject({ photoId });
    expect((await other.upload(bytes)).photoId).not.toBe(photoId);
    expect(await statuses(photoPath)).toEqual([200, 404, 404]);

    await crew.send(crew.threadId, { photoId });
    expect(await other.send(other.threadId, { photoId })).toMatchObject({ code: 'photo_not_found' });
    expect(await control.send(other.threadId, { photoId })).toMatchObject({ code: 'photo_not_found' });
    expect(await statuses(photoPath)).toEqual([200, 200, 404]);
    expect(await statuses(`${photoPath}?size=thumbnail`)).toEqual([200, 200, 404]);
    expect((await fetch(`${backend.url}${photoPath}?token=${crew.user.token}`)).status).toBe(401);
  });

  test('lists the team for control alone, and hides a member who asked for deletion', async () => {
    const crew = await newCrew();
    const { threadId } = crew;
    const listed = async () =>
      teamSchema.parse(await control.json('/team')).members.find((member) => member.threadId === threadId);
    await crew.request('/locations', asJson(newLocation({ lat: 19.5 })));
    const { photoId, photoPath } = await crew.upload(await plainPhoto().toBuffer());
    await crew.send(threadId, { text: 'here', photoId });
    const { userId, fullName, unit, phone } = crew.user.profile;
    expect(await listed()).toMatchObject({
      userId,
      fullName,
      unit,
      phone,
      lastLocation: { lat: 19.5 },
      thread: { id: threadId, unreadForControl: 1, lastMessage: { text: 'here' } },
    });
    expect((await crew.request('/team')).status).toBe(403);

    await crew.request('/me/deletion-request', { method: 'POST' });
    expect(await crew.closed).toBe(4401);
    expect(await listed()).toBeUndefined();
    expect((await control.threads()).map(({ id }) => id)).not.toContain(threadId);
    expect((await control.request(`/threads/${threadId}/messages`)).status).toBe(404);
    expect((await control.request(photoPath)).status).toBe(404);
    expect(await control.send(threadId, { text: 'hello' })).toMatchObject({ code: 'thread_closed' });
  });

  test('refuses a handshake without a good token', async () => {
    await expect(connectClient(backend.url, { token: 'wrong' })).rejects.toThrow('401');
  });
});

test('the in-memory backend echoes a reply from control, once for each message', async () => {
  const backend = await startInMemory();
  const crew = await joinAsCrew(backend.url);
  await crew.send(crew.threadId, { clientId: 'a', text: 'พบไฟ' });
  await crew.send(crew.threadId, { clientId: 'a', text: 'พบไฟ' });
  expect(await crew.history(crew.threadId)).toMatchObject([
    { text: 'พบไฟ' },
    { senderRole: 'control', text: 'Received: พบไฟ' },
  ]);
  await backend.close();
});
