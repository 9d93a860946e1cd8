import { findCoordinates } from '@faodoi/core/coordinates/find';
import { hotspotAt } from '@faodoi/core/hotspots/columns';
import { parseViewLink, rowOfId, viewLink, type SharedView } from '@faodoi/core/hotspots/link';
import { SATELLITES, SEVERITIES, type Detection } from '@faodoi/core/hotspots/model';
import { roundOf } from '@faodoi/core/hotspots/rounds';
import { hotspotText, summaryText } from '@faodoi/core/hotspots/shareText';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { areasOf, SMALL_NORTH } from '../support/boundaries';
import { aDetection, bangkok, SEEDED } from '../support/detections';
import { load, look, type Looking } from '../support/loaded';
import { english, thai } from '../support/wording';

const areas = await areasOf(SMALL_NORTH);
const one = load([aDetection()], areas);
const hotspot = hotspotAt(one.columns, 0);
const PLACE = { lat: 18.19393, lon: 98.5877 };
const VIEW: SharedView = {
  filter: { satellite: 'ALL', dayNight: 'BOTH', days: 1, areaId: null },
  lens: { round: null, hidden: [] },
  hotspotId: hotspot.id,
};
const link = viewLink('https://fire.example/', VIEW);
const open = (address: string) => parseViewLink(Object.fromEntries(new URL(address).searchParams));

describe("a hotspot's text", () => {
  test('reads as control rooms write it', () => {
    expect(hotspotText({ hotspot, areas }, thai).split('\n')).toEqual([
      'จุดความร้อน รอบเช้า 10 มี.ค. 2569 เวลา 01.40 น. (NOAA-20)',
      'พิกัด 47Q 456400 E 2011690 N (WGS84)',
      '18.19393, 98.58770',
      'ต.หางดง อ.ฮอด จ.เชียงใหม่',
    ]);
  });

  test.each([thai, english])('in $language parses back to its one place, link and all', (wording) => {
    expect(findCoordinates(hotspotText({ hotspot, areas, link }, wording))).toEqual([PLACE]);
  });

  test('says "Outside covered area" only when the boundaries say so', () => {
    expect(hotspotText({ hotspot: { ...hotspot, lat: 20 }, areas }, english)).toContain(
      'Outside covered area',
    );
    expect(hotspotText({ hotspot, areas: null }, english)).not.toContain('Outside');
  });
});

describe('a link', () => {
  test('opens the view that made it', () => {
    const views = fc.record({
      filter: fc.record({
        satellite: fc.constantFrom('ALL', ...SATELLITES),
        dayNight: fc.constantFrom('D', 'N', 'BOTH'),
        days: fc.integer({ min: 1, max: 7 }),
        areaId: fc.constantFrom(null, 'TH50', 'TH5016', 'TH501601'),
      }),
      lens: fc.record({ round: fc.option(fc.nat(60_000)), hidden: fc.subarray([...SEVERITIES]) }),
      hotspotId: fc.constantFrom(null, hotspot.id),
    });
    const property = fc.property(views, (view) => {
      expect(open(viewLink('https://fire.example', view))).toEqual({
        ...view,
        place: view.hotspotId && PLACE,
      });
    });
    fc.assert(property, SEEDED);
  });

  test('finds its detection, and still has the place once that is revised', () => {
    const { hotspotId, place } = open(link.toLowerCase())!;
    const revised = load([aDetection({ lat: 18.1945 }), aDetection({ satellite: 'SNPP' })], areas);
    expect(rowOfId(one.columns, one.rows, hotspotId!)).toBe(0);
    expect(rowOfId(revised.columns, revised.rows, hotspotId!)).toBeUndefined();
    expect(place).toEqual(PLACE);
  });

  test('cut short never shows a wrong place', () => {
    for (let length = link.indexOf('?'); length < link.length; length++) {
      expect(open(link.slice(0, length))?.place ?? PLACE).toEqual(PLACE);
    }
  });

  test('keeps its good parts beside bad ones, and is no view without any', () => {
    expect(open('https://fire.example/?area=th5016&sat=MODIS&days=๓)&round=x&hotspot=a_b_c_99_1')).toEqual({
      ...VIEW,
      filter: { ...VIEW.filter, areaId: 'TH5016', days: 3 },
      hotspotId: null,
      place: null,
    });
    expect(open('https://fire.example/?fbclid=1')).toBeNull();
  });
});

