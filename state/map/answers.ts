// One satellite's hotspots for one box and period, and the result that up to three of them make.
import { ApiError } from '@faodoi/core/api/ApiError';
import type { Api } from '@faodoi/core/api/client';
import { hotspotsPath } from '@faodoi/core/contract/hotspots';
import { bboxContains, type Bbox } from '@faodoi/core/coordinates/geometry';
import { decodeHotspots, type DecodedHotspots } from '@faodoi/core/hotspots/codec';
import type { FilterState } from '@faodoi/core/hotspots/filter';
import type { HeldAnswer } from '@faodoi/core/hotspots/freshness';
import { SATELLITES, type Satellite } from '@faodoi/core/hotspots/model';
import { runSliced } from '@faodoi/core/slices';
import type { ServerClock } from '../serverClock';

/** The part of the filter that decides which hotspots are shown. */
export type HotspotQuery = Omit<FilterState, 'baseMap'>;

export interface Question {
  satellite: Satellite;
  bbox: Bbox;
  days: number;
}

export interface Answer extends Question, HeldAnswer, DecodedHotspots {
  etag: string | null;
  /** As the server sent it, which is also how it is saved. */
  body: Uint8Array;
}

export interface Result {
  query: HotspotQuery;
  /** They may reach further than the query, while a narrower one is still being asked. */
  answers: Answer[];
  /** Satellites whose last request failed. An earlier answer of theirs is kept, where it covers the query. */
  failed: Satellite[];
}

export function satellitesOf({ satellite }: HotspotQuery): readonly Satellite[] {
  return satellite === 'ALL' ? SATELLITES : [satellite];
}

export function isSameQuery(a: HotspotQuery, b: HotspotQuery): boolean {
  return (
    a.satellite === b.satellite && a.dayNight === b.dayNight && a.days === b.days && a.areaId === b.areaId
  );
}

export function covers(held: Question, { satellite, days, bbox }: Question): boolean {
  const [west, south, east, north] = bbox;
  return (
    held.satellite === satellite &&
    held.days === days &&
    bboxContains(held.bbox, { lon: west, lat: south }) &&
    bboxContains(held.bbox, { lon: east, lat: north })
  );
}

const pathOf = ({ satellite, bbox, days }: Question): string => hotspotsPath(satellite, bbox, days);

/** With an earlier answer to the same question, rows travel only if they have changed. */
export async function fetchAnswer(
  { api, clock }: { api: Api; clock: ServerClock },
  question: Question,
  held: Answer | undefined,
  signal: AbortSignal,
): Promise<Answer> {
  const url = pathOf(question);
  const earlier = held && pathOf(held) === url ? held : undefined;
  const { status, headers, data } = await api.send<ArrayBuffer>({
    url,
    signal,
    responseType: 'arraybuffer',
    headers: earlier?.etag ? { 'If-None-Match': earlier.etag } : {},
  });
  const confirmedAt = Date.parse(headers.date) || clock.now();
  // A slow download makes the date late, never early: it can only show that our clock is behind.
  if (confirmedAt > clock.now()) clock.sync(confirmedAt);
  if (status === 304 && earlier) return { ...earlier, confirmedAt, restored: false };

  const body = new Uint8Array(data);
  const decoded = await runSliced(decodeHotspots(body), { signal }).catch(() => {
    throw new ApiError('bad_response');
  });
  return { ...question, ...decoded, body, etag: headers.etag ?? null, confirmedAt, restored: false };
}
