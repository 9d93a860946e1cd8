import type { LatLon } from './geometry';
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
