// React's view of the base services.
import type { Language } from '@faodoi/core/i18n/language';
import type { Translate } from '@faodoi/core/i18n/translator';
import { SECOND } from '@faodoi/core/time/units';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Fix } from '../device/location';
import { stopAll } from './lifecycle';
import { useServices } from './services';

const CLOCK_TICK_MS = 15 * SECOND;

export function useWords(): { t: Translate; language: Language } {
  const { t, i18n } = useTranslation();
  return { t, language: i18n.language as Language };
}

export function useOnline(): boolean {
  return useStore(useServices().presence, ({ online }) => online);
}

export function useOwnPosition(): Fix | null {
  return useStore(useServices().position, ({ fix }) => fix);
}

/** The server's time in steps of a few seconds, so that an age on screen keeps growing. */
export function useNow(): number {
  const { clock, presence } = useServices();
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(onTick, CLOCK_TICK_MS);
      // Timers sleep in the background, and an age must be right the moment the app returns.
      return stopAll([() => clearInterval(timer), presence.subscribe(onTick), clock.onSync(onTick)]);
    },
    [clock, presence],
  );
  return useSyncExternalStore(subscribe, () => Math.ceil(clock.now() / CLOCK_TICK_MS) * CLOCK_TICK_MS);
}
