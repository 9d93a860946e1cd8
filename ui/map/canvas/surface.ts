// What the phone's map and the browser's map have in common. Neither holds a rule of its own.
import type { LatLon } from '@faodoi/core/coordinates/geometry';
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapFrame, MapView } from './camera';

export interface MapSurfaceProps {
  /** A GeoJSON source's `data` may also be GeoJSON text. */
  style: StyleSpecification;
  /** Read out by a screen reader. */
  label: string;
  frame: MapFrame;
  initialView: MapView;
  destination: MapView | null;
  position: LatLon | null;
  onSettle(view: MapView, byUser: boolean): void;
  /** `pinId` is the crew whose name was hit, if any. */
  onPress(at: MapView, pinId: string | undefined): void;
  onReady(): void;
  onFailure(): void;
}

export const MOVE_MS = 600;

export function lngLat({ lat, lon }: LatLon): [lon: number, lat: number] {
  return [lon, lat];
}
