import { createBitReader, createBitWriter } from '@faodoi/core/hotspots/bits';
import { decodeHotspots, encodeHotspots } from '@faodoi/core/hotspots/codec';
import { allRows, buildColumns, hotspotAt } from '@faodoi/core/hotspots/columns';
import { mergeHotspots } from '@faodoi/core/hotspots/merge';
import { SATELLITES, type Detection } from '@faodoi/core/hotspots/model';
import { runNow } from '@faodoi/core/slices';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  aDetection,
  aFreshness,
  anyDetections,
  detectionsIn,
  fingerprint,
  SEEDED,
} from '../support/detections';

function encode(detections: Detection[], freshness = aFreshness()) {
  const columns = buildColumns(detections);
  return encodeHotspots(columns, allRows(columns), freshness);
}
const decode = (body: Uint8Array) => runNow(decodeHotspots(body));

describe('columns', () => {
  test("give a row back with the spec's fields", () => {
    expect(hotspotAt(buildColumns([aDetection({ confidence: 'h' })]), 0)).toEqual({
      ...aDetection({ confidence: 'h' }),
      id: 'NOAA20_2026-03-09_1840_18.19393_98.5877',
      acqDate: '2026-03-09',
      acqTimeUtc: '1840',
      severity: 'High',
    });
  });

  test('hold an id once, and refuse a value that would wrap round', () => {
    expect(detectionsIn(buildColumns([aDetection(), aDetection({ frp: 9 })]))).toEqual([aDetection()]);
    expect(() => buildColumns([aDetection({ brightTi4: 700 })])).toThrow(/brightTi4/);
    expect(() => buildColumns([aDetection({ lat: NaN })])).toThrow(/lat/);
  });
});

describe('the encoding', () => {
  test('reads back any number in any order of code', () => {
    const codes = fc.array(fc.tuple(fc.integer({ min: -(2 ** 28), max: 2 ** 28 }), fc.nat(24)));
    const property = fc.property(codes, (pairs) => {
      const writer = createBitWriter();
      for (const [value, order] of pairs) writer.write(value, order);
      const read = createBitReader(writer.finish());
      expect(pairs.map(([, order]) => [read(order), order])).toEqual(pairs);
    });
    fc.assert(property, { ...SEEDED, numRuns: 1000 });
  });

  test('changes no value of the rows it is given', () => {
    const property = fc.property(anyDetections, fc.constantFrom(1, 3), (detections, every) => {
      const columns = buildColumns(detections);
      expect(fingerprint(detectionsIn(columns))).toEqual(fingerprint(detections));
      const rows = allRows(columns).filter((row) => row % every === 0);
      const decoded = decode(encodeHotspots(columns, rows, aFreshness())).columns;
      expect(detectionsIn(decoded)).toEqual(detectionsIn(columns, rows));
    });
    fc.assert(property, SEEDED);
  });

  test('takes 200,000 rows in one pass', () => {
    const many = Array.from({ length: 200_000 }, (_, at) => aDetection({ lon: (9_800_000 + at) / 1e5 }));
    const { columns } = decode(encode(many));
    expect(columns.count).toBe(200_000);
    expect(columns.lon.every((lon, at) => lon === 9_800_000 + at)).toBe(true);
  });

  test.each([
    aFreshness({ missingRounds: ['2026-03-09T23:00:00.000Z', '2026-03-10T11:00:00.000Z'] }),
    aFreshness({ state: 'unavailable', newestAt: null }),
    aFreshness({ state: 'unconfirmed', satellite: 'NOAA21', newestAt: '2026-03-09T18:40:59.123Z' }),
    aFreshness({ state: 'silent', silentSince: '2026-03-09' }),
    aFreshness({ state: 'ended', satellite: 'SNPP', silentSince: '2026-11-02' }),
  ])('carries a freshness that is $state, even with no rows', (freshness) => {
    expect(decode(encode([], freshness))).toEqual({ columns: buildColumns([]), freshness });
  });

  const body = encode([aDetection(), aDetection({ lat: 19, frp: 80 }), aDetection({ satellite: 'SNPP' })]);

  test('refuses a body cut at any byte, or with any bit changed', () => {
    for (let length = 0; length < body.length; length++)
      expect(() => decode(body.slice(0, length))).toThrow();
    for (let bit = 0; bit < body.length * 8; bit++) {
      expect(() =>
        decode(body.map((byte, at) => (at === bit >> 3 ? byte ^ (1 << (bit % 8)) : byte))),
      ).toThrow();
    }
  });

  test('refuses a later version and a Wi-Fi login page', () => {
    expect(() => decode(body.with(2, 2))).toThrow(/version/);
    expect(() => decode(Buffer.from('<!doctype html><title>Log in</title>'))).toThrow(/not hotspot data/);
  });

  test('reads a body that lies inside a larger buffer', () => {
    expect(decode(Buffer.concat([Buffer.alloc(3), body]).subarray(3))).toEqual(decode(body));
  });

  test('keeps the bytes of version 1, which installed apps and saved results rely on', () => {
    expect(Buffer.from(body).toString('base64')).toMatchInlineSnapshot(
      `"RkgByKwcUHZIXWANkhcco40AAHC64BCHcMBQATDdpIHA4AQo0gB1VUHSQF6AsQOARKdcCHnW/nW9AAAgwYIAIIAQBA3d/NvzdCCEAA=="`,
    );
  });
});

describe('merging', () => {
  test('joins the satellites in any order', () => {
    const order = fc.shuffledSubarray([...SATELLITES], { minLength: 3 });
    const property = fc.property(anyDetections, order, (detections, satellites) => {
      const parts = satellites.map((name) =>
        buildColumns(detections.filter(({ satellite }) => satellite === name)),
      );
      expect(runNow(mergeHotspots(parts))).toEqual(buildColumns(detections));
    });
    fc.assert(property, SEEDED);
  });

  test('keeps the first of each id where parts overlap', () => {
    const overlapping = anyDetections.chain((all) => fc.array(fc.subarray(all), { maxLength: 4 }));
    const property = fc.property(overlapping, (subsets) => {
      const parts = subsets.map((subset, frp) => subset.map((detection) => ({ ...detection, frp })));
      expect(runNow(mergeHotspots(parts.map(buildColumns)))).toEqual(buildColumns(parts.flat()));
    });
    fc.assert(property, SEEDED);
  });
});