describe('the summary', () => {
  const now = bangkok('2026-03-10 11:00');
  const round = roundOf(hotspot.time);
  const ROUND_START = new Date(bangkok('2026-03-09 18:00')).toISOString();
  const yesterday = { time: bangkok('2026-03-09 02:00') };
  const FIRES = [
    aDetection({ lat: 18.15, lon: 98.55 }),
    aDetection({ lat: 18.15, lon: 98.65, satellite: 'NOAA21' }),
    aDetection({ lat: 18.25, lon: 98.55, confidence: 'l' }),
    aDetection({ lat: 19, lon: 98 }),
    aDetection({ lat: 18.25, lon: 98.55, ...yesterday }),
    aDetection({ lat: 18.25, lon: 98.65, ...yesterday }),
    aDetection({ lat: 18.15, lon: 98.75, ...yesterday }),
  ];
  const view = (detections: Detection[], given: Partial<Looking> = {}) =>
    look(load(detections, areas), { now, lens: { round }, filter: { days: 2 }, ...given });
  const text = (detections: Detection[], given?: Partial<Looking>) =>
    summaryText(view(detections, given), english);

  test('gives the round, the satellites and the districts by count', () => {
    const summary = view(FIRES, {
      filter: { days: 2, areaId: 'TH50' },
      freshness: { SNPP: { state: 'ended' } },
    });
    expect(summaryText(summary, thai).split('\n')).toEqual([
      'สรุปจุดความร้อน รอบเช้า 10 มี.ค. 2569',
      'จ.เชียงใหม่',
      'รวม 3 จุด (ดาวเทียม NOAA-20: 2, NOAA-21: 1)',
      'เป็นยอดรวมจากดาวเทียมหลายดวง ไฟจุดเดียวกันอาจถูกนับซ้ำ',
      '1. อ.ฮอด 2 จุด (+2)',
      '2. อ.ฝาง 1 จุด (-1)',
      'ในวงเล็บ: เทียบกับรอบเดียวกันของวันก่อน',
      'ที่มา: NASA FIRMS (VIIRS) ข้อมูล ณ 10 มี.ค. 2569 เวลา 11.00 น.',
    ]);
  });

  test('says what was left out', () => {
    const lines = text(FIRES, { lens: { hidden: ['Low'] }, filter: { days: 2, dayNight: 'N' } }).split('\n');
    expect(lines.slice(0, 5)).toEqual([
      'Hotspots, 8 Mar 2026, 06:00 to 10 Mar 2026, 11:00',
      'Northern Thailand (17 provinces)',
      'Night passes only',
      'Severity left out: Low',
      'Total 5 (S-NPP: 0, NOAA-20: 4, NOAA-21: 1)',
    ]);
    expect(lines).toContain('Outside covered area, not in the total: 1');
  });

  test("calls a satellite's missed round no data, and makes no comparison across it", () => {
    const summary = text(FIRES, { freshness: { SNPP: { missingRounds: [ROUND_START] } } });
    expect(summary).toContain('Total 3 (S-NPP: no data, NOAA-20: 2, NOAA-21: 1)');
    expect(summary).toContain('S-NPP has no data for: morning round 10 Mar 2026');
    expect(summary).toContain('1. Chiang Mai: 3\n');
  });

  test('gives zero when every satellite looked and saw nothing', () => {
    expect(text([])).toContain('Total 0 (');
    expect(text([])).not.toContain('Note');
  });

  test.each<[string, Partial<Looking>]>([
    ['NOAA-20 data is unavailable', { freshness: { NOAA20: { state: 'unavailable' } } }],
    ['could not be confirmed', { freshness: { NOAA21: { state: 'unconfirmed' } } }],
    [
      'S-NPP is sending no data (last data 8 Mar 2026)',
      { freshness: { SNPP: { state: 'silent', silentSince: '2026-03-08' } } },
    ],
    [
      'S-NPP no longer supplies data',
      { filter: { satellite: 'SNPP' }, freshness: { SNPP: { state: 'ended' } } },
    ],
    [
      'S-NPP has no data for',
      { filter: { satellite: 'SNPP' }, freshness: { SNPP: { missingRounds: [ROUND_START] } } },
    ],
    ['this data is old', { restored: true }],
    ['may still be arriving', { now: bangkok('2026-03-10 03:00') }],
    ['have not yet passed', { lens: { round: round + 1 } }],
    ['is not loaded', { lens: { round: round - 10 } }],
  ])('gives no zero, and says "%s"', (reason, given) => {
    expect(text([], given)).toContain('No count can be given');
    expect(text([], given)).toContain(reason);
  });

  test('rests on a ranking that shows a fall to zero only for a round that has arrived', () => {
    const changes = (...args: Parameters<typeof view>) =>
      view(...args).ranking.map(({ area, count, change }) => `${area.id} ${count} ${change}`);
    const early = { now: bangkok('2026-03-10 07:30') };
    expect(changes(FIRES, early)).toEqual(['TH50 3 1', 'TH58 0 -1']);
    expect(changes(FIRES.slice(4), early)).toEqual([]);
    expect(changes(FIRES, { filter: { days: 1 } })).toEqual(['TH50 3 null']);
    const oneSatelliteLate = [...FIRES, aDetection({ satellite: 'SNPP', ...yesterday })];
    expect(changes(oneSatelliteLate, early)).toEqual(['TH50 3 null']);
  });
});
