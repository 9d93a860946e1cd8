import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { Compression, TileType } from 'pmtiles';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { StartError } from '../../../server/StartError';
import { openArchive } from '../../../server/tiles/archive';
import { createServer, createStorage } from '../../support/server';
import { plainPicture, pmtilesArchive, STREET_ARCHIVE, streetTile, tileAt } from '../../support/tiles';

const HOT = { lat: 18.19, lon: 98.59 };
const tile = tileAt(HOT, 12);
const street = { ...tile, bytes: streetTile({ name: 'บ้านป่าซาง' }) };
const picture = { ...tile, bytes: await plainPicture('#336699') };

const dir = await mkdtemp(join(tmpdir(), 'faodoi-tiles-'));
const storage = await createStorage();
afterAll(() => Promise.all([rm(dir, { recursive: true }), storage.remove()]));

let files = 0;
async function saved(bytes: Buffer | string) {
  const path = join(dir, `แผนที่ ${files++}.pmtiles`);
  await writeFile(path, bytes);
  return path;
}

const address = (baseMap: string, { z, x, y }: typeof tile) => `/tiles/${baseMap}/${z}/${x}/${y}`;

describe('with an archive for each base map', async () => {
  const { app, close } = await createServer({
    storage,
    env: {
      STREET_TILES: await saved(
        pmtilesArchive([street], { ...STREET_ARCHIVE, bounds: [-180, -85, 180, 85] }),
      ),
      SATELLITE_TILES: await saved(pmtilesArchive([picture, { ...picture, ...tileAt(HOT, 13) }])),
      SATELLITE_TILES_CREDIT: '© ESA WorldCover',
      SATELLITE_TILES_MAX_ZOOM: '12',
    },
  });
  afterAll(close);

  test('says what it offers, within the overview and with credit', async () => {
    expect((await app.inject('/tiles')).json()).toEqual({
      street: {
        kind: 'vector',
        path: expect.stringMatching(/^\/tiles\/street\/\{z\}\/\{x\}\/\{y\}\?v=[\w-]+$/),
        minZoom: 12,
        maxZoom: 12,
        tileSize: 512,
        bounds: [95.7, 11.3, 103.9, 24.4],
        credit: '© OpenStreetMap contributors',
      },
      satellite: expect.objectContaining({
        kind: 'raster',
        maxZoom: 12,
        tileSize: 256,
        bounds: [97.3, 14.9, 101.9, 20.5],
        credit: '© ESA WorldCover',
      }),
    });
  });

  test('a picture comes back byte for byte, to be kept', async () => {
    const answer = await app.inject(address('satellite', tile));
    expect(answer.rawPayload).toEqual(picture.bytes);
    expect(answer.headers).toMatchObject({
      'content-type': 'image/png',
      'cache-control': expect.stringContaining('immutable'),
    });
  });

  test('a vector tile stays gzipped for a client that takes it so, and is unpacked for one that does not', async () => {
    const packed = await app.inject({
      url: address('street', tile),
      headers: { 'accept-encoding': 'gzip, br' },
    });
    expect([packed.headers['content-encoding'], packed.rawPayload]).toEqual(['gzip', street.bytes]);
    const plain = await app.inject(address('street', tile));
    expect([plain.headers['content-encoding'], plain.rawPayload]).toEqual([
      undefined,
      gunzipSync(street.bytes),
    ]);
  });

  test.each([
    ['that the archive lacks', address('street', { ...tile, x: tile.x + 1 }), 204],
    ['outside the overview', address('street', tileAt({ lat: 48.85, lon: 2.35 }, 12)), 404],
    ['above the top zoom', address('satellite', tileAt(HOT, 13)), 404],
    ['off the edge of the world', address('street', { z: 12, x: 2 ** 40, y: 1 }), 404],
    ['of no base map', address('constructor', tile), 400],
    ['with a negative row', '/tiles/street/12/3169/-1', 400],
    ['with a fraction', '/tiles/street/12.5/3169/1837', 400],
  ])('a tile %s (%s) gets %i', async (_case, url, status) => {
    expect((await app.inject(url)).statusCode).toBe(status);
  });
});

test('with no setting there is no detailed map', async () => {
  const { app, close } = await createServer({ storage });
  onTestFinished(close);
  expect((await app.inject('/tiles')).json()).toEqual({ street: null, satellite: null });
  expect((await app.inject(address('street', tile))).json().code).toBe('not_found');
});

test('vector tiles are refused as imagery', async () => {
  const env = { SATELLITE_TILES: await saved(pmtilesArchive([street], STREET_ARCHIVE)) };
  await expect(createServer({ storage, env })).rejects.toThrow(
    'SATELLITE_TILES: this file holds vector tiles',
  );
});

const OPTIONS = { setting: 'STREET_TILES', maxZoom: undefined, credit: 'Agency', tileSize: 256 };

test('another archive gets other tile addresses, so that no cache mixes the two', async () => {
  const one = await openArchive(await saved(pmtilesArchive([picture])), OPTIONS);
  const other = await openArchive(await saved(pmtilesArchive([street], STREET_ARCHIVE)), OPTIONS);
  await Promise.all([one.close(), other.close()]);
  expect(one.version).not.toBe(other.version);
  expect(other.description.credit).toBe('© OpenStreetMap contributors · Agency');
});

test.each([
  ['the file cannot be opened (ENOENT)', join(dir, 'missing.pmtiles'), {}],
  ['not a PMTiles file', dir, {}],
  ['not a PMTiles file', await saved(''), {}],
  ['not a PMTiles file', await saved('SQLite format 3\0'), {}],
  ['the file is cut short', await saved(pmtilesArchive([picture]).subarray(0, -10)), {}],
  ['must be MVT, PNG, JPEG or WebP', await saved(pmtilesArchive([picture], { type: TileType.Avif })), {}],
  ['must be gzipped', await saved(pmtilesArchive([picture], { compression: Compression.Zstd })), {}],
  [
    'does not cover northern Thailand',
    await saved(pmtilesArchive([picture], { bounds: [2, 48, 3, 49] })),
    {},
  ],
  [
    'must be a Protomaps base map',
    await saved(pmtilesArchive([street], { ...STREET_ARCHIVE, metadata: {} })),
    {},
  ],
  ['set STREET_TILES_CREDIT', await saved(pmtilesArchive([picture])), { credit: undefined }],
  ['STREET_TILES_MAX_ZOOM is below', await saved(pmtilesArchive([picture])), { maxZoom: 5 }],
])('an unusable archive stops the start: %s', async (reason, path, options) => {
  const opening = openArchive(path, { ...OPTIONS, ...options });
  await expect(opening).rejects.toThrow(StartError);
  await expect(opening).rejects.toThrow(reason);
});
