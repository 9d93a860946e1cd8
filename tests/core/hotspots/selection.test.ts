import { bboxContains, distanceM } from '@faodoi/core/coordinates/geometry';
import { pointAt } from '@faodoi/core/hotspots/columns';
import { dotsJson } from '@faodoi/core/hotspots/dots';
import { footprintRing } from '@faodoi/core/hotspots/footprint';
import { requestBbox, rowsJustOutside } from '@faodoi/core/hotspots/margin';
import { nearestFirst, newestFirst, rowsNear, seenNearby } from '@faodoi/core/hotspots/nearby';
import { roundOf } from '@faodoi/core/hotspots/rounds';
import { applyLens, rowsInBox, selectRows } from '@faodoi/core/hotspots/select';
import { runNow } from '@faodoi/core/slices';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { areasOf, SMALL_NORTH } from '../support/boundaries';
import { aDetection, anyDetections, bangkok, detectionsIn, fingerprint, SEEDED } from '../support/detections';
import { load } from '../support/loaded';

const areas = await areasOf(SMALL_NORTH);
const HERE = { lat: 18.15, lon: 98.55 };
const AFTERNOON = { time: bangkok('2026-03-10 13:30'), dayNight: 'D' } as const;

describe('selection', () => {
  const { columns, rows, places } = load(
    [
      aDetection({ lat: 18.15, lon: 98.55, confidence: 'h' }),
      aDetection({ lat: 18.15, lon: 98.62, ...AFTERNOON }),
      aDetection({ lat: 18.15, lon: 98.65 }),
      aDetection({ lat: 18.25, lon: 98.68, ...AFTERNOON, confidence: 'l' }),
      aDetection({ lat: 18.15, lon: 98.75 }),
      aDetection({ lat: 18.25, lon: 98.78 }),
    ],
    areas,
  );
  const longitudes = (chosen: Uint32Array) => Array.from(chosen, (row) => pointAt(columns, row).lon).sort();

  test.each([
    [null, 'BOTH', [98.55, 98.62, 98.65, 98.68, 98.75, 98.78]],
    [null, 'D', [98.62, 98.68]],
    ['TH50', 'BOTH', [98.55, 98.62, 98.65, 98.68]],
    ['TH5016', 'N', [98.55, 98.65]],
    ['TH501604', 'BOTH', [98.62]],
    ['TH58', 'BOTH', [98.75]],
  ] as const)('of %s by %s', (id, dayNight, expected) => {
    const chosen = runNow(selectRows(columns, places, { dayNight, area: areas.byId(id) ?? null }));
    expect(longitudes(chosen)).toEqual(expected);
  });

  test('drops nothing for its place before the boundaries are there', () => {
    expect(runNow(selectRows(columns, null, { dayNight: 'BOTH', area: areas.byId('TH58')! }))).toEqual(rows);
  });

  test('narrows to a round and hides severities', () => {
    const lens = { round: roundOf(AFTERNOON.time), hidden: ['Low'] as const };
    expect(longitudes(runNow(applyLens(columns, rows, lens)))).toEqual([98.62]);
    expect(longitudes(runNow(applyLens(columns, rows, { round: null, hidden: ['Medium'] })))).toEqual([
      98.55, 98.68,
    ]);
  });

  test('by box and time equals a test of every row, on the edges too', () => {
    const property = fc.property(anyDetections, (detections) => {
      fc.pre(detections.length >= 2);
      const [a, b] = [detections[0]!, detections[1]!];
      const box = [
        Math.min(a.lon, b.lon),
        Math.min(a.lat, b.lat),
        Math.max(a.lon, b.lon),
        Math.max(a.lat, b.lat),
      ] as const;
      const all = load(detections, areas);
      expect(fingerprint(detectionsIn(all.columns, rowsInBox(all.columns, all.rows, box, a.time)))).toEqual(
        fingerprint(detections.filter((row) => bboxContains(box, row) && row.time >= a.time)),
      );
    });
    fc.assert(property, SEEDED);
  });
});

