// The boundaries as the map takes them. The large texts are made once, between frames.
import type { Area, Areas } from '@faodoi/core/areas/model';
import { chosenAreaJson, labelsJson, outlinesJson } from '@faodoi/core/areas/outlines';
import { runSliced, type Work } from '@faodoi/core/slices';
import { useEffect, useMemo, useState } from 'react';
import type { AreaShapes } from './style/areas';

interface Boundaries extends Omit<AreaShapes, 'chosen'> {
  of: Areas;
}

/** Shared by the main map and the one on the operator's desk. */
const made = new WeakMap<Areas, Promise<Boundaries>>();

function* describe(areas: Areas): Work<Boundaries> {
  return { of: areas, outlines: yield* outlinesJson(areas), labels: yield* labelsJson(areas) };
}

export function useAreaShapes(areas: Areas | null, chosen: Area | null): AreaShapes | null {
  const [boundaries, setBoundaries] = useState<Boundaries | null>(null);

  useEffect(() => {
    if (!areas) return;
    let wanted = true;
    if (!made.has(areas)) made.set(areas, runSliced(describe(areas)));
    void made.get(areas)!.then((ready) => wanted && setBoundaries(ready));
    return () => {
      wanted = false;
    };
  }, [areas]);

  return useMemo(
    () =>
      areas && boundaries?.of === areas ? { ...boundaries, chosen: chosenAreaJson(areas, chosen) } : null,
    [areas, boundaries, chosen],
  );
}
