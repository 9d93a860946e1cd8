// Ages are told by the server's clock, because a phone's own may be hours out.
import type { Clock } from '@faodoi/core/time/units';

export interface ServerClock {
  now: Clock;
  /** Takes the time that the server has just reported. */
  sync(serverTime: number): void;
}

export function createServerClock(): ServerClock {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    sync(serverTime) {
      offset = serverTime - Date.now();
    },
  };
}
