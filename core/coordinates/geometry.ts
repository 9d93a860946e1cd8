export interface LatLon {
  lat: number;
  lon: number;
}

export type Bbox = readonly [west: number, south: number, east: number, north: number];

/** The box around the 17 northern provinces. */
export const NORTH_BBOX: Bbox = [97.3, 14.9, 101.9, 20.5];

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

const RADIANS = Math.PI / 180;

/** The ground length of a degree at a latitude, on the WGS84 ellipsoid. */
export function metresPerDegree(lat: number): LatLon {
  return {
    lat: 111_132.92 - 559.82 * Math.cos(2 * lat * RADIANS),
    lon: 111_412.84 * Math.cos(lat * RADIANS) - 93.5 * Math.cos(3 * lat * RADIANS),
  };
}

/** Flat at the middle latitude: across the north this is within 0.05%, which a sphere's formula is not. */
function offsetM(from: LatLon, to: LatLon): [east: number, north: number] {
  const scale = metresPerDegree((from.lat + to.lat) / 2);
  return [(to.lon - from.lon) * scale.lon, (to.lat - from.lat) * scale.lat];
}

export function distanceM(from: LatLon, to: LatLon): number {
  const [east, north] = offsetM(from, to);
  return Math.hypot(east, north);
}

/** Degrees clockwise from true north, 0 up to 360. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const [east, north] = offsetM(from, to);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

export function compassPoint(bearing: number): CompassPoint {
  return COMPASS_POINTS[Math.round(bearing / 45) % COMPASS_POINTS.length]!;
}

export function bboxContains([west, south, east, north]: Bbox, { lat, lon }: LatLon): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** The box that holds every point within `metres` of the given one. */
export function padBbox([west, south, east, north]: Bbox, metres: number): Bbox {
  const lat = metres / metresPerDegree(south).lat;
  const lon = metres / metresPerDegree(north + lat).lon;
  return [west - lon, south - lat, east + lon, north + lat];
}
