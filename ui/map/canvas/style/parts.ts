// The map's style is plain data, put together from parts. This is what the parts share.
import type { LatLon } from '@faodoi/core/coordinates/geometry';
import type { BaseMap } from '@faodoi/core/hotspots/filter';
import type { Language } from '@faodoi/core/i18n/language';
import type {
  ExpressionSpecification,
  GeoJSONSourceSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, GeoJsonProperties } from 'geojson';
import type { MapColors } from '../../../../theme/map';
import type { Scheme } from '../../../../theme/palettes';
import { lngLat } from '../surface';

/** From the bottom up. A layer's id starts with its slot, and the layers of one slot share one source. */
export const SLOTS = [
  'ground',
  'picture',
  'land',
  'townsUnderDetail',
  'detail',
  'areaLines',
  'chosen',
  'margin',
  'areaNames',
  'towns',
  'extents',
  'underDots',
  'dots',
  'areaNamesOverDots',
  'townsOverDots',
  'marks',
  'team',
  'teamNames',
] as const;
export type Slot = (typeof SLOTS)[number];

export function slotOf({ id }: LayerSpecification): Slot {
  return id.split('-')[0] as Slot;
}

export const FONTS = ['Regular', 'Strong'] as const;
export type Font = (typeof FONTS)[number];

export interface MapFiles {
  overview: Record<'imagery' | Scheme | 'land' | 'towns', string>;
  fonts: Record<Font, { latin: string; thai: string }>;
  glyphs: string | undefined;
}

export interface Look {
  baseMap: BaseMap;
  scheme: Scheme;
  language: Language;
  colors: MapColors;
}

export type StylePart = Pick<StyleSpecification, 'sources' | 'layers'>;

export const NOTHING: StylePart = { sources: {}, layers: [] };

export function byZoom(
  ...stops: [zoom: number, value: number | ExpressionSpecification][]
): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()] as ExpressionSpecification;
}

export function has(property: string, ...values: string[] | number[]): ExpressionSpecification {
  return ['any', ...values.map((value): ExpressionSpecification => ['==', ['get', property], value])];
}

export function textPaint(color: string, { halo }: MapColors): SymbolLayerSpecification['paint'] {
  return { 'text-color': color, 'text-halo-color': halo, 'text-halo-width': 1.4, 'text-halo-blur': 0.3 };
}

export function pointAt(place: LatLon, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: lngLat(place) } };
}

export function sourceOf(features: Feature[]): GeoJSONSourceSpecification {
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}