describe('dots', () => {
  test('are every row once, at its exact place, with its look', () => {
    const property = fc.property(anyDetections, (given) => {
      const detections = given.map((row, at) => ({ ...row, frp: [4.99, 5, 20, 100][at % 4]! }));
      const { columns, rows } = load(detections, areas);
      const features: GeoJSON.Feature<GeoJSON.MultiPoint>[] = JSON.parse(
        runNow(dotsJson(columns, rows)),
      ).features;
      const drawn = features.flatMap(({ properties, geometry }) =>
        geometry.coordinates.map((position) => JSON.stringify([position, properties])),
      );
      const expected = detections.map(({ lon, lat, time, confidence, dayNight }, at) => {
        const severity = { h: 'High', n: 'Medium', l: 'Low' }[confidence];
        return JSON.stringify([[lon, lat], { round: roundOf(time), severity, dayNight, power: at % 4 }]);
      });
      expect(drawn.sort()).toEqual(expected.sort());
      expect(features.map(({ properties }) => properties!.severity).join('')).toMatch(
        /^(Low)*(Medium)*(High)*$/,
      );
    });
    fc.assert(property, { ...SEEDED, examples: [[[]]] });
  });

  test("a footprint is the pixel's size, wide across the satellite's path", () => {
    const ring = footprintRing(aDetection({ ...HERE, scan: 0.8, track: 0.4 })).map(([lon, lat]) => ({
      lat,
      lon,
    }));
    expect(ring.slice(1).map((corner, at) => Math.round(distanceM(ring[at]!, corner)))).toEqual([
      800, 400, 800, 400,
    ]);
    expect(ring.map((corner) => Math.round(distanceM(HERE, corner)))).toEqual(Array(5).fill(447));
    expect(ring[1]!.lon - ring[0]!.lon).toBeGreaterThan(0.007);
  });
});

describe('nearby rows', () => {
  test('are listed nearest first or newest first, each once', () => {
    const property = fc.property(anyDetections, (detections) => {
      const { columns, rows } = load(detections, areas);
      const metres = (list: typeof detections) => list.map((row) => Math.floor(distanceM(HERE, row)));
      const nearest = metres(detections).sort((a, b) => a - b);
      expect(metres(detectionsIn(columns, runNow(nearestFirst(columns, rows, HERE))))).toEqual(nearest);
      expect(metres(detectionsIn(columns, rowsNear(columns, rows, HERE, 150_000)))).toEqual(
        nearest.filter((distance) => distance < 150_000),
      );
      const newest = runNow(newestFirst(columns, rows));
      expect(detectionsIn(columns, newest).map(({ time }) => time)).toEqual(
        detections.map(({ time }) => time).sort((a, b) => b - a),
      );
      expect(newest.slice().sort()).toEqual(rows);
    });
    fc.assert(property, SEEDED);
  });

  test('within 1 km are counted by round and satellite', () => {
    const { columns } = load(
      [
        aDetection({ ...HERE, satellite: 'SNPP' }),
        aDetection({ ...HERE, lat: 18.1589, satellite: 'NOAA21' }),
        aDetection({ ...HERE, lon: 98.5407, satellite: 'NOAA21', ...AFTERNOON }),
        aDetection({ lat: 18.157, lon: 98.557, satellite: 'NOAA20' }),
      ],
      areas,
    );
    expect(seenNearby(columns, 0)).toEqual({ detections: 3, rounds: 2, satellites: ['SNPP', 'NOAA21'] });
  });

  test('within 5 km outside an area are found by true distance, and are all in the box requested', () => {
    const area = areas.byId('TH5016')!;
    const grid = Array.from({ length: 10_000 }, (_, at) =>
      aDetection({
        lon: (9_840_003 + (at % 100) * 400) / 1e5,
        lat: (1_800_003 + Math.floor(at / 100) * 300) / 1e5,
      }),
    );
    const clamp = (value: number, low: number, high: number) => Math.max(low, Math.min(high, value));
    const expected = grid.filter(({ lat, lon }) => {
      const metres = distanceM({ lat, lon }, { lat: clamp(lat, 18.1, 18.2), lon: clamp(lon, 98.5, 98.7) });
      return metres > 0 && metres <= 5000;
    });
    const { columns, places } = load(grid, areas);
    const found = runNow(rowsJustOutside(columns, places, { dayNight: 'BOTH', area }));
    expect(found.length).toBeGreaterThan(2000);
    expect(fingerprint(detectionsIn(columns, found))).toEqual(fingerprint(expected));
    expect(expected.every((row) => bboxContains(requestBbox(area), row))).toBe(true);
    expect(runNow(rowsJustOutside(columns, places, { dayNight: 'D', area }))).toHaveLength(0);
  });
});
