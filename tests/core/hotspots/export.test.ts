import { CSV, exportChunks, GEOJSON, type ExportFormat } from '@faodoi/core/hotspots/export';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { areasOf, SMALL_NORTH, square, subdistrict } from '../support/boundaries';
import { aDetection, aFreshness } from '../support/detections';
import { load } from '../support/loaded';

const areas = await areasOf(SMALL_NORTH);
const write = (format: ExportFormat, { columns, rows, places }: ReturnType<typeof load>) =>
  [...exportChunks(format, columns, rows, places, aFreshness())].join('');
const readCsv = (text: string) => parse<Record<string, string>>(text, { columns: true, bom: true });

const two = load([aDetection(), aDetection({ lat: 20.4 })], areas);
const FIELDS = {
  id: 'NOAA20_2026-03-09_1840_18.19393_98.5877',
  lat: 18.19393,
  lon: 98.5877,
  satellite: 'NOAA20',
  acqDate: '2026-03-09',
  acqTimeUtc: '1840',
  timeBangkok: '2026-03-10 01:40:00',
  round: 'morning',
  confidence: 'n',
  severity: 'Medium',
  dayNight: 'N',
  brightTi4: 330.5,
  brightTi5: 295.25,
  frp: 2.1,
  scan: 0.39,
  track: 0.36,
  utmZone: '47Q',
  utmEasting: 456400,
  utmNorthing: 2011690,
  provinceId: 'TH50',
  provinceTh: 'เชียงใหม่',
  provinceEn: 'Chiang Mai',
  districtId: 'TH5016',
  districtTh: 'ฮอด',
  districtEn: 'Hot',
  subdistrictId: 'TH501601',
  subdistrictTh: 'หางดง',
  subdistrictEn: 'Hang Dong',
};

test('CSV has the mark and line ends that Excel needs, with places, Bangkok time and UTM', () => {
  const text = write(CSV, two);
  expect(text).toMatch(/^\ufeffid,(.+\r\n){3}$/);
  const [inside, outside] = readCsv(text);
  expect(inside).toEqual(
    Object.fromEntries(Object.entries(FIELDS).map(([name, value]) => [name, `${value}`])),
  );
  expect(outside).toMatchObject({ lat: '20.4', provinceId: '', subdistrictTh: '' });
});

test('GeoJSON has the same fields, and the freshness', () => {
  const { type, freshness, features } = JSON.parse(write(GEOJSON, two));
  expect({ type, freshness }).toEqual({ type: 'FeatureCollection', freshness: aFreshness() });
  expect(features[0]).toEqual({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [98.5877, 18.19393] },
    properties: FIELDS,
  });
  expect(features[1].properties).toMatchObject({ provinceId: null, subdistrictEn: null });
});

test.each([0, 1, 128, 129, 1000])('both are whole with %d rows', (length) => {
  const loaded = load(
    Array.from({ length }, (_, at) => aDetection({ lon: 98 + at / 1000 })),
    areas,
  );
  expect(readCsv(write(CSV, loaded))).toHaveLength(length);
  expect(JSON.parse(write(GEOJSON, loaded)).features).toHaveLength(length);
});

test('a name that looks like a formula, or holds a comma or a quote, stays text', async () => {
  const names = { ADM3_EN: '=SUM(1,2)', ADM2_EN: 'Hot "Old", Town', ADM1_EN: '@home' };
  const loaded = load([aDetection()], await areasOf([subdistrict('TH501601', [square(98.5, 18.1)], names)]));
  expect(readCsv(write(CSV, loaded))[0]).toMatchObject({
    subdistrictEn: "'=SUM(1,2)",
    districtEn: 'Hot "Old", Town',
    provinceEn: "'@home",
  });
  expect(JSON.parse(write(GEOJSON, loaded)).features[0].properties.subdistrictEn).toBe('=SUM(1,2)');
});
