// One satellite's detections as a process holds them in memory, ready for any box and period.
import type { Areas } from '@faodoi/core/areas/model';
import { allRows, type HotspotColumns, type Rows } from '@faodoi/core/hotspots/columns';
import { mergeHotspots } from '@faodoi/core/hotspots/merge';
import type { Satellite } from '@faodoi/core/hotspots/model';
import { passesOf } from '@faodoi/core/hotspots/passes';
import { placeRows, type Places } from '@faodoi/core/hotspots/places';
import type { Round } from '@faodoi/core/hotspots/rounds';
import { MINUTE } from '@faodoi/core/time/units';
import type { Feed } from './tables';
import { inTurns } from './turns';

export interface Holding {
  /** Names these rows: no other holding has the same. */
  revision: string;
  columns: HotspotColumns;
  rows: Rows;
  places: Places;
  rowsByRound: Map<Round, number>;
  newestAt: number | null;
}

type FeedFacts = Pick<Feed, 'polled_at' | 'covered_from' | 'last_data_day' | 'availability_read_at'>;

/** What the database held at one instant, so that no state is ever newer than the rows it speaks for. */
export interface Snapshot {
  satellites: Record<Satellite, { feed: FeedFacts; holding: Holding }>;
  /** The database may have moved on, and cannot be asked. */
  isInDoubt: boolean;
}

export async function hold(
  revision: string,
  parts: readonly HotspotColumns[],
  areas: Areas,
): Promise<Holding> {
  const columns = await inTurns(mergeHotspots(parts));
  const places = await inTurns(placeRows(columns, areas));
  const rows = allRows(columns);
  const rowsByRound = new Map<Round, number>();
  let newestAt = null;
  for (const { from, to, round, minute } of passesOf(columns, rows)) {
    rowsByRound.set(round, (rowsByRound.get(round) ?? 0) + to - from);
    newestAt = minute * MINUTE;
  }
  return { revision, columns, rows, places, rowsByRound, newestAt };
}
