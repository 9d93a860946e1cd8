// Detections for tests of the data logic: made by hand, drawn from a seed, or read from the real files by a
// few lines of their own, so that counts from them do not depend on the product's parser.
import { allRows, hotspotAt, type HotspotColumns } from '@faodoi/core/hotspots/columns';
import { CONFIDENCES, SATELLITES, type Detection, type Satellite } from '@faodoi/core/hotspots/model';
import type { Freshness } from '@faodoi/core/contract/hotspots';
import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const SEEDED = { seed: 20260415 };

export const bangkok = (dateTime: string) => Date.parse(`${dateTime.replace(' ', 'T')}+07:00`);

export function aDetection(given: Partial<Detection> = {}): Detection {
  return {
    satellite: 'NOAA20',
    time: bangkok('2026-03-10 01:40'),
    lat: 18.19393,
    lon: 98.5877,
    confidence: 'n',
    dayNight: 'N',
    brightTi4: 330.5,
    brightTi5: 295.25,
    frp: 2.1,
    scan: 0.39,
    track: 0.36,
    ...given,
  };
}

export function aFreshness(given: Partial<Freshness> = {}): Freshness {
  return {
    satellite: 'NOAA20',
    state: 'current',
    newestAt: '2026-03-09T18:40:00.000Z',
    silentSince: null,
    since: '2026-03-08T11:00:00.000Z',
    missingRounds: [],
    ...given,
  };
}

const decimal = (min: number, max: number, places: number) =>
  fc
    .integer({ min: Math.round(min * 10 ** places), max: Math.round(max * 10 ** places) })
    .map((whole) => Number(`${whole}e-${places}`));

export const keyOf = ({ satellite, time, lat, lon }: Detection) => `${satellite} ${time} ${lat} ${lon}`;

export const anyDetections = fc.uniqueArray(
  fc.record({
    satellite: fc.constantFrom(...SATELLITES),
    time: fc.integer({ min: 0, max: 5 }).map((pass) => bangkok('2026-03-09 01:40') + pass * 43_260_000),
    lat: decimal(14.9, 20.5, 5),
    lon: decimal(97.3, 101.9, 5),
    confidence: fc.constantFrom(...CONFIDENCES),
    dayNight: fc.constantFrom('D', 'N'),
    brightTi4: decimal(0, 655, 2),
    brightTi5: decimal(200, 380, 2),
    frp: decimal(-1, 20_000, 2),
    scan: decimal(0.32, 0.8, 2),
    track: decimal(0.32, 0.8, 2),
  }),
  { selector: keyOf, maxLength: 200, size: 'max' },
);

export function detectionsIn(columns: HotspotColumns, rows = allRows(columns)): Detection[] {
  return Array.from(rows, (row) => {
    const { id, acqDate, acqTimeUtc, severity, ...detection } = hotspotAt(columns, row);
    return detection;
  });
}

/** Every value of every row, in an order of its own, for comparing large sets quickly. */
export const fingerprint = (detections: Detection[]) =>
  detections.map((detection) => JSON.stringify(detection, Object.keys(aDetection()))).sort();

export function countBy<Item>(items: readonly Item[], keyFor: (item: Item) => unknown) {
  const counts: Record<string, number> = {};
  for (const key of items.map(keyFor).map(String)) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

export function readTable(file: string): Record<string, string>[] {
  const [head, ...lines] = readFileSync(file, 'utf8').trim().split(/\r?\n/);
  const names = head!.split(',');
  return lines.map((line) => Object.fromEntries(line.split(',').map((value, at) => [names[at], value])));
}

export function readArchive(folder: string): Detection[] {
  return readdirSync(folder).flatMap((name) =>
    readTable(join(folder, name)).map((row) => ({
      satellite: name.split('_')[0]!.toUpperCase() as Satellite,
      time: Date.parse(`${row.acq_date}T${row.acq_time!.replace(/(..)$/, ':$1')}Z`),
      lat: Number(row.latitude),
      lon: Number(row.longitude),
      confidence: row.confidence as Detection['confidence'],
      dayNight: row.daynight as Detection['dayNight'],
      brightTi4: Number(row.brightness),
      brightTi5: Number(row.bright_t31),
      frp: Number(row.frp),
      scan: Number(row.scan),
      track: Number(row.track),
    })),
  );
}
