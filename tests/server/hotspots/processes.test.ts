// Several server processes on one database, and a process that loses touch with it.
import { HOUR, MINUTE } from '@faodoi/core/time/units';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { publish } from '../../../server/db/bus';
import { connect } from '../../../server/db/connection';
import { bangkok, clockedServer } from '../../support/clockedServer';
import { detection, readHotspots, readStatus } from '../../support/hotspotServer';
import { createStorage } from '../../support/server';

const NOW = bangkok('2027-03-15 14:00');
const FIRE = detection({ time: NOW - HOUR });
const PATIENTLY = { timeout: 60_000 };

async function shown(app: FastifyInstance) {
  const { hotspots, freshness } = await readHotspots(app, 'NOAA20');
  return [freshness.state, ...hotspots.map(({ frp }) => frp)];
}

test('two processes poll once between them, and give the same answer', async () => {
  const storage = await createStorage();
  onTestFinished(() => storage.remove());
  const first = await clockedServer(NOW, { storage, detections: [FIRE] });
  const second = await clockedServer(NOW, { storage, env: first.firms.env });
  await Promise.all([first.listen(), second.listen()]);

  for (const { app } of [first, second]) {
    const states = async () => (await readStatus(app)).satellites.map(({ state }) => state);
    await expect.poll(states, PATIENTLY).toEqual(['ended', 'current', 'current']);
  }
  const unfinished = sql`select from pgboss.job where name = 'poll-firms' and state < 'completed'`;
  await expect.poll(async () => (await unfinished.execute(first.app.db)).rows, PATIENTLY).toEqual([]);
  const twoCallsEachAndAvailability = 7;
  expect(first.firms.calls).toBe(twoCallsEachAndAvailability);
  expect(await readHotspots(second.app, 'NOAA20')).toEqual(await readHotspots(first.app, 'NOAA20'));
});

test('a process started while FIRMS is down serves what is stored', async () => {
  const first = await clockedServer(NOW, { detections: [FIRE] });
  await first.poll();
  const later = await clockedServer(NOW + HOUR, {
    storage: first.storage,
    intercept: ({ reply }) => reply.code(500).send(),
  });
  await later.poll();
  expect(await shown(later.app)).toEqual(['unavailable', FIRE.frp]);
});

test('a process cut off from the database keeps its rows, does not call them current, and catches up', async () => {
  const { app, poll, storage } = await clockedServer(NOW, { detections: [FIRE] });
  await poll();
  const { db: inside } = await connect(storage.env.DATABASE_URL, 1);
  const { db: outside } = await connect(storage.env.DATABASE_URL.replace(storage.name, 'postgres'), 1);
  onTestFinished(async () => void (await Promise.all([inside.destroy(), outside.destroy()])));
  const allowConnections = (allowed: boolean) =>
    sql`alter database ${sql.id(storage.name)} allow_connections ${sql.lit(allowed)}`.execute(outside);

  await inside.connection().execute(async (survivor) => {
    await allowConnections(false);
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'faodoi' and pid <> pg_backend_pid()
    `.execute(survivor);
    await sql`update detections set frp = 99; update feeds set revision = default`.execute(survivor);
  });
  await expect.poll(() => shown(app), PATIENTLY).toEqual(['unavailable', FIRE.frp]);

  await allowConnections(true);
  await expect.poll(() => app.bus.isListening(), PATIENTLY).toBe(true);
  expect(await shown(app)).toEqual(['current', 99]);
});

test('a slow reload keeps no request waiting, and a stuck one is not called current', async () => {
  const { app, poll, clock } = await clockedServer(NOW, { detections: [FIRE] });
  await poll();
  await app.db.transaction().execute(async (blocker) => {
    await sql`lock table feeds`.execute(blocker);
    await publish(app.db, 'hotspots', '');
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'relation'`;
    await expect.poll(async () => (await waiting.execute(app.db)).rows, PATIENTLY).toHaveLength(1);
    expect(await shown(app)).toEqual(['current', FIRE.frp]);
    clock.time += MINUTE;
    expect(await shown(app)).toEqual(['unavailable', FIRE.frp]);
  });
  expect(await shown(app)).toEqual(['current', FIRE.frp]);
});
