import { findCoordinates } from '@faodoi/core/coordinates/find';
import { formatCoordinates, formatDistance, formatHeading, formatUtm } from '@faodoi/core/coordinates/format';
import { bearingDeg, compassPoint, distanceM } from '@faodoi/core/coordinates/geometry';
import { fromUtm, toUtm } from '@faodoi/core/coordinates/utm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { realDataOrSkip } from '../../support/realData';
import { readTable, SEEDED } from '../support/detections';
import { english, thai } from '../support/wording';

const HANG_DONG = { lat: 18.19393, lon: 98.5877 };
const labels = realDataOrSkip('agency-labels/chiang-mai-2025.csv');
const anyPoint = fc.record({
  lat: fc.integer({ min: 1_490_000, max: 2_050_000 }).map((whole) => whole / 1e5),
  lon: fc.integer({ min: 9_730_000, max: 10_190_000 }).map((whole) => whole / 1e5),
});

describe('UTM', () => {
  test('is written as foresters write it, with band P south of 16° N', () => {
    expect(formatUtm(HANG_DONG)).toBe('47Q 456400 E 2011690 N (WGS84)');
    expect(formatUtm({ lat: 15.99999, lon: 99 })).toMatch(/^47P 500000 E /);
    expect(formatUtm({ lat: 16, lon: 99 })).toMatch(/^47Q /);
  });

  test('comes back to within a metre anywhere in the north', () => {
    fc.assert(
      fc.property(anyPoint, (point) => distanceM(point, fromUtm(toUtm(point))) < 1),
      { ...SEEDED, numRuns: 1000 },
    );
  });

  test.skipIf(!labels)("is within 2 m of GISTDA's, both ways", () => {
    const rows = readTable(labels!);
    expect(rows).toHaveLength(983);
    for (const row of rows) {
      const point = { lat: Number(row.latitude), lon: Number(row.longitude) };
      const theirs = { zone: Number(row.utm_zone), easting: Number(row.utm_e), northing: Number(row.utm_n) };
      const ours = toUtm(point);
      expect(Math.hypot(ours.easting - theirs.easting, ours.northing - theirs.northing)).toBeLessThan(2);
      expect(distanceM(point, fromUtm(theirs))).toBeLessThan(2);
    }
  });
});

describe('distance and direction', () => {
  test('agree with the UTM grid, to within its own scale error', () => {
    const property = fc.property(anyPoint, anyPoint, (a, b) => {
      const [from, to] = [toUtm(a), toUtm(b)];
      const onGrid = Math.hypot(to.easting - from.easting, to.northing - from.northing);
      return Math.abs(distanceM(a, b) - onGrid) <= onGrid * 0.001;
    });
    fc.assert(property, { ...SEEDED, numRuns: 1000 });
  });

  test.each([
    [0.1, -0.01, 'N'],
    [0.1, 0.1, 'NE'],
    [0, 0.1, 'E'],
    [-0.1, 0, 'S'],
    [-0.1, -0.1, 'SW'],
    [0.1, -0.1, 'NW'],
  ])('%d° north and %d° east is %s', (north, east, point) => {
    const to = { lat: HANG_DONG.lat + north, lon: HANG_DONG.lon + east };
    expect(compassPoint(bearingDeg(HANG_DONG, to))).toBe(point);
  });

  test('read in metres, then tenths, then whole kilometres', () => {
    const texts = [0, 847, 996, 3240, 9960, 48_400].map((metres) => formatDistance(metres, english.t));
    expect(texts).toEqual(['0 m', '850 m', '1.0 km', '3.2 km', '10 km', '48 km']);
    expect(formatHeading(HANG_DONG, { ...HANG_DONG, lat: 18.22 }, thai.t)).toBe('2.9 กม. ทางทิศเหนือ');
  });
});

