import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fromWorld } from '@faodoi/core/coordinates/mercator';
import { afterAll, expect, test } from 'vitest';
import { mapColors } from '../../../theme/map';
import {
  plainPicture,
  pmtilesArchive,
  startTileServer,
  STREET_ARCHIVE,
  streetTile,
  tileAt,
} from '../../support/tiles';
import { FIRE, RED, startMapApp } from './harness';

const PURPLE = '#7744AA';
const tile = tileAt(FIRE, 12);
const inTile = (x: number, y: number) => fromWorld({ x: (tile.x + x) / 2 ** 12, y: (tile.y + y) / 2 ** 12 });
const LAKE = inTile(0.32, 0.32);

const dir = await mkdtemp(join(tmpdir(), 'faodoi-tiles-'));
const streets = join(dir, 'streets.pmtiles');
const bytes = streetTile({ name: 'บ้านน้ำปั้ว', 'name:en': 'Ban Nam Pua' });
await writeFile(
  streets,
  pmtilesArchive([{ ...tile, bytes }], { ...STREET_ARCHIVE, bounds: [98, 18, 99, 19] }),
);

const picture = await plainPicture(PURPLE);
const imagery = await startTileServer((request, response) => {
  const [z, x] = request.url.match(/\d+/g).map(Number);
  const isDown = x > tileAt({ lat: 18, lon: 99.5 }, z).x;
  response.writeHead(isDown ? 500 : 200, { 'content-type': 'image/png' }).end(picture);
});
afterAll(() => Promise.all([imagery.close(), rm(dir, { recursive: true })]));

const { newDevice } = await startMapApp({
  env: {
    STREET_TILES: streets,
    SATELLITE_TILES: `${imagery.url}/{z}/{x}/{y}`,
    SATELLITE_TILES_MAX_ZOOM: '13',
    SATELLITE_TILES_CREDIT: '© <b>Agency</b>',
    TILES_CONTACT: 'gis@agency.example',
  },
});

test.each([
  ['en-GB', 'Ban Nam Pua', 'Overview map'],
  ['th-TH', 'บ้านน้ำปั้ว', 'แผนที่ภาพรวม'],
])(
  'streets from an archive are drawn under the dots, labelled for %s and credited',
  async (locale, village, note) => {
    const { page, map } = await newDevice({ locale });
    await page.goto('/');
    await page.getByText('© OpenStreetMap contributors').waitFor();
    await map.jumpTo(inTile(0.5, 0.5), 12.2);
    await expect.poll(map.labels).toContain(village);
    expect(await page.getByText(note).count()).toBe(0);
    await map.jumpTo(LAKE, 15);
    await expect.poll(() => map.pixel(LAKE)).toBe(mapColors.street.light.water);
    await map.jumpTo(FIRE, 15);
    await expect.poll(() => map.pixel(FIRE)).toBe(RED);

    await map.jumpTo({ lat: 18.29, lon: 99.49 }, 12.2);
    await page.getByText(note).waitFor();
    await expect.poll(() => map.labels()).toContainEqual(expect.stringMatching(/^(Lampang|ลำปาง)$/));
  },
);

test("imagery from the agency's server is drawn and credited, and the overview shows where a tile fails", async () => {
  const { page, map } = await newDevice();
  await page.goto('/');
  await page.getByRole('button', { name: 'Show satellite imagery' }).click();
  await page.getByText('© <b>Agency</b>').waitFor();
  await map.idle();
  expect(imagery.requests).toEqual([]);

  await map.jumpTo(FIRE, 16);
  await expect.poll(() => map.pixel(FIRE)).toBe(RED);
  await expect.poll(() => map.pixel(FIRE, { dx: -60 })).toBe(PURPLE);

  const forest = { lat: 19.2, lon: 101.1 };
  await map.jumpTo(forest, 16);
  const [red, green, blue] = Buffer.from((await map.pixel(forest)).slice(1), 'hex');
  expect(green).toBeGreaterThan(Math.max(red, blue));
});
