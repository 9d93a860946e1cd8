import type { BaseServices } from '../baseServices';
import type { Startable } from '../lifecycle';

export interface MapState extends Startable {
  restored: Promise<void>;
}

export function createMapState(_base: BaseServices): MapState {
  return { restored: Promise.resolve(), start: () => () => {} };
}
