import { formatCount } from '../i18n/digits';
import type { Translate } from '../i18n/translator';
import { bearingDeg, compassPoint, distanceM, type LatLon } from './geometry';
import { toUtm } from './utm';

/** 18.19393, 98.58770 */
export function formatDegrees({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** 47Q 456400 E 2011690 N (WGS84). The datum is printed because older paper maps differ by some 450 m. */
export function formatUtm(point: LatLon): string {
  const { zone, band, easting, northing } = toUtm(point);
  return `${zone}${band} ${Math.round(easting)} E ${Math.round(northing)} N (WGS84)`;
}

/** Both notations, a line each: foresters read UTM, and district offices degrees. */
export function formatCoordinates(point: LatLon, t: Translate): string {
  return `${t('share.coordinates', { utm: formatUtm(point) })}\n${formatDegrees(point)}`;
}

/** 850 m, 3.2 km or 48 km */
export function formatDistance(metres: number, t: Translate): string {
  const rounded = Math.round(metres / 10) * 10;
  if (rounded < 1000) return t('share.metres', { n: rounded });
  const tenths = Math.round(metres / 100);
  const n = tenths < 100 ? (tenths / 10).toFixed(1) : formatCount(Math.round(metres / 1000));
  return t('share.kilometres', { n });
}

/** 3.2 km north-east */
export function formatHeading(from: LatLon, to: LatLon, t: Translate): string {
  return t('share.heading', {
    distance: formatDistance(distanceM(from, to), t),
    direction: t(`share.compass.${compassPoint(bearingDeg(from, to))}`),
  });
}
