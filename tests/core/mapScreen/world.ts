// The map's loader and stage against a server that answers only when, and how, a test says.
import { ApiError, type FailureCode } from '@faodoi/core/api/ApiError';
import type { ApiRequest } from '@faodoi/core/api/client';
import type { Freshness } from '@faodoi/core/contract/hotspots';
import { encodeHotspots } from '@faodoi/core/hotspots/codec';
import { allRows, buildColumns } from '@faodoi/core/hotspots/columns';
import { DEFAULT_FILTER } from '@faodoi/core/hotspots/filter';
import { requestBbox } from '@faodoi/core/hotspots/margin';
import { FIRMS_SOURCES, SATELLITES, type Detection, type Satellite } from '@faodoi/core/hotspots/model';
import { windowStart } from '@faodoi/core/hotspots/window';
import { setImmediate } from 'node:timers/promises';
import type { HotspotQuery, Result } from '../../../state/map/answers';
import { createLoader } from '../../../state/map/loader';
import { readScene, type Circumstances } from '../../../state/map/reading';
import { createStage } from '../../../state/map/scene';
import { WHOLE_LENS } from '../../../state/map/view';
import { areasOf, SMALL_NORTH } from '../support/boundaries';
import { aDetection, aFreshness, bangkok } from '../support/detections';

export const areas = await areasOf(SMALL_NORTH);
export const NOW = bangkok('2026-03-10 11:00');

export const IN_HOT = aDetection();
export const IN_PAI = aDetection({ satellite: 'NOAA21', lon: 98.71 });
export const FIRES = [IN_HOT, IN_PAI];

/** Rows, a failure, "not modified", or a body of any bytes. */
export type Reply = { rows?: Detection[]; freshness?: Partial<Freshness> } | FailureCode | 304 | Uint8Array;
type Replies = Partial<Record<Satellite | 'all', Reply>>;

export function createWorld(saved: Result | null = null) {
  const clock = { time: NOW, now: () => clock.time, sync() {} };
  const requests: (ApiRequest & { reply(replies: Replies): void })[] = [];

  // It ignores cancellation, as an answer that is already on its way does.
  const send = (request: ApiRequest) =>
    new Promise((resolve, reject) => {
      const satellite = SATELLITES.find((each) => request.url.includes(FIRMS_SOURCES[each]))!;
      function reply(replies: Replies) {
        const given = replies[satellite] ?? replies.all ?? {};
        const headers = { date: new Date(clock.time).toUTCString(), etag: `"${satellite}"` };
        if (typeof given === 'string') return reject(new ApiError(given));
        if (given === 304) return resolve({ status: 304, headers });
        if (given instanceof Uint8Array) return resolve({ status: 200, headers, data: given });
        const columns = buildColumns((given.rows ?? []).filter((row) => row.satellite === satellite));
        const since = new Date(windowStart(clock.time, Number(request.url.at(-1)))).toISOString();
        const freshness = aFreshness({ satellite, since, ...given.freshness });
        resolve({ status: 200, headers, data: encodeHotspots(columns, allRows(columns), freshness) });
      }
      requests.push({ ...request, reply });
    });

  const loader = createLoader({
    api: { send },
    clock,
    boxOf: async (id) => requestBbox(areas.byId(id) ?? null),
    restore: async () => saved,
  });
  const stage = createStage();
  let wanted: HotspotQuery = DEFAULT_FILTER;

  /** Resolves once its requests have left. */
  async function begin(query: Partial<HotspotQuery> = {}) {
    const before = requests.length;
    const loaded = loader.load((wanted = { ...DEFAULT_FILTER, ...query }));
    await setImmediate();
    const sent = requests.slice(before);
    function finish(replies: Replies) {
      sent.forEach(({ reply }) => reply(replies));
      return loaded;
    }
    return { sent, finish };
  }

  return {
    ...{ clock, loader, stage, begin },
    load: async (query: Partial<HotspotQuery>, replies: Replies) => (await begin(query)).finish(replies),
    async read(given: Partial<Circumstances> = {}) {
      const { result, failure } = loader.getState();
      if (result) await stage.show(result, areas);
      const { scene } = stage.getState();
      return readScene({ scene, wanted, lens: WHOLE_LENS, online: true, failure, now: clock.time, ...given });
    },
  };
}
