// The overview map that ships with the app. Its lines are true to about a kilometre, so they fade up close.
import { OVERVIEW_BBOX } from '@faodoi/core/contract/tiles';
import type { FillLayerSpecification, LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature } from 'geojson';
import { byZoom, has, sourceOf, type Look, type MapFiles, type StylePart } from './parts';

type Corner = [lon: number, lat: number];

/** Clockwise from the north-west, moved inwards by some degrees. */
function corners(inset: number): [Corner, Corner, Corner, Corner] {
  const [west, south, east, north] = OVERVIEW_BBOX;
  return [
    [west + inset, north - inset],
    [east - inset, north - inset],
    [east - inset, south + inset],
    [west + inset, south + inset],
  ];
}

function overviewRing(inset = 0): Corner[] {
  return [...corners(inset), corners(inset)[0]];
}

function fill(kind: string, color: string, opacity: number): FillLayerSpecification {
  const paint = { 'fill-color': color, 'fill-opacity': opacity };
  return { id: `land-${kind}`, type: 'fill', source: 'land', filter: has('kind', kind), paint };
}

function line(name: string, kinds: string[], paint: LineLayerSpecification['paint']): LineLayerSpecification {
  const layout = { 'line-join': 'round' } as const;
  return { id: `land-${name}`, type: 'line', source: 'land', filter: has('kind', ...kinds), layout, paint };
}

/** Until the official boundaries are at hand, the overview's rougher ones stand in for them. */
export function overview({ baseMap, scheme, colors }: Look, files: MapFiles, hasAreas: boolean): StylePart {
  const picture = baseMap === 'satellite' ? 'imagery' : scheme;
  const roads = ['roads', 'highways'];
  const roadOpacity = byZoom(
    [5.5, ['case', has('kind', 'highways'), colors.roadOpacity / 2, 0]],
    [7.5, colors.roadOpacity],
    [10.5, colors.roadOpacity],
    [12.5, 0],
  );
  return {
    sources: {
      [`picture-${picture}`]: { type: 'image', url: files.overview[picture], coordinates: corners(0) },
      land: { type: 'geojson', data: files.overview.land, maxzoom: 10 },
    },
    layers: [
      { id: 'ground-land', type: 'background', paint: { 'background-color': colors.land } },
      {
        id: `picture-${picture}`,
        type: 'raster',
        source: `picture-${picture}`,
        paint: {
          'raster-opacity': byZoom([8, baseMap === 'street' ? 0.8 : 1], [11, colors.pictureUpClose]),
          'raster-brightness-max': colors.pictureBrightness,
          'raster-saturation': -0.12,
          'raster-fade-duration': 0,
        },
      },
      fill('urban', colors.builtUp, colors.builtUpOpacity),
      fill('ocean', colors.water, colors.seaOpacity),
      line('rivers', ['rivers'], {
        'line-color': colors.river,
        'line-width': byZoom([5, 0.5], [11, 2]),
        'line-opacity': byZoom([10.5, 0.85], [12.5, 0]),
      }),
      fill('lakes', colors.water, 1),
      line('rail', ['rail'], {
        'line-color': colors.track,
        'line-width': 0.8,
        'line-opacity': byZoom([7, 0], [8, 0.5], [10.5, 0.5], [12.5, 0]),
      }),
      line('roadEdges', roads, {
        'line-color': colors.roadEdge,
        'line-width': byZoom([5, 1], [8, 2.2], [12, 5]),
        'line-opacity': roadOpacity,
      }),
      line('roads', roads, {
        'line-color': colors.road,
        'line-width': byZoom([5, 0.4], [8, 1.2], [12, 3.4]),
        'line-opacity': roadOpacity,
      }),
      line('provinces', ['province'], {
        'line-color': colors.areaLine,
        'line-width': 0.7,
        'line-opacity': hasAreas ? 0 : 0.45,
      }),
      line('border', ['border'], {
        'line-color': colors.border,
        'line-width': 1,
        'line-opacity': byZoom([7, 0.6], [8.5, hasAreas ? 0 : 0.6]),
      }),
    ],
  };
}

const FADE_STEPS = 16;
const FADE_DEGREES = 0.32;
const WIDEST_WINDOW_DEGREES = 40;

const marginSource = sourceOf(
  Array.from({ length: FADE_STEPS }, (_, step): Feature => {
    const inset = (at: number): number =>
      at < 0 ? -WIDEST_WINDOW_DEGREES : (FADE_DEGREES * at) / FADE_STEPS;
    return {
      type: 'Feature',
      properties: { cover: (1 - step / FADE_STEPS) ** 2 },
      geometry: {
        type: 'Polygon',
        coordinates: [overviewRing(inset(step - 1)), overviewRing(inset(step)).reverse()],
      },
    };
  }),
);

/** A window wider than the overview sees it fade into the page, like the edge of a printed sheet. */
export function margin({ colors }: Look): StylePart {
  return {
    sources: { margin: marginSource },
    layers: [
      {
        id: 'margin-fade',
        type: 'fill',
        source: 'margin',
        maxzoom: 8,
        paint: {
          'fill-color': colors.margin,
          'fill-opacity': byZoom([7.5, ['get', 'cover']], [8, 0]),
          'fill-antialias': false,
        },
      },
    ],
  };
}
