// A small made-up north, put through the real importer. Each square is 0.1° a side.
//
//   18.3 ┌──────────┬──────────┐
//        │ Mae Kha  │ Mae Kha  │                  Fang
//   18.2 ├──────────┼──────────┼──────────┐
//        │Hang Dong │ Bo Luang │  Wiang   │       Hot | Pai (Mae Hong Son)
//   18.1 └──────────┴──────────┴──────────┘
//       98.5       98.6       98.7       98.8     Bo Luang has a hole, which Na Kho Ruea fills.
import { openAreas } from '@faodoi/core/areas/open';
import { bboxContains, type LatLon } from '@faodoi/core/coordinates/geometry';
import { runNow } from '@faodoi/core/slices';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importAreas } from '../../../scripts/areas/importAreas';

const NAMES: Record<string, [string, string]> = {
  TH50: ['เชียงใหม่', 'Chiang Mai'],
  TH5009: ['ฝาง', 'Fang'],
  TH500910: ['แม่คะ', 'Mae Kha'],
  TH500915: ['แม่ข่า', 'Mae Kha'],
  TH5016: ['ฮอด', 'Hot'],
  TH501601: ['หางดง', 'Hang Dong'],
  TH501604: ['บ่อหลวง', 'Bo Luang'],
  TH501606: ['นาคอเรือ', 'Na Kho Ruea'],
  TH58: ['แม่ฮ่องสอน', 'Mae Hong Son'],
  TH5803: ['ปาย', 'Pai'],
  TH580301: ['เวียง', 'Wiang'],
};

export function square(west: number, south: number, side = 0.1) {
  const [east, north] = [west + side, south + side].map((degrees) => Number(degrees.toFixed(6)));
  return [
    [west, south],
    [east!, south],
    [east!, north!],
    [west, north!],
    [west, south],
  ];
}

export function subdistrict(code: string, rings: number[][][], overrides: Record<string, unknown> = {}) {
  const properties: Record<string, unknown> = {};
  for (const level of [1, 2, 3]) {
    const id = code.slice(0, 2 + 2 * level);
    const [th, en] = NAMES[id] ?? ['อื่น', 'Other'];
    Object.assign(properties, { [`ADM${level}_PCODE`]: id, [`ADM${level}_TH`]: th, [`ADM${level}_EN`]: en });
  }
  return {
    type: 'Feature',
    properties: { ...properties, ...overrides },
    geometry: { type: 'Polygon', coordinates: rings },
  };
}

export const SMALL_NORTH = [
  subdistrict('TH501601', [square(98.5, 18.1)]),
  subdistrict('TH501604', [square(98.6, 18.1), square(98.64, 18.14, 0.02).reverse()]),
  subdistrict('TH501606', [square(98.64, 18.14, 0.02)]),
  subdistrict('TH500910', [square(98.5, 18.2)]),
  subdistrict('TH500915', [square(98.6, 18.2)]),
  subdistrict('TH580301', [square(98.7, 18.1)]),
];

export const collection = (features: unknown[]) => JSON.stringify({ type: 'FeatureCollection', features });

export const openBundle = (file: string) => runNow(openAreas(readFileSync(file, 'utf8')));

export async function inFolder<Result>(act: (folder: string) => Promise<Result>) {
  const folder = mkdtempSync(join(tmpdir(), 'faodoi-areas-'));
  return act(folder).finally(() => rmSync(folder, { recursive: true }));
}

export function bundleOf(content: string | Uint8Array, name = 'source.geojson') {
  return inFolder(async (folder) => {
    writeFileSync(join(folder, name), content);
    await importAreas(join(folder, name), join(folder, 'areas.json'));
    return readFileSync(join(folder, 'areas.json'), 'utf8');
  });
}

export const areasOf = async (features: unknown[]) => runNow(openAreas(await bundleOf(collection(features))));

/** The textbook crossing test, with no index. */
export function ringsHold(rings: number[][][], { lon, lat }: LatLon) {
  let inside = false;
  for (const ring of rings as [number, number][][]) {
    for (let at = 1; at < ring.length; at++) {
      const [a, b] = [ring[at - 1]!, ring[at]!];
      if (a[1] > lat === b[1] > lat) continue;
      if (lon < a[0] + ((lat - a[1]) * (b[0] - a[0])) / (b[1] - a[1])) inside = !inside;
    }
  }
  return inside;
}

/** A point's sub-district code, straight from GeoJSON with 2022's field names. */
export function plainLookup(geojson: string) {
  const features: GeoJSON.Feature<GeoJSON.Polygon | GeoJSON.MultiPolygon>[] = JSON.parse(geojson).features;
  const shapes = features.map(({ properties, geometry }) => {
    const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
    const [lons, lats] = [0, 1].map((axis) => rings.flat().map((position) => position[axis]!));
    const box = [Math.min(...lons!), Math.min(...lats!), Math.max(...lons!), Math.max(...lats!)] as const;
    return { code: properties!.ADM3_PCODE as string, rings, box };
  });
  return (point: LatLon) =>
    shapes.find(({ box, rings }) => bboxContains(box, point) && ringsHold(rings, point))?.code;
}
