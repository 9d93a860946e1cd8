// What is marked on the map: the chosen hotspot, a shared place and the user's own position.
import { metresPerDegree, type LatLon } from '@faodoi/core/coordinates/geometry';
import { footprintRing } from '@faodoi/core/hotspots/footprint';
import type { CircleLayerSpecification, ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature, Position } from 'geojson';
import { ownPositionColors } from '../../../../theme/map';
import type { MapContent } from '../types';
import { byZoom, has, pointAt, sourceOf, type Look, type StylePart } from './parts';

type Kind = 'selected' | 'place' | 'position';

const CIRCLE_SIDES = 48;

function shape(kind: Kind, ring: Position[]): Feature {
  return { type: 'Feature', properties: { kind }, geometry: { type: 'Polygon', coordinates: [ring] } };
}

function circleAround({ lat, lon }: LatLon, radiusM: number): Position[] {
  const metres = metresPerDegree(lat);
  return Array.from({ length: CIRCLE_SIDES + 1 }, (_, side) => {
    const angle = (2 * Math.PI * (side % CIRCLE_SIDES)) / CIRCLE_SIDES;
    return [lon + (radiusM * Math.cos(angle)) / metres.lon, lat + (radiusM * Math.sin(angle)) / metres.lat];
  });
}

function circle(
  kind: Kind,
  part: string,
  { radius, width, edge, fill }: { radius: number; width: number; edge: string; fill?: string },
): CircleLayerSpecification {
  return {
    id: `marks-${kind}-${part}`,
    type: 'circle',
    source: 'marks',
    filter: has('kind', kind),
    paint: {
      'circle-radius': radius,
      'circle-color': fill ?? edge,
      'circle-opacity': fill ? 1 : 0,
      'circle-stroke-width': width,
      'circle-stroke-color': edge,
    },
  };
}

export function marks(
  { colors }: Look,
  { selected, markedPlace, position }: Pick<MapContent, 'selected' | 'markedPlace' | 'position'>,
): StylePart {
  const points = Object.entries({ selected, place: markedPlace, position }).flatMap(([kind, at]) =>
    at ? pointAt(at, { kind }) : [],
  );
  const extents = [
    ...(selected ? [shape('selected', footprintRing(selected))] : []),
    ...(position?.accuracyM ? [shape('position', circleAround(position, position.accuracyM))] : []),
  ];
  const extentColor: ExpressionSpecification = [
    'match',
    ['get', 'kind'],
    'position',
    ownPositionColors.fill,
    colors.mark,
  ];
  const { mark, markCasing, chosenLine } = colors;

  return {
    sources: { marks: sourceOf(points), extents: sourceOf(extents) },
    layers: [
      {
        id: 'extents-fill',
        type: 'fill',
        source: 'extents',
        paint: { 'fill-color': extentColor, 'fill-opacity': 0.1 },
      },
      {
        id: 'extents-footprint',
        type: 'line',
        source: 'extents',
        minzoom: 11.5,
        filter: has('kind', 'selected'),
        paint: {
          'line-color': mark,
          'line-width': 1.4,
          'line-dasharray': [3, 2],
          'line-opacity': byZoom([11.5, 0], [12.5, 0.9]),
        },
      },
      circle('position', 'core', { radius: 6.5, width: 2.5, ...ownPositionColors }),
      // Both rings are open, so that a fire at the very spot stays in view.
      circle('place', 'casing', { radius: 8, width: 8, edge: markCasing }),
      circle('place', 'ring', { radius: 9.5, width: 5, edge: chosenLine }),
      circle('place', 'core', { radius: 2, width: 0, edge: chosenLine, fill: chosenLine }),
      circle('selected', 'casing', { radius: 14.5, width: 5.5, edge: markCasing }),
      circle('selected', 'core', { radius: 16, width: 2.5, edge: mark }),
    ],
  };
}
