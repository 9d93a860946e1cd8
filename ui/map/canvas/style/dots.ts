// The hotspots. Their size follows the room that each has on the screen: five are hard to miss, and seventy
// thousand shrink to a grain that still shows where the fire is thickest.
import type { Bbox } from '@faodoi/core/coordinates/geometry';
import { toWorldBox } from '@faodoi/core/coordinates/mercator';
import { SEVERITIES, type Severity } from '@faodoi/core/hotspots/model';
import type { CircleLayerSpecification, ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { passOutlines, severityColors } from '../../../../theme/palettes';
import { between, worldSize } from '../camera';
import type { MapContent } from '../types';
import { byZoom, has, type Look, type StylePart } from './parts';

export const DOTS_SOURCE = 'dots';

const NO_DOTS = '{"type":"FeatureCollection","features":[]}';
const ZOOMS = [4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14];
/** Each step of radiative power adds this share to the radius. */
const POWER_GROWTH = 0.25;
/** A smaller dot is one pixel of colour, with no room for an outline. */
const RIMMED_RADIUS = 1;
/** A smaller dot shares its outline with those it touches: one each would turn a large fire brown. */
const OUTLINED_RADIUS = 2.6;
/** Dots of this radius stand apart, and have room for a glow. */
const ROOMY_RADIUS = 3.4;

/** The radius of the weakest fire at a zoom. */
export type DotScale = (zoom: number) => number;

export function dotScale(count: number, spreadOver: Bbox): DotScale {
  const { left, top, right, bottom } = toWorldBox(spreadOver);
  // In steps, so that a refresh which adds a few rows resizes nothing.
  const roughCount = 2 ** Math.round(Math.log2(Math.max(1, count)));
  const spacing = Math.sqrt(((right - left) * (bottom - top)) / roughCount);
  return (zoom) =>
    between(
      0.66 * Math.sqrt(spacing * worldSize(zoom)),
      between(zoom - 8, 0.8, 5),
      between(zoom / 2, 5.8, 7),
    );
}

function zoomReaching(radius: number, scale: DotScale): number {
  return ZOOMS.find((zoom) => scale(zoom) >= radius)!;
}

/** Further out than this the dots are a mass, and names must be drawn over them to be read at all. */
export function roomyFromZoom(scale: DotScale): number {
  return zoomReaching(OUTLINED_RADIUS, scale) - 0.5;
}

export function dots(
  { colors }: Look,
  { dots: data, round, hiddenSeverities }: Pick<MapContent, 'dots' | 'round' | 'hiddenSeverities'>,
  scale: DotScale,
): StylePart {
  const bySize = (value: (radius: number) => number | ExpressionSpecification): ExpressionSpecification =>
    byZoom(...ZOOMS.map((zoom): Parameters<typeof byZoom>[0] => [zoom, value(scale(zoom))]));
  const grown = (radius: number, extra = 0): ExpressionSpecification => [
    '+',
    radius + extra,
    ['*', radius * POWER_GROWTH, ['get', 'power']],
  ];
  const outlineWidth = (radius: number): number =>
    radius < OUTLINED_RADIUS ? 0 : Math.min(radius * 0.27, 1.8);
  const outlineColor: ExpressionSpecification = [
    'match',
    ['get', 'dayNight'],
    'N',
    passOutlines.N,
    passOutlines.D,
  ];
  const shown = (severities: readonly Severity[]): ExpressionSpecification => [
    'all',
    has('severity', ...severities),
    ...hiddenSeverities.map((hidden): ExpressionSpecification => ['!=', ['get', 'severity'], hidden]),
    ...(round === null ? [] : [has('round', round)]),
  ];

  // The glow draws the eye to a lone dot, and sets a night outline off from a dark ground.
  const glow: CircleLayerSpecification = {
    id: 'underDots-glow',
    type: 'circle',
    source: DOTS_SOURCE,
    minzoom: zoomReaching(ROOMY_RADIUS, scale) - 1,
    filter: shown(SEVERITIES),
    paint: {
      'circle-radius': bySize((radius) =>
        grown(radius, outlineWidth(radius) + between(radius * 2 - 6, 0, 4)),
      ),
      'circle-color': [
        'match',
        ['get', 'severity'],
        'High',
        severityColors.High,
        'Medium',
        severityColors.Medium,
        severityColors.Low,
      ],
      'circle-opacity': bySize((radius) => (radius < ROOMY_RADIUS ? 0 : colors.glowOpacity)),
    },
  };
  const sharedOutline: CircleLayerSpecification = {
    id: 'underDots-outline',
    type: 'circle',
    source: DOTS_SOURCE,
    minzoom: zoomReaching(RIMMED_RADIUS, scale) - 1,
    maxzoom: zoomReaching(OUTLINED_RADIUS, scale),
    filter: shown(SEVERITIES),
    paint: {
      'circle-radius': bySize((radius) =>
        grown(radius, radius < OUTLINED_RADIUS ? 0.6 : outlineWidth(radius)),
      ),
      'circle-color': outlineColor,
      'circle-opacity': bySize((radius) => between((radius - 0.7) * 0.55, 0, 1)),
    },
  };
  const leastSevereFirst = SEVERITIES.map((severity): CircleLayerSpecification => ({
    id: `dots-${severity}`,
    type: 'circle',
    source: DOTS_SOURCE,
    filter: shown([severity]),
    paint: {
      'circle-radius': bySize(grown),
      'circle-color': severityColors[severity],
      'circle-stroke-color': outlineColor,
      'circle-stroke-width': bySize(outlineWidth),
    },
  }));

  return {
    // A circle is not clipped at its tile's edge, so tiles need no overlap. Zoom 12 places a dot to a metre.
    sources: { [DOTS_SOURCE]: { type: 'geojson', data: data ?? NO_DOTS, buffer: 0, maxzoom: 12 } },
    layers: [glow, sharedOutline, ...leastSevereFirst],
  };
}
