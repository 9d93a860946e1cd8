import type { Bbox, LatLon } from '@faodoi/core/coordinates/geometry';
import { filterSchema, type FilterState } from '@faodoi/core/hotspots/filter';
import type { BaseServices } from '../baseServices';
import type { Startable } from '../lifecycle';
import { createStoredStore, type StoredStore } from '../storedStore';
import { createAreaSource, type AreaSource } from './areas';
import { createCamera, type Camera } from './camera';
import { createStatusSource, type StatusSource } from './status';

export interface MapState extends Startable {
  filter: StoredStore<FilterState>;
  camera: Camera;
  status: StatusSource;
  areas: AreaSource;
  restored: Promise<unknown>;
  /** Stores the filter, loads its hotspots and fits the map to its area. */
  applyFilter(filter: FilterState): void;
  /** Marks a place and flies to it. */
  showPlace(place: LatLon): void;
  fitBounds(bbox: Bbox): void;
}

export function createMapState(base: BaseServices): MapState {
  const filter = createStoredStore('filter', filterSchema);
  const camera = createCamera();
  const status = createStatusSource(base);
  return {
    status,
    areas: createAreaSource(base, status),
    filter,
    camera,
    restored: Promise.all([filter.restored, status.remembered.restored]),
    applyFilter(next) {
      filter.setState(next);
      camera.ask({ to: 'area', areaId: next.areaId });
    },
    showPlace: (place) => camera.ask({ to: 'place', place }),
    fitBounds: (bbox) => camera.ask({ to: 'bounds', bbox }),
    start: () => () => {},
  };
}