describe('coordinates in a message', () => {
  test.each([
    '47Q 456400 E 2011690 N',
    '47Q E456400 N2011690',
    '47Q456400 2011690',
    '47Q 456400E 2011690N',
    '47Q456400E2011690N',
    '456400 E 2011690 N',
    '456400 2011690',
    '47 q 0456400 UTM 2011690',
    'UTM 47N 456400.2 mE, 2011690.4 mN',
    '47P 456400-2011690',
    '47Q 456,400 E 2,011,690 N',
    'X: 456400\r\nY: 2011690',
    'พบไฟที่พิกัด๔๗Q ๔๕๖๔๐๐ E ๒๐๑๑๖๙๐ Nครับ',
    '18.19393, 98.587700',
    '18.19393,98.5877.',
    '18.19393\u00a0\u200b  98.5877',
    '๑๘.๑๙๓๙๓, ๙๘.๕๘๗๗',
    '98.5877, 18.19393',
    '18.19393° N, 98.5877° E',
    'N18.19393 E98.5877',
    'Lat: 18.19393\nLong: 98.5877',
    'ละติจูด 18.19393 ลองจิจูด 98.5877',
    '14.30 18.19393, 98.5877',
    'จุดที่ 1.18.19393, 98.5877',
    'โทร 081-234-5678 พิกัด 18.19393, 98.5877 เสียหาย 12.5 ไร่',
    'https://maps.example/@18.19393,98.5877,15z',
    'https://maps.example/?q=18.19393%2C+98.5877',
    `18°11'38.1"N 98°35'15.7"E`,
    '18° 11’ 38.1” N, 98° 35’ 15.7” E',
    "N 18°11.636' E 098°35.262'",
  ])('%j is Hang Dong', (text) => {
    const found = findCoordinates(text);
    expect(found).toHaveLength(1);
    expect(distanceM(found[0]!, HANG_DONG)).toBeLessThan(3);
  });

  test.each([
    ['47Q E455740 N2014626', 455740, 2014626],
    ['47Q500578 2111522', 500578, 2111522],
    ['47Q 661021E 1865604N', 661021, 1865604],
    ['642317 E 1920551 N', 642317, 1920551],
  ])('%s, from a real report, keeps its numbers', (text, easting, northing) => {
    expect(findCoordinates(text).map(formatUtm)).toEqual([`47Q ${easting} E ${northing} N (WGS84)`]);
  });

  test('another zone is never read as zone 47', () => {
    expect(findCoordinates('48Q 456400 2011690')[0]!.lon).toBeCloseTo(104.5877, 3);
    expect(findCoordinates('46Q 456400 2011690')).toEqual([]);
  });

  test.each([
    '0812345678',
    '081-234-5678, 089 765 4321',
    '+66 81 234 5678',
    '053456400 0812011690',
    '053-456400 2011690',
    'โทร 1362 เวลา 18.30 น. พื้นที่ 99.50 ไร่',
    '18.30 100.50',
    'เวลา 18.30, 99.5 ไร่',
    '192.168.18.193, 98.587.1.2',
    '10.3.2569 100.125',
    '48.85837, 2.29448',
    '-18.19393, 98.5877',
    '18.19393, -98.5877',
    '18.19393 S, 98.5877 E',
    '18.19393 N, 98.5877 W',
    '47Q 456400 E 201169 N',
    '47Q 456400 E 20116900 N',
    '',
  ])('%j is no place', (text) => {
    expect(findCoordinates(text)).toEqual([]);
  });

  test('no list of phone numbers is a place', () => {
    const phone = fc.stringMatching(/^(0|\+66 ?)([689]\d|5[3-6])[- ]?\d{3}[- ]?\d{3,4}$/);
    const list = fc.tuple(fc.array(phone, { minLength: 1 }), fc.constantFrom(' ', ', ', '\n', '/'));
    fc.assert(
      fc.property(list, ([phones, between]) => findCoordinates(phones.join(between)).length === 0),
      { ...SEEDED, numRuns: 3000 },
    );
  });

  test('a list of places gives each once, in order, and never pairs one line with the next', () => {
    const text =
      '47Q 500578 2111522\n17.82555, 98.990462\n18.19393, 98.5877\n19.5001 100.2002\n17.82555, 98.990462';
    const found = findCoordinates(text).map(({ lat, lon }) => `${lat.toFixed(2)} ${lon.toFixed(2)}`);
    expect(found).toEqual(['19.10 99.01', '17.83 98.99', '18.19 98.59', '19.50 100.20']);
  });

  test('a time before a longitude is not taken for its latitude', () => {
    expect(findCoordinates('14.30 98.5877, 18.19393')).toEqual([HANG_DONG]);
  });

  test('our own two notations come back as exactly one place', () => {
    const property = fc.property(anyPoint, fc.constantFrom(thai, english), (point, { t }) => {
      expect(findCoordinates(formatCoordinates(point, t))).toEqual([point]);
    });
    fc.assert(property, { ...SEEDED, numRuns: 500 });
  });
});
