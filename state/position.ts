// Where this device is. Nothing here sends it anywhere.
import { createStore, type StoreApi } from 'zustand';
import { isLocationAllowed, takeFix, watchPosition, type Fix, type FixResult } from '../device/location';
import type { Startable, Stop } from './lifecycle';
import type { Presence } from './presence';

export interface PositionState {
  fix: Fix | null;
  allowed: boolean;
}

export interface Position extends StoreApi<PositionState>, Startable {
  /** Prompts for permission if it must, so call it only for a tap or a login. */
  locate(): Promise<FixResult>;
}

export function createPosition(presence: Presence): Position {
  const store = createStore<PositionState>(() => ({ fix: null, allowed: false }));
  const setAllowed = (allowed: boolean): void =>
    store.setState(allowed ? { allowed } : { allowed, fix: null });

  return {
    ...store,
    async locate() {
      const result = await takeFix(store.getState().fix);
      setAllowed(result.outcome !== 'denied');
      if (result.outcome === 'found') store.setState({ fix: result.fix });
      return result;
    },
    start() {
      let stopWatching: Stop | null = null;
      const setWatching = (wanted: boolean): void => {
        if (wanted === (stopWatching !== null)) return;
        stopWatching?.();
        stopWatching = wanted ? watchPosition((fix) => store.setState({ fix })) : null;
      };
      const followWhileInFront = (): void =>
        setWatching(store.getState().allowed && presence.getState().foreground);
      const stopFollowing = store.subscribe(followWhileInFront);
      // Permission may have changed in the system's settings while the app was away.
      const recheck = (): void => void isLocationAllowed().then(setAllowed);
      const stopRechecking = presence.subscribe(
        ({ foreground }, before) => foreground !== before.foreground && recheck(),
      );
      recheck();
      return () => {
        stopFollowing();
        stopRechecking();
        setWatching(false);
      };
    },
  };
}
