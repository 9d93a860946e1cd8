import { countUnsent } from '@faodoi/core/chat/outboxRecords';
import { syncOnce } from '@faodoi/core/chat/syncOnce';
import { describe, expect, test, vi } from 'vitest';
import { createWorld, pass } from './world';

async function setUp() {
  const world = await createWorld();
  return { ...world, phone: await world.startDevice(world.member) };
}

async function withFailedTexts(...texts: string[]) {
  const world = await setUp();
  await world.phone.goOffline();
  for (const text of texts) await world.phone.say(world.threadId, text);
  await pass(30_000);
  return world;
}

describe('sending', () => {
  test('a message is on the device before it leaves, and is always on screen exactly once', async () => {
    const { phone, threadId } = await setUp();
    const framesAtSave: number[] = [];
    const { set } = phone.disk.storage;
    phone.disk.storage.set = (key, value) => (
      key.startsWith('outbox') && framesAtSave.push(phone.frames.length),
      set(key, value)
    );
    const copies = new Set<number>();
    phone.subscribe(({ outbox, conversations }) =>
      copies.add(outbox.length + conversations[threadId]!.messages.length),
    );

    await phone.say(threadId, ' พบไฟ\r\n');
    expect(framesAtSave).toEqual([0]);
    expect([...copies]).toEqual([1]);
    expect(phone.texts(threadId)).toEqual(['พบไฟ']);
    expect(await countUnsent(phone.disk.storage)).toBe(0);
  });

  test('an empty or over-long text is not queued', async () => {
    const { phone, threadId } = await setUp();
    expect(await phone.say(threadId, ' \n')).toBe('message_empty');
    expect(await phone.say(threadId, 'ก'.repeat(2001))).toBe('message_too_long');
    expect(phone.frames).toEqual([]);
  });

  test('a failed save is reported, keeps the draft, and does not block the next message', async () => {
    const { phone, threadId, storedTexts } = await setUp();
    phone.setDraft(threadId, 'first');
    await pass();
    vi.spyOn(phone.disk.storage, 'set').mockRejectedValueOnce(new Error('disk full'));
    expect(await phone.say(threadId, 'first')).toBe('not_saved');
    expect(phone.getState()).toMatchObject({ outbox: [], drafts: { [threadId]: 'first' } });
    expect(await phone.say(threadId, 'first')).toBeNull();
    expect(await storedTexts()).toEqual(['first']);
  });

  test('with no ack it fails at 30 s, and Retry delivers it under the same clientId with its age', async () => {
    const { phone, threadId, stored } = await setUp();
    await phone.goOffline();
    await phone.say(threadId, 'help');
    const [clientId, writtenAt] = [phone.idOf('help'), new Date().toISOString()];
    await pass(29_999);
    expect(phone.unsent()).toEqual(['help: sending']);
    await pass(1);
    expect(phone.unsent()).toEqual(['help: failed']);

    phone.setViewing(threadId);
    phone.network.mode = 'up';
    phone.retry(clientId);
    await pass();
    expect(await stored()).toMatchObject([{ clientId, writtenAt, createdAt: new Date().toISOString() }]);
    expect(phone.unsent()).toEqual([]);
  });

  test('a lost ack doubles nothing', async () => {
    const { phone, threadId, storedTexts } = await setUp();
    phone.network.mode = 'deaf';
    await phone.say(threadId, 'once');
    phone.network.mode = 'up';
    await pass(20_000);
    expect(await storedTexts()).toEqual(['once']);
    expect([phone.texts(threadId), phone.unsent()]).toEqual([['once'], []]);
  });

  test('a socket that delivers but never acks is replaced', async () => {
    const { phone, threadId, operator, post, storedTexts } = await setUp();
    phone.network.mode = 'silent';
    await phone.say(threadId, 'swallowed');
    phone.network.mode = 'up';
    for (let beat = 0; beat < 5; beat++) {
      await post(operator, ['still here']);
      await pass(10_000);
    }
    expect(await storedTexts()).toContain('swallowed');
  });

  test('a message that fails just after it left does not cost a new socket its life', async () => {
    const { phone, threadId } = await setUp();
    await phone.goOffline();
    await phone.say(threadId, 'slow');
    await pass(29_000);
    phone.subscribe(({ connection }) => connection === 'online' && (phone.network.mode = 'silent'));
    await phone.goOnline();
    await pass(10_000);
    expect([phone.unsent(), phone.getState().connection]).toEqual([['slow: failed'], 'online']);
  });

  test('a final refusal leaves the queue, shows its reason after a restart too, and blocks nothing', async () => {
    const { operator, threadId, addUser, profiles, startDevice, storedTexts } = await createWorld();
    const leaver = await addUser('member');
    const desk = await startDevice(operator, { offline: true });
    await desk.say(leaver.threadId, 'too late');
    await desk.say(threadId, 'behind it');
    profiles.delete(leaver.userId);
    await desk.goOnline();
    expect(await storedTexts()).toEqual(['behind it']);

    await desk.stop();
    const again = await startDevice(operator, desk);
    again.retry(again.idOf('too late'));
    await pass();
    expect(again.getState().outbox).toMatchObject([{ status: 'failed', refusal: 'thread_closed' }]);
    expect(again.frames).toEqual([]);
  });
});

