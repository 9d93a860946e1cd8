import { once } from 'node:events';
import { connect } from 'node:net';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createAllowance, FRAME_BURST, FRAMES_PER_SECOND } from '../../../server/chat/allowance';
import { MAX_SOCKETS_PER_USER } from '../../../server/chat/hub';
import { HEARTBEAT_MS } from '../../../server/chat/peer';
import { MAX_FRAME_BYTES } from '../../../server/chat/socket';
import { createMember, createOperator } from '../../support/accounts';
import { connectClient, connectCrew, countTo } from '../../support/chat';
import { createServer, type TestServer } from '../../support/server';

let server: TestServer;
let url: string;

beforeAll(async () => {
  server = await createServer();
  url = await server.listen();
});
afterAll(() => server.close());

const newCrew = async () => connectCrew(url, await createMember(server.app));

function fake(...toFake: ('performance' | 'setInterval' | 'clearInterval')[]) {
  vi.useFakeTimers({ toFake });
  onTestFinished(() => void vi.useRealTimers());
}

test('an allowance gives a burst, then its rate, and saves up no more than a burst', () => {
  fake('performance');
  const allowance = createAllowance();
  const takeAll = () => countTo(1000).filter(() => allowance() === 0).length;
  expect(takeAll()).toBe(FRAME_BURST);
  vi.advanceTimersByTime(1000);
  expect(takeAll()).toBe(FRAMES_PER_SECOND);
  vi.advanceTimersByTime(3_600_000);
  expect(takeAll()).toBe(FRAME_BURST);
});

test('a backlog over the rate limit waits, whole and in order, and holds nobody else up', async () => {
  fake('performance');
  const [crew, other] = [await newCrew(), await newCrew()];
  const backlog = countTo(FRAME_BURST + 100);
  const acks = backlog.map((n) => crew.say(String(n)));
  await acks[FRAME_BURST - 1];
  expect(await other.say('meanwhile')).toMatchObject({ status: 'sent' });
  expect(await crew.threads()).toMatchObject([{ lastSeq: FRAME_BURST }]);

  vi.advanceTimersByTime(60_000);
  expect((await Promise.all(acks)).map(({ seq }) => seq)).toEqual(backlog);
});

test('a frame over the size limit closes only its own socket', async () => {
  const [crew, other] = [await newCrew(), await newCrew()];
  crew.socket.send('x'.repeat(MAX_FRAME_BYTES + 1));
  expect(await crew.closed).toBe(1009);
  expect(await other.say('fine')).toMatchObject({ status: 'sent' });
});

test('a socket that stops answering heartbeats is dropped, and one that answers is kept', async () => {
  fake('setInterval', 'clearInterval');
  const [alive, dead] = [await newCrew(), await newCrew()];
  dead.socket.pong = () => {};
  for (let beat = 0; beat < 3; beat++) {
    vi.advanceTimersByTime(HEARTBEAT_MS);
    await once(alive.socket, 'ping');
    alive.socket.ping();
    await once(alive.socket, 'pong');
  }
  expect(await dead.closed).toBe(1006);
  expect(await alive.say('here')).toMatchObject({ status: 'sent' });
});

test('an operator who stops reading is dropped, and the crews are not slowed or lost', async () => {
  const desk = await connectClient(url, await createOperator(server.app));
  desk.socket.pause();
  // 29 MB in all, which is more than the system's buffers on both sides can hide.
  const crews = await Promise.all(countTo(12).map(newCrew));
  for (const crew of crews) await Promise.all(countTo(200).map(() => crew.say('\x01'.repeat(2000))));
  desk.socket.resume();
  expect(await desk.closed).toBe(1006);
  expect(desk.all({ type: 'message.new' }).length).toBeLessThan(2400);
  expect((await desk.threads()).filter(({ lastSeq }) => lastSeq === 200)).toHaveLength(12);
});

test('a user’s oldest socket gives way when there are too many', async () => {
  const oldest = await newCrew();
  const others = await Promise.all(countTo(MAX_SOCKETS_PER_USER).map(() => connectClient(url, oldest.user)));
  expect(await oldest.closed).toBe(4429);
  await Promise.all(others.map((client) => client.roundTrip()));
});

test('a refused handshake’s connection is not left open, and its token is not logged', async () => {
  const wire = connect(Number(new URL(url).port), '127.0.0.1');
  wire.write(
    'GET /ws?token=not-a-token HTTP/1.1\r\nHost: localhost\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n',
  );
  expect(String(await wire.toArray())).toContain('401');
  expect(server.logs.join()).not.toContain('not-a-token');
});
