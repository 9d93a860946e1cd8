// Ages are told by the server's clock, because a phone's own may be hours out.
import type { Clock } from '@faodoi/core/time/units';
import { createStore } from 'zustand';
import type { Stop } from './lifecycle';

export interface ServerClock {
  now: Clock;
  /** Takes the time that the server has just reported. */
  sync(serverTime: number): void;
  onSync(listener: () => void): Stop;
}

export function createServerClock(): ServerClock {
  const offset = createStore(() => 0);
  return {
    now: () => Date.now() + offset.getState(),
    sync: (serverTime) => offset.setState(serverTime - Date.now()),
    onSync: offset.subscribe,
  };
}
