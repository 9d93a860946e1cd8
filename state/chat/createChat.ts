import type { Session } from '../account/createSession';
import type { BaseServices } from '../baseServices';
import type { Startable } from '../lifecycle';

export type Chat = Startable;

export function createChat(_base: BaseServices, _session: Session): Chat {
  return { start: () => () => {} };
}