describe('when the connection returns', () => {
  test('a phone in a pocket resends at once, in order', async () => {
    const { phone, storedTexts } = await withFailedTexts('need reinforcements', 'fire is out');
    await phone.goOnline();
    expect(await storedTexts()).toEqual(['need reinforcements', 'fire is out']);
  });

  test('the thread on screen waits 15 s, during which one can be discarded', async () => {
    const { phone, threadId, storedTexts } = await withFailedTexts('stale', 'wanted');
    phone.setViewing(threadId);
    await phone.goOnline();
    expect(phone.getState().outbox.map(({ resendAt }) => resendAt)).toEqual(
      Array(2).fill(Date.now() + 15_000),
    );
    expect(await phone.discard(phone.idOf('stale'))).toBe(true);
    await pass(14_999);
    expect(await storedTexts()).toEqual([]);
    await pass(1);
    expect(await storedTexts()).toEqual(['wanted']);
  });

  test('it waits only once, so a signal that comes in short spells still gets it through', async () => {
    const { phone, threadId, storedTexts } = await withFailedTexts('help');
    phone.setViewing(threadId);
    await phone.goOnline();
    await pass(5000);
    await phone.goOffline();
    await pass(60_000);
    await phone.goOnline();
    expect(await storedTexts()).toEqual(['help']);
  });

  test.each(['leaving', 'sending', 'retrying'])(
    '%s ends the wait, and older texts go first',
    async (action) => {
      const { phone, threadId, storedTexts } = await withFailedTexts('1', '2');
      phone.setViewing(threadId);
      await phone.goOnline();
      if (action === 'leaving') phone.setViewing(null);
      if (action === 'sending') await phone.say(threadId, '3');
      if (action === 'retrying') phone.retry(phone.idOf('2'));
      await pass();
      expect(await storedTexts()).toEqual(action === 'sending' ? ['1', '2', '3'] : ['1', '2']);
    },
  );

  test('a newer text that has not yet failed does not pass one that waits', async () => {
    const { phone, threadId, storedTexts } = await setUp();
    phone.setViewing(threadId);
    await phone.goOffline();
    await phone.say(threadId, '1');
    await pass(20_000);
    await phone.say(threadId, '2');
    await pass(20_000);
    await phone.goOnline();
    expect([phone.unsent(), await storedTexts()]).toEqual([['1: failed', '2: sending'], []]);
    await pass(15_000);
    expect(await storedTexts()).toEqual(['1', '2']);
  });

  test('an operator’s other threads do not wait', async () => {
    const { operator, threadId, addUser, startDevice, storedTexts } = await createWorld();
    const other = await addUser('member');
    const desk = await startDevice(operator, { offline: true });
    desk.setViewing(threadId);
    await desk.say(threadId, 'in view');
    await desk.say(other.threadId, 'elsewhere');
    await pass(30_000);
    await desk.goOnline();
    expect([await storedTexts(), await storedTexts(other.threadId)]).toEqual([[], ['elsewhere']]);
  });

  test.each([true, false])(
    'a failed message that had arrived shows as sent (discarded: %s)',
    async (discarded) => {
      const { phone, threadId } = await setUp();
      phone.setViewing(threadId);
      phone.network.mode = 'deaf';
      await phone.say(threadId, 'arrived');
      await pass(30_000);
      if (discarded) await phone.discard(phone.idOf('arrived'));
      const copies = new Set<number>();
      phone.subscribe(({ outbox, conversations }) =>
        copies.add(outbox.length + conversations[threadId]!.messages.length),
      );
      await phone.goOnline();
      expect([phone.texts(threadId), phone.unsent()]).toEqual([['arrived'], []]);
      expect(copies).not.toContain(2);
    },
  );
});

