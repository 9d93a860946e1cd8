// Official boundaries, which come in level by level, and the chosen area with the rest dimmed.
import type { OutlineProperties } from '@faodoi/core/areas/outlines';
import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { byZoom, has, type Look, type StylePart } from './parts';

/** GeoJSON texts from core/areas/outlines. */
export interface AreaShapes {
  outlines: string;
  labels: string;
  /** The chosen area, or the whole north. */
  chosen: string;
}

const ROUND_JOINS = { 'line-join': 'round' } as const;

export function areas({ colors }: Look, shapes: AreaShapes, isChosen: boolean): StylePart {
  const boundary = (
    level: OutlineProperties['level'],
    minzoom: number,
    paint: LineLayerSpecification['paint'],
  ): LineLayerSpecification => ({
    id: `areaLines-${level}`,
    type: 'line',
    source: 'areaLines',
    minzoom,
    filter: has('level', level),
    layout: ROUND_JOINS,
    paint: { 'line-color': colors.areaLine, ...paint },
  });
  const outline = (name: string, paint: LineLayerSpecification['paint']): LineLayerSpecification => ({
    id: `chosen-${name}`,
    type: 'line',
    source: 'chosen',
    filter: has('part', 'inside'),
    layout: ROUND_JOINS,
    paint,
  });
  const provinceWidth = byZoom([5, 0.5], [8, 1.2], [12, 2.4]);

  return {
    sources: {
      areaLines: { type: 'geojson', data: shapes.outlines, maxzoom: 12 },
      chosen: { type: 'geojson', data: shapes.chosen, maxzoom: 12 },
    },
    layers: [
      boundary('subdistrict', 8, {
        'line-width': byZoom([8, 0.6], [13, 1.3]),
        'line-opacity': byZoom([8, 0], [8.8, 0.5]),
        'line-dasharray': [3, 2],
      }),
      boundary('district', 6.2, {
        'line-width': byZoom([6.2, 0.4], [9, 1], [13, 1.8]),
        'line-opacity': byZoom([6.2, 0], [7, 0.35], [9, 0.6]),
      }),
      boundary('province', 0, { 'line-width': provinceWidth, 'line-opacity': 0.65 }),
      boundary('north', 0, { 'line-width': provinceWidth, 'line-opacity': 0.65 }),
      {
        id: 'chosen-veil',
        type: 'fill',
        source: 'chosen',
        filter: has('part', 'outside'),
        paint: {
          'fill-color': colors.veil,
          'fill-opacity': colors.veilOpacity * (isChosen ? 1 : 0.7),
          'fill-antialias': false,
        },
      },
      outline('casing', {
        'line-color': colors.markCasing,
        'line-width': 5,
        'line-opacity': isChosen ? 0.6 : 0,
      }),
      outline('outline', {
        'line-color': isChosen ? colors.chosenLine : colors.border,
        'line-width': isChosen ? 2.2 : 1.1,
      }),
    ],
  };
}
