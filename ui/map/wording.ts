// Sentences that more than one part of the Map screen needs.
import { formatAreaPath, formatPlace } from '@faodoi/core/areas/names';
import type { Areas } from '@faodoi/core/areas/model';
import { formatDegrees, formatDistance } from '@faodoi/core/coordinates/format';
import type { LatLon } from '@faodoi/core/coordinates/geometry';
import type { SatelliteNote } from '@faodoi/core/hotspots/freshness';
import { MARGIN_M } from '@faodoi/core/hotspots/margin';
import { SATELLITE_NAMES, SATELLITES, type Satellite } from '@faodoi/core/hotspots/model';
import { roundKind, roundMiddle, type Round } from '@faodoi/core/hotspots/rounds';
import type { Wording } from '@faodoi/core/hotspots/shareCautions';
import { countOf } from '@faodoi/core/hotspots/tally';
import { formatCount } from '@faodoi/core/i18n/digits';
import { formatTime } from '@faodoi/core/time/format';
import type { ChartRound, Reading } from '../../state/map/reading';

export const DASH = '–';

type Part = string | false | null | undefined;

export const joinParts = (parts: Part[], between = ' · '): string => parts.filter(Boolean).join(between);

export const countOrDash = (count: number | null): string => (count === null ? DASH : formatCount(count));

export const satelliteNames = (satellites: readonly Satellite[]): string =>
  satellites.map((satellite) => SATELLITE_NAMES[satellite]).join(', ');

export function areaText(areas: Areas | undefined, areaId: string | null, { t, language }: Wording): string {
  const area = areas?.byId(areaId);
  if (areas && area) return formatAreaPath(areas, area, language);
  return areaId ? DASH : t('map.north');
}

/** Until the boundaries have loaded, a place goes by its coordinates. */
export function placeText(areas: Areas | undefined, point: LatLon, { t, language }: Wording): string {
  if (!areas) return formatDegrees(point);
  const area = areas.locate(point);
  return area ? formatPlace(areas, area, language) : t('share.outside');
}

/** `brief` leaves out the choices that narrow nothing. */
export function filterTexts({ query }: Reading, { t }: Wording, brief = false): string[] {
  const { satellite, dayNight, days } = query;
  return [
    satellite === 'ALL' ? !brief && t('map.allSatellites') : SATELLITE_NAMES[satellite],
    (dayNight !== 'BOTH' || !brief) && t(`map.dayNight.${dayNight}`),
    days > 1 && t('map.days', { n: days }),
  ].filter((text) => text !== false);
}

export function hiddenText({ lens }: Reading, { t }: Wording): string | null {
  const severities = lens.hidden
    .map((severity) => t(`share.severity.${severity}`))
    .reverse()
    .join(', ');
  return severities ? t('map.hiddenChip', { severities }) : null;
}

export function roundText(round: Round, { t, language }: Wording): string {
  return t(`panel.round.${roundKind(round)}`, { day: formatTime(roundMiddle(round), 'day', language) });
}

export function countText(count: number, { t }: Wording): string {
  return t('panel.count', { count, n: formatCount(count) });
}

/** Why a round's count may fall short. Null for a round that is all there. */
export function coverageText({ coverage, missing, count }: ChartRound, { t }: Wording): string | null {
  if (coverage === 'complete') return count === null ? t('panel.coverage.unknown') : null;
  return t(`panel.coverage.${coverage}`, { satellites: satelliteNames(missing) });
}

export function gapsText({ rounds }: Reading, { t }: Wording): string | null {
  const gaps = rounds.filter(({ missing }) => missing.length > 0);
  const lacking = SATELLITES.filter((satellite) => gaps.some(({ missing }) => missing.includes(satellite)));
  return gaps.length > 0 ? t('map.gaps', { count: gaps.length, satellites: satelliteNames(lacking) }) : null;
}

/** Only for a result that is old. */
export function loadedText({ verdict }: Reading, { t, language }: Wording): string | null {
  if (!verdict.isOld || verdict.loadedAt === null) return null;
  return t('map.loadedAt', { time: formatTime(verdict.loadedAt, 'dayTime', language) });
}

export function justOutsideText({ scene, lens, count }: Reading, { t }: Wording): string | null {
  const outside = countOf(scene?.justOutside ?? [], lens);
  const values = { n: formatCount(outside), distance: wholeDistance(MARGIN_M, t) };
  return outside > 0 ? t(count ? 'map.justOutside' : 'map.onlyOutside', values) : null;
}

export function satelliteText(
  { satellite, state, silentSince }: SatelliteNote,
  { t, language }: Wording,
): string | null {
  const values = { satellite: SATELLITE_NAMES[satellite] };
  if (silentSince)
    return t('map.silentSince', { ...values, date: formatTime(silentSince, 'date', language) });
  return state === 'current' ? null : t(`share.state.${state}`, values);
}

/** "5 km" for a limit, where a measured distance reads "5.0 km". */
export function wholeDistance(metres: number, t: Wording['t']): string {
  return formatDistance(metres, t).replace('.0', '');
}
