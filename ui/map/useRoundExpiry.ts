import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useWords } from '../../state/hooks';
import type { Reading } from '../../state/map/reading';
import { useIsLoading } from '../../state/map/useReading';
import { useServices } from '../../state/services';

/** Says so when the chosen round has left the period, as with an old link or a screen left open overnight. */
export function useRoundExpiry({ lens, scene, trouble }: Reading): void {
  const { map, toasts } = useServices();
  const { t } = useWords();
  const chosen = useStore(map.view, (state) => state.lens.round);
  const gone = !useIsLoading() && scene !== null && trouble === null && chosen !== lens.round;
  useEffect(() => {
    if (!gone) return;
    map.view.showRound(null);
    toasts.show(t('map.roundGone'));
  }, [gone, map, toasts, t]);
}
