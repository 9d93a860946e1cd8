// Where a thread and a place open: in the columns of the operator's desk, or on screens of their own.
import type { LatLon } from '@faodoi/core/coordinates/geometry';
import { useRouter } from 'expo-router';
import { createContext, use, useCallback } from 'react';
import { useServices } from '../../state/services';

/** What stands beside the thread. */
export const DeskContext = createContext({ listBeside: false, mapBeside: false });

export function useOpenThread(): (threadId: string) => void {
  const router = useRouter();
  const { listBeside } = use(DeskContext);
  return useCallback(
    // Back should leave the desk, not retrace sixty threads.
    (threadId) => router[listBeside ? 'replace' : 'navigate'](`/crews/${threadId}`),
    [router, listBeside],
  );
}

export function useRevealMap(): () => void {
  const router = useRouter();
  const { mapBeside } = use(DeskContext);
  return () => {
    if (!mapBeside) router.dismissTo('/');
  };
}

export function useShowPlace(): (place: LatLon) => void {
  const { map } = useServices();
  const revealMap = useRevealMap();
  return ({ lat, lon }) => {
    map.showPlace({ lat, lon });
    revealMap();
  };
}
