// `/hotspots` against an independent reading of the same files.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SATELLITES, type Detection } from '@faodoi/core/hotspots/model';
import { DAY } from '@faodoi/core/time/units';
import { afterEach, expect, test, vi } from 'vitest';
import { madeUpDetections } from '../../../dev/firms/madeUp';
import { PEAK_WEEK, SEASON } from '../../../dev/firms/replay';
import { bangkok, clockedServer } from '../../support/clockedServer';
import { readHotspots } from '../../support/hotspotServer';
import { realDataOrSkip } from '../../support/realData';

const ONE_DAY_STARTS = [
  ['2026-04-15 14:00', '2026-04-14 06:00'],
  ['2026-04-16 00:30', '2026-04-14 18:00'],
  ['2026-04-16 06:59', '2026-04-15 06:00'],
  ['2026-04-16 07:01', '2026-04-15 06:00'],
] as const;

afterEach(() => vi.unstubAllEnvs());

function readArchive(dir: string) {
  const lines = readdirSync(dir).flatMap((name) =>
    readFileSync(join(dir, name), 'utf8').trim().split('\n').slice(1),
  );
  return lines.map((line) => {
    const cells = line.split(',');
    const [lat, lon, brightTi4, scan, track, , , , , , , brightTi5, frp] = cells.map(Number);
    const time = Date.parse(`${cells[5]}T${cells[6]!.slice(0, 2)}:${cells[6]!.slice(2)}Z`);
    const named = { satellite: cells[7]!.replace(/^N2/, 'NOAA2'), confidence: cells[9], dayNight: cells[13] };
    return { ...named, time, lat, lon, brightTi4, brightTi5, frp, scan, track } as Detection;
  });
}

const asText = (rows: Detection[]) =>
  rows
    .map((row) =>
      [
        row.satellite,
        row.time,
        row.lat,
        row.lon,
        row.confidence,
        row.dayNight,
        row.brightTi4,
        row.brightTi5,
        row.frp,
        row.scan,
        row.track,
      ].join(),
    )
    .sort()
    .join('\n');

async function expectEveryWindow(detections: Detection[]) {
  vi.stubEnv('TZ', 'America/New_York');
  vi.stubEnv('PGOPTIONS', '-c timezone=Pacific/Kiritimati');
  const { app, poll, clock } = await clockedServer(bangkok(ONE_DAY_STARTS[0][0]), { detections });
  const north = detections.filter(
    ({ lat, lon }) => lon >= 97.3 && lon <= 101.9 && lat >= 14.9 && lat <= 20.5,
  );

  for (const [now, oneDayStart] of ONE_DAY_STARTS) {
    clock.time = bangkok(now);
    await poll();
    for (const satellite of SATELLITES) {
      for (let days = 1; days <= 7; days++) {
        const since = bangkok(oneDayStart) - (days - 1) * DAY;
        const expected = north.filter(
          (row) => row.satellite === satellite && row.time >= since && row.time <= clock.time,
        );
        const { hotspots, freshness } = await readHotspots(app, satellite, days);
        const label = `${satellite}, ${days} days at ${now}`;
        expect(expected.length, label).toBeGreaterThan(20);
        expect(hotspots.length, label).toBe(expected.length);
        expect(asText(hotspots) === asText(expected), label).toBe(true);
        expect(freshness, label).toMatchObject({ state: 'current', since: new Date(since).toISOString() });
      }
    }
  }
}

test('each window of a made-up week holds exactly its rows, with every value unchanged', () =>
  expectEveryWindow(madeUpDetections(bangkok('2026-04-16 07:01'), 10)));

const peakWeek = realDataOrSkip(PEAK_WEEK);
test.skipIf(!peakWeek)(
  'each window of the real peak week holds exactly its rows, with every value unchanged',
  { timeout: 240_000 },
  () => expectEveryWindow(readArchive(peakWeek!)),
);

const season = realDataOrSkip(SEASON);
test.skipIf(!season)("S-NPP's real outage of 10-12 March 2026 reads as missing data", async () => {
  const { app, poll } = await clockedServer(bangkok('2026-03-15 11:00'), {
    detections: readArchive(season!),
  });
  await poll();
  const { freshness } = await readHotspots(app, 'SNPP', 7);
  expect(freshness.missingRounds.map(Date.parse)).toEqual(
    ['09 18:00', '10 06:00', '10 18:00', '11 06:00', '11 18:00', '12 06:00', '12 18:00'].map((start) =>
      bangkok(`2026-03-${start}`),
    ),
  );
  expect((await readHotspots(app, 'NOAA20', 7)).freshness.missingRounds).toEqual([]);
});
