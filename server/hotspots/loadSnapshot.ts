// Reads the stored detections into memory, a round at a time, and only for satellites whose rows changed.
import type { Areas } from '@faodoi/core/areas/model';
import { buildColumns, type HotspotColumns } from '@faodoi/core/hotspots/columns';
import type { Satellite } from '@faodoi/core/hotspots/model';
import { roundsOfPeriod, roundStart } from '@faodoi/core/hotspots/rounds';
import { sql } from 'kysely';
import type { Database } from '../db/connection';
import { hold, type Snapshot } from './holding';

async function loadRounds(db: Database, satellite: Satellite): Promise<HotspotColumns[]> {
  const stored = db.selectFrom('detections').where('satellite', '=', satellite);
  const { first, last } = await stored
    .select(({ fn }) => [
      fn.min<Date | null>('acquired_at').as('first'),
      fn.max<Date | null>('acquired_at').as('last'),
    ])
    .executeTakeFirstOrThrow();
  if (!first || !last) return [];

  const parts: HotspotColumns[] = [];
  for (const round of roundsOfPeriod(first.getTime(), last.getTime())) {
    const detections = await stored
      .select(['satellite', 'lat', 'lon', 'confidence', 'frp', 'scan', 'track'])
      .select(['day_night as dayNight', 'bright_ti4 as brightTi4', 'bright_ti5 as brightTi5'])
      .select(sql<number>`date_part('epoch', acquired_at) * 1000`.as('time'))
      .where('acquired_at', '>=', new Date(roundStart(round)))
      .where('acquired_at', '<', new Date(roundStart(round + 1)))
      .execute();
    parts.push(buildColumns(detections));
  }
  return parts;
}

export function loadSnapshot(db: Database, areas: Areas, previous?: Snapshot): Promise<Snapshot> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (instant) => {
      const satellites = {} as Snapshot['satellites'];
      for (const feed of await instant.selectFrom('feeds').selectAll().execute()) {
        const before = previous?.satellites[feed.satellite].holding;
        const holding =
          before?.revision === feed.revision
            ? before
            : await hold(feed.revision, await loadRounds(instant, feed.satellite), areas);
        satellites[feed.satellite] = { feed, holding };
      }
      return { satellites, isInDoubt: false };
    });
}
