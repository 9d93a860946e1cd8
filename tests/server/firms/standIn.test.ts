import { SATELLITES } from '@faodoi/core/hotspots/model';
import { DAY, MINUTE } from '@faodoi/core/time/units';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { areaBundle } from '../../../dev/areas';
import { madeUpDetections } from '../../../dev/firms/madeUp';
import { endingToday, resetDetections } from '../../../dev/firms/replay';
import { startFirmsStandIn, type FirmsStandIn } from '../../../dev/firms/standIn';
import { buildMemoryBackend } from '../../../dev/memory/backend';
import { readAreaBundle } from '../../../server/hotspots/areaBundle';
import { clockedServer } from '../../support/clockedServer';
import { caughtUp, detection, readHotspots, readStatus } from '../../support/hotspotServer';

const NOW = Date.parse('2027-03-15T07:00Z');
const BOX = '97.3,14.9,101.9,20.5';
const TIMES = ['03-10T06:03', '03-14T18:40', '03-15T06:03', '03-15T18:40'].map((time) =>
  Date.parse(`2027-${time}Z`),
);

let firms: FirmsStandIn;
let now = NOW;
beforeAll(async () => {
  const detections = SATELLITES.flatMap((satellite) => TIMES.map((time) => detection({ satellite, time })));
  firms = await startFirmsStandIn({ detections, now: () => now });
});
afterAll(() => firms.close());

async function ask(path: string, key = firms.env.FIRMS_MAP_KEY) {
  const response = await fetch(`${firms.env.FIRMS_URL}/api/area/csv/${key}/${path}`);
  return [response.status, await response.text()] as const;
}

test.each([
  [`VIIRS_NOAA20_NRT/${BOX}/1`, ['2027-03-15,603']],
  [`VIIRS_NOAA20_NRT/${BOX}/5`, ['2027-03-14,1840', '2027-03-15,603']],
  [`VIIRS_NOAA20_NRT/${BOX}/5/2027-03-10`, ['2027-03-10,603', '2027-03-14,1840']],
  [`VIIRS_NOAA20_NRT/100,15,101,16/5`, []],
  [`VIIRS_SNPP_NRT/${BOX}/5`, []],
])('%s gives its UTC dates, and nothing from the future', async (path, times) => {
  const [status, body] = await ask(path);
  expect([status, body.match(/2027-[\d-]+,\d+/g) ?? []]).toEqual([200, times]);
  expect(body).toMatch(/^latitude,.*[^\n]$/s);
});

test('it refuses as FIRMS does', async () => {
  expect(await ask(`VIIRS_NOAA20_NRT/${BOX}/1`, 'other')).toEqual([400, 'Invalid MAP_KEY.']);
  expect(await ask(`VIIRS/${BOX}/1`)).toEqual([400, 'Invalid source.']);
  expect(await ask(`VIIRS_NOAA20_NRT/${BOX}/6`)).toEqual([400, 'Invalid day range. Expects [1..5].']);
  expect((await ask(`VIIRS_NOAA20_NRT/${encodeURIComponent(BOX)}/1`))[1]).toContain('Invalid area.');

  now += 10 * MINUTE;
  const tenTransactions = `VIIRS_NOAA20_NRT/${BOX}/5`;
  for (let call = 0; call < 500; call++) expect((await ask(tenTransactions))[0]).toBe(200);
  expect(await ask(tenTransactions)).toEqual([400, 'Exceeding allowed transaction limit.']);
  now += 10 * MINUTE;
  expect((await ask(tenTransactions))[0]).toBe(200);
});

test('a replay is moved by whole days to end today', () => {
  const recorded = TIMES.map((time) => detection({ time: time - 333 * DAY }));
  expect(endingToday(recorded, NOW).map(({ time }) => time)).toEqual(TIMES);
});

test('the made-up week is the same each time, mostly nominal, and partly beyond the border', async () => {
  const week = madeUpDetections(NOW, 20);
  const { areas } = await readAreaBundle(await areaBundle('stand-in'));
  const share = (counts: (row: (typeof week)[number]) => boolean) => week.filter(counts).length / week.length;
  expect(madeUpDetections(NOW, 20)).toEqual(week);
  expect(share((row) => row.confidence === 'n')).toBeCloseTo(0.87, 1);
  expect(share((row) => row.confidence === 'h')).toBeGreaterThan(0);
  expect(share((row) => !areas.locate(row))).toBeCloseTo(0.15, 1);
});

test("a reset forgets the last run's detections, and the whole week is fetched again", async () => {
  const server = await clockedServer(NOW, { detections: [detection({ time: TIMES[1], lat: 18.1 })] });
  await server.poll();
  await resetDetections(server.storage.env.DATABASE_URL);
  await caughtUp(server.app);
  expect(await readHotspots(server.app, 'NOAA20')).toMatchObject({
    hotspots: [],
    freshness: { state: 'unavailable' },
  });
  server.firms.detections = [detection({ time: TIMES[0], lat: 18.2 })];
  await server.poll();
  expect((await readHotspots(server.app, 'NOAA20', 7)).hotspots).toMatchObject([{ lat: 18.2 }]);
});

test('the in-memory backend serves the map with every satellite current', async () => {
  const app = await buildMemoryBackend();
  onTestFinished(() => app.close());
  expect((await app.inject((await readStatus(app)).areas.path)).statusCode).toBe(200);
  for (const satellite of SATELLITES) {
    const { hotspots, freshness } = await readHotspots(app, satellite);
    expect([hotspots.length > 0, freshness.state]).toEqual([true, 'current']);
  }
});
