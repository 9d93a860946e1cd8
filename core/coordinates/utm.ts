// UTM on WGS84, as foresters use it. Northern hemisphere only.
import { fromLatLon, toLatLon } from 'utm';
import type { LatLon } from './geometry';

export interface Utm {
  zone: number;
  /** Q, or P south of 16° N. */
  band: string;
  easting: number;
  northing: number;
}

export function toUtm({ lat, lon }: LatLon): Utm {
  const { zoneNum, zoneLetter, easting, northing } = fromLatLon(lat, lon);
  return { zone: zoneNum, band: zoneLetter, easting, northing };
}

/** The band is not needed, which forgives a "47Q" written south of 16° N. */
export function fromUtm({ zone, easting, northing }: Omit<Utm, 'band'>): LatLon {
  const { latitude, longitude } = toLatLon(easting, northing, zone, undefined, true, false);
  return { lat: latitude, lon: longitude };
}
