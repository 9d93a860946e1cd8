// When the map reloads by itself: on returning to the front, when signal returns, and every few minutes.
import { MINUTE, SECOND } from '@faodoi/core/time/units';
import type { StoreApi } from 'zustand';
import { stopAll, type Stop } from '../lifecycle';
import type { LoaderState } from './loader';

export const REFRESH_MS = 3 * MINUTE;
export const RETRY_MS = 30 * SECOND;

export function keepRefreshing(
  loader: StoreApi<LoaderState>,
  presence: StoreApi<{ online: boolean; foreground: boolean }>,
  reload: () => void,
): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // On one bar of signal a load can take minutes, and starting it again would never let it finish.
  const refresh = (): void => {
    if (presence.getState().foreground && !loader.getState().loading) reload();
  };

  const stop = stopAll([
    () => clearTimeout(timer),
    loader.subscribe(({ loading, failure, result }) => {
      clearTimeout(timer);
      if (!loading) timer = setTimeout(refresh, failure || result?.failed.length ? RETRY_MS : REFRESH_MS);
    }),
    presence.subscribe(({ online, foreground }, before) => {
      // A request begun with no signal is dead already, so it is not waited for.
      if (foreground && online && !before.online) reload();
      else if (!before.foreground) refresh();
    }),
  ]);
  refresh();
  return stop;
}
