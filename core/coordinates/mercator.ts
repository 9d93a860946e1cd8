// Web Mercator, with the world as a unit square whose origin is its north-west corner.
import type { Bbox, LatLon } from './geometry';

export interface WorldPoint {
  x: number;
  y: number;
}

export interface WorldBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function toWorld({ lat, lon }: LatLon): WorldPoint {
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI) };
}

export function fromWorld({ x, y }: WorldPoint): LatLon {
  return { lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI, lon: (x - 0.5) * 360 };
}

export function toWorldBox([west, south, east, north]: Bbox): WorldBox {
  const { x: left, y: top } = toWorld({ lat: north, lon: west });
  const { x: right, y: bottom } = toWorld({ lat: south, lon: east });
  return { left, top, right, bottom };
}
