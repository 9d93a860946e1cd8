import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useNow, useOnline } from '../hooks';
import { useServices } from '../services';
import { readScene, type Reading } from './reading';

export function useReading(): Reading {
  const { map } = useServices();
  const scene = useStore(map.stage, (state) => state.scene);
  const wanted = useStore(map.filter);
  const lens = useStore(map.view, (state) => state.lens);
  const failure = useStore(map.loader, (state) => state.failure);
  const online = useOnline();
  const now = useNow();
  return useMemo(
    () => readScene({ scene, wanted, lens, online, failure, now }),
    [scene, wanted, lens, online, failure, now],
  );
}

/** From a request's start until its dots are ready to draw. */
export function useIsLoading(): boolean {
  const { map } = useServices();
  const asking = useStore(map.loader, ({ loading }) => loading !== null);
  return useStore(map.stage, ({ building }) => building) || asking;
}
