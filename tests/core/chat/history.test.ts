import { isRead, totalUnread } from '@faodoi/core/chat/marks';
import { describe, expect, test } from 'vitest';
import { countTo } from '../../support/chat';
import { createWorld, pass } from './world';

const numbers = (count: number, from = 1) => countTo(count, from).map(String);

describe('a member’s thread', () => {
  test('opens with the latest 30, and pages back to its start', async () => {
    const { member, operator, threadId, startDevice, post } = await createWorld();
    await post(operator, countTo(70));
    const phone = await startDevice(member);
    expect(phone.texts(threadId)).toEqual(numbers(30, 41));

    phone.network.httpFails = true;
    await phone.loadOlder(threadId);
    expect(phone.getState().conversations[threadId]).toMatchObject({
      loading: null,
      failure: { of: 'older', code: 'offline' },
    });
    phone.network.httpFails = false;
    await Promise.all([phone.loadOlder(threadId), phone.loadOlder(threadId)]);
    expect(phone.texts(threadId)).toEqual(numbers(60, 11));
    await phone.loadOlder(threadId);
    expect(phone.texts(threadId)).toEqual(numbers(70));
    expect(phone.getState().conversations[threadId]).toMatchObject({
      hasOlder: false,
      loading: null,
      failure: null,
    });
  });

  test.each([0, 5])(
    'gets all of 450 missed after the first %i, though a live one comes before them',
    async (seen) => {
      const { member, operator, threadId, startDevice, post } = await createWorld();
      await post(operator, countTo(seen));
      const phone = await startDevice(member);
      await phone.goOffline();
      await post(operator, countTo(450, seen + 1));
      phone.network.httpDelayMs = 1000;
      await phone.goOnline();
      await post(operator, [seen + 451]);
      await pass(5000);
      expect(phone.texts(threadId)).toEqual(numbers(seen + 451));
    },
  );

  test('keeps trying a catch-up that fails, and marks nothing read beyond the gap', async () => {
    const { member, operator, threadId, startDevice, post } = await createWorld();
    const phone = await startDevice(member);
    phone.setViewing(threadId);
    await post(operator, [1]);
    await phone.goOffline();
    await post(operator, [2]);
    phone.network.httpFails = true;
    await phone.goOnline();
    await post(operator, [3]);
    expect(phone.getState().threads[threadId]).toMatchObject({ memberReadSeq: 1, unreadForMember: 2 });

    phone.network.httpFails = false;
    await pass(2000);
    expect(phone.texts(threadId)).toEqual(numbers(3));
    expect(phone.getState()).toMatchObject({
      threads: { [threadId]: { unreadForMember: 0 } },
      conversations: { [threadId]: { loading: null, failure: null } },
    });
  });

  test('opens offline with its last page, unread count and draft', async () => {
    const { member, operator, threadId, startDevice, post } = await createWorld();
    const phone = await startDevice(member);
    await post(operator, countTo(40));
    phone.setDraft(threadId, 'half a thou');
    await phone.stop();
    const restarted = await startDevice(member, { disk: phone.disk, offline: true });
    expect(restarted.texts(threadId)).toEqual(numbers(30, 11));
    expect(restarted.getState().drafts).toEqual({ [threadId]: 'half a thou' });
    expect(totalUnread('member', restarted.getState().threads)).toBe(40);
  });

  test('holds what was typed at every write between draft and outbox, and sends it once for two taps', async () => {
    const { member, threadId, startDevice } = await createWorld();
    const phone = await startDevice(member);
    const { records, storage } = phone.disk;
    phone.setDraft(threadId, 'Need water');
    await phone.goOffline();
    const afterEachRemoval: string[] = [];
    storage.remove = async (key) => {
      records.delete(key);
      afterEachRemoval.push([...records.values()].join());
    };
    await Promise.all([phone.sendDraft(threadId), phone.sendDraft(threadId)]);
    await phone.stop();
    expect(afterEachRemoval).toEqual([expect.stringContaining('Need water')]);
    expect([phone.unsent(), phone.getState().drafts]).toEqual([['Need water: sending'], { [threadId]: '' }]);
  });

  test('replaces a saved message that was blanked while the app was closed', async () => {
    const { member, operator, threadId, startDevice, post, stored } = await createWorld();
    const phone = await startDevice(member);
    await post(operator, ['personal', 'next']);
    await phone.stop();
    Object.assign((await stored())[0]!, { text: null, senderUserId: null, senderName: null });
    expect((await startDevice(member, phone)).texts(threadId)).toEqual([null, 'next']);
    expect([...phone.disk.records.values()].join()).not.toContain('personal');
  });

  test('is marked read only while in view, on all of the member’s devices, and the sender sees it', async () => {
    const { member, operator, threadId, startDevice } = await createWorld();
    const [phone, tablet, desk] = [
      await startDevice(member),
      await startDevice(member),
      await startDevice(operator),
    ];
    const thread = (device: typeof phone) => device.getState().threads[threadId]!;
    await desk.say(threadId, 'go');
    expect([thread(tablet).unreadForMember, isRead(thread(desk).lastMessage!, thread(desk))]).toEqual([
      1,
      false,
    ]);
    phone.setViewing(threadId);
    await pass();
    expect([thread(tablet).unreadForMember, isRead(thread(desk).lastMessage!, thread(desk))]).toEqual([
      0,
      true,
    ]);
    phone.setViewing(null);
    await desk.say(threadId, 'come back');
    expect(phone.frames).toEqual([{ type: 'message.read', threadId, upTo: 1 }]);
  });

  test('announces the other side’s new messages once, and after a time away only the last', async () => {
    const { member, operator, createDevice, post } = await createWorld();
    await post(operator, ['before the install']);
    const phone = createDevice(member);
    const heard: unknown[] = [];
    phone.onIncoming(({ text }) => heard.push(text));
    phone.start();
    await pass();
    await post(operator, ['live']);
    await post(member, ['own']);
    await phone.goOffline();
    await post(operator, ['missed', 'missed last']);
    await phone.goOnline();
    await phone.goOffline();
    await phone.goOnline();
    expect(heard).toEqual(['live', 'missed last']);
  });

  test('announces a missed order even when the member’s own unsent message lands after it', async () => {
    const { member, operator, threadId, startDevice, post } = await createWorld();
    const phone = await startDevice(member);
    const heard: unknown[] = [];
    phone.onIncoming(({ text }) => heard.push(text));
    await phone.goOffline();
    await post(operator, ['come down']);
    await phone.say(threadId, 'going up');
    phone.network.httpDelayMs = 1000;
    await phone.goOnline();
    await pass(3000);
    expect(heard).toEqual(['come down']);
  });
});

