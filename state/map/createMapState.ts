import type { Bbox, LatLon } from '@faodoi/core/coordinates/geometry';
import { filterSchema, type FilterState } from '@faodoi/core/hotspots/filter';
import type { BaseServices } from '../baseServices';
import type { Startable } from '../lifecycle';
import { createStoredStore, type StoredStore } from '../storedStore';
import { createCamera, type Camera } from './camera';

export interface MapState extends Startable {
  filter: StoredStore<FilterState>;
  camera: Camera;
  restored: Promise<void>;
  /** Stores the filter, loads its hotspots and fits the map to its area. */
  applyFilter(filter: FilterState): void;
  /** Marks a place and flies to it. */
  showPlace(place: LatLon): void;
  fitBounds(bbox: Bbox): void;
}

export function createMapState(_base: BaseServices): MapState {
  const filter = createStoredStore('filter', filterSchema);
  const camera = createCamera();
  return {
    filter,
    camera,
    restored: filter.restored,
    applyFilter(next) {
      filter.setState(next);
      camera.ask({ to: 'area', areaId: next.areaId });
    },
    showPlace: (place) => camera.ask({ to: 'place', place }),
    fitBounds: (bbox) => camera.ask({ to: 'bounds', bbox }),
    start: () => () => {},
  };
}
