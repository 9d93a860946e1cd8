import { openAreas } from '@faodoi/core/areas/open';
import { runNow } from '@faodoi/core/slices';
import { strToU8, zipSync } from 'fflate';
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { importAreas } from '../../../scripts/areas/importAreas';
import { PROJECT_DIR } from '../../../scripts/expo';
import {
  areasOf,
  bundleOf,
  collection,
  inFolder,
  SMALL_NORTH,
  square,
  subdistrict,
} from '../support/boundaries';

const clean = collection(SMALL_NORTH);
const expected = await bundleOf(clean);
const zipOf = (files: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));
const withRings = (change: (ring: number[][]) => unknown[]) =>
  collection(
    SMALL_NORTH.map((feature) => ({
      ...feature,
      geometry: { type: 'MultiPolygon', coordinates: [feature.geometry.coordinates.map(change)] },
    })),
  );

describe('the same bundle comes from', () => {
  test.each([
    [
      "2026's field names",
      clean
        .replace(/ADM(\d)_TH/g, 'adm$1_name1')
        .replace(/ADM(\d)_EN/g, 'adm$1_name')
        .replace(/ADM(\d)_PCODE/g, 'adm$1_pcode'),
    ],
    [
      'indented text with CRLF and a byte-order mark',
      `\ufeff${JSON.stringify(JSON.parse(clean), null, 2)}\n`.replace(/\n/g, '\r\n'),
    ],
    [
      'padded names and lower-case codes',
      clean.replace(/"Hot"/g, '" Hot\u00a0"').replace(/"TH(\d+)"/g, '"th$1 "'),
    ],
    ['codes saved as numbers', clean.replace(/"TH(\d+)"/g, '$1')],
    ['rings wound the other way', withRings((ring) => [...ring].reverse())],
    ['rings left open', withRings((ring) => ring.slice(0, -1))],
    ['positions with a height', withRings((ring) => ring.map((position) => [...position, 0]))],
    ['features in another order, and one twice', collection([...SMALL_NORTH, SMALL_NORTH[1]].reverse())],
    ['the whole country', collection([subdistrict('TH100101', [square(100.4, 13.7)]), ...SMALL_NORTH])],
  ])('%s', async (_, text) => {
    expect(await bundleOf(text)).toBe(expected);
  });

  test('the official zip, among its other members', async () => {
    const zip = zipOf({
      'tha_admin2.geojson': '{}',
      'tha/tha_admin3.geojson': clean,
      'tha_adminlines.geojson': '{}',
    });
    expect(await bundleOf(zip, 'tha_admin_boundaries.geojson.ZIP')).toBe(expected);
  });
});

describe('a file is refused, with its cause, when it', () => {
  const one = (overrides: Record<string, unknown>) =>
    collection([subdistrict('TH501601', [square(98.5, 18.1)], overrides)]);

  test.each([
    ['is empty', '', /empty or cut short/],
    ['stops after a whole feature', clean.slice(0, clean.lastIndexOf(',{"type":"Feature"')), /cut short/],
    ['is a web page', '<!doctype html>', /cannot be read as GeoJSON/],
    ['is other JSON', '{"type":"Topology"}', /not a GeoJSON FeatureCollection/],
    ['holds districts', one({ ADM3_PCODE: undefined }), /Feature 1 .* level 3/],
    ['has nothing of the north', one({ ADM3_PCODE: 'TH100101' }), /no sub-district of the north/],
    ['has lost its Thai', one({ ADM2_TH: '???' }), /TH501601 has no Thai name.*ADM2_TH/],
    ['lacks an English name', one({ ADM3_EN: null }), /TH501601 has no English name/],
    ['is in UTM', withRings(() => square(456400, 2011690, 1000)), /TH501601 has the point 456400.*EPSG:4326/],
    ['has latitude first', withRings((ring) => ring.map(([lon, lat]) => [lat, lon])), /longitude, latitude/],
    ['has no shapes', collection([{ ...SMALL_NORTH[0], geometry: null }]), /TH501601 has no Polygon/],
  ])('%s', async (_, text, message) => {
    await expect(bundleOf(text)).rejects.toThrow(message);
  });

  test('is the shapefile zip, or half a zip', async () => {
    await expect(bundleOf(zipOf({ 'tha_admin3.shp': '' }), 'a.zip')).rejects.toThrow(
      /holds no tha_admin3.geojson/,
    );
    const half = zipOf({ 'tha_admin3.geojson': clean }).slice(0, 300);
    await expect(bundleOf(half, 'a.zip')).rejects.toThrow(/cannot be read as GeoJSON or as a .zip/);
  });
});

