// Makes assets/basemap from a folder of source tiles, vectors and glyphs: `npx tsx scripts/overviewMap.ts DIR`.
// One picture per look and one file of lines need no tile server, and few requests on the web.
import { copyFile, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OVERVIEW_BBOX } from '@faodoi/core/contract/tiles';
import { toWorldBox } from '@faodoi/core/coordinates/mercator';
import type { Feature, FeatureCollection } from 'geojson';
import sharp, { type Sharp } from 'sharp';
import { exitWith, StartError } from '../server/StartError';
import { PROJECT_DIR } from './expo';

const sourceDir = process.argv[2] ?? exitWith(new StartError('Name the folder that holds the source files.'));
const OUTPUT_DIR = join(PROJECT_DIR, 'assets/basemap');

/** The sources hold no more detail than this zoom shows. */
const ZOOM = 6;
const TILE = 512;
const MAIN_ROAD_RANK = 5;
const MISSING_THAI_NAMES: Record<string, string> = { Pai: 'ปาย', Trat: 'ตราด', 'Chai Badan': 'ชัยบาดาล' };

async function stitch(name: string): Promise<Sharp> {
  const box = toWorldBox(OVERVIEW_BBOX);
  const pixel = (share: number): number => Math.round(share * TILE * 2 ** ZOOM);
  const folder = join(sourceDir, name, String(ZOOM));
  const tiles = (await readdir(folder, { recursive: true })).flatMap((path) => {
    const [x, y] = path.match(/\d+/g)!.map(Number);
    if (x === undefined || y === undefined) return [];
    return { input: join(folder, path), left: x * TILE - pixel(box.left), top: y * TILE - pixel(box.top) };
  });
  const size = { width: pixel(box.right) - pixel(box.left), height: pixel(box.bottom) - pixel(box.top) };
  const sheet = sharp({ create: { ...size, channels: 3, background: 'black' } }).composite(tiles);
  return sharp(await sheet.removeAlpha().png().toBuffer());
}

async function writePicture(name: string, picture: Sharp): Promise<void> {
  await picture.jpeg({ quality: 82, mozjpeg: true }).toFile(join(OUTPUT_DIR, `${name}.jpg`));
}

async function readFeatures(name: string): Promise<Feature[]> {
  const text = await readFile(join(sourceDir, 'vector', `${name}.json`), 'utf8');
  return (JSON.parse(text) as FeatureCollection).features;
}

/** Three decimals are about 100 m, which is finer than these sources are true. */
async function writeFeatures(name: string, features: Feature[]): Promise<void> {
  const text = JSON.stringify({ type: 'FeatureCollection', features }, (_key, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(3)) : value,
  );
  await writeFile(join(OUTPUT_DIR, `${name}.geojson`), text);
}

await mkdir(join(OUTPUT_DIR, 'glyphs'), { recursive: true });

const relief = await stitch('relief');
await writePicture('imagery', await stitch('imagery'));
await writePicture('relief-light', relief.clone());
const shade: [number, number, number] = [0.1, 0.9, 0];
await writePicture(
  'relief-dark',
  relief.recomb([shade, shade, shade]).linear([0.3, 0.48, 0.6], [-49, -63, -60]),
);

const land: Feature[] = [];
for (const name of ['ocean', 'lakes', 'urban', 'rivers', 'rail', 'roads', 'province', 'border']) {
  for (const feature of await readFeatures(name)) {
    const kind = feature.properties?.rank <= MAIN_ROAD_RANK ? 'highways' : name;
    land.push({ ...feature, properties: { kind } });
  }
}
await writeFeatures('land', land);
await writeFeatures(
  'towns',
  (await readFeatures('places')).map((town) => ({
    ...town,
    properties: { ...town.properties, th: MISSING_THAI_NAMES[town.properties?.en] ?? town.properties?.th },
  })),
);

const glyphDir = join(sourceDir, 'glyphs/Map Sans Medium');
for (const name of await readdir(glyphDir))
  await copyFile(join(glyphDir, name), join(OUTPUT_DIR, 'glyphs', name));
