// The real week of 8-15 April 2026, through the wire and on to every figure, against counts made plainly.
import { decodeHotspots, encodeHotspots } from '@faodoi/core/hotspots/codec';
import { allRows, buildColumns } from '@faodoi/core/hotspots/columns';
import { dotsJson } from '@faodoi/core/hotspots/dots';
import { CSV, exportChunks, GEOJSON, type ExportFormat } from '@faodoi/core/hotspots/export';
import { mergeHotspots } from '@faodoi/core/hotspots/merge';
import { SATELLITES, type Detection } from '@faodoi/core/hotspots/model';
import { rankAreas } from '@faodoi/core/hotspots/ranking';
import { roundOf } from '@faodoi/core/hotspots/rounds';
import { summaryText } from '@faodoi/core/hotspots/shareText';
import { countOf } from '@faodoi/core/hotspots/tally';
import { runNow } from '@faodoi/core/slices';
import { parse } from 'csv-parse/sync';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { beforeAll, describe, expect, test } from 'vitest';
import { areaBundle, REAL_BOUNDARIES } from '../../../dev/areas';
import { realDataOrSkip } from '../../support/realData';
import { openBundle, plainLookup } from '../support/boundaries';
import { aFreshness, bangkok, countBy, detectionsIn, fingerprint, readArchive } from '../support/detections';
import { load, look } from '../support/loaded';
import { english } from '../support/wording';

const week = realDataOrSkip('firms/peak-week-2026');
const polygons = realDataOrSkip(REAL_BOUNDARIES) && realDataOrSkip('boundaries/north-adm3-30m.geojson');
const now = bangkok('2026-04-16 11:00');
const dateInBangkok = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Bangkok' }).format;

describe.skipIf(!week || !polygons)('the peak week', () => {
  let files: (Detection & { code: string; pass: string })[];
  let loaded: ReturnType<typeof load>;
  const inChiangMai = () => files.filter(({ code }) => code.startsWith('TH50'));
  const districtOf = ({ code }: { code: string }) => code.slice(0, 6);

  beforeAll(async () => {
    const areas = openBundle(await areaBundle('real'));
    files = readArchive(week!).map((row) => ({
      ...row,
      code: areas.locate(row)?.id ?? '',
      pass: `${dateInBangkok(row.time)} ${row.dayNight}`,
    }));
    loaded = load(files, areas);
  }, 300_000);

  test('crosses the wire unchanged, in under half the bytes of gzipped CSV', () => {
    const bodies = SATELLITES.map((name) => {
      const columns = buildColumns(files.filter(({ satellite }) => satellite === name));
      return encodeHotspots(columns, allRows(columns), aFreshness());
    });
    const merged = runNow(mergeHotspots(bodies.map((body) => runNow(decodeHotspots(body)).columns)));
    expect(merged.count).toBe(82_434);
    expect(fingerprint(detectionsIn(merged))).toEqual(fingerprint(files));
    const gzipped = readdirSync(week!).map((name) => gzipSync(readFileSync(join(week!, name))));
    expect(Buffer.concat(bodies).length * 2).toBeLessThan(Buffer.concat(gzipped).length);
  });

  test("is placed as a plain test of another tool's 30 m polygons places it", () => {
    const plain = plainLookup(readFileSync(polygons!, 'utf8'));
    const agreed = files.filter((row) => (plain(row) ?? '') === row.code);
    expect(agreed.length / files.length).toBeGreaterThan(0.997);
  });

  test('has a chart, a legend and dots that match the files', () => {
    const { tally, rows } = look(loaded, { now });
    for (const [key, count] of Object.entries(
      countBy(files, (row) => `${row.pass} ${row.satellite} ${row.confidence}`),
    )) {
      const [date, pass, satellite, confidence] = key.split(' ') as [
        string,
        string,
        Detection['satellite'],
        'l' | 'n' | 'h',
      ];
      const round = roundOf(bangkok(`${date} ${pass === 'N' ? '02:00' : '14:00'}`));
      const severity = ({ l: 'Low', n: 'Medium', h: 'High' } as const)[confidence];
      expect(countOf(tally, { round, satellite, severity }), key).toBe(count);
    }
    expect(countOf(tally)).toBe(files.length);
    expect(countOf(tally, { inNorth: false })).toBe(files.filter(({ code }) => !code).length);

    const dots: GeoJSON.Feature<GeoJSON.MultiPoint>[] = JSON.parse(
      runNow(dotsJson(loaded.columns, rows)),
    ).features;
    expect(dots.flatMap(({ geometry }) => geometry.coordinates.map(String)).sort()).toEqual(
      files.map(({ lon, lat }) => `${lon},${lat}`).sort(),
    );
  });

  test("ranks and sums up a province's round as the files do", () => {
    const lens = { round: roundOf(bangkok('2026-04-15 02:00')) };
    const view = look(loaded, { now, lens, filter: { days: 7, areaId: 'TH50' } });
    const [today, yesterday] = ['2026-04-15 N', '2026-04-14 N'].map((pass) =>
      countBy(
        inChiangMai().filter((row) => row.pass === pass),
        districtOf,
      ),
    );
    const expected = Object.entries(today!).sort(
      ([a, first], [b, second]) => second - first || a.localeCompare(b),
    );
    const lines = expected.map(([id, count], at) => {
      const change = (count - (yesterday![id] ?? 0)).toLocaleString('en', { signDisplay: 'always' });
      return `${at + 1}. ${loaded.areas.byId(id)!.nameEn}: ${count} (${change})`;
    });
    const total = expected.reduce((sum, [, count]) => sum + count, 0);
    expect(lines.length).toBeGreaterThan(15);
    expect(summaryText(view, english)).toContain(lines.join('\n'));
    expect(summaryText(view, english)).toContain(`Total ${total.toLocaleString('en')} (S-NPP`);
  });

  test('has a summary of all districts that is short and still adds up', () => {
    const view = look(loaded, { now });
    const query = { level: 'district', lens: view.lens, rounds: [] } as const;
    const ranking = runNow(rankAreas(loaded.columns, view.rows, loaded.places, query));
    const entries = [
      ...summaryText({ ...view, ranking }, english).matchAll(/^(?:\d+\. .+, |Other areas).+: ([\d,]+)$/gm),
    ];
    expect(entries).toHaveLength(26);
    const sum = entries.reduce((total, [, count]) => total + Number(count!.replace(',', '')), 0);
    expect(sum).toBe(files.filter(({ code }) => code).length);
  });

  test('exports the same rows, in the same districts, both ways', () => {
    const { rows } = look(loaded, { now, filter: { areaId: 'TH50' } });
    const write = (format: ExportFormat) =>
      [...exportChunks(format, loaded.columns, rows, loaded.places, [])].join('');
    const features: GeoJSON.Feature[] = JSON.parse(write(GEOJSON)).features;
    const expected = inChiangMai().map((row) =>
      [row.lat, row.lon, row.frp, row.pass, districtOf(row)].join(' '),
    );
    for (const records of [
      parse<Record<string, string>>(write(CSV), { columns: true, bom: true }),
      features.map(({ properties }) => properties!),
    ]) {
      const written = records.map((row) =>
        [row.lat, row.lon, row.frp, row.timeBangkok.slice(0, 10), row.dayNight, row.districtId].join(' '),
      );
      expect(written.sort()).toEqual(expected.sort());
    }
  });
});
