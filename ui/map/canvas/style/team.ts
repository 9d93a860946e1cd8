// Crews' last positions. The names have a source of their own, so that no pin waits for a font.
import { teamPinColors } from '../../../../theme/map';
import type { TeamPin } from '../types';
import { pointAt, sourceOf, textPaint, type Look, type StylePart } from './parts';

export const TEAM_NAMES_LAYER = 'teamNames-text';

export function team({ colors }: Look, pins: readonly TeamPin[]): StylePart {
  const { fill, edge } = teamPinColors;
  const source = sourceOf(
    pins.map((pin) => pointAt(pin, { id: pin.id, stale: pin.stale, text: `${pin.name}\n${pin.age}` })),
  );
  return {
    sources: { team: source, teamNames: source },
    layers: [
      {
        id: 'team-casing',
        type: 'circle',
        source: 'team',
        paint: {
          'circle-radius': 10,
          'circle-color': edge,
          'circle-stroke-width': 1.5,
          'circle-stroke-color': fill,
        },
      },
      {
        id: 'team-pin',
        type: 'circle',
        source: 'team',
        paint: {
          'circle-radius': 5,
          'circle-color': ['case', ['==', ['get', 'stale'], true], edge, fill],
          'circle-stroke-width': 2.5,
          'circle-stroke-color': fill,
        },
      },
      {
        id: TEAM_NAMES_LAYER,
        type: 'symbol',
        source: 'teamNames',
        layout: {
          'text-field': ['get', 'text'],
          'text-font': ['Strong'],
          'text-size': 12,
          'text-line-height': 1.4,
          'text-max-width': 14,
          'text-variable-anchor': ['top', 'left', 'right', 'bottom'],
          'text-radial-offset': 1.25,
          'text-justify': 'auto',
        },
        paint: { ...textPaint(colors.townText, colors), 'text-halo-width': 2 },
      },
    ],
  };
}
