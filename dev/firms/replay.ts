// The demo's detections: the real peak week where DEV_DATA_DIR has it, and a made-up one where it does not.
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SATELLITES, type Detection } from '@faodoi/core/hotspots/model';
import { startOfUtcDay } from '@faodoi/core/hotspots/window';
import { sql } from 'kysely';
import { connect } from '../../server/db/connection';
import { migrate } from '../../server/db/migrate';
import { parseDetections } from '../../server/firms/parse';
import { realData } from '../paths';
import { madeUpDetections } from './madeUp';

/** Under DEV_DATA_DIR. */
export const PEAK_WEEK = 'firms/peak-week-2026';
export const SEASON = 'firms/season-2026';

/** Reads a folder of FIRMS files, each named after its satellite. */
export async function readDetections(dir: string): Promise<Detection[]> {
  const files: Detection[][] = [];
  for (const name of await readdir(dir)) {
    const satellite = SATELLITES.find((candidate) => name.toUpperCase().startsWith(candidate));
    if (satellite)
      files.push((await parseDetections(await readFile(join(dir, name), 'utf8'), satellite)).rows);
  }
  return files.flat();
}

/** Moved by whole days, so that each pass keeps its time. The stand-in holds back what is still to come. */
export function endingToday(detections: readonly Detection[], now: number): Detection[] {
  const newest = detections.reduce((latest, { time }) => Math.max(latest, time), 0);
  const shift = startOfUtcDay(now) - startOfUtcDay(newest);
  return detections.map((detection) => ({ ...detection, time: detection.time + shift }));
}

export async function demoDetections(now: number): Promise<{ detections: Detection[]; areReal: boolean }> {
  const dir = realData(PEAK_WEEK);
  const real = dir ? await readDetections(dir) : [];
  const areReal = real.length > 0;
  return { detections: areReal ? endingToday(real, now) : madeUpDetections(now), areReal };
}

/** Forgets an earlier run's detections, which were moved to other dates. Call it before the server starts. */
export async function resetDetections(databaseUrl: string): Promise<void> {
  const { db } = await connect(databaseUrl, 1);
  try {
    await migrate(db);
    await sql`
      truncate detections;
      update feeds set revision = default, polled_at = null, covered_from = null, swept_at = null
    `.execute(db);
  } finally {
    await db.destroy();
  }
}
