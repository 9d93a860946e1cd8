import type { BaseServices } from '../baseServices';
import type { Startable } from '../lifecycle';

export interface Session extends Startable {
  restored: Promise<void>;
}

export function createSession(_base: BaseServices): Session {
  return { restored: Promise.resolve(), start: () => () => {} };
}
