// The real server, filled from given detections by its own poller and the FIRMS stand-in.
import { setTimeout } from 'node:timers/promises';
import { hotspotsPath } from '@faodoi/core/contract/hotspots';
import { statusSchema } from '@faodoi/core/contract/status';
import { NORTH_BBOX } from '@faodoi/core/coordinates/geometry';
import { decodeHotspots } from '@faodoi/core/hotspots/codec';
import { allRows, hotspotAt } from '@faodoi/core/hotspots/columns';
import type { Satellite } from '@faodoi/core/hotspots/model';
import { HOUR, MINUTE } from '@faodoi/core/time/units';
import { runNow } from '@faodoi/core/slices';
import type { FastifyInstance } from 'fastify';
import { areaBundle } from '../../dev/areas';
import type { ServedDetection } from '../../dev/firms/areaCsv';
import { startFirmsStandIn, type StandInOptions } from '../../dev/firms/standIn';
import { publish } from '../../server/db/bus';
import { createFirmsClient } from '../../server/firms/client';
import { makePollDue, pollFirms } from '../../server/firms/poll';
import { createServer, type TestServerOptions } from './server';

/** A nominal NOAA-20 detection by day in Hot district, two hours ago, unless told otherwise. */
export function detection(fields: Partial<ServedDetection> = {}): ServedDetection {
  return {
    satellite: 'NOAA20',
    time: Math.floor(Date.now() / MINUTE) * MINUTE - 2 * HOUR,
    lat: 18.19393,
    lon: 98.5877,
    confidence: 'n',
    dayNight: 'D',
    brightTi4: 335.12,
    brightTi5: 296.4,
    frp: 4.21,
    scan: 0.39,
    track: 0.36,
    ...fields,
  };
}

export async function readStatus(app: FastifyInstance) {
  return statusSchema.parse((await app.inject('/status')).json());
}

export async function readHotspots(app: FastifyInstance, satellite: Satellite, days = 1, bbox = NORTH_BBOX) {
  const response = await app.inject(hotspotsPath(satellite, bbox, days));
  const { columns, freshness } = runNow(decodeHotspots(response.rawPayload));
  const hotspots = Array.from(allRows(columns), (row) => hotspotAt(columns, row));
  return { hotspots, freshness, etag: String(response.headers.etag) };
}

/** Waits until the server's memory holds all that the database does: a poll time is nudged, then put back. */
export async function caughtUp(app: FastifyInstance) {
  const feed = app.db.selectFrom('feeds').select('polled_at').where('satellite', '=', 'SNPP');
  const stored = async () => (await feed.executeTakeFirstOrThrow()).polled_at;
  const served = async () => (await readStatus(app)).satellites[0]!.lastPollAt ?? undefined;
  const polledAt = await stored();
  for (const time of [new Date(Number(polledAt) + 1), polledAt]) {
    await app.db.updateTable('feeds').set({ polled_at: time }).where('satellite', '=', 'SNPP').execute();
    await publish(app.db, 'hotspots', '');
    while ((await served()) !== (await stored())?.toISOString()) await setTimeout(5);
  }
}

export interface HotspotServerOptions extends TestServerOptions, StandInOptions {
  areas?: 'stand-in' | 'real';
}

/** Neither listening nor filled, so that only the test's own `poll()` calls FIRMS. */
export async function createHotspotServer({
  detections,
  lastDates,
  intercept,
  areas = 'stand-in',
  ...options
}: HotspotServerOptions = {}) {
  const firms = await startFirmsStandIn({ detections, lastDates, intercept, now: options.now });
  const env = { ...firms.env, AREAS_FILE: await areaBundle(areas), ...options.env };
  const server = await createServer({ ...options, env });
  const { app } = server;
  return {
    ...server,
    firms,
    /** Polls every satellite now, and resolves once the routes show the outcome. */
    async poll() {
      await makePollDue(app.db);
      const client = createFirmsClient(app.settings, new AbortController().signal);
      await pollFirms({ db: app.db, now: app.now, log: app.log, firms: client });
      await caughtUp(app);
    },
    async close() {
      await server.close();
      await firms.close();
    },
  };
}

/** Filled and listening. */
export async function startHotspotServer(options?: HotspotServerOptions) {
  const server = await createHotspotServer(options);
  await server.poll();
  return { ...server, url: await server.listen() };
}

export type HotspotServer = Awaited<ReturnType<typeof startHotspotServer>>;