test('the four Thai names that the source cuts short are given in full', async () => {
  const codes = ['TH610612', 'TH620112', 'TH640905', 'TH650905'];
  const areas = await areasOf(codes.map((code, at) => subdistrict(code, [square(99, 16 + at / 4)])));
  expect(codes.map((code) => areas.byId(code)!.nameTh).join(' ')).toBe(
    'บ้านใหม่คลองเคียน นิคมทุ่งโพธิ์ทะเล เขาแก้วศรีสมบูรณ์ บ้านน้อยซุ้มขี้เหล็ก',
  );
});

test('a shared boundary loses its 10 m wiggles, keeps a 100 m bend, and leaves no gap', async () => {
  const edge = Array.from({ length: 201 }, (_, at) => [
    99 + (at === 100 ? 0.001 : (at % 2) * 0.0001),
    18 + at / 2000,
  ]);
  const areas = await areasOf([
    subdistrict('TH501601', [[[98.9, 18], ...edge, [98.9, 18.1]]]),
    subdistrict('TH501604', [[[99.1, 18], ...edge, [99.1, 18.1]]]),
  ]);
  const vertices = [0, 1, 2].reduce((sum, arc) => sum + areas.arc(arc).length / 2, 0);
  expect(vertices).toBeLessThan(20);
  expect(areas.locate({ lon: 99.0008, lat: 18.05 })?.id).toBe('TH501601');
  expect(edge.slice(1, -1).filter(([lon, lat]) => !areas.locate({ lon: lon!, lat: lat! }))).toEqual([]);
});

test('a sub-district in several parts keeps them all, even one narrower than the tolerance', async () => {
  const areas = await areasOf([...SMALL_NORTH, subdistrict('TH501601', [square(98.3, 18.1, 0.0001)])]);
  expect(areas.locate({ lon: 98.30005, lat: 18.10005 })?.id).toBe('TH501601');
  expect(areas.locate({ lon: 98.55, lat: 18.15 })?.id).toBe('TH501601');
});

test('a target that cannot be written is named, and no draft is left', () =>
  inFolder(async (folder) => {
    writeFileSync(join(folder, 'source.json'), clean);
    mkdirSync(join(folder, 'taken'));
    await expect(importAreas(join(folder, 'source.json'), join(folder, 'taken'))).rejects.toThrow(
      /taken cannot be written/,
    );
    expect(readdirSync(folder)).toEqual(['source.json', 'taken']);
  }));

test('only a whole bundle opens', () => {
  expect(() => runNow(openAreas(expected.slice(0, -1)))).toThrow(/cut short/);
  for (const other of [clean, 'null']) expect(() => runNow(openAreas(other))).toThrow(/not an area bundle/);
});

test('the command reports progress and what is missing, and a failure leaves the last bundle alone', () =>
  inFolder(async (folder) => {
    const target = join(folder, 'new/areas.json');
    const run = (...args: string[]) =>
      spawnSync('npm', ['--prefix', PROJECT_DIR, 'run', '--silent', 'areas', '--', ...args], {
        cwd: folder,
        env: { ...process.env, AREAS_FILE: target },
        encoding: 'utf8',
      });
    writeFileSync(join(folder, 'ขอบเขต 2569.geojson'), clean);

    const built = run('ขอบเขต 2569.geojson');
    expect(built.stdout).toContain('2 provinces, 3 districts, 6 sub-districts');
    expect(built.stderr).toMatch(/Reading: 100%[^]*lacks TH51, /);
    expect(built.status).toBe(0);

    expect(run('gone.zip')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^There is no file at .*\n$/),
    });
    expect(run()).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage: npm run areas') });
    expect(readFileSync(target, 'utf8')).toBe(expected);
  }));
