import { backoffMs } from '@faodoi/core/chat/task';
import { expect, test } from 'vitest';
import { createWorld, pass } from './world';

test('reconnects with a backoff that doubles up to its cap, and asks /me after each refused handshake', async () => {
  const { member, startDevice } = await createWorld();
  const phone = await startDevice(member, { offline: true });
  await pass(45_000);
  const gaps = phone.sockets
    .slice(1)
    .map(({ openedAt }, index) => Math.round(openedAt - phone.sockets[index]!.openedAt));
  expect(gaps).toEqual([600, 1200, 2400, 4800, 9600, 12_000, 12_000]);
  expect(phone.requests.filter(({ url }) => url === '/me')).toHaveLength(8);
  expect(phone.getState()).toMatchObject({ connection: 'offline', listed: false, listFailure: 'offline' });

  phone.network.mode = 'up';
  await pass(12_000);
  expect(phone.getState()).toMatchObject({ connection: 'online', current: true, listFailure: null });
});

test('the backoff is spread, so that phones do not return together', () => {
  expect([0, 0.5, 1].map((share) => Math.round(backoffMs(3, () => share)))).toEqual([1600, 4800, 8000]);
});

test('an idle socket is kept while it answers pings, and replaced when it falls silent', async () => {
  const { member, operator, threadId, startDevice, post } = await createWorld();
  const phone = await startDevice(member);
  await pass(100_000);
  expect([phone.sockets.length, phone.frames.length]).toEqual([1, 4]);

  phone.network.mode = 'silent';
  await post(operator, ['missed']);
  await pass(40_000);
  expect(phone.getState()).toMatchObject({ connection: 'connecting', current: false });
  phone.network.mode = 'up';
  await pass(1000);
  expect(phone.texts(threadId)).toEqual(['missed']);
});

test('a handshake that hangs is given up, and waking does not wait for the next one', async () => {
  const { member, createDevice } = await createWorld();
  const phone = createDevice(member);
  phone.network.mode = 'silent';
  phone.start();
  await pass(16_000);
  expect([phone.getState().connection, phone.sockets.length]).toEqual(['offline', 2]);
  await phone.goOnline();
  expect(phone.getState().connection).toBe('online');
});
