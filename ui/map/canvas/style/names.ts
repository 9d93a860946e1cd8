// Names of towns and areas. A province bears the name of its capital, so that town names it.
import type { AreaLevel } from '@faodoi/core/areas/model';
import { THAI_PREFIXES } from '@faodoi/core/areas/names';
import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { byZoom, has, slotOf, textPaint, type Look, type StylePart } from './parts';

const LAST_ZOOM = 24;

/** The part of a layer that lies within a range of zooms, moved to another slot. */
function within(layer: LayerSpecification, from: number, to: number, suffix = ''): LayerSpecification[] {
  const [minzoom, maxzoom] = [Math.max(layer.minzoom ?? 0, from), Math.min(layer.maxzoom ?? LAST_ZOOM, to)];
  const id = layer.id.replace(slotOf(layer), slotOf(layer) + suffix);
  return minzoom < maxzoom ? [{ ...layer, id, minzoom, maxzoom }] : [];
}

/** Over a mass of dots, where they would be lost, but under dots that stand apart, which they could hide. */
function aroundDots(layer: LayerSpecification, roomyFrom: number): LayerSpecification[] {
  return [...within(layer, 0, roomyFrom, 'OverDots'), ...within(layer, roomyFrom, LAST_ZOOM)];
}

/** From `coveredFrom` a detailed street map names the towns itself, and ours show only where it has no tile. */
export function townNames(
  { language, colors }: Look,
  address: string,
  roomyFrom: number,
  coveredFrom = LAST_ZOOM,
): StylePart {
  const towns = (rank: 1 | 2 | 3, minzoom: number, size: number): SymbolLayerSpecification => ({
    id: `towns-${rank}`,
    type: 'symbol',
    source: 'towns',
    minzoom,
    filter: has('rank', rank),
    layout: {
      'symbol-sort-key': ['-', 0, ['get', 'pop']],
      'text-field': ['get', language],
      'text-font': [rank === 1 ? 'Strong' : 'Regular'],
      'text-size': byZoom([5, size], [10, size + 4]),
      'text-padding': rank === 1 ? 1 : 10,
    },
    paint: textPaint(rank === 1 ? colors.townText : colors.areaText, colors),
  });
  return {
    sources: { towns: { type: 'geojson', data: address, maxzoom: 10 } },
    layers: [towns(3, 9.5, 9), towns(2, 6.2, 10), towns(1, 0, 11)].flatMap((layer) => [
      ...within(layer, 0, coveredFrom).flatMap((uncovered) => aroundDots(uncovered, roomyFrom)),
      ...within(layer, coveredFrom, LAST_ZOOM, 'UnderDetail'),
    ]),
  };
}

export function areaNames(
  { language, colors }: Look,
  labels: string,
  roomyFrom: number,
  chosenId = '',
): StylePart {
  // The code of an area starts with the code of each area that holds it.
  const isInside: ExpressionSpecification = [
    'all',
    ['>=', ['get', 'id'], chosenId],
    ['<', ['get', 'id'], `${chosenId}~`],
  ];
  // The parts of a chosen area are named as soon as it fills a small screen.
  const sooner = chosenId ? 0.5 : 0;
  const names = (level: AreaLevel, minzoom: number, maxzoom: number): SymbolLayerSpecification => ({
    id: `areaNames-${level}`,
    type: 'symbol',
    source: 'areaNames',
    minzoom,
    maxzoom,
    filter: has('level', level),
    layout: {
      'text-field':
        language === 'th' ? ['concat', THAI_PREFIXES[level], ['get', 'nameTh']] : ['get', 'nameEn'],
      'text-font': [level === 'district' ? 'Strong' : 'Regular'],
      'text-size': byZoom([minzoom, 11], [minzoom + 4, 15]),
      'text-max-width': 8,
      'text-padding': 5,
      'symbol-sort-key': ['case', isInside, 0, 1],
    },
    paint: { ...textPaint(colors.areaText, colors), 'text-opacity': ['case', isInside, 1, 0.55] },
  });
  return {
    sources: { areaNames: { type: 'geojson', data: labels, maxzoom: 10 } },
    layers: [names('subdistrict', 8.4 - sooner, LAST_ZOOM), names('district', 6.85 - sooner, 11)].flatMap(
      (layer) => aroundDots(layer, roomyFrom),
    ),
  };
}