describe('the saved outbox', () => {
  test('survives a restart in order, even if the clock was put back', async () => {
    const { phone, member, threadId, startDevice, storedTexts } = await withFailedTexts('1');
    vi.setSystemTime(Date.now() - 3_600_000);
    await phone.say(threadId, '2');
    await phone.stop();
    const restarted = await startDevice(member, { disk: phone.disk, offline: true });
    expect(restarted.unsent()).toEqual(['1: failed', '2: sending']);
    await restarted.goOnline();
    expect(await storedTexts()).toEqual(['1', '2']);
  });

  test('a second tab sends a closed tab’s older text first, and not what was discarded there', async () => {
    const { phone: first, member, threadId, startDevice, storedTexts } = await withFailedTexts('discarded');
    const second = await startDevice(member, { disk: first.disk, offline: true });
    await first.discard(first.idOf('discarded'));
    await first.say(threadId, '1');
    await first.stop();
    await second.say(threadId, '2');
    await second.goOnline();
    expect(await storedTexts()).toEqual(['1', '2']);
  });

  test('a damaged record costs only itself', async () => {
    const { phone, member, startDevice, storedTexts } = await withFailedTexts('whole');
    await phone.stop();
    phone.disk.records.set('outbox.damaged', '{"clientId":').set('lists', '[]');
    await startDevice(member, phone);
    expect(await storedTexts()).toEqual(['whole']);
  });

  test('a discard that cannot be saved says so, and the message stays', async () => {
    const { phone } = await withFailedTexts('stays');
    vi.spyOn(phone.disk.storage, 'remove').mockRejectedValueOnce(new Error('locked'));
    expect(await phone.discard(phone.idOf('stays'))).toBe(false);
    expect(phone.unsent()).toEqual(['stays: failed']);
  });

  test('once stopped, the engine writes nothing, asks nothing and leaves no timer', async () => {
    const { phone, threadId } = await withFailedTexts('unsent');
    phone.setDraft(threadId, 'typed');
    await phone.stop();
    phone.disk.records.clear();
    const asked = phone.requests.length + phone.sockets.length;
    phone.setDraft(threadId, 'more');
    expect(await phone.say(threadId, 'late')).toBe('not_saved');
    await phone.goOnline();
    expect([
      phone.disk.records.size,
      phone.requests.length + phone.sockets.length,
      vi.getTimerCount(),
    ]).toEqual([0, asked, 0]);
  });
});

describe('the background task’s visit', () => {
  test('sends the outbox and learns what is unread, without marking it read', async () => {
    const { phone, operator, threadId, post, storedTexts } = await withFailedTexts('from the ridge');
    await phone.stop();
    await post(operator, ['come down']);
    phone.network.mode = 'up';
    const state = await syncOnce(phone.ports, 25_000);
    expect(state).toMatchObject({ outbox: [], threads: { [threadId]: { unreadForMember: 1 } } });
    expect(await storedTexts()).toEqual(['come down', 'from the ridge']);
    expect([await countUnsent(phone.disk.storage), vi.getTimerCount()]).toEqual([0, 0]);
  });

  test('gives up at its limit and keeps the outbox', async () => {
    const { phone } = await withFailedTexts('from the ridge');
    await phone.stop();
    const [state] = await Promise.all([syncOnce(phone.ports, 25_000), pass(25_000)]);
    expect([state.current, await countUnsent(phone.disk.storage)]).toEqual([false, 1]);
  });
});
