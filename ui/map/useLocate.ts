import { formatAge } from '@faodoi/core/time/age';
import { MINUTE } from '@faodoi/core/time/units';
import { useState } from 'react';
import type { Fix } from '../../device/location';
import { useNow, useOwnPosition, useWords } from '../../state/hooks';
import type { ServerClock } from '../../state/serverClock';
import { useServices } from '../../state/services';

const OLD_FIX_MS = 10 * MINUTE;

/** Finds the device for a tap, and says why if it cannot. */
export function useLocate(): { locate: () => Promise<Fix | null>; locating: boolean } {
  const { position, toasts } = useServices();
  const { t } = useWords();
  const [locating, setLocating] = useState(false);
  return {
    locating,
    async locate() {
      const { fix } = position.getState();
      if (fix && Date.now() - fix.capturedAt < MINUTE) return fix;
      setLocating(true);
      const result = await position.locate();
      setLocating(false);
      if (result.outcome === 'found') return result.fix;
      toasts.show(t(`map.noPosition.${result.outcome}`));
      return null;
    },
  };
}

/** A phone just out of a pocket still holds the position from before the walk, and distances must say so. */
export function useOldFixText(): string | null {
  const { t } = useWords();
  const fix = useOwnPosition();
  const { clock } = useServices();
  const now = useNow();
  const age = fix ? now - inServerTime(fix.capturedAt, clock) : 0;
  return age < OLD_FIX_MS ? null : t('map.oldFix', { age: formatAge(age, t) });
}

const inServerTime = (deviceTime: number, clock: ServerClock): number =>
  deviceTime + clock.now() - Date.now();
