// Where the map has been asked to look. A request waits here until a map is on screen to take it.
import type { Bbox, LatLon } from '@faodoi/core/coordinates/geometry';
import { createStore, type StoreApi } from 'zustand';

export type CameraRequest =
  { to: 'area'; areaId: string | null } | { to: 'bounds'; bbox: Bbox } | { to: 'place'; place: LatLon };

export interface Camera extends StoreApi<{ request: CameraRequest | null }> {
  ask(request: CameraRequest): void;
}

export function createCamera(): Camera {
  const store = createStore<{ request: CameraRequest | null }>(() => ({ request: null }));
  return { ...store, ask: (request) => store.setState({ request }) };
}
