import { AREA_LEVELS, type Areas } from '@faodoi/core/areas/model';
import { formatAreaPath, formatPlace } from '@faodoi/core/areas/names';
import { chosenAreaJson, labelsJson, outlinesJson } from '@faodoi/core/areas/outlines';
import { searchAreas } from '@faodoi/core/areas/search';
import { runNow } from '@faodoi/core/slices';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { areaBundle, REAL_BOUNDARIES } from '../../../dev/areas';
import { realDataOrSkip } from '../../support/realData';
import { areasOf, openBundle, plainLookup, ringsHold, SMALL_NORTH } from '../support/boundaries';
import { countBy, readTable, SEEDED } from '../support/detections';

const small = await areasOf(SMALL_NORTH);
const standIn = openBundle(await areaBundle('stand-in'));
const labels = realDataOrSkip(REAL_BOUNDARIES) && realDataOrSkip('agency-labels');

describe('the lookup', () => {
  test.each([
    [98.55, 18.15, 'TH501601'],
    [98.62, 18.15, 'TH501604'],
    [98.65, 18.15, 'TH501606'],
    [98.75, 18.25, undefined],
    [100.5, 13.75, undefined],
    [NaN, 18.15, undefined],
  ])('puts %d, %d in %s', (lon, lat, id) => {
    expect(small.locate({ lon, lat })?.id).toBe(id);
  });

  test('leaves no point on a shared edge or corner outside', () => {
    for (const lon of [98.55, 98.6, 98.64, 98.66]) {
      for (const lat of [18.14, 18.16, 18.2])
        expect(small.locate({ lon, lat }), `${lon} ${lat}`).toBeDefined();
    }
  });

  test('agrees with a plain test of every polygon', () => {
    const plain = plainLookup(
      readFileSync(new URL('../../../dev/stand-in-boundaries.geojson', import.meta.url), 'utf8'),
    );
    const share = fc.noBias(fc.nat(1e6)).map((millionths) => millionths / 1e6);
    const points = fc
      .sample(fc.tuple(share, share), { ...SEEDED, numRuns: 5000 })
      .map(([across, up]) => ({ lon: 97.3 + across * 4.6, lat: 14.9 + up * 5.6 }));
    // Simplifying may move a boundary by 30 m, so a point may go to a sub-district that near.
    const steps = [0, -0.0004, 0.0004];
    const wrong = points.filter(({ lon, lat }) => {
      const ours = standIn.locate({ lon, lat })?.id;
      return !steps.some((east) =>
        steps.some((north) => plain({ lon: lon + east, lat: lat + north }) === ours),
      );
    });
    expect(wrong).toEqual([]);
    expect(points.filter(plain).length).toBeGreaterThan(2000);
  });
});

test('areas know their parents, children, box and written place', () => {
  const hangDong = small.byId('TH501601')!;
  expect(small.childrenOf(null).map(({ id }) => id)).toEqual(['TH50', 'TH58']);
  expect(small.childrenOf('TH50').map(({ nameEn }) => nameEn)).toEqual(['Fang', 'Hot']);
  expect(small.byId('TH5016')).toMatchObject({
    level: 'district',
    parentId: 'TH50',
    bbox: [98.5, 18.1, 98.7, 18.2],
  });
  expect(formatAreaPath(small, hangDong, 'en')).toBe('Hang Dong › Hot › Chiang Mai');
  expect(formatPlace(small, hangDong, 'th')).toBe('ต.หางดง อ.ฮอด จ.เชียงใหม่');
});

describe('name search', () => {
  const find = (query: string) => searchAreas(standIn.all, query).map(({ id }) => id);

  test.each([
    ['chiangmai', 'TH50'],
    ['  CHIANG   mai\n', 'TH50'],
    ['Chiang-Mai Province', 'TH50'],
    ['เชียงใหม', 'TH50'],
    ['จ.เชียงใหม่', 'TH50'],
    ['\u200bจังหวัด เชียง\u200bใหม่', 'TH50'],
    ['เเม่ฮองสอน', 'TH58'],
    ['ลําปาง', 'TH52'],
    ['อําเภอแม่แจ่ม', 'TH5003'],
    ['อมก๋อย', 'TH5018'],
    ['จอมทอง', 'TH5002'],
    ['อ.หางดง', 'TH5015'],
    ['ต. หางดง', 'TH501501'],
    ['hang dong sub-district', 'TH501501'],
    ['ต.บ้านทับ อ.แม่แจ่ม จ.เชียงใหม่', 'TH500303'],
    ['Mae Chaem, Chiang Mai', 'TH5003'],
    ['ongson', 'TH58'],
  ])('%j finds %s first', (query, id) => {
    expect(find(query)[0]).toBe(id);
  });

  test('gives every area of a repeated name, before those that only contain it', () => {
    const names = searchAreas(standIn.all, 'wiang').map(({ nameEn }) => nameEn);
    const exact = standIn.all.filter(({ nameEn }) => nameEn === 'Wiang').length;
    expect(exact).toBeGreaterThan(5);
    expect(names.lastIndexOf('Wiang')).toBe(exact - 1);
    expect(names).toContain('Nai Wiang');
  });

  test('keeps all the choices until a name is typed, and none for a name that is not there', () => {
    for (const query of ['', ' ', 'อ.', 'อำเภอ']) expect(searchAreas(small.all, query)).toEqual(small.all);
    for (const query of ['Bangkok', '清迈', '.*(']) expect(searchAreas(small.all, query)).toEqual([]);
  });
});

