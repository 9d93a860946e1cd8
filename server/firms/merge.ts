// Folds one FIRMS answer into our copy. Rows are added at once and removed with care, because FIRMS
// revises rows, and a body that was cut at the end of a line looks whole.
import type { Satellite } from '@faodoi/core/hotspots/model';
import { startOfUtcDay } from '@faodoi/core/hotspots/window';
import { DAY } from '@faodoi/core/time/units';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/connection';
import type { FirmsRow } from './parse';

const BATCH_ROWS = 2000;

async function stage(transaction: Database, rows: readonly FirmsRow[]): Promise<void> {
  await sql`create temporary table answer (like detections including all) on commit drop`.execute(
    transaction,
  );
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    await sql`
      insert into answer
        (satellite, acquired_at, lat, lon, confidence, day_night, bright_ti4, bright_ti5, frp, scan, track, is_early)
      select satellite, to_timestamp(time / 1000), lat, lon, confidence, "dayNight", "brightTi4", "brightTi5",
        frp, scan, track, "isEarly"
      from json_to_recordset(${JSON.stringify(rows.slice(start, start + BATCH_ROWS))}) as given (
        satellite text, time bigint, lat float8, lon float8, confidence text, "dayNight" text,
        "brightTi4" float8, "brightTi5" float8, frp float8, scan float8, track float8, "isEarly" boolean
      )
      on conflict do nothing
    `.execute(transaction);
  }
  await sql`analyze answer`.execute(transaction);
}

const addAndRevise = sql`
  insert into detections
  select * from answer where not exists (select from detections stored where row(stored.*) = row(answer.*))
  order by acquired_at, lat, lon
  on conflict (satellite, acquired_at, lat, lon) do update
  set (confidence, day_night, bright_ti4, bright_ti5, frp, scan, track, is_early, was_absent) = (
    excluded.confidence, excluded.day_night, excluded.bright_ti4, excluded.bright_ti5,
    excluded.frp, excluded.scan, excluded.track, excluded.is_early, false
  )
`;

/** Stored rows that the answer lacks, on the UTC dates for which it has any row. */
function absentFrom(satellite: Satellite, rows: readonly FirmsRow[]): RawBuilder<boolean> {
  const onItsDates = [...new Set(rows.map(({ time }) => startOfUtcDay(time)))].map(
    (day) => sql`acquired_at >= ${new Date(day)} and acquired_at < ${new Date(day + DAY)}`,
  );
  return sql`
    satellite = ${satellite} and (${sql.join(onItsDates, sql` or `)}) and not exists (
      select from answer
      where (satellite, acquired_at, lat, lon) = (stored.satellite, stored.acquired_at, stored.lat, stored.lon)
    )
  `;
}

/** Returns whether any detection changed. Only a clean answer, one with no bad row, removes anything. */
export async function mergeAnswer(
  transaction: Database,
  satellite: Satellite,
  rows: readonly FirmsRow[],
  isClean: boolean,
): Promise<boolean> {
  if (rows.length === 0) return false;
  // Of two rows with one id, the first is kept, and that should be the final one.
  await stage(
    transaction,
    rows.toSorted((a, b) => Number(a.isEarly) - Number(b.isEarly)),
  );
  const written = await addAndRevise.execute(transaction);
  if (!isClean) return Boolean(written.numAffectedRows);

  const absent = absentFrom(satellite, rows);
  const remove = sql`delete from detections stored where (is_early or was_absent) and ${absent}`;
  const removed = await remove.execute(transaction);
  await sql`update detections stored set was_absent = true where ${absent}`.execute(transaction);
  return Boolean(written.numAffectedRows || removed.numAffectedRows);
}
