// A stand-in for NASA FIRMS on loopback: the area and availability APIs, with their limits and refusals.
import { bboxContains, type Bbox } from '@faodoi/core/coordinates/geometry';
import { FIRMS_SOURCES, SATELLITES, type Satellite } from '@faodoi/core/hotspots/model';
import { startOfUtcDay, utcDate } from '@faodoi/core/hotspots/window';
import { DAY, MINUTE, type Clock } from '@faodoi/core/time/units';
import Fastify, { type FastifyReply } from 'fastify';
import { parseUtcDate } from '../../server/firms/parse';
import { areaCsv, type ServedDetection } from './areaCsv';

const KEY = 'standinfirmskey0123456789abcdef0';
const QUOTA = { transactions: 5000, per: 10 * MINUTE, forEachDay: 2 };

export interface StandInOptions {
  detections?: readonly ServedDetection[];
  /** The last UTC date of each satellite that has gone silent. By default S-NPP's real one. */
  lastDates?: Partial<Record<Satellite, string>>;
  now?: Clock;
  /** Sees each answer first, and may send something else in its place. */
  intercept?: (answer: { path: string; body: string; reply: FastifyReply }) => unknown;
}

/** `detections`, `lastDates` and `intercept` may be changed while it runs. */
export interface FirmsStandIn extends Pick<StandInOptions, 'intercept'> {
  detections: readonly ServedDetection[];
  lastDates: Partial<Record<Satellite, string>>;
  /** The settings that point a server at it. */
  env: { FIRMS_URL: string; FIRMS_MAP_KEY: string };
  calls: number;
  close(): Promise<void>;
}

type Answer = [status: number, body: string];

function readBox(text: string): Bbox | undefined {
  if (!/^-?[\d.]+(,-?[\d.]+){3}$/.test(text)) return undefined;
  const [west, south, east, north] = text.split(',').map(Number) as [...Bbox];
  return west < east && south < north ? [west, south, east, north] : undefined;
}

export async function startFirmsStandIn({
  detections = [],
  lastDates = { SNPP: '2026-11-02' },
  now = Date.now,
  intercept,
}: StandInOptions = {}): Promise<FirmsStandIn> {
  let spent = { period: 0, transactions: 0 };
  function spend(transactions: number): boolean {
    const period = Math.floor(now() / QUOTA.per);
    spent = { period, transactions: transactions + (period === spent.period ? spent.transactions : 0) };
    return spent.transactions <= QUOTA.transactions;
  }

  function lastMoment(satellite: Satellite): number {
    const lastDate = standIn.lastDates[satellite];
    return Math.min(now(), lastDate ? parseUtcDate(lastDate) + DAY - 1 : Infinity);
  }

  function area([source, boxText = '', daysText = '', date]: string[]): Answer {
    const satellite = SATELLITES.find((candidate) => FIRMS_SOURCES[candidate] === source);
    const box = readBox(boxText);
    const days = Number(daysText);
    if (!satellite) return [400, 'Invalid source.'];
    if (!box) return [400, 'Invalid area. Expects: [west,south,east,north].'];
    if (!/^[1-5]$/.test(daysText)) return [400, 'Invalid day range. Expects [1..5].'];
    if (!spend(days * QUOTA.forEachDay)) return [400, 'Exceeding allowed transaction limit.'];
    const from = date ? parseUtcDate(date) : startOfUtcDay(now()) - (days - 1) * DAY;
    const until = Math.min(from + days * DAY - 1, lastMoment(satellite));
    const rows = standIn.detections.filter(
      (row) => row.satellite === satellite && row.time >= from && row.time <= until && bboxContains(box, row),
    );
    return [200, areaCsv(rows)];
  }

  function availability([source]: string[]): Answer {
    const asked = SATELLITES.filter((satellite) => source === 'ALL' || source === FIRMS_SOURCES[satellite]);
    if (asked.length === 0) return [400, 'Invalid source.'];
    const lines = asked.map((satellite) => {
      const last = lastMoment(satellite);
      return [FIRMS_SOURCES[satellite], utcDate(last - 90 * DAY), utcDate(last)].join(',');
    });
    return [200, ['data_id,min_date,max_date', ...lines].join('\n')];
  }

  /** The path is not decoded, because FIRMS refuses percent-encoded commas. */
  function answer(path: string): Answer {
    const [, api, key, rest = ''] = /^\/api\/(area|data_availability)\/csv\/([^/]*)\/(.*)$/.exec(path) ?? [];
    if (!api) return [404, 'Not found.'];
    if (key !== KEY) return [400, 'Invalid MAP_KEY.'];
    return (api === 'area' ? area : availability)(rest.split('/'));
  }

  const app = Fastify({ forceCloseConnections: true });
  app.get('*', async ({ url: path }, reply) => {
    standIn.calls++;
    const [status, body] = answer(path);
    await standIn.intercept?.({ path, body, reply });
    return reply.sent ? reply : reply.code(status).send(body);
  });
  const standIn: FirmsStandIn = {
    detections,
    lastDates,
    intercept,
    env: { FIRMS_URL: await app.listen({ host: '127.0.0.1', port: 0 }), FIRMS_MAP_KEY: KEY },
    calls: 0,
    close: () => app.close(),
  };
  return standIn;
}
