import { Color, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { describe, expect, test } from 'vitest';
import { slotOf } from '../../../ui/map/canvas/style/parts';
import { BUSY, detailedMap, drawing, styleOf } from './scene';

const looks = ['street', 'satellite'].flatMap((baseMap) =>
  ['light', 'dark'].flatMap((scheme) => ['th', 'en'].map((language) => ({ baseMap, scheme, language }))),
);
const contents = [
  {},
  BUSY,
  { ...BUSY, detailedMap: detailedMap('vector') },
  { shownCount: 200_000, detailedMap: detailedMap('raster') },
];
const styles = looks.flatMap((look) => contents.map((content) => styleOf({ ...look, ...content })));
const color = (name: string) => String(Color.parse(name));

describe('in every look', () => {
  test('the style is valid', () => {
    expect(styles.flatMap((style) => validateStyleMin(style))).toEqual([]);
  });

  test('every label has a font file for Thai, in the one form of range that phones read', () => {
    for (const style of styles) {
      for (const { layout } of style.layers.filter(({ type }) => type === 'symbol')) {
        expect(style['font-faces'][layout['text-font'].join()]).toEqual([
          { url: expect.stringContaining('latin'), 'unicode-range': ['U+0000-00FF'] },
          { url: expect.stringContaining('thai'), 'unicode-range': ['U+0E00-0E7F'] },
        ]);
        expect(Object.keys(layout).filter((name) => /icon|letter-spacing|transform/.test(name))).toEqual([]);
      }
    }
  });

  test('a slot has one source, or a phone would stack its layers in the order they happen to arrive', () => {
    for (const { layers } of styles) {
      const sourceOfSlot = new Map(layers.map((layer) => [slotOf(layer), layer.source]));
      expect(layers.filter((layer) => sourceOfSlot.get(slotOf(layer)) !== layer.source)).toEqual([]);
    }
  });

  test('a layer always sets the same properties, since a phone keeps one that is no longer given', () => {
    const layers = styles.flatMap((style) => style.layers);
    const shapeOf = (layer) =>
      Object.keys({ ...layer, ...layer.paint, ...layer.layout })
        .sort()
        .join();
    const shapes = new Map(layers.map((layer) => [layer.id, shapeOf(layer)]));
    expect(layers.filter((layer) => shapes.get(layer.id) !== shapeOf(layer))).toEqual([]);
  });
});

test('only the tiles of a detailed map are asked of a server, and only of ours', () => {
  const addresses = (scene) => JSON.stringify(styleOf(scene)).match(/https?:[^"]+/g);
  expect(addresses(BUSY)).toBeNull();
  expect(addresses({ ...BUSY, detailedMap: detailedMap('vector') })).toEqual([
    'https://faodoi.example/tiles/street/{z}/{x}/{y}?v=1',
  ]);
});

describe('a dot', () => {
  const layersOf = (properties, scene = {}, zoom = 12) =>
    drawing(scene, 'dots', zoom, { round: 7, severity: 'Medium', dayNight: 'D', power: 0, ...properties });
  const dot = (...given: Parameters<typeof layersOf>) => layersOf(...given).at(-1);

  test.each([
    ['High', '#E11D1D'],
    ['Medium', '#FF8A00'],
    ['Low', '#FFDD1F'],
  ])('of %s severity is %s, outlined white by day and dark by night, in every look', (severity, fill) => {
    for (const look of looks) {
      expect(dot({ severity }, look)).toMatchObject({
        'circle-color': color(fill),
        'circle-stroke-color': color('white'),
      });
      expect(dot({ severity, dayNight: 'N' }, look)).toMatchObject({
        'circle-color': color(fill),
        'circle-stroke-color': color('#14123A'),
        'circle-stroke-width': expect.toSatisfy((width) => width > 1.5),
      });
    }
  });

  test('is drawn High over Medium over Low', () => {
    const order = styleOf(BUSY).layers.map(({ id }) => id);
    expect(order.filter((id) => id.startsWith('dots-'))).toEqual(
      ['Low', 'Medium', 'High'].map((severity) => dot({ severity }).id),
    );
  });

  test('grows with power, and always fits inside the ring that selects it', () => {
    const radii = [0, 1, 2, 3].map((power) => dot({ power }, {}, 16)['circle-radius']);
    expect(radii).toEqual([...new Set(radii)].sort((a, b) => a - b));
    const [ring] = drawing({}, 'marks', 16, { kind: 'selected' });
    expect(ring['circle-opacity']).toBe(0);
    expect(ring['circle-radius']).toBeGreaterThan(radii[3] + dot({}, {}, 16)['circle-stroke-width']);
  });

  test('is large among five, a grain among 72,000, and full size again up close', () => {
    const radius = (shownCount: number, zoom: number) => dot({}, { shownCount }, zoom)['circle-radius'];
    expect(radius(5, 5.5)).toBeGreaterThan(5);
    expect(radius(12_000, 5.5)).toBeLessThan(1.5);
    expect(radius(72_000, 5.5)).toBeLessThan(1);
    expect(radius(720_000, 4)).toBeGreaterThan(0.7);
    expect(radius(720_000, 13)).toBeGreaterThanOrEqual(5);
  });

  test('among 12,000 has its outline beneath all the dots, where it covers no fire', () => {
    const [outline, fill] = layersOf({ dayNight: 'N' }, { shownCount: 12_000 }, 6);
    expect(outline['circle-color']).toBe(color('#14123A'));
    expect(outline['circle-opacity']).toBeGreaterThan(0.2);
    expect(outline['circle-radius']).toBeGreaterThan(fill['circle-radius']);
    expect(fill['circle-stroke-width']).toBe(0);
  });

  test.each([5, 7, 9, 12])('of another round or a hidden severity leaves no trace at zoom %i', (zoom) => {
    const lens = { round: 7, hiddenSeverities: ['Low'], shownCount: 12_000 };
    expect(layersOf({}, lens, zoom)).not.toEqual([]);
    expect(layersOf({ round: 8 }, lens, zoom)).toEqual([]);
    expect(layersOf({ severity: 'Low' }, lens, zoom)).toEqual([]);
  });

  test('that stands alone is never under a name, but a mass of dots is', () => {
    const nameIsOnTop = (shownCount: number) => {
      const order = styleOf({ shownCount }).layers.map(({ id }) => id);
      const names = drawing({ shownCount }, 'towns', 5.5, { rank: 1, pop: 1 });
      return names.map(({ id }) => order.indexOf(id) > order.indexOf('dots-Low'));
    };
    expect([nameIsOnTop(5), nameIsOnTop(12_000)]).toEqual([[false], [true]]);
  });
});

describe('areas', () => {
  const scene = { shapes: BUSY.shapes };
  const hot = { id: 'TH5016', level: 'district', nameTh: 'ฮอด', nameEn: 'Hot' };

  test('come in level by level', () => {
    const levels = (zoom: number) =>
      ['province', 'district', 'subdistrict'].filter(
        (level) => drawing(scene, 'areaLines', zoom, { level }).length > 0,
      );
    expect([5.5, 7.5, 10].map((zoom) => levels(zoom).length)).toEqual([1, 2, 3]);
    expect(drawing(scene, 'areaNames', 5.5, hot)).toEqual([]);
  });

  test('are named in the language of the app, more faintly outside the chosen one', () => {
    const name = (change, area = hot) => drawing({ ...scene, ...change }, 'areaNames', 8, area)[0];
    expect(name({ language: 'th' })).toMatchObject({ 'text-field': 'อ.ฮอด', 'text-opacity': 1 });
    expect(name({ chosen: BUSY.chosen })).toMatchObject({ 'text-field': 'Hot', 'text-opacity': 1 });
    expect(name({ chosen: BUSY.chosen }, { ...hot, id: 'TH5101' })['text-opacity']).toBeLessThan(1);
  });
});

describe('a detailed street map', () => {
  const scene = { ...BUSY, detailedMap: detailedMap('vector') };

  test('lies over the overview, under the boundaries, and paints no background over missing tiles', () => {
    const { layers } = styleOf(scene);
    const slots = [...new Set(layers.map(slotOf))];
    const wanted = ['picture', 'land', 'detail', 'areaLines', 'dots'];
    expect(slots.filter((slot) => wanted.includes(slot))).toEqual(wanted);
    expect(layers.filter(({ type }) => type === 'background')).toEqual([layers[0]]);
  });

  test.each([
    ['th', { name: 'ฮอด', 'name:en': 'Hot' }, 'ฮอด'],
    ['en', { name: 'ฮอด', 'name:en': 'Hot' }, 'Hot'],
    ['en', { name: 'ฮอด' }, 'ฮอด'],
  ])('in %s labels %o as %s', (language, names, text) => {
    const layers = drawing({ ...scene, language }, 'detail', 12, { kind: 'locality', ...names });
    expect(layers.at(-1)['text-field']).toBe(text);
  });
});

test("a crew's name is drawn as typed, and an old position is hollow", () => {
  const [{ properties }] = styleOf(BUSY).sources.teamNames.data.features;
  expect(drawing(BUSY, 'teamNames', 8, properties)[0]['text-field']).toBe('สมชาย {id}\n5 min ago');
  const middle = (stale: boolean) => drawing(BUSY, 'team', 8, { stale }).at(-1)['circle-color'];
  expect(middle(true)).toBe(color('white'));
  expect(middle(false)).not.toBe(color('white'));
});
