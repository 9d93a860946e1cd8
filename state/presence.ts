// Whether the app is online and in front, for our stores and for react-query alike.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { isForeground, watchForeground } from '../device/foreground';
import { watchOnline } from '../device/network';
import { stopAll, type Startable } from './lifecycle';

export interface PresenceState {
  online: boolean;
  foreground: boolean;
}

export type Presence = StoreApi<PresenceState> & Startable;

export function createPresence(apiUrl: string): Presence {
  const store = createStore<PresenceState>(() => ({ online: true, foreground: isForeground() }));
  return {
    ...store,
    start() {
      onlineManager.setEventListener((setOnline) => store.subscribe(({ online }) => setOnline(online)));
      focusManager.setEventListener((setFocused) =>
        store.subscribe(
          ({ foreground }, before) => foreground !== before.foreground && setFocused(foreground),
        ),
      );
      store.setState({ foreground: isForeground() });
      return stopAll([
        watchOnline(apiUrl, (online) => store.setState({ online })),
        watchForeground((foreground) => store.setState({ foreground })),
      ]);
    },
  };
}
