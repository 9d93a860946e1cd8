// The seed fixes who writes what and the order of the faults. Where each fault lands in a message's life is up to
// the machine, so each run of a seed is a new trial.
import { setTimeout as sleep } from 'node:timers/promises';
import { countUnsent } from '@faodoi/core/chat/outboxRecords';
import type { Message } from '@faodoi/core/contract/chat';
import { expect, onTestFinished, test, vi } from 'vitest';
import { seededRandom } from '../../../dev/firms/random';
import { createMember, createOperator } from '../../support/accounts';
import { countTo, httpAs, plainPhoto } from '../../support/chat';
import { createCluster } from '../../support/serverProcess';
import { createFaultyDevice, type FaultyDevice } from './faultyDevice';

const MESSAGES = Number(process.env.FAULT_MESSAGES ?? 600);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const MESSAGES_PER_FAULT = 8;

const DROP_CONNECTIONS = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and application_name = 'faodoi' and pid <> pg_backend_pid()`;

/** The engines' clock runs up to ten times as fast as ours, so that their timeouts pass in a short run. */
async function tick() {
  await sleep(20);
  await vi.advanceTimersByTimeAsync(200);
}

const withoutReadAt = (message: Message | null) => message && { ...message, readAt: null };

test(
  `${MESSAGES} messages arrive once and in order through every fault (seed ${SEED})`,
  { timeout: 180_000 + MESSAGES * 150 },
  async () => {
    const [plan, chance] = [seededRandom(SEED), seededRandom(-SEED)];
    const pick = <Item>(items: Item[], random = plan) => items[Math.floor(random() * items.length)]!;

    const cluster = await createCluster({ DATABASE_POOL_SIZE: '5' });
    onTestFinished(cluster.close, 60_000);
    const members = await Promise.all(countTo(5).map(() => createMember(cluster)));
    const operators = await Promise.all(countTo(2).map(() => createOperator(cluster)));
    const servers = await Promise.all([cluster.startProcess(), cluster.startProcess()]);
    const fresh = () => httpAs(servers[0].url, operators[0]!);
    const threads = (await fresh().threads()).sort(
      (a, b) =>
        members.findIndex(({ userId }) => userId === a.memberUserId) -
        members.findIndex(({ userId }) => userId === b.memberUserId),
    );
    const threadIdsOf = ({ user }: FaultyDevice) =>
      threads
        .filter(({ memberUserId }) => user.role === 'control' || memberUserId === user.userId)
        .map(({ id }) => id);
    const jpeg = await plainPhoto().toBuffer();
    const photo = {
      uri: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
      width: 64,
      height: 48,
      bytes: jpeg.length,
    };
    const saboteur = await cluster.pool.connect();

    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
    const devices = [...members, members[0]!, ...operators].map((user, index) =>
      createFaultyDevice(`device${index}`, user, () => pick(servers, chance).url, chance),
    );
    onTestFinished(() => {
      for (const device of devices) device.shutDown();
      vi.useRealTimers();
      saboteur.release();
    });

    let restarting: Promise<void> | undefined;
    let kills = 0;
    async function killAndRestartServer(index: number) {
      expect(servers[index]!.child.exitCode, 'a server stopped by itself').toBeNull();
      await servers[index]!.kill();
      servers[index] = await cluster.startProcess();
      restarting = undefined;
    }

    const faults: Record<string, (device: FaultyDevice) => unknown> = {
      'dropped acks': (device) => device.spoilSocket('noAcks'),
      'deaf socket': (device) => device.spoilSocket('deaf'),
      'dead socket': (device) => device.spoilSocket('dead'),
      'late frames': () => devices.filter((device) => device.releaseStuckFrames()).length,
      'killed app': (device) => (device.killAndRestart(), true),
      'killed server': () => !restarting && Boolean((restarting = killAndRestartServer(kills++ % 2))),
      // A server that loses the database while it is starting stops, as it should.
      'dropped database connections': () => !restarting && saboteur.query(DROP_CONNECTIONS),
    };
    const struck = Object.fromEntries(Object.keys(faults).map((name) => [name, 0]));

    // On a slow machine a short run goes on until each fault has had its turns.
    for (let sent = 0; sent < MESSAGES || Object.values(struck).some((count) => count < 2); sent++) {
      const [writer, reader] = [pick(devices), pick(devices)];
      writer.write(pick(threadIdsOf(writer)), plan() < 0.02 ? photo : undefined);
      if (plan() < 0.2) reader.engine().setViewing(pick([null, ...threadIdsOf(reader)]));
      if (plan() < 0.1) reader.engine().retry(reader.engine().getState().outbox.at(-1)?.clientId ?? '');
      if (sent % MESSAGES_PER_FAULT === 0) {
        const name = pick(Object.keys(faults));
        await sleep(plan() * 4);
        if (await faults[name]!(writer)) struck[name]! += 1;
      }
      if (plan() < 0.6) await tick();
    }
    await restarting;

    const stateOf = (device: FaultyDevice) => device.engine().getState();
    async function eventually(check: () => Promise<void>) {
      const giveUpAt = performance.now() + 60_000;
      for (;;) {
        await tick();
        const failure = await check().then(
          () => null,
          (error: unknown) => error,
        );
        if (!failure) return;
        if (performance.now() > giveUpAt) throw failure;
      }
    }

    for (const device of devices) device.heal();
    await eventually(async () => {
      for (const device of devices) {
        expect(stateOf(device), device.name).toMatchObject({ current: true, outbox: [] });
        expect(await countUnsent(device.disk.storage)).toBe(0);
        for (const threadId of threadIdsOf(device)) {
          device.engine().setViewing(threadId);
          device.engine().setViewing(null);
          while (stateOf(device).conversations[threadId]!.hasOlder) await device.engine().loadOlder(threadId);
          expect(stateOf(device).conversations[threadId]).toMatchObject({ loading: null, failure: null });
        }
      }
    });

    const stored = new Map<string, Message[]>();
    for (const { id } of threads) stored.set(id, await fresh().wholeHistory(id));
    for (const [threadId, messages] of stored) {
      expect(messages.map(({ seq }) => seq)).toEqual(countTo(messages.length));
      const texts = new Set(messages.map(({ text }) => text));
      expect(texts.size, 'doubled').toBe(messages.length);
      for (const { name, written } of devices) {
        const here = written.filter((message) => message.threadId === threadId);
        expect(
          here.filter(({ text, accepted }) => accepted && !texts.has(text)),
          'lost',
        ).toEqual([]);
        const order = messages
          .filter(({ text, photoPath }) => !photoPath && text!.startsWith(name))
          .map(({ text }) => Number(text!.split(' ')[1]));
        expect(order, 'out of order').toEqual(order.toSorted((a, b) => a - b));
      }
    }

    await eventually(async () => {
      for (const { lastMessage, ...thread } of await fresh().threads()) {
        const messages = stored.get(thread.id)!;
        const unread = (role: string, readSeq: number) =>
          messages.slice(readSeq).filter(({ senderRole }) => senderRole === role).length;
        expect(thread).toMatchObject({
          unreadForMember: unread('control', thread.memberReadSeq),
          unreadForControl: unread('member', thread.controlReadSeq),
        });
        for (const device of devices.filter((each) => threadIdsOf(each).includes(thread.id))) {
          const state = stateOf(device);
          expect(state.threads[thread.id], device.name).toMatchObject({
            ...thread,
            lastMessage: { id: lastMessage!.id },
          });
          expect(state.conversations[thread.id]!.messages.map(withoutReadAt), device.name).toEqual(
            messages.map(withoutReadAt),
          );
        }
      }
    });
    expect(servers.map(({ child }) => child.exitCode)).toEqual([null, null]);

    // A message may go unaccepted only when the app was killed while saving it.
    const written = devices.flatMap((device) => device.written);
    const total = [...stored.values()].flat().length;
    expect(written.length - total).toBeLessThanOrEqual(struck['killed app']! * MESSAGES_PER_FAULT);
    console.info(`${total} of ${written.length} messages were saved, and each arrived once, through`, struck);
  },
);
