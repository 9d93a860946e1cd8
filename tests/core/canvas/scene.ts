import type { DetailedMap } from '@faodoi/core/contract/tiles';
import { expression, featureFilter, latest, type LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { mapStyle, type MapScene } from '../../../ui/map/canvas/style/mapStyle';

const EMPTY = '{"type":"FeatureCollection","features":[]}';
const file = (name: string) => `file:///app/${name}`;

const HOT = { lat: 18.19, lon: 98.59 };

export function detailedMap(kind: DetailedMap['kind']): DetailedMap {
  const bounds: DetailedMap['bounds'] = [97.3, 14.9, 101.9, 20.5];
  return {
    kind,
    path: '/tiles/street/{z}/{x}/{y}?v=1',
    minZoom: 0,
    maxZoom: 14,
    tileSize: 512,
    bounds,
    credit: 'Agency',
  };
}

/** Everything that can be on the map at once. */
export const BUSY: Partial<MapScene> = {
  dots: EMPTY,
  shownCount: 12_000,
  round: 41_000,
  hiddenSeverities: ['Low'],
  shapes: { outlines: EMPTY, labels: EMPTY, chosen: EMPTY },
  chosen: { id: 'TH50', bbox: [98, 17.2, 99.6, 20.2] },
  selected: { ...HOT, scan: 0.6, track: 0.4, dayNight: 'N' },
  markedPlace: HOT,
  position: { ...HOT, accuracyM: 30 },
  teamPins: [{ ...HOT, id: 'a', name: 'สมชาย {id}', age: '5 min ago', stale: false }],
};

export function styleOf(scene: Partial<MapScene> = {}) {
  return mapStyle({
    baseMap: 'street',
    scheme: 'light',
    language: 'en',
    files: {
      overview: Object.fromEntries(
        ['imagery', 'light', 'dark', 'land', 'towns'].map((name) => [name, file(name)]),
      ),
      fonts: {
        Regular: { latin: file('latin.ttf'), thai: file('thai.ttf') },
        Strong: { latin: file('latin-strong.ttf'), thai: file('thai-strong.ttf') },
      },
      glyphs: file('{fontstack}/{range}.pbf'),
    },
    serverUrl: 'https://faodoi.example',
    dots: null,
    shownCount: 0,
    round: null,
    hiddenSeverities: [],
    shapes: null,
    chosen: null,
    detailedMap: null,
    selected: null,
    markedPlace: null,
    position: null,
    teamPins: [],
    ...scene,
  });
}

function evaluated(layer: LayerSpecification, zoom: number, feature) {
  const values = ['paint', 'layout'].flatMap((group) =>
    Object.entries(layer[group] ?? {}).map(([name, rule]) => {
      const spec = latest[`${group}_${layer.type}`][name];
      const value = expression.normalizePropertyExpression(rule, name, spec).evaluate({ zoom }, feature);
      return [name, typeof value === 'object' ? String(value) : value];
    }),
  );
  return { id: layer.id, ...Object.fromEntries(values) };
}

/** The layers that would draw a feature of a source, from the bottom up, with their rules worked out. */
export function drawing(scene: Partial<MapScene>, source: string, zoom: number, properties: object) {
  const feature = { type: 'Point', properties } as const;
  return styleOf(scene)
    .layers.filter((layer) => layer.source?.split(' ')[0] === source)
    .filter(({ minzoom = 0, maxzoom = 24 }) => zoom >= minzoom && zoom < maxzoom)
    .filter(({ filter, id }) => featureFilter(filter, id).filter({ zoom }, feature))
    .map((layer) => evaluated(layer, zoom, feature));
}