describe('an operator’s lists', () => {
  test('stay live with no request, and leave other rows as they were', async () => {
    const { member, operator, threadId, addUser, startDevice, post } = await createWorld();
    const other = await addUser('member');
    const desk = await startDevice(operator);
    const before = desk.getState();
    await post(member, ['help']);
    const { threads, crews } = desk.getState();
    expect(threads[threadId]).toMatchObject({
      unreadForControl: 1,
      waitingSince: expect.any(String),
      lastMessage: { text: 'help' },
    });
    expect(threads[other.threadId]).toBe(before.threads[other.threadId]);
    expect(crews).toBe(before.crews);
    expect(desk.requests.map(({ url }) => url)).toEqual(['/team']);
  });

  test('cost one request at a reconnect, however many unchanged threads are open', async () => {
    const { member, operator, threadId, startDevice, post } = await createWorld();
    const desk = await startDevice(operator);
    desk.setViewing(threadId);
    await post(member, ['help']);
    await desk.goOffline();
    desk.requests.length = 0;
    await desk.goOnline();
    expect(desk.requests.map(({ url }) => url)).toEqual(['/team']);
  });

  test('are not put back by a slow answer that is older than the events', async () => {
    const { member, operator, threadId, startDevice, post } = await createWorld();
    const desk = await startDevice(operator, { offline: true });
    desk.network.httpDelayMs = 5000;
    await desk.goOnline();
    await post(member, ['during the fetch']);
    await pass(5000);
    expect(desk.getState().threads[threadId]).toMatchObject({
      unreadForControl: 1,
      lastMessage: { text: 'during the fetch' },
    });
  });

  test('gain a new member by its event, or by its first message if that comes sooner', async () => {
    const { operator, hub, team, addUser, startDevice, post } = await createWorld();
    const desk = await startDevice(operator);
    const announced = await addUser('member');
    hub.tellOperators({ type: 'team.member', userId: announced.userId, member: (await team()).at(-1)! });
    await pass();
    expect(desk.getState().crews[announced.threadId]).toMatchObject({ unit: 'Hot' });
    const sudden = await addUser('member');
    await post(sudden, ['hello'], sudden.threadId);
    expect(desk.getState().threads[sudden.threadId]).toMatchObject({ unreadForControl: 1 });
  });

  test.each(['open', 'closed'])(
    'lose a deleted member and their saved messages, with the app %s',
    async (app) => {
      const { member, operator, threadId, hub, profiles, startDevice, post } = await createWorld();
      let desk = await startDevice(operator);
      desk.setViewing(threadId);
      await post(member, ['private']);
      if (app === 'closed') await desk.stop();
      profiles.delete(member.userId);
      hub.tellOperators({ type: 'team.member', userId: member.userId, member: null });
      if (app === 'closed') desk = await startDevice(operator, desk);
      await pass(2000);
      const { threads, crews, conversations } = desk.getState();
      expect([threads, crews, conversations]).toEqual([{}, {}, {}]);
      expect([...desk.disk.records.values()].join()).not.toContain('private');
    },
  );
});
