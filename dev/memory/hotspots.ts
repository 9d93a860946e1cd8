// The server's own map routes over a few made-up fires, with all three satellites current.
import { buildColumns } from '@faodoi/core/hotspots/columns';
import { SATELLITES } from '@faodoi/core/hotspots/model';
import rateLimit from '@fastify/rate-limit';
import type { FastifyPluginAsync } from 'fastify';
import { areaBundleRoute, readAreaBundle } from '../../server/hotspots/areaBundle';
import { hold, type Snapshot } from '../../server/hotspots/holding';
import { hotspotsRoute } from '../../server/hotspots/hotspotsRoute';
import { statusRoute } from '../../server/hotspots/statusRoute';
import { areaBundle } from '../areas';
import { madeUpDetections } from '../firms/madeUp';

const FIRES_PER_ROUND = 4;

export const memoryHotspots: FastifyPluginAsync = async (app) => {
  const bundle = await readAreaBundle(await areaBundle('stand-in'));
  const start = new Date();
  const detections = madeUpDetections(start.getTime(), FIRES_PER_ROUND).filter(
    ({ time }) => time <= start.getTime(),
  );

  const feed = {
    polled_at: start,
    covered_from: new Date(0),
    last_data_day: start,
    availability_read_at: start,
  };
  const satellites = {} as Snapshot['satellites'];
  for (const satellite of SATELLITES) {
    const columns = buildColumns(detections.filter((row) => row.satellite === satellite));
    satellites[satellite] = { feed, holding: await hold(satellite, [columns], bundle.areas) };
  }

  const source = { bundle, now: Date.now, latest: async () => ({ satellites, isInDoubt: false }) };
  await app.register(rateLimit, { global: false });
  await app.register(hotspotsRoute, source);
  await app.register(statusRoute, { ...source, settings: {} });
  await app.register(areaBundleRoute, { bundle });
};