describe('for the map', () => {
  test('each boundary is drawn once, at the highest level that it divides', () => {
    const lengths: Record<string, number> = {};
    for (const { properties, geometry } of JSON.parse(runNow(outlinesJson(small))).features) {
      for (const line of geometry.coordinates) {
        for (let at = 1; at < line.length; at++) {
          const length = Math.hypot(line[at][0] - line[at - 1][0], line[at][1] - line[at - 1][1]);
          lengths[properties.level] = (lengths[properties.level] ?? 0) + Math.round(length * 100);
        }
      }
    }
    expect(lengths).toEqual({ north: 100, province: 10, district: 20, subdistrict: 28 });
  });

  test('each name lies inside its area, and not in a hole', () => {
    const { features } = JSON.parse(runNow(labelsJson(small)));
    expect(features).toHaveLength(11);
    for (const { properties, geometry } of features) {
      const [lon, lat] = geometry.coordinates;
      expect(small.pathOf(small.locate({ lon, lat })!)).toContainEqual(expect.objectContaining(properties));
    }
  });

  test.each([
    ['TH501604', 98.62, 'inside'],
    ['TH501604', 98.65, 'outside'],
    ['TH501604', 98.55, 'outside'],
    ['TH5016', 98.65, 'inside'],
    [null, 98.75, 'inside'],
    [null, 98.85, 'outside'],
  ])('with %s chosen, longitude %d is only %s', (id, lon, part) => {
    const { features } = JSON.parse(chosenAreaJson(small, small.byId(id) ?? null));
    const covering = (features as GeoJSON.Feature<GeoJSON.MultiPolygon>[]).filter(({ geometry }) =>
      ringsHold(geometry.coordinates.flat(), { lon, lat: 18.15 }),
    );
    expect(covering.map(({ properties }) => properties)).toEqual([{ part }]);
  });
});

describe.skipIf(!labels)('the official boundaries', () => {
  let areas: Areas;
  beforeAll(async () => {
    areas = openBundle(await areaBundle('real'));
  }, 300_000);

  test('hold 17 provinces, 196 districts and 1,562 sub-districts, each with its name inside it', () => {
    const counts = countBy(areas.all, ({ level }) => level);
    expect(AREA_LEVELS.map((level) => counts[level])).toEqual([17, 196, 1562]);
    expect(areas.all.filter(({ id, label }) => !areas.locate(label)?.id.startsWith(id))).toEqual([]);
  });

  test.each(['chiang-mai-2025.csv', 'lamphun-2026.csv'])(
    "give GISTDA's sub-district for 99.5%% of %s",
    (name) => {
      const rows = readTable(join(labels!, name));
      const agreed = rows.filter(
        (row) =>
          areas.locate({ lat: Number(row.latitude), lon: Number(row.longitude) })?.nameTh === row.tambon,
      );
      expect(agreed.length / rows.length).toBeGreaterThanOrEqual(0.995);
    },
  );

  test.each([
    ['TH580101', 'TH580104'],
    ['TH670101', 'TH670104'],
  ])('put %s in the hole of %s', (innerId, outerId) => {
    const [inner, outer] = [areas.byId(innerId)!, areas.byId(outerId)!];
    const [[outline, hole]] = JSON.parse(chosenAreaJson(areas, outer)).features[1].geometry.coordinates;
    expect([ringsHold([outline], inner.label), ringsHold([hole], inner.label)]).toEqual([true, true]);
    expect(areas.locate(inner.label)).toBe(inner);
    expect(areas.locate(outer.label)).toBe(outer);
  });
});
