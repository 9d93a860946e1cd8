export interface LatLon {
  lat: number;
  lon: number;
}

export type Bbox = readonly [west: number, south: number, east: number, north: number];

/** The box around the 17 northern provinces. */
export const NORTH_BBOX: Bbox = [97.3, 14.9, 101.9, 20.5];
